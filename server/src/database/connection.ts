import { setTimeout } from 'node:timers/promises';
import { Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import type { ServerConfig } from '../config/serverConfig';
import type { Database } from './types';

/** Retention uses multiranges. */
const MIN_POSTGRESQL_VERSION = 14;
const POOL_DRAIN_INTERVAL_MS = 10;
/** Connection exception, rollback (deadlock), insufficient resources, operator intervention, database closed or missing. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57|55000|3D000)/;
const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
/** `pg` gives its own connection errors no code. */
const DRIVER_CONNECTION_MESSAGE =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function createPool(config: ServerConfig, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: config.limits.databasePoolSize,
    connectionTimeoutMillis: config.limits.databaseConnectTimeoutMs,
    keepAlive: true,
    application_name: 'wardline',
  });
  const logError = (error: Error) =>
    logger.warn({ err: error }, 'database connection lost');
  // An unhandled `error` event ends the process. The pool emits it for idle clients only.
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

/** `pool.end` never serves a query that is still waiting for a connection, such as the one that stores the last job's result. */
export async function closePool(pool: Pool): Promise<void> {
  while (pool.waitingCount > 0) {
    await setTimeout(POOL_DRAIN_INTERVAL_MS);
  }
  await pool.end();
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Whether the same operation may succeed when repeated later. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    return TRANSIENT_SQLSTATE.test(error.code ?? '');
  }
  const {
    code = '',
    syscall,
    message = '',
  }: Partial<NodeJS.ErrnoException> = Object(error);
  return (
    syscall === 'connect' ||
    NETWORK_ERROR_CODE.test(code) ||
    DRIVER_CONNECTION_MESSAGE.test(message)
  );
}

/** A rejected connection to a name with several addresses has a code but no message. */
export function describeConnectionError(error: NodeJS.ErrnoException): string {
  return error.message || String(error.code);
}

export async function assertDatabaseUsable(pool: Pool): Promise<void> {
  const { rows } = await pool.query('show server_version').catch(error => {
    throw new Error(
      `DATABASE_URL is not usable: ${describeConnectionError(error)}`,
    );
  });
  const majorVersion = parseInt(rows[0].server_version, 10);
  if (majorVersion < MIN_POSTGRESQL_VERSION) {
    throw new Error(
      `DATABASE_URL is not usable: expected PostgreSQL ${MIN_POSTGRESQL_VERSION} or later, actual=${majorVersion}`,
    );
  }
}
