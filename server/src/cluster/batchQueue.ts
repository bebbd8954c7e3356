import { setImmediate, setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/connection';

const RETRY_DELAY_MS = 250;

interface BatchQueueOptions<Item> {
  readonly name: string;
  readonly logger: Logger;
  /** Awaited before each batch, so that more items join those already queued. */
  waitForMoreItems?(queuedItems: readonly Item[]): Promise<unknown> | undefined;
  /** Repeated while it fails because the database is unavailable. Any other error drops the batch. */
  processBatch(items: readonly Item[]): Promise<void>;
}

/** Processes items in order, one batch at a time. Items that arrive during a batch form the next one. */
export class BatchQueue<Item> {
  private items: Item[] = [];
  private drainPromise: Promise<void> | null = null;
  private isClosed = false;

  constructor(private readonly options: BatchQueueOptions<Item>) {}

  enqueue(item: Item): void {
    if (!this.isClosed) {
      this.items.push(item);
      this.drainPromise ??= this.drainItems();
    }
  }

  /** For `processBatch`: returns `items` to the front of the queue. */
  requeue(items: readonly Item[]): void {
    this.items = items.concat(this.items);
  }

  /** Finishes the queued items and ignores later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.drainPromise;
  }

  private async drainItems(): Promise<void> {
    const { name, logger, waitForMoreItems, processBatch } = this.options;
    // Includes every socket that is readable in this turn of the event loop.
    await setImmediate();
    while (this.items.length > 0) {
      await waitForMoreItems?.(this.items);
      const batch = this.items;
      this.items = [];
      try {
        await processBatch(batch);
      } catch (error) {
        if (isDatabaseUnavailable(error) && !this.isClosed) {
          logger.warn({ err: error, queue: name }, 'batch will be repeated');
          this.requeue(batch);
          await setTimeout(RETRY_DELAY_MS);
        } else {
          logger.error({ err: error, queue: name }, 'batch dropped');
        }
      }
    }
    this.drainPromise = null;
  }
}
