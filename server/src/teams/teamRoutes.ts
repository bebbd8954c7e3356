import { ProtocolError, type RouteOutput } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { recordAccessChange } from '../audit/accessChanges';
import type { ServerContext } from '../context/serverContext';
import { createNotMemberError } from '../conversations/memberships';
import { matchActiveMembership } from '../database/membershipConditions';
import type { Database } from '../database/types';
import { registerRoute } from '../http/registerRoute';
import { assertPrivateGroupAdmin } from '../joinRequests/administeredGroups';
import { runSessionTransaction } from '../users/userRepository';

async function getTeam(
  database: Database,
  userId: string,
  conversationId: string,
): Promise<RouteOutput<'getTeam'>> {
  const { rows } = await sql<RouteOutput<'getTeam'>>`
    select teams.conversation_id is not null as "isTeam", is_opted_in as "isOptedIn"
    from memberships left join teams using (conversation_id) left join team_choices using (conversation_id, user_id)
    where conversation_id = ${conversationId} and user_id = ${userId} and ${matchActiveMembership('memberships')}
  `.execute(database);
  if (!rows[0]) {
    throw createNotMemberError(conversationId);
  }
  return rows[0];
}

export function registerTeamRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerRoute(app, context, 'getTeam', ({ session, input }) =>
    getTeam(context.database, session.userId, input.conversationId),
  );

  // Deleting a team deletes its members' choices.
  registerRoute(app, context, 'setTeam', ({ session, input }) =>
    runSessionTransaction(context, session, [], async transaction => {
      const { conversationId, isTeam } = input;
      await assertPrivateGroupAdmin(transaction, session.userId, [
        conversationId,
      ]);
      const statement = isTeam
        ? sql`insert into teams values (${conversationId}) on conflict do nothing`
        : sql`delete from teams where conversation_id = ${conversationId}`;
      const { numAffectedRows } = await statement.execute(transaction);
      if (!isTeam && numAffectedRows) {
        await recordAccessChange(transaction, context.clock, session.userId, {
          kind: 'delete_team',
          conversationId,
        });
      }
      return getTeam(transaction, session.userId, conversationId);
    }),
  );

  registerRoute(app, context, 'setTeamChoice', ({ session, input }) =>
    runSessionTransaction(context, session, [], async transaction => {
      const { conversationId, isOptedIn } = input;
      const team = await getTeam(transaction, session.userId, conversationId);
      if (team.isOptedIn && !isOptedIn) {
        await recordAccessChange(transaction, context.clock, session.userId, {
          kind: 'end_team_opt_in',
          conversationId,
        });
      }
      const { numAffectedRows } = await sql`
        insert into team_choices (conversation_id, user_id, is_opted_in)
        select conversation_id, ${session.userId}, ${isOptedIn} from teams where conversation_id = ${conversationId} for key share
        on conflict (conversation_id, user_id) do update set is_opted_in = excluded.is_opted_in
      `.execute(transaction);
      if (!numAffectedRows) {
        throw new ProtocolError(
          'invalid_state',
          `group is not a team: conversationId=${conversationId}`,
        );
      }
      return { isTeam: true, isOptedIn };
    }),
  );
}
