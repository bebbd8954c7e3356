import { HOUR_MS, MAX_CIPHERTEXT_BYTES } from '@wardline/protocol';
import { defineSignalBusTests } from '../server/relay/signalBusSuite';
import {
  createConversation,
  getSequences,
  listIntegers,
  lockConversation,
  waitForMessages,
  waitForWatermark,
} from '../server/relay/support';
import { startNatsServer } from '../support/natsServer';
import { generateBase64 } from '../support/rawConversation';
import { startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

describe('two processes', () => {
  defineSignalBusTests(async resources => ({
    natsUrl: (await startNatsServer(resources)).url,
  }));
});

describe('with credentials, and without the check for missed signals', () => {
  const resources = new AsyncDisposableStack();
  let nats;
  let server;
  let peer;

  beforeAll(async () => {
    nats = await startNatsServer(resources, ['--user=ward', '--pass=p@ss']);
    server = await startTestServer({
      natsUrl: nats.url.replace('//', '//ward:p%40ss@'),
      limits: { signalCheckIntervalMs: HOUR_MS },
    });
    resources.defer(server.close);
    peer = await server.startPeer();
  });
  afterAll(() => resources.disposeAsync());

  const getStatus = async ({ url }, path) => (await fetch(url + path)).status;
  const waitForSignalHealth = (servers, status) =>
    Promise.all(
      servers.map(instance =>
        waitUntil(
          async () => (await getStatus(instance, '/health/signals')) === status,
        ),
      ),
    );

  /** Subscriptions take effect asynchronously, so this sends in both directions until a message arrives. */
  async function waitForSubscriptions(conversation, members) {
    for (const [sender, recipient] of [members, members.toReversed()]) {
      const first = await sender.socket.sendMessage(conversation.target);
      let last = first;
      const hasArrived = event =>
        recipient.socket
          .getFrames('message')
          .some(frame => frame.sequence >= event.sequence);
      while (!hasArrived(first)) {
        last = await sender.socket.sendMessage(conversation.target);
      }
      await recipient.socket.waitUntil(() => hasArrived(last));
    }
  }

  test('a message and a receipt cross processes without a read of the log or the watermarks', async () => {
    const { conversation, conversationId, members } = await createConversation(
      2,
      server,
      peer,
    );
    const [alice, bob] = members;
    await waitForSubscriptions(conversation, members);
    const spies = [server, peer].map(({ context }) =>
      jest.spyOn(context.database.getExecutor(), 'executeQuery'),
    );

    const event = await alice.socket.sendMessage(conversation.target);
    const { sequence } = event;
    expect(
      await bob.socket.waitForFrame(
        'message',
        frame => frame.sequence === sequence,
      ),
    ).toEqual(event);
    bob.socket.sendFrame({ type: 'read', conversationId, sequence });
    await waitForWatermark(alice.socket, 'read', bob, sequence);
    const countReads = () =>
      spies
        .flatMap(spy => spy.mock.calls)
        .filter(
          ([query]) =>
            /from messages|watermarks/.test(query.sql) &&
            JSON.stringify(query.parameters).includes(conversationId),
        ).length;
    expect(countReads()).toBe(0);

    await bob.socket.requestSync(conversationId);
    expect(countReads()).toBeGreaterThan(0);
  });

  test("a batch above NATS's max_payload is delivered in order", async () => {
    const { conversation, conversationId, members } = await createConversation(
      2,
      server,
      peer,
    );
    const [alice, bob] = members;
    await waitForSubscriptions(conversation, members);
    bob.socket.frames.length = 0;
    const ciphertext = generateBase64(MAX_CIPHERTEXT_BYTES);
    const sendCount = Math.ceil(1_200_000 / ciphertext.length);
    const lock = await lockConversation(server, conversationId);
    const firstSend = alice.socket.sendMessage(conversation.target);
    await lock.waitForWaiters(1);
    const sends = listIntegers(0, sendCount).map(() =>
      alice.socket.sendMessage({ ...conversation.target, ciphertext }),
    );
    alice.socket.sendFrame({ type: 'ping' });
    await alice.socket.waitForFrame('pong');
    await lock.release();

    const [{ sequence }] = await Promise.all([firstSend, ...sends]);
    expect(
      getSequences(await waitForMessages(bob.socket, sendCount + 1)),
    ).toEqual(listIntegers(sequence, sendCount + 1));
  });

  test('during an outage, processes stay ready, start, deliver through PostgreSQL and report it', async () => {
    const { conversation, members } = await createConversation(2, server, peer);
    await nats.kill();
    const latePeer = await server.startPeer();
    await waitForSignalHealth([server, peer, latePeer], 503);

    expect(await getStatus(server, '/ready')).toBe(200);
    const event = await members[0].socket.sendMessage(conversation.target);
    expect(await members[1].socket.waitForFrame('message')).toEqual(event);

    await nats.start();
    await waitForSignalHealth([server, peer, latePeer], 200);
    await waitForSubscriptions(conversation, members);
    expect(server.getLogText()).toContain('NATS is unavailable');
    expect(server.getLogText()).not.toMatch(/p@ss|p%40ss/);
  });

  test('a process does not start with credentials that NATS rejects', async () => {
    await expect(
      startTestServer({ natsUrl: nats.url.replace('//', '//ward:other@') }),
    ).rejects.toThrow(/^NATS_URL is not usable: .*Authorization Violation/);
  });

  test('a tls:// URL never connects without TLS', async () => {
    const tlsServer = await startTestServer({
      natsUrl: nats.url.replace('nats://', 'tls://ward:p%40ss@'),
    });
    resources.defer(tlsServer.close);
    expect(await getStatus(tlsServer, '/health/signals')).toBe(503);
    expect(tlsServer.getLogText()).toMatch(/tls.*NATS is unavailable/);
  });
});
