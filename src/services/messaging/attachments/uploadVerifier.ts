import type { LogServices } from '../log/logServices';
import { getMessageKey } from '../model/refs';
import type { OutboxItem } from '../outbox/outboxItem';

/** A restore can lose an upload and no event of its log, so an upload that may precede the connection is verified. */
export function createUploadVerifier({
  api,
  outbox,
  socket,
}: Pick<LogServices, 'api' | 'outbox' | 'socket'>) {
  let unverifiedKeys = new Set<string>();

  socket.onFrame(['ready'], () => {
    unverifiedKeys = new Set(outbox.listAllItems().map(getMessageKey));
  });

  /** False also after a failure, so that the uploader's retries apply and later items are not blocked. */
  const isStored = (objectKey: string) =>
    api.callRoute('getMediaStatus', { objectKey }).then(
      status => status.isStored,
      () => false,
    );

  return {
    needsVerification: (item: OutboxItem) =>
      !!item.uploads && unverifiedKeys.has(getMessageKey(item)),

    /** Clears `item.uploads` unless the server has every object. The next connection repeats an interrupted check. */
    async verifyUploads(item: OutboxItem): Promise<void> {
      const connectionKeys = unverifiedKeys;
      const results = await Promise.all(
        (item.uploads?.objectKeys ?? []).map(isStored),
      );
      if (results.includes(false) && socket.isConnected()) {
        outbox.updateItem(item, { uploads: undefined });
      }
      connectionKeys.delete(getMessageKey(item));
    },
  };
}
