import {
  type ClientFrameOf,
  type ConversationHead,
  type ErrorCode,
  PROTOCOL_VERSION,
  ProtocolError,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { createBatchLoader } from '../cluster/createBatchLoader';
import { filterAcceptedConnections } from '../connections/filterAcceptedConnections';
import type { ServerContext } from '../context/serverContext';
import { loadHeads, type MembershipHead } from '../conversations/logQueries';
import type { Device } from '../conversations/memberships';
import type { Database } from '../database/types';
import {
  assertRegistered,
  hashToken,
  loadSession,
  selectSessions,
  toActiveSession,
} from '../users/sessions';
import type { Connection } from './connection';
import type { ConnectionRegistry } from './connectionRegistry';
import { createLimitError } from './frameReceiver';

async function findSessionRows(
  database: Database,
  tokenHashes: readonly Buffer[],
) {
  const rows = await selectSessions(database)
    .select(sql<string | null>`prekey ->> 'prekeyId'`.as('prekeyId'))
    .select('language')
    .where('token_hash', '=', sql<Buffer>`any(${tokenHashes}::bytea[])`)
    .execute();
  const rowsByHash = new Map(
    rows.map(row => [row.token_hash.toString('hex'), row]),
  );
  return tokenHashes.map(tokenHash =>
    rowsByHash.get(tokenHash.toString('hex')),
  );
}

/** Keeps a pending admission only when its inviter has become a connection, so that the device claims it. */
async function filterVisibleHeads(
  database: Database,
  userId: string,
  rows: readonly MembershipHead[],
): Promise<ConversationHead[]> {
  const inviterIds = rows.flatMap(row => row.pendingInviterId ?? []);
  const connectedIds =
    inviterIds.length > 0
      ? await filterAcceptedConnections(database, userId, inviterIds)
      : [];
  return rows
    .filter(
      row =>
        !row.pendingInviterId || connectedIds.includes(row.pendingInviterId),
    )
    .map(row => row.head);
}

/** After a restart every device connects at once. Their reads share queries, and two connections of the pool. */
export function createHelloLoaders({
  database,
  logger,
}: Pick<ServerContext, 'database' | 'logger'>) {
  return {
    findSessionRow: createBatchLoader(
      'session rows',
      logger,
      (tokenHashes: readonly Buffer[]) =>
        findSessionRows(database, tokenHashes),
    ),
    loadDeviceHeads: createBatchLoader(
      'heads',
      logger,
      (devices: readonly Device[]) => loadHeads(database, devices),
    ),
  };
}

/** Authenticates and registers the connection, then sends `ready`. */
export async function openSession(
  {
    database,
    clock,
    config,
  }: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  { findSessionRow, loadDeviceHeads }: ReturnType<typeof createHelloLoaders>,
  registry: ConnectionRegistry,
  connection: Connection,
  { protocolVersion, sessionToken }: ClientFrameOf<'hello'>,
): Promise<void> {
  if (protocolVersion !== PROTOCOL_VERSION) {
    throw new ProtocolError(
      'unsupported_version',
      `protocolVersion: expected=${PROTOCOL_VERSION} actual=${protocolVersion}`,
      { field: 'protocolVersion' },
    );
  }
  const session = toActiveSession(
    await findSessionRow(hashToken(sessionToken)),
  );
  assertRegistered(session);
  if (!connection.isOpen) {
    return;
  }
  connection.session = session;
  await registry.addConnection(session.userId, connection);

  // The oldest are closed, because they are usually dead sockets from a device's earlier networks.
  for (const excess of registry
    .getUserConnections(session.userId)
    .slice(0, -config.limits.maxSocketsPerAccount)) {
    excess.closeWithError(
      createLimitError(config.limits, 'maxSocketsPerAccount'),
    );
  }

  // Read after registration: an earlier commit is in these results, and a later one is signalled to the connection.
  const [heads, currentRow] = await Promise.all([
    loadDeviceHeads(session),
    findSessionRow(session.tokenHash),
  ]);
  const { userId } = toActiveSession(currentRow);
  const conversations = await filterVisibleHeads(database, userId, heads);
  connection.sendReady({
    type: 'ready',
    serverTime: clock.getWallTimeMs(),
    prekeyId: currentRow?.prekeyId ?? null,
    language: currentRow?.language,
    conversations,
    policy: config.policy,
  });
}

/**
 * Closes the user's connections whose session has ended. Each session is read again,
 * because a signal can arrive after the replacing device has connected.
 */
export async function closeEndedSessions(
  { database }: Pick<ServerContext, 'database'>,
  registry: ConnectionRegistry,
  userId: string,
  errorCode: ErrorCode,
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
      connection.closeWithError(new ProtocolError(errorCode, error.message));
    }
  }
}
