import type { CaseRef, CaseStore } from '../cases/caseStore';

/** The reference that the conversation has been told. `getCaseName` can give one that a referral has withheld. */
export function getSharedPatientReference(
  cases: CaseStore,
  ref: CaseRef,
): string | undefined {
  return (
    cases.findCaseMessage(ref)?.content.details.patientReference ??
    cases.getCase(ref)?.claimedPatientReference
  );
}
