import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { deleteExpiredRecords } from '../../../server/src/jobs/deleteExpiredRecords';
import { connectAccounts, registerApiAccount } from '../../support/apiAccount';
import { RawConversation, toIdentity } from '../../support/rawConversation';
import {
  createRawGroupCode,
  generateGroupCodeInput,
  listRequestIds,
} from '../../support/rawGroupCode';
import { setUpTestServer } from '../../support/setUpTestServer';
import { connectSocket, expectRejection, insertAccounts } from './support';

const server = setUpTestServer({ limits: { joinRequestsPerDay: 5 } });

const insertStranger = async () => (await insertAccounts(server, 1))[0];

async function createScenario(memberCount = 3, settings?) {
  const [admin, ...members] = await insertAccounts(server, memberCount);
  const group = await RawConversation.create('group', admin, members);
  const { conversationId } = group;
  return {
    admin,
    members,
    group,
    conversationId,
    stranger: await insertStranger(),
    code: await createRawGroupCode(admin, conversationId, settings),
  };
}

async function expectUnusableCode(account, code, expectedErrorCode) {
  for (const routeName of ['previewGroupCode', 'redeemGroupCode']) {
    await expectRejection(
      account.callRoute(routeName, code),
      expectedErrorCode,
    );
  }
}

describe('group codes', () => {
  test('redemption creates one request and nothing else', async () => {
    const { admin, members, stranger, code } = await createScenario();
    await stranger.callRoute('redeemGroupCode', code);
    const requestIds = await listRequestIds(admin);
    await stranger.callRoute('redeemGroupCode', code);
    await members[0].callRoute('connectJoinRequesters', requestIds);
    await members[0].callRoute('declineJoinRequests', requestIds);
    await members[0].callRoute('revokeGroupCode', code);
    await members[0].callRoute('withdrawJoinRequest', {
      requestId: requestIds.requestIds[0],
    });

    expect(requestIds.requestIds).toHaveLength(1);
    expect(await listRequestIds(admin)).toEqual(requestIds);
    expect(await listRequestIds(members[0])).toEqual({ requestIds: [] });
    expect(await stranger.callRoute('listContacts')).toEqual({ contacts: [] });
    expect(
      await admin.callRoute('queryGroupCodes', { codeIds: [code.codeId] }),
    ).toMatchObject({ codes: [{ useCount: 1, isRevoked: false }] });
  });

  test('an expired code is distinguishable from an unknown one for 90 days', async () => {
    const { stranger, code } = await createScenario();
    server.clock.advanceTime(DAY_MS);
    await deleteExpiredRecords(server.context);
    await expectUnusableCode(stranger, code, 'group_code_expired');
    server.clock.advanceTime(90 * DAY_MS);
    await deleteExpiredRecords(server.context);
    await expectUnusableCode(stranger, code, 'group_code_unknown');
  });

  test.each(
    Object.entries({
      revocation: ({ admin, code }) => admin.callRoute('revokeGroupCode', code),
      'sign-out': ({ admin }) => admin.callRoute('signOut'),
      async demotion({ admin, members: [{ userId }], group }) {
        await group.submitAction(admin, { type: 'promote_member', userId });
        await group.submitAction(admin, {
          type: 'demote_member',
          userId: admin.userId,
        });
      },
    }),
  )("a code ends with its creator's %s", async (_name, endCode) => {
    const scenario = await createScenario();
    await endCode(scenario);
    await expectUnusableCode(
      scenario.stranger,
      scenario.code,
      'group_code_revoked',
    );
  });

  test('a code expires when its placement ends', async () => {
    const { stranger, code } = await createScenario(1, {
      placementEndsAt: server.clock.getWallTimeMs() + HOUR_MS,
    });
    await stranger.callRoute('previewGroupCode', code);
    server.clock.advanceTime(2 * HOUR_MS);
    await expectUnusableCode(stranger, code, 'group_code_expired');
  });

  test('concurrent redemptions never exceed maxUseCount', async () => {
    const { admin, code } = await createScenario(1, { maxUseCount: 2 });
    const results = await Promise.allSettled(
      (await insertAccounts(server, 5)).map(account =>
        account.callRoute('redeemGroupCode', code),
      ),
    );
    expect(results.flatMap(result => result.reason?.code ?? [])).toEqual(
      Array(3).fill('group_code_used_up'),
    );
    expect((await listRequestIds(admin)).requestIds).toHaveLength(2);
  });

  test('a member, a full group and a closed group each get their own rejection', async () => {
    const { admin, group, stranger, code } = await createScenario(500);
    await expectUnusableCode(admin, code, 'already_member');
    await expectUnusableCode(stranger, code, 'group_full');
    await group.submitAction(admin, { type: 'close_group' });
    await expectUnusableCode(stranger, code, 'conversation_closed');
  });

  test('20 unknown codes reject even a valid one for an hour', async () => {
    const { stranger, code, conversationId } = await createScenario();
    for (let index = 0; index < 10; index++) {
      await stranger.callRoute('previewGroupCode', code);
      await expectUnusableCode(
        stranger,
        generateGroupCodeInput(conversationId),
        'group_code_unknown',
      );
    }
    await expectUnusableCode(stranger, code, 'rate_limited');
    server.clock.advanceTime(HOUR_MS);
    await stranger.callRoute('redeemGroupCode', code);
  });

  test('joinRequestsPerDay limits requests', async () => {
    const { stranger, code } = await createScenario();
    for (let index = 0; index < 5; index++) {
      await stranger.callRoute('redeemGroupCode', code);
    }
    await expect(
      stranger.callRoute('redeemGroupCode', code),
    ).rejects.toMatchObject({ details: { limitName: 'joinRequestsPerDay' } });
  });

  test('a blocked requester reaches only the other admins, and sees no difference', async () => {
    const { admin, members, group, stranger, code } = await createScenario();
    await group.submitAction(admin, {
      type: 'promote_member',
      userId: members[0].userId,
    });
    await connectAccounts(admin, stranger);
    await admin.callRoute('blockUser', stranger);
    await stranger.callRoute('redeemGroupCode', code);
    expect((await listRequestIds(admin)).requestIds).toEqual([]);
    expect((await listRequestIds(members[0])).requestIds).toHaveLength(1);
    expect(await stranger.callRoute('listJoinRequests')).toMatchObject({
      ownRequests: [{ isDeclined: false }],
    });
  });

  test('a new device inherits no request', async () => {
    const { admin, stranger, code } = await createScenario();
    await stranger.callRoute('redeemGroupCode', code);
    const requestIds = await listRequestIds(admin);
    const replacement = await registerApiAccount(server, {
      phone: stranger.phone,
    });
    await admin.callRoute('connectJoinRequesters', requestIds);
    expect(await replacement.callRoute('listContacts')).toEqual({
      contacts: [],
    });
    expect(await replacement.callRoute('listJoinRequests')).toMatchObject({
      ownRequests: [],
    });
  });
});

describe('teams', () => {
  async function createTeam() {
    const scenario = await createScenario();
    const { admin, members, conversationId } = scenario;
    const [requester, addressee] = members;
    await admin.callRoute('setTeam', { conversationId, isTeam: true });
    await addressee.callRoute('setTeamChoice', {
      conversationId,
      isOptedIn: true,
    });
    return { ...scenario, requester, addressee };
  }

  const removeMember = ({ admin, group }, { userId }) =>
    group.submitAction(admin, { type: 'remove_members', userIds: [userId] });

  async function requestConnection(requester, { userId }) {
    return {
      ...(await requester.callRoute('forecastConnection', { userId })),
      ...(await requester.callRoute('requestConnection', { userId })),
    };
  }

  test('a member who has opted in accepts a request at once', async () => {
    const { requester, addressee } = await createTeam();
    expect(await addressee.callRoute('forecastConnection', requester)).toEqual({
      isAcceptedAtOnce: false,
    });
    expect(await requestConnection(requester, addressee)).toMatchObject({
      isAcceptedAtOnce: true,
      state: 'accepted',
      phone: addressee.phone,
    });
  });

  test.each(
    Object.entries({
      'an opt-out': ({ addressee, conversationId }) =>
        addressee.callRoute('setTeamChoice', {
          conversationId,
          isOptedIn: false,
        }),
      async 'unmarking and marking the team'({ admin, conversationId }) {
        await admin.callRoute('setTeam', { conversationId, isTeam: false });
        await admin.callRoute('setTeam', { conversationId, isTeam: true });
      },
      "the requester's removal": team => removeMember(team, team.requester),
      async "the addressee's removal and return"(team) {
        await removeMember(team, team.addressee);
        await team.group.submitAction(team.admin, {
          type: 'add_members',
          members: [toIdentity(team.addressee)],
        });
      },
      'a closure': ({ admin, group }) =>
        group.submitAction(admin, { type: 'close_group' }),
      'a block': ({ addressee, requester }) =>
        addressee.callRoute('blockUser', requester),
      async 'a removed connection and a withdrawn request'(team) {
        const { addressee, requester } = team;
        const contact = await requestConnection(requester, addressee);
        await addressee.callRoute('removeConnection', contact);
        await requester.callRoute('declineConnection', contact);
        await requestConnection(requester, addressee);
        await requester.callRoute('declineConnection', contact);
      },
      async 'a new key that a connection has not confirmed'(team) {
        team.requester = await registerApiAccount(server, {
          phone: team.requester.phone,
        });
        const socket = await connectSocket(server, team.admin);
        await team.group.syncChain(socket);
        await socket.close();
        await team.group.submitAction(team.admin, {
          type: 'approve_member',
          ...toIdentity(team.requester),
        });
      },
    }),
  )('a request stays pending after %s', async (_name, applyChange) => {
    const team = await createTeam();
    await applyChange(team);
    expect(
      await requestConnection(team.requester, team.addressee),
    ).toMatchObject({
      isAcceptedAtOnce: false,
      state: 'outgoing',
      phone: null,
    });
  });
});

test('removing a connection ends it and the cover on both sides, and can be repeated', async () => {
  const [owner, cover] = await insertAccounts(server, 2);
  await owner.callRoute('setAvailability', {
    status: 'off_duty',
    endsAt: server.clock.getWallTimeMs() + HOUR_MS,
    coverUserId: cover.userId,
  });
  const { contacts } = await cover.callRoute('listContacts');
  await cover.callRoute('removeConnection', contacts[0]);
  await cover.callRoute('removeConnection', contacts[0]);
  expect(await owner.callRoute('listContacts')).toEqual({ contacts: [] });
  const { profile } = await owner.callRoute('getAccount');
  expect(profile.availability.cover).toBeNull();
  await expectRejection(
    RawConversation.create('group', owner, [cover]),
    'not_connected',
  );
});
