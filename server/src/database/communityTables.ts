import type { Report } from '@wardline/protocol';
import type { Generated } from 'kysely';

interface CommunityListingsTable {
  conversation_id: string;
  name: string;
  description: string;
  specialty: string;
  language: string;
  is_verified_only: boolean;
  is_listed: boolean;
  search_prefixes: string[];
  // Copies of the chain's state, so that a search loads no chain.
  member_count: number;
  admin_ids: string[];
  is_closed: boolean;
}

interface ReportsTable {
  subject_id: string;
  reporter_id: string;
  subject_kind: Report['subjectKind'];
  /** The reported text, which its owner can change afterwards. */
  subject_snapshot: Readonly<Record<string, unknown>>;
  reason: Report['reason'];
  comment: string;
  created_at: Date;
  expires_at: Date;
}

interface LibraryEntriesTable {
  id: string;
  conversation_id: string;
  author_id: string;
  /** Null once deleted. The row stays, so that an id that an admin has accepted never gets other content. */
  ciphertext: Buffer | null;
  /** Includes the photos. */
  byte_count: number;
  is_accepted: Generated<boolean>;
  created_at: Date;
  /** Null once accepted. */
  expires_at: Date | null;
}

export interface CommunityTables {
  community_listings: CommunityListingsTable;
  reports: ReportsTable;
  /** The communities and accounts that the operator keeps out of Discover and the directory. */
  unlisted_subjects: { subject_id: string };
  library_entries: LibraryEntriesTable;
}
