import {
  encodePayload,
  findMember,
  hasErrorCode,
  isContentPayload,
  isMessageAction,
  MINUTE_MS,
  ProtocolError,
} from '@wardline/protocol';
import type { ConversationServices } from '../conversations/conversationLog';
import { computeSenderOrder } from '../conversations/messageApplier';
import { encryptMessage, type EpochKey } from '../e2ee/messageCipher';
import { NetworkError } from '../runtime/errors';
import { createKeyedRetryingTask } from '../runtime/retryingTask';
import { getRetryDelayMs } from '../runtime/scheduler';
import type { SessionContext } from '../sessionContext';
import { completePayload } from './completePayload';
import {
  isAwaitingUpload,
  isShownOnBubble,
  type OutboxItem,
  type SendFailure,
} from './outbox';
import { getSendRestriction } from './sendRestriction';

const MAX_SEND_ATTEMPT_COUNT = 3;
const ACTION_RETRY_DELAY_MS = MINUTE_MS;

/**
 * Sends each conversation's outbox in order, one item at a time, encrypting at send time.
 * An attempt is a timeout or a server error for a `send`. Being offline, `stale_epoch` and `rate_limited` are not.
 * After three attempts an item fails and no longer holds up later ones.
 */
export function startOutboxSender(
  context: SessionContext,
  services: ConversationServices,
): void {
  const { crypto, identity, userId, socket, scheduler, store } = context;
  const {
    outbox,
    conversations,
    logSync,
    keyRotation,
    payloadApplier,
    contacts,
  } = services;

  /** Actions retry by themselves. One that no bubble shows is dropped when it is refused permanently. */
  function failItem(item: OutboxItem, failure: SendFailure): void {
    if (!isShownOnBubble(item) && failure !== 'no_response') {
      return outbox.removeItem(item);
    }
    outbox.updateItem(item, { failure });
    scheduler.startTimer(
      () => requeueFailedActions(item.conversationId),
      ACTION_RETRY_DELAY_MS,
    );
  }

  function requeueFailedActions(conversationId: string): void {
    outbox
      .listItems(conversationId)
      .filter(
        item =>
          item.failure === 'no_response' && !isContentPayload(item.payload),
      )
      .forEach(item =>
        outbox.updateItem(item, { failure: null, attemptCount: 0 }),
      );
  }

  /** For a message that was stored but whose event retention deleted before this device could fetch it. */
  function applyFromOutbox(
    item: OutboxItem,
    sequence: number,
    epoch: number,
  ): void {
    const { conversationId, counter } = item;
    const chain = conversations.chains.get(conversationId);
    const position = {
      generation: conversations.getGeneration(conversationId),
      sequence,
      epoch,
    };
    const order = computeSenderOrder(
      (chain && findMember(chain, userId))?.admittedEpoch ?? 0,
      counter,
    );
    store.runTransaction(() => {
      payloadApplier.applyPayload(
        { ...outbox.getPendingOrigin(item), position, order },
        completePayload(services, conversationId, outbox.getTimedPayload(item)),
      );
      outbox.removeItem(item);
    });
  }

  /** Resolves to the sequence at which the server has committed the message. */
  async function sendFrame(
    item: OutboxItem,
    epochKey: EpochKey,
  ): Promise<number> {
    const { conversationId, messageId, counter } = item;
    const payload = outbox.getTimedPayload(item);
    const quotedMessageId =
      ('quote' in payload && payload.quote?.messageId) || null;
    const routing = {
      conversationId,
      messageId,
      epoch: epochKey.epoch,
      quotedMessageId,
    };
    const payloadJson = encodePayload(
      completePayload(services, conversationId, payload),
    );
    const ciphertext = encryptMessage(
      crypto,
      identity,
      epochKey,
      { ...routing, senderId: userId },
      { counter, payloadJson },
    );
    const answer = await socket.sendRequest({
      type: 'send',
      ...routing,
      ciphertext,
    });
    if (
      answer.type === 'already_sent' ||
      (answer.type === 'message' && answer.senderId === userId)
    ) {
      return answer.sequence;
    }
    throw new ProtocolError(
      'unavailable',
      `unexpected answer to send: messageId=${messageId} type=${answer.type}`,
    );
  }

  async function handleRefusal(
    item: OutboxItem,
    error: unknown,
    headHash: string | undefined,
  ): Promise<void> {
    const { conversationId } = item;
    if (error instanceof NetworkError && error.reason === 'unreachable') {
      return;
    }
    if (hasErrorCode(error, 'rate_limited')) {
      return scheduler.waitForDelay(getRetryDelayMs(1, error));
    }
    if (
      hasErrorCode(
        error,
        'stale_epoch',
        'not_member',
        'conversation_closed',
        'recipient_unconfirmed',
      )
    ) {
      await logSync.syncConversation(conversationId);
      // A refusal that the chain does not explain is a server error.
      if (conversations.chains.get(conversationId)?.headHash !== headHash) {
        return;
      }
    }
    const attemptCount = item.attemptCount + 1;
    if (attemptCount >= MAX_SEND_ATTEMPT_COUNT) {
      return failItem(item, 'no_response');
    }
    outbox.updateItem(item, { attemptCount });
    if (error instanceof NetworkError) {
      socket.checkConnection();
    } else {
      await scheduler.waitForDelay(getRetryDelayMs(attemptCount));
    }
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const { conversationId } = item;
    const headHash = conversations.chains.get(conversationId)?.headHash;
    const epochKey = conversations.epochKeys.get(conversationId);
    if (!epochKey) {
      await keyRotation.supplyEpochKey(conversationId);
      if (!conversations.epochKeys.get(conversationId)) {
        await scheduler.waitForDelay(getRetryDelayMs(2));
      }
      return;
    }
    outbox.markEarlierItemsOvertaken(item);
    let sequence: number;
    try {
      sequence = await sendFrame(item, epochKey);
    } catch (error) {
      return handleRefusal(item, error, headHash);
    }
    const generation = conversations.getGeneration(conversationId);
    await logSync.waitForSequence(conversationId, sequence);
    const logState = conversations.logStates.get(conversationId);
    if (
      outbox.getItem(item) &&
      logState.generation === generation &&
      sequence <= (logState.cursor?.sequence ?? 0)
    ) {
      applyFromOutbox(item, sequence, epochKey.epoch);
    }
    scheduler.runInBackground(() =>
      keyRotation.rotateExpiredKey(conversationId),
    );
  }

  /** An action waits for its message, because receivers ignore an action on a message that they do not have. */
  function isDeferred(item: OutboxItem): boolean {
    const { conversationId, payload } = item;
    const targetId =
      payload.kind === 'pin'
        ? payload.messageId
        : isMessageAction(payload) && payload.targetMessageId;
    return targetId
      ? !!outbox.getItem({ conversationId, messageId: targetId })
      : isAwaitingUpload(item) && item.hasUploadFailed;
  }

  /** Fails the items that can never be sent, and returns the next one that can be sent now. */
  function takeNextItem(conversationId: string): OutboxItem | undefined {
    const queuedItems = outbox
      .listItems(conversationId)
      .filter(item => !item.failure);
    const restriction =
      queuedItems.length > 0
        ? getSendRestriction(context, services, conversationId)
        : null;
    if (restriction === 'not_member' || restriction === 'conversation_closed') {
      queuedItems.forEach(item => failItem(item, restriction));
    }
    const item = restriction
      ? undefined
      : queuedItems.find(queued => !isDeferred(queued));
    return item && !isAwaitingUpload(item) ? item : undefined;
  }

  const drainOutbox = createKeyedRetryingTask(context, async conversationId => {
    for (let failureCount = 0; logSync.isSynced(conversationId);) {
      const item = takeNextItem(conversationId);
      if (!item) {
        return;
      }
      try {
        await sendItem(item);
        failureCount = 0;
      } catch (error) {
        // Waiting here, rather than rejecting, keeps the syncs that a failed rotation causes from restarting it at once.
        scheduler.reportUnexpectedError(error);
        await scheduler.waitForDelay(
          socket.isConnected() ? getRetryDelayMs(++failureCount, error) : 0,
        );
      }
    }
  });

  function startDraining(conversationId: string): void {
    if (outbox.listConversationIds().includes(conversationId)) {
      scheduler.runInBackground(() => drainOutbox(conversationId));
    }
  }

  outbox.onItemChange(({ item }) =>
    store.runAfterCommit(() => startDraining(item.conversationId)),
  );
  contacts.onContactsChange(() =>
    outbox.listConversationIds().forEach(startDraining),
  );
  logSync.onConversationSynced(startDraining);
  socket.onFrame(['ready'], () =>
    outbox.listConversationIds().forEach(requeueFailedActions),
  );
}
