import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import { getCaseName } from '../../services/features/cases/caseName';
import type { Banner } from '../../services/features/notifications/notifications';
import { formatCaseLabel } from '../caseLabels/caseLabel';
import { prependWriteTime } from '../message/writeTime';
import {
  formatPreviewWithSender,
  getMessagePreview,
  prependContentPatient,
} from '../payloads/messagePreview';
import type { PayloadTexts } from '../payloads/payloadText';

function describeCounts({ messageCount, chatCount, isUrgent }: Banner): string {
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

export function describeBanner(
  banner: Banner,
  session: ScreenSession,
  texts: PayloadTexts,
): { title: string; text: string } {
  const { previewMessage: message, messageCount, isUrgent } = banner;
  if (!message) {
    return { title: t('common.appName'), text: describeCounts(banner) };
  }
  const { conversationId, caseId, senderId, edit } = message;
  const chatTitle = session.names.getConversationTitle(conversationId);
  const isGroup =
    session.conversations.getConversation(conversationId).kind === 'group';
  const preview = prependWriteTime(
    message,
    prependContentPatient(
      texts,
      message.content,
      getMessagePreview(texts, message),
    ),
  );
  return {
    title:
      messageCount > 1
        ? t('notifications.titleWithMore', {
            chatTitle,
            count: messageCount - 1,
          })
        : chatTitle,
    text: [
      isUrgent && t('urgency.urgent'),
      edit && t('notifications.corrected'),
      caseId &&
        formatCaseLabel(getCaseName(session, { conversationId, caseId })),
      isGroup
        ? formatPreviewWithSender(
            session.names.getPersonName(senderId),
            preview,
          )
        : preview,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}
