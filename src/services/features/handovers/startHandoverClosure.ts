import type { PayloadOf } from '@wardline/protocol';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../../messaging/model/partitioning';
import { getMessageKey } from '../../messaging/model/refs';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { TaskServices } from '../tasks/tasks';
import { isSameStep } from '../tasks/taskState';
import {
  closeHandoverMessage,
  type HandoverMessage,
  isHandoverMessage,
} from './handoverModel';
import {
  listOpenItems,
  transferCase,
  type TransferServices,
  transferTask,
} from './ownerTransfer';

type Closure = PayloadOf<'close_handover'>;

export const handoverClosureTables = {
  /** For a message that this device lacks, the `messageId` of the first action that closed or deleted it. */
  endingActionId: defineTable<string>({
    name: 'endingActionId',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
  }),
};

/** Moves the items of an accepted handover, and tells its other party how it was closed. */
export function startHandoverClosure(
  services: TransferServices &
    Pick<TaskServices, 'contacts' | 'outbox' | 'payloadApplier' | 'store'>,
): void {
  const { userId, contacts, outbox, timelines } = services;
  const { notices } = services.tasks;
  const endingActionIds = services.store.openTable(
    handoverClosureTables.endingActionId,
  );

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
    closure: NonNullable<HandoverMessage['content']['closure']>,
  ): void {
    const { content, senderId } = handover;
    // A repair after a power failure applies the action again. The transfers are idempotent.
    transferItems(origin, action, senderId);
    if (handover.isClosureAnnounced) {
      return;
    }
    const note = contacts.isBlocked(origin.senderId) ? '' : action.note;
    timelines.replaceMessage({
      ...handover,
      content: { ...content, closure: { ...closure, note } },
      isClosureAnnounced: true,
    });
    if ([senderId, content.recipientId].includes(userId)) {
      announceClosure(origin, action, handover);
    }
  }

  /** A restore has lost a closure from before this device's gap, if a sender with a current handover lacks it. */
  function replaceLostClosure(
    origin: PayloadOrigin,
    action: Closure,
    handover: HandoverMessage,
  ): HandoverMessage {
    const { closure } = handover.content;
    const lastGap = services.gaps.listGaps(origin.conversationId).at(-1);
    return closure &&
      closure.sentAt <= (lastGap?.endedAt ?? 0) &&
      !isSameStep(closure, origin) &&
      !action.mayBeOutOfDate
      ? closeHandoverMessage(
          { ...handover, isClosureAnnounced: false },
          action,
          origin,
        )
      : handover;
  }

  services.payloadApplier.onMessageAction(({ origin, action }) => {
    if (action.kind !== 'close_handover' && action.kind !== 'delete') {
      return;
    }
    if (action.kind === 'close_handover' && action.isStale) {
      return;
    }
    const ref = { ...origin, messageId: action.targetMessageId };
    const target = timelines.findMessage(ref.conversationId, ref.messageId);
    const targetKey = getMessageKey(ref);
    if (!target && !endingActionIds.get(targetKey)) {
      endingActionIds.set(targetKey, origin.messageId);
    }
    if (action.kind === 'delete') {
      return;
    }
    const handover =
      isHandoverMessage(target) && replaceLostClosure(origin, action, target);
    const closure = handover && handover.content.closure;
    if (closure && isSameStep(closure, origin)) {
      applyClosure(origin, action, handover, closure);
    } else if (
      // Its sender moves the items even if the handover has ended, so every device must.
      action.mayBeOutOfDate ||
      // This device joined after the handover, or has erased it for a deletion that is later in the log.
      endingActionIds.get(targetKey) === origin.messageId ||
      outbox.findUnsentChange(ref) === 'delete'
    ) {
      transferItems(origin, action);
    }
  });
}
