import { findMember } from '@wardline/protocol';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { t } from '../../i18n';
import { formatNameList } from '../../i18n/formatNameList';
import type { Notice, NoticeEntry } from '../../services/messaging/model/types';
import type { PayloadTexts } from '../payloads/payloadText';
import { describeTaskNotice } from './describeTaskNotice';

function getActorId(notice: Notice): string | null {
  if (notice.kind === 'member_suspended') {
    return notice.userId;
  }
  return 'actorId' in notice ? notice.actorId : null;
}

/** A sign-out or revocation stops being the member's state once they have a new device. */
function describeSuspension(
  { userId, reason }: Extract<Notice, { kind: 'member_suspended' }>,
  conversationId: string,
  session: ScreenSession,
): string {
  const actor = session.names.getPersonName(userId);
  const actorForm = userId === session.userId ? 'byYou' : 'byOther';
  const chain = session.conversations.chains.get(conversationId);
  if (chain && (reason === 'signed_out' || reason === 'revoked')) {
    if (findMember(chain, userId)) {
      return t(`notices.member_suspended.reregistered.${actorForm}`, { actor });
    }
    const formerKey = chain.suspendedMembers.find(
      member => member.userId === userId,
    )?.identityPublicKey;
    const contact = session.contacts.getContact(userId);
    if (
      chain.kind === 'group' &&
      formerKey &&
      contact?.state === 'accepted' &&
      contact.hasDevice &&
      contact.identityPublicKey !== formerKey
    ) {
      return t('notices.awaitingReadmission', { actor });
    }
  }
  return t(`notices.member_suspended.${reason}.${actorForm}`, { actor });
}

/** The text of a system line in a conversation. */
export function describeNotice(
  { notice, conversationId }: NoticeEntry,
  session: ScreenSession,
  texts: PayloadTexts,
): string {
  const { userId: ownUserId, names } = session;
  const actorId = getActorId(notice);
  const actor = actorId ? names.getPersonName(actorId) : '';
  const actorForm = actorId === ownUserId ? 'byYou' : 'byOther';
  const userIds = 'userIds' in notice ? notice.userIds : [];
  const isOwnUserOnly = userIds.length === 1 && userIds[0] === ownUserId;
  const people = formatNameList(
    userIds.map(userId =>
      userId === ownUserId
        ? t('notices.youAmongPeople')
        : names.getPersonName(userId),
    ),
  );

  switch (notice.kind) {
    case 'log_restored':
    case 'branch_adopted':
    case 'admission_lost':
    case 'conversation_replaced':
    case 'entries_lost':
    case 'membership_gap':
    case 'key_missing':
    case 'thread_gap':
    case 'own_stale_conclusion':
    case 'earlier_case':
      return t(`notices.${notice.kind}`);
    case 'group_created':
    case 'group_closed':
    case 'member_left':
    case 'admin_resigned':
    case 'case_reopened':
    case 'stale_reopening':
      return t(`notices.${notice.kind}.${actorForm}`, { actor });
    case 'message_corrected':
      return notice.isThreadRoot
        ? t(`cases.correction.notice.${actorForm}`, { actor })
        : t(`notices.message_corrected.${actorForm}`, { actor });
    case 'source_changed':
      return t(`forwarding.changeTitles.${notice.change}`);
    case 'description_changed':
    case 'posting_restricted':
    case 'posting_allowed':
    case 'post_rejected':
      return t(`groupSettings.notices.${notice.kind}.${actorForm}`, { actor });
    case 'message_pinned':
      return notice.hasReplacedOldest
        ? t(`notices.oldestPinReplaced.${actorForm}`, { actor })
        : t(`notices.message_pinned.${actorForm}`, { actor });
    case 'group_renamed':
      return notice.title === null
        ? t(`notices.group_renamed.${actorForm}`, { actor })
        : t(`notices.groupRenamedTo.${actorForm}`, {
            actor,
            title: notice.title,
          });
    case 'members_added':
    case 'members_removed':
    case 'member_approved':
    case 'member_promoted':
    case 'member_demoted':
      return isOwnUserOnly && actorForm === 'byOther'
        ? t(`notices.${notice.kind}.toYou`, { actor })
        : t(`notices.${notice.kind}.${actorForm}`, { actor, people });
    case 'admin_succeeded':
    case 'key_mismatch':
      return isOwnUserOnly
        ? t(`notices.${notice.kind}.toYou`)
        : t(`notices.${notice.kind}.toOther`, { people });
    case 'members_not_added':
      return t('members.notAdded', {
        people: formatNameList(userIds.map(names.getPersonName), Infinity),
        count: userIds.length,
      });
    case 'member_suspended':
      return describeSuspension(notice, conversationId, session);
    case 'messages_missed':
      return t('notices.messages_missed', { count: notice.messageCount });
    case 'action_dropped':
      return texts[`droppedAction:${notice.action}`]();
    case 'expiry_changed':
    case 'state_shared':
      return t(`notices.${notice.kind}.${actorForm}`, {
        actor,
        count: notice.expiryDays,
      });
    case 'record_exported': {
      const suffix = notice.hasPhotos ? 'WithPhotos' : '';
      return notice.messageCount === null
        ? t(`recordExport.notices.case${suffix}.${actorForm}`, { actor })
        : t(`recordExport.notices.messages${suffix}.${actorForm}`, {
            actor,
            count: notice.messageCount,
          });
    }
    case 'task_changed':
    case 'task_deleted':
    case 'case_taken':
    case 'handover_closed':
    case 'handover_incomplete':
      return describeTaskNotice(notice, session);
    case 'library_changed':
      return t(`teachingLibrary.notices.${notice.change}.${actorForm}`, {
        actor,
      });
    case 'unsupported_setting':
      return t('notices.unsupported_setting', { actor });
    case 'urgency_restriction_changed':
      return notice.isUrgencyRestricted
        ? t(`notices.urgencyRestricted.${actorForm}`, { actor })
        : t(`notices.urgencyAllowed.${actorForm}`, { actor });
  }
}
