import { BatchQueue } from '../cluster/batchQueue';
import type { LogAppend } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import { createPushPayload, type PushSender } from './pushSender';
import {
  type ConversationWake,
  findAppendWakes,
  findLatestRequests,
  findUndeliveredWakes,
} from './wakeQueries';

/**
 * Decides which of this process's devices to wake. Wakes are derived from committed rows and their signals, so
 * none is stored, and none is lost when the committing process ends.
 */
export function createWakeService(
  context: Pick<ServerContext, 'clock' | 'database' | 'logger'>,
  pushSender: PushSender,
) {
  const { database, logger } = context;
  /** By user id: the time of the latest request that the current socket was woken for. */
  const requestTimesMs = new Map<string, number>();

  function sendWakes(wakes: readonly ConversationWake[]): void {
    for (const { userId, conversationId } of wakes) {
      pushSender.sendWake(userId, createPushPayload(conversationId));
    }
  }

  const appendQueue = new BatchQueue<LogAppend>({
    name: 'wakes',
    logger,
    processBatch: appends => findAppendWakes(context, appends).then(sendWakes),
  });
  const undeliveredQueue = new BatchQueue<string>({
    name: 'missed wakes',
    logger,
    processBatch: userIds =>
      findUndeliveredWakes(context, userIds).then(sendWakes),
  });
  const requestQueue = new BatchQueue<string>({
    name: 'request wakes',
    logger,
    async processBatch(userIds) {
      const requests = await findLatestRequests(database, userIds);
      for (const { userId, requestedAt } of requests) {
        if (requestedAt.getTime() > (requestTimesMs.get(userId) ?? 0)) {
          requestTimesMs.set(userId, requestedAt.getTime());
          pushSender.sendWake(userId, createPushPayload(null));
        }
      }
    },
  });

  return {
    /** `readers` is by user id. */
    handleAppend(
      append: LogAppend,
      readers: ReadonlyMap<string, unknown>,
    ): void {
      if (
        pushSender.reachableUserCount > 0 &&
        readers.keys().some(userId => pushSender.canReachUser(userId))
      ) {
        appendQueue.enqueue(append);
      }
    },

    handleRequestsChange(userId: string): void {
      if (pushSender.canReachUser(userId)) {
        requestQueue.enqueue(userId);
      }
    },

    /** Call when the user's wake socket has changed. */
    sendMissedWakes(userId: string): void {
      requestTimesMs.delete(userId);
      if (pushSender.canReachUser(userId)) {
        undeliveredQueue.enqueue(userId);
        requestQueue.enqueue(userId);
      }
    },

    async close(): Promise<void> {
      await Promise.all(
        [appendQueue, undeliveredQueue, requestQueue].map(queue =>
          queue.close(),
        ),
      );
    },
  };
}

export type WakeService = ReturnType<typeof createWakeService>;
