import type { ExpiryDays } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

/** Settings that all members share. A feature adds its own by declaration merging. */
export interface SharedConversationSettings {
  /** Null until a member has chosen. */
  readonly expiryDays: ExpiryDays | null;
  readonly isAnnouncementOnly: boolean;
}

export const conversationSettingsTables = {
  conversationSettings: defineTable<Partial<SharedConversationSettings>>({
    name: 'chatSettings',
    version: 1,
    scope: 'history',
  }),
};

export function createConversationSettings(
  { store }: Pick<SessionContext, 'store'>,
  defaultSettings: SharedConversationSettings,
) {
  const settings = store.openTable(
    conversationSettingsTables.conversationSettings,
  );
  const settingsChanges = createEventChannel<string>();

  return {
    onSettingsChange: settingsChanges.addListener,

    getSettings: (conversationId: string): SharedConversationSettings => ({
      ...defaultSettings,
      ...settings.get(conversationId),
    }),

    updateSettings(
      conversationId: string,
      changes: Partial<SharedConversationSettings>,
    ): void {
      settings.setIfChanged(conversationId, {
        ...settings.get(conversationId),
        ...changes,
      });
      store.runAfterCommit(() => settingsChanges.emitEvent(conversationId));
    },
  };
}

export type ConversationSettings = ReturnType<
  typeof createConversationSettings
>;
