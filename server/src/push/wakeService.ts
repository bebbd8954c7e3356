import type { MessageLogEvent } from '@wardline/protocol';
import { sql } from 'kysely';
import { BatchQueue } from '../cluster/batchQueue';
import type { ServerContext } from '../context/serverContext';
import type { ConnectionRegistry } from '../socket/connectionRegistry';
import type { PushSender } from './pushSender';

type SentMessage = Pick<MessageLogEvent, 'conversationId' | 'senderId'>;

/** A process is alive while its signal connection is, so the rows of one that crashed do not suppress wakes. */
export const isProcessAlive = sql<boolean>`
  process_name in (select application_name from pg_stat_activity where application_name is not null)
`;

/** Wakes the recipients that have no socket on any process. */
export class WakeService {
  private readonly presenceQueue: BatchQueue<string>;
  private readonly wakeQueue: BatchQueue<SentMessage>;

  constructor(
    private readonly context: Pick<ServerContext, 'database' | 'logger'>,
    private readonly registry: ConnectionRegistry,
    private readonly pushSender: PushSender,
    private readonly processName: string,
  ) {
    const { logger } = context;
    this.presenceQueue = new BatchQueue({
      name: 'presence',
      logger,
      processBatch: userIds => this.storePresence(userIds),
    });
    this.wakeQueue = new BatchQueue({
      name: 'wakes',
      logger,
      processBatch: messages => this.sendWakes(messages),
    });
  }

  updatePresence(userId: string): void {
    this.presenceQueue.enqueue(userId);
  }

  wakeRecipients({ conversationId, senderId }: SentMessage): void {
    this.wakeQueue.enqueue({ conversationId, senderId });
  }

  async close(): Promise<void> {
    await Promise.all([this.presenceQueue.close(), this.wakeQueue.close()]);
  }

  private async storePresence(userIds: readonly string[]): Promise<void> {
    const { online = [], offline = [] } = Object.groupBy(userIds, userId =>
      this.registry.isAnyOnline([userId]) ? 'online' : 'offline',
    );
    await sql`
      with deleted as (
        delete from online_users where process_name = ${this.processName} and user_id = any(${offline}::uuid[])
      )
      insert into online_users (user_id, process_name)
      select unnest(${online}::uuid[]), ${this.processName}
      on conflict do nothing
    `.execute(this.context.database);
  }

  private async sendWakes(messages: readonly SentMessage[]): Promise<void> {
    const { rows } = await sql<{
      user_id: string;
      push_token: string;
      conversation_id: string;
    }>`
      select distinct user_id, push_token, conversation_id
      from (
        select distinct * from unnest(
          ${messages.map(message => message.conversationId)}::uuid[],
          ${messages.map(message => message.senderId)}::uuid[]
        ) as message (conversation_id, sender_id)
      ) as message
      join memberships using (conversation_id)
      join users on users.id = user_id and users.identity_public_key = memberships.identity_public_key
      where status = 'active' and user_id <> sender_id and push_token is not null and suspended_at is null
        and pending_inviter_id is null
        and not exists (select from blocks where blocker_id = users.id and blocked_id = sender_id)
        and not exists (
          select from online_users
          where online_users.user_id = users.id and process_name <> ${this.processName} and ${isProcessAlive}
        )
    `.execute(this.context.database);
    const results = await Promise.allSettled(
      rows
        .filter(row => !this.registry.isAnyOnline([row.user_id]))
        .map(row =>
          this.pushSender.sendWake(row.push_token, {
            title: 'New message',
            conversationId: row.conversation_id,
          }),
        ),
    );
    // The errors are not logged, because a provider's error can quote the push token.
    const failureCount = results.filter(
      result => result.status === 'rejected',
    ).length;
    if (failureCount > 0) {
      this.context.logger.warn({ failureCount }, 'wakes failed');
    }
  }
}
