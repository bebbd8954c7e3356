import type { MessagingServices } from '../../../bootstrap/createSession';
import type { createMedia } from '../../features/photos/media';
import { listPhotoRefs } from '../attachments/attachmentRef';
import { getPhotos } from '../model/messageContent';
import type { MessageEntry, TimelineRef } from '../model/types';
import { createReceiptSender } from './receiptSender';

/** The only place that marks a message as read. It affects no entry other than those that were displayed. */
export function createReadReceipts(
  services: MessagingServices,
  media: ReturnType<typeof createMedia>,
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

  /** The photos that must have loaded before displaying the entry at `index` counts as reading it. */
  function listUnreadPhotos(timeline: TimelineRef, index: number) {
    const message = findDisplayedMessage(timeline, index);
    return message?.isUnread
      ? listPhotoRefs(message, getPhotos(message.content)).map(ref => ({
          ref,
          status: media.getDownloadStatus(ref),
        }))
      : [];
  }

  function markEntryDisplayed(timeline: TimelineRef, index: number): void {
    const message = findDisplayedMessage(timeline, index);
    if (!message) {
      return unread.removeUnreadEntry(timeline, index);
    }
    const messageIndex = timelines.getMessageIndex(message);
    const statuses = listUnreadPhotos(timeline, index).map(
      photo => photo.status,
    );
    const arePhotosOffScreen =
      statuses.length > 0 &&
      index !== messageIndex &&
      unread.isEntryUnread(timeline, messageIndex);
    if (
      arePhotosOffScreen ||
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
    listUnreadPhotos,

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
