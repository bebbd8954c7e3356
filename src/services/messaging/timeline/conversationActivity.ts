import type { Contacts } from '../../account/contacts/contacts';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { ConversationStore } from '../conversations/conversationStore';
import { isFromBlockedUser } from '../model/blockedEntries';
import { getMainTimeline } from '../model/refs';
import type { TimelineEntry, TimelineRef } from '../model/types';
import type { Projection } from './projections';
import type { ThreadDirectory } from './threadDirectory';
import type { TimelineStore } from './timelineStore';

interface Activity {
  readonly lastActivityAt: number;
  /** The timeline with the latest entry. */
  readonly caseId: string | null;
}

export const conversationActivityTables = {
  conversationActivity: defineTable<Activity>({
    name: 'chatActivity',
    version: 1,
    scope: 'history',
    defaultValue: {
      lastActivityAt: 0,
      caseId: null,
    },
  }),
  chatOrder: defineTable<readonly string[]>({
    name: 'chatOrder',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
};

interface ConversationActivityDependencies extends Pick<
  SessionContext,
  'store'
> {
  readonly threads: ThreadDirectory;
  readonly timelines: TimelineStore;
  readonly contacts: Contacts;
  readonly conversations: ConversationStore;
}

/** The order of the conversation list. A conversation enters it with its first entry. */
export function createConversationActivity({
  store,
  timelines,
  contacts,
  conversations,
  threads,
}: ConversationActivityDependencies) {
  const activities = store.openTable(
    conversationActivityTables.conversationActivity,
  );
  const chatOrder = store.openRecord(conversationActivityTables.chatOrder);

  function recordActivity(
    { conversationId, caseId }: TimelineRef,
    activityAt: number,
  ): void {
    const lastActivityAt = Math.max(
      activityAt,
      activities.get(conversationId).lastActivityAt,
    );
    activities.set(conversationId, { lastActivityAt, caseId });
    // `lastActivityAt` never decreases, so the conversation moves only if it has overtaken its predecessor.
    const index = chatOrder.get().indexOf(conversationId);
    const predecessorId = chatOrder.get()[index - 1];
    if (
      index === -1 ||
      (predecessorId &&
        activities.get(predecessorId).lastActivityAt <= lastActivityAt)
    ) {
      const conversationIds = chatOrder
        .get()
        .filter(otherId => otherId !== conversationId);
      const olderIndex = conversationIds.findIndex(
        otherId => activities.get(otherId).lastActivityAt <= lastActivityAt,
      );
      conversationIds.splice(
        olderIndex === -1 ? conversationIds.length : olderIndex,
        0,
        conversationId,
      );
      chatOrder.set(conversationIds);
    }
  }

  function isActivity(entry: TimelineEntry): boolean {
    const { conversationId } = entry;
    // The activity is the reply that follows a thread's root notice, or a gap's notice in the main timeline.
    if (
      entry.type === 'notice' &&
      (entry.notice.kind === 'thread_gap' || threads.findRootNotice(entry))
    ) {
      return false;
    }
    // An accepted admission lists its group, whoever signed it.
    return (
      !isFromBlockedUser(contacts, entry) ||
      (activities.get(conversationId).lastActivityAt === 0 &&
        conversations.getConversation(conversationId).kind === 'group')
    );
  }

  const projection: Projection = {
    applyNewEntry(entry) {
      if (isActivity(entry)) {
        recordActivity(entry, entry.sentAt);
      }
    },
  };

  contacts.onBlockChange(({ userId, isBlocked }) => {
    const conversationId = conversations.directConversationIds.get(userId);
    if (conversationId && !isBlocked) {
      const timeline = getMainTimeline(conversationId);
      const entry = timelines.getEntry(
        timeline,
        timelines.getLength(timeline) - 1,
      );
      if (
        entry &&
        entry.sentAt > activities.get(conversationId).lastActivityAt
      ) {
        recordActivity(timeline, entry.sentAt);
      }
    }
  });

  return {
    projection,
    recordActivity,
    /** Keeps the conversation's activity, so that only an entry from a sender who is not blocked lists it again. */
    unlistConversation: (conversationId: string) =>
      chatOrder.set(setListMembership(chatOrder.get(), conversationId, false)),
    getActivity: activities.get,
    /** Most recently active first. */
    listConversationIds: chatOrder.get,
  };
}

export type ConversationActivity = ReturnType<
  typeof createConversationActivity
>;
