import { DAY_MS } from '@wardline/protocol';
import { runRetention } from '../../../server/src/retention/runRetention';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { waitUntil } from '../../support/waitUntil';
import {
  getChain,
  getTitle,
  listNotices,
  reconnectDevice,
  setUpGroupTests,
  waitForEpoch,
} from './support';

let clockOffsetMs = 0;
const { getServer, createMember, createThreeMemberGroup } = setUpGroupTests({
  clock: { getWallTimeMs: () => Date.now() + clockOffsetMs },
});

beforeEach(() => {
  clockOffsetMs = 0;
});

function readPrekeys(device) {
  return device.session.secrets.readSecret('prekeys');
}

async function fetchPublishedPrekeyId({ session, userId }) {
  const { keys } = await session.api.callRoute('queryKeys', {
    userIds: [userId],
  });
  return keys[0].prekey.prekeyId;
}

test('a prekey is replaced after 7 days, and deleted by a sync 7 days later that has used it', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const [original] = await readPrekeys(bob);
  clockOffsetMs = 8 * DAY_MS;
  await reconnectDevice(bob);
  await waitUntil(async () => (await readPrekeys(bob))[0].replacedAt);
  const [retained, replacement] = await readPrekeys(bob);
  expect(retained.privateKey).toBe(original.privateKey);
  expect(await fetchPublishedPrekeyId(bob)).toBe(replacement.prekey.prekeyId);

  // Simulates a rotation that fetched the original prekey just before its replacement.
  await bob.session.api.callRoute('publishPrekey', original.prekey);
  bob.setOnline(false);
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await alice.sendText(conversationId, 'sealed to the original');
  await getServer().context.pool.query(
    'update users set prekey = $1 where id = $2',
    [replacement.prekey, bob.userId],
  );
  clockOffsetMs = 16 * DAY_MS;
  await reconnectDevice(bob);
  await waitUntil(async () =>
    (await readPrekeys(bob)).every(
      stored => stored.privateKey !== original.privateKey,
    ),
  );
  expect(bob.listTexts(conversationId)).toEqual(['sealed to the original']);
});

test("the prekey is published again when the server's copy differs", async () => {
  const alice = await createMember('Alice');
  const [original] = await readPrekeys(alice);
  await alice.session.prekeys.replacePrekey();
  await alice.session.api.callRoute('publishPrekey', original.prekey);
  await reconnectDevice(alice);
  await waitUntil(
    async () =>
      (await fetchPublishedPrekeyId(alice)) !== original.prekey.prekeyId,
  );
  expect(await fetchPublishedPrekeyId(alice)).toBe(
    (await readPrekeys(alice))[1].prekey.prekeyId,
  );
});

test('a send rotates an epoch older than 7 days, and every device deletes the old key', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const oldKey = alice.session.epochKeys.get(conversationId).key;
  expect(await dumpDecryptedRecords(alice.disk.exportSnapshot())).toContain(
    oldKey,
  );
  clockOffsetMs = 6 * DAY_MS;
  await reconnectDevice(bob);
  await bob.sendText(conversationId, 'day 6');
  await bob.session.keyRotation.rotateExpiredKey(conversationId);
  expect(getChain(bob, conversationId).epoch).toBe(1);

  clockOffsetMs = 8 * DAY_MS;
  await reconnectDevice(bob);
  await bob.sendText(conversationId, 'day 8');
  for (const device of [alice, bob]) {
    await waitForEpoch(device, conversationId, 2);
    expect(device.listTexts(conversationId)).toEqual(['day 6', 'day 8']);
    expect(
      await dumpDecryptedRecords(device.disk.exportSnapshot()),
    ).not.toContain(oldKey);
  }
});

test('a device that missed expired messages and keys shows a notice, and reads later ones', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  bob.setOnline(false);
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await alice.session.groups.renameGroup(conversationId, 'Renamed');
  await alice.sendText(conversationId, 'first');
  const expiredMessage = await alice.sendText(conversationId, 'second');
  clockOffsetMs = 91 * DAY_MS;
  await runRetention(getServer().context);
  await reconnectDevice(bob);
  expect(listNotices(bob, conversationId)).toContainEqual({
    kind: 'messages_missed',
    messageCount: 2,
  });
  await alice.waitForDeliveryState(expiredMessage, 'not_delivered');

  await bob.sendText(conversationId, 'back');
  await alice.sendText(conversationId, 'welcome');
  await bob.waitUntil(() => getTitle(bob, conversationId) === 'Renamed');
  await bob.syncConversation(conversationId);
  expect(bob.listTexts(conversationId)).toEqual(['back', 'welcome']);
});
