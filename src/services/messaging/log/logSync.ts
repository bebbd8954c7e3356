import {
  type ConversationHead,
  type LogEvent,
  ProtocolError,
  type ServerFrameOf,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import {
  NetworkError,
  StorageWriteError,
} from '../../infrastructure/runtime/errors';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import {
  ChainFaultError,
  NOTES_CONVERSATION_ID,
} from '../conversations/conversationStore';
import type { MessageStores } from '../stores/messageStores';
import { createEndorsementSearch } from './admissionEndorsement';
import { createChainFaults } from './chainFaults';
import type { HistoryRepair } from './historyRepair';
import { UntrustedInviterError } from './inviterTrust';
import type { LogApplier } from './logApplier';
import { createLogFetcher, type LogFetcherDependencies } from './logFetcher';

const MAX_CONCURRENT_FETCH_COUNT = 4;

type ApplyFailure = 'storage_full' | 'apply_failed';

/** The conversations that have yet to catch up with a connection's `ready` frame. */
interface InitialSync {
  readonly frame: ServerFrameOf<'ready'>;
  readonly pendingIds: Set<string>;
}

type LogSyncDependencies = LogFetcherDependencies &
  Pick<MessageStores, 'changeTracker' | 'pinnedKeys' | 'profiles'>;

/** Keeps each local log synchronised with the server's: pushed events while they are contiguous, pages after a gap. */
export function createLogSync(
  services: LogSyncDependencies,
  logApplier: LogApplier,
  historyRepair: HistoryRepair,
) {
  const { socket, scheduler, store } = services;
  const { conversations, contacts } = services;
  const chainFaults = createChainFaults(services);
  const searchForEndorsement = createEndorsementSearch(services);
  const { logStates, getCursorSequence } = conversations;
  const staleConversationIds = new Set<string>();
  const fetchingConversationIds = new Set<string>();
  const applyingConversationIds = new Set<string>();
  const pushedEvents = new Map<string, LogEvent[]>();
  const limitFetches = pLimit(MAX_CONCURRENT_FETCH_COUNT);
  const syncedConversations = createEventChannel<string>();
  const completeSyncs = createEventChannel<ServerFrameOf<'ready'>>();
  /** By `conversationId`. In memory, because it records that the store rejects writes. */
  const applyFailures = services.changeTracker.createSignal<
    Readonly<Record<string, ApplyFailure | undefined>>
  >({});
  let initialSync: InitialSync | null = null;
  const { applyEvents, fetchPages, onLastPage } = createLogFetcher(
    services,
    logApplier,
    historyRepair,
    conversationId =>
      initialSync?.frame.conversations.find(
        head => head.conversationId === conversationId,
      ),
  );

  function setApplyFailure(
    conversationId: string,
    failure: ApplyFailure | undefined,
  ): void {
    if (applyFailures.get()[conversationId] !== failure) {
      applyFailures.set({ ...applyFailures.get(), [conversationId]: failure });
    }
  }

  async function applyPendingEvents(conversationId: string): Promise<void> {
    const cursorSequence = getCursorSequence(conversationId);
    const events = (pushedEvents.get(conversationId) ?? []).filter(
      event => event.sequence > cursorSequence,
    );
    pushedEvents.delete(conversationId);
    applyingConversationIds.add(conversationId);
    try {
      if (
        staleConversationIds.delete(conversationId) ||
        events.some(
          (event, index) => event.sequence !== cursorSequence + index + 1,
        )
      ) {
        fetchingConversationIds.add(conversationId);
        await limitFetches(() => fetchPages(conversationId));
      } else {
        await applyEvents(events);
      }
      setApplyFailure(conversationId, undefined);
    } catch (error) {
      staleConversationIds.add(conversationId);
      if (error instanceof NetworkError || error instanceof ProtocolError) {
        throw error;
      }
      if (!(error instanceof ChainFaultError)) {
        setApplyFailure(
          conversationId,
          error instanceof StorageWriteError ? 'storage_full' : 'apply_failed',
        );
        throw error;
      }
      setApplyFailure(conversationId, undefined);
      if (
        error instanceof UntrustedInviterError &&
        (await searchForEndorsement(conversationId))
      ) {
        return await applyPendingEvents(conversationId);
      }
      chainFaults.recordFault(conversationId, error);
    } finally {
      fetchingConversationIds.delete(conversationId);
      applyingConversationIds.delete(conversationId);
    }
  }

  function reportIfComplete(sync: InitialSync): void {
    if (sync === initialSync && sync.pendingIds.size === 0) {
      completeSyncs.emitEvent(sync.frame);
    }
  }

  /** Resolves when every event known at the time of the call has been applied, or a chain fault is recorded. */
  const waitUntilSynced = createKeyedRetryingTask(
    services,
    async conversationId => {
      // Any run that starts after the `ready` frame counts, so a retry completes a sync that failed at first.
      const sync = initialSync;
      await applyPendingEvents(conversationId);
      syncedConversations.emitEvent(conversationId);
      if (sync?.pendingIds.delete(conversationId)) {
        reportIfComplete(sync);
      }
    },
  );

  /** Requests new events and the members' watermarks. */
  function syncConversation(conversationId: string): Promise<void> {
    staleConversationIds.add(conversationId);
    return waitUntilSynced(conversationId);
  }

  /** Events that are still being applied are from an earlier connection, so a restore may have lost them. */
  function isAtHead({ conversationId, cursor }: ConversationHead): boolean {
    const logState = logStates.get(conversationId);
    return (
      logState.cursor?.eventId === cursor.eventId &&
      !logState.isReplaying &&
      !applyingConversationIds.has(conversationId) &&
      !historyRepair.needsRepair(conversationId)
    );
  }

  socket.onFrame(['message', 'member_changed', 'group_key'], event => {
    const events = pushedEvents.get(event.conversationId) ?? [];
    pushedEvents.set(event.conversationId, events);
    events.push(event);
    // Only the `ready` frame shows whether a restore has given the cursor's sequence to another event. It omits a
    // conversation if the restore has lost an admission that this device has yet to apply, or whose membership has ended.
    if (
      !socket.isConnected() ||
      (!conversations.isMember(event.conversationId) &&
        conversations.chains.get(event.conversationId))
    ) {
      staleConversationIds.add(event.conversationId);
    }
    return waitUntilSynced(event.conversationId);
  });

  // While offline, the next `ready` frame starts the repair.
  store.onDataLoss(() =>
    scheduler.startTimer(() => {
      scheduler.runInBackground(() =>
        historyRepair.repairIfNeeded(NOTES_CONVERSATION_ID),
      );
      for (const conversationId of socket.isConnected()
        ? conversations.conversationIds.get()
        : []) {
        scheduler.runInBackground(() => syncConversation(conversationId));
      }
    }, 0),
  );

  contacts.onContactsChange(() =>
    chainFaults
      .takeRetryableConversationIds()
      .forEach(conversationId =>
        scheduler.runInBackground(() => syncConversation(conversationId)),
      ),
  );

  // Conversations are marked stale before any pushed event is handled. Otherwise an event of a restored log
  // could be dropped because its sequence is below the local cursor.
  socket.onFrame(['ready'], async frame => {
    const listedIds = new Set(
      frame.conversations.map(head => head.conversationId),
    );
    // The events that are still being applied can include a lost admission.
    const unlistedIds = [
      ...conversations.conversationIds.get(),
      ...applyingConversationIds,
    ].filter(
      conversationId =>
        !listedIds.has(conversationId) &&
        (conversations.isMember(conversationId) ||
          applyingConversationIds.has(conversationId)),
    );
    initialSync = {
      frame,
      pendingIds: new Set([...listedIds, ...unlistedIds]),
    };
    reportIfComplete(initialSync);
    frame.conversations
      .filter(head => !isAtHead(head))
      .map(head => head.conversationId)
      .concat(unlistedIds)
      .forEach(conversationId => staleConversationIds.add(conversationId));
    await scheduler.forEachInTimeSlices(
      [...initialSync.pendingIds],
      conversationId =>
        scheduler.runInBackground(() => waitUntilSynced(conversationId)),
    );
  });

  return {
    waitUntilSynced,
    syncConversation,
    /** False while the local log may be behind or ahead of the server's. */
    isSynced: (conversationId: string) =>
      socket.isConnected() &&
      !staleConversationIds.has(conversationId) &&
      !fetchingConversationIds.has(conversationId),

    /** Set from a failure to apply received events until their conversation has caught up. */
    findApplyFailure: () => Object.values(applyFailures.get()).find(Boolean),

    /** Includes the conversations whose admission of this device has yet to be fetched. */
    listUnsyncedIds: () => [
      ...staleConversationIds,
      ...fetchingConversationIds,
    ],

    listUntrustedInviterIds: chainFaults.listUntrustedInviterIds,

    async waitForSequence(
      conversationId: string,
      sequence: number,
    ): Promise<void> {
      await waitUntilSynced(conversationId);
      if (getCursorSequence(conversationId) < sequence) {
        await syncConversation(conversationId);
      }
    },

    /** A listener's failure does not affect the sync. After a `StorageWriteError`, the call is repeated with backoff. */
    onConversationSynced(listener: (conversationId: string) => unknown) {
      async function callListener(conversationId: string): Promise<void> {
        await listener(conversationId);
      }
      const retryListener = createKeyedRetryingTask(services, callListener);
      return syncedConversations.addListener(conversationId =>
        scheduler.runInBackground(() =>
          callListener(conversationId).catch((error: unknown) => {
            if (!(error instanceof StorageWriteError)) {
              throw error;
            }
            return retryListener(conversationId);
          }),
        ),
      );
    },
    /** Fires with the `ready` frame once every conversation has caught up. A listener's failure affects no other. */
    onCompleteSync: (listener: (frame: ServerFrameOf<'ready'>) => unknown) =>
      completeSyncs.addListener(frame =>
        scheduler.runInBackground(() => listener(frame)),
      ),
    onLastPage,
  };
}

export type LogSync = ReturnType<typeof createLogSync>;
