import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { createDeadlineTracker } from '../../infrastructure/time/deadlineTracker';
import type { Conversation } from '../conversations/conversationStore';
import { getEntryAuthorId, isUrgent } from '../model/messageContent';
import type { MessageEntry, TimelineEntry } from '../model/types';
import type { LocalStores } from '../stores/messageStores';
import { getMainTimeline } from '../timeline/timelineStore';
import type { TimelineReader } from '../timelineView/timelineReader';

/** The `mutedUntil` of a chat that stays muted until the user unmutes it. */
export const MUTED_INDEFINITELY = Number.MAX_SAFE_INTEGER;

export type ChatFlag = 'pinned' | 'archived' | 'markedUnread';

export type ChatFilter = 'all' | 'unread' | 'groups';

export interface ChatSummary extends Conversation {
  readonly conversationId: string;
  readonly lastEntry: TimelineEntry | null;
  /** What the chat's row shows. */
  readonly previewEntry: TimelineEntry | null;
  readonly lastActivityAt: number;
  /** Includes the chat's case threads. */
  readonly unreadCount: number;
  readonly mentionCount: number;
  /** True for any failed message in the chat, also when later ones were sent. */
  readonly hasFailedMessage: boolean;
  readonly isMuted: boolean;
  readonly flags: Readonly<Record<ChatFlag, boolean>>;
}

const isCorrectionNotice = (entry: TimelineEntry) =>
  entry.type === 'notice' && entry.notice.kind === 'message_corrected';

/** The chat list and each chat's private settings. A row's cost does not depend on the number or length of chats. */
export function createChatList(
  context: SessionContext,
  { conversations, chatActivity, unread, outbox }: LocalStores,
  timelineReader: TimelineReader,
) {
  const { store, userId } = context;
  const deadlines = createDeadlineTracker(context);
  /** Keyed by flag. */
  const flaggedIds = store.openTable<readonly string[]>(
    'flaggedConversationIds',
    [],
  );
  const mutedUntil = store.openTable('mutedUntil', 0);

  const hasFlag = (conversationId: string, flag: ChatFlag) =>
    flaggedIds.get(flag).includes(conversationId);

  function isMuted(conversationId: string): boolean {
    const endsAt = mutedUntil.get(conversationId);
    return (
      endsAt === MUTED_INDEFINITELY ||
      (endsAt > 0 && !deadlines.hasPassed(endsAt))
    );
  }

  function setFlag(
    conversationId: string,
    flag: ChatFlag,
    isSet: boolean,
  ): void {
    flaggedIds.setIfChanged(
      flag,
      setListMembership(flaggedIds.get(flag), conversationId, isSet),
    );
  }

  const listUnreadChatIds = () => [
    ...new Set([
      ...unread.listUnreadConversationIds(),
      ...flaggedIds.get('markedUnread'),
    ]),
  ];

  function createChatPredicate(
    filter: ChatFilter,
  ): (conversationId: string) => boolean {
    switch (filter) {
      case 'all':
        return () => true;
      case 'groups':
        return id => conversations.getConversation(id).kind === 'group';
      case 'unread': {
        const unreadIds = new Set(listUnreadChatIds());
        return id => unreadIds.has(id);
      }
    }
  }

  /** Urgent messages and mentions pass mute. */
  function shouldAlert(message: MessageEntry): boolean {
    return (
      !isMuted(message.conversationId) ||
      isUrgent(message) ||
      !!message.mentionedUserIds?.includes(userId)
    );
  }

  /** Only the user's own or an unread urgent message replaces an unread correction, and no notice replaces an unread message. */
  function choosePreviewEntry(lastEntry: TimelineEntry): TimelineEntry {
    if (
      getEntryAuthorId(lastEntry) === userId ||
      (lastEntry.type === 'message' &&
        lastEntry.isUnread &&
        isUrgent(lastEntry))
    ) {
      return lastEntry;
    }
    const unreadEntries = unread
      .listUnreadTimelines(lastEntry.conversationId)
      .flatMap(timeline => unread.findPreviewEntry(timeline) ?? [])
      .sort((left, right) => right.sentAt - left.sentAt);
    return (
      unreadEntries.find(isCorrectionNotice) ??
      (lastEntry.type === 'notice' ? unreadEntries[0] : undefined) ??
      lastEntry
    );
  }

  unread.onMessageArrival(
    message =>
      shouldAlert(message) &&
      setFlag(message.conversationId, 'archived', false),
  );

  return {
    hasFlag,
    setFlag,
    isMuted,
    shouldAlert,
    listUnreadChatIds,
    getMutedUntil: mutedUntil.get,
    /** 0 unmutes. */
    setMutedUntil: mutedUntil.set,

    /** Pinned chats first, then by latest activity. */
    listChatIds({
      isArchived,
      filter = 'all',
    }: {
      isArchived: boolean;
      filter?: ChatFilter;
    }): string[] {
      const archivedIds = new Set(flaggedIds.get('archived'));
      const pinnedIds = new Set(flaggedIds.get('pinned'));
      const conversationIds = chatActivity
        .listConversationIds()
        .filter(
          conversationId => archivedIds.has(conversationId) === isArchived,
        )
        .filter(createChatPredicate(filter));
      return [
        ...conversationIds.filter(id => pinnedIds.has(id)),
        ...conversationIds.filter(id => !pinnedIds.has(id)),
      ];
    },

    /** Clears the badge without telling senders that their messages were read. */
    clearUnreadBadge(conversationId: string): void {
      store.runTransaction(() => {
        setFlag(conversationId, 'markedUnread', false);
        unread
          .listUnreadTimelines(conversationId)
          .forEach(unread.clearUnreadEntries);
      });
    },

    getChatSummary(conversationId: string): ChatSummary {
      const { lastActivityAt, caseId } =
        chatActivity.getActivity(conversationId);
      const unreadTimelines = unread.listUnreadTimelines(conversationId);
      const lastItem =
        timelineReader.getLastPreviewItem({ conversationId, caseId }) ??
        timelineReader.getLastPreviewItem(getMainTimeline(conversationId));
      return {
        ...conversations.getConversation(conversationId),
        conversationId,
        lastEntry: lastItem?.entry ?? null,
        previewEntry: lastItem ? choosePreviewEntry(lastItem.entry) : null,
        lastActivityAt,
        unreadCount: unreadTimelines.reduce(
          (sum, timeline) => sum + unread.getUnreadCount(timeline),
          0,
        ),
        mentionCount: unreadTimelines.reduce(
          (sum, timeline) => sum + unread.getMentionCount(timeline),
          0,
        ),
        hasFailedMessage:
          outbox.findDisplayedFailure(outbox.listItems(conversationId)) !==
          null,
        isMuted: isMuted(conversationId),
        flags: {
          pinned: hasFlag(conversationId, 'pinned'),
          archived: hasFlag(conversationId, 'archived'),
          markedUnread: hasFlag(conversationId, 'markedUnread'),
        },
      };
    },
  };
}
