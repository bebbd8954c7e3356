import { type ErrorCode, ProtocolError } from '@wardline/protocol';
import { sql } from 'kysely';
import { BatchQueue } from '../cluster/batchQueue';
import type { SignalHandler } from '../cluster/signalRouter';
import type { LogAppend, PageChange, ReceiptChange } from '../cluster/signals';
import type { Subscriptions } from '../cluster/subscriptions';
import type { ServerContext } from '../context/serverContext';
import type { RosterCache } from '../conversations/rosterCache';
import type { WakeService } from '../push/wakeService';
import type { WakeSocketServer } from '../push/wakeSocketServer';
import { pushReceipts } from '../receipts/pushReceipts';
import type { ConnectionRegistry } from '../socket/connectionRegistry';
import type { RelayCounters } from '../socket/relayCounters';
import { closeEndedSessions } from '../socket/socketSessions';
import type { EventPublisher } from './eventPublisher';

interface RelayParts {
  readonly counters: RelayCounters;
  readonly registry: ConnectionRegistry;
  readonly subscriptions: Subscriptions;
  readonly rosterCache: RosterCache;
  readonly publisher: EventPublisher;
  readonly presenceQueue: BatchQueue<string>;
  readonly wakeSockets: WakeSocketServer;
  readonly wakeService: WakeService;
}

/** An admission is addressed to the group and its new members, or to every process. */
function canAdmitMembers({ conversationId, subjects }: LogAppend): boolean {
  return !subjects || (subjects.length > 1 && subjects[0] === conversationId);
}

/** Applies every process's commits to this process's sockets. */
export function createSignalHandler(
  context: Pick<ServerContext, 'database' | 'logger'>,
  parts: RelayParts,
): SignalHandler & { close(): Promise<void> } {
  const { database, logger } = context;
  const { counters, registry, rosterCache, publisher } = parts;
  const { wakeService, wakeSockets } = parts;

  function pushChange(
    type: 'contacts_changed' | 'join_requests_changed',
    userId: string,
  ): void {
    for (const connection of registry.getUserConnections(userId)) {
      connection.sendFrame({ type });
    }
  }

  function pushPagesChanged({ senderId, ...message }: PageChange): void {
    for (const connection of registry.getUserConnections(senderId)) {
      connection.sendFrame({ type: 'pages_changed', ...message });
    }
  }

  function handleAppend(append: LogAppend): void {
    publisher.publishAppend(append);
    if (canAdmitMembers(append)) {
      admissionQueue.enqueue(append.conversationId);
    }
  }

  function clearCaches(): void {
    rosterCache.evictAll();
    publisher.clearPrefetchedRanges();
  }

  const admissionQueue = new BatchQueue<string>({
    name: 'admissions',
    logger,
    async processBatch(conversationIds) {
      await parts.subscriptions.addGroups(conversationIds);
      // Commits between the admission and the subscription were not signalled to this process.
      const { rows } = await sql<LogAppend>`
        select id as "conversationId", head_hash as "headHash", array[last_sequence, last_sequence] as range
        from conversations where id = any(${conversationIds}::uuid[])
      `.execute(database);
      rows.forEach(head => publisher.publishHead(head));
    },
  });
  const receiptQueue = new BatchQueue<ReceiptChange>({
    name: 'receipt changes',
    logger,
    processBatch: changes =>
      pushReceipts(database, rosterCache, registry, changes),
  });
  const sessionQueue = new BatchQueue<{ userId: string; errorCode: ErrorCode }>(
    {
      name: 'sessions',
      logger,
      async processBatch(checks) {
        for (const { userId, errorCode } of checks) {
          await closeEndedSessions(context, registry, userId, errorCode);
        }
        await Promise.all(
          checks.map(({ userId }) => wakeSockets.closeIfSessionEnded(userId)),
        );
      },
    },
  );

  return {
    onSignal({ type, items }) {
      counters.signalItemCount += items.length;
      switch (type) {
        case 'log_appended':
          return items.forEach(handleAppend);
        case 'receipts_changed':
          return items.forEach(change => receiptQueue.enqueue(change));
        case 'roster_changed':
          return items.forEach(({ conversationId }) =>
            rosterCache.evictRoster(conversationId),
          );
        case 'contacts_changed':
        case 'join_requests_changed':
          items.forEach(wakeService.handleRequestsChange);
          return items.forEach(userId => pushChange(type, userId));
        case 'pages_changed':
          return items.forEach(pushPagesChanged);
        case 'sessions_closed':
          return items.forEach(check => sessionQueue.enqueue(check));
      }
    },
    onRecovery() {
      counters.recoveredSignalCount++;
    },
    onReconnect() {
      counters.signalReconnectCount++;
      clearCaches();
      // Retention deletes the presence of a process without a LISTEN connection.
      [...registry.listUserIds(), ...wakeSockets.listUserIds()].forEach(
        userId => parts.presenceQueue.enqueue(userId),
      );
    },
    onGap() {
      logger.warn('signals may have been lost; closing every socket');
      clearCaches();
      const error = new ProtocolError('unavailable', 'signals were lost');
      registry
        .listUserIds()
        .flatMap(userId => registry.getUserConnections(userId))
        .forEach(connection => connection.closeWithError(error));
      wakeSockets.closeConnections();
    },
    async close() {
      await Promise.all(
        [admissionQueue, receiptQueue, sessionQueue].map(queue =>
          queue.close(),
        ),
      );
    },
  };
}
