import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sendAsLaterRelease } from '../support/sendAsLaterRelease';
import { captureStores } from '../support/storageFaults';
import { createGroup, expect, expectAccessible } from './support';
import { openConversation, test } from './support/conversationSteps';
import { getChatRow } from './support/messagingSteps';

test('accessibility: data of 1.0.0 is migrated behind a progress screen, also across a restart', async ({
  createDevice,
}) => {
  const { snapshots, pin: pinCode } = JSON.parse(
    readFileSync(
      join(__dirname, '../compatibility/fixtures/1.0.0/phones.json'),
      'utf8',
    ),
  );
  const device = await createDevice('migrated');
  await device.setOnline(false);
  // In the load that imports the snapshot, time slices are short and the first yield never ends.
  await device.page.addInitScript(() => {
    if (location.search.includes('snapshotUrl')) {
      const startTimer = window.setTimeout;
      let monotonicTimeMs = 0;
      performance.now = () => (monotonicTimeMs += 2);
      Object.assign(window, {
        setTimeout: (callback: () => void, delayMs: number) =>
          new Error().stack?.includes('yieldToEventLoop')
            ? 0
            : startTimer(callback, delayMs),
      });
    }
  });
  const start = device.loadApp(new URL(device.page.url()), snapshots.alice);
  await expect(device.page.getByTestId('migration-screen')).toContainText(
    /\d+% done/,
  );
  await expectAccessible(device.page);

  await device.page.reload();
  await start;
  await device.enterPinCode(pinCode);
  const conversation = await openConversation(device, 'Bob');
  await expect(conversation.getBody('Queued text')).toBeVisible();
  await expectAccessible(device.page);
});

test('accessibility: an unsupported urgent message has a banner, and an unsupported action marks its message', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId } = await alice.sendText(conversationId, 'Give 50 mg');
  await sendAsLaterRelease(alice, conversationId, {
    kind: 'annotate',
    targetMessageId: messageId,
  });
  await sendAsLaterRelease(alice, conversationId, {
    kind: 'future_kind',
    isUrgent: true,
  });
  const device = await openDevice(bob);
  await expect(device.page.getByTestId('urgent-banner')).toContainText(
    'Update Wardline',
  );
  await expectAccessible(device.page);

  const conversation = await openConversation(device, 'Alice Hart');
  await expect(conversation.getRow('Give 50 mg')).toContainText(
    'Update Wardline',
  );
  await expect(conversation.list).toContainText(
    'Update Wardline to see this message',
  );
  await expectAccessible(device.page);
  await expect(device.getButton(/^Acknowledge/)).toBeHidden();
});

test('accessibility: a conversation that stops at an unknown control event is read-only and asks for an update', async ({
  pair: { alice, bob },
  openDevice,
}) => {
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const device = await openDevice(bob);
  await device.page.routeWebSocket(/\/socket$/, route =>
    route
      .connectToServer()
      .onMessage(message =>
        route.send(
          String(message).replaceAll('promote_member', 'future_action'),
        ),
      ),
  );
  await device.restart();
  await device.enterPinCode();
  await alice.session.groups.promoteMember(groupId, bob.userId);
  await expect(getChatRow(device, 'Ward 7')).toContainText('Update');
  await expectAccessible(device.page);

  const conversation = await openConversation(device, 'Ward 7');
  await expect(device.getVisibleText(/Update Wardline/)).toBeVisible();
  await expect(conversation.field).toBeHidden();
  await expectAccessible(device.page);
});

test('accessibility: a message that a power failure has permanently dropped becomes a notice', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'Heparin 5000 units');
  await bob.syncConversation(conversationId);
  const dropLaterWrites = captureStores(bob.disk, storeId =>
    storeId.startsWith('content'),
  );
  await alice.sendText(conversationId, 'Start insulin');
  await alice.session.submitControlChange(conversationId, () => ({}));
  await bob.syncConversation(conversationId);
  dropLaterWrites();

  const conversation = await openConversation(
    await openDevice(bob),
    'Alice Hart',
  );
  await expect(conversation.list).toContainText('This phone lost power');
  await expectAccessible(conversation.page);
});
