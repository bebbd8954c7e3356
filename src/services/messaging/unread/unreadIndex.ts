import {
  addRange,
  containsSequence,
  countSequences,
  removeRange,
  type SequenceRange,
} from '@wardline/protocol';
import type { Contacts } from '../../account/contacts/contacts';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getActorId } from '../model/blockedEntries';
import { getTimelineId } from '../model/refs';
import type { MessageEntry, TimelineEntry, TimelineRef } from '../model/types';
import type { Projection } from '../timeline/projections';
import type { TimelineStore } from '../timeline/timelineStore';

interface UnreadEntries {
  readonly indexRanges: readonly SequenceRange[];
  readonly mentionIndexes: readonly number[];
  /** The latest correction of each message. `indexRanges` has its notice, or the message if that was unread too. */
  readonly corrections: readonly {
    readonly noticeIndex: number;
    readonly messageIndex: number;
  }[];
}

function removeIndexes(
  ranges: readonly SequenceRange[],
  indexes: readonly number[],
): readonly SequenceRange[] {
  return indexes.reduce(
    (result, index) => removeRange(result, [index, index]),
    ranges,
  );
}

export const unreadIndexTables = {
  unreadEntries: defineTable<UnreadEntries>({
    name: 'unreadEntries',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: {
      indexRanges: [],
      mentionIndexes: [],
      corrections: [],
    },
  }),
  /** For each conversation, the `caseId` of each timeline with unread entries. */
  unreadCaseIds: defineTable<readonly (string | null)[]>({
    name: 'unreadCaseIds',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
  unreadConversationIds: defineTable<readonly string[]>({
    name: 'unreadConversationIds',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
};

interface UnreadIndexDependencies extends Pick<
  SessionContext,
  'store' | 'userId'
> {
  readonly timelines: TimelineStore;
  readonly contacts: Contacts;
}

/**
 * The entries that unread badges count. One leaves when it is displayed, skipped, marked as read, deleted or hidden.
 * Receipts follow `MessageEntry.isUnread` instead, which only displaying clears.
 */
export function createUnreadIndex({
  store,
  userId,
  timelines,
  contacts,
}: UnreadIndexDependencies) {
  const unreadEntries = store.openTable(unreadIndexTables.unreadEntries);
  const unreadCaseIds = store.openTable(unreadIndexTables.unreadCaseIds);
  const unreadConversationIds = store.openRecord(
    unreadIndexTables.unreadConversationIds,
  );

  const getUnreadEntries = (timeline: TimelineRef) =>
    unreadEntries.get(getTimelineId(timeline));
  const listRangesFrom = (timeline: TimelineRef, minIndex: number) =>
    removeRange(getUnreadEntries(timeline).indexRanges, [0, minIndex - 1]);
  const isEntryUnread = (timeline: TimelineRef, index: number) =>
    containsSequence(getUnreadEntries(timeline).indexRanges, index);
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
    if (value.indexRanges.length > 0) {
      unreadEntries.setIfChanged(getTimelineId(timeline), value);
    } else if (getUnreadEntries(timeline).indexRanges.length > 0) {
      unreadEntries.remove(getTimelineId(timeline));
    }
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
    const messageIndex = timelines.getMessageIndex(message);
    const countedIndex = isEntryUnread(message, messageIndex)
      ? messageIndex
      : noticeIndex;
    removeUnreadEntry(message, messageIndex);
    addUnreadEntry(
      message,
      countedIndex,
      message.mentionedUserIds?.includes(userId),
    );
    const current = getUnreadEntries(message);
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
      corrections: corrections.filter(
        ({ noticeIndex, messageIndex }) =>
          isRetained(noticeIndex) || isRetained(messageIndex),
      ),
    });
  }

  /** Also removes the notices of the corrections of the message at `index`. */
  function removeUnreadEntry(timeline: TimelineRef, index: number): void {
    const { indexRanges, corrections } = getUnreadEntries(timeline);
    const noticeIndexes = corrections
      .filter(({ messageIndex }) => messageIndex === index)
      .map(({ noticeIndex }) => noticeIndex);
    retainUnreadEntries(
      timeline,
      removeIndexes(indexRanges, [index, ...noticeIndexes]),
    );
  }

  function removeEntriesOfAuthor(
    timeline: TimelineRef,
    authorId: string,
  ): void {
    for (const [first, last] of getUnreadEntries(timeline).indexRanges) {
      for (let index = first; index <= last; index++) {
        const entry = timelines.getEntryUncached(timeline, index);
        if (entry && getActorId(entry) === authorId) {
          removeUnreadEntry(timeline, index);
        }
      }
    }
  }

  /** The counted entries that skipping does not remove. */
  function getMarkedIndexes(timeline: TimelineRef) {
    const { mentionIndexes, corrections } = getUnreadEntries(timeline);
    return {
      mentionIndexes,
      correctionIndexes: corrections.map(({ noticeIndex, messageIndex }) =>
        isEntryUnread(timeline, noticeIndex) ? noticeIndex : messageIndex,
      ),
    };
  }

  function listSkippableRanges(timeline: TimelineRef, endIndex: number) {
    return removeIndexes(
      removeRange(getUnreadEntries(timeline).indexRanges, [endIndex, Infinity]),
      Object.values(getMarkedIndexes(timeline)).flat(),
    );
  }

  const projection: Projection = {
    applyMessageChange({ message, index, isNewContent }) {
      if (message.content.kind === 'deleted') {
        removeUnreadEntry(message, index);
      } else if (
        message.isUnread &&
        !contacts.isBlocked(message.senderId) &&
        // A correction can add a mention to a message that is still counted.
        (isNewContent || isEntryUnread(message, index))
      ) {
        addUnreadEntry(
          message,
          index,
          message.mentionedUserIds?.includes(userId),
        );
      }
    },
  };

  contacts.onBlockChange(change => {
    if (change.isBlocked) {
      unreadConversationIds
        .get()
        .flatMap(listUnreadTimelines)
        .forEach(timeline => removeEntriesOfAuthor(timeline, change.userId));
    }
  });

  return {
    projection,
    addUnreadEntry,
    addUnreadCorrection,
    removeUnreadEntry,
    getMarkedIndexes,
    listSkippableRanges,
    /** Removes the entries before `endIndex`, except mentions and corrections. */
    skipUnreadEntries: (timeline: TimelineRef, endIndex: number) =>
      store.runTransaction(() =>
        retainUnreadEntries(
          timeline,
          listSkippableRanges(timeline, endIndex).reduce(
            removeRange,
            getUnreadEntries(timeline).indexRanges,
          ),
        ),
      ),
    clearUnreadEntries: (timeline: TimelineRef) =>
      retainUnreadEntries(timeline, []),
    listUnreadTimelines,
    listUnreadConversationIds: unreadConversationIds.get,
    getUnreadCount: (timeline: TimelineRef) =>
      countSequences(getUnreadEntries(timeline).indexRanges),
    getMentionCount: (timeline: TimelineRef) =>
      getUnreadEntries(timeline).mentionIndexes.length,
    getFirstUnreadIndex: (timeline: TimelineRef, minIndex = 0) =>
      listRangesFrom(timeline, minIndex)[0]?.[0] ?? null,
    countUnreadFrom: (timeline: TimelineRef, minIndex: number) =>
      countSequences(listRangesFrom(timeline, minIndex)),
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
    /** The notice of the latest unread correction, or else the latest unread entry. */
    findPreviewEntry(timeline: TimelineRef): TimelineEntry | undefined {
      const { indexRanges, corrections } = getUnreadEntries(timeline);
      const index = corrections.at(-1)?.noticeIndex ?? indexRanges.at(-1)?.[1];
      return index === undefined
        ? undefined
        : timelines.getEntry(timeline, index);
    },
    isEntryUnread,
  };
}

export type UnreadIndex = ReturnType<typeof createUnreadIndex>;
