import type { MessagingServices } from '../../../bootstrap/createSession';
import type { TimelineEntry } from '../../messaging/model/types';
import { type CaseRef, getOwningCaseId } from './caseStore';
import { getCaseView } from './caseView';

/** What tells one case from another outside its thread. Two patients can share a title. */
export interface CaseName {
  /** Null when the case was deleted. */
  readonly title: string | null;
  /** Empty when the card has none, or this device has no card. */
  readonly patientReference: string;
}

export function getCaseName(
  services: MessagingServices,
  ref: CaseRef,
): CaseName {
  const { title, card } = getCaseView(services, ref);
  return {
    title,
    patientReference: card?.content.details.patientReference ?? '',
  };
}

/** Null unless `entry` is a case's card or in its thread. */
export function findCaseName(
  services: MessagingServices,
  entry: TimelineEntry,
): CaseName | null {
  const { conversationId } = entry;
  const caseId =
    entry.type === 'message' ? getOwningCaseId(entry) : entry.caseId;
  return caseId ? getCaseName(services, { conversationId, caseId }) : null;
}
