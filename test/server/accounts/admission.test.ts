import { DAY_MS } from '@wardline/protocol';
import { offboardPhone } from '../../../server/src/accounts/offboarding';
import { setAccountVerified } from '../../../server/src/accounts/operatorService';
import { importRoster } from '../../../server/src/operator/importRoster';
import {
  createApiSession,
  createRouteCaller,
  generatePhone,
  registerApiAccount,
} from '../../support/apiAccount';
import { drainJobQueue } from '../../support/drainJobQueue';
import {
  countOutcomes,
  expectRejection,
  setUpFixedClockServer,
} from './support';

const PROFILE = { fullName: 'Zoë Okafor', profession: 'nurse' } as const;

async function importRow(server, phone, fields = {}) {
  const rows = [{ rowNumber: 2, phone, ...PROFILE, ...fields }];
  await importRoster(server.context, rows, false, () => {});
  return phone;
}

async function requestCode(server, phone = generatePhone()) {
  await createRouteCaller(server.url)('requestCode', { phone, channel: 'sms' });
  return { phone, code: await server.waitForCode(phone) };
}

async function isVerified(account) {
  return (await account.callRoute('getAccount')).profile.isVerified;
}

describe('REGISTRATION_POLICY=roster', () => {
  const server = setUpFixedClockServer({ registrationPolicy: 'roster' });
  const registerAccount = (phone, fields = {}) =>
    registerApiAccount(server, { phone, ...PROFILE, ...fields });

  test('only the holder of a code learns whether its number is on the roster', async () => {
    const callRoute = createRouteCaller(server.url);
    const member = await requestCode(
      server,
      await importRow(server, generatePhone()),
    );
    const stranger = await requestCode(server);
    for (const { phone, code } of [member, stranger]) {
      const wrongCode = code === '000000' ? '000001' : '000000';
      await expectRejection(
        callRoute('verifyCode', { phone, code: wrongCode }),
        'invalid_code',
      );
    }
    await expectRejection(
      callRoute('verifyCode', stranger),
      'registration_blocked',
    );
    expect(
      (await callRoute('verifyCode', member)).account.suggestedProfile,
    ).toEqual({ ...PROFILE, organisation: null });
  });

  test('the first key is verified once its profile matches, and no later key is prefilled or verified', async () => {
    const phone = await importRow(server, generatePhone());
    const first = await registerAccount(phone, { profession: 'doctor' });
    expect(await isVerified(first)).toBe(false);
    await first.callRoute('updateProfile', PROFILE);
    expect(await isVerified(first)).toBe(true);

    const second = await registerAccount(phone);
    await importRow(server, phone);
    expect(await isVerified(second)).toBe(false);
    await second.callRoute('deleteAccount');
    expect(await isVerified(await registerAccount(phone))).toBe(false);

    server.clock.advanceTime(DAY_MS);
    const session = await createApiSession(server, phone);
    expect(
      (await session.callRoute('getAccount')).suggestedProfile,
    ).toBeUndefined();
  });

  test('an import does not undo unverify', async () => {
    const account = await registerAccount(
      await importRow(server, generatePhone()),
    );
    await setAccountVerified(server.context, account.userId, false);
    await importRow(server, account.phone);
    expect(await isVerified(account)).toBe(false);
  });

  test('an import skips a number that was offboarded before it had an entry', async () => {
    const phone = generatePhone();
    await offboardPhone(server.context, phone, 'operator');
    await expectRejection(
      registerAccount(await importRow(server, phone)),
      'registration_blocked',
    );
  });

  test('an end date takes effect at the next noon, and a later one admits the number again', async () => {
    const phone = await importRow(server, generatePhone(), {
      endDate: '2090-03-31',
    });
    await importRow(server, phone);
    const account = await registerAccount(phone);
    const runJobAt = async time => {
      server.clock.advanceTime(Date.parse(time) - server.clock.getWallTimeMs());
      await server.context.pool.query(
        `select graphile_worker.add_job('offboard_due_entries')`,
      );
      await drainJobQueue(server);
    };
    await runJobAt('2090-04-01T11:59');
    await account.callRoute('getAccount');
    await runJobAt('2090-04-01T12:00');
    await expectRejection(account.callRoute('getAccount'), 'session_revoked');
    await expectRejection(registerAccount(phone), 'registration_blocked');

    await importRow(server, phone, { endDate: '2091-03-31' });
    expect((await registerAccount(phone)).userId).not.toBe(account.userId);
  });
});

describe('REGISTRATION_POLICY=invited', () => {
  const server = setUpFixedClockServer({
    registrationPolicy: 'invited',
    limits: { inviteGuessesPerHour: 2 },
  });
  const verifyCode = input =>
    createRouteCaller(server.url)('verifyCode', input);

  test('an invite admits one number, which then registers again without one', async () => {
    const owner = await registerApiAccount(server, {
      phone: await importRow(server, generatePhone()),
    });
    const { code: inviteCode } = await owner.callRoute('createInvite');
    const requests = [await requestCode(server), await requestCode(server)];
    await expectRejection(verifyCode(requests[0]), 'registration_blocked', {
      field: 'inviteCode',
    });
    expect(
      await countOutcomes(
        requests.map(request => verifyCode({ ...request, inviteCode })),
      ),
    ).toEqual({ ok: 1, invite_invalid: 1 });
    expect(
      await countOutcomes(
        requests.map(({ phone }) => createApiSession(server, phone)),
      ),
    ).toEqual({ ok: 1, registration_blocked: 1 });
  });

  test('wrong invite codes are limited', async () => {
    const input = { ...(await requestCode(server)), inviteCode: 'ABCD2345' };
    for (const code of [
      'invite_invalid',
      'invite_invalid',
      'rate_limited',
    ] as const) {
      await expectRejection(verifyCode(input), code);
    }
  });
});

describe('SMS limits', () => {
  const server = setUpFixedClockServer({
    smsCountries: ['GB', 'US'],
    limits: { codeRequestsPerDay: 2 },
  });

  test('other countries are rejected without using the daily budget', async () => {
    // Jamaica shares its calling code with the US.
    for (const phone of ['+18765550123', '+33639980123', generatePhone()]) {
      await expectRejection(
        requestCode(server, phone),
        'registration_blocked',
        { limitName: 'smsCountries' },
      );
    }
    await requestCode(server, '+447700900001');
    await requestCode(server, '+12025550123');
    await expectRejection(
      requestCode(server, '+447700900002'),
      'rate_limited',
      { limitName: 'codeRequestsPerDay' },
    );
    server.clock.advanceTime(DAY_MS);
    await requestCode(server, '+447700900002');
  });
});

describe('the SMS budget with REGISTRATION_POLICY=roster', () => {
  const server = setUpFixedClockServer({
    registrationPolicy: 'roster',
    limits: { codeRequestsPerDay: 4 },
  });

  test('reserves half for staff, with the same responses for every number', async () => {
    const sendRequest = (phone = generatePhone()) =>
      createRouteCaller(server.url)('requestCode', { phone, channel: 'sms' });
    await requestCode(server);
    await requestCode(server);
    for (let index = 0; index < 2; index++) {
      const phone = await importRow(server, generatePhone());
      expect([await sendRequest(), await sendRequest(phone)]).toEqual([{}, {}]);
      expect(await server.waitForCode(phone)).toMatch(/^\d{6}$/);
    }
    for (const phone of [
      generatePhone(),
      await importRow(server, generatePhone()),
    ]) {
      await expectRejection(sendRequest(phone), 'rate_limited', {
        limitName: 'codeRequestsPerDay',
      });
    }
    await drainJobQueue(server);
    const { rowCount } = await server.context.pool.query(
      'select from registration_codes',
    );
    expect(rowCount).toBe(4);
  });
});
