import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { TimelineReader } from '../timelineView/timelineReader';
import { createDraftFiles, type DraftFile } from './draftFiles';
import { type DraftIndex, type DraftRef, getDraftId } from './draftIndex';

/** JSON whose other fields only its form knows. */
export interface FormValues {
  readonly files?: readonly DraftFile[];
  readonly [field: string]: unknown;
}

interface FormDraft {
  readonly previewText: string;
  readonly values: FormValues;
}

export const formDraftsTables = {
  formDraft: defineTable<FormDraft>({
    name: 'formDraft',
    version: 1,
    scope: 'device',
  }),
};

type FormDraftsDependencies = Pick<
  SessionContext,
  'changeTracker' | 'crypto' | 'platform' | 'scheduler' | 'socket' | 'store'
>;

/** The unsent input of forms, which survives termination. */
export function createFormDrafts(
  context: FormDraftsDependencies,
  draftIndex: DraftIndex,
  timelineReader: TimelineReader,
) {
  const { store, changeTracker, scheduler } = context;
  const formDrafts = store.openTable(formDraftsTables.formDraft);
  const getFormDraft = (ref: DraftRef) => formDrafts.get(getDraftId(ref));
  const { scheduleFileCleanup, ...draftFiles } = createDraftFiles(context, () =>
    draftIndex
      .listAllDrafts()
      .flatMap(ref => getFormDraft(ref)?.values.files ?? []),
  );

  /** A null `draft` removes it. */
  function setFormDraft(ref: DraftRef, draft: FormDraft | null): void {
    store.runTransaction(() => {
      if (draft) {
        formDrafts.set(getDraftId(ref), draft);
      } else {
        formDrafts.remove(getDraftId(ref));
      }
      draftIndex.setHasContent(ref, draft !== null);
      scheduleFileCleanup();
    });
  }

  function isSourceDeleted({ conversationId, sourceMessageId }: DraftRef) {
    if (!sourceMessageId) {
      return false;
    }
    const source = timelineReader.getMessage({
      conversationId,
      messageId: sourceMessageId,
    });
    return !source || source.content.kind === 'deleted';
  }

  const orphanedRefs = changeTracker.createLiveQuery(() =>
    draftIndex.listAllDrafts().filter(isSourceDeleted),
  );
  scheduler.addCleanup(
    orphanedRefs.subscribe(() =>
      orphanedRefs
        .getSnapshot()
        .forEach(ref =>
          scheduler.runInBackground(() => setFormDraft(ref, null)),
        ),
    ),
  );

  return {
    ...draftFiles,
    getFormDraft,
    setFormDraft,

    /** Runs `sendDraft` and removes the draft in one transaction. */
    submitFormDraft(ref: DraftRef, sendDraft: () => void): void {
      store.runTransaction(() => {
        setFormDraft(ref, null);
        sendDraft();
      });
    },
  };
}
