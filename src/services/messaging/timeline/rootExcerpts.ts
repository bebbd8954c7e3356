import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getTimelineId } from '../model/refs';
import type { MessageEntry } from '../model/types';
import type { ThreadRef } from './threadDirectory';
import type { TimelineStore } from './timelineStore';

export const rootExcerptsTables = {
  /** By thread, the roots of which this device has received only the title. */
  rootExcerptIds: defineTable<readonly string[]>({
    name: 'rootExcerptIds',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
};

export function addRootExcerpt(
  { store }: Pick<SessionContext, 'store'>,
  thread: ThreadRef,
  messageId: string,
): void {
  const excerptIds = store.openTable(rootExcerptsTables.rootExcerptIds);
  const timelineId = getTimelineId(thread);
  excerptIds.setIfChanged(
    timelineId,
    setListMembership(excerptIds.get(timelineId), messageId, true),
  );
}

/** The stored excerpts of the thread's original root and of its shared copies, pinned or not. */
export function listRootExcerpts(
  {
    store,
    timelines,
  }: Pick<SessionContext, 'store'> & { readonly timelines: TimelineStore },
  thread: ThreadRef,
): MessageEntry[] {
  const { conversationId, caseId } = thread;
  const messageIds = store
    .openTable(rootExcerptsTables.rootExcerptIds)
    .get(getTimelineId(thread));
  return [...new Set([caseId, ...messageIds])]
    .flatMap(id => timelines.findMessage(conversationId, id) ?? [])
    .filter(message => message.excerptOf?.caseId === caseId);
}
