import type { Profile } from '@wardline/protocol';
import { availabilityText } from '../i18n/availability';
import { useDateFormatter } from './useDateFormatter';
import { useLiveQuery } from './useLiveQuery';

/** Null when unset or ended. `person` is a user id, or a profile that is not stored, such as a directory result. */
export function useAvailability(person: Profile | string | null) {
  const dateFormatter = useDateFormatter();
  return useLiveQuery(
    session => {
      const profile =
        typeof person === 'string'
          ? session.profiles.getProfile(person)
          : person;
      const availability =
        profile && session.availability.getAvailability(profile);
      if (!availability) {
        return null;
      }
      const untilText = dateFormatter.formatUntil(
        availability.endsAt,
        session.serverClock.getEstimateMs(),
      );
      return {
        ...availability,
        statusText: availabilityText.formatStatus(
          availability.status,
          untilText,
        ),
        namedStatusText: availabilityText.formatAway(
          profile.fullName,
          availability.status,
          untilText,
        ),
      };
    },
    [dateFormatter, person],
  );
}
