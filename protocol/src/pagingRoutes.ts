import { z } from 'zod';
import { pageForecastSchema, pageSchema, pagingSettingsSchema } from './alerts';
import { languageTagSchema } from './languages';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { defineRoute, emptySchema, userIdsSchema } from './routeDefinition';

export const pagingRoutes = {
  getPaging: defineRoute(
    'GET',
    '/me/paging',
    'Read whether and how the account is paged',
    emptySchema,
    pagingSettingsSchema,
  ),
  setPaging: defineRoute(
    'PUT',
    '/me/paging',
    'Allow or stop pages to the account',
    pagingSettingsSchema.pick({ isEnabled: true }),
    pagingSettingsSchema,
  ),
  setLanguage: defineRoute(
    'PUT',
    '/me/language',
    'Set the language of pages to the account',
    z.object({ language: languageTagSchema }),
    emptySchema,
  ),
  sendTestAlert: defineRoute(
    'POST',
    '/me/test-alert',
    'Page the account on every channel',
    emptySchema,
    emptySchema,
  ),
  setConversationAlerts: defineRoute(
    'PUT',
    '/conversations/:conversationId/alerts',
    "Report the caller's mute and, as an admin, the urgency restriction",
    z.object({
      conversationId: idSchema,
      mutedUntil: timestampSchema,
      /** As of `sequence` in the log. The report with the highest one applies. */
      urgencyRestriction: z
        .object({ isRestricted: z.boolean(), sequence: countSchema })
        .optional(),
    }),
    emptySchema,
  ),
  forecastPages: defineRoute(
    'POST',
    '/conversations/:conversationId/pages/forecast',
    'Read how an urgent message with these mentions would page',
    userIdsSchema.extend({ conversationId: idSchema }),
    z.object({ recipients: z.array(pageForecastSchema) }),
  ),
  queryPages: defineRoute(
    'POST',
    '/conversations/:conversationId/pages/query',
    "Read the pages of the caller's urgent message",
    z.object({ conversationId: idSchema, sequence: countSchema }),
    z.object({ pages: z.array(pageSchema) }),
  ),
};
