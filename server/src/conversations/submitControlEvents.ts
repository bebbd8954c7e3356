import {
  createFieldError,
  parseControlEvent,
  ProtocolError,
  type AppliedControlEvent,
  type ChainMember,
  type ChainState,
  type ControlAction,
  type ControlEvent,
  type ControlSubmission,
  type ConversationKind,
  type ErrorCode,
  type MemberIdentity,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { sendSignal } from '../cluster/signals';
import { revealBlocks } from '../connections/concealedBlocks';
import { filterAcceptedConnections } from '../connections/filterAcceptedConnections';
import type { ServerContext } from '../context/serverContext';
import { matchWithheldMembership } from '../database/membershipConditions';
import type { DatabaseTransaction } from '../database/types';
import { filterCommunityRequesters } from '../joinRequests/communityRequests';
import { updateJoinRequests } from '../joinRequests/joinRequestRepository';
import { getAdmittedMembers, isGroupApproval } from './controlActions';
import { consumeControlQuota } from './controlQuotas';
import { LockedConversation } from './lockedConversation';
import { createNotMemberError, type Device } from './memberships';

/** The action types that a route accepts as its first event. */
export type AcceptedActions = Partial<
  Record<ConversationKind, readonly ControlAction['type'][]>
>;

const ACTIONS_REQUIRING_KEY: readonly ControlAction['type'][] = [
  'create_conversation',
  'add_members',
  'remove_members',
  'approve_member',
];

export function assertField(
  condition: unknown,
  field: string,
  reason: string,
): asserts condition {
  if (!condition) {
    throw createFieldError('invalid_control_event', field, reason);
  }
}

function parseFirstEvent(
  caller: Device,
  { conversationId, events }: ControlSubmission,
): ControlEvent {
  const parsedEvents = events.map(parseControlEvent);
  const [firstEvent, secondEvent] = parsedEvents;
  assertField(
    parsedEvents.every(
      event =>
        event.conversationId === conversationId &&
        event.authorId === caller.userId,
    ),
    'events',
    `expected conversationId=${conversationId} authorId=${caller.userId}`,
  );
  assertField(
    firstEvent &&
      (!secondEvent ||
        (secondEvent.action.type === 'rotate_key' &&
          firstEvent.action.type !== 'rotate_key')),
    'events',
    'expected a change, its rotate_key, or both in that order',
  );
  return firstEvent;
}

/** The lock conflicts with `suspendMemberships`, so a key cannot be admitted while it is being replaced. */
export async function lockIdentityKeys(
  transaction: DatabaseTransaction,
  members: readonly Pick<MemberIdentity, 'userId'>[],
): Promise<ReadonlyMap<string, string | null>> {
  if (members.length === 0) {
    return new Map();
  }
  const users = await transaction
    .selectFrom('users')
    .select(['id', 'identity_public_key'])
    .where(
      'id',
      'in',
      members.map(member => member.userId),
    )
    .orderBy('id')
    .forShare()
    .execute();
  return new Map(users.map(user => [user.id, user.identity_public_key]));
}

function assertNoneRejected(
  code: ErrorCode,
  reason: string,
  userIds: string[],
): void {
  if (userIds.length > 0) {
    throw new ProtocolError(code, `${reason}: userId=${userIds[0]}`, {
      userIds,
    });
  }
}

/** A community shows its members to strangers, so it admits only those who have asked, and no other connection. */
async function assertConnected(
  transaction: DatabaseTransaction,
  { conversationId, isCommunity }: ChainState,
  authorId: string,
  members: readonly MemberIdentity[],
): Promise<void> {
  const userIds = members.map(member => member.userId);
  const connectedIds = new Set(
    isCommunity
      ? await filterCommunityRequesters(
          transaction,
          authorId,
          userIds,
          conversationId,
        )
      : await filterAcceptedConnections(transaction, authorId, userIds),
  );
  assertNoneRejected(
    'not_connected',
    isCommunity
      ? 'member has no valid join request'
      : 'member is not an accepted connection',
    userIds.filter(userId => userId !== authorId && !connectedIds.has(userId)),
  );
}

/** A device that has signed out or been revoked leaves its identity key but no prekey. */
async function assertHaveDevices(
  transaction: DatabaseTransaction,
  members: readonly MemberIdentity[],
): Promise<void> {
  const userIds = members.map(member => member.userId);
  const users = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('prekey', 'is', null)
    .execute();
  assertNoneRejected(
    'recipient_unavailable',
    'account has no device',
    users.map(user => user.id),
  );
}

function assertSealedKeys(
  { chain, event: { action } }: AppliedControlEvent,
  sealedKeys: ControlSubmission['sealedKeys'],
): void {
  const recipients =
    action.type === 'rotate_key'
      ? chain.members.filter(
          member => !action.omittedUserIds.includes(member.userId),
        )
      : [];
  const userIds = new Set(sealedKeys.map(sealedKey => sealedKey.userId));
  assertField(
    sealedKeys.length === recipients.length &&
      recipients.every(member => userIds.has(member.userId)),
    'sealedKeys',
    `expected one copy for each member that rotate_key does not omit: expectedCount=${recipients.length}`,
  );
}

/** A withheld member still syncs control events, so a title must not be encrypted under a key that it has. */
async function assertNoWithheldKeyHolder(
  transaction: DatabaseTransaction,
  conversationId: string,
): Promise<void> {
  const { rows } = await sql`
    select from memberships
    where conversation_id = ${conversationId} and ${matchWithheldMembership('memberships')}
      and (periods -> -2 ->> 1)::integer >= (
        select max(sequence) from control_events where conversation_id = ${conversationId} and action_type = 'rotate_key'
      )
  `.execute(transaction);
  if (rows.length > 0) {
    throw new ProtocolError(
      'stale_epoch',
      `a member whose removal was lost has the epoch key: conversationId=${conversationId}`,
    );
  }
}

/** A member whose suspension has ended has one pending confirmation fewer. */
async function signalEndedSuspensions(
  transaction: DatabaseTransaction,
  formerlySuspended: readonly ChainMember[],
  { isClosed, members, suspendedMembers }: ChainState,
): Promise<void> {
  const pendingMembers =
    isClosed || members.length === 0 ? [] : suspendedMembers;
  const userIds = formerlySuspended
    .filter(member => !pendingMembers.includes(member))
    .map(member => member.userId);
  if (userIds.length > 0) {
    await sendSignal(transaction, 'contacts_changed', userIds);
  }
}

/** Returns the sequence of the last event. */
export function submitControlEvents(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
  caller: Device,
  submission: ControlSubmission,
  acceptedActions: AcceptedActions,
): Promise<number> {
  const { conversationId, events, sealedKeys } = submission;
  const { action } = parseFirstEvent(caller, submission);
  const admittedMembers = getAdmittedMembers(action);

  return context.database.transaction().execute(async transaction => {
    const identityKeys = await lockIdentityKeys(transaction, admittedMembers);
    const conversation = await LockedConversation.acquire(
      context,
      transaction,
      conversationId,
    );
    const isAuthorized =
      conversation.hasActiveMember(caller) ||
      (action.type === 'leave_group' && conversation.hasWithheldMember(caller));
    if (conversation.chain && !isAuthorized) {
      throw createNotMemberError(conversationId);
    }
    const hadEpochKey = !!conversation.chain?.rotationHash;
    const suspendedMembers = conversation.chain?.suspendedMembers ?? [];
    const result = events.map(event => conversation.appendEvent(event)).at(-1);
    assertField(
      result && acceptedActions[result.chain.kind]?.includes(action.type),
      'events',
      `route does not accept type=${action.type} for kind=${result?.chain.kind}`,
    );

    if (admittedMembers.length > 0 && !isGroupApproval(result.chain, action)) {
      await assertConnected(
        transaction,
        result.chain,
        caller.userId,
        admittedMembers,
      );
      admittedMembers.forEach(({ userId }) =>
        conversation.setPendingInviter(userId, null),
      );
    }
    assertNoneRejected(
      'identity_mismatch',
      'identityPublicKey is not the current key',
      admittedMembers.flatMap(({ userId, identityPublicKey }) =>
        identityKeys.get(userId) === identityPublicKey ? [] : userId,
      ),
    );
    if (admittedMembers.length > 0) {
      await assertHaveDevices(transaction, admittedMembers);
      // A device can hide a member's messages only if it knows of the block.
      const memberIds = result.chain.members.map(member => member.userId);
      await revealBlocks(transaction, memberIds, memberIds);
    }
    if (action.type === 'approve_member') {
      await revealBlocks(transaction, [action.userId]);
    }
    assertField(
      result.chain.rotationHash || !ACTIONS_REQUIRING_KEY.includes(action.type),
      'events',
      `${action.type} must be followed by its rotate_key`,
    );
    if (action.type === 'rename_group') {
      await assertNoWithheldKeyHolder(transaction, conversationId);
    }
    assertSealedKeys(result, sealedKeys);
    await consumeControlQuota(context, transaction, {
      userId: caller.userId,
      conversationId,
      action,
      events,
      hadEpochKey,
    });

    await conversation.saveChanges();
    await signalEndedSuspensions(transaction, suspendedMembers, result.chain);
    await updateJoinRequests(transaction, result.chain, action);
    // The author may have missed a lost removal. A sealed key also carries the group's title.
    const withheldIds = result.chain.members
      .filter(member => conversation.hasWithheldMember(member))
      .map(member => member.userId);
    const storedKeys = sealedKeys.filter(
      ({ userId }) => !withheldIds.includes(userId),
    );
    if (storedKeys.length > 0) {
      await transaction
        .insertInto('sealed_keys')
        .values(
          storedKeys.map(({ userId, prekeyId, ciphertext }) => ({
            conversation_id: conversationId,
            user_id: userId,
            sequence: conversation.lastSequence,
            prekey_id: prekeyId,
            ciphertext,
          })),
        )
        .execute();
    }
    return conversation.lastSequence;
  });
}
