import { randomUUID } from 'node:crypto';
import {
  CODE_LOCK_DURATION_MS,
  HOUR_MS,
  MINUTE_MS,
  REGISTRATION_CODE_LIFETIME_MS,
} from '@wardline/protocol';
import { deleteExpiredRecords } from '../../../server/src/jobs/deleteExpiredRecords';
import { createRouteCaller, generatePhone } from '../../support/apiAccount';
import {
  countOutcomes,
  expectRejection,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer();
let serverUrls: string[];
let phone: string;

beforeAll(async () => {
  serverUrls = [server.url, (await server.startPeer()).url];
});
beforeEach(() => {
  phone = generatePhone();
});

function getCaller(index = 0) {
  return createRouteCaller(serverUrls[index % serverUrls.length]!);
}

async function receiveCode(channel: 'sms' | 'voice' = 'sms') {
  await getCaller()('requestCode', { phone, channel });
  return server.waitForCode(phone);
}

function verifyCode(code: string, index = 0) {
  return getCaller(index)('verifyCode', { phone, code });
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

test('a correct code opens a session for an empty account, and neither is stored or logged in clear', async () => {
  const code = await receiveCode();
  expect(await server.dumpDatabase()).not.toContain(`"${code}"`);
  const { sessionToken, account } = await verifyCode(code);

  expect(account).toMatchObject({
    phone,
    profile: null,
    identityPublicKey: null,
    isListed: false,
  });
  expect(
    await createRouteCaller(server.url, sessionToken)('getAccount'),
  ).toEqual(account);
  expect(await server.dumpDatabase()).not.toContain(sessionToken);
  expect(server.getLogText()).not.toContain(sessionToken);
  expect(server.getLogText()).not.toContain(phone.slice(1));
});

test('all unexpired codes work and are consumed together', async () => {
  const smsCode = await receiveCode('sms');
  const voiceCode = await receiveCode('voice');
  await verifyCode(smsCode);
  await expectRejection(verifyCode(smsCode), 'invalid_code');
  await expectRejection(verifyCode(voiceCode), 'invalid_code');
});

describe('a verification with an idempotencyKey', () => {
  let request;
  let sessionToken: string;

  beforeEach(async () => {
    request = {
      phone,
      code: await receiveCode(),
      idempotencyKey: randomUUID(),
    };
    ({ sessionToken } = await getCaller()('verifyCode', request));
  });

  test('returns the same session when repeated, on any server, for one code lifetime', async () => {
    server.clock.advanceTime(REGISTRATION_CODE_LIFETIME_MS - 1);
    expect(await getCaller(1)('verifyCode', request)).toMatchObject({
      sessionToken,
    });
    await createRouteCaller(server.url, sessionToken)('getAccount');
    server.clock.advanceTime(1);
    await expectRejection(getCaller()('verifyCode', request), 'invalid_code');
  });

  test('cannot be repeated with another key, code or number', async () => {
    for (const change of [
      { idempotencyKey: randomUUID() },
      { idempotencyKey: undefined },
      { code: getWrongCode(request.code) },
      { phone: generatePhone() },
    ]) {
      await expectRejection(
        getCaller()('verifyCode', { ...request, ...change }),
        'invalid_code',
      );
    }
  });

  test('cannot be repeated after its session was replaced', async () => {
    await verifyCode(await receiveCode());
    await expectRejection(getCaller()('verifyCode', request), 'invalid_code');
  });
});

test('a code does not work for another number', async () => {
  const code = await receiveCode();
  phone = generatePhone();
  await expectRejection(verifyCode(code), 'invalid_code', { field: 'code' });
});

test('a code expires after exactly 15 minutes', async () => {
  const expiredCode = await receiveCode();
  server.clock.advanceTime(1);
  const validCode = await receiveCode();
  server.clock.advanceTime(REGISTRATION_CODE_LIFETIME_MS - 1);
  await expectRejection(verifyCode(expiredCode), 'invalid_code');
  await verifyCode(validCode);
});

test('the fifth wrong code locks entry for 15 minutes, and a new code neither resets the count nor lifts the lock', async () => {
  const wrongCode = getWrongCode(await receiveCode());
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) {
    await expectRejection(verifyCode(wrongCode), 'invalid_code');
  }
  await receiveCode();
  await expectRejection(verifyCode(wrongCode), 'code_locked', {
    retryAfterMs: CODE_LOCK_DURATION_MS,
  });

  server.clock.advanceTime(CODE_LOCK_DURATION_MS - 1);
  const newCode = await receiveCode();
  await expectRejection(verifyCode(newCode), 'code_locked', {
    retryAfterMs: 1,
  });
  server.clock.advanceTime(1);
  await expectRejection(verifyCode(wrongCode), 'invalid_code');
  await verifyCode(newCode);
});

test('SMS and voice share 3 requests in any hour', async () => {
  await receiveCode('sms');
  server.clock.advanceTime(50 * MINUTE_MS);
  await receiveCode('voice');
  await receiveCode('sms');
  await expectRejection(receiveCode('voice'), 'rate_limited', {
    retryAfterMs: 10 * MINUTE_MS,
    message: expect.stringContaining('codeRequestsPerPhonePerHour=3'),
  });
  server.clock.advanceTime(10 * MINUTE_MS);
  await receiveCode();
  await expectRejection(receiveCode(), 'rate_limited', {
    retryAfterMs: 50 * MINUTE_MS,
  });
});

describe('concurrent calls to two servers', () => {
  test('get 3 codes', async () => {
    const calls = Array.from({ length: 20 }, (_, index) =>
      getCaller(index)('requestCode', { phone, channel: 'sms' }),
    );
    expect(await countOutcomes(calls)).toEqual({ ok: 3, rate_limited: 17 });
  });

  test('get 5 guesses', async () => {
    const wrongCode = getWrongCode(await receiveCode());
    const calls = Array.from({ length: 20 }, (_, index) =>
      verifyCode(wrongCode, index),
    );
    expect(await countOutcomes(calls)).toEqual({
      invalid_code: 4,
      code_locked: 16,
    });
  });

  test('use a code once', async () => {
    const code = await receiveCode();
    expect(
      await countOutcomes([0, 1, 2, 3].map(index => verifyCode(code, index))),
    ).toEqual({ ok: 1, invalid_code: 3 });
  });
});

test('the cleanup job deletes expired counters and keeps live ones', async () => {
  await receiveCode();
  server.clock.advanceTime(HOUR_MS);
  phone = generatePhone();
  const code = await receiveCode();
  await deleteExpiredRecords(server.context);

  expect(
    (await server.dumpDatabase()).match(/^public\.phone_verifications/gm),
  ).toHaveLength(1);
  await verifyCode(code);
});
