import type { DraftOf, PayloadOf } from '@wardline/protocol';
import type { HandoverItem } from '@wardline/protocol/payloads/handovers';
import type {
  MessageEntry,
  MessageOf,
  PayloadOrigin,
} from '../../messaging/model/types';

export type HandoverOutcome = DraftOf<'close_handover'>['outcome'];

export interface HandoverItems {
  readonly cases: readonly HandoverItem[];
  readonly tasks: readonly HandoverItem[];
}

interface Handover extends HandoverItems {
  readonly kind: 'handover';
  readonly batchId: string;
  readonly recipientId: string;
  readonly note: string;
  /** The first valid `close_handover` in the log. Missing while the handover is pending. */
  readonly closure?: {
    readonly outcome: HandoverOutcome;
    readonly note: string;
    readonly senderId: string;
    readonly order: number;
    readonly sentAt: number;
  };
}

declare module '../../messaging/model/types' {
  interface ContentTypes {
    handover: Handover;
  }
  interface MessageEntry {
    readonly isClosureAnnounced?: boolean;
  }
  interface SummaryTypes {
    handover: Handover & { readonly recipientName: string };
  }
  interface NoticeTypes {
    handovers: Readonly<
      | {
          kind: 'case_taken';
          actorId: string;
          previousOwnerId: string | null;
        }
      // Only on the device of the handover's other party.
      | {
          kind: 'handover_closed';
          actorId: string;
          outcome: HandoverOutcome;
          targetMessageId: string;
        }
      // On the devices of both parties: open items whose owner changed while the handover was pending.
      | {
          kind: 'handover_incomplete';
          actorId: string;
          itemCount: number;
          targetMessageId: string;
        }
    >;
  }
  interface DroppedActions {
    handovers: `handover_${HandoverOutcome}` | 'take_case';
  }
  interface DropReasons {
    handovers: `handover_${HandoverOutcome}` | 'case_owner_changed';
  }
}

export type HandoverMessage = MessageOf<'handover'>;

export const isHandoverMessage = (
  message: MessageEntry | null | undefined,
): message is HandoverMessage => message?.content.kind === 'handover';

/** Returns `handover` itself for a stale action, and unless its author withdraws it or its recipient responds. */
export function closeHandoverMessage(
  handover: HandoverMessage,
  {
    outcome,
    note,
    isStale,
  }: Pick<PayloadOf<'close_handover'>, 'isStale' | 'note' | 'outcome'>,
  {
    senderId,
    order,
    sentAt,
  }: Pick<PayloadOrigin, 'order' | 'senderId' | 'sentAt'>,
): HandoverMessage {
  const { content } = handover;
  const closure = { outcome, note, senderId, order, sentAt };
  const allowedUserId =
    outcome === 'withdrawn' ? handover.senderId : content.recipientId;
  return senderId === allowedUserId && !isStale
    ? { ...handover, content: { ...content, closure } }
    : handover;
}
