import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * `deviceChoice`: the number is in use on another device, which the user can transfer or replace.
 * `transferring`: the account is moving from or to this device, and no session is open.
 * `replaced`: the number has registered on another device, so this one is read-only.
 */
export type SessionPhase =
  | 'starting'
  | 'migrating'
  | 'startFailed'
  | 'signedOut'
  | 'deviceChoice'
  | 'profileSetup'
  | 'pinSetup'
  | 'transferring'
  | 'active'
  | 'replaced';

export type WipeReason =
  | 'pin_attempts'
  | 'forgot_pin'
  | 'revoked'
  | 'signed_out'
  | 'replaced'
  | 'transferred'
  | 'account_deleted'
  | 'registration_cancelled'
  | 'registration_expired'
  | 'registration_replaced';

export interface SessionState {
  readonly phase: SessionPhase;
  /** Why this process has just deleted the local data. */
  readonly wipeReason?: WipeReason;
  /** From 0 to 1, in the `migrating` phase. */
  readonly migrationProgress?: number;
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { phase: 'starting' } as SessionState,
  reducers: {
    setSessionState: (_state, action: PayloadAction<SessionState>) =>
      action.payload,
  },
});

export const { setSessionState } = sessionSlice.actions;
