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
import type { SignalRouter } from '../cluster/signalRouter';
import type { LogAppend } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import { checkSender, isWithheld } from '../conversations/memberships';
import type { Roster, RosterCache } from '../conversations/rosterCache';
import { toProtocolError } from '../http/toProtocolError';
import { planMessagePaging } from '../paging/pagingSchedule';
import type { SocketRequest } from '../socket/connection';
import type { EventPublisher } from './eventPublisher';
import { insertMessages } from './insertMessages';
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
  private readonly queue: BatchQueue<SendRequest>;
  private readonly quota: MessageQuota;
  private pendingProbe: Promise<boolean> | null = null;

  constructor(
    private readonly context: Pick<
      ServerContext,
      'clock' | 'config' | 'logger' | 'pool'
    >,
    private readonly pool: Pool,
    private readonly rosterCache: RosterCache,
    private readonly publisher: EventPublisher,
    private readonly signalRouter: SignalRouter,
    private readonly onCommit: (messageCount: number) => void,
  ) {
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

  /** Commits an empty batch. Concurrent callers share one statement, so that probes cannot delay sends. */
  isWritable(): Promise<boolean> {
    return (this.pendingProbe ??= insertMessages(
      this.pool,
      [],
      0,
      this.signalRouter.createHeader(),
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

  close(): Promise<void> {
    return this.queue.close();
  }

  private async processRequests(
    requests: readonly SendRequest[],
  ): Promise<void> {
    const { batch, deferred } = splitBatch(requests);
    this.queue.requeue(deferred);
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
      // If the statement committed before its connection failed, `SignalRecovery` publishes its messages.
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
    const header = this.signalRouter.createHeader();
    const results = await insertMessages(this.pool, candidates, sentAt, header);
    // Reads the waiting sockets first, so that PostgreSQL commits a full batch while this one is pushed.
    await setImmediate();

    const appends: LogAppend[] = [];
    const staleRequests: SendRequest[] = [];
    for (const [index, candidate] of candidates.entries()) {
      const { request, rejection, frame, senderId, eventId } = candidate;
      const { conversationId, messageId } = frame;
      const { sequence, original, headHash = null } = results[index] ?? {};
      if (original) {
        request.finish({ type: 'already_sent', messageId, ...original });
      } else if (sequence && headHash) {
        const event: MessageLogEvent = {
          type: 'message',
          conversationId,
          messageId,
          epoch: frame.epoch,
          ciphertext: frame.ciphertext,
          quotedMessageId: frame.quotedMessageId,
          senderId,
          sequence,
          eventId,
          sentAt,
        };
        appends.push({
          conversationId,
          headHash,
          range: [sequence, sequence],
          subjects: rosters.get(conversationId)?.subjects,
          content: event,
        });
        this.quota.recordMessage(senderId, frame.ciphertext);
        request.finish();
      } else if (rejection && headHash === candidate.headHash) {
        request.reject(rejection);
      } else {
        this.rosterCache.evictUnlessCurrent(conversationId, headHash);
        staleRequests.push(request);
      }
    }
    this.signalRouter.publishCommit(header, {
      type: 'log_appended',
      items: appends,
    });
    this.onCommit(appends.length);
    return staleRequests;
  }
}
