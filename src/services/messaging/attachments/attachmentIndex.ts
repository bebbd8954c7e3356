import type { PayloadDraft } from '@wardline/protocol';
import {
  insertSorted,
  setListMembership,
} from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey, getTimelineId } from '../model/refs';
import type {
  MessageContent,
  MessageEntry,
  MessageRef,
  TimelineRef,
} from '../model/types';
import type { MediaType } from '../payloads/payloadDefinition';
import type { MessageStores } from '../stores/messageStores';
import type { Projection } from '../timeline/projections';
import {
  type AttachmentRef,
  getAttachmentKey,
  listAttachmentRefs,
} from './attachmentRef';

/** A message's attachments stay together, so a page can exceed this by one message. */
const PAGE_ENTRY_COUNT = 40;
/** Represents the outbox, whose attachments are newer than every stored one. */
const OUTBOX_PAGE_ID = -1;

interface PageEntry extends Omit<AttachmentRef, 'conversationId'> {
  readonly senderId: string;
}

/** `case`: only the attachments of the same case, or, from an attachment without a case, only those without one. */
export type PagingScope = 'conversation' | 'case';

interface ConversationIndex {
  /** The pages that are not empty, oldest first. */
  readonly pageIds: readonly number[];
  /** Of the newest attachment that the conversation has had. */
  readonly lastSentAt: number;
  readonly byteCount: number;
  readonly countBySenderId: Readonly<Record<string, number>>;
}

export const defineAttachmentIndexTables = (namePrefix: string) => ({
  vaultPage: defineTable<readonly PageEntry[]>({
    name: `${namePrefix}Page`,
    version: 3,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
  vaultMessagePageId: defineTable<number>({
    name: `${namePrefix}MessagePageId`,
    version: 1,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
  }),
  vaultChat: defineTable<ConversationIndex>({
    name: `${namePrefix}Chat`,
    version: 3,
    scope: 'derived',
    isIncremental: true,
    defaultValue: {
      pageIds: [],
      lastSentAt: 0,
      byteCount: 0,
      countBySenderId: {},
    },
  }),
  vaultChatOrder: defineTable<readonly string[]>({
    name: `${namePrefix}ChatOrder`,
    version: 1,
    scope: 'derived',
    isIncremental: true,
    defaultValue: [],
  }),
  /** By `getCaseKey`: the pages that have had an attachment of the case. */
  vaultCasePageIds: defineTable<readonly number[]>({
    name: `${namePrefix}CasePageIds`,
    version: 1,
    scope: 'derived',
    partitioning: INDEX_BY_CONVERSATION,
    defaultValue: [],
  }),
});

type AttachmentIndexDependencies = Pick<
  MessageStores,
  'contacts' | 'outbox' | 'payloads' | 'store' | 'timelineReader' | 'timelines'
>;

/**
 * Each conversation's attachments of `mediaType`, in pages, so that a query reads only what it returns. Those of
 * blocked senders are left out.
 */
export function createAttachmentIndex(
  services: AttachmentIndexDependencies,
  mediaType: MediaType<never>,
  tables: ReturnType<typeof defineAttachmentIndexTables>,
) {
  const { store, payloads, outbox, contacts, timelines, timelineReader } =
    services;
  const pages = store.openTable(tables.vaultPage);
  const messagePageIds = store.openTable(tables.vaultMessagePageId);
  const conversationIndexes = store.openTable(tables.vaultChat);
  const chatOrder = store.openRecord(tables.vaultChatOrder);
  const casePageIds = store.openTable(tables.vaultCasePageIds);
  const listIndexed = (content: MessageContent | PayloadDraft) =>
    payloads.hasMediaType(content, mediaType)
      ? payloads.listAttachments(content)
      : [];
  const sumByteCounts = (content: MessageContent | PayloadDraft) =>
    listIndexed(content).reduce(
      (sum, attachment) => sum + (attachment?.byteCount ?? 0),
      0,
    );
  /** One key for each case, and one for the rest of the conversation. */
  const getCaseKey = (message: MessageEntry) =>
    getTimelineId({ ...message, caseId: payloads.getOwningThreadId(message) });

  function updatePage(
    { conversationId, senderId, sentAt }: MessageEntry,
    pageId: number,
    byteCountChange: number,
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
      byteCount,
      countBySenderId: counts,
    } = conversationIndexes.get(conversationId);
    conversationIndexes.set(conversationId, {
      byteCount: byteCount + byteCountChange,
      lastSentAt: Math.max(lastSentAt, sentAt),
      pageIds: setListMembership(pageIds, pageId, entries.length > 0),
      countBySenderId: {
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

  /** The visible attachments, oldest first. */
  function readPage(conversationId: string, pageId: number): AttachmentRef[] {
    const deletedIds = listPendingDeletionIds(conversationId);
    const refs =
      pageId === OUTBOX_PAGE_ID
        ? outbox
            .listItems(conversationId)
            .flatMap(item =>
              listAttachmentRefs(item, listIndexed(item.payload)),
            )
        : pages
            .get(`${conversationId}/${pageId}`)
            .filter(({ senderId }) => !contacts.isBlocked(senderId))
            .map(({ senderId, ...entry }) => ({ conversationId, ...entry }));
    return refs.filter(({ messageId }) => !deletedIds.has(messageId));
  }

  function getCount(conversationId: string): number {
    const { countBySenderId } = conversationIndexes.get(conversationId);
    let attachmentCount = readPage(conversationId, OUTBOX_PAGE_ID).length;
    for (const [senderId, count] of Object.entries(countBySenderId)) {
      attachmentCount += contacts.isBlocked(senderId) ? 0 : count;
    }
    for (const messageId of listPendingDeletionIds(conversationId)) {
      const message = timelines.findMessage(conversationId, messageId);
      if (message && !contacts.isBlocked(message.senderId)) {
        attachmentCount -= listIndexed(message.content).filter(Boolean).length;
      }
    }
    return attachmentCount;
  }

  function findCaseKey(ref: MessageRef): string | undefined {
    const message = timelineReader.getMessage(ref);
    return message && getCaseKey(message);
  }

  function addAttachments(
    message: MessageEntry,
    refs: readonly AttachmentRef[],
  ): void {
    const { conversationId, messageId, senderId } = message;
    const caseKey = getCaseKey(message);
    const lastPageId =
      conversationIndexes.get(conversationId).pageIds.at(-1) ?? 0;
    const isFull =
      pages.get(`${conversationId}/${lastPageId}`).length >= PAGE_ENTRY_COUNT;
    const pageId = isFull ? lastPageId + 1 : lastPageId;
    messagePageIds.set(getMessageKey(message), pageId);
    casePageIds.setIfChanged(
      caseKey,
      setListMembership(casePageIds.get(caseKey), pageId, true),
    );
    updatePage(message, pageId, sumByteCounts(message.content), entries => [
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

  /** Removes the attachments that `message` no longer has. */
  function removeDeletedAttachments(
    message: MessageEntry,
    previous: MessageEntry,
  ): void {
    const { conversationId, messageId } = message;
    const attachments = listIndexed(message.content);
    const pageId = messagePageIds.get(getMessageKey(message)) ?? 0;
    const byteCountChange =
      sumByteCounts(message.content) - sumByteCounts(previous.content);
    updatePage(message, pageId, byteCountChange, entries =>
      entries.filter(
        entry =>
          entry.messageId !== messageId || attachments[entry.attachmentIndex],
      ),
    );
    if (!attachments.some(Boolean)) {
      messagePageIds.remove(getMessageKey(message));
    }
    if (conversationIndexes.get(conversationId).pageIds.length === 0) {
      chatOrder.set(setListMembership(chatOrder.get(), conversationId, false));
    }
  }

  const projection: Projection = {
    rebuiltTables: Object.values(tables),
    applyMessageChange({ previous, message }) {
      const refs = listAttachmentRefs(message, listIndexed(message.content));
      const previousCount = previous
        ? listIndexed(previous.content).filter(Boolean).length
        : 0;
      if (previous && refs.length < previousCount) {
        removeDeletedAttachments(message, previous);
      } else if (
        refs.length > previousCount &&
        messagePageIds.get(getMessageKey(message)) === undefined
      ) {
        addAttachments(message, refs);
      }
    },
  };

  return {
    projection,
    getCount,

    /** Queued attachments are newer than every stored one. */
    getLastSentAt: (conversationId: string): number =>
      readPage(conversationId, OUTBOX_PAGE_ID).length > 0
        ? Number.MAX_SAFE_INTEGER
        : conversationIndexes.get(conversationId).lastSentAt,

    /** Includes queued attachments, those of blocked senders, and those that have not been downloaded. */
    getByteCount: (conversationId: string): number =>
      outbox
        .listItems(conversationId)
        .reduce(
          (sum, item) => sum + sumByteCounts(item.payload),
          conversationIndexes.get(conversationId).byteCount,
        ),

    /** Newest first. With a null `caseId`, those without a case. Reads only the pages that have had one. */
    listCaseAttachments(timeline: TimelineRef): AttachmentRef[] {
      const caseKey = getTimelineId(timeline);
      return [...casePageIds.get(caseKey), OUTBOX_PAGE_ID]
        .flatMap(pageId => readPage(timeline.conversationId, pageId))
        .filter(ref => findCaseKey(ref) === caseKey)
        .reverse();
    },

    /**
     * The conversation with the newest attachment first. A conversation whose attachments are all hidden is listed, with a count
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
    listAttachments(conversationId: string, maxCount: number): AttachmentRef[] {
      const refs: AttachmentRef[] = [];
      for (const pageId of listPageIds(conversationId).reverse()) {
        if (refs.length >= maxCount) {
          break;
        }
        refs.push(...readPage(conversationId, pageId).reverse());
      }
      return refs.slice(0, maxCount);
    },

    listSenderAttachments: (senderId: string): AttachmentRef[] =>
      chatOrder.get().flatMap(conversationId => {
        const { pageIds, countBySenderId } =
          conversationIndexes.get(conversationId);
        return (countBySenderId[senderId] ? pageIds : [])
          .flatMap(pageId => pages.get(`${conversationId}/${pageId}`))
          .filter(entry => entry.senderId === senderId)
          .map(({ messageId, attachmentIndex }) => ({
            conversationId,
            messageId,
            attachmentIndex,
          }));
      }),

    /** The next newer attachment in `scope` for `step` 1, and the next older one for -1. A hidden attachment has none. */
    findAdjacentAttachment(
      ref: AttachmentRef,
      step: 1 | -1,
      scope: PagingScope,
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
