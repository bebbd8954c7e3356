import { sql } from 'kysely';
import { expireAccessChanges } from '../audit/accessChanges';
import type { ServerContext } from '../context/serverContext';
import type { Database } from '../database/types';
import { assertStoreMarked } from '../media/storeMarker';
import { isProcessAlive } from '../push/presence';
import { expireAuditCopies } from '../restore/auditCopies';
import { expireSuspensionDeferrals } from '../restore/deferredSuspensions';
import { expireTransfers } from '../transfers/transferService';
import {
  deleteAbandonedConversations,
  expireMessages,
  expireSealedKeys,
} from './expireLog';
import { deleteOrphanedObjects, expireMediaObjects } from './expireMedia';

/** Keeps each statement, and so its locks, short. */
const CONVERSATIONS_PER_PAGE = 200;

async function* listConversationIdPages(
  database: Database,
): AsyncGenerator<string[]> {
  const query = database
    .selectFrom('conversations')
    .select('id')
    .orderBy('id')
    .limit(CONVERSATIONS_PER_PAGE);
  let rows = await query.execute();
  for (let lastRow = rows.at(-1); lastRow; lastRow = rows.at(-1)) {
    yield rows.map(row => row.id);
    rows = await query.where('id', '>', lastRow.id).execute();
  }
}

/** Deletes the messages, sealed keys, media and conversations that have expired by `context.clock`. Idempotent. */
export async function runRetention(
  context: Pick<
    ServerContext,
    'clock' | 'config' | 'crypto' | 'database' | 'mediaStore'
  >,
): Promise<void> {
  for await (const conversationIds of listConversationIdPages(
    context.database,
  )) {
    await expireMessages(context, conversationIds);
    await expireSealedKeys(context, conversationIds);
    await deleteAbandonedConversations(context, conversationIds);
  }
  await sql`delete from online_users where not (${isProcessAlive})`.execute(
    context.database,
  );
  await expireAccessChanges(context);
  await expireSuspensionDeferrals(context);
  // Last, because these fail during an outage of the media store.
  await assertStoreMarked(context);
  await expireMediaObjects(context);
  await expireTransfers(context);
  await deleteOrphanedObjects(context);
  await expireAuditCopies(context);
}
