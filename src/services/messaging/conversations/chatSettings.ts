import { type ExpiryDays, MAX_PINNED_MESSAGE_COUNT } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { setListMembership } from '../../infrastructure/runtime/lists';
import type { TimelineStore } from '../timeline/timelineStore';

/** Settings that all members share. */
export interface SharedChatSettings {
  /** Null until a member has chosen. */
  readonly expiryDays: ExpiryDays | null;
  readonly isUrgencyRestricted: boolean;
  /** Oldest first. */
  readonly pinnedMessageIds: readonly string[];
}

/** Concurrent pins can exceed the limit, and then the oldest is dropped. An unchanged list keeps its identity. */
export function applyPin(
  pinnedMessageIds: readonly string[],
  { messageId, isPinned }: { messageId: string; isPinned: boolean },
): readonly string[] {
  const messageIds = setListMembership(pinnedMessageIds, messageId, isPinned);
  return messageIds.length > MAX_PINNED_MESSAGE_COUNT
    ? messageIds.slice(1)
    : messageIds;
}

export function createChatSettings(
  { store }: SessionContext,
  { timelines }: { timelines: TimelineStore },
) {
  const settings = store.openTable<SharedChatSettings>('chatSettings', {
    expiryDays: null,
    isUrgencyRestricted: false,
    pinnedMessageIds: [],
  });

  function updateSettings(
    conversationId: string,
    changes: Partial<SharedChatSettings>,
  ): void {
    settings.setIfChanged(conversationId, {
      ...settings.get(conversationId),
      ...changes,
    });
  }

  timelines.onMessageChange(
    ({ message: { conversationId, messageId, content } }) => {
      if (content.kind === 'deleted') {
        updateSettings(conversationId, {
          pinnedMessageIds: setListMembership(
            settings.get(conversationId).pinnedMessageIds,
            messageId,
            false,
          ),
        });
      }
    },
  );

  return { getSettings: settings.get, updateSettings };
}
