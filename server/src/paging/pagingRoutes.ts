import { matchLanguage } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { loadMemberChain } from '../conversations/currentMembers';
import { registerRoute } from '../http/registerRoute';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import {
  isPagingEnabled,
  requestTestAlert,
  storeConversationAlerts,
  storePagingSwitch,
} from './alertSettings';
import type { PageGateway } from './pageGateway';
import { forecastPages, listPages } from './pageQueries';

export function registerPagingRoutes(
  app: FastifyInstance,
  context: ServerContext,
  gateway: PageGateway,
): void {
  const { database, config } = context;
  const channels = (['sms', 'voice'] as const).filter(
    channel =>
      config.limits.pagesPerDay > 0 &&
      (channel === 'sms' || gateway.isVoiceAvailable),
  );

  registerRoute(app, context, 'getPaging', async ({ session }) => ({
    isEnabled: await isPagingEnabled(database, session.userId),
    channels,
  }));
  registerRoute(app, context, 'setPaging', async ({ session, input }) => {
    await storePagingSwitch(database, session.userId, input.isEnabled);
    return { isEnabled: input.isEnabled, channels };
  });
  registerRoute(app, context, 'setLanguage', async ({ session, input }) => {
    await database
      .updateTable('users')
      .set({ language: matchLanguage([input.language]) })
      .where('id', '=', session.userId)
      .execute();
  });
  registerRoute(app, context, 'sendTestAlert', async ({ session }) => {
    await consumeRateLimit(context, 'testAlertsPerHour', session.userId);
    await requestTestAlert(context, session.userId, channels);
  });
  registerRoute(
    app,
    context,
    'setConversationAlerts',
    async ({ session, input }) => {
      const chain = await loadMemberChain(
        database,
        session,
        input.conversationId,
      );
      await storeConversationAlerts(database, chain, session.userId, input);
    },
  );
  registerRoute(app, context, 'forecastPages', async ({ session, input }) => {
    const chain = await loadMemberChain(
      database,
      session,
      input.conversationId,
    );
    return {
      recipients: await forecastPages(
        context,
        gateway,
        chain,
        session.userId,
        input.userIds,
      ),
    };
  });
  registerRoute(app, context, 'queryPages', async ({ session, input }) => {
    await loadMemberChain(database, session, input.conversationId);
    return { pages: await listPages(context, session, input) };
  });
}
