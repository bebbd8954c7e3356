import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `pendingUrl`: a group link that the user has opened, and that no screen has shown yet. */
export const groupLinkSlice = createSlice({
  name: 'groupLink',
  initialState: { pendingUrl: null as string | null },
  reducers: {
    setPendingGroupLink(state, action: PayloadAction<string | null>) {
      state.pendingUrl = action.payload;
    },
  },
});

export const { setPendingGroupLink } = groupLinkSlice.actions;
