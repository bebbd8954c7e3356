import type { Availability, Profile } from '@wardline/protocol';
import { createDeadlineTracker } from '../runtime/deadlineTracker';
import type { SessionContext } from '../sessionContext';

export function isAway({ status }: Pick<Availability, 'status'>): boolean {
  return status === 'busy' || status === 'off_duty';
}

/** Keeps the local time of day across a daylight-saving change. */
export function addCalendarDays(timeMs: number, dayCount: number): number {
  const date = new Date(timeMs);
  return date.setDate(date.getDate() + dayCount);
}

/** The first time after `nowMs` at which the local clock shows `hour` o'clock. */
export function getNextLocalHour(nowMs: number, hour: number): number {
  const timeMs = new Date(nowMs).setHours(hour, 0, 0, 0);
  return timeMs > nowMs ? timeMs : addCalendarDays(timeMs, 1);
}

export function createAvailability(context: SessionContext) {
  const deadlines = createDeadlineTracker(context);
  return {
    /** Null once it has ended. The server announces no end, so a live query runs again on this device's timer. */
    getAvailability({ availability }: Profile): Availability | null {
      if (!availability || deadlines.hasPassed(availability.endsAt)) {
        return null;
      }
      // The query also runs at midnight, when "tomorrow at 08:00" becomes "08:00".
      deadlines.hasPassed(
        getNextLocalHour(context.serverClock.getEstimateMs(), 0),
      );
      return availability;
    },
  };
}
