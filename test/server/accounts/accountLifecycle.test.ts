import { DELETION_HOLD_MS, HOUR_MS } from '@wardline/protocol';
import {
  deleteAccount,
  revokeDevice,
  setAccountSuspended,
  setAccountVerified,
  unblockRegistration,
} from '../../../server/src/accounts/operatorService';
import { createApiSession, registerApiAccount } from '../../support/apiAccount';
import {
  expectRejection,
  findKeys,
  findProfile,
  listContacts,
  listContactStates,
  registerConnectedPair,
  registerPair,
  searchNames,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer();

async function listAuditTypes(userId: string) {
  const { rows } = await server.context.pool.query(
    'select type from audit_events where $1 = any(user_ids) order by id',
    [userId],
  );
  return rows.map(row => row.type);
}

test('signing out ends the session and listing, and keeps the account', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  await alice.callRoute('signOut');

  await expectRejection(alice.callRoute('getAccount'), 'unauthenticated');
  expect(await searchNames(bob, alice.phone)).toEqual([]);
  expect(
    (await registerApiAccount(server, { phone: alice.phone })).userId,
  ).toBe(alice.userId);
  expect(await listContactStates(bob)).toEqual(['unconfirmed']);
  expect(await listAuditTypes(alice.userId)).toEqual([
    'register_account',
    'sign_out',
    'reregister_account',
  ]);
});

test('deleting the account leaves no personal data, and frees the number', async () => {
  const [alice, bob] = await registerConnectedPair(server, {
    fullName: 'Zenobia Quill',
    organisation: 'Xanadu Clinic',
  });
  await bob.callRoute('blockUser', { userId: alice.userId });
  const newAlice = await registerApiAccount(server, {
    phone: alice.phone,
    fullName: 'Zenobia Again',
  });
  server.clock.advanceTime(DELETION_HOLD_MS);
  const { code } = await newAlice.callRoute('createInvite');
  await newAlice.callRoute('deleteAccount');

  await expectRejection(newAlice.callRoute('getAccount'), 'session_revoked');
  await expectRejection(alice.callRoute('getAccount'), 'session_replaced');
  expect(await listContacts(bob)).toEqual([]);
  expect(await server.dumpDatabase()).not.toMatch(
    new RegExp(
      `^public.*(zenobia|xanadu|${alice.phone.slice(1)}|${code})`,
      'im',
    ),
  );
  expect((await createApiSession(server, alice.phone)).userId).not.toBe(
    alice.userId,
  );
});

describe('the operator', () => {
  test('verifies an account until its name, profession or identity key changes', async () => {
    const profile = { fullName: 'Ada Obi', profession: 'doctor' } as const;
    const [alice, bob] = await registerConnectedPair(server, profile);
    const changes = [
      [
        () =>
          alice.callRoute('updateProfile', {
            ...profile,
            organisation: 'Another Clinic',
          }),
        true,
      ],
      [
        () =>
          alice.callRoute('updateProfile', { ...profile, profession: 'nurse' }),
        false,
      ],
      [
        () =>
          alice.callRoute('updateProfile', {
            fullName: 'Ada Eze',
            profession: 'nurse',
          }),
        false,
      ],
      [
        () =>
          registerApiAccount(server, {
            phone: alice.phone,
            fullName: 'Ada Eze',
            profession: 'nurse',
          }),
        false,
      ],
    ] as const;
    for (const [applyChange, expectedIsVerified] of changes) {
      await setAccountVerified(server.context, alice.userId, true);
      await applyChange();
      expect((await findProfile(bob, alice))?.isVerified).toBe(
        expectedIsVerified,
      );
    }
  });

  test('revokes every device of an account and blocks its number until cleared', async () => {
    const [alice, bob] = await registerConnectedPair(server);
    const secondDevice = await registerApiAccount(server, {
      phone: alice.phone,
    });
    const invite = await secondDevice.callRoute('createInvite');
    await revokeDevice(server.context, alice.userId);

    await expectRejection(alice.callRoute('getAccount'), 'session_revoked');
    await expectRejection(
      secondDevice.callRoute('getAccount'),
      'session_revoked',
    );
    await expectRejection(
      bob.callRoute('redeemInvite', invite),
      'invite_invalid',
    );
    expect(await findKeys(bob, alice)).toBeUndefined();

    await bob.callRoute('requestCode', { phone: alice.phone, channel: 'sms' });
    const verification = {
      phone: alice.phone,
      code: await server.waitForCode(alice.phone),
    };
    await expectRejection(
      alice.callRoute('verifyCode', verification),
      'registration_blocked',
    );
    expect(await unblockRegistration(server.context, alice.phone)).toBe(true);
    await alice.callRoute('verifyCode', verification);
    server.clock.advanceTime(HOUR_MS);
    await registerApiAccount(server, { phone: alice.phone });

    await expectRejection(
      secondDevice.callRoute('getAccount'),
      'session_revoked',
    );
    expect(await listContactStates(bob)).toEqual(['unconfirmed']);
    expect((await listAuditTypes(alice.userId)).slice(2)).toEqual([
      'revoke_device',
      'unblock_registration',
      'reregister_account',
    ]);
  });

  test('suspends and reinstates an account', async () => {
    const [alice, bob] = await registerPair(server, { fullName: 'Ulric Vane' });
    const invite = await alice.callRoute('createInvite');
    await setAccountSuspended(server.context, alice.userId, true);
    await expectRejection(
      alice.callRoute('deleteAccount'),
      'account_suspended',
    );
    await expectRejection(
      createApiSession(server, alice.phone),
      'account_suspended',
    );
    await expectRejection(
      bob.callRoute('redeemInvite', invite),
      'invite_invalid',
    );
    expect(await searchNames(bob, 'ulric')).toEqual([]);

    await setAccountSuspended(server.context, alice.userId, false);
    await alice.callRoute('getAccount');
    expect(await searchNames(bob, 'ulric')).toEqual(['Ulric Vane']);
  });

  test('deletes an account', async () => {
    const alice = await registerApiAccount(server);
    await deleteAccount(server.context, alice.userId);
    await expectRejection(alice.callRoute('getAccount'), 'session_revoked');
    await expectRejection(
      deleteAccount(server.context, alice.userId),
      'not_found',
    );
  });
});
