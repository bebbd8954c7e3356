import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { MessageRef } from '../model/types';

/** An item is obsolete once a field other than `startedAt` differs from its message's. */
export interface ExpiryItem extends MessageRef {
  /** On the scale of `serverClock.getLowerBoundMs`. */
  readonly startedAt: number;
  /** A correction starts the period again when it is read. */
  readonly revision: number;
  /** So does each resolution of the message's case. */
  readonly closureCount: number | null;
  /** So does displaying a message whose period started without it. */
  readonly isUnread: boolean;
}

/** Items from `confirmedEnd` on were added by a process that had not received the server's time. */
interface QueueBounds {
  readonly start: number;
  readonly confirmedEnd: number;
  readonly end: number;
}

/** Persistent first-in, first-out queues with one record per item. */
export function createExpiryQueues({ store, serverClock }: SessionContext) {
  const queueBounds = store.openTable<QueueBounds>('expiryQueue', {
    start: 0,
    confirmedEnd: 0,
    end: 0,
  });
  const items = store.openTable<ExpiryItem>('expiryItem');

  const getItem = (queueId: string, index: number) =>
    assertDefined(
      items.get(`${queueId}/${index}`),
      `expiry item index=${index}`,
    );

  return {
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

    getOldestItem(queueId: string): ExpiryItem | undefined {
      const { start, end } = queueBounds.get(queueId);
      return start < end ? getItem(queueId, start) : undefined;
    },

    removeOldestItem(queueId: string): void {
      const bounds = queueBounds.get(queueId);
      items.remove(`${queueId}/${bounds.start}`);
      queueBounds.set(queueId, { ...bounds, start: bounds.start + 1 });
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
        items.set(`${queueId}/${index}`, {
          ...item,
          startedAt: item.startedAt + correctionMs,
        });
      }
      queueBounds.setIfChanged(queueId, {
        ...bounds,
        confirmedEnd: bounds.end,
      });
    },
  };
}
