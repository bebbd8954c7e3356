import {
  canWriteInConversation,
  type RestrictionServices,
} from '../../messaging/conversations/sendRestriction';
import { EMPTY_DRAFT } from '../../messaging/drafts/drafts';
import { isLocallyDeleted } from '../../messaging/model/messageContent';
import { getMainTimeline } from '../../messaging/model/refs';
import type { TimelineEntry, TimelineRef } from '../../messaging/model/types';
import { isShownOnBubble } from '../../messaging/outbox/outboxItem';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Tasks } from '../tasks/tasks';
import type { createUrgency } from '../urgency/urgency';

/** The conditions that reject a deletion, so that deleting a conversation cannot lose a message unnoticed. */
export type ConversationDeletionRejection =
  'unread' | 'unacknowledged' | 'unsent' | 'open_tasks';

type ConversationDeletionDependencies = RestrictionServices &
  Pick<
    MessagingServices,
    | 'conversationActivity'
    | 'chatList'
    | 'conversationPreviews'
    | 'conversations'
    | 'deferredPayloads'
    | 'drafts'
    | 'formDrafts'
    | 'messageDeletion'
    | 'outbox'
    | 'scheduler'
    | 'store'
    | 'threads'
    | 'timelineReader'
    | 'timelines'
    | 'unread'
  >;

export function createConversationDeletion(
  services: ConversationDeletionDependencies,
  urgency: Pick<ReturnType<typeof createUrgency>, 'listUnacknowledged'>,
  tasks: Pick<Tasks, 'listOpenTasks'>,
) {
  const {
    store,
    scheduler,
    conversations,
    timelines,
    threads,
    timelineReader,
  } = services;
  const {
    conversationActivity,
    chatList,
    conversationPreviews,
    unread,
    outbox,
  } = services;
  const { drafts, formDrafts, deferredPayloads, messageDeletion } = services;

  function getDeletionRejection(
    conversationId: string,
  ): ConversationDeletionRejection | null {
    if (unread.listUnreadTimelines(conversationId).length > 0) {
      return 'unread';
    }
    if (
      urgency
        .listUnacknowledged()
        .some(message => message.conversationId === conversationId)
    ) {
      return 'unacknowledged';
    }
    if (
      canWriteInConversation(services, conversationId) &&
      tasks.listOpenTasks().some(task => task.conversationId === conversationId)
    ) {
      return 'open_tasks';
    }
    return outbox.listItems(conversationId).some(isShownOnBubble)
      ? 'unsent'
      : null;
  }

  /** A thread's root is hidden while the thread is empty, and must lead to any later reply. */
  const isThreadRoot = (entry: TimelineEntry) =>
    entry.type === 'notice'
      ? !!threads.findRootNotice(entry)
      : entry.content.kind === 'deleted' && !!entry.content.caseId;

  function eraseEntry(timeline: TimelineRef, index: number): void {
    const entry = timelines.getEntryUncached(timeline, index);
    if (entry?.type === 'message' && !isLocallyDeleted(entry.content)) {
      messageDeletion.deleteForMe(entry);
    }
    const erasedEntry = timelines.getEntryUncached(timeline, index);
    if (erasedEntry && !isThreadRoot(erasedEntry)) {
      timelines.purgeEntry(erasedEntry, index);
    }
  }

  const listTimelines = (conversationId: string) => [
    ...threads.listThreads(conversationId),
    getMainTimeline(conversationId),
  ];

  function eraseLocalState(conversationId: string): void {
    listTimelines(conversationId).forEach(timeline =>
      drafts.updateDraft(timeline, EMPTY_DRAFT),
    );
    drafts
      .listDrafts(conversationId)
      .forEach(ref => formDrafts.setFormDraft(ref, null));
    deferredPayloads.discardPayloads(conversationId);
    for (const flag of ['pinned', 'archived', 'markedUnread'] as const) {
      chatList.setFlag(conversationId, flag, false);
    }
    if (!listTimelines(conversationId).some(timelineReader.getLastItem)) {
      conversationActivity.unlistConversation(conversationId);
    }
    store.requestCompaction();
  }

  return {
    getDeletionRejection,

    /** A current member's group has no entry point other than the conversation list, so it must be left first. */
    isConversationDeletable: (conversationId: string): boolean =>
      conversationActivity.listConversationIds().includes(conversationId) &&
      (conversations.getConversation(conversationId).kind !== 'group' ||
        !conversations.isMember(conversationId)),

    /**
     * Erases the conversation's current entries from this device, in time slices, and then removes it from the list.
     * A message that arrives in between stops the deletion with a rejection. A later one lists it again.
     */
    async deleteConversation(
      conversationId: string,
    ): Promise<ConversationDeletionRejection | null> {
      const snapshots = listTimelines(conversationId).map(timeline => ({
        timeline,
        entryCount: timelines.getLength(timeline),
      }));
      for (const { timeline, entryCount } of snapshots) {
        let index = 0;
        do {
          await scheduler.yieldToEventLoop();
          const rejection = getDeletionRejection(conversationId);
          if (rejection) {
            return rejection;
          }
          const hasTimeLeft = scheduler.startTimeSlice();
          store.runTransaction(() => {
            while (index < entryCount && hasTimeLeft()) {
              eraseEntry(timeline, index++);
            }
            conversationPreviews.scheduleRefresh(timeline);
          });
        } while (index < entryCount);
      }
      store.runTransaction(() => eraseLocalState(conversationId));
      return null;
    },
  };
}
