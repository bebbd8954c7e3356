import type { MessagingServices } from '../../../bootstrap/createSession';
import { setListMembership } from '../../infrastructure/runtime/lists';
import {
  getPhotoKey,
  listPhotoRefs,
  type PhotoRef,
} from '../../messaging/attachments/attachmentRef';
import { getPhotos } from '../../messaging/model/messageContent';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import { getItemPhotos } from '../../messaging/outbox/outbox';
import {
  getMessageKey,
  getTimelineId,
} from '../../messaging/timeline/timelineStore';
import { getOwningCaseId } from '../cases/caseStore';

/** A message's photos stay together, so a page can exceed this by one message. */
const PAGE_PHOTO_COUNT = 40;
/** Stands for the outbox, whose photos are newer than every stored one. */
const OUTBOX_PAGE_ID = -1;

interface PageEntry extends Omit<PhotoRef, 'conversationId'> {
  readonly senderId: string;
}

/** `case`: only the photos of the same case, or, from a photo without a case, only those without one. */
export type PhotoScope = 'conversation' | 'case';

interface ChatIndex {
  /** The pages that are not empty, oldest first. */
  readonly pageIds: readonly number[];
  readonly photoCountBySenderId: Readonly<Record<string, number>>;
}

/** One key for each case, and one for the rest of the conversation. */
function getCaseKey(message: MessageEntry): string {
  return getTimelineId({ ...message, caseId: getOwningCaseId(message) });
}

/** Each chat's photos, in pages, so that a query reads only what it returns. Blocked senders' photos are left out. */
export function createVaultIndex({
  store,
  outbox,
  contacts,
  timelines,
  timelineReader,
  scheduler,
}: MessagingServices) {
  const pages = store.openTable<readonly PageEntry[]>('vaultPage', []);
  const messagePageIds = store.openTable<number>('vaultMessagePageId');
  const chatIndexes = store.openTable<ChatIndex>('vaultChat', {
    pageIds: [],
    photoCountBySenderId: {},
  });
  const chatOrder = store.openRecord<readonly string[]>('vaultChatOrder', []);
  /** By `getCaseKey`: the pages that have had a photo of the case. */
  const casePageIds = store.openTable<readonly number[]>(
    'vaultCasePageIds',
    [],
  );
  const hasCasePageIds = store.openRecord('hasVaultCasePageIds', false);

  function addCasePage(message: MessageEntry, pageId: number): void {
    const caseKey = getCaseKey(message);
    casePageIds.setIfChanged(
      caseKey,
      setListMembership(casePageIds.get(caseKey), pageId, true),
    );
  }

  /** Release 1.0.0 stored no `casePageIds`. */
  async function backfillCasePages(): Promise<void> {
    for (const conversationId of chatOrder.get()) {
      for (const pageId of chatIndexes.get(conversationId).pageIds) {
        await scheduler.yieldToEventLoop();
        for (const { messageId } of pages.get(`${conversationId}/${pageId}`)) {
          const message = timelines.findMessage(conversationId, messageId);
          if (message) {
            addCasePage(message, pageId);
          }
        }
      }
    }
    hasCasePageIds.set(true);
  }

  function updatePage(
    { conversationId, senderId }: MessageEntry,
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
    const { pageIds, photoCountBySenderId: counts } =
      chatIndexes.get(conversationId);
    chatIndexes.set(conversationId, {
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
        .listItems(conversationId)
        .flatMap(({ payload }) =>
          payload.kind === 'delete' ? payload.targetMessageId : [],
        ),
    );
  }

  const listPageIds = (conversationId: string) => [
    ...chatIndexes.get(conversationId).pageIds,
    OUTBOX_PAGE_ID,
  ];

  /** The visible photos, oldest first. */
  function readPage(conversationId: string, pageId: number): PhotoRef[] {
    const deletedIds = listPendingDeletionIds(conversationId);
    const refs =
      pageId === OUTBOX_PAGE_ID
        ? outbox
            .listItems(conversationId)
            .flatMap(item => listPhotoRefs(item, getItemPhotos(item)))
        : pages
            .get(`${conversationId}/${pageId}`)
            .filter(({ senderId }) => !contacts.isBlocked(senderId))
            .map(({ senderId, ...entry }) => ({ conversationId, ...entry }));
    return refs.filter(({ messageId }) => !deletedIds.has(messageId));
  }

  function getPhotoCount(conversationId: string): number {
    const { photoCountBySenderId } = chatIndexes.get(conversationId);
    let photoCount = readPage(conversationId, OUTBOX_PAGE_ID).length;
    for (const [senderId, count] of Object.entries(photoCountBySenderId)) {
      photoCount += contacts.isBlocked(senderId) ? 0 : count;
    }
    for (const messageId of listPendingDeletionIds(conversationId)) {
      const message = timelines.findMessage(conversationId, messageId);
      if (message && !contacts.isBlocked(message.senderId)) {
        photoCount -= getPhotos(message.content).filter(Boolean).length;
      }
    }
    return photoCount;
  }

  function findCaseKey(ref: MessageRef): string | undefined {
    const message = timelineReader.getMessage(ref);
    return message && getCaseKey(message);
  }

  if (!hasCasePageIds.get()) {
    scheduler.runInBackground(backfillCasePages);
  }

  return {
    getPhotoCount,

    addPhotos(message: MessageEntry, refs: readonly PhotoRef[]): void {
      const { conversationId, messageId, senderId } = message;
      const lastPageId = chatIndexes.get(conversationId).pageIds.at(-1) ?? 0;
      const isFull =
        pages.get(`${conversationId}/${lastPageId}`).length >= PAGE_PHOTO_COUNT;
      const pageId = isFull ? lastPageId + 1 : lastPageId;
      messagePageIds.set(getMessageKey(message), pageId);
      addCasePage(message, pageId);
      updatePage(message, pageId, entries => [
        ...entries,
        ...refs.map(({ photoIndex }) => ({ messageId, photoIndex, senderId })),
      ]);
      chatOrder.set([...new Set([conversationId, ...chatOrder.get()])]);
    },

    /** Removes the photos that `message` no longer has. */
    removeDeletedPhotos(message: MessageEntry): void {
      const { conversationId, messageId } = message;
      const photos = getPhotos(message.content);
      const pageId = messagePageIds.get(getMessageKey(message)) ?? 0;
      updatePage(message, pageId, entries =>
        entries.filter(
          entry => entry.messageId !== messageId || photos[entry.photoIndex],
        ),
      );
      if (!photos.some(Boolean)) {
        messagePageIds.remove(getMessageKey(message));
      }
      if (chatIndexes.get(conversationId).pageIds.length === 0) {
        chatOrder.set(
          setListMembership(chatOrder.get(), conversationId, false),
        );
      }
    },

    /** The chat with the newest photo first. A chat whose photos are all hidden is listed, with a count of 0. */
    listConversationIds: () => [
      ...new Set([
        ...outbox
          .listConversationIds()
          .filter(id => readPage(id, OUTBOX_PAGE_ID).length > 0),
        ...chatOrder.get(),
      ]),
    ],

    /** Newest first. */
    listPhotos(conversationId: string, maxCount: number): PhotoRef[] {
      const refs: PhotoRef[] = [];
      for (const pageId of listPageIds(conversationId).reverse()) {
        if (refs.length >= maxCount) {
          break;
        }
        refs.push(...readPage(conversationId, pageId).reverse());
      }
      return refs.slice(0, maxCount);
    },

    listSenderPhotos: (senderId: string): PhotoRef[] =>
      chatOrder.get().flatMap(conversationId => {
        const { pageIds, photoCountBySenderId } =
          chatIndexes.get(conversationId);
        return (photoCountBySenderId[senderId] ? pageIds : [])
          .flatMap(pageId => pages.get(`${conversationId}/${pageId}`))
          .filter(entry => entry.senderId === senderId)
          .map(({ messageId, photoIndex }) => ({
            conversationId,
            messageId,
            photoIndex,
          }));
      }),

    /** The next newer photo in `scope` for `step` 1, and the next older one for -1. A hidden photo has none. */
    findAdjacentPhoto(
      ref: PhotoRef,
      step: 1 | -1,
      scope: PhotoScope,
    ): PhotoRef | null {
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
        const ownIndex = refs.map(getPhotoKey).indexOf(getPhotoKey(ref));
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
