import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * Forwards requests to the store of `bucketUrl`. Its two hooks return true to take over an exchange:
 * `onRequest(request, response, bytes)` before the store gets it, and `onResponse(request, response, bytes)` after the head is written.
 */
export async function startStoreProxy(
  resources: AsyncDisposableStack,
  bucketUrl: string,
) {
  const { hostname, port } = new URL(bucketUrl);
  async function forwardRequest(request, response) {
    const requestBytes = await buffer(request);
    if (proxy.onRequest?.(request, response, requestBytes)) {
      return;
    }
    const { method, url: path, headers } = request;
    const [storeResponse] = await once(
      sendRequest({ hostname, port, method, path, headers }).end(requestBytes),
      'response',
    );
    const bytes = await buffer(storeResponse);
    response.writeHead(storeResponse.statusCode, storeResponse.headers);
    if (!proxy.onResponse?.(request, response, bytes)) {
      response.end(bytes);
    }
  }
  const server = createServer({ keepAliveTimeout: 0 }, (request, response) =>
    forwardRequest(request, response).catch(() => response.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  resources.defer(() => server.close().closeAllConnections());
  const proxy = {
    bucketUrl: Object.assign(new URL(bucketUrl), {
      port: server.address().port,
    }).href,
    onRequest: null,
    onResponse: null,
  };
  return proxy;
}
