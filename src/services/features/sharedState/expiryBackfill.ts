import type { ExpiryDays } from '@wardline/protocol';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getMainTimeline } from '../../messaging/model/refs';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';

const MAX_MESSAGE_COUNT = 1000;

export const expiryBackfillTables = {
  /** By conversation, the first messages that were stored without `expiryDays` while its settings were out of date. */
  expiryBackfillIds: defineTable<readonly string[]>({
    name: 'expiryBackfillIds',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
};

/** Gives messages the `expiryDays` that a gap had hidden, which devices with confirmed settings applied on receipt. */
export function createExpiryBackfill({
  store,
  gaps,
  timelines,
}: Pick<MessagingServices, 'gaps' | 'store' | 'timelines'>) {
  const messageIds = store.openTable(expiryBackfillTables.expiryBackfillIds);

  const projection: Projection = {
    applyNewEntry(entry) {
      const { conversationId } = entry;
      if (
        entry.type === 'message' &&
        entry.position &&
        !entry.expiryDays &&
        gaps.isStateOutOfDate(getMainTimeline(conversationId)) &&
        messageIds.get(conversationId).length < MAX_MESSAGE_COUNT
      ) {
        messageIds.set(conversationId, [
          ...messageIds.get(conversationId),
          entry.messageId,
        ]);
      }
    },
  };

  return {
    projection,

    /** Call when the settings are confirmed. `missedExpiryDays` is 0 if this device already had the right value. */
    finishBackfill(conversationId: string, missedExpiryDays: ExpiryDays): void {
      const pendingIds = messageIds.get(conversationId);
      for (const messageId of missedExpiryDays > 0 ? pendingIds : []) {
        const message = timelines.findMessage(conversationId, messageId);
        if (message && message.content.kind !== 'deleted') {
          timelines.replaceMessage({
            ...message,
            expiryDays: missedExpiryDays,
          });
        }
      }
      if (pendingIds.length > 0) {
        messageIds.remove(conversationId);
      }
    },
  };
}
