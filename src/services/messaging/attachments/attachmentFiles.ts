import { decodeBase64, encodeFields } from '@wardline/protocol';
import type { MessagingServices } from '../../../bootstrap/createSession';
import { decryptBytes, encryptBytes } from '../../infrastructure/e2ee/aead';
import { createRetryingTask } from '../../infrastructure/socket/retryingTask';
import {
  findAttachment,
  getPhotoKey,
  parsePhotoKey,
  type PhotoRef,
} from './attachmentRef';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

function getFileName(ref: PhotoRef, variant: PhotoVariant): string {
  return `${getPhotoKey(ref)}.${variant}`;
}

function getAssociatedData(ref: PhotoRef, variant: PhotoVariant): Uint8Array {
  const { conversationId, messageId, photoIndex } = ref;
  return encodeFields('media', conversationId, messageId, photoIndex, variant);
}

/**
 * Owns the vault's files. Both variants are encrypted with the photo's content key, and the full one is what the
 * server stores. Invariant: a file belongs to a message or an outbox item, or its photo is in `cleanupKeys`.
 */
export function createPhotoFiles(services: MessagingServices) {
  const { store, crypto, scheduler } = services;
  const { fileStorage } = services.platform;
  const cleanupKeys = store.openRecord<readonly string[]>(
    'photoCleanupKeys',
    [],
  );
  const reservedKeys = new Set<string>();
  let isClosed = false;

  const isReferenced = (photoKey: string) =>
    findAttachment(services, parsePhotoKey(photoKey)) !== null;

  function addCleanupKeys(photoKeys: readonly string[]): void {
    cleanupKeys.set([...new Set([...cleanupKeys.get(), ...photoKeys])]);
  }

  // Classifies every key before the first await: once the store has closed, no photo appears to be referenced.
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
      for (const variant of PHOTO_VARIANTS) {
        await fileStorage.deleteFile(getFileName(parsePhotoKey(key), variant));
      }
    }
    cleanupKeys.set(cleanupKeys.get().filter(key => !orphanedKeys.has(key)));
  });
  const startCleanup = () => scheduler.runInBackground(deleteOrphanedFiles);

  const readFile = (ref: PhotoRef, variant: PhotoVariant) =>
    fileStorage.readFile(getFileName(ref, variant));

  function encryptJpeg(
    ref: PhotoRef,
    variant: PhotoVariant,
    contentKey: string,
    jpeg: Uint8Array,
  ): Uint8Array {
    return encryptBytes(
      crypto,
      decodeBase64(contentKey),
      jpeg,
      getAssociatedData(ref, variant),
    );
  }

  /** Returns null when the photo has been deleted or `encrypted` fails authentication. */
  function decryptJpeg(
    ref: PhotoRef,
    variant: PhotoVariant,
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
  startCleanup();

  return {
    readFile,
    decryptJpeg,
    encryptJpeg,

    /** Resolves to null when the file is missing or damaged, or the photo has been deleted. */
    async readJpeg(ref: PhotoRef, variant: PhotoVariant) {
      const encrypted = await readFile(ref, variant);
      return encrypted && decryptJpeg(ref, variant, encrypted);
    },

    /** Call only inside `runWriteTask`. `encrypted` is the full variant; `thumbnail` is plaintext. */
    async writeFiles(
      ref: PhotoRef,
      {
        contentKey,
        encrypted,
        thumbnail,
      }: { contentKey: string; encrypted: Uint8Array; thumbnail: Uint8Array },
    ): Promise<void> {
      const contents = {
        full: encrypted,
        thumbnail: encryptJpeg(ref, 'thumbnail', contentKey, thumbnail),
      };
      for (const variant of PHOTO_VARIANTS) {
        if (isClosed) {
          throw new Error('write refused: the session is closed');
        }
        await fileStorage.writeFile(
          getFileName(ref, variant),
          contents[variant],
        );
      }
    },

    /** Files of `refs` that no message refers to when `task` ends, or the process does, are deleted. */
    async runWriteTask<Result>(
      refs: readonly PhotoRef[],
      task: () => Promise<Result>,
    ): Promise<Result> {
      const photoKeys = refs.map(getPhotoKey);
      addCleanupKeys(photoKeys);
      photoKeys.forEach(key => reservedKeys.add(key));
      try {
        return await task();
      } finally {
        photoKeys.forEach(key => reservedKeys.delete(key));
        startCleanup();
      }
    },

    /** Call in the transaction that removes the last reference to `refs`. */
    scheduleDeletion(refs: readonly PhotoRef[]): void {
      addCleanupKeys(refs.map(getPhotoKey));
      store.runAfterCommit(startCleanup);
    },
  };
}

export type PhotoFiles = ReturnType<typeof createPhotoFiles>;
