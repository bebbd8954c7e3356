import {
  isContentPayload,
  isMessageAction,
  MAX_QUOTE_SNIPPET_LENGTH,
} from '@wardline/protocol';
import { truncateText } from '../../../text/truncation';
import type { AccountServices } from '../../account/services/accountServices';
import type { ConversationStore } from '../conversations/conversationStore';
import { isFromBlockedUser, isHiddenByBlock } from '../model/blockedEntries';
import { getLatestRevision, isLocallyDeleted } from '../model/messageContent';
import type {
  MessageEntry,
  MessageRef,
  TimelineEntry,
  TimelineRef,
} from '../model/types';
import type { Outbox } from '../outbox/outbox';
import type { OutboxItem } from '../outbox/outboxItem';
import type { PayloadRegistry } from '../payloads/payloadRegistry';
import type { ThreadDirectory } from '../timeline/threadDirectory';
import type { IndexedEntry, TimelineStore } from '../timeline/timelineStore';

export interface TimelineItem {
  /** Stays the same when a message moves from the outbox to the timeline. */
  readonly key: string;
  /** Null for a message in the outbox. */
  readonly index: number | null;
  readonly entry: TimelineEntry;
}

/** A stored entry's ordinal is its index. Queued messages continue the numbering, so theirs can change. */
export interface NumberedItem {
  readonly ordinal: number;
  readonly item: TimelineItem;
}

export interface ResolvedQuote {
  readonly original: MessageEntry;
  /** The quoted revision's text, which a later correction does not change. */
  readonly snippet: string;
  readonly isEditedSince: boolean;
}

interface ReaderServices extends Pick<AccountServices, 'userId' | 'contacts'> {
  readonly payloads: PayloadRegistry;
  readonly conversations: ConversationStore;
  readonly timelines: TimelineStore;
  readonly threads: ThreadDirectory;
  readonly outbox: Outbox;
}

/** What the screens show: stored entries and the outbox, with queued actions applied and hidden entries left out. */
export function createTimelineReader({
  userId,
  contacts,
  payloads,
  conversations,
  timelines,
  threads,
  outbox,
}: ReaderServices) {
  /** Keeps the identity of a queued message's entry, so that its row is not rendered again. */
  const pendingEntries = new WeakMap<OutboxItem, MessageEntry>();

  function getPendingEntry(
    item: OutboxItem | undefined,
  ): MessageEntry | undefined {
    if (item && isContentPayload(item.payload) && !pendingEntries.has(item)) {
      const entry = payloads.createEntry(
        outbox.getPendingOrigin(item),
        item.payload,
      );
      // A thread whose root was never sent is unreachable.
      pendingEntries.set(
        item,
        item.failure === 'case_not_sent' ? { ...entry, caseId: null } : entry,
      );
    }
    return item && pendingEntries.get(item);
  }

  /** With `followsRoot`, a shared copy of a thread's root takes the root's unsent correction. Its bubble must not, because it has its own delivery state. */
  function applyPendingActions(
    message: MessageEntry,
    items: readonly OutboxItem[],
    { followsRoot = false } = {},
  ): MessageEntry {
    return items.reduce((result, item) => {
      const { payload } = item;
      const isRootCorrection =
        payload.kind === 'edit' &&
        payload.targetMessageId === payloads.getThreadId(result.content);
      if (
        item.repeatCount ||
        !isMessageAction(payload) ||
        (payload.targetMessageId !== message.messageId &&
          !(followsRoot && isRootCorrection))
      ) {
        return result;
      }
      const isGroupAdmin = conversations.isGroupAdmin(
        message.conversationId,
        userId,
      );
      const actor = { ...outbox.getPendingOrigin(item), isGroupAdmin };
      return isRootCorrection && result.content.kind !== 'deleted'
        ? payloads.correctThreadRoot(result, payload, actor)
        : payloads.applyMessageAction(result, payload, actor);
    }, message);
  }

  function isEntryVisible(entry: TimelineEntry): boolean {
    if (isHiddenByBlock(contacts, entry)) {
      return false;
    }
    if (entry.type === 'message') {
      const { conversationId, content } = entry;
      return (
        !isLocallyDeleted(content) ||
        (!!content.caseId &&
          threads.hasReplies({ conversationId, caseId: content.caseId }))
      );
    }
    const { conversationId, notice } = entry;
    const rootNotice = threads.findRootNotice(entry);
    if (rootNotice) {
      return rootNotice.isVisible;
    }
    return (
      !('messageId' in notice) ||
      timelines.findMessage(conversationId, notice.messageId)?.content.kind !==
        'deleted'
    );
  }

  /** Yields visible entries from `startIndex` in the direction `step`, without reading erased runs. */
  function* iterateVisibleEntries(
    timeline: TimelineRef,
    startIndex: number,
    step: 1 | -1,
  ): Generator<IndexedEntry> {
    for (const indexedEntry of timelines.iterateEntries(
      timeline,
      startIndex,
      step,
    )) {
      if (isEntryVisible(indexedEntry.entry)) {
        yield indexedEntry;
      }
    }
  }

  function createItem(
    index: number | null,
    entry: TimelineEntry,
    outboxItems: readonly OutboxItem[],
  ): TimelineItem {
    return entry.type === 'message'
      ? {
          key: entry.messageId,
          index,
          entry: applyPendingActions(entry, outboxItems),
        }
      : { key: `notice/${index}`, index, entry };
  }

  const listPendingActions = ({ conversationId }: TimelineRef) =>
    outbox
      .listItems(conversationId)
      .filter(({ payload }) => isMessageAction(payload));

  const listQueuedMessages = ({ conversationId, caseId }: TimelineRef) =>
    outbox
      .listItems(conversationId)
      .flatMap(item => getPendingEntry(item) ?? [])
      .filter(message => message.caseId === caseId);

  /** Yields visible entries and queued messages from `startOrdinal` in the direction `step`. */
  function* iterateItems(
    timeline: TimelineRef,
    startOrdinal: number,
    step: 1 | -1,
  ): Generator<NumberedItem> {
    const actions = listPendingActions(timeline);
    const entryCount = timelines.getLength(timeline);
    const queuedEntries = listQueuedMessages(timeline)
      .map((entry, offset) => ({ index: entryCount + offset, entry }))
      .filter(({ index }) => (index - startOrdinal) * step >= 0);
    const storedEntries = iterateVisibleEntries(
      timeline,
      step === 1 ? startOrdinal : Math.min(startOrdinal, entryCount - 1),
      step,
    );
    for (const entries of step === 1
      ? [storedEntries, queuedEntries]
      : [queuedEntries.reverse(), storedEntries]) {
      for (const { index, entry } of entries) {
        const storedIndex = index < entryCount ? index : null;
        yield { ordinal: index, item: createItem(storedIndex, entry, actions) };
      }
    }
  }

  /** Undefined when the message is neither stored in `timeline` nor queued for it. */
  function findOrdinal(
    timeline: TimelineRef,
    messageId: string,
  ): number | undefined {
    const message = timelines.findMessage(timeline.conversationId, messageId);
    if (message?.caseId === timeline.caseId) {
      return timelines.getMessageIndex(message);
    }
    const offset = listQueuedMessages(timeline).findIndex(
      queued => queued.messageId === messageId,
    );
    return offset === -1 ? undefined : timelines.getLength(timeline) + offset;
  }

  /** The visible entries from `firstIndex` up to `endIndex`. Without `endIndex`, up to the end and then the outbox. */
  function listItems(
    timeline: TimelineRef,
    firstIndex: number,
    endIndex = Infinity,
  ): TimelineItem[] {
    const actions = listPendingActions(timeline);
    const items: TimelineItem[] = [];
    for (const { index, entry } of iterateVisibleEntries(
      timeline,
      firstIndex,
      1,
    )) {
      if (index >= endIndex) {
        break;
      }
      items.push(createItem(index, entry, actions));
    }
    const queuedMessages =
      endIndex === Infinity ? listQueuedMessages(timeline) : [];
    return items.concat(
      queuedMessages.map(message => createItem(null, message, actions)),
    );
  }

  /** The index at which a page of `entryCount` visible entries that ends before `endIndex` starts. 0 for the first page. */
  function findPageStart(
    timeline: TimelineRef,
    endIndex: number,
    entryCount: number,
  ): number {
    let visibleCount = 0;
    for (const { index } of iterateVisibleEntries(timeline, endIndex - 1, -1)) {
      if (++visibleCount === entryCount) {
        return index;
      }
    }
    return 0;
  }

  /** A stored or queued message, or undefined when it is missing or hidden. */
  function getMessage(ref: MessageRef): MessageEntry | undefined {
    const message =
      timelines.findMessage(ref.conversationId, ref.messageId) ??
      getPendingEntry(outbox.getItem(ref));
    return message && isEntryVisible(message)
      ? applyPendingActions(message, outbox.listItems(ref.conversationId), {
          followsRoot: true,
        })
      : undefined;
  }

  /** The last queued message, or else the last visible entry for which `shouldSkip` is false. */
  function findLastItem(
    timeline: TimelineRef,
    shouldSkip?: (entry: TimelineEntry) => boolean,
  ): TimelineItem | undefined {
    const endIndex = timelines.getLength(timeline);
    const queuedItem = listItems(timeline, endIndex).at(-1);
    if (queuedItem) {
      return queuedItem;
    }
    for (const { index, entry } of iterateVisibleEntries(
      timeline,
      endIndex - 1,
      -1,
    )) {
      if (!shouldSkip?.(entry)) {
        return createItem(
          index,
          entry,
          outbox.listItems(timeline.conversationId),
        );
      }
    }
    return undefined;
  }

  return {
    isEntryVisible,
    listItems,
    findPageStart,
    iterateItems,
    findOrdinal,
    getMessage,
    getLastItem: (timeline: TimelineRef) => findLastItem(timeline),
    /** Also skips the membership notices of blocked users, which the timeline shows. */
    getLastPreviewItem: (timeline: TimelineRef) =>
      findLastItem(timeline, entry => isFromBlockedUser(contacts, entry)),

    /** The message whose current text `entry` announces. Undefined for other entries and for a superseded correction. */
    findCorrectedMessage(entry: TimelineEntry): MessageEntry | undefined {
      if (
        entry.type !== 'notice' ||
        entry.notice.kind !== 'message_corrected'
      ) {
        return undefined;
      }
      const { messageId, revision } = entry.notice;
      const message = getMessage({
        conversationId: entry.conversationId,
        messageId,
      });
      return message && getLatestRevision(message) === revision
        ? message
        : undefined;
    },

    /** Null means "Original message unavailable". */
    resolveQuote(
      conversationId: string,
      { messageId, revision }: NonNullable<MessageEntry['quote']>,
    ): ResolvedQuote | null {
      const original = getMessage({ conversationId, messageId });
      if (!original || revision === null) {
        return null;
      }
      const text = payloads.getRevisionText(original, revision);
      return text === null
        ? null
        : {
            original,
            snippet: truncateText(text, MAX_QUOTE_SNIPPET_LENGTH),
            isEditedSince: revision < getLatestRevision(original),
          };
    },
  };
}

export type TimelineReader = ReturnType<typeof createTimelineReader>;
