import type { Language } from '@wardline/protocol';
import type { LocalTime } from '../services/infrastructure/time/trackLocalTime';
import { getTextLanguage, t } from './index';

const DAYS_PER_WEEK = 7;

/** Arguments are milliseconds since the Unix epoch. Results are in the device's time zone. */
export interface DateFormatter {
  readonly language: Language;
  /** "14:05" */
  formatTime(timeMs: number): string;
  /** "Today", "Yesterday", "Monday", "3 March" or "3 March 2025" */
  formatDayLabel(timeMs: number, nowMs: number): string;
  /** "14:05", "Yesterday", "Mon", "3 Mar" or "03/03/2025" */
  formatListTime(timeMs: number, nowMs: number): string;
  /** "Today at 14:05" or "3 March at 14:05" */
  formatDateTime(timeMs: number, nowMs: number): string;
  /** "14:05", "tomorrow at 08:00", "Monday at 08:00" or "3 March at 08:00" */
  formatDeadline(timeMs: number, nowMs: number): string;
  /** The deadline in the form that follows "until". */
  formatUntil(timeMs: number, nowMs: number): string;
}

function isWithinWeek(dayCount: number): boolean {
  return dayCount > 0 && dayCount < DAYS_PER_WEEK;
}

/** A device in another language gets day-first dates. Plain `en` would put the month first. */
function getDateLocale(language: Language, deviceLocale: string): string {
  if (deviceLocale.split('-')[0] === language) {
    return deviceLocale;
  }
  return language === 'en' ? 'en-GB' : language;
}

/** For the current language. */
export function createDateFormatter({
  locale: deviceLocale,
  is24HourClock,
  calendar: { timeZone, getDayIndex, getYear },
}: LocalTime): DateFormatter {
  const language = getTextLanguage();
  const locale = getDateLocale(language, deviceLocale);
  const countDaysBetween = (startMs: number, endMs: number) =>
    getDayIndex(endMs) - getDayIndex(startMs);
  const isSameYear = (timeMs: number, nowMs: number) =>
    getYear(timeMs) === getYear(nowMs);

  /** Constructing an Intl.DateTimeFormat is slow, so each is built on first use and kept. */
  function createFormat(options: Intl.DateTimeFormatOptions) {
    let format: Intl.DateTimeFormat | undefined;
    return (timeMs: number) =>
      (format ??= new Intl.DateTimeFormat(locale, {
        ...options,
        timeZone,
      })).format(timeMs);
  }

  // With `timeStyle`, Hermes ignores `hourCycle` on iOS and writes 00:05 as 24:05 on Android.
  const formatTime = createFormat({
    hourCycle: is24HourClock ? 'h23' : 'h12',
    hour: is24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
  });
  const formatWeekday = createFormat({ weekday: 'long' });
  const formatShortWeekday = createFormat({ weekday: 'short' });
  const formatMonthDay = createFormat({ day: 'numeric', month: 'long' });
  const formatShortMonthDay = createFormat({ day: 'numeric', month: 'short' });
  const formatFullDate = createFormat({ dateStyle: 'long' });
  const formatNumericDate = createFormat({ dateStyle: 'short' });

  function formatDate(timeMs: number, nowMs: number): string {
    return isSameYear(timeMs, nowMs)
      ? formatMonthDay(timeMs)
      : formatFullDate(timeMs);
  }

  function formatDayLabel(timeMs: number, nowMs: number): string {
    const dayCount = countDaysBetween(timeMs, nowMs);
    if (dayCount === 0) {
      return t('common.today');
    }
    if (dayCount === 1) {
      return t('common.yesterday');
    }
    return isWithinWeek(dayCount)
      ? formatWeekday(timeMs)
      : formatDate(timeMs, nowMs);
  }

  function formatListTime(timeMs: number, nowMs: number): string {
    const dayCount = countDaysBetween(timeMs, nowMs);
    if (dayCount === 0) {
      return formatTime(timeMs);
    }
    if (isWithinWeek(dayCount)) {
      return dayCount === 1
        ? t('common.yesterday')
        : formatShortWeekday(timeMs);
    }
    return isSameYear(timeMs, nowMs)
      ? formatShortMonthDay(timeMs)
      : formatNumericDate(timeMs);
  }

  function formatDateTime(timeMs: number, nowMs: number): string {
    return t('common.dayAt', {
      day: formatDayLabel(timeMs, nowMs),
      time: formatTime(timeMs),
    });
  }

  function getDeadlineKind(timeMs: number, nowMs: number) {
    const dayCount = countDaysBetween(nowMs, timeMs);
    if (dayCount === 0) {
      return 'today';
    }
    if (dayCount === 1) {
      return 'tomorrow';
    }
    return isWithinWeek(dayCount) ? 'weekday' : 'date';
  }

  function formatDeadline(timeMs: number, nowMs: number): string {
    const kind = getDeadlineKind(timeMs, nowMs);
    const time = formatTime(timeMs);
    if (kind === 'today') {
      return time;
    }
    if (kind === 'tomorrow') {
      return t('common.tomorrowAt', { time });
    }
    return t('common.dayAt', {
      day:
        kind === 'weekday' ? formatWeekday(timeMs) : formatDate(timeMs, nowMs),
      time,
    });
  }

  return {
    language,
    formatTime,
    formatDayLabel,
    formatListTime,
    formatDateTime,
    formatDeadline,
    formatUntil: (timeMs, nowMs) =>
      t(`common.untilForms.${getDeadlineKind(timeMs, nowMs)}`, {
        time: formatDeadline(timeMs, nowMs),
      }),
  };
}
