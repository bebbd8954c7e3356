import type { Profession } from '@wardline/protocol';
import { sql } from 'kysely';
import type { Database } from '../database/types';
import { createUnknownTargetError, parseAccountTarget } from './parseTarget';

export const STAFF_STATUSES = [
  'active',
  'unregistered',
  'registering',
  'signed_out',
  'suspended',
  'revoked',
  'offboarded',
] as const;

/** An account, an offboarded account, or a roster entry that has neither. */
export interface StaffRecord {
  readonly userId: string | null;
  readonly phone: string;
  readonly fullName: string | null;
  readonly profession: Profession | null;
  readonly organisation: string | null;
  readonly status: (typeof STAFF_STATUSES)[number];
  readonly isVerified: boolean;
  readonly isOnRoster: boolean;
  readonly endDate: string | null;
  readonly createdAt: Date | null;
  readonly offboardedAt: Date | null;
}

/** In the order of the query's columns. */
export const STAFF_RECORD_FIELDS: readonly (keyof StaffRecord)[] = [
  'userId',
  'phone',
  'fullName',
  'profession',
  'organisation',
  'status',
  'isVerified',
  'isOnRoster',
  'endDate',
  'createdAt',
  'offboardedAt',
];

const staffRecords = sql<StaffRecord>`(
  select id, phone, users.full_name, users.profession, users.organisation,
    case
      when phone in (select phone from blocked_phones) then 'revoked'
      when suspended_at is not null then 'suspended'
      when users.identity_public_key is null then 'registering'
      when prekey is null then 'signed_out'
      else 'active'
    end,
    is_verified, entry.phone is not null and offboarded_by is null, end_date, created_at, null::timestamptz
  from users left join roster_entries as entry using (phone)
  where phone is not null
  union all
  select id, account.phone, account.full_name, account.profession, account.organisation, 'offboarded',
    false, false, null, created_at, offboarded_at
  from offboarded_accounts as account join users on id = user_id
  union all
  select null, phone, full_name, profession, organisation,
    case when offboarded_by is null then 'unregistered' else 'offboarded' end,
    false, offboarded_by is null, end_date, null, null
  from roster_entries as entry
  where not exists (select from users where phone = entry.phone)
    and (offboarded_by is null or not exists (select from offboarded_accounts where phone = entry.phone))
)`.as<'record'>(
  sql`record (${sql.join(STAFF_RECORD_FIELDS.map(field => sql.id(field)))})`,
);

export function selectStaffRecords(database: Database) {
  return database.selectFrom(staffRecords).selectAll();
}

/** A number can have several records: its accounts, newest first, and then its roster entry. */
export async function getStaffRecords(
  database: Database,
  operand: string,
): Promise<[StaffRecord, ...StaffRecord[]]> {
  const target = parseAccountTarget(operand);
  const [firstRecord, ...otherRecords] = await selectStaffRecords(database)
    .where(where => where.and('id' in target ? { userId: target.id } : target))
    .orderBy('createdAt', order => order.desc().nullsLast())
    .execute();
  if (!firstRecord) {
    throw createUnknownTargetError(target);
  }
  return [firstRecord, ...otherRecords];
}
