/* What happens to a user's connections between a new identity key and each colleague's decision about it. */
import { DELETION_HOLD_MS, ProtocolError } from '@wardline/protocol';
import { sql } from 'kysely';
import type { UserRow } from '../database/accountTables';
import type { Database, DatabaseTransaction } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';
import { toDeclaredProfile } from '../users/userViews';
import { matchConnectionsOf } from './connectionRepository';

/** Stores only the affected users, so that a number's next holder learns no colleague's identity. */
export async function recordLostConnections(
  transaction: DatabaseTransaction,
  userIds: readonly string[],
): Promise<void> {
  await sql`insert into lost_connections select unnest(${userIds}::uuid[])`.execute(
    transaction,
  );
}

export async function deleteLostConnections(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await transaction
    .deleteFrom('lost_connections')
    .where('user_id', '=', userId)
    .execute();
}

export async function markConnectionsUnconfirmed(
  transaction: DatabaseTransaction,
  clock: ServerClock,
  user: UserRow,
): Promise<void> {
  const previousProfile = toDeclaredProfile(user);
  // Neither user can confirm a connection whose other side is unconfirmed too.
  const deletedConnections = await transaction
    .deleteFrom('connections')
    .where(matchConnectionsOf(user.id))
    .where(where =>
      where('state', '<>', 'accepted').or('unconfirmed_user_id', '<>', user.id),
    )
    .returning('unconfirmed_user_id as otherId')
    .execute();
  await deleteLostConnections(transaction, user.id);
  await recordLostConnections(
    transaction,
    deletedConnections.flatMap(({ otherId }) =>
      otherId ? [user.id, otherId] : [],
    ),
  );
  // A connection that is already unconfirmed keeps the profile that the colleague knows, and its running hold.
  await transaction
    .updateTable('connections')
    .set(expression => ({
      unconfirmed_user_id: user.id,
      previous_profile: expression.fn.coalesce(
        'previous_profile',
        expression.val(previousProfile),
      ),
      is_requested_again: false,
      deletion_hold_ends_at: sql`case when deletion_hold_ends_at > ${getDate(clock)}
        then deletion_hold_ends_at else ${getDate(clock, DELETION_HOLD_MS)} end`,
    }))
    .where(matchConnectionsOf(user.id))
    .execute();
  await transaction
    .updateTable('blocks')
    .set({ is_concealed: true })
    .where('blocker_id', '=', user.id)
    .execute();
  await transaction
    .updateTable('blocks')
    .set({ previous_profile: previousProfile })
    .where('blocked_id', '=', user.id)
    .where('previous_profile', 'is', null)
    .execute();
}

/**
 * Call before `connectionId` is confirmed. Holds that began earlier stay, because an unconfirmed device can make a
 * connection and then register again to have it confirmed.
 */
export async function releaseDeletionHolds(
  transaction: DatabaseTransaction,
  userId: string,
  connectionId: string,
): Promise<void> {
  await sql`
    update connections set deletion_hold_ends_at = null
    where ${matchConnectionsOf(userId)} and unconfirmed_user_id = ${userId}
      and deletion_hold_ends_at >= (select deletion_hold_ends_at from connections where id = ${connectionId})
  `.execute(transaction);
}

/** Keeps the next holder of a number from deleting its owner's account. */
export async function assertNoDeletionHold(
  database: Database,
  clock: ServerClock,
  userId: string,
): Promise<void> {
  const { endsAt } = await database
    .selectFrom('connections')
    .select(database.fn.max('deletion_hold_ends_at').as('endsAt'))
    .where(matchConnectionsOf(userId))
    .where('unconfirmed_user_id', '=', userId)
    .executeTakeFirstOrThrow();
  const retryAfterMs = (endsAt?.getTime() ?? 0) - clock.getWallTimeMs();
  if (retryAfterMs > 0) {
    throw new ProtocolError(
      'invalid_state',
      `no earlier connection has confirmed this device: userId=${userId}`,
      { limitName: 'deletionHold', retryAfterMs },
    );
  }
}

/** `unconfirmedCount` includes a connection that an invite has restored, until the colleague approves the direct conversation. */
export function countUnsettledConnections(database: Database, userId: string) {
  return database
    .selectNoFrom([
      sql<number>`(
        select count(*)::integer from connections
        where ${matchConnectionsOf(userId)} and state = 'accepted' and (
          unconfirmed_user_id = ${userId} or array[requester_id, addressee_id] && array(
            select peer.user_id from memberships as own
            join conversations on conversations.id = own.conversation_id and direct_pair_key is not null
            join memberships as peer on peer.conversation_id = own.conversation_id and peer.status = 'active'
            where own.user_id = ${userId} and own.status = 'suspended'
          )
        )
      )`.as('unconfirmedCount'),
      sql<number>`(select count(*)::integer from lost_connections where user_id = ${userId})`.as(
        'lostCount',
      ),
    ])
    .executeTakeFirstOrThrow();
}
