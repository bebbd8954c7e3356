/* Call these in the transaction that stores the events, so that a rejected submission costs nothing. */
import {
  type ControlAction,
  hasErrorCode,
  type SignedControlEvent,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { consumeRateLimit, createQuotaError } from '../rateLimits/rateLimits';

type QuotaContext = Pick<ServerContext, 'clock' | 'config' | 'database'>;

const BYTES_PER_HIT = 2048;
const HITS_PER_RESTORED_CONVERSATION = 20;

/** These protect a conversation or hand it over. Each needs an earlier admission, demotion or suspension, which bounds them. */
const EXEMPT_ACTIONS: readonly ControlAction['type'][] = [
  'approve_member',
  'close_group',
  'leave_group',
  'promote_member',
  'remove_members',
];

function countHits(events: readonly SignedControlEvent[]): number {
  return events.reduce(
    (hitCount, { body }) => hitCount + Math.ceil(body.length / BYTES_PER_HIT),
    0,
  );
}

async function consumeGroupQuota(
  context: QuotaContext,
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  // The counter's row lock also serialises the count below.
  await consumeRateLimit(context, 'groupCreationsPerDay', userId, transaction);
  const { groupCount } = await transaction
    .selectFrom('memberships')
    .innerJoin(
      'chains',
      'chains.conversation_id',
      'memberships.conversation_id',
    )
    .select(sql<number>`count(*)::integer`.as('groupCount'))
    .where('user_id', '=', userId)
    .where('status', '=', 'active')
    .where(
      sql<boolean>`state @> ${JSON.stringify({ kind: 'group', createdBy: userId, isClosed: false })}::jsonb`,
    )
    .executeTakeFirstOrThrow();
  if (groupCount >= context.config.limits.maxCreatedGroupCount) {
    throw createQuotaError(context.config.limits, 'maxCreatedGroupCount');
  }
}

interface ControlUsage {
  readonly userId: string;
  readonly conversationId: string;
  readonly action: ControlAction;
  readonly events: readonly SignedControlEvent[];
  /** Whether the epoch had a key before `events`. */
  readonly hadEpochKey: boolean;
}

/** The key that follows a change of members is never rejected. Other rotations have a reserve per conversation. */
export async function consumeControlQuota(
  context: QuotaContext,
  transaction: DatabaseTransaction,
  { userId, conversationId, action, events, hadEpochKey }: ControlUsage,
): Promise<void> {
  const isRotation = action.type === 'rotate_key';
  if (EXEMPT_ACTIONS.includes(action.type) || (isRotation && !hadEpochKey)) {
    return;
  }
  try {
    await consumeRateLimit(
      context,
      'controlEventsPerDay',
      userId,
      transaction,
      countHits(events),
    );
  } catch (error) {
    if (!isRotation || !hasErrorCode(error, 'rate_limited')) {
      throw error;
    }
    await consumeRateLimit(
      context,
      'reserveRotationsPerDay',
      `${userId}:${conversationId}`,
      transaction,
    );
  }
  if (action.type === 'create_conversation' && action.kind !== 'direct') {
    await consumeGroupQuota(context, transaction, userId);
  }
}

/** A separate budget, because one device may upload everything that all members did since a backup. */
export async function consumeRestoreQuota(
  context: QuotaContext,
  transaction: DatabaseTransaction,
  userId: string,
  uploads: readonly { index: number; signedEvent: SignedControlEvent }[],
): Promise<void> {
  await consumeRateLimit(
    context,
    'restoredEventsPerDay',
    userId,
    transaction,
    countHits(uploads.map(upload => upload.signedEvent)) +
      (uploads[0]?.index === 0 ? HITS_PER_RESTORED_CONVERSATION : 0),
  );
}
