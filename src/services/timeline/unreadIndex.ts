import {
  addRange,
  containsSequence,
  countSequences,
  removeRange,
  type SequenceRange,
} from '@wardline/protocol';
import type { Contacts } from '../contacts/contacts';
import { createEventChannel } from '../runtime/eventChannel';
import { setListMembership } from '../runtime/lists';
import type { SessionContext } from '../sessionContext';
import { getEntryAuthorId } from './messageContent';
import { getTimelineId, type TimelineStore } from './timelineStore';
import type { MessageEntry, TimelineEntry, TimelineRef } from './types';

interface UnreadEntries {
  readonly indexRanges: readonly SequenceRange[];
  readonly mentionIndexes: readonly number[];
  /** The correction notices among `indexRanges`. */
  readonly corrections: readonly {
    readonly noticeIndex: number;
    readonly messageIndex: number;
  }[];
}

/** The entries that unread badges count. Receipts follow `MessageEntry.isUnread` instead, which skipping does not clear. */
export function createUnreadIndex(
  { store, userId }: SessionContext,
  { timelines, contacts }: { timelines: TimelineStore; contacts: Contacts },
) {
  const unreadEntries = store.openTable<UnreadEntries>('unreadEntries', {
    indexRanges: [],
    mentionIndexes: [],
    corrections: [],
  });
  /** For each conversation, the `caseId` of each timeline with unread entries. */
  const unreadCaseIds = store.openTable<readonly (string | null)[]>(
    'unreadCaseIds',
    [],
  );
  const unreadConversationIds = store.openRecord<readonly string[]>(
    'unreadConversationIds',
    [],
  );
  const arrivals = createEventChannel<MessageEntry>();

  const getUnreadEntries = (timeline: TimelineRef) =>
    unreadEntries.get(getTimelineId(timeline));
  const listUnreadTimelines = (conversationId: string) =>
    unreadCaseIds
      .get(conversationId)
      .map(caseId => ({ conversationId, caseId }));

  function saveUnreadEntries(
    timeline: TimelineRef,
    value: UnreadEntries,
  ): void {
    const { conversationId, caseId } = timeline;
    const caseIds = setListMembership(
      unreadCaseIds.get(conversationId),
      caseId,
      value.indexRanges.length > 0,
    );
    unreadEntries.setIfChanged(getTimelineId(timeline), value);
    if (caseIds !== unreadCaseIds.get(conversationId)) {
      unreadCaseIds.set(conversationId, caseIds);
      unreadConversationIds.set(
        setListMembership(
          unreadConversationIds.get(),
          conversationId,
          caseIds.length > 0,
        ),
      );
    }
  }

  function addUnreadEntry(
    timeline: TimelineRef,
    index: number,
    isMention = false,
  ): void {
    const { indexRanges, mentionIndexes, corrections } =
      getUnreadEntries(timeline);
    saveUnreadEntries(timeline, {
      indexRanges: addRange(indexRanges, [index, index]),
      mentionIndexes: setListMembership(mentionIndexes, index, isMention),
      corrections,
    });
  }

  function addUnreadCorrection(
    message: MessageEntry,
    noticeIndex: number,
  ): void {
    addUnreadEntry(
      message,
      noticeIndex,
      message.mentionedUserIds?.includes(userId),
    );
    const current = getUnreadEntries(message);
    const messageIndex = timelines.getMessageIndex(message);
    saveUnreadEntries(message, {
      ...current,
      corrections: [...current.corrections, { noticeIndex, messageIndex }],
    });
  }

  function retainUnreadEntries(
    timeline: TimelineRef,
    indexRanges: readonly SequenceRange[],
  ): void {
    const { mentionIndexes, corrections } = getUnreadEntries(timeline);
    const isRetained = (index: number) => containsSequence(indexRanges, index);
    saveUnreadEntries(timeline, {
      indexRanges,
      mentionIndexes: mentionIndexes.filter(isRetained),
      corrections: corrections.filter(({ noticeIndex }) =>
        isRetained(noticeIndex),
      ),
    });
  }

  /** A correction stays until its text has been displayed, so that skipping cannot hide a changed dose. */
  function removeUnreadEntries(
    timeline: TimelineRef,
    range: SequenceRange,
  ): void {
    const current = getUnreadEntries(timeline);
    let indexRanges = removeRange(current.indexRanges, range);
    for (const { noticeIndex, messageIndex } of current.corrections) {
      const message = timelines.getEntry(timeline, messageIndex);
      if (
        message?.type === 'message' &&
        message.isUnread &&
        !contacts.isBlocked(message.senderId)
      ) {
        indexRanges = addRange(indexRanges, [noticeIndex, noticeIndex]);
      }
    }
    retainUnreadEntries(timeline, indexRanges);
  }

  function removeMatchingEntries(
    timeline: TimelineRef,
    isMatch: (entry: TimelineEntry) => boolean,
  ): void {
    for (const [first, last] of getUnreadEntries(timeline).indexRanges) {
      for (let index = first; index <= last; index++) {
        const entry = timelines.getEntryUncached(timeline, index);
        if (entry && isMatch(entry)) {
          removeUnreadEntries(timeline, [index, index]);
        }
      }
    }
  }

  timelines.onMessageChange(({ previous, message, index }) => {
    if (message.content.kind === 'deleted') {
      removeUnreadEntries(message, [index, index]);
      if (previous?.edit) {
        removeMatchingEntries(
          message,
          entry =>
            entry.type === 'notice' &&
            entry.notice.kind === 'message_corrected' &&
            entry.notice.messageId === message.messageId,
        );
      }
    } else if (message.isUnread && !contacts.isBlocked(message.senderId)) {
      // A correction can add a mention to a message that is still counted.
      if (
        !previous ||
        containsSequence(getUnreadEntries(message).indexRanges, index)
      ) {
        addUnreadEntry(
          message,
          index,
          message.mentionedUserIds?.includes(userId),
        );
      }
      if (!previous || previous.edit !== message.edit) {
        arrivals.emitEvent(message);
      }
    }
  });

  contacts.onBlockChange(change => {
    if (change.isBlocked) {
      unreadConversationIds
        .get()
        .flatMap(listUnreadTimelines)
        .forEach(timeline =>
          removeMatchingEntries(
            timeline,
            entry => getEntryAuthorId(entry) === change.userId,
          ),
        );
    }
  });

  return {
    addUnreadEntry,
    addUnreadCorrection,
    removeUnreadEntries,
    clearUnreadEntries: (timeline: TimelineRef) =>
      retainUnreadEntries(timeline, []),
    listUnreadTimelines,
    listUnreadConversationIds: unreadConversationIds.get,
    getUnreadCount: (timeline: TimelineRef) =>
      countSequences(getUnreadEntries(timeline).indexRanges),
    getMentionCount: (timeline: TimelineRef) =>
      getUnreadEntries(timeline).mentionIndexes.length,
    getFirstUnreadIndex(timeline: TimelineRef, minIndex = 0): number | null {
      const { indexRanges } = getUnreadEntries(timeline);
      return removeRange(indexRanges, [0, minIndex - 1])[0]?.[0] ?? null;
    },
    /** Unsorted. Covers each message that a badge counts, itself or through a correction notice. */
    listUnreadMessageRanges(timeline: TimelineRef): SequenceRange[] {
      const { indexRanges, corrections } = getUnreadEntries(timeline);
      return [
        ...indexRanges,
        ...corrections.map(({ messageIndex }): SequenceRange => [
          messageIndex,
          messageIndex,
        ]),
      ];
    },
    isEntryUnread: (timeline: TimelineRef, index: number) =>
      containsSequence(getUnreadEntries(timeline).indexRanges, index),
    /** Fires, inside the transaction, for each new or corrected message from someone who is not blocked. */
    onMessageArrival: arrivals.addListener,
  };
}
