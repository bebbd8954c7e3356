import { decodeBase64, encodeBase64 } from '@wardline/protocol';
import { createStore, promisifyRequest, values } from 'idb-keyval';
import {
  createMemoryDisk,
  type MemoryDisk,
  type StorageEntry,
  type StorageWrite,
} from '../../standIns/memoryDisk';

type JournalEntry = Omit<StorageWrite, 'value'> & { value: string | null };

export interface PersistentDisk extends MemoryDisk {
  /** Resolves when every earlier write is committed to IndexedDB. */
  flushWrites(): Promise<void>;
}

/**
 * A memory disk that is mirrored to IndexedDB. Because IndexedDB commits asynchronously, writes that are
 * uncommitted when the page unloads go to a journal in localStorage, which the next load replays.
 */
export async function openPersistentDisk(
  deviceName: string,
): Promise<PersistentDisk> {
  const storageName = `wardline-device:${deviceName}`;
  const runTransaction = createStore(storageName, 'entries');
  const disk = createMemoryDisk();
  const uncommittedWrites: StorageWrite[] = [];
  let lastFlush = Promise.resolve();
  let isFlushQueued = false;

  async function commitWrites() {
    isFlushQueued = false;
    const writes = [...uncommittedWrites];
    await runTransaction('readwrite', store => {
      for (const write of writes) {
        if (write.value) {
          store.put(write, [write.area, write.key]);
        } else {
          store.delete([write.area, write.key]);
        }
      }
      return promisifyRequest(store.transaction);
    });
    uncommittedWrites.splice(0, writes.length);
  }

  function flushWrites() {
    if (!isFlushQueued) {
      isFlushQueued = true;
      lastFlush = lastFlush.then(commitWrites, commitWrites);
    }
    return lastFlush;
  }

  for (const { area, key, value } of await values<StorageEntry>(
    runTransaction,
  )) {
    disk.writeValue(area, key, value);
  }
  disk.addWriteListener(write => {
    uncommittedWrites.push(write);
    void flushWrites();
  });

  const journal: JournalEntry[] = JSON.parse(
    localStorage.getItem(storageName) ?? '[]',
  );
  for (const { area, key, value } of journal) {
    disk.writeValue(area, key, value === null ? null : decodeBase64(value));
  }
  await flushWrites();
  localStorage.removeItem(storageName);

  window.addEventListener('pagehide', () => {
    // An uncommitted file may be lost, because its writeFile call has not resolved or it is in the cache.
    const entries: JournalEntry[] = uncommittedWrites
      .filter(write => !['files', 'cache'].includes(write.area) || !write.value)
      .map(write => ({
        ...write,
        value: write.value && encodeBase64(write.value),
      }));
    if (entries.length > 0) {
      localStorage.setItem(storageName, JSON.stringify(entries));
    }
  });

  return { ...disk, flushWrites };
}
