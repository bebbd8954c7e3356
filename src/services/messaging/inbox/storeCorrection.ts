import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { getLatestRevision, getPhotos } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import type { LocalStores } from '../stores/messageStores';

/** Stores a new revision and announces it at the end of its timeline, as unread unless the message itself still is. */
export function storeCorrection(
  { userId }: SessionContext,
  { timelines, unread, contacts }: LocalStores,
  corrected: MessageEntry,
  correctedAt: number,
): void {
  const { senderId, messageId } = corrected;
  const isUnread = senderId !== userId;
  timelines.replaceMessage({ ...corrected, isUnread });
  const noticeIndex = timelines.appendNotice(corrected, correctedAt, {
    kind: 'message_corrected',
    actorId: senderId,
    messageId,
    revision: getLatestRevision(corrected),
  });
  if (!isUnread || contacts.isBlocked(senderId)) {
    return;
  }
  // The notice has no photos, so it cannot stand for a message that was skipped.
  if (corrected.isUnread && getPhotos(corrected.content).length > 0) {
    unread.addUnreadEntry(corrected, timelines.getMessageIndex(corrected));
  }
  unread.addUnreadCorrection(corrected, noticeIndex);
}
