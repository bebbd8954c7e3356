import type { Availability, Profile } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createDeadlineTracker } from '../../infrastructure/time/deadlineTracker';
import type { Profiles } from '../contacts/profiles';

export function isAway({ status }: Pick<Availability, 'status'>): boolean {
  return status === 'busy' || status === 'off_duty';
}

export function createAvailability(
  context: SessionContext & { readonly profiles: Profiles },
) {
  const { profiles } = context;
  const deadlines = createDeadlineTracker(context);

  /** Null once it has ended. The server announces no end, so a live query runs again on this device's timer. */
  function getAvailability(profile: Profile | undefined): Availability | null {
    const availability = profile?.availability;
    if (!availability || deadlines.hasPassed(availability.endsAt)) {
      return null;
    }
    // The query also runs at midnight, when "tomorrow at 08:00" becomes "08:00".
    deadlines.hasPassed(
      context
        .getLocalTime()
        .calendar.getNextHourMs(context.serverClock.getEstimateMs(), 0),
    );
    // The server announces a changed cover only to connections.
    const { cover } = availability;
    return cover && profiles.getProfile(cover.userId)?.departure
      ? { ...availability, cover: null }
      : availability;
  }

  return {
    getAvailability,

    /** The colleagues who have named this user as their cover. */
    listCoverDuties: () =>
      profiles.listCoveredUserIds().flatMap(userId => {
        const availability = getAvailability(profiles.getProfile(userId));
        return availability ? { userId, endsAt: availability.endsAt } : [];
      }),

    /** The cover that this user named for the current availability, if colleagues are not shown that cover. */
    getUnavailableCoverId(): string | null {
      const availability = getAvailability(profiles.getProfile(context.userId));
      return availability && !availability.cover
        ? profiles.getNamedCoverId()
        : null;
    },
  };
}
