import { randomUUID } from 'node:crypto';
import { DAY_MS, decodeUtf8 } from '@wardline/protocol';
import {
  createGroup,
  syncDevices,
  waitForEpochKey,
} from '../../../dev/headless/scenarios';
import { isBulkApprovable } from '../../../src/services/features/joinRequests/assessJoinRequest';
import { deriveLookupToken } from '../../../src/services/infrastructure/e2ee/groupCodeKeys';
import { generateBase64 } from '../../support/rawConversation';
import { redeemDeviceCode } from '../../support/rawGroupCode';
import { findEncodedText } from '../../support/storageDumps';
import { insertAccounts } from '../../server/relay/support';
import {
  alterResponses,
  getChain,
  getTitle,
  GROUP_TITLE,
  listChatIds,
  setUpGroupTests,
} from './support';

const { getServer, createMember, createThreeMemberGroup } = setUpGroupTests();

const createCode = (admin, conversationIds, settings?) =>
  admin.session.groupCodes.createCode({
    conversationIds,
    lifetimeMs: DAY_MS,
    maxUseCount: 500,
    placementEndsAt: null,
    ...settings,
  });

async function createRequester(fullName, { code }, phone?) {
  const device = await createMember(fullName, phone);
  await device.session.groupCodes.redeemCode(code);
  return device;
}

async function loadRequests({ session: { joinRequests } }) {
  await joinRequests.refreshRequests();
  return joinRequests.listRequests();
}

const loadStatuses = async admin =>
  (await loadRequests(admin)).map(request => request.status);

const approveAll = async admin =>
  admin.session.joinRequests.approveRequests(
    (await loadRequests(admin)).filter(isBulkApprovable),
  );

const listMemberIds = (device, conversationId) =>
  getChain(device, conversationId).members.map(member => member.userId);

test('Approve all connects the requesters and costs one change and one rotation per group, also when repeated', async () => {
  const { alice, conversationId } = await createThreeMemberGroup();
  const conversationIds = [conversationId, await createGroup(alice, 'B', [])];
  const requestBodies = [];
  alice.interceptor.mapResponse = (request, response) => {
    const { body = '' } = request;
    requestBodies.push(typeof body === 'string' ? body : decodeUtf8(body));
    return response;
  };
  const code = await createCode(alice, conversationIds);
  const dan = await createRequester('Dan', code);
  const eve = await createRequester('Eve', code);
  const requests = await alice.waitUntil(({ joinRequests }) => {
    const list = joinRequests.listRequests();
    return list.length === 2 && list;
  });
  expect(listChatIds(dan)).toEqual([]);
  const getLengths = () =>
    conversationIds.map(id => getChain(alice, id).length);
  const expectedLengths = getLengths().map(length => length + 2);

  const { approveRequests } = alice.session.joinRequests;
  const [outcome] = await Promise.all([
    approveRequests(requests),
    approveRequests(requests),
  ]);

  expect(outcome).toMatchObject({ admittedCount: 2, pendingCount: 0 });
  expect(getLengths()).toEqual(expectedLengths);
  for (const id of conversationIds) {
    await waitForEpochKey(id, [dan]);
    await eve.waitForMessage(id, dan.queueText(id, 'Hello'));
    expect(eve.listTexts(id)).toEqual(['Hello']);
  }
  expect(getTitle(dan, conversationId)).toBe(GROUP_TITLE);
  expect(dan.session.contacts.getContact(alice.userId).state).toBe('accepted');
  await dan.waitUntil(({ joinRequests }) => !joinRequests.listOwnRequests()[0]);
  const serverData = requestBodies.join() + (await getServer().dumpDatabase());
  expect(serverData).toContain('lookupToken');
  expect(findEncodedText(serverData, code.code)).toEqual([]);
});

test('no approval admits a join request that the server invented', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const otherGroupId = await createGroup(alice, 'Consultants', []);
  const code = await createCode(alice, [conversationId]);
  const dan = await createRequester('Dan', code);
  const [genuine] = await loadRequests(alice);
  // The server has the lookup token and another requester's MAC, and accepts the connection and the admission.
  const mallory = await createMember('Mallory');
  await mallory.session.api.callRoute('redeemGroupCode', {
    lookupToken: deriveLookupToken(alice.session.crypto, code.code),
    mac: genuine.code.mac,
  });
  alterResponses(alice, '/join-requests', ({ requests }) => {
    const invented = requests.find(
      request => request.profile.userId === mallory.userId,
    );
    const unknownCode = { codeId: randomUUID(), mac: generateBase64(32) };
    requests.push(
      { ...invented, code: null },
      { ...invented, code: { ...unknownCode, creatorId: alice.userId } },
      { ...genuine, identityPublicKey: invented.identityPublicKey },
      { ...genuine, conversationIds: [otherGroupId] },
      { ...invented, code: { ...unknownCode, creatorId: bob.userId } },
    );
  });
  const requests = await loadRequests(alice);
  expect(requests.map(request => request.status)).toEqual([
    'verified',
    ...Array(5).fill('invalid'),
    'other_admin',
  ]);

  expect(
    await alice.session.joinRequests.approveRequests(requests.slice(1, -1)),
  ).toMatchObject({ admittedCount: 0, pendingCount: 5 });
  await approveAll(alice);

  expect(getChain(alice, conversationId).members.slice(3)).toMatchObject([
    { identityPublicKey: dan.session.identity.identityPublicKey },
  ]);
  expect(listMemberIds(alice, otherGroupId)).toEqual([alice.userId]);
  await mallory.session.contacts.refreshContacts();
  expect(mallory.session.contacts.listContacts()).toEqual([]);
});

test.each([
  ['a connection, with an honest server', 'alice', true],
  ['a connection, with a server that hides it', 'alice', false],
  ['no connection, with a server that hides it', 'bob', false],
])(
  "Approve all skips someone who took over a member's number: the admin is %s",
  async (_name, adminName, isServerHonest) => {
    const group = await createThreeMemberGroup();
    const { alice, bob, carol, conversationId } = group;
    const admin = group[adminName];
    await alice.session.groups.promoteMember(conversationId, bob.userId);
    const newGroupId = await createGroup(admin, 'Consultants', []);
    const code = await createCode(admin, [newGroupId]);
    alterResponses(admin, '/join-requests', ({ requests }) =>
      requests.forEach(request => {
        request.isKeyUnconfirmed &&= isServerHonest;
      }),
    );
    const attacker = await createRequester('Carol', code, carol.phone);
    await attacker.session.groupCodes.redeemCode(
      (await createCode(admin, [conversationId])).code,
    );
    const dan = await createRequester('Dan', code);
    await admin.syncConversation(conversationId);

    await approveAll(admin);

    expect(listMemberIds(admin, newGroupId)).toEqual([
      admin.userId,
      dan.userId,
    ]);
    expect(listMemberIds(admin, conversationId)).not.toContain(carol.userId);
    expect(await loadStatuses(admin)).toEqual(Array(2).fill('unconfirmed_key'));
    await attacker.session.contacts.refreshContacts();
    expect(attacker.session.contacts.listContacts()).toEqual([]);
  },
);

test('an admin who never knew the earlier key skips it too, and a confirmation admits it', async () => {
  const { alice, carol, conversationId } = await createThreeMemberGroup();
  const newCarol = await createMember('Carol', carol.phone);
  const outsider = await createMember('Olga');
  for (const [admin, sharedIds] of [
    [outsider, []],
    [alice, [conversationId]],
  ]) {
    const ids = [...sharedIds, await createGroup(admin, 'Theatre', [])];
    await newCarol.session.groupCodes.redeemCode(
      (await createCode(admin, ids)).code,
    );
    const [request] = await loadRequests(admin);
    expect(request.status).toBe('unconfirmed_key');
    expect(
      await admin.session.joinRequests.confirmAndApprove(request),
    ).toMatchObject({ admittedCount: 1, pendingCount: 0 });
    await Promise.all(ids.map(id => waitForEpochKey(id, [newCarol])));
  }
  await loadRequests(newCarol);
  expect(newCarol.session.joinRequests.listOwnRequests()).toEqual([]);
});

test('Approve all skips a declined or removed requester who asks again, and the requests of a revoked code', async () => {
  const { alice, conversationId } = await createThreeMemberGroup();
  const { groupCodes, groups, joinRequests } = alice.session;
  const code = await createCode(alice, [conversationId]);
  const dan = await createRequester('Dan', code);
  await joinRequests.declineRequests(await loadRequests(alice));
  await dan.waitUntil(
    session => session.joinRequests.listOwnRequests()[0]?.isDeclined,
  );
  const eve = await createRequester('Eve', code);
  await approveAll(alice);
  await groups.removeMembers(conversationId, [eve.userId]);
  await dan.session.groupCodes.redeemCode(code.code);
  await eve.session.groupCodes.redeemCode(code.code);
  expect(await loadStatuses(alice)).toEqual(['repeated', 'repeated']);

  const nextCode = await createCode(alice, [conversationId]);
  await eve.session.groupCodes.redeemCode(nextCode.code);
  expect(await loadStatuses(alice)).toEqual(['repeated', 'verified']);
  await groupCodes.revokeCode(nextCode.codeId);
  expect(await loadStatuses(alice)).toEqual(['repeated', 'code_revoked']);
});

test('a request that is withdrawn, or whose device signs out, before the approval does not block the others', async () => {
  const { alice, conversationId } = await createThreeMemberGroup();
  const code = await createCode(alice, [conversationId]);
  const [dan, eve, fay] = await Promise.all(
    ['Dan', 'Eve', 'Fay'].map(name => createRequester(name, code)),
  );
  const requests = await loadRequests(alice);
  await loadRequests(dan);
  const { withdrawRequest, listOwnRequests } = dan.session.joinRequests;
  await withdrawRequest(listOwnRequests()[0]);
  await eve.session.api.callRoute('signOut', {});

  expect(
    await alice.session.joinRequests.approveRequests(requests),
  ).toMatchObject({ admittedCount: 1, pendingCount: 2 });
  expect(listMemberIds(alice, conversationId).slice(3)).toEqual([fay.userId]);
});

test('a group fills with the oldest requests, and the others remain without a connection', async () => {
  const alice = await createMember('Alice');
  const conversationId = await createGroup(alice, GROUP_TITLE, []);
  const { code } = await createCode(alice, [conversationId]);
  const accounts = await insertAccounts(getServer(), 500);
  alice.setOnline(false);
  for (const account of accounts) {
    await redeemDeviceCode(account, code);
  }
  alice.setOnline(true);

  expect(await approveAll(alice)).toEqual({
    admittedCount: 499,
    pendingCount: 1,
    fullConversationIds: [conversationId],
  });
  expect(await loadRequests(alice)).toMatchObject([
    { userId: accounts[499].userId },
  ]);
  await alice.session.contacts.refreshContacts();
  expect(alice.session.contacts.listContacts()).toHaveLength(499);
});

test('a member who starts the next placement is not offered for removal from a group that both cover', async () => {
  const alice = await createMember('Alice');
  const sharedId = await createGroup(alice, 'Juniors', []);
  const { clock } = getServer();
  async function createPlacement(title, dayCount) {
    const wardId = await createGroup(alice, title, []);
    const code = await createCode(alice, [sharedId, wardId], {
      placementEndsAt: clock.getWallTimeMs() + dayCount * DAY_MS,
    });
    return { ...code, wardId };
  }
  const first = await createPlacement('Cardiology', 1);
  const dan = await createRequester('Dan', first);
  const eve = await createRequester('Eve', first);
  await approveAll(alice);
  const second = await createPlacement('Surgery', 2);
  await dan.session.groupCodes.redeemCode(second.code);
  await approveAll(alice);

  clock.advanceTime(DAY_MS);
  await loadRequests(alice);
  const [{ groups }] = alice.session.joinRequests.listEndedPlacements();
  expect(
    Object.fromEntries(
      groups.map(group => [group.conversationId, new Set(group.userIds)]),
    ),
  ).toEqual({
    [sharedId]: new Set([eve.userId]),
    [first.wardId]: new Set([dan.userId, eve.userId]),
  });
});

test("a placement's end offers every admin its removals, and those who are kept are not offered again", async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  const otherGroupId = await createGroup(alice, 'Juniors', []);
  const { clock } = getServer();
  const code = await createCode(alice, [conversationId, otherGroupId], {
    placementEndsAt: clock.getWallTimeMs() + 2 * DAY_MS,
  });
  const dan = await createRequester('Dan', code);
  const eve = await createRequester('Eve', code);
  await approveAll(alice);
  await syncDevices(conversationId, [alice, bob]);
  await loadRequests(alice);
  const { listEndedPlacements, endPlacement } = alice.session.joinRequests;
  expect(listEndedPlacements()).toEqual([]);

  clock.advanceTime(2 * DAY_MS);
  for (const [admin, groupCount] of [
    [alice, 2],
    [bob, 1],
  ]) {
    admin.platform.clock.advanceTime(2 * DAY_MS);
    const placement = await admin.waitUntil(
      ({ joinRequests }) => joinRequests.listEndedPlacements()[0],
    );
    expect(placement.groups).toHaveLength(groupCount);
    expect(new Set(placement.userIds)).toEqual(
      new Set([dan.userId, eve.userId]),
    );
  }
  await endPlacement(code.codeId, [dan.userId]);

  expect(listMemberIds(alice, conversationId).slice(3)).toEqual([eve.userId]);
  expect(listMemberIds(alice, otherGroupId).slice(1)).toEqual([eve.userId]);
  expect(listEndedPlacements()).toEqual([]);
  await bob.waitUntil(
    ({ joinRequests }) => joinRequests.listEndedPlacements().length === 0,
  );
});
