import {
  type ChainState,
  findMember,
  isAdmin,
  ProtocolError,
} from '@wardline/protocol';
import { type RawBuilder, sql } from 'kysely';
import { OPEN_PERIOD_END } from '../database/membershipConditions';
import type { Database } from '../database/types';
import { createNotMemberError, type Device } from './memberships';

/** False also for a member whose removal a restored chain still lacks. */
export function matchCurrentMember(
  conversationId: string | RawBuilder<unknown>,
  { userId, identityPublicKey }: Device,
) {
  return sql<boolean>`exists (
    select from membership_periods as period
    where period.conversation_id = ${conversationId}
      and period.user_id = ${userId} and period.identity_public_key = ${identityPublicKey}
      and ${OPEN_PERIOD_END - 1} between period.first_sequence and period.last_sequence
  )`;
}

async function findMemberChain(
  database: Database,
  device: Device,
  conversationId: string,
): Promise<ChainState | null> {
  const row = await database
    .selectFrom('chains')
    .select('state')
    .where('conversation_id', '=', conversationId)
    .where(matchCurrentMember(conversationId, device))
    .executeTakeFirst();
  return row && findMember(row.state, device.userId) ? row.state : null;
}

export async function loadMemberChain(
  database: Database,
  device: Device,
  conversationId: string,
): Promise<ChainState> {
  const chain = await findMemberChain(database, device, conversationId);
  if (!chain) {
    throw createNotMemberError(conversationId);
  }
  return chain;
}

export function assertAdmin(chain: ChainState, { userId }: Device): void {
  if (!isAdmin(chain, userId)) {
    throw new ProtocolError(
      'not_admin',
      `expected a group admin: conversationId=${chain.conversationId}`,
    );
  }
}
