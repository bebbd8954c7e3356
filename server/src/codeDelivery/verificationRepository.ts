import { HOUR_MS, REGISTRATION_CODE_LIFETIME_MS } from '@wardline/protocol';
import { sql, type Updateable } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import type { Database, Tables } from '../database/types';
import { getDate } from '../runtime/clock';
import { computeKeyedHash } from '../runtime/crypto';

/** The stored codes and counters of one number. Neither the number nor a code is stored in clear. */
export function createVerificationRepository(
  { config, clock }: Pick<ServerContext, 'clock' | 'config'>,
  database: Database,
  phone: string,
) {
  const phoneHash = computeKeyedHash(config.serverSecret, 'phone', phone);
  const hashCode = (code: string) =>
    computeKeyedHash(config.serverSecret, 'registration-code', phone, code);
  const codeDeletion = database
    .deleteFrom('registration_codes')
    .where('phone_hash', '=', phoneHash);

  return {
    /** Holds the row lock until the transaction ends. Failed attempts expire after an hour without activity. */
    lockCounters() {
      const expiresAt = getDate(clock, HOUR_MS);
      return database
        .insertInto('phone_verifications')
        .values({ phone_hash: phoneHash, expires_at: expiresAt })
        .onConflict(conflict =>
          conflict.column('phone_hash').doUpdateSet({
            expires_at: expiresAt,
            failed_attempt_count: sql`case when phone_verifications.expires_at > ${getDate(clock)} then phone_verifications.failed_attempt_count else 0 end`,
          }),
        )
        .returningAll()
        .executeTakeFirstOrThrow();
    },

    async updateCounters(
      update: Updateable<Tables['phone_verifications']>,
    ): Promise<void> {
      await database
        .updateTable('phone_verifications')
        .set(update)
        .where('phone_hash', '=', phoneHash)
        .execute();
    },

    /** Returns the request's id. */
    async insertRequest(requestedAt: Date): Promise<string> {
      const { id } = await database
        .insertInto('code_requests')
        .values({
          phone_hash: phoneHash,
          requested_at: requestedAt,
          expires_at: getDate(clock, HOUR_MS),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    },

    async insertCode(code: string): Promise<void> {
      await database
        .insertInto('registration_codes')
        .values({
          phone_hash: phoneHash,
          code_hash: hashCode(code),
          expires_at: getDate(clock, REGISTRATION_CODE_LIFETIME_MS),
        })
        .execute();
    },

    async isCodeValid(code: string): Promise<boolean> {
      const row = await database
        .selectFrom('registration_codes')
        .select('expires_at')
        .where('phone_hash', '=', phoneHash)
        .where('code_hash', '=', hashCode(code))
        .where('expires_at', '>', getDate(clock))
        .executeTakeFirst();
      return row !== undefined;
    },

    async deleteCode(code: string): Promise<void> {
      await codeDeletion.where('code_hash', '=', hashCode(code)).execute();
    },

    async deleteAllCodes(): Promise<void> {
      await codeDeletion.execute();
    },
  };
}
