import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `isPending`: this device has been wiped, and the server has not confirmed the sign-out. */
export const signOutSlice = createSlice({
  name: 'signOut',
  initialState: { isPending: false },
  reducers: {
    setSignOutPending(state, action: PayloadAction<boolean>) {
      state.isPending = action.payload;
    },
  },
});

export const { setSignOutPending } = signOutSlice.actions;
