import type { DraftEnvelope, Envelope } from '@wardline/protocol';
import type {
  MessageContent,
  MessageEntry,
  PayloadOrigin,
  RevisionTimes,
} from './types';

export function createMessageEntry(
  {
    conversationId,
    messageId,
    senderId,
    sentAt,
    position,
  }: Omit<PayloadOrigin, 'order'>,
  content: MessageContent,
): MessageEntry {
  return {
    type: 'message',
    conversationId,
    caseId: null,
    messageId,
    senderId,
    sentAt,
    position,
    content,
    isUnread: false,
  };
}

/** Empty without `writtenAt`. Limits the author's claim to the time at which the server stored the text. */
export function createWriteTimeField(
  { writtenAt }: Pick<RevisionTimes, 'writtenAt'>,
  sentAt: number,
): Pick<RevisionTimes, 'writtenAt'> {
  return writtenAt === undefined
    ? {}
    : { writtenAt: Math.min(writtenAt, sentAt) };
}

export function createEnvelopedEntry(
  origin: PayloadOrigin,
  content: MessageContent,
  envelope: DraftEnvelope & Pick<Envelope, 'expiryDays' | 'profession'>,
): MessageEntry {
  const { quote, thread, mentionedUserIds, expiryDays, profession } = envelope;
  return {
    ...createMessageEntry(origin, content),
    caseId: thread?.caseId ?? null,
    ...createWriteTimeField(envelope, origin.sentAt),
    ...(profession && { senderProfession: profession }),
    ...(quote && {
      quote: { messageId: quote.messageId, revision: quote.revision },
    }),
    ...(envelope.isUrgent && {
      urgency: { acknowledgedAt: {}, isWithdrawn: false },
    }),
    ...(envelope.forwardedFrom && { forwardedFrom: envelope.forwardedFrom }),
    ...(mentionedUserIds && { mentionedUserIds }),
    ...(!!expiryDays && { expiryDays }),
  };
}

export function getLatestRevision(message: MessageEntry): number {
  return message.edit?.earlierRevisions.length ?? 0;
}

export function getLatestEditorId({ edit, senderId }: MessageEntry): string {
  return edit?.editorId ?? senderId;
}

export function getLatestRevisionTime({ edit, sentAt }: MessageEntry): number {
  return edit?.editedAt ?? sentAt;
}

export function getLatestRevisionTimes(message: MessageEntry): RevisionTimes {
  const sentAt = getLatestRevisionTime(message);
  return { sentAt, ...createWriteTimeField(message.edit ?? message, sentAt) };
}

export function isUrgent(message: MessageEntry): boolean {
  return !!message.urgency && !message.urgency.isWithdrawn;
}

export function isAwaitingAcknowledgement(
  message: MessageEntry,
  userId: string,
): boolean {
  return (
    message.senderId !== userId &&
    isUrgent(message) &&
    message.urgency?.acknowledgedAt[userId] === undefined
  );
}

/** Deleted on this device only, by the user or by expiry. */
export function isLocallyDeleted(
  content: MessageContent,
): content is MessageContent & {
  kind: 'deleted';
  reason: 'local' | 'expired';
} {
  return (
    content.kind === 'deleted' &&
    (content.reason === 'local' || content.reason === 'expired')
  );
}
