import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Pool, type PoolConfig } from 'pg';
import { createDatabase, dropDatabase } from '../../dev/server/database';
import {
  type DevServer,
  type DevServerOptions,
  startDevServer,
} from '../../dev/server/startDevServer';
import type { ServerClock } from '../../server/src/runtime/clock';
import { createLogger } from '../../server/src/runtime/logger';

/** Lets parallel test files fit PostgreSQL's default of 100 connections. */
const TEST_POOL_SIZE = 6;

interface AdjustableClock extends ServerClock {
  advanceTime(durationMs: number): void;
}

export type TestServerOptions = Partial<
  Omit<DevServerOptions, 'clock' | 'logger'>
> & {
  /** The clock to which `advanceTime` adds its offset. Defaults to the system clock. */
  readonly clock?: ServerClock;
};

export interface TestServer extends DevServer {
  readonly databaseUrl: string;
  readonly mediaDirectory: string;
  readonly clock: AdjustableClock;
  getLogText(): string;
  waitForCode(phone: string): Promise<string>;
  /** Every row of every table, one per line. `bytea` values are hexadecimal. */
  dumpDatabase(): Promise<string>;
  /** Starts another instance with the same database, media, clock and code recorder. It closes with this one. */
  startPeer(): Promise<TestServer>;
}

function createAdjustableClock(baseClock?: ServerClock): AdjustableClock {
  let offsetMs = 0;
  return {
    getWallTimeMs: () => (baseClock?.getWallTimeMs() ?? Date.now()) + offsetMs,
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

async function dumpTables(pool: Pool): Promise<string> {
  const tables = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `);
  const { rows } = await pool.query(
    tables.rows
      .map(
        ({ name }) =>
          `select '${name} ' || to_jsonb(entry)::text as line from ${name} as entry`,
      )
      .join(' union all '),
  );
  return rows.map(row => row.line).join('\n');
}

export async function createTestDatabase() {
  const databaseName = `wardline_test_${randomBytes(8).toString('hex')}`;
  return {
    url: await createDatabase(databaseName),
    [Symbol.asyncDispose]: () => dropDatabase(databaseName),
  };
}

/** `end` resolves while connections are still closing, so dropping the database can terminate an idle one. */
export const createTestPool = (config: PoolConfig) =>
  new Pool(config).on('error', () => {});

/** `close` removes the database and the media directory, unless `options` supplied them. */
export async function startTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const resources = new AsyncDisposableStack();
  try {
    const databaseUrl =
      options.databaseUrl ?? resources.use(await createTestDatabase()).url;
    const mediaDirectory =
      options.mediaDirectory ??
      resources.adopt(
        await mkdtemp(join(tmpdir(), 'wardline-media-')),
        directory => rm(directory, { recursive: true, force: true }),
      );
    const clock = createAdjustableClock(options.clock);
    const logLines: string[] = [];
    const sharedOptions = { ...options, databaseUrl, mediaDirectory, clock };
    const server = await startDevServer({
      ...sharedOptions,
      limits: {
        databasePoolSize: TEST_POOL_SIZE,
        databaseConnectTimeoutMs: 60_000,
        ...options.limits,
      },
      logger: createLogger('debug', { write: line => logLines.push(line) }),
    });
    resources.defer(server.close);
    return {
      ...server,
      databaseUrl,
      mediaDirectory,
      clock,
      getLogText: () => logLines.join(''),
      waitForCode: server.codeDelivery.waitForCode,
      dumpDatabase: () => dumpTables(server.context.pool),
      async startPeer() {
        const peer = await startTestServer({
          codeDelivery: server.codeDelivery,
          pageGateway: server.pageGateway,
          ...sharedOptions,
          port: 0,
        });
        resources.defer(peer.close);
        return {
          ...peer,
          codeDelivery: server.codeDelivery,
          waitForCode: server.codeDelivery.waitForCode,
        };
      },
      close: () => resources.disposeAsync(),
    };
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
}
