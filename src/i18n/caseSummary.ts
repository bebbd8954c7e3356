import { SBAR_FIELDS } from '../services/features/cases/caseForm';
import type { CaseSummary } from '../services/features/cases/caseSummary';
import type {
  SummaryEntry,
  SummaryMessage,
  SummaryPerson,
  SummaryRevision,
} from '../services/features/cases/summaryEntries';
import type { LocalCalendar } from '../services/infrastructure/time/localCalendar';
import type { SummaryContent } from '../services/messaging/model/types';
import { caseFieldLabels, caseText } from './cases';
import { formatCount, formatNameList, isolateName } from './common';
import { reactionText } from './messageActions';
import { professionLabels } from './names';
import { describeOptionTally } from './polls';
import { getMessagePreview } from './previews';
import { describeWriteTime } from './writeTime';

/** A false or missing line is omitted. */
type Lines = readonly (string | false | null | undefined)[];

const INDENT = '  ';
const SYNC_CAVEATS = {
  synced: null,
  unsynced:
    'May be out of date: this phone isn’t in sync. Any later reply, correction or conclusion is missing.',
  not_member:
    'May be out of date: this phone is no longer in the chat. Any later reply, correction or conclusion is missing.',
};

const padNumber = (value: number) => String(value).padStart(2, '0');
const joinLines = (lines: Lines) => lines.filter(Boolean).join('\n');

/** "2027-01-08 14:05 +01:00". A record is read on other days and in other time zones. */
function formatTimestamp(calendar: LocalCalendar, timeMs: number): string {
  const offsetMinutes = calendar.getOffsetMs(timeMs) / 60_000;
  const localTime = new Date(timeMs + offsetMinutes * 60_000)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
  const absoluteMinutes = Math.abs(offsetMinutes);
  return `${localTime} ${offsetMinutes < 0 ? '-' : '+'}${padNumber(Math.floor(absoluteMinutes / 60))}:${padNumber(absoluteMinutes % 60)}`;
}

/** Indents each line after the first, so that user text cannot imitate another person's entry. */
function formatBlock(heading: string, lines: Lines = []): string {
  return joinLines([heading, ...lines])
    .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
    .join(`\n${INDENT}`);
}

function formatPerson({ name, profession = 'other' }: SummaryPerson): string {
  const suffix = ` (${professionLabels[profession]})`;
  // A namesake's name may end with the profession already.
  return profession === 'other' || name.endsWith(suffix)
    ? isolateName(name)
    : `${isolateName(name)}${suffix}`;
}

function formatWriteTime(
  calendar: LocalCalendar,
  revision: SummaryRevision,
): string | null {
  const sentence = describeWriteTime(revision, timeMs =>
    formatTimestamp(calendar, timeMs),
  );
  return sentence && `[${sentence}]`;
}

function formatQuote(quote: NonNullable<SummaryMessage['quote']>): string {
  if (quote === 'unavailable') {
    return 'In reply to a message that is not available';
  }
  const authorName = isolateName(quote.authorName);
  return quote.isEditedSince
    ? `In reply to ${authorName}: “${quote.snippet}” (corrected since)`
    : `In reply to ${authorName}: “${quote.snippet}”`;
}

function appendMarks(
  calendar: LocalCalendar,
  heading: string,
  message: SummaryMessage,
): string {
  const { content, urgency, earlierRevisions, latestRevision } = message;
  return [
    heading,
    content.kind === 'conclusion' &&
      (content.isStale ? 'conflicting conclusion, not applied' : 'conclusion'),
    urgency && (urgency.isWithdrawn ? 'urgency withdrawn' : 'urgent'),
    earlierRevisions.length > 0 &&
      `corrected ${formatTimestamp(calendar, latestRevision.sentAt)}`,
    message.isUnsent && 'not sent',
  ]
    .filter(Boolean)
    .join(', ');
}

function listContentLines(content: SummaryContent): Lines {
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
        content.isClosed
          ? `Poll (closed): ${content.question}`
          : `Poll (open): ${content.question}`,
        ...content.options.map(option => `- ${describeOptionTally(option)}`),
      ];
    default:
      return [`[${getMessagePreview({ content })}]`];
  }
}

/** Each emoji is also named, because a record system may drop it. */
function listReactions({ reactions }: SummaryRevision) {
  return reactions.map(({ emoji, names }) => ({
    reaction: `${emoji} (${reactionText.names[emoji].toLowerCase()})`,
    people: formatNameList(names, Infinity),
  }));
}

/** Not indented, so that the message's text cannot imitate them. */
function listResponseLines(
  calendar: LocalCalendar,
  { urgency, latestRevision, earlierRevisions }: SummaryMessage,
): Lines {
  return [
    urgency?.acknowledgements.length === 0 && 'Not acknowledged by anyone',
    ...(urgency?.acknowledgements ?? []).map(
      ({ name, acknowledgedAt }) =>
        `Acknowledged ${formatTimestamp(calendar, acknowledgedAt)} ${isolateName(name)}`,
    ),
    ...listReactions(latestRevision).map(
      ({ reaction, people }) => `Reacted ${reaction}: ${people}`,
    ),
    ...earlierRevisions.flatMap(revision =>
      listReactions(revision).map(({ reaction, people }) =>
        revision.text === null
          ? `Reacted ${reaction} before correction: ${people}`
          : formatBlock(
              `Reacted ${reaction} before correction, to “${revision.text}”: ${people}`,
            ),
      ),
    ),
  ];
}

function listEntryLines(calendar: LocalCalendar, entry: SummaryEntry): Lines {
  const time = formatTimestamp(calendar, entry.sentAt);
  if (entry.type === 'reopening') {
    const actorName = isolateName(entry.actorName);
    return [
      entry.isStale
        ? `${time} ${actorName} tried to reopen the case without having seen its latest conclusion. It stayed resolved`
        : `${time} ${actorName} reopened the case`,
    ];
  }
  return [
    formatBlock(
      `${appendMarks(calendar, `${time} ${formatPerson(entry.author)}`, entry)}:`,
      [
        entry.quote && formatQuote(entry.quote),
        ...listContentLines(entry.content),
        formatWriteTime(calendar, entry.latestRevision),
        ...entry.earlierRevisions.flatMap(revision => [
          `[Before correction: ${revision.text ?? 'deleted from this phone'}]`,
          formatWriteTime(calendar, revision),
        ]),
        ...entry.unsentCorrections.map(
          text => `[Correction not sent: ${text}]`,
        ),
        entry.hasUnsentDeletion && '[Deletion not sent]',
      ],
    ),
    ...listResponseLines(calendar, entry),
  ];
}

function listStatusLines(
  calendar: LocalCalendar,
  { status, syncStatus }: CaseSummary,
): Lines {
  const label = status === 'earlier' ? 'Unknown' : caseText.statuses[status];
  const caveat = syncStatus && SYNC_CAVEATS[syncStatus.state];
  return [
    caveat ? `Status at last sync: ${label}` : `Status: ${label}`,
    !!syncStatus?.syncedAt &&
      `Last complete sync: ${formatTimestamp(calendar, syncStatus.syncedAt)}`,
    caveat,
  ];
}

function listCardLines(
  calendar: LocalCalendar,
  { caseId, authorName, card, cardMessages }: CaseSummary,
): Lines {
  if (!card) {
    return ['The card is not available. Earlier replies may be missing.'];
  }
  const values = { ...card.details, tags: card.details.tags.join(', ') };
  return [
    cardMessages[0]?.messageId !== caseId &&
      `Posted by ${isolateName(authorName)}. Earlier replies may be missing.`,
    ...cardMessages.flatMap(message => {
      const author = formatPerson(message.author);
      const time = formatTimestamp(calendar, message.sentAt);
      return [
        appendMarks(
          calendar,
          message.messageId === caseId
            ? `Posted by ${author}, ${time}`
            : `Shared again by ${author}, ${time}`,
          message,
        ),
        formatWriteTime(calendar, message.latestRevision),
        ...listResponseLines(calendar, message),
      ];
    }),
    ...(['patientReference', 'question', ...SBAR_FIELDS, 'tags'] as const)
      .filter(field => values[field])
      .map(field => formatBlock(`${caseFieldLabels[field]}: ${values[field]}`)),
    card.photoCount > 0 && `Photos: ${card.photoCount}, not included`,
  ];
}

/** Plain text for the patient record. Nobody is called "You". */
export function formatCaseSummary(
  summary: CaseSummary,
  calendar: LocalCalendar,
): string {
  const { title, hiddenMessageCount, createdBy, createdAt } = summary;
  const sections: Lines[] = [
    [
      formatBlock(caseText.formatThreadName(title ?? caseText.deletedTitle)),
      formatBlock(`Chat: ${summary.conversationTitle}`),
      ...listStatusLines(calendar, summary),
      ...listCardLines(calendar, summary),
      hiddenMessageCount > 0 &&
        `Incomplete: ${formatCount(hiddenMessageCount, 'message')} left out (expired, deleted from this phone, or from a blocked person).`,
      summary.hasLogGap &&
        'May be incomplete: this phone missed some messages in this chat.',
    ],
    ...summary.entries.map(entry => listEntryLines(calendar, entry)),
    [
      `Copied from Wardline by ${formatPerson(createdBy)}, ${formatTimestamp(calendar, createdAt)}`,
    ],
  ];
  return sections.map(joinLines).join('\n\n');
}
