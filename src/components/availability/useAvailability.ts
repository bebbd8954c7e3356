import type { Availability, Profile } from '@wardline/protocol';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';

function describeCover(
  { userId, contacts, names, profiles }: ScreenSession,
  cover: NonNullable<Availability['cover']>,
): string {
  if (cover.userId === userId) {
    return t('availability.youAreCovering');
  }
  const profile = profiles.getProfile(cover.userId);
  const name = profile ? names.getProfileName(profile) : cover.fullName;
  return contacts.isBlocked(cover.userId)
    ? t('availability.blockedCover', { name })
    : t('availability.colleagueIsCovering', { name });
}

/** The qualifier precedes the role, so that the role's own text cannot imitate a verification. */
function describeOnCall(
  { isVerified }: Profile,
  { onCall }: Availability,
): string {
  const { role, bleep } = onCall ?? {};
  return [
    role && (isVerified ? role : t('availability.selfDeclaredRole', { role })),
    bleep && t('availability.bleepValue', { bleep }),
  ]
    .filter(Boolean)
    .join('\n');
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
        onCallText: describeOnCall(profile, availability),
        statusText: t(`availability.statusUntil.${availability.status}`, {
          until: untilText,
        }),
        namedStatusText: t(
          `availability.namedStatusUntil.${availability.status}`,
          { name: session.names.getProfileName(profile), until: untilText },
        ),
      };
    },
    [dateFormatter, person],
  );
}
