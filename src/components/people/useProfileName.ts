import type { Profile } from '@wardline/protocol';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** The displayed name, which distinguishes namesakes. */
export function useProfileName(profile: Profile): string {
  return useLiveQuery(({ names }) => names.getProfileName(profile), [profile]);
}
