import { hasErrorCode } from '@wardline/protocol';
import { generateIdentity } from '../../support/apiAccount';
import {
  generateBase64,
  RawConversation,
  toIdentity,
} from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createConversation, expectRejection, insertAccounts } from './support';

const server = setUpTestServer();

function submitAlone(
  conversation,
  author,
  action,
  routeName = 'changeGroupMembers',
  caller = author,
) {
  return caller.callRoute(routeName, {
    conversationId: conversation.conversationId,
    events: [conversation.signAction(author, action)],
    sealedKeys: [],
  });
}

/** Retries as a client does, on a chain of its own. */
async function submitWithRetry(conversation, author, action) {
  const copy = Object.assign(new RawConversation(), conversation);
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
  const { conversation, members } = await createConversation(3, server);
  const { sealedKeys } = await conversation.submitAction(members[1], null);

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
  const conversation = await RawConversation.create('group', creator, []);

  for (const [member, code] of [
    [stranger, 'not_connected'],
    [blocker, 'not_connected'],
    [generateIdentity(colleague.userId), 'identity_mismatch'],
  ]) {
    await expectRejection(
      RawConversation.create('direct', creator, [member]),
      code,
    );
    await expectRejection(
      RawConversation.create('group', creator, [member]),
      code,
    );
    await expectRejection(
      conversation.submitAction(creator, {
        type: 'add_members',
        members: [toIdentity(member)],
      }),
      code,
    );
  }
  await expectRejection(
    RawConversation.create(
      'group',
      { ...creator, ...generateIdentity(creator.userId) },
      [colleague],
    ),
    'identity_mismatch',
  );
});

test('a pair that creates direct conversations concurrently gets one', async () => {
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
  await expectRejection(submitCreation(), 'stale_chain');
});

test('an invalid submission is rejected by name and stores nothing', async () => {
  const {
    conversation,
    members: [admin, member, other],
  } = await createConversation(3, server);
  const [stranger] = await insertAccounts(server, 1);
  const removal = { type: 'remove_members', userIds: [other.userId] };
  const promotion = { type: 'promote_member', userId: other.userId };
  const { submission } = conversation.prepareSubmission(admin, removal);
  const [adminKey] = submission.sealedKeys;

  await expectRejection(
    submitAlone(conversation, stranger, promotion),
    'not_member',
  );
  await expectRejection(
    submitAlone(conversation, member, promotion),
    'not_admin',
  );
  await expectRejection(
    submitAlone(
      conversation,
      { ...admin, signMessage: member.signMessage },
      promotion,
    ),
    'invalid_signature',
  );
  for (const submit of [
    () =>
      submitAlone(conversation, admin, promotion, 'changeGroupMembers', member),
    () => submitAlone(conversation, admin, promotion, 'appendControlEvents'),
    () => submitAlone(conversation, admin, promotion, 'createGroup'),
    () => submitAlone(conversation, admin, { type: 'close_group' }),
    () => submitAlone(conversation, admin, removal),
    () =>
      submitAlone(
        conversation,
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
    await expectRejection(submit(), 'invalid_control_event');
  }

  expect(await admin.callRoute('changeGroupMembers', submission)).toEqual({
    sequence: 4,
  });
  await expectRejection(
    admin.callRoute('changeGroupMembers', submission),
    'stale_chain',
  );
});

test('concurrent removals and leaves all apply, and the group keeps an admin', async () => {
  const { conversation, members } = await createConversation(6, server);
  const admins = members.slice(0, 2);
  await conversation.submitAction(admins[0], {
    type: 'promote_member',
    userId: admins[1].userId,
  });
  await Promise.all(
    admins.map((admin, index) =>
      submitWithRetry(conversation, admin, {
        type: 'remove_members',
        userIds: [members[2 + index].userId],
      }),
    ),
  );
  await conversation.syncChain(admins[0].socket);
  await Promise.all(
    admins.map(admin =>
      submitWithRetry(conversation, admin, { type: 'leave_group' }),
    ),
  );

  await conversation.syncChain(members[5].socket);
  expect(conversation.chain).toMatchObject({
    epoch: 5,
    members: [
      { userId: members[4].userId, role: 'admin' },
      { userId: members[5].userId, role: 'member' },
    ],
  });
});

test('membership changes are audited, and key rotations are not', async () => {
  const { conversation, conversationId, members } = await createConversation(
    3,
    server,
  );
  const userIds = members.map(member => member.userId);
  await conversation.submitAction(members[0], {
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

test('a former member cannot see the members who joined after its removal', async () => {
  const [admin, former, newMember, nonMember] = await insertAccounts(server, 4);
  const conversation = await RawConversation.create('group', admin, [former]);
  await conversation.submitAction(former, { type: 'leave_group' });
  await conversation.submitAction(admin, {
    type: 'add_members',
    members: [toIdentity(newMember)],
  });

  const { filterVisibleMembers } = server.relay;
  expect(
    await filterVisibleMembers(former.userId, [admin.userId, newMember.userId]),
  ).toEqual([admin.userId]);
  expect(
    await filterVisibleMembers(newMember.userId, [
      former.userId,
      nonMember.userId,
    ]),
  ).toEqual([former.userId]);
});
