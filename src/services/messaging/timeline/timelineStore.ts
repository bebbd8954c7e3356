import { addRange, type SequenceRange } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { assertDefined } from '../../infrastructure/runtime/errors';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { isLocallyDeleted } from '../model/messageContent';
import { CONTENT_BY_SEGMENT } from '../model/partitioning';
import { getTimelineId } from '../model/refs';
import type {
  MessageEntry,
  MessageRef,
  Notice,
  TimelineEntry,
  TimelineRef,
} from '../model/types';
import { createAppliedMessages } from './appliedMessages';
import {
  createProjectionRunner,
  type Projection,
  projectNewEntry,
} from './projections';

/** The index for a new entry that belongs before the end: a vacant one, or its placeholder's. Undefined appends it. */
export type IndexChooser = (entry: TimelineEntry) => number | undefined;

export interface IndexedEntry {
  readonly index: number;
  readonly entry: TimelineEntry;
}

export const timelineTables = {
  timelineLength: defineTable<number>({
    name: 'timelineLength',
    version: 1,
    scope: 'history',
    defaultValue: 0,
  }),
  entry: defineTable<TimelineEntry>({
    name: 'entry',
    version: 1,
    scope: 'history',
    partitioning: CONTENT_BY_SEGMENT,
    isIncremental: true,
  }),
  /** Indexes of entries that are never shown, so that readers skip months of expired messages at once. */
  erasedRanges: defineTable<readonly SequenceRange[]>({
    name: 'erasedRanges',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
};

/**
 * Append-only timelines with one record per entry, so that no read or write grows with history.
 * The index is local: it follows the order in which events were applied and survives a restore of the server.
 * An index below the length has no entry after a purge or a power failure.
 */
export function createTimelineStore(
  context: Pick<SessionContext, 'store'>,
  listProjections: () => readonly Projection[],
) {
  const { store } = context;
  const lengths = store.openTable(timelineTables.timelineLength);
  const entries = store.openTable(timelineTables.entry);
  const erasedRanges = store.openTable(timelineTables.erasedRanges);
  const { markPurged, ...appliedMessages } = createAppliedMessages(context);
  const { runProjections, runAfterProjections } =
    createProjectionRunner(listProjections);

  const getEntryId = (timeline: TimelineRef, index: number) =>
    `${getTimelineId(timeline)}/${index}`;
  const getLength = (timeline: TimelineRef) =>
    lengths.get(getTimelineId(timeline));
  const getEntry = (timeline: TimelineRef, index: number) =>
    index >= 0 ? entries.get(getEntryId(timeline, index)) : undefined;
  const getEntryUncached = (timeline: TimelineRef, index: number) =>
    index >= 0 ? entries.getUncached(getEntryId(timeline, index)) : undefined;

  let chooseIndex: IndexChooser | undefined;
  const upcomingAppends = createEventChannel<TimelineRef>();

  function takeIndex(entry: TimelineEntry): number {
    const chosenIndex = chooseIndex?.(entry);
    if (chosenIndex === undefined) {
      upcomingAppends.emitEvent(entry);
    }
    return chosenIndex ?? getLength(entry);
  }

  function addEntry(entry: TimelineEntry, index = takeIndex(entry)): number {
    const timelineId = getTimelineId(entry);
    store.runTransaction(() => {
      entries.set(getEntryId(entry, index), entry);
      lengths.set(timelineId, Math.max(index + 1, getLength(entry)));
      runProjections(
        projection => projectNewEntry(projection, entry, index),
        timelineId,
      );
    });
    return index;
  }

  /** The entry that the message `ref` created or corrected. */
  function findAffectedMessage(ref: MessageRef): MessageEntry | undefined {
    const location = appliedMessages.getAppliedMessage(ref)?.location;
    const entry =
      location &&
      getEntry(
        { conversationId: ref.conversationId, caseId: location.caseId },
        location.index,
      );
    return entry?.type === 'message' ? entry : undefined;
  }

  /** Readers skip the entry from then on. */
  function markErased(timeline: TimelineRef, index: number): void {
    const timelineId = getTimelineId(timeline);
    erasedRanges.set(
      timelineId,
      addRange(erasedRanges.get(timelineId), [index, index]),
    );
  }

  /** The first index from `index` in the direction `step` that is not in an erased run. */
  function skipErasedEntries(
    timeline: TimelineRef,
    index: number,
    step: 1 | -1,
  ): number {
    const range = erasedRanges
      .get(getTimelineId(timeline))
      .find(([first, last]) => first <= index && index <= last);
    return range ? range[step === 1 ? 1 : 0] + step : index;
  }

  function replaceMessage(message: MessageEntry): void {
    store.runTransaction(() => {
      const previous = assertDefined(
        findAffectedMessage(message),
        `entry of messageId=${message.messageId}`,
      );
      const index = appliedMessages.getMessageIndex(message);
      const { content } = message;
      entries.set(getEntryId(message, index), message);
      if (content.kind === 'deleted') {
        store.requestCompaction();
      }
      if (isLocallyDeleted(content) && !content.caseId) {
        markErased(message, index);
      }
      const isNewContent =
        previous.content.kind === 'unsupported' &&
        content.kind !== 'unsupported' &&
        content.kind !== 'deleted';
      runProjections(
        projection =>
          projection.applyMessageChange?.({
            previous,
            message,
            index,
            isNewContent,
          }),
        getTimelineId(message),
      );
    });
  }

  return {
    ...appliedMessages,
    getLength,
    getEntry,
    getEntryUncached,
    findAffectedMessage,
    markErased,
    skipErasedEntries,
    isErased: (timeline: TimelineRef, index: number) =>
      skipErasedEntries(timeline, index, 1) !== index,
    replaceMessage,
    runAfterProjections,
    /** Fires before a new entry takes the timeline's next index, so that a listener can append an entry first. */
    onWillAppend: upcomingAppends.addListener,

    findMessage(
      conversationId: string,
      messageId: string,
    ): MessageEntry | undefined {
      const message = findAffectedMessage({ conversationId, messageId });
      return message?.messageId === messageId ? message : undefined;
    },

    /** Yields the entries from `startIndex` in the direction `step`, without reading erased runs. */
    *iterateEntries(
      timeline: TimelineRef,
      startIndex: number,
      step: 1 | -1,
      { isCached = true } = {},
    ): Generator<IndexedEntry> {
      for (let index = startIndex; ; index += step) {
        index = skipErasedEntries(timeline, index, step);
        const entry = (isCached ? getEntry : getEntryUncached)(timeline, index);
        if (entry) {
          yield { index, entry };
        } else if (index < 0 || index >= getLength(timeline)) {
          return;
        }
      }
    },

    appendNotice(
      { conversationId, caseId }: TimelineRef,
      sentAt: number,
      notice: Notice,
    ): number {
      return addEntry({
        type: 'notice',
        conversationId,
        caseId,
        sentAt,
        notice,
      });
    },

    runWithIndexChooser(chooser: IndexChooser, task: () => void): void {
      chooseIndex = chooser;
      try {
        task();
      } finally {
        chooseIndex = undefined;
      }
    },

    /** Call inside a transaction. */
    addMessage(message: MessageEntry): void {
      const index = takeIndex(message);
      appliedMessages.markApplied(message, { caseId: message.caseId, index });
      if (index < getLength(message) && getEntry(message, index)) {
        replaceMessage(message);
      } else {
        addEntry(message, index);
      }
    },

    /** Call inside a transaction. Removes and returns the entries after the end, whose transactions the main store has lost. */
    removeOrphanedEntries(timeline: TimelineRef): TimelineEntry[] {
      const orphanedEntries: TimelineEntry[] = [];
      for (let index = getLength(timeline); ; index++) {
        const entry = getEntryUncached(timeline, index);
        if (!entry) {
          return orphanedEntries;
        }
        orphanedEntries.push(entry);
        entries.remove(getEntryId(timeline, index));
        store.requestCompaction();
      }
    },

    /** Call inside a transaction. Removes the record of a notice or a tombstone, of which no index holds anything. */
    purgeEntry(entry: TimelineEntry, index: number): void {
      if (
        entry.type === 'message' &&
        appliedMessages.getAppliedMessage(entry)?.location?.index === index
      ) {
        markPurged(entry);
      }
      entries.remove(getEntryId(entry, index));
      markErased(entry, index);
      store.requestCompaction();
      store.requestCompaction('index');
    },
  };
}

export type TimelineStore = ReturnType<typeof createTimelineStore>;
