import type {
  ErrorCode,
  ErrorDetails,
  ProtocolError,
} from '@wardline/protocol';
import {
  connectAccounts,
  registerApiAccount,
  type ApiAccountOptions,
  type ApiSession,
} from '../../support/apiAccount';
import { setUpTestServer } from '../../support/setUpTestServer';
import type { TestServer, TestServerOptions } from '../../support/testServer';

/** Time moves only through `advanceTime`. */
export function setUpFixedClockServer(options?: TestServerOptions): TestServer {
  const startTimeMs = Date.now();
  return setUpTestServer({
    clock: { getWallTimeMs: () => startTimeMs },
    ...options,
  });
}

export function expectRejection(
  call: Promise<unknown>,
  code: ErrorCode,
  details: Partial<Record<keyof ErrorDetails, unknown>> = {},
) {
  return expect(call).rejects.toMatchObject({ details: { code, ...details } });
}

/** Counts the results by error code, and successes as `ok`. */
export async function countOutcomes(calls: Promise<unknown>[]) {
  const outcomes = await Promise.all(
    calls.map(call =>
      call.then(
        () => 'ok',
        (error: ProtocolError) => error.code,
      ),
    ),
  );
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export async function listContacts(viewer: ApiSession) {
  return (await viewer.callRoute('listContacts')).contacts;
}

export async function listContactStates(viewer: ApiSession) {
  return (await listContacts(viewer)).map(contact => contact.state);
}

export async function findProfile(viewer: ApiSession, { userId }: ApiSession) {
  return (await viewer.callRoute('queryProfiles', { userIds: [userId] }))
    .profiles[0];
}

export async function findKeys(viewer: ApiSession, { userId }: ApiSession) {
  return (await viewer.callRoute('queryKeys', { userIds: [userId] })).keys[0];
}

export async function searchNames(viewer: ApiSession, query: string) {
  const { profiles } = await viewer.callRoute('searchDirectory', { query });
  return profiles.map(profile => profile.fullName);
}

/** `options` applies to the first account. */
export function registerPair(server: TestServer, options?: ApiAccountOptions) {
  return Promise.all([
    registerApiAccount(server, options),
    registerApiAccount(server),
  ]);
}

export async function registerConnectedPair(
  server: TestServer,
  options?: ApiAccountOptions,
) {
  const pair = await registerPair(server, options);
  await connectAccounts(...pair);
  return pair;
}

export function sendRequest(requester: ApiSession, { userId }: ApiSession) {
  return requester.callRoute('requestConnection', { userId });
}
