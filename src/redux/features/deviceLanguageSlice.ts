import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@wardline/protocol';

/** The supported language that the system's settings rank highest. */
export const deviceLanguageSlice = createSlice({
  name: 'deviceLanguage',
  initialState: 'en' as Language,
  reducers: {
    setDeviceLanguage: (_state, action: PayloadAction<Language>) =>
      action.payload,
  },
});

export const { setDeviceLanguage } = deviceLanguageSlice.actions;
