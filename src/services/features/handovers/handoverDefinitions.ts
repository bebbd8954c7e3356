import { isActiveMember } from '../../messaging/conversations/membership';
import { findTargetDropReason } from '../../messaging/payloads/actionRules';
import {
  getEnvelopeAlertHint,
  getSilentAlertHint,
} from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import { getLoggedCaseOwnerId } from '../cases/caseOwner';
import type { CaseServices } from '../cases/caseServices';
import {
  closeHandoverMessage,
  type HandoverItems,
  type HandoverMessage,
  isHandoverMessage,
} from './handoverModel';
import {
  listOpenItems,
  transferCase,
  type TransferServices,
} from './ownerTransfer';

const NO_ITEMS: HandoverItems = { cases: [], tasks: [] };

const getUserAlertHint = (userId: string | null | undefined) =>
  userId
    ? getEnvelopeAlertHint({ mentionedUserIds: [userId] })
    : getSilentAlertHint();

/** The open items that no third member has taken since the handover was written. */
function listAcceptedItems(
  services: TransferServices,
  handover: HandoverMessage,
): HandoverItems {
  const { conversationId } = handover;
  const { cases, tasks } = listOpenItems(
    services,
    conversationId,
    handover.content,
  );
  const selectItems = (openItems: typeof cases) =>
    openItems.flatMap(({ item, currentOwnerId: ownerId }) =>
      [item.ownerId, handover.senderId, null].includes(ownerId) &&
      ownerId !== services.userId
        ? { id: item.id, ownerId }
        : [],
    );
  return {
    cases: selectItems(cases),
    // A block hides a task, and its owner must be able to read it.
    tasks: selectItems(tasks).filter(({ id }) =>
      services.tasks.findTask({ conversationId, messageId: id }),
    ),
  };
}

export const handoverDefinitions: DefinitionsOf<
  'handover' | 'close_handover' | 'take_case',
  TransferServices & Pick<CaseServices, 'names'>
> = {
  handover: {
    createContent: ({ kind, batchId, recipientId, note, cases, tasks }) => ({
      kind,
      batchId,
      recipientId,
      note,
      cases,
      tasks,
    }),
    getPrimaryText: content => content.note,
    getSearchText: ({ note, closure }) =>
      [note, closure?.note].filter(Boolean).join(' · '),
    summarizeContent: ({ content }, { names }) => ({
      ...content,
      recipientName: names.getPersonName(content.recipientId),
    }),
    attachments: null,
    // A member who owns a task or case must be able to pass it on.
    isUnrestricted: true,
    correctableField: 'note',
    retention: 'independent',
    isInUse: ({ conversations }, { conversationId, senderId, content }) =>
      !content.closure &&
      [senderId, content.recipientId].some(userId =>
        isActiveMember(conversations, conversationId, userId),
      ),
    restatedBy: 'whole_state',
    getAlertHint: getEnvelopeAlertHint,
    // Its items may have changed since.
    getResendContent: () => null,
    getForwardContent: null,
  },

  close_handover: {
    isOverwriting: false,
    isOrderIndependent: false,
    getUserAction: ({ outcome }) => `handover_${outcome}`,
    getAlertHint: ({ outcome }, handover) =>
      getUserAlertHint(
        outcome === 'withdrawn' && isHandoverMessage(handover)
          ? handover.content.recipientId
          : handover?.senderId,
      ),
    canApply: (message, { senderId }) =>
      isHandoverMessage(message) &&
      !message.content.closure &&
      [message.senderId, message.content.recipientId].includes(senderId),

    completeDraft(services, conversationId, draft) {
      const { conversations, gaps, timelines } = services;
      const target = timelines.findMessage(
        conversationId,
        draft.targetMessageId,
      );
      const payload = {
        ...draft,
        ...NO_ITEMS,
        syncedSequence: conversations.getCursorSequence(conversationId),
      };
      return isHandoverMessage(target) && !target.content.closure
        ? {
            ...payload,
            ...(draft.outcome === 'accepted' &&
              listAcceptedItems(services, target)),
            ...(gaps.isEntryOutOfDate(target) && { mayBeOutOfDate: true }),
          }
        : { ...payload, isStale: true };
    },

    reduceMessage: (message, action, origin) =>
      isHandoverMessage(message)
        ? closeHandoverMessage(message, action, origin)
        : message,

    findDropReason: (target, { outcome }) =>
      findTargetDropReason(
        target,
        handover => {
          const closure = isHandoverMessage(handover)
            ? handover.content.closure
            : undefined;
          // A declined and a withdrawn handover both leave the items with its sender.
          return closure &&
            (closure.outcome === 'accepted') !== (outcome === 'accepted')
            ? `handover_${closure.outcome}`
            : null;
        },
        { isRemoval: outcome !== 'accepted' },
      ),
  },

  take_case: {
    isOverwriting: false,
    isOrderIndependent: false,
    isManagerOnly: false,
    getUserAction: () => 'take_case',
    getAlertHint: action => getUserAlertHint(action.previousOwnerId),
    getSubjectMessageId: action => action.caseId,

    completeDraft(services, conversationId, draft) {
      const ref = { conversationId, caseId: draft.caseId };
      const ownerId = getLoggedCaseOwnerId(services, ref);
      return {
        ...draft,
        isStale: ownerId !== null && ownerId !== draft.previousOwnerId,
        syncedSequence:
          services.conversations.getCursorSequence(conversationId),
      };
    },

    applyAction(services, origin, action) {
      const item = { id: action.caseId, ownerId: action.previousOwnerId };
      if (!action.isStale) {
        transferCase(services, origin, item, action);
      }
    },

    findDropReason: (services, conversationId, { caseId }) =>
      getLoggedCaseOwnerId(services, { conversationId, caseId }) ===
      services.userId
        ? null
        : 'case_owner_changed',
  },
};
