import {
  type ContentPayload,
  EXPIRY_DAY_OPTIONS,
  MAX_QUOTE_SNIPPET_LENGTH,
  type PhotoAttachment,
  truncateCodePoints,
  type UnsupportedPayload,
} from '@wardline/protocol';
import type {
  MessageContent,
  MessageEntry,
  PayloadOrigin,
  RevisionTimes,
  TimelineEntry,
} from './types';

function getPayloadContent(
  payload: ContentPayload,
  messageId: string,
): MessageContent {
  switch (payload.kind) {
    case 'text':
      return { kind: 'text', text: payload.text };
    case 'conclusion': {
      const { kind, text, isStale } = payload;
      return { kind, text, ...(isStale && { isStale }) };
    }
    case 'photo':
      return { kind: 'photo', text: payload.text, photos: payload.photos };
    case 'case': {
      const { details, photos, isSecondOpinion, sharedCase } = payload;
      return {
        kind: 'case',
        caseId: sharedCase?.caseId ?? messageId,
        details,
        photos,
        ...(isSecondOpinion && { isSecondOpinion }),
      };
    }
    case 'poll': {
      const { question, options, isMultipleChoice } = payload;
      return { kind: 'poll', question, options, isMultipleChoice };
    }
  }
}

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

/** A payload of a later release keeps its deletion period, because its JSON is stored. */
export function createPlaceholderEntry(
  origin: PayloadOrigin,
  payload: UnsupportedPayload | null,
): MessageEntry {
  const fields: { expiryDays?: unknown } = JSON.parse(payload?.json ?? '{}');
  const expiryDays = EXPIRY_DAY_OPTIONS.find(
    option => option === fields.expiryDays,
  );
  return {
    ...createMessageEntry(origin, payload ?? { kind: 'undecryptable' }),
    ...(!!expiryDays && { expiryDays }),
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

export function convertPayloadToEntry(
  origin: PayloadOrigin,
  payload: ContentPayload,
): MessageEntry {
  const { quote, thread, isUrgent, mentionedUserIds, expiryDays } = payload;
  return {
    ...createMessageEntry(origin, getPayloadContent(payload, origin.messageId)),
    caseId: payload.kind === 'case' ? null : (thread?.caseId ?? null),
    ...createWriteTimeField(payload, origin.sentAt),
    ...(payload.profession && { senderProfession: payload.profession }),
    ...(quote && {
      quote: { messageId: quote.messageId, revision: quote.revision },
    }),
    ...(isUrgent && { urgency: { acknowledgedAt: {}, isWithdrawn: false } }),
    ...(mentionedUserIds && { mentionedUserIds }),
    ...(!!expiryDays && { expiryDays }),
  };
}

/** The body, caption, case title or poll question. Null when the message has no readable content. */
export function getPrimaryText(content: MessageContent): string | null {
  if (content.kind === 'case') {
    return content.details.title;
  }
  if (content.kind === 'poll') {
    return content.question;
  }
  return 'text' in content ? content.text : null;
}

export function getPhotos(
  content: MessageContent,
): readonly (PhotoAttachment | null)[] {
  return 'photos' in content ? content.photos : [];
}

export function getLatestRevision(message: MessageEntry): number {
  return message.edit?.earlierRevisions.length ?? 0;
}

export function getLatestRevisionTime({ edit, sentAt }: MessageEntry): number {
  return edit?.editedAt ?? sentAt;
}

export function getLatestRevisionTimes(message: MessageEntry): RevisionTimes {
  const sentAt = getLatestRevisionTime(message);
  return { sentAt, ...createWriteTimeField(message.edit ?? message, sentAt) };
}

/** Null when this device does not have the revision. */
export function getRevisionText(
  message: MessageEntry,
  revision: number,
): string | null {
  return revision === getLatestRevision(message)
    ? getPrimaryText(message.content)
    : (message.edit?.earlierRevisions[revision]?.text ?? null);
}

/** The payload's `quote.snippet`, as 1.0.0 computes it. It can end inside a number, so it is verified and never shown. */
export function getQuoteSnippet(
  original: MessageEntry,
  revision: number,
): string | null {
  const text = getRevisionText(original, revision);
  return text !== null
    ? truncateCodePoints(text.trim(), MAX_QUOTE_SNIPPET_LENGTH).trim()
    : null;
}

export function isUrgent(message: MessageEntry): boolean {
  return !!message.urgency && !message.urgency.isWithdrawn;
}

/** The person whose words the entry shows, so that blocking hides it. Membership and settings notices have none. */
export function getEntryAuthorId(entry: TimelineEntry): string | null {
  if (entry.type === 'message') {
    return entry.senderId;
  }
  const { notice } = entry;
  return notice.kind === 'message_corrected' ||
    notice.kind === 'case_reopened' ||
    notice.kind === 'stale_reopening'
    ? notice.actorId
    : null;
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
