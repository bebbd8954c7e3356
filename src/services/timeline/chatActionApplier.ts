import { type ChatAction, MAX_PINNED_MESSAGE_COUNT } from '@wardline/protocol';
import type { LocalStores } from '../localStores';
import { setListMembership } from '../runtime/lists';
import type { SessionContext } from '../sessionContext';
import { createMessageEntry } from './messageContent';
import { getMainTimeline } from './timelineStore';
import type { Notice, PayloadOrigin } from './types';

type ChatActionOf<Kind> = Extract<ChatAction, { kind: Kind }>;

/** Returns the function that applies a chat action, or ignores it when its sender lacks the right. */
export function createChatActionApplier(
  { userId }: SessionContext,
  {
    conversations,
    timelines,
    chatSettings,
    cases,
    unread,
    contacts,
  }: LocalStores,
) {
  function appendNotice(origin: PayloadOrigin, notice: Notice): void {
    timelines.appendNotice(
      getMainTimeline(origin.conversationId),
      origin.sentAt,
      notice,
    );
  }

  function reopenCase(
    { conversationId, senderId, sentAt }: PayloadOrigin,
    caseId: string,
  ): void {
    const record = cases.getCase({ conversationId, caseId });
    if (record?.isResolved && cases.canManageCase(record, senderId)) {
      cases.updateCase(record, {
        isResolved: false,
        conclusionMessageId: null,
        lastActivityAt: sentAt,
      });
      const index = timelines.appendNotice(record, sentAt, {
        kind: 'case_reopened',
        actorId: senderId,
      });
      if (senderId !== userId && !contacts.isBlocked(senderId)) {
        unread.addUnreadEntry(record, index);
      }
    }
  }

  function pinMessage(
    origin: PayloadOrigin,
    { messageId, isPinned }: ChatActionOf<'pin'>,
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
      pinnedMessageIds: setListMembership(
        pinnedMessageIds,
        messageId,
        isPinned,
      ).slice(-MAX_PINNED_MESSAGE_COUNT),
    });
    if (isPinned) {
      appendNotice(origin, {
        kind: 'message_pinned',
        actorId: senderId,
        messageId,
      });
    }
  }

  function adoptSharedState(
    origin: PayloadOrigin,
    {
      expiryDays,
      isUrgencyRestricted,
      pinnedMessages,
    }: ChatActionOf<'shared_state'>,
  ): void {
    const { conversationId, senderId } = origin;
    const pinnedMessageIds: string[] = [];
    appendNotice(origin, {
      kind: 'state_shared',
      actorId: senderId,
      expiryDays,
    });
    for (const pinned of pinnedMessages) {
      const entry = createMessageEntry(
        { ...pinned, conversationId, position: null },
        { kind: 'text', text: pinned.text },
      );
      if (!timelines.getAppliedMessage(entry)) {
        timelines.appendMessage({
          ...entry,
          sharedBy: senderId,
          expiryDays: pinned.expiryDays,
        });
      }
      const stored = timelines.findMessage(conversationId, pinned.messageId);
      if (stored && stored.content.kind !== 'deleted') {
        pinnedMessageIds.push(pinned.messageId);
      }
    }
    chatSettings.updateSettings(conversationId, {
      expiryDays,
      isUrgencyRestricted,
      pinnedMessageIds,
    });
  }

  return (origin: PayloadOrigin, action: ChatAction): void => {
    const { conversationId, senderId: actorId } = origin;
    if (action.kind === 'reopen_case') {
      return reopenCase(origin, action.caseId);
    }
    if (!conversations.canManageChat(conversationId, actorId)) {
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
        if (action.recipientIds.includes(userId)) {
          adoptSharedState(origin, action);
        }
    }
  };
}
