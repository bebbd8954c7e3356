import { type DraftOf, findMember, type PayloadOf } from '@wardline/protocol';
import type { MessageEntry, PayloadOrigin } from '../../messaging/model/types';
import { isCaseOwnerUnconfirmed } from '../cases/caseOwner';
import { findLatestReply } from '../handovers/handoverSections';
import {
  adoptMessageCopy,
  createMessageCopy,
} from '../sharedState/messageCopies';
import type { TaskServices } from '../tasks/tasks';
import { mayLackMessage } from './mayLackMessage';

type SharedCase = PayloadOf<'shared_case'>;

export function completeSharedCase(
  services: TaskServices,
  conversationId: string,
  { kind, recipientId, caseId }: DraftOf<'shared_case'>,
): SharedCase {
  const { cases, conversations, gaps } = services;
  const ref = { conversationId, caseId };
  const chain = conversations.chains.get(conversationId);
  const recipient = chain ? findMember(chain, recipientId) : undefined;
  const record = cases.getCase(ref);
  // A copy has no status or conclusion, so its recommendation would appear current.
  if (record?.isResolved) {
    return { kind, recipientId, caseId, card: null, latestReply: null };
  }
  const caseMessage = cases.findCaseMessage(ref);
  const reply = findLatestReply(services, ref);

  function createMarkedCopy(message: MessageEntry) {
    const copy = createMessageCopy(services, message);
    return copy && { ...copy, isOutOfDate: gaps.isEntryOutOfDate(message) };
  }

  const caseMessageCopy = caseMessage && createMarkedCopy(caseMessage);
  return {
    kind,
    recipientId,
    caseId,
    card:
      record && caseMessageCopy
        ? {
            ...caseMessageCopy,
            messageId: caseId,
            senderId: record.authorId,
            details: caseMessage.content.details,
          }
        : null,
    latestReply:
      reply?.content.kind === 'text' && mayLackMessage(recipient, reply)
        ? createMarkedCopy(reply)
        : null,
    mayBeResolved: gaps.isStateOutOfDate(ref),
    mayHaveOtherOwner:
      !!record?.ownerChange ||
      caseMessage?.messageId !== caseId ||
      isCaseOwnerUnconfirmed(services, ref),
  };
}

/** The copies keep the ids of their originals, so that later corrections and deletions reach them. */
export function adoptSharedCase(
  services: TaskServices,
  origin: PayloadOrigin,
  { caseId, card, latestReply, mayBeResolved, mayHaveOtherOwner }: SharedCase,
): void {
  const { cases, timelines } = services;
  const ref = { conversationId: origin.conversationId, caseId };
  if (card?.messageId !== caseId) {
    return;
  }
  if (!cases.getCase(ref)) {
    cases.insertCase(origin, { caseId, authorId: card.senderId });
  }
  const { details } = card;
  const content = { kind: 'case', caseId, details, photos: [] } as const;
  const stored = cases.findCaseMessage(ref);
  const record = cases.getCase(ref);
  if (!stored && record && mayHaveOtherOwner) {
    cases.updateCase(record, { mayHaveOtherOwner });
  }
  if (!stored && !record?.lastChange && mayBeResolved) {
    services.gaps.markStateUnknown(ref);
  }
  if (!stored) {
    adoptMessageCopy(services, origin, card, {
      caseId: null,
      content,
      isUnconfirmedCopy: card.isOutOfDate,
    });
  } else if (stored.sharedBy === origin.senderId && !stored.edit) {
    timelines.replaceMessage({ ...stored, content });
  }
  // An out-of-date copy must not restate a stored message.
  if (
    latestReply &&
    !(
      latestReply.isOutOfDate &&
      timelines.getAppliedMessage({ ...ref, ...latestReply })
    )
  ) {
    adoptMessageCopy(services, origin, latestReply, {
      caseId,
      content: { kind: 'text', text: latestReply.text },
      isUnconfirmedCopy: latestReply.isOutOfDate,
    });
  }
}
