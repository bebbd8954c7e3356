import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@wardline/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { findSession } from '../http/registerRoute';
import { startPolling } from '../runtime/startPolling';
import { copyAuditEvents, hasUncopiedEvents } from './auditCopies';
import { importAuditCopies } from './importLostEvents';

const COPY_INTERVAL_MS = SECOND_MS;
/** An outage of the media store must not prevent a removal. */
const RESPONSE_DELAY_LIMIT_MS = 2 * SECOND_MS;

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

export interface AuditCopier {
  /** Delays each successful response until the caller's events are copied, so a restore repeats what was confirmed. */
  attachTo(app: FastifyInstance): void;
  /** Makes the last copy. */
  close(): Promise<void>;
}

/**
 * Checks whether the database was restored, and from then on copies new audit events to the media store. A failed
 * check is repeated, and `onLateCheck` follows its success.
 */
export async function startAuditCopying(
  context: ServerContext,
  onLateCheck: () => void,
): Promise<AuditCopier> {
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

  async function waitForCopies(request: FastifyRequest): Promise<void> {
    const actorId = findSession(request)?.userId;
    if (await hasUncopiedEvents(context.database, actorId)) {
      await Promise.race([
        poller.runOnce(),
        setTimeout(RESPONSE_DELAY_LIMIT_MS, undefined, { ref: false }),
      ]);
      // Fails the request if the copy failed because the database did.
      await context.pool.query('select 1');
    }
  }

  await poller.runOnce();
  return {
    attachTo(app) {
      app.addHook('preSerialization', async (request, reply) => {
        if (request.method !== 'GET' && reply.statusCode === 200) {
          await waitForCopies(request);
        }
      });
    },
    async close() {
      await poller.close();
      await poller.runOnce();
    },
  };
}
