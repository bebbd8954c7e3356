import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { scripts } from '../../package.json';
import { startLocalGateways } from './localGateways';
import { createTestDatabase } from './testServer';
import { waitUntil } from './waitUntil';

type Environment = Readonly<Record<string, string | undefined>>;

const NODE_FLAGS = scripts.server.match(/--\S+/g) ?? [];

/**
 * Builds the production server once, outside the checkout, with a database, a media directory and local
 * gateways of its own. `close` kills its processes and removes everything. Works in Jest and under tsx.
 */
export async function createProductionDeployment(overrides: Environment = {}) {
  const resources = new AsyncDisposableStack();
  try {
    return await prepareDeployment(resources, overrides);
  } catch (error) {
    await resources.disposeAsync();
    throw error;
  }
}

async function prepareDeployment(
  resources: AsyncDisposableStack,
  sharedOverrides: Environment,
) {
  const databaseUrl = resources.use(await createTestDatabase()).url;
  const directory = resources.adopt(
    await mkdtemp(join(tmpdir(), 'wardline-server-')),
    path => rm(path, { recursive: true, force: true }),
  );
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'scripts/buildServer.ts', directory],
    { cwd: join(__dirname, '../..') },
  );
  const gateways = await startLocalGateways();
  resources.defer(gateways.close);
  const { waitForCode } = gateways;
  const environment = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '6',
    HOST: '127.0.0.1',
    PORT: '0',
    METRICS_PORT: '0',
    SERVER_SECRET: 's'.repeat(32),
    MEDIA_DIRECTORY: join(directory, 'media'),
    SMTP_URL: gateways.config.smtpUrl,
    SMTP_FROM: gateways.config.smtpFrom,
    SMS_GATEWAY_ADDRESS: gateways.config.smsGatewayAddress,
    VOICE_GATEWAY_URL: gateways.config.voiceGatewayUrl,
    ...sharedOverrides,
  };

  function spawnNode(nodeArguments: string[], overrides?: Environment) {
    const child = spawn(process.execPath, nodeArguments, {
      cwd: directory,
      env: { ...process.env, NODE_PATH: '', ...environment, ...overrides },
    });
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', chunk => (output.stdout += chunk));
    child.stderr.on('data', chunk => (output.stderr += chunk));
    const result = once(child, 'close').then(([exitCode]) => ({
      exitCode: exitCode as number | null,
      ...output,
    }));
    const stopProcess = (signal: NodeJS.Signals = 'SIGTERM') => {
      child.kill(signal);
      return result;
    };
    resources.defer(async () => void (await stopProcess('SIGKILL')));
    return { child, output, result, stopProcess };
  }

  const spawnServer = (overrides?: Environment) =>
    spawnNode([...NODE_FLAGS, 'main.js'], overrides);

  return {
    directory,
    databaseUrl,
    environment,
    gateways,
    waitForCode,
    spawnServer,
    /** Resolves once the process listens. `{PORT}` restarts a server at its earlier address. */
    async startServer(overrides?: Environment) {
      const server = spawnServer(overrides);
      const logLine = await waitUntil(() => {
        if (server.child.exitCode !== null) {
          throw new Error(`server exited: stderr=${server.output.stderr}`);
        }
        return /^.*"server started"}$/m.exec(server.output.stdout)?.[0];
      });
      const { url, metricsUrl }: Record<'url' | 'metricsUrl', string> =
        JSON.parse(logLine);
      return { ...server, url, metricsUrl, waitForCode };
    },
    runAdmin: (commandArguments: string[], overrides?: Environment) =>
      spawnNode(['admin.js', ...commandArguments], overrides).result,
    close: () => resources.disposeAsync(),
  };
}

type ProductionDeployment = Awaited<
  ReturnType<typeof createProductionDeployment>
>;
export type ServerProcess = Awaited<
  ReturnType<ProductionDeployment['startServer']>
>;
