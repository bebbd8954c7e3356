import { DAY_MS, REQUEST_TIMEOUT_MS } from '@wardline/protocol';
import { HEARTBEAT_INTERVAL_MS } from '../../src/services/infrastructure/socket/socketClient';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { createFrameInterceptor } from '../support/frameInterceptor';
import {
  dumpDecryptedRecords,
  dumpRawStorage,
  findEncodedText,
} from '../support/storageDumps';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const { createPair, getServer } = setUpTestDevices();

test('a message becomes sent, delivered and read', async () => {
  const { alice, bob, conversationId } = await createPair();
  bob.setOnline(false);
  const message = await alice.sendText(conversationId, 'Potassium is 6.1');
  expect(alice.session.delivery.getDeliveryStatus(message).state).toBe('sent');

  bob.setOnline(true);
  await alice.waitForDeliveryState(message, 'delivered');
  expect(bob.listTexts(conversationId)).toEqual(['Potassium is 6.1']);
  expect(bob.session.chatList.getChatSummary(conversationId).unreadCount).toBe(
    1,
  );

  bob.readTimeline(conversationId);
  await alice.waitForDeliveryState(message, 'read');
  expect(bob.session.chatList.getChatSummary(conversationId).unreadCount).toBe(
    0,
  );
});

test('a skipped message stays delivered while a later one is read', async () => {
  const { alice, bob, conversationId } = await createPair();
  const skipped = await alice.sendText(conversationId, 'skipped');
  const displayed = await alice.sendText(conversationId, 'displayed');
  await bob.waitForMessage(conversationId, displayed.messageId);
  bob.session.receipts.markDisplayed(getMainTimeline(conversationId), [1]);
  await alice.waitForDeliveryState(displayed, 'read');
  expect(alice.session.delivery.getDeliveryStatus(skipped).state).toBe(
    'delivered',
  );

  bob.session.receipts.markDisplayed(getMainTimeline(conversationId), [0]);
  await alice.waitForDeliveryState(skipped, 'read');
});

test('receipts given while the sender was offline arrive on reconnection', async () => {
  const { alice, bob, conversationId } = await createPair();
  bob.setOnline(false);
  const message = await alice.sendText(conversationId, 'Bed 4 needs review');
  alice.setOnline(false);
  bob.setOnline(true);
  await bob.waitForMessage(conversationId, message.messageId);
  bob.readTimeline(conversationId);
  await bob.syncConversation(conversationId);

  alice.setOnline(true);
  await alice.waitForDeliveryState(message, 'read');
});

test('no store or log holds message text in any encoding', async () => {
  const { alice, bob, conversationId } = await createPair();
  const text = 'Mrs Okonkwo-Reyes has a suspected embolism';
  const message = await alice.sendText(conversationId, text);
  await bob.waitForMessage(conversationId, message.messageId);
  await bob.sendText(conversationId, 'Agreed', {
    quote: { messageId: message.messageId, revision: 0 },
  });
  alice.setOnline(false);
  alice.queueText(conversationId, text);
  alice.session.drafts.updateDraft(getMainTimeline(conversationId), { text });

  const dumps = [
    await getServer().dumpDatabase(),
    getServer().getLogText(),
    dumpRawStorage(alice.disk.exportSnapshot()),
    dumpRawStorage(bob.disk.exportSnapshot()),
  ];
  expect(dumps.flatMap(dump => findEncodedText(dump, text))).toEqual([]);
  expect(dumps[0]).toContain(message.messageId);
  expect(
    findEncodedText(
      await dumpDecryptedRecords(bob.disk.exportSnapshot()),
      text,
    ),
  ).toEqual([text]);
});

test('a clock that is one day behind changes neither order nor preview', async () => {
  const { alice, bob, conversationId } = await createPair();
  bob.platform.clock.shiftWallTime(-DAY_MS);
  const texts = ['a1', 'b1', 'a2', 'b2'];
  for (const text of texts) {
    await (text.startsWith('a') ? alice : bob).sendText(conversationId, text);
  }
  for (const device of [alice, bob]) {
    await device.syncConversation(conversationId);
    expect(device.listTexts(conversationId)).toEqual(texts);
    expect(
      device.session.chatList.getChatSummary(conversationId).lastEntry.content
        .text,
    ).toBe('b2');
  }
});

test('three lost confirmations and a retry give one event and one bubble', async () => {
  const interceptor = createFrameInterceptor();
  const { alice, bob, conversationId } = await createPair({
    overridePlatform: interceptor.overridePlatform,
  });
  const countFrames = (frames, ...types) =>
    frames.filter(frame => types.includes(frame.type)).length;
  interceptor.mapServerFrame = frame =>
    frame.type === 'message' || frame.type === 'already_sent' ? null : frame;

  alice.queueText(conversationId, 'Give 5 mg');
  const [message] = alice.listMessages(conversationId);
  for (let attemptCount = 1; attemptCount <= 3; attemptCount++) {
    await waitUntil(
      () =>
        countFrames(interceptor.serverFrames, 'message', 'already_sent') >=
          attemptCount &&
        countFrames(interceptor.serverFrames, 'pong') ===
          countFrames(interceptor.clientFrames, 'ping'),
    );
    expect(alice.session.delivery.getDeliveryStatus(message).state).toBe(
      'queued',
    );
    alice.platform.clock.advanceTime(REQUEST_TIMEOUT_MS);
  }
  await alice.waitForDeliveryState(message, 'failed');

  interceptor.mapServerFrame = frame => frame;
  alice.session.composer.retryMessage(message);
  await alice.waitForDeliveryState(message, 'delivered');
  expect(alice.listTexts(conversationId)).toEqual(['Give 5 mg']);
  expect(bob.listTexts(conversationId)).toEqual(['Give 5 mg']);
  expect(
    (await getServer().dumpDatabase()).split(message.messageId),
  ).toHaveLength(2);
});

test('a stalled socket times out, and each missed message appears once', async () => {
  const interceptor = createFrameInterceptor();
  const { alice, bob, conversationId } = await createPair(
    {},
    { overridePlatform: interceptor.overridePlatform },
  );
  interceptor.mapServerFrame = () => null;
  await alice.sendText(conversationId, 'first');
  const last = await alice.sendText(conversationId, 'second');
  expect(bob.listTexts(conversationId)).toEqual([]);

  bob.platform.clock.advanceTime(HEARTBEAT_INTERVAL_MS);
  bob.platform.clock.advanceTime(REQUEST_TIMEOUT_MS);
  expect(bob.session.socket.getStatus()).toBe('connecting');
  interceptor.mapServerFrame = frame => frame;
  await bob.waitForMessage(conversationId, last.messageId);
  expect(bob.listTexts(conversationId)).toEqual(['first', 'second']);
});

test('a rejection on an open socket reconnects, and queued messages are sent', async () => {
  const interceptor = createFrameInterceptor();
  const { alice, bob, conversationId } = await createPair({
    overridePlatform: interceptor.overridePlatform,
  });
  interceptor.injectServerFrame({
    type: 'error',
    code: 'unauthenticated',
    message: 'frame precedes hello and ready',
  });
  const messageId = alice.queueText(conversationId, 'Give 5 mg');
  interceptor.injectServerFrame({ type: 'pong', serverTime: Date.now() });
  expect(alice.session.socket.isConnected()).toBe(false);

  await bob.waitForMessage(conversationId, messageId);
  expect(bob.listTexts(conversationId)).toEqual(['Give 5 mg']);
});

test('repeated probes do not postpone the timeout of a stalled socket', async () => {
  const interceptor = createFrameInterceptor();
  const { alice } = await createPair({
    overridePlatform: interceptor.overridePlatform,
  });
  interceptor.mapServerFrame = () => null;
  for (let probeCount = 0; probeCount < 2; probeCount++) {
    alice.session.socket.checkConnection();
    alice.platform.clock.advanceTime(REQUEST_TIMEOUT_MS / 2);
  }
  expect(alice.session.socket.getStatus()).toBe('connecting');
});

test('a sync without a response replaces a socket that still responds to pings', async () => {
  const interceptor = createFrameInterceptor();
  const { alice, conversationId } = await createPair({
    overridePlatform: interceptor.overridePlatform,
  });
  await alice.syncConversation(conversationId);
  const isSync = frame => frame.type === 'sync';
  interceptor.clientFrames.length = 0;
  interceptor.mapClientFrame = frame => (isSync(frame) ? null : frame);
  const sync = alice.session.logSync.syncConversation(conversationId);
  await waitUntil(() => interceptor.clientFrames.some(isSync));

  alice.platform.clock.advanceTime(REQUEST_TIMEOUT_MS);
  await expect(sync).rejects.toMatchObject({ name: 'NetworkError' });
  expect(alice.session.socket.getStatus()).toBe('connecting');
});

test('messages queued before a restart are sent in order', async () => {
  const { alice, bob, conversationId } = await createPair();
  const texts = ['one', 'two', 'three'];
  alice.setOnline(false);
  const messageIds = texts.map(text => alice.queueText(conversationId, text));
  await alice.restartApp();
  expect(
    alice
      .listMessages(conversationId)
      .map(message => alice.session.delivery.getDeliveryStatus(message).state),
  ).toEqual(['queued', 'queued', 'queued']);

  alice.setOnline(true);
  await bob.waitForMessage(conversationId, messageIds[2]);
  expect(bob.listTexts(conversationId)).toEqual(texts);
});

test('a full disk never advances the cursor or acknowledges', async () => {
  const { alice, bob, conversationId } = await createPair();
  await bob.syncConversation(conversationId);
  bob.disk.setWriteHook(() => {
    throw new Error('disk full');
  });
  const message = await alice.sendText(conversationId, 'must not be lost');
  await expect(
    bob.session.logSync.syncConversation(conversationId),
  ).rejects.toThrow('disk full');
  expect(bob.listTexts(conversationId)).toEqual([]);
  expect(alice.session.delivery.getDeliveryStatus(message).state).toBe('sent');

  bob.disk.setWriteHook(null);
  await alice.waitForDeliveryState(message, 'delivered');
  await bob.restartApp();
  expect(bob.listTexts(conversationId)).toEqual(['must not be lost']);
});
