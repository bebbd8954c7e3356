import type { VerificationCrypto } from '@wardline/protocol';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from '../config/serverConfig';
import type { Attribution } from '../database/auditRecord';
import { createDatabase, createPool } from '../database/connection';
import type { Database } from '../database/types';
import { createMediaStore } from '../mediaStore/createMediaStore';
import type { MediaStore } from '../mediaStore/mediaStore';
import type { ServerClock } from '../runtime/clock';
import { nodeVerificationCrypto } from '../runtime/crypto';

export interface ServerContext {
  readonly config: ServerConfig;
  readonly pool: Pool;
  /** Runs on `pool`. */
  readonly database: Database;
  readonly mediaStore: MediaStore;
  readonly logger: Logger;
  readonly clock: ServerClock;
  readonly crypto: VerificationCrypto;
  /** Set while an operator command runs. */
  readonly attribution?: Attribution;
}

/** The caller ends `pool`. */
export async function createServerContext(
  config: ServerConfig,
  clock: ServerClock,
  logger: Logger,
): Promise<ServerContext> {
  const mediaStore = await createMediaStore(config);
  const pool = createPool(config, logger);
  return {
    config,
    pool,
    database: createDatabase(pool),
    mediaStore,
    logger,
    clock,
    crypto: nodeVerificationCrypto,
  };
}
