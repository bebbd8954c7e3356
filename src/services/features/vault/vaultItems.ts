import {
  type AttachmentRef,
  getAttachmentKey,
} from '../../messaging/attachments/attachmentRef';
import type { TimelineRef } from '../../messaging/model/types';
import { findCaseName } from '../cases/caseName';
import { matchesTerms } from '../search/textMatching';
import type { VaultServices } from './vaultServices';

export const VAULT_ITEM_KINDS = ['photo', 'document'] as const;
export type VaultItemKind = (typeof VAULT_ITEM_KINDS)[number];

export interface VaultItem extends AttachmentRef {
  readonly kind: VaultItemKind;
}

const INITIAL_BATCH_SIZE = 60;

type IndexServices = Pick<VaultServices, 'documents' | 'media'>;

type MatchServices = Pick<
  VaultServices,
  | 'cases'
  | 'names'
  | 'outbox'
  | 'payloads'
  | 'timelineReader'
  | 'timelines'
  | 'userId'
>;

function getIndex({ media, documents }: IndexServices, kind: VaultItemKind) {
  return kind === 'document'
    ? documents.vault
    : {
        ...media.vault,
        getCount: media.vault.getPhotoCount,
        listAttachments: media.vault.listPhotos,
      };
}

/** The `maxCount` conversations with the newest visible items of `kinds`. No other conversation is read. */
export function listVaultConversationIds(
  services: IndexServices,
  kinds: readonly VaultItemKind[],
  maxCount: number,
): string[] {
  const entries = kinds.flatMap(kind => {
    const index = getIndex(services, kind);
    const newestEntries = [];
    for (const conversationId of index.listConversationIds()) {
      if (newestEntries.length === maxCount) {
        break;
      }
      if (index.getCount(conversationId) > 0) {
        const lastSentAt = index.getLastSentAt(conversationId);
        newestEntries.push({ conversationId, lastSentAt });
      }
    }
    return newestEntries;
  });
  entries.sort((left, right) => right.lastSentAt - left.lastSentAt);
  return [...new Set(entries.map(entry => entry.conversationId))].slice(
    0,
    maxCount,
  );
}

export function listCaseItems(
  services: IndexServices,
  caseRef: TimelineRef,
): VaultItem[] {
  return VAULT_ITEM_KINDS.flatMap(kind =>
    getIndex(services, kind)
      .listCaseAttachments(caseRef)
      .map(ref => ({ ...ref, kind })),
  );
}

/** Reads lazily, by conversation and kind, newest first. An item repeats when a newer one arrives meanwhile. */
function* iterateVaultItems(
  services: IndexServices,
  kinds: readonly VaultItemKind[],
): Generator<VaultItem> {
  for (const conversationId of listVaultConversationIds(
    services,
    kinds,
    Infinity,
  )) {
    for (const kind of kinds) {
      const index = getIndex(services, kind);
      let offset = 0;
      while (offset < index.getCount(conversationId)) {
        const maxCount = 2 * offset + INITIAL_BATCH_SIZE;
        for (const ref of index
          .listAttachments(conversationId, maxCount)
          .slice(offset)) {
          yield { ...ref, kind };
        }
        offset = maxCount;
      }
    }
  }
}

/** Matches the file name, caption, case, sender and conversation title. False for a deleted or hidden item. */
export function matchesVaultItem(
  services: MatchServices,
  item: VaultItem,
  terms: readonly string[],
): boolean {
  const { names, payloads, timelineReader } = services;
  const message = timelineReader.getMessage(item);
  if (
    !message ||
    !payloads.listAttachments(message.content)[item.attachmentIndex]
  ) {
    return false;
  }
  const caseName = findCaseName(services, message);
  const searchText = [
    payloads.getSearchText(message.content),
    caseName?.patientReference,
    caseName?.title,
    names.getPersonName(message.senderId),
    names.getConversationTitle(item.conversationId),
  ].join(' · ');
  return matchesTerms(searchText, terms);
}

/** The first `maxCount` matches. Scans in time slices until `signal` is aborted. */
export async function searchVault(
  services: IndexServices & MatchServices & Pick<VaultServices, 'scheduler'>,
  {
    kinds,
    terms,
    maxCount,
  }: {
    kinds: readonly VaultItemKind[];
    terms: readonly string[];
    maxCount: number;
  },
  signal: AbortSignal,
): Promise<VaultItem[]> {
  const matches = new Map<string, VaultItem>();
  function* scanItems() {
    for (const item of iterateVaultItems(services, kinds)) {
      yield;
      if (signal.aborted || matches.size === maxCount) {
        break;
      }
      if (matchesVaultItem(services, item, terms)) {
        matches.set(getAttachmentKey(item), item);
      }
    }
  }
  await services.scheduler.runInTimeSlices(scanItems());
  return [...matches.values()];
}

/** Deletes from this device only. */
export function deleteVaultItems(
  {
    media,
    documents,
    scheduler,
  }: IndexServices & Pick<VaultServices, 'scheduler'>,
  items: readonly VaultItem[],
): Promise<void> {
  return scheduler.forEachInTimeSlices(items, ({ kind, ...ref }) =>
    kind === 'photo' ? media.deletePhoto(ref) : documents.deleteDocument(ref),
  );
}
