import type { ExpiryDays } from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { defineTable } from '../../infrastructure/storage/tableDefinition';

/** Settings that all members share. A feature adds its own by declaration merging. */
export interface SharedChatSettings {
  /** Null until a member has chosen. */
  readonly expiryDays: ExpiryDays | null;
}

export const chatSettingsTables = {
  chatSettings: defineTable<Partial<SharedChatSettings>>({
    name: 'chatSettings',
    version: 1,
    scope: 'history',
  }),
};

export function createChatSettings(
  { store }: Pick<SessionContext, 'store'>,
  defaultSettings: SharedChatSettings,
) {
  const settings = store.openTable(chatSettingsTables.chatSettings);

  return {
    getSettings: (conversationId: string): SharedChatSettings => ({
      ...defaultSettings,
      ...settings.get(conversationId),
    }),

    updateSettings(
      conversationId: string,
      changes: Partial<SharedChatSettings>,
    ): void {
      settings.setIfChanged(conversationId, {
        ...settings.get(conversationId),
        ...changes,
      });
    },
  };
}

export type ChatSettings = ReturnType<typeof createChatSettings>;
