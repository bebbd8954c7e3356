import { t } from '../i18n';
import type { CaseName } from '../services/features/cases/caseName';
import type { MessageContent } from '../services/messaging/model/types';

/** The patient reference is first, so that truncation keeps it. */
function prependPatient(patientReference: string, text: string): string {
  return patientReference
    ? t('cases.withPatient', { reference: patientReference, text })
    : text;
}

/** "Bed 2 · Case: Leg ulcer" */
export function formatCaseLabel({ title, patientReference }: CaseName): string {
  return prependPatient(
    patientReference,
    t('cases.threadName', { title: title ?? t('cases.deletedTitle') }),
  );
}

/** "Bed 2 · Leg ulcer" */
export function formatShortCaseLabel({
  title,
  patientReference,
}: CaseName): string {
  return prependPatient(patientReference, title ?? t('cases.deletedTitle'));
}

/** "Bed 2 · Give 2 g". One line has space for one name, so the title only replaces a missing reference. */
export function formatReplyPreview(
  { title, patientReference }: CaseName,
  preview: string,
): string {
  return prependPatient(
    patientReference || (title ?? t('cases.deletedTitle')),
    preview,
  );
}

/** For `text` that stands for `content`. A card's title names its case, but two patients can share one. */
export function prependCardPatient(
  content: MessageContent,
  text: string,
): string {
  return content.kind === 'case'
    ? prependPatient(content.details.patientReference, text)
    : text;
}
