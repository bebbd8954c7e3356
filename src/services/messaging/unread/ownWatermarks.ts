import {
  addRange,
  containsSequence,
  limitRangeCount,
  MAX_RECEIPT_RANGE_COUNT,
  removeRange,
  type SequenceRange,
  type Watermark,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { ConversationStore } from '../conversations/conversationStore';
import { isLocallyDeleted } from '../model/messageContent';
import type { LogPosition, PayloadOrigin } from '../model/types';
import type { MessageChange, Projection } from '../timeline/projections';

/** Beyond it the oldest ranges are joined, so their senders see Delivered for the read messages in between. */
const MAX_UNREAD_RANGE_COUNT = 2 * MAX_RECEIPT_RANGE_COUNT;

/** A replay can be interrupted by another restore. */
const MAX_EARLIER_GENERATION_COUNT = 3;
const RANGE_FIELDS = ['missedRanges', 'unreadRanges'] as const;

interface ExcludedRanges {
  /** Messages that this device never decrypted. */
  readonly missedRanges: readonly SequenceRange[];
  /** Messages that have not been on screen. */
  readonly unreadRanges: readonly SequenceRange[];
}

interface ReceiptState extends ExcludedRanges {
  readonly readSequence: number;
  /** Set by a restore. */
  readonly earlierGenerations?: readonly (ExcludedRanges & {
    readonly generation: number;
  })[];
  /** What the restored server's watermarks for this device did not cover. */
  readonly uncoveredRanges?: ExcludedRanges;
}

function listUncoveredRanges(watermark: Watermark | undefined) {
  return addRange(watermark?.excludedRanges ?? [], [
    (watermark?.sequence ?? 0) + 1,
    Number.MAX_SAFE_INTEGER,
  ]);
}

function createWatermark(
  sequence: number,
  ranges: readonly SequenceRange[],
): Watermark {
  return {
    sequence,
    excludedRanges: limitRangeCount(
      removeRange(ranges, [sequence + 1, Infinity]),
      MAX_RECEIPT_RANGE_COUNT,
    ),
  };
}

export const ownWatermarksTables = {
  ownReceiptState: defineTable<ReceiptState>({
    name: 'ownReceiptState',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: {
      readSequence: 0,
      missedRanges: [],
      unreadRanges: [],
    },
  }),
};

/** What this device has received and displayed, in the current generation of each log. */
export function createOwnWatermarks(
  { store, userId }: Pick<SessionContext, 'store' | 'userId'>,
  conversations: ConversationStore,
) {
  const states = store.openTable(ownWatermarksTables.ownReceiptState);

  function addMissedRange(conversationId: string, range: SequenceRange): void {
    const state = states.get(conversationId);
    states.set(conversationId, {
      ...state,
      missedRanges: addRange(state.missedRanges, range),
    });
  }

  function getCurrentSequence({
    conversationId,
    position,
  }: Pick<PayloadOrigin, 'conversationId' | 'position'>): number | null {
    return position?.generation === conversations.getGeneration(conversationId)
      ? position.sequence
      : null;
  }

  function applyMessageChange({ previous, message }: MessageChange): void {
    const { conversationId, content, isUnread } = message;
    const sequence = message.senderId !== userId && getCurrentSequence(message);
    if (!sequence) {
      return;
    }
    if (content.kind === 'undecryptable') {
      return addMissedRange(conversationId, [sequence, sequence]);
    }
    // A message that was deleted here without being displayed must not show as read to its sender.
    if (isLocallyDeleted(content)) {
      return;
    }
    const state = states.get(conversationId);
    const previousSequence = previous && getCurrentSequence(previous);
    const unreadRanges = previousSequence
      ? removeRange(state.unreadRanges, [previousSequence, previousSequence])
      : state.unreadRanges;
    states.setIfChanged(conversationId, {
      ...state,
      readSequence: isUnread
        ? state.readSequence
        : Math.max(state.readSequence, sequence),
      unreadRanges: limitRangeCount(
        isUnread ? addRange(unreadRanges, [sequence, sequence]) : unreadRanges,
        MAX_UNREAD_RANGE_COUNT,
      ),
    });
  }

  return {
    projection: { applyMessageChange } satisfies Projection,
    addMissedRange,

    /** For an action that has no entry, and that this device has kept without applying it. */
    setActionUnread(origin: PayloadOrigin, isUnread: boolean): void {
      const sequence = getCurrentSequence(origin);
      const state = states.get(origin.conversationId);
      if (sequence) {
        states.set(origin.conversationId, {
          ...state,
          unreadRanges: (isUnread ? addRange : removeRange)(
            state.unreadRanges,
            [sequence, sequence],
          ),
        });
      }
    },

    /** Call before the generation changes. `serverWatermarks` are the restored server's, if it lists the conversation. */
    resetWatermarks(
      conversationId: string,
      serverWatermarks: Record<'delivered' | 'read', Watermark> | undefined,
    ): void {
      const {
        missedRanges,
        unreadRanges,
        earlierGenerations = [],
      } = states.get(conversationId);
      const generation = conversations.getGeneration(conversationId);
      states.set(conversationId, {
        ...ownWatermarksTables.ownReceiptState.defaultValue,
        earlierGenerations: [
          ...earlierGenerations,
          { generation, missedRanges, unreadRanges },
        ].slice(-MAX_EARLIER_GENERATION_COUNT),
        uncoveredRanges: {
          missedRanges: listUncoveredRanges(serverWatermarks?.delivered),
          unreadRanges: listUncoveredRanges(serverWatermarks?.read),
        },
      });
    },

    /** For an event that a replay passes again. Its receipts stay as they were at `earlierPosition`. */
    copyExclusions(
      conversationId: string,
      earlierPosition: Omit<LogPosition, 'epoch'>,
      sequence: number,
    ): void {
      for (const field of RANGE_FIELDS) {
        const state = states.get(conversationId);
        const earlierState = state.earlierGenerations?.find(
          ({ generation }) => generation === earlierPosition.generation,
        );
        if (
          containsSequence(
            earlierState?.[field] ?? [],
            earlierPosition.sequence,
          )
        ) {
          states.set(conversationId, {
            ...state,
            [field]: addRange(state[field], [sequence, sequence]),
          });
        }
      }
    },

    /** For deleted events that a replay skips. Only the restored server's watermarks show which of them arrived. */
    excludeSkippedRange(
      conversationId: string,
      [first, last]: SequenceRange,
    ): void {
      for (const field of RANGE_FIELDS) {
        const state = states.get(conversationId);
        const skippedRanges = removeRange(
          removeRange(state.uncoveredRanges?.[field] ?? [], [0, first - 1]),
          [last + 1, Infinity],
        );
        states.setIfChanged(conversationId, {
          ...state,
          [field]: skippedRanges.reduce(addRange, state[field]),
        });
      }
    },

    getWatermarks(conversationId: string): {
      delivered: Watermark;
      read: Watermark;
    } {
      const { readSequence, missedRanges, unreadRanges } =
        states.get(conversationId);
      return {
        delivered: createWatermark(
          conversations.getCursorSequence(conversationId),
          missedRanges,
        ),
        read: createWatermark(readSequence, unreadRanges),
      };
    },
  };
}

export type OwnWatermarks = ReturnType<typeof createOwnWatermarks>;
