import { ProtocolError } from '@wardline/protocol';
import { sql } from 'kysely';
import {
  type Limits,
  RATE_LIMIT_WINDOWS_MS,
  type RateLimitName,
} from '../config/limits';
import type { ServerContext } from '../context/serverContext';
import type { Database } from '../database/types';
import { getDate } from '../runtime/clock';
import { computeKeyedHash } from '../runtime/crypto';

function hashKey(
  context: Pick<ServerContext, 'config'>,
  name: RateLimitName,
  subject: string,
): Buffer {
  return computeKeyedHash(
    context.config.serverSecret,
    'rate-limit',
    name,
    subject,
  );
}

export function createRateLimitError(
  name: string,
  limit: number,
  retryAfterMs: number,
): ProtocolError {
  return new ProtocolError(
    'rate_limited',
    `rate limit exceeded: ${name}=${limit}`,
    { retryAfterMs, limitName: name },
  );
}

export function createQuotaError(
  limits: Limits,
  limitName: keyof Limits,
): ProtocolError {
  return new ProtocolError(
    'quota_exceeded',
    `limit exceeded: ${limitName}=${limits[limitName]}`,
    { limitName },
  );
}

/** Counts hits in a fixed window that starts at the subject's first hit, and throws past the limit. Returns the window's count. */
export async function consumeRateLimit(
  context: Pick<ServerContext, 'clock' | 'config' | 'database'>,
  name: RateLimitName,
  subject: string,
  database: Database = context.database,
  hitCount = 1,
): Promise<number> {
  const now = getDate(context.clock);
  const row = await database
    .insertInto('rate_limits')
    .values({
      key_hash: hashKey(context, name, subject),
      hit_count: hitCount,
      expires_at: getDate(context.clock, RATE_LIMIT_WINDOWS_MS[name]),
    })
    .onConflict(conflict =>
      conflict.column('key_hash').doUpdateSet({
        hit_count: sql`case when rate_limits.expires_at > ${now} then rate_limits.hit_count else 0 end + excluded.hit_count`,
        expires_at: sql`case when rate_limits.expires_at > ${now} then rate_limits.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['hit_count', 'expires_at'])
    .executeTakeFirstOrThrow();
  const limit = context.config.limits[name];
  if (row.hit_count > limit) {
    throw createRateLimitError(
      name,
      limit,
      row.expires_at.getTime() - now.getTime(),
    );
  }
  return row.hit_count;
}

export async function refundRateLimit(
  context: Pick<ServerContext, 'config'>,
  name: RateLimitName,
  subject: string,
  database: Database,
): Promise<void> {
  await database
    .updateTable('rate_limits')
    .set({ hit_count: sql`hit_count - 1` })
    .where('key_hash', '=', hashKey(context, name, subject))
    .execute();
}
