import type { Migration } from 'kysely/migration';
import * as accounts from './0001_accounts';
import * as conversations from './0002_conversations';
import * as media from './0003_media';

/** Imported statically, so that the production bundle contains them. They run in the order of their names. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_conversations': conversations,
  '0003_media': media,
};
