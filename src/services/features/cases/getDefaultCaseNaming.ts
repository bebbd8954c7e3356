import { isActiveMember } from '../../messaging/conversations/membership';
import type { CaseNaming } from '../../messaging/forwarding/forwardOrigin';
import type { MessageEntry } from '../../messaging/model/types';
import type { CaseServices } from './caseServices';

/** A forward names the patient by default only if all its recipients are in the conversation that has the reference. */
export function getDefaultCaseNaming(
  { cases, conversations }: Pick<CaseServices, 'cases' | 'conversations'>,
  { conversationId, caseId }: MessageEntry,
  destinationId: string,
): CaseNaming {
  // On the asker's device, a referral displays a reference that it has withheld.
  const isWithheld =
    !!caseId &&
    !cases.findCaseMessage({ conversationId, caseId })?.content.details
      .patientReference;
  const hasOutsideRecipient = conversations.chains
    .get(destinationId)
    ?.members.some(
      ({ userId }) => !isActiveMember(conversations, conversationId, userId),
    );
  return isWithheld || hasOutsideRecipient ? 'title' : 'patient';
}
