import type { EncryptedStore } from './encryptedStores';

const JOURNAL_KEY = 'journal';

/** A write without `value` is a removal. */
type Journal = readonly { readonly key: string; readonly value?: unknown }[];

/**
 * Adds atomic batches to a store that has no transactions, with a redo journal.
 * A batch is committed once its journal record is written. If applying it then fails, reads are served
 * from the journal, which is applied again before the next batch, in this process or a later one.
 */
export function openJournaledStore(encryptedStore: EncryptedStore) {
  const storedJournal = (encryptedStore.readValue(JOURNAL_KEY) ??
    []) as Journal;
  let unappliedWrites: ReadonlyMap<string, unknown> = new Map(
    storedJournal.map(({ key, value }) => [key, value]),
  );

  function applyJournal(): void {
    if (unappliedWrites.size > 0) {
      unappliedWrites.forEach((value, key) =>
        encryptedStore.writeValue(key, value),
      );
      encryptedStore.writeValue(JOURNAL_KEY, undefined);
      unappliedWrites = new Map();
    }
  }

  return {
    readValue(key: string): unknown {
      return unappliedWrites.has(key)
        ? unappliedWrites.get(key)
        : encryptedStore.readValue(key);
    },

    /** Throws only when none of `writes` has been committed. */
    writeBatch(writes: ReadonlyMap<string, unknown>): void {
      applyJournal();
      if (writes.size === 1) {
        writes.forEach((value, key) => encryptedStore.writeValue(key, value));
        return;
      }
      const journal: Journal = Array.from(writes, ([key, value]) => ({
        key,
        value,
      }));
      encryptedStore.writeValue(JOURNAL_KEY, journal);
      unappliedWrites = writes;
      try {
        applyJournal();
      } catch {
        // The batch is committed. The next call repeats the failed write and reports its error.
      }
    },

    compactFile(): void {
      applyJournal();
      encryptedStore.compactFile();
    },
  };
}
