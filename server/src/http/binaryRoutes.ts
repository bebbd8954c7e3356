import type { FastifyInstance, FastifyReply } from 'fastify';
import type { OpenedObject } from '../mediaStore/mediaStore';

const CONTENT_TYPE = 'application/octet-stream';

/** The routes in `scope` accept only binary bodies, which their handlers stream from `request.raw`. */
export function registerBinaryRoutes(
  app: FastifyInstance,
  registerRoutes: (scope: FastifyInstance) => void,
): void {
  app.register(async scope => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(CONTENT_TYPE, (_request, _body, done) =>
      done(null),
    );
    registerRoutes(scope);
  });
}

export function sendObject(
  reply: FastifyReply,
  { body, byteCount }: OpenedObject,
): FastifyReply {
  return reply
    .type(CONTENT_TYPE)
    .header('content-length', byteCount)
    .send(body);
}
