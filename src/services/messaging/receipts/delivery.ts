import {
  containsSequence,
  DAY_MS,
  type MemberWatermark,
  type Watermark,
} from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import type { LogServices } from '../log/logServices';
import { getLatestRevisionTime } from '../model/messageContent';
import type { MessageEntry } from '../model/types';
import { isShownOnBubble, type SendFailure } from '../outbox/outboxItem';
import type { Projection } from '../timeline/projections';

/** Receipts for older messages are fetched when their conversation is opened, not at each reconnection. */
const RECEIPT_POLLING_DURATION_MS = 3 * DAY_MS;

/** `not_delivered` is final: the message can no longer reach that recipient. */
export type RecipientState = 'sent' | 'delivered' | 'read' | 'not_delivered';
export type DeliveryState = RecipientState | 'queued' | 'failed';

export interface DeliveryStatus {
  /** In a group, the lowest state among the recipients that the message can reach. */
  readonly state: DeliveryState;
  readonly failure: SendFailure | null;
  readonly recipientCount: number;
  /** Includes those who have read it. */
  readonly deliveredCount: number;
  readonly readCount: number;
  readonly notDeliveredCount: number;
}

type WatermarkKind = 'delivered' | 'read';
const NO_RECIPIENTS = {
  recipientCount: 0,
  deliveredCount: 0,
  readCount: 0,
  notDeliveredCount: 0,
};

function coversSequence(
  watermark: Watermark | undefined,
  sequence: number,
): boolean {
  return (
    !!watermark &&
    sequence <= watermark.sequence &&
    !containsSequence(watermark.excludedRanges, sequence)
  );
}

export const deliveryTables = {
  /** Keyed by `<conversationId>/<generation>/<kind>`. */
  memberWatermarks: defineTable<Readonly<Record<string, Watermark>>>({
    name: 'memberWatermarks',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: {},
  }),
  /** The user's latest revision in each conversation, while its receipts may still change. */
  lastSentRevision: defineTable<Pick<MessageEntry, 'position' | 'sentAt'>>({
    name: 'lastSentRevision',
    version: 1,
    scope: 'derived',
  }),
};

type DeliveryDependencies = Pick<
  LogServices,
  | 'conversations'
  | 'logSync'
  | 'outbox'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'timelines'
  | 'userId'
>;

/** Derives the delivery state of the user's messages from the other members' watermarks. */
export function createDelivery({
  store,
  socket,
  scheduler,
  userId,
  serverClock,
  conversations,
  timelines,
  outbox,
  logSync,
}: DeliveryDependencies) {
  const watermarkTable = store.openTable(deliveryTables.memberWatermarks);
  const lastSentRevisions = store.openTable(deliveryTables.lastSentRevision);
  const failedDeliveries = createEventChannel<string>();

  function saveWatermarks(
    conversationId: string,
    kind: WatermarkKind,
    updates: readonly MemberWatermark[],
  ): void {
    const tableId = `${conversationId}/${conversations.getGeneration(conversationId)}/${kind}`;
    const watermarks = { ...watermarkTable.get(tableId) };
    let hasNewExclusions = false;
    for (const { userId: memberId, ...watermark } of updates) {
      const { sequence = 1, excludedRanges = [] } = watermarks[memberId] ?? {};
      if (watermark.sequence >= sequence) {
        watermarks[memberId] = watermark;
        hasNewExclusions ||= !isEqual(watermark.excludedRanges, excludedRanges);
      }
    }
    store.runTransaction(() => {
      watermarkTable.setIfChanged(tableId, watermarks);
      if (kind === 'delivered' && hasNewExclusions) {
        failedDeliveries.emitEvent(conversationId);
      }
    });
  }

  /** One element for each other member of the epoch in which the latest revision was sent. */
  function listRecipients({
    conversationId,
    position,
  }: Pick<MessageEntry, 'conversationId' | 'position'>): {
    userId: string;
    state: RecipientState;
  }[] {
    if (!position) {
      return [];
    }
    const { generation, sequence } = position;
    const delivered = watermarkTable.get(
      `${conversationId}/${generation}/delivered`,
    );
    const read = watermarkTable.get(`${conversationId}/${generation}/read`);
    const logState = conversations.logStates.get(conversationId);
    const isLostInRestore =
      generation < logState.generation &&
      (!logState.isReplaying ||
        conversations.detachedFlags.get(conversationId));

    function getRecipientState(recipientId: string): RecipientState {
      if (coversSequence(delivered[recipientId], sequence)) {
        return coversSequence(read[recipientId], sequence)
          ? 'read'
          : 'delivered';
      }
      return isLostInRestore ||
        sequence <= (delivered[recipientId]?.sequence ?? 0)
        ? 'not_delivered'
        : 'sent';
    }

    return conversations
      .listMemberIdsAt(conversationId, position)
      .filter(memberId => memberId !== userId)
      .map(memberId => ({
        userId: memberId,
        state: getRecipientState(memberId),
      }));
  }

  /** True for the user's own message once it is in the log. */
  const hasReceipts = ({ senderId, position, content }: MessageEntry) =>
    senderId === userId && position !== null && content.kind !== 'deleted';

  /** Null for a message that has no delivery mark: another sender's, a note or a deleted one. */
  function getDeliveryStatus(message: MessageEntry): DeliveryStatus | null {
    const pendingItems = outbox
      .listItemsOfMessage(message)
      .filter(isShownOnBubble);
    if (pendingItems.length > 0) {
      const failure = outbox.findDisplayedFailure(pendingItems);
      return {
        state: failure ? 'failed' : 'queued',
        failure,
        ...NO_RECIPIENTS,
      };
    }
    const stored =
      message.senderId === userId
        ? timelines.findMessage(message.conversationId, message.messageId)
        : undefined;
    return stored ? getLoggedStatus(stored) : null;
  }

  /** `stored` must be current, and have no outbox item. Reads no history. */
  function getLoggedStatus(stored: MessageEntry): DeliveryStatus | null {
    if (!hasReceipts(stored)) {
      return null;
    }
    const recipients = listRecipients(stored);
    const counts = { sent: 0, delivered: 0, read: 0, not_delivered: 0 };
    recipients.forEach(recipient => counts[recipient.state]++);
    return {
      state:
        (['sent', 'delivered', 'read', 'not_delivered'] as const).find(
          state => counts[state] > 0,
        ) ?? 'sent',
      failure: null,
      recipientCount: recipients.length,
      deliveredCount: counts.delivered + counts.read,
      readCount: counts.read,
      notDeliveredCount: counts.not_delivered,
    };
  }

  function isAwaitingReceipts(conversationId: string): boolean {
    const revision = lastSentRevisions.get(conversationId);
    if (!revision) {
      return false;
    }
    const isAwaiting =
      serverClock.getEstimateMs() - revision.sentAt <
        RECEIPT_POLLING_DURATION_MS &&
      listRecipients({ conversationId, ...revision }).some(
        ({ state }) => state === 'sent' || state === 'delivered',
      );
    if (!isAwaiting) {
      lastSentRevisions.remove(conversationId);
    }
    return isAwaiting;
  }

  const projection: Projection = {
    rebuiltTables: [deliveryTables.lastSentRevision],
    applyMessageChange({ previous, message }) {
      const { conversationId, position } = message;
      if (hasReceipts(message) && position !== previous?.position) {
        lastSentRevisions.set(conversationId, {
          position,
          sentAt: getLatestRevisionTime(message),
        });
      }
    },
  };

  logSync.onLastPage(({ conversationId, page }) => {
    saveWatermarks(conversationId, 'delivered', page.delivered);
    saveWatermarks(conversationId, 'read', page.read);
  });
  // Waiting for the sync keeps the watermarks of a restored log out of the previous generation.
  socket.onFrame(
    ['delivered', 'read'],
    async ({ type, conversationId, watermarks }) => {
      await logSync.waitUntilSynced(conversationId);
      if (!conversations.getConversation(conversationId).fault) {
        saveWatermarks(conversationId, type, watermarks);
      }
    },
  );
  socket.onFrame(['ready'], frame =>
    scheduler.forEachInTimeSlices(frame.conversations, ({ conversationId }) =>
      scheduler.runInBackground(
        () =>
          isAwaitingReceipts(conversationId) &&
          logSync.syncConversation(conversationId),
      ),
    ),
  );

  return {
    listRecipients,
    getDeliveryStatus,
    getLoggedStatus,
    hasReceipts,
    projection,
    /** Fires with the `conversationId`, inside the transaction, when a member reports events that it never received. */
    onDeliveryFailure: failedDeliveries.addListener,

    /** Call when a conversation is opened. Fetches the receipts that arrived while this device was offline. */
    async refreshReceipts(conversationId: string): Promise<void> {
      if (
        socket.isConnected() &&
        outbox.hasEverSent(conversationId) &&
        conversations.isMember(conversationId)
      ) {
        await logSync.syncConversation(conversationId);
      }
    },
  };
}

export type Delivery = ReturnType<typeof createDelivery>;
