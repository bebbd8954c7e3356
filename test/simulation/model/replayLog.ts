import type { MemberIdentity } from '@wardline/protocol';
import type { History } from './history';
import type { ControlRow, LogRow, MessageRow } from './serverLog';

export interface LoggedMessage extends MessageRow {
  /** The identity keys of the members at this sequence, the sender's included. */
  readonly memberKeys: ReadonlySet<string>;
}

export interface ConversationModel {
  readonly messages: LoggedMessage[];
  readonly lastSequence: number;
  /** The sequence at which each identity key last stopped being a member. */
  readonly removalSequences: Map<string, number>;
  /** The users whose new device a member has yet to approve. */
  readonly suspendedUserIds: Set<string>;
  memberKeys: ReadonlySet<string>;
  isClosed: boolean;
}

function listRemovedUserIds({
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
function listAdmittedMembers(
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

function replayConversation(
  conversationId: string,
  rows: readonly LogRow[],
  history: History,
): ConversationModel {
  const keysByUserId = new Map<string, string>();
  const model: ConversationModel = {
    messages: [],
    lastSequence: rows.at(-1)!.sequence,
    removalSequences: new Map(),
    suspendedUserIds: new Set(),
    memberKeys: new Set(),
    isClosed: false,
  };
  // A removal that the app reported as done takes effect even when the log lacks it.
  const unloggedRemovals = history.removals.filter(
    removal =>
      removal.conversationId === conversationId &&
      !rows.some(
        ({ sequence, control }) =>
          control &&
          sequence > removal.knownSequence &&
          listRemovedUserIds(control).includes(removal.userId),
      ),
  );

  for (const row of rows) {
    const removedUserIds = unloggedRemovals
      .filter(removal => removal.knownSequence === row.sequence)
      .map(removal => removal.userId);
    if (row.control) {
      removedUserIds.push(...listRemovedUserIds(row.control));
      for (const member of listAdmittedMembers(row, history)) {
        keysByUserId.set(member.userId, member.identityPublicKey);
        model.suspendedUserIds.delete(member.userId);
      }
      const { action } = row.control;
      if (action.type === 'suspend_membership') {
        model.suspendedUserIds.add(action.userId);
      } else if (action.type === 'remove_members') {
        action.userIds.forEach(userId => model.suspendedUserIds.delete(userId));
      }
      model.isClosed ||= action.type === 'close_group';
    } else {
      model.messages.push({ ...row, memberKeys: model.memberKeys });
    }
    for (const [userId, identityPublicKey] of keysByUserId) {
      if (removedUserIds.includes(userId)) {
        keysByUserId.delete(userId);
        model.removalSequences.set(identityPublicKey, row.sequence);
      }
    }
    model.memberKeys = new Set(keysByUserId.values());
  }
  return model;
}

/** Derives each conversation's order and membership without the product's reducer. Keyed by conversation id. */
export function replayLog(
  log: readonly LogRow[],
  history: History,
): Map<string, ConversationModel> {
  return new Map(
    Map.groupBy(log, row => row.conversationId)
      .entries()
      .map(([conversationId, rows]) => [
        conversationId,
        replayConversation(conversationId, rows, history),
      ]),
  );
}
