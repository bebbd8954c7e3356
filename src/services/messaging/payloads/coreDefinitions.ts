import type { MessageAction } from '@wardline/protocol';
import {
  createMessageEntry,
  createWriteTimeField,
  getLatestRevision,
  getLatestRevisionTimes,
  isLocallyDeleted,
  isUrgent,
} from '../model/messageContent';
import type {
  DeletionReason,
  MessageEntry,
  PayloadOrigin,
} from '../model/types';

export interface Actor extends Pick<
  PayloadOrigin,
  'senderId' | 'sentAt' | 'order'
> {
  readonly isGroupAdmin: boolean;
}

/** Keeps no text or photo. */
export function createTombstone(
  message: MessageEntry,
  reason: DeletionReason,
): MessageEntry {
  const { content, edit, expiryDays = 0 } = message;
  const tombstone = createMessageEntry(message, {
    kind: 'deleted',
    reason,
    ...('caseId' in content && { caseId: content.caseId }),
  });
  return {
    ...tombstone,
    caseId: message.caseId,
    ...(isLocallyDeleted(tombstone.content) &&
      'text' in content && {
        erasedText: {
          revisionCount: getLatestRevision(message) + 1,
          order: edit?.order ?? -1,
          expiryDays,
        },
      }),
  };
}

/** Who may do what. Every receiving device checks it, and the menus offer nothing else. */
export function canApplyAction(
  message: MessageEntry,
  kind: MessageAction['kind'],
  actor: Pick<Actor, 'senderId' | 'isGroupAdmin'>,
): boolean {
  const { content } = message;
  const isAuthor = message.senderId === actor.senderId;
  const isOpenPoll = content.kind === 'poll' && !message.isPollClosed;
  switch (kind) {
    case 'edit':
      return isAuthor && 'text' in content;
    case 'delete':
      return (isAuthor || actor.isGroupAdmin) && content.kind !== 'deleted';
    case 'reaction':
      return content.kind !== 'deleted';
    case 'vote':
      return isOpenPoll;
    case 'close_poll':
      return isAuthor && isOpenPoll;
    case 'acknowledge':
      return (
        !isAuthor &&
        isUrgent(message) &&
        message.urgency?.acknowledgedAt[actor.senderId] === undefined
      );
    case 'withdraw_urgency':
      return isAuthor && isUrgent(message);
  }
}

/** A pure reducer. Returns `message` itself when the action is not allowed, invalid or superseded. */
export function applyMessageAction(
  message: MessageEntry,
  action: MessageAction,
  actor: Actor,
): MessageEntry {
  if (!canApplyAction(message, action.kind, actor)) {
    return message;
  }
  const { senderId, sentAt, order } = actor;
  const { content, urgency, edit } = message;
  const isNewerThan = (previous?: { readonly order: number }) =>
    !previous || order > previous.order;

  switch (action.kind) {
    case 'edit':
      if (!('text' in content) || !isNewerThan(edit)) {
        return message;
      }
      return {
        ...message,
        content: { ...content, text: action.text },
        edit: {
          editedAt: sentAt,
          ...createWriteTimeField(action, sentAt),
          order,
          earlierRevisions: [
            ...(edit?.earlierRevisions ?? []),
            { text: content.text, ...getLatestRevisionTimes(message) },
          ],
        },
        ...(!!action.mentionedUserIds?.length && {
          mentionedUserIds: [
            ...new Set(
              action.mentionedUserIds.concat(message.mentionedUserIds ?? []),
            ),
          ],
        }),
        // An acknowledgement applies to the text that was acknowledged.
        ...(urgency && { urgency: { ...urgency, acknowledgedAt: {} } }),
      };
    case 'delete':
      return createTombstone(
        message,
        senderId === message.senderId ? 'author' : 'admin',
      );
    case 'reaction':
      return isNewerThan(message.reactions?.[senderId])
        ? {
            ...message,
            reactions: {
              ...message.reactions,
              [senderId]: {
                emoji: action.emoji,
                revision: action.revision ?? getLatestRevision(message),
                order,
              },
            },
          }
        : message;
    case 'vote': {
      const optionIndexes = [...new Set(action.optionIndexes)];
      const isValid =
        content.kind === 'poll' &&
        (content.isMultipleChoice || optionIndexes.length <= 1) &&
        optionIndexes.every(index => index < content.options.length);
      return isValid && isNewerThan(message.votes?.[senderId])
        ? {
            ...message,
            votes: {
              ...message.votes,
              [senderId]: {
                optionIndexes,
                profession: action.profession,
                order,
              },
            },
          }
        : message;
    }
    case 'close_poll':
      return { ...message, isPollClosed: true };
    case 'acknowledge':
      return urgency && action.revision === getLatestRevision(message)
        ? {
            ...message,
            urgency: {
              ...urgency,
              acknowledgedAt: { ...urgency.acknowledgedAt, [senderId]: sentAt },
            },
          }
        : message;
    case 'withdraw_urgency':
      return urgency
        ? { ...message, urgency: { ...urgency, isWithdrawn: true } }
        : message;
  }
}
