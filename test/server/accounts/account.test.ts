import { HOUR_MS } from '@wardline/protocol';
import { setAccountVerified } from '../../../server/src/accounts/operatorService';
import {
  connectAccounts,
  createApiSession,
  generateIdentity,
  registerApiAccount,
} from '../../support/apiAccount';
import { RawConversation } from '../../support/rawConversation';
import { RawSocket } from '../../support/rawSocket';
import {
  expectRejection,
  findKeys,
  findProfile,
  listContacts,
  registerConnectedPair,
  registerPair,
  sendRequest,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer();

test('registration needs a profile and an identity key, and the key cannot change', async () => {
  const { userId, callRoute } = await createApiSession(server);
  const identity = generateIdentity(userId);
  const otherIdentity = generateIdentity(userId);
  const input = {
    identityPublicKey: identity.identityPublicKey,
    prekey: identity.createPrekey(),
    deviceName: 'Phone',
  };
  const otherPrekey = otherIdentity.createPrekey();

  await expectRejection(
    callRoute('publishIdentity', { ...input, prekey: otherPrekey }),
    'invalid_signature',
    { field: 'prekey.signature' },
  );
  const account = await callRoute('publishIdentity', input);
  expect(await callRoute('publishIdentity', input)).toEqual(account);
  await expectRejection(
    callRoute('publishIdentity', {
      ...input,
      identityPublicKey: otherIdentity.identityPublicKey,
      prekey: otherPrekey,
    }),
    'identity_mismatch',
  );
  await expectRejection(callRoute('listContacts'), 'registration_incomplete');

  expect(
    await callRoute('updateProfile', {
      fullName: "  Siobhán O'Neill ",
      profession: 'nurse',
    }),
  ).toMatchObject({
    isListed: false,
    identityPublicKey: identity.identityPublicKey,
    profile: {
      fullName: "Siobhán O'Neill",
      specialisation: null,
      isVerified: false,
    },
  });
  expect(await callRoute('listContacts')).toEqual({ contacts: [] });
});

test('a prekey is replaced only by one that the identity key signed', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  const prekey = alice.createPrekey();
  await alice.callRoute('publishPrekey', prekey);
  await expectRejection(
    alice.callRoute('publishPrekey', { ...prekey, createdAt: 1 }),
    'invalid_signature',
  );

  const expectedKeys = {
    userId: alice.userId,
    identityPublicKey: alice.identityPublicKey,
    prekey,
  };
  expect(await findKeys(bob, alice)).toEqual(expectedKeys);
  expect(await findKeys(alice, alice)).toEqual(expectedKeys);
});

test('a stranger gets no keys, and only listed profiles', async () => {
  const [unlisted, listed] = await registerPair(server, { isListed: false });
  expect(await findProfile(listed, unlisted)).toBeUndefined();
  expect(await findProfile(unlisted, listed)).toMatchObject({
    userId: listed.userId,
  });
  await sendRequest(unlisted, listed);
  expect(await findKeys(unlisted, listed)).toBeUndefined();
});

test('a member of a shared conversation sees an unlisted profile and its keys, but not from a new device', async () => {
  const [unlisted, admin] = await registerConnectedPair(server, {
    isListed: false,
  });
  const member = await registerApiAccount(server);
  await connectAccounts(admin, member);
  await RawConversation.create('group', admin, [unlisted, member]);
  expect(await findKeys(member, unlisted)).toMatchObject({
    prekey: unlisted.prekey,
  });
  expect(await sendRequest(member, unlisted)).toMatchObject({
    state: 'outgoing',
  });

  const newDevice = await registerApiAccount(server, { phone: member.phone });
  expect(await findProfile(newDevice, unlisted)).toBeUndefined();
  expect(
    (await newDevice.callRoute('getAccount')).pendingConfirmations,
  ).toEqual({ colleagueCount: 1, groupCount: 1 });
});

test("a profile change is signalled to a colleague's socket", async () => {
  const [alice, bob] = await registerConnectedPair(server);
  const socket = await RawSocket.connect(server.url, bob.sessionToken);
  await alice.callRoute('updateProfile', {
    fullName: 'New Name',
    profession: 'nurse',
  });
  await socket.waitForFrame('contacts_changed');
  await socket.close();
  expect(await listContacts(bob)).toMatchObject([
    { profile: { fullName: 'New Name' } },
  ]);
});

describe('availability', () => {
  test('shows an unlisted cover to connections only, who can then send it a request, and ends on time', async () => {
    const [cover, alice] = await registerConnectedPair(server, {
      fullName: 'Cover Clinician',
      isListed: false,
    });
    const [colleague, stranger] = await registerPair(server);
    await connectAccounts(alice, colleague);
    const endsAt = server.clock.getWallTimeMs() + HOUR_MS;
    await expectRejection(sendRequest(colleague, cover), 'not_found');
    await alice.callRoute('setAvailability', {
      status: 'off_duty',
      endsAt,
      coverUserId: cover.userId,
    });

    expect(await listContacts(colleague)).toMatchObject([
      {
        profile: {
          availability: {
            status: 'off_duty',
            endsAt,
            cover: { userId: cover.userId, fullName: 'Cover Clinician' },
          },
        },
      },
    ]);
    expect((await findProfile(stranger, alice))?.availability).toBeNull();
    await setAccountVerified(server.context, stranger.userId, true);
    expect((await findProfile(stranger, alice))?.availability).toEqual({
      status: 'off_duty',
      endsAt,
      cover: null,
    });
    await expectRejection(sendRequest(stranger, cover), 'not_found');
    expect(await sendRequest(colleague, cover)).toMatchObject({
      state: 'outgoing',
    });

    server.clock.advanceTime(HOUR_MS);
    expect((await findProfile(colleague, alice))?.availability).toBeNull();
  });

  test('of an unlisted profile is hidden from a pending contact, and can be cleared', async () => {
    const [alice, bob] = await registerPair(server, { isListed: false });
    const account = await alice.callRoute('setAvailability', {
      status: 'busy',
      endsAt: server.clock.getWallTimeMs() + 1,
    });
    await sendRequest(alice, bob);

    expect(account.profile?.availability?.status).toBe('busy');
    expect((await findProfile(bob, alice))?.availability).toBeNull();
    expect(
      (await alice.callRoute('clearAvailability')).profile?.availability,
    ).toBeNull();
  });

  test('needs a future end and a connected cover', async () => {
    const [alice, stranger] = await registerPair(server);
    const nowMs = server.clock.getWallTimeMs();
    await expectRejection(
      alice.callRoute('setAvailability', { status: 'busy', endsAt: nowMs }),
      'invalid_request',
      { field: 'endsAt' },
    );
    for (const { userId } of [alice, stranger]) {
      await expectRejection(
        alice.callRoute('setAvailability', {
          status: 'busy',
          endsAt: nowMs + 1,
          coverUserId: userId,
        }),
        'not_connected',
        { field: 'coverUserId' },
      );
    }
  });
});
