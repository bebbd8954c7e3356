import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { findListing, searchListings } from './listingQueries';
import { saveListing } from './listingService';
import { requestAdmission } from './requestAdmission';

export function registerCommunityRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  const countQuery = (userId: string) =>
    consumeRateLimit(context, 'communityQueriesPerMinute', userId);

  registerRoute(
    app,
    context,
    'searchCommunities',
    async ({ session, input }) => {
      await countQuery(session.userId);
      return searchListings(context, input);
    },
  );
  registerRoute(app, context, 'getListing', async ({ session, input }) => {
    await countQuery(session.userId);
    return {
      listing: await findListing(
        context.database,
        session,
        input.conversationId,
      ),
    };
  });
  registerRoute(app, context, 'setListing', async ({ session, input }) => {
    await consumeRateLimit(context, 'listingChangesPerDay', session.userId);
    await saveListing(context, session, input);
  });
  registerRoute(
    app,
    context,
    'requestCommunityAdmission',
    async ({ session, input }) => {
      await countQuery(session.userId);
      await requestAdmission(context, session, input.conversationId);
    },
  );
}
