import {
  type ChainState,
  type Cursor,
  listAllMembers,
  ProtocolError,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../database/types';
import { toListingColumns } from './listingColumns';

function getDirectPairKey(chain: ChainState): string | null {
  return chain.kind === 'direct' && !chain.isClosed && chain.members.length > 0
    ? listAllMembers(chain)
        .map(member => member.userId)
        .sort()
        .join(':')
    : null;
}

async function createConflictError(
  transaction: DatabaseTransaction,
  chain: ChainState,
): Promise<ProtocolError> {
  const { conversationId } = chain;
  const conflicts = await transaction
    .selectFrom('conversations')
    .select('id')
    .where(where =>
      where('id', '=', conversationId).or(
        'direct_pair_key',
        '=',
        getDirectPairKey(chain),
      ),
    )
    .execute();
  return conflicts.some(conflict => conflict.id === conversationId)
    ? new ProtocolError(
        'stale_chain',
        `chain was created concurrently: conversationId=${conversationId}`,
      )
    : new ProtocolError(
        'conversation_exists',
        'members already have a direct conversation',
        {
          conversationId: conflicts[0]?.id,
        },
      );
}

/** Stores `chain` and the position of its last event. */
export async function storeChain(
  transaction: DatabaseTransaction,
  chain: ChainState,
  cursor: Cursor,
  isNew: boolean,
): Promise<void> {
  const id = chain.conversationId;
  const head = {
    direct_pair_key: getDirectPairKey(chain),
    head_hash: chain.headHash,
    last_sequence: cursor.sequence,
    last_event_id: cursor.eventId,
    updated_at: sql<Date>`now()`,
  };
  if (!isNew) {
    await transaction
      .updateTable('conversations')
      .set(head)
      .where('id', '=', id)
      .execute();
    await transaction
      .updateTable('chains')
      .set({ state: chain })
      .where('conversation_id', '=', id)
      .execute();
    if (chain.isCommunity) {
      await transaction
        .updateTable('community_listings')
        .set(toListingColumns(chain))
        .where('conversation_id', '=', id)
        .execute();
    }
    return;
  }
  // A new conversation has no row to lock, so its unique indexes decide a race.
  const inserted = await transaction
    .insertInto('conversations')
    .values({ id, is_community: !!chain.isCommunity, ...head })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    throw await createConflictError(transaction, chain);
  }
  await transaction
    .insertInto('chains')
    .values({ conversation_id: id, state: chain })
    .execute();
}
