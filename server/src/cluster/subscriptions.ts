import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { createBatchLoader } from './createBatchLoader';
import type { SignalBus } from './signalBus';
import { BROADCAST_SUBJECT } from './signals';

export interface Subscription {
  /** Counts a user's sockets, or a group's users. It stays at 0 once the subscription has ended. */
  referenceCount: number;
}

/** This process's subjects: each user with a socket of either kind, and each group of such a user. */
export class Subscriptions {
  private readonly subscriptionsBySubject = new Map<string, Subscription>();
  /** A group stays until the user disconnects. The roster, not the subscription, decides who is sent an event. */
  private readonly groupIdsByUserId = new Map<string, Set<string>>();
  private readonly loadGroups: (userId: string) => Promise<unknown>;

  constructor(
    private readonly context: Pick<ServerContext, 'database' | 'logger'>,
    private readonly bus: Pick<
      SignalBus,
      'addSubscription' | 'removeSubscription'
    >,
  ) {
    this.loadGroups = createBatchLoader('groups', context.logger, userIds =>
      this.addMemberships('user_id', userIds).then(() => userIds),
    );
    this.addReference(BROADCAST_SUBJECT);
  }

  hasSubject(subject: string): boolean {
    return this.subscriptionsBySubject.has(subject);
  }

  findSubscription(subjects: readonly string[]): Subscription | undefined {
    return subjects
      .map(subject => this.subscriptionsBySubject.get(subject))
      .find(Boolean);
  }

  /** Resolves when every later commit for the user will be signalled. `removeSocket` must follow even if it rejects. */
  async addSocket(userId: string): Promise<void> {
    this.addReference(userId);
    await this.loadGroups(userId);
  }

  removeSocket(userId: string): void {
    this.removeReference(userId);
    if (!this.hasSubject(userId)) {
      this.groupIdsByUserId
        .get(userId)
        ?.forEach(groupId => this.removeReference(groupId));
      this.groupIdsByUserId.delete(userId);
    }
  }

  /** Call after an admission to these groups. */
  addGroups(groupIds: readonly string[]): Promise<void> {
    return this.addMemberships('conversation_id', groupIds);
  }

  private async addMemberships(
    column: 'conversation_id' | 'user_id',
    ids: readonly string[],
  ): Promise<void> {
    const { rows } = await sql<{ userId: string; groupId: string }>`
      select user_id as "userId", conversation_id as "groupId" from memberships
      where ${sql.ref(column)} = any(${ids}::uuid[]) and status = 'active'
        and (select direct_pair_key from conversations where id = conversation_id) is null
    `.execute(this.context.database);
    for (const { userId, groupId } of rows) {
      const groupIds = this.groupIdsByUserId.get(userId) ?? new Set();
      if (this.hasSubject(userId) && !groupIds.has(groupId)) {
        this.groupIdsByUserId.set(userId, groupIds.add(groupId));
        this.addReference(groupId);
      }
    }
  }

  private addReference(subject: string): void {
    const subscription = this.subscriptionsBySubject.get(subject);
    if (subscription) {
      subscription.referenceCount++;
    } else {
      this.subscriptionsBySubject.set(subject, { referenceCount: 1 });
      this.bus.addSubscription(subject);
    }
  }

  private removeReference(subject: string): void {
    const subscription = this.subscriptionsBySubject.get(subject);
    if (subscription && --subscription.referenceCount === 0) {
      this.subscriptionsBySubject.delete(subject);
      this.bus.removeSubscription(subject);
    }
  }
}
