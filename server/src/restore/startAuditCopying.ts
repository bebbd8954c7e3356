import { SECOND_MS } from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { startPolling } from '../runtime/startPolling';
import { copyAuditEvents } from './auditCopies';
import { importAuditCopies } from './importLostEvents';

const COPY_INTERVAL_MS = SECOND_MS;

async function checkForLostEvents(context: ServerContext): Promise<void> {
  const { database, logger } = context;
  const invalidPaths = await importAuditCopies(context);
  if (invalidPaths.length > 0) {
    logger.error(
      { fileCount: invalidPaths.length, firstPath: invalidPaths[0] },
      'audit copies are corrupted, or were written under another SERVER_SECRET',
    );
  }
  const { eventCount } = await database
    .selectFrom('audit_events')
    .select(sql<number>`count(*)::integer`.as('eventCount'))
    .where('import_state', '=', 'pending')
    .executeTakeFirstOrThrow();
  if (eventCount > 0) {
    logger.error(
      { eventCount },
      'database is older than the audit log; run reapply-audit',
    );
  }
}

/**
 * Checks whether the database was restored, and from then on copies new audit events to the media store. A failed
 * check is repeated, and `onLateCheck` follows its success. Returns the function that makes the last copy and stops.
 */
export async function startAuditCopying(
  context: ServerContext,
  onLateCheck: () => void,
): Promise<() => Promise<void>> {
  let isChecked = false;
  let isFailing = false;

  async function checkAndCopy(): Promise<void> {
    if (!isChecked) {
      await checkForLostEvents(context);
      isChecked = true;
      if (isFailing) {
        onLateCheck();
      }
    }
    await copyAuditEvents(context);
    isFailing = false;
  }

  const poller = startPolling(COPY_INTERVAL_MS, checkAndCopy, error => {
    if (!isFailing) {
      context.logger.error({ err: error }, 'audit copies are unavailable');
    }
    isFailing = true;
  });
  await poller.runOnce();
  return async function stopAuditCopying() {
    await poller.close();
    await poller.runOnce();
  };
}
