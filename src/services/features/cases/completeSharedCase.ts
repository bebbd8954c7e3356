import {
  encodeUtf8,
  MAX_CIPHERTEXT_BYTES,
  type PayloadOf,
} from '@wardline/protocol';
import type { PollState } from '@wardline/protocol/payloads/polls';
import { getPollState } from '../polls/pollStates';
import { createMessageCopy } from '../sharedState/messageCopies';
import type { CaseServices } from './caseServices';
import type { CaseRef } from './caseStore';

/** For the conclusion, the signature and the padding. */
const RESERVED_BYTE_COUNT = 48 * 1024;

export type SharedCaseServices = Pick<
  CaseServices,
  'cases' | 'conversations' | 'gaps' | 'payloads' | 'timelines' | 'userId'
>;

/** Newest first, as many as fit in `maxByteCount`. */
function listCurrentPolls(
  { gaps, timelines }: SharedCaseServices,
  ref: CaseRef,
  maxByteCount: number,
): PollState[] {
  const polls: PollState[] = [];
  let byteCount = 0;
  for (const { entry } of timelines.iterateEntries(
    ref,
    timelines.getLength(ref) - 1,
    -1,
    { isCached: false },
  )) {
    if (
      entry.type === 'message' &&
      entry.content.kind === 'poll' &&
      !gaps.isEntryOutOfDate(entry)
    ) {
      const poll = getPollState(entry);
      byteCount += JSON.stringify(poll).length + 1;
      if (byteCount > maxByteCount) {
        break;
      }
      polls.push(poll);
    }
  }
  return polls;
}

/** Gives a shared `case` payload the case's state at send time. It restates nothing that is out of date on this device. */
export function completeSharedCase(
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
          (!record.ownerChange &&
            caseMessage.messageId === caseId &&
            caseMessage.senderId === userId)),
      conclusion:
        conclusion && isStatusCurrent && !gaps.isEntryOutOfDate(conclusion)
          ? createMessageCopy(services, conclusion)
          : null,
      polls: listCurrentPolls(
        services,
        record,
        MAX_CIPHERTEXT_BYTES -
          RESERVED_BYTE_COUNT -
          encodeUtf8(JSON.stringify(payload)).length,
      ),
    },
  };
}
