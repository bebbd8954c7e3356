import { SECOND_MS, type Transfer } from '@wardline/protocol';
import pLimit from 'p-limit';
import { createSharedLock } from '../../../platform/createSharedLock';
import type { SessionPhase } from '../../../redux/features/sessionSlice';
import {
  type AbortReason,
  type TransferStep,
  updateTransferState,
} from '../../../redux/features/transferSlice';
import type { PinCodeVerifier } from '../../account/lock/pinCodeVerifier';
import { StorageWriteError } from '../../infrastructure/runtime/errors';
import type { StoredTransfer } from '../../infrastructure/storage/storedTransfer';
import { TRANSFER_STORE_ID } from '../../infrastructure/storage/storeLayout';
import { TransferError } from './transferError';
import {
  createTransferRun,
  isTransientError,
  isUnknownTransferError,
  type TransferContext,
  TransferEndedError,
  type TransferRun,
  type TransferSide,
} from './transferRun';
import { createSourceSide, offerTransfer } from './transferSource';
import {
  createTargetSide,
  createTargetTransfer,
  inspectOffer,
} from './transferTarget';

const STORAGE_RETRY_DELAY_MS = 10 * SECOND_MS;
/** The phases in which the keychain can hold a transfer. */
const RUNNING_PHASES: readonly SessionPhase[] = [
  'active',
  'replaced',
  'transferring',
];
/** The phases after which an earlier transfer's outcome is no longer shown. */
const RESETTING_PHASES: readonly SessionPhase[] = ['starting', 'profileSetup'];

/** A committed transfer, or why it was aborted. */
type Outcome = Transfer | AbortReason;

/**
 * Moves the account from this device to another, or the reverse. The keychain item is the only local state that
 * matters: whenever it exists, a run takes it to the outcome that the server has recorded.
 */
export function createDeviceTransfer(
  context: TransferContext,
  pinCodeVerifier: PinCodeVerifier,
) {
  const { api, appStore, platform, secrets, sessionManager } = context;
  const runExclusively = pLimit(1);
  const runInOrder = pLimit(1);
  let currentRun: TransferRun | null = null;
  let abortReason: AbortReason | null = null;
  let displayedRequest: string | null = null;
  let confirmedRequest: string | null = null;
  let isFinalStepHeld = false;

  const getPhase = () => appStore.getState().session.phase;
  const getStepKind = () => appStore.getState().transfer.step.kind;
  const readTransfer = () =>
    runExclusively(() => secrets.readSecret('transfer'));

  function showStep(step: TransferStep): void {
    appStore.dispatch(updateTransferState({ step, retryCause: null }));
  }

  function createSide(stored: StoredTransfer): TransferSide {
    return stored.role === 'target'
      ? createTargetSide(context, stored)
      : createSourceSide(context, stored, {
          // A wake task could end after closing the session, and leave the user without alerts.
          isFinalStepHeld: () =>
            isFinalStepHeld || platform.appLifecycle.getState() !== 'active',
          isRequestConfirmed(request) {
            displayedRequest = request;
            return request === confirmedRequest;
          },
        });
  }

  /** While a commit is impossible, the device need not wait for a server that does not respond. */
  async function sendAbort(
    run: TransferRun,
    { transferId, isCommitPossible }: StoredTransfer,
    reason: AbortReason,
  ): Promise<Outcome> {
    run.updateState({ step: { kind: 'cancelling' } });
    try {
      const transfer = await run.sendRequest(
        () => api.callRoute('abortTransfer', { transferId }),
        error => isCommitPossible && !isUnknownTransferError(error),
      );
      return transfer.state === 'committed' ? transfer : reason;
    } catch (error) {
      return reason === 'cancelled' && isTransientError(error)
        ? 'cancelled_offline'
        : reason;
    }
  }

  async function applyOutcome(run: TransferRun, outcome: Outcome) {
    await run.runWrite(async () => {
      // Read again, because the run has changed it.
      const stored = await secrets.readSecret('transfer');
      if (!stored) {
        return;
      }
      const side = createSide(stored);
      let step: TransferStep;
      // A commit before it was possible is the server's invention.
      if (typeof outcome === 'object' && stored.isCommitPossible) {
        await side.applyCommit(outcome);
        step = { kind: stored.role === 'target' ? 'completed' : 'idle' };
      } else {
        await side.applyAbort?.();
        step = {
          kind: 'aborted',
          reason: typeof outcome === 'object' ? 'failed' : outcome,
        };
      }
      // A wipe stops the run. If it has failed, the item must stay.
      if (!run.isStopped()) {
        await platform.secureStorage.removeItem('transfer');
        abortReason = null;
        showStep(step);
        platform.keyValueStorage.deleteStore(TRANSFER_STORE_ID);
      }
    });
  }

  function getOutcome(error: unknown): Outcome {
    if (error instanceof TransferEndedError) {
      return error.transfer.state === 'committed' ? error.transfer : 'ended';
    }
    if (isUnknownTransferError(error)) {
      return 'ended';
    }
    throw error;
  }

  async function runToEnd(run: TransferRun): Promise<void> {
    const stored = await readTransfer();
    if (stored && !run.isStopped()) {
      // iOS suspends the app, and Android its timers, once the screen is off.
      run.scheduler.addCleanup(platform.screenWakeLock.keepAwake());
      if (getStepKind() === 'idle') {
        showStep({ kind: 'connecting' });
      }
      await applyOutcome(
        run,
        await (abortReason
          ? sendAbort(run, stored, abortReason)
          : createSide(stored).runTransfer(run).then(getOutcome, getOutcome)),
      );
    }
    if (!run.isStopped()) {
      run.stopRun();
      if (getPhase() === 'transferring') {
        await sessionManager.restoreSession();
      }
    }
  }

  /** A full disk only delays a transfer. Any other failure aborts it. */
  function handleFailure(run: TransferRun, error: unknown): void {
    if (error instanceof StorageWriteError) {
      run.updateState({ retryCause: 'storage' });
      return restartRun(STORAGE_RETRY_DELAY_MS);
    }
    const delayMs = abortReason ? STORAGE_RETRY_DELAY_MS : 0;
    if (error instanceof TransferError) {
      abortReason =
        error.reason === 'outdated_app' ? error.reason : 'corrupted';
    } else {
      run.scheduler.reportUnexpectedError(error);
      abortReason ??= 'failed';
    }
    restartRun(delayMs);
  }

  function restartRun(delayMs = 0): void {
    currentRun?.stopRun();
    const run = (currentRun = createTransferRun(context, runExclusively));
    const startRun = () =>
      runToEnd(run).catch(
        (error: unknown) => run.isStopped() || handleFailure(run, error),
      );
    if (delayMs > 0) {
      run.scheduler.startTimer(startRun, delayMs);
    } else {
      run.scheduler.runInBackground(startRun);
    }
  }

  /** Does nothing while there is a transfer, so a repeated call starts only one. */
  function beginTransfer(
    expectedPhase: SessionPhase,
    createTransfer: () => Promise<StoredTransfer>,
  ): Promise<void> {
    function assertPhase(): void {
      if (getPhase() !== expectedPhase) {
        throw new Error(
          `cannot begin a transfer: phase=${getPhase()} expected=${expectedPhase}`,
        );
      }
    }

    return runInOrder(async () => {
      if (await readTransfer()) {
        return;
      }
      assertPhase();
      const stored = await createTransfer();
      assertPhase();
      await secrets.writeSecret('transfer', stored);
      abortReason = null;
      showStep({ kind: 'connecting' });
      if (stored.isExclusive) {
        await sessionManager.suspendSession();
      } else if (currentRun) {
        restartRun();
      }
    });
  }

  // A wipe and the end of the process both leave these phases before they touch storage.
  appStore.subscribe(() => {
    const canRun = RUNNING_PHASES.includes(getPhase());
    if (canRun && !currentRun) {
      restartRun();
    } else if (!canRun && currentRun) {
      currentRun.stopRun();
      currentRun = null;
    }
    if (RESETTING_PHASES.includes(getPhase()) && getStepKind() !== 'idle') {
      showStep({ kind: 'idle' });
    }
  });

  return {
    /** On the source. Call only after `checkPinCode` has succeeded. */
    startSending: () => beginTransfer('active', () => offerTransfer(context)),

    /** On the source, for the device that the `confirmingDevice` step names. */
    confirmDevice(): void {
      if (currentRun && getStepKind() === 'confirmingDevice') {
        confirmedRequest = displayedRequest;
        showStep({ kind: 'connecting' });
        restartRun();
      }
    },

    /** Keeps the source's session open until every caller has called the returned function. */
    holdFinalStep: createSharedLock(isHeld => (isFinalStepHeld = isHeld)),

    /** On the target. Rejects with a `TransferError` that says why `startReceiving` would. */
    async checkCode(enteredCode: string): Promise<void> {
      await inspectOffer(context, enteredCode);
    },

    /** On the target, whose own PIN code protects the data from its first byte. */
    startReceiving: (enteredCode: string, pinCode: string) =>
      beginTransfer('deviceChoice', async () => {
        const stored = await createTargetTransfer(context, enteredCode);
        await pinCodeVerifier.setPinCode(pinCode);
        return stored;
      }),

    /** A commit that the server already has takes precedence. */
    cancelTransfer(): void {
      if (currentRun) {
        abortReason ??= 'cancelled';
        restartRun();
      }
    },

    dismissOutcome(): void {
      if (getStepKind() === 'completed' || getStepKind() === 'aborted') {
        showStep({ kind: 'idle' });
      }
    },
  };
}
