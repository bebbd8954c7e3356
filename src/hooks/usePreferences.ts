import { getErrorText } from '../i18n/errors';
import type { Preferences } from '../redux/features/preferencesSlice';
import { showToast } from '../ui';
import { useAppSelector } from './useAppSelector';
import { useSession } from './useServices';

/** A change that cannot be stored is not applied, and shows a toast. */
export function usePreferences() {
  const session = useSession();
  const preferences = useAppSelector(state => state.preferences);

  function updatePreferences(changes: Partial<Preferences>): void {
    try {
      session.preferences.updatePreferences(changes);
    } catch (error) {
      showToast({ tone: 'error', text: getErrorText(error) });
    }
  }

  return { ...preferences, updatePreferences };
}
