import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { CONTENT_BY_SEGMENT } from '../model/partitioning';
import type { MessageRef } from '../model/types';

/** An item is obsolete once a field other than `startedAt` differs from its message's. */
export interface ExpiryItem extends MessageRef {
  /** On the scale of `serverClock.getLowerBoundMs`. */
  readonly startedAt: number;
  /** A correction restarts the expiry countdown when it is read. */
  readonly revision: number;
  /** Each resolution of the message's case restarts the expiry countdown. */
  readonly closureCount: number | null;
  /** Displaying a message restarts an expiry countdown that started while it was unread. */
  readonly isUnread: boolean;
}

/** Items from `confirmedEnd` on were added by a process that had not received the server's time. */
interface QueueBounds {
  readonly start: number;
  readonly confirmedEnd: number;
  readonly end: number;
  /** At most the `startedAt` of the oldest item, so that a check reads no item until one may be due. */
  readonly minStartedAt?: number;
}

export const expiryQueuesTables = {
  expiryQueue: defineTable<QueueBounds>({
    name: 'expiryQueue',
    version: 1,
    scope: 'device',
    defaultValue: {
      start: 0,
      confirmedEnd: 0,
      end: 0,
    },
  }),
  expiryItem: defineTable<ExpiryItem>({
    name: 'expiryItem',
    version: 1,
    scope: 'device',
    partitioning: CONTENT_BY_SEGMENT,
  }),
};

/** Persistent first-in, first-out queues with one record per item. */
export function createExpiryQueues({
  store,
  serverClock,
}: Pick<SessionContext, 'serverClock' | 'store'>) {
  const queueBounds = store.openTable(expiryQueuesTables.expiryQueue);
  const items = store.openTable(expiryQueuesTables.expiryItem);

  /** Undefined for an item that a power failure has dropped. */
  const getItem = (queueId: string, index: number) =>
    items.get(`${queueId}/${index}`);

  function removeOldestItem(queueId: string): void {
    const bounds = queueBounds.get(queueId);
    items.remove(`${queueId}/${bounds.start}`);
    queueBounds.set(queueId, {
      ...bounds,
      start: bounds.start + 1,
      minStartedAt: undefined,
    });
  }

  return {
    removeOldestItem,

    enqueueItem(queueId: string, item: Omit<ExpiryItem, 'startedAt'>): void {
      const bounds = queueBounds.get(queueId);
      const end = bounds.end + 1;
      items.set(`${queueId}/${bounds.end}`, {
        ...item,
        startedAt: serverClock.getLowerBoundMs(),
      });
      queueBounds.set(queueId, {
        ...bounds,
        end,
        ...(serverClock.hasServerTime() && { confirmedEnd: end }),
      });
    },

    /** Undefined when the queue is empty, or its oldest item started after `maxStartedAt`. */
    getOldestItem(
      queueId: string,
      maxStartedAt = Infinity,
    ): ExpiryItem | undefined {
      for (;;) {
        const bounds = queueBounds.get(queueId);
        if (
          bounds.start === bounds.end ||
          (bounds.minStartedAt ?? -Infinity) > maxStartedAt
        ) {
          return undefined;
        }
        const item = getItem(queueId, bounds.start);
        if (!item) {
          removeOldestItem(queueId);
        } else if (item.startedAt > maxStartedAt) {
          queueBounds.set(queueId, { ...bounds, minStartedAt: item.startedAt });
        } else {
          return item;
        }
      }
    },

    /** Moves the unconfirmed items by `correctionMs`, because they may have been added at the end of that time. */
    confirmItems(queueId: string, correctionMs: number): void {
      const bounds = queueBounds.get(queueId);
      for (
        let index = Math.max(bounds.start, bounds.confirmedEnd);
        index < bounds.end;
        index++
      ) {
        const item = getItem(queueId, index);
        if (item) {
          items.set(`${queueId}/${index}`, {
            ...item,
            startedAt: item.startedAt + correctionMs,
          });
        }
      }
      queueBounds.setIfChanged(queueId, {
        ...bounds,
        ...(bounds.confirmedEnd <= bounds.start &&
          bounds.start < bounds.end && { minStartedAt: undefined }),
        confirmedEnd: bounds.end,
      });
    },
  };
}
