import { Logger, type RunnerOptions } from 'graphile-worker';
import type { ServerContext } from '../context/serverContext';

const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
} as const;

export function createWorkerOptions({
  pool,
  logger,
}: Pick<ServerContext, 'logger' | 'pool'>): RunnerOptions {
  return {
    pgPool: pool,
    // The worker's log metadata is dropped, because it includes job payloads.
    logger: new Logger(
      () => (level, message) => logger[LOG_LEVELS[level]](message),
    ),
  };
}
