import type { Availability, Profile } from '@wardline/protocol';
import { createDeadlineTracker } from '../runtime/deadlineTracker';
import type { SessionContext } from '../sessionContext';

export function isAway({ status }: Pick<Availability, 'status'>): boolean {
  return status === 'busy' || status === 'off_duty';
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
        context
          .getLocalTime()
          .calendar.getNextHourMs(context.serverClock.getEstimateMs(), 0),
      );
      return availability;
    },
  };
}
