import type { Contacts } from '../../account/contacts/contacts';
import type { Notice, TimelineEntry } from './types';

/** A member must always be able to see who can read the conversation, and whether it is closed. */
const MEMBERSHIP_NOTICE_KINDS: readonly Notice['kind'][] = [
  'group_created',
  'group_closed',
  'members_added',
  'members_removed',
  'member_left',
  'member_approved',
  'member_promoted',
  'member_demoted',
  'admin_resigned',
  'member_suspended',
];

export function getActorId(entry: TimelineEntry): string | null {
  if (entry.type === 'message') {
    return entry.senderId;
  }
  const { notice } = entry;
  if (notice.kind === 'member_suspended') {
    return notice.userId;
  }
  return 'actorId' in notice ? notice.actorId : null;
}

/** Such an entry neither moves its conversation in the list nor becomes its preview. */
export function isFromBlockedUser(
  contacts: Pick<Contacts, 'isBlocked'>,
  entry: TimelineEntry,
): boolean {
  const actorId = getActorId(entry);
  return actorId !== null && contacts.isBlocked(actorId);
}

export function isHiddenByBlock(
  contacts: Pick<Contacts, 'isBlocked'>,
  entry: TimelineEntry,
): boolean {
  return (
    isFromBlockedUser(contacts, entry) &&
    (entry.type === 'message' ||
      !MEMBERSHIP_NOTICE_KINDS.includes(entry.notice.kind))
  );
}
