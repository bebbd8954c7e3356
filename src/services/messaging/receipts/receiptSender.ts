import type { Watermark } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import type { LogServices } from '../log/logServices';

const EMPTY_WATERMARK: Watermark = { sequence: 0, excludedRanges: [] };

type ReceiptSenderDependencies = Pick<
  LogServices,
  | 'contacts'
  | 'conversations'
  | 'logSync'
  | 'ownWatermarks'
  | 'socket'
  | 'store'
>;

/**
 * Sends `ack` and `read` whenever this device's stored watermarks differ from those last sent to the server.
 * Returns the function that compares them for one conversation.
 */
export function createReceiptSender({
  socket,
  store,
  conversations,
  contacts,
  ownWatermarks,
  logSync,
}: ReceiptSenderDependencies) {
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

  return sendReceipts;
}
