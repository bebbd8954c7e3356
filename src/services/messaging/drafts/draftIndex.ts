import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline, getTimelineId } from '../model/refs';
import type { TimelineRef } from '../model/types';
import type { MessageStores } from '../stores/messageStores';

export interface DraftRef extends TimelineRef {
  /** Absent for the composer's draft. */
  readonly formName?: string;
  /** The message whose text the draft started from. The draft is deleted with it. */
  readonly sourceMessageId?: string;
}

export function getDraftId(ref: DraftRef): string {
  return [getTimelineId(ref), ref.formName, ref.sourceMessageId].join('/');
}

export const draftIndexTables = {
  draftRefs: defineTable<readonly DraftRef[]>({
    name: 'draftRefs',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
  isListedForDraft: defineTable<boolean>({
    name: 'isListedForDraft',
    version: 1,
    scope: 'device',
    defaultValue: false,
  }),
};

type DraftIndexDependencies = Pick<
  MessageStores,
  'conversationActivity' | 'serverClock' | 'store' | 'timelineReader'
>;

/** Lists the drafts that have content, and keeps a conversation without entries in the list while it has one. */
export function createDraftIndex({
  timelineReader,
  store,
  serverClock,
  conversationActivity,
}: DraftIndexDependencies) {
  const draftRefs = store.openRecord(draftIndexTables.draftRefs);
  const isListedForDraft = store.openTable(draftIndexTables.isListedForDraft);

  const listDrafts = (conversationId: string) =>
    draftRefs.get().filter(ref => ref.conversationId === conversationId);

  function updateListing(conversationId: string): void {
    const mainTimeline = getMainTimeline(conversationId);
    if (listDrafts(conversationId).length > 0) {
      if (
        !conversationActivity.listConversationIds().includes(conversationId)
      ) {
        isListedForDraft.set(conversationId, true);
        conversationActivity.recordActivity(
          mainTimeline,
          serverClock.getEstimateMs(),
        );
      }
    } else if (isListedForDraft.get(conversationId)) {
      isListedForDraft.remove(conversationId);
      const { caseId } = conversationActivity.getActivity(conversationId);
      if (
        ![mainTimeline, { conversationId, caseId }].some(
          timelineReader.getLastItem,
        )
      ) {
        conversationActivity.unlistConversation(conversationId);
      }
    }
  }

  return {
    /** The most recently started draft is first. */
    listDrafts,
    listAllDrafts: draftRefs.get,

    /** Call in the transaction that writes the draft. */
    setHasContent(ref: DraftRef, hasContent: boolean): void {
      const otherRefs = draftRefs
        .get()
        .filter(other => getDraftId(other) !== getDraftId(ref));
      const isIndexed = otherRefs.length < draftRefs.get().length;
      if (hasContent !== isIndexed) {
        draftRefs.set(hasContent ? [ref, ...otherRefs] : otherRefs);
        updateListing(ref.conversationId);
      }
    },
  };
}

export type DraftIndex = ReturnType<typeof createDraftIndex>;
