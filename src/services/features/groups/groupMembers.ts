import {
  findMember,
  isAdmin,
  listAllMembers,
  MAX_GROUP_MEMBER_COUNT,
  type MemberRole,
  type Profile,
} from '@wardline/protocol';
import {
  compareByName,
  filterContacts,
} from '../../account/contacts/contactSearch';
import type { MessagingServices } from '../../messaging/services/messagingServices';

/** `profile` is undefined for a deleted account and until it has loaded. */
export interface Person {
  readonly userId: string;
  readonly name: string;
  readonly profile: Profile | undefined;
  /** Known only for connections. */
  readonly phone: string | null;
}

export interface GroupMember extends Person {
  readonly identityPublicKey: string;
  /** A `suspended` member has registered again or lost access, and receives nothing. */
  readonly status: MemberRole | 'suspended';
}

const STATUS_ORDER = { admin: 1, member: 2, suspended: 3 };

function hasProfile<Item extends Person>(
  person: Item,
): person is Item & { profile: Profile } {
  return person.profile !== undefined;
}

export function getPerson(
  {
    profiles,
    contacts,
    names,
  }: Pick<MessagingServices, 'contacts' | 'names' | 'profiles'>,
  userId: string,
): Person {
  return {
    userId,
    name: names.getPersonName(userId),
    profile: profiles.getProfile(userId),
    phone: contacts.getContact(userId)?.phone ?? null,
  };
}

/** Name order. Users without a profile are last. */
export function comparePeople(left: Person, right: Person): number {
  return hasProfile(left) && hasProfile(right)
    ? compareByName(left, right)
    : Number(hasProfile(right)) - Number(hasProfile(left));
}

export function filterPeople<Item extends Person>(
  people: readonly Item[],
  query: string,
): readonly Item[] {
  return query.trim() === ''
    ? people
    : filterContacts(people.filter(hasProfile), query);
}

/** The user first, then admins, members and suspended members, each in name order. Empty for a former member. */
export function listGroupMembers(
  session: Pick<
    MessagingServices,
    'contacts' | 'conversations' | 'names' | 'profiles' | 'userId'
  >,
  conversationId: string,
): GroupMember[] {
  const chain = session.conversations.chains.get(conversationId);
  if (!chain || !session.conversations.includesThisDevice(chain)) {
    return [];
  }
  const getOrder = ({ userId, status }: GroupMember) =>
    userId === session.userId ? 0 : STATUS_ORDER[status];
  return listAllMembers(chain)
    .map(({ userId, identityPublicKey, role }): GroupMember => ({
      ...getPerson(session, userId),
      identityPublicKey,
      status: findMember(chain, userId) ? role : 'suspended',
    }))
    .sort(
      (left, right) =>
        getOrder(left) - getOrder(right) || comparePeople(left, right),
    );
}

/** The accepted connections that have a device and are not in the group. A new group has no `conversationId`. */
export function listAddablePeople(
  {
    conversations,
    contacts,
    names,
  }: Pick<MessagingServices, 'contacts' | 'conversations' | 'names'>,
  conversationId?: string,
): Person[] {
  const chain = conversationId && conversations.chains.get(conversationId);
  return contacts
    .searchContacts(['accepted'])
    .filter(contact => contact.hasDevice)
    .map(({ profile, phone }) => ({
      userId: profile.userId,
      name: names.getProfileName(profile),
      profile,
      phone,
    }))
    .filter(({ userId }) => !(chain && findMember(chain, userId)));
}

export function getGroupStatus(
  {
    conversations,
    getSessionPhase,
    userId,
  }: Pick<MessagingServices, 'conversations' | 'getSessionPhase' | 'userId'>,
  conversationId: string,
) {
  const chain = conversations.chains.get(conversationId);
  const isMember =
    chain?.kind === 'group' && conversations.includesThisDevice(chain);
  const memberCount = isMember ? chain.members.length : 0;
  const canManage =
    isMember &&
    isAdmin(chain, userId) &&
    !chain.isClosed &&
    getSessionPhase() !== 'replaced' &&
    !conversations.getConversation(conversationId).fault;
  const otherMembers = canManage
    ? chain.members.filter(member => member.userId !== userId)
    : [];
  return {
    isMember,
    isClosed: !!chain?.isClosed,
    canManage,
    memberCount,
    remainingCapacity: MAX_GROUP_MEMBER_COUNT - memberCount,
    /** The member who is promoted if the user leaves. */
    successorId: otherMembers.some(member => member.role === 'admin')
      ? null
      : (otherMembers[0]?.userId ?? null),
  };
}

/** The open groups that the user administers: all, or those with `memberId` as an active or suspended member. */
export function listManagedGroupIds(
  services: Parameters<typeof getGroupStatus>[0],
  memberId?: string,
): string[] {
  const { conversations } = services;
  return conversations.conversationIds.get().filter(conversationId => {
    const chain =
      conversations.getConversation(conversationId).kind === 'group' &&
      conversations.chains.get(conversationId);
    return (
      chain &&
      getGroupStatus(services, conversationId).canManage &&
      (!memberId ||
        listAllMembers(chain).some(member => member.userId === memberId))
    );
  });
}

/** The groups that have both the user and `colleagueId`, most recently active first. */
export function listSharedGroupIds(
  {
    conversations,
    conversationActivity,
  }: Pick<MessagingServices, 'conversationActivity' | 'conversations'>,
  colleagueId: string,
): string[] {
  return conversationActivity.listConversationIds().filter(conversationId => {
    const chain =
      conversations.getConversation(conversationId).kind === 'group' &&
      conversations.chains.get(conversationId);
    return (
      chain &&
      conversations.includesThisDevice(chain) &&
      findMember(chain, colleagueId)
    );
  });
}
