import type { Kysely, RawBuilder, Transaction } from 'kysely';
import type { AccountTables } from './accountTables';
import type { CommunityTables } from './communityTables';
import type { ConversationTables } from './conversationTables';
import type { JoinTables } from './joinTables';
import type { StaffTables } from './staffTables';
import type { TransferTables } from './transferTables';

export type Tables = AccountTables &
  JoinTables &
  StaffTables &
  TransferTables &
  CommunityTables &
  ConversationTables;
/** A value, or a qualified column such as `sql.ref('request.user_id')`. */
export type IdExpression = string | RawBuilder<unknown>;

/** A `DatabaseTransaction` is also a `Database`. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
