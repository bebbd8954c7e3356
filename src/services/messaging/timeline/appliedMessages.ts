import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { createMessageEntry } from '../model/messageContent';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey } from '../model/refs';
import type {
  ErasedText,
  LogPosition,
  MessageEntry,
  MessageRef,
  PayloadOrigin,
} from '../model/types';

interface EntryLocation {
  readonly caseId: string | null;
  readonly index: number;
}

/** Kept forever for every applied message id, so that a repeat is rejected also after deletion. */
interface AppliedMessage {
  readonly generation: number;
  /** Missing in "My notes", in records of release 1.0.0, and after a purge. */
  readonly sequence?: number;
  /** The message's entry or, for a correction, the entry that it changed. Absent for other actions and after a purge. */
  readonly location?: EntryLocation | null;
  /** Set when a correctable message's entry was purged. Fields at their defaults are omitted. */
  readonly purged?: Partial<ErasedText> & { readonly caseId?: string };
}

export const appliedMessagesTables = {
  appliedMessage: defineTable<AppliedMessage>({
    name: 'appliedMessage',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
  }),
};

/** Maps message ids to entries. */
export function createAppliedMessages({
  store,
}: Pick<SessionContext, 'store'>) {
  const records = store.openTable(appliedMessagesTables.appliedMessage);
  const getAppliedMessage = (ref: MessageRef) =>
    records.get(getMessageKey(ref));

  return {
    getAppliedMessage,

    getMessageIndex: (ref: MessageRef): number =>
      assertDefined(
        getAppliedMessage(ref)?.location,
        `location of messageId=${ref.messageId}`,
      ).index,

    markApplied(
      origin: Pick<PayloadOrigin, keyof MessageRef | 'position'>,
      location: AppliedMessage['location'],
    ): void {
      records.set(getMessageKey(origin), {
        generation: origin.position?.generation ?? 0,
        sequence: origin.position?.sequence,
        location,
      });
    },

    /** For a message that a restored log still has. */
    updatePosition(
      ref: MessageRef,
      { generation, sequence }: LogPosition,
    ): void {
      records.set(getMessageKey(ref), {
        ...getAppliedMessage(ref),
        generation,
        sequence,
      });
    },

    /** Keeps neither the sender nor the time of `tombstone`. */
    markPurged(tombstone: MessageEntry): void {
      const { erasedText, caseId, position } = tombstone;
      records.set(getMessageKey(tombstone), {
        generation: position?.generation ?? 0,
        purged: erasedText && {
          ...((erasedText.revisionCount > 1 || erasedText.expiryDays > 0) &&
            erasedText),
          ...(caseId && { caseId }),
        },
      });
    },

    /** A tombstone for the purged message `messageId`. Its author is unknown, so it is attributed to `origin`. */
    restoreTombstone(
      origin: PayloadOrigin,
      messageId: string,
    ): MessageEntry | undefined {
      const purged = getAppliedMessage({ ...origin, messageId })?.purged;
      if (!purged) {
        return undefined;
      }
      const { caseId = null, ...erasedText } = purged;
      return {
        ...createMessageEntry(
          { ...origin, messageId },
          { kind: 'deleted', reason: 'local' },
        ),
        caseId,
        erasedText: {
          revisionCount: 1,
          order: -1,
          expiryDays: 0,
          ...erasedText,
        },
      };
    },
  };
}
