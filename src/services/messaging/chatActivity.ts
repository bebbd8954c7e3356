import type { Contacts } from '../contacts/contacts';
import { setListMembership } from '../runtime/lists';
import type { SessionContext } from '../sessionContext';
import { getEntryAuthorId } from '../timeline/messageContent';
import type { TimelineStore } from '../timeline/timelineStore';
import type { TimelineRef } from '../timeline/types';

interface Activity {
  readonly lastActivityAt: number;
  /** The timeline with the latest entry. */
  readonly caseId: string | null;
}

/** The order of the chat list. A chat enters it with its first entry. */
export function createChatActivity(
  { store }: SessionContext,
  { timelines, contacts }: { timelines: TimelineStore; contacts: Contacts },
) {
  const activities = store.openTable<Activity>('chatActivity', {
    lastActivityAt: 0,
    caseId: null,
  });
  const chatOrder = store.openRecord<readonly string[]>('chatOrder', []);

  function recordActivity(
    { conversationId, caseId }: TimelineRef,
    activityAt: number,
  ): void {
    const lastActivityAt = Math.max(
      activityAt,
      activities.get(conversationId).lastActivityAt,
    );
    activities.set(conversationId, { lastActivityAt, caseId });
    if (chatOrder.get()[0] !== conversationId) {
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

  timelines.onEntryAppended(entry => {
    const authorId = getEntryAuthorId(entry);
    const isListed = activities.get(entry.conversationId).lastActivityAt > 0;
    if (!(isListed && authorId && contacts.isBlocked(authorId))) {
      recordActivity(entry, entry.sentAt);
    }
  });

  return {
    recordActivity,
    /** Keeps the chat's activity, so that only an entry from someone who is not blocked lists it again. */
    unlistChat: (conversationId: string) =>
      chatOrder.set(setListMembership(chatOrder.get(), conversationId, false)),
    getActivity: activities.get,
    /** Most recently active first. */
    listConversationIds: chatOrder.get,
  };
}
