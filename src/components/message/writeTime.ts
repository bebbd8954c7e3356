import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { t } from '../../i18n';
import {
  getLatestRevision,
  getLatestRevisionTimes,
} from '../../services/messaging/model/messageContent';
import type {
  MessageEntry,
  RevisionTimes,
} from '../../services/messaging/model/types';

function formatDelay(delayMs: number): string {
  const countUnits = (unitMs: number) =>
    Math.max(1, Math.round(delayMs / unitMs));
  if (countUnits(SECOND_MS) < 60) {
    return t('writeTime.seconds', { count: countUnits(SECOND_MS) });
  }
  if (countUnits(MINUTE_MS) < 120) {
    return t('writeTime.minutes', { count: countUnits(MINUTE_MS) });
  }
  return countUnits(HOUR_MS) < 48
    ? t('writeTime.hours', { count: countUnits(HOUR_MS) })
    : t('writeTime.days', { count: countUnits(DAY_MS) });
}

/** "Written 03:55, 6 h earlier". Null for a revision that was sent at once and in order. */
export function describeWriteTime(
  { writtenAt, sentAt }: RevisionTimes,
  formatTime: (timeMs: number) => string,
  revisionKind: 'original' | 'correction' = 'original',
): string | null {
  return writtenAt === undefined
    ? null
    : t(`writeTime.${revisionKind}`, {
        time: formatTime(writtenAt),
        delay: formatDelay(sentAt - writtenAt),
      });
}

/** The notes for a late original and for a late correction. */
export function listWriteTimeNotes(
  message: MessageEntry,
  formatTime: (timeMs: number) => string,
): string[] {
  return [
    describeWriteTime(message, formatTime),
    message.edit &&
      describeWriteTime(
        getLatestRevisionTimes(message),
        formatTime,
        'correction',
      ),
  ].flatMap(note => note ?? []);
}

/** "Sent 6 h late:", before a preview of `revision`. */
export function getWriteTimePrefix(
  message: MessageEntry,
  revision = getLatestRevision(message),
): string | null {
  const { writtenAt, sentAt } =
    message.edit?.earlierRevisions[revision] ?? getLatestRevisionTimes(message);
  return writtenAt === undefined
    ? null
    : t('writeTime.prefix', { delay: formatDelay(sentAt - writtenAt) });
}

export function prependWriteTime(
  message: MessageEntry,
  preview: string,
  revision?: number,
): string {
  const prefix = getWriteTimePrefix(message, revision);
  return prefix ? `${prefix} ${preview}` : preview;
}
