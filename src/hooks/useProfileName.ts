import type { Profile } from '@wardline/protocol';
import { useLiveQuery } from './useLiveQuery';

/** The displayed name, which distinguishes namesakes. */
export function useProfileName(profile: Profile): string {
  return useLiveQuery(({ names }) => names.getProfileName(profile), [profile]);
}
