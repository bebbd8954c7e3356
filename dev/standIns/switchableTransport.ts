import type { NetworkMonitor, Transport } from '../../src/platform';

export interface SwitchableTransport extends Transport {
  /** Fails every request in flight and closes every socket, as a change of network does. */
  dropConnections(): void;
}

/** Passes traffic to `transport` only while `networkMonitor` is online. */
export function createSwitchableTransport(
  transport: Transport,
  networkMonitor: NetworkMonitor,
): SwitchableTransport {
  let connectionController = new AbortController();

  function dropConnections() {
    const previousController = connectionController;
    connectionController = new AbortController();
    previousController.abort(
      new Error(`connection dropped: isOnline=${networkMonitor.isOnline()}`),
    );
  }

  networkMonitor.addListener(isOnline => {
    if (!isOnline) {
      dropConnections();
    }
  });

  return {
    dropConnections,
    async sendRequest(request) {
      if (!networkMonitor.isOnline()) {
        throw new Error('network request failed: isOnline=false');
      }
      return transport.sendRequest({
        ...request,
        signal: AbortSignal.any([request.signal, connectionController.signal]),
      });
    },
    openSocket(url, handlers) {
      if (!networkMonitor.isOnline()) {
        queueMicrotask(() => handlers.onClose());
        return { sendFrame() {}, close() {} };
      }
      const { signal } = connectionController;
      const socket = transport.openSocket(url, {
        onOpen: () => handlers.onOpen(),
        onFrame(frame) {
          if (!signal.aborted) {
            handlers.onFrame(frame);
          }
        },
        onClose() {
          signal.removeEventListener('abort', abortSocket);
          if (!signal.aborted) {
            handlers.onClose();
          }
        },
      });
      function abortSocket() {
        socket.close();
        queueMicrotask(() => handlers.onClose());
      }
      signal.addEventListener('abort', abortSocket);
      return {
        sendFrame(frame) {
          if (!signal.aborted) {
            socket.sendFrame(frame);
          }
        },
        close: () => socket.close(),
      };
    },
  };
}
