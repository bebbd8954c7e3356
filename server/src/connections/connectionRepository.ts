import { type RawBuilder, sql, type Updateable } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { ConnectionRow } from '../database/accountTables';
import type { Database, DatabaseTransaction, Tables } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';

const CLEARED_CONFIRMATION = {
  unconfirmed_user_id: null,
  previous_profile: null,
  is_requested_again: false,
  deletion_hold_ends_at: null,
};

export function matchConnectionsOf(userId: string): RawBuilder<boolean> {
  return sql`(requester_id = ${userId} or addressee_id = ${userId})`;
}

function selectOtherUserId(userId: string): RawBuilder<string> {
  return sql`case requester_id when ${userId} then addressee_id else requester_id end`;
}

function selectConnectionPeers(database: Database, userId: string) {
  return database
    .selectFrom('connections')
    .select(selectOtherUserId(userId).as('other_id'))
    .where(matchConnectionsOf(userId));
}

/** The other sides of the user's requests and connections, confirmed or not. */
export async function listConnectedUserIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await selectConnectionPeers(database, userId)
    .where('state', '<>', 'declined')
    .execute();
  return rows.map(row => row.other_id);
}

export function selectConfirmedConnections(database: Database, userId: string) {
  return selectConnectionPeers(database, userId)
    .where('state', '=', 'accepted')
    .where('unconfirmed_user_id', 'is', null);
}

/** The connections of `userId` that have registered again, except those that had blocked `userId`. */
export async function listUnconfirmedColleagueIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await selectConnectionPeers(database, userId)
    .where('unconfirmed_user_id', '<>', userId)
    .where(
      selectOtherUserId(userId),
      'not in',
      selectBlockerIds(database, userId),
    )
    .execute();
  return rows.map(row => row.other_id);
}

/** The users who currently cover for a connection of `userId`. */
export async function listCoverUserIds(
  { database, clock }: Pick<ServerContext, 'clock' | 'database'>,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('users')
    .select('cover_user_id')
    .where('id', 'in', selectConfirmedConnections(database, userId))
    .where('availability_ends_at', '>', getDate(clock))
    .execute();
  return rows.flatMap(row => row.cover_user_id ?? []);
}

export async function findOtherUserId(
  database: Database,
  userId: string,
  connectionId: string,
): Promise<string | undefined> {
  const row = await selectConnectionPeers(database, userId)
    .where('id', '=', connectionId)
    .executeTakeFirst();
  return row?.other_id;
}

/** Creates the pair's connection, or overwrites the existing one and keeps its id. */
export async function saveConnection(
  transaction: DatabaseTransaction,
  clock: ServerClock,
  connection: Pick<ConnectionRow, 'requester_id' | 'addressee_id' | 'state'>,
): Promise<void> {
  const values = {
    ...connection,
    ...CLEARED_CONFIRMATION,
    created_at: getDate(clock),
  };
  await transaction
    .insertInto('connections')
    .values(values)
    .onConflict(conflict =>
      conflict
        .expression(
          sql`least(requester_id, addressee_id), greatest(requester_id, addressee_id)`,
        )
        .doUpdateSet(values),
    )
    .execute();
}

/** Setting `state` also ends any wait for confirmation. */
export async function updateConnection(
  transaction: DatabaseTransaction,
  connectionId: string,
  update: Pick<
    Updateable<Tables['connections']>,
    'state' | 'is_requested_again' | 'ended_by'
  >,
): Promise<void> {
  await transaction
    .updateTable('connections')
    .set({ ...(update.state && CLEARED_CONFIRMATION), ...update })
    .where('id', '=', connectionId)
    .execute();
}

export async function insertBlock(
  transaction: DatabaseTransaction,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await transaction
    .insertInto('blocks')
    .values({ blocker_id: blockerId, blocked_id: blockedId })
    .onConflict(conflict =>
      conflict
        .columns(['blocker_id', 'blocked_id'])
        .doUpdateSet({ is_concealed: false }),
    )
    .execute();
}

export function selectBlockedUserIds(database: Database, blockerId: string) {
  return database
    .selectFrom('blocks')
    .select('blocked_id')
    .where('blocker_id', '=', blockerId);
}

export function selectBlockerIds(database: Database, blockedId: string) {
  return database
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocked_id', '=', blockedId);
}
