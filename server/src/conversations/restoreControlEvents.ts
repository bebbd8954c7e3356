import {
  parseControlEvent,
  ProtocolError,
  type RouteInput,
} from '@wardline/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { LockedConversation } from './lockedConversation';
import {
  createNotMemberError,
  isActiveDevice,
  type Device,
} from './memberships';
import { verifyServerEvent } from './serverSignature';
import { assertField } from './submitControlEvents';

/**
 * Appends control events that devices verified and a restored database lacks. Their signatures
 * are the authority, because the connections and keys of that time may be lost too.
 */
export function restoreControlEvents(
  context: ServerContext,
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
    return { signedEvent, index: event.index };
  });

  return context.database.transaction().execute(async transaction => {
    // All members upload at once, and a conversation that the backup lacks has no row to lock.
    await sql`select pg_advisory_xact_lock(hashtextextended(${conversationId}, 0))`.execute(
      transaction,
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

    let isMember = isActiveDevice(conversation.chain, caller);
    for (const { signedEvent } of uploads) {
      if (!storedEvents.some(stored => stored.body === signedEvent.body)) {
        const { chain } = conversation.appendEvent(signedEvent);
        isMember ||= isActiveDevice(chain, caller);
      }
    }
    if (!isMember) {
      throw createNotMemberError(conversationId);
    }
    await conversation.saveChanges();
  });
}
