import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import {
  type ChainState,
  type ClientFrameOf,
  type MessageLogEvent,
  ProtocolError,
} from '@wardline/protocol';
import type { Pool } from 'pg';
import { BatchQueue } from '../cluster/batchQueue';
import type { LogAppend } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import { checkSender, isWithheld } from '../conversations/memberships';
import type { Roster, RosterCache } from '../conversations/rosterCache';
import { toProtocolError } from '../http/toProtocolError';
import { planMessagePaging } from '../paging/pagingSchedule';
import type { SocketRequest } from '../socket/connection';
import type { EventPublisher } from './eventPublisher';
import { createWriterPool, insertMessages } from './insertMessages';
import { MessageQuota } from './messageQuota';

type SendRequest = SocketRequest<ClientFrameOf<'send'>>;

const MAX_BATCH_SEND_COUNT = 1000;
const MAX_BATCH_BYTES = 1024 * 1024;

function checkEpoch(
  chain: ChainState | undefined,
  epoch: number,
): ProtocolError | null {
  return chain?.rotationHash && chain.epoch === epoch
    ? null
    : new ProtocolError(
        'stale_epoch',
        `epoch is not current or has no key: expected=${chain?.epoch} actual=${epoch}`,
      );
}

/** Defers what exceeds the batch limits, and a repeated `messageId` together with its sender's later sends. */
function splitBatch(requests: readonly SendRequest[]): {
  batch: SendRequest[];
  deferred: SendRequest[];
} {
  const batch: SendRequest[] = [];
  const deferred: SendRequest[] = [];
  const messageIds = new Set<string>();
  const deferredSenderIds = new Set<string>();
  let byteCount = 0;
  for (const request of requests) {
    const { frame, device } = request;
    if (
      batch.length >= MAX_BATCH_SEND_COUNT ||
      byteCount >= MAX_BATCH_BYTES ||
      messageIds.has(frame.messageId) ||
      deferredSenderIds.has(device.userId)
    ) {
      deferredSenderIds.add(device.userId);
      deferred.push(request);
    } else {
      messageIds.add(frame.messageId);
      byteCount += frame.ciphertext.length;
      batch.push(request);
    }
  }
  return { batch, deferred };
}

/** Commits sends in batches, one batch at a time, keeping each socket's order within a conversation. */
export class MessageWriter {
  private readonly pool: Pool;
  private readonly queue: BatchQueue<SendRequest>;
  private readonly quota: MessageQuota;
  private writerId = randomUUID();
  /** This writer's own signals since the current batch began. */
  private ownAppends: LogAppend[] = [];
  private pendingProbe: Promise<boolean> | null = null;

  constructor(
    private readonly context: Pick<
      ServerContext,
      'clock' | 'config' | 'logger' | 'pool'
    >,
    private readonly rosterCache: RosterCache,
    private readonly publisher: EventPublisher,
    private readonly onCommit: (events: readonly MessageLogEvent[]) => void,
  ) {
    this.pool = createWriterPool(context);
    this.quota = new MessageQuota(context);
    this.queue = new BatchQueue({
      name: 'messages',
      logger: context.logger,
      processBatch: requests => this.processRequests(requests),
    });
  }

  enqueueSend(request: SendRequest): void {
    this.queue.enqueue(request);
  }

  /** Publishes signalled appends, except those that this writer publishes from memory. */
  receiveAppends(appends: readonly LogAppend[], writerId?: string): void {
    if (writerId === this.writerId) {
      this.ownAppends.push(...appends);
    } else {
      appends.forEach(append => this.publisher.publishAppend(append));
    }
  }

  /** Commits an empty batch. Concurrent callers share one statement, so that probes cannot delay sends. */
  isWritable(): Promise<boolean> {
    return (this.pendingProbe ??= insertMessages(
      this.pool,
      [],
      0,
      this.writerId,
    )
      .then(
        () => true,
        error => {
          this.context.logger.warn({ err: error }, 'writer probe failed');
          return false;
        },
      )
      .finally(() => (this.pendingProbe = null)));
  }

  async close(): Promise<void> {
    await this.queue.close();
    await this.pool.end();
  }

  private async processRequests(
    requests: readonly SendRequest[],
  ): Promise<void> {
    const { batch, deferred } = splitBatch(requests);
    this.queue.requeue(deferred);
    this.ownAppends = [];
    try {
      await this.quota.refreshRejections(
        batch.map(request => request.device.userId),
      );
      const rosters = await this.rosterCache.loadRosters(
        batch.map(request => request.frame.conversationId),
      );
      const staleRequests = this.commitBatch(batch, rosters);
      this.publisher.announceCommit(rosters, staleRequests);
      this.queue.requeue(await staleRequests);
    } catch (error) {
      this.context.logger.error(
        { err: error, sendCount: batch.length },
        'message batch failed',
      );
      // The statement may have committed before its connection failed. Its signals then count as another writer's.
      this.writerId = randomUUID();
      this.receiveAppends(this.ownAppends);
      batch.forEach(request => request.reject(toProtocolError(error)));
    }
  }

  /** Returns the requests that were checked against a stale chain and must be checked again. */
  private async commitBatch(
    batch: readonly SendRequest[],
    rosters: ReadonlyMap<string, Roster>,
  ): Promise<SendRequest[]> {
    const candidates = batch.map(request => {
      const { frame, device } = request;
      const { chain, readers } = rosters.get(frame.conversationId) ?? {};
      const rejection =
        checkSender(
          frame.conversationId,
          isWithheld(readers?.get(device.userId)) ? undefined : chain,
          device,
        ) ??
        checkEpoch(chain, frame.epoch) ??
        this.quota.checkSender(device.userId);
      return {
        request,
        rejection,
        frame,
        senderId: device.userId,
        eventId: randomUUID(),
        headHash: chain?.headHash ?? null,
        isAllowed: !rejection,
        paging: planMessagePaging(frame.alert, chain, device.userId),
      };
    });
    const sentAt = this.context.clock.getWallTimeMs();
    const results = await insertMessages(
      this.pool,
      candidates,
      sentAt,
      this.writerId,
    );
    // Reads the waiting sockets first, so that PostgreSQL commits a full batch while this one is pushed.
    await setImmediate();

    const events: MessageLogEvent[] = [];
    const staleRequests: SendRequest[] = [];
    for (const [index, candidate] of candidates.entries()) {
      const { request, rejection, frame, senderId, eventId } = candidate;
      const { conversationId, messageId } = frame;
      const { sequence, original, headHash = null } = results[index] ?? {};
      if (original) {
        request.finish({ type: 'already_sent', messageId, ...original });
      } else if (sequence && headHash) {
        const { alert, ...message } = frame;
        const event: MessageLogEvent = {
          ...message,
          type: 'message',
          senderId,
          sequence,
          eventId,
          sentAt,
        };
        events.push(event);
        this.publisher.publishAppend(
          { conversationId, headHash, range: [sequence, sequence] },
          [{ event }],
        );
        this.quota.recordMessage(senderId, frame.ciphertext);
        request.finish();
      } else if (rejection && headHash === candidate.headHash) {
        request.reject(rejection);
      } else {
        this.rosterCache.evictUnlessCurrent(conversationId, headHash);
        staleRequests.push(request);
      }
    }
    this.onCommit(events);
    return staleRequests;
  }
}
