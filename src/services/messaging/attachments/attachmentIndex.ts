import { getTimelineId } from '../model/refs';
import type { MessageRef, TimelineRef } from '../model/types';
import type { MediaType } from '../payloads/payloadDefinition';
import type { MessageStores } from '../stores/messageStores';
import {
  createAttachmentPages,
  type defineAttachmentIndexTables,
} from './attachmentPages';
import {
  type AttachmentRef,
  getAttachmentKey,
  listAttachmentRefs,
} from './attachmentRef';

/** Represents the outbox, whose attachments are newer than every stored one. */
const OUTBOX_PAGE_ID = -1;

/** `case`: only the attachments of the same case, or, from an attachment without a case, only those without one. */
export type PagingScope = 'conversation' | 'case';

type AttachmentIndexDependencies = Pick<
  MessageStores,
  'contacts' | 'outbox' | 'payloads' | 'store' | 'timelineReader' | 'timelines'
>;

/** Queries on the stored and queued attachments of `mediaType`. Those of blocked senders are left out. */
export function createAttachmentIndex(
  services: AttachmentIndexDependencies,
  mediaType: MediaType<never>,
  tables: ReturnType<typeof defineAttachmentIndexTables>,
) {
  const { outbox, contacts, timelines, timelineReader } = services;
  const pages = createAttachmentPages(services, mediaType, tables);
  const { projection, listIndexed, sumByteCounts, getCaseKey } = pages;

  /** Messages whose deletion for everyone is still in the outbox. */
  function listPendingDeletionIds(conversationId: string): Set<string> {
    return new Set(
      outbox
        .listPayloads(conversationId, 'delete')
        .map(payload => payload.targetMessageId),
    );
  }

  const listPageIds = (conversationId: string) => [
    ...pages.getConversationIndex(conversationId).pageIds,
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
            .getPage(conversationId, pageId)
            .filter(({ senderId }) => !contacts.isBlocked(senderId))
            .map(({ senderId, ...entry }) => ({ conversationId, ...entry }));
    return refs.filter(({ messageId }) => !deletedIds.has(messageId));
  }

  function getCount(conversationId: string): number {
    const { countBySenderId } = pages.getConversationIndex(conversationId);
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

  return {
    projection,
    getCount,

    /** Queued attachments are newer than every stored one. */
    getLastSentAt: (conversationId: string): number =>
      readPage(conversationId, OUTBOX_PAGE_ID).length > 0
        ? Number.MAX_SAFE_INTEGER
        : pages.getConversationIndex(conversationId).lastSentAt,

    /** Includes queued attachments, those of blocked senders, and those that have not been downloaded. */
    getByteCount: (conversationId: string): number =>
      outbox
        .listItems(conversationId)
        .reduce(
          (sum, item) => sum + sumByteCounts(item.payload),
          pages.getConversationIndex(conversationId).byteCount,
        ),

    /** Newest first. With a null `caseId`, those without a case. Reads only the pages that have had one. */
    listCaseAttachments(timeline: TimelineRef): AttachmentRef[] {
      const caseKey = getTimelineId(timeline);
      return [...pages.listCasePageIds(caseKey), OUTBOX_PAGE_ID]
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
        ...pages.listConversationIds(),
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
      pages.listConversationIds().flatMap(conversationId => {
        const { pageIds, countBySenderId } =
          pages.getConversationIndex(conversationId);
        return (countBySenderId[senderId] ? pageIds : [])
          .flatMap(pageId => pages.getPage(conversationId, pageId))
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
      const ownPageId = pages.getMessagePageId(ref) ?? OUTBOX_PAGE_ID;
      const caseKey = scope === 'case' ? findCaseKey(ref) : undefined;
      const scopePageIds =
        caseKey &&
        new Set([...pages.listCasePageIds(caseKey), ownPageId, OUTBOX_PAGE_ID]);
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
