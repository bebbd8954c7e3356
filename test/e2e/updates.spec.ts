import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sendAsLaterRelease } from '../support/sendAsLaterRelease';
import { captureStores } from '../support/storageFaults';
import { createGroup, expect, expectAccessible } from './support';
import { openChat, test } from './support/conversationSteps';
import { getChatRow } from './support/messagingSteps';

test('accessibility: data of 1.0.0 is migrated behind a progress screen, also across a restart', async ({
  createPhone,
}) => {
  const { snapshots, pin } = JSON.parse(
    readFileSync(
      join(__dirname, '../compatibility/fixtures/1.0.0/phones.json'),
      'utf8',
    ),
  );
  const phone = await createPhone('migrated');
  await phone.setOnline(false);
  // In the load that imports the snapshot, time slices are short and the first yield never ends.
  await phone.page.addInitScript(() => {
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
  const start = phone.loadApp(new URL(phone.page.url()), snapshots.alice);
  await expect(phone.page.getByTestId('migration-screen')).toContainText(
    /\d+% done/,
  );
  await expectAccessible(phone.page);

  await phone.page.reload();
  await start;
  await phone.enterPin(pin);
  const chat = await openChat(phone, 'Bob');
  await expect(chat.getBody('Queued text')).toBeVisible();
  await expectAccessible(phone.page);
});

test('accessibility: an unsupported urgent message has a banner, and an unsupported action marks its message', async ({
  pair: { alice, bob, conversationId },
  openPhone,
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
  const phone = await openPhone(bob);
  await expect(phone.page.getByTestId('urgent-banner')).toContainText(
    'Update Wardline',
  );
  await expectAccessible(phone.page);

  const chat = await openChat(phone, 'Alice Hart');
  await expect(chat.getRow('Give 50 mg')).toContainText('Update Wardline');
  await expect(chat.list).toContainText('Update Wardline to see this message');
  await expectAccessible(phone.page);
  await expect(phone.getButton(/^Acknowledge/)).toBeHidden();
});

test('accessibility: a chat that stops at an unknown control event is read-only and asks for an update', async ({
  pair: { alice, bob },
  openPhone,
}) => {
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const phone = await openPhone(bob);
  await phone.page.routeWebSocket(/\/socket$/, route =>
    route
      .connectToServer()
      .onMessage(message =>
        route.send(
          String(message).replaceAll('promote_member', 'future_action'),
        ),
      ),
  );
  await phone.restart();
  await phone.enterPin();
  await alice.session.groups.promoteMember(groupId, bob.userId);
  await expect(getChatRow(phone, 'Ward 7')).toContainText('Update');
  await expectAccessible(phone.page);

  const chat = await openChat(phone, 'Ward 7');
  await expect(phone.getVisibleText(/Update Wardline/)).toBeVisible();
  await expect(chat.field).toBeHidden();
  await expectAccessible(phone.page);
});

test('accessibility: a message that a power failure has dropped for good becomes a line', async ({
  pair: { alice, bob, conversationId },
  openPhone,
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

  const chat = await openChat(await openPhone(bob), 'Alice Hart');
  await expect(chat.list).toContainText('This phone lost power');
  await expectAccessible(chat.page);
});
