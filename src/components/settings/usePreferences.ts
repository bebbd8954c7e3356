import { saveOrShowError } from '../../hooks/errorToasts';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSession } from '../../hooks/useServices';
import type { Preferences } from '../../redux/features/preferencesSlice';

/** A change that cannot be stored is not applied, and shows a toast. */
export function usePreferences() {
  const session = useSession();
  const preferences = useAppSelector(state => state.preferences);

  function updatePreferences(changes: Partial<Preferences>): void {
    saveOrShowError(() => session.preferences.updatePreferences(changes));
  }

  return { ...preferences, updatePreferences };
}
