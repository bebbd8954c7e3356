import { sql } from 'kysely';
import { BatchQueue } from '../cluster/batchQueue';
import type { ServerContext } from '../context/serverContext';

/** A process is alive while its signal connection is, so the `online_users` rows of one that crashed do not count. */
export const isProcessAlive = sql<boolean>`
  process_name in (select application_name from pg_stat_activity where application_name is not null)
`;

/** Stores whether each enqueued user has a socket of either kind on this process. */
export function createPresenceQueue(
  { database, logger }: Pick<ServerContext, 'database' | 'logger'>,
  processName: string,
  isOnline: (userId: string) => boolean,
): BatchQueue<string> {
  return new BatchQueue({
    name: 'presence',
    logger,
    async processBatch(userIds) {
      const { online = [], offline = [] } = Object.groupBy(userIds, userId =>
        isOnline(userId) ? 'online' : 'offline',
      );
      await sql`
        with deleted as (
          delete from online_users where process_name = ${processName} and user_id = any(${offline}::uuid[])
        )
        insert into online_users (user_id, process_name)
        select unnest(${online}::uuid[]), ${processName}
        on conflict do nothing
      `.execute(database);
    },
  });
}
