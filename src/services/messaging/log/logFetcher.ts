import {
  type ConversationHead,
  type LogEvent,
  ProtocolError,
  type SequenceRange,
  type ServerFrameOf,
} from '@wardline/protocol';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import type { MessageStores } from '../stores/messageStores';
import type { HistoryRepair } from './historyRepair';
import type { LogApplier } from './logApplier';
import {
  abandonUnreplayedEvents,
  recordLostAdmission,
  startReplay,
  uploadChain,
} from './logRecovery';
import { createPageReader } from './pageReader';

export type LogFetcherDependencies = Pick<
  MessageStores,
  | 'api'
  | 'conversationActivity'
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'epochKeys'
  | 'gaps'
  | 'identity'
  | 'ownWatermarks'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'timelines'
  | 'unread'
>;

/**
 * Applies a conversation's pages up to the server's head, and recovers from a `log_reset`.
 * `findServerHead` reads the latest `ready` frame.
 */
export function createLogFetcher(
  services: LogFetcherDependencies,
  logApplier: LogApplier,
  historyRepair: HistoryRepair,
  findServerHead: (conversationId: string) => ConversationHead | undefined,
) {
  const { store, conversations, contacts } = services;
  const { logStates } = conversations;
  const lastPages = createEventChannel<{
    readonly conversationId: string;
    readonly page: ServerFrameOf<'sync_page'>;
    readonly endsReplay: boolean;
  }>();

  /** An admission reveals the blocks of an earlier device, which must be stored before those members' messages. */
  async function applyEvents(
    events: LogEvent[],
    withheldRanges?: readonly SequenceRange[],
  ): Promise<void> {
    if (
      contacts.mayHaveUnlistedBlocks() &&
      events.some(event => event.type === 'member_changed')
    ) {
      await contacts.refreshContacts();
    }
    await logApplier.applyEvents(events, withheldRanges);
  }

  async function fetchPages(conversationId: string): Promise<void> {
    await historyRepair.repairIfNeeded(conversationId);
    // The cursor of an interrupted replay can be valid in a log that has been restored again.
    if (logStates.get(conversationId).isReplaying) {
      await uploadChain(services, conversationId, 0);
    }
    let recovery: 'not_started' | 'uploaded' | 'forked' = 'not_started';
    const readNextPage = createPageReader(services, logApplier, conversationId);
    for (;;) {
      const response = await readNextPage();
      if (response.type === 'log_reset' && recovery === 'forked') {
        return recordLostAdmission(services, conversationId);
      }
      if (response.type === 'log_reset' && recovery === 'not_started') {
        const chain = conversations.chains.get(conversationId);
        // Without a local chain there is nothing to restore: this device has not been admitted. A former member
        // does not recreate a conversation, because retention deletes one that every member has left.
        if (
          !chain ||
          (response.chainLength === 0 &&
            !conversations.includesThisDevice(chain))
        ) {
          return;
        }
        recovery = (await uploadChain(
          services,
          conversationId,
          response.chainLength,
        ))
          ? 'uploaded'
          : 'forked';
        startReplay(services, conversationId, findServerHead(conversationId));
        continue;
      }
      if (response.type !== 'sync_page') {
        throw new ProtocolError(
          'unavailable',
          `unexpected response to sync: conversationId=${conversationId} type=${response.type}`,
        );
      }
      await applyEvents(
        response.events.filter(
          event => event.conversationId === conversationId,
        ),
        response.withheldRanges,
      );
      logApplier.skipToCursor(
        conversationId,
        response.cursor,
        response.withheldRanges,
      );
      if (!response.hasMore) {
        await abandonUnreplayedEvents(services, conversationId);
        return store.runTransaction(() => {
          const logState = logStates.get(conversationId);
          logStates.setIfChanged(conversationId, {
            ...logState,
            isReplaying: false,
          });
          conversations.updateConversation(conversationId, { fault: null });
          lastPages.emitEvent({
            conversationId,
            page: response,
            endsReplay: logState.isReplaying,
          });
        });
      }
    }
  }

  return { applyEvents, fetchPages, onLastPage: lastPages.addListener };
}
