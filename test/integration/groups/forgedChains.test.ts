import { randomUUID } from 'node:crypto';
import { applyControlEvent, signControlEvent } from '@wardline/protocol';
import { connectDevices } from '../../../dev/headless/scenarios';
import { generateIdentity } from '../../support/apiAccount';
import { generateBase64, toIdentity } from '../../support/rawConversation';
import {
  getChain,
  injectEvent,
  listChatIds,
  listNotices,
  reconnectDevice,
  setUpGroupTests,
  waitForNewKey,
} from './support';

const { createMember, createTrio } = setUpGroupTests();

function buildInsertion() {
  return {
    type: 'add_members',
    members: [toIdentity(generateIdentity(randomUUID()))],
  };
}

function signCreation(conversationId, creator, victim, kind = 'group') {
  return signControlEvent(conversationId, null, creator, {
    type: 'create_conversation',
    kind,
    members: [creator, victim.session.identity].map(toIdentity),
    titleCommitment: kind === 'group' ? generateBase64(32) : null,
  });
}

/** The restore route accepts any signed chain. The injection stands for a server that also forwards it. */
async function uploadConversation({ session }, victim, kind) {
  const conversationId = randomUUID();
  const control = signCreation(conversationId, session.identity, victim, kind);
  await session.api.callRoute('restoreControlEvents', {
    conversationId,
    events: [control],
  });
  await injectEvent(victim, conversationId, {
    type: 'member_changed',
    control,
  });
  expect(
    victim.session.conversations.getConversation(conversationId).fault,
  ).toBe('untrusted_inviter');
  return conversationId;
}

test.each([
  [
    "a member inserted under the admin's name",
    ({ alice }) => ({ author: generateIdentity(alice.userId) }),
  ],
  [
    'a member inserted by someone who is not an admin',
    ({ carol }) => ({ author: carol.session.identity }),
  ],
  [
    'a member inserted by the server',
    () => ({ author: generateIdentity(null) }),
  ],
  [
    'a wrong previous hash',
    ({ chain }) => ({ position: { ...chain, headHash: generateBase64(32) } }),
  ],
  [
    'a skipped event',
    ({ chain }) => ({ position: { ...chain, length: chain.length + 1 } }),
  ],
  ['an event of another conversation', () => ({ signedId: randomUUID() })],
  [
    'an unknown action',
    () => ({
      action: { type: 'merge_groups' },
      expectedFault: 'unsupported_event',
    }),
  ],
])('a device stops sending after %s', async (_name, getOverrides) => {
  const trio = await createTrio();
  const { alice, bob, conversationId } = trio;
  const chain = getChain(bob, conversationId);
  const {
    signedId = conversationId,
    position = chain,
    author = alice.session.identity,
    action = buildInsertion(),
    expectedFault = 'invalid_chain',
  } = getOverrides({ ...trio, chain });
  await injectEvent(bob, conversationId, {
    type: 'member_changed',
    control: signControlEvent(signedId, position, author, action),
  });
  expect(getChain(bob, conversationId)).toEqual(chain);
  expect(bob.session.composer.getSendRestriction(conversationId)).toBe(
    expectedFault,
  );

  const messageId = bob.queueText(conversationId, 'held');
  await bob.sendText(
    bob.session.directChats.findDirectChat(alice.userId),
    'other chats work',
  );
  expect(bob.interceptor.clientFrames).not.toContainEqual(
    expect.objectContaining({ messageId }),
  );

  await reconnectDevice(bob);
  await alice.waitForMessage(conversationId, messageId);
});

test.each(['group', 'direct'])(
  "a stranger's %s conversation puts nothing in the chat list",
  async kind => {
    const [victim, stranger] = await Promise.all([
      createMember('Victim'),
      createMember('Stranger'),
    ]);
    await uploadConversation(stranger, victim, kind);
    await victim.restartApp();
    await reconnectDevice(victim);
    expect(listChatIds(victim)).toEqual([]);
    expect(victim.session.chatList.listUnreadChatIds()).toEqual([]);
  },
);

test('the server cannot admit a first device to an invented group by suspending and approving it', async () => {
  const victim = await createMember('Victim');
  const { crypto, identity, conversations } = victim.session;
  const conversationId = randomUUID();
  const admin = generateIdentity(randomUUID());
  let chain = null;
  for (const [author, action] of [
    [
      admin,
      {
        type: 'create_conversation',
        kind: 'group',
        members: [admin, generateIdentity(victim.userId)].map(toIdentity),
        titleCommitment: generateBase64(32),
      },
    ],
    [
      generateIdentity(null),
      {
        type: 'suspend_membership',
        userId: victim.userId,
        reason: 'reregistered',
      },
    ],
    [admin, { type: 'approve_member', ...toIdentity(identity) }],
  ]) {
    const control = signControlEvent(conversationId, chain, author, action);
    chain = applyControlEvent(chain, control, crypto).chain;
    await injectEvent(victim, conversationId, {
      type: 'member_changed',
      control,
    });
  }
  expect(conversations.getConversation(conversationId).fault).toBe(
    'untrusted_inviter',
  );
  expect(listChatIds(victim)).toEqual([]);
});

test("a blocked colleague's group puts nothing in the chat list", async () => {
  const { alice, bob, conversationId } = await createTrio();
  await bob.session.contacts.setBlocked(alice.userId, true);
  await uploadConversation(alice, bob, 'group');
  expect(listChatIds(bob)).toEqual([conversationId]);
});

test('a rejected group opens as soon as its inviter becomes a connection', async () => {
  const [alice, bob] = await Promise.all([
    createMember('Alice'),
    createMember('Bob'),
  ]);
  const conversationId = await uploadConversation(alice, bob, 'group');
  await connectDevices(alice, bob);
  await bob.waitUntil(
    ({ composer }) => !composer.getSendRestriction(conversationId),
  );
  expect(listChatIds(bob)).toEqual([conversationId]);
});

test("a group under a colleague's substituted identity key is listed with its reason", async () => {
  const { alice, bob } = await createTrio();
  const conversationId = randomUUID();
  await injectEvent(bob, conversationId, {
    type: 'member_changed',
    control: signCreation(conversationId, generateIdentity(alice.userId), bob),
  });
  expect(listChatIds(bob)).toContain(conversationId);
  expect(bob.session.composer.getSendRestriction(conversationId)).toBe(
    'untrusted_inviter',
  );
  expect(listNotices(bob, conversationId)).toEqual([
    { kind: 'key_mismatch', userIds: [alice.userId] },
  ]);
});

test('a member admitted with a key that differs from the pinned one gets a warning line', async () => {
  const { alice, bob, conversationId } = await createTrio();
  const dave = await createMember('Dave');
  await connectDevices(dave, bob);
  await injectEvent(bob, conversationId, {
    type: 'member_changed',
    control: signControlEvent(
      conversationId,
      getChain(bob, conversationId),
      alice.session.identity,
      {
        type: 'add_members',
        members: [toIdentity(generateIdentity(dave.userId))],
      },
    ),
  });
  expect(listNotices(bob, conversationId).at(-1)).toEqual({
    kind: 'key_mismatch',
    userIds: [dave.userId],
  });
});

test("a group under the key of a colleague's replaced phone gets a warning line", async () => {
  const { alice, bob } = await createTrio();
  const replacedIdentity = alice.session.identity;
  const newAlice = await createMember('Alice', alice.phone);
  await waitForNewKey(bob, newAlice);
  await bob.session.approvals.confirmColleague(newAlice.session.identity);
  const conversationId = randomUUID();
  await injectEvent(bob, conversationId, {
    type: 'member_changed',
    control: signCreation(conversationId, replacedIdentity, bob),
  });
  expect(listNotices(bob, conversationId).at(-1)).toEqual({
    kind: 'key_mismatch',
    userIds: [alice.userId],
  });
});
