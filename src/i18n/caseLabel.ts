import type { CaseRef } from '../services/cases/caseStore';
import { getCaseView } from '../services/cases/caseView';
import type { MessagingServices } from '../services/session';
import { caseText } from './cases';

/** Two patients can share a title. The patient reference is first, so that truncation keeps it. */
export function getCaseLabel(
  services: MessagingServices,
  ref: CaseRef,
): string {
  const { title, card } = getCaseView(services, ref);
  return [
    card?.content.details.patientReference,
    caseText.formatThreadName(title ?? caseText.deletedTitle),
  ]
    .filter(Boolean)
    .join(' · ');
}
