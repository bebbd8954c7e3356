import {
  type DraftOf,
  MAX_CIPHERTEXT_BYTES,
  type PayloadOf,
} from '@wardline/protocol';
import { MAX_REQUESTED_ENTRY_COUNT } from '@wardline/protocol/payloads/sharedState';
import isEqual from 'fast-deep-equal';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../../messaging/model/refs';
import type { MessageEntry, PayloadOrigin } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import { addResponseTime, getNextResponseTime } from './responseLimit';
import { listCurrentStates, type StatefulEntries } from './statefulEntries';

/** The rest of a ciphertext is for the message ids, the signature and the padding. */
const MAX_STATE_BYTES = MAX_CIPHERTEXT_BYTES - 32 * 1024;

interface Exchange {
  /** The entries that another member has requested, that this device can restate, and that no member has restated. */
  readonly requestedIds: readonly string[];
  readonly responseTimes: readonly number[];
}

export const entryExchangeTables = {
  entryExchange: defineTable<Exchange>({
    name: 'entryExchange',
    version: 1,
    scope: 'device',
    defaultValue: { requestedIds: [], responseTimes: [] },
  }),
};

export type EntryExchangeServices = Pick<
  MessagingServices,
  | 'composer'
  | 'contacts'
  | 'conversations'
  | 'gaps'
  | 'logSync'
  | 'payloads'
  | 'serverClock'
  | 'store'
  | 'timelines'
  | 'userId'
> & { readonly statefulEntries: StatefulEntries };

/** Restates the polls of a main timeline on devices with a gap. A thread's are restated with its case. */
export function createEntryExchange(services: EntryExchangeServices) {
  const { userId, store, composer, conversations, gaps, payloads } = services;
  const exchanges = store.openTable(entryExchangeTables.entryExchange);

  const findMessages = (
    conversationId: string,
    messageIds: readonly string[],
  ) =>
    messageIds.flatMap(
      messageId =>
        services.timelines.findMessage(conversationId, messageId) ?? [],
    );

  const canRestate = (message: MessageEntry, memberId: string) =>
    message.senderId === memberId ||
    conversations.canManageConversation(message.conversationId, memberId);

  function updateRequestedIds(
    conversationId: string,
    getIds: (requestedIds: readonly string[]) => string[],
  ): void {
    const exchange = exchanges.get(conversationId);
    exchanges.setIfChanged(conversationId, {
      ...exchange,
      requestedIds: [...new Set(getIds(exchange.requestedIds))],
    });
  }

  function recordRequest(
    conversationId: string,
    messageIds: readonly string[],
  ): void {
    const restatableIds = findMessages(conversationId, messageIds)
      .filter(
        message =>
          payloads.findStateSharing(message.content) &&
          canRestate(message, userId) &&
          !gaps.isEntryOutOfDate(message),
      )
      .map(message => message.messageId);
    updateRequestedIds(conversationId, requestedIds => [
      ...requestedIds,
      ...restatableIds,
    ]);
  }

  const completeResponse = (
    conversationId: string,
    { kind, messageIds }: DraftOf<'shared_entries'>,
  ): PayloadOf<'shared_entries'> => ({
    kind,
    messageIds,
    syncedSequence: conversations.getCursorSequence(conversationId),
    entryStates: listCurrentStates(
      services,
      findMessages(conversationId, messageIds),
      MAX_STATE_BYTES,
    ),
  });

  /** An entry stays out of date if it has a change that its state lacks, which a restore may have lost. */
  function adoptStates(
    { conversationId, senderId, position }: PayloadOrigin,
    { entryStates }: PayloadOf<'shared_entries'>,
  ): void {
    for (const state of entryStates) {
      const [entry] = findMessages(conversationId, [state.messageId]);
      const sharing = entry && payloads.findStateSharing(entry.content);
      const restated =
        sharing &&
        canRestate(entry, senderId) &&
        gaps.isEntryOutOfDate(entry) &&
        sharing.applyState(entry, state);
      if (restated && isEqual(sharing.getState(restated), state)) {
        services.timelines.replaceMessage(
          gaps.restateEntry(restated, position),
        );
      }
    }
  }

  /** Queues the states that did not fit, and those that changed between the encryption and the commit. */
  function continueResponse(
    conversationId: string,
    { messageIds, entryStates }: PayloadOf<'shared_entries'>,
  ): void {
    const remainingIds = listCurrentStates(
      services,
      findMessages(conversationId, messageIds),
      Infinity,
    )
      .filter(state => !entryStates.some(other => isEqual(other, state)))
      .map(state => state.messageId);
    recordRequest(conversationId, entryStates.length > 0 ? remainingIds : []);
  }

  // At the head of the log, so that another member's response is known. A later sync sends a rate-limited one.
  services.logSync.onConversationSynced(conversationId => {
    const { requestedIds, responseTimes } = exchanges.get(conversationId);
    const nowMs = services.serverClock.getLowerBoundMs();
    if (
      requestedIds.length === 0 ||
      nowMs < getNextResponseTime(responseTimes) ||
      !services.logSync.isSynced(conversationId) ||
      composer.getSendRestriction(conversationId)
    ) {
      return;
    }
    store.runTransaction(() => {
      exchanges.set(conversationId, {
        requestedIds: requestedIds.slice(MAX_REQUESTED_ENTRY_COUNT),
        responseTimes: addResponseTime(responseTimes, nowMs),
      });
      composer.sendAction(conversationId, {
        kind: 'shared_entries',
        messageIds: requestedIds.slice(0, MAX_REQUESTED_ENTRY_COUNT),
      });
    });
  });

  return {
    completeResponse,

    /** A later member can learn an entry's id from a vote, and has no claim to its state. */
    applyRequest(
      { conversationId, senderId }: PayloadOrigin,
      { messageIds }: PayloadOf<'request_entries'>,
    ): void {
      recordRequest(
        conversationId,
        findMessages(conversationId, messageIds)
          .filter(
            ({ position }) =>
              position &&
              conversations
                .listMemberIdsAt(conversationId, position)
                .includes(senderId),
          )
          .map(message => message.messageId),
      );
    },

    sendRequest(conversationId: string): void {
      const messageIds = [
        ...services.statefulEntries.iterateEntries(
          getMainTimeline(conversationId),
          MAX_REQUESTED_ENTRY_COUNT,
        ),
      ]
        .filter(gaps.isEntryOutOfDate)
        .map(message => message.messageId);
      if (messageIds.length > 0) {
        composer.sendAction(conversationId, {
          kind: 'request_entries',
          messageIds,
        });
      }
    },

    applyResponse(
      origin: PayloadOrigin,
      response: PayloadOf<'shared_entries'>,
    ): void {
      const { conversationId, senderId, position } = origin;
      const statedIds = response.entryStates.map(state => state.messageId);
      updateRequestedIds(conversationId, requestedIds =>
        requestedIds.filter(messageId => !statedIds.includes(messageId)),
      );
      if (senderId === userId) {
        continueResponse(conversationId, response);
      } else if (
        !services.contacts.isBlocked(senderId) &&
        gaps.isAfterLastGap(
          conversationId,
          position && { ...position, sequence: response.syncedSequence + 1 },
        )
      ) {
        adoptStates(origin, response);
      }
    },
  };
}
