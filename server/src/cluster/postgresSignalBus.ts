import type { ServerContext } from '../context/serverContext';
import type { SignalBus, SignalBusOptions } from './signalBus';
import { SignalListener } from './signalListener';

/** NOTIFY reaches every process with the commit, so nothing is left to publish or to subscribe to. */
export async function startPostgresSignalBus(
  context: Pick<ServerContext, 'config' | 'logger' | 'pool'>,
  options: SignalBusOptions,
): Promise<SignalBus> {
  const listener = new SignalListener(context, options);
  await listener.start();
  return {
    isListening: () => listener.isListening,
    isConnected: () => listener.isListening,
    needsNotify: () => true,
    publishSignal() {},
    addSubscription() {},
    removeSubscription() {},
    close: () => listener.close(),
  };
}
