import { decodeUtf8, encodeUtf8 } from '@wardline/protocol';
import { createEventChannel } from '../runtime/eventChannel';
import type { EncryptedStores } from './encryptedStores';
import type { RecordAddress, RecordWrite } from './recordAddress';
import { MAIN_STORE_ID } from './storeLayout';

const JOURNAL_ADDRESS = { storeId: MAIN_STORE_ID, key: 'journal' };
const LINE_FEED = 0x0a;
const DATA_LOSS_ADDRESS = { storeId: MAIN_STORE_ID, key: 'dataLossCount' };

/** The number of the last transaction that wrote to `storeId`, in that store and in the main store. */
function getTransactionNumberAddresses(storeId: string) {
  return {
    actual: { storeId, key: `transactionNumber/${storeId}` },
    expected: { storeId: MAIN_STORE_ID, key: `expectedNumber/${storeId}` },
  };
}

/** The journal and the record share one encoding. */
interface EncodedWrite extends RecordAddress {
  /** Empty for a removal. */
  readonly plaintext: Uint8Array;
}

/** One line with the addresses, and then one line of JSON for each, which is empty for a removal. */
function encodeJournal(writes: readonly RecordWrite[]): Uint8Array {
  const header = JSON.stringify(
    writes.map(({ storeId, key }) => [storeId, key]),
  );
  return encodeUtf8(
    [header, ...writes.map(({ json = '' }) => json)].join('\n'),
  );
}

/** By key. Each `plaintext` is a view of `journal`. */
function decodeJournal(journal: Uint8Array): Map<string, EncodedWrite> {
  let offset = 0;
  function readLine(): Uint8Array {
    const endOffset = journal.indexOf(LINE_FEED, offset);
    const line = journal.subarray(
      offset,
      endOffset < 0 ? undefined : endOffset,
    );
    offset += line.length + 1;
    return line;
  }
  const addresses = JSON.parse(decodeUtf8(readLine())) as [string, string][];
  return new Map(
    addresses.map(([storeId, key]) => [
      key,
      { storeId, key, plaintext: readLine() },
    ]),
  );
}

/**
 * Adds atomic batches to stores that have no transactions, with a redo journal.
 * A batch is committed once its journal record is written. If applying it then fails, reads are served
 * from the journal, which is applied again before the next batch, in this process or a later one.
 *
 * The operating system flushes each store separately, so a power failure can drop the last batches from only some.
 * Their transaction numbers then differ from the main store's, which the first use of such a store detects.
 */
export function openJournaledStores(stores: EncryptedStores) {
  let unappliedWrites = decodeJournal(
    stores.readBytes(JOURNAL_ADDRESS) ?? encodeJournal([]),
  );
  const transactionNumbers = new Map<string, number>();
  /** The stores whose mismatch has yet to be recorded. */
  const mismatchedStoreIds = new Set<string>();
  const dataLosses = createEventChannel();
  let dataLossCount = Number(readJson(DATA_LOSS_ADDRESS) ?? 0);

  function readJson(address: RecordAddress): string | undefined {
    if (address.storeId !== MAIN_STORE_ID) {
      loadTransactionNumber(address.storeId);
    }
    const write = unappliedWrites.get(address.key);
    return write
      ? decodeUtf8(write.plaintext) || undefined
      : stores.readJson(address);
  }

  function loadTransactionNumber(storeId: string): number {
    const loadedNumber = transactionNumbers.get(storeId);
    if (loadedNumber !== undefined) {
      return loadedNumber;
    }
    const { actual, expected } = getTransactionNumberAddresses(storeId);
    const expectedNumber = Number(readJson(expected) ?? 0);
    const lag = expectedNumber - Number(stores.readJson(actual) ?? 0);
    transactionNumbers.set(storeId, expectedNumber);
    if (lag !== 0 && !(lag === 1 && unappliedWrites.has(actual.key))) {
      mismatchedStoreIds.add(storeId);
      dataLossCount += 1;
      dataLosses.emitEvent();
    }
    return expectedNumber;
  }

  function applyJournal(): void {
    if (unappliedWrites.size === 0) {
      return;
    }
    for (const write of unappliedWrites.values()) {
      if (write.storeId !== MAIN_STORE_ID) {
        loadTransactionNumber(write.storeId);
      }
    }
    // The journal overwrites the transaction numbers, and with them the evidence of a mismatch.
    if (mismatchedStoreIds.size > 0) {
      unappliedWrites.delete(DATA_LOSS_ADDRESS.key);
      stores.writeJson({ ...DATA_LOSS_ADDRESS, json: `${dataLossCount}` });
    }
    for (const write of unappliedWrites.values()) {
      if (write.plaintext.length > 0) {
        stores.writeBytes(write, write.plaintext);
      } else {
        stores.writeJson({ ...write, json: undefined });
      }
    }
    stores.writeJson({ ...JOURNAL_ADDRESS, json: undefined });
    unappliedWrites = new Map();
  }

  /** Throws only when none of `recordWrites` has been committed. */
  function writeBatch(recordWrites: readonly RecordWrite[]): void {
    applyJournal();
    const nextNumbers = new Map(
      [...recordWrites.map(write => write.storeId), ...mismatchedStoreIds]
        .filter(storeId => storeId !== MAIN_STORE_ID)
        .map(storeId => [storeId, loadTransactionNumber(storeId) + 1]),
    );
    const writes = [...recordWrites];
    if (mismatchedStoreIds.size > 0) {
      writes.push({ ...DATA_LOSS_ADDRESS, json: `${dataLossCount}` });
    }
    nextNumbers.forEach((transactionNumber, storeId) => {
      const { actual, expected } = getTransactionNumberAddresses(storeId);
      const json = `${transactionNumber}`;
      writes.push({ ...actual, json }, { ...expected, json });
    });
    if (writes.length <= 1) {
      return writes.forEach(stores.writeJson);
    }

    const journal = encodeJournal(writes);
    const encodedWrites = decodeJournal(journal);
    stores.writeBytes(JOURNAL_ADDRESS, journal);
    unappliedWrites = encodedWrites;
    mismatchedStoreIds.clear();
    nextNumbers.forEach((transactionNumber, storeId) =>
      transactionNumbers.set(storeId, transactionNumber),
    );
    try {
      applyJournal();
    } catch {
      // The batch is committed. The next call repeats the failed write and reports its error.
    }
  }

  return {
    readJson,
    writeBatch,
    /** How often a store has been found to have lost transactions, or to have some that the main store has lost. */
    getDataLossCount: () => dataLossCount,
    /** Fires during the read or write that detects a loss, so a listener must defer its work. */
    onDataLoss: dataLosses.addListener,

    listKeys(storeId: string): readonly string[] {
      applyJournal();
      return stores.listKeys(storeId);
    },

    compactStore(storeId: string): void {
      applyJournal();
      stores.getRawStore(storeId).compactFile();
    },
  };
}

export type JournaledStores = ReturnType<typeof openJournaledStores>;
