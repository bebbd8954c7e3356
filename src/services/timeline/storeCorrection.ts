import type { LocalStores } from '../localStores';
import type { SessionContext } from '../sessionContext';
import { getLatestRevision } from './messageContent';
import type { MessageEntry } from './types';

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
  if (
    isUnread &&
    !unread.isEntryUnread(corrected, timelines.getMessageIndex(corrected)) &&
    !contacts.isBlocked(senderId)
  ) {
    unread.addUnreadCorrection(corrected, noticeIndex);
  }
}
