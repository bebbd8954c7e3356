import type { Profile } from '@wardline/protocol';
import { t } from '../../i18n';

/** "Doctor · Cardiology · St Anne’s Hospital", after "Signed out", "Left Wardline" or `statusText`. */
export function describeProfile(
  {
    profession,
    specialisation,
    organisation,
    departure,
  }: Pick<
    Profile,
    'departure' | 'profession' | 'specialisation' | 'organisation'
  >,
  statusText?: string,
): string {
  const professionLabel =
    profession === 'other'
      ? !specialisation && t('names.otherProfession')
      : t(`names.professions.${profession}`);
  return [
    departure ? t(`presence.departures.${departure}.title`) : statusText,
    professionLabel,
    specialisation,
    organisation,
  ]
    .filter(Boolean)
    .join(' · ');
}
