import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import {
  HTTP_STATUS_BY_ERROR_CODE,
  MINUTE_MS,
  ProtocolError,
  SECOND_MS,
} from '@wardline/protocol';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { discardRequestBody } from './discardRequestBody';
import { toProtocolError } from './toProtocolError';

/** Allows a 10 MB upload at about 140 kbit/s. */
const REQUEST_RECEIVE_TIMEOUT_MS = 10 * MINUTE_MS;

function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { details } = toProtocolError(error);
  const status = HTTP_STATUS_BY_ERROR_CODE[details.code];
  if (status >= 500) {
    request.log.error(
      { err: error, method: request.method, route: request.routeOptions.url },
      'request failed',
    );
  }
  if (details.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(details.retryAfterMs / SECOND_MS));
  }
  void discardRequestBody(request.raw).then(() => {
    reply.status(status).type('application/json').send({ error: details });
  });
}

function sendConnectionError(error: Error, socket: Socket): void {
  if (socket.writable) {
    const { details } = toProtocolError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[details.code];
    const body = JSON.stringify({ error: details });
    socket.write(
      [
        `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
        'Connection: close',
        'Content-Type: application/json',
        `Content-Length: ${body.length}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}

export function createApp(
  context: Pick<ServerContext, 'config' | 'logger'>,
): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    // Fastify's request log has the URL, which a caller can fill with any text.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: [...context.config.trustedProxies],
    bodyLimit: context.config.limits.maxBodyBytes,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    // Fastify's own 503 has no stable code. A request on an open connection is served instead.
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  });
  app.removeContentTypeParser('text/plain');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    // Fastify rejects an empty body that declares a content type, which many HTTP clients send.
    const { headers } = request.raw;
    const hasBody =
      headers['transfer-encoding'] || Number(headers['content-length']) > 0;
    if (!hasBody && headers['content-type']?.startsWith('application/json')) {
      delete headers['content-type'];
    }
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new ProtocolError(
      'not_found',
      'no route matches the method and path',
    );
  });
  return app;
}
