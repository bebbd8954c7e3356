import { listAttachmentRefs } from '../attachments/attachmentRef';
import type { Attachments } from '../attachments/attachments';
import type { LogServices } from '../log/logServices';
import type { MessageEntry, TimelineRef } from '../model/types';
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

  /** The attachments that must have loaded before displaying the entry at `index` counts as reading it. */
  function listUnreadAttachments(timeline: TimelineRef, index: number) {
    const message = findDisplayedMessage(timeline, index);
    return message?.isUnread
      ? listAttachmentRefs(
          message,
          services.payloads.listAttachments(message.content),
        ).map(ref => ({
          ref,
          status: attachments.getDownloadStatus(ref),
        }))
      : [];
  }

  function markEntryDisplayed(timeline: TimelineRef, index: number): void {
    const message = findDisplayedMessage(timeline, index);
    if (!message) {
      return unread.removeUnreadEntry(timeline, index);
    }
    const messageIndex = timelines.getMessageIndex(message);
    const statuses = listUnreadAttachments(timeline, index).map(
      attachment => attachment.status,
    );
    const areAttachmentsOffScreen =
      statuses.length > 0 &&
      index !== messageIndex &&
      unread.isEntryUnread(timeline, messageIndex);
    if (
      areAttachmentsOffScreen ||
      statuses.includes('pending') ||
      statuses.includes('failed') ||
      !timelineReader.isEntryVisible(message)
    ) {
      return;
    }
    unread.removeUnreadEntry(timeline, messageIndex);
    // Content that no retry can load leaves the count with its placeholder, but gets no receipt.
    if (
      message.isUnread &&
      message.content.kind !== 'unsupported' &&
      !statuses.includes('unavailable')
    ) {
      timelines.replaceMessage({ ...message, isUnread: false });
    }
  }

  return {
    listUnreadAttachments,

    /** Call with the indexes of the uncovered entries on screen. Does nothing while the app is locked or not in the foreground. */
    markDisplayed(timeline: TimelineRef, indexes: readonly number[]): void {
      if (
        indexes.length === 0 ||
        appStore.getState().lock.isLocked ||
        platform.appLifecycle.getState() !== 'active'
      ) {
        return;
      }
      store.runTransaction(() =>
        indexes.forEach(index => markEntryDisplayed(timeline, index)),
      );
      sendReceipts(timeline.conversationId);
    },
  };
}
