import {
  mediaObjectSchema,
  mediaUploadQuerySchema,
  parseInput,
} from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { registerBinaryRoutes, sendObject } from '../http/binaryRoutes';
import { authenticateRequest, registerRoute } from '../http/registerRoute';
import {
  isObjectStored,
  openDownload,
  recordDownload,
  storeUpload,
} from './mediaService';

export function registerMediaRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(app, context, 'getMediaStatus', async ({ session, input }) => ({
    isStored: await isObjectStored(context, session, input.objectKey),
  }));

  // A finished response does not show that the device has the photo: a proxy may have buffered it.
  registerRoute(app, context, 'confirmMediaDownload', ({ session, input }) =>
    recordDownload(context, session, input.objectKey),
  );

  registerBinaryRoutes(app, scope => {
    scope.post('/media', async request => {
      const session = await authenticateRequest(context, request);
      const contentLength = request.headers['content-length'];
      return {
        objectKey: await storeUpload(context, session, {
          ...parseInput(mediaUploadQuerySchema, request.query),
          contentLength:
            contentLength === undefined ? undefined : Number(contentLength),
          body: request.raw,
        }),
      };
    });

    // A HEAD request would read the whole file.
    scope.get(
      '/media/:objectKey',
      { exposeHeadRoute: false },
      async (request, reply) => {
        const session = await authenticateRequest(context, request);
        const { objectKey } = parseInput(mediaObjectSchema, request.params);
        return sendObject(
          reply,
          await openDownload(context, session, objectKey),
        );
      },
    );
  });
}
