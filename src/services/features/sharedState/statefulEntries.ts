import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../../messaging/model/partitioning';
import { getTimelineId } from '../../messaging/model/refs';
import type { MessageEntry, TimelineRef } from '../../messaging/model/types';
import type { EntryState } from '../../messaging/payloads/stateSharing';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';

export const statefulEntriesTables = {
  statefulEntryIndexes: defineTable<readonly number[]>({
    name: 'statefulEntryIndexes',
    version: 1,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
};

/** Indexes each timeline's messages whose kind has `stateSharing`, such as polls, so that restating them reads no others. */
export function createStatefulEntries({
  store,
  payloads,
  timelines,
}: Pick<MessagingServices, 'payloads' | 'store' | 'timelines'>) {
  const indexes = store.openTable(statefulEntriesTables.statefulEntryIndexes);
  const hasState = (message: MessageEntry | null) =>
    !!message && !!payloads.findStateSharing(message.content);

  const projection: Projection = {
    rebuiltTables: [statefulEntriesTables.statefulEntryIndexes],
    applyMessageChange({ previous, message, index }) {
      if (hasState(message) !== hasState(previous)) {
        const timelineId = getTimelineId(message);
        indexes.set(
          timelineId,
          setListMembership(indexes.get(timelineId), index, hasState(message)),
        );
      }
    },
  };

  return {
    projection,

    /** Newest first. */
    *iterateEntries(
      timeline: TimelineRef,
      maxCount = Infinity,
    ): Generator<MessageEntry> {
      for (const index of [...indexes.get(getTimelineId(timeline))]
        .sort((left, right) => right - left)
        .slice(0, maxCount)) {
        const entry = timelines.getEntryUncached(timeline, index);
        if (entry?.type === 'message') {
          yield entry;
        }
      }
    },
  };
}

export type StatefulEntries = ReturnType<typeof createStatefulEntries>;

/** The states of those `messages` that are not out of date, as many as fit in `maxByteCount`. */
export function listCurrentStates(
  { gaps, payloads }: Pick<MessagingServices, 'gaps' | 'payloads'>,
  messages: Iterable<MessageEntry>,
  maxByteCount: number,
): EntryState[] {
  const states: EntryState[] = [];
  let byteCount = 0;
  for (const message of messages) {
    const state = payloads.findStateSharing(message.content)?.getState(message);
    if (state && !gaps.isEntryOutOfDate(message)) {
      byteCount += JSON.stringify(state).length + 1;
      if (byteCount > maxByteCount) {
        break;
      }
      states.push(state);
    }
  }
  return states;
}
