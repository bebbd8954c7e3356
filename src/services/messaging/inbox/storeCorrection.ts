import { getLatestRevision } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import type { MessageStores } from '../stores/messageStores';

type StoreCorrectionDependencies = Pick<
  MessageStores,
  'contacts' | 'payloads' | 'timelines' | 'unread' | 'userId'
>;

/** Stores a new revision and announces it at the end of its timeline, as unread unless the message itself still is. */
export function storeCorrection(
  {
    userId,
    payloads,
    timelines,
    unread,
    contacts,
  }: StoreCorrectionDependencies,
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
  // The notice has no attachments, so it cannot represent a message that was skipped.
  if (
    corrected.isUnread &&
    payloads.listAttachments(corrected.content).length > 0
  ) {
    unread.addUnreadEntry(corrected, timelines.getMessageIndex(corrected));
  }
  unread.addUnreadCorrection(corrected, noticeIndex);
}
