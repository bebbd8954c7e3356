import {
  decodeUtf8,
  errorResponseSchema,
  parseJson,
  SOCKET_PATH,
  WAKE_SOCKET_PATH,
} from '@wardline/protocol';
import type { HttpRequest } from '../../src/platform';
import { assertEqual, assertFailure, assertTrue } from './assertions';
import type { Contract, ContractContext } from './contract';

function sendRequest(
  { transport, serverUrl }: ContractContext,
  path: string,
  overrides: Partial<HttpRequest> = {},
) {
  return transport.sendRequest({
    method: 'GET',
    url: serverUrl + path,
    headers: {},
    signal: new AbortController().signal,
    ...overrides,
  });
}

export const transportContract: Contract = [
  {
    title: 'resolves a successful request',
    async run(context) {
      assertEqual((await sendRequest(context, '/health')).status, 200);
    },
  },
  {
    title: 'sends a body, and resolves an error status with its body',
    async run(context) {
      const { status, body } = await sendRequest(context, '/auth/code', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ phone: 'invalid', channel: 'sms' }),
      });
      const { error } = errorResponseSchema.parse(parseJson(decodeUtf8(body)));
      assertEqual([status, error.field], [400, 'phone']);
    },
  },
  {
    title: 'reports no more uploaded bytes than the body has',
    async run(context) {
      const body = JSON.stringify({ phone: 'invalid' }).padEnd(8192);
      const byteCounts: number[] = [];
      await sendRequest(context, '/auth/code', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body,
        onProgress: (direction, byteCount) =>
          direction === 'upload' && byteCounts.push(byteCount),
      });
      assertTrue(
        byteCounts.length > 0 && Math.max(...byteCounts) <= body.length,
        `byteCounts=${byteCounts} are within bodyLength=${body.length}`,
      );
    },
  },
  {
    title: 'rejects a request that is aborted during or before sending',
    async run(context) {
      const controller = new AbortController();
      const startRequest = () =>
        sendRequest(context, '/health', { signal: controller.signal });
      const response = startRequest();
      controller.abort();
      await assertFailure(() => response, 'abort during sending');
      await assertFailure(startRequest, 'abort before sending');
    },
  },
  {
    title: 'opens a socket, exchanges frames and reports the close',
    async run({ transport, serverUrl }) {
      const events: string[] = [];
      await new Promise<void>(resolve => {
        const socket = transport.openSocket(
          serverUrl.replace(/^http/, 'ws') + SOCKET_PATH,
          {
            onOpen() {
              events.push('open');
              // The server responds to an invalid frame with an error frame.
              socket.sendFrame('{}');
            },
            onFrame() {
              events.push('frame');
              socket.close();
            },
            onClose: resolve,
          },
        );
      });
      assertEqual(events, ['open', 'frame']);
    },
  },
];

export const networkMonitorContract: Contract = [
  {
    title: 'reports each change to its current listeners',
    isInteractive: true,
    async run({ networkMonitor, driver }) {
      const states: boolean[] = [];
      const unsubscribe = networkMonitor.addListener(isOnline =>
        states.push(isOnline),
      );
      networkMonitor.addListener(isOnline => states.push(isOnline))();
      await driver.cycleNetwork();
      unsubscribe();
      assertEqual(states, [false, true]);
      assertEqual(networkMonitor.isOnline(), true);
    },
  },
];

const WAKE_DELAY_MS = 500;
const MAX_WAKE_ATTEMPT_COUNT = 10;

export const pushChannelContract: Contract = [
  {
    title:
      'delivers the wake for an unknown token once the app leaves the foreground',
    isInteractive: true,
    async run({ pushChannel, clock, serverUrl, driver }) {
      // iOS has no channel.
      if (!pushChannel) {
        return;
      }
      const conversationIds: (string | null)[] = [];
      const unsubscribe = pushChannel.onWake(id => conversationIds.push(id));
      await pushChannel.register(
        'self-test',
        serverUrl.replace(/^http/, 'ws') + WAKE_SOCKET_PATH,
      );
      for (
        let count = 0;
        count < MAX_WAKE_ATTEMPT_COUNT && conversationIds.length === 0;
        count++
      ) {
        await new Promise<void>(resolve =>
          clock.startTimer(resolve, WAKE_DELAY_MS),
        );
        await driver.cycleAppState();
      }
      unsubscribe();
      await pushChannel.unregister();
      assertEqual(conversationIds.slice(0, 1), [null]);
    },
  },
];
