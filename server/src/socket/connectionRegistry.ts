import type { Subscriptions } from '../cluster/subscriptions';
import type { Device } from '../conversations/memberships';
import type { Connection } from './connection';

/** This process's authenticated connections. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<
    string,
    readonly Connection[]
  >();

  constructor(
    private readonly subscriptions: Subscriptions,
    private readonly onChange: (userId: string) => void,
  ) {}

  /** Resolves when every later commit for the user will be signalled. */
  addConnection(userId: string, connection: Connection): Promise<void> {
    this.connectionsByUserId.set(userId, [
      ...this.getUserConnections(userId),
      connection,
    ]);
    this.onChange(userId);
    return this.subscriptions.addSocket(userId);
  }

  removeConnection(userId: string, connection: Connection): void {
    const connections = this.getUserConnections(userId).filter(
      other => other !== connection,
    );
    if (connections.length > 0) {
      this.connectionsByUserId.set(userId, connections);
    } else {
      this.connectionsByUserId.delete(userId);
    }
    this.subscriptions.removeSocket(userId);
    this.onChange(userId);
  }

  /** Oldest first. */
  getUserConnections(userId: string): readonly Connection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  getDeviceConnections({
    userId,
    identityPublicKey,
  }: Device): readonly Connection[] {
    return this.getUserConnections(userId).filter(
      connection => connection.session?.identityPublicKey === identityPublicKey,
    );
  }

  isAnyOnline(userIds: Iterable<string>): boolean {
    return Iterator.from(userIds).some(userId =>
      this.connectionsByUserId.has(userId),
    );
  }

  listUserIds(): string[] {
    return [...this.connectionsByUserId.keys()];
  }
}
