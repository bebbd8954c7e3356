import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ExpiryDays, Language } from '@wardline/protocol';

export interface Preferences {
  readonly appearance: 'system' | 'light' | 'dark';
  /** Null follows the device. */
  readonly language: Language | null;
  /** Content in in-app banners, while the app is unlocked. */
  readonly arePreviewsEnabled: boolean;
  /** Content in system notifications, which the PIN does not protect. */
  readonly areSystemPreviewsEnabled: boolean;
  readonly areInAppSoundsEnabled: boolean;
  readonly isCrashReportingEnabled: boolean;
  readonly defaultExpiryDays: ExpiryDays;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  language: null,
  arePreviewsEnabled: false,
  areSystemPreviewsEnabled: false,
  areInAppSoundsEnabled: true,
  isCrashReportingEnabled: false,
  defaultExpiryDays: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    /** Preferences that the payload omits take their defaults. */
    replacePreferences: (
      _state,
      action: PayloadAction<Partial<Preferences>>,
    ) => ({ ...DEFAULT_PREFERENCES, ...action.payload }),
  },
});

export const { replacePreferences } = preferencesSlice.actions;
