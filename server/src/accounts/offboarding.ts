import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { AccountContext } from '../context/accountContext';
import type { UserRow } from '../database/accountTables';
import type { OffboardingCause } from '../database/auditRecord';
import type { Database, DatabaseTransaction } from '../database/types';
import { getDate, type ServerClock } from '../runtime/clock';
import { markEntryOffboarded } from '../staffRoster/rosterRepository';
import { listRevokedTokenHashes } from '../users/sessions';
import { eraseAccount } from './accountLifecycle';
import { revokeAllSessions } from './operatorService';
import { hashPhone } from './phoneBlocks';

type OffboardingContext = Pick<
  AccountContext,
  'attribution' | 'clock' | 'config' | 'database' | 'relay'
>;

/**
 * To devices, an offboarded account is a deleted one, and its number registers as a new account.
 * Unlike a deletion, this keeps a record of who the locked `user` was.
 */
export async function applyOffboarding(
  context: OffboardingContext,
  transaction: DatabaseTransaction,
  user: UserRow & { readonly phone: string },
  offboardedAt: Date,
): Promise<void> {
  await transaction
    .insertInto('offboarded_accounts')
    .values({
      user_id: user.id,
      phone: user.phone,
      full_name: user.full_name,
      profession: user.profession,
      organisation: user.organisation,
      offboarded_at: offboardedAt,
    })
    .execute();
  await revokeAllSessions(transaction, user.id);
  await eraseAccount(context, transaction, user);
}

function selectDueEntries(database: Database, clock: ServerClock) {
  return database
    .selectFrom('roster_entries')
    .select('phone')
    .where('offboarded_by', 'is', null)
    .where('ends_at', '<=', getDate(clock));
}

/** Ends the account and the roster entry of `phone`, either of which may be absent. */
export function offboardPhone(
  context: OffboardingContext,
  phone: string,
  cause: OffboardingCause,
): Promise<void> {
  const { database, clock } = context;
  return database.transaction().execute(async transaction => {
    const user = await transaction
      .selectFrom('users')
      .selectAll()
      .where('phone', '=', phone)
      .forNoKeyUpdate()
      .executeTakeFirst();
    // An import or another process can change the entry after it was found due.
    if (
      cause === 'end_date' &&
      !(await selectDueEntries(transaction, clock)
        .where('phone', '=', phone)
        .forUpdate()
        .executeTakeFirst())
    ) {
      return;
    }
    await markEntryOffboarded(transaction, { phone }, cause);
    if (user) {
      await applyOffboarding(
        context,
        transaction,
        { ...user, phone },
        getDate(clock),
      );
    }
    await recordOperatorEvents(context, transaction, [
      {
        type: 'offboard_account',
        userIds: user ? [user.id] : [],
        details: {
          offboardedBy: cause,
          phoneHash: hashPhone(context, phone),
          revokedTokenHashes:
            user && (await listRevokedTokenHashes(transaction, user.id)),
        },
      },
    ]);
  });
}

/** Offboards the numbers whose end date has taken effect. Idempotent. */
export async function offboardDueEntries(
  context: OffboardingContext,
): Promise<void> {
  const entries = await selectDueEntries(
    context.database,
    context.clock,
  ).execute();
  for (const { phone } of entries) {
    await offboardPhone(context, phone, 'end_date');
  }
}
