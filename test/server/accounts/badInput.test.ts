import { randomUUID } from 'node:crypto';
import { HOUR_MS, routes, type RouteName } from '@wardline/protocol';
import {
  createRouteCaller,
  generatePhone,
  registerApiAccount,
  type ApiAccount,
} from '../../support/apiAccount';
import { expectRejection, setUpFixedClockServer } from './support';

const server = setUpFixedClockServer({
  limits: { inviteGuessesPerHour: 1000 },
});
const BAD_VALUES = [
  undefined,
  null,
  true,
  -1,
  1.5,
  1e300,
  253_402_300_799_999,
  '',
  ' ',
  'a\u0000b',
  '\ud800',
  "'; select 1 --",
  '%_\\',
  'x'.repeat(2000),
  [],
  [null],
  { a: {} },
];
let account: ApiAccount;

beforeAll(async () => {
  account = await registerApiAccount(server);
});

async function sendRaw(
  method: string,
  path: string,
  body?: string,
  headers = {},
) {
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: {
      authorization: `Bearer ${account.sessionToken}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  const { error } = (await response.json()) as {
    error?: { code: string; field?: string };
  };
  return { status: response.status, ...error };
}

test('a bad value in any body field is accepted or rejected by name, never with a 500', async () => {
  const prekey = account.createPrekey();
  const validInputs: Partial<Record<RouteName, object>> = {
    requestCode: { phone: generatePhone(), channel: 'sms' },
    verifyCode: { phone: generatePhone(), code: '123456' },
    updateProfile: {
      fullName: 'A',
      profession: 'nurse',
      specialisation: 'B',
      organisation: 'C',
      isListed: true,
    },
    publishIdentity: {
      identityPublicKey: account.identityPublicKey,
      prekey,
      deviceName: 'Phone',
    },
    issueWakeToken: { currentToken: 'token' },
    registerPushToken: { token: 'token' },
    setAvailability: {
      status: 'busy',
      endsAt: server.clock.getWallTimeMs() + HOUR_MS,
      coverUserId: null,
    },
    redeemInvite: { code: '22222222' },
    requestConnection: { userId: randomUUID() },
    searchDirectory: { query: 'a', profession: 'nurse', pageToken: '' },
    queryProfiles: { userIds: [] },
    queryKeys: { userIds: [] },
  };
  const failures = [];
  for (const [routeName, input] of Object.entries(validInputs)) {
    const { method, path } = routes[routeName as RouteName];
    for (const field of Object.keys(input)) {
      for (const value of BAD_VALUES) {
        const result = await sendRaw(
          method,
          path,
          JSON.stringify({ ...input, [field]: value }),
        );
        if (
          result.status !== 200 &&
          !(result.status < 500 && result.field?.startsWith(field))
        ) {
          failures.push({ routeName, field, value, result });
        }
      }
    }
  }
  expect(failures).toEqual([]);
});

test.each(['a\u0000b', '\ud800', 'a\nb', '\u202eevil', ' ', 'x'.repeat(101)])(
  'the name %j is rejected',
  fullName =>
    expectRejection(
      account.callRoute('updateProfile', { fullName, profession: 'nurse' }),
      'invalid_request',
      { field: 'fullName' },
    ),
);

test.each([
  '07700900123',
  '+44 7700 900123',
  '+447700900123\n',
  '+0447700900123',
])('the number %j is rejected', phone =>
  expectRejection(
    account.callRoute('requestCode', { phone, channel: 'sms' }),
    'invalid_request',
    { field: 'phone' },
  ),
);

test.each([
  ['truncated JSON', '{"fullName":', 'body'],
  ['an array', '[]', 'body'],
  ['a string', '"text"', 'body'],
  ['a prototype key', '{"__proto__":{"isListed":true}}', 'body'],
  [
    'deep nesting',
    `{"fullName":${'['.repeat(15_000)}${']'.repeat(15_000)}}`,
    'fullName',
  ],
  ['no body', '', 'fullName'],
])('%s gets a 400', async (_, body, field) => {
  expect(await sendRaw('PUT', '/me', body)).toMatchObject({
    status: 400,
    code: 'invalid_request',
    field,
  });
});

test.each([
  ['/blocks/%00', 'userId'],
  ['/blocks/%E0%A4%A', 'path'],
  [`/blocks/${'a'.repeat(200)}`, 'path'],
])('the path %s gets a 400', async (path, field) => {
  expect(await sendRaw('PUT', path)).toMatchObject({ status: 400, field });
});

test('an unknown route, media type or oversized header gets a stable code', async () => {
  expect(await sendRaw('GET', `/unknown/${account.phone}`)).toMatchObject({
    status: 404,
    code: 'not_found',
  });
  expect(
    await sendRaw('PUT', '/me', '{}', { 'content-type': 'text/plain' }),
  ).toMatchObject({ status: 415, code: 'unsupported_media_type' });
  expect(
    await sendRaw('GET', '/me', undefined, { 'x-padding': 'x'.repeat(20_000) }),
  ).toMatchObject({ status: 413, field: 'headers' });
  expect(server.getLogText()).not.toContain(account.phone.slice(1));
});

test('only control routes take a body of 1 MB', async () => {
  const createBody = (byteCount: number) =>
    JSON.stringify({ padding: 'x'.repeat(byteCount) });
  expect(await sendRaw('PUT', '/me', createBody(40_000))).toMatchObject({
    status: 413,
    code: 'payload_too_large',
  });
  expect(await sendRaw('POST', '/groups', createBody(1_200_000))).toMatchObject(
    { status: 400, field: 'conversationId' },
  );
  expect(
    await account.callRoute('queryKeys', {
      userIds: Array.from({ length: 500 }, () => randomUUID()),
    }),
  ).toEqual({ keys: [] });
});

test.each([undefined, 'unknown-token'])(
  'every private route rejects the token %j',
  async token => {
    // A `token` route authorises its token against the record that its input names; see authorisation.test.ts.
    const privateRoutes = Object.entries(routes).filter(
      ([, { access }]) => access !== 'public' && !(token && access === 'token'),
    );
    for (const [routeName] of privateRoutes) {
      await expectRejection(
        createRouteCaller(server.url, token)(routeName as RouteName),
        'unauthenticated',
      );
    }
  },
);
