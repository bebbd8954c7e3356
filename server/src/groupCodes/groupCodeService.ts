import {
  createFieldError,
  type GroupCodePreview,
  type GroupCodeState,
  isAdmin,
  ProtocolError,
  type RouteInput,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { recordAccessChange } from '../audit/accessChanges';
import type { ServerContext } from '../context/serverContext';
import type { Database, DatabaseTransaction } from '../database/types';
import {
  assertPrivateGroupAdmin,
  loadGroupChains,
} from '../joinRequests/administeredGroups';
import {
  getRequestableGroups,
  isGroupFull,
  JOIN_REQUEST_LIFETIME_MS,
  saveJoinRequest,
} from '../joinRequests/joinRequestRepository';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/rateLimits';
import { getDate } from '../runtime/clock';
import { hashToken, type Session } from '../users/sessions';
import { getUser, runSessionTransaction } from '../users/userRepository';
import { toPublicProfile } from '../users/userViews';

type ServiceContext = Pick<ServerContext, 'clock' | 'config' | 'database'>;

export async function queryGroupCodes(
  database: Database,
  creatorId: string,
  codeIds: readonly string[],
): Promise<GroupCodeState[]> {
  const { rows } = await sql<GroupCodeState>`
    select id as "codeId", (extract(epoch from valid_until) * 1000)::float8 as "expiresAt", is_revoked as "isRevoked",
      (select count(*)::integer from group_code_uses where code_id = id) as "useCount"
    from group_codes where creator_id = ${creatorId} and id = any(${codeIds}::uuid[])
  `.execute(database);
  return rows;
}

/** A code expires with its placement at the latest. A repeated `codeId` returns the stored code unchanged. */
export function createGroupCode(
  context: ServiceContext,
  session: Session,
  input: RouteInput<'createGroupCode'>,
): Promise<GroupCodeState> {
  const { clock } = context;
  const { userId } = session;
  const { codeId, placementEndsAt } = input;
  const conversationIds = [...new Set(input.conversationIds)];
  const lifetimeMs = Math.min(
    input.lifetimeMs,
    (placementEndsAt ?? Infinity) - clock.getWallTimeMs(),
  );
  if (lifetimeMs <= 0) {
    throw createFieldError(
      'invalid_request',
      'placementEndsAt',
      'expected a future time',
    );
  }
  return runSessionTransaction(context, session, [], async transaction => {
    await assertPrivateGroupAdmin(transaction, userId, conversationIds);
    await consumeRateLimit(
      context,
      'groupCodeCreationsPerDay',
      userId,
      transaction,
    );
    await transaction
      .insertInto('group_codes')
      .values({
        id: codeId,
        token_hash: hashToken(input.lookupToken),
        creator_id: userId,
        conversation_ids: conversationIds,
        max_use_count: input.maxUseCount,
        placement_ends_at:
          placementEndsAt === null ? null : new Date(placementEndsAt),
        valid_until: getDate(clock, lifetimeMs),
        expires_at: getDate(clock, lifetimeMs + JOIN_REQUEST_LIFETIME_MS),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const [state] = await queryGroupCodes(transaction, userId, [codeId]);
    if (!state) {
      throw new ProtocolError(
        'invalid_state',
        `codeId or lookupToken belongs to another code: codeId=${codeId}`,
      );
    }
    return state;
  });
}

export async function revokeGroupCode(
  context: ServiceContext,
  session: Session,
  codeId: string,
): Promise<void> {
  const { userId } = session;
  await runSessionTransaction(context, session, [], async transaction => {
    const { numUpdatedRows } = await transaction
      .updateTable('group_codes')
      .set({ is_revoked: true })
      .where(where =>
        where.and({ id: codeId, creator_id: userId, is_revoked: false }),
      )
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await recordAccessChange(transaction, context.clock, userId, {
        kind: 'revoke_group_code',
        codeId,
      });
    }
  });
}

/** Returns null for an unknown `lookupToken`, and throws for a code that `userId` cannot use. */
async function lockUsableCode(
  { clock }: ServiceContext,
  transaction: DatabaseTransaction,
  userId: string,
  lookupToken: string,
) {
  const code = await transaction
    .selectFrom('group_codes')
    .selectAll()
    .where('token_hash', '=', hashToken(lookupToken))
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!code) {
    return null;
  }
  const createCodeError = (state: 'revoked' | 'expired' | 'used_up') =>
    new ProtocolError(
      `group_code_${state}`,
      `group code is not usable: codeId=${code.id} state=${state}`,
      { field: 'lookupToken' },
    );
  const user = await getUser(transaction, code.creator_id);
  const profile = toPublicProfile(user);
  // A code covers a group only while its creator administers it.
  const chains = (
    await loadGroupChains(transaction, code.conversation_ids, code.creator_id)
  ).filter(chain => isAdmin(chain, code.creator_id));
  if (code.is_revoked || !profile || user.suspended_at || chains.length === 0) {
    throw createCodeError('revoked');
  }
  if (code.valid_until <= getDate(clock)) {
    throw createCodeError('expired');
  }
  const requestableChains = getRequestableGroups(chains, userId);
  const { otherUseCount } = await transaction
    .selectFrom('group_code_uses')
    .select(sql<number>`count(*)::integer`.as('otherUseCount'))
    .where('code_id', '=', code.id)
    .where('user_id', '<>', userId)
    .executeTakeFirstOrThrow();
  if (otherUseCount >= code.max_use_count) {
    throw createCodeError('used_up');
  }
  return {
    codeId: code.id,
    placementEndsAt: code.placement_ends_at?.getTime() ?? null,
    creator: profile,
    conversationIds: requestableChains.map(chain => chain.conversationId),
    fullGroupCount: requestableChains.filter(isGroupFull).length,
  };
}

type UsableCode = NonNullable<Awaited<ReturnType<typeof lockUsableCode>>>;

/** An unknown `lookupToken` must commit its hit, so that rejection is thrown after the transaction. */
async function runWithCode<Result>(
  context: ServiceContext,
  session: Session,
  lookupToken: string,
  operation: (
    transaction: DatabaseTransaction,
    code: UsableCode,
  ) => Promise<Result>,
): Promise<Result> {
  const { userId } = session;
  const limitName = 'groupCodeGuessesPerHour';
  const result = await runSessionTransaction(
    context,
    session,
    [],
    async transaction => {
      await consumeRateLimit(context, limitName, userId, transaction);
      const code = await lockUsableCode(
        context,
        transaction,
        userId,
        lookupToken,
      );
      if (!code) {
        return null;
      }
      await refundRateLimit(context, limitName, userId, transaction);
      return { value: await operation(transaction, code) };
    },
  );
  if (!result) {
    throw createFieldError('group_code_unknown', 'lookupToken', 'unknown');
  }
  return result.value;
}

export function previewGroupCode(
  context: ServiceContext,
  session: Session,
  lookupToken: string,
): Promise<GroupCodePreview> {
  return runWithCode(
    context,
    session,
    lookupToken,
    async (transaction, code) => ({
      creator: code.creator,
      groupCount: code.conversationIds.length,
      fullGroupCount: code.fullGroupCount,
      hasTeam: !!(await transaction
        .selectFrom('teams')
        .select('conversation_id')
        .where('conversation_id', 'in', code.conversationIds)
        .executeTakeFirst()),
      placementEndsAt: code.placementEndsAt,
    }),
  );
}

export async function redeemGroupCode(
  context: ServiceContext,
  session: Session,
  { lookupToken, mac, isTeamOptIn }: RouteInput<'redeemGroupCode'>,
): Promise<void> {
  await runWithCode(
    context,
    session,
    lookupToken,
    async (transaction, { codeId, conversationIds }) => {
      await saveJoinRequest(context, transaction, session, {
        conversationIds,
        code: { codeId, mac },
        isTeamOptIn,
      });
      await transaction
        .insertInto('group_code_uses')
        .values({ code_id: codeId, user_id: session.userId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    },
  );
}
