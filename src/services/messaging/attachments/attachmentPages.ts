import type { PayloadDraft } from '@wardline/protocol';
import {
  insertSorted,
  setListMembership,
} from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { INDEX_BY_CONVERSATION } from '../model/partitioning';
import { getMessageKey, getTimelineId } from '../model/refs';
import type { MessageContent, MessageEntry, MessageRef } from '../model/types';
import type { MediaType } from '../payloads/payloadDefinition';
import type { MessageStores } from '../stores/messageStores';
import type { Projection } from '../timeline/projections';
import { type AttachmentRef, listAttachmentRefs } from './attachmentRef';

/** A message's attachments stay together, so a page can exceed this by one message. */
const PAGE_ENTRY_COUNT = 40;

interface PageEntry extends Omit<AttachmentRef, 'conversationId'> {
  readonly senderId: string;
}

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

const getPageKey = (conversationId: string, pageId: number) =>
  `${conversationId}/${pageId}`;

/** Projects the stored attachments of `mediaType` into pages, so that a query reads only what it returns. */
export function createAttachmentPages(
  { payloads, store }: Pick<MessageStores, 'payloads' | 'store'>,
  mediaType: MediaType<never>,
  tables: ReturnType<typeof defineAttachmentIndexTables>,
) {
  const pages = store.openTable(tables.vaultPage);
  const messagePageIds = store.openTable(tables.vaultMessagePageId);
  const conversationIndexes = store.openTable(tables.vaultChat);
  const conversationOrder = store.openRecord(tables.vaultChatOrder);
  const casePageIds = store.openTable(tables.vaultCasePageIds);
  const getPage = (conversationId: string, pageId: number) =>
    pages.get(getPageKey(conversationId, pageId));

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
    const pageKey = getPageKey(conversationId, pageId);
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

  function addAttachments(
    message: MessageEntry,
    refs: readonly AttachmentRef[],
  ): void {
    const { conversationId, messageId, senderId } = message;
    const caseKey = getCaseKey(message);
    const lastPageId =
      conversationIndexes.get(conversationId).pageIds.at(-1) ?? 0;
    const isFull =
      getPage(conversationId, lastPageId).length >= PAGE_ENTRY_COUNT;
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
    const conversationIds = conversationOrder
      .get()
      .filter(otherId => otherId !== conversationId)
      .reverse();
    insertSorted(
      conversationIds,
      conversationId,
      id => conversationIndexes.get(id).lastSentAt,
    );
    conversationOrder.set(conversationIds.reverse());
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
      conversationOrder.set(
        setListMembership(conversationOrder.get(), conversationId, false),
      );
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
    listIndexed,
    sumByteCounts,
    getCaseKey,
    getPage,
    getConversationIndex: conversationIndexes.get,
    getMessagePageId: (ref: MessageRef) =>
      messagePageIds.get(getMessageKey(ref)),
    listCasePageIds: casePageIds.get,
    /** The conversation with the newest attachment first. */
    listConversationIds: conversationOrder.get,
  };
}
