import { assertRule } from './assertRule';
import {
  type ChainMember,
  type ChainState,
  findMember,
  type MemberRole,
} from './chainState';
import type { ControlActionOf, MemberIdentity } from './controlEvents';
import { MAX_GROUP_MEMBER_COUNT } from './limits';

export function admitMembers(
  chain: ChainState,
  identities: readonly MemberIdentity[],
  role: MemberRole,
): ChainState {
  const epoch = chain.epoch + 1;
  const members = [
    ...chain.members,
    ...identities.map(identity => ({
      ...identity,
      role,
      admittedEpoch: epoch,
    })),
  ];
  const userIds = new Set(members.map(member => member.userId));
  assertRule(
    userIds.size === members.length,
    'already_member',
    `members includes a current or repeated userId: conversationId=${chain.conversationId}`,
  );
  assertRule(
    members.length <= MAX_GROUP_MEMBER_COUNT,
    'group_full',
    `group is full: memberCount=${members.length} limit=${MAX_GROUP_MEMBER_COUNT}`,
  );
  const suspendedMembers = chain.suspendedMembers.filter(
    member => !userIds.has(member.userId),
  );
  return { ...chain, epoch, rotationHash: null, members, suspendedMembers };
}

/** Removes active or suspended members, and promotes the oldest member when no admin remains. */
export function removeMembers(
  chain: ChainState,
  userIds: readonly string[],
): ChainState {
  const removedIds = new Set(userIds);
  const members = chain.members.filter(
    member => !removedIds.has(member.userId),
  );
  const suspendedMembers = chain.suspendedMembers.filter(
    member => !removedIds.has(member.userId),
  );
  assertRule(
    members.length + suspendedMembers.length + userIds.length ===
      chain.members.length + chain.suspendedMembers.length,
    'invalid_state',
    `userIds includes a repeated userId or one that is not a member: conversationId=${chain.conversationId}`,
  );
  if (members.length === chain.members.length) {
    return { ...chain, suspendedMembers };
  }
  const successor =
    chain.kind === 'group' && members.every(member => member.role !== 'admin')
      ? members[0]
      : undefined;
  return {
    ...chain,
    epoch: chain.epoch + 1,
    rotationHash: null,
    members: successor
      ? [
          { ...successor, role: 'admin', isSuccessor: true },
          ...members.slice(1),
        ]
      : members,
    suspendedMembers,
  };
}

export function suspendMember(
  chain: ChainState,
  { userId, reason }: ControlActionOf<'suspend_membership'>,
): ChainState {
  const members = chain.suspendedMembers.some(({ role }) => role === 'admin')
    ? chain.members
    : chain.members.map(({ isSuccessor, ...member }) => member);
  const reducedChain = removeMembers({ ...chain, members }, [userId]);
  if (reason === 'deleted') {
    return {
      ...reducedChain,
      isClosed: chain.isClosed || chain.kind === 'direct',
    };
  }
  return {
    ...reducedChain,
    suspendedMembers: [
      ...reducedChain.suspendedMembers,
      getMember(chain, userId),
    ],
  };
}

export function promoteMember(
  members: readonly ChainMember[],
  userId: string,
): readonly ChainMember[] {
  return members.map(member =>
    member.userId === userId ? { ...member, role: 'admin' } : member,
  );
}

export function demoteMember(chain: ChainState, userId: string): ChainState {
  assertRule(
    findMember(chain, userId)?.role === 'admin',
    'invalid_state',
    `expected role=admin: userId=${userId}`,
  );
  const members = chain.members.map((member): ChainMember =>
    member.userId === userId ? { ...member, role: 'member' } : member,
  );
  assertRule(
    members.some(member => member.role === 'admin'),
    'last_admin',
    `cannot demote the only admin: userId=${userId}`,
  );
  return { ...chain, members };
}

export function getMember(chain: ChainState, userId: string): ChainMember {
  const member = findMember(chain, userId);
  assertRule(
    member,
    'not_member',
    `not a member: conversationId=${chain.conversationId} userId=${userId}`,
  );
  return member;
}
