import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRouteCaller } from '../../support/apiAccount';
import {
  startLocalGateways,
  type LocalGateways,
} from '../../support/localGateways';
import { setDatabaseAvailable } from '../../support/databaseOutage';
import { createTestDatabase } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

const resources = new AsyncDisposableStack();
let gateways: LocalGateways;
let environment: Record<string, string>;

beforeAll(async () => {
  gateways = resources.adopt(await startLocalGateways(), ({ close }) =>
    close(),
  );
  environment = {
    DATABASE_URL: resources.use(await createTestDatabase()).url,
    HOST: '127.0.0.1',
    PORT: '0',
    SERVER_SECRET: 's'.repeat(32),
    MEDIA_DIRECTORY: resources.adopt(
      await mkdtemp(join(tmpdir(), 'wardline-media-')),
      directory => rm(directory, { recursive: true }),
    ),
    SMTP_URL: gateways.config.smtpUrl,
    SMTP_FROM: gateways.config.smtpFrom,
    SMS_GATEWAY_ADDRESS: gateways.config.smsGatewayAddress,
  };
});
afterAll(() => resources.disposeAsync());

function spawnServer(overrides = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts'],
    { env: { ...process.env, ...environment, ...overrides } },
  );
  resources.defer(() => void child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', chunk => (output.stdout += chunk));
  child.stderr.on('data', chunk => (output.stderr += chunk));
  return {
    child,
    output,
    exitCode: once(child, 'close').then(([code]) => code),
  };
}

async function waitForUrl(output: { stdout: string; stderr: string }) {
  const url = await waitUntil(
    () => output.stderr || /http:\/\/127\.0\.0\.1:\d+/.exec(output.stdout)?.[0],
  );
  expect(output.stderr).toBe('');
  return url;
}

test('the production entry registers a number by SMS, has no dev route, and stops on SIGTERM', async () => {
  const phone = '+447700900123';
  const { child, output, exitCode } = spawnServer();
  const url = await waitForUrl(output);
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ status: 'ok' });
  expect((await fetch(`${url}/dev/codes`)).status).toBe(404);

  await createRouteCaller(url)('requestCode', { phone, channel: 'sms' });
  await waitUntil(() => gateways.mails.length > 0);
  const { recipients, content } = gateways.mails[0]!;
  expect(recipients).toEqual(['447700900123@sms.wardline.test']);
  const { sessionToken } = await createRouteCaller(url)('verifyCode', {
    phone,
    code: /code is (\d{6})/.exec(content)![1]!,
  });

  child.kill('SIGTERM');
  expect(await exitCode).toBe(0);
  expect(output.stdout).not.toContain(sessionToken);
  expect(output.stdout).not.toContain(phone.slice(1));
});

test('it survives a database outage during a job, and delivers the next code', async () => {
  const setAvailable = (isAvailable: boolean) =>
    setDatabaseAvailable(environment.DATABASE_URL!, isAvailable);
  const voiceGateway: LocalGateways = await startLocalGateways(() =>
    setAvailable(voiceGateway.calls.length > 0),
  );
  resources.defer(voiceGateway.close);
  const { child, output } = spawnServer({
    VOICE_GATEWAY_URL: voiceGateway.config.voiceGatewayUrl,
  });
  const callRoute = createRouteCaller(await waitForUrl(output));
  const request = { phone: '+447700900124', channel: 'voice' } as const;

  await callRoute('requestCode', request);
  await waitUntil(
    () =>
      output.stdout.includes('job result was not stored') ||
      child.exitCode !== null,
  );
  await setAvailable(true);
  expect(child.exitCode).toBeNull();

  await callRoute('requestCode', request);
  await callRoute('verifyCode', await waitUntil(() => voiceGateway.calls[1]));
});

test('a missing variable stops it with one line', async () => {
  const { output, exitCode } = spawnServer({ SERVER_SECRET: '' });
  expect(await exitCode).toBe(1);
  expect(output).toEqual({ stdout: '', stderr: 'SERVER_SECRET is not set\n' });
});

test('a missing database stops it with one line', async () => {
  const { output, exitCode } = spawnServer({
    DATABASE_URL: environment.DATABASE_URL!.replace(
      'wardline_test',
      'wardline_missing',
    ),
  });
  expect(await exitCode).toBe(1);
  expect(output.stderr).toMatch(/^DATABASE_URL is not usable: .*\n$/);
});
