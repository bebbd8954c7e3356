import { trimInput } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import type { TimelineRef } from '../model/types';
import { getTimelineId } from '../timeline/timelineStore';
import type { DraftIndex } from './draftIndex';

/** The revision is the one that was on screen when the user chose Reply. */
export interface QuoteRef {
  readonly messageId: string;
  readonly revision: number;
}

export interface Draft {
  readonly text: string;
  readonly quote: QuoteRef | null;
  readonly isUrgent: boolean;
  readonly mentionedUserIds: readonly string[];
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  quote: null,
  isUrgent: false,
  mentionedUserIds: [],
};

export function createDrafts(
  { store }: SessionContext,
  draftIndex: DraftIndex,
) {
  const drafts = store.openTable('draft', EMPTY_DRAFT);
  const getDraft = (timeline: TimelineRef) =>
    drafts.get(getTimelineId(timeline));
  const updateIndex = ({ conversationId, caseId }: TimelineRef) =>
    draftIndex.setHasContent(
      { conversationId, caseId },
      trimInput(getDraft({ conversationId, caseId }).text) !== '',
    );
  return {
    getDraft,
    listDrafts: draftIndex.listDrafts,

    updateDraft(timeline: TimelineRef, changes: Partial<Draft>): void {
      store.runTransaction(() => {
        drafts.setIfChanged(getTimelineId(timeline), {
          ...getDraft(timeline),
          ...changes,
        });
        updateIndex(timeline);
      });
    },

    /** Runs `sendDraft` and removes the draft in one transaction, so that the text is always in exactly one of the two. */
    submitDraft(timeline: TimelineRef, sendDraft: () => void): void {
      store.runTransaction(() => {
        sendDraft();
        drafts.remove(getTimelineId(timeline));
        updateIndex(timeline);
      });
    },
  };
}
