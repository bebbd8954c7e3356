import { SECOND_MS } from '@wardline/protocol';
import { fastify, type FastifyInstance } from 'fastify';
import {
  collectDefaultMetrics,
  Counter,
  Gauge,
  Histogram,
  Registry,
} from 'prom-client';
import type { ServerContext } from '../context/serverContext';
import { listenOnPort } from '../http/listenOnPort';
import type { Relay } from '../relay/createRelay';

const RELAY_TOTALS = [
  ['receivedFrameCount', 'received_frames', 'Socket frames received'],
  ['sentFrameCount', 'sent_frames', 'Socket frames sent'],
  ['messageCount', 'messages', 'Messages committed'],
  ['messageBatchCount', 'message_batches', 'Commits of messages'],
  ['receiptCount', 'receipts', 'Receipts processed'],
  ['receiptBatchCount', 'receipt_batches', 'Commits of receipts'],
  ['slowReaderCount', 'slow_readers', 'Sockets closed for a full buffer'],
  ['deadConnectionCount', 'dead_sockets', 'Sockets that missed a heartbeat'],
  ['queryCount', 'database_queries', 'Queries completed'],
  ['signalItemCount', 'signal_items', 'Signalled changes applied'],
  [
    'recoveredSignalCount',
    'recovered_signals',
    'Signals read from the database because they did not arrive',
  ],
  ['signalReconnectCount', 'signal_reconnects', 'LISTEN reconnections'],
] as const;

function createRegistry(
  app: FastifyInstance,
  { pool }: Pick<ServerContext, 'pool'>,
  { counters, isSignalBusConnected }: Relay,
): Registry {
  const registry = new Registry();
  const describeMetric = (name: string, help: string) => ({
    name: `wardline_${name}`,
    help,
    registers: [registry],
  });
  const addGauge = (name: string, help: string, getValue: () => number) =>
    new Gauge({
      ...describeMetric(name, help),
      collect() {
        this.set(getValue());
      },
    });

  collectDefaultMetrics({ register: registry });
  addGauge('sockets', 'Open sockets', () => counters.connectionCount);
  addGauge(
    'unauthenticated_sockets',
    'Open sockets without a session',
    () => counters.unauthenticatedConnectionCount,
  );
  addGauge(
    'wake_sockets',
    'Open wake sockets',
    () => counters.wakeConnectionCount,
  );
  addGauge(
    'max_message_batch_size',
    'Most messages in one commit',
    () => counters.maxMessageBatchSize,
  );
  addGauge(
    'database_waiting_queries',
    'Queries waiting for a pooled connection',
    () => pool.waitingCount,
  );
  addGauge(
    'signal_bus_connected',
    '1 while LISTEN and any configured NATS are connected',
    () => Number(isSignalBusConnected()),
  );
  for (const [key, name, help] of RELAY_TOTALS) {
    new Counter({
      ...describeMetric(`${name}_total`, help),
      collect() {
        this.reset();
        this.inc(counters[key]);
      },
    });
  }
  new Counter({
    ...describeMetric('socket_refusals_total', 'Error frames sent'),
    labelNames: ['code'],
    collect() {
      this.reset();
      counters.rejectionCounts.forEach((count, code) =>
        this.inc({ code }, count),
      );
    },
  });

  const requestDuration = new Histogram({
    ...describeMetric('http_request_duration_seconds', 'HTTP response time'),
    labelNames: ['method', 'route', 'status'],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, reply) =>
    requestDuration.observe(
      // The route pattern, because a URL holds ids and any text that a caller sends.
      { method, route: routeOptions.url ?? 'none', status: reply.statusCode },
      reply.elapsedTime / SECOND_MS,
    ),
  );
  return registry;
}

/** Serves this process's metrics on a port of their own. Call it before `app` listens. */
export async function startMetricsServer(
  app: FastifyInstance,
  context: Pick<ServerContext, 'config' | 'pool'>,
  relay: Relay,
  port: number,
): Promise<{ readonly url: string } & AsyncDisposable> {
  const registry = createRegistry(app, context, relay);
  const metricsApp = fastify({ forceCloseConnections: true });
  metricsApp.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  const { host } = context.config;
  return {
    url: await listenOnPort(metricsApp, { host, port }, 'METRICS_PORT'),
    [Symbol.asyncDispose]: () => metricsApp.close(),
  };
}
