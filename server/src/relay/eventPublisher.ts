import {
  addRange,
  containsSequence,
  removeRange,
  type SequenceRange,
} from '@wardline/protocol';
import QuickLRU from 'quick-lru';
import { BatchQueue } from '../cluster/batchQueue';
import type { LogAppend } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import {
  getEventForUser,
  loadEvents,
  type StoredEvent,
} from '../conversations/logQueries';
import type { Roster, RosterCache } from '../conversations/rosterCache';
import { encodeFrame } from '../socket/connection';
import type { ConnectionRegistry } from '../socket/connectionRegistry';

/** A longer gap is left to the devices, which sync it in pages. */
const MAX_GAP_LENGTH = 200;
/** From this size, one write to every member's socket takes longer than a commit. */
const LARGE_GROUP_MEMBER_COUNT = 100;

interface Publication {
  readonly append: LogAppend;
  /** Undefined until they are read from the log. */
  events?: readonly StoredEvent[];
}

interface PublishedPosition {
  lastSequence: number;
  /** Published from the log before their own signal arrived. */
  prefetchedRanges: readonly SequenceRange[];
}

/** Pushes committed events to this process's sockets in sequence order. */
export class EventPublisher {
  private readonly positions: QuickLRU<string, PublishedPosition>;
  private readonly queue: BatchQueue<Publication>;
  private pendingCommit?: {
    rosters: ReadonlyMap<string, Roster>;
    completion: Promise<unknown>;
  };

  constructor(
    private readonly context: Pick<
      ServerContext,
      'config' | 'database' | 'logger'
    >,
    private readonly rosterCache: RosterCache,
    private readonly registry: ConnectionRegistry,
  ) {
    this.positions = new QuickLRU({
      maxSize: context.config.limits.cachedConversationCount,
    });
    this.queue = new BatchQueue({
      name: 'events',
      logger: context.logger,
      waitForMoreItems: publications => this.findCommitToAwait(publications),
      processBatch: publications => this.pushPublications(publications),
    });
  }

  publishAppend(append: LogAppend, events?: readonly StoredEvent[]): void {
    const [first, last] = append.range;
    let position = this.positions.get(append.conversationId);
    if (!position) {
      position = { lastSequence: first - 1, prefetchedRanges: [] };
      this.positions.set(append.conversationId, position);
    }
    if (containsSequence(position.prefetchedRanges, last)) {
      position.prefetchedRanges = removeRange(
        position.prefetchedRanges,
        append.range,
      );
      return;
    }
    const gapLength = first - 1 - position.lastSequence;
    if (gapLength > 0 && gapLength <= MAX_GAP_LENGTH) {
      const range = [position.lastSequence + 1, first - 1] as const;
      position.prefetchedRanges = addRange(position.prefetchedRanges, range);
      this.queue.enqueue({ append: { ...append, range } });
    }
    position.lastSequence = Math.max(position.lastSequence, last);
    this.queue.enqueue({ append, events });
  }

  /** Catches up to `head` after signals were missed. */
  publishHead(head: LogAppend): void {
    if (
      this.positions.peek(head.conversationId)?.lastSequence !== head.range[1]
    ) {
      this.publishAppend(head);
    }
    const position = this.positions.peek(head.conversationId);
    if (position) {
      // The signals of these ranges are lost, and a restored log could reuse their sequences.
      position.prefetchedRanges = [];
    }
  }

  /** Announces a batch for the conversations of `rosters`. Its events are published before `completion` settles. */
  announceCommit(
    rosters: ReadonlyMap<string, Roster>,
    completion: Promise<unknown>,
  ): void {
    this.pendingCommit = {
      rosters,
      completion: Promise.allSettled([completion]),
    };
  }

  close(): Promise<void> {
    return this.queue.close();
  }

  /** A large group's events wait for its batch in flight, which halves the socket writes under load. */
  private findCommitToAwait(
    publications: readonly Publication[],
  ): Promise<unknown> | undefined {
    const { rosters, completion } = this.pendingCommit ?? {};
    const hasLargeGroup = publications.some(
      ({ append }) =>
        (rosters?.get(append.conversationId)?.chain.members.length ?? 0) >=
        LARGE_GROUP_MEMBER_COUNT,
    );
    return hasLargeGroup ? completion : undefined;
  }

  private async pushPublications(
    publications: readonly Publication[],
  ): Promise<void> {
    for (const { append } of publications) {
      this.rosterCache.evictUnlessCurrent(
        append.conversationId,
        append.headHash,
      );
    }
    const publicationsById = Map.groupBy(
      publications,
      publication => publication.append.conversationId,
    );
    const rosters = await this.rosterCache.loadRosters([
      ...publicationsById.keys(),
    ]);
    await this.loadMissingEvents(publications, rosters);
    for (const [conversationId, roster] of rosters) {
      this.pushEvents(
        roster,
        publicationsById
          .get(conversationId)
          ?.flatMap(publication => publication.events ?? []) ?? [],
      );
    }
  }

  private async loadMissingEvents(
    publications: readonly Publication[],
    rosters: ReadonlyMap<string, Roster>,
  ): Promise<void> {
    const loads = publications
      .filter(publication => !publication.events)
      .flatMap(publication => {
        const { conversationId, range } = publication.append;
        // Includes offline readers, because one that connects during the query needs its sealed key too.
        const userIds = [
          ...(rosters.get(conversationId)?.readers.keys() ?? []),
        ];
        return this.registry.isAnyOnline(userIds)
          ? [
              {
                publication,
                query: {
                  conversationId,
                  range,
                  messageRanges: [range],
                  userIds,
                },
              },
            ]
          : [];
      });
    const results = await loadEvents(
      this.context.database,
      loads.map(load => load.query),
    );
    loads.forEach(({ publication }, index) => {
      publication.events = results[index];
    });
  }

  private pushEvents(
    roster: Roster,
    storedEvents: readonly StoredEvent[],
  ): void {
    const frames = storedEvents.map(stored => ({
      stored,
      sharedBytes:
        stored.event.type === 'group_key' ? null : encodeFrame(stored.event),
    }));
    for (const reader of roster.readers.values()) {
      for (const connection of this.registry.getDeviceConnections(reader)) {
        for (const { stored, sharedBytes } of frames) {
          if (containsSequence(reader.periods, stored.event.sequence)) {
            connection.sendBytes(
              sharedBytes ??
                encodeFrame(getEventForUser(stored, reader.userId)),
            );
          }
        }
      }
    }
  }
}
