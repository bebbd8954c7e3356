import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_POLICY, type Policy } from '@wardline/protocol';

/** The state is the `DEFAULT_POLICY` object itself until a policy has been received or loaded. */
export const policySlice = createSlice({
  name: 'policy',
  initialState: DEFAULT_POLICY,
  reducers: {
    replacePolicy: (_state, action: PayloadAction<Policy>) => action.payload,
  },
});

export const { replacePolicy } = policySlice.actions;
