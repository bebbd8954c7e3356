import type {
  ChainState,
  ControlAction,
  ControlEvent,
  MemberIdentity,
} from '@wardline/protocol';

export function getAdmittedMembers(
  action: ControlAction,
): readonly MemberIdentity[] {
  if (action.type === 'approve_member') {
    return [action];
  }
  return 'members' in action ? action.members : [];
}

/** The only admission that needs no connection between its author and the member. */
export function isGroupApproval(
  chain: ChainState,
  action: ControlAction,
): boolean {
  return action.type === 'approve_member' && chain.kind === 'group';
}

/** Null for an event that changes no membership and is left out of the audit log. */
export function getAffectedUserIds({
  action,
  authorId,
}: ControlEvent): readonly string[] | null {
  switch (action.type) {
    case 'create_conversation':
    case 'add_members':
      return action.members.map(member => member.userId);
    case 'remove_members':
      return action.userIds;
    case 'approve_member':
    case 'promote_member':
    case 'demote_member':
    case 'suspend_membership':
      return [action.userId];
    case 'leave_group':
      return authorId ? [authorId] : [];
    case 'close_group':
      return [];
    case 'rename_group':
    case 'rotate_key':
      return null;
  }
}
