import type {
  ChainState,
  ControlAction,
  SequenceRange,
  Watermark,
} from '@wardline/protocol';
import type { Generated, JSONColumnType } from 'kysely';

export const RECEIPT_KINDS = ['delivered', 'read'] as const;
export type ReceiptKind = (typeof RECEIPT_KINDS)[number];
export type Watermarks = Readonly<Record<ReceiptKind, Watermark>>;

/** Its row lock serialises every append to the conversation's log. */
interface ConversationsTable {
  id: string;
  /** The sorted user ids of a live direct conversation; otherwise null. */
  direct_pair_key: string | null;
  /** A copy of the chain's `isCommunity`, so that a query need not load the chain. */
  is_community: Generated<boolean>;
  head_hash: string;
  last_sequence: number;
  last_event_id: string;
  /** Database time, used only to find what changed while a process received no signals. */
  updated_at: Generated<Date>;
}

interface ChainsTable {
  conversation_id: string;
  state: ChainState;
  /** After a restore, the chain length from which members are compared with their accounts' current devices. */
  device_check_length: number | null;
  /** When that comparison stops waiting for an upload. */
  device_check_due_at: Date | null;
  /** Set while this account's upload of the chain may have more requests to come. */
  unfinished_uploader_id: string | null;
}

export interface MembershipsTable {
  conversation_id: string;
  user_id: string;
  status: 'active' | 'suspended' | 'former';
  /** The only device that may read the conversation. Null once that device is replaced. */
  identity_public_key: string | null;
  /** Set while an admission that was uploaded after a restore awaits its own device. */
  pending_inviter_id: string | null;
  /** The user's first admission, under any key. */
  joined_sequence: number;
  /** From each admission of `identity_public_key` through its removal. */
  periods: JSONColumnType<readonly SequenceRange[]>;
  /** The receipts of `identity_public_key`. */
  watermarks: Watermarks;
  /** The final receipts of the user's earlier devices. */
  frozen_watermarks: Watermarks | null;
  /** When the delivered watermark last advanced. */
  acknowledged_at: Date | null;
  updated_at: Generated<Date>;
}

interface LogEventColumns {
  conversation_id: string;
  sequence: number;
  event_id: string;
  sent_at: Date;
}

interface ControlEventsTable extends LogEventColumns {
  chain_index: number;
  action_type: ControlAction['type'];
  body: string;
  signature: string;
}

interface SealedKeysTable {
  conversation_id: string;
  user_id: string;
  sequence: number;
  prekey_id: string;
  ciphertext: string;
  /** Set by retention. */
  acknowledged_at: Date | null;
}

interface MessagesTable extends LogEventColumns {
  epoch: number;
  sender_id: string;
  message_id: string;
  quoted_message_id: string | null;
  ciphertext: Buffer;
  /** Set by retention: a time by which every recipient had acknowledged the message. */
  acknowledged_at: Date | null;
}

interface MediaObjectsTable {
  object_key: string;
  conversation_id: string;
  message_id: string;
  /** Null once the account is deleted. */
  uploader_id: string | null;
  /** The reserved size until `is_complete`. */
  byte_count: number;
  is_complete: Generated<boolean>;
  created_at: Date;
  /** Set by retention before it deletes the message, which the object can outlive. */
  message_sequence: number | null;
  /** While set, the object is exempt from retention and follows the entry's access rules. */
  library_entry_id: string | null;
}

export interface ConversationTables {
  conversations: ConversationsTable;
  chains: ChainsTable;
  memberships: MembershipsTable;
  control_events: ControlEventsTable;
  sealed_keys: SealedKeysTable;
  messages: MessagesTable;
  /** Routes the receipts of messages that are read after retention has deleted them. */
  expired_message_senders: {
    conversation_id: string;
    sender_id: string;
    last_sequence: number;
    last_message_id: string | null;
  };
  online_users: { user_id: string; process_name: string };
  media_objects: MediaObjectsTable;
  media_downloads: { object_key: string; user_id: string; downloaded_at: Date };
}
