import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import QuickLRU from 'quick-lru';

/** Every time zone changes its offset at a multiple of this interval. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSET_COUNT = 2000;

/**
 * Calendar arithmetic on milliseconds since the Unix epoch, in `timeZone` or the default zone of `Intl`.
 * It replaces the local methods of `Date`, which on Hermes keep the time zone that the process started in.
 */
export function createLocalCalendar(timeZone?: string) {
  const fieldFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const offsets = new QuickLRU<number, number>({
    maxSize: MAX_CACHED_OFFSET_COUNT,
  });

  function computeOffsetMs(timeMs: number): number {
    const [month = NaN, day, year = NaN, hour, minute] = fieldFormat
      .format(timeMs)
      .split(/\D+/)
      .map(Number);
    return Date.UTC(year, month - 1, day, hour, minute) - timeMs;
  }

  /** Local time minus UTC. */
  function getOffsetMs(timeMs: number): number {
    const startMs = timeMs - (timeMs % OFFSET_INTERVAL_MS);
    const offsetMs = offsets.get(startMs) ?? computeOffsetMs(startMs);
    offsets.set(startMs, offsetMs);
    return offsetMs;
  }

  const toLocalMs = (timeMs: number) => timeMs + getOffsetMs(timeMs);

  /** As in `Date`, a local time that is repeated or skipped takes the offset from before the transition. */
  function fromLocalMs(localMs: number): number {
    const beforeMs = localMs - getOffsetMs(localMs - DAY_MS);
    const afterMs = localMs - getOffsetMs(localMs + DAY_MS);
    return (
      [beforeMs, afterMs].find(timeMs => toLocalMs(timeMs) === localMs) ??
      beforeMs
    );
  }

  /** Counts calendar days, so a 23-hour or 25-hour day is still one day. */
  const getDayIndex = (timeMs: number) =>
    Math.floor(toLocalMs(timeMs) / DAY_MS);

  return {
    timeZone,
    getOffsetMs,
    getDayIndex,
    getYear: (timeMs: number) => new Date(toLocalMs(timeMs)).getUTCFullYear(),
    getStartOfDayMs: (timeMs: number) =>
      fromLocalMs(getDayIndex(timeMs) * DAY_MS),

    /** Keeps the local time of day across a daylight-saving change. */
    addDays: (timeMs: number, dayCount: number) =>
      fromLocalMs(toLocalMs(timeMs) + dayCount * DAY_MS),

    /** The first time after `nowMs` at which the local clock shows `hour` o'clock. */
    getNextHourMs(nowMs: number, hour: number): number {
      const localMs = getDayIndex(nowMs) * DAY_MS + hour * HOUR_MS;
      const todayMs = fromLocalMs(localMs);
      return todayMs > nowMs ? todayMs : fromLocalMs(localMs + DAY_MS);
    },
  };
}

export type LocalCalendar = ReturnType<typeof createLocalCalendar>;
