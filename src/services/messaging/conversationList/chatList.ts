import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { createDeadlineTracker } from '../../infrastructure/time/deadlineTracker';
import type { Conversation } from '../conversations/conversationStore';
import { isUrgent } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import type { MessageStores } from '../stores/messageStores';
import { isArrival, type Projection } from '../timeline/projections';
import type { ConversationPreviews } from './conversationPreviews';

/** The `mutedUntil` of a conversation that stays muted until the user unmutes it. */
export const MUTED_INDEFINITELY = Number.MAX_SAFE_INTEGER;

export type ChatFlag = 'pinned' | 'archived' | 'markedUnread';

export type ChatFilter = 'all' | 'unread' | 'groups';

export interface ChatSummary
  extends Conversation, ReturnType<ConversationPreviews['getPreview']> {
  readonly conversationId: string;
  readonly lastActivityAt: number;
  readonly mentionCount: number;
  /** True for any failed message in the conversation, also when later ones were sent. */
  readonly hasFailedMessage: boolean;
  readonly isMuted: boolean;
  readonly flags: Readonly<Record<ChatFlag, boolean>>;
}

export const chatListTables = {
  /** Keyed by flag. */
  flaggedConversationIds: defineTable<readonly string[]>({
    name: 'flaggedConversationIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
  mutedUntil: defineTable<number>({
    name: 'mutedUntil',
    version: 1,
    scope: 'device',
    defaultValue: 0,
  }),
};

type ChatListDependencies = Pick<
  MessageStores,
  | 'changeTracker'
  | 'conversationActivity'
  | 'contacts'
  | 'conversations'
  | 'outbox'
  | 'platform'
  | 'scheduler'
  | 'serverClock'
  | 'store'
  | 'unread'
  | 'userId'
>;

/**
 * The conversation list and each conversation's private settings. A row's cost does not depend on the number or length
 * of conversations.
 */
export function createChatList(
  services: ChatListDependencies,
  previews: ConversationPreviews,
) {
  const { contacts, conversations, conversationActivity, unread, outbox } =
    services;
  const { store, userId } = services;
  const deadlines = createDeadlineTracker(services);
  const flaggedIds = store.openTable(chatListTables.flaggedConversationIds);
  const mutedUntil = store.openTable(chatListTables.mutedUntil);
  const muteChanges = createEventChannel<string>();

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

  /** Urgent messages and mentions bypass mute. */
  function shouldAlert(message: MessageEntry): boolean {
    return (
      !isMuted(message.conversationId) ||
      isUrgent(message) ||
      !!message.mentionedUserIds?.includes(userId)
    );
  }

  const projection: Projection = {
    applyMessageChange(change) {
      if (isArrival(contacts, change) && shouldAlert(change.message)) {
        setFlag(change.message.conversationId, 'archived', false);
      }
    },
  };

  return {
    projection,
    findLastEntry: previews.findLastEntry,
    hasFlag,
    setFlag,
    isMuted,
    shouldAlert,
    listUnreadChatIds,
    getMutedUntil: mutedUntil.get,
    /** 0 unmutes. */
    setMutedUntil(conversationId: string, endsAt: number): void {
      mutedUntil.set(conversationId, endsAt);
      muteChanges.emitEvent(conversationId);
    },
    onMuteChange: muteChanges.addListener,

    /** Pinned conversations first, then by latest activity. */
    listChatIds({
      isArchived,
      filter = 'all',
    }: {
      isArchived: boolean;
      filter?: ChatFilter;
    }): string[] {
      const archivedIds = new Set(flaggedIds.get('archived'));
      const pinnedIds = new Set(flaggedIds.get('pinned'));
      const conversationIds = conversationActivity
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

    /** Clears the badge without sending read receipts. */
    clearUnreadBadge(conversationId: string): void {
      store.runTransaction(() => {
        setFlag(conversationId, 'markedUnread', false);
        unread
          .listUnreadTimelines(conversationId)
          .forEach(unread.clearUnreadEntries);
      });
    },

    getChatSummary(conversationId: string): ChatSummary {
      return {
        ...conversations.getConversation(conversationId),
        ...previews.getPreview(conversationId),
        conversationId,
        lastActivityAt:
          conversationActivity.getActivity(conversationId).lastActivityAt,
        mentionCount: unread
          .listUnreadTimelines(conversationId)
          .reduce((sum, timeline) => sum + unread.getMentionCount(timeline), 0),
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
