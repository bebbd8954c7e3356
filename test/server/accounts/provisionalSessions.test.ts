import { PROVISIONAL_SESSION_LIFETIME_MS, routes } from '@wardline/protocol';
import { revokeDevice } from '../../../server/src/accounts/operatorService';
import { deleteExpiredRecords } from '../../../server/src/jobs/deleteExpiredRecords';
import { createApiSession, publishNewIdentity } from '../../support/apiAccount';
import {
  countOutcomes,
  expectRejection,
  listContacts,
  registerConnectedPair,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer();
const STAGED_PROFILE = { fullName: 'Staged Name', profession: 'nurse' };

async function createProvisionalSession() {
  const [owner, colleague] = await registerConnectedPair(server);
  const readState = async () => [
    await owner.callRoute('getAccount'),
    await listContacts(colleague),
  ];
  const initialState = await readState();
  const session = await createApiSession(server, owner.phone);
  const expectNoChange = async () =>
    expect(await readState()).toEqual(initialState);
  return { owner, colleague, session, expectNoChange };
}

test('sees an empty account, and changes nothing with a profile and a sign-out', async () => {
  const { owner, session, expectNoChange } = await createProvisionalSession();
  expect(await session.callRoute('getAccount')).toEqual({
    userId: owner.userId,
    phone: owner.phone,
    profile: null,
    isListed: false,
    identityPublicKey: null,
    pendingConfirmations: { colleagueCount: 0, groupCount: 0 },
    isProvisional: true,
    hasOtherDevice: true,
  });
  expect(
    await session.callRoute('updateProfile', STAGED_PROFILE),
  ).toMatchObject({
    profile: STAGED_PROFILE,
  });
  await session.callRoute('signOut');
  await expectRejection(session.callRoute('getAccount'), 'unauthenticated');
  await expectNoChange();
});

test('is rejected by every route that does not name it', async () => {
  const { session, expectNoChange } = await createProvisionalSession();
  const routeNames = Object.keys(routes).filter(name =>
    ['session', 'registered'].includes(routes[name].access),
  );
  expect(routeNames).toContain('deleteAccount');
  expect(
    await countOutcomes(routeNames.map(name => session.callRoute(name))),
  ).toEqual({
    registration_incomplete: routeNames.length,
  });
  await expectNoChange();
});

test('replaces the device, with the staged profile, when it publishes an identity', async () => {
  const { owner, colleague, session } = await createProvisionalSession();
  await session.callRoute('updateProfile', STAGED_PROFILE);
  await publishNewIdentity(session);
  await expectRejection(owner.callRoute('getAccount'), 'session_replaced');
  expect(await listContacts(colleague)).toMatchObject([
    { state: 'unconfirmed', claimedFullName: 'Staged Name' },
  ]);
});

test('publishes only one of two concurrent identities', async () => {
  const { session } = await createProvisionalSession();
  expect(
    await countOutcomes([
      publishNewIdentity(session),
      publishNewIdentity(session),
    ]),
  ).toEqual({ ok: 1, identity_mismatch: 1 });
});

test('learns when the other device has signed out', async () => {
  const { owner, session } = await createProvisionalSession();
  await owner.callRoute('signOut');
  expect((await session.callRoute('getAccount')).hasOtherDevice).toBe(false);
});

test.each([
  [
    'a later verification',
    'session_replaced',
    owner => createApiSession(server, owner.phone),
  ],
  [
    'a revocation',
    'session_revoked',
    owner => revokeDevice(server.context, owner.userId),
  ],
  [
    "the account's deletion",
    'session_revoked',
    owner => owner.callRoute('deleteAccount'),
  ],
  [
    'its lifetime',
    'unauthenticated',
    () => {
      server.clock.advanceTime(PROVISIONAL_SESSION_LIFETIME_MS);
      return deleteExpiredRecords(server.context);
    },
  ],
])(
  'cannot publish an identity after %s',
  async (_, expectedCode, endSession) => {
    const { owner, session } = await createProvisionalSession();
    await endSession(owner);
    await expectRejection(publishNewIdentity(session), expectedCode);
  },
);
