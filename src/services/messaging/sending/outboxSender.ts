import {
  type AlertHint,
  type ClientFrameOf,
  DAY_MS,
  encodePayload,
  hasErrorCode,
  isContentPayload,
  MINUTE_MS,
  type Payload,
  ProtocolError,
  REQUEST_TIMEOUT_MS,
  SECOND_MS,
} from '@wardline/protocol';
import {
  encryptMessage,
  type EpochKey,
} from '../../infrastructure/e2ee/messageCipher';
import { NetworkError } from '../../infrastructure/runtime/errors';
import { getRetryDelayMs } from '../../infrastructure/runtime/scheduler';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { createUploadVerifier } from '../attachments/uploadVerifier';
import { getSendRestriction } from '../conversations/sendRestriction';
import { settleItem } from '../inbox/actionOutcome';
import { isPostingRestricted } from '../inbox/postingRestriction';
import type { LogServices } from '../log/logServices';
import { isLocallyDeleted } from '../model/messageContent';
import type { LogPosition } from '../model/types';
import { getSenderOrder } from '../model/senderOrder';
import { completePayload } from '../outbox/completePayload';
import {
  isShownOnBubble,
  MIN_RETRY_DURATION_MS,
  type OutboxItem,
} from '../outbox/outboxItem';

const MAX_SEND_ATTEMPT_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const ACTION_RETRY_DELAY_MS = MINUTE_MS;
/** The pages of an older `edit` have ended, so its repetition after a restore must not start them again. */
const MAX_URGENT_REPETITION_AGE_MS = DAY_MS;

type OutboxSenderDependencies = Pick<
  LogServices,
  | 'api'
  | 'conversationSettings'
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'gaps'
  | 'getPolicy'
  | 'getSessionPhase'
  | 'identity'
  | 'keyRotation'
  | 'logSync'
  | 'outbox'
  | 'payloadApplier'
  | 'payloads'
  | 'pinnedKeys'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'threads'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/**
 * Sends each conversation's outbox in order, one item at a time. An item is prepared (the uploader stores its
 * attachments), completed from the conversation's state, encrypted under the current epoch key, and sent.
 * An attempt is a timeout or a server error for a `send`. Being offline, `stale_epoch` and `rate_limited` are not.
 * After three attempts that span `MIN_RETRY_DURATION_MS`, an item fails and stops blocking later ones.
 */
export function startOutboxSender(services: OutboxSenderDependencies): void {
  const { crypto, identity, userId, socket, scheduler, store, contacts } =
    services;
  const { outbox, conversations, timelines, threads } = services;
  const { logSync, keyRotation, payloadApplier } = services;
  const { isAwaitingUpload } = outbox;
  const uploadVerifier = createUploadVerifier(services);

  const completeItem = (item: OutboxItem) =>
    completePayload(services, {
      ...item,
      payload: outbox.getTimedPayload(item),
    });

  function canShowFailure(item: OutboxItem): boolean {
    const { conversationId } = item;
    const messageId = outbox.getSubjectMessageId(item);
    const message = timelines.findMessage(conversationId, messageId);
    const hasBubble = message
      ? !isLocallyDeleted(message.content)
      : !!outbox.getItem({ conversationId, messageId });
    return isShownOnBubble(item) && hasBubble;
  }

  /** Whether the user can perform the action again. Any other item stays queued while the quota is exceeded. */
  const isRepeatableAction = (item: OutboxItem) =>
    !isShownOnBubble(item) &&
    !isContentPayload(item.payload) &&
    item.payload.kind !== 'announce_export' &&
    services.payloads.getUserAction(item.payload) !== null;

  /** The item's bubble shows the failure. Without a bubble, a notice does. */
  function rejectItem(
    item: OutboxItem,
    failure: 'not_member' | 'conversation_closed' | 'message_quota_exceeded',
  ): void {
    if (canShowFailure(item)) {
      outbox.updateItem(item, { failure });
    } else {
      settleItem(services, item, failure);
    }
  }

  /** Resolves when the next attempt is due. A failed action is queued again later, and a failed message by the user. */
  async function recordFailedAttempt(
    item: OutboxItem,
    hasTimedOut: boolean,
  ): Promise<void> {
    const attemptCount = item.attemptCount + 1;
    const elapsedMs =
      (attemptCount > 1 ? (item.retryDurationMs ?? 0) : 0) +
      (hasTimedOut ? REQUEST_TIMEOUT_MS : 0);
    const remainingMs = Math.max(0, MIN_RETRY_DURATION_MS - elapsedMs);
    if (attemptCount >= MAX_SEND_ATTEMPT_COUNT && remainingMs === 0) {
      outbox.updateItem(item, { failure: 'no_response' });
      scheduler.startTimer(
        () => requeueFailedActions(item.conversationId),
        ACTION_RETRY_DELAY_MS,
      );
    } else if (hasTimedOut) {
      outbox.updateItem(item, { attemptCount, retryDurationMs: elapsedMs });
      socket.checkConnection();
    } else {
      const delayMs = attemptCount === 1 ? FIRST_RETRY_DELAY_MS : remainingMs;
      outbox.updateItem(item, {
        attemptCount,
        retryDurationMs: elapsedMs + delayMs,
      });
      await scheduler.waitForDelay(delayMs);
    }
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

  /** A later `shared_state` has the effect of such an action, and of the changes that applying it now would undo. */
  const isRestatedAction = (
    { conversationId, payload }: OutboxItem,
    position: LogPosition,
  ) =>
    !isContentPayload(payload) &&
    !services.payloads.isOrderIndependent(payload) &&
    !services.gaps.isAfterLastGap(conversationId, position) &&
    !services.gaps.areSettingsOutOfDate(conversationId);

  /** For a message that was stored but whose event retention deleted before this device could fetch it. */
  function applyFromOutbox(
    item: OutboxItem,
    sequence: number,
    epoch: number,
  ): void {
    const { conversationId, counter } = item;
    const position = {
      generation: conversations.getGeneration(conversationId),
      sequence,
      epoch,
    };
    const order = getSenderOrder(
      conversations.chains.get(conversationId),
      userId,
      counter,
    );
    store.runTransaction(() => {
      const origin = { ...outbox.getPendingOrigin(item), position, order };
      if (isRestatedAction(item, position)) {
        timelines.markApplied(origin, null);
        outbox.removeItem(item);
      } else {
        payloadApplier.applyPayload(origin, completeItem(item));
        settleItem(services, item);
      }
    });
  }

  function getAlertHint(item: OutboxItem): AlertHint {
    const { conversationId, payload, createdAt, repeatCount } = item;
    const subjectId = services.payloads.getSubjectMessageId(payload);
    const hint = services.payloads.getAlertHint(
      payload,
      subjectId ? timelines.findMessage(conversationId, subjectId) : undefined,
    );
    const isLateRepetition =
      repeatCount &&
      payload.kind === 'edit' &&
      createdAt - (payload.writtenAt ?? createdAt) >
        MAX_URGENT_REPETITION_AGE_MS;
    return isLateRepetition ? { ...hint, level: 'normal' } : hint;
  }

  function encryptPayload(
    { conversationId, messageId, counter }: OutboxItem,
    payload: Payload,
    epochKey: EpochKey,
  ) {
    const routing = {
      conversationId,
      messageId,
      epoch: epochKey.epoch,
      quotedMessageId:
        (isContentPayload(payload) && payload.quote?.messageId) || null,
    };
    const ciphertext = encryptMessage(
      crypto,
      identity,
      epochKey,
      { ...routing, senderId: userId },
      { counter, payloadJson: encodePayload(payload) },
    );
    return { type: 'send' as const, ...routing, ciphertext };
  }

  /** Resolves to the sequence at which the server has committed the message. */
  async function sendFrame(frame: ClientFrameOf<'send'>): Promise<number> {
    const response = await socket.sendRequest(frame);
    if (
      response.type === 'already_sent' ||
      (response.type === 'message' && response.senderId === userId)
    ) {
      return response.sequence;
    }
    throw new ProtocolError(
      'unavailable',
      `unexpected response to send: messageId=${frame.messageId} type=${response.type}`,
    );
  }

  async function handleRejection(
    item: OutboxItem,
    error: unknown,
    headHash: string | undefined,
  ): Promise<void> {
    const { conversationId } = item;
    if (error instanceof NetworkError && error.reason === 'unreachable') {
      return;
    }
    if (
      hasErrorCode(error, 'quota_exceeded') &&
      (canShowFailure(item) || isRepeatableAction(item))
    ) {
      return rejectItem(item, 'message_quota_exceeded');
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
      // A rejection that the chain does not explain is a server error.
      if (conversations.chains.get(conversationId)?.headHash !== headHash) {
        return;
      }
    }
    await recordFailedAttempt(item, error instanceof NetworkError);
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const { conversationId } = item;
    if (uploadVerifier.needsVerification(item)) {
      return uploadVerifier.verifyUploads(item);
    }
    if (keyRotation.hasInheritedKey(conversationId)) {
      return keyRotation.replaceInheritedKey(conversationId);
    }
    const headHash = conversations.chains.get(conversationId)?.headHash;
    const epochKey = keyRotation.getSendingKey(conversationId);
    if (!epochKey) {
      await keyRotation.supplyEpochKey(conversationId);
      if (!keyRotation.getSendingKey(conversationId)) {
        await scheduler.waitForDelay(getRetryDelayMs(2));
      }
      return;
    }
    outbox.markEarlierItemsOvertaken(item);
    let sequence: number;
    try {
      sequence = await sendFrame({
        ...encryptPayload(item, completeItem(item), epochKey),
        alert: getAlertHint(item),
      });
    } catch (error) {
      return handleRejection(item, error, headHash);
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

  function isDeferred(item: OutboxItem): boolean {
    return (
      !!outbox.findPrerequisite(item) ||
      (isAwaitingUpload(item) &&
        (item.hasUploadFailed || outbox.isMultipartUpload(item)))
    );
  }

  /** The user deleted the thread's root before it was sent, so the reply would have no context. */
  function isOrphanedReply({ conversationId, payload }: OutboxItem): boolean {
    const caseId = isContentPayload(payload) && payload.thread?.caseId;
    return (
      !!caseId &&
      !threads.hasThread({ conversationId, caseId }) &&
      !outbox.getItem({ conversationId, messageId: caseId })
    );
  }

  /** Fails the items that can never be sent, and returns the next one that can be sent now. */
  function takeNextItem(conversationId: string): OutboxItem | undefined {
    const queuedItems = outbox
      .listItems(conversationId)
      .filter(item => !item.failure);
    const restriction =
      queuedItems.length > 0
        ? getSendRestriction(services, conversationId)
        : null;
    if (restriction === 'not_member' || restriction === 'conversation_closed') {
      queuedItems.forEach(item => rejectItem(item, restriction));
    }
    if (restriction) {
      return undefined;
    }
    const item = queuedItems.find(queued => !isDeferred(queued));
    if (
      item &&
      isContentPayload(item.payload) &&
      !services.payloads.isUnrestricted(item.payload) &&
      isPostingRestricted(services, conversationId, userId)
    ) {
      outbox.updateItem(item, { failure: 'announcements_only' });
      return takeNextItem(conversationId);
    }
    if (item && isOrphanedReply(item)) {
      outbox.updateItem(item, { failure: 'case_not_sent' });
      return takeNextItem(conversationId);
    }
    return item && !isAwaitingUpload(item) ? item : undefined;
  }

  const drainOutbox = createKeyedRetryingTask(
    services,
    async conversationId => {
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
    },
  );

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
