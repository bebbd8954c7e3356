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
  type PartRef,
} from './attachmentRef';

const FILE_VARIANTS = ['full', 'thumbnail'] as const;
export type FileVariant = (typeof FILE_VARIANTS)[number];

/** Plaintext that is read one part at a time, so that memory does not depend on `byteCount`. */
export interface PartSource {
  readonly byteCount: number;
  readonly partByteCount: number;
  readPart(partIndex: number): Promise<Uint8Array>;
}

/** Starts with the attachment's key, so `parseAttachmentKey` accepts it. */
function getPartKey(ref: PartRef): string {
  const attachmentKey = getAttachmentKey(ref);
  return ref.part ? `${attachmentKey}_${ref.part.index}` : attachmentKey;
}

function getFileName(partKey: string, variant: FileVariant): string {
  return `${partKey}.${variant}`;
}

function getAssociatedData(ref: PartRef, variant: FileVariant): Uint8Array {
  const { conversationId, messageId, attachmentIndex, part } = ref;
  return encodeFields(
    'media',
    conversationId,
    messageId,
    attachmentIndex,
    ...(part ? ['part', part.index, part.count] : [variant]),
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
 * server stores. Invariant: a file belongs to a message or an outbox item, or its part is in `cleanupKeys`.
 */
export function createAttachmentFiles(services: AttachmentFilesDependencies) {
  const { store, crypto, scheduler } = services;
  const { fileStorage } = services.platform;
  const cleanupKeys = store.openRecord(attachmentFilesTables.photoCleanupKeys);
  const reservedKeys = new Set<string>();
  const deletions = createEventChannel<AttachmentRef>();

  const isReferenced = (partKey: string) =>
    findAttachment(services, parseAttachmentKey(partKey)) !== null;

  function addCleanupKeys(partKeys: readonly string[]): void {
    cleanupKeys.set([...new Set([...cleanupKeys.get(), ...partKeys])]);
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
        await fileStorage.deleteFile(getFileName(key, variant));
      }
    }
    cleanupKeys.set(cleanupKeys.get().filter(key => !orphanedKeys.has(key)));
  });
  const startCleanup = () => scheduler.runInBackground(deleteOrphanedFiles);

  const readFile = (ref: PartRef, variant: FileVariant) =>
    fileStorage.readFile(getFileName(getPartKey(ref), variant));

  function encryptFile(
    ref: PartRef,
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
    ref: PartRef,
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

  scheduler.runAtStart(deleteOrphanedFiles);

  return {
    /** Fires once the last reference to an attachment is removed, so that caches drop its plaintext. */
    onDeletion: deletions.addListener,
    readFile,
    decryptFile,
    encryptFile,

    /** Resolves to null when the file is missing or corrupted, or the attachment has been deleted. */
    async readPlaintext(ref: PartRef, variant: FileVariant) {
      const encrypted = await readFile(ref, variant);
      return encrypted && decryptFile(ref, variant, encrypted);
    },

    /** Call only inside `runWriteTask`. `encrypted` is the full variant; `thumbnail` is plaintext. */
    async writeFiles(
      ref: PartRef,
      {
        contentKey,
        encrypted,
        thumbnail,
      }: { contentKey: string; encrypted: Uint8Array; thumbnail?: Uint8Array },
    ): Promise<void> {
      const contents = {
        full: encrypted,
        thumbnail:
          thumbnail && encryptFile(ref, 'thumbnail', contentKey, thumbnail),
      };
      for (const variant of FILE_VARIANTS) {
        if (scheduler.isStopped()) {
          throw new Error(
            `write rejected: session is closed, fileName=${getFileName(getPartKey(ref), variant)}`,
          );
        }
        const content = contents[variant];
        if (content) {
          await fileStorage.writeFile(
            getFileName(getPartKey(ref), variant),
            content,
          );
        }
      }
    },

    /** Files of `refs` that no message refers to when `task` ends, or the process does, are deleted. */
    async runWriteTask<Result>(
      refs: readonly PartRef[],
      task: () => Promise<Result>,
    ): Promise<Result> {
      const partKeys = refs.map(getPartKey);
      addCleanupKeys(partKeys);
      partKeys.forEach(key => reservedKeys.add(key));
      try {
        return await task();
      } finally {
        partKeys.forEach(key => reservedKeys.delete(key));
        startCleanup();
      }
    },

    /** Call in the transaction that removes the last reference to `refs`. */
    scheduleDeletion(refs: readonly PartRef[]): void {
      addCleanupKeys(refs.map(getPartKey));
      store.runAfterCommit(() => {
        refs.forEach(deletions.emitEvent);
        startCleanup();
      });
    },
  };
}

export type AttachmentFiles = ReturnType<typeof createAttachmentFiles>;
