import {
  generateKeyPairSync,
  randomInt,
  randomUUID,
  sign,
  type KeyObject,
} from 'node:crypto';
import {
  encodeBase64,
  encodeIdentityPublicKey,
  encodePrekeyForSigning,
  errorResponseSchema,
  HTTP_STATUS_BY_ERROR_CODE,
  ProtocolError,
  routes,
  type Contact,
  type ControlEventAuthor,
  type Prekey,
  type RouteName,
  type RouteOutput,
  type RouteRequest,
} from '@wardline/protocol';

const PREKEY_BYTE_COUNT = 1216;

export interface ApiServer {
  readonly url: string;
  waitForCode(phone: string): Promise<string>;
}

/** Resolves to the parsed output, or rejects with the server's `ProtocolError`. */
export type CallRoute = <Name extends RouteName>(
  routeName: Name,
  input?: RouteRequest<Name>,
) => Promise<RouteOutput<Name>>;

export interface ApiSession {
  readonly userId: string;
  readonly phone: string;
  readonly sessionToken: string;
  readonly callRoute: CallRoute;
}

export interface ApiIdentity extends ControlEventAuthor {
  readonly identityPublicKey: string;
  /** `publicKey` defaults to a well-formed key whose private half is unknown. */
  createPrekey(publicKey?: Uint8Array): Prekey;
}

export interface ApiAccount extends ApiSession, ApiIdentity {
  readonly prekey: Prekey;
}

export type ApiAccountOptions = Partial<RouteRequest<'updateProfile'>> & {
  readonly phone?: string;
};

let nextSubscriberNumber = randomInt(1e9, 9e9);

/** Unique, and under the unassigned country code 999. */
export function generatePhone(): string {
  return `+999${nextSubscriberNumber++}`;
}

export function createRouteCaller(
  serverUrl: string,
  sessionToken?: string,
): CallRoute {
  return async <Name extends RouteName>(
    routeName: Name,
    input?: RouteRequest<Name>,
  ) => {
    const { method, path, output } = routes[routeName];
    const fields: Record<string, unknown> = input ?? {};
    const response = await fetch(
      serverUrl +
        path.replace(/:(\w+)/g, (_, name) =>
          encodeURIComponent(String(fields[name])),
        ),
      {
        method,
        headers: {
          'content-type': 'application/json',
          ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
        },
        body:
          method === 'POST' || method === 'PUT'
            ? JSON.stringify(fields)
            : undefined,
      },
    );
    const body: unknown = await response.json();
    if (response.ok) {
      return output.parse(body) as RouteOutput<Name>;
    }
    const { error } = errorResponseSchema.parse(body);
    if (response.status !== HTTP_STATUS_BY_ERROR_CODE[error.code]) {
      throw new Error(
        `status mismatch: code=${error.code} status=${response.status}`,
      );
    }
    throw new ProtocolError(error.code, error.message, error);
  };
}

function exportRawKey(publicKey: KeyObject): Uint8Array {
  return publicKey.export({ type: 'spki', format: 'der' }).subarray(-32);
}

/** An ML-KEM-768 key followed by an X25519 key, so that real clients can seal to it. */
function generatePrekeyPublicKey(): Uint8Array {
  return Buffer.concat([
    generateKeyPairSync('ml-kem-768').publicKey.export({
      type: 'spki',
      format: 'der',
    }),
    exportRawKey(generateKeyPairSync('x25519').publicKey),
  ]).subarray(-PREKEY_BYTE_COUNT);
}

export function generateIdentity(userId: string): ApiIdentity {
  const signingKeys = generateKeyPairSync('ed25519');
  const signMessage = (message: Uint8Array) =>
    sign(null, message, signingKeys.privateKey);
  return {
    userId,
    signMessage,
    identityPublicKey: encodeIdentityPublicKey({
      agreementKey: exportRawKey(generateKeyPairSync('x25519').publicKey),
      signingKey: exportRawKey(signingKeys.publicKey),
    }),
    createPrekey(publicKey = generatePrekeyPublicKey()) {
      const prekey = {
        prekeyId: randomUUID(),
        publicKey: encodeBase64(publicKey),
        createdAt: Date.now(),
      };
      return {
        ...prekey,
        signature: encodeBase64(
          signMessage(encodePrekeyForSigning(userId, prekey)),
        ),
      };
    },
  };
}

/** Verifies the number, without a profile or keys. */
export async function createApiSession(
  server: ApiServer,
  phone = generatePhone(),
): Promise<ApiSession> {
  const callPublicRoute = createRouteCaller(server.url);
  await callPublicRoute('requestCode', { phone, channel: 'sms' });
  const { sessionToken, account } = await callPublicRoute('verifyCode', {
    phone,
    code: await server.waitForCode(phone),
  });
  return {
    userId: account.userId,
    phone,
    sessionToken,
    callRoute: createRouteCaller(server.url, sessionToken),
  };
}

export async function publishNewIdentity(
  session: ApiSession,
): Promise<ApiAccount> {
  const identity = generateIdentity(session.userId);
  const prekey = identity.createPrekey();
  await session.callRoute('publishIdentity', {
    identityPublicKey: identity.identityPublicKey,
    prekey,
    deviceName: 'Test phone',
  });
  return { ...session, ...identity, prekey };
}

/** Registers through the public API. The `phone` of an existing account registers it again. */
export async function registerApiAccount(
  server: ApiServer,
  { phone, ...profile }: ApiAccountOptions = {},
): Promise<ApiAccount> {
  const session = await createApiSession(server, phone);
  await session.callRoute('updateProfile', {
    fullName: 'Test Clinician',
    profession: 'doctor',
    isListed: true,
    ...profile,
  });
  return publishNewIdentity(session);
}

/** Connects the two through an invite, and returns the redeemer's contact. */
export async function connectAccounts(
  owner: ApiSession,
  redeemer: ApiSession,
): Promise<Contact> {
  const { code } = await owner.callRoute('createInvite');
  return redeemer.callRoute('redeemInvite', { code });
}
