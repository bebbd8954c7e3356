import {
  type Contact,
  ProtocolError,
  type RouteInput,
} from '@wardline/protocol';
import { recordAccessChange } from '../audit/accessChanges';
import {
  deleteConcealedBlock,
  revealBlocks,
} from '../connections/concealedBlocks';
import {
  findOtherUserId,
  saveConnection,
  updateConnection,
} from '../connections/connectionRepository';
import { endConnection } from '../connections/endConnection';
import { getContactState } from '../connections/toContact';
import {
  recordLostConnections,
  releaseDeletionHolds,
} from '../connections/unconfirmedConnections';
import type { AccountContext } from '../context/accountContext';
import type { DatabaseTransaction } from '../database/types';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import type { Session } from '../users/sessions';
import { runSessionTransaction } from '../users/userRepository';
import { isConfirmedConnection, type UserView } from '../users/userViews';
import { isAcceptedAtOnce } from './automaticAcceptance';
import {
  assertNotBlockedByViewer,
  assertVisibleOtherUser,
  createNotFoundError,
  getContact,
  getUserView,
} from './contactService';

function createStateError(
  view: UserView,
  expectedState: string,
): ProtocolError {
  return new ProtocolError(
    'invalid_state',
    `connection state mismatch: expected=${expectedState} actual=${getContactState(view)}`,
  );
}

async function changeConnection<Result>(
  context: Pick<AccountContext, 'database' | 'relay'>,
  session: Session,
  connectionId: string,
  applyChange: (
    transaction: DatabaseTransaction,
    other: UserView,
  ) => Promise<Result>,
): Promise<Result> {
  const otherId = await findOtherUserId(
    context.database,
    session.userId,
    connectionId,
  );
  if (!otherId) {
    throw createNotFoundError('connectionId');
  }
  return runSessionTransaction(
    context,
    session,
    [otherId],
    async transaction => {
      const other = await getUserView(transaction, session.userId, otherId);
      if (other.connection_id !== connectionId) {
        throw createNotFoundError('connectionId');
      }
      const result = await applyChange(transaction, other);
      await context.relay.notifyContactsChanged(transaction, [
        session.userId,
        otherId,
      ]);
      return result;
    },
  );
}

async function restoreConnection(
  transaction: DatabaseTransaction,
  connectionId: string,
  other: UserView,
): Promise<void> {
  if (other.unconfirmed_user_id === other.id) {
    await releaseDeletionHolds(transaction, other.id, connectionId);
    await revealBlocks(transaction, [other.id]);
  }
  await updateConnection(transaction, connectionId, { state: 'accepted' });
}

async function endAndRecordConnection(
  context: Pick<AccountContext, 'clock' | 'relay'>,
  transaction: DatabaseTransaction,
  { userId }: Session,
  connectionId: string,
  other: UserView,
): Promise<void> {
  const change = {
    kind: 'end_connection',
    connectionId,
    isOwnRequest: getContactState(other) === 'outgoing',
  } as const;
  await endConnection(context, transaction, [userId, other.id], change);
  await recordAccessChange(transaction, context.clock, userId, change);
}

export async function requestConnection(
  context: Pick<AccountContext, 'clock' | 'config' | 'database' | 'relay'>,
  session: Session,
  otherId: string,
): Promise<Contact> {
  const { userId } = session;
  await consumeRateLimit(context, 'connectionRequestsPerDay', userId);
  await assertVisibleOtherUser(context, userId, otherId);
  return runSessionTransaction(
    context,
    session,
    [otherId],
    async transaction => {
      await deleteConcealedBlock(transaction, userId, otherId);
      const other = await getUserView(transaction, userId, otherId);
      assertNotBlockedByViewer(other);
      const isAccepted =
        other.connection_state !== 'accepted' &&
        (await isAcceptedAtOnce(transaction, context.clock, userId, otherId));
      if (
        isAccepted ||
        !other.connection_id ||
        other.connection_state === 'declined'
      ) {
        await saveConnection(transaction, context.clock, {
          requester_id: userId,
          addressee_id: otherId,
          state: isAccepted ? 'accepted' : 'pending',
        });
      } else if (getContactState(other) === 'incoming') {
        await updateConnection(transaction, other.connection_id, {
          state: 'accepted',
        });
      } else if (other.unconfirmed_user_id === userId) {
        // The colleague keeps seeing `unconfirmed`: a request must not remove the warning about a new device.
        await updateConnection(transaction, other.connection_id, {
          is_requested_again: true,
        });
      }
      await context.relay.notifyContactsChanged(transaction, [userId, otherId]);
      return getContact(transaction, context.clock, userId, otherId);
    },
  );
}

export function acceptConnection(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
  connectionId: string,
): Promise<Contact> {
  return changeConnection(
    context,
    session,
    connectionId,
    async (transaction, other) => {
      const state = getContactState(other);
      if (state === 'incoming') {
        await updateConnection(transaction, connectionId, {
          state: 'accepted',
        });
      } else if (state === 'unconfirmed' && other.is_requested_again) {
        await restoreConnection(transaction, connectionId, other);
      } else if (state !== 'accepted') {
        throw createStateError(other, 'incoming');
      }
      return getContact(transaction, context.clock, session.userId, other.id);
    },
  );
}

export function declineConnection(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
  connectionId: string,
): Promise<void> {
  return changeConnection(
    context,
    session,
    connectionId,
    async (transaction, other) => {
      if (isConfirmedConnection(other)) {
        throw createStateError(other, 'incoming|outgoing|unconfirmed');
      }
      if (other.connection_state === 'declined') {
        return;
      }
      if (other.unconfirmed_user_id === other.id) {
        await recordLostConnections(transaction, [other.id]);
      }
      if (other.unconfirmed_user_id === session.userId) {
        await updateConnection(transaction, connectionId, {
          is_requested_again: false,
        });
      } else {
        await endAndRecordConnection(
          context,
          transaction,
          session,
          connectionId,
          other,
        );
      }
    },
  );
}

/** A repetition succeeds. The pair's direct conversation stays open. */
export function removeConnection(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
  connectionId: string,
): Promise<void> {
  return changeConnection(
    context,
    session,
    connectionId,
    async (transaction, other) => {
      if (other.connection_state === 'declined') {
        return;
      }
      if (!isConfirmedConnection(other)) {
        throw createStateError(other, 'accepted');
      }
      await endAndRecordConnection(
        context,
        transaction,
        session,
        connectionId,
        other,
      );
    },
  );
}

export function confirmConnection(
  context: Pick<AccountContext, 'clock' | 'database' | 'relay'>,
  session: Session,
  { connectionId, identityPublicKey }: RouteInput<'confirmConnection'>,
): Promise<Contact> {
  return changeConnection(
    context,
    session,
    connectionId,
    async (transaction, other) => {
      const state = getContactState(other);
      if (state !== 'unconfirmed' && state !== 'accepted') {
        throw createStateError(other, 'unconfirmed');
      }
      if (other.identity_public_key !== identityPublicKey) {
        throw new ProtocolError(
          'identity_mismatch',
          `identityPublicKey is not the current key of userId=${other.id}`,
          { field: 'identityPublicKey' },
        );
      }
      await restoreConnection(transaction, connectionId, other);
      return getContact(transaction, context.clock, session.userId, other.id);
    },
  );
}
