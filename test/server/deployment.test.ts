import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { Client } from 'pg';
import { z } from 'zod';
import { MARKER_KEY } from '../../server/src/media/storeMarker';
import {
  connectAccounts,
  createRouteCaller,
  registerApiAccount,
} from '../support/apiAccount';
import { setDatabaseAvailable } from '../support/databaseOutage';
import { startLocalGateways } from '../support/localGateways';
import { createProductionDeployment } from '../support/productionDeployment';
import { RawConversation, readLog } from '../support/rawConversation';
import { RawSocket } from '../support/rawSocket';
import { createTestDatabase } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { uploadMedia } from './relay/support';

let deployment;
let resources: AsyncDisposableStack;

beforeAll(async () => {
  deployment = await createProductionDeployment();
});
afterAll(() => deployment.close());
beforeEach(() => {
  resources = new AsyncDisposableStack();
});
afterEach(() => resources.disposeAsync());

async function startServer(overrides = {}) {
  return resources.adopt(await deployment.startServer(overrides), server =>
    server.stopProcess('SIGKILL'),
  );
}

async function getStatus(url) {
  return (await fetch(url)).status;
}

async function createOnlineConversation(...servers) {
  const [alice, bob] = await Promise.all(
    servers.map(async server => {
      const account = await registerApiAccount(server);
      const socket = await RawSocket.connect(server.url, account.sessionToken);
      return { ...account, socket };
    }),
  );
  await connectAccounts(alice, bob);
  return {
    alice,
    bob,
    conversation: await RawConversation.create('direct', alice, [bob]),
  };
}

test('the build runs alone outside the checkout, registers by SMS and logs no secret', async () => {
  const server = await startServer();
  expect((await readdir(deployment.directory)).sort()).toEqual([
    'admin.js',
    'main.js',
    'media',
    'openapi.json',
    'package.json',
    's3Client.js',
  ]);
  expect(await getStatus(`${server.url}/health`)).toBe(200);
  expect(await getStatus(`${server.url}/dev/codes`)).toBe(404);

  const { sessionToken } = await registerApiAccount(server, {
    phone: '+447700900123',
  });
  expect(deployment.gateways.mails.at(-1).recipients).toEqual([
    '447700900123@sms.wardline.test',
  ]);

  const { stdout, ...result } = await server.stopProcess();
  expect(result).toEqual({ exitCode: 0, stderr: '' });
  expect(stdout).not.toContain(sessionToken);
  expect(stdout).not.toContain('7700900123');
});

test('processes that start together on an empty database all serve one conversation', async () => {
  const { url } = resources.use(await createTestDatabase());
  const servers = await Promise.all(
    Array.from({ length: 4 }, () =>
      startServer({
        DATABASE_URL: url,
        DATABASE_POOL_SIZE: '4',
        MEDIA_DIRECTORY: join(deployment.directory, 'media', 'concurrent'),
      }),
    ),
  );
  for (const server of servers) {
    expect(await getStatus(`${server.url}/ready`)).toBe(200);
  }
  const { alice, bob, conversation } = await createOnlineConversation(
    ...servers.slice(-2),
  );
  const message = await alice.socket.sendMessage(conversation.target);
  expect(await bob.socket.waitForFrame('message')).toEqual(message);
});

test('SIGTERM under load confirms exactly the stored messages, and a repeated signal does not abort the shutdown', async () => {
  const servers = [await startServer(), await startServer()];
  const { alice, bob, conversation } = await createOnlineConversation(
    ...servers,
  );
  const sentIds = [];
  const sendNext = () => {
    const messageId = randomUUID();
    sentIds.push(messageId);
    alice.socket.sendFrame({
      type: 'send',
      ...conversation.target,
      messageId,
      ciphertext: 'AAAA',
    });
  };
  alice.socket.webSocket.on('message', sendNext);
  Array.from({ length: 20 }, sendNext);
  await alice.socket.waitUntil(() => sentIds.length > 200);

  servers[0].child.stdout.once('data', () => servers[0].child.kill('SIGTERM'));
  // The unread close frame keeps the shutdown in progress until the second signal is sent.
  alice.socket.webSocket.pause();
  const result = servers[0].stopProcess();
  Array.from({ length: 500 }, sendNext);
  await waitUntil(() => servers[0].output.stdout.includes('shutting down'));
  alice.socket.webSocket.resume();

  expect(await result).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await alice.socket.waitForClose()).toBe(1013);
  const confirmed = alice.socket.getFrames('message');
  expect(confirmed.map(message => message.messageId)).toEqual(
    sentIds.slice(0, confirmed.length),
  );
  expect(
    (await readLog(bob.socket, conversation.conversationId)).slice(2),
  ).toEqual(confirmed);
});

test('metrics are served on METRICS_PORT only, and hold no id', async () => {
  const server = await startServer();
  const { alice, bob, conversation } = await createOnlineConversation(
    server,
    server,
  );
  await alice.socket.sendMessage(conversation.target);
  await expect(
    alice.socket.sendMessage({ ...conversation.target, epoch: 9 }),
  ).rejects.toThrow();
  await alice.callRoute('blockUser', { userId: bob.userId });

  expect(await getStatus(`${server.url}/metrics`)).toBe(404);
  expect(await getStatus(`${server.metricsUrl}/me`)).toBe(404);
  const text = await (await fetch(`${server.metricsUrl}/metrics`)).text();
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      'wardline_sockets 2',
      'wardline_messages_total 1',
      'wardline_received_frames_total 4',
      'wardline_socket_refusals_total{code="stale_epoch"} 1',
      'wardline_http_request_duration_seconds_count{method="PUT",route="/blocks/:userId",status="200"} 1',
    ]),
  );
  expect(text).not.toContain(bob.userId);
  expect((await startServer({ METRICS_PORT: '' })).metricsUrl).toBeUndefined();
});

test('a process that starts without its media volume relays texts, and adopts the unmarked volume of 1.0.0 when it returns', async () => {
  const database = resources.use(await createTestDatabase());
  const mountPoint = join(deployment.environment.MEDIA_DIRECTORY, 'mount');
  const overrides = { DATABASE_URL: database.url, MEDIA_DIRECTORY: mountPoint };
  const firstServer = await startServer(overrides);
  const { alice, conversation } = await createOnlineConversation(
    firstServer,
    firstServer,
  );
  const { conversationId } = conversation;
  await uploadMedia(
    firstServer,
    alice,
    { conversationId, messageId: randomUUID() },
    'ciphertext',
  );
  await rm(join(mountPoint, MARKER_KEY));
  await rename(mountPoint, `${mountPoint}.detached`);
  await mkdir(mountPoint);

  const { url } = await startServer(overrides);
  expect(await getStatus(`${url}/ready`)).toBe(200);
  expect(await getStatus(`${url}/health/media`)).toBe(503);
  const socket = await RawSocket.connect(url, alice.sessionToken);
  expect((await socket.sendMessage(conversation.target)).type).toBe('message');

  await rename(`${mountPoint}.detached`, mountPoint);
  expect(await getStatus(`${url}/health/media`)).toBe(200);
});

test('a database outage during a job ends readiness but not the process', async () => {
  const setAvailable = isAvailable =>
    setDatabaseAvailable(deployment.databaseUrl, isAvailable);
  const voiceGateway = await startLocalGateways(() =>
    setAvailable(voiceGateway.calls.length > 0),
  );
  resources.defer(voiceGateway.close);
  const { url, child, output } = await startServer({
    VOICE_GATEWAY_URL: voiceGateway.config.voiceGatewayUrl,
  });
  const callRoute = createRouteCaller(url);
  const request = { phone: '+447700900124', channel: 'voice' } as const;

  await callRoute('requestCode', request);
  await waitUntil(
    () =>
      output.stdout.includes('job result was not stored') ||
      child.exitCode !== null,
  );
  const statusDuringOutage = await getStatus(`${url}/ready`).finally(() =>
    setAvailable(true),
  );
  expect(statusDuringOutage).toBe(503);

  await waitUntil(async () => (await getStatus(`${url}/ready`)) === 200);
  await callRoute('requestCode', request);
  await callRoute('verifyCode', await waitUntil(() => voiceGateway.calls[1]));
});

test('a code delivery that SIGKILL interrupts is repeated by another process', async () => {
  const storage = {
    DATABASE_URL: resources.use(await createTestDatabase()).url,
    MEDIA_DIRECTORY: join(deployment.directory, 'media', 'killed'),
  };
  const voiceGateway = await startLocalGateways(() =>
    firstServer.stopProcess('SIGKILL'),
  );
  resources.defer(voiceGateway.close);
  const firstServer = await startServer({
    ...storage,
    VOICE_GATEWAY_URL: voiceGateway.config.voiceGatewayUrl,
  });
  const phone = '+447700900125';
  await createRouteCaller(firstServer.url)('requestCode', {
    phone,
    channel: 'voice',
  });
  await firstServer.result;

  // The age of a lock is measured on the database's clock.
  const database = resources.adopt(new Client(storage.DATABASE_URL), client =>
    client.end(),
  );
  await database.connect();
  const { rowCount } = await database.query(
    `update graphile_worker._private_jobs set locked_at = locked_at - interval '30 seconds' where payload ->> 'phone' = $1 and locked_at is not null`,
    [phone],
  );
  expect(rowCount).toBe(1);

  const { url } = await startServer(storage);
  await createRouteCaller(url)(
    'verifyCode',
    await waitUntil(() =>
      deployment.gateways.calls.find(call => call.phone === phone),
    ),
  );
});

test('an unusable setting stops it with one line that names the variable', async () => {
  const { port } = new URL((await startServer()).url);
  const settings = {
    SERVER_SECRET: '',
    DATABASE_URL: deployment.databaseUrl.replace('wardline_test', 'missing'),
    DATABASE_POOL_SIZE: 'many',
    MEDIA_DIRECTORY: join(deployment.directory, 'main.js'),
    PORT: port,
    METRICS_PORT: port,
  };
  for (const [name, value] of Object.entries(settings)) {
    expect(await deployment.spawnServer({ [name]: value }).result).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: expect.stringMatching(`^${name} is .+\n$`),
    });
  }
});

test('the OpenAPI document describes real responses, parameters and media', async () => {
  const { paths } = JSON.parse(
    await readFile(join(deployment.directory, 'openapi.json'), 'utf8'),
  );
  const getSchema = ({ content }) =>
    z.fromJSONSchema(content['application/json'].schema);
  const account = await registerApiAccount(await startServer());

  const accountSchema = getSchema(paths['/me'].get.responses[200]);
  expect(
    accountSchema.safeParse(await account.callRoute('getAccount')).error,
  ).toBeUndefined();
  expect(accountSchema.safeParse({}).success).toBe(false);
  expect(paths['/auth/code'].post.security).toEqual([]);
  expect(paths['/media'].post).toMatchObject({
    security: [{ sessionToken: [] }],
    parameters: [
      { name: 'conversationId', in: 'query', required: true },
      { name: 'messageId', in: 'query', required: true },
    ],
    requestBody: { content: { 'application/octet-stream': {} } },
  });
  expect(paths['/media/{objectKey}'].get.parameters).toMatchObject([
    { name: 'objectKey', in: 'path' },
  ]);
});
