import type { CaseServices } from '../cases/caseServices';
import type { CaseRef } from '../cases/caseStore';

/**
 * The reference that the conversation has been told, unless its author may have corrected it inside a gap.
 * `getCaseName` can give one that a referral has withheld.
 */
export function getSharedPatientReference(
  { userId, cases, gaps }: Pick<CaseServices, 'cases' | 'gaps' | 'userId'>,
  ref: CaseRef,
): string | undefined {
  const caseMessage = cases.findCaseMessage(ref);
  if (!caseMessage) {
    return gaps.isStateOutOfDate(ref)
      ? undefined
      : cases.getCase(ref)?.claimedPatientReference;
  }
  return caseMessage.senderId !== userId && gaps.isEntryOutOfDate(caseMessage)
    ? undefined
    : caseMessage.content.details.patientReference;
}
