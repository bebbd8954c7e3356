import type { Counters } from '../counters';
import type { KeyRecorder } from './keyRecorder';
import type { ServerCluster } from './serverCluster';
import type { VirtualClock } from './virtualClock';

/** What all simulated devices share. */
export interface Environment {
  readonly seed: number;
  readonly clock: VirtualClock;
  readonly cluster: ServerCluster;
  readonly keyRecorder: KeyRecorder;
  /** The faults that took effect. */
  readonly faults: Counters;
  /** Errors that the product reported and that no injected fault explains. */
  readonly warnings: Counters;
}

/** Thrown by a storage write that a crash or a full disk prevents. */
export class InjectedStorageError extends Error {
  override readonly name = 'InjectedStorageError';
}

export function isInjectedStorageError(error: unknown): boolean {
  return (
    error instanceof InjectedStorageError ||
    (error instanceof Error && isInjectedStorageError(error.cause))
  );
}

export function recordWarning(
  { warnings }: Environment,
  source: string,
  error: unknown,
): void {
  const description =
    error instanceof Error
      ? error.stack!.split('\n').slice(0, 12).join('\n')
      : String(error);
  warnings.incrementCount(`${source}: ${description}`);
}
