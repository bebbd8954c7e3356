import { SBAR_FIELDS } from '../services/cases/caseForm';
import type { CaseCard, CaseRef } from '../services/cases/caseStore';
import { getCaseView } from '../services/cases/caseView';
import { tallyPoll } from '../services/polls/polls';
import type { Session } from '../services/session';
import type { MessageEntry, TimelineEntry } from '../services/timeline/types';
import { caseFieldLabels, caseText } from './cases';
import { formatCount } from './common';
import { professionLabels } from './names';
import { describeOptionTally } from './polls';
import { getMessagePreview } from './previews';

const INDENT = '  ';

const padNumber = (value: number) => String(value).padStart(2, '0');

/** "2027-01-08 14:05 +01:00". A record is read on other days and in other time zones. */
function formatTimestamp(timeMs: number): string {
  const offsetMinutes = -new Date(timeMs).getTimezoneOffset();
  const localTime = new Date(timeMs + offsetMinutes * 60_000)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
  const absoluteMinutes = Math.abs(offsetMinutes);
  return `${localTime} ${offsetMinutes < 0 ? '-' : '+'}${padNumber(Math.floor(absoluteMinutes / 60))}:${padNumber(absoluteMinutes % 60)}`;
}

/** Indents each line after the first, so that user text cannot imitate another person's entry. */
function formatBlock(
  heading: string,
  lines: readonly (string | false | null | undefined)[] = [],
): string {
  return [heading, ...lines]
    .filter(Boolean)
    .join('\n')
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .join(`\n${INDENT}`);
}

function describeAuthor(session: Session, userId: string): string {
  const profession = session.profiles.getProfile(userId)?.profession ?? 'other';
  const name = session.names.getPersonName(userId);
  return profession === 'other'
    ? name
    : `${name} (${professionLabels[profession]})`;
}

function listContentLines(message: MessageEntry): string[] {
  const { content } = message;
  switch (content.kind) {
    case 'text':
    case 'conclusion':
      return [content.text];
    case 'photo':
      return [
        `[${formatCount(content.photos.length, 'photo')}, not included]`,
        content.text,
      ];
    case 'poll':
      return [
        `Poll (${message.isPollClosed ? 'closed' : 'open'}): ${content.question}`,
        ...tallyPoll(content, message.votes).options.map(
          option => `- ${describeOptionTally(option)}`,
        ),
      ];
    default:
      return [`[${getMessagePreview(message)}]`];
  }
}

function listUnsentChanges(
  { outbox }: Session,
  message: MessageEntry,
): string[] {
  return outbox.listItemsOfMessage(message).flatMap(({ payload }) => {
    if (payload.kind === 'edit') {
      return `[Correction not sent: ${payload.text}]`;
    }
    return payload.kind === 'delete' ? '[Deletion not sent]' : [];
  });
}

function describeEntry(session: Session, entry: TimelineEntry): string[] {
  const formatHeading = (timeMs: number, userId: string) =>
    `${formatTimestamp(timeMs)} ${describeAuthor(session, userId)}`;
  if (entry.type === 'notice') {
    const { notice, sentAt } = entry;
    return notice.kind === 'case_reopened'
      ? [`${formatHeading(sentAt, notice.actorId)} reopened the case`]
      : [];
  }
  const { conversationId, content, quote, edit, urgency } = entry;
  const resolvedQuote =
    quote && session.timelineReader.resolveQuote(conversationId, quote);
  const marks = [
    content.kind === 'conclusion' && 'conclusion',
    urgency && (urgency.isWithdrawn ? 'urgency withdrawn' : 'urgent'),
    edit && `corrected ${formatTimestamp(edit.editedAt)}`,
    session.outbox.getItem(entry) && 'not sent',
  ].filter(Boolean);
  return [
    formatBlock(
      `${[formatHeading(entry.sentAt, entry.senderId), ...marks].join(', ')}:`,
      [
        resolvedQuote &&
          `In reply to ${session.names.getPersonName(resolvedQuote.original.senderId)}: “${resolvedQuote.snippet}”${resolvedQuote.isEditedSince ? ' (corrected since)' : ''}`,
        ...listContentLines(entry),
        ...(edit?.earlierRevisions.map(
          ({ text }) =>
            `[Before correction: ${text ?? 'deleted from this phone'}]`,
        ) ?? []),
        ...listUnsentChanges(session, entry),
      ],
    ),
    ...Object.entries(urgency?.acknowledgedAt ?? {}).map(
      ([userId, timeMs]) => `Acknowledged ${formatHeading(timeMs, userId)}`,
    ),
  ];
}

function describeCard(
  session: Session,
  card: CaseCard,
  authorId: string,
): string[] {
  const { caseId, details, photos } = card.content;
  const byline = `${describeAuthor(session, card.senderId)}, ${formatTimestamp(card.sentAt)}`;
  const values = { ...details, tags: details.tags.join(', ') };
  return [
    card.messageId === caseId
      ? `Posted by ${byline}`
      : `Posted by ${describeAuthor(session, authorId)}. Shared again by ${byline}. Earlier replies may be missing.`,
    ...(['patientReference', 'question', ...SBAR_FIELDS, 'tags'] as const)
      .filter(field => values[field])
      .map(field => formatBlock(`${caseFieldLabels[field]}: ${values[field]}`)),
    ...(photos.length > 0 ? [`Photos: ${photos.length}, not included`] : []),
  ];
}

/** A message that was never decrypted has no known thread, so any that follows `firstMessage` may be a reply. */
function mayLackReplies(
  { ownWatermarks, conversations }: Session,
  { conversationId, position }: MessageEntry,
): boolean {
  const generation = conversations.getGeneration(conversationId);
  const sequence = position?.generation === generation ? position.sequence : 0;
  return ownWatermarks
    .getWatermarks(conversationId)
    .delivered.excludedRanges.some(([, last]) => last > sequence);
}

/**
 * The card and the whole thread as plain text for the patient record. Nobody is called "You".
 * Unlike the screens, it applies no queued action, because colleagues do not have those.
 */
export function formatCaseSummary(session: Session, ref: CaseRef): string {
  const { cases, timelines, timelineReader } = session;
  const { title, status, card, authorId } = getCaseView(session, ref);
  const loggedStatus = cases.getCase(ref)?.isResolved
    ? caseText.statuses.resolved
    : card
      ? caseText.statuses.open
      : 'Unknown';
  const storedEntries = Array.from(
    { length: timelines.getLength(ref) },
    (_value, index) => timelines.getEntryUncached(ref, index) ?? [],
  ).flat();
  const storedMessages = storedEntries.filter(
    entry => entry.type === 'message',
  );
  const hiddenCount = storedMessages.filter(
    message => !timelineReader.isEntryVisible(message),
  ).length;
  const unsentMessages = timelineReader
    .listItems(ref, timelines.getLength(ref))
    .map(item => item.entry);
  const firstMessage = card ?? storedMessages[0];
  const sections = [
    [
      formatBlock(caseText.formatThreadName(title ?? caseText.deletedTitle)),
      formatBlock(`Chat: ${session.names.getChatTitle(ref.conversationId)}`),
      `Status: ${status === 'unsent' || status === 'deleted' ? caseText.statuses[status] : loggedStatus}`,
      ...(card
        ? describeCard(session, card, authorId)
        : ['The card is not available. Earlier replies may be missing.']),
      ...(hiddenCount > 0
        ? [
            `Incomplete: ${formatCount(hiddenCount, 'message')} left out (expired, deleted from this phone, or from a blocked person).`,
          ]
        : []),
      ...(firstMessage && mayLackReplies(session, firstMessage)
        ? ['May be incomplete: this phone missed some messages in this chat.']
        : []),
    ],
    ...[
      ...storedEntries.filter(timelineReader.isEntryVisible),
      ...unsentMessages,
    ].map(entry => describeEntry(session, entry)),
    [
      `Copied from Wardline by ${describeAuthor(session, session.userId)}, ${formatTimestamp(session.serverClock.getEstimateMs())}`,
    ],
  ];
  return sections
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
