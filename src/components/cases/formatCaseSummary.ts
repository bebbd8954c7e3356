import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import { SBAR_FIELDS } from '../../services/features/cases/caseForm';
import type { CaseSummary } from '../../services/features/cases/caseSummary';
import type {
  SummaryEntry,
  SummaryMessage,
  SummaryPerson,
  SummaryRevision,
} from '../../services/features/cases/summaryEntries';
import type { LocalCalendar } from '../../services/infrastructure/time/localCalendar';
import { isolateName } from '../../text/textDirection';
import { describeWriteTime } from '../message/writeTime';
import { getContentText, type PayloadTexts } from '../payloads/payloadText';

/** A false or missing line is omitted. */
type Lines = readonly (string | false | null | undefined)[];

const INDENT = '  ';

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
  const suffix = ` (${t(`names.professions.${profession}`)})`;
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
    return t('caseSummary.unavailableQuote');
  }
  return t(
    quote.isEditedSince ? 'caseSummary.correctedQuote' : 'caseSummary.quote',
    { author: quote.authorName, snippet: quote.snippet },
  );
}

function appendMarks(
  texts: PayloadTexts,
  calendar: LocalCalendar,
  heading: string,
  message: SummaryMessage,
): string {
  const { content, urgency, earlierRevisions, latestRevision } = message;
  return [
    heading,
    getContentText(texts, content.kind).getSummaryMark?.(content),
    urgency &&
      (urgency.isWithdrawn
        ? t('caseSummary.marks.urgencyWithdrawn')
        : t('caseSummary.marks.urgent')),
    earlierRevisions.length > 0 &&
      t('caseSummary.marks.corrected', {
        time: formatTimestamp(calendar, latestRevision.sentAt),
      }),
    message.isUnsent && t('caseSummary.marks.unsent'),
  ]
    .filter(Boolean)
    .join(t('lists.separator'));
}

/** Each emoji is also named, because a record system may drop it. */
function listReactions({ reactions }: SummaryRevision) {
  return reactions.map(({ emoji, names }) => ({
    emoji,
    emojiName: t(`caseSummary.emojiNames.${emoji}`),
    people: formatNameList(names, Infinity),
  }));
}

/** Not indented, so that the message's text cannot imitate them. */
function listResponseLines(
  calendar: LocalCalendar,
  { urgency, latestRevision, earlierRevisions }: SummaryMessage,
): Lines {
  return [
    urgency?.acknowledgements.length === 0 && t('caseSummary.notAcknowledged'),
    ...(urgency?.acknowledgements ?? []).map(({ name, acknowledgedAt }) =>
      t('caseSummary.acknowledged', {
        time: formatTimestamp(calendar, acknowledgedAt),
        name,
      }),
    ),
    ...listReactions(latestRevision).map(reaction =>
      t('caseSummary.reaction', reaction),
    ),
    ...earlierRevisions.flatMap(revision =>
      listReactions(revision).map(reaction =>
        revision.text === null
          ? t('caseSummary.earlierReaction', reaction)
          : formatBlock(
              t('caseSummary.earlierReactionToText', {
                ...reaction,
                text: revision.text,
              }),
            ),
      ),
    ),
  ];
}

function listEntryLines(
  texts: PayloadTexts,
  calendar: LocalCalendar,
  entry: SummaryEntry,
): Lines {
  const time = formatTimestamp(calendar, entry.sentAt);
  if (entry.type === 'reopening') {
    return [
      t(
        entry.isStale ? 'caseSummary.staleReopening' : 'caseSummary.reopening',
        { time, actor: entry.actorName },
      ),
    ];
  }
  return [
    formatBlock(
      `${appendMarks(texts, calendar, `${time} ${formatPerson(entry.author)}`, entry)}:`,
      [
        entry.quote && formatQuote(entry.quote),
        ...getContentText(texts, entry.content.kind).listSummaryLines(
          entry.content,
        ),
        formatWriteTime(calendar, entry.latestRevision),
        ...entry.earlierRevisions.flatMap(revision => [
          revision.text === null
            ? t('caseSummary.deletedRevision')
            : t('caseSummary.earlierRevision', { text: revision.text }),
          formatWriteTime(calendar, revision),
        ]),
        ...entry.unsentCorrections.map(text =>
          t('caseSummary.unsentCorrection', { text }),
        ),
        entry.hasUnsentDeletion && t('caseSummary.unsentDeletion'),
      ],
    ),
    ...listResponseLines(calendar, entry),
  ];
}

function listStatusLines(
  calendar: LocalCalendar,
  { status, syncStatus }: CaseSummary,
): Lines {
  const label =
    status === 'earlier'
      ? t('caseSummary.unknownStatus')
      : t(`cases.statuses.${status}`);
  const caveat =
    syncStatus &&
    syncStatus.state !== 'synced' &&
    t(`caseSummary.syncCaveats.${syncStatus.state}`);
  return [
    t(caveat ? 'caseSummary.statusAtLastSync' : 'caseSummary.status', {
      status: label,
    }),
    !!syncStatus?.syncedAt &&
      t('caseSummary.lastSync', {
        time: formatTimestamp(calendar, syncStatus.syncedAt),
      }),
    caveat,
  ];
}

function listCaseLines(
  texts: PayloadTexts,
  calendar: LocalCalendar,
  { caseId, authorName, caseMessage, caseMessages }: CaseSummary,
): Lines {
  if (!caseMessage) {
    return [t('caseSummary.cardUnavailable')];
  }
  const values = {
    ...caseMessage.details,
    tags: caseMessage.details.tags.join(t('lists.separator')),
  };
  return [
    caseMessages[0]?.messageId !== caseId &&
      t('caseSummary.postedEarlier', { author: authorName }),
    ...caseMessages.flatMap(message => {
      const author = formatPerson(message.author);
      const time = formatTimestamp(calendar, message.sentAt);
      return [
        appendMarks(
          texts,
          calendar,
          message.messageId === caseId
            ? t('caseSummary.posted', { author, time })
            : t('caseSummary.sharedAgain', { author, time }),
          message,
        ),
        formatWriteTime(calendar, message.latestRevision),
        ...listResponseLines(calendar, message),
      ];
    }),
    ...(['patientReference', 'question', ...SBAR_FIELDS, 'tags'] as const)
      .filter(field => values[field])
      .map(field =>
        formatBlock(
          t('caseSummary.field', {
            label: t(`cases.fields.${field}`),
            value: values[field],
          }),
        ),
      ),
    caseMessage.photoCount > 0 &&
      t('caseSummary.cardPhotos', { count: caseMessage.photoCount }),
  ];
}

/** Plain text for the patient record. The user appears by name, never as "You". */
export function formatCaseSummary(
  texts: PayloadTexts,
  summary: CaseSummary,
  calendar: LocalCalendar,
): string {
  const { title, hiddenMessageCount, createdBy, createdAt } = summary;
  const sections: Lines[] = [
    [
      formatBlock(
        t('cases.threadName', { title: title ?? t('cases.deletedTitle') }),
      ),
      formatBlock(t('caseSummary.chat', { title: summary.conversationTitle })),
      ...listStatusLines(calendar, summary),
      ...listCaseLines(texts, calendar, summary),
      hiddenMessageCount > 0 &&
        t('caseSummary.hiddenMessages', { count: hiddenMessageCount }),
      summary.hasLogGap && t('caseSummary.logGap'),
    ],
    ...summary.entries.map(entry => listEntryLines(texts, calendar, entry)),
    [
      t('caseSummary.footer', {
        author: formatPerson(createdBy),
        time: formatTimestamp(calendar, createdAt),
      }),
    ],
  ];
  return sections.map(joinLines).join('\n\n');
}
