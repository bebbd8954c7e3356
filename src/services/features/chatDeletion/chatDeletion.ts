import type { Session } from '../../../bootstrap/createSession';
import { EMPTY_DRAFT } from '../../messaging/drafts/drafts';
import { isLocallyDeleted } from '../../messaging/model/messageContent';
import type { TimelineRef } from '../../messaging/model/types';
import { isShownOnBubble } from '../../messaging/outbox/outbox';
import { getMainTimeline } from '../../messaging/timeline/timelineStore';

/** What the user must deal with first, so that deleting a chat cannot lose a message unnoticed. */
export type ChatDeletionRefusal = 'unread' | 'unacknowledged' | 'unsent';

/** A current member's group has no entry point other than the chat list, so it must be left first. */
export function isChatDeletable(
  { conversations, chatActivity }: Session,
  conversationId: string,
): boolean {
  return (
    chatActivity.listConversationIds().includes(conversationId) &&
    (conversations.getConversation(conversationId).kind !== 'group' ||
      !conversations.isMember(conversationId))
  );
}

export function getChatDeletionRefusal(
  { unread, urgency, outbox }: Session,
  conversationId: string,
): ChatDeletionRefusal | null {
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
  return outbox.listItems(conversationId).some(isShownOnBubble)
    ? 'unsent'
    : null;
}

/** An `earlier_case` notice is hidden while its thread is empty, and must lead to any later reply. */
function eraseEntry(
  { timelines, composer }: Session,
  timeline: TimelineRef,
  index: number,
): void {
  const entry = timelines.getEntryUncached(timeline, index);
  if (entry?.type === 'message' && !isLocallyDeleted(entry.content)) {
    composer.deleteForMe(entry);
  } else if (entry?.type === 'notice' && entry.notice.kind !== 'earlier_case') {
    timelines.markErased(timeline, index);
  }
}

/**
 * Erases the chat's current entries from this device, in time slices, and then removes it from the chat list.
 * A message that arrives in between stops the deletion with a refusal. A later one lists the chat again.
 */
export async function deleteChat(
  session: Session,
  conversationId: string,
): Promise<ChatDeletionRefusal | null> {
  const { store, scheduler, timelines, chatActivity, chatList } = session;
  const mainTimeline = getMainTimeline(conversationId);
  const listTimelines = () => [
    ...session.cases.listCases(conversationId),
    mainTimeline,
  ];
  const snapshots = listTimelines().map(timeline => ({
    timeline,
    entryCount: timelines.getLength(timeline),
  }));

  for (const { timeline, entryCount } of snapshots) {
    let index = 0;
    do {
      await scheduler.yieldToEventLoop();
      const refusal = getChatDeletionRefusal(session, conversationId);
      if (refusal) {
        return refusal;
      }
      const hasTimeLeft = scheduler.startTimeSlice();
      store.runTransaction(() => {
        while (index < entryCount && hasTimeLeft()) {
          eraseEntry(session, timeline, index++);
        }
      });
    } while (index < entryCount);
  }

  store.runTransaction(() => {
    listTimelines().forEach(timeline =>
      session.drafts.updateDraft(timeline, EMPTY_DRAFT),
    );
    session.drafts
      .listDrafts(conversationId)
      .forEach(ref => session.formDrafts.setFormDraft(ref, null));
    for (const flag of ['pinned', 'archived', 'markedUnread'] as const) {
      chatList.setFlag(conversationId, flag, false);
    }
    if (!listTimelines().some(session.timelineReader.getLastItem)) {
      chatActivity.unlistChat(conversationId);
    }
    session.requestCompaction();
  });
  return null;
}
