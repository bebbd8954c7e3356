/* Verifying a registered number proves only that the caller holds it, so it changes nothing until activation. */
import {
  PROVISIONAL_SESSION_LIFETIME_MS,
  type ProfileInput,
} from '@wardline/protocol';
import type { Database, DatabaseTransaction } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';

/** An account has at most one provisional session. The caller holds the lock of `userId`. */
export async function replaceProvisionalSession(
  transaction: DatabaseTransaction,
  userId: string,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ state: 'replaced', staged_profile: null })
    .where('user_id', '=', userId)
    .where('state', '=', 'provisional')
    .execute();
}

export async function findStagedProfile(
  database: Database,
  tokenHash: Buffer,
): Promise<ProfileInput | null> {
  const row = await database
    .selectFrom('sessions')
    .select('staged_profile')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  return row?.staged_profile ?? null;
}

export async function stageProfile(
  transaction: DatabaseTransaction,
  tokenHash: Buffer,
  profile: ProfileInput,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ staged_profile: profile })
    .where('token_hash', '=', tokenHash)
    .execute();
}

/** The caller holds the user's lock, and has ended the active session. */
export async function activateSession(
  transaction: DatabaseTransaction,
  clock: ServerClock,
  tokenHash: Buffer,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ state: 'active', staged_profile: null, created_at: getDate(clock) })
    .where('token_hash', '=', tokenHash)
    .execute();
}

export async function deleteSession(
  transaction: DatabaseTransaction,
  tokenHash: Buffer,
): Promise<void> {
  await transaction
    .deleteFrom('sessions')
    .where('token_hash', '=', tokenHash)
    .execute();
}

/** Limits how long after holding the number someone can still replace its device. */
export async function deleteExpiredProvisionalSessions(
  database: Database,
  clock: ServerClock,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('state', '=', 'provisional')
    .where('created_at', '<=', getDate(clock, -PROVISIONAL_SESSION_LIFETIME_MS))
    .execute();
}
