import { createHash, randomBytes } from 'node:crypto';
import { ProtocolError, type RouteDefinition } from '@wardline/protocol';
import type { InferResult } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { Database, DatabaseTransaction } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';

export interface Session {
  readonly userId: string;
  readonly tokenHash: Buffer;
  readonly identityPublicKey: string | null;
  /** Whether the account has a profile and an identity key. */
  readonly isRegistered: boolean;
  /** Has verified the number of another device's identity. Such a session is never registered. */
  readonly isProvisional: boolean;
}

export type SessionAccess = Exclude<
  RouteDefinition['access'],
  'public' | 'token'
>;

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function selectSessions(database: Database) {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select([
      'token_hash',
      'user_id',
      'state',
      'full_name',
      'identity_public_key',
      'suspended_at',
    ]);
}

/** Throws unless `row` is an active or provisional session of an account that is not suspended. */
export function toActiveSession(
  row: InferResult<ReturnType<typeof selectSessions>>[number] | undefined,
): Session {
  if (!row) {
    throw new ProtocolError(
      'unauthenticated',
      'sessionToken: missing or unknown',
    );
  }
  if (row.state === 'replaced' || row.state === 'revoked') {
    throw new ProtocolError(`session_${row.state}`, `session was ${row.state}`);
  }
  if (row.suspended_at) {
    throw new ProtocolError(
      'account_suspended',
      `account is suspended by the operator: userId=${row.user_id}`,
    );
  }
  const isProvisional = row.state === 'provisional';
  const identityPublicKey = isProvisional ? null : row.identity_public_key;
  return {
    userId: row.user_id,
    tokenHash: row.token_hash,
    identityPublicKey,
    isRegistered: row.full_name !== null && identityPublicKey !== null,
    isProvisional,
  };
}

export async function loadSession(
  database: Database,
  tokenHash: Buffer,
): Promise<Session> {
  return toActiveSession(
    await selectSessions(database)
      .where('token_hash', '=', tokenHash)
      .executeTakeFirst(),
  );
}

export function assertRegistered(session: Session): void {
  if (!session.isRegistered) {
    throw new ProtocolError(
      'registration_incomplete',
      `account needs a profile and an identity key: userId=${session.userId}`,
    );
  }
}

/** Throws `unauthenticated`, `session_replaced`, `session_revoked`, `account_suspended` or `registration_incomplete`. */
export async function authenticateSession(
  context: Pick<ServerContext, 'database'>,
  token: string,
  access: SessionAccess = 'registered',
): Promise<Session> {
  const session = await loadSession(context.database, hashToken(token));
  if (
    access === 'registered' ||
    (access === 'session' && session.isProvisional)
  ) {
    assertRegistered(session);
  }
  return session;
}

/** Returns base64 hashes. */
export async function listRevokedTokenHashes(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('sessions')
    .select('token_hash')
    .where('user_id', '=', userId)
    .where('state', '=', 'revoked')
    .execute();
  return rows.map(row => row.token_hash.toString('base64'));
}

/** Returns the token, which is stored only as a hash. */
export async function createSession(
  transaction: DatabaseTransaction,
  clock: ServerClock,
  userId: string,
  token = randomBytes(32).toString('base64url'),
  state: 'active' | 'provisional' = 'active',
): Promise<string> {
  await transaction
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      state,
      created_at: getDate(clock),
    })
    .execute();
  return token;
}
