import { DAY_MS, type RecipientPage } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { getLatestRevisionTime } from '../../messaging/model/messageContent';
import { INDEX_BY_CONVERSATION } from '../../messaging/model/partitioning';
import { getMessageKey, parseMessageKey } from '../../messaging/model/refs';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

/** The pages of an older message are final. */
const MAX_REFRESH_AGE_MS = DAY_MS;

export const messagePagesTables = {
  /** The server's pages for the revision at `position` of one of the user's urgent messages. */
  messagePages: defineTable<{
    readonly position: MessageEntry['position'];
    readonly pages: readonly RecipientPage[];
  }>({
    name: 'messagePages',
    version: 1,
    scope: 'history',
    partitioning: INDEX_BY_CONVERSATION,
  }),
};

function openMessagePages({ store }: Pick<MessagingServices, 'store'>) {
  return store.openTable(messagePagesTables.messagePages);
}

/** The pages of the latest revision of the user's own `message`. */
export function listMessagePages(
  services: Pick<MessagingServices, 'store'>,
  message: MessageEntry,
): readonly RecipientPage[] {
  const stored = openMessagePages(services).get(getMessageKey(message));
  return stored && isEqual(stored.position, message.position)
    ? stored.pages
    : [];
}

export function removeMessagePages(
  services: Pick<MessagingServices, 'store'>,
  ref: MessageRef,
): void {
  openMessagePages(services).remove(getMessageKey(ref));
}

/** Fetches a message's pages when they change, and those of `listUnsettledRefs` after a reconnection. */
export function startPageTracking(
  services: Pick<
    MessagingServices,
    | 'api'
    | 'conversations'
    | 'logSync'
    | 'scheduler'
    | 'serverClock'
    | 'socket'
    | 'store'
    | 'timelines'
    | 'userId'
  >,
  listUnsettledRefs: () => readonly MessageRef[],
): void {
  const { api, logSync, serverClock, socket, timelines, userId } = services;

  const refreshPages = createKeyedRetryingTask(services, async messageKey => {
    const { conversationId, messageId } = parseMessageKey(messageKey);
    await logSync.waitUntilSynced(conversationId);
    const message = timelines.findMessage(conversationId, messageId);
    if (
      !message?.position ||
      message.senderId !== userId ||
      !services.conversations.isMember(conversationId) ||
      message.position.generation !==
        services.conversations.getGeneration(conversationId) ||
      serverClock.getEstimateMs() - getLatestRevisionTime(message) >
        MAX_REFRESH_AGE_MS
    ) {
      return;
    }
    const { position } = message;
    const { pages } = await api.callRoute('queryPages', {
      conversationId,
      sequence: position.sequence,
    });
    if (timelines.findMessage(conversationId, messageId)?.urgency) {
      openMessagePages(services).setIfChanged(getMessageKey(message), {
        position,
        pages,
      });
    }
  });
  const refreshMessage = (ref: MessageRef) => refreshPages(getMessageKey(ref));

  socket.onFrame(['pages_changed'], refreshMessage);
  socket.onFrame(['ready'], () =>
    Promise.all(listUnsettledRefs().map(refreshMessage)),
  );
}
