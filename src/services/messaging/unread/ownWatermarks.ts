import {
  addRange,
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
import type { PayloadOrigin } from '../model/types';
import type { MessageChange, Projection } from '../timeline/projections';

/** Beyond it the oldest ranges are joined, so their senders see Delivered for the read messages in between. */
const MAX_UNREAD_RANGE_COUNT = 2 * MAX_RECEIPT_RANGE_COUNT;

interface ReceiptState {
  readonly readSequence: number;
  /** Messages that this device never decrypted. */
  readonly missedRanges: readonly SequenceRange[];
  /** Messages that have not been on screen. */
  readonly unreadRanges: readonly SequenceRange[];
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
    resetWatermarks: states.remove,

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
