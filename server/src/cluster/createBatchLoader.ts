import type { Logger } from 'pino';
import { BatchQueue } from './batchQueue';

const MAX_BATCH_KEY_COUNT = 200;

/**
 * Joins concurrent reads into one call of `loadValues`, which returns a value for each key, in order.
 * A value is always read after it was requested, so it reflects every earlier commit.
 */
export function createBatchLoader<Key, Value>(
  name: string,
  logger: Logger,
  loadValues: (keys: readonly Key[]) => Promise<readonly Value[]>,
): (key: Key) => Promise<Value> {
  type Request = PromiseWithResolvers<Value> & { readonly key: Key };
  const queue: BatchQueue<Request> = new BatchQueue({
    name,
    logger,
    async processBatch(requests) {
      const batch = requests.slice(0, MAX_BATCH_KEY_COUNT);
      try {
        const values = await loadValues(batch.map(request => request.key));
        values.forEach((value, index) => batch[index]?.resolve(value));
        queue.requeue(requests.slice(MAX_BATCH_KEY_COUNT));
      } catch (error) {
        requests.forEach(request => request.reject(error));
      }
    },
  });
  return key => {
    const request = { key, ...Promise.withResolvers<Value>() };
    queue.enqueue(request);
    return request.promise;
  };
}
