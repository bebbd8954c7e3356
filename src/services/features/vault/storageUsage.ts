import type { VaultServices } from './vaultServices';

export const STORAGE_KINDS = ['photo', 'document', 'voice'] as const;
export type StorageKind = (typeof STORAGE_KINDS)[number];

export interface StorageUsage {
  readonly conversationId: string;
  readonly byteCounts: Readonly<Record<StorageKind | 'total', number>>;
}

type StorageUsageDependencies = Pick<
  VaultServices,
  'attachments' | 'documents' | 'media' | 'scheduler' | 'voiceNotes'
>;

/** Largest first. Counts neither thumbnails nor documents whose download has not completed. */
export async function measureStorageUsage({
  attachments,
  documents,
  media,
  scheduler,
  voiceNotes,
}: StorageUsageDependencies): Promise<StorageUsage[]> {
  const conversationIds = new Set(
    [media.vault, documents.vault, voiceNotes.index].flatMap(index =>
      index.listConversationIds(),
    ),
  );
  const usages: StorageUsage[] = [];

  function* measureConversations() {
    for (const conversationId of conversationIds) {
      const photo = media.vault.getByteCount(conversationId);
      const voice = voiceNotes.index.getByteCount(conversationId);
      let document = documents.vault.getByteCount(conversationId);
      for (const ref of documents.vault.listAttachments(
        conversationId,
        Infinity,
      )) {
        if (attachments.getDownloadStatus(ref) !== 'stored') {
          document -= attachments.getAttachment(ref)?.byteCount ?? 0;
        }
        yield;
      }
      const total = photo + document + voice;
      if (total > 0) {
        usages.push({
          conversationId,
          byteCounts: { photo, document, voice, total },
        });
      }
      yield;
    }
  }

  await scheduler.runInTimeSlices(measureConversations());
  return usages.sort(
    (left, right) => right.byteCounts.total - left.byteCounts.total,
  );
}
