import {
  type ChainState,
  HOUR_MS,
  isAdmin,
  ProtocolError,
  type RouteInput,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/types';
import type { PageMessage } from './pageGateway';
import { type PagingContext, runPagingTransaction } from './pagingTransaction';
import { requestDelivery } from './requestDelivery';

export async function isPagingEnabled(
  database: Database,
  userId: string,
): Promise<boolean> {
  const { rows } =
    await sql`select from paging_states where user_id = ${userId} and not is_enabled`.execute(
      database,
    );
  return rows.length === 0;
}

export async function storePagingSwitch(
  database: Database,
  userId: string,
  isEnabled: boolean,
): Promise<void> {
  await sql`
    insert into paging_states (user_id, is_enabled) values (${userId}, ${isEnabled})
    on conflict (user_id) do update set is_enabled = excluded.is_enabled
  `.execute(database);
}

export function requestTestAlert(
  context: PagingContext,
  userId: string,
  channels: readonly PageMessage['channel'][],
): Promise<void> {
  return runPagingTransaction(context, async scope => {
    if (
      channels.length === 0 ||
      !(await isPagingEnabled(scope.database, userId))
    ) {
      throw new ProtocolError(
        'invalid_state',
        `paging is disabled: userId=${userId}`,
      );
    }
    for (const channel of channels) {
      const { state } = await requestDelivery(scope, {
        recipientId: userId,
        senderId: userId,
        channel,
        reason: 'test',
      });
      if (state === 'limited') {
        throw new ProtocolError(
          'rate_limited',
          `paging limit exceeded: channel=${channel}`,
          { retryAfterMs: HOUR_MS },
        );
      }
    }
  });
}

export async function storeConversationAlerts(
  database: Database,
  chain: ChainState,
  userId: string,
  {
    conversationId,
    mutedUntil,
    urgencyRestriction,
  }: RouteInput<'setConversationAlerts'>,
): Promise<void> {
  if (urgencyRestriction) {
    if (chain.kind !== 'group' || !isAdmin(chain, userId)) {
      throw new ProtocolError(
        'not_admin',
        `urgencyRestriction needs a group admin: conversationId=${conversationId}`,
      );
    }
    // Bounded by the log's length, so that no report can outrank all later ones.
    await sql`
      insert into urgency_restrictions (conversation_id, is_restricted, sequence)
      select id, ${urgencyRestriction.isRestricted}, least(${urgencyRestriction.sequence}, last_sequence)
      from conversations where id = ${conversationId}
      on conflict (conversation_id) do update set is_restricted = excluded.is_restricted, sequence = excluded.sequence
        where excluded.sequence >= urgency_restrictions.sequence
    `.execute(database);
  }
  await sql`
    insert into conversation_mutes (user_id, conversation_id, expires_at)
    values (${userId}, ${conversationId}, ${new Date(mutedUntil)})
    on conflict (user_id, conversation_id) do update set expires_at = excluded.expires_at
  `.execute(database);
}
