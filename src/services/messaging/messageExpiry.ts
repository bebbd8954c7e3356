import {
  DAY_MS,
  EXPIRY_DAY_OPTIONS,
  type ExpiryDays,
  MINUTE_MS,
} from '@wardline/protocol';
import { type CaseRef, getOwningCaseId } from '../cases/caseStore';
import type { LocalStores } from '../localStores';
import { assertDefined } from '../runtime/errors';
import type { SessionContext } from '../sessionContext';
import { createTombstone } from '../timeline/applyMessageAction';
import { getLatestRevision } from '../timeline/messageContent';
import { getTimelineId } from '../timeline/timelineStore';
import type { MessageEntry, MessageRef } from '../timeline/types';

const EXPIRY_CHECK_INTERVAL_MS = MINUTE_MS;
const EXPIRY_PERIODS = EXPIRY_DAY_OPTIONS.filter(expiryDays => expiryDays > 0);

interface ExpiryItem extends MessageRef {
  /** On the scale of `ServerClock.getLowerBoundMs`. */
  readonly startedAt: number;
  /** A correction starts the period again when it is read. */
  readonly revision: number;
  /** So does each resolution of the message's case. */
  readonly closureCount: number;
}

/** Items from `confirmedEnd` on were added since the last contact with the server. */
interface QueueBounds {
  readonly start: number;
  readonly confirmedEnd: number;
  readonly end: number;
}

/**
 * Deletes messages whose period has passed since they were read here. Each period has one first-in, first-out queue.
 *
 * Only proven time counts: the server's clock, and the time for which the app has run since. When the server
 * reveals that more time has passed, the unconfirmed items move by that amount, because they may have been read at
 * the end of it. So no setting of the device clock deletes early.
 */
export function startMessageExpiry(
  { store, scheduler, serverClock }: SessionContext,
  { timelines, cases }: LocalStores,
): void {
  const queueBounds = store.openTable<QueueBounds>('expiryQueue', {
    start: 0,
    confirmedEnd: 0,
    end: 0,
  });
  const items = store.openTable<ExpiryItem>('expiryItem');
  const closureCounts = store.openTable('caseClosureCount', 0);

  const getItem = (expiryDays: ExpiryDays, index: number) =>
    assertDefined(
      items.get(`${expiryDays}/${index}`),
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

  function startPeriod(message: MessageEntry): void {
    const closureCount = getClosureCount(message);
    if (!message.expiryDays || message.isUnread || closureCount === null) {
      return;
    }
    const { conversationId, messageId, expiryDays } = message;
    const bounds = queueBounds.get(`${expiryDays}`);
    items.set(`${expiryDays}/${bounds.end}`, {
      conversationId,
      messageId,
      startedAt: serverClock.getLowerBoundMs(),
      revision: getLatestRevision(message),
      closureCount,
    });
    queueBounds.set(`${expiryDays}`, { ...bounds, end: bounds.end + 1 });
  }

  /** Returns false when the queue has no item that is due. */
  function expireOldestItem(expiryDays: ExpiryDays): boolean {
    const bounds = queueBounds.get(`${expiryDays}`);
    const item = bounds.start < bounds.end && getItem(expiryDays, bounds.start);
    if (
      !item ||
      serverClock.getLowerBoundMs() < item.startedAt + expiryDays * DAY_MS
    ) {
      return false;
    }
    items.remove(`${expiryDays}/${bounds.start}`);
    queueBounds.set(`${expiryDays}`, { ...bounds, start: bounds.start + 1 });
    const message = timelines.findMessage(item.conversationId, item.messageId);
    if (
      message?.expiryDays &&
      getLatestRevision(message) === item.revision &&
      getClosureCount(message) === item.closureCount
    ) {
      timelines.replaceMessage(createTombstone(message, 'expired'));
    }
    return true;
  }

  async function expireDueMessages(): Promise<void> {
    const expireWithinTimeSlice = () => {
      const hasTimeLeft = scheduler.startTimeSlice();
      while (EXPIRY_PERIODS.some(expireOldestItem)) {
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
    if (!previous || previous.isUnread || previous.edit !== message.edit) {
      startPeriod(message);
    }
  });

  cases.onCaseClosed(caseRef => {
    const timelineId = getTimelineId(caseRef);
    closureCounts.set(timelineId, closureCounts.get(timelineId) + 1);
    listCaseEntries(caseRef)
      .filter(entry => entry?.type === 'message')
      .forEach(startPeriod);
  });

  serverClock.onCorrection(({ correctionMs }) => {
    for (const expiryDays of EXPIRY_PERIODS) {
      const bounds = queueBounds.get(`${expiryDays}`);
      for (
        let index = Math.max(bounds.start, bounds.confirmedEnd);
        index < bounds.end;
        index++
      ) {
        const item = getItem(expiryDays, index);
        items.set(`${expiryDays}/${index}`, {
          ...item,
          startedAt: item.startedAt + correctionMs,
        });
      }
      queueBounds.setIfChanged(`${expiryDays}`, {
        ...bounds,
        confirmedEnd: bounds.end,
      });
    }
    store.runAfterCommit(() => scheduler.startTimer(expireDueMessages, 0));
  });

  scheduler.startTimer(runPeriodicCheck, 0);
}
