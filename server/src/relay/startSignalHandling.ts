import type { ErrorCode } from '@wardline/protocol';
import { BatchQueue } from '../cluster/batchQueue';
import { SignalListener } from '../cluster/signalListener';
import type { PageChange, ReceiptChange } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import type { RosterCache } from '../conversations/rosterCache';
import type { WakeService } from '../push/wakeService';
import type { WakeSocketServer } from '../push/wakeSocketServer';
import { pushReceipts } from '../receipts/pushReceipts';
import type { ConnectionRegistry } from '../socket/connectionRegistry';
import type { RelayCounters } from '../socket/relayCounters';
import { closeEndedSessions } from '../socket/socketSessions';
import type { EventPublisher } from './eventPublisher';
import { findMissedChanges } from './findMissedChanges';
import type { MessageWriter } from './messageWriter';

interface RelayParts {
  readonly processName: string;
  readonly counters: RelayCounters;
  readonly registry: ConnectionRegistry;
  readonly rosterCache: RosterCache;
  readonly publisher: EventPublisher;
  readonly writer: MessageWriter;
  readonly presenceQueue: BatchQueue<string>;
  readonly wakeSockets: WakeSocketServer;
  readonly wakeService: WakeService;
}

/** Applies every process's commits to this process's sockets. */
export async function startSignalHandling(
  context: Pick<ServerContext, 'config' | 'database' | 'logger' | 'pool'>,
  parts: RelayParts,
): Promise<{ isListening(): boolean; close(): Promise<void> }> {
  const { database, logger } = context;
  const { registry, wakeService, wakeSockets } = parts;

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

  const receiptQueue = new BatchQueue<ReceiptChange>({
    name: 'receipt changes',
    logger,
    processBatch: changes =>
      pushReceipts(database, parts.rosterCache, registry, changes),
  });
  const sessionQueue = new BatchQueue<{
    userId: string;
    errorCode?: ErrorCode;
  }>({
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
  });
  const recoveryQueue = new BatchQueue<number>({
    name: 'recovery',
    logger,
    async processBatch(lastHealthyTimesMs) {
      const userIds = registry.listUserIds();
      const { heads, receiptChanges } = await findMissedChanges(
        database,
        userIds,
        Math.min(...lastHealthyTimesMs),
      );
      heads.forEach(head => parts.publisher.publishHead(head));
      receiptChanges.forEach(change => receiptQueue.enqueue(change));
      for (const userId of new Set([
        ...userIds,
        ...wakeSockets.listUserIds(),
      ])) {
        sessionQueue.enqueue({ userId });
        pushChange('contacts_changed', userId);
        pushChange('join_requests_changed', userId);
        parts.presenceQueue.enqueue(userId);
        wakeService.sendMissedWakes(userId);
      }
    },
  });

  const listener = new SignalListener(context, {
    processName: parts.processName,
    onSignal({ type, items, writerId }) {
      switch (type) {
        case 'log_appended':
          items.forEach(wakeService.handleAppend);
          return parts.writer.receiveAppends(items, writerId);
        case 'receipts_changed':
          return items.forEach(change => receiptQueue.enqueue(change));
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
    onReconnect(lastHealthyTimeMs) {
      parts.counters.signalReconnectCount++;
      recoveryQueue.enqueue(lastHealthyTimeMs);
    },
  });
  await listener.start();

  return {
    isListening: () => listener.isListening,
    async close() {
      await Promise.all(
        [listener, recoveryQueue, receiptQueue, sessionQueue].map(part =>
          part.close(),
        ),
      );
    },
  };
}
