import { DAY_MS, EXPIRY_DAY_OPTIONS, MINUTE_MS } from '@wardline/protocol';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getLatestRevision } from '../model/messageContent';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getTimelineId } from '../model/refs';
import type { MessageEntry } from '../model/types';
import type { Delivery } from '../receipts/delivery';
import type { MessageStores } from '../stores/messageStores';
import type { Projection } from '../timeline/projections';
import { createExpiryHolds, MAX_WAITING_DAYS } from './expiryHolds';
import { createExpiryQueues, type ExpiryItem } from './expiryQueues';
import { createExpiryWaitList } from './expiryWaitList';
import { createThreadScans } from './threadScans';

const EXPIRY_CHECK_INTERVAL_MS = MINUTE_MS;
const UNREAD_QUEUE_ID = 'unread';
/** One queue for each value of `expiryDays`, and one for unread messages whose expiry countdown has not started. */
const TIMED_QUEUES = [
  ...EXPIRY_DAY_OPTIONS.filter(dayCount => dayCount > 0).map(dayCount => ({
    queueId: `${dayCount}`,
    dayCount,
  })),
  { queueId: UNREAD_QUEUE_ID, dayCount: MAX_WAITING_DAYS },
];

/** Holds the user's messages that are due and undelivered. Delivery follows the log, so only the oldest is checked. */
const getUndeliveredQueueId = (conversationId: string) =>
  `undelivered/${conversationId}`;

export const messageExpiryTables = {
  caseClosureCount: defineTable<number>({
    name: 'caseClosureCount',
    version: 1,
    scope: 'device',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: 0,
  }),
  expiryUndeliveredConversationIds: defineTable<readonly string[]>({
    name: 'expiryUndeliveredConversationIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

type MessageExpiryDependencies = Pick<
  MessageStores,
  | 'contacts'
  | 'conversations'
  | 'getSessionPhase'
  | 'outbox'
  | 'payloads'
  | 'pinnedKeys'
  | 'platform'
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
 * Deletes messages whose `expiryDays` have elapsed since they were read here.
 * The countdown of a message that is never displayed starts when no badge counts it, or after `MAX_WAITING_DAYS`.
 * It stays unread, so its sender gets no read receipt.
 *
 * Only proven time counts: the server's clock, and the time for which the app has run since.
 * So no setting of the device clock deletes early.
 */
export function startMessageExpiry(
  services: MessageExpiryDependencies,
  delivery: Delivery,
): Projection {
  const { store, scheduler, serverClock, socket, platform } = services;
  const { payloads, timelines, threads } = services;
  const waitList = createExpiryWaitList(services);
  const queues = createExpiryQueues(services);
  const holds = createExpiryHolds(services, delivery, waitList);
  const threadScans = createThreadScans(services, scheduleExpiry);
  const closureCounts = store.openTable(messageExpiryTables.caseClosureCount);
  const undeliveredConversationIds = store.openRecord(
    messageExpiryTables.expiryUndeliveredConversationIds,
  );

  /** How often the thread of `message` has been closed. Null while it is open, and 0 outside a thread. */
  function getClosureCount(message: MessageEntry): number | null {
    const caseId = payloads.getOwningThreadId(message);
    if (!caseId) {
      return 0;
    }
    const thread = { conversationId: message.conversationId, caseId };
    return threads.isThreadOpen(thread)
      ? null
      : closureCounts.get(getTimelineId(thread));
  }

  function enqueueMessage(queueId: string, message: MessageEntry): void {
    const { conversationId, messageId, isUnread } = message;
    queues.enqueueItem(queueId, {
      conversationId,
      messageId,
      revision: getLatestRevision(message),
      closureCount: getClosureCount(message),
      isUnread,
    });
  }

  function startExpiryCountdown(message: MessageEntry): void {
    waitList.setWaiting(message, false);
    if (message.expiryDays && getClosureCount(message) !== null) {
      enqueueMessage(`${message.expiryDays}`, message);
    }
  }

  function scheduleExpiry(message: MessageEntry): void {
    if (message.isUnread) {
      waitList.setWaiting(message, true);
      enqueueMessage(UNREAD_QUEUE_ID, message);
    } else {
      startExpiryCountdown(message);
    }
  }

  /** Returns false when there is no such message. */
  function startCountdownOfDismissedMessage(): boolean {
    const message = waitList.findDismissedMessage();
    if (message) {
      startExpiryCountdown(message);
    }
    return !!message;
  }

  /** Undefined when `item` is obsolete. A closure does not extend the wait of an unread message. */
  function findCurrentMessage(
    queueId: string,
    item: ExpiryItem,
  ): MessageEntry | undefined {
    const message = timelines.findMessage(item.conversationId, item.messageId);
    return message?.expiryDays &&
      getLatestRevision(message) === item.revision &&
      message.isUnread === item.isUnread &&
      (queueId === UNREAD_QUEUE_ID ||
        getClosureCount(message) === item.closureCount)
      ? message
      : undefined;
  }

  /** Receipts that were sent while this device was offline arrive only on request. */
  function fetchReceipts(conversationId: string): void {
    scheduler.runInBackground(async () => {
      await delivery.refreshReceipts(conversationId);
      await expireDueMessages();
    });
  }

  function expireMessage(message: MessageEntry): void {
    const { conversationId } = message;
    if (holds.needsExpiryExtension(message)) {
      startExpiryCountdown(message);
    } else if (holds.getDeliveryOutcome(message) !== 'pending') {
      timelines.replaceMessage(payloads.createTombstone(message, 'expired'));
    } else {
      enqueueMessage(getUndeliveredQueueId(conversationId), message);
      if (!undeliveredConversationIds.get().includes(conversationId)) {
        undeliveredConversationIds.set([
          ...undeliveredConversationIds.get(),
          conversationId,
        ]);
        store.runAfterCommit(() => fetchReceipts(conversationId));
      }
    }
  }

  /** Returns false when the queue has no item that is due. */
  function processTimedQueue({
    queueId,
    dayCount,
  }: (typeof TIMED_QUEUES)[number]): boolean {
    const item = queues.getOldestItem(
      queueId,
      serverClock.getLowerBoundMs() - dayCount * DAY_MS,
    );
    if (!item) {
      return false;
    }
    queues.removeOldestItem(queueId);
    const message = findCurrentMessage(queueId, item);
    if (message && queueId === UNREAD_QUEUE_ID) {
      startExpiryCountdown(message);
    } else if (message && !waitList.isWaiting(message)) {
      expireMessage(message);
    }
    return true;
  }

  /**
   * Returns false while the oldest message can still be delivered. A failure stays on screen for another `expiryDays`.
   */
  function processUndeliveredQueue(conversationId: string): boolean {
    const queueId = getUndeliveredQueueId(conversationId);
    const item = queues.getOldestItem(queueId);
    if (!item) {
      undeliveredConversationIds.set(
        setListMembership(
          undeliveredConversationIds.get(),
          conversationId,
          false,
        ),
      );
      return false;
    }
    const message = findCurrentMessage(queueId, item);
    if (message) {
      const outcome = holds.getDeliveryOutcome(message);
      if (outcome === 'pending') {
        return false;
      }
      (outcome === 'failed' ? startExpiryCountdown : expireMessage)(message);
    }
    queues.removeOldestItem(queueId);
    return true;
  }

  async function expireDueMessages(): Promise<void> {
    const expireWithinTimeSlice = () => {
      // A step's cost is mostly its commit, which a time slice inside the transaction would not count.
      if (threadScans.continueScan()) {
        return false;
      }
      const hasTimeLeft = scheduler.startTimeSlice();
      while (
        TIMED_QUEUES.some(processTimedQueue) ||
        undeliveredConversationIds.get().some(processUndeliveredQueue) ||
        startCountdownOfDismissedMessage()
      ) {
        if (!hasTimeLeft()) {
          return false;
        }
      }
      return true;
    };
    while (!store.runTransaction(expireWithinTimeSlice)) {
      await scheduler.yieldToEventLoop();
    }
  }

  async function runPeriodicCheck(): Promise<void> {
    scheduler.startTimer(runPeriodicCheck, EXPIRY_CHECK_INTERVAL_MS);
    await expireDueMessages();
    serverClock.persistLowerBound();
  }

  threads.onThreadClosed(thread => {
    const timelineId = getTimelineId(thread);
    closureCounts.set(timelineId, closureCounts.get(timelineId) + 1);
    if (!threadScans.startScan(thread)) {
      store.runAfterCommit(() => scheduler.startTimer(expireDueMessages, 0));
    }
  });

  serverClock.onCorrection(({ correctionMs }) => {
    TIMED_QUEUES.forEach(({ queueId }) =>
      queues.confirmItems(queueId, correctionMs),
    );
    store.runAfterCommit(() => scheduler.startTimer(expireDueMessages, 0));
  });

  socket.onFrame(['ready'], () =>
    undeliveredConversationIds.get().forEach(fetchReceipts),
  );

  // Timers stop in the background, so the check also runs on leaving the app and on returning.
  scheduler.addCleanup(
    platform.appLifecycle.addListener(() =>
      scheduler.runInBackground(expireDueMessages),
    ),
  );
  scheduler.runAtStart(() => scheduler.startTimer(runPeriodicCheck, 0));

  return {
    applyMessageChange({ previous, message, isNewContent }) {
      const hasSameExpiry =
        !isNewContent &&
        previous?.isUnread === message.isUnread &&
        previous.edit === message.edit &&
        (!!previous.expiryDays || !message.expiryDays);
      if (!hasSameExpiry && (message.expiryDays || previous?.expiryDays)) {
        scheduleExpiry(message);
      }
    },
  };
}
