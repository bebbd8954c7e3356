import { t } from '../../i18n';
import type { SummaryMessage } from '../../services/features/cases/summaryEntries';
import type { RecordContent } from '../../services/features/recordExport/renderRecordPdf';
import type { LocalCalendar } from '../../services/infrastructure/time/localCalendar';
import {
  formatSummaryTitle,
  iterateSummarySections,
  type Summary,
} from '../cases/formatCaseSummary';
import type { PayloadTexts } from '../payloads/payloadText';

export interface RecordOptions {
  /** Used only when the summary has no patient reference of its own. */
  readonly enteredReference: string;
  readonly hasPhotos: boolean;
}

export function listSummaryMessages(summary: Summary): SummaryMessage[] {
  return [
    // A shared copy repeats the photos of the first `case` message.
    ...(summary.scope === 'case' ? summary.caseMessages.slice(0, 1) : []),
    ...summary.entries.filter(entry => entry.type === 'message'),
  ];
}

/** Empty for a case without one, and for messages of a main timeline, which can concern any patient. */
export function getPatientReference(summary: Summary): string {
  return (
    (summary.scope === 'case'
      ? summary.details?.patientReference ||
        summary.originalCase?.patientReference
      : summary.caseName?.patientReference) ?? ''
  );
}

export function formatRecordContent(
  texts: PayloadTexts,
  summary: Summary,
  calendar: LocalCalendar,
  { enteredReference, hasPhotos }: RecordOptions,
): RecordContent {
  const reference = getPatientReference(summary);
  return {
    header: [
      reference
        ? t('recordExport.pdf.reference', { reference })
        : t('recordExport.pdf.enteredReference', {
            reference: enteredReference.trim(),
          }),
      formatSummaryTitle(summary),
    ],
    sections: iterateSummarySections(
      { texts, calendar, medium: hasPhotos ? 'pdfWithPhotos' : 'pdf' },
      summary,
    ),
    escapeNote: t('recordExport.pdf.escapeNote'),
    missingPhotoNote: t('recordExport.pdf.missingPhoto'),
    formatPageNumber: (pageNumber, pageCount) =>
      t('recordExport.pdf.pageNumber', { pageNumber, pageCount }),
  };
}
