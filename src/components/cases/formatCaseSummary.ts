import { t } from '../../i18n';
import type { CaseSummary } from '../../services/features/cases/caseSummary';
import {
  type RecordSection,
  splitLines,
} from '../../services/features/cases/recordSections';
import type { SelectionSummary } from '../../services/features/cases/selectionSummary';
import type { LocalCalendar } from '../../services/infrastructure/time/localCalendar';
import { prependPatient } from '../payloads/messagePreview';
import type { Gap } from '../../services/messaging/gaps/gapStore';
import type { PayloadTexts } from '../payloads/payloadText';
import {
  appendMarks,
  type Blocks,
  formatPerson,
  formatTimestamp,
  formatWriteTime,
  listCaseFieldBlocks,
  listEntryBlocks,
  listPhotoBlocks,
  listResponseBlocks,
  listRevisionLines,
  type SummaryFormat,
} from './formatSummaryEntry';

export type Summary = CaseSummary | SelectionSummary;

function listSyncBlocks(
  calendar: LocalCalendar,
  { syncStatus }: Summary,
): Blocks {
  return [
    !!syncStatus?.syncedAt &&
      t('caseSummary.lastSync', {
        time: formatTimestamp(calendar, syncStatus.syncedAt),
      }),
    syncStatus &&
      syncStatus.state !== 'synced' &&
      t(`caseSummary.syncCaveats.${syncStatus.state}`),
  ];
}

function formatGap(
  calendar: LocalCalendar,
  { reason, startedAt, endedAt }: Gap,
): string {
  return t(
    startedAt > 0 ? 'gaps.summary.gap' : 'gaps.summary.gapWithoutStart',
    {
      start: formatTimestamp(calendar, startedAt),
      end: formatTimestamp(calendar, endedAt),
      reason: t(`gaps.summary.reasons.${reason}`),
    },
  );
}

function formatStatus({
  status,
  isStatusOutOfDate,
  syncStatus,
}: CaseSummary): string {
  const key =
    syncStatus && syncStatus.state !== 'synced'
      ? 'caseSummary.statusAtLastSync'
      : 'caseSummary.status';
  return t(isStatusOutOfDate ? 'gaps.summary.status' : key, {
    status:
      status === 'earlier'
        ? t('caseSummary.unknownStatus')
        : t(`cases.statuses.${status}`),
  });
}

function listCaseBlocks(
  format: SummaryFormat,
  {
    caseId,
    authorName,
    details,
    caseMessages,
    originalCase,
    referralConversationTitles,
  }: CaseSummary,
): Blocks {
  if (!details) {
    return [t('caseSummary.cardUnavailable')];
  }
  const { calendar } = format;
  const [firstMessage] = caseMessages;
  return [
    firstMessage?.messageId !== caseId &&
      t('caseSummary.postedEarlier', { author: authorName }),
    !!firstMessage?.sharerName && t('handovers.summary.partialCopy'),
    ...caseMessages.flatMap(message => {
      const author = formatPerson(message.author);
      const time = formatTimestamp(calendar, message.sentAt);
      return [
        appendMarks(
          format,
          message.messageId === caseId
            ? t('caseSummary.posted', { author, time })
            : t('caseSummary.sharedAgain', { author, time }),
          message,
        ),
        formatWriteTime(calendar, message.latestRevision),
        ...listResponseBlocks(format, message),
      ];
    }),
    ...listCaseFieldBlocks(details),
    ...(firstMessage
      ? [
          ...listRevisionLines(format, firstMessage),
          ...listPhotoBlocks(format, firstMessage),
        ]
      : []),
    originalCase &&
      t('caseSummary.originalCase', {
        source: prependPatient(
          originalCase.patientReference,
          originalCase.conversationTitle,
        ),
      }),
    ...referralConversationTitles.map(chatTitle =>
      t('caseSummary.referral', { chatTitle }),
    ),
  ];
}

export function formatSummaryTitle(summary: Summary): string {
  const formatTitle = ({ title }: Pick<CaseSummary, 'title'>) => ({
    title: title ?? t('cases.deletedTitle'),
  });
  if (summary.scope === 'case') {
    return t('cases.threadName', formatTitle(summary));
  }
  return summary.caseName
    ? t('caseSummary.caseSelection', formatTitle(summary.caseName))
    : t('caseSummary.selection');
}

const createSection = (blocks: Blocks): RecordSection =>
  blocks.flatMap(block => block || []);

/** The content of both the copied summary and the PDF. The user appears by name, never as "You". */
export function* iterateSummarySections(
  format: SummaryFormat,
  summary: Summary,
): Generator<RecordSection> {
  const { calendar, medium } = format;
  const { hiddenMessageCount, createdBy, createdAt } = summary;
  yield createSection([
    formatSummaryTitle(summary),
    t('caseSummary.chat', { title: summary.conversationTitle }),
    summary.scope === 'case' && formatStatus(summary),
    ...listSyncBlocks(calendar, summary),
    ...(summary.scope === 'case'
      ? listCaseBlocks(format, summary)
      : [t('caseSummary.selectionCaveat')]),
    hiddenMessageCount > 0 &&
      t('caseSummary.hiddenMessages', { count: hiddenMessageCount }),
    summary.hasLogGap && t('caseSummary.logGap'),
    ...summary.gaps.map(gap => formatGap(calendar, gap)),
  ]);
  for (const entry of summary.entries) {
    yield createSection(listEntryBlocks(format, entry));
  }
  yield [
    t(
      medium === 'clipboard'
        ? 'caseSummary.footer'
        : 'caseSummary.exportFooter',
      {
        author: formatPerson(createdBy),
        time: formatTimestamp(calendar, createdAt),
      },
    ),
  ];
}

/** Plain text for the patient record. */
export function formatCaseSummary(
  texts: PayloadTexts,
  summary: CaseSummary,
  calendar: LocalCalendar,
): string {
  return Array.from(
    iterateSummarySections({ texts, calendar, medium: 'clipboard' }, summary),
    section =>
      section
        .filter(block => typeof block === 'string')
        .map(block => splitLines(block).join('\n  '))
        .join('\n'),
  ).join('\n\n');
}
