import { sql } from 'kysely';
import type { Limits } from '../config/limits';
import type { DatabaseTransaction } from '../database/types';
import { createQuotaError } from '../rateLimits/rateLimits';

/** The quota counts each object as at least this size, which bounds the number of files. */
const MIN_CHARGED_BYTES = 16 * 1024;

interface MediaUsage {
  readonly userId: string;
  readonly byteCount: number;
  /** Whether `userId` is the only member of the upload's conversation. */
  readonly isSingleMember: boolean;
}

/** The caller holds the account's row lock. */
export async function assertMediaQuota(
  transaction: DatabaseTransaction,
  limits: Limits,
  { userId, byteCount, isSingleMember }: MediaUsage,
): Promise<void> {
  const usageQuery = transaction
    .selectFrom('media_objects')
    .select(
      sql<number>`coalesce(sum(greatest(byte_count, ${MIN_CHARGED_BYTES})), 0)::float8`.as(
        'usedBytes',
      ),
    )
    .where('uploader_id', '=', userId);

  async function assertLimit(
    limitName: keyof Limits,
    query: typeof usageQuery,
  ): Promise<void> {
    const { usedBytes } = await query.executeTakeFirstOrThrow();
    if (usedBytes + byteCount > limits[limitName]) {
      throw createQuotaError(limits, limitName);
    }
  }

  await assertLimit('mediaQuotaBytes', usageQuery);
  if (isSingleMember) {
    await assertLimit(
      'singleMemberMediaQuotaBytes',
      usageQuery.where(sql<boolean>`not exists (
        select from memberships
        where conversation_id = media_objects.conversation_id and user_id <> uploader_id and status = 'active'
      )`),
    );
  }
}
