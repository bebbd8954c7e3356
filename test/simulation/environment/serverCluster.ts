import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { Client } from 'pg';
import { createTestDatabase } from '../../support/testServer';
import type { ServerCommand, ServerReport } from './serverProcess';

const SERVER_COUNT = 2;
const RETAINED_OUTPUT_LENGTH = 4000;

interface ServerProcess {
  readonly child: ChildProcess;
  /** Null until the process listens. */
  url: string | null;
}

/** A bundle starts faster than the sources, which makes each restart cheap. */
async function bundleServer(outputDirectory: string): Promise<string> {
  const bundlePath = join(outputDirectory, 'server.cjs');
  await build({
    entryPoints: [join(__dirname, 'serverProcess.ts')],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['typescript'],
  });
  return bundlePath;
}

/** Server processes on loopback that share one new database and media directory. `resources` removes all of them. */
export async function startServerCluster(
  resources: AsyncDisposableStack,
  onUnexpectedExit: (error: Error) => void,
) {
  const databaseUrl = resources.use(await createTestDatabase()).url;
  const workDirectory = await mkdtemp(join(tmpdir(), 'wardline-simulation-'));
  resources.defer(() => rm(workDirectory, { recursive: true, force: true }));
  const bundlePath = await bundleServer(workDirectory);
  const database = new Client(databaseUrl);
  await database.connect();
  resources.defer(() => database.end());

  const servers = new Set<ServerProcess>();
  const codesByPhone = new Map<string, string>();
  let clockOffsetMs = 0;

  function startServer(): void {
    const child = fork(bundlePath, {
      execArgv: [],
      // Its own process group keeps Ctrl-C from ending a server before the cleanup does.
      detached: true,
      silent: true,
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: join(workDirectory, 'media'),
        CLOCK_OFFSET_MS: String(clockOffsetMs),
      },
    });
    const server: ServerProcess = { child, url: null };
    servers.add(server);
    let output = '';
    for (const stream of [child.stdout!, child.stderr!]) {
      stream.on(
        'data',
        chunk => (output = (output + chunk).slice(-RETAINED_OUTPUT_LENGTH)),
      );
    }
    child.on('message', (report: ServerReport) => {
      if (report.type === 'listening') {
        server.url = report.url;
      } else {
        codesByPhone.set(report.phone, report.code);
      }
    });
    const exit = once(child, 'close').then(([exitCode]) => {
      if (servers.delete(server)) {
        onUnexpectedExit(
          new Error(
            `server process ended by itself: exitCode=${exitCode}\n${output}`,
          ),
        );
      }
    });
    resources.defer(() => {
      killServer(server);
      return exit;
    });
  }

  function killServer(server: ServerProcess): void {
    servers.delete(server);
    server.child.kill('SIGKILL');
  }

  const listUrls = () => [...servers].flatMap(server => server.url ?? []);

  Array.from({ length: SERVER_COUNT }, startServer);

  return {
    database,
    /** The latest registration code of each number. */
    codesByPhone,
    listUrls,
    isReady: () => listUrls().length === SERVER_COUNT,

    /** Sends SIGKILL to the process at `url` and starts its replacement. */
    replaceServer(url: string): void {
      killServer([...servers].find(server => server.url === url)!);
      startServer();
    },

    /** Resolves to the number of terminated connections. */
    async terminateConnections(): Promise<number> {
      const { rows } = await database.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
      `);
      return rows.length;
    },

    advanceTime(durationMs: number): void {
      clockOffsetMs += durationMs;
      const command: ServerCommand = { clockOffsetMs };
      // A failed send means that the process has ended, which its `close` event reports.
      servers.forEach(({ child }) => child.send(command, () => {}));
    },
  };
}

export type ServerCluster = Awaited<ReturnType<typeof startServerCluster>>;
