import type { ClientFrame, ServerFrame } from '@wardline/protocol';
import type {
  HttpRequest,
  HttpResponse,
  Platform,
  SocketHandlers,
} from '../../src/platform';

/** Intercepts the traffic between a device and the real server, so that a test can drop, delay, alter or inject it. */
export function createFrameInterceptor() {
  let socketHandlers: SocketHandlers | undefined;
  const interceptor = {
    /** Returns the frame to deliver, or null to drop it. */
    mapServerFrame: (frame: ServerFrame): ServerFrame | null => frame,
    mapClientFrame: (frame: ClientFrame): ClientFrame | null => frame,
    mapResponse: (
      _request: HttpRequest,
      response: HttpResponse,
    ): HttpResponse => response,
    serverFrames: [] as ServerFrame[],
    clientFrames: [] as ClientFrame[],

    injectServerFrame: (frame: ServerFrame) =>
      socketHandlers!.onFrame(JSON.stringify(frame)),

    overridePlatform: ({ transport }: Platform): Partial<Platform> => ({
      transport: {
        sendRequest: async request =>
          interceptor.mapResponse(
            request,
            await transport.sendRequest(request),
          ),
        openSocket(url, handlers) {
          socketHandlers = handlers;
          const socket = transport.openSocket(url, {
            ...handlers,
            onFrame(text) {
              interceptor.serverFrames.push(JSON.parse(text));
              const frame = interceptor.mapServerFrame(JSON.parse(text));
              if (frame) {
                handlers.onFrame(JSON.stringify(frame));
              }
            },
          });
          return {
            close: () => socket.close(),
            sendFrame(text) {
              interceptor.clientFrames.push(JSON.parse(text));
              const frame = interceptor.mapClientFrame(JSON.parse(text));
              if (frame) {
                socket.sendFrame(JSON.stringify(frame));
              }
            },
          };
        },
      },
    }),
  };
  return interceptor;
}
