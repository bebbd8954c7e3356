import type { Preferences } from '../redux/features/preferencesSlice';
import { saveOrShowError } from './errorToasts';
import { useAppSelector } from './useAppSelector';
import { useSession } from './useServices';

/** A change that cannot be stored is not applied, and shows a toast. */
export function usePreferences() {
  const session = useSession();
  const preferences = useAppSelector(state => state.preferences);

  function updatePreferences(changes: Partial<Preferences>): void {
    saveOrShowError(() => session.preferences.updatePreferences(changes));
  }

  return { ...preferences, updatePreferences };
}
