import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Cases } from './cases';

/** A function picks the members that it needs. */
export interface CaseServices extends MessagingServices {
  readonly cases: Cases;
}
