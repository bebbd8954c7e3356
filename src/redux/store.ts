import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Language } from '@wardline/protocol';
import { deviceLanguageSlice } from './features/deviceLanguageSlice';
import { groupLinkSlice } from './features/groupLinkSlice';
import { lockSlice } from './features/lockSlice';
import { policySlice } from './features/policySlice';
import { preferencesSlice } from './features/preferencesSlice';
import { sessionSlice } from './features/sessionSlice';
import { signOutSlice } from './features/signOutSlice';
import { transferSlice } from './features/transferSlice';

const rootReducer = combineSlices(
  sessionSlice,
  signOutSlice,
  transferSlice,
  lockSlice,
  preferencesSlice,
  deviceLanguageSlice,
  policySlice,
  groupLinkSlice,
);

/** Services dispatch to this store, and screens select from it. */
export function createAppStore() {
  return configureStore({ reducer: rootReducer, devTools: false });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppState = ReturnType<typeof rootReducer>;

export const selectLanguage = (state: AppState): Language =>
  state.preferences.language ?? state.deviceLanguage;
