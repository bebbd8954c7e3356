import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context/serverContext';
import { startNatsSignalBus } from './natsSignalBus';
import { startPostgresSignalBus } from './postgresSignalBus';
import type { SignalBus, SignalBusOptions } from './signalBus';
import { SignalRecovery } from './signalRecovery';
import { getSubjects, type Signal, type SignalHeader } from './signals';
import { Subscriptions } from './subscriptions';

export interface SignalHandler extends Pick<SignalBusOptions, 'onReconnect'> {
  /** Receives this process's own items, and those of others that concern its sockets. An item can repeat. */
  onSignal(signal: Signal): void;
  onRecovery(): void;
  /** Signals may have been lost beyond recovery. */
  onGap(): void;
}

/** Joins the bus, the subscriptions and the recovery. */
export interface SignalRouter extends Pick<
  SignalBus,
  'close' | 'isConnected' | 'isListening'
> {
  readonly subscriptions: Subscriptions;
  /** Call before the first socket is accepted. */
  setHandler(handler: SignalHandler): void;
  /** For a batch that stores its signal under this header, and then calls `publishCommit`. */
  createHeader(): SignalHeader;
  publishCommit(header: SignalHeader, signal: Signal): void;
}

export async function startSignalRouter(
  context: Pick<ServerContext, 'config' | 'database' | 'logger' | 'pool'>,
  processName: string,
  wrapSignalBus = (bus: SignalBus) => bus,
): Promise<SignalRouter> {
  let handler: SignalHandler | undefined;
  const isSubscribed = (subject: string): boolean =>
    subscriptions.hasSubject(subject);

  /** An item arrives once for each of its subjects, such as both members of a direct conversation. */
  function applyNewItems(signal: Signal): void {
    const { id } = signal;
    const items = signal.items.filter(item => {
      const subjects = getSubjects(item);
      return (
        subjects.some(isSubscribed) &&
        !(id && subjects.some(subject => recovery.hasArrived(id, subject)))
      );
    });
    if (items.length > 0) {
      handler?.onSignal({ type: signal.type, items } as Signal);
    }
  }

  const recovery = new SignalRecovery(context, {
    isSubscribed,
    onMissedSignal(signal) {
      handler?.onRecovery();
      applyNewItems(signal);
    },
    onGap: () => handler?.onGap(),
  });
  const busOptions: SignalBusOptions = {
    processName,
    onSignal(signal, subject) {
      if (handler) {
        applyNewItems(signal);
      }
      if (signal.id) {
        recovery.recordArrival(signal.id, subject ?? signal.partIndex);
      }
    },
    onReconnect: () => handler?.onReconnect(),
  };
  const { natsUrl } = context.config;
  const bus = wrapSignalBus(
    await (natsUrl
      ? startNatsSignalBus(context, busOptions, natsUrl)
      : startPostgresSignalBus(context, busOptions)),
  );
  const subscriptions = new Subscriptions(context, bus);
  await recovery.start().catch(async error => {
    await bus.close();
    throw error;
  });

  return {
    subscriptions,
    isListening: bus.isListening,
    isConnected: bus.isConnected,
    setHandler(newHandler) {
      handler = newHandler;
    },
    createHeader: () => ({
      id: randomUUID(),
      writerId: processName,
      usesNotify: bus.needsNotify(),
    }),
    publishCommit({ id, usesNotify }, signal) {
      if (signal.items.length > 0) {
        if (!usesNotify) {
          bus.publishSignal({ ...signal, id });
        }
        recovery.recordArrival(id);
        handler?.onSignal(signal);
      }
    },
    async close() {
      await Promise.all([bus.close(), recovery.close()]);
    },
  };
}
