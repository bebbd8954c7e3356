import type {
  NotificationChannel,
  Reminder,
  SystemNotification,
} from '../../../platform';
import { isUrgent } from '../../messaging/model/messageContent';
import type { MessageEntry } from '../../messaging/model/types';
import { MAX_ALERTS_PER_NOTIFICATION, type StoredAlert } from './alertIndex';
import {
  findAlertingMessage,
  listAlertingJoinRequestIds,
  type AlertServices,
} from './alertRules';

/** Each `preview…` field is empty unless `areSystemPreviewsEnabled` is set. */
export type NotificationContent = Readonly<
  | { kind: 'taskNotices' }
  | { kind: 'joinRequests' }
  | {
      kind: 'messages';
      messageCount: number;
      isUrgent: boolean;
      previewMessages: readonly MessageEntry[];
    }
  | {
      kind: 'admission';
      preview: { conversationId: string; userId: string } | null;
    }
  | {
      kind: 'requests';
      requestCount: number;
      previewUserIds: readonly string[];
    }
>;

/** `timeMs` is a server time: when a task is due, or when a handover has waited too long. */
export interface Deadline {
  readonly kind: 'task' | 'handover';
  readonly timeMs: number;
}

/** Supplies the user text, which services cannot import. */
export interface NotificationFormatter {
  getChannelNames(): Record<NotificationChannel, string>;
  describeReminder(): Pick<Reminder, 'title' | 'body' | 'silenceLabel'>;
  /** Never has a preview, because the system stores a scheduled notification unencrypted. */
  describeDeadline(
    kind: Deadline['kind'],
  ): Pick<SystemNotification, 'title' | 'body'>;
  describeContent(
    content: NotificationContent,
  ): Pick<SystemNotification, 'title' | 'body' | 'messages'>;
}

export type ContentServices = Pick<
  AlertServices,
  | 'contacts'
  | 'conversations'
  | 'joinRequests'
  | 'logSync'
  | 'socket'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/** Whether the cause of `alert` still needs the user's attention. */
export function isAlertCurrent(
  services: ContentServices,
  { source, state }: StoredAlert,
): boolean {
  const { contacts, conversations, socket } = services;
  switch (source.kind) {
    case 'message':
      return !!findAlertingMessage(services, source);
    case 'taskNotice':
      return services.unread.isEntryUnread(source, source.index);
    case 'unfetched':
      return (
        state === 'pending' ||
        !socket.isConnected() ||
        !!services.logSync.findApplyFailure()
      );
    case 'admission':
      return (
        conversations.isMember(source.conversationId) &&
        !contacts.isBlocked(source.userId)
      );
    case 'request':
      return contacts.getContact(source.userId)?.state === 'incoming';
    case 'joinRequests':
      return (
        !services.joinRequests.isLoaded() ||
        listAlertingJoinRequestIds(services).length > 0
      );
  }
}

/** `alerts` are the current alerts of one notification. */
export function getNotificationContent(
  services: ContentServices,
  alerts: readonly StoredAlert[],
  areSystemPreviewsEnabled: boolean,
): NotificationContent {
  const sources = alerts.map(alert => alert.source);
  const [firstSource] = sources;
  if (firstSource?.kind === 'request') {
    const userIds = services.contacts
      .searchContacts(['incoming'])
      .map(({ profile }) => profile.userId);
    return {
      kind: 'requests',
      requestCount: userIds.length,
      previewUserIds: areSystemPreviewsEnabled ? userIds : [],
    };
  }
  if (firstSource?.kind === 'joinRequests') {
    return firstSource;
  }
  if (firstSource?.kind === 'taskNotice') {
    return { kind: 'taskNotices' };
  }
  if (firstSource?.kind === 'admission' && sources.length === 1) {
    return {
      kind: 'admission',
      preview: areSystemPreviewsEnabled ? firstSource : null,
    };
  }
  const messages = sources.flatMap(
    source =>
      (source.kind === 'message' && findAlertingMessage(services, source)) ||
      [],
  );
  return {
    kind: 'messages',
    messageCount: messages[0] ? services.unread.getUnreadCount(messages[0]) : 1,
    isUrgent: messages.some(isUrgent),
    previewMessages: areSystemPreviewsEnabled
      ? messages.filter(
          (message, index) =>
            isUrgent(message) ||
            index >= messages.length - MAX_ALERTS_PER_NOTIFICATION,
        )
      : [],
  };
}
