import type { Counters } from '../counters';
import type { KeyRecorder } from './keyRecorder';
import type { ServerCluster } from './serverCluster';
import type { Trace } from './trace';
import type { VirtualClock } from './virtualClock';

/** What all simulated devices share. */
export interface Environment {
  readonly seed: number;
  readonly clock: VirtualClock;
  readonly cluster: ServerCluster;
  readonly keyRecorder: KeyRecorder;
  readonly trace: Trace;
  /** The faults that took effect. */
  readonly faults: Counters;
  /** Errors that no injected fault explains. Each fails the run. */
  readonly errors: Counters;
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

export function recordFault(
  { faults, trace }: Pick<Environment, 'faults' | 'trace'>,
  source: string,
  name: string,
  details?: unknown,
): void {
  faults.incrementCount(name);
  trace.recordEvent(source, `fault:${name}`, details);
}

export function recordUnexplainedError(
  { errors, trace }: Pick<Environment, 'errors' | 'trace'>,
  source: string,
  error: unknown,
): void {
  const description = error instanceof Error ? error.stack! : String(error);
  errors.incrementCount(`${source}: ${description}`);
  trace.recordEvent(source, 'unexplained_error', { description });
}
