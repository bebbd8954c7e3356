import type { Availability, Profile } from '@wardline/protocol';
import type { ScreenSession } from '../bootstrap/screenServices';
import { availabilityText } from '../i18n/availability';
import { useDateFormatter } from './useDateFormatter';
import { useLiveQuery } from './useLiveQuery';

function describeCover(
  { userId, contacts, names, profiles }: ScreenSession,
  cover: NonNullable<Availability['cover']>,
): string {
  if (cover.userId === userId) {
    return availabilityText.youAreCovering;
  }
  const profile = profiles.getProfile(cover.userId);
  const name = profile ? names.getProfileName(profile) : cover.fullName;
  return contacts.isBlocked(cover.userId)
    ? availabilityText.formatBlockedCover(name)
    : availabilityText.formatCover(name);
}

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
        coverText:
          availability.cover && describeCover(session, availability.cover),
        statusText: availabilityText.formatStatus(
          availability.status,
          untilText,
        ),
        namedStatusText: availabilityText.formatAway(
          session.names.getProfileName(profile),
          availability.status,
          untilText,
        ),
      };
    },
    [dateFormatter, person],
  );
}
