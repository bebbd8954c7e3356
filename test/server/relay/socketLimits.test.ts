import { randomUUID } from 'node:crypto';
import {
  MAX_CIPHERTEXT_BYTES,
  MAX_CLIENT_FRAME_BYTES,
} from '@wardline/protocol';
import { createApiSession } from '../../support/apiAccount';
import { generateBase64, readLog } from '../../support/rawConversation';
import { RawSocket } from '../../support/rawSocket';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import {
  connectSocket,
  createConversation,
  expectRejection,
  getSequences,
  insertAccounts,
  listIntegers,
  lockConversation,
} from './support';

async function expectClosedWith(socket, expectedError) {
  await socket.waitForClose();
  expect(socket.frames.at(-1)).toMatchObject({
    type: 'error',
    ...expectedError,
  });
}

function createLimitMatcher(limitName) {
  return {
    code: 'rate_limited',
    message: expect.stringContaining(limitName),
    retryAfterMs: expect.any(Number),
  };
}

describe('default limits', () => {
  const server = setUpTestServer();

  test.each([
    ['unauthenticated', { type: 'ping' }],
    [
      'unauthenticated',
      { type: 'hello', protocolVersion: 1, sessionToken: 'unknown' },
    ],
    [
      'unsupported_version',
      { type: 'hello', protocolVersion: 2, sessionToken: '' },
    ],
    ['invalid_request', { type: 'hello' }],
  ])('the first frame is rejected with %s: %j', async (code, frame) => {
    const socket = await RawSocket.open(server.url);
    socket.sendFrame(frame);
    await expectClosedWith(socket, { code });
  });

  test('an anonymous socket cannot make the server buffer a large frame', async () => {
    const socket = await RawSocket.open(server.url);
    socket.webSocket.send('x'.repeat(10_000), { fin: false });
    await expectClosedWith(socket, { code: 'payload_too_large' });
  });

  test('a session without an identity key is rejected', async () => {
    await expectRejection(
      connectSocket(server, await createApiSession(server)),
      'registration_incomplete',
    );
  });

  test('a malformed frame is rejected with its field and requestId, and the socket stays usable', async () => {
    const {
      conversation,
      conversationId,
      members: [{ socket }],
    } = await createConversation(2, server);
    const requestId = randomUUID();
    const send = {
      type: 'send',
      ...conversation.target,
      messageId: requestId,
      ciphertext: 'AAAA',
    };
    const cases = [
      [null, { field: 'body' }],
      [{ type: 'unknown' }, { field: 'type' }],
      [
        { ...send, ciphertext: 'A A=' },
        { field: 'ciphertext', requestId },
      ],
      [
        { ...send, ciphertext: 'A===' },
        { field: 'ciphertext', requestId },
      ],
      [
        { ...send, epoch: 2 ** 31 },
        { field: 'epoch', requestId },
      ],
      [{ ...send, messageId: 'x' }, { field: 'messageId' }],
      [
        { type: 'sync', conversationId, requestId, cursor: { sequence: -1 } },
        { field: 'cursor.sequence', requestId },
      ],
      [
        { type: 'ack', conversationId, sequence: 2, excludedRanges: [[2, 1]] },
        { field: 'excludedRanges' },
      ],
      [
        { ...send, ciphertext: 'A'.repeat(MAX_CLIENT_FRAME_BYTES) },
        { code: 'payload_too_large', requestId },
      ],
      [
        { type: 'hello', protocolVersion: 1, sessionToken: '' },
        { code: 'invalid_state' },
      ],
    ];
    cases.forEach(([frame]) => socket.sendFrame(frame));
    socket.sendFrame({ type: 'ping' });
    await socket.waitForFrame('pong');

    expect(socket.getFrames('error')).toMatchObject(
      cases.map(([, expected]) => ({ code: 'invalid_request', ...expected })),
    );
    socket.webSocket.send('x'.repeat(3 * MAX_CLIENT_FRAME_BYTES));
    expect(await socket.waitForClose()).toBe(1009);
  });

  test("a socket beyond the account's limit replaces the oldest", async () => {
    const {
      members: [account],
    } = await createConversation(2, server);
    for (
      let index = 0;
      index < server.context.config.limits.maxSocketsPerAccount;
      index++
    ) {
      await connectSocket(server, account);
    }
    await expectClosedWith(
      account.socket,
      createLimitMatcher('maxSocketsPerAccount'),
    );
  });

  test('a slow reader is disconnected, and many concurrent syncs then catch it up', async () => {
    const {
      conversation,
      conversationId,
      members: [sender, reader],
    } = await createConversation(2, server);
    const fields = {
      ...conversation.target,
      ciphertext: generateBase64(MAX_CIPHERTEXT_BYTES),
    };
    reader.socket.webSocket.pause();
    let lastSequence = 0;
    while (server.relay.counters.slowReaderCount === 0) {
      lastSequence = (await sender.socket.sendMessage(fields)).sequence;
      expect(lastSequence).toBeLessThan(400);
    }
    reader.socket.webSocket.resume();
    expect(await reader.socket.waitForClose()).toBe(1006);

    const socket = await connectSocket(server, reader);
    const log = await readLog(socket, conversationId);
    expect(getSequences(log)).toEqual(listIntegers(1, lastSequence));
    await Promise.all(
      log.map(({ sequence, eventId }) =>
        socket.requestSync(conversationId, { sequence, eventId }),
      ),
    );
    expect(server.relay.counters.slowReaderCount).toBe(1);
  });

  test('sends that wait for the database are limited in size', async () => {
    const {
      conversation,
      conversationId,
      members: [{ socket }],
    } = await createConversation(2, server);
    const fields = {
      ...conversation.target,
      ciphertext: generateBase64(MAX_CIPHERTEXT_BYTES),
    };
    const lock = await lockConversation(server, conversationId);
    const results = Promise.allSettled(
      listIntegers(0, 10).map(() => socket.sendMessage(fields)),
    );
    expect(await socket.waitForFrame('error')).toMatchObject(
      createLimitMatcher('maxPendingFrameBytes'),
    );
    await lock.release();
    await results;

    expect(await socket.sendMessage(fields)).toMatchObject({ type: 'message' });
  });
});

describe('rates', () => {
  const server = setUpTestServer({
    limits: { sendsPerSecond: 3, framesPerSecond: 100 },
  });

  test('sends beyond the rate are rejected, and accepted again later', async () => {
    const {
      conversation,
      members: [{ socket }],
    } = await createConversation(2, server);
    const results = await Promise.allSettled(
      listIntegers(0, 20).map(() => socket.sendMessage(conversation.target)),
    );

    expect(results.slice(0, 3).map(result => result.value.sequence)).toEqual([
      3, 4, 5,
    ]);
    expect(socket.getFrames('error')[0]).toMatchObject(
      createLimitMatcher('sendsPerSecond'),
    );
    await waitUntil(() =>
      socket.sendMessage(conversation.target).catch(() => false),
    );
  });

  test('frames beyond the rate are rejected', async () => {
    const {
      members: [{ socket }],
    } = await createConversation(2, server);
    listIntegers(0, 500).forEach(() => socket.sendFrame({ type: 'ping' }));
    expect(await socket.waitForFrame('error')).toMatchObject(
      createLimitMatcher('framesPerSecond'),
    );
  });
});

describe('unauthenticated socket count', () => {
  const server = setUpTestServer({ limits: { maxUnauthenticatedSockets: 1 } });

  test('is limited, and excludes authenticated sockets', async () => {
    await connectSocket(server, (await insertAccounts(server, 1))[0]);
    const acceptedSocket = await RawSocket.open(server.url);
    await expectClosedWith(
      await RawSocket.open(server.url),
      createLimitMatcher('maxUnauthenticatedSockets'),
    );
    expect(acceptedSocket.frames).toEqual([]);
  });
});

describe('hello timeout', () => {
  const server = setUpTestServer({ limits: { helloTimeoutMs: 20 } });

  test('closes a silent socket', async () => {
    await expectClosedWith(await RawSocket.open(server.url), {
      code: 'request_timeout',
    });
  });
});

describe('heartbeat', () => {
  const server = setUpTestServer({ limits: { socketHeartbeatIntervalMs: 50 } });

  test('drops a socket that stops responding', async () => {
    const socket = await RawSocket.open(server.url, { autoPong: false });

    expect(await socket.waitForClose()).toBe(1006);
    expect(server.relay.counters.deadConnectionCount).toBe(1);
    await waitUntil(() => server.relay.counters.connectionCount === 0);
  });
});
