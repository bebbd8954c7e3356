import {
  type ChainState,
  type ControlEvent,
  findMember,
  getSuspensionReason,
} from '@wardline/protocol';
import type { Notice } from '../model/types';

function describeAction(
  { action, authorId }: ControlEvent,
  title: string | null,
): Notice | null {
  if (action.type === 'suspend_membership') {
    return {
      kind: 'member_suspended',
      userId: action.userId,
      reason: getSuspensionReason(action),
    };
  }
  const actorId = authorId as string;
  switch (action.type) {
    case 'create_conversation':
      return action.kind !== 'direct'
        ? { kind: 'group_created', actorId }
        : null;
    case 'add_members':
      return {
        kind: 'members_added',
        actorId,
        userIds: action.members.map(member => member.userId),
      };
    case 'remove_members':
      return { kind: 'members_removed', actorId, userIds: action.userIds };
    case 'approve_member':
      return { kind: 'member_approved', actorId, userIds: [action.userId] };
    case 'promote_member':
      return { kind: 'member_promoted', actorId, userIds: [action.userId] };
    case 'demote_member':
      return action.userId === actorId
        ? { kind: 'admin_resigned', actorId }
        : { kind: 'member_demoted', actorId, userIds: [action.userId] };
    case 'leave_group':
      return { kind: 'member_left', actorId };
    case 'rename_group':
      return { kind: 'group_renamed', actorId, title };
    case 'close_group':
      return { kind: 'group_closed', actorId };
    case 'rotate_key':
      return null;
  }
}

/** The system lines for one control event. `title` is the title that the event carried, if it could be read. */
export function getControlNotices(
  previousChain: ChainState | null,
  chain: ChainState,
  event: ControlEvent,
  title: string | null,
): Notice[] {
  const notice: Notice | null =
    chain.kind === 'direct' && event.action.type === 'close_group'
      ? { kind: 'conversation_replaced' }
      : describeAction(event, title);
  const [oldestMember] = chain.members;
  const isSuccession =
    previousChain &&
    event.action.type !== 'promote_member' &&
    oldestMember?.role === 'admin' &&
    findMember(previousChain, oldestMember.userId)?.role === 'member';
  return [
    ...(notice ? [notice] : []),
    ...(isSuccession
      ? [{ kind: 'admin_succeeded', userIds: [oldestMember.userId] } as const]
      : []),
  ];
}
