import { decodeBase64, encodeBase64, encodeFields } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import {
  decryptBytes,
  encryptBytes,
  KEY_BYTES,
} from '../../infrastructure/e2ee/aead';
import { createId } from '../../infrastructure/runtime/createId';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

/** Only the draft's record holds `contentKey`, so removing the draft makes the file unreadable at once. */
export interface DraftFile {
  readonly fileName: string;
  readonly contentKey: string;
}

export const draftFilesTables = {
  draftFileNames: defineTable<readonly string[]>({
    name: 'draftFileNames',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
};

type DraftFilesDependencies = Pick<
  SessionContext,
  'crypto' | 'platform' | 'scheduler' | 'socket' | 'store'
>;

/** Encrypted attachments of drafts. Invariant: a file is in `storedNames` from before it is written until it is deleted. */
export function createDraftFiles(
  context: DraftFilesDependencies,
  listReferencedFiles: () => readonly DraftFile[],
) {
  const { store, crypto, scheduler } = context;
  const { fileStorage } = context.platform;
  const storedNames = store.openRecord(draftFilesTables.draftFileNames);
  const reservedNames = new Set<string>();

  function listOrphanedNames(): string[] {
    const referencedNames = listReferencedFiles().map(file => file.fileName);
    return storedNames
      .get()
      .filter(
        name => !reservedNames.has(name) && !referencedNames.includes(name),
      );
  }

  const deleteOrphanedFiles = createRetryingTask(context, async () => {
    for (const fileName of listOrphanedNames()) {
      await fileStorage.deleteFile(fileName);
      storedNames.set(setListMembership(storedNames.get(), fileName, false));
    }
  });

  function scheduleFileCleanup(): void {
    if (storedNames.get().length > 0) {
      // The task starts asynchronously, so after the current transaction.
      scheduler.runInBackground(deleteOrphanedFiles);
    }
  }

  scheduler.runAtStart(scheduleFileCleanup);

  return {
    scheduleFileCleanup,

    /** `onWrite` must store the files in a draft. Those that no draft refers to afterwards are deleted. */
    async writeDraftFiles(
      contents: readonly Uint8Array[],
      onWrite: (files: DraftFile[]) => void,
    ): Promise<void> {
      const files: DraftFile[] = [];
      try {
        for (const content of contents) {
          const fileName = `${createId(crypto)}.draft`;
          const key = crypto.getRandomBytes(KEY_BYTES);
          files.push({ fileName, contentKey: encodeBase64(key) });
          reservedNames.add(fileName);
          storedNames.set([...storedNames.get(), fileName]);
          await fileStorage.writeFile(
            fileName,
            encryptBytes(crypto, key, content, encodeFields('media', fileName)),
          );
        }
        onWrite(files);
      } finally {
        files.forEach(file => reservedNames.delete(file.fileName));
        scheduleFileCleanup();
      }
    },

    /** Resolves to null when the file is missing or corrupted. */
    async readDraftFile({ fileName, contentKey }: DraftFile) {
      const encrypted = await fileStorage.readFile(fileName);
      return (
        encrypted &&
        decryptBytes(
          crypto,
          decodeBase64(contentKey),
          encrypted,
          encodeFields('media', fileName),
        )
      );
    },
  };
}
