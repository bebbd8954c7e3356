import type { ExpiryDays } from '@wardline/protocol';
import {
  type EarlierExpiry,
  MAX_EARLIER_EXPIRY_COUNT,
} from '@wardline/protocol/payloads/sharedState';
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
  /** Oldest first. */
  earlierExpiries: defineTable<readonly EarlierExpiry[]>({
    name: 'earlierExpiries',
    version: 1,
    scope: 'history',
    defaultValue: [],
  }),
  settingsChangeTime: defineTable<number | null>({
    name: 'settingsChangeTime',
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
  const changeTimes = store.openTable(
    conversationSettingsTables.settingsChangeTime,
  );
  const earlierExpiries = store.openTable(
    conversationSettingsTables.earlierExpiries,
  );
  const settingsChanges = createEventChannel<string>();

  return {
    onSettingsChange: settingsChanges.addListener,

    getSettings: (conversationId: string): SharedConversationSettings => ({
      ...defaultSettings,
      ...settings.get(conversationId),
    }),

    /** The `sentAt` of a manager's latest change, or 0. Null for settings from release 1.0.0, which kept no time. */
    getChangeTime: (conversationId: string): number | null =>
      changeTimes.get(conversationId) ??
      (settings.get(conversationId) ? null : 0),
    setChangeTime: changeTimes.setIfChanged,

    getEarlierExpiries: earlierExpiries.get,
    setEarlierExpiries: (
      conversationId: string,
      expiries: readonly EarlierExpiry[],
    ) =>
      earlierExpiries.setIfChanged(
        conversationId,
        expiries.slice(-MAX_EARLIER_EXPIRY_COUNT),
      ),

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
