import { hasErrorCode, SECOND_MS, type Transfer } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import type { LimitFunction } from 'p-limit';
import {
  type TransferState,
  updateTransferState,
} from '../../../redux/features/transferSlice';
import type { SessionManager } from '../../account/auth/sessionManager';
import type { AppContext } from '../../infrastructure/context/sessionContext';
import {
  NetworkError,
  StorageWriteError,
} from '../../infrastructure/runtime/errors';
import {
  createScheduler,
  getRetryDelayMs,
} from '../../infrastructure/runtime/scheduler';
import type { TableCatalogue } from '../../infrastructure/storage/tableDefinition';
import { createProgressEstimator } from './progressEstimator';
import { TransferError } from './transferError';

const MIN_POLL_INTERVAL_MS = 25;
const MAX_POLL_INTERVAL_MS = SECOND_MS;
/** Limits the backoff to 4 seconds, because the user is waiting. */
const MAX_BACKOFF_FAILURE_COUNT = 4;

export interface TransferContext extends AppContext {
  readonly catalogue: TableCatalogue;
  readonly sessionManager: Pick<
    SessionManager,
    'restoreSession' | 'suspendSession' | 'wipeDevice'
  >;
}

/** Interrupts a run when any response shows that the transfer is committed or aborted. */
export class TransferEndedError extends Error {
  override readonly name = 'TransferEndedError';
  readonly transfer: Transfer;

  constructor(transfer: Transfer) {
    super(`transfer has ended: state=${transfer.state}`);
    this.transfer = transfer;
  }
}

export function isTransientError(error: unknown): boolean {
  return (
    error instanceof NetworkError ||
    hasErrorCode(
      error,
      'unavailable',
      'internal_error',
      'rate_limited',
      'request_timeout',
    )
  );
}

/** The server does not know the transfer or this device's part in it, as after a restore. */
export function isUnknownTransferError(error: unknown): boolean {
  return hasErrorCode(
    error,
    'not_found',
    'unauthenticated',
    'session_replaced',
  );
}

/**
 * One attempt to take the stored transfer to its end. After `stopRun` it starts no request and no write.
 * Runs share `runExclusively`, so the next one sees every write that this one had started.
 */
export function createTransferRun(
  { platform, appStore }: TransferContext,
  runExclusively: LimitFunction,
) {
  const scheduler = createScheduler(platform);
  const estimateProgress = createProgressEstimator();
  let maxPartCount = 0;

  function assertRunning(): void {
    if (scheduler.isStopped()) {
      throw new Error('operation rejected: the transfer run has stopped');
    }
  }

  function updateState(changes: Partial<TransferState>): void {
    const state = appStore.getState().transfer;
    if (!scheduler.isStopped() && !isEqual(state, { ...state, ...changes })) {
      appStore.dispatch(updateTransferState(changes));
    }
  }

  /** Repeats `sendOnce` for as long as `canRetry` accepts its error. */
  async function sendRequest<Result>(
    sendOnce: () => Promise<Result>,
    canRetry = isTransientError,
  ): Promise<Result> {
    for (let failureCount = 1; ; failureCount++) {
      assertRunning();
      try {
        const result = await sendOnce();
        if (appStore.getState().transfer.retryCause !== 'storage') {
          updateState({ retryCause: null });
        }
        assertRunning();
        return result;
      } catch (error) {
        if (!canRetry(error)) {
          throw error;
        }
        updateState({
          retryCause: error instanceof NetworkError ? 'network' : 'server',
        });
        await scheduler.waitForDelay(
          getRetryDelayMs(
            Math.min(failureCount, MAX_BACKOFF_FAILURE_COUNT),
            error,
          ),
        );
      }
    }
  }

  /** Resolves only to a transfer that is open or accepted. */
  async function fetchTransfer(
    sendOnce: () => Promise<Transfer>,
    canRetry = isTransientError,
  ): Promise<Transfer> {
    const expectedPartCount = maxPartCount;
    const transfer = await sendRequest(sendOnce, canRetry);
    if (transfer.state === 'committed' || transfer.state === 'aborted') {
      throw new TransferEndedError(transfer);
    }
    // Only a restore makes the server lose parts, and no device would upload them again.
    if (transfer.partCount < expectedPartCount) {
      throw new TransferError(
        'corrupted',
        `partCount=${transfer.partCount} expected=${expectedPartCount}`,
      );
    }
    maxPartCount = Math.max(maxPartCount, transfer.partCount);
    return transfer;
  }

  return {
    scheduler,
    assertRunning,
    updateState,
    sendRequest,
    fetchTransfer,
    isStopped: scheduler.isStopped,

    stopRun: scheduler.stopScheduler,

    showProgress(transfer: Transfer): void {
      const timeMs = platform.clock.getMonotonicTimeMs();
      updateState({
        step: { kind: 'copying', ...estimateProgress(transfer, timeMs) },
      });
    },

    /** Resolves to the first response that `isExpected` accepts. */
    async pollTransfer(
      sendOnce: () => Promise<Transfer>,
      isExpected: (transfer: Transfer) => boolean,
    ): Promise<Transfer> {
      for (let delayMs = MIN_POLL_INTERVAL_MS; ; delayMs *= 1.5) {
        const transfer = await fetchTransfer(sendOnce);
        if (isExpected(transfer)) {
          return transfer;
        }
        await scheduler.waitForDelay(Math.min(delayMs, MAX_POLL_INTERVAL_MS));
      }
    },

    /** `write` must be safe to repeat, and may fail only because of storage. */
    runWrite: <Result>(write: () => Result | Promise<Result>) =>
      runExclusively(async (): Promise<Result> => {
        assertRunning();
        try {
          const result = await write();
          if (appStore.getState().transfer.retryCause === 'storage') {
            updateState({ retryCause: null });
          }
          return result;
        } catch (error) {
          throw new StorageWriteError(error);
        }
      }),
  };
}

export type TransferRun = ReturnType<typeof createTransferRun>;

/** What differs between the two devices. Each function is safe to repeat after an interruption. */
export interface TransferSide {
  /** Continues from the stored state until it rejects, normally with a `TransferEndedError`. */
  runTransfer(run: TransferRun): Promise<unknown>;
  applyCommit(transfer: Transfer): Promise<void>;
  applyAbort?(): Promise<void>;
}
