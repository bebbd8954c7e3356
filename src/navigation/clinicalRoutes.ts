import type { CaseRef } from '../services/cases/caseStore';
import type { MessageRef, TimelineRef } from '../services/timeline/types';

export type ClinicalStackParamList = {
  NewCase: { conversationId: string };
  NewPoll: TimelineRef;
  ResolveCase: CaseRef;
  SecondOpinionRecipient: CaseRef;
  /** `conversationId` is the chat that is asked. */
  SecondOpinionReview: { source: CaseRef; conversationId: string };
  Acknowledgements: MessageRef;
  Availability: undefined;
};
