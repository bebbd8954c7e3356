import {
  addRange,
  limitRangeCount,
  MAX_RECEIPT_RANGE_COUNT,
  removeRange,
  type SequenceRange,
  type Watermark,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type { ConversationStore } from '../conversations/conversationStore';
import { isLocallyDeleted } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import type { TimelineStore } from '../timeline/timelineStore';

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

/** What this device has received and displayed, in the current generation of each log. */
export function createOwnWatermarks(
  { store, userId }: SessionContext,
  {
    timelines,
    conversations,
  }: { timelines: TimelineStore; conversations: ConversationStore },
) {
  const states = store.openTable<ReceiptState>('ownReceiptState', {
    readSequence: 0,
    missedRanges: [],
    unreadRanges: [],
  });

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
  }: MessageEntry): number | null {
    return position?.generation === conversations.getGeneration(conversationId)
      ? position.sequence
      : null;
  }

  timelines.onMessageChange(({ previous, message }) => {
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
  });

  return {
    addMissedRange,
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
