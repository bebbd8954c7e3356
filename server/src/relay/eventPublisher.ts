import {
  addRange,
  containsSequence,
  removeRange,
  type SequenceRange,
} from '@wardline/protocol';
import QuickLRU from 'quick-lru';
import { BatchQueue } from '../cluster/batchQueue';
import type { LogAppend } from '../cluster/signals';
import type { Subscription, Subscriptions } from '../cluster/subscriptions';
import type { ServerContext } from '../context/serverContext';
import {
  getEventForUser,
  loadEvents,
  type StoredEvent,
} from '../conversations/logQueries';
import type { Roster, RosterCache } from '../conversations/rosterCache';
import type { WakeService } from '../push/wakeService';
import type { ConnectionRegistry } from '../socket/connectionRegistry';
import { encodeFrame, joinFrames } from '../socket/encodeFrame';

/** The start of a longer gap is left to the devices, which sync it in pages. */
const MAX_GAP_LENGTH = 200;
/** A range whose signal never arrives is dropped for newer ones. */
const MAX_PREFETCHED_RANGE_COUNT = 100;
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
  /** While it lasts, this process is signalled every commit of the conversation. */
  subscription?: Readonly<Subscription>;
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
    private readonly subscriptions: Subscriptions,
    private readonly wakeService: Pick<WakeService, 'handleAppend'>,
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

  publishAppend(append: LogAppend): void {
    const { conversationId, range, subjects, content } = append;
    const position = this.getPosition(append);
    if (position.subscription?.referenceCount === 0) {
      // Devices that connected since then have synced the gap. Publishing it would wake them for old messages.
      position.lastSequence = Math.max(position.lastSequence, range[0] - 1);
      position.subscription = undefined;
    }
    position.subscription ??= this.subscriptions.findSubscription(
      subjects ?? [conversationId],
    );
    if (containsSequence(position.prefetchedRanges, range[0])) {
      position.prefetchedRanges = removeRange(position.prefetchedRanges, range);
      return;
    }
    this.prefetchEvents(append, position, range[0] - 1);
    position.lastSequence = Math.max(position.lastSequence, range[1]);
    this.queue.enqueue({ append, events: content && [{ event: content }] });
  }

  /** Catches up to `head`, whose own signal may still arrive. */
  publishHead(head: LogAppend): void {
    this.prefetchEvents(head, this.getPosition(head), head.range[1]);
  }

  /** A restored log can reuse their sequences. */
  clearPrefetchedRanges(): void {
    for (const position of this.positions.values()) {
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

  private getPosition({ conversationId, range }: LogAppend): PublishedPosition {
    let position = this.positions.get(conversationId);
    if (!position) {
      position = { lastSequence: range[0] - 1, prefetchedRanges: [] };
      this.positions.set(conversationId, position);
    }
    return position;
  }

  /** Publishes the events after `position` through `lastSequence` from the log. */
  private prefetchEvents(
    { conversationId, headHash }: LogAppend,
    position: PublishedPosition,
    lastSequence: number,
  ): void {
    const gapLength = Math.min(
      lastSequence - position.lastSequence,
      MAX_GAP_LENGTH,
    );
    if (gapLength > 0) {
      const range = [lastSequence - gapLength + 1, lastSequence] as const;
      position.prefetchedRanges = addRange(
        position.prefetchedRanges,
        range,
      ).slice(-MAX_PREFETCHED_RANGE_COUNT);
      position.lastSequence = lastSequence;
      this.queue.enqueue({ append: { conversationId, headHash, range } });
    }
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
    const rosters = await this.rosterCache.loadCurrentRosters(
      publications.map(publication => publication.append),
    );
    await this.loadMissingEvents(publications, rosters);
    for (const [roster, rosterPublications] of Map.groupBy(
      publications,
      ({ append }) => rosters.get(append.conversationId),
    )) {
      if (roster) {
        const events: StoredEvent[] = [];
        for (const publication of rosterPublications) {
          publication.events?.forEach(event => events.push(event));
          this.wakeService.handleAppend(publication.append, roster.readers);
        }
        this.pushEvents(roster, events);
      }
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
    const sharedFrames: Buffer[] = [];
    const hasSealedKeys = storedEvents.some(
      ({ event }) => event.type === 'group_key',
    );
    /** For the readers of all of `storedEvents`. */
    let sharedBytes: Buffer | undefined;
    for (const reader of roster.readers.values()) {
      for (const connection of this.registry.getDeviceConnections(reader)) {
        const frames: Buffer[] = [];
        storedEvents.forEach((stored, index) => {
          if (containsSequence(reader.periods, stored.event.sequence)) {
            frames.push(
              stored.event.type === 'group_key'
                ? encodeFrame(getEventForUser(stored, reader.userId))
                : (sharedFrames[index] ??= encodeFrame(stored.event)),
            );
          }
        });
        if (frames.length > 0) {
          connection.sendBytes(
            frames.length === storedEvents.length && !hasSealedKeys
              ? (sharedBytes ??= joinFrames(frames))
              : joinFrames(frames),
            frames.length,
          );
        }
      }
    }
  }
}
