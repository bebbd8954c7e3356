import {
  type Preferences,
  replacePreferences,
} from '../../../redux/features/preferencesSlice';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

export const preferencesTables = {
  preferences: defineTable<Partial<Preferences>>({
    name: 'preferences',
    version: 1,
    scope: 'device',
    defaultValue: {},
  }),
};

/** Persists the preferences that the user has changed, and applies them. */
export function createPreferences({
  store,
  appStore,
  platform,
  scheduler,
}: Pick<SessionContext, 'appStore' | 'platform' | 'scheduler' | 'store'>) {
  const storedPreferences = store.openRecord(preferencesTables.preferences);

  function applyPreferences(preferences: Partial<Preferences>): void {
    appStore.dispatch(replacePreferences(preferences));
    platform.crashReporter.setEnabled(
      appStore.getState().preferences.isCrashReportingEnabled,
    );
  }

  applyPreferences(storedPreferences.get());
  // The screens after a session, such as a transfer's last step or the reason for a wipe, keep its language.
  scheduler.addCleanup(() =>
    applyPreferences({ language: appStore.getState().preferences.language }),
  );

  return {
    updatePreferences(changes: Partial<Preferences>): void {
      storedPreferences.set({ ...storedPreferences.get(), ...changes });
      applyPreferences(storedPreferences.get());
    },
  };
}
