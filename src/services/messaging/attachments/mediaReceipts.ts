import { ignoreErrorCode } from '../../infrastructure/runtime/errors';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessageStores } from '../stores/messageStores';

export const mediaReceiptsTables = {
  mediaReceiptQueue: defineTable<readonly string[]>({
    name: 'mediaReceiptQueue',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
};

/**
 * The server keeps an object until every recipient has sent its receipt. Returns the function that queues receipts,
 * persistently, for the objects that this device has stored or will never download.
 */
export function startMediaReceipts(
  services: Pick<MessageStores, 'api' | 'scheduler' | 'socket' | 'store'>,
) {
  const { api, scheduler, socket, store } = services;
  const queuedKeys = store.openRecord(mediaReceiptsTables.mediaReceiptQueue);

  const sendReceipts = createRetryingTask(services, async () => {
    for (const objectKey of socket.isConnected() ? queuedKeys.get() : []) {
      await api
        .callRoute('confirmMediaDownload', { objectKey })
        .catch(ignoreErrorCode('not_member'));
      queuedKeys.set(setListMembership(queuedKeys.get(), objectKey, false));
    }
  });
  const startSending = () => scheduler.runInBackground(sendReceipts);

  socket.onFrame(['ready'], startSending);

  return (objectKeys: readonly string[]): void => {
    queuedKeys.set([...new Set([...queuedKeys.get(), ...objectKeys])]);
    store.runAfterCommit(startSending);
  };
}
