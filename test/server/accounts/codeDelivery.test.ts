import { REGISTRATION_CODE_LIFETIME_MS } from '@wardline/protocol';
import { createGatewayCodeDelivery } from '../../../server/src/codeDelivery/gatewayCodeDelivery';
import { createRouteCaller, generatePhone } from '../../support/apiAccount';
import { drainJobQueue } from '../../support/drainJobQueue';
import {
  startLocalGateways,
  type LocalGateways,
} from '../../support/localGateways';
import { startTestServer, type TestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import { expectRejection } from './support';

let gateways: LocalGateways;
let server: TestServer;

beforeAll(async () => {
  gateways = await startLocalGateways();
  server = await startTestServer({
    codeDelivery: createGatewayCodeDelivery(gateways.config),
  });
});
afterAll(async () => {
  await server.close();
  await gateways.close();
});
beforeEach(() => gateways.rejectNextRequests(0));

async function requestCode(channel: 'sms' | 'voice') {
  const phone = generatePhone();
  await createRouteCaller(server.url)('requestCode', { phone, channel });
  return phone;
}

test('a rejected call is retried, and the spoken code signs in', async () => {
  gateways.rejectNextRequests(1);
  const phone = await requestCode('voice');
  await drainJobQueue(server);

  expect(gateways.calls).toEqual([
    { phone, code: expect.stringMatching(/^\d{6}$/) },
  ]);
  expect(
    (await server.dumpDatabase()).match(/^public\.registration_codes/gm),
  ).toHaveLength(1);
  expect(server.getLogText()).toContain('channel=voice code=EHTTP status=502');
  await createRouteCaller(server.url)('verifyCode', gateways.calls[0]);
});

test('an SMS that is always rejected leaves the number in neither the log nor the database', async () => {
  gateways.rejectNextRequests(Infinity);
  const phone = await requestCode('sms');
  await drainJobQueue(server);

  expect(server.getLogText()).toMatch(
    /channel=sms code=EENVELOPE status=550.*after the last attempt/,
  );
  expect(server.getLogText() + (await server.dumpDatabase())).not.toContain(
    phone.slice(1),
  );
});

test('a request that the gateway always rejects is reported as failed and does not count towards the hourly limit', async () => {
  const callRoute = createRouteCaller(server.url);
  const request = { phone: generatePhone(), channel: 'sms' } as const;
  const states = [];
  for (const rejectionCount of [0, Infinity, Infinity, Infinity, 1, 0]) {
    gateways.rejectNextRequests(rejectionCount);
    const { requestId } = await callRoute('requestCode', request);
    await drainJobQueue(server);
    states.push(
      requestId && (await callRoute('getCodeRequest', { requestId })).state,
    );
  }
  expect(states).toEqual([
    'sent',
    'failed',
    'failed',
    'failed',
    'sent',
    'sent',
  ]);
  await expectRejection(callRoute('requestCode', request), 'rate_limited');
});

test('a request older than a code lifetime is not delivered', async () => {
  const phone = generatePhone();
  await server.context.pool.query(
    `select graphile_worker.add_job('deliver_code', $1)`,
    [
      {
        phone,
        channel: 'voice',
        requestedAt: Date.now() - REGISTRATION_CODE_LIFETIME_MS,
      },
    ],
  );
  await drainJobQueue(server);
  expect(gateways.calls.map(call => call.phone)).not.toContain(phone);
});

test('a delivery that was interrupted in its last attempt is reported, and its number leaves the database', async () => {
  const phone = generatePhone();
  const { pool } = server.context;
  const { rows } = await pool.query(
    `select id from graphile_worker.add_job('deliver_code', $1, run_at => now() + interval '1 hour')`,
    [{ phone, channel: 'voice', requestedAt: Date.now() }],
  );
  await pool.query(
    `update graphile_worker._private_jobs
     set attempts = max_attempts, locked_by = 'killed-process', locked_at = now() - interval '30 seconds' where id = $1`,
    [rows[0].id],
  );
  await waitUntil(() =>
    /"jobCount":1.*after the last attempt/.test(server.getLogText()),
  );
  expect(await server.dumpDatabase()).not.toContain(phone.slice(1));
});

test('without a voice gateway, calls are rejected and do not count as requests', async () => {
  const smsServer = await startTestServer({
    codeDelivery: createGatewayCodeDelivery({
      ...gateways.config,
      voiceGatewayUrl: null,
    }),
  });
  try {
    const callRoute = createRouteCaller(smsServer.url);
    const phone = generatePhone();
    for (let requestIndex = 0; requestIndex < 3; requestIndex++) {
      await expectRejection(
        callRoute('requestCode', { phone, channel: 'voice' }),
        'voice_unavailable',
      );
    }
    await callRoute('requestCode', { phone, channel: 'sms' });
  } finally {
    await smsServer.close();
  }
});

test('the subject and body of an SMS mail follow their templates', async () => {
  await createGatewayCodeDelivery({
    ...gateways.config,
    smsSubject: 'key$& +{phone}',
    smsBody: 'to:{phone}\ntext:{message}',
  }).deliverCode({
    channel: 'sms',
    phone: '+447700900123',
    code: '123456',
    language: 'en',
  });
  const content = gateways.mails.at(-1)?.content;
  expect(content).toContain('Subject: key$& +447700900123\r\n');
  expect(content).toContain(
    'to:447700900123\r\ntext:Your Wardline code is 123456.',
  );
});
