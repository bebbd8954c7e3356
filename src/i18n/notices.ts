import type { ExpiryDays, SuspensionReason } from '@wardline/protocol';
import type { ScreenSession } from '../bootstrap/screenServices';
import type { Notice } from '../services/messaging/model/types';
import { formatCount, formatNameList, isolateName } from './common';
import { droppedActionText } from './droppedActions';
import { memberText } from './groups';

const SUSPENSION_TEXT: Record<SuspensionReason, string> = {
  reregistered: 'registered on a new phone',
  signed_out: 'signed out and won’t get new messages',
  revoked: 'can no longer use Wardline',
  deleted: 'left Wardline',
};

function describeExpiry(expiryDays: ExpiryDays): string {
  return expiryDays === 0
    ? 'New messages are kept'
    : `New messages are deleted ${formatCount(expiryDays, 'day')} after they’re read`;
}

/** The text of a system line in a chat. */
export function describeNotice(notice: Notice, session: ScreenSession): string {
  const getName = (userId: string, ownName = 'You') =>
    userId === session.userId ? ownName : session.names.getPersonName(userId);
  const actor = 'actorId' in notice ? isolateName(getName(notice.actorId)) : '';
  const people =
    'userIds' in notice
      ? formatNameList(notice.userIds.map(userId => getName(userId, 'you')))
      : '';

  switch (notice.kind) {
    case 'group_created':
      return `${actor} created the group`;
    case 'group_closed':
      return `${actor} closed the group`;
    case 'group_renamed':
      return notice.title === null
        ? `${actor} renamed the group`
        : `${actor} renamed the group to “${notice.title}”`;
    case 'member_left':
      return `${actor} left`;
    case 'members_added':
      return `${actor} added ${people}`;
    case 'members_not_added':
      return memberText.formatNotAdded(
        notice.userIds.map(userId => getName(userId)),
      );
    case 'members_removed':
      return `${actor} removed ${people}`;
    case 'member_approved':
      return `${actor} confirmed ${people} on a new phone`;
    case 'member_promoted':
      return `${actor} made ${people} an admin`;
    case 'admin_succeeded':
      return `The admin role passed to ${people}`;
    case 'member_suspended':
      return `${isolateName(getName(notice.userId))} ${SUSPENSION_TEXT[notice.reason]}`;
    case 'key_mismatch':
      return `The safety code for ${people} differs from the one on this phone. Check with them by another route`;
    case 'messages_missed':
      return `${formatCount(notice.messageCount, 'message')} expired before reaching this phone`;
    case 'action_dropped':
      return droppedActionText.titles[notice.action];
    case 'log_restored':
      return 'The server was restored from a backup. Some recent messages may not have arrived';
    case 'entries_lost':
      return 'This phone lost power before it had saved some recent messages. Ask your colleagues to send them again';
    case 'message_corrected':
      return `${actor} corrected a message`;
    case 'message_pinned':
      return `${actor} pinned a message`;
    case 'case_reopened':
      return `${actor} reopened the case`;
    case 'stale_reopening':
      return notice.actorId === session.userId
        ? 'Your reopening wasn’t applied, because the case has a newer conclusion. Read it, and reopen the case if you still need to'
        : `${actor} tried to reopen the case without having seen its latest conclusion. It stays resolved`;
    case 'own_stale_conclusion':
      return 'Your conclusion wasn’t applied, because the case was resolved or reopened before it arrived. Check the case with your colleagues';
    case 'earlier_case':
      return 'Replies to a case posted before you joined';
    case 'expiry_changed':
      return `${actor} ${notice.expiryDays === 0 ? 'turned off' : 'set'} automatic deletion. ${describeExpiry(notice.expiryDays)}`;
    case 'state_shared':
      return `${actor} shared the group’s settings. ${describeExpiry(notice.expiryDays)}`;
    case 'urgency_restriction_changed':
      return notice.isUrgencyRestricted
        ? `${actor} limited urgent messages to admins`
        : `${actor} allowed everyone to send urgent messages`;
  }
}
