import { randomUUID } from 'node:crypto';
import {
  type AppliedControlEvent,
  applyControlEvent,
  type ChainState,
  containsSequence,
  type ControlEvent,
  createSuspension,
  encodeControlEventBody,
  getSuspensionReason,
  type SignedControlEvent,
  type SuspensionReason,
} from '@wardline/protocol';
import { sql } from 'kysely';
import { recordAuditEvent } from '../audit/recordAuditEvent';
import { MAX_ITEM_SUBJECT_COUNT, sendSignal } from '../cluster/signals';
import type { ServerContext } from '../context/serverContext';
import type { DatabaseTransaction } from '../database/types';
import { getDate } from '../runtime/clock';
import { getAffectedUserIds } from './controlActions';
import { listConversationSubjects } from './listConversationSubjects';
import {
  type Device,
  isWithheld,
  type Membership,
  reconcileMemberships,
  retireDevice,
  withholdMessages,
} from './memberships';
import { signServerEvent } from './serverSignature';
import { storeChain } from './storeChain';
import { diffWatermarks } from './watermarks';

interface AppendedEvent {
  readonly sequence: number;
  readonly eventId: string;
  readonly event: ControlEvent;
  readonly signedEvent: SignedControlEvent;
}

type ConversationContext = Pick<ServerContext, 'clock' | 'config' | 'crypto'>;

/**
 * A conversation's chain and memberships under their row locks. Changes are in memory until `saveChanges`.
 *
 * Lock order, which every transaction follows to avoid deadlocks: users by id; then
 * conversations by id, each followed by its memberships by user id.
 */
export class LockedConversation {
  private readonly appendedEvents: AppendedEvent[] = [];
  private readonly memberships: Map<string, Membership>;

  private constructor(
    private readonly context: ConversationContext,
    private readonly transaction: DatabaseTransaction,
    private readonly conversationId: string,
    private readonly storedMemberships: ReadonlyMap<string, Membership>,
    /** Null for a conversation that does not exist. */
    public chain: ChainState | null,
    public lastSequence: number,
  ) {
    this.memberships = new Map(storedMemberships);
  }

  static async acquire(
    context: ConversationContext,
    transaction: DatabaseTransaction,
    conversationId: string,
  ): Promise<LockedConversation> {
    const conversation = await transaction
      .selectFrom('conversations')
      .select('last_sequence')
      .where('id', '=', conversationId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!conversation) {
      return new LockedConversation(
        context,
        transaction,
        conversationId,
        new Map(),
        null,
        0,
      );
    }
    // Separate statements, so that their snapshots include the commit that the lock waited for.
    const { state } = await transaction
      .selectFrom('chains')
      .select('state')
      .where('conversation_id', '=', conversationId)
      .executeTakeFirstOrThrow();
    const memberships = await transaction
      .selectFrom('memberships')
      .selectAll()
      .where('conversation_id', '=', conversationId)
      .orderBy('user_id')
      .forNoKeyUpdate()
      .execute();
    return new LockedConversation(
      context,
      transaction,
      conversationId,
      new Map(memberships.map(membership => [membership.user_id, membership])),
      state,
      conversation.last_sequence,
    );
  }

  appendEvent(signedEvent: SignedControlEvent): AppliedControlEvent {
    const { chain, event } = applyControlEvent(
      this.chain,
      signedEvent,
      this.context.crypto,
    );
    this.chain = chain;
    const sequence = ++this.lastSequence;
    this.appendedEvents.push({
      sequence,
      eventId: randomUUID(),
      event,
      signedEvent,
    });
    for (const membership of reconcileMemberships(
      this.memberships,
      chain,
      sequence,
    )) {
      this.memberships.set(membership.user_id, membership);
    }
    return { chain, event };
  }

  appendSuspension(userId: string, reason: SuspensionReason): void {
    const body = encodeControlEventBody(
      this.conversationId,
      this.chain,
      null,
      createSuspension(userId, reason),
    );
    this.appendEvent(signServerEvent(this.context.config.serverSecret, body));
  }

  /** Whether `device` is a current or former member. */
  hasReader({ userId, identityPublicKey }: Device): boolean {
    return (
      this.memberships.get(userId)?.identity_public_key === identityPublicKey
    );
  }

  /** False also for a member whose removal a restored chain still lacks. */
  hasActiveMember(device: Device): boolean {
    const periods = this.memberships.get(device.userId)?.periods ?? [];
    return (
      this.hasReader(device) && containsSequence(periods, this.lastSequence + 1)
    );
  }

  hasWithheldMember(device: Device): boolean {
    return (
      this.hasReader(device) && isWithheld(this.memberships.get(device.userId))
    );
  }

  withholdMessages(userId: string): void {
    const membership = this.memberships.get(userId);
    if (membership) {
      this.memberships.set(
        userId,
        withholdMessages(membership, this.lastSequence),
      );
    }
  }

  setPendingInviter(userId: string, inviterId: string | null): void {
    const membership = this.memberships.get(userId);
    if (membership) {
      this.memberships.set(userId, {
        ...membership,
        pending_inviter_id: inviterId,
      });
    }
  }

  retireDevice(userId: string): void {
    const membership = this.memberships.get(userId);
    if (membership) {
      this.memberships.set(userId, retireDevice(membership, this.lastSequence));
    }
  }

  /** `uploaderId` is set for events that a device uploaded after a restore. */
  async saveChanges(uploaderId?: string): Promise<void> {
    await this.saveEvents(uploaderId);
    await this.saveMemberships();
  }

  /** Adds the users whose status changed, because a process subscribes only to the groups of active members. */
  private listSubjects(chain: ChainState): string[] | undefined {
    const subjects = listConversationSubjects(chain);
    for (const [userId, { status }] of this.memberships) {
      if (status !== this.storedMemberships.get(userId)?.status) {
        subjects.push(userId);
      }
    }
    return subjects.length <= MAX_ITEM_SUBJECT_COUNT ? subjects : undefined;
  }

  private async saveEvents(uploaderId?: string): Promise<void> {
    const { transaction, conversationId, chain, appendedEvents } = this;
    const [firstEvent] = appendedEvents;
    const lastEvent = appendedEvents.at(-1);
    if (!chain || !firstEvent || !lastEvent) {
      return;
    }
    await storeChain(transaction, chain, lastEvent, firstEvent.sequence === 1);
    await transaction
      .insertInto('control_events')
      .values(
        appendedEvents.map(({ sequence, eventId, event, signedEvent }) => ({
          conversation_id: conversationId,
          sequence,
          event_id: eventId,
          sent_at: getDate(this.context.clock),
          chain_index: event.index,
          action_type: event.action.type,
          ...signedEvent,
        })),
      )
      .execute();
    for (const { event } of appendedEvents) {
      const { action } = event;
      const userIds = getAffectedUserIds(event);
      if (userIds) {
        await recordAuditEvent(transaction, this.context.clock, {
          type: action.type,
          actorId: event.authorId,
          userIds,
          conversationId,
          details: {
            chainIndex: event.index,
            suspensionReason:
              'reason' in action ? getSuspensionReason(action) : undefined,
            uploaderId,
          },
        });
      }
    }
    await sendSignal(transaction, 'log_appended', [
      {
        conversationId,
        headHash: chain.headHash,
        range: [firstEvent.sequence, lastEvent.sequence],
        subjects: this.listSubjects(chain),
      },
    ]);
  }

  private async saveMemberships(): Promise<void> {
    const { transaction, conversationId, chain, storedMemberships } = this;
    const changedMemberships = [...this.memberships.values()].filter(
      membership => membership !== storedMemberships.get(membership.user_id),
    );
    if (!chain || changedMemberships.length === 0) {
      return;
    }
    await transaction
      .insertInto('memberships')
      .values(
        changedMemberships.map(membership => ({
          ...membership,
          periods: JSON.stringify(membership.periods),
        })),
      )
      .onConflict(conflict =>
        conflict.columns(['conversation_id', 'user_id']).doUpdateSet(row => ({
          status: row.ref('excluded.status'),
          identity_public_key: row.ref('excluded.identity_public_key'),
          pending_inviter_id: row.ref('excluded.pending_inviter_id'),
          periods: sql`excluded.periods`,
          watermarks: row.ref('excluded.watermarks'),
          frozen_watermarks: row.ref('excluded.frozen_watermarks'),
          updated_at: sql`now()`,
        })),
      )
      .execute();
    if (this.appendedEvents.length === 0) {
      await sendSignal(transaction, 'roster_changed', [{ conversationId }]);
    }
    await sendSignal(
      transaction,
      'receipts_changed',
      changedMemberships.flatMap(membership => {
        const userId = membership.user_id;
        return diffWatermarks(
          storedMemberships.get(userId) ?? membership,
          membership,
        ).map(change => ({
          conversationId,
          userId,
          ...change,
          headHash: chain.headHash,
          subjects: listConversationSubjects(chain),
        }));
      }),
    );
  }
}
