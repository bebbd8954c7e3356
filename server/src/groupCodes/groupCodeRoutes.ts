import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { registerRoute } from '../http/registerRoute';
import {
  createGroupCode,
  previewGroupCode,
  queryGroupCodes,
  redeemGroupCode,
  revokeGroupCode,
} from './groupCodeService';
import { registerJoinPage } from './joinPage';

export function registerGroupCodeRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerJoinPage(app, context.config.downloadUrl);
  registerRoute(app, context, 'createGroupCode', ({ session, input }) =>
    createGroupCode(context, session, input),
  );
  registerRoute(
    app,
    context,
    'queryGroupCodes',
    async ({ session, input }) => ({
      codes: await queryGroupCodes(
        context.database,
        session.userId,
        input.codeIds,
      ),
    }),
  );
  registerRoute(app, context, 'revokeGroupCode', ({ session, input }) =>
    revokeGroupCode(context, session, input.codeId),
  );
  registerRoute(app, context, 'previewGroupCode', ({ session, input }) =>
    previewGroupCode(context, session, input.lookupToken),
  );
  registerRoute(app, context, 'redeemGroupCode', ({ session, input }) =>
    redeemGroupCode(context, session, input),
  );
}
