import type { SocketConnection, SocketHandlers } from '../network';

/** Uses the global WebSocket, which React Native, browsers and Node all provide. */
export function openWebSocket(
  url: string,
  handlers: SocketHandlers,
): SocketConnection {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => {
    if (typeof event.data === 'string') {
      handlers.onFrame(event.data);
    }
  };
  // A close event follows every error event.
  socket.onclose = () => handlers.onClose();

  return {
    sendFrame(frame) {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(frame);
      }
    },
    close: () => socket.close(),
  };
}
