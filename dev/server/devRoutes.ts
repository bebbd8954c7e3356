import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../server/src/context/serverContext';
import type { RecordingCodeDelivery } from './recordingCodeDelivery';
import type { RecordingPageGateway } from './recordingPageGateway';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const MAX_RECORD_COUNT = 50;

export function allowLoopbackOrigins(app: FastifyInstance): void {
  app.addHook('onRequest', async (request, reply) => {
    const { origin = '' } = request.headers;
    if (LOOPBACK_ORIGIN.test(origin)) {
      reply.headers({
        'access-control-allow-origin': origin,
        'access-control-allow-methods': '*',
        'access-control-allow-headers': 'authorization, *',
        'access-control-expose-headers': '*',
        'access-control-max-age': '600',
      });
    }
  });
  app.options('*', (_request, reply) => reply.status(204).send());
}

function listLatest<Entry>(entries: readonly Entry[]): Entry[] {
  return entries.slice(-MAX_RECORD_COUNT).reverse();
}

/** Each route lists its records newest first. */
export function registerDevRoutes(
  app: FastifyInstance,
  context: ServerContext,
  codeDelivery: RecordingCodeDelivery,
  pageGateway: RecordingPageGateway,
): void {
  app.get('/dev/codes', async () => ({
    codes: listLatest(codeDelivery.deliveredCodes),
  }));
  app.get('/dev/pages', async () => ({
    pages: listLatest(pageGateway.deliveredPages),
  }));
  app.get('/dev/ciphertexts', async () => {
    const rows = await context.database
      .selectFrom('messages')
      .select([
        'conversation_id as conversationId',
        'sequence',
        'epoch',
        'sender_id as senderId',
        'sent_at as sentAt',
        'ciphertext',
      ])
      .orderBy('sent_at', 'desc')
      .orderBy('sequence', 'desc')
      .limit(MAX_RECORD_COUNT)
      .execute();
    return {
      ciphertexts: rows.map(row => ({
        ...row,
        sentAt: row.sentAt.getTime(),
        ciphertext: row.ciphertext.toString('base64'),
      })),
    };
  });
}
