import type { Migration } from 'kysely/migration';
import * as accounts from './0001_accounts';
import * as conversations from './0002_conversations';
import * as media from './0003_media';
import * as codeRequests from './0004_code_requests';
import * as canonicalPhones from './0005_canonical_phones';
import * as concealedBlocks from './0006_concealed_blocks';
import * as paging from './0007_paging';
import * as staffRoster from './0008_staff_roster';
import * as wakeTokens from './0009_wake_tokens';
import * as auditCopies from './0010_audit_copies';
import * as provisionalSessions from './0011_provisional_sessions';
import * as transfers from './0012_transfers';
import * as joinRequests from './0013_join_requests';
import * as onCall from './0014_on_call';
import * as communities from './0015_communities';
import * as teachingLibrary from './0016_teaching_library';
import * as expiredMessageIds from './0017_expired_message_ids';
import * as deviceCheckDeadlines from './0018_device_check_deadlines';
import * as signals from './0019_signals';

/** Imported statically, so that the production bundle contains them. They run in the order of their names. */
export const migrations: Record<string, Migration> = {
  '0001_accounts': accounts,
  '0002_conversations': conversations,
  '0003_media': media,
  '0004_code_requests': codeRequests,
  '0005_canonical_phones': canonicalPhones,
  '0006_concealed_blocks': concealedBlocks,
  '0007_paging': paging,
  '0008_staff_roster': staffRoster,
  '0009_wake_tokens': wakeTokens,
  '0010_audit_copies': auditCopies,
  '0011_provisional_sessions': provisionalSessions,
  '0012_transfers': transfers,
  '0013_join_requests': joinRequests,
  '0014_on_call': onCall,
  '0015_communities': communities,
  '0016_teaching_library': teachingLibrary,
  '0017_expired_message_ids': expiredMessageIds,
  '0018_device_check_deadlines': deviceCheckDeadlines,
  '0019_signals': signals,
};
