import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { updateProfile } from '../../../server/src/accounts/deviceRegistration';
import { filterAcceptedConnections } from '../../../server/src/connections/filterAcceptedConnections';
import { authenticateSession } from '../../../server/src/users/sessions';
import {
  type ApiAccount,
  connectAccounts,
  createApiSession,
  publishNewIdentity,
  registerApiAccount,
} from '../../support/apiAccount';
import {
  expectRejection,
  findKeys,
  findProfile,
  listContacts,
  listContactStates,
  registerConnectedPair,
  registerPair,
  searchNames,
  sendRequest,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer();

function registerAgain({ phone }: ApiAccount, fullName = 'Claimed Name') {
  return registerApiAccount(server, { phone, fullName });
}

async function getOnlyContact(viewer: ApiAccount) {
  const contacts = await listContacts(viewer);
  expect(contacts).toHaveLength(1);
  return contacts[0]!;
}

async function confirmDevice(
  colleague: ApiAccount,
  { identityPublicKey }: ApiAccount,
) {
  const { connectionId } = await getOnlyContact(colleague);
  return colleague.callRoute('confirmConnection', {
    connectionId,
    identityPublicKey,
  });
}

test('the new device sees counts and nothing else of the old one', async () => {
  const [alice, bob] = await registerConnectedPair(server, {
    fullName: 'Original Holder',
  });
  const [requester, blocked] = await registerPair(server);
  await bob.callRoute('updateProfile', {
    fullName: 'Bob',
    profession: 'nurse',
    isListed: false,
  });
  await sendRequest(requester, alice);
  await alice.callRoute('blockUser', { userId: blocked.userId });
  const endsAt = server.clock.getWallTimeMs() + HOUR_MS;
  await alice.callRoute('setAvailability', {
    status: 'busy',
    endsAt,
    coverUserId: bob.userId,
  });
  await bob.callRoute('setAvailability', {
    status: 'busy',
    endsAt,
    coverUserId: alice.userId,
  });
  const invite = await alice.callRoute('createInvite');

  const session = await createApiSession(server, alice.phone);
  const { identityPublicKey } = await publishNewIdentity(session);
  await expectRejection(alice.callRoute('getAccount'), 'session_replaced');
  expect(await session.callRoute('getAccount')).toEqual({
    userId: alice.userId,
    phone: alice.phone,
    profile: null,
    isListed: false,
    identityPublicKey,
    pendingConfirmations: { colleagueCount: 1, groupCount: 0 },
    concealedBlockCount: 1,
  });
  expect(await getOnlyContact(bob)).toMatchObject({
    state: 'unconfirmed',
    identityPublicKey,
    claimedFullName: null,
  });

  const newAlice = await registerAgain(alice);
  expect(await listContacts(newAlice)).toEqual([]);
  expect(await findProfile(newAlice, bob)).toBeUndefined();
  expect(await findKeys(newAlice, bob)).toBeUndefined();
  expect((await findProfile(newAlice, newAlice))?.availability).toBeNull();
  expect((await findProfile(bob, bob))?.availability?.cover).toBeNull();
  expect(await searchNames(bob, 'original holder')).toEqual([]);
  await expectRejection(
    requester.callRoute('redeemInvite', invite),
    'invite_invalid',
  );
});

test('the colleague sees the known profile through repeated registrations, and can confirm only the current key', async () => {
  const [alice, bob] = await registerConnectedPair(server, {
    fullName: 'Known Name',
  });
  const secondDevice = await registerAgain(alice, 'Second Name');
  const thirdDevice = await registerAgain(alice, 'Third Name');

  const contact = await getOnlyContact(bob);
  expect(contact).toMatchObject({
    state: 'unconfirmed',
    profile: { fullName: 'Known Name' },
    claimedFullName: 'Third Name',
    phone: alice.phone,
    identityPublicKey: thirdDevice.identityPublicKey,
  });
  await expectRejection(confirmDevice(bob, secondDevice), 'identity_mismatch');
  await expectRejection(
    bob.callRoute('acceptConnection', contact),
    'invalid_state',
  );
  expect(
    await filterAcceptedConnections(server.context.database, bob.userId, [
      alice.userId,
    ]),
  ).toEqual([]);
});

test('the new device cannot confirm itself or remove the warning', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  const newAlice = await registerAgain(alice);
  const { connectionId, state } = await sendRequest(newAlice, bob);

  expect(state).toBe('outgoing');
  await expectRejection(
    newAlice.callRoute('acceptConnection', { connectionId }),
    'invalid_state',
  );
  await expectRejection(confirmDevice(newAlice, bob), 'invalid_state');
  await newAlice.callRoute('declineConnection', { connectionId });
  expect(await listContacts(newAlice)).toEqual([]);
  await sendRequest(newAlice, bob);
  expect(await listContactStates(bob)).toEqual(['unconfirmed']);
});

test.each<
  [string, (newAlice: ApiAccount, bob: ApiAccount) => Promise<unknown>]
>([
  ['confirmation', (newAlice, bob) => confirmDevice(bob, newAlice)],
  [
    'a repeated confirmation',
    (newAlice, bob) =>
      Promise.all([confirmDevice(bob, newAlice), confirmDevice(bob, newAlice)]),
  ],
  [
    "the new device's invite",
    (newAlice, bob) => connectAccounts(newAlice, bob),
  ],
  ["the colleague's invite", (newAlice, bob) => connectAccounts(bob, newAlice)],
  [
    'an accepted request',
    async (newAlice, bob) =>
      bob.callRoute('acceptConnection', await sendRequest(newAlice, bob)),
  ],
  [
    'a request after a rejection',
    async (newAlice, bob) => {
      await bob.callRoute('declineConnection', await getOnlyContact(bob));
      expect(await listContacts(bob)).toEqual([]);
      await newAlice.callRoute(
        'acceptConnection',
        await sendRequest(bob, newAlice),
      );
    },
  ],
])('%s restores the connection', async (_, reconnect) => {
  const [alice, bob] = await registerConnectedPair(server);
  const newAlice = await registerAgain(alice);
  await reconnect(newAlice, bob);

  expect(await getOnlyContact(bob)).toMatchObject({
    state: 'accepted',
    profile: { fullName: 'Claimed Name' },
    identityPublicKey: newAlice.identityPublicKey,
  });
  expect(await listContactStates(newAlice)).toEqual(['accepted']);
  expect(
    (await newAlice.callRoute('getAccount')).pendingConfirmations
      .colleagueCount,
  ).toBe(0);
  expect(
    await filterAcceptedConnections(server.context.database, alice.userId, [
      bob.userId,
    ]),
  ).toEqual([bob.userId]);
});

test('a connection is deleted when both sides register again, even at the same time', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  for (const device of await Promise.all([
    registerAgain(alice),
    registerAgain(bob),
  ])) {
    expect(await listContacts(device)).toEqual([]);
    expect(await device.callRoute('getAccount')).toMatchObject({
      pendingConfirmations: { colleagueCount: 0 },
      lostConnectionCount: 1,
    });
  }
});

test('a rejection counts once as a lost connection, and only for that device', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  const newAlice = await registerAgain(alice);
  const contact = await getOnlyContact(bob);
  await bob.callRoute('declineConnection', contact);
  await bob.callRoute('declineConnection', contact);
  expect((await newAlice.callRoute('getAccount')).lostConnectionCount).toBe(1);
  const thirdDevice = await registerAgain(alice);
  expect(await thirdDevice.callRoute('getAccount')).not.toHaveProperty(
    'lostConnectionCount',
  );
});

describe('deleting the account from a new device', () => {
  const expectHold = (device: ApiAccount, retryAfterMs: number) =>
    expectRejection(device.callRoute('deleteAccount'), 'invalid_state', {
      limitName: 'deletionHold',
      retryAfterMs,
    });

  test('is rejected for 30 days while no colleague has confirmed it', async () => {
    const [alice, bob] = await registerConnectedPair(server);
    const newHolder = await registerAgain(alice);
    await expectHold(newHolder, 30 * DAY_MS);
    server.clock.advanceTime(30 * DAY_MS - 1);
    await expectHold(newHolder, 1);
    expect(await listContactStates(bob)).toEqual(['unconfirmed']);
    server.clock.advanceTime(1);
    await newHolder.callRoute('deleteAccount');
    expect(await listContacts(bob)).toEqual([]);
  });

  test('succeeds after one of two colleagues has confirmed it', async () => {
    const [alice, bob] = await registerConnectedPair(server);
    await connectAccounts(alice, await registerApiAccount(server));
    const newAlice = await registerAgain(alice);
    await confirmDevice(bob, newAlice);
    await newAlice.callRoute('deleteAccount');
    expect(await listContacts(bob)).toEqual([]);
  });

  test('is not released by a connection that the new holder made', async () => {
    const [alice] = await registerConnectedPair(server);
    const laterConnection = await registerApiAccount(server);
    await connectAccounts(await registerAgain(alice), laterConnection);
    server.clock.advanceTime(HOUR_MS);
    const newHolder = await registerAgain(alice);
    await confirmDevice(laterConnection, newHolder);
    await expectHold(newHolder, 30 * DAY_MS - HOUR_MS);
  });
});

test('a blocked colleague who confirms the new device is still blocked', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  await alice.callRoute('blockUser', { userId: bob.userId });
  const newAlice = await registerAgain(alice);
  expect(await listContacts(newAlice)).toEqual([]);
  expect(await confirmDevice(bob, newAlice)).toMatchObject({
    state: 'accepted',
  });
  expect(await listContactStates(newAlice)).toEqual(['blocked']);
});

test('registering again does not escape a block', async () => {
  const [blocked, blocker] = await registerPair(server, {
    fullName: 'Blocked Name',
  });
  await blocker.callRoute('blockUser', { userId: blocked.userId });
  await sendRequest(await registerAgain(blocked), blocker);
  expect(await getOnlyContact(blocker)).toMatchObject({
    state: 'blocked',
    profile: { fullName: 'Blocked Name' },
  });
});

test('a request that was authenticated before the replacement cannot write after it', async () => {
  const alice = await registerApiAccount(server);
  const session = await authenticateSession(server.context, alice.sessionToken);
  await registerAgain(alice);
  await expectRejection(
    updateProfile(server.context, session, {
      fullName: 'Late',
      profession: 'nurse',
      specialisation: null,
      organisation: null,
      isListed: true,
    }),
    'session_replaced',
  );
});
