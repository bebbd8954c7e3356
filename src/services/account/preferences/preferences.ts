import {
  type Preferences,
  replacePreferences,
} from '../../../redux/features/preferencesSlice';
import type { SessionContext } from '../../infrastructure/context/sessionContext';

/** Persists the preferences that the user has changed, and applies them. */
export function createPreferences({
  store,
  appStore,
  platform,
  scheduler,
}: SessionContext) {
  const storedPreferences = store.openRecord<Partial<Preferences>>(
    'preferences',
    {},
  );

  function applyPreferences(preferences: Partial<Preferences>): void {
    appStore.dispatch(replacePreferences(preferences));
    platform.crashReporter.setEnabled(
      appStore.getState().preferences.isCrashReportingEnabled,
    );
  }

  applyPreferences(storedPreferences.get());
  scheduler.addCleanup(() => applyPreferences({}));

  return {
    updatePreferences(changes: Partial<Preferences>): void {
      storedPreferences.set({ ...storedPreferences.get(), ...changes });
      applyPreferences(storedPreferences.get());
    },
  };
}
