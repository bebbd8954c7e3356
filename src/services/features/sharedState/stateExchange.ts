import { type DraftOf, findMember, MINUTE_MS } from '@wardline/protocol';
import type { CancelTimer } from '../../../platform';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../../messaging/model/refs';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { addResponseTime, getNextResponseTime } from './responseLimit';

/** How long an admitted device waits before it sends a request, and a manager before it is asked for a review. */
const RESPONSE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Times are the server's. */
interface Exchange {
  /** While this device's state is out of date: the next step, and when it is due. */
  readonly next?: {
    readonly step: 'request' | 'timeout' | 'review';
    readonly dueAt: number;
  };
  /** The members whose requests no manager has responded to. */
  readonly requesterIds: readonly string[];
  /** The members whom this user admitted while its state was out of date. */
  readonly admittedIds: readonly string[];
  /** Of this device's latest responses, oldest first. */
  readonly responseTimes: readonly number[];
}

export const stateExchangeTables = {
  stateExchange: defineTable<Exchange>({
    name: 'stateExchange',
    version: 1,
    scope: 'device',
    defaultValue: { requesterIds: [], admittedIds: [], responseTimes: [] },
  }),
};

export type ExchangeServices = Pick<
  MessagingServices,
  | 'composer'
  | 'conversations'
  | 'epochKeys'
  | 'gaps'
  | 'logApplier'
  | 'logSync'
  | 'outbox'
  | 'scheduler'
  | 'serverClock'
  | 'store'
  | 'userId'
>;

/** Decides when this device sends `request_state` and `shared_state`. It sends no state that is out of date. */
export function createStateExchange(services: ExchangeServices) {
  const { userId, store, scheduler, serverClock } = services;
  const { composer, conversations, gaps, logSync, outbox } = services;
  const exchanges = store.openTable(stateExchangeTables.stateExchange);
  const timers = new Map<string, CancelTimer>();
  const queuedStates = createEventChannel<{
    readonly conversationId: string;
    readonly recipientIds: readonly string[];
  }>();

  function updateExchange(
    conversationId: string,
    changes: Partial<Exchange>,
  ): void {
    exchanges.setIfChanged(conversationId, {
      ...exchanges.get(conversationId),
      ...changes,
    });
  }

  function queueState(
    conversationId: string,
    draft: Omit<DraftOf<'shared_state'>, 'kind'>,
  ): void {
    const chain = conversations.chains.get(conversationId);
    const recipientIds = [...new Set(draft.recipientIds)].filter(
      recipientId => chain && findMember(chain, recipientId),
    );
    composer.sendAction(conversationId, {
      ...draft,
      kind: 'shared_state',
      recipientIds,
    });
    queuedStates.emitEvent({ conversationId, recipientIds });
  }

  function shareOnceConfirmed(
    conversationId: string,
    recipientIds: readonly string[],
  ): void {
    if (gaps.areSettingsOutOfDate(conversationId)) {
      const { admittedIds } = exchanges.get(conversationId);
      updateExchange(conversationId, {
        admittedIds: [...new Set([...admittedIds, ...recipientIds])],
      });
    } else {
      queueState(conversationId, { recipientIds });
    }
  }

  const hasOtherManager = (conversationId: string) =>
    conversations.chains
      .get(conversationId)
      ?.members.some(
        member =>
          member.userId !== userId &&
          conversations.canManageConversation(conversationId, member.userId),
      );

  /** Returns the time of the next step, if it is later. */
  function advanceRequest(conversationId: string, nowMs: number) {
    const { step, dueAt } = exchanges.get(conversationId).next ?? {
      step: 'request',
      dueAt: 0,
    };
    if (dueAt > nowMs && hasOtherManager(conversationId)) {
      return dueAt;
    }
    if (step === 'timeout') {
      updateExchange(conversationId, { next: { step: 'review', dueAt: 0 } });
    } else if (
      step === 'request' &&
      outbox.listPayloads(conversationId, 'request_state').length === 0
    ) {
      composer.sendAction(conversationId, { kind: 'request_state' });
    }
    return null;
  }

  /** Returns the time at which the rate limit allows a response that it has delayed. */
  function respondToRequests(conversationId: string, nowMs: number) {
    const { requesterIds, admittedIds, responseTimes } =
      exchanges.get(conversationId);
    const dueAt = getNextResponseTime(responseTimes);
    if (!conversations.canManageConversation(conversationId, userId)) {
      return null;
    }
    if (dueAt > nowMs) {
      return dueAt;
    }
    queueState(conversationId, {
      recipientIds: [...requesterIds, ...admittedIds],
    });
    updateExchange(conversationId, {
      requesterIds: [],
      admittedIds: [],
      responseTimes: addResponseTime(responseTimes, nowMs),
    });
    return null;
  }

  /** Sending without the epoch's key would rotate it at once, and so defeat the backoff of key repairs. */
  const canSend = (conversationId: string) =>
    !composer.getSendRestriction(conversationId) &&
    (!conversations.chains.get(conversationId)?.rotationHash ||
      !!services.epochKeys.get(conversationId));

  /** Runs only at the head of the log, because a later event can be a response or another gap. */
  function advanceExchange(conversationId: string): void {
    const { requesterIds, admittedIds } = exchanges.get(conversationId);
    const isRequesting = gaps.areSettingsOutOfDate(conversationId);
    timers.get(conversationId)?.();
    timers.delete(conversationId);
    if (
      (!isRequesting && requesterIds.length + admittedIds.length === 0) ||
      !logSync.isSynced(conversationId) ||
      !canSend(conversationId)
    ) {
      return;
    }
    const nowMs = serverClock.getLowerBoundMs();
    const dueAt = store.runTransaction(() =>
      (isRequesting ? advanceRequest : respondToRequests)(
        conversationId,
        nowMs,
      ),
    );
    if (dueAt !== null) {
      timers.set(
        conversationId,
        scheduler.startTimer(
          () => logSync.waitUntilSynced(conversationId),
          dueAt - nowMs,
        ),
      );
    }
  }

  logSync.onConversationSynced(advanceExchange);

  gaps.onGapRecorded(({ conversationId }) => {
    updateExchange(conversationId, { next: undefined });
    for (const item of outbox.listItems(conversationId)) {
      if (item.payload.kind === 'shared_state') {
        outbox.removeItem(item);
        if (!item.payload.isReviewed) {
          shareOnceConfirmed(conversationId, item.payload.recipientIds);
        }
      }
    }
  });

  services.logApplier.onControlEventApplied(
    ({ event: { conversationId, authorId, action } }) => {
      if (action.type !== 'add_members' && action.type !== 'approve_member') {
        return;
      }
      const admittedIds = (
        action.type === 'add_members' ? action.members : [action]
      ).map(member => member.userId);
      if (authorId === userId) {
        shareOnceConfirmed(conversationId, admittedIds);
      } else if (admittedIds.includes(userId)) {
        gaps.markStateUnknown(getMainTimeline(conversationId));
        updateExchange(conversationId, {
          next: {
            step: 'request',
            dueAt: serverClock.getLowerBoundMs() + RESPONSE_TIMEOUT_MS,
          },
        });
      }
    },
  );

  return {
    queueState,
    /** Fires inside the transaction that queues `shared_state` for an admission, a request or a review. */
    onStateQueued: queuedStates.addListener,
    hasTimedOut: (conversationId: string) =>
      exchanges.get(conversationId).next?.step === 'review',

    /** The response to any member's request serves this device too, so it then sends none of its own. */
    recordRequest(origin: PayloadOrigin): void {
      const { conversationId, senderId, sentAt, position } = origin;
      const { next, requesterIds } = exchanges.get(conversationId);
      const isFirstRequest =
        gaps.areSettingsOutOfDate(conversationId) &&
        (next?.step ?? 'request') === 'request' &&
        gaps.isAfterLastGap(conversationId, position);
      updateExchange(conversationId, {
        requesterIds: setListMembership(
          requesterIds,
          senderId,
          senderId !== userId,
        ),
        ...(isFirstRequest && {
          next: { step: 'timeout', dueAt: sentAt + RESPONSE_TIMEOUT_MS },
        }),
      });
    },

    recordResponse(conversationId: string): void {
      updateExchange(conversationId, { requesterIds: [] });
    },

    recordConfirmation(conversationId: string): void {
      updateExchange(conversationId, { next: undefined });
    },
  };
}
