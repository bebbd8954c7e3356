import type { Kysely, Transaction } from 'kysely';
import type { ConversationTables } from '../conversations/tables';
import type { AccountTables } from './accountTables';

export type Tables = AccountTables & ConversationTables;
/** A `DatabaseTransaction` is also a `Database`. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
