import { MAX_PINNED_MESSAGE_COUNT } from '@wardline/protocol';
import { getMainTimeline } from '../../messaging/model/refs';
import { findTargetDropReason } from '../../messaging/payloads/actionRules';
import { getSilentAlertHint } from '../../messaging/payloads/alertHints';
import type { DefinitionsOf } from '../../messaging/payloads/payloadDefinition';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { applyPinPayload, isDeletedInLog } from './pinnedMessages';

declare module '../../messaging/model/types' {
  interface NoticeTypes {
    pinnedMessages: {
      readonly kind: 'message_pinned';
      readonly actorId: string;
      readonly messageId: string;
      readonly hasReplacedOldest?: true;
    };
  }
  interface DroppedActions {
    pinnedMessages: 'pin' | 'unpin';
  }
}

declare module '../../messaging/conversations/conversationSettings' {
  interface SharedConversationSettings {
    /** Oldest first. It follows the log alone, so it can name messages that this device lacks or has deleted. */
    readonly pinnedMessageIds: readonly string[];
  }
}

export const pinnedMessageDefinitions: DefinitionsOf<
  'pin',
  Pick<MessagingServices, 'conversationSettings' | 'outbox' | 'timelines'>
> = {
  pin: {
    isOverwriting: true,
    isOrderIndependent: false,
    isManagerOnly: true,
    getUserAction: ({ isPinned }) => (isPinned ? 'pin' : 'unpin'),
    getAlertHint: getSilentAlertHint,
    getSubjectMessageId: action => action.messageId,

    /** A device that lacks the message cannot tell that it was deleted, and would drop another pinned message for it. */
    completeDraft: (services, conversationId, draft) =>
      isDeletedInLog(services, { conversationId, messageId: draft.messageId })
        ? { ...draft, isPinned: false }
        : draft,

    findDropReason: (
      { conversationSettings, timelines },
      conversationId,
      { messageId, isPinned },
    ) =>
      findTargetDropReason(
        timelines.findMessage(conversationId, messageId),
        () =>
          conversationSettings
            .getSettings(conversationId)
            .pinnedMessageIds.includes(messageId) === isPinned
            ? null
            : 'not_allowed',
        { isRemoval: !isPinned },
      ),

    applyAction(services, { conversationId, senderId, sentAt }, action) {
      const { conversationSettings, timelines } = services;
      const { messageId, isPinned } = action;
      const message = timelines.findMessage(conversationId, messageId);
      const { pinnedMessageIds } =
        conversationSettings.getSettings(conversationId);
      if (
        isDeletedInLog(services, { conversationId, messageId }) ||
        pinnedMessageIds.includes(messageId) === isPinned
      ) {
        return;
      }
      conversationSettings.updateSettings(conversationId, {
        pinnedMessageIds: applyPinPayload(pinnedMessageIds, action),
      });
      if (isPinned && message && message.content.kind !== 'deleted') {
        timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
          kind: 'message_pinned',
          actorId: senderId,
          messageId,
          ...(pinnedMessageIds.length >= MAX_PINNED_MESSAGE_COUNT && {
            hasReplacedOldest: true,
          }),
        });
      }
    },
  },
};
