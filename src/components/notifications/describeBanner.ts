import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';
import type { Banner } from '../../services/features/notifications/notifications';
import {
  getLatestEditorId,
  isUrgent as isMessageUrgent,
} from '../../services/messaging/model/messageContent';
import type { MessageEntry } from '../../services/messaging/model/types';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { prependWriteTime } from '../message/writeTime';
import {
  formatPreviewWithSender,
  getMessagePreview,
  prependContentPatient,
} from '../payloads/messagePreview';
import type { PayloadTexts } from '../payloads/payloadText';

type BannerContent = Omit<Banner, 'target'>;

function describeCounts({
  messageCount,
  chatCount,
  isUrgent,
}: BannerContent): string {
  if (messageCount === 1) {
    return isUrgent
      ? t('notifications.urgentMessage')
      : t('notifications.newMessage');
  }
  if (isUrgent) {
    return t('notifications.urgentMessageAndMore', { count: messageCount - 1 });
  }
  return chatCount > 1
    ? t('notifications.newMessagesInChats', { messageCount, count: chatCount })
    : t('notifications.newMessages', { count: messageCount });
}

/** "Urgent · Corrected · Bed 2 · Case: Leg ulcer · Bob Osei: Give 2 g" */
export function describeMessage(
  message: MessageEntry,
  session: ScreenSession,
  texts: PayloadTexts,
  senderName: string | null,
): string {
  const { conversationId, caseId, edit } = message;
  const preview = prependWriteTime(
    message,
    prependContentPatient(texts, message, getMessagePreview(texts, message)),
  );
  return [
    isMessageUrgent(message) && t('urgency.urgent'),
    edit && t('notifications.corrected'),
    session.gaps.isEntryOutOfDate(message) && t('gaps.outOfDate'),
    caseId && formatCaseLabel(getCaseName(session, { conversationId, caseId })),
    senderName === null
      ? preview
      : formatPreviewWithSender(senderName, preview),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeBanner(
  banner: BannerContent,
  session: ScreenSession,
  texts: PayloadTexts,
): { title: string; text: string } {
  const { previewMessage: message, messageCount } = banner;
  if (!message) {
    return { title: t('common.appName'), text: describeCounts(banner) };
  }
  const { conversationId } = message;
  const chatTitle = session.names.getConversationTitle(conversationId);
  const isGroup =
    session.conversations.getConversation(conversationId).kind === 'group';
  return {
    title:
      messageCount > 1
        ? t('notifications.titleWithMore', {
            chatTitle,
            count: messageCount - 1,
          })
        : chatTitle,
    text: describeMessage(
      message,
      session,
      texts,
      isGroup ? session.names.getPersonName(getLatestEditorId(message)) : null,
    ),
  };
}
