import {
  isContentPayload,
  type MessageAction,
  type Payload,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { getLatestRevision, isLocallyDeleted } from '../model/messageContent';
import type {
  DroppedAction,
  DropReason,
  MessageEntry,
  MessageRef,
} from '../model/types';
import { getSubjectMessageId, type OutboxItem } from '../outbox/outbox';
import type { LocalStores } from '../stores/messageStores';

function findMessageActionDropReason(
  userId: string,
  target: MessageEntry,
  action: MessageAction,
): DropReason | null {
  switch (action.kind) {
    case 'vote':
      return target.isPollClosed ? 'poll_closed' : null;
    case 'reaction':
      return target.reactions?.[userId]?.revision === getLatestRevision(target)
        ? null
        : 'message_corrected';
    case 'acknowledge':
      if (target.urgency?.acknowledgedAt[userId] !== undefined) {
        return null;
      }
      return target.urgency?.isWithdrawn
        ? 'urgency_withdrawn'
        : 'message_corrected';
    default:
      return null;
  }
}

/** Whether the deletion of its message also achieves what `payload` asks for. */
function isRemoval(payload: Payload): boolean {
  return (
    payload.kind === 'close_poll' ||
    payload.kind === 'withdraw_urgency' ||
    (payload.kind === 'pin' && !payload.isPinned) ||
    (payload.kind === 'reaction' && payload.emoji === null)
  );
}

/** Why the state lacks the effect of `item`, which has just been applied. Null when it has the effect. */
function findDropReason(
  userId: string,
  { conversations, chatSettings, cases }: LocalStores,
  { conversationId, payload }: OutboxItem,
  target: MessageEntry | undefined,
): DropReason | null {
  const settings = chatSettings.getSettings(conversationId);
  const checkEffect = (hasEffect: boolean) =>
    hasEffect ? null : 'not_allowed';
  if (isContentPayload(payload)) {
    return checkEffect(!payload.isUrgent || !!target?.urgency);
  }
  switch (payload.kind) {
    case 'shared_state':
      return null;
    case 'set_expiry':
      return checkEffect(settings.expiryDays === payload.expiryDays);
    case 'restrict_urgency':
      return checkEffect(
        settings.isUrgencyRestricted === payload.isUrgencyRestricted,
      );
    case 'reopen_case': {
      // A stale reopening has its own notice, which every member sees.
      const record = cases.getCase({ conversationId, ...payload });
      return checkEffect(
        !record?.isResolved || cases.canManageCase(record, userId),
      );
    }
    case 'delete':
      // The local copy is a tombstone from the moment of queueing, so only the user's role shows the outcome.
      return checkEffect(
        !target ||
          target.senderId === userId ||
          conversations.isGroupAdmin(conversationId, userId),
      );
  }
  if (!target || target.content.kind === 'deleted') {
    // Other devices apply an action on a message that only this device has deleted.
    return isRemoval(payload) || (target && isLocallyDeleted(target.content))
      ? null
      : 'message_deleted';
  }
  return payload.kind === 'pin'
    ? checkEffect(
        settings.pinnedMessageIds.includes(target.messageId) ===
          payload.isPinned,
      )
    : findMessageActionDropReason(userId, target, payload);
}

/** Null for a payload that the user did not ask for. */
function getUserAction(payload: Payload): DroppedAction | null {
  if (isContentPayload(payload)) {
    return 'mark_urgent';
  }
  if (payload.kind === 'pin' && !payload.isPinned) {
    return 'unpin';
  }
  return payload.kind === 'shared_state' ? null : payload.kind;
}

/** Appends an unread notice, on this device only, to the timeline of the message that `ref` names, if any. */
export function reportDroppedAction(
  { serverClock }: SessionContext,
  { timelines, unread }: LocalStores,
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
 * Removes an item that has been applied, is obsolete or has met `refusal`, and tells the user if it had no effect.
 * The outcome is read from the resulting state, so the appliers' rules are not repeated here.
 */
export function settleItem(
  context: SessionContext,
  stores: LocalStores,
  item: OutboxItem,
  refusal?: DropReason,
): void {
  const { timelines, outbox } = stores;
  const { conversationId } = item;
  const messageId = getSubjectMessageId(item);
  const target = timelines.findMessage(conversationId, messageId);
  const action = getUserAction(item.payload);
  const reason =
    refusal ?? findDropReason(context.userId, stores, item, target);
  const isRedundant =
    (action === 'delete' && !target) || outbox.isSuperseded(item);
  context.store.runTransaction(() => {
    if (action && reason && !isRedundant) {
      reportDroppedAction(
        context,
        stores,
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
  context: SessionContext,
  stores: LocalStores,
  ref: MessageRef,
): void {
  const item = stores.outbox.getItem(ref);
  if (item) {
    settleItem(context, stores, item);
  } else if (stores.outbox.findUnsentChange(ref) === 'delete') {
    reportDroppedAction(context, stores, ref, 'cancel_send', 'already_sent');
  }
}
