import { t } from '../../i18n';
import type { ContentTypes } from '../../services/messaging/model/types';
import { formatPreviewLine } from '../payloads/messagePreview';
import type { PayloadTexts } from '../payloads/payloadText';

function describeCase({
  details,
  isSecondOpinion,
}: ContentTypes['case']): string {
  return t(
    isSecondOpinion ? 'cases.previews.secondOpinion' : 'cases.threadName',
    { title: details.title },
  );
}

export const caseTexts = {
  case: {
    getPreview: describeCase,
    getPatientReference: content => content.details.patientReference,
    listSummaryLines: summary => [
      `[${formatPreviewLine(describeCase(summary))}]`,
    ],
    getDraftLabel: () => t('drafts.labels.case'),
  },
  conclusion: {
    getPreview({ text, isStale }) {
      if (isStale) {
        return t('cases.previews.staleConclusion', { text });
      }
      return text
        ? t('cases.previews.conclusion', { text })
        : t('cases.previews.resolved');
    },
    listAccessibilityNotes: ({ isStale }) =>
      isStale ? [t('cases.staleConclusion')] : [],
    listSummaryLines: summary => [summary.text],
    getSummaryMark: ({ isStale }) =>
      isStale
        ? t('caseSummary.marks.staleConclusion')
        : t('caseSummary.marks.conclusion'),
    getDraftLabel: () => t('drafts.labels.conclusion'),
  },
  'droppedAction:reopen_case': () => t('droppedActions.titles.reopen_case'),
} satisfies Partial<PayloadTexts>;
