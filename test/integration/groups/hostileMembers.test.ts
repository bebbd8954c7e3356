import { randomUUID } from 'node:crypto';
import {
  applyControlEvent,
  decodeBase64,
  decodeIdentityPublicKey,
  encodeIdentityPublicKey,
  signControlEvent,
} from '@wardline/protocol';
import {
  computeEpochCommitment,
  sealEpochSecret,
} from '../../../src/services/infrastructure/e2ee/epochSecret';
import {
  computeTitleCommitment,
  createSaltedTitle,
  encryptTitle,
} from '../../../src/services/infrastructure/e2ee/titleCipher';
import {
  createApiSession,
  generateIdentity,
  generatePhone,
} from '../../support/apiAccount';
import { toIdentity } from '../../support/rawConversation';
import {
  getTitle,
  GROUP_TITLE,
  reconnectDevice,
  setUpGroupTests,
} from './support';

const { getServer, createMember, createThreeMemberGroup } = setUpGroupTests();

test("a colleague's low-order X25519 key does not stop the sync that prekey replacement waits for", async () => {
  const alice = await createMember('Alice');
  const { crypto, contacts, identity, prekeys } = alice.session;
  const { userId, callRoute } = await createApiSession(
    getServer(),
    generatePhone(),
  );
  const validIdentity = generateIdentity(userId);
  const author = {
    ...validIdentity,
    identityPublicKey: encodeIdentityPublicKey({
      ...decodeIdentityPublicKey(validIdentity.identityPublicKey),
      agreementKey: new Uint8Array(32),
    }),
  };
  await callRoute('updateProfile', { fullName: 'Bob', profession: 'doctor' });
  await callRoute('publishIdentity', {
    identityPublicKey: author.identityPublicKey,
    prekey: author.createPrekey(),
    deviceName: 'Phone',
  });
  await callRoute('redeemInvite', await contacts.createInvite());

  const conversationId = randomUUID();
  const secret = crypto.getRandomBytes(32);
  const creation = signControlEvent(conversationId, null, author, {
    type: 'create_conversation',
    kind: 'direct',
    members: [author, identity].map(toIdentity),
    titleCommitment: null,
  });
  const { chain } = applyControlEvent(null, creation, crypto);
  const rotation = signControlEvent(conversationId, chain, author, {
    type: 'rotate_key',
    epoch: 1,
    commitment: computeEpochCommitment(crypto, conversationId, 1, secret),
    encryptedTitle: null,
    omittedUserIds: [userId],
  });
  const target = { conversationId, epoch: 1, userId: alice.userId };
  const sealedKey = await sealEpochSecret(
    crypto,
    target,
    await prekeys.getCurrentPrekey(),
    secret,
  );
  await callRoute('createDirectConversation', {
    conversationId,
    events: [creation, rotation],
    sealedKeys: [{ userId: alice.userId, ...sealedKey }],
  });

  await alice.syncConversation(conversationId);
  await reconnectDevice(alice);
  expect(alice.session.logSync.listUnsyncedIds()).toEqual([]);
});

test('an invalid title is not shown', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const { crypto, epochKeys, submitControlChange } = alice.session;
  const key = decodeBase64(epochKeys.get(conversationId).key);
  for (const text of ['Ward”\nBob left', '\u202eWard', 'W'.repeat(61), '']) {
    const title = createSaltedTitle(crypto, text);
    await submitControlChange(conversationId, () => ({
      action: {
        type: 'rename_group',
        titleCommitment: computeTitleCommitment(crypto, conversationId, title),
        encryptedTitle: encryptTitle(crypto, conversationId, key, title),
      },
    }));
    await bob.syncConversation(conversationId);
    expect(getTitle(bob, conversationId)).toBe(GROUP_TITLE);
  }
});

test('repairs that other members trigger do not grow the keychain item without bound', async () => {
  const { session } = await createMember('Alice');
  for (let repairIndex = 0; repairIndex < 20; repairIndex++) {
    await session.prekeys.replacePrekey();
  }
  expect(await session.secrets.readSecret('prekeys')).toHaveLength(16);
});
