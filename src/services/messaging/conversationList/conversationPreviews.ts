import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { LogServices } from '../log/logServices';
import { createMessageEntry, isUrgent } from '../model/messageContent';
import { getMainTimeline } from '../model/refs';
import type { MessageEntry, TimelineEntry, TimelineRef } from '../model/types';
import type { Delivery } from '../receipts/delivery';
import type { Projection } from '../timeline/projections';
import type { ThreadLabel } from '../timeline/threadDirectory';

/** One message and the notices of a sign-out, a new device and its confirmation. */
const RECENT_ENTRY_COUNT = 4;

/** A reduced copy, for display only. */
export interface PreviewedEntry {
  readonly entry: TimelineEntry;
  /** The message whose current text `entry` announces. */
  readonly correctedMessage?: MessageEntry;
  /** Of the thread that `entry` is in. */
  readonly threadLabel?: ThreadLabel;
}

interface ConversationPreview {
  readonly last?: PreviewedEntry;
  /** Replaces `last` while the conversation has `unreadCount` unread entries. */
  readonly unread?: PreviewedEntry;
  readonly unreadCount: number;
  /** A change of device makes the user's message undeliverable, and then appends notices that would hide it. */
  readonly messageBeforeNotices?: PreviewedEntry;
}

const isCorrectionNotice = (entry: TimelineEntry) =>
  entry.type === 'notice' && entry.notice.kind === 'message_corrected';

export const conversationPreviewsTables = {
  conversationPreview: defineTable<ConversationPreview>({
    name: 'conversationPreview',
    version: 1,
    scope: 'derived',
  }),
};

type ConversationPreviewsDependencies = Pick<
  LogServices,
  | 'conversationActivity'
  | 'contacts'
  | 'conversations'
  | 'gaps'
  | 'outbox'
  | 'payloadApplier'
  | 'payloads'
  | 'store'
  | 'threads'
  | 'timelineReader'
  | 'timelines'
  | 'unread'
>;

/** Copies what each row of the list shows into the main store, so that a start opens no store of history. */
export function createConversationPreviews(
  {
    store,
    payloads,
    payloadApplier,
    contacts,
    conversations,
    gaps,
    timelines,
    threads,
    timelineReader,
    conversationActivity,
    unread,
    outbox,
  }: ConversationPreviewsDependencies,
  delivery: Delivery,
) {
  const storedPreviews = store.openTable(
    conversationPreviewsTables.conversationPreview,
  );

  const countUnread = (conversationId: string) =>
    unread
      .listUnreadTimelines(conversationId)
      .reduce((sum, timeline) => sum + unread.getUnreadCount(timeline), 0);

  /** Without attachment keys, earlier texts and members' responses. */
  function copyMessage(message: MessageEntry): MessageEntry {
    const { caseId, content, writtenAt, edit, forwardedFrom } = message;
    const attachments = payloads.listAttachments(content).map(() => null);
    return {
      ...createMessageEntry(
        message,
        content.kind === 'unsupported'
          ? { ...content, json: '' }
          : payloads.replaceAttachments(content, attachments),
      ),
      caseId,
      ...(writtenAt !== undefined && { writtenAt }),
      ...(forwardedFrom && { forwardedFrom }),
      ...(edit && { edit: { ...edit, earlierRevisions: [] } }),
    };
  }

  function copyEntry(entry: TimelineEntry): PreviewedEntry {
    const { conversationId, caseId } = entry;
    const corrected = timelineReader.findCorrectedMessage(entry);
    return {
      entry: entry.type === 'message' ? copyMessage(entry) : entry,
      ...(corrected && { correctedMessage: copyMessage(corrected) }),
      ...(caseId && {
        threadLabel: threads.getThreadLabel({ conversationId, caseId }),
      }),
    };
  }

  /** A preview has no room for the mark, so a later notice is shown instead. */
  function isOutOfDate(entry: TimelineEntry): boolean {
    const message =
      entry.type === 'message'
        ? entry
        : timelineReader.findCorrectedMessage(entry);
    return !!message && gaps.isEntryOutOfDate(message);
  }

  /** Only an unsent or an unread urgent message replaces an unread correction, and no notice replaces an unread message. */
  function findUnreadPreviewEntry(
    lastEntry: TimelineEntry,
  ): TimelineEntry | undefined {
    const isMessage = lastEntry.type === 'message';
    if (
      isMessage &&
      (outbox.getItem(lastEntry) || (lastEntry.isUnread && isUrgent(lastEntry)))
    ) {
      return undefined;
    }
    const unreadEntries = unread
      .listUnreadTimelines(lastEntry.conversationId)
      .flatMap(timeline => unread.findPreviewEntry(timeline) ?? [])
      .filter(entry => !isOutOfDate(entry))
      .sort((left, right) => right.sentAt - left.sentAt);
    return (
      unreadEntries.find(isCorrectionNotice) ??
      (isMessage ? undefined : unreadEntries[0])
    );
  }

  function findMessageBeforeNotices(
    lastEntry: TimelineEntry,
  ): MessageEntry | undefined {
    if (
      lastEntry.type !== 'notice' ||
      conversations.getConversation(lastEntry.conversationId).kind !== 'direct'
    ) {
      return undefined;
    }
    const firstIndex = timelineReader.findPageStart(
      lastEntry,
      timelines.getLength(lastEntry),
      RECENT_ENTRY_COUNT,
    );
    return timelineReader
      .listItems(lastEntry, firstIndex)
      .flatMap(({ entry }) => (entry.type === 'message' ? entry : []))
      .filter(message => !isOutOfDate(message))
      .at(-1);
  }

  function findLastEntry(conversationId: string): TimelineEntry | undefined {
    const { caseId } = conversationActivity.getActivity(conversationId);
    return (
      timelineReader.getLastPreviewItem({ conversationId, caseId }) ??
      timelineReader.getLastPreviewItem(getMainTimeline(conversationId))
    )?.entry;
  }

  function computePreview(conversationId: string): ConversationPreview {
    const lastEntry = findLastEntry(conversationId);
    const unreadEntry = lastEntry && findUnreadPreviewEntry(lastEntry);
    const message = lastEntry && findMessageBeforeNotices(lastEntry);
    return {
      unreadCount: countUnread(conversationId),
      ...(lastEntry && { last: copyEntry(lastEntry) }),
      ...(unreadEntry && { unread: copyEntry(unreadEntry) }),
      ...(message && { messageBeforeNotices: copyEntry(message) }),
    };
  }

  const hasOutboxItems = (conversationId: string) =>
    outbox.listItems(conversationId).length > 0;

  /** Outbox items change what is displayed without changing history, so their conversation has no stored preview. */
  function scheduleRefresh({
    conversationId,
  }: Pick<TimelineRef, 'conversationId'>): void {
    store.runBeforeCommit(() => {
      if (!hasOutboxItems(conversationId)) {
        storedPreviews.setIfChanged(
          conversationId,
          computePreview(conversationId),
        );
      } else if (storedPreviews.get(conversationId)) {
        storedPreviews.remove(conversationId);
      }
    }, `conversationPreview/${conversationId}`);
  }

  /** Entries leave the unread count without a change of history when they are skipped. */
  function getCurrentPreview(conversationId: string): ConversationPreview {
    const stored = storedPreviews.get(conversationId);
    const unreadCount = countUnread(conversationId);
    if (stored && unreadCount === 0) {
      return { ...stored, unread: undefined, unreadCount };
    }
    return stored?.unreadCount === unreadCount
      ? stored
      : computePreview(conversationId);
  }

  function getDeliveryState(previewed: PreviewedEntry | undefined) {
    const message = previewed?.correctedMessage ?? previewed?.entry;
    if (message?.type !== 'message') {
      return undefined;
    }
    return hasOutboxItems(message.conversationId)
      ? delivery.getDeliveryStatus(message)?.state
      : delivery.getLoggedStatus(message)?.state;
  }

  outbox.onItemChange(({ item }) => scheduleRefresh(item));
  // Deleting a thread's root changes the thread's label, also on a device that has no entry for the root.
  payloadApplier.onMessageAction(({ origin }) => scheduleRefresh(origin));
  contacts.onBlockChange(change =>
    conversationActivity
      .listConversationIds()
      .filter(
        conversationId =>
          change.userId in conversations.memberEpochs.get(conversationId),
      )
      .concat(conversations.directConversationIds.get(change.userId) ?? [])
      .forEach(conversationId => scheduleRefresh({ conversationId })),
  );

  const projection: Projection = {
    rebuiltTables: [conversationPreviewsTables.conversationPreview],
    applyNewEntry: scheduleRefresh,
    applyMessageChange: ({ message }) => scheduleRefresh(message),
  };

  return {
    projection,
    scheduleRefresh,
    findLastEntry,

    getPreview(conversationId: string) {
      const preview = getCurrentPreview(conversationId);
      const { last, unreadCount, messageBeforeNotices } = preview;
      const shown = preview.unread ?? last;
      const lastMessage = messageBeforeNotices ?? last;
      return {
        /** Includes the conversation's threads. */
        unreadCount,
        lastEntry: last?.entry ?? null,
        /** What the row shows. */
        preview: shown,
        deliveryState: getDeliveryState(shown),
        /** The user's message that cannot be delivered, and that only notices follow. */
        undeliveredPreview:
          getDeliveryState(lastMessage) === 'not_delivered'
            ? lastMessage
            : undefined,
      };
    },
  };
}

export type ConversationPreviews = ReturnType<
  typeof createConversationPreviews
>;
