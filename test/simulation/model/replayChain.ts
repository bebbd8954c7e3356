import type { MemberIdentity } from '@wardline/protocol';
import type { History } from './history';
import type { ControlRow, LogRow, MessageRow, ServerLog } from './serverLog';

export interface Member extends MemberIdentity {
  readonly isAdmin: boolean;
  /** The event that started this period of membership. */
  readonly admission: ControlRow;
}

/** One conversation in one branch of the log. */
export interface ChainModel {
  kind: string;
  isClosed: boolean;
  /** Oldest first. */
  members: readonly Member[];
  /** Those whose new device a member has yet to approve. */
  suspendedMembers: readonly Member[];
  readonly controlRows: ControlRow[];
  readonly removals: { member: Member; row: ControlRow }[];
  readonly messages: {
    row: MessageRow;
    members: readonly Member[];
    chainLength: number;
  }[];
}

export function listRemovedUserIds({
  authorId,
  action,
}: ControlRow['control']): readonly string[] {
  switch (action.type) {
    case 'remove_members':
      return action.userIds;
    case 'suspend_membership':
      return [action.userId];
    case 'leave_group':
      return [authorId!];
    default:
      return [];
  }
}

/** An admission that no user requested adds no member. */
function listAdmittedIdentities(
  { conversationId, control: { authorId, action } }: ControlRow,
  { additions, confirmations }: History,
): readonly MemberIdentity[] {
  const isRequested = ({ userId }: MemberIdentity) =>
    additions.some(
      addition =>
        addition.conversationId === conversationId &&
        addition.authorId === authorId &&
        addition.userId === userId,
    );
  switch (action.type) {
    case 'create_conversation':
      return action.kind === 'direct'
        ? action.members
        : action.members.filter(isRequested);
    case 'add_members':
      return action.members.filter(isRequested);
    case 'approve_member':
      return confirmations.some(
        confirmation =>
          confirmation.authorId === authorId &&
          confirmation.identityPublicKey === action.identityPublicKey,
      )
        ? [action]
        : [];
    default:
      return [];
  }
}

function setAdmin(chain: ChainModel, userId: string, isAdmin: boolean): void {
  chain.members = chain.members.map(member =>
    member.userId === userId ? { ...member, isAdmin } : member,
  );
}

function removeUsers(chain: ChainModel, userIds: readonly string[]): Member[] {
  const isKept = ({ userId }: Member) => !userIds.includes(userId);
  const removedMembers = chain.members.filter(member => !isKept(member));
  chain.members = chain.members.filter(isKept);
  chain.suspendedMembers = chain.suspendedMembers.filter(isKept);
  return removedMembers;
}

function applyControlRow(
  chain: ChainModel,
  row: ControlRow,
  history: History,
): void {
  const { action } = row.control;
  chain.controlRows.push(row);
  for (const identity of listAdmittedIdentities(row, history)) {
    const { userId, identityPublicKey } = identity;
    const isAdmin =
      action.type === 'approve_member' &&
      chain.suspendedMembers.some(
        member => member.userId === userId && member.isAdmin,
      );
    removeUsers(chain, [userId]);
    chain.members = [
      ...chain.members,
      { userId, identityPublicKey, isAdmin, admission: row },
    ];
  }
  const removedMembers = removeUsers(chain, listRemovedUserIds(row.control));
  removedMembers.forEach(member => chain.removals.push({ member, row }));
  if (action.type === 'create_conversation') {
    chain.kind = action.kind;
  } else if (action.type === 'promote_member') {
    setAdmin(chain, action.userId, true);
  } else if (action.type === 'demote_member') {
    setAdmin(chain, action.userId, false);
  } else if (action.type === 'close_group') {
    chain.isClosed = true;
  } else if (action.type === 'suspend_membership') {
    if (action.reason === 'deleted') {
      chain.isClosed ||= chain.kind === 'direct';
    } else {
      chain.suspendedMembers = [...chain.suspendedMembers, ...removedMembers];
    }
  }
  const [oldestMember] = chain.members;
  if (
    oldestMember &&
    chain.kind !== 'direct' &&
    !chain.members.some(member => member.isAdmin)
  ) {
    setAdmin(chain, oldestMember.userId, true);
  }
}

/**
 * Derives the members and roles at each of `rows` without the product's reducer. `unloggedRemovals` take effect
 * although the log lacks them, because the app reported them as done on this branch.
 */
export function replayChain(
  rows: readonly LogRow[],
  history: History,
  unloggedRemovals: History['removals'] = [],
): ChainModel {
  const chain: ChainModel = {
    kind: 'group',
    isClosed: false,
    members: [],
    suspendedMembers: [],
    controlRows: [],
    removals: [],
    messages: [],
  };
  for (const row of rows) {
    if (row.control) {
      applyControlRow(chain, row, history);
      removeUsers(
        chain,
        unloggedRemovals
          .filter(
            removal =>
              removal.conversationId === row.conversationId &&
              removal.knownChainLength === chain.controlRows.length &&
              removal.hadAppliedEvent(row.body),
          )
          .map(removal => removal.userId),
      );
    } else {
      const { members, controlRows } = chain;
      chain.messages.push({ row, members, chainLength: controlRows.length });
    }
  }
  return chain;
}

export const findMember = (
  { members }: Pick<ChainModel, 'members'>,
  { identityPublicKey }: Pick<MemberIdentity, 'identityPublicKey'>,
) => members.find(member => member.identityPublicKey === identityPublicKey);

const hasControlRow = (
  { branches }: ServerLog,
  isMatch: (row: ControlRow) => boolean,
) => branches.some(rows => rows.some(row => row.control && isMatch(row)));

const isAdmissionUploaded = (log: ServerLog, { admission }: Member) =>
  hasControlRow(
    log,
    ({ body, eventId }) =>
      body === admission.body && eventId !== admission.eventId,
  );

const hasInviterEnded = (log: ServerLog, { admission }: Member) =>
  hasControlRow(
    log,
    ({ sentAt, control: { action } }) =>
      action.type === 'suspend_membership' &&
      action.userId === admission.control.authorId &&
      sentAt >= admission.sentAt,
  );

/**
 * Before `member`'s device applied its admission, the author's device ended, or a restore lost the event and perhaps
 * their connection. The device then needs a connection who vouches for the admission.
 */
export const isAdmissionPending = (
  log: ServerLog,
  member: Member,
  appliedControlBodies: ReadonlyMap<string, number>,
) =>
  !appliedControlBodies.has(member.admission.body) &&
  (isAdmissionUploaded(log, member) || hasInviterEnded(log, member));

/** With both causes of a pending admission, a new connection to its author pins another key than the one that signed. */
export const isAdmissionUnverifiable = (log: ServerLog, member: Member) =>
  isAdmissionUploaded(log, member) && hasInviterEnded(log, member);
