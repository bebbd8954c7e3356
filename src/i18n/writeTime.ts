import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { getLatestRevisionTimes } from '../services/messaging/model/messageContent';
import type {
  MessageEntry,
  RevisionTimes,
} from '../services/messaging/model/types';

export const writeTimeText = {
  formatMessage: (time: string, delay: string) =>
    `Written ${time}, ${delay} earlier`,
  formatCorrection: (time: string, delay: string) =>
    `Correction written ${time}, ${delay} before it was sent`,
  formatPrefix: (delay: string) => `Sent ${delay} late:`,
};

function formatDelay(delayMs: number): string {
  const countUnits = (unitMs: number) =>
    Math.max(1, Math.round(delayMs / unitMs));
  if (countUnits(SECOND_MS) < 60) {
    return `${countUnits(SECOND_MS)} s`;
  }
  if (countUnits(MINUTE_MS) < 120) {
    return `${countUnits(MINUTE_MS)} min`;
  }
  return countUnits(HOUR_MS) < 48
    ? `${countUnits(HOUR_MS)} h`
    : `${countUnits(DAY_MS)} days`;
}

/** "Written 03:55, 6 h earlier". Null for a revision that was sent at once and in order. */
export function describeWriteTime(
  { writtenAt, sentAt }: RevisionTimes,
  formatTime: (timeMs: number) => string,
  formatSentence = writeTimeText.formatMessage,
): string | null {
  return writtenAt === undefined
    ? null
    : formatSentence(formatTime(writtenAt), formatDelay(sentAt - writtenAt));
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
        writeTimeText.formatCorrection,
      ),
  ].flatMap(note => note ?? []);
}

/** "Sent 6 h late:", before a preview of the latest revision. */
export function getWriteTimePrefix(message: MessageEntry): string | null {
  const { writtenAt, sentAt } = getLatestRevisionTimes(message);
  return writtenAt === undefined
    ? null
    : writeTimeText.formatPrefix(formatDelay(sentAt - writtenAt));
}
