import {
  encodeUtf8,
  MAX_CIPHERTEXT_BYTES,
  type PayloadOf,
} from '@wardline/protocol';
import { createMessageCopy } from '../sharedState/messageCopies';
import {
  listCurrentStates,
  type StatefulEntries,
} from '../sharedState/statefulEntries';
import { hasChangedOwner } from './caseOwner';
import type { CaseServices } from './caseServices';

/** For the conclusion, the signature and the padding. */
const RESERVED_BYTE_COUNT = 48 * 1024;

export type SharedCaseServices = Pick<
  CaseServices,
  'cases' | 'conversations' | 'gaps' | 'payloads' | 'timelines' | 'userId'
> & { readonly statefulEntries: StatefulEntries };

/** Gives a shared `case` payload the case's state at send time. It restates nothing that is out of date on this device. */
export function completeCasePayload(
  services: SharedCaseServices,
  conversationId: string,
  draft: PayloadOf<'case'>,
): PayloadOf<'case'> {
  const { userId, cases, conversations, gaps, timelines } = services;
  const { sharedCase } = draft;
  const record = sharedCase && cases.getCase({ conversationId, ...sharedCase });
  if (!record) {
    return draft;
  }
  const { caseId, isResolved, conclusionMessageId } = record;
  const caseMessage = cases.findCaseMessage(record);
  const conclusion = conclusionMessageId
    ? timelines.findMessage(conversationId, conclusionMessageId)
    : undefined;
  const isStatusCurrent = !gaps.isStateOutOfDate(record);
  const payload = {
    ...draft,
    details: caseMessage?.content.details ?? draft.details,
    sharedCase: { ...sharedCase, isResolved },
  };
  return {
    ...payload,
    restatement: {
      syncedSequence: conversations.getCursorSequence(conversationId),
      isStatusCurrent,
      // Until a case changes owner, only its author corrects it.
      areDetailsCurrent:
        !!caseMessage &&
        (!gaps.isEntryOutOfDate(caseMessage) ||
          (!hasChangedOwner(record) &&
            caseMessage.messageId === caseId &&
            caseMessage.senderId === userId)),
      conclusion:
        conclusion && isStatusCurrent && !gaps.isEntryOutOfDate(conclusion)
          ? createMessageCopy(services, conclusion)
          : null,
      entryStates: listCurrentStates(
        services,
        services.statefulEntries.iterateEntries(record),
        MAX_CIPHERTEXT_BYTES -
          RESERVED_BYTE_COUNT -
          encodeUtf8(JSON.stringify(payload)).length,
      ),
    },
  };
}
