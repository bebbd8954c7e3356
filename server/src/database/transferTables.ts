import type { Transfer } from '@wardline/protocol';
import type { ColumnType, Generated, Selectable } from 'kysely';

/** `pg` returns a `bigint` as text. */
type ByteCount = ColumnType<string, number | undefined, number>;

/** A row is never deleted, because either device can ask for the outcome at any later time. */
interface TransfersTable {
  id: string;
  user_id: string;
  state: Transfer['state'];
  source_token_hash: Buffer;
  /** The session that posted `request`. */
  target_token_hash: Buffer | null;
  offer: string | null;
  request: string | null;
  sealed_secret: string | null;
  receipt: string | null;
  part_count: Generated<number>;
  expected_byte_count: ByteCount;
  uploaded_byte_count: ByteCount;
  stored_byte_count: ByteCount;
  expires_at: Date;
}

interface TransferPartsTable {
  transfer_id: string;
  part_index: number;
  /** The name of a file in the media directory. */
  object_key: string;
}

export interface TransferTables {
  transfers: TransfersTable;
  transfer_parts: TransferPartsTable;
}

export type TransferRow = Selectable<TransfersTable>;
