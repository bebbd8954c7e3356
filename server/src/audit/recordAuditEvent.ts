import type { ControlAction } from '@wardline/protocol';
import { getDate, type ServerClock } from '../context';
import type { Database } from '../database/types';

export type AuditEventType =
  | ControlAction['type']
  | 'register_account'
  | 'reregister_account'
  | 'sign_out'
  | 'delete_account'
  | 'revoke_device'
  | 'unblock_registration'
  | 'suspend_account'
  | 'unsuspend_account'
  | 'verify_account'
  | 'unverify_account'
  | 'send_test_code';

/** Identifiers only: no field can hold text or a phone number. */
export interface AuditEvent {
  readonly type: AuditEventType;
  /** Null for the operator or the server. */
  readonly actorId: string | null;
  /** The accounts affected. */
  readonly userIds: readonly string[];
  readonly conversationId?: string;
}

export async function recordAuditEvent(
  transaction: Database,
  clock: ServerClock,
  event: AuditEvent,
): Promise<void> {
  await transaction
    .insertInto('audit_events')
    .values({
      occurred_at: getDate(clock),
      type: event.type,
      actor_id: event.actorId,
      user_ids: [...event.userIds],
      conversation_id: event.conversationId,
    })
    .execute();
}
