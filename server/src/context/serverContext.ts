import type { VerificationCrypto } from '@wardline/protocol';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from '../config/serverConfig';
import type { Attribution } from '../database/auditRecord';
import { createDatabase, createPool } from '../database/connection';
import type { Database } from '../database/types';
import type { ServerClock } from '../runtime/clock';
import { nodeVerificationCrypto } from '../runtime/crypto';

export interface ServerContext {
  readonly config: ServerConfig;
  readonly pool: Pool;
  /** Runs on `pool`. */
  readonly database: Database;
  readonly logger: Logger;
  readonly clock: ServerClock;
  readonly crypto: VerificationCrypto;
  /** Set while an operator command runs. */
  readonly attribution?: Attribution;
}

/** The caller ends `pool`. */
export function createServerContext(
  config: ServerConfig,
  clock: ServerClock,
  logger: Logger,
): ServerContext {
  const pool = createPool(config, logger);
  return {
    config,
    pool,
    database: createDatabase(pool),
    logger,
    clock,
    crypto: nodeVerificationCrypto,
  };
}
