import type { ScreenSession } from '../../bootstrap/screenServices';
import { formatShortCaseLabel } from '../../hooks/caseLabel';
import { formatPreviewLine } from '../../hooks/messagePreview';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';

type DraftKind =
  'reply' | 'case' | 'poll' | 'conclusion' | 'secondOpinion' | 'correction';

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
        label:
          kind === 'poll' ? t('polls.draftLabel') : t(`drafts.labels.${kind}`),
        text: formatPreviewLine(text || t('drafts.photosOnly')),
      };
    });
}

export type DraftSummary = ReturnType<typeof listDraftSummaries>[number];
