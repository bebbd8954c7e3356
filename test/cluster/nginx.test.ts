import { randomBytes, randomUUID } from 'node:crypto';
import { MAX_MEDIA_BYTES } from '@wardline/protocol';
import { insertAccounts, uploadMedia } from '../server/relay/support';
import { connectAccounts, registerApiAccount } from '../support/apiAccount';
import { createProductionDeployment } from '../support/productionDeployment';
import { RawConversation } from '../support/rawConversation';
import { RawSocket } from '../support/rawSocket';
import { startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { startNginx } from './startNginx';

const ACCOUNT_COUNT = 250;
const SOCKETS_PER_ACCOUNT = 8;

const resources = new AsyncDisposableStack();
let deployment, servers, proxy, alice, bob, conversation;

beforeAll(async () => {
  deployment = await createProductionDeployment({
    TRUSTED_PROXIES: '127.0.0.1',
  });
  resources.defer(deployment.close);
  servers = [await deployment.startServer(), await deployment.startServer()];
  proxy = {
    ...(await startNginx(
      resources,
      servers.map(server => server.url),
    )),
    waitForCode: deployment.waitForCode,
  };
  alice = await registerApiAccount(proxy);
  bob = await registerApiAccount(proxy);
  await connectAccounts(alice, bob);
  conversation = await RawConversation.create('direct', alice, [bob]);
});
afterAll(() => resources.disposeAsync());

const connectSocket = account =>
  RawSocket.connect(proxy.url, account.sessionToken);

const uploadBytes = (account, byteCount) =>
  uploadMedia(
    proxy,
    account,
    { conversationId: conversation.conversationId, messageId: randomUUID() },
    randomBytes(byteCount),
  );

async function readStatus(responsePromise) {
  const response = await responsePromise;
  await response.arrayBuffer();
  return response.status;
}

async function restartServer(index, runWhileStopped) {
  const { url, stopProcess } = servers[index];
  expect((await stopProcess()).exitCode).toBe(0);
  try {
    await runWhileStopped();
  } finally {
    servers[index] = await deployment.startServer({ PORT: new URL(url).port });
    await waitUntil(async () => (await fetch(`${url}/ready`)).ok);
  }
}

async function expectMessageDelivery() {
  const sockets = await Promise.all([alice, bob].map(connectSocket));
  const message = await sockets[0].sendMessage(conversation.target);
  expect(await sockets[1].waitForFrame('message')).toEqual(message);
  await Promise.all(sockets.map(socket => socket.close()));
}

test('2,000 authenticated sockets stay open together', async () => {
  const seedServer = await startTestServer({
    databaseUrl: deployment.databaseUrl,
  });
  const accounts = await insertAccounts(seedServer, ACCOUNT_COUNT).finally(
    seedServer.close,
  );
  const sockets = [];
  for (let round = 0; round < SOCKETS_PER_ACCOUNT; round++) {
    sockets.push(...(await Promise.all(accounts.map(connectSocket))));
  }
  await expectMessageDelivery();
  expect(
    sockets.filter(({ webSocket }) => webSocket.readyState === webSocket.OPEN)
      .length,
  ).toBe(2000);
  await Promise.all(sockets.map(socket => socket.close()));
});

test('a body that the server rejects unread gets the server’s response', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    const response = await fetch(`${proxy.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: Buffer.alloc(MAX_MEDIA_BYTES, ' '),
    });
    expect(response.status).toBe(413);
    expect((await response.json()).error.code).toBe('payload_too_large');
    expect(
      await readStatus(
        uploadBytes({ sessionToken: 'unknown' }, MAX_MEDIA_BYTES),
      ),
    ).toBe(401);
  }
  await expectMessageDelivery();
});

test.each([
  [MAX_MEDIA_BYTES, 200],
  [MAX_MEDIA_BYTES + 1, 413],
  [2 * MAX_MEDIA_BYTES, 413],
])('an upload of %d bytes gets status %d', async (byteCount, status) => {
  expect(await readStatus(uploadBytes(alice, byteCount))).toBe(status);
});

test('a rolling upgrade fails no request, and messages flow throughout', async () => {
  const statuses = new Set();
  let isUpgrading = true;
  const requestLoops = Array.from({ length: 4 }, async () => {
    while (isUpgrading) {
      statuses.add(await readStatus(fetch(`${proxy.url}/health`)));
    }
  });
  try {
    for (const index of servers.keys()) {
      await restartServer(index, async () => {
        await alice.callRoute('createInvite');
        await expectMessageDelivery();
      });
    }
  } finally {
    isUpgrading = false;
    await Promise.all(requestLoops);
  }
  expect([...statuses]).toEqual([200]);
});

test('the logs have failures, but no id or token', async () => {
  await readStatus(uploadBytes(alice, 2 * MAX_MEDIA_BYTES));
  await restartServer(0, () =>
    waitUntil(async () => {
      await readStatus(uploadBytes({ sessionToken: 'unknown' }, 100));
      return (await proxy.readLogs()).includes('upstream_status="502, 401"');
    }),
  );
  const logs = await proxy.readLogs();
  expect(logs).toContain('POST status=413');
  expect(logs.match(/[\da-f]{8}-[\da-f-]{27}/g)).toBeNull();
  expect(logs).not.toContain(alice.sessionToken);
});
