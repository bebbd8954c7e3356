import { listAttachmentRefs } from '../attachments/attachmentRef';
import type { Attachments } from '../attachments/attachments';
import type { LogServices } from '../log/logServices';
import type { MessageEntry, MessageRef, TimelineRef } from '../model/types';
import { createReceiptSender } from './receiptSender';

type ReadReceiptsDependencies = Pick<
  LogServices,
  | 'appStore'
  | 'contacts'
  | 'conversations'
  | 'logSync'
  | 'ownWatermarks'
  | 'payloads'
  | 'platform'
  | 'socket'
  | 'store'
  | 'timelineReader'
  | 'timelines'
  | 'unread'
>;

/** The only code that marks a message as read. It affects no entry other than those that were displayed. */
export function createReadReceipts(
  services: ReadReceiptsDependencies,
  attachments: Attachments,
) {
  const { store, appStore, platform, timelines, timelineReader, unread } =
    services;
  const sendReceipts = createReceiptSender(services);

  /** A correction notice displays the whole text of its message. */
  function findDisplayedMessage(
    timeline: TimelineRef,
    index: number,
  ): MessageEntry | undefined {
    const entry = timelines.getEntry(timeline, index);
    if (!entry || entry.type === 'message') {
      return entry;
    }
    const corrected = timelineReader.findCorrectedMessage(entry);
    return corrected && timelines.findAffectedMessage(corrected);
  }

  const isReadOnOpen = ({ content }: MessageEntry) =>
    services.payloads.findMediaType(content)?.readTrigger === 'open';

  const listAttachmentStatuses = (message: MessageEntry) =>
    listAttachmentRefs(
      message,
      services.payloads.listAttachments(message.content),
    ).map(ref => ({
      ref,
      status: attachments.getDownloadStatus(ref),
    }));

  /** The attachments that must have loaded before displaying the entry at `index` counts as reading it. */
  function listUnreadAttachments(timeline: TimelineRef, index: number) {
    const message = findDisplayedMessage(timeline, index);
    return message?.isUnread && !isReadOnOpen(message)
      ? listAttachmentStatuses(message)
      : [];
  }

  function markEntryDisplayed(timeline: TimelineRef, index: number): void {
    const message = findDisplayedMessage(timeline, index);
    if (!message) {
      return unread.removeUnreadEntry(timeline, index);
    }
    const messageIndex = timelines.getMessageIndex(message);
    if (isReadOnOpen(message) && message.isUnread && !message.isOpened) {
      // A file that can never be opened leaves the count, but gets no receipt.
      if (
        listAttachmentStatuses(message).every(
          ({ status }) => status === 'unavailable',
        )
      ) {
        unread.removeUnreadEntry(timeline, messageIndex);
      }
      return;
    }
    const statuses = listUnreadAttachments(timeline, index).map(
      attachment => attachment.status,
    );
    // A correction notice has no attachments, and only the corrected fields of a thread's root.
    const isPartlyOffScreen =
      (statuses.length > 0 ||
        !!services.payloads.getThreadId(message.content)) &&
      timelines.getEntry(timeline, index)?.type === 'notice' &&
      unread.isEntryUnread(message, messageIndex);
    if (
      isPartlyOffScreen ||
      statuses.includes('pending') ||
      statuses.includes('failed') ||
      !timelineReader.isEntryVisible(message)
    ) {
      return;
    }
    unread.removeUnreadEntry(message, messageIndex);
    // Content that no retry can load leaves the count with its placeholder, but gets no receipt.
    if (
      message.isUnread &&
      message.content.kind !== 'unsupported' &&
      !statuses.includes('unavailable')
    ) {
      timelines.replaceMessage({ ...message, isUnread: false });
    }
  }

  const isAppVisible = () =>
    !appStore.getState().lock.isLocked &&
    platform.appLifecycle.getState() === 'active';

  return {
    listUnreadAttachments,

    /** Call once the attachment of a media type whose `readTrigger` is `open` has been shown or played. */
    markOpened({ conversationId, messageId }: MessageRef): void {
      const message = timelines.findMessage(conversationId, messageId);
      if (
        !message?.isUnread ||
        message.isOpened ||
        !timelineReader.isEntryVisible(message) ||
        !isAppVisible()
      ) {
        return;
      }
      store.runTransaction(() => {
        unread.removeUnreadEntry(message, timelines.getMessageIndex(message));
        timelines.replaceMessage({
          ...message,
          isUnread: false,
          isOpened: true,
        });
      });
      sendReceipts(conversationId);
    },

    /** Call with the indexes of the uncovered entries on screen. Does nothing while the app is locked or not in the foreground. */
    markDisplayed(timeline: TimelineRef, indexes: readonly number[]): void {
      if (indexes.length === 0 || !isAppVisible()) {
        return;
      }
      store.runTransaction(() =>
        indexes.forEach(index => markEntryDisplayed(timeline, index)),
      );
      sendReceipts(timeline.conversationId);
    },
  };
}
