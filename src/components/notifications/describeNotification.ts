import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import type {
  NotificationContent,
  NotificationFormatter,
} from '../../services/features/notifications/notificationContent';
import {
  getLatestEditorId,
  getLatestRevisionTime,
  isUrgent,
} from '../../services/messaging/model/messageContent';
import type { PayloadTexts } from '../payloads/payloadText';
import { describeBanner, describeMessage } from './describeBanner';

function describeEvent(
  content: Exclude<NotificationContent, { kind: 'messages' }>,
  { conversations, names }: ScreenSession,
): string {
  if (content.kind === 'taskNotices') {
    return t('tasks.alerts.changed');
  }
  if (content.kind === 'joinRequests') {
    return t('notifications.joinRequests');
  }
  if (content.kind === 'requests') {
    const { requestCount: count, previewUserIds } = content;
    return previewUserIds.length > 0
      ? t('notifications.requestsFrom', {
          count,
          people: formatNameList(
            previewUserIds.map(userId => names.getPersonName(userId)),
          ),
        })
      : t('notifications.requests', { count });
  }
  const { preview } = content;
  // The title arrives with the epoch key, after the admission.
  return preview && conversations.getConversation(preview.conversationId).title
    ? t('notifications.addedToGroupBy', {
        name: names.getPersonName(preview.userId),
        chatTitle: names.getConversationTitle(preview.conversationId),
      })
    : t('notifications.addedToGroup');
}

function describeNotification(
  content: NotificationContent,
  session: ScreenSession,
  texts: PayloadTexts,
): ReturnType<NotificationFormatter['describeContent']> {
  if (content.kind !== 'messages') {
    return {
      title: t('common.appName'),
      body: describeEvent(content, session),
      messages: [],
    };
  }
  const { previewMessages } = content;
  const previewMessage =
    previewMessages.filter(isUrgent).at(-1) ?? previewMessages.at(-1) ?? null;
  const { title, text } = describeBanner(
    { ...content, chatCount: 1, previewMessage },
    session,
    texts,
  );
  return {
    title,
    body: text,
    messages: previewMessages.map(message => ({
      senderName: session.names.getPersonName(getLatestEditorId(message)),
      text: describeMessage(message, session, texts, null),
      sentAt: getLatestRevisionTime(message),
    })),
  };
}

export function createFormatterFactory(texts: PayloadTexts) {
  return (getSession: () => ScreenSession): NotificationFormatter => ({
    getChannelNames: () => t('notifications.channels', { returnObjects: true }),
    describeReminder: () => ({
      title: t('common.appName'),
      body: t('notifications.reminder'),
      silenceLabel: t('notifications.silence'),
    }),
    describeDeadline: kind => ({
      title: t('common.appName'),
      body: t(kind === 'task' ? 'tasks.alerts.due' : 'handovers.timeoutAlert'),
    }),
    describeContent: content =>
      describeNotification(content, getSession(), texts),
  });
}
