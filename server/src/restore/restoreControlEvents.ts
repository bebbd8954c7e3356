import {
  MAX_RESTORE_EVENT_COUNT,
  parseControlEvent,
  ProtocolError,
  type ChainState,
  type RouteInput,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context/serverContext';
import { getAdmittedMembers } from '../conversations/controlActions';
import { consumeRestoreQuota } from '../conversations/controlQuotas';
import { LockedConversation } from '../conversations/lockedConversation';
import {
  createNotMemberError,
  type Device,
} from '../conversations/memberships';
import { verifyServerEvent } from '../conversations/serverSignature';
import {
  assertField,
  lockIdentityKeys,
} from '../conversations/submitControlEvents';
import { updateJoinRequests } from '../joinRequests/joinRequestRepository';
import { requestDeviceCheck } from './deferredSuspensions';
import { enforceLostRemovals } from './enforceLostRemovals';
import { markPendingAdmissions } from './pendingAdmissions';

/** A direct conversation takes its pair's only slot, so no other user may upload one. */
function canBeAdmittedLater(
  { kind, members, suspendedMembers }: ChainState,
  userId: string,
): boolean {
  return (
    kind === 'group' ||
    [...members, ...suspendedMembers].some(member => member.userId === userId)
  );
}

/**
 * Appends control events that devices verified and a restored database lacks. Their signatures
 * are the authority, because the connections and keys of that time may be lost too.
 */
export function restoreControlEvents(
  context: Pick<ServerContext, 'clock' | 'config' | 'crypto' | 'database'>,
  caller: Device,
  { conversationId, events }: RouteInput<'restoreControlEvents'>,
): Promise<void> {
  const uploads = events.map(signedEvent => {
    const event = parseControlEvent(signedEvent);
    assertField(
      event.conversationId === conversationId,
      'events',
      `expected conversationId=${conversationId}`,
    );
    if (
      event.action.type === 'suspend_membership' &&
      !verifyServerEvent(context.config.serverSecret, signedEvent)
    ) {
      throw new ProtocolError(
        'invalid_signature',
        `suspend_membership was not authored by this server: index=${event.index}`,
      );
    }
    return { ...event, signedEvent };
  });

  return context.database.transaction().execute(async transaction => {
    // All members upload at once, and a conversation that the backup lacks has no row to lock.
    await sql`select pg_advisory_xact_lock(hashtextextended(${conversationId}, 0))`.execute(
      transaction,
    );
    const identityKeys = await lockIdentityKeys(
      transaction,
      uploads.flatMap(({ action, authorId }) => [
        { userId: authorId ?? caller.userId },
        ...getAdmittedMembers(action),
      ]),
    );
    const conversation = await LockedConversation.acquire(
      context,
      transaction,
      conversationId,
    );
    const storedEvents = await transaction
      .selectFrom('control_events')
      .select('body')
      .where('conversation_id', '=', conversationId)
      .where(
        'chain_index',
        'in',
        uploads.map(upload => upload.index),
      )
      .execute();

    const lostUploads = uploads.filter(({ signedEvent }) =>
      storedEvents.every(stored => stored.body !== signedEvent.body),
    );
    for (const { signedEvent } of lostUploads) {
      await markPendingAdmissions(
        transaction,
        conversation,
        conversation.appendEvent(signedEvent),
        caller.userId,
        identityKeys,
      );
    }
    const isFullRequest = events.length === MAX_RESTORE_EVENT_COUNT;
    // A full request may be followed by the one that admits the caller. It gives the caller no access.
    const mayPrecedeAdmission =
      isFullRequest &&
      conversation.chain &&
      canBeAdmittedLater(conversation.chain, caller.userId);
    if (!conversation.hasReader(caller) && !mayPrecedeAdmission) {
      throw createNotMemberError(conversationId);
    }
    if (conversation.chain && lostUploads.length > 0) {
      await consumeRestoreQuota(
        context,
        transaction,
        caller.userId,
        lostUploads,
      );
      await conversation.saveChanges(caller.userId);
      for (const { action } of lostUploads) {
        await updateJoinRequests(transaction, conversation.chain, action);
      }
      await enforceLostRemovals(context, transaction, conversationId);
      await requestDeviceCheck(
        transaction,
        conversationId,
        isFullRequest ? caller.userId : null,
      );
    }
  });
}
