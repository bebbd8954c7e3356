import { type ErrorCode, hasErrorCode } from '@wardline/protocol';

/** The server did not respond. `unreachable` includes a socket that closed before the response. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: 'unreachable' | 'timeout';

  constructor(reason: 'unreachable' | 'timeout', operation: string) {
    super(`request failed: operation=${operation} reason=${reason}`);
    this.reason = reason;
  }
}

/** A transaction could not be committed, as on a full disk. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';

  constructor(cause: unknown) {
    super(`commit failed: cause=${cause}`, { cause });
  }
}

export function assertDefined<Value>(
  value: Value | null | undefined,
  description: string,
): Value {
  if (value === null || value === undefined) {
    throw new Error(`missing value: ${description}`);
  }
  return value;
}

/** A rejection handler that turns a `ProtocolError` with `code` into null, and rethrows any other error. */
export function ignoreErrorCode(code: ErrorCode): (error: unknown) => null {
  return error => {
    if (!hasErrorCode(error, code)) {
      throw error;
    }
    return null;
  };
}

/** Awaits each of `steps` in turn, also after one has failed. Rejects with the first failure. */
export async function runAllSteps(
  steps: readonly (() => unknown)[],
): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** The source of a copy was corrected or deleted after the user had seen it. */
export class SourceChangedError extends Error {
  override readonly name = 'SourceChangedError';
}
