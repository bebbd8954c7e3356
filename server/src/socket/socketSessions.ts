import {
  PROTOCOL_VERSION,
  ProtocolError,
  type ClientFrameOf,
  type ErrorCode,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { authenticateSession, loadSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import { loadHeads } from '../conversations/logQueries';
import type { Connection } from './connection';
import type { ConnectionRegistry } from './connectionRegistry';
import { createLimitError } from './frameReceiver';

/** Authenticates and registers the connection, then sends `ready`. */
export async function openSession(
  context: ServerContext,
  registry: ConnectionRegistry,
  connection: Connection,
  { protocolVersion, sessionToken }: ClientFrameOf<'hello'>,
): Promise<void> {
  const { database, clock, config } = context;
  if (protocolVersion !== PROTOCOL_VERSION) {
    throw new ProtocolError(
      'unsupported_version',
      `protocolVersion: expected=${PROTOCOL_VERSION} actual=${protocolVersion}`,
      { field: 'protocolVersion' },
    );
  }
  const session = await authenticateSession(context, sessionToken);
  if (!connection.isOpen) {
    return;
  }
  connection.session = session;
  registry.addConnection(session.userId, connection);

  // The oldest are closed, because they are usually dead sockets from a phone's earlier networks.
  for (const excess of registry
    .getUserConnections(session.userId)
    .slice(0, -config.limits.maxSocketsPerAccount)) {
    excess.closeWithError(
      createLimitError(config.limits, 'maxSocketsPerAccount'),
    );
  }

  // Read after registration: an earlier commit is in these results, and a later one is signalled to the connection.
  const [conversations, { prekeyId }] = await Promise.all([
    loadHeads(database, session),
    database
      .selectFrom('users')
      .select(sql<string | null>`prekey ->> 'prekeyId'`.as('prekeyId'))
      .where('id', '=', session.userId)
      .executeTakeFirstOrThrow(),
    loadSession(database, session.tokenHash),
  ]);
  connection.sendReady({
    type: 'ready',
    serverTime: clock.getWallTimeMs(),
    prekeyId,
    conversations,
  });
}

/**
 * Closes the user's connections whose session has ended. Each session is read again,
 * because a signal can arrive after the replacing device has connected.
 */
export async function closeEndedSessions(
  { database }: ServerContext,
  registry: ConnectionRegistry,
  userId: string,
  errorCode?: ErrorCode,
): Promise<void> {
  for (const connection of registry.getUserConnections(userId)) {
    try {
      if (connection.session) {
        await loadSession(database, connection.session.tokenHash);
      }
    } catch (error) {
      if (!(error instanceof ProtocolError)) {
        throw error;
      }
      connection.closeWithError(
        new ProtocolError(errorCode ?? error.code, error.message),
      );
    }
  }
}
