import { decodeBase64, decodeUtf8 } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { createEncryptedStores } from '../../infrastructure/storage/encryptedStores';
import {
  RECORD_STORE_IDS,
  TRANSFER_STORE_ID,
} from '../../infrastructure/storage/storeLayout';
import {
  type ArchiveEntry,
  type Manifest,
  sumByteCounts,
} from './archiveFormat';
import { assertCanOpen, getReleaseVersions } from './releaseVersions';
import { TransferError } from './transferError';
import type { TransferContext, TransferRun } from './transferRun';

const CURSOR_ADDRESS = { storeId: TRANSFER_STORE_ID, key: 'cursor' };
const KNOWN_STORE_IDS = new Set(RECORD_STORE_IDS);

interface Cursor {
  readonly partCount: number;
  readonly byteCount: number;
}

/** Stores an archive where a session reads it, with the records under this device's `dbKey`. */
export function createArchiveReader(
  { platform, catalogue }: TransferContext,
  run: TransferRun,
  dbKey: string,
) {
  const { fileStorage } = platform;
  const stores = createEncryptedStores(platform, decodeBase64(dbKey));
  const cursorJson = stores.readJson(CURSOR_ADDRESS);
  let cursor: Cursor = cursorJson
    ? (JSON.parse(cursorJson) as Cursor)
    : { partCount: 0, byteCount: 0 };

  /** A record of an unknown store, which no wipe would reach, is omitted. The manifest's totals then differ. */
  function storeEntry({ type, name, data }: ArchiveEntry) {
    run.assertRunning();
    if (type === 'file') {
      return fileStorage.writeFile(name, data);
    }
    const storeId = name.slice(0, name.indexOf('/'));
    if (KNOWN_STORE_IDS.has(storeId)) {
      stores.writeBytes({ storeId, key: name.slice(storeId.length + 1) }, data);
    }
    return undefined;
  }

  /** Flushes the stores and the files, because the source deletes its data after the commit. */
  async function completeStorage({ deletedFileNames }: Manifest) {
    for (const fileName of deletedFileNames) {
      await fileStorage.deleteFile(fileName);
    }
    let recordCount = 0;
    await run.scheduler.forEachInTimeSlices(RECORD_STORE_IDS, storeId => {
      run.assertRunning();
      const keyCount = stores.listKeys(storeId).length;
      if (keyCount > 0) {
        recordCount += keyCount;
        stores.getRawStore(storeId).compactFile();
      }
    });
    await fileStorage.flushFiles();
    const files = await fileStorage.listFiles();
    return {
      recordCount,
      fileCount: files.length,
      fileByteCount: sumByteCounts(files),
    };
  }

  /** Counts what is on the disk, so it also detects writes that a power failure has lost. */
  async function verifyManifest({ data }: ArchiveEntry): Promise<Manifest> {
    const manifest = JSON.parse(decodeUtf8(data)) as Manifest;
    assertCanOpen(
      getReleaseVersions(platform.deviceInfo, catalogue),
      manifest.versions,
    );
    const totals = await run.runWrite(() => completeStorage(manifest));
    if (!isEqual(totals, manifest.totals)) {
      throw new TransferError(
        'corrupted',
        `expected=${JSON.stringify(manifest.totals)} actual=${JSON.stringify(totals)}`,
      );
    }
    return manifest;
  }

  return {
    verifyManifest,
    /** The parts that have been stored. It never includes the manifest's. */
    getCursor: () => cursor,

    /** Takes the part at the cursor. */
    async storePart(
      entries: readonly ArchiveEntry[],
      encryptedByteCount: number,
    ): Promise<void> {
      const nextCursor = {
        partCount: cursor.partCount + 1,
        byteCount: cursor.byteCount + encryptedByteCount,
      };
      // The part's decryption has used this task's time.
      await run.scheduler.yieldToEventLoop();
      await run.runWrite(async () => {
        await run.scheduler.forEachInTimeSlices(entries, storeEntry);
        run.assertRunning();
        stores.writeJson({
          ...CURSOR_ADDRESS,
          json: JSON.stringify(nextCursor),
        });
      });
      cursor = nextCursor;
    },
  };
}
