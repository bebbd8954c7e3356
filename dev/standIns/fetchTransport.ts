import type { Transport } from '../../src/platform';
import { openWebSocket } from '../../src/platform/native/openWebSocket';

/** The transport for Node, which has no XMLHttpRequest. Progress is reported once for each direction. */
export const fetchTransport: Transport = {
  async sendRequest({ method, url, headers, body, signal, onProgress }) {
    const response = await fetch(url, {
      method,
      headers,
      signal,
      body: body as string | Uint8Array<ArrayBuffer> | undefined,
    });
    if (body) {
      const byteCount = Buffer.byteLength(body);
      onProgress?.('upload', byteCount, byteCount);
    }
    const responseBody = new Uint8Array(await response.arrayBuffer());
    onProgress?.('download', responseBody.length, responseBody.length);
    return { status: response.status, body: responseBody };
  },
  openSocket: openWebSocket,
};
