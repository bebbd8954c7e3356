import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * - `cancelled_offline`: the server, and so the other device, has not been told.
 * - `ended`: by the other device, by expiry, or by the end of either session.
 */
export type AbortReason =
  | 'cancelled'
  | 'cancelled_offline'
  | 'ended'
  | 'corrupted'
  | 'outdated_app'
  | 'failed';

export type TransferStep = Readonly<
  | { kind: 'idle' | 'connecting' | 'cancelling' | 'completed' }
  | { kind: 'showingCode'; code: string }
  | { kind: 'confirmingDevice'; deviceName: string }
  | { kind: 'awaitingConfirmation'; deviceName: string }
  | { kind: 'copying'; fraction: number; remainingMs: number | null }
  // The source has copied its files, and may not close its session yet.
  | { kind: 'held' }
  | { kind: 'aborted'; reason: AbortReason }
>;

/** This device's side of a move to another one. */
export interface TransferState {
  readonly step: TransferStep;
  /** Why the step is being retried. */
  readonly retryCause: 'network' | 'server' | 'storage' | null;
}

export const transferSlice = createSlice({
  name: 'transfer',
  initialState: { step: { kind: 'idle' }, retryCause: null } as TransferState,
  reducers: {
    updateTransferState: (
      state,
      action: PayloadAction<Partial<TransferState>>,
    ) => ({ ...state, ...action.payload }),
  },
});

export const { updateTransferState } = transferSlice.actions;
