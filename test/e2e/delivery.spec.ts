import { once } from 'node:events';
import type { ClientFrame, ControlLogEvent } from '@wardline/protocol';
import { WebSocket } from 'ws';
import { startFakeSocketServer } from '../support/fakeSocketServer';
import { createFrameInterceptor } from '../support/frameInterceptor';
import { findEncodedText } from '../support/storageDumps';
import {
  connectDevices,
  createGroup,
  DEV_PIN_CODE,
  expect,
  expectAccessible,
  generatePhoneNumber,
} from './support';
import {
  type ConversationPage,
  openConversation,
  startConversation,
  test,
} from './support/conversationSteps';

const SECRET_TEXT = 'Mrs Okafor in bed 12 has a potassium of 6.4';

/** Sends from Alice's conversation to Bob's device, which shows Chats, through every state on the way to Read. */
async function sendAndRead(
  aliceConversation: ConversationPage,
  bobDevice: ConversationPage['device'],
) {
  await bobDevice.setOnline(false);
  await aliceConversation.sendText(SECRET_TEXT);
  await expect(aliceConversation.getMark(SECRET_TEXT, 'Sent')).toBeVisible();
  await bobDevice.setOnline(true);
  await expect(
    aliceConversation.getMark(SECRET_TEXT, 'Delivered'),
  ).toBeVisible();
  const bobConversation = await openConversation(bobDevice, 'Alice Hart');
  await expect(bobConversation.getBody(SECRET_TEXT)).toBeInViewport();
  await expect(aliceConversation.getMark(SECRET_TEXT, 'Read')).toBeVisible();
}

test('acceptance 6: a text is delivered and read, and the real server holds only ciphertext', async ({
  pair,
  openDevice,
  server,
}) => {
  const aliceConversation = await startConversation(
    await openDevice(pair.alice),
    'Bob Osei',
  );
  const bobDevice = await openDevice(pair.bob);
  const sendFrames: ClientFrame[] = [];
  aliceConversation.page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) =>
      sendFrames.push(JSON.parse(String(payload))),
    ),
  );
  await aliceConversation.device.setOnline(false);
  await aliceConversation.device.setOnline(true);

  await sendAndRead(aliceConversation, bobDevice);

  const { ciphertext } = sendFrames.find(frame => frame.type === 'send')!;
  const databaseDump = await server.dumpDatabase();
  expect(databaseDump).toContain(
    Buffer.from(ciphertext, 'base64').toString('hex'),
  );
  expect(findEncodedText(databaseDump, SECRET_TEXT)).toEqual([]);
  expect(findEncodedText(server.getLogText(), SECRET_TEXT)).toEqual([]);
  for (const device of [aliceConversation.device, bobDevice]) {
    const entries = await device.dumpStorage();
    const storageDump = Buffer.concat(
      entries.flatMap(({ key, value }) => [Buffer.from(key), value]),
    );
    expect(findEncodedText(storageDump, SECRET_TEXT)).toEqual([]);
  }
});

test('acceptance 6: a text is delivered and read, and the fake socket server holds only ciphertext', async ({
  createClinician,
  createDevice,
  server,
}) => {
  async function registerClinician(fullName: string) {
    const interceptor = createFrameInterceptor();
    const headlessDevice = await createClinician(fullName, {
      overridePlatform: interceptor.overridePlatform,
    });
    return {
      headlessDevice,
      interceptor,
      snapshot: headlessDevice.disk.exportSnapshot(),
    };
  }
  const alice = await registerClinician('Alice Hart');
  const bob = await registerClinician('Bob Osei');
  const conversationId = await connectDevices(
    bob.headlessDevice,
    alice.headlessDevice,
  );
  // Bob's snapshot predates the conversation, so his device gets the members and the key from the fake server.
  alice.snapshot = alice.headlessDevice.disk.exportSnapshot();

  await using fakeServer = await startFakeSocketServer(
    conversationId,
    [alice, bob].map(({ headlessDevice, interceptor }) => {
      headlessDevice.stopApp();
      const events = interceptor.serverFrames
        .flatMap(frame => (frame.type === 'sync_page' ? frame.events : frame))
        .filter((frame): frame is ControlLogEvent => 'control' in frame);
      return {
        userId: headlessDevice.userId,
        sessionToken: interceptor.clientFrames.find(
          frame => frame.type === 'hello',
        )!.sessionToken,
        controlEvents: [1, 2].map(sequence =>
          events.find(event => event.sequence === sequence)!,
        ),
      };
    }),
  );

  async function openOnFakeServer({ headlessDevice, snapshot }: typeof alice) {
    const device = await createDevice(headlessDevice.userId);
    await device.page.routeWebSocket(/\/socket$/, async route => {
      const socket = new WebSocket(fakeServer.url);
      socket.on('message', data => route.send(String(data)));
      await once(socket, 'open');
      route.onMessage(message => socket.send(message));
      route.onClose(() => socket.close());
    });
    await device.loadApp(
      new URL(
        `/device.html?device=${headlessDevice.userId}&pin=${DEV_PIN_CODE}`,
        server.pageUrl,
      ),
      snapshot,
    );
    return device;
  }
  await sendAndRead(
    await startConversation(await openOnFakeServer(alice), 'Bob Osei'),
    await openOnFakeServer(bob),
  );

  expect(fakeServer.messageRecords).toHaveLength(1);
  const record = fakeServer.messageRecords[0]!;
  expect(
    findEncodedText(Buffer.from(record.ciphertext, 'base64'), SECRET_TEXT),
  ).toEqual([]);
  expect(
    findEncodedText(fakeServer.receivedFrames.join(), SECRET_TEXT),
  ).toEqual([]);
  const sendFrame = fakeServer.receivedFrames
    .map(text => JSON.parse(text))
    .find(frame => frame.type === 'send');
  expect(sendFrame.alert).toEqual({ level: 'normal' });
  expect(Object.keys(sendFrame).sort()).toEqual([
    'alert',
    'ciphertext',
    'conversationId',
    'epoch',
    'messageId',
    'quotedMessageId',
    'type',
  ]);
  expect(await server.dumpDatabase()).not.toContain(record.messageId);
});

test('acceptance 9: messages sent offline are queued, survive a restart and are sent in order', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const texts = [
    'Stop the heparin',
    'Repeat the APTT',
    'Call me with the result',
  ];
  const device = await openDevice(alice);
  const conversation = await startConversation(device, 'Bob Osei');
  async function expectAllQueued() {
    for (const text of texts) {
      await expect(conversation.getMark(text, 'Queued')).toBeInViewport();
    }
  }

  await device.setOnline(false);
  for (const text of texts) {
    await conversation.sendText(text);
  }
  await expectAllQueued();
  await device.restart();
  await device.enterPinCode();
  await openConversation(device, 'Bob Osei');
  await expectAllQueued();
  expect(bob.listTexts(conversationId)).toEqual([]);

  await device.setOnline(true);
  await expect.poll(() => bob.listTexts(conversationId)).toEqual(texts);
  await expect(conversation.getMark(texts[2]!, 'Delivered')).toBeVisible();
  await expect(
    conversation.list.getByRole('img', { name: 'Queued' }),
  ).toHaveCount(0);
  expect(await conversation.listTexts()).toEqual(texts);
});

test('accessibility: a message fails after three server errors, and can be retried or deleted', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  let isRejecting = true;
  let rejectionCount = 0;
  await device.page.routeWebSocket(/\/socket$/, route => {
    const serverRoute = route.connectToServer();
    route.onMessage(message => {
      const frame: ClientFrame = JSON.parse(String(message));
      if (frame.type !== 'send' || !isRejecting) {
        return serverRoute.send(message);
      }
      rejectionCount += 1;
      route.send(
        JSON.stringify({
          type: 'error',
          requestId: frame.messageId,
          code: 'internal_error',
          message: 'injected failure',
        }),
      );
    });
  });
  await device.restart();
  await device.enterPinCode();
  const conversation = await startConversation(device, 'Bob Osei');

  await conversation.sendText('Give 5 mg');
  await conversation.sendText('Give 50 mg');
  await expect
    .poll(() => device.advanceTime(2000).then(() => rejectionCount), {
      intervals: [50],
    })
    .toBe(6);
  await expect(conversation.getMark('Give 5 mg', 'Failed')).toBeVisible();
  await expect(conversation.getMark('Give 50 mg', 'Failed')).toBeInViewport();
  expect(rejectionCount).toBe(6);
  await expectAccessible(device.page);
  isRejecting = false;

  await conversation.getBody('Give 50 mg').click();
  await expect(
    device.getVisibleText('The server didn’t confirm this message'),
  ).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton('Delete message').click();
  await expect(conversation.getBody('Give 50 mg')).toHaveCount(0);
  await device.getButton(/Not sent\. Tap to retry/).click();
  await device.getButton('Try again').click();
  await expect(conversation.getMark('Give 5 mg', 'Delivered')).toBeVisible();
  expect(bob.listTexts(conversationId)).toEqual(['Give 5 mg']);
  expect(await conversation.listTexts()).toEqual(['Give 5 mg']);
});

test('accessibility: a message to a replaced device is not delivered, and is sent again after confirmation', async ({
  createClinician,
  openDevice,
}) => {
  const phoneNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  const oldBob = await createClinician('Bob Osei', { phone: phoneNumber });
  const conversationId = await connectDevices(alice, oldBob);
  const oldConversation = await startConversation(
    await openDevice(oldBob),
    'Alice Hart',
  );
  await oldConversation.device.setOnline(false);
  const conversation = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await conversation.sendText('Bed 4 needs review');
  await expect(
    conversation.getMark('Bed 4 needs review', 'Sent'),
  ).toBeVisible();

  const newBob = await createClinician('Bob Osei', { phone: phoneNumber });
  await oldConversation.device.setOnline(true);
  await expect(
    oldConversation.device.getVisibleText('This one is read-only'),
  ).toBeVisible();
  await expect(oldConversation.field).toHaveCount(0);
  await conversation.device.getButton('Back').click();
  await expect(conversation.device.getButton(/^Bob Osei/)).toContainText(
    'Not delivered: Bed 4 needs review',
  );
  await openConversation(conversation.device, 'Bob Osei');
  await expectAccessible(conversation.page);
  await conversation.device.getButton(/^Confirm/).click();
  await conversation.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Confirm/ })
    .click();

  await conversation.device
    .getButton(/Not delivered\. Tap to send again/)
    .click();
  await expectAccessible(conversation.page);
  await conversation.device.getButton('Send again').click();
  await expect
    .poll(() => newBob.listTexts(conversationId))
    .toEqual(['Bed 4 needs review']);
  await expect(
    conversation.getMark('Bed 4 needs review', 'Delivered'),
  ).toHaveCount(1);
  await expect(
    conversation.list.getByText('Not delivered', { exact: true }),
  ).toBeVisible();
});

test('delivery: a group shows counts, and a closed group fails a queued message with the reason', async ({
  pair: { alice, bob },
  createClinician,
  openDevice,
}) => {
  const carol = await createClinician('Carol Diaz');
  const groupId = await createGroup(bob, 'Night team', [alice, carol]);
  const conversation = await openConversation(
    await openDevice(alice),
    'Night team',
  );
  await expect(
    conversation.list.getByText('Bob Osei created the group'),
  ).toBeVisible();

  await conversation.sendText('Handover at eight');
  await expect(conversation.getRow('Handover at eight')).toContainText(
    'Delivered to 2 of 2',
  );
  carol.readTimeline(groupId);
  await expect(conversation.getRow('Handover at eight')).toContainText(
    'Read by 1 of 2',
  );
  await carol.sendText(groupId, 'On my way');
  await expect(conversation.getRow('On my way')).toContainText('Carol Diaz');

  await conversation.device.setOnline(false);
  await conversation.sendText('Bring the charts');
  await bob.session.groups.closeGroup(groupId);
  await conversation.device.setOnline(true);
  await expect(conversation.getRow('Bring the charts')).toContainText(
    'Not sent: this chat is closed',
  );
  await expect(
    conversation.device.getVisibleText('This group is closed', { exact: true }),
  ).toBeVisible();
  await expect(conversation.field).toHaveCount(0);
  await conversation.openMenu('On my way');
  await expect(
    conversation.menu.getByRole('button', { name: 'Copy' }),
  ).toBeVisible();
  await expect(
    conversation.menu.getByRole('button', { name: 'Reply' }),
  ).toHaveCount(0);
});
