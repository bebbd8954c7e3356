import { DAY_MS } from '@wardline/protocol';
import { connectDevices, createGroup } from '../../../dev/headless/scenarios';
import { runRetention } from '../../../server/src/retention/runRetention';
import { reconnectDevices, setUpRestorableServer } from './support';

const {
  server,
  createDevices,
  advanceServerTime,
  createBackup,
  restoreBackup,
  runCommand,
} = setUpRestorableServer();

function runRetentionAfter(dayCount) {
  advanceServerTime(dayCount * DAY_MS);
  return runRetention(server.context);
}

/** Only Bob's cursor is after the backup, so only his device replays the log. */
async function loseLastEvent(alice, bob, conversationId) {
  alice.setOnline(false);
  const dumpPath = await createBackup();
  await bob.session.submitControlChange(conversationId, () => ({}));
  await restoreBackup(dumpPath);
}

/** Resolves once Alice has the receipts that Bob sent after his replay. */
async function getFinalState(alice, bob, message) {
  const { conversationId } = message;
  await reconnectDevices(conversationId, [bob, alice]);
  const lastMessage = await alice.sendText(conversationId, 'last');
  await bob.waitForMessage(conversationId, lastMessage.messageId);
  bob.session.receipts.markDisplayed(lastMessage, [
    bob.session.timelines.getMessageIndex(lastMessage),
  ]);
  await alice.waitForDeliveryState(lastMessage, 'read');
  return alice.session.delivery.getDeliveryStatus(message).state;
}

test.each(['before', 'after'])(
  'a message that expired unreceived %s a restore stays not delivered',
  async expiryTime => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await connectDevices(alice, bob);
    if (expiryTime === 'after') {
      await loseLastEvent(alice, bob, conversationId);
      await reconnectDevices(conversationId, [alice]);
    }
    bob.setOnline(false);
    const message = await alice.sendText(conversationId, 'never received');
    await runRetentionAfter(91);
    if (expiryTime === 'before') {
      await reconnectDevices(conversationId, [bob]);
      await alice.waitForDeliveryState(message, 'not_delivered');
      await loseLastEvent(alice, bob, conversationId);
    }

    expect(await getFinalState(alice, bob, message)).toBe('not_delivered');
  },
);

test.each(['retention', 'its recipient'])(
  'an unread message that %s has deleted stays delivered after a restore',
  async actor => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await connectDevices(alice, bob);
    const message = await alice.sendText(conversationId, 'never displayed');
    await alice.waitForDeliveryState(message, 'delivered');
    if (actor === 'retention') {
      await runRetentionAfter(4);
    } else {
      bob.session.messageDeletion.deleteForMe(message);
    }
    await loseLastEvent(alice, bob, conversationId);

    expect(await getFinalState(alice, bob, message)).toBe('delivered');
  },
);

test('a message to a former member whose device ended after the backup is not delivered', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  bob.setOnline(false);
  const message = await alice.sendText(groupId, 'never received');
  await alice.session.groups.removeMembers(groupId, [bob.userId]);
  const dumpPath = await createBackup();
  await alice.sendText(groupId, 'lost');
  await runCommand('revoke', bob.userId);
  await restoreBackup(dumpPath);
  await runCommand('reapply-audit');

  await reconnectDevices(groupId, [alice]);
  expect(alice.session.delivery.getDeliveryStatus(message).state).toBe(
    'not_delivered',
  );
});

test('a message that a device discards after its lost departure is not delivered', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  alice.setOnline(false);
  const dumpPath = await createBackup();
  await bob.session.groups.leaveGroup(groupId);
  await restoreBackup(dumpPath, { hasAuditCopies: false });
  await reconnectDevices(groupId, [alice]);
  const message = await alice.sendText(groupId, 'before the upload');

  await reconnectDevices(groupId, [bob]);
  await alice.waitForDeliveryState(message, 'not_delivered');
  expect(bob.listTexts(groupId)).toEqual([]);
});
