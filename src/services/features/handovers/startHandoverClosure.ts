import type { PayloadOf } from '@wardline/protocol';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { TaskServices } from '../tasks/tasks';
import { isSameStep } from '../tasks/taskState';
import { type HandoverMessage, isHandoverMessage } from './handoverModel';
import {
  listOpenItems,
  transferCase,
  type TransferServices,
  transferTask,
} from './ownerTransfer';

type Closure = PayloadOf<'close_handover'>;

/** Moves the items of an accepted handover, and tells its other party how it was closed. */
export function startHandoverClosure(
  services: TransferServices &
    Pick<TaskServices, 'contacts' | 'outbox' | 'payloadApplier'>,
): void {
  const { userId, contacts, outbox, timelines } = services;
  const { notices } = services.tasks;

  function transferItems(
    origin: PayloadOrigin,
    action: Closure,
    informedUserId?: string,
  ): void {
    if (action.outcome === 'accepted') {
      for (const item of action.cases) {
        transferCase(services, origin, item, action, informedUserId);
      }
      for (const item of action.tasks) {
        transferTask(services, origin, item, informedUserId);
      }
    }
  }

  function announceClosure(
    { conversationId, senderId: actorId, sentAt }: PayloadOrigin,
    { outcome, targetMessageId }: Closure,
    handover: HandoverMessage,
  ): void {
    const { content } = handover;
    if (actorId !== userId) {
      notices.appendNotice(handover, sentAt, {
        kind: 'handover_closed',
        actorId,
        outcome,
        targetMessageId,
      });
    }
    const itemCount = Object.values(
      listOpenItems(services, conversationId, content),
    )
      .flat()
      .filter(item => item.currentOwnerId !== content.recipientId).length;
    if (outcome === 'accepted' && itemCount > 0) {
      notices.appendNotice(handover, sentAt, {
        kind: 'handover_incomplete',
        actorId,
        itemCount,
        targetMessageId,
      });
    }
  }

  function applyClosure(
    origin: PayloadOrigin,
    action: Closure,
    handover: HandoverMessage,
  ): void {
    const { content, senderId } = handover;
    if (!content.closure || !isSameStep(content.closure, origin)) {
      return;
    }
    // A repair after a power failure applies the action again. The transfers are idempotent.
    transferItems(origin, action, senderId);
    if (handover.isClosureAnnounced) {
      return;
    }
    const note = contacts.isBlocked(origin.senderId) ? '' : action.note;
    timelines.replaceMessage({
      ...handover,
      content: { ...content, closure: { ...content.closure, note } },
      isClosureAnnounced: true,
    });
    if ([senderId, content.recipientId].includes(userId)) {
      announceClosure(origin, action, handover);
    }
  }

  services.payloadApplier.onMessageAction(({ origin, action }) => {
    if (action.kind !== 'close_handover') {
      return;
    }
    const { conversationId } = origin;
    const messageId = action.targetMessageId;
    const target = timelines.findMessage(conversationId, messageId);
    if (isHandoverMessage(target)) {
      applyClosure(origin, action, target);
    } else if (
      // This device joined after the handover, or has erased it for a deletion that is later in the log.
      !target ||
      outbox.findUnsentChange({ conversationId, messageId }) === 'delete'
    ) {
      transferItems(origin, action);
    }
  });
}
