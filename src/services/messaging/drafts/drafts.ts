import { trimInput } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import {
  planRecordIndexRebuild,
  type IndexRebuild,
} from '../../infrastructure/storage/migrationRunner';
import {
  defineTable,
  type TableDefinition,
} from '../../infrastructure/storage/tableDefinition';
import { getTimelineId, parseTimelineId } from '../model/refs';
import type { TimelineRef } from '../model/types';
import type { QuoteRef } from '../sending/composer';
import { draftIndexTables, type DraftIndex } from './draftIndex';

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

export const draftsTables = {
  draft: defineTable<Draft>({
    name: 'draft',
    version: 1,
    scope: 'device',
    defaultValue: EMPTY_DRAFT,
  }),
};

export function createDrafts(
  { store }: Pick<SessionContext, 'store'>,
  draftIndex: DraftIndex,
) {
  const drafts = store.openTable(draftsTables.draft);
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

    /** Release 1.0.0 stored drafts without an index. */
    planDraftIndexRebuild(
      outdatedTables: readonly TableDefinition[],
    ): IndexRebuild {
      return planRecordIndexRebuild(store, outdatedTables, {
        indexTable: draftIndexTables.draftRefs,
        sourceTable: draftsTables.draft,
        indexRecord: timelineId => updateIndex(parseTimelineId(timelineId)),
      });
    },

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
