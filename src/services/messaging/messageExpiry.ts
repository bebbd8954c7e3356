import { DAY_MS, EXPIRY_DAY_OPTIONS, MINUTE_MS } from '@wardline/protocol';
import { type CaseRef, getOwningCaseId } from '../cases/caseStore';
import type { LocalStores } from '../localStores';
import { assertDefined } from '../runtime/errors';
import type { SessionContext } from '../sessionContext';
import {
  canApplyAction,
  createTombstone,
} from '../timeline/applyMessageAction';
import { getLatestRevision } from '../timeline/messageContent';
import { getTimelineId } from '../timeline/timelineStore';
import type { MessageEntry, MessageRef } from '../timeline/types';
import { createExpiryWaitList } from './expiryWaitList';
import { hasFailedPermanently } from './outbox';
import { getSendRestriction } from './sendRestriction';

const EXPIRY_CHECK_INTERVAL_MS = MINUTE_MS;
/** As long as the server keeps a message that is never delivered. */
const MAX_UNREAD_DAYS = 90;
const QUEUE_IDS = [
  ...EXPIRY_DAY_OPTIONS.filter(expiryDays => expiryDays > 0),
  'unread',
] as const;

/** A deletion period in days, or the time for which an unread message waits before its period starts. */
type QueueId = (typeof QUEUE_IDS)[number];

interface ExpiryItem extends MessageRef {
  /** On the scale of `serverClock.getLowerBoundMs`. */
  readonly startedAt: number;
  /** A correction starts the period again when it is read. */
  readonly revision: number;
  /** So does each resolution of the message's case. */
  readonly closureCount: number | null;
  /** So does displaying a message whose period started without it. */
  readonly isUnread: boolean;
}

/** Items from `confirmedEnd` on were added since the last contact with the server. */
interface QueueBounds {
  readonly start: number;
  readonly confirmedEnd: number;
  readonly end: number;
}

/**
 * Deletes messages whose period has passed since they were read here. Each period has one first-in, first-out queue.
 * The period of a message that is never displayed starts when no badge counts it, or after `MAX_UNREAD_DAYS`.
 * It stays unread, so its sender gets no read receipt.
 *
 * Only proven time counts: the server's clock, and the time for which the app has run since. When the server
 * reveals that more time has passed, the unconfirmed items move by that amount, because they may have been read at
 * the end of it. So no setting of the device clock deletes early.
 */
export function startMessageExpiry(
  context: SessionContext,
  stores: LocalStores,
): void {
  const { store, scheduler, serverClock, platform } = context;
  const { timelines, cases, outbox } = stores;
  const waitList = createExpiryWaitList(context, stores);
  const queueBounds = store.openTable<QueueBounds>('expiryQueue', {
    start: 0,
    confirmedEnd: 0,
    end: 0,
  });
  const items = store.openTable<ExpiryItem>('expiryItem');
  const closureCounts = store.openTable('caseClosureCount', 0);

  const getItem = (queueId: QueueId, index: number) =>
    assertDefined(
      items.get(`${queueId}/${index}`),
      `expiry item index=${index}`,
    );

  /** How often the case of `message` has been closed. Null while it is open, and 0 outside a case. */
  function getClosureCount(message: MessageEntry): number | null {
    const caseId = getOwningCaseId(message);
    if (!caseId) {
      return 0;
    }
    const caseRef = { conversationId: message.conversationId, caseId };
    return cases.isCaseOpen(caseRef)
      ? null
      : closureCounts.get(getTimelineId(caseRef));
  }

  function listCaseEntries(caseRef: CaseRef) {
    return [
      ...(cases.getCase(caseRef)?.cardMessageIds ?? []).map(messageId =>
        timelines.findMessage(caseRef.conversationId, messageId),
      ),
      ...Array.from({ length: timelines.getLength(caseRef) }, (_value, index) =>
        timelines.getEntryUncached(caseRef, index),
      ),
    ];
  }

  function enqueueItem(queueId: QueueId, message: MessageEntry): void {
    const { conversationId, messageId, isUnread } = message;
    const bounds = queueBounds.get(`${queueId}`);
    items.set(`${queueId}/${bounds.end}`, {
      conversationId,
      messageId,
      startedAt: serverClock.getLowerBoundMs(),
      revision: getLatestRevision(message),
      closureCount: getClosureCount(message),
      isUnread,
    });
    queueBounds.set(`${queueId}`, { ...bounds, end: bounds.end + 1 });
  }

  function startPeriod(message: MessageEntry): void {
    waitList.setWaiting(message, false);
    if (message.expiryDays && getClosureCount(message) !== null) {
      enqueueItem(message.expiryDays, message);
    }
  }

  /** Returns false when there is no such message. */
  function startPeriodOfDismissedMessage(): boolean {
    const message = waitList.findDismissedMessage();
    if (message) {
      startPeriod(message);
    }
    return !!message;
  }

  const isAwaitingAcknowledgement = (message: MessageEntry) =>
    canApplyAction(message, 'acknowledge', {
      senderId: context.userId,
      isGroupAdmin: false,
    }) &&
    !stores.contacts.isBlocked(message.senderId) &&
    !getSendRestriction(context, stores, message.conversationId);

  /** An urgent message stays until it is acknowledged. So does the bubble of an unsent correction, which shows a failure. */
  function expireMessage(message: MessageEntry): void {
    const hasQueuedCorrection = outbox
      .listItemsOfMessage(message)
      .some(
        item => item.payload.kind === 'edit' && !hasFailedPermanently(item),
      );
    if (hasQueuedCorrection || isAwaitingAcknowledgement(message)) {
      startPeriod(message);
    } else {
      timelines.replaceMessage(createTombstone(message, 'expired'));
    }
  }

  /** Returns false when the queue has no item that is due. */
  function processOldestItem(queueId: QueueId): boolean {
    const dayCount = queueId === 'unread' ? MAX_UNREAD_DAYS : queueId;
    const bounds = queueBounds.get(`${queueId}`);
    const item = bounds.start < bounds.end && getItem(queueId, bounds.start);
    if (
      !item ||
      serverClock.getLowerBoundMs() < item.startedAt + dayCount * DAY_MS
    ) {
      return false;
    }
    items.remove(`${queueId}/${bounds.start}`);
    queueBounds.set(`${queueId}`, { ...bounds, start: bounds.start + 1 });
    const message = timelines.findMessage(item.conversationId, item.messageId);
    if (
      message?.expiryDays &&
      getLatestRevision(message) === item.revision &&
      message.isUnread === item.isUnread
    ) {
      if (queueId === 'unread') {
        startPeriod(message);
      } else if (getClosureCount(message) === item.closureCount) {
        expireMessage(message);
      }
    }
    return true;
  }

  async function expireDueMessages(): Promise<void> {
    const expireWithinTimeSlice = () => {
      const hasTimeLeft = scheduler.startTimeSlice();
      while (
        QUEUE_IDS.some(processOldestItem) ||
        startPeriodOfDismissedMessage()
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

  timelines.onMessageChange(({ previous, message }) => {
    const hasSamePeriod =
      previous?.isUnread === message.isUnread && previous.edit === message.edit;
    if (hasSamePeriod || !(previous ?? message).expiryDays) {
      return;
    }
    if (message.isUnread) {
      waitList.setWaiting(message, true);
      enqueueItem('unread', message);
    } else {
      startPeriod(message);
    }
  });

  cases.onCaseClosed(caseRef => {
    const timelineId = getTimelineId(caseRef);
    closureCounts.set(timelineId, closureCounts.get(timelineId) + 1);
    listCaseEntries(caseRef)
      .filter(entry => entry?.type === 'message')
      .filter(message => message.expiryDays && !waitList.isWaiting(message))
      .forEach(startPeriod);
  });

  serverClock.onCorrection(({ correctionMs }) => {
    for (const queueId of QUEUE_IDS) {
      const bounds = queueBounds.get(`${queueId}`);
      for (
        let index = Math.max(bounds.start, bounds.confirmedEnd);
        index < bounds.end;
        index++
      ) {
        const item = getItem(queueId, index);
        items.set(`${queueId}/${index}`, {
          ...item,
          startedAt: item.startedAt + correctionMs,
        });
      }
      queueBounds.setIfChanged(`${queueId}`, {
        ...bounds,
        confirmedEnd: bounds.end,
      });
    }
    store.runAfterCommit(() => scheduler.startTimer(expireDueMessages, 0));
  });

  // Timers stop in the background, so the check also runs on leaving the app and on returning.
  scheduler.addCleanup(
    platform.appLifecycle.addListener(() =>
      scheduler.runInBackground(expireDueMessages),
    ),
  );
  scheduler.startTimer(runPeriodicCheck, 0);
}
