import type { TimelineEntry } from '../../messaging/model/types';
import type { ThreadLabel } from '../../messaging/timeline/threadDirectory';
import type { CaseServices } from './caseServices';
import { type CaseRef, getOwningCaseId } from './caseStore';
import { getCaseView } from './caseView';

declare module '../../messaging/timeline/threadDirectory' {
  interface ThreadLabel {
    /** Empty when the `case` message has none, or is not on this device. */
    readonly patientReference: string;
  }
}

/** Identifies a case outside its thread. Two patients can share a title. */
export type CaseName = ThreadLabel;

type CaseNameDependencies = Pick<
  CaseServices,
  'cases' | 'outbox' | 'timelineReader' | 'timelines' | 'userId'
>;

export function getCaseName(
  services: CaseNameDependencies,
  ref: CaseRef,
): CaseName {
  const { title, patientReference } = getCaseView(services, ref);
  return { title, patientReference };
}

/** Null unless `entry` is a `case` message, is in its thread, or was forwarded from it. */
export function findCaseName(
  services: CaseNameDependencies,
  entry: TimelineEntry,
): CaseName | null {
  const { conversationId } = entry;
  const caseId =
    entry.type === 'message' ? getOwningCaseId(entry) : entry.caseId;
  if (caseId) {
    return getCaseName(services, { conversationId, caseId });
  }
  return (entry.type === 'message' && entry.forwardedFrom?.caseName) || null;
}
