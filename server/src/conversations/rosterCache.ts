import type { ChainState, SequenceRange } from '@wardline/protocol';
import { sql } from 'kysely';
import QuickLRU from 'quick-lru';
import type { ServerContext } from '../context/serverContext';
import { listConversationSubjects } from './listConversationSubjects';
import type { Device } from './memberships';

interface Reader extends Device {
  readonly periods: readonly SequenceRange[];
}

/** One snapshot of a conversation. It gives the recipients of every event up to the next control event. */
export interface Roster {
  readonly chain: ChainState;
  /** Current and former members' devices, by user id. */
  readonly readers: ReadonlyMap<string, Reader>;
  /** Address the signals of its messages. */
  readonly subjects: readonly string[];
}

/** An entry can be stale. A caller that authorises with it compares `chain.headHash` with the database's. */
export class RosterCache {
  private readonly rosters: QuickLRU<string, Roster>;
  /** A roster that was read before an access change must not be cached after it. */
  private accessChangeCount = 0;

  constructor(
    private readonly context: Pick<ServerContext, 'config' | 'database'>,
  ) {
    this.rosters = new QuickLRU({
      maxSize: context.config.limits.cachedConversationCount,
    });
  }

  evictUnlessCurrent(conversationId: string, headHash: string | null): void {
    if (this.rosters.peek(conversationId)?.chain.headHash !== headHash) {
      this.rosters.delete(conversationId);
    }
  }

  /** For a change of access without a new chain head. */
  evictRoster(conversationId: string): void {
    this.accessChangeCount++;
    this.rosters.delete(conversationId);
  }

  evictAll(): void {
    this.accessChangeCount++;
    this.rosters.clear();
  }

  /** Each roster is at least as new as its `headHash`, because a process is not signalled every change of a roster. */
  loadCurrentRosters(
    heads: readonly { conversationId: string; headHash?: string }[],
  ): Promise<ReadonlyMap<string, Roster>> {
    for (const { conversationId, headHash = null } of heads) {
      this.evictUnlessCurrent(conversationId, headHash);
    }
    return this.loadRosters(heads.map(head => head.conversationId));
  }

  /** The result omits conversations that do not exist. */
  async loadRosters(
    conversationIds: readonly string[],
  ): Promise<ReadonlyMap<string, Roster>> {
    const result = new Map<string, Roster>();
    const missingIds: string[] = [];
    for (const conversationId of new Set(conversationIds)) {
      const roster = this.rosters.get(conversationId);
      if (roster) {
        result.set(conversationId, roster);
      } else {
        missingIds.push(conversationId);
      }
    }
    if (missingIds.length > 0) {
      const { accessChangeCount } = this;
      const { rows } = await sql<{
        state: ChainState;
        readers: (Reader & { isPending: boolean })[] | null;
      }>`
        select state, (
          select json_agg(json_build_object(
            'userId', user_id, 'identityPublicKey', identity_public_key, 'periods', periods,
            'isPending', pending_inviter_id is not null
          ))
          from memberships
          where conversation_id = chains.conversation_id and identity_public_key is not null
        ) as readers
        from chains where conversation_id = any(${missingIds}::uuid[])
      `.execute(this.context.database);
      for (const { state: chain, readers } of rows) {
        const roster = {
          chain,
          subjects: listConversationSubjects(chain),
          readers: new Map(
            readers
              ?.filter(reader => !reader.isPending)
              .map(reader => [reader.userId, reader]),
          ),
        };
        // A pending admission is claimed without a new chain head, which a cached roster would not notice.
        if (
          accessChangeCount === this.accessChangeCount &&
          !readers?.some(reader => reader.isPending)
        ) {
          this.rosters.set(chain.conversationId, roster);
        }
        result.set(chain.conversationId, roster);
      }
    }
    return result;
  }
}
