import type { ExpiryDays } from '@wardline/protocol';
import { setListMembership } from '../runtime/lists';
import type { SessionContext } from '../sessionContext';
import type { TimelineStore } from './timelineStore';

/** Settings that all members share. */
export interface SharedChatSettings {
  /** Null until a member has chosen. */
  readonly expiryDays: ExpiryDays | null;
  readonly isUrgencyRestricted: boolean;
  /** Oldest first. */
  readonly pinnedMessageIds: readonly string[];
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

export type ChatSettings = ReturnType<typeof createChatSettings>;
