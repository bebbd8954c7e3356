import type { PayloadOf } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../../messaging/model/refs';
import type { PayloadOrigin } from '../../messaging/model/types';
import { adoptSharedState } from './adoptSharedState';
import {
  completeSharedState,
  type CompletionServices,
  findDirectConversationState,
} from './completeSharedState';
import {
  createEntryExchange,
  type EntryExchangeServices,
} from './entryExchange';
import { type BackfillServices, startExpiryBackfill } from './expiryBackfill';
import type { MessageCopyServices } from './messageCopies';
import { createStateExchange, type ExchangeServices } from './stateExchange';

type StatePayload = PayloadOf<'shared_state'>;

export const sharedStateTables = {
  /** By conversation, the `messageId` of the latest `shared_state` that this device has adopted. */
  adoptedStateId: defineTable<string>({
    name: 'adoptedStateId',
    version: 1,
    scope: 'device',
  }),
};

/** Restates a conversation's settings and pinned messages on devices that have joined it or have a gap in its log. */
export function createSharedState(
  services: BackfillServices &
    EntryExchangeServices &
    CompletionServices &
    ExchangeServices &
    MessageCopyServices,
) {
  const { userId, store, gaps, outbox, composer } = services;
  const { conversations, conversationSettings } = services;
  // The backfill's listener is first, so that the copies in a response have their `expiryDays`.
  const projection = startExpiryBackfill(services);
  const exchange = createStateExchange(services);
  const entryExchange = createEntryExchange(services);
  const adoptedStateIds = store.openTable(sharedStateTables.adoptedStateId);
  const adoptions = createEventChannel<
    PayloadOrigin & { readonly state: StatePayload }
  >();

  const lacksAppliedChange = (conversationId: string, state: StatePayload) =>
    !state.isReviewed &&
    (state.changedAt ?? Infinity) <
      (conversationSettings.getChangeTime(conversationId) ?? 0);

  function adoptState(origin: PayloadOrigin, state: StatePayload): void {
    const { conversationId } = origin;
    // A change has overtaken `state`, and its sender may never send the replacement.
    const isOvertaken = lacksAppliedChange(conversationId, state);
    adoptSharedState(services, origin, state);
    if (isOvertaken) {
      gaps.markStateUnknown(getMainTimeline(conversationId));
    } else {
      gaps.confirmState(getMainTimeline(conversationId), origin.position);
    }
    // Every member adopts a review at once, and the responses to its sender serve them all.
    if (!isOvertaken && (!state.isReviewed || origin.senderId === userId)) {
      entryExchange.sendRequest(conversationId);
    }
    exchange.recordConfirmation(conversationId);
    adoptedStateIds.set(conversationId, origin.messageId);
    adoptions.emitEvent({ ...origin, state });
  }

  /** A correction, deletion or setting can enter the log between the encryption of `state` and its commit. */
  function applyOwnState(origin: PayloadOrigin, state: StatePayload): void {
    const { conversationId, messageId } = origin;
    const currentState = completeSharedState(services, conversationId, state);
    if (state.isReviewed) {
      adoptState(origin, currentState);
    }
    if (
      !gaps.areSettingsOutOfDate(conversationId) &&
      !isEqual(state, currentState)
    ) {
      composer.sendAction(conversationId, {
        kind: state.kind,
        recipientIds: state.recipientIds,
        replacesMessageId: messageId,
      });
    }
  }

  const replacesAdoptedState = (conversationId: string, state: StatePayload) =>
    !!state.replacesMessageId &&
    state.replacesMessageId === adoptedStateIds.get(conversationId);

  function isRecipient(conversationId: string, state: StatePayload): boolean {
    return (
      state.recipientIds.includes(userId) ||
      (!!state.pinnedMessageIds && gaps.areSettingsOutOfDate(conversationId)) ||
      replacesAdoptedState(conversationId, state)
    );
  }

  /** A manager who was offline before a restore has no gap, and would undo the changes that the restore lost. */
  const lacksLostChange = (conversationId: string, state: StatePayload) =>
    !replacesAdoptedState(conversationId, state) &&
    conversations.getGeneration(conversationId) > 0 &&
    lacksAppliedChange(conversationId, state);

  const isPublishing = (conversationId: string) =>
    outbox
      .listPayloads(conversationId, 'shared_state')
      .some(state => state.isReviewed);

  function publishState(conversationId: string): void {
    const members = conversations.chains.get(conversationId)?.members ?? [];
    if (!isPublishing(conversationId)) {
      store.runTransaction(() =>
        exchange.queueState(conversationId, {
          recipientIds: members.map(member => member.userId),
          isReviewed: true,
        }),
      );
    }
  }

  return {
    projection,
    entryExchange,
    onStateQueued: exchange.onStateQueued,
    /** Fires inside the transaction, also for the user's own review. */
    onStateAdopted: adoptions.addListener,

    /** When both devices of a direct conversation have a gap and the same state, no other state exists to review. */
    applyRequest(
      origin: PayloadOrigin,
      { unconfirmedState }: PayloadOf<'request_state'>,
    ): void {
      const { conversationId, senderId, position } = origin;
      exchange.recordRequest(origin);
      if (
        unconfirmedState &&
        senderId !== userId &&
        gaps.areSettingsOutOfDate(conversationId) &&
        gaps.isAfterLastGap(conversationId, position) &&
        !composer.getSendRestriction(conversationId) &&
        isEqual(
          unconfirmedState,
          findDirectConversationState(services, conversationId),
        )
      ) {
        publishState(conversationId);
      }
    },

    applyState(origin: PayloadOrigin, state: StatePayload): void {
      const { conversationId } = origin;
      if (!gaps.isAfterLastGap(conversationId, origin.position)) {
        return;
      }
      if (
        state.pinnedMessageIds &&
        !lacksAppliedChange(conversationId, state)
      ) {
        exchange.recordResponse(conversationId);
      }
      if (origin.senderId === userId) {
        applyOwnState(origin, state);
      } else if (
        isRecipient(conversationId, state) &&
        !lacksLostChange(conversationId, state)
      ) {
        adoptState(origin, state);
      }
    },

    /** Whether the user is a manager whose request has had no response. */
    needsReview: (conversationId: string): boolean =>
      gaps.areSettingsOutOfDate(conversationId) &&
      exchange.hasTimedOut(conversationId) &&
      conversations.canManageConversation(conversationId, userId) &&
      !composer.getSendRestriction(conversationId) &&
      !isPublishing(conversationId),

    /** Replaces every member's settings and pinned messages with this device's, which the user has reviewed. */
    publishState,
  };
}

export type SharedState = ReturnType<typeof createSharedState>;
