import type { ScreenSession } from '../../bootstrap/screenServices';
import { formatShortCaseLabel } from '../../i18n/caseLabel';
import { draftText } from '../../i18n/drafts';
import { formatPreviewLine } from '../../i18n/previews';
import { getCaseName } from '../../services/features/cases/caseName';

type DraftKind = keyof typeof draftText.labels;

/** A conversation's drafts, newest first, except the one in the composer of its main timeline. */
export function listDraftSummaries(
  session: ScreenSession,
  conversationId: string,
) {
  return session.drafts
    .listDrafts(conversationId)
    .filter(({ formName, caseId }) => formName || caseId)
    .map(draftRef => {
      const { caseId } = draftRef;
      const kind = (draftRef.formName ?? 'reply') as DraftKind;
      // A thread's text would not say which patient it is about.
      const text = caseId
        ? formatShortCaseLabel(getCaseName(session, { conversationId, caseId }))
        : session.formDrafts.getFormDraft(draftRef)?.previewText;
      return {
        draftRef,
        kind,
        label: draftText.labels[kind],
        text: formatPreviewLine(text || draftText.photosOnly),
      };
    });
}

export type DraftSummary = ReturnType<typeof listDraftSummaries>[number];
