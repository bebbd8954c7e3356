import {
  insertSorted,
  setListMembership,
} from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import {
  type AttachmentRef,
  getAttachmentKey,
  listAttachmentRefs,
} from '../../messaging/attachments/attachmentRef';
import { INDEX_BY_CONVERSATION } from '../../messaging/model/partitioning';
import { getMessageKey, getTimelineId } from '../../messaging/model/refs';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';
import { listPhotos } from './photoDefinitions';

/** A message's photos stay together, so a page can exceed this by one message. */
const PAGE_PHOTO_COUNT = 40;
/** Represents the outbox, whose photos are newer than every stored one. */
const OUTBOX_PAGE_ID = -1;

interface PageEntry extends Omit<AttachmentRef, 'conversationId'> {
  readonly senderId: string;
}

/** `case`: only the photos of the same case, or, from a photo without a case, only those without one. */
export type PhotoScope = 'conversation' | 'case';

interface ConversationIndex {
  /** The pages that are not empty, oldest first. */
  readonly pageIds: readonly number[];
  /** Of the newest photo that the conversation has had. */
  readonly lastSentAt: number;
  readonly photoCountBySenderId: Readonly<Record<string, number>>;
}

export const vaultIndexTables = {
  vaultPage: defineTable<readonly PageEntry[]>({
    name: 'vaultPage',
    version: 2,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
  vaultMessagePageId: defineTable<number>({
    name: 'vaultMessagePageId',
    version: 1,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
  }),
  vaultChat: defineTable<ConversationIndex>({
    name: 'vaultChat',
    version: 2,
    scope: 'derived',
    isIncremental: true,
    defaultValue: {
      pageIds: [],
      lastSentAt: 0,
      photoCountBySenderId: {},
    },
  }),
  vaultChatOrder: defineTable<readonly string[]>({
    name: 'vaultChatOrder',
    version: 1,
    scope: 'derived',
    isIncremental: true,
    defaultValue: [],
  }),
  /** By `getCaseKey`: the pages that have had a photo of the case. */
  vaultCasePageIds: defineTable<readonly number[]>({
    name: 'vaultCasePageIds',
    version: 1,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
};

type VaultIndexDependencies = Pick<
  MessagingServices,
  'contacts' | 'outbox' | 'payloads' | 'store' | 'timelineReader' | 'timelines'
>;

/**
 * Each conversation's photos, in pages, so that a query reads only what it returns. Blocked senders' photos are left
 * out.
 */
export function createVaultIndex(services: VaultIndexDependencies) {
  const { store, payloads, outbox, contacts, timelines, timelineReader } =
    services;
  const pages = store.openTable(vaultIndexTables.vaultPage);
  const messagePageIds = store.openTable(vaultIndexTables.vaultMessagePageId);
  const conversationIndexes = store.openTable(vaultIndexTables.vaultChat);
  const chatOrder = store.openRecord(vaultIndexTables.vaultChatOrder);
  const casePageIds = store.openTable(vaultIndexTables.vaultCasePageIds);
  /** One key for each case, and one for the rest of the conversation. */
  const getCaseKey = (message: MessageEntry) =>
    getTimelineId({ ...message, caseId: payloads.getOwningThreadId(message) });

  function updatePage(
    { conversationId, senderId, sentAt }: MessageEntry,
    pageId: number,
    changeEntries: (entries: readonly PageEntry[]) => readonly PageEntry[],
  ): void {
    const pageKey = `${conversationId}/${pageId}`;
    const previousEntries = pages.get(pageKey);
    const entries = changeEntries(previousEntries);
    if (entries.length > 0) {
      pages.set(pageKey, entries);
    } else {
      pages.remove(pageKey);
    }
    const {
      pageIds,
      lastSentAt,
      photoCountBySenderId: counts,
    } = conversationIndexes.get(conversationId);
    conversationIndexes.set(conversationId, {
      lastSentAt: Math.max(lastSentAt, sentAt),
      pageIds: setListMembership(pageIds, pageId, entries.length > 0),
      photoCountBySenderId: {
        ...counts,
        [senderId]:
          (counts[senderId] ?? 0) + entries.length - previousEntries.length,
      },
    });
  }

  /** Messages whose deletion for everyone is still in the outbox. */
  function listPendingDeletionIds(conversationId: string): Set<string> {
    return new Set(
      outbox
        .listPayloads(conversationId, 'delete')
        .map(payload => payload.targetMessageId),
    );
  }

  const listPageIds = (conversationId: string) => [
    ...conversationIndexes.get(conversationId).pageIds,
    OUTBOX_PAGE_ID,
  ];

  /** The visible photos, oldest first. */
  function readPage(conversationId: string, pageId: number): AttachmentRef[] {
    const deletedIds = listPendingDeletionIds(conversationId);
    const refs =
      pageId === OUTBOX_PAGE_ID
        ? outbox
            .listItems(conversationId)
            .flatMap(item =>
              listAttachmentRefs(item, listPhotos(services, item.payload)),
            )
        : pages
            .get(`${conversationId}/${pageId}`)
            .filter(({ senderId }) => !contacts.isBlocked(senderId))
            .map(({ senderId, ...entry }) => ({ conversationId, ...entry }));
    return refs.filter(({ messageId }) => !deletedIds.has(messageId));
  }

  function getPhotoCount(conversationId: string): number {
    const { photoCountBySenderId } = conversationIndexes.get(conversationId);
    let photoCount = readPage(conversationId, OUTBOX_PAGE_ID).length;
    for (const [senderId, count] of Object.entries(photoCountBySenderId)) {
      photoCount += contacts.isBlocked(senderId) ? 0 : count;
    }
    for (const messageId of listPendingDeletionIds(conversationId)) {
      const message = timelines.findMessage(conversationId, messageId);
      if (message && !contacts.isBlocked(message.senderId)) {
        photoCount -= listPhotos(services, message.content).filter(
          Boolean,
        ).length;
      }
    }
    return photoCount;
  }

  function findCaseKey(ref: MessageRef): string | undefined {
    const message = timelineReader.getMessage(ref);
    return message && getCaseKey(message);
  }

  function addPhotos(
    message: MessageEntry,
    refs: readonly AttachmentRef[],
  ): void {
    const { conversationId, messageId, senderId } = message;
    const caseKey = getCaseKey(message);
    const lastPageId =
      conversationIndexes.get(conversationId).pageIds.at(-1) ?? 0;
    const isFull =
      pages.get(`${conversationId}/${lastPageId}`).length >= PAGE_PHOTO_COUNT;
    const pageId = isFull ? lastPageId + 1 : lastPageId;
    messagePageIds.set(getMessageKey(message), pageId);
    casePageIds.setIfChanged(
      caseKey,
      setListMembership(casePageIds.get(caseKey), pageId, true),
    );
    updatePage(message, pageId, entries => [
      ...entries,
      ...refs.map(({ attachmentIndex }) => ({
        messageId,
        attachmentIndex,
        senderId,
      })),
    ]);
    const conversationIds = chatOrder
      .get()
      .filter(otherId => otherId !== conversationId)
      .reverse();
    insertSorted(
      conversationIds,
      conversationId,
      id => conversationIndexes.get(id).lastSentAt,
    );
    chatOrder.set(conversationIds.reverse());
  }

  /** Removes the photos that `message` no longer has. */
  function removeDeletedPhotos(message: MessageEntry): void {
    const { conversationId, messageId } = message;
    const photos = listPhotos(services, message.content);
    const pageId = messagePageIds.get(getMessageKey(message)) ?? 0;
    updatePage(message, pageId, entries =>
      entries.filter(
        entry => entry.messageId !== messageId || photos[entry.attachmentIndex],
      ),
    );
    if (!photos.some(Boolean)) {
      messagePageIds.remove(getMessageKey(message));
    }
    if (conversationIndexes.get(conversationId).pageIds.length === 0) {
      chatOrder.set(setListMembership(chatOrder.get(), conversationId, false));
    }
  }

  const projection: Projection = {
    rebuiltTables: Object.values(vaultIndexTables),
    applyMessageChange({ previous, message }) {
      const refs = listAttachmentRefs(
        message,
        listPhotos(services, message.content),
      );
      const previousCount = previous
        ? listPhotos(services, previous.content).filter(Boolean).length
        : 0;
      if (refs.length < previousCount) {
        removeDeletedPhotos(message);
      } else if (
        refs.length > previousCount &&
        messagePageIds.get(getMessageKey(message)) === undefined
      ) {
        addPhotos(message, refs);
      }
    },
  };

  return {
    projection,
    getPhotoCount,

    /**
     * The conversation with the newest photo first. A conversation whose photos are all hidden is listed, with a count
     * of 0.
     */
    listConversationIds: () => [
      ...new Set([
        ...outbox
          .listConversationIds()
          .filter(id => readPage(id, OUTBOX_PAGE_ID).length > 0),
        ...chatOrder.get(),
      ]),
    ],

    /** Newest first. */
    listPhotos(conversationId: string, maxCount: number): AttachmentRef[] {
      const refs: AttachmentRef[] = [];
      for (const pageId of listPageIds(conversationId).reverse()) {
        if (refs.length >= maxCount) {
          break;
        }
        refs.push(...readPage(conversationId, pageId).reverse());
      }
      return refs.slice(0, maxCount);
    },

    listSenderPhotos: (senderId: string): AttachmentRef[] =>
      chatOrder.get().flatMap(conversationId => {
        const { pageIds, photoCountBySenderId } =
          conversationIndexes.get(conversationId);
        return (photoCountBySenderId[senderId] ? pageIds : [])
          .flatMap(pageId => pages.get(`${conversationId}/${pageId}`))
          .filter(entry => entry.senderId === senderId)
          .map(({ messageId, attachmentIndex }) => ({
            conversationId,
            messageId,
            attachmentIndex,
          }));
      }),

    /** The next newer photo in `scope` for `step` 1, and the next older one for -1. A hidden photo has none. */
    findAdjacentPhoto(
      ref: AttachmentRef,
      step: 1 | -1,
      scope: PhotoScope,
    ): AttachmentRef | null {
      const orderByStep = <Value>(values: Value[]) =>
        step === 1 ? values : values.reverse();
      const ownPageId =
        messagePageIds.get(getMessageKey(ref)) ?? OUTBOX_PAGE_ID;
      const caseKey = scope === 'case' ? findCaseKey(ref) : undefined;
      const scopePageIds =
        caseKey &&
        new Set([...casePageIds.get(caseKey), ownPageId, OUTBOX_PAGE_ID]);
      const pageIds = orderByStep(listPageIds(ref.conversationId)).filter(
        pageId => !scopePageIds || scopePageIds.has(pageId),
      );
      for (const pageId of pageIds.slice(pageIds.indexOf(ownPageId))) {
        const refs = orderByStep(readPage(ref.conversationId, pageId));
        const ownIndex = refs
          .map(getAttachmentKey)
          .indexOf(getAttachmentKey(ref));
        if (pageId === ownPageId && ownIndex === -1) {
          return null;
        }
        const adjacentRef = refs
          .slice(ownIndex + 1)
          .find(other => !caseKey || findCaseKey(other) === caseKey);
        if (adjacentRef) {
          return adjacentRef;
        }
      }
      return null;
    },
  };
}
