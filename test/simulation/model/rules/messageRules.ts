import { hash } from 'node:crypto';
import type { ContentPayload } from '@wardline/protocol';
import { findLabel } from '../history';
import type {
  ConversationState,
  Origin,
  Rules,
  Subject,
} from './conversationState';

/** The part that all content kinds share. The first label outside the envelope is the message's text. */
export function addMessage(
  state: ConversationState,
  payload: ContentPayload,
  { messageId, senderId, isManager, isVoid }: Origin,
): void {
  const { quote, thread, forwardedFrom, ...ownFields } = payload;
  const { expiryDays, isUrgencyRestricted } = state.settings;
  const isUrgent =
    payload.isUrgent &&
    state.kind !== 'community' &&
    (isManager || !isUrgencyRestricted);
  state.addSubject('message', messageId, {
    payload,
    senderId,
    text: findLabel(JSON.stringify(ownFields)),
    expiryDays: payload.expiryDays || expiryDays,
    urgency: isUrgent && { isUrgent, acknowledgedUserIds: [] },
    isVoid,
    revision: 0,
    helpfulMarks: {},
    reactions: {},
  });
}

export function deleteMessage(
  { settings, addSubject }: ConversationState,
  messageId: string,
): void {
  addSubject('message', messageId, { isDeleted: true });
  settings.pinnedMessageIds = settings.pinnedMessageIds.filter(
    (id: string) => id !== messageId,
  );
}

/** A sender that has erased the message names the revision only by its index. */
const namesLatestRevision = (
  message: Subject,
  { textHash, revision }: { textHash?: string; revision?: number },
) =>
  !message.text ||
  (textHash
    ? textHash === hash('sha256', message.text, 'base64')
    : revision === message.revision);

export const messageRules: Rules = {
  edit(state, { targetMessageId, text }, origin) {
    const message = state.findMessage(targetMessageId);
    if (
      message?.senderId === origin.senderId &&
      state.claimValue(message, 'text', origin)
    ) {
      message.text = text;
      message.lostText = undefined;
      message.revision += 1;
      message.reactions = {};
      message.helpfulMarks = {};
      message.urgency &&= { ...message.urgency, acknowledgedUserIds: [] };
    }
  },

  delete(state, { targetMessageId }, { senderId, isAdmin }) {
    const message = state.findMessage(targetMessageId);
    if (message && (isAdmin || message.senderId === senderId)) {
      deleteMessage(state, targetMessageId);
    }
  },

  reaction(state, { targetMessageId, emoji, ...target }, origin) {
    const message = state.findMessage(targetMessageId);
    if (message && state.claimValue(message, 'reaction', origin)) {
      message.reactions[origin.senderId] =
        namesLatestRevision(message, target) && emoji;
    }
  },

  mark_helpful(state, { targetMessageId, isHelpful, ...target }, origin) {
    const message = state.findMessage(targetMessageId);
    if (message && state.claimValue(message, 'helpful', origin)) {
      message.helpfulMarks[origin.senderId] =
        namesLatestRevision(message, target) && isHelpful;
    }
  },

  acknowledge(state, { targetMessageId, revision }, { senderId }) {
    const message = state.findMessage(targetMessageId);
    const urgency = message?.urgency;
    if (urgency && !urgency.isWithdrawn && revision === message.revision) {
      urgency.acknowledgedUserIds = [
        ...new Set([...urgency.acknowledgedUserIds, senderId]),
      ].sort();
    }
  },

  withdraw_urgency(state, { targetMessageId }, { senderId }) {
    const message = state.findMessage(targetMessageId);
    if (message?.urgency && message.senderId === senderId) {
      message.urgency.isWithdrawn = true;
    }
  },
};
