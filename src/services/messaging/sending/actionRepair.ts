import { findMember, isContentPayload } from '@wardline/protocol';
import { createId } from '../../infrastructure/runtime/createId';
import { reportDroppedAction } from '../inbox/actionOutcome';
import type { LogServices } from '../log/logServices';
import type { OutboxItem } from '../outbox/outboxItem';
import type { Delivery } from '../receipts/delivery';
import type { Projection } from '../timeline/projections';
import { createSentActions, type SentAction } from './sentActions';

/** Bounds the copies for a member that can decrypt none of them. */
const MAX_REPEAT_COUNT = 3;

type ActionRepairDependencies = Pick<
  LogServices,
  | 'conversations'
  | 'crypto'
  | 'logSync'
  | 'outbox'
  | 'payloads'
  | 'serverClock'
  | 'store'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/**
 * Follows the delivery of the user's actions. One that a member cannot receive is sent again if it is
 * order-independent, and otherwise reported. The projection erases retained payloads, and detects a lost message that
 * was sent again.
 */
export function startActionRepair(
  services: ActionRepairDependencies,
  delivery: Delivery,
): Projection {
  const { conversations, crypto, logSync, outbox } = services;
  const { payloads, serverClock, timelines } = services;
  const sentActions = createSentActions(services);

  function retainAction(item: OutboxItem): void {
    const { conversationId, messageId, payload, counter } = item;
    if (
      isContentPayload(payload) ||
      timelines.getAppliedMessage(item)?.generation !==
        conversations.getGeneration(conversationId)
    ) {
      return;
    }
    const subjectMessageId = outbox.getSubjectMessageId(item);
    const subject = timelines.findMessage(conversationId, subjectMessageId);
    const action: SentAction = {
      conversationId,
      messageId,
      subjectMessageId,
      epoch: conversations.chains.get(conversationId)?.epoch ?? 0,
      valueKey: payloads.getValueKey(payload),
      userAction: payloads.getUserAction(payload),
    };
    if (!payloads.isOrderIndependent(payload)) {
      if (action.userAction) {
        sentActions.addAction(action);
      }
    } else if (
      payload.kind === 'delete' ||
      subjectMessageId === messageId ||
      (subject && subject.content.kind !== 'deleted')
    ) {
      sentActions.addAction({
        ...action,
        repetition: {
          payload: payloads.createRepetition(payload, subject),
          counter,
          repeatCount: (item.repeatCount ?? 0) + 1,
        },
      });
    }
  }

  /** Whether a device that was a recipient, and is still a member, can no longer receive `action`. */
  function isUndelivered(action: SentAction): boolean {
    const { conversationId, epoch } = action;
    const { generation, sequence } = timelines.getAppliedMessage(action) ?? {};
    const chain = conversations.chains.get(conversationId);
    return (
      !!chain &&
      generation !== undefined &&
      sequence !== undefined &&
      delivery
        .listRecipients({
          conversationId,
          position: { generation, sequence, epoch },
        })
        .some(
          ({ userId, state }) =>
            state === 'not_delivered' &&
            (findMember(chain, userId)?.admittedEpoch ?? Infinity) <= epoch,
        )
    );
  }

  /** Returns false for an action that needs no repair yet. `successor` has overwritten its value. */
  function repairAction(
    action: SentAction,
    successor: SentAction | undefined,
    resentMessageId: string | undefined,
  ): boolean {
    const { conversationId, repetition, userAction } = action;
    const isInLog =
      timelines.getAppliedMessage(action)?.generation ===
      conversations.getGeneration(conversationId);
    const isCorrection = repetition?.payload.kind === 'edit';
    // The bubble shows a correction that is in the log as not delivered, and a copy would alert every member again.
    if (isInLog && isCorrection) {
      return false;
    }
    if (!isUndelivered(action) && action.subjectMessageId !== resentMessageId) {
      return !isInLog;
    }
    // An acknowledgement names a revision by its index, so it needs the superseded corrections too. Without its
    // successor, such a correction would replace the newer text of a shared copy.
    if (
      successor &&
      !(
        isCorrection &&
        outbox.getItem(successor) &&
        timelines.findMessage(conversationId, action.subjectMessageId)?.urgency
      )
    ) {
      return true;
    }
    if (
      repetition &&
      (!isInLog || repetition.repeatCount <= MAX_REPEAT_COUNT)
    ) {
      outbox.prependItem({
        ...repetition,
        conversationId,
        // The server and the recipients ignore a `messageId` that they have.
        messageId: isInLog ? createId(crypto) : action.messageId,
        createdAt: serverClock.getEstimateMs(),
        attemptCount: 0,
        failure: null,
        hasUploadFailed: false,
      });
    } else if (userAction) {
      reportDroppedAction(
        services,
        { conversationId, messageId: action.subjectMessageId },
        userAction,
        'not_delivered',
      );
    }
    return true;
  }

  /** A restore had lost `resentMessageId`, so the members that lacked it have ignored the actions on it. */
  function repairActions(
    conversationId: string,
    resentMessageId?: string,
  ): void {
    const successors = new Map<string, SentAction>();
    for (const { index, action } of sentActions.iterateActions(
      conversationId,
    )) {
      const valueKey = action.valueKey ?? action.messageId;
      if (repairAction(action, successors.get(valueKey), resentMessageId)) {
        sentActions.removeAction(conversationId, index);
      }
      successors.set(valueKey, action);
    }
  }

  outbox.onItemChange(({ item, change }) => {
    if (change === 'removed') {
      retainAction(item);
    }
  });
  logSync.onLastPage(({ conversationId, endsReplay }) => {
    if (endsReplay) {
      repairActions(conversationId);
    }
  });
  delivery.onDeliveryFailure(repairActions);

  return {
    applyMessageChange({ previous, message }) {
      const { conversationId, messageId, content, position } = message;
      if (content.kind === 'deleted') {
        sentActions.removeActionsOn(message);
      }
      if (
        position &&
        (previous?.position?.generation ?? Infinity) < position.generation &&
        !conversations.logStates.get(conversationId).isReplaying &&
        timelines.getAppliedMessage(message)?.sequence === position.sequence
      ) {
        timelines.runAfterProjections(() =>
          repairActions(conversationId, messageId),
        );
      }
    },
  };
}
