import type { ChatAction } from '@wardline/protocol';
import { createSharedStateApplier } from '../features/sharedState/adoptSharedState';
import type { SessionContext } from '../infrastructure/context/sessionContext';
import { applyPin } from '../messaging/conversations/chatSettings';
import type { Notice, PayloadOrigin } from '../messaging/model/types';
import { createBlockedPeerFilter } from '../messaging/retention/expirySetting';
import type { LocalStores } from '../messaging/stores/messageStores';
import { getMainTimeline } from '../messaging/timeline/timelineStore';

/** Returns the function that applies a chat action, or ignores it when its sender lacks the right. */
export function createChatActionApplier(
  context: SessionContext,
  stores: LocalStores,
) {
  const { conversations, timelines, chatSettings, cases, contacts } = stores;
  const discardBlockedPeerAction = createBlockedPeerFilter(context, stores);
  const applySharedState = createSharedStateApplier(context, stores);

  function appendNotice(origin: PayloadOrigin, notice: Notice): void {
    timelines.appendNotice(
      getMainTimeline(origin.conversationId),
      origin.sentAt,
      notice,
    );
  }

  function pinMessage(
    origin: PayloadOrigin,
    { messageId, isPinned }: Extract<ChatAction, { kind: 'pin' }>,
  ): void {
    const { conversationId, senderId } = origin;
    const message = timelines.findMessage(conversationId, messageId);
    const { pinnedMessageIds } = chatSettings.getSettings(conversationId);
    if (
      !message ||
      message.content.kind === 'deleted' ||
      pinnedMessageIds.includes(messageId) === isPinned
    ) {
      return;
    }
    chatSettings.updateSettings(conversationId, {
      pinnedMessageIds: applyPin(pinnedMessageIds, { messageId, isPinned }),
    });
    if (isPinned) {
      appendNotice(origin, {
        kind: 'message_pinned',
        actorId: senderId,
        messageId,
      });
    }
  }

  return (origin: PayloadOrigin, action: ChatAction): void => {
    const { conversationId, senderId: actorId } = origin;
    if (action.kind === 'reopen_case') {
      return cases.applyReopening(origin, action);
    }
    if (
      !conversations.canManageChat(conversationId, actorId) ||
      discardBlockedPeerAction(origin, action)
    ) {
      return;
    }
    switch (action.kind) {
      case 'pin':
        return pinMessage(origin, action);
      case 'set_expiry':
        chatSettings.updateSettings(conversationId, {
          expiryDays: action.expiryDays,
        });
        return appendNotice(origin, {
          kind: 'expiry_changed',
          actorId,
          expiryDays: action.expiryDays,
        });
      case 'restrict_urgency':
        chatSettings.updateSettings(conversationId, {
          isUrgencyRestricted: action.isUrgencyRestricted,
        });
        return appendNotice(origin, {
          kind: 'urgency_restriction_changed',
          actorId,
          isUrgencyRestricted: action.isUrgencyRestricted,
        });
      case 'shared_state':
        // A shared copy is its sender's text under another author's name.
        return applySharedState(
          origin,
          contacts.isBlocked(actorId)
            ? { ...action, pinnedMessages: [] }
            : action,
        );
    }
  };
}
