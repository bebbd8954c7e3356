import { HOUR_MS, INVITE_LIFETIME_MS } from '@wardline/protocol';
import { connectAccounts, registerApiAccount } from '../../support/apiAccount';
import {
  countOutcomes,
  expectRejection,
  listContacts,
  listContactStates,
  registerPair,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer({
  limits: { inviteGuessesPerHour: 3, inviteCreationsPerDay: 5 },
});

test('redeeming connects at once, however the code is typed, and can be repeated', async () => {
  const [owner, redeemer] = await registerPair(server, { isListed: false });
  const { code, expiresAt } = await owner.callRoute('createInvite');
  expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  expect(expiresAt).toBe(server.clock.getWallTimeMs() + INVITE_LIFETIME_MS);
  await expectRejection(
    owner.callRoute('redeemInvite', { code }),
    'own_invite',
  );

  const contact = await redeemer.callRoute('redeemInvite', {
    code: ` ${code.slice(0, 4).toLowerCase()} – ${code.slice(4)}\n`,
  });
  expect(contact).toMatchObject({
    state: 'accepted',
    phone: owner.phone,
    identityPublicKey: owner.identityPublicKey,
  });
  expect(await redeemer.callRoute('redeemInvite', { code })).toEqual(contact);
  expect(await listContacts(owner)).toMatchObject([
    {
      connectionId: contact.connectionId,
      state: 'accepted',
      phone: redeemer.phone,
    },
  ]);
});

test('one of several concurrent redeemers succeeds', async () => {
  const owner = await registerApiAccount(server);
  const redeemers = await Promise.all(
    Array.from({ length: 5 }, () => registerApiAccount(server)),
  );
  const invite = await owner.callRoute('createInvite');
  expect(
    await countOutcomes(
      redeemers.map(redeemer => redeemer.callRoute('redeemInvite', invite)),
    ),
  ).toEqual({ ok: 1, invite_invalid: 4 });
  expect(await listContactStates(owner)).toEqual(['accepted']);
});

test("two people who redeem each other's codes together get one connection", async () => {
  const [alice, bob] = await registerPair(server);
  await Promise.all([connectAccounts(alice, bob), connectAccounts(bob, alice)]);
  expect(await listContactStates(alice)).toEqual(['accepted']);
});

test('an invite expires after 7 days', async () => {
  const [owner, redeemer] = await registerPair(server);
  const invite = await owner.callRoute('createInvite');
  server.clock.advanceTime(INVITE_LIFETIME_MS);
  await expectRejection(
    redeemer.callRoute('redeemInvite', invite),
    'invite_invalid',
  );
});

test('only wrong codes count as guesses, and past the limit a valid one is rejected too', async () => {
  const [owner, redeemer] = await registerPair(server);
  await connectAccounts(owner, redeemer);
  const invite = await owner.callRoute('createInvite');
  const guesses = Array.from({ length: 8 }, () =>
    redeemer.callRoute('redeemInvite', { code: '22222222' }),
  );
  expect(await countOutcomes(guesses)).toEqual({
    invite_invalid: 3,
    rate_limited: 5,
  });
  await expectRejection(
    redeemer.callRoute('redeemInvite', invite),
    'rate_limited',
    { retryAfterMs: HOUR_MS },
  );
  server.clock.advanceTime(HOUR_MS);
  await redeemer.callRoute('redeemInvite', invite);
});

test('invite creation is limited', async () => {
  const owner = await registerApiAccount(server);
  expect(
    await countOutcomes(
      Array.from({ length: 8 }, () => owner.callRoute('createInvite')),
    ),
  ).toEqual({ ok: 5, rate_limited: 3 });
});
