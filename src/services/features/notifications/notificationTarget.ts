import { parseTimelineId } from '../../messaging/model/refs';
import type { TimelineRef } from '../../messaging/model/types';
import {
  JOIN_REQUESTS_NOTIFICATION_ID,
  REQUESTS_NOTIFICATION_ID,
  TASKS_NOTIFICATION_ID,
} from './alertIndex';
import type { AlertServices } from './alertRules';
import { REMINDER_ID } from './systemAlerts';

/** What a tap on a banner or notification opens. Null is the conversation list. */
export type NotificationTarget =
  TimelineRef | 'requests' | 'joinRequests' | 'tasks' | null;

export function getNotificationTarget(
  {
    conversations,
    timelines,
    urgency,
  }: Pick<AlertServices, 'conversations' | 'timelines' | 'urgency'>,
  notificationId: string,
): NotificationTarget {
  if (notificationId === REQUESTS_NOTIFICATION_ID) {
    return 'requests';
  }
  if (notificationId === JOIN_REQUESTS_NOTIFICATION_ID) {
    return 'joinRequests';
  }
  if (notificationId.split('/')[0] === TASKS_NOTIFICATION_ID) {
    return 'tasks';
  }
  if (notificationId === REMINDER_ID) {
    const [message] = urgency.listUnacknowledged();
    return message
      ? { conversationId: message.conversationId, caseId: message.caseId }
      : null;
  }
  // On Android, any app can send the intent that carries `notificationId`.
  const timeline = parseTimelineId(notificationId);
  const { conversationId, caseId } = timeline;
  return conversations.conversationIds.get().includes(conversationId) &&
    (caseId === null || timelines.getLength(timeline) > 0)
    ? timeline
    : null;
}
