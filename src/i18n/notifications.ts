import type { ScreenSession } from '../bootstrap/screenServices';
import { getCaseName } from '../services/features/cases/caseName';
import type { Banner } from '../services/features/notifications/notifications';
import { formatCaseLabel, prependCardPatient } from './caseLabel';
import { chatsText } from './chats';
import { commonText, isolateName } from './common';
import { getMessagePreview } from './previews';
import { getWriteTimePrefix } from './writeTime';

function describeCounts({ messageCount, chatCount, isUrgent }: Banner): string {
  if (messageCount === 1) {
    return isUrgent ? 'Urgent message' : 'New message';
  }
  if (isUrgent) {
    return `Urgent message and ${messageCount - 1} more`;
  }
  return `${messageCount} new messages${chatCount > 1 ? ` in ${chatCount} chats` : ''}`;
}

export function describeBanner(
  banner: Banner,
  session: ScreenSession,
): { title: string; text: string } {
  const { previewMessage: message, messageCount, isUrgent } = banner;
  if (!message) {
    return { title: commonText.appName, text: describeCounts(banner) };
  }
  const { conversationId, caseId, senderId, edit } = message;
  const chatTitle = session.names.getChatTitle(conversationId);
  const isGroup =
    session.conversations.getConversation(conversationId).kind === 'group';
  const preview = [
    getWriteTimePrefix(message),
    prependCardPatient(message.content, getMessagePreview(message)),
  ]
    .filter(Boolean)
    .join(' ');
  return {
    title:
      messageCount > 1
        ? `${isolateName(chatTitle)} (+${messageCount - 1} more)`
        : chatTitle,
    text: [
      isUrgent && 'Urgent',
      edit && 'Corrected',
      caseId &&
        formatCaseLabel(getCaseName(session, { conversationId, caseId })),
      isGroup
        ? chatsText.formatPreviewWithSender(
            session.names.getPersonName(senderId),
            preview,
          )
        : preview,
    ]
      .filter(Boolean)
      .join(' · '),
  };
}
