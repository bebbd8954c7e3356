import type { Generated } from 'kysely';

interface GroupCodesTable {
  id: string;
  /** SHA-256 of the lookup token, which devices derive from the code. */
  token_hash: Buffer;
  creator_id: string;
  conversation_ids: readonly string[];
  max_use_count: number;
  placement_ends_at: Date | null;
  is_revoked: Generated<boolean>;
  valid_until: Date;
  /** Later than `valid_until`, so that an expired code is distinguishable from an unknown one. */
  expires_at: Date;
}

/** One row per requested group. The rows of one request share `request_id`. */
interface JoinRequestsTable {
  conversation_id: string;
  user_id: string;
  request_id: string;
  identity_public_key: string;
  code_id: string | null;
  mac: string | null;
  is_team_opt_in: boolean;
  /** A declined row remains until the requester dismisses it. */
  is_declined: boolean;
  expires_at: Date;
}

export interface JoinTables {
  group_codes: GroupCodesTable;
  group_code_uses: { code_id: string; user_id: string };
  join_requests: JoinRequestsTable;
  /** `placement_id` is the id of the admitting code, which the row can outlive. */
  placements: {
    conversation_id: string;
    user_id: string;
    placement_id: string;
    ends_at: Date;
  };
  teams: { conversation_id: string };
  team_choices: {
    conversation_id: string;
    user_id: string;
    is_opted_in: boolean;
  };
}
