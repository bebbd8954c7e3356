import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { ErrorCode, SuspensionReason } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import { BatchQueue } from '../cluster/batchQueue';
import { startSignalHandling } from '../cluster/startSignalHandling';
import { sendSignal } from '../cluster/signals';
import type { ServerContext } from '../context';
import type { Database, DatabaseTransaction } from '../database/types';
import { registerMediaRoutes } from '../media/mediaRoutes';
import type { PushSender } from '../push/pushSender';
import { WakeService } from '../push/wakeService';
import { storeReceipts, type ReceiptRequest } from '../receipts/storeReceipts';
import { ConnectionRegistry } from '../socket/connectionRegistry';
import {
  createRelayCounters,
  type RelayCounters,
} from '../socket/relayCounters';
import { SocketServer } from '../socket/socketServer';
import { registerControlRoutes } from './controlRoutes';
import { EventPublisher } from './eventPublisher';
import { countSuspendedGroups, filterFellowMembers } from './membershipQueries';
import { MessageWriter } from './messageWriter';
import { RosterCache } from './rosterCache';
import { suspendMemberships } from './suspendMemberships';

const RECEIPT_COLLECTION_DELAY_MS = 100;

/** The conversation log and its sockets. A call with a transaction takes effect on every process when it commits. */
export interface Relay {
  readonly counters: Readonly<RelayCounters>;
  /** Serves the socket, the control routes and the media routes. */
  attachTo(app: FastifyInstance): void;
  suspendMemberships(
    transaction: DatabaseTransaction,
    userId: string,
    reason: SuspensionReason,
  ): Promise<void>;
  countSuspendedGroups(userId: string): Promise<number>;
  filterFellowMembers(
    viewerId: string,
    userIds: readonly string[],
  ): Promise<string[]>;
  notifyContactsChanged(
    transaction: Database,
    userIds: readonly string[],
  ): Promise<void>;
  /** Closes the sockets of the sessions that `transaction` ends. */
  closeSessions(
    transaction: Database,
    userId: string,
    errorCode: ErrorCode,
  ): Promise<void>;
  /** Answers the sends already received, then closes every socket. */
  close(): Promise<void>;
}

export async function createRelay(
  context: ServerContext,
  { pushSender }: { readonly pushSender: PushSender | null },
): Promise<Relay> {
  const { database, logger } = context;
  const processName = `wardline-signals-${randomUUID()}`;
  const counters = createRelayCounters();
  const registry: ConnectionRegistry = new ConnectionRegistry(userId =>
    wakeService?.updatePresence(userId),
  );
  const wakeService =
    pushSender && new WakeService(context, registry, pushSender, processName);
  const rosterCache = new RosterCache(context);
  const publisher = new EventPublisher(context, rosterCache, registry);
  const writer = new MessageWriter(context, rosterCache, publisher, events => {
    counters.messageCount += events.length;
    counters.messageBatchCount++;
    counters.maxMessageBatchSize = Math.max(
      counters.maxMessageBatchSize,
      events.length,
    );
    events.forEach(event => wakeService?.wakeRecipients(event));
  });
  const receiptQueue = new BatchQueue<ReceiptRequest>({
    name: 'receipts',
    logger,
    waitForMoreItems: () => setTimeout(RECEIPT_COLLECTION_DELAY_MS),
    async processBatch(requests) {
      await storeReceipts(context, requests);
      counters.receiptCount += requests.length;
      counters.receiptBatchCount++;
    },
  });
  const socketServer = new SocketServer(context, registry, counters, {
    enqueueSend: request => writer.enqueueSend(request),
    enqueueReceipt: request => receiptQueue.enqueue(request),
  });
  const stopSignalHandling = await startSignalHandling(context, {
    processName,
    counters,
    registry,
    rosterCache,
    publisher,
    writer,
    wakeService,
  });

  return {
    counters,
    attachTo(app) {
      socketServer.attachTo(app.server);
      registerControlRoutes(app, context);
      registerMediaRoutes(app, context);
    },
    suspendMemberships: (transaction, userId, reason) =>
      suspendMemberships(context, transaction, userId, reason),
    countSuspendedGroups: userId => countSuspendedGroups(database, userId),
    filterFellowMembers: (viewerId, userIds) =>
      filterFellowMembers(database, viewerId, userIds),
    notifyContactsChanged: (transaction, userIds) =>
      sendSignal(transaction, 'contacts_changed', userIds),
    closeSessions: (transaction, userId, errorCode) =>
      sendSignal(transaction, 'sessions_closed', [{ userId, errorCode }]),
    async close() {
      socketServer.stopReceiving();
      await Promise.all([writer.close(), receiptQueue.close()]);
      await stopSignalHandling();
      await publisher.close();
      await socketServer.closeConnections();
      await wakeService?.close();
    },
  };
}
