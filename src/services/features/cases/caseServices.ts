import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { CaseStore } from './caseStore';

/** A function picks the members that it needs. */
export interface CaseServices extends MessagingServices {
  readonly cases: CaseStore;
}
