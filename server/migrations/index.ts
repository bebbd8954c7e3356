import type { Migration } from 'kysely/migration';
import * as accounts from './0001_accounts';

/** Imported statically, so that the production bundle contains them. They run in the order of their names. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
};
