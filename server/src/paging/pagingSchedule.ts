import {
  type AlertHint,
  type ChainState,
  isAdmin,
  listAllMembers,
  MAX_PAGED_USER_COUNT,
  MINUTE_MS,
  SECOND_MS,
} from '@wardline/protocol';
import { sql } from 'kysely';

export const REMINDER_DELAY_MS = 15 * MINUTE_MS;
/** From an urgent message's commit. `sms` has no delay for a recipient without a socket. */
export const STEP_DELAYS_MS = {
  sms: 30 * SECOND_MS,
  voice: 3 * MINUTE_MS,
  sender: 5 * MINUTE_MS,
};

export const addToSentAt = (delayMs: number) =>
  sql<Date>`sent_at + ${sql.lit(delayMs)} * interval '1 millisecond'`;

/** The mentioned members or, without a mention, all others. Empty when they exceed `MAX_PAGED_USER_COUNT`. */
export function selectPagedUserIds(
  chain: ChainState,
  senderId: string,
  mentionedUserIds: readonly string[] = [],
): string[] {
  const mentionedIds = new Set(mentionedUserIds);
  const userIds = listAllMembers(chain)
    .map(member => member.userId)
    .filter(
      userId =>
        userId !== senderId &&
        (mentionedIds.size === 0 || mentionedIds.has(userId)),
    );
  return userIds.length <= MAX_PAGED_USER_COUNT ? userIds : [];
}

export interface MessagePaging {
  /** The value of `messages.alert`. Null for a plain `normal` hint, which keeps ordinary sends free of JSON. */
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
  const { level, userIds, cancelsMessageId } = alert;
  const isDirect = chain.kind === 'direct';
  const reminderDelayMs =
    level === 'normal' && (isDirect || userIds?.length)
      ? REMINDER_DELAY_MS
      : null;
  if (level === 'normal' && Object.keys(alert).length === 1) {
    return { alert: null, jobDelayMs: reminderDelayMs };
  }
  return {
    alert:
      cancelsMessageId && !isDirect && isAdmin(chain, senderId)
        ? { ...alert, isFromAdmin: true }
        : alert,
    jobDelayMs: level === 'urgent' ? 0 : reminderDelayMs,
  };
}
