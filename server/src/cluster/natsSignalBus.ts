import { createHmac } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  AuthorizationError,
  connect,
  type NatsConnection,
  type NodeConnectionOptions,
  type Subscription,
} from '@nats-io/transport-node';
import { SECOND_MS } from '@wardline/protocol';
import { parseNatsUrl } from '../config/parseNatsUrl';
import type { ServerContext } from '../context/serverContext';
import { startPostgresSignalBus } from './postgresSignalBus';
import type { SignalBus, SignalBusOptions } from './signalBus';
import {
  getSubjects,
  omitContent,
  type Signal,
  type SignalItem,
} from './signals';

const RECONNECT_DELAY_MS = 500;
const CONNECTION_OPTIONS: NodeConnectionOptions = {
  noEcho: true,
  noAsyncTraces: true,
  timeout: 5 * SECOND_MS,
  pingInterval: 2 * SECOND_MS,
  // `maintainConnection` also covers the first connection and the errors after which the client would give up.
  reconnect: false,
};

/** By subject. An item is serialised once, however many subjects it has. */
function encodePayloads(
  { id, type }: Signal,
  items: readonly SignalItem[],
): Map<string, Buffer> {
  const itemsBySubject = new Map<string, string>();
  for (const item of items) {
    const json = JSON.stringify(item);
    for (const subject of getSubjects(item)) {
      const previousJson = itemsBySubject.get(subject);
      itemsBySubject.set(
        subject,
        previousJson ? `${previousJson},${json}` : json,
      );
    }
  }
  const payloads = new Map<string, Buffer>();
  itemsBySubject.forEach((json, subject) =>
    payloads.set(
      subject,
      Buffer.from(`{"id":"${id}","type":"${type}","items":[${json}]}`),
    ),
  );
  return payloads;
}

/** Falls back to NOTIFY while NATS is unreachable, at the start too. Rejects when NATS rejects the credentials. */
export async function startNatsSignalBus(
  context: Pick<ServerContext, 'config' | 'logger' | 'pool'>,
  options: SignalBusOptions,
  natsUrl: string,
): Promise<SignalBus> {
  const { config, logger } = context;
  // Deployments that share a NATS server must not exchange signals, even when one is a copy of the other.
  const deploymentId = createHmac('sha256', config.serverSecret)
    .update('nats-subject')
    .digest('hex')
    .slice(0, 8);
  const subjectPrefix = `wardline.${deploymentId}.`;
  const subscriptions = new Map<string, Subscription | undefined>();
  let connection: NatsConnection | undefined;
  let isClosed = false;

  function getOpenConnection(): NatsConnection | undefined {
    return connection?.isClosed() ? undefined : connection;
  }

  const receiveMessage: Subscription['callback'] = (error, message) => {
    try {
      if (error) {
        throw error;
      }
      options.onSignal(
        message.json(),
        message.subject.slice(subjectPrefix.length),
      );
    } catch (cause) {
      logger.error({ err: cause }, 'signal dropped');
    }
  };

  function addSubscription(subject: string): void {
    subscriptions.set(
      subject,
      getOpenConnection()?.subscribe(subjectPrefix + subject, {
        callback: receiveMessage,
      }),
    );
  }

  /** Resolves to the error when the attempt fails. */
  async function openConnection(): Promise<unknown> {
    try {
      connection = await connect({
        ...CONNECTION_OPTIONS,
        ...parseNatsUrl(natsUrl),
        name: options.processName,
      });
    } catch (error) {
      return error;
    }
    if (isClosed) {
      return connection.close();
    }
    [...subscriptions.keys()].forEach(addSubscription);
    logger.info('connected to NATS');
  }

  async function maintainConnection(firstError: unknown): Promise<void> {
    while (!isClosed) {
      const error = connection ? await connection.closed() : firstError;
      if (!isClosed) {
        logger.error({ err: error }, 'NATS is unavailable; using NOTIFY');
      }
      while (!isClosed && (await openConnection())) {
        await setTimeout(RECONNECT_DELAY_MS, undefined, { ref: false });
      }
    }
  }

  function publishItems(nats: NatsConnection, signal: Signal): void {
    let shortPayloads: Map<string, Buffer> | undefined;
    for (const [subject, payload] of encodePayloads(signal, signal.items)) {
      if (payload.length <= (nats.info?.max_payload ?? 0)) {
        nats.publish(subjectPrefix + subject, payload);
      } else {
        shortPayloads ??= encodePayloads(signal, signal.items.map(omitContent));
        nats.publish(subjectPrefix + subject, shortPayloads.get(subject));
      }
    }
  }

  const postgresBus = await startPostgresSignalBus(context, options);
  const firstError = await openConnection();
  if (firstError instanceof AuthorizationError) {
    await postgresBus.close();
    throw new Error(`NATS_URL is not usable: ${firstError.message}`);
  }
  void maintainConnection(firstError);

  return {
    isListening: postgresBus.isListening,
    isConnected: () => postgresBus.isConnected() && !!getOpenConnection(),
    needsNotify: () => !getOpenConnection(),
    publishSignal(signal) {
      const nats = getOpenConnection();
      try {
        if (nats) {
          publishItems(nats, signal);
        }
      } catch (error) {
        logger.warn({ err: error }, 'signal was not published');
      }
    },
    addSubscription,
    removeSubscription(subject) {
      subscriptions.get(subject)?.unsubscribe();
      subscriptions.delete(subject);
    },
    async close() {
      isClosed = true;
      await Promise.all([postgresBus.close(), connection?.close()]);
    },
  };
}
