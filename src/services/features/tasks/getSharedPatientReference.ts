import type { CaseServices } from '../cases/caseServices';
import type { CaseRef } from '../cases/caseStore';

/**
 * The reference that the conversation has been told, unless it may have been corrected inside a gap.
 * `getCaseName` can give one that a referral has withheld.
 */
export function getSharedPatientReference(
  { cases, gaps }: Pick<CaseServices, 'cases' | 'gaps'>,
  ref: CaseRef,
): string | undefined {
  const caseMessage = cases.findCaseMessage(ref);
  if (!caseMessage) {
    return gaps.isStateOutOfDate(ref)
      ? undefined
      : cases.getCase(ref)?.claimedPatientReference;
  }
  return gaps.isEntryOutOfDate(caseMessage)
    ? undefined
    : caseMessage.content.details.patientReference;
}
