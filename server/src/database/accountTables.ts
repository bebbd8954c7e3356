import type {
  AvailabilityStatus,
  Language,
  OnCallDetails,
  Prekey,
  Profession,
  Profile,
  ProfileInput,
  RouteOutput,
} from '@wardline/protocol';
import type { Generated, Selectable } from 'kysely';
import type { AuditDetails, AuditEventType } from './auditRecord';

/** A deleted account keeps only `id` and its dates, because signed control events name it. */
interface UsersTable {
  id: Generated<string>;
  phone: string | null;
  full_name: string | null;
  profession: Profession | null;
  specialisation: string | null;
  organisation: string | null;
  /** Of pages. */
  language: Generated<Language>;
  is_listed: Generated<boolean>;
  is_verified: Generated<boolean>;
  identity_public_key: string | null;
  prekey: Prekey | null;
  device_name: string | null;
  availability_status: AvailabilityStatus | null;
  availability_ends_at: Date | null;
  cover_user_id: string | null;
  on_call_details: OnCallDetails | null;
  created_at: Date;
  suspended_at: Date | null;
  deleted_at: Date | null;
}

interface SessionsTable {
  token_hash: Buffer;
  wake_token_hash: Buffer | null;
  user_id: string;
  state: 'provisional' | 'active' | 'replaced' | 'revoked';
  /** What a provisional session has entered. It becomes the account's profile with the session's identity. */
  staged_profile: ProfileInput | null;
  /** For a session that was provisional, the time of its activation. */
  created_at: Date;
}

/** One row per number. Its row lock serialises code requests and attempts. */
interface PhoneVerificationsTable {
  phone_hash: Buffer;
  request_times: Generated<Date[]>;
  failed_attempt_count: Generated<number>;
  locked_until: Date | null;
  expires_at: Date;
}

interface CodeRequestsTable {
  id: Generated<string>;
  phone_hash: Buffer;
  state: Generated<RouteOutput<'getCodeRequest'>['state']>;
  requested_at: Date;
  expires_at: Date;
}

interface RegistrationCodesTable {
  phone_hash: Buffer;
  code_hash: Buffer;
  expires_at: Date;
}

/** One row per pair of users. */
interface ConnectionsTable {
  id: Generated<string>;
  requester_id: string;
  addressee_id: string;
  state: 'pending' | 'accepted' | 'declined';
  /** The side that registered again and awaits confirmation. The next three columns apply only while it is set. */
  unconfirmed_user_id: string | null;
  previous_profile: Profile | null;
  /** The new device has sent a request, so it sees the connection as outgoing. */
  is_requested_again: Generated<boolean>;
  /** The side that last declined or removed the other. It accepts no request from the other automatically. */
  ended_by: string | null;
  /** Until then, the new device cannot delete the account. */
  deletion_hold_ends_at: Date | null;
  created_at: Date;
}

interface BlocksTable {
  /** The contact's `connectionId` when the pair has no connection. */
  id: Generated<string>;
  blocker_id: string;
  blocked_id: string;
  /** Made by an earlier device of the blocker. It applies but is not listed, because the number may have a new holder. */
  is_concealed: Generated<boolean>;
  /** Set when the blocked user registers again, so that the blocker still recognises the entry. */
  previous_profile: Profile | null;
}

interface InvitesTable {
  code: string;
  owner_id: string;
  expires_at: Date;
  used_by: string | null;
  /** The account that the invite admitted, which alone can redeem it. */
  reserved_by: string | null;
}

/** One row per searchable term of a listed user, and a second set of rows while the user is on call. */
interface DirectoryTermsTable {
  /** See `getSection`. */
  section: number;
  /** For an on-call row, the end of that status. */
  expires_at: Date | null;
  term: string;
  sort_name: string;
  user_id: string;
  /** The user's preceding term in index order, or an empty string. */
  previous_term: string;
  /** All of the user's terms, each after a space. */
  all_terms: string;
}

interface RateLimitsTable {
  key_hash: Buffer;
  hit_count: number;
  expires_at: Date;
}

export interface AuditEventsTable {
  id: Generated<string>;
  /** Unlike `id`, it is not reused after a restore. */
  event_id: string;
  occurred_at: Date;
  type: AuditEventType;
  actor_id: string | null;
  user_ids: string[];
  conversation_id: string | null;
  details: AuditDetails;
  /** Whether the media store has a copy. */
  is_copied: Generated<boolean>;
  /** Set for an event that a restore had lost. `reapply-audit` changes `pending` to `applied`. */
  import_state: 'pending' | 'applied' | null;
}

/** The files in the media store whose events this database has. */
interface AuditCopiesTable {
  file_name: string;
}

/** Either column matches: an audit log has only the hash, and only the number survives a new `SERVER_SECRET`. */
interface BlockedPhonesTable {
  phone_hash: string;
  phone: string | null;
}

export interface AccountTables {
  users: UsersTable;
  sessions: SessionsTable;
  phone_verifications: PhoneVerificationsTable;
  code_requests: CodeRequestsTable;
  registration_codes: RegistrationCodesTable;
  blocked_phones: BlockedPhonesTable;
  connections: ConnectionsTable;
  /** One row for each connection that ended without confirming the user's current device. */
  lost_connections: { user_id: string };
  blocks: BlocksTable;
  invites: InvitesTable;
  directory_terms: DirectoryTermsTable;
  rate_limits: RateLimitsTable;
  audit_events: AuditEventsTable;
  audit_copies: AuditCopiesTable;
}

export type UserRow = Selectable<UsersTable>;
export type ConnectionRow = Selectable<ConnectionsTable>;
