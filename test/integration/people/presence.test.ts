import { connectDevices } from '../../../dev/headless/scenarios';
import {
  revokeDevice,
  setAccountSuspended,
} from '../../../server/src/accounts/operatorService';
import { createDeviceSecrets } from '../../../src/services/infrastructure/storage/deviceSecrets';
import { dumpRawStorage, findEncodedText } from '../../support/storageDumps';
import { waitUntil } from '../../support/waitUntil';
import { listNotices, setUpGroupTests } from '../groups/support';
import {
  blockUser,
  deleteAccount,
  enterWrongPinCodes,
  setStatus,
  signOut,
} from './support';

const { createMember, createThreeMemberGroup, getServer } = setUpGroupTests();

const isSignOutPending = device =>
  device.services.appStore.getState().signOut.isPending;
const registerAgain = device => createMember('Replacement', device.phone);
const revokeAccount = device =>
  revokeDevice(getServer().context, device.userId);
const suspendAccount = device =>
  setAccountSuspended(getServer().context, device.userId, true);

function waitForProfile(viewer, { userId }, isExpected) {
  return viewer.waitUntil(({ profiles }) => {
    const profile = profiles.getProfile(userId);
    return profile && isExpected(profile);
  });
}

async function readPendingSignOut({ platform }) {
  const [[tokenHash, signature]] = await createDeviceSecrets(
    platform.secureStorage,
  ).readSecret('pendingSignOuts');
  return { tokenHash, signature };
}

function submitSignOut(body) {
  return fetch(`${getServer().url}/auth/signed-sign-out`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

describe('offline sign-out', () => {
  test.each([
    ['Sign out', signOut],
    [
      'Forgot PIN',
      device => device.services.sessionManager.signOut('forgot_pin'),
    ],
    ['10 wrong PINs', enterWrongPinCodes],
    [
      'a start after the tenth wrong PIN',
      async device => {
        const { secrets } = device.session;
        const pinCodeItem = await secrets.readSecret('pin');
        await secrets.writeSecret('pin', {
          ...pinCodeItem,
          failedPinCount: 10,
        });
        await device.restartApp();
      },
    ],
  ])(
    '%s reaches the server after a restart and a reconnection',
    async (_name, wipeDevice) => {
      const { alice, bob, conversationId } = await createThreeMemberGroup();
      await setStatus(bob, 'on_call');
      await waitForProfile(alice, bob, profile => profile.availability);
      bob.setOnline(false);
      await wipeDevice(bob);
      await bob.restartApp();
      const wasPending = isSignOutPending(bob);

      bob.setOnline(true);
      await waitForProfile(alice, bob, profile => !profile.availability);
      await alice.syncConversation(conversationId);
      expect(listNotices(alice, conversationId).at(-1).reason).toBe(
        'signed_out',
      );
      expect(wasPending).toBe(true);
      await waitUntil(() => !isSignOutPending(bob));
      expect(bob.disk.listEntries()).toEqual([]);
    },
  );

  test('the stored request names no user, authenticates nothing and cannot end a later session', async () => {
    const device = await createMember('Alice Hart');
    const { sessionToken } = await device.session.secrets.readSecret('session');
    const secretTexts = [sessionToken, device.userId, device.phone];
    device.setOnline(false);
    await signOut(device);
    const request = await readPendingSignOut(device);
    const dump = dumpRawStorage(device.disk.exportSnapshot());
    expect(dump.length).toBeLessThan(200);
    expect(secretTexts.flatMap(text => findEncodedText(dump, text))).toEqual(
      [],
    );
    for (const value of Object.values(request)) {
      const response = await fetch(`${getServer().url}/me`, {
        headers: { authorization: `Bearer ${value}` },
      });
      expect(response.status).toBe(401);
    }
    const unsignedResponse = await submitSignOut({
      ...request,
      signature: Buffer.alloc(64).toString('base64'),
    });
    expect((await unsignedResponse.json()).error.code).toBe(
      'invalid_signature',
    );

    const replacement = await registerAgain(device);
    expect((await submitSignOut(request)).status).toBe(200);
    await replacement.session.profiles.refreshAccount();
  });

  test('a disk that is full until the wipe still stores the request', async () => {
    const device = await createMember('Alice');
    device.setOnline(false);
    const writeError = new Error('disk full');
    device.disk.setWriteHook(({ key }) => {
      if (
        key === 'pendingSignOuts' &&
        device.disk.listKeys('keychain').includes('keys')
      ) {
        throw writeError;
      }
    });
    await signOut(device);
    expect(device.platform.crashReporter.caughtErrors.splice(0)).toEqual([
      writeError,
    ]);
    expect(device.disk.listKeys('keychain')).toEqual(['pendingSignOuts']);
  });

  test('a termination just after the request is stored completes the wipe at the next start', async () => {
    const device = await createMember('Alice');
    device.setOnline(false);
    device.disk.setWriteHook(() => {
      if (device.disk.listKeys('keychain').includes('pendingSignOuts')) {
        throw new Error('terminated');
      }
    });
    await signOut(device);
    expect(device.disk.listKeys('keychain')).toContain('keys');
    device.disk.setWriteHook(null);
    await device.restartApp();
    expect(device.disk.listKeys('keychain')).toEqual(['pendingSignOuts']);
    expect(isSignOutPending(device)).toBe(true);
  });
});

test.each([
  ['signs out', signOut, 'signed_out'],
  ['is revoked', revokeAccount, 'signed_out'],
  ['deletes the account', deleteAccount, 'left'],
  ['is replaced', registerAgain, undefined],
])(
  'an on-call user who %s is on call for no connection or group member',
  async (_name, removeDevice, expectedDeparture) => {
    const { alice, bob, carol } = await createThreeMemberGroup();
    await setStatus(bob, 'on_call');
    for (const viewer of [alice, carol]) {
      await viewer.session.profiles.refreshProfiles([bob.userId]);
    }
    await removeDevice(bob);
    for (const viewer of [alice, carol]) {
      await waitForProfile(
        viewer,
        bob,
        ({ availability, departure }) =>
          !availability && departure === expectedDeparture,
      );
      expect(viewer.session.names.getPersonName(bob.userId)).toBe('Bob');
    }
  },
);

test('a suspended account is on call again only after the suspension', async () => {
  const { alice, bob } = await createThreeMemberGroup();
  await setStatus(bob, 'on_call');
  await waitForProfile(alice, bob, profile => profile.availability);
  await suspendAccount(bob);
  await waitForProfile(alice, bob, profile => !profile.availability);
  await setAccountSuspended(getServer().context, bob.userId, false);
  await waitForProfile(
    alice,
    bob,
    profile => profile.availability && !profile.departure,
  );
});

describe('cover', () => {
  const coverFaults = [
    ['signs out', signOut],
    ['deletes the account', deleteAccount],
    ['is replaced', registerAgain],
    ['is suspended', suspendAccount],
    ['is off duty', cover => setStatus(cover, 'off_duty')],
    ['is blocked', (cover, owner) => blockUser(owner, cover)],
    ['blocks the owner', (cover, owner) => blockUser(cover, owner)],
  ];

  test.each(coverFaults)(
    'a cover who %s is cleared for colleagues, flagged to the owner and cannot be named again',
    async (_name, applyFault) => {
      const { alice, bob, carol } = await createThreeMemberGroup();
      await setStatus(alice, 'off_duty', carol);
      await waitForProfile(bob, alice, profile => profile.availability?.cover);
      await applyFault(carol, alice);
      await waitForProfile(bob, alice, profile => !profile.availability.cover);
      expect(
        await alice.waitUntil(({ availability }) =>
          availability.getUnavailableCoverId(),
        ),
      ).toBe(carol.userId);
      await expect(setStatus(alice, 'off_duty', carol)).rejects.toMatchObject({
        details: { field: 'coverUserId' },
      });

      await setStatus(alice, 'off_duty');
      expect(alice.session.availability.getUnavailableCoverId()).toBeNull();
    },
  );

  test('a cover is notified for as long as it is named', async () => {
    const [alice, bob] = await Promise.all(
      ['Alice', 'Bob'].map(name => createMember(name)),
    );
    await connectDevices(alice, bob);
    await setStatus(alice, 'off_duty', bob);
    const duty = await bob.waitUntil(
      ({ availability }) => availability.listCoverDuties()[0],
    );
    expect(duty.userId).toBe(alice.userId);
    await alice.session.profiles.clearAvailability();
    await bob.waitUntil(
      ({ availability }) => availability.listCoverDuties().length === 0,
    );
  });
});
