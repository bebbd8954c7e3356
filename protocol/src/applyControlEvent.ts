import { assertRule } from './assertRule';
import {
  type ChainMember,
  type ChainState,
  findMember,
  getSendRejection,
} from './chainState';
import {
  type ControlAction,
  type ControlActionOf,
  type ControlEvent,
  controlEventSchema,
  type MemberIdentity,
  type SignedControlEvent,
} from './controlEvents';
import { decodeBase64, parseJson } from './encoding';
import { parseInput, ProtocolError } from './errors';
import {
  admitMembers,
  demoteMember,
  getMember,
  promoteMember,
  removeMembers,
  suspendMember,
} from './memberChanges';
import {
  encodeControlEventForSigning,
  hashControlEvent,
  type VerificationCrypto,
  verifyIdentitySignature,
} from './signedEncodings';

export interface AppliedControlEvent {
  readonly chain: ChainState;
  readonly event: ControlEvent;
}

type MemberAction = Exclude<
  ControlAction,
  { type: 'create_conversation' | 'suspend_membership' }
>;

export function parseControlEvent(
  signedEvent: SignedControlEvent,
): ControlEvent {
  return parseInput(
    controlEventSchema,
    parseJson(signedEvent.body),
    'invalid_control_event',
  );
}

/**
 * The pure reducer that enforces every membership rule. The server and each device run it.
 * Throws a `ProtocolError` when `signedEvent` cannot follow `chain`.
 *
 * Invariant: any change of members raises `epoch` by one and leaves it without a key.
 */
export function applyControlEvent(
  chain: ChainState | null,
  signedEvent: SignedControlEvent,
  crypto: VerificationCrypto,
): AppliedControlEvent {
  const event = parseControlEvent(signedEvent);
  const { action, authorId, index } = event;
  const expectedIndex = chain?.length ?? 0;
  assertRule(
    index === expectedIndex && event.previousHash === (chain?.headHash ?? null),
    'stale_chain',
    `control event does not follow the chain head: index=${index} expectedIndex=${expectedIndex}`,
  );
  const position = {
    length: index + 1,
    headHash: hashControlEvent(crypto, signedEvent.body),
  };

  if (action.type === 'create_conversation') {
    assertRule(
      !chain,
      'invalid_control_event',
      'create_conversation must have index=0',
    );
    const [creator] = action.members;
    assertRule(
      creator?.userId === authorId,
      'invalid_control_event',
      'members[0] must be the author',
    );
    assertSignature(crypto, creator, signedEvent);
    return {
      event,
      chain: createChain(
        { ...position, conversationId: event.conversationId },
        creator,
        action,
      ),
    };
  }

  assertRule(
    chain?.conversationId === event.conversationId,
    'invalid_control_event',
    `no chain for conversationId=${event.conversationId}`,
  );
  const advancedChain = { ...chain, ...position };
  if (action.type === 'suspend_membership') {
    assertRule(
      authorId === null,
      'invalid_control_event',
      'suspend_membership must have authorId=null',
    );
    return { event, chain: suspendMember(advancedChain, action) };
  }

  assertRule(
    authorId !== null,
    'invalid_control_event',
    `${action.type} requires an authorId`,
  );
  const author = getMember(chain, authorId);
  assertSignature(crypto, author, signedEvent);
  return { event, chain: applyMemberAction(advancedChain, author, action) };
}

function createChain(
  position: Pick<ChainState, 'conversationId' | 'length' | 'headHash'>,
  creator: MemberIdentity,
  { kind, members, titleCommitment }: ControlActionOf<'create_conversation'>,
): ChainState {
  const isGroup = kind !== 'direct';
  assertRule(
    isGroup || members.length === 2,
    'invalid_control_event',
    `a direct conversation has 2 members: memberCount=${members.length}`,
  );
  assertRule(
    isGroup === (titleCommitment !== null),
    'invalid_control_event',
    'titleCommitment must be null if and only if kind=direct',
  );
  const emptyChain: ChainState = {
    ...position,
    kind: isGroup ? 'group' : 'direct',
    ...(kind === 'community' && { isCommunity: true }),
    createdBy: creator.userId,
    epoch: 0,
    rotationHash: null,
    titleCommitment,
    isClosed: false,
    members: [
      { ...creator, role: isGroup ? 'admin' : 'member', admittedEpoch: 1 },
    ],
    suspendedMembers: [],
  };
  return admitMembers(emptyChain, members.slice(1), 'member');
}

function applyMemberAction(
  chain: ChainState,
  author: ChainMember,
  action: MemberAction,
): ChainState {
  assertRule(
    !chain.isClosed || action.type === 'leave_group',
    'conversation_closed',
    `conversation is closed: conversationId=${chain.conversationId}`,
  );
  const isAllowedForEveryMember =
    action.type === 'rotate_key' ||
    (chain.kind === 'group'
      ? action.type === 'leave_group'
      : action.type === 'approve_member' || action.type === 'close_group');
  assertRule(
    isAllowedForEveryMember || author.role === 'admin',
    'not_admin',
    `${action.type} requires a group admin: authorId=${author.userId}`,
  );

  switch (action.type) {
    case 'add_members':
      return admitMembers(chain, action.members, 'member');
    case 'approve_member': {
      const { userId, identityPublicKey } = action;
      const suspendedMember = chain.suspendedMembers.find(
        member => member.userId === userId,
      );
      assertRule(
        suspendedMember,
        'invalid_state',
        `membership is not suspended: userId=${userId}`,
      );
      return admitMembers(
        chain,
        [{ userId, identityPublicKey }],
        suspendedMember.role,
      );
    }
    case 'remove_members':
      assertRule(
        !action.userIds.includes(author.userId),
        'invalid_control_event',
        'userIds must not include the author; use leave_group',
      );
      return removeMembers(chain, action.userIds);
    case 'leave_group':
      return removeMembers(chain, [author.userId]);
    case 'promote_member':
      assertRule(
        findMember(chain, action.userId)?.role === 'member',
        'invalid_state',
        `expected role=member: userId=${action.userId}`,
      );
      return { ...chain, members: promoteMember(chain.members, action.userId) };
    case 'demote_member':
      return demoteMember(chain, action.userId);
    case 'rename_group':
      assertRule(
        chain.rotationHash,
        'stale_epoch',
        `epoch has no key: epoch=${chain.epoch}`,
      );
      return { ...chain, titleCommitment: action.titleCommitment };
    case 'close_group':
      return { ...chain, isClosed: true };
    case 'rotate_key': {
      const rejection = getSendRejection(chain, author.userId);
      if (rejection) {
        throw new ProtocolError(
          rejection,
          `cannot rotate the key: conversationId=${chain.conversationId}`,
        );
      }
      const expectedEpoch = getNextRotationEpoch(chain);
      assertRule(
        action.epoch === expectedEpoch,
        'stale_epoch',
        `epoch mismatch: expected=${expectedEpoch} actual=${action.epoch}`,
      );
      return { ...chain, epoch: expectedEpoch, rotationHash: chain.headHash };
    }
  }
}

export function getNextRotationEpoch(chain: ChainState): number {
  return chain.rotationHash ? chain.epoch + 1 : chain.epoch;
}

function assertSignature(
  crypto: VerificationCrypto,
  author: MemberIdentity,
  { body, signature }: SignedControlEvent,
): void {
  assertRule(
    verifyIdentitySignature(
      crypto,
      author.identityPublicKey,
      encodeControlEventForSigning(body),
      decodeBase64(signature),
    ),
    'invalid_signature',
    `control event signature is invalid: authorId=${author.userId}`,
  );
}
