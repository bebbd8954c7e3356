import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../accounts/accountContext';
import { registerRoute } from '../http/registerRoute';
import { queryKeys, queryProfiles } from './profileService';

export function registerProfileRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'queryProfiles', async ({ session, input }) => ({
    profiles: await queryProfiles(context, session.userId, input.userIds),
  }));
  registerRoute(app, context, 'queryKeys', async ({ session, input }) => ({
    keys: await queryKeys(context, session.userId, input.userIds),
  }));
}
