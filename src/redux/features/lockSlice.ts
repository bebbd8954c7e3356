import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface LockState {
  readonly isLocked: boolean;
  /** True while the app is not in the foreground, so that the app switcher shows no content. */
  readonly isCovered: boolean;
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState: { isLocked: false, isCovered: false } as LockState,
  reducers: {
    updateLockState: (state, action: PayloadAction<Partial<LockState>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const { updateLockState } = lockSlice.actions;
