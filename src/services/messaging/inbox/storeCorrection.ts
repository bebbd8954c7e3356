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
  actorId = corrected.senderId,
): void {
  const { conversationId, messageId } = corrected;
  const isUnread = actorId !== userId;
  const caseId = payloads.getThreadId(corrected.content);
  const notice = {
    kind: 'message_corrected',
    actorId,
    messageId,
    revision: getLatestRevision(corrected),
    ...(caseId && { isThreadRoot: true }),
  } as const;
  timelines.replaceMessage({
    ...corrected,
    isUnread: isUnread || corrected.isUnread,
  });
  if (caseId) {
    timelines.appendNotice({ conversationId, caseId }, correctedAt, notice);
  }
  const noticeIndex = timelines.appendNotice(corrected, correctedAt, notice);
  if (!isUnread || contacts.isBlocked(actorId)) {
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
