import { encodeUtf8 } from '@wardline/protocol';
import pLimit from 'p-limit';
import type { StoredFile } from '../../../platform';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { EncryptedStores } from '../../infrastructure/storage/encryptedStores';
import {
  iterateCopiedRecords,
  listKeyPages,
} from '../../infrastructure/storage/recordCopy';
import { TRANSFER_STORE_ID } from '../../infrastructure/storage/storeLayout';
import {
  type ArchiveEntry,
  createPartSplitter,
  type Manifest,
  sumByteCounts,
} from './archiveFormat';
import { getReleaseVersions } from './releaseVersions';
import type { TransferContext, TransferRun } from './transferRun';

const READ_CONCURRENCY = 4;

/** Takes the next part. It does not call `loadEntries` for a part that the server already has. */
export type PartWriter = (
  loadEntries: () => Promise<ArchiveEntry[]>,
) => Promise<void>;

const getFileVersion = ({ fileName, byteCount, modifiedAt }: StoredFile) =>
  `${fileName}/${byteCount}/${modifiedAt}`;

/**
 * Writes an archive: `writeEarlyParts` while the session is open, then `writeFinalParts` once it is closed.
 * Every run divides the data into the same parts, so it can continue at any index.
 */
export function createArchiveWriter(
  { platform, secrets, catalogue }: TransferContext,
  run: TransferRun,
  stores: EncryptedStores,
  transferId: string,
  writePart: PartWriter,
) {
  const { fileStorage } = platform;

  /** Lists the files at the first call for `stage`, and returns the same list ever after. */
  async function getFilePlan(stage: 'early' | 'final') {
    const key = `${transferId}/${stage}`;
    const address = { storeId: TRANSFER_STORE_ID, key };
    const json = stores.readJson(address);
    if (json) {
      return JSON.parse(json) as readonly StoredFile[];
    }
    const files = await fileStorage.listFiles();
    await run.runWrite(() => {
      stores.writeJson({ ...address, json: JSON.stringify(files) });
      stores.getRawStore(TRANSFER_STORE_ID).compactFile();
    });
    return files;
  }

  /** Omits a file that has been deleted since it was listed. */
  async function readFiles(files: readonly StoredFile[]) {
    const entries = await pLimit(READ_CONCURRENCY).map(
      files,
      async ({ fileName }): Promise<ArchiveEntry[]> => {
        const data = await fileStorage.readFile(fileName);
        return data ? [{ type: 'file', name: fileName, data }] : [];
      },
    );
    return entries.flat();
  }

  /** Writes at least one part. */
  async function writeFiles(files: readonly StoredFile[]): Promise<void> {
    const startsNewPart = createPartSplitter();
    const groups: StoredFile[][] = [[]];
    for (const file of files) {
      if (startsNewPart(file.byteCount)) {
        groups.push([]);
      }
      groups.at(-1)?.push(file);
    }
    for (const group of groups) {
      await writePart(() => readFiles(group));
    }
  }

  /** Resolves to the number of records. */
  async function writeRecords(): Promise<number> {
    const startsNewPart = createPartSplitter();
    const entries: ArchiveEntry[] = [];
    let recordCount = 0;
    function flushEntries(): Promise<void> {
      const partEntries = entries.splice(0);
      return writePart(async () => partEntries);
    }
    const keyPages = await run.scheduler.runInTimeSlices(listKeyPages(stores));
    run.assertRunning();
    let hasTimeLeft = run.scheduler.startTimeSlice();
    for (const record of iterateCopiedRecords(stores, catalogue, keyPages)) {
      const { storeId, key, plaintext: data } = record;
      if (startsNewPart(data.length)) {
        await flushEntries();
      }
      entries.push({ type: 'record', name: `${storeId}/${key}`, data });
      recordCount += 1;
      if (!hasTimeLeft()) {
        await run.scheduler.yieldToEventLoop();
        hasTimeLeft = run.scheduler.startTimeSlice();
      }
      run.assertRunning();
    }
    await flushEntries();
    return recordCount;
  }

  /** A deletion that the session had started can complete after the final listing, so the files are listed again. */
  async function createManifest(
    plannedFiles: readonly StoredFile[],
    recordCount: number,
  ): Promise<Manifest> {
    const missingNames = new Set(plannedFiles.map(file => file.fileName));
    const files = (await fileStorage.listFiles()).filter(file =>
      missingNames.delete(file.fileName),
    );
    const keys = await secrets.readSecret('keys');
    return {
      versions: getReleaseVersions(platform.deviceInfo, catalogue),
      identityPrivateKey: assertDefined(
        keys?.identityPrivateKey,
        'identityPrivateKey',
      ),
      prekeys: (await secrets.readSecret('prekeys')) ?? [],
      deletedFileNames: [...missingNames],
      totals: {
        recordCount,
        fileCount: files.length,
        fileByteCount: sumByteCounts(files),
      },
    };
  }

  return {
    writeEarlyParts: async () => writeFiles(await getFilePlan('early')),

    /** The manifest holds the identity seed, with which the target can commit. `onManifest` precedes it. */
    async writeFinalParts(onManifest: () => Promise<void>): Promise<void> {
      const earlyFiles = await getFilePlan('early');
      const earlyVersions = new Set(earlyFiles.map(getFileVersion));
      const finalFiles = (await getFilePlan('final')).filter(
        file => !earlyVersions.has(getFileVersion(file)),
      );
      await writeFiles(finalFiles);
      const manifest = await createManifest(
        [...earlyFiles, ...finalFiles],
        await writeRecords(),
      );
      await onManifest();
      const data = encodeUtf8(JSON.stringify(manifest));
      await writePart(async () => [{ type: 'manifest', name: '', data }]);
    },
  };
}
