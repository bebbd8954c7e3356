import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { waitUntil } from './waitUntil';

/** Below the ephemeral range, so that no outgoing connection takes the port of a stopped service. */
const PORT_RANGE = [20_000, 32_768] as const;
const MAX_LOG_LENGTH = 4000;

const issuedPorts = new Set<number>();

export async function findFreePort(): Promise<number> {
  for (;;) {
    const port = randomInt(...PORT_RANGE);
    if (issuedPorts.has(port)) {
      continue;
    }
    issuedPorts.add(port);
    const server = createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
      await once(server.close(), 'close');
      return port;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') {
        throw error;
      }
    }
  }
}

interface ServiceOptions {
  readonly command: string;
  readonly commandArguments: readonly string[];
  /** The package that provides `command`, for the error message. */
  readonly packageName: string;
  /** Defaults to SIGKILL. */
  readonly killSignal?: NodeJS.Signals;
  /** A rejection counts as false. */
  isReady(): Promise<unknown>;
}

export interface ExternalService {
  /** Resolves once the service is ready, at its earlier address and with its earlier data. Does nothing while it runs. */
  start(): Promise<void>;
  /** Resolves once the process has exited. Does nothing while it is stopped. */
  kill(): Promise<void>;
}

/** Runs a program from `PATH`, with no other environment variable, until `resources` is disposed. */
export async function startExternalService(
  resources: AsyncDisposableStack,
  {
    command,
    commandArguments,
    packageName,
    killSignal = 'SIGKILL',
    isReady,
  }: ServiceOptions,
): Promise<ExternalService> {
  let killProcess: (() => Promise<unknown>) | undefined;
  const service: ExternalService = {
    async start() {
      if (killProcess || resources.disposed) {
        return;
      }
      const child = spawn(command, commandArguments, {
        // Debian installs servers in a directory that only root has on its `PATH`.
        env: { PATH: `${process.env.PATH}:/usr/sbin` },
        stdio: ['ignore', 'ignore', 'pipe'],
      });
      await once(child, 'spawn').catch((cause: unknown) => {
        throw new Error(
          `${command} is not on PATH: install ${packageName}, or run .ci/run`,
          { cause },
        );
      });
      let logText = '';
      child.stderr.on('data', chunk => {
        logText = `${logText}${chunk}`.slice(-MAX_LOG_LENGTH);
      });
      const exit = once(child, 'exit');
      killProcess = () => {
        child.kill(killSignal);
        return exit;
      };
      await waitUntil(() => {
        if (child.exitCode !== null) {
          throw new Error(`${command} exited: stderr=${logText}`);
        }
        return isReady().catch(() => false);
      });
    },
    async kill() {
      await killProcess?.();
      killProcess = undefined;
    },
  };
  resources.defer(service.kill);
  await service.start();
  return service;
}
