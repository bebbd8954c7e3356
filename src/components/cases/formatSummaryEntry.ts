import type { CaseDetails, ForwardOrigin } from '@wardline/protocol';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import { listDifferingFields } from '../../services/features/cases/caseCorrections';
import { SBAR_FIELDS } from '../../services/features/cases/caseForm';
import type { RecordBlock } from '../../services/features/cases/recordSections';
import type {
  RevisionContent,
  SummaryEntry,
  SummaryMessage,
  SummaryPerson,
  SummaryRevision,
} from '../../services/features/cases/summaryEntries';
import type { LocalCalendar } from '../../services/infrastructure/time/localCalendar';
import { isolateName } from '../../text/textDirection';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { describeWriteTime } from '../message/writeTime';
import { getContentText, type PayloadTexts } from '../payloads/payloadText';

export interface SummaryFormat {
  readonly texts: PayloadTexts;
  readonly calendar: LocalCalendar;
  readonly medium: 'clipboard' | 'pdf' | 'pdfWithPhotos';
}

type Omitted = false | null | undefined;

/** Each medium indents the lines of a text block after its first, so that user text cannot imitate another entry. */
export type Blocks = readonly (RecordBlock | Omitted)[];

const padNumber = (value: number) => String(value).padStart(2, '0');
const joinLines = (lines: readonly (string | Omitted)[]) =>
  lines.filter(Boolean).join('\n');

/** "2027-01-08 14:05 +01:00". A record is read on other days and in other time zones. */
export function formatTimestamp(
  calendar: LocalCalendar,
  timeMs: number,
): string {
  const offsetMinutes = calendar.getOffsetMs(timeMs) / 60_000;
  const localTime = new Date(timeMs + offsetMinutes * 60_000)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
  const absoluteMinutes = Math.abs(offsetMinutes);
  return `${localTime} ${offsetMinutes < 0 ? '-' : '+'}${padNumber(Math.floor(absoluteMinutes / 60))}:${padNumber(absoluteMinutes % 60)}`;
}

export function formatPerson({
  name,
  profession = 'other',
}: SummaryPerson): string {
  const suffix = ` (${t(`names.professions.${profession}`)})`;
  // A namesake's name may end with the profession already.
  return profession === 'other' || name.endsWith(suffix)
    ? isolateName(name)
    : `${isolateName(name)}${suffix}`;
}

export function formatWriteTime(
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

/** Part of the heading, so that the message's text cannot imitate it. */
function formatForwardMark(
  calendar: LocalCalendar,
  { authorName, profession, writtenAt, groupTitle, caseName }: ForwardOrigin,
): string {
  const values = {
    author: formatPerson({ name: authorName, profession }),
    time: formatTimestamp(calendar, writtenAt),
  };
  const source = [groupTitle, caseName && formatCaseLabel(caseName)]
    .filter(Boolean)
    .join(' · ');
  return source
    ? t('caseSummary.marks.forwardedWithSource', { ...values, source })
    : t('caseSummary.marks.forwarded', values);
}

export function appendMarks(
  { texts, calendar }: SummaryFormat,
  heading: string,
  message: SummaryMessage,
): string {
  const { content, urgency, earlierRevisions, latestRevision } = message;
  return [
    heading,
    message.forwardedFrom && formatForwardMark(calendar, message.forwardedFrom),
    getContentText(texts, content.kind).getSummaryMark?.(content),
    urgency &&
      (urgency.isWithdrawn
        ? t('caseSummary.marks.urgencyWithdrawn')
        : t('caseSummary.marks.urgent')),
    ...[...earlierRevisions, latestRevision].map(
      ({ editorName, sentAt }) =>
        editorName &&
        t('caseSummary.marks.correctedByMember', {
          name: editorName,
          time: formatTimestamp(calendar, sentAt),
        }),
    ),
    earlierRevisions.length > 0 &&
      !latestRevision.editorName &&
      t('caseSummary.marks.corrected', {
        time: formatTimestamp(calendar, latestRevision.sentAt),
      }),
    message.isUnsent && t('caseSummary.marks.unsent'),
    message.isOutOfDate && t('gaps.summary.mark'),
  ]
    .filter(Boolean)
    .join(t('lists.separator'));
}

/** Each emoji is named, because a record system may drop it and the PDF's font lacks it. */
function listReactions(
  { medium }: SummaryFormat,
  { reactions }: SummaryRevision,
) {
  return reactions.map(({ emoji, names }) => {
    const emojiName = `(${t(`caseSummary.emojiNames.${emoji}`)})`;
    return {
      reaction: medium === 'clipboard' ? `${emoji} ${emojiName}` : emojiName,
      people: formatNameList(names, Infinity),
    };
  });
}

/** Blocks of their own, so that the message's text cannot imitate them. */
export function listResponseBlocks(
  format: SummaryFormat,
  {
    urgency,
    latestRevision,
    earlierRevisions,
    hasUnsupportedAction,
    sharerName,
    sharedRevision,
    forwardedFrom,
    sourceChange,
  }: SummaryMessage,
): Blocks {
  return [
    sourceChange && t(`forwarding.changeMarks.${sourceChange}`),
    forwardedFrom?.mayBeOutOfDate && t('forwarding.outOfDate'),
    hasUnsupportedAction && t('caseSummary.unsupportedAction'),
    !!sharerName && t('gaps.summary.sharedBy', { name: sharerName }),
    sharedRevision && t('gaps.summary.sharedRevision', sharedRevision),
    urgency?.acknowledgements.length === 0 && t('caseSummary.notAcknowledged'),
    ...(urgency?.acknowledgements ?? []).map(({ name, acknowledgedAt }) =>
      t('caseSummary.acknowledged', {
        time: formatTimestamp(format.calendar, acknowledgedAt),
        name,
      }),
    ),
    ...listReactions(format, latestRevision).map(reaction =>
      t('caseSummary.reaction', reaction),
    ),
    ...earlierRevisions.flatMap(revision =>
      listReactions(format, revision).map(reaction =>
        revision.text === null
          ? t('caseSummary.earlierReaction', reaction)
          : t('caseSummary.earlierReactionToText', {
              ...reaction,
              text: revision.text,
            }),
      ),
    ),
  ];
}

export function listPhotoBlocks(
  { calendar, medium }: SummaryFormat,
  { photos, author, sentAt, forwardedFrom }: SummaryMessage,
): Blocks {
  const count = photos.length;
  if (medium !== 'pdfWithPhotos') {
    const consentCount = photos.filter(photo => photo.hasConsent).length;
    const noConsentCount = photos.filter(
      photo => photo.hasConsent === false,
    ).length;
    return [
      count > 0 && t('caseSummary.photos', { count }),
      consentCount > 0 && t('caseSummary.consent', { count: consentCount }),
      noConsentCount > 0 &&
        t('caseSummary.noConsent', { count: noConsentCount }),
    ];
  }
  // A photo can be on a later page than its message, so its caption repeats the author and the time.
  return photos.map(({ ref, hasConsent }) => ({
    photoRef: ref,
    caption: joinLines([
      t('caseSummary.photoCaption', {
        position: ref.attachmentIndex + 1,
        photoCount: count,
        author: formatPerson(author),
        time: formatTimestamp(calendar, sentAt),
      }),
      forwardedFrom && `(${formatForwardMark(calendar, forwardedFrom)})`,
      hasConsent !== null &&
        t(
          hasConsent
            ? 'caseSummary.photoConsent'
            : 'caseSummary.noPhotoConsent',
        ),
    ]),
  }));
}

export function listCaseFieldBlocks(details: CaseDetails): string[] {
  const values = { ...details, tags: details.tags.join(t('lists.separator')) };
  return (['patientReference', 'question', ...SBAR_FIELDS, 'tags'] as const)
    .filter(field => values[field])
    .map(field =>
      t('caseSummary.field', {
        label: t(`cases.fields.${field}`),
        value: values[field],
      }),
    );
}

/** For a case, only the fields in which `revision` differs from `otherDetails`. */
function formatRevision(
  { text, details }: RevisionContent,
  otherDetails: CaseDetails | undefined,
): string {
  return details
    ? listDifferingFields(details, [otherDetails])
        .map(({ field, value }) =>
          t('caseSummary.field', {
            label: t(`cases.fields.${field}`),
            value: value || t('cases.correction.emptyField'),
          }),
        )
        .join('\n')
    : (text ?? '');
}

/** The earlier revisions of a message, and its corrections that have not been sent. */
export function listRevisionLines(
  { calendar }: SummaryFormat,
  { content, earlierRevisions, unsentCorrections }: SummaryMessage,
): (string | null)[] {
  const details = content.kind === 'case' ? content.details : undefined;
  return [
    ...earlierRevisions.flatMap((revision, index) => [
      revision.text === null
        ? t('caseSummary.deletedRevision')
        : t('caseSummary.earlierRevision', {
            text: formatRevision(
              revision,
              earlierRevisions[index + 1]?.details ?? details,
            ),
          }),
      formatWriteTime(calendar, revision),
    ]),
    ...unsentCorrections.map(correction =>
      t('caseSummary.unsentCorrection', {
        text: formatRevision(correction, details),
      }),
    ),
  ];
}

export function listEntryBlocks(
  format: SummaryFormat,
  entry: SummaryEntry,
): Blocks {
  if (entry.type === 'omission') {
    return [t('caseSummary.omission', { count: entry.messageCount })];
  }
  const { texts, calendar } = format;
  const time = formatTimestamp(calendar, entry.sentAt);
  if (entry.type === 'ownerChange') {
    return [
      t('handovers.summary.ownerChange', { time, actor: entry.actorName }),
    ];
  }
  if (entry.type === 'reopening') {
    return [
      t(
        entry.isStale ? 'caseSummary.staleReopening' : 'caseSummary.reopening',
        { time, actor: entry.actorName },
      ),
    ];
  }
  const { content } = entry;
  return [
    joinLines([
      `${appendMarks(format, `${time} ${formatPerson(entry.author)}`, entry)}:`,
      entry.quote && formatQuote(entry.quote),
      ...getContentText(texts, content.kind).listSummaryLines(content),
      ...(content.kind === 'case'
        ? [
            ...listCaseFieldBlocks(content.details),
            t('caseSummary.repliesOmitted'),
          ]
        : []),
      formatWriteTime(calendar, entry.latestRevision),
      ...listRevisionLines(format, entry),
      entry.hasUnsentDeletion && t('caseSummary.unsentDeletion'),
    ]),
    ...(getContentText(texts, content.kind).listSummaryNotes?.(
      content,
      timeMs => formatTimestamp(calendar, timeMs),
    ) ?? []),
    ...listResponseBlocks(format, entry),
    ...listPhotoBlocks(format, entry),
  ];
}
