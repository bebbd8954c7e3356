import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import {
  filterDeletedUserIds,
  queryKeys,
  queryProfiles,
} from './profileService';

export function registerProfileRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'queryProfiles', async ({ session, input }) => {
    const profiles = await queryProfiles(
      context,
      session.userId,
      input.userIds,
    );
    const deletedUserIds =
      profiles.length < input.userIds.length
        ? await filterDeletedUserIds(context, input.userIds)
        : [];
    return { profiles, ...(deletedUserIds.length > 0 && { deletedUserIds }) };
  });
  registerRoute(app, context, 'queryKeys', async ({ session, input }) => ({
    keys: await queryKeys(context, session.userId, input.userIds),
  }));
}
