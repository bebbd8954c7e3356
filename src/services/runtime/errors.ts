/** The server did not answer. `unreachable` includes a socket that closed before the answer. */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
  readonly reason: 'unreachable' | 'timeout';

  constructor(reason: 'unreachable' | 'timeout', operation: string) {
    super(`request failed: operation=${operation} reason=${reason}`);
    this.reason = reason;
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
