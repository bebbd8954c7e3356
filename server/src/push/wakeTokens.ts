import { randomBytes } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { Database } from '../database/types';
import { registerRoute } from '../http/registerRoute';
import { hashToken } from '../users/sessions';

export interface WakeSession {
  readonly userId: string;
  readonly isSuspended: boolean;
}

export function registerWakeRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  const { database } = context;
  registerRoute(app, context, 'issueWakeToken', async ({ session, input }) => {
    const { currentToken } = input;
    if (currentToken) {
      const [wakeSession] = await findWakeSessions(database, [currentToken]);
      if (wakeSession?.userId === session.userId) {
        return { wakeToken: currentToken };
      }
    }
    const wakeToken = randomBytes(32).toString('base64url');
    await database
      .updateTable('sessions')
      .set({ wake_token_hash: hashToken(wakeToken) })
      .where('token_hash', '=', session.tokenHash)
      .execute();
    return { wakeToken };
  });
  registerRoute(app, context, 'registerPushToken', async () => ({}));
}

/** Returns the active session of each token, in order. */
export async function findWakeSessions(
  database: Database,
  wakeTokens: readonly string[],
): Promise<(WakeSession | null)[]> {
  const { rows } = await sql<{ session: WakeSession | null }>`
    select (
      select json_build_object('userId', user_id, 'isSuspended', suspended_at is not null)
      from sessions join users on users.id = user_id
      where wake_token_hash = token.hash and state = 'active'
    ) as session
    from unnest(${wakeTokens.map(hashToken)}::bytea[]) with ordinality as token (hash)
    order by ordinality
  `.execute(database);
  return rows.map(row => row.session);
}
