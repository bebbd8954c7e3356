import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';
import type { ContentKind } from '../../services/messaging/payloads/payloadDefinition';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';
import { isContentKind } from '../payloads/contentForm';
import { formatPreviewLine } from '../payloads/messagePreview';
import type { PayloadTexts } from '../payloads/payloadText';

type DraftKind =
  | 'reply'
  | ContentKind
  | 'secondOpinion'
  | 'teachingCase'
  | 'correction'
  | 'taskNote'
  | 'declineReason';

/** A conversation's drafts, newest first, except the one in the composer of its main timeline. */
export function listDraftSummaries(
  session: ScreenSession,
  texts: PayloadTexts,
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
        label: isContentKind(kind)
          ? (texts[kind].getDraftLabel?.() ?? t('chats.draft'))
          : t(`drafts.labels.${kind}`),
        text: formatPreviewLine(text || t('drafts.photosOnly')),
      };
    });
}

export type DraftSummary = ReturnType<typeof listDraftSummaries>[number];
