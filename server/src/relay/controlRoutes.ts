import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context/serverContext';
import { submitControlEvents } from '../conversations/submitControlEvents';
import { registerRoute } from '../http/registerRoute';
import { endSuspensionDeferral } from '../restore/deferredSuspensions';
import { restoreControlEvents } from '../restore/restoreControlEvents';

const ACCEPTED_ACTIONS_BY_ROUTE = [
  ['createDirectConversation', { direct: ['create_conversation'] }],
  ['createGroup', { group: ['create_conversation'] }],
  [
    'changeGroupMembers',
    {
      group: [
        'add_members',
        'remove_members',
        'approve_member',
        'promote_member',
        'demote_member',
        'leave_group',
      ],
    },
  ],
  [
    'appendControlEvents',
    {
      group: ['rename_group', 'close_group', 'rotate_key'],
      direct: ['approve_member', 'close_group', 'rotate_key'],
    },
  ],
] as const;

export function registerControlRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  for (const [routeName, acceptedActions] of ACCEPTED_ACTIONS_BY_ROUTE) {
    registerRoute(app, context, routeName, async ({ session, input }) => {
      const sequence = await submitControlEvents(
        context,
        session,
        input,
        acceptedActions,
      );
      await endSuspensionDeferral(context, input.conversationId);
      return { sequence };
    });
  }
  registerRoute(
    app,
    context,
    'restoreControlEvents',
    async ({ session, input }) => {
      await restoreControlEvents(context, session, input);
    },
  );
}
