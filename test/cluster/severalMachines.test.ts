import { existsSync } from 'node:fs';
import {
  queuePhotos,
  sendPhotos,
  waitForPhoto,
} from '../../dev/headless/photos';
import {
  connectDevices,
  createGroup,
  registerDevice,
} from '../../dev/headless/scenarios';
import { generatePhone } from '../support/apiAccount';
import { findFreePort } from '../support/externalService';
import { startNatsServer } from '../support/natsServer';
import { createProductionDeployment } from '../support/productionDeployment';
import { startSeaweedFs } from '../support/seaweedFs';
import { waitUntil } from '../support/waitUntil';
import { startNginx } from './startNginx';

const resources = new AsyncDisposableStack();
const devices = [];
let nats, seaweedFs, deployment, servers, proxy, alice, bob, conversationId;

beforeAll(async () => {
  nats = await startNatsServer(resources);
  seaweedFs = await startSeaweedFs(resources);
  deployment = await createProductionDeployment({
    TRUSTED_PROXIES: '127.0.0.1',
    NATS_URL: nats.url,
    MEDIA_BUCKET_URL: seaweedFs.bucketUrl,
    // Each of these would make the bucket unusable if the SDK read it.
    AWS_ACCESS_KEY_ID: 'other',
    AWS_SECRET_ACCESS_KEY: 'other',
    AWS_ENDPOINT_URL: `http://127.0.0.1:${await findFreePort()}`,
    AWS_DEFAULTS_MODE: 'invalid',
    AWS_REGION: 'not a region',
    AWS_USE_DUALSTACK_ENDPOINT: 'invalid',
    AWS_USE_FIPS_ENDPOINT: 'invalid',
  });
  resources.defer(deployment.close);
  servers = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
  proxy = {
    ...(await startNginx(
      resources,
      servers.map(server => server.url),
    )),
    waitForCode: deployment.waitForCode,
  };
});
afterAll(() => resources.disposeAsync());

beforeEach(async () => {
  await waitForStatus('/health/media', 200);
  await waitForStatus('/health/signals', 200);
  alice = await createDevice('Alice');
  bob = await createDevice('Bob');
  conversationId = await connectDevices(alice, bob);
  await distributeSockets();
});
afterEach(() => {
  const testDevices = devices.splice(0);
  testDevices.forEach(device => device.stopApp());
  expect(
    testDevices.flatMap(device => device.platform.crashReporter.caughtErrors),
  ).toEqual([]);
});

async function createDevice(fullName) {
  const device = await registerDevice(proxy, {
    phone: generatePhone(),
    fullName,
  });
  devices.push(device);
  return device;
}

const waitForStatus = (path, status) =>
  Promise.all(
    servers.map(({ url }) =>
      waitUntil(async () => (await fetch(url + path)).status === status),
    ),
  );

/** Resolves to the socket count of each process. */
const waitForSocketCount = expectedCount =>
  waitUntil(async () => {
    const counts = await Promise.all(
      servers.map(async ({ metricsUrl }) => {
        const text = await (await fetch(`${metricsUrl}/metrics`)).text();
        return Number(/^wardline_sockets (\d+)$/m.exec(text)[1]);
      }),
    );
    return counts[0] + counts[1] === expectedCount && counts;
  });

/** Reconnects each device until nginx has given the first to process 0 and the others to process 1. */
async function distributeSockets() {
  devices.forEach(device => device.setOnline(false));
  for (const [index, device] of devices.entries()) {
    await waitUntil(async () => {
      device.setOnline(false);
      await waitForSocketCount(index);
      // Keeps nginx's rotation from staying in step with the attempts.
      if (Math.random() < 0.5) {
        await fetch(`${proxy.url}/health`);
      }
      device.setOnline(true);
      return (await waitForSocketCount(index + 1))[0] === 1;
    });
    await device.waitUntil(({ socket }) => socket.isConnected());
  }
}

async function expectTextDelivery(
  sender,
  recipient,
  text,
  id = conversationId,
) {
  const message = await sender.sendText(id, text);
  await recipient.waitForMessage(id, message.messageId);
  expect(recipient.listTexts(id)).toContain(text);
  return message;
}

async function expectPhotoDelivery(recipient, ref) {
  expect(await waitForPhoto(recipient, ref)).toEqual(
    (await alice.session.media.readPhoto(ref)).jpeg,
  );
}

test('texts, receipts, a group and a photo cross processes that share no directory', async () => {
  const carol = await createDevice('Carol');
  await distributeSockets();
  const message = await expectTextDelivery(alice, bob, 'K+ is 6.1 mmol/L');
  await alice.waitForDeliveryState(message, 'delivered');
  await expectTextDelivery(bob, alice, 'On my way');

  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  await expectTextDelivery(carol, alice, 'Handover at 8', groupId);
  const ref = await sendPhotos(alice, groupId);
  await expectPhotoDelivery(bob, ref);
  await expectPhotoDelivery(carol, ref);
  expect(existsSync(deployment.environment.MEDIA_DIRECTORY)).toBe(false);
});

async function expectRevocation(device) {
  expect(await deployment.runAdmin(['revoke', device.userId])).toMatchObject({
    exitCode: 0,
    stderr: '',
  });
  await waitUntil(
    () => device.services.appStore.getState().session.wipeReason === 'revoked',
  );
}

test('a revocation wipes a connected phone on either process', async () => {
  await Promise.all([alice, bob].map(expectRevocation));
});

test('texts and a revocation arrive while NATS is down, and the processes return to it', async () => {
  const carol = await createDevice('Carol');
  await nats.kill();
  await expectTextDelivery(alice, bob, 'During the outage');
  await waitForStatus('/health/signals', 503);
  await waitForStatus('/ready', 200);
  await expectRevocation(carol);

  await nats.start();
  await waitForStatus('/health/signals', 200);
  await expectTextDelivery(bob, alice, 'After the outage');
});

test('the loss of a process loses and repeats no message, and the other serves its photos', async () => {
  bob.setOnline(false);
  const ref = await sendPhotos(alice, conversationId, { caption: 'ECG' });
  const texts = Array.from({ length: 20 }, (_, index) => `Bed ${index}`);
  const messageIds = texts.map(text => alice.queueText(conversationId, text));
  await alice.waitForMessage(conversationId, messageIds[0]);
  await servers[0].stopProcess('SIGKILL');

  bob.setOnline(true);
  await bob.waitForMessage(conversationId, messageIds.at(-1));
  expect(bob.listTexts(conversationId)).toEqual(['ECG', ...texts]);
  await expectPhotoDelivery(bob, ref);

  servers[0] = await deployment.startServer({
    PORT: new URL(servers[0].url).port,
  });
  await distributeSockets();
  await expectTextDelivery(bob, alice, 'Seen');
});

test('texts flow while the bucket is down, and every photo arrives afterwards', async () => {
  bob.setOnline(false);
  const earlierRef = await sendPhotos(alice, conversationId);
  await seaweedFs.kill();
  await waitForStatus('/health/media', 503);
  await waitForStatus('/ready', 200);

  bob.setOnline(true);
  await bob.waitForMessage(conversationId, earlierRef.messageId);
  await bob.waitUntil(
    ({ attachments }) => attachments.getDownloadStatus(earlierRef) === 'failed',
  );
  const queuedRef = await queuePhotos(alice, conversationId);
  const getOutput = () =>
    servers.map(({ output }) => output.stdout + output.stderr).join();
  await waitUntil(() => getOutput().includes('"route":"/media"'));
  await expectTextDelivery(bob, alice, 'The ECG has not loaded');

  await seaweedFs.start();
  // Skips the backoff.
  devices.forEach(device => device.platform.clock.advanceTime(60_000));
  await expectPhotoDelivery(bob, earlierRef);
  await expectPhotoDelivery(bob, queuedRef);
  const { username, password } = new URL(
    deployment.environment.MEDIA_BUCKET_URL,
  );
  expect(getOutput()).not.toContain(username);
  expect(getOutput()).not.toContain(password.slice(0, 16));
});
