// The rules that banners, system notifications and badges share.
import type {
  MessageEntry,
  MessageRef,
  TimelineEntry,
} from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import {
  isArrival,
  type MessageChange,
} from '../../messaging/timeline/projections';
import type { createApprovals } from '../groups/approvals';
import type { Handovers } from '../handovers/handovers';
import type { JoinRequests } from '../joinRequests/joinRequests';
import type { Tasks } from '../tasks/tasks';
import type { createUrgency } from '../urgency/urgency';

export interface AlertServices extends MessagingServices {
  readonly tasks: Pick<Tasks, 'getOwnerId' | 'listOpenTasks' | 'notices'>;
  readonly handovers: Pick<Handovers, 'listPendingBatches'>;
  readonly joinRequests: Pick<
    JoinRequests,
    'isLoaded' | 'listRequests' | 'onRequestsRefresh' | 'refreshRequests'
  >;
  readonly approvals: Pick<
    ReturnType<typeof createApprovals>,
    'listGroupOnlyRequests'
  >;
  readonly urgency: Pick<
    ReturnType<typeof createUrgency>,
    'listUnacknowledged'
  >;
}

export function isAlertingChange(
  {
    chatList,
    contacts,
    payloads,
    threads,
  }: Pick<AlertServices, 'chatList' | 'contacts' | 'payloads' | 'threads'>,
  change: MessageChange,
): boolean {
  const { conversationId, messageId, content } = change.message;
  // A correction changes every copy of a thread's root, and only the first alerts.
  const caseId = !change.isNewContent && payloads.getThreadId(content);
  return (
    isArrival(contacts, change) &&
    chatList.shouldAlert(change.message) &&
    (!caseId ||
      threads.listRootMessageIds({ conversationId, caseId })[0] === messageId)
  );
}

/** Undefined once the message is read, marked as read, deleted or expired, or its sender is blocked. */
export function findAlertingMessage(
  {
    contacts,
    timelines,
    unread,
  }: Pick<AlertServices, 'contacts' | 'timelines' | 'unread'>,
  { conversationId, messageId }: MessageRef,
): MessageEntry | undefined {
  const message = timelines.findMessage(conversationId, messageId);
  return message?.isUnread &&
    message.content.kind !== 'deleted' &&
    !contacts.isBlocked(message.senderId) &&
    unread.getUnreadCount(message) > 0
    ? message
    : undefined;
}

/** The author of `entry`, if it admits `userId` to a group. */
export function findInviterId(
  entry: TimelineEntry,
  userId: string,
): string | null {
  const notice = entry.type === 'notice' ? entry.notice : null;
  return (notice?.kind === 'group_created' && notice.actorId !== userId) ||
    (notice?.kind === 'members_added' && notice.userIds.includes(userId))
    ? notice.actorId
    : null;
}

/** Only a code's creator is alerted, because only that device can verify the request. */
export function listAlertingJoinRequestIds({
  joinRequests,
  userId,
}: Pick<AlertServices, 'joinRequests' | 'userId'>): string[] {
  return joinRequests
    .listRequests()
    .filter(request => request.code?.creatorId === userId)
    .map(request => request.requestId);
}

/** Conversations with an unacknowledged urgent message, and unread conversations, muted ones only for a mention. */
export function countBadgedConversations({
  chatList,
  unread,
  urgency,
}: Pick<AlertServices, 'chatList' | 'unread' | 'urgency'>): number {
  return new Set([
    ...urgency.listUnacknowledged().map(message => message.conversationId),
    ...chatList
      .listUnreadChatIds()
      .filter(
        conversationId =>
          !chatList.isMuted(conversationId) ||
          unread
            .listUnreadTimelines(conversationId)
            .some(timeline => unread.getMentionCount(timeline) > 0),
      ),
  ]).size;
}

export function countPendingRequests({
  approvals,
  contacts,
}: Pick<AlertServices, 'approvals' | 'contacts'>): number {
  return (
    contacts.searchContacts(['incoming', 'unconfirmed']).length +
    approvals.listGroupOnlyRequests().length
  );
}
