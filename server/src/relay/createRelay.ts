import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { WAKE_SOCKET_PATH } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import { BatchQueue } from '../cluster/batchQueue';
import type { SignalBus } from '../cluster/signalBus';
import { startSignalRouter } from '../cluster/signalRouter';
import type { AccountRelay } from '../context/accountContext';
import type { ServerContext } from '../context/serverContext';
import type { RosterCache } from '../conversations/rosterCache';
import { registerMediaRoutes } from '../media/mediaRoutes';
import { createPresenceQueue } from '../push/presence';
import { createWakeService } from '../push/wakeService';
import { WakeSocketServer } from '../push/wakeSocketServer';
import { type ReceiptRequest, storeReceipts } from '../receipts/storeReceipts';
import { ConnectionRegistry } from '../socket/connectionRegistry';
import {
  createRelayCounters,
  type RelayCounters,
} from '../socket/relayCounters';
import { SocketServer } from '../socket/socketServer';
import { registerControlRoutes } from './controlRoutes';
import { createAccountRelay } from './createAccountRelay';
import { createSignalHandler } from './createSignalHandler';
import { EventPublisher } from './eventPublisher';
import { createWriterPool } from './insertMessages';
import { MessageWriter } from './messageWriter';

const MIN_RECEIPT_DELAY_MS = 100;
const MAX_RECEIPT_DELAY_MS = 500;
/** For each receipt of the last batch. A batch writes each membership once, so a longer delay saves work under load. */
const DELAY_PER_RECEIPT_MS = 0.1;

/** The conversation log and its sockets. */
export interface Relay extends AccountRelay {
  readonly counters: Readonly<RelayCounters>;
  /** Serves the socket, the control routes and the media routes. */
  attachTo(app: FastifyInstance): void;
  /** False during shutdown, while signals from other processes cannot arrive, and while messages cannot be stored. */
  isReady(): Promise<boolean>;
  /** False while the LISTEN connection or a configured NATS is unreachable. */
  isSignalBusConnected(): boolean;
  /** Responds to the sends already received, then closes every socket. */
  close(): Promise<void>;
}

export async function createRelay(
  context: ServerContext,
  rosterCache: RosterCache,
  wrapSignalBus?: (bus: SignalBus) => SignalBus,
): Promise<Relay> {
  const { logger } = context;
  const processName = `wardline-signals-${randomUUID()}`;
  const counters = createRelayCounters();
  const signalRouter = await startSignalRouter(
    context,
    processName,
    wrapSignalBus,
  );
  const { subscriptions } = signalRouter;
  const writerPool = createWriterPool(context);
  const countQuery = () => counters.queryCount++;
  for (const pool of [context.pool, writerPool]) {
    pool.on('acquire', client =>
      client.off('drain', countQuery).on('drain', countQuery),
    );
  }
  const registry = new ConnectionRegistry(subscriptions, userId =>
    presenceQueue.enqueue(userId),
  );
  const wakeSockets = new WakeSocketServer(
    context,
    counters,
    subscriptions,
    userId => {
      presenceQueue.enqueue(userId);
      wakeService.sendMissedWakes(userId);
    },
  );
  const wakeService = createWakeService(context, wakeSockets);
  const presenceQueue: BatchQueue<string> = createPresenceQueue(
    context,
    processName,
    userId =>
      registry.isAnyOnline([userId]) || wakeSockets.canReachUser(userId),
  );
  const publisher = new EventPublisher(
    context,
    rosterCache,
    registry,
    subscriptions,
    wakeService,
  );
  const writer = new MessageWriter(
    context,
    writerPool,
    rosterCache,
    publisher,
    signalRouter,
    messageCount => {
      counters.messageCount += messageCount;
      counters.messageBatchCount++;
      counters.maxMessageBatchSize = Math.max(
        counters.maxMessageBatchSize,
        messageCount,
      );
    },
  );
  let receiptDelayMs = MIN_RECEIPT_DELAY_MS;
  const receiptQueue = new BatchQueue<ReceiptRequest>({
    name: 'receipts',
    logger,
    waitForMoreItems: () => setTimeout(receiptDelayMs),
    async processBatch(requests) {
      await storeReceipts(context, signalRouter, requests);
      counters.receiptCount += requests.length;
      counters.receiptBatchCount++;
      receiptDelayMs = Math.min(
        MIN_RECEIPT_DELAY_MS + requests.length * DELAY_PER_RECEIPT_MS,
        MAX_RECEIPT_DELAY_MS,
      );
    },
  });
  const socketServer = new SocketServer(context, registry, counters, {
    enqueueSend: request => writer.enqueueSend(request),
    enqueueReceipt: request => receiptQueue.enqueue(request),
  });
  const signalHandler = createSignalHandler(context, {
    counters,
    registry,
    subscriptions,
    rosterCache,
    publisher,
    presenceQueue,
    wakeSockets,
    wakeService,
  });
  signalRouter.setHandler(signalHandler);

  return {
    ...createAccountRelay(context),
    counters,
    attachTo(app) {
      app.server.on('upgrade', (request, stream, head) => {
        const server =
          request.url === WAKE_SOCKET_PATH ? wakeSockets : socketServer;
        server.handleUpgrade(request, stream, head);
      });
      socketServer.startHeartbeats();
      registerControlRoutes(app, context);
      registerMediaRoutes(app, context);
    },
    isReady: async () =>
      socketServer.isReceiving &&
      signalRouter.isListening() &&
      writer.isWritable(),
    isSignalBusConnected: signalRouter.isConnected,
    async close() {
      socketServer.stopReceiving();
      await Promise.all([writer.close(), receiptQueue.close()]);
      await Promise.all([writerPool.end(), signalRouter.close()]);
      await signalHandler.close();
      await publisher.close();
      await socketServer.closeConnections();
      await wakeService.close();
      wakeSockets.close();
      await presenceQueue.close();
    },
  };
}
