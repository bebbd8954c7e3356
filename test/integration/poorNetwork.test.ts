import { MINUTE_MS, REQUEST_TIMEOUT_MS, SECOND_MS } from '@wardline/protocol';
import {
  createEcgJpeg,
  queuePhotos,
  waitForPhoto,
} from '../../dev/headless/photos';
import { createMemoryNetworkMonitor } from '../../dev/standIns/networkMonitor';
import { revokeReplacedDevices } from '../../server/src/operator/revokeReplacedDevices';
import { generatePhone } from '../support/apiAccount';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';
import { createMediaInterceptor } from './photos/support';

const { createDevice, createPair, getServer } = setUpTestDevices();

describe('a network monitor that misses the return of the network', () => {
  test('does not stop the socket from reconnecting', async () => {
    const networkMonitor = createMemoryNetworkMonitor();
    const { alice, bob, conversationId } = await createPair(
      {},
      { overridePlatform: () => ({ networkMonitor }) },
    );
    bob.setOnline(false);
    networkMonitor.setOnline(false);
    const { messageId } = await alice.sendText(conversationId, 'K is 6.8');
    expect(bob.session.socket.getStatus()).toBe('offline');
    await expect(bob.session.socket.waitUntilConnected()).rejects.toMatchObject(
      { reason: 'unreachable' },
    );

    bob.setOnline(true);
    bob.platform.clock.advanceTime(30 * SECOND_MS);
    await waitUntil(() => bob.session.socket.isConnected());
    await bob.waitForMessage(conversationId, messageId);
    await bob.sendText(conversationId, 'On my way');
  });

  test('does not hide a revocation from a replaced device', async () => {
    const networkMonitor = createMemoryNetworkMonitor();
    const phone = generatePhone();
    const { services, platform } = await createDevice('Alice', {
      phone,
      overridePlatform: () => ({ networkMonitor }),
    });
    const getPhase = () => services.appStore.getState().session.phase;
    const { userId } = await createDevice('Alice', { phone });
    await waitUntil(() => getPhase() === 'replaced');
    platform.transport.dropConnections();
    networkMonitor.setOnline(false);

    await revokeReplacedDevices(getServer().context, userId);
    platform.appLifecycle.setState('background');
    platform.appLifecycle.setState('active');
    await waitUntil(() => services.sessionManager.getSession() === null);
  });
});

describe.each(['upload', 'download'])('a photo %s', direction => {
  /** Two concurrent transfers on a 140 kbit/s link. */
  const BYTES_PER_SECOND = 140_000 / 8 / 2;

  /** The transfer reports no progress while it is held, like one that waits in a send buffer. */
  async function startHeldTransfer() {
    const interceptor = createMediaInterceptor();
    const { alice, bob, conversationId } = await (direction === 'upload'
      ? createPair(interceptor.options)
      : createPair({}, interceptor.options));
    const started = Promise.withResolvers();
    const released = Promise.withResolvers();
    interceptor.handleRequest = async (request, forward) => {
      started.resolve(request.signal);
      await released.promise;
      return forward(request);
    };
    const ref = await queuePhotos(alice, conversationId, {
      sources: [await createEcgJpeg({ width: 1024, height: 768 })],
    });
    const signal = await started.promise;
    const { byteCount } = alice.session.media.getPhoto(ref);
    return {
      signal,
      clock: (direction === 'upload' ? alice : bob).platform.clock,
      durationMs: (byteCount / BYTES_PER_SECOND) * SECOND_MS,
      finishTransfer() {
        released.resolve();
        return waitForPhoto(bob, ref);
      },
    };
  }

  test('completes on a 140 kbit/s link', async () => {
    const { signal, clock, durationMs, finishTransfer } =
      await startHeldTransfer();
    expect(durationMs).toBeGreaterThan(1.8 * REQUEST_TIMEOUT_MS);
    clock.advanceTime(durationMs);
    expect(signal.aborted).toBe(false);
    expect(await finishTransfer()).not.toBeNull();
  });

  test('that stalls times out and is retried', async () => {
    const { signal, clock, durationMs, finishTransfer } =
      await startHeldTransfer();
    clock.advanceTime(durationMs + MINUTE_MS);
    expect(signal.aborted).toBe(true);
    expect(await finishTransfer()).not.toBeNull();
  });
});
