import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiSession } from '../../../test/support/apiAccount';
import {
  startTestServer,
  type TestServer,
} from '../../../test/support/testServer';
import { createDatabase } from '../database';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function getJson(path: string) {
  return (await fetch(server.url + path)).json();
}

test('the dev routes list codes and ciphertexts', async () => {
  const { phone } = await createApiSession(server);
  expect(await getJson('/dev/codes')).toMatchObject({
    codes: [{ phone, channel: 'sms', code: expect.stringMatching(/^\d{6}$/) }],
  });
  expect(await getJson('/dev/ciphertexts')).toEqual({ ciphertexts: [] });
});

test.each([
  ['http://localhost:5173', true],
  ['http://127.0.0.1:5173', true],
  ['http://localhost.example.org', false],
])('CORS for %s is %s, also on errors', async (origin, isAllowed) => {
  for (const method of ['OPTIONS', 'GET']) {
    const response = await fetch(`${server.url}/me`, {
      method,
      headers: { origin },
    });
    expect(response.headers.get('access-control-allow-origin')).toBe(
      isAllowed ? origin : null,
    );
  }
});

test('a missing PostgreSQL server is reported in one line', async () => {
  const emptyDirectory = await mkdtemp(join(tmpdir(), 'wardline-socket-'));
  await expect(
    createDatabase(
      'unused',
      `postgres:///postgres?host=${emptyDirectory}`,
    ).finally(() => rm(emptyDirectory, { recursive: true })),
  ).rejects.toThrow(
    /^No PostgreSQL server responds at .*start PostgreSQL, or set DATABASE_URL.*$/,
  );
});
