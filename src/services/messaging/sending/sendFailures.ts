import {
  hasErrorCode,
  isContentPayload,
  MINUTE_MS,
  REQUEST_TIMEOUT_MS,
  SECOND_MS,
} from '@wardline/protocol';
import { NetworkError } from '../../infrastructure/runtime/errors';
import { getRetryDelayMs } from '../../infrastructure/runtime/scheduler';
import { settleItem } from '../inbox/actionOutcome';
import type { LogServices } from '../log/logServices';
import { isLocallyDeleted } from '../model/messageContent';
import {
  isShownOnBubble,
  MIN_RETRY_DURATION_MS,
  type OutboxItem,
} from '../outbox/outboxItem';

const MAX_SEND_ATTEMPT_COUNT = 3;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const ACTION_RETRY_DELAY_MS = MINUTE_MS;

type SendFailuresDependencies = Pick<
  LogServices,
  | 'conversations'
  | 'logSync'
  | 'outbox'
  | 'payloads'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/**
 * Decides whether an item that was not sent is retried, and when.
 * An attempt is a timeout or a server error for a `send`. Being offline, `stale_epoch` and `rate_limited` are not.
 * After three attempts that span `MIN_RETRY_DURATION_MS`, an item fails and stops blocking later ones.
 */
export function createSendFailures(services: SendFailuresDependencies) {
  const { conversations, logSync, outbox, scheduler, socket, timelines } =
    services;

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

  return { handleRejection, rejectItem, requeueFailedActions };
}
