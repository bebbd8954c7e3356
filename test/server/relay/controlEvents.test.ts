import { hasErrorCode } from '@wardline/protocol';
import { generateIdentity } from '../../support/apiAccount';
import {
  generateBase64,
  RawConversation,
  toIdentity,
} from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createChat, expectRefusal, insertAccounts } from './support';

const server = setUpTestServer();

function submitAlone(
  chat,
  author,
  action,
  routeName = 'changeGroupMembers',
  caller = author,
) {
  return caller.callRoute(routeName, {
    conversationId: chat.conversationId,
    events: [chat.signAction(author, action)],
    sealedKeys: [],
  });
}

/** Retries as a client does, on a chain of its own. */
async function submitWithRetry(chat, author, action) {
  const copy = Object.assign(new RawConversation(), chat);
  for (;;) {
    try {
      return await copy.submitAction(author, action);
    } catch (error) {
      expect(hasErrorCode(error, 'stale_chain')).toBe(true);
      await copy.syncChain(author.socket);
    }
  }
}

test('each member is pushed only its own sealed key', async () => {
  const { chat, members } = await createChat(3, server);
  const { sealedKeys } = await chat.submitAction(members[1], null);

  for (const { socket, userId } of members) {
    const { sealedKey } = await socket.waitForFrame(
      'group_key',
      frame => frame.sequence === 3,
    );
    expect({ userId, ...sealedKey }).toEqual(
      sealedKeys.find(key => key.userId === userId),
    );
  }
});

test('admission needs an accepted connection and the current identity key', async () => {
  const [creator, colleague, blocker] = await insertAccounts(server, 3);
  const [stranger] = await insertAccounts(server, 1);
  await blocker.callRoute('blockUser', { userId: creator.userId });
  const chat = await RawConversation.create('group', creator, []);

  for (const [member, code] of [
    [stranger, 'not_connected'],
    [blocker, 'not_connected'],
    [generateIdentity(colleague.userId), 'identity_mismatch'],
  ]) {
    await expectRefusal(
      RawConversation.create('direct', creator, [member]),
      code,
    );
    await expectRefusal(
      RawConversation.create('group', creator, [member]),
      code,
    );
    await expectRefusal(
      chat.submitAction(creator, {
        type: 'add_members',
        members: [toIdentity(member)],
      }),
      code,
    );
  }
  await expectRefusal(
    RawConversation.create(
      'group',
      { ...creator, ...generateIdentity(creator.userId) },
      [colleague],
    ),
    'identity_mismatch',
  );
});

test('a pair that creates direct chats concurrently gets one', async () => {
  const [alice, bob] = await insertAccounts(server, 2);
  const results = await Promise.allSettled([
    RawConversation.create('direct', alice, [bob]),
    RawConversation.create('direct', bob, [alice]),
    RawConversation.create('direct', alice, [bob]),
  ]);

  const { fulfilled, rejected } = Object.groupBy(
    results,
    result => result.status,
  );
  const expected = {
    code: 'conversation_exists',
    conversationId: fulfilled[0].value.conversationId,
  };
  expect(rejected.map(result => result.reason.details)).toMatchObject([
    expected,
    expected,
  ]);
});

test('a repeated creation is a stale chain, also when it is concurrent', async () => {
  const members = await insertAccounts(server, 2);
  const { submission } = new RawConversation().prepareSubmission(members[0], {
    type: 'create_conversation',
    kind: 'direct',
    members: members.map(toIdentity),
    titleCommitment: null,
  });
  const submitCreation = () =>
    members[0].callRoute('createDirectConversation', submission);

  const results = await Promise.allSettled([
    submitCreation(),
    submitCreation(),
  ]);
  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
    'stale_chain',
  ]);
  await expectRefusal(submitCreation(), 'stale_chain');
});

test('an invalid submission is refused by name and stores nothing', async () => {
  const {
    chat,
    members: [admin, member, other],
  } = await createChat(3, server);
  const [stranger] = await insertAccounts(server, 1);
  const removal = { type: 'remove_members', userIds: [other.userId] };
  const promotion = { type: 'promote_member', userId: other.userId };
  const { submission } = chat.prepareSubmission(admin, removal);
  const [adminKey] = submission.sealedKeys;

  await expectRefusal(submitAlone(chat, stranger, promotion), 'not_member');
  await expectRefusal(submitAlone(chat, member, promotion), 'not_admin');
  await expectRefusal(
    submitAlone(chat, { ...admin, signMessage: member.signMessage }, promotion),
    'invalid_signature',
  );
  for (const submit of [
    () => submitAlone(chat, admin, promotion, 'changeGroupMembers', member),
    () => submitAlone(chat, admin, promotion, 'appendControlEvents'),
    () => submitAlone(chat, admin, promotion, 'createGroup'),
    () => submitAlone(chat, admin, { type: 'close_group' }),
    () => submitAlone(chat, admin, removal),
    () =>
      submitAlone(
        chat,
        { ...admin, userId: null },
        { type: 'suspend_membership', userId: other.userId, reason: 'revoked' },
      ),
    () =>
      admin.callRoute('changeGroupMembers', {
        ...submission,
        events: submission.events.toReversed(),
      }),
    () =>
      admin.callRoute('changeGroupMembers', {
        ...submission,
        events: [{ body: '{', signature: generateBase64(64) }],
      }),
    ...[
      [adminKey],
      [adminKey, adminKey],
      [...submission.sealedKeys, { ...adminKey, userId: other.userId }],
    ].map(
      sealedKeys => () =>
        admin.callRoute('changeGroupMembers', { ...submission, sealedKeys }),
    ),
  ]) {
    await expectRefusal(submit(), 'invalid_control_event');
  }

  expect(await admin.callRoute('changeGroupMembers', submission)).toEqual({
    sequence: 4,
  });
  await expectRefusal(
    admin.callRoute('changeGroupMembers', submission),
    'stale_chain',
  );
});

test('concurrent removals and leaves all apply, and the group keeps an admin', async () => {
  const { chat, members } = await createChat(6, server);
  const admins = members.slice(0, 2);
  await chat.submitAction(admins[0], {
    type: 'promote_member',
    userId: admins[1].userId,
  });
  await Promise.all(
    admins.map((admin, index) =>
      submitWithRetry(chat, admin, {
        type: 'remove_members',
        userIds: [members[2 + index].userId],
      }),
    ),
  );
  await chat.syncChain(admins[0].socket);
  await Promise.all(
    admins.map(admin => submitWithRetry(chat, admin, { type: 'leave_group' })),
  );

  await chat.syncChain(members[5].socket);
  expect(chat.chain).toMatchObject({
    epoch: 5,
    members: [
      { userId: members[4].userId, role: 'admin' },
      { userId: members[5].userId, role: 'member' },
    ],
  });
});

test('membership changes are audited, and key rotations are not', async () => {
  const { chat, conversationId, members } = await createChat(3, server);
  const userIds = members.map(member => member.userId);
  await chat.submitAction(members[0], {
    type: 'remove_members',
    userIds: [userIds[1]],
  });

  const { rows } = await server.context.pool.query(
    'select type, actor_id, user_ids from audit_events where conversation_id = $1 order by id',
    [conversationId],
  );
  expect(rows).toEqual([
    { type: 'create_conversation', actor_id: userIds[0], user_ids: userIds },
    { type: 'remove_members', actor_id: userIds[0], user_ids: [userIds[1]] },
  ]);
});

test('a former member is no fellow of those who joined after its removal', async () => {
  const [admin, former, newcomer, outsider] = await insertAccounts(server, 4);
  const chat = await RawConversation.create('group', admin, [former]);
  await chat.submitAction(former, { type: 'leave_group' });
  await chat.submitAction(admin, {
    type: 'add_members',
    members: [toIdentity(newcomer)],
  });

  const { filterFellowMembers } = server.relay;
  expect(
    await filterFellowMembers(former.userId, [admin.userId, newcomer.userId]),
  ).toEqual([admin.userId]);
  expect(
    await filterFellowMembers(newcomer.userId, [
      former.userId,
      outsider.userId,
    ]),
  ).toEqual([former.userId]);
});
