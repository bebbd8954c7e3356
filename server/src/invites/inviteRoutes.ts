import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import { createInvite, redeemInvite } from './inviteService';

export function registerInviteRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'createInvite', ({ session }) =>
    createInvite(context, session),
  );
  registerRoute(app, context, 'redeemInvite', ({ session, input }) =>
    redeemInvite(context, session, input.code),
  );
}
