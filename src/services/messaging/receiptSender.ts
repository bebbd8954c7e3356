import type { Watermark } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import type { ConversationServices } from '../conversations/conversationLog';
import type { SessionContext } from '../sessionContext';
import type { TimelineReader } from '../timeline/timelineReader';
import type { TimelineRef } from '../timeline/types';

const EMPTY_WATERMARK: Watermark = { sequence: 0, excludedRanges: [] };

/** Sends `ack` and `read` whenever this device's stored watermarks differ from what the server has been told. */
export function createReceiptSender(
  { socket, store, appStore, platform }: SessionContext,
  {
    conversations,
    contacts,
    timelines,
    unread,
    ownWatermarks,
    logSync,
  }: ConversationServices,
  timelineReader: TimelineReader,
) {
  let serverWatermarks = new Map<
    string,
    { delivered: Watermark; read: Watermark }
  >();

  function sendReceipts(conversationId: string): void {
    const watermarks = ownWatermarks.getWatermarks(conversationId);
    const { delivered = EMPTY_WATERMARK, read = EMPTY_WATERMARK } =
      serverWatermarks.get(conversationId) ?? {};
    if (
      isEqual(watermarks, { delivered, read }) ||
      !logSync.isSynced(conversationId)
    ) {
      return;
    }
    const { peerId } = conversations.getConversation(conversationId);
    if (peerId && contacts.isBlocked(peerId)) {
      return;
    }
    if (!isEqual(watermarks.delivered, delivered)) {
      socket.sendReceipt({
        type: 'ack',
        conversationId,
        ...watermarks.delivered,
      });
    }
    if (!isEqual(watermarks.read, read)) {
      socket.sendReceipt({ type: 'read', conversationId, ...watermarks.read });
    }
    serverWatermarks.set(conversationId, watermarks);
  }

  socket.onFrame(
    ['ready'],
    frame =>
      (serverWatermarks = new Map(
        frame.conversations.map(head => [head.conversationId, head]),
      )),
  );
  logSync.onConversationSynced(sendReceipts);
  contacts.onBlockChange(({ userId }) => {
    const conversationId = conversations.directConversationIds.get(userId);
    if (conversationId) {
      store.runAfterCommit(() => sendReceipts(conversationId));
    }
  });

  return {
    /**
     * Call with the indexes of the entries on screen. Does nothing while the app is locked or not in the foreground.
     * The badge also clears for earlier entries, but their senders are not told that they were read.
     */
    markDisplayed(timeline: TimelineRef, indexes: readonly number[]): void {
      if (
        indexes.length === 0 ||
        appStore.getState().lock.isLocked ||
        platform.appLifecycle.getState() !== 'active'
      ) {
        return;
      }
      store.runTransaction(() => {
        for (const index of indexes) {
          const entry = timelines.getEntry(timeline, index);
          if (
            entry?.type === 'message' &&
            entry.isUnread &&
            entry.content.kind !== 'unsupported' &&
            timelineReader.isEntryVisible(entry)
          ) {
            timelines.replaceMessage({ ...entry, isUnread: false });
          }
        }
        unread.removeUnreadEntries(timeline, [
          0,
          timelineReader.findNextVisibleIndex(
            timeline,
            Math.max(...indexes) + 1,
          ) - 1,
        ]);
      });
      sendReceipts(timeline.conversationId);
    },
  };
}
