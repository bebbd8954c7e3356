import { t } from '../../i18n';
import type { CaseName } from '../../services/features/cases/caseName';
import { prependPatient } from '../payloads/messagePreview';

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

/** "Bed 2 · Give 2 g". Only one name fits on the line, so the title only replaces a missing reference. */
export function formatReplyPreview(
  { title, patientReference }: CaseName,
  preview: string,
): string {
  return prependPatient(
    patientReference || (title ?? t('cases.deletedTitle')),
    preview,
  );
}
