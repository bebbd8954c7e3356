import type { MessageCopy } from '@wardline/protocol/payloads/messageCopy';
import type { PinnedMessageCopy } from '@wardline/protocol/payloads/sharedState';
import { limitExpiryDays } from '../../account/policy/limitExpiryDays';
import { storeCorrection } from '../../messaging/inbox/storeCorrection';
import {
  createMessageEntry,
  createWriteTimeField,
  getLatestRevision,
} from '../../messaging/model/messageContent';
import type {
  LogPosition,
  MessageEntry,
  PayloadOrigin,
} from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

/** A text that another member has stated for an out-of-date message. It never replaces the author's. */
interface SharedRevision {
  readonly text: string;
  readonly sharedBy: string;
  /** The latest revision on this device at that time. */
  readonly baseRevision: number;
  readonly position: LogPosition | null;
}

declare module '../../messaging/model/types' {
  interface MessageEntry {
    /** The member who supplied this copy of a message that the device never received. */
    readonly sharedBy?: string;
    /** When an out-of-date copy arrived. Its earlier changes need not be in the log. */
    readonly unconfirmedAt?: number;
    readonly sharedRevision?: SharedRevision;
  }
}

export type MessageCopyServices = Pick<
  MessagingServices,
  | 'contacts'
  | 'gaps'
  | 'getPolicy'
  | 'outbox'
  | 'payloads'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

const getOriginFields = (
  source: Pick<MessageCopy, 'forwardedFrom' | 'writtenAt'>,
  sentAt: number,
) => ({
  sentAt,
  ...createWriteTimeField(source, sentAt),
  ...(source.forwardedFrom && { forwardedFrom: source.forwardedFrom }),
});

/** Null for a message without text. */
export function createMessageCopy(
  { payloads }: Pick<MessagingServices, 'payloads'>,
  message: MessageEntry,
): MessageCopy | null {
  const { messageId, senderId, sentAt, content, expiryDays = 0 } = message;
  const text = payloads.getPrimaryText(content);
  return text
    ? {
        messageId,
        senderId,
        text,
        expiryDays,
        ...getOriginFields(message, sentAt),
      }
    : null;
}

/** Null for a message without text. */
export function createPinnedMessageCopy(
  { payloads }: Pick<MessagingServices, 'payloads'>,
  message: MessageEntry,
): PinnedMessageCopy | null {
  const copy = createMessageCopy({ payloads }, message);
  const excerptOf =
    payloads.getCorrectableText(message.content) === null
      ? { caseId: payloads.getThreadId(message.content) ?? null }
      : message.excerptOf;
  return copy && { ...copy, ...(excerptOf && { excerptOf }) };
}

/** Undefined once the author has corrected the message again. */
export function findSharedRevision(
  message: MessageEntry,
): SharedRevision | undefined {
  return message.sharedRevision?.baseRevision === getLatestRevision(message)
    ? message.sharedRevision
    : undefined;
}

/** A 1.0.0 manager shares the text without its indentation. */
export function hasCopiedText(
  { payloads }: Pick<MessagingServices, 'payloads'>,
  message: MessageEntry,
  { text }: MessageCopy,
): boolean {
  const storedText = payloads.getPrimaryText(message.content);
  return [storedText, storedText?.trim()].includes(text);
}

function applyDifferingText(
  services: MessageCopyServices,
  { senderId: sharedBy, sentAt, position }: PayloadOrigin,
  stored: MessageEntry,
  text: string,
): void {
  const { gaps, payloads, timelines } = services;
  const { messageId, senderId, edit } = stored;
  const isOutOfDate = gaps.isEntryOutOfDate(stored);
  // After a restore, the sender can be the one who lacks a correction.
  if (
    senderId !== sharedBy &&
    edit?.earlierRevisions.some(revision => revision.text === text)
  ) {
    return;
  }
  if (stored.sharedBy === sharedBy || (isOutOfDate && senderId === sharedBy)) {
    // Order 0 is superseded by any correction from the author, and the other by any later one.
    const order = isOutOfDate ? (edit?.order ?? -1) + 1 : 0;
    const corrected = payloads.applyMessageAction(
      stored,
      { kind: 'edit', targetMessageId: messageId, text },
      { senderId, sentAt, order, isGroupAdmin: false },
    );
    if (corrected !== stored) {
      storeCorrection(services, gaps.restateText(corrected, position), sentAt);
    }
  } else if (isOutOfDate) {
    const baseRevision = getLatestRevision(stored);
    timelines.replaceMessage({
      ...stored,
      sharedRevision: { text, sharedBy, baseRevision, position },
    });
  }
}

/**
 * Adds a message that this device never received, with `newEntryFields`, or restates a stored one. Only its author
 * changes a message that came from its author.
 */
export function adoptMessageCopy(
  services: MessageCopyServices,
  origin: PayloadOrigin,
  copy: MessageCopy,
  newEntryFields: Pick<
    MessageEntry,
    | 'caseId'
    | 'content'
    | 'excerptOf'
    | 'isUnconfirmedCopy'
    | 'mentionedUserIds'
    | 'unconfirmedAt'
  >,
): void {
  const { userId, gaps, payloads, timelines } = services;
  const { conversationId } = origin;
  const { messageId } = copy;
  // The user's own message, whose commit this device missed, is added when the server confirms it.
  if (services.outbox.getItem({ conversationId, messageId })) {
    return;
  }
  const stored = timelines.findMessage(conversationId, messageId);
  const replacesExcerpt =
    stored?.excerptOf &&
    newEntryFields.content.kind !== 'text' &&
    stored.senderId === copy.senderId &&
    (stored.sharedBy === origin.senderId ||
      hasCopiedText(services, stored, copy));
  if (replacesExcerpt) {
    timelines.replaceMessage(payloads.createTombstone(stored, 'local'));
  }
  if (
    replacesExcerpt ||
    !timelines.getAppliedMessage({ conversationId, messageId })
  ) {
    const expiryDays = limitExpiryDays(services.getPolicy(), copy.expiryDays);
    timelines.addMessage({
      ...createMessageEntry(
        { ...copy, conversationId, position: null },
        newEntryFields.content,
      ),
      ...newEntryFields,
      ...getOriginFields(copy, Math.min(copy.sentAt, origin.sentAt)),
      isUnread: copy.senderId !== userId,
      sharedBy: origin.senderId,
      ...(expiryDays > 0 && { expiryDays }),
    });
    return;
  }
  // The copy of a case or a poll is only its title or question.
  if (!stored || payloads.getCorrectableText(stored.content) === null) {
    return;
  }
  if (!hasCopiedText(services, stored, copy)) {
    applyDifferingText(services, origin, stored, copy.text);
  } else if (gaps.isEntryOutOfDate(stored)) {
    timelines.replaceMessage({
      ...gaps.restateText(stored, origin.position),
      sharedRevision: undefined,
    });
  }
}
