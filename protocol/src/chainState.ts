import type { ConversationKind, MemberIdentity } from './controlEvents';

export type MemberRole = 'admin' | 'member';

export interface ChainMember extends Readonly<MemberIdentity> {
  readonly role: MemberRole;
  /** The first epoch of this membership. */
  readonly admittedEpoch: number;
  /** Became admin because none remained. Reset when a first admin is suspended, so that it then marks their substitutes. */
  readonly isSuccessor?: true;
}

/** The result of applying a conversation's control events in order. Devices and the server persist it as JSON. */
export interface ChainState {
  readonly conversationId: string;
  readonly kind: ConversationKind;
  /** Set by `create_conversation` and by no later event. */
  readonly isCommunity?: true;
  readonly createdBy: string;
  /** The number of control events. */
  readonly length: number;
  readonly headHash: string;
  readonly epoch: number;
  /** Hash of the `rotate_key` event for `epoch`. Null until that epoch has a key. */
  readonly rotationHash: string | null;
  readonly titleCommitment: string | null;
  readonly isClosed: boolean;
  /** Active members, oldest first. A group with members has an admin. */
  readonly members: readonly ChainMember[];
  /** Former members that `approve_member` can restore, with their former key and role. */
  readonly suspendedMembers: readonly ChainMember[];
}

const memberIndexes = new WeakMap<
  readonly ChainMember[],
  ReadonlyMap<string, ChainMember>
>();

/** Takes constant time after the first call for a member list. */
export function findMember(
  chain: ChainState,
  userId: string,
): ChainMember | undefined {
  let memberIndex = memberIndexes.get(chain.members);
  if (!memberIndex) {
    memberIndex = new Map(chain.members.map(member => [member.userId, member]));
    memberIndexes.set(chain.members, memberIndex);
  }
  return memberIndex.get(userId);
}

/** Active members, then suspended ones. */
export function listAllMembers(chain: ChainState): ChainMember[] {
  return [...chain.members, ...chain.suspendedMembers];
}

export function isAdmin(chain: ChainState, userId: string): boolean {
  return findMember(chain, userId)?.role === 'admin';
}

export type SendRejection =
  'not_member' | 'conversation_closed' | 'recipient_unconfirmed';

/** Why `senderId` cannot send in any epoch of this chain state, or null. */
export function getSendRejection(
  chain: ChainState,
  senderId: string,
): SendRejection | null {
  if (!findMember(chain, senderId)) {
    return 'not_member';
  }
  if (chain.isClosed) {
    return 'conversation_closed';
  }
  return chain.kind === 'direct' && chain.members.length < 2
    ? 'recipient_unconfirmed'
    : null;
}
