import type { Profession } from '@wardline/protocol';
import type { OffboardingCause } from './auditRecord';

export interface RosterEntry {
  phone: string;
  /** What the audit log has in place of `phone`. */
  phone_hash: string;
  full_name: string;
  profession: Profession;
  organisation: string | null;
  /** The last working day, as YYYY-MM-DD. */
  end_date: string | null;
  /** When `end_date` takes effect. */
  ends_at: Date | null;
  /** The first key seen for the number. No other key is prefilled or verified from this entry. */
  identity_public_key: string | null;
  offboarded_by: OffboardingCause | null;
}

/** The operator's record of who has left. Its `users` row is that of a deleted account. */
interface OffboardedAccountsTable {
  user_id: string;
  phone: string;
  full_name: string | null;
  profession: Profession | null;
  organisation: string | null;
  offboarded_at: Date;
}

export interface StaffTables {
  roster_entries: RosterEntry;
  offboarded_accounts: OffboardedAccountsTable;
}
