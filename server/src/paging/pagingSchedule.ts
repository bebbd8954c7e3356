import {
  type AlertHint,
  type ChainState,
  isAdmin,
  MINUTE_MS,
} from '@wardline/protocol';

const REMINDER_DELAY_MS = 15 * MINUTE_MS;

export interface MessagePaging {
  /** The value of `messages.alert`. */
  readonly alert: (AlertHint & { readonly isFromAdmin?: true }) | null;
  /** The time from the commit to the message's paging job. Null when it needs none. */
  readonly jobDelayMs: number | null;
}

/** What to commit with a message that `chain` allows. */
export function planMessagePaging(
  alert: AlertHint | undefined,
  chain: ChainState | undefined,
  senderId: string,
): MessagePaging {
  if (!alert || !chain) {
    return { alert: null, jobDelayMs: null };
  }
  const isDirect = chain.kind === 'direct';
  const reminderDelayMs =
    alert.level === 'normal' && (isDirect || alert.userIds?.length)
      ? REMINDER_DELAY_MS
      : null;
  return {
    alert:
      alert.cancelsMessageId && !isDirect && isAdmin(chain, senderId)
        ? { ...alert, isFromAdmin: true }
        : alert,
    jobDelayMs: alert.level === 'urgent' ? 0 : reminderDelayMs,
  };
}
