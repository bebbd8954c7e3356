import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { offboardDueEntries } from '../accounts/offboarding';
import { hashPhone } from '../accounts/phoneBlocks';
import { recordOperatorEvents } from '../audit/recordAuditEvent';
import type { AccountContext } from '../context/accountContext';
import { splitIntoPages } from '../database/splitIntoPages';
import type { RosterEntry } from '../database/staffTables';
import type { Database } from '../database/types';
import { getDate } from '../runtime/clock';
import type { RosterRow } from '../staffRoster/parseRoster';
import { verifyRosterAccounts } from '../staffRoster/verifyRosterAccounts';

export interface PlannedRow {
  readonly rowNumber: number;
  readonly entry: Omit<RosterEntry, 'identity_public_key'>;
  /** `ended` and `offboard` have a past end date, and only `offboard` has an account that it ends. */
  readonly change: 'add' | 'update' | 'none' | 'skip' | 'ended' | 'offboard';
}

/** Noon of the next day in the process's time zone, so that a night shift that began on `endDate` has finished. */
function getEndTime(endDate: string): Date {
  const time = new Date(`${endDate}T12:00`);
  time.setDate(time.getDate() + 1);
  return time;
}

/** A column that the file lacks keeps its stored value. */
function mergeRow(row: RosterRow, stored: RosterEntry | undefined) {
  const {
    organisation = stored?.organisation ?? null,
    endDate = stored?.end_date ?? null,
  } = row;
  return {
    phone: row.phone,
    full_name: row.fullName,
    profession: row.profession,
    organisation,
    end_date: endDate,
    ends_at: endDate ? getEndTime(endDate) : null,
  };
}

async function loadPhoneStates(database: Database, phones: readonly string[]) {
  const matchesPhone = sql<boolean>`phone = any(${phones}::text[])`;
  const users = await database
    .selectFrom('users')
    .select('phone')
    .where(matchesPhone)
    .execute();
  // The audit log also has the leavers that were never on the roster, or that a restored backup lacks.
  const offboardings = await database
    .selectFrom('audit_events')
    .select('details')
    .where('type', '=', 'offboard_account')
    .where(sql`details ->> 'offboardedBy'`, '=', 'operator')
    .execute();
  const entries = await database
    .selectFrom('roster_entries')
    .selectAll()
    .where(matchesPhone)
    .execute();
  return {
    storedEntries: new Map(entries.map(entry => [entry.phone, entry])),
    registeredPhones: new Set(users.map(user => user.phone)),
    offboardedHashes: new Set(
      offboardings.map(event => event.details.phoneHash),
    ),
  };
}

/** Changes nothing. A number that the operator offboarded is skipped unless `shouldReadmit`, because a staff list can be stale. */
export async function planRosterImport(
  context: Pick<AccountContext, 'clock' | 'config'>,
  database: Database,
  rows: readonly RosterRow[],
  shouldReadmit: boolean,
): Promise<PlannedRow[]> {
  const { storedEntries, registeredPhones, offboardedHashes } =
    await loadPhoneStates(
      database,
      rows.map(row => row.phone),
    );
  const now = getDate(context.clock);

  return rows.map((row): PlannedRow => {
    const { rowNumber, phone } = row;
    const phoneHash = hashPhone(context, phone);
    const stored = storedEntries.get(phone);
    const fields = { ...mergeRow(row, stored), phone_hash: phoneHash };
    const createPlan = (
      change: PlannedRow['change'],
      offboardedBy: RosterEntry['offboarded_by'] = null,
    ) => ({
      rowNumber,
      change,
      entry: { ...fields, offboarded_by: offboardedBy },
    });
    const hasAccount = registeredPhones.has(phone);
    const wasOffboardedByOperator = stored
      ? stored.offboarded_by === 'operator'
      : offboardedHashes.has(phoneHash) && !hasAccount;
    if (wasOffboardedByOperator && !shouldReadmit) {
      return createPlan('skip', 'operator');
    }
    if (fields.ends_at && fields.ends_at <= now) {
      // An end date acts once, because the number's next account may be another person's.
      const wasApplied =
        stored?.offboarded_by && stored.end_date === fields.end_date;
      return hasAccount && !wasApplied
        ? createPlan('offboard')
        : createPlan('ended', 'end_date');
    }
    if (!stored) {
      return createPlan('add');
    }
    const isUnchanged = isDeepStrictEqual(
      { ...stored },
      { ...stored, ...fields, offboarded_by: null },
    );
    return createPlan(isUnchanged ? 'none' : 'update');
  });
}

/** Stores all rows or none. `approvePlan` cancels the import by throwing. */
export async function importRoster(
  context: AccountContext,
  rows: readonly RosterRow[],
  shouldReadmit: boolean,
  approvePlan: (plan: readonly PlannedRow[]) => void,
): Promise<{ plan: PlannedRow[]; verifiedCount: number }> {
  const phones = rows.map(row => row.phone);
  const result = await context.database
    .transaction()
    .execute(async transaction => {
      await sql`select pg_advisory_xact_lock(hashtextextended('import_roster', 0))`.execute(
        transaction,
      );
      // Every transaction locks an account before its roster entry.
      await sql`select from users where phone = any(${phones}::text[]) order by id for no key update`.execute(
        transaction,
      );
      const plan = await planRosterImport(
        context,
        transaction,
        rows,
        shouldReadmit,
      );
      approvePlan(plan);
      const changedRows = plan.filter(row => row.change !== 'none');
      for (const page of splitIntoPages(changedRows)) {
        await transaction
          .insertInto('roster_entries')
          .values(page.map(row => row.entry))
          .onConflict(conflict =>
            conflict.column('phone').doUpdateSet(row => ({
              phone_hash: row.ref('excluded.phone_hash'),
              full_name: row.ref('excluded.full_name'),
              profession: row.ref('excluded.profession'),
              organisation: row.ref('excluded.organisation'),
              end_date: row.ref('excluded.end_date'),
              ends_at: row.ref('excluded.ends_at'),
              offboarded_by: row.ref('excluded.offboarded_by'),
            })),
          )
          .execute();
      }
      await recordOperatorEvents(context, transaction, [
        {
          type: 'import_roster',
          userIds: [],
          details: { rowCount: rows.length },
        },
      ]);
      return {
        plan,
        verifiedCount: await verifyRosterAccounts(context, transaction, phones),
      };
    });
  // Each takes its own transaction, to keep the lock order. After an interruption, the hourly job does the rest.
  await offboardDueEntries(context);
  return result;
}
