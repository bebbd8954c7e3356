import { randomBytes, randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { createRouteCaller, generatePhone } from '../../support/apiAccount';
import { countOutcomes, setUpFixedClockServer } from './support';

const limits = {
  codeRequestsPerAddressPerHour: 1,
  codeAttemptsPerAddressPerHour: 3,
  codeStateQueriesPerAddressPerMinute: 2,
  signedSignOutsPerAddressPerMinute: 2,
};

function requestCodeFrom(serverUrl: string, forwardedFor: string) {
  return fetch(`${serverUrl}/auth/code`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'x-forwarded-for': forwardedFor,
    },
    body: JSON.stringify({ phone: generatePhone(), channel: 'sms' }),
  });
}

describe('without a trusted proxy', () => {
  const server = setUpFixedClockServer({ limits });

  test('X-Forwarded-For is ignored, and the rejection names the limit', async () => {
    expect((await requestCodeFrom(server.url, '192.0.2.1')).status).toBe(200);
    const response = await requestCodeFrom(server.url, '192.0.2.2');
    expect(response.headers.get('retry-after')).toBe('3600');
    expect(await response.json()).toEqual({
      error: {
        code: 'rate_limited',
        limitName: 'codeRequestsPerAddressPerHour',
        message: 'rate limit exceeded: codeRequestsPerAddressPerHour=1',
        retryAfterMs: HOUR_MS,
      },
    });
    server.clock.advanceTime(HOUR_MS);
    expect((await requestCodeFrom(server.url, '192.0.2.2')).status).toBe(200);
  });

  test.each([
    ['getCodeRequest', { requestId: randomUUID() }, 'not_found'],
    [
      'submitSignedSignOut',
      {
        tokenHash: randomBytes(32).toString('base64'),
        signature: randomBytes(64).toString('base64'),
      },
      'ok',
    ],
  ])('%s is limited for one minute', async (name, input, expectedOutcome) => {
    const callRoute = () => createRouteCaller(server.url)(name, input);
    expect(await countOutcomes(Array.from({ length: 3 }, callRoute))).toEqual({
      [expectedOutcome]: 2,
      rate_limited: 1,
    });
    server.clock.advanceTime(MINUTE_MS);
    expect(await countOutcomes([callRoute()])).toEqual({
      [expectedOutcome]: 1,
    });
  });

  test('two servers share one count', async () => {
    const peer = await server.startPeer();
    const calls = Array.from({ length: 10 }, (_, index) =>
      createRouteCaller(index % 2 ? peer.url : server.url)('verifyCode', {
        phone: generatePhone(),
        code: '123456',
      }),
    );
    expect(await countOutcomes(calls)).toEqual({
      invalid_code: 3,
      rate_limited: 7,
    });
  });
});

describe('behind a trusted proxy', () => {
  const server = setUpFixedClockServer({
    limits,
    trustedProxies: ['127.0.0.0/8'],
  });

  test('the address that the proxy appended is counted', async () => {
    expect((await requestCodeFrom(server.url, '192.0.2.1')).status).toBe(200);
    expect((await requestCodeFrom(server.url, '192.0.2.2')).status).toBe(200);
    expect(
      (await requestCodeFrom(server.url, '192.0.2.3, 192.0.2.1')).status,
    ).toBe(429);
  });
});
