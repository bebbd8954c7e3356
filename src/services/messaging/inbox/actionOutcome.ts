import { isContentPayload } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { isLocallyDeleted } from '../model/messageContent';
import type {
  DroppedAction,
  DropReason,
  MessageEntry,
  MessageRef,
} from '../model/types';
import { hasFailedPermanently, type OutboxItem } from '../outbox/outboxItem';
import type { MessageStores } from '../stores/messageStores';
import type { Projection } from '../timeline/projections';

type OutcomeServices = Pick<
  MessageStores,
  | 'store'
  | 'userId'
  | 'serverClock'
  | 'payloads'
  | 'conversations'
  | 'timelines'
  | 'unread'
  | 'outbox'
>;

/** Why the state lacks the effect of `item`, which has just been applied. Null when it has the effect. */
function findDropReason(
  { userId, payloads, conversations }: OutcomeServices,
  { conversationId, payload }: OutboxItem,
  subject: MessageEntry | undefined,
): DropReason | null {
  if (isContentPayload(payload)) {
    return payload.isUrgent && !subject?.urgency ? 'not_allowed' : null;
  }
  return payloads.findDropReason(conversationId, payload, subject, {
    senderId: userId,
    isGroupAdmin: conversations.isGroupAdmin(conversationId, userId),
  });
}

/** Appends an unread notice, on this device only, to the timeline of the message that `ref` names, if any. */
export function reportDroppedAction(
  { serverClock, timelines, unread }: OutcomeServices,
  { conversationId, messageId }: MessageRef,
  action: DroppedAction,
  reason: DropReason,
): void {
  const target = timelines.findMessage(conversationId, messageId);
  const timeline = { conversationId, caseId: target?.caseId ?? null };
  const index = timelines.appendNotice(
    timeline,
    serverClock.getLowerBoundMs(),
    {
      kind: 'action_dropped',
      action,
      reason,
      targetMessageId: messageId,
    },
  );
  unread.addUnreadEntry(timeline, index);
}

/**
 * Removes an item that has been applied, is obsolete or has failed with `rejection`, and notifies the user if it had no
 * effect. The outcome is read from the resulting state, so the reducers' rules are not repeated here.
 */
export function settleItem(
  services: OutcomeServices,
  item: OutboxItem,
  rejection?: DropReason,
): void {
  const { store, payloads, timelines, outbox } = services;
  const { conversationId, payload } = item;
  const messageId = outbox.getSubjectMessageId(item);
  const subject = timelines.findMessage(conversationId, messageId);
  const action = isContentPayload(payload)
    ? 'mark_urgent'
    : payloads.getUserAction(payload);
  const reason =
    rejection ??
    (item.repeatCount ? null : findDropReason(services, item, subject));
  const isRedundant =
    (action === 'delete' && !subject) || outbox.isSuperseded(item);
  store.runTransaction(() => {
    if (action && reason && !isRedundant) {
      reportDroppedAction(
        services,
        { conversationId, messageId },
        action,
        reason,
      );
    }
    outbox.removeItem(item);
  });
}

/** Call after applying the user's own event. It has no item if the user deleted the message before its confirmation. */
export function settleOwnEvent(
  services: OutcomeServices,
  ref: MessageRef,
): void {
  const item = services.outbox.getItem(ref);
  if (item) {
    settleItem(services, item);
  } else if (services.outbox.findUnsentChange(ref) === 'delete') {
    reportDroppedAction(services, ref, 'cancel_send', 'already_sent');
  }
}

/** Removes the items that a deletion makes obsolete. */
export function createObsoleteItemProjection(
  services: OutcomeServices,
): Projection {
  const { timelines, outbox } = services;

  /** After a deletion on this device only, a correction that can still be sent stays queued, because others have the original. */
  function discardObsoleteItems(tombstone: MessageEntry): void {
    for (const item of outbox.listItemsOfMessage(tombstone)) {
      if (hasFailedPermanently(item)) {
        outbox.removeItem(item);
      } else if (
        item.payload.kind === 'edit' &&
        !isLocallyDeleted(tombstone.content)
      ) {
        settleItem(services, item);
      }
    }
  }

  return {
    applyMessageChange({ previous, message }) {
      // A restore gives a tombstone a new position, which must not remove its failed deletion.
      if (
        message.content.kind === 'deleted' &&
        !isEqual(message.content, previous?.content)
      ) {
        timelines.runAfterProjections(() => discardObsoleteItems(message));
      }
    },
  };
}
