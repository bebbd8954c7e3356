import { decodeBase64, encodeFields } from '@wardline/protocol';
import { decryptBytes, encryptBytes } from '../../infrastructure/e2ee/aead';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { MessageStores } from '../stores/messageStores';
import {
  type AttachmentRef,
  findAttachment,
  getAttachmentKey,
  parseAttachmentKey,
} from './attachmentRef';

const FILE_VARIANTS = ['full', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

function getFileName(ref: AttachmentRef, variant: FileVariant): string {
  return `${getAttachmentKey(ref)}.${variant}`;
}

function getAssociatedData(
  ref: AttachmentRef,
  variant: FileVariant,
): Uint8Array {
  const { conversationId, messageId, attachmentIndex } = ref;
  return encodeFields(
    'media',
    conversationId,
    messageId,
    attachmentIndex,
    variant,
  );
}

export const attachmentFilesTables = {
  photoCleanupKeys: defineTable<readonly string[]>({
    name: 'photoCleanupKeys',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
};

type AttachmentFilesDependencies = Pick<
  MessageStores,
  | 'crypto'
  | 'outbox'
  | 'payloads'
  | 'platform'
  | 'scheduler'
  | 'socket'
  | 'store'
  | 'timelines'
>;

/**
 * Owns the vault's files. Both variants are encrypted with the attachment's content key, and the full one is what the
 * server stores. Invariant: a file belongs to a message or an outbox item, or its attachment is in `cleanupKeys`.
 */
export function createAttachmentFiles(services: AttachmentFilesDependencies) {
  const { store, crypto, scheduler } = services;
  const { fileStorage } = services.platform;
  const cleanupKeys = store.openRecord(attachmentFilesTables.photoCleanupKeys);
  const reservedKeys = new Set<string>();
  const deletions = createEventChannel<AttachmentRef>();
  let isClosed = false;

  const isReferenced = (attachmentKey: string) =>
    findAttachment(services, parseAttachmentKey(attachmentKey)) !== null;

  function addCleanupKeys(attachmentKeys: readonly string[]): void {
    cleanupKeys.set([...new Set([...cleanupKeys.get(), ...attachmentKeys])]);
  }

  // Classifies every key before the first await: once the store has closed, no attachment appears to be referenced.
  const deleteOrphanedFiles = createRetryingTask(services, async () => {
    cleanupKeys.set(
      cleanupKeys
        .get()
        .filter(key => reservedKeys.has(key) || !isReferenced(key)),
    );
    const orphanedKeys = new Set(
      cleanupKeys.get().filter(key => !reservedKeys.has(key)),
    );
    for (const key of orphanedKeys) {
      for (const variant of FILE_VARIANTS) {
        await fileStorage.deleteFile(
          getFileName(parseAttachmentKey(key), variant),
        );
      }
    }
    cleanupKeys.set(cleanupKeys.get().filter(key => !orphanedKeys.has(key)));
  });
  const startCleanup = () => scheduler.runInBackground(deleteOrphanedFiles);

  const readFile = (ref: AttachmentRef, variant: FileVariant) =>
    fileStorage.readFile(getFileName(ref, variant));

  function encryptFile(
    ref: AttachmentRef,
    variant: FileVariant,
    contentKey: string,
    plaintext: Uint8Array,
  ): Uint8Array {
    return encryptBytes(
      crypto,
      decodeBase64(contentKey),
      plaintext,
      getAssociatedData(ref, variant),
    );
  }

  /** Returns null when the attachment has been deleted or `encrypted` fails authentication. */
  function decryptFile(
    ref: AttachmentRef,
    variant: FileVariant,
    encrypted: Uint8Array,
  ): Uint8Array | null {
    const attachment = findAttachment(services, ref);
    return (
      attachment &&
      decryptBytes(
        crypto,
        decodeBase64(attachment.contentKey),
        encrypted,
        getAssociatedData(ref, variant),
      )
    );
  }

  scheduler.addCleanup(() => (isClosed = true));
  scheduler.runAtStart(deleteOrphanedFiles);

  return {
    /** Fires once the last reference to an attachment is removed, so that caches drop its plaintext. */
    onDeletion: deletions.addListener,
    readFile,
    decryptFile,
    encryptFile,

    /** Resolves to null when the file is missing or corrupted, or the attachment has been deleted. */
    async readPlaintext(ref: AttachmentRef, variant: FileVariant) {
      const encrypted = await readFile(ref, variant);
      return encrypted && decryptFile(ref, variant, encrypted);
    },

    /** Call only inside `runWriteTask`. `encrypted` is the full variant; `thumbnail` is plaintext. */
    async writeFiles(
      ref: AttachmentRef,
      {
        contentKey,
        encrypted,
        thumbnail,
      }: { contentKey: string; encrypted: Uint8Array; thumbnail: Uint8Array },
    ): Promise<void> {
      const contents = {
        full: encrypted,
        thumbnail: encryptFile(ref, 'thumbnail', contentKey, thumbnail),
      };
      for (const variant of FILE_VARIANTS) {
        if (isClosed) {
          throw new Error(
            `write rejected: session is closed, fileName=${getFileName(ref, variant)}`,
          );
        }
        await fileStorage.writeFile(
          getFileName(ref, variant),
          contents[variant],
        );
      }
    },

    /** Files of `refs` that no message refers to when `task` ends, or the process does, are deleted. */
    async runWriteTask<Result>(
      refs: readonly AttachmentRef[],
      task: () => Promise<Result>,
    ): Promise<Result> {
      const attachmentKeys = refs.map(getAttachmentKey);
      addCleanupKeys(attachmentKeys);
      attachmentKeys.forEach(key => reservedKeys.add(key));
      try {
        return await task();
      } finally {
        attachmentKeys.forEach(key => reservedKeys.delete(key));
        startCleanup();
      }
    },

    /** Call in the transaction that removes the last reference to `refs`. */
    scheduleDeletion(refs: readonly AttachmentRef[]): void {
      addCleanupKeys(refs.map(getAttachmentKey));
      store.runAfterCommit(() => {
        refs.forEach(deletions.emitEvent);
        startCleanup();
      });
    },
  };
}

export type AttachmentFiles = ReturnType<typeof createAttachmentFiles>;
