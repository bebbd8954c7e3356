import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../../messaging/model/partitioning';
import { getTimelineId } from '../../messaging/model/refs';
import type { MessageEntry } from '../../messaging/model/types';
import type { PayloadRegistry } from '../../messaging/payloads/payloadRegistry';
import type { Projection } from '../../messaging/timeline/projections';
import type { ThreadRef } from '../../messaging/timeline/threadDirectory';

export const statefulRepliesTables = {
  statefulReplyIndexes: defineTable<readonly number[]>({
    name: 'statefulReplyIndexes',
    version: 1,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
};

/** Indexes the replies whose state is restated with their case, such as polls, so that sharing it reads no others. */
export function createStatefulReplies({
  store,
  payloads,
}: Pick<SessionContext, 'store'> & { readonly payloads: PayloadRegistry }) {
  const indexes = store.openTable(statefulRepliesTables.statefulReplyIndexes);
  const hasState = (message: MessageEntry | null) =>
    !!message?.caseId && !!payloads.findStateSharing(message.content);

  const projection: Projection = {
    rebuiltTables: [statefulRepliesTables.statefulReplyIndexes],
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
    listIndexes: (thread: ThreadRef): number[] =>
      [...indexes.get(getTimelineId(thread))].sort(
        (left, right) => right - left,
      ),
  };
}

export type StatefulReplies = ReturnType<typeof createStatefulReplies>;
