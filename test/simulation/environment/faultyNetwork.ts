import { fetchTransport } from '../../../dev/standIns/fetchTransport';
import type {
  HttpRequest,
  HttpResponse,
  SocketConnection,
  SocketHandlers,
  Transport,
} from '../../../src/platform';
import type { Random } from '../random';
import {
  type Environment,
  recordFault,
  recordUnexplainedError,
} from './environment';

/** Never resolved: each request and socket goes to a randomly chosen server process. */
export const SERVER_URL = 'http://wardline.invalid';

export type Direction = 'upstream' | 'downstream';
export type LinkFault = 'dropped' | 'stalled' | 'duplicated';

const FAULT_PROBABILITY = 0.4;
/** Frames without an id are matched with their response by type. */
const REQUEST_TYPES: Record<string, string> = {
  hello: 'hello',
  ready: 'hello',
  ping: 'ping',
  pong: 'ping',
};

function getRequestId(text: string): string | undefined {
  const frame = JSON.parse(text);
  return frame.requestId ?? frame.messageId ?? REQUEST_TYPES[frame.type];
}

/** Empty for an encrypted file. */
function describeBody(body: string | Uint8Array = ''): string {
  const text = typeof body === 'string' ? body : Buffer.from(body).toString();
  return text.startsWith('{') ? text : '';
}

/** One device's link to the servers. It outlives the device's processes, so a stalled frame can arrive after a crash. */
export function createFaultyNetwork(
  environment: Environment,
  deviceName: string,
  random: Random,
) {
  const { clock, cluster, trace } = environment;
  const createLink = () => ({
    activeFaults: new Set<LinkFault>(),
    stalledDeliveries: [] as (() => void)[],
  });
  const links = { upstream: createLink(), downstream: createLink() };
  const socketsWithDroppedFrames = new Set<SocketConnection>();

  function deliverInOrder(direction: Direction, deliver: () => void): void {
    const { activeFaults, stalledDeliveries } = links[direction];
    if (activeFaults.has('stalled')) {
      stalledDeliveries.push(deliver);
    } else {
      deliver();
    }
  }

  /** Returns false when the frame or HTTP message is dropped. */
  function transmitMessage(
    unit: 'frames' | 'http_messages',
    direction: Direction,
    description: string,
    deliver: () => void,
  ): boolean {
    trace.recordEvent(deviceName, direction, description);
    function drawFault(fault: LinkFault, probability: number): boolean {
      const isDrawn =
        links[direction].activeFaults.has(fault) &&
        random.getBoolean(probability);
      if (isDrawn) {
        recordFault(environment, deviceName, `${fault}_${unit}`);
      }
      return isDrawn;
    }
    if (drawFault('dropped', FAULT_PROBABILITY)) {
      return false;
    }
    drawFault('stalled', 1);
    deliverInOrder(direction, deliver);
    if (drawFault('duplicated', FAULT_PROBABILITY)) {
      clock.startTimer(
        () => deliverInOrder(direction, deliver),
        random.getInteger(0, 2000),
      );
    }
    return true;
  }

  function resolveUrl(url: string): string | undefined {
    const serverUrl = random.pickItem(cluster.listUrls());
    return (
      serverUrl &&
      url.replace(new URL(SERVER_URL).host, new URL(serverUrl).host)
    );
  }

  /** A request that has left the device reaches the server even if the device has aborted it. */
  function sendRequest({
    signal,
    onProgress: _onProgress,
    ...request
  }: HttpRequest): Promise<HttpResponse> {
    const { promise, resolve, reject } = Promise.withResolvers<HttpResponse>();
    const rejectRequest = () => reject(signal.reason);
    signal.addEventListener('abort', rejectRequest);
    const route = `${request.method} ${request.url.replace(SERVER_URL, '')}`;
    const description = `${route} ${describeBody(request.body)}`;
    transmitMessage('http_messages', 'upstream', description, () => {
      const url = resolveUrl(request.url);
      if (!url) {
        return reject(
          new Error(`no server process is listening: url=${request.url}`),
        );
      }
      clock
        .trackWork(
          fetchTransport.sendRequest({
            ...request,
            url,
            signal: new AbortController().signal,
          }),
        )
        .then(response => {
          if (response.status === 500) {
            recordUnexplainedError(
              environment,
              'server',
              `status 500: ${route}`,
            );
          }
          transmitMessage(
            'http_messages',
            'downstream',
            `${route} ${response.status} ${describeBody(response.body)}`,
            () => resolve(response),
          );
        }, reject);
    });
    return promise.finally(() =>
      signal.removeEventListener('abort', rejectRequest),
    );
  }

  function openSocket(
    socketUrl: string,
    handlers: SocketHandlers,
  ): SocketConnection {
    const url = resolveUrl(socketUrl);
    if (!url) {
      queueMicrotask(handlers.onClose);
      return { sendFrame() {}, close() {} };
    }
    const pendingRequests = new Map([['open', clock.beginWork()]]);
    let isClosed = false;

    function endRequest(requestId = ''): void {
      pendingRequests.get(requestId)?.();
      pendingRequests.delete(requestId);
    }
    function transmitFrame(
      direction: Direction,
      text: string,
      deliver: () => void,
    ): void {
      if (!transmitMessage('frames', direction, text, deliver)) {
        socketsWithDroppedFrames.add(socket);
      }
    }

    const socket = fetchTransport.openSocket(url, {
      onOpen() {
        trace.recordEvent(deviceName, 'socket_opened', url);
        endRequest('open');
        deliverInOrder('downstream', handlers.onOpen);
      },
      onFrame(text) {
        endRequest(getRequestId(text));
        transmitFrame('downstream', text, () => handlers.onFrame(text));
      },
      onClose() {
        trace.recordEvent(deviceName, 'socket_closed', url);
        isClosed = true;
        pendingRequests.keys().forEach(requestId => endRequest(requestId));
        deliverInOrder('downstream', handlers.onClose);
      },
    });
    return {
      sendFrame: text =>
        transmitFrame('upstream', text, () => {
          const requestId = getRequestId(text);
          if (requestId && !isClosed && !pendingRequests.has(requestId)) {
            pendingRequests.set(requestId, clock.beginWork());
          }
          socket.sendFrame(text);
        }),
      close: () => deliverInOrder('upstream', socket.close),
    };
  }

  function endFault(direction: Direction, fault: LinkFault): void {
    trace.recordEvent(deviceName, 'link_fault_ended', { direction, fault });
    links[direction].activeFaults.delete(fault);
    if (fault === 'stalled') {
      links[direction].stalledDeliveries
        .splice(0)
        .forEach(deliver => deliver());
    }
  }

  return {
    transport: { sendRequest, openSocket } satisfies Transport,
    endFault,
    startFault(direction: Direction, fault: LinkFault): void {
      links[direction].activeFaults.add(fault);
    },

    /** A TCP connection that has lost data cannot stay open forever. Every other socket is left as it is. */
    closeCorruptedSockets(): void {
      socketsWithDroppedFrames.forEach(socket => socket.close());
      socketsWithDroppedFrames.clear();
    },
  };
}

export type FaultyNetwork = ReturnType<typeof createFaultyNetwork>;
