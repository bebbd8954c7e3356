import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../model/refs';
import type { Notice } from '../model/types';
import type { LogServices } from './logServices';

const DEPARTURE_KINDS: readonly Notice['kind'][] = [
  'members_removed',
  'member_left',
  'member_suspended',
];

export interface SyncStatus {
  readonly state: 'synced' | 'unsynced' | 'not_member';
  /** The server time up to which the local log is known to be complete. 0 when none is known. */
  readonly syncedAt: number;
}

export const syncStatusTables = {
  /** Holds for every conversation that has this device as a member and no chain fault. */
  lastCompleteSyncAt: defineTable<number>({
    name: 'lastCompleteSyncAt',
    version: 1,
    scope: 'device',
    defaultValue: 0,
  }),
};

type SyncStatusDependencies = Pick<
  LogServices,
  'conversations' | 'logSync' | 'socket' | 'store' | 'timelines'
>;

/** Returns the function that reports how current this device's copy of a conversation is. */
export function createSyncStatusReader({
  store,
  socket,
  logSync,
  conversations,
  timelines,
}: SyncStatusDependencies) {
  const lastCompleteSyncAt = store.openRecord(
    syncStatusTables.lastCompleteSyncAt,
  );

  const hasFault = (conversationId: string) =>
    conversations.getConversation(conversationId).fault !== null;

  /** 0 when the last entry is a notice whose time need not come from the log. */
  function getLastEventTime(conversationId: string): number {
    const timeline = getMainTimeline(conversationId);
    const entry = timelines.getEntry(
      timeline,
      timelines.getLength(timeline) - 1,
    );
    return entry &&
      (entry.type === 'message' || DEPARTURE_KINDS.includes(entry.notice.kind))
      ? entry.sentAt
      : 0;
  }

  logSync.onCompleteSync(({ serverTime }) =>
    lastCompleteSyncAt.set(serverTime),
  );
  socket.onFrame(['pong'], ({ serverTime }) => {
    if (logSync.listUnsyncedIds().every(hasFault)) {
      lastCompleteSyncAt.set(serverTime);
    }
  });

  return (conversationId: string): SyncStatus => {
    const lastEventAt = getLastEventTime(conversationId);
    if (!conversations.isMember(conversationId)) {
      return { state: 'not_member', syncedAt: lastEventAt };
    }
    return {
      state: logSync.isSynced(conversationId) ? 'synced' : 'unsynced',
      syncedAt: hasFault(conversationId)
        ? lastEventAt
        : Math.max(lastEventAt, lastCompleteSyncAt.get()),
    };
  };
}
