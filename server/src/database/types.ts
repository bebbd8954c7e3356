import type { Kysely, Transaction } from 'kysely';
import type { AccountTables } from './accountTables';
import type { ConversationTables } from './conversationTables';

export type Tables = AccountTables & ConversationTables;
/** A `DatabaseTransaction` is also a `Database`. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
