import { MINUTE_MS } from '@wardline/protocol';
import {
  connectDevices,
  syncEachDevice,
} from '../../../dev/headless/scenarios';
import { sealEpochSecret } from '../../../src/services/infrastructure/e2ee/epochSecret';
import { computeSafetyCode } from '../../../src/services/infrastructure/e2ee/safetyCode';
import { generateIdentity } from '../../support/apiAccount';
import { generateBase64 } from '../../support/rawConversation';
import {
  alterResponses,
  getChain,
  getTitle,
  GROUP_TITLE,
  setUpGroupTests,
  waitForEpoch,
} from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests();

/** The server responds to `device` with keys of its own for `userId`. */
function substituteKeys(device, userId) {
  const forgedIdentity = generateIdentity(userId);
  alterResponses(device, '/keys/query', ({ keys }) =>
    Object.assign(
      keys.find(key => key.userId === userId),
      {
        identityPublicKey: forgedIdentity.identityPublicKey,
        prekey: forgedIdentity.createPrekey(),
      },
    ),
  );
}

test('a substituted identity key is not admitted, and changes the safety code', async () => {
  const { alice, conversationId } = await createThreeMemberGroup();
  const dave = await createMember('Dave');
  await connectDevices(dave, alice);
  const forgedIdentity = generateIdentity(dave.userId);
  alterResponses(alice, '/contacts', body => {
    body.contacts.find(
      contact => contact.profile.userId === dave.userId,
    ).identityPublicKey = forgedIdentity.identityPublicKey;
  });
  const { contacts, groups, crypto, identity } = alice.session;
  await contacts.refreshContacts();

  expect(contacts.getContact(dave.userId).state).toBe('unconfirmed');
  await expect(
    groups.addMembers(conversationId, [dave.userId]),
  ).rejects.toMatchObject({ code: 'recipient_unconfirmed' });
  const daveCode = computeSafetyCode(crypto, dave.session.identity, identity);
  expect(computeSafetyCode(crypto, identity, dave.session.identity)).toEqual(
    daveCode,
  );
  expect(computeSafetyCode(crypto, identity, forgedIdentity)).not.toEqual(
    daveCode,
  );
});

test('nothing is sealed to a substituted prekey, and the omitted member recovers the key and the title', async () => {
  const { alice, conversationId } = await createThreeMemberGroup();
  const dave = await createMember('Dave');
  await connectDevices(dave, alice);
  substituteKeys(alice, dave.userId);
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  const rotation = alice.session.conversations.controlEvents.get(
    `${conversationId}/3`,
  );
  expect(JSON.parse(rotation.body).action).toMatchObject({
    epoch: 2,
    omittedUserIds: [dave.userId],
  });

  await waitForEpoch(alice, conversationId, 3);
  alice.interceptor.mapResponse = (_request, response) => response;
  await alice.sendText(conversationId, 'welcome');
  await dave.waitUntil(() => getTitle(dave, conversationId) === GROUP_TITLE);
  // A placeholder precedes it if the admission's `shared_state` was committed before Dave's rotation.
  expect([['welcome'], ['[undecryptable]', 'welcome']]).toContainEqual(
    dave.listTexts(conversationId),
  );
});

test.each(['does not open', 'holds a secret that the server chose'])(
  'a device recovers from a sealed key that %s',
  async fault => {
    const { alice, bob, carol, conversationId } =
      await createThreeMemberGroup();
    const { crypto, prekeys } = bob.session;
    const prekey = await prekeys.getCurrentPrekey();
    const sealedKey =
      fault === 'does not open'
        ? { prekeyId: prekey.prekeyId, ciphertext: generateBase64(1168) }
        : await sealEpochSecret(
            crypto,
            { conversationId, epoch: 2, userId: bob.userId },
            prekey,
            crypto.getRandomBytes(32),
          );
    bob.interceptor.mapServerFrame = frame =>
      frame.type === 'group_key' && frame.sequence === 4
        ? { ...frame, sealedKey }
        : frame;
    await alice.session.groups.removeMembers(conversationId, [carol.userId]);
    await waitForEpoch(alice, conversationId, 3);
    await alice.sendText(conversationId, 'readable');
    await bob.syncConversation(conversationId);

    expect(bob.listTexts(conversationId)).toEqual(['readable']);
    expect(getChain(bob, conversationId).epoch).toBe(3);
    expect(await prekeys.getCurrentPrekey()).not.toEqual(prekey);
  },
);

test('two members who cannot seal to each other back off, and their senders see that nothing was delivered', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  substituteKeys(alice, bob.userId);
  substituteKeys(bob, alice.userId);
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await waitForEpoch(alice, conversationId, 4);
  const message = await alice.sendText(conversationId, 'unreadable');
  await alice.waitForDeliveryState(message, 'not_delivered');
  await syncEachDevice(conversationId, [alice, bob]);
  expect(getChain(bob, conversationId).epoch).toBe(4);
  expect(bob.listTexts(conversationId)).toEqual(['[undecryptable]']);

  bob.interceptor.mapResponse = (_request, response) => response;
  bob.platform.clock.advanceTime(MINUTE_MS);
  await Promise.all(
    [alice, bob].map(device => waitForEpoch(device, conversationId, 5)),
  );
});
