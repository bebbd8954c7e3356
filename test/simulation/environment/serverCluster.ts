import { type ChildProcess, fork } from 'node:child_process';
import { on, once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { isDatabaseUnavailable } from '../../../server/src/database/connection';
import type { ClusterServices } from './clusterServices';
import { type Environment, recordUnexplainedError } from './environment';
import type { ServerCommand, ServerReport } from './serverProcess';
import { createSimulationDatabase } from './simulationDatabase';

const SERVER_COUNT = 2;
const RETAINED_OUTPUT_LENGTH = 4000;
const CLOCK_UPDATE_INTERVAL_MS = 3000;
const ERROR_LOG_LEVEL = 50;
/** A terminated connection, and a database that accepts none during its backup. */
const INJECTED_SQLSTATES = ['57P01', '55000'];

interface ServerProcess {
  readonly child: ChildProcess;
  readonly exit: Promise<void>;
  /** Null until the process listens. */
  url: string | null;
  /** True while the process may send itself SIGKILL. */
  mayKillItself?: boolean;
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

function isUnexplainedLogLine(line: string): boolean {
  const { level, err: error } = JSON.parse(line);
  return (
    level >= ERROR_LOG_LEVEL &&
    !!error &&
    !isDatabaseUnavailable(error) &&
    !INJECTED_SQLSTATES.includes(error.code)
  );
}

/** Server processes on loopback that share one new database and media store. `resources` removes all of them. */
export async function startServerCluster(
  resources: AsyncDisposableStack,
  environment: Pick<Environment, 'clock' | 'errors' | 'trace'>,
  services: ClusterServices | null,
  onUnexpectedExit: (error: Error) => void,
) {
  const { clock, trace } = environment;
  const database = await createSimulationDatabase(resources);
  const workDirectory = await mkdtemp(join(tmpdir(), 'wardline-simulation-'));
  resources.defer(() => rm(workDirectory, { recursive: true, force: true }));
  const bundlePath = await bundleServer(workDirectory);

  const servers = new Set<ServerProcess>();
  const codesByPhone = new Map<string, string>();
  let commandCount = 0;
  let isReachable = true;

  function startServer(): void {
    const child = fork(bundlePath, {
      execArgv: [],
      // Its own process group keeps Ctrl-C from ending a server before the cleanup does.
      detached: true,
      silent: true,
      env: {
        ...process.env,
        DATABASE_URL: database.getUrl(),
        MEDIA_DIRECTORY: join(workDirectory, 'media'),
        // The caller's own services are never used.
        MEDIA_BUCKET_URL: undefined,
        NATS_URL: undefined,
        ...services?.variables,
        NODE_COMPILE_CACHE: join(workDirectory, 'compile-cache'),
        CLOCK_OFFSET_MS: String(clock.getElapsedMs()),
      },
    });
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
      } else if (report.type === 'code') {
        codesByPhone.set(report.phone, report.code);
      } else if (
        report.type === 'log' &&
        isUnexplainedLogLine(report.line) &&
        !services?.isOutageLogLine(report.line)
      ) {
        recordUnexplainedError(environment, 'server', report.line);
      } else if (report.type === 'log') {
        trace.recordEvent('server', 'log', report.line);
      }
    });
    const exit = once(child, 'close').then(([exitCode, signalName]) => {
      if (!servers.delete(server)) {
        return;
      }
      if (server.mayKillItself && signalName === 'SIGKILL') {
        if (!resources.disposed) {
          void setKillBeforePublication(false);
          startServer();
        }
      } else {
        onUnexpectedExit(
          new Error(
            `server process ended by itself: exitCode=${exitCode}\n${output}`,
          ),
        );
      }
    });
    const server: ServerProcess = { child, exit, url: null };
    servers.add(server);
    resources.defer(() => killServer(server));
  }

  function killServer(server: ServerProcess): Promise<void> {
    servers.delete(server);
    server.child.kill('SIGKILL');
    return server.exit;
  }

  async function sendCommand(
    { child }: ServerProcess,
    command: ServerCommand,
  ): Promise<void> {
    const commandId = commandCount++;
    // A failed send means that the process has ended, which its `close` event reports.
    child.send({ ...command, commandId }, () => {});
    for await (const [report] of on(child, 'message', { close: ['close'] })) {
      if (report.commandId === commandId) {
        trace.recordEvent('server', 'command', { ...report, ...command });
        return report.error
          ? recordUnexplainedError(environment, 'server', report.error)
          : undefined;
      }
    }
  }

  const broadcastCommand = (command: ServerCommand) =>
    Promise.all([...servers].map(server => sendCommand(server, command)));

  /** While it is enabled, the first server that commits a message kills itself, and is replaced. */
  async function setKillBeforePublication(isEnabled: boolean): Promise<void> {
    await Promise.all(
      [...servers].map(async server => {
        server.mayKillItself ||= isEnabled;
        await sendCommand(server, {
          type: 'set_kill_before_publication',
          isEnabled,
        });
        if (server.child.signalCode) {
          await server.exit;
        }
        server.mayKillItself = isEnabled;
      }),
    );
  }

  /** The servers' time is the real time plus the virtual time. */
  function updateClocks(): void {
    const command: ServerCommand = {
      type: 'set_clock',
      clockOffsetMs: clock.getElapsedMs(),
    };
    servers.forEach(({ child }) => child.send(command, () => {}));
    clock.startTimer(updateClocks, CLOCK_UPDATE_INTERVAL_MS);
  }

  Array.from({ length: SERVER_COUNT }, startServer);
  updateClocks();

  return {
    database,
    services,
    setKillBeforePublication,
    workDirectory,
    /** The latest registration code of each number. */
    codesByPhone,
    /** The processes that devices can reach. */
    listUrls: () =>
      isReachable ? [...servers].flatMap(server => server.url ?? []) : [],
    isReady: () => servers.values().every(server => server.url),
    getWallTimeMs: () => Date.now() + clock.getElapsedMs(),

    /** Resolves when every server has the current virtual time. */
    synchronizeClocks: () =>
      broadcastCommand({
        type: 'set_clock',
        clockOffsetMs: clock.getElapsedMs(),
      }),

    setReachable(value: boolean): void {
      isReachable = value;
    },

    /** Sends SIGKILL to the process at `url` and starts its replacement. */
    replaceServer(url: string): void {
      void killServer([...servers].find(server => server.url === url)!);
      startServer();
    },

    /** Shuts every server down and starts it on the backup. A new process would only load the code again. */
    async restoreBackup(): Promise<void> {
      await services?.restartService('bucket');
      await broadcastCommand({ type: 'close' });
      await database.restoreBackup();
      codesByPhone.clear();
      await broadcastCommand({ type: 'start', databaseUrl: database.getUrl() });
    },

    runOperatorCommand: (name: string, operand = '') =>
      sendCommand([...servers][0]!, {
        type: 'run_operator_command',
        name,
        operand,
      }),

    /** The job runner's schedule follows real time, so skipped days need this call. */
    async runRetention(): Promise<void> {
      await services?.restartService('bucket');
      await broadcastCommand({ type: 'run_retention' });
    },
  };
}

export type ServerCluster = Awaited<ReturnType<typeof startServerCluster>>;
