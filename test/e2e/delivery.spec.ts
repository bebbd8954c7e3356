import type { ClientFrame, ControlLogEvent } from '@wardline/protocol';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { startFakeSocketServer } from '../support/fakeSocketServer';
import { createFrameInterceptor } from '../support/frameInterceptor';
import { findEncodedText } from '../support/storageDumps';
import {
  connectDevices,
  createGroup,
  DEV_PIN,
  expect,
  expectAccessible,
  generatePhoneNumber,
} from './support';
import {
  type Chat,
  openChat,
  startChat,
  test,
} from './support/conversationSteps';

const SECRET_TEXT = 'Mrs Okafor in bed 12 has a potassium of 6.4';

/** Sends from Alice's chat to Bob's phone, which shows Chats, through every state on the way to Read. */
async function sendAndRead(aliceChat: Chat, bobPhone: Chat['phone']) {
  await bobPhone.setOnline(false);
  await aliceChat.sendText(SECRET_TEXT);
  await expect(aliceChat.getMark(SECRET_TEXT, 'Sent')).toBeVisible();
  await bobPhone.setOnline(true);
  await expect(aliceChat.getMark(SECRET_TEXT, 'Delivered')).toBeVisible();
  const bobChat = await openChat(bobPhone, 'Alice Hart');
  await expect(bobChat.getBody(SECRET_TEXT)).toBeInViewport();
  await expect(aliceChat.getMark(SECRET_TEXT, 'Read')).toBeVisible();
}

test('acceptance 6: a text is delivered and read, and the real server holds only ciphertext', async ({
  pair,
  openPhone,
  server,
}) => {
  const aliceChat = await startChat(await openPhone(pair.alice), 'Bob Osei');
  const bobPhone = await openPhone(pair.bob);
  const sendFrames: ClientFrame[] = [];
  aliceChat.page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) =>
      sendFrames.push(JSON.parse(String(payload))),
    ),
  );
  await aliceChat.phone.setOnline(false);
  await aliceChat.phone.setOnline(true);

  await sendAndRead(aliceChat, bobPhone);

  const { ciphertext } = sendFrames.find(frame => frame.type === 'send')!;
  const databaseDump = await server.dumpDatabase();
  expect(databaseDump).toContain(
    Buffer.from(ciphertext, 'base64').toString('hex'),
  );
  expect(findEncodedText(databaseDump, SECRET_TEXT)).toEqual([]);
  expect(findEncodedText(server.getLogText(), SECRET_TEXT)).toEqual([]);
  for (const phone of [aliceChat.phone, bobPhone]) {
    const entries = await phone.dumpStorage();
    const storageDump = Buffer.concat(
      entries.flatMap(({ key, value }) => [Buffer.from(key), value]),
    );
    expect(findEncodedText(storageDump, SECRET_TEXT)).toEqual([]);
  }
});

test('acceptance 6: a text is delivered and read, and the fake socket server holds only ciphertext', async ({
  createClinician,
  createPhone,
  server,
}) => {
  async function registerClinician(fullName: string) {
    const interceptor = createFrameInterceptor();
    const device = await createClinician(fullName, {
      overridePlatform: interceptor.overridePlatform,
    });
    return { device, interceptor, snapshot: device.disk.exportSnapshot() };
  }
  const alice = await registerClinician('Alice Hart');
  const bob = await registerClinician('Bob Osei');
  const conversationId = await connectDevices(bob.device, alice.device);
  // Bob's snapshot predates the chat, so his phone gets the members and the key from the fake server.
  alice.snapshot = alice.device.disk.exportSnapshot();

  await using fakeServer = await startFakeSocketServer(
    conversationId,
    [alice, bob].map(({ device, interceptor }) => {
      device.stopApp();
      const events = interceptor.serverFrames
        .flatMap(frame => (frame.type === 'sync_page' ? frame.events : frame))
        .filter((frame): frame is ControlLogEvent => 'control' in frame);
      return {
        userId: device.userId,
        sessionToken: interceptor.clientFrames.find(
          frame => frame.type === 'hello',
        )!.sessionToken,
        controlEvents: [1, 2].map(sequence =>
          events.find(event => event.sequence === sequence)!,
        ),
      };
    }),
  );

  async function openOnFakeServer({ device, snapshot }: typeof alice) {
    const phone = await createPhone(device.userId);
    await phone.page.routeWebSocket(/\/socket$/, async route => {
      const socket = new WebSocket(fakeServer.url);
      socket.on('message', data => route.send(String(data)));
      await once(socket, 'open');
      route.onMessage(message => socket.send(message));
      route.onClose(() => socket.close());
    });
    await phone.loadApp(
      new URL(
        `/device.html?device=${device.userId}&pin=${DEV_PIN}`,
        server.pageUrl,
      ),
      snapshot,
    );
    return phone;
  }
  await sendAndRead(
    await startChat(await openOnFakeServer(alice), 'Bob Osei'),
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
  expect(Object.keys(sendFrame).sort()).toEqual([
    'ciphertext',
    'conversationId',
    'epoch',
    'messageId',
    'quotedMessageId',
    'type',
  ]);
  expect(await server.dumpDatabase()).not.toContain(record.messageId);
});

test('acceptance 9: messages sent offline are queued, survive a restart and go out in order', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const texts = [
    'Stop the heparin',
    'Repeat the APTT',
    'Call me with the result',
  ];
  const phone = await openPhone(alice);
  const chat = await startChat(phone, 'Bob Osei');
  async function expectAllQueued() {
    for (const text of texts) {
      await expect(chat.getMark(text, 'Queued')).toBeInViewport();
    }
  }

  await phone.setOnline(false);
  for (const text of texts) {
    await chat.sendText(text);
  }
  await expectAllQueued();
  await phone.restart();
  await phone.enterPin();
  await openChat(phone, 'Bob Osei');
  await expectAllQueued();
  expect(bob.listTexts(conversationId)).toEqual([]);

  await phone.setOnline(true);
  await expect.poll(() => bob.listTexts(conversationId)).toEqual(texts);
  await expect(chat.getMark(texts[2]!, 'Delivered')).toBeVisible();
  await expect(chat.list.getByRole('img', { name: 'Queued' })).toHaveCount(0);
  expect(await chat.listTexts()).toEqual(texts);
});

test('accessibility: a message fails after three server errors, and can be retried or deleted', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  let isRefusing = true;
  let refusalCount = 0;
  await phone.page.routeWebSocket(/\/socket$/, route => {
    const serverRoute = route.connectToServer();
    route.onMessage(message => {
      const frame: ClientFrame = JSON.parse(String(message));
      if (frame.type !== 'send' || !isRefusing) {
        return serverRoute.send(message);
      }
      refusalCount += 1;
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
  await phone.restart();
  await phone.enterPin();
  const chat = await startChat(phone, 'Bob Osei');

  await chat.sendText('Give 5 mg');
  await chat.sendText('Give 50 mg');
  await expect
    .poll(() => phone.advanceTime(2000).then(() => refusalCount), {
      intervals: [50],
    })
    .toBe(6);
  await expect(chat.getMark('Give 5 mg', 'Failed')).toBeVisible();
  await expect(chat.getMark('Give 50 mg', 'Failed')).toBeInViewport();
  expect(refusalCount).toBe(6);
  await expectAccessible(phone.page);
  isRefusing = false;

  await chat.getBody('Give 50 mg').click();
  await expect(
    phone.getVisibleText('The server didn’t confirm this message'),
  ).toBeVisible();
  await expectAccessible(phone.page);
  await phone.getButton('Delete message').click();
  await expect(chat.getBody('Give 50 mg')).toHaveCount(0);
  await phone.getButton(/Not sent\. Tap to retry/).click();
  await phone.getButton('Try again').click();
  await expect(chat.getMark('Give 5 mg', 'Delivered')).toBeVisible();
  expect(bob.listTexts(conversationId)).toEqual(['Give 5 mg']);
  expect(await chat.listTexts()).toEqual(['Give 5 mg']);
});

test('accessibility: a message to a replaced phone is not delivered, and is sent again after confirmation', async ({
  createClinician,
  openPhone,
}) => {
  const phoneNumber = generatePhoneNumber();
  const alice = await createClinician('Alice Hart');
  const oldBob = await createClinician('Bob Osei', { phone: phoneNumber });
  const conversationId = await connectDevices(alice, oldBob);
  const oldChat = await startChat(await openPhone(oldBob), 'Alice Hart');
  await oldChat.phone.setOnline(false);
  const chat = await startChat(await openPhone(alice), 'Bob Osei');
  await chat.sendText('Bed 4 needs review');
  await expect(chat.getMark('Bed 4 needs review', 'Sent')).toBeVisible();

  const newBob = await createClinician('Bob Osei', { phone: phoneNumber });
  await oldChat.phone.setOnline(true);
  await expect(
    oldChat.phone.getVisibleText('This one is read-only'),
  ).toBeVisible();
  await expect(oldChat.field).toHaveCount(0);
  await chat.phone.getButton('Back').click();
  await expect(chat.phone.getButton(/^Bob Osei/)).toContainText(
    'Not delivered: Bed 4 needs review',
  );
  await openChat(chat.phone, 'Bob Osei');
  await expectAccessible(chat.page);
  await chat.phone.getButton(/^Confirm/).click();
  await chat.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Confirm/ })
    .click();

  await chat.phone.getButton(/Not delivered\. Tap to send again/).click();
  await expectAccessible(chat.page);
  await chat.phone.getButton('Send again').click();
  await expect
    .poll(() => newBob.listTexts(conversationId))
    .toEqual(['Bed 4 needs review']);
  await expect(chat.getMark('Bed 4 needs review', 'Delivered')).toHaveCount(1);
  await expect(
    chat.list.getByText('Not delivered', { exact: true }),
  ).toBeVisible();
});

test('delivery: a group shows counts, and a closed group fails a queued message with the reason', async ({
  pair: { alice, bob },
  createClinician,
  openPhone,
}) => {
  const carol = await createClinician('Carol Diaz');
  const groupId = await createGroup(bob, 'Night team', [alice, carol]);
  const chat = await openChat(await openPhone(alice), 'Night team');
  await expect(chat.list.getByText('Bob Osei created the group')).toBeVisible();

  await chat.sendText('Handover at eight');
  await expect(chat.getRow('Handover at eight')).toContainText(
    'Delivered to 2 of 2',
  );
  carol.readTimeline(groupId);
  await expect(chat.getRow('Handover at eight')).toContainText(
    'Read by 1 of 2',
  );
  await carol.sendText(groupId, 'On my way');
  await expect(chat.getRow('On my way')).toContainText('Carol Diaz');

  await chat.phone.setOnline(false);
  await chat.sendText('Bring the charts');
  await bob.session.groups.closeGroup(groupId);
  await chat.phone.setOnline(true);
  await expect(chat.getRow('Bring the charts')).toContainText(
    'Not sent: this chat is closed',
  );
  await expect(
    chat.phone.getVisibleText('This group is closed', { exact: true }),
  ).toBeVisible();
  await expect(chat.field).toHaveCount(0);
  await chat.openMenu('On my way');
  await expect(chat.menu.getByRole('button', { name: 'Copy' })).toBeVisible();
  await expect(chat.menu.getByRole('button', { name: 'Reply' })).toHaveCount(0);
});
