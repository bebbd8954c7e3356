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

const { createMember, createThreeMemberGroup } = setUpGroupTests();

function buildInsertion() {
  return {
    type: 'add_members',
    members: [toIdentity(generateIdentity(randomUUID()))],
  };
}

function signCreation(conversationId, creator, recipient, kind = 'group') {
  return signControlEvent(conversationId, null, creator, {
    type: 'create_conversation',
    kind,
    members: [creator, recipient.session.identity].map(toIdentity),
    titleCommitment: kind === 'group' ? generateBase64(32) : null,
  });
}

/** The restore route accepts any signed chain. The injection simulates a server that also forwards it. */
async function uploadConversation({ session }, recipient, kind) {
  const conversationId = randomUUID();
  const control = signCreation(
    conversationId,
    session.identity,
    recipient,
    kind,
  );
  await session.api.callRoute('restoreControlEvents', {
    conversationId,
    events: [control],
  });
  await injectEvent(recipient, conversationId, {
    type: 'member_changed',
    control,
  });
  expect(
    recipient.session.conversations.getConversation(conversationId).fault,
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
  const threeMemberGroup = await createThreeMemberGroup();
  const { alice, bob, conversationId } = threeMemberGroup;
  const chain = getChain(bob, conversationId);
  const {
    signedId = conversationId,
    position = chain,
    author = alice.session.identity,
    action = buildInsertion(),
    expectedFault = 'invalid_chain',
  } = getOverrides({ ...threeMemberGroup, chain });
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
    bob.session.directConversations.findDirectConversation(alice.userId),
    'other chats work',
  );
  expect(bob.interceptor.clientFrames).not.toContainEqual(
    expect.objectContaining({ messageId }),
  );

  await reconnectDevice(bob);
  await alice.waitForMessage(conversationId, messageId);
});

test.each(['group', 'direct'])(
  "an unconnected user's %s conversation adds nothing to the conversation list",
  async kind => {
    const [recipient, unconnectedUser] = await Promise.all([
      createMember('Victim'),
      createMember('Stranger'),
    ]);
    await uploadConversation(unconnectedUser, recipient, kind);
    await recipient.restartApp();
    await reconnectDevice(recipient);
    expect(listChatIds(recipient)).toEqual([]);
    expect(recipient.session.chatList.listUnreadChatIds()).toEqual([]);
  },
);

test('the server cannot admit a first device to an invented group by suspending and approving it', async () => {
  const recipient = await createMember('Victim');
  const { crypto, identity, conversations } = recipient.session;
  const conversationId = randomUUID();
  const admin = generateIdentity(randomUUID());
  const events = [];
  let chain = null;
  for (const [author, action] of [
    [
      admin,
      {
        type: 'create_conversation',
        kind: 'group',
        members: [admin, generateIdentity(recipient.userId)].map(toIdentity),
        titleCommitment: generateBase64(32),
      },
    ],
    [
      generateIdentity(null),
      {
        type: 'suspend_membership',
        userId: recipient.userId,
        reason: 'reregistered',
      },
    ],
    [admin, { type: 'approve_member', ...toIdentity(identity) }],
  ]) {
    const control = signControlEvent(conversationId, chain, author, action);
    chain = applyControlEvent(chain, control, crypto).chain;
    events.push({
      type: 'member_changed',
      conversationId,
      sequence: chain.length,
      eventId: randomUUID(),
      sentAt: Date.now(),
      control,
    });
  }
  recipient.interceptor.mapServerFrame = frame =>
    frame.type === 'log_reset'
      ? {
          type: 'sync_page',
          requestId: frame.requestId,
          events,
          cursor: events.at(-1),
          hasMore: false,
          delivered: [],
          read: [],
        }
      : frame;
  await recipient.session.logSync.syncConversation(conversationId);
  expect(conversations.getConversation(conversationId).fault).toBe(
    'untrusted_inviter',
  );
  expect(listChatIds(recipient)).toEqual([]);
});

test("a blocked colleague's group adds nothing to the conversation list", async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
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
  const { alice, bob } = await createThreeMemberGroup();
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
  const { alice, bob, conversationId } = await createThreeMemberGroup();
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

test("a group under the key of a colleague's replaced device gets a warning line", async () => {
  const { alice, bob } = await createThreeMemberGroup();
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
