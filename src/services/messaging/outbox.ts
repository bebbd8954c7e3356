import {
  isContentPayload,
  isMessageAction,
  MINUTE_MS,
  type Payload,
  type PhotoAttachment,
} from '@wardline/protocol';
import { createEventChannel } from '../runtime/eventChannel';
import { setListMembership } from '../runtime/lists';
import type { SessionContext } from '../sessionContext';
import { type ClockReading, createStopwatch } from '../socket/stopwatch';
import { getMessageKey } from '../timeline/timelineStore';
import type { MessageRef, PayloadOrigin } from '../timeline/types';

export type SendFailure =
  | 'no_response'
  | 'not_member'
  | 'session_replaced'
  | 'conversation_closed'
  | 'payload_too_large'
  | 'quota_exceeded'
  | 'photo_missing';

export interface OutboxItem extends MessageRef {
  /** Holds no text copied from other messages. That is added at send time, so a deletion leaves none here. */
  readonly payload: Payload;
  readonly counter: number;
  /** An estimate that depends on the wall clock. */
  readonly createdAt: number;
  /** Missing in items of release 1.0.0. */
  readonly creationClocks?: ClockReading;
  /** A message or correction that the user wrote later was sent first. */
  readonly isOvertaken?: boolean;
  readonly attemptCount: number;
  /** Null while the item is queued. */
  readonly failure: SendFailure | null;
  /** An item whose photos have no `objectKey` holds up later items until this is set. */
  readonly hasUploadFailed: boolean;
  /** The server time and log generation of the oldest upload that the payload refers to. */
  readonly firstUpload?: {
    readonly startedAt: number;
    readonly generation: number;
  };
}

const isRevisionPayload = (payload: Payload) =>
  isContentPayload(payload) || payload.kind === 'edit';

/** Whether a bubble shows this item's queued or failed state. */
export function isShownOnBubble({ payload }: OutboxItem): boolean {
  return isRevisionPayload(payload) || payload.kind === 'delete';
}

export function hasFailedPermanently({ failure }: OutboxItem): boolean {
  return failure !== null && failure !== 'no_response';
}

export function getItemPhotos(
  item: OutboxItem | undefined,
): readonly PhotoAttachment[] {
  return item && 'photos' in item.payload ? item.payload.photos : [];
}

export function isAwaitingUpload(item: OutboxItem): boolean {
  return getItemPhotos(item).some(photo => photo.objectKey === null);
}

/** Names the setting that `payload` overwrites. Receivers apply settings in log order, not by the sender's counter. */
function getSettingKey(payload: Payload): string | null {
  if (payload.kind === 'pin') {
    return `pin/${payload.messageId}`;
  }
  return payload.kind === 'set_expiry' || payload.kind === 'restrict_urgency'
    ? payload.kind
    : null;
}

/** Above the order of any applied payload, so that a queued action overrides them on screen. */
const PENDING_ORDER_OFFSET = 2 ** 52;
const MIN_REPORTED_DELAY_MS = MINUTE_MS;

/** Payloads that are not in the log yet. An item is removed in the transaction that applies its event. */
export function createOutbox(context: SessionContext) {
  const { store, userId, serverClock, getSessionPhase } = context;
  const stopwatch = createStopwatch(context);
  const items = store.openTable<OutboxItem>('outboxItem');
  const messageIds = store.openTable<readonly string[]>('outboxMessageIds', []);
  const conversationIds = store.openRecord<readonly string[]>(
    'outboxConversationIds',
    [],
  );
  const counters = store.openTable('senderCounter', 0);
  const changes = createEventChannel<{
    readonly item: OutboxItem;
    readonly change: 'added' | 'updated' | 'removed';
  }>();

  const getItem = (ref: MessageRef) => items.get(getMessageKey(ref));

  /** Oldest first. */
  function listItems(conversationId: string): OutboxItem[] {
    return messageIds
      .get(conversationId)
      .flatMap(messageId => getItem({ conversationId, messageId }) ?? []);
  }

  function saveItem(
    item: OutboxItem,
    change: 'added' | 'updated' | 'removed',
  ): void {
    const { conversationId, messageId } = item;
    store.runTransaction(() => {
      if (change === 'removed') {
        items.remove(getMessageKey(item));
      } else {
        items.set(getMessageKey(item), item);
      }
      messageIds.setIfChanged(
        conversationId,
        setListMembership(
          messageIds.get(conversationId),
          messageId,
          change !== 'removed',
        ),
      );
      conversationIds.set(
        setListMembership(
          conversationIds.get(),
          conversationId,
          messageIds.get(conversationId).length > 0,
        ),
      );
      changes.emitEvent({ item, change });
    });
  }

  return {
    getItem,
    listConversationIds: conversationIds.get,
    listItems,
    /** The message itself while it is unsent, and the unsent actions on it. */
    listItemsOfMessage: ({ conversationId, messageId }: MessageRef) =>
      listItems(conversationId).filter(
        item =>
          (isMessageAction(item.payload)
            ? item.payload.targetMessageId
            : item.messageId) === messageId,
      ),
    hasEverSent: (conversationId: string) => counters.get(conversationId) > 0,
    /** Listeners run inside the transaction. */
    onItemChange: changes.addListener,

    /** The failure that the user sees for `unsentItems`. A replaced device can never send a queued one. */
    findDisplayedFailure(
      unsentItems: readonly OutboxItem[],
    ): SendFailure | null {
      const shownItems = unsentItems.filter(isShownOnBubble);
      const isUnsendable =
        shownItems.length > 0 && getSessionPhase() === 'replaced';
      return (
        shownItems.find(item => item.failure)?.failure ??
        (isUnsendable ? 'session_replaced' : null)
      );
    },

    /** Takes the conversation's next sender counter. */
    createItem(ref: MessageRef, payload: Payload): OutboxItem {
      const counter = counters.get(ref.conversationId) + 1;
      counters.set(ref.conversationId, counter);
      return {
        ...ref,
        payload,
        counter,
        createdAt: serverClock.getEstimateMs(),
        creationClocks: stopwatch.readClocks(),
        attemptCount: 0,
        failure: null,
        hasUploadFailed: false,
      };
    },

    addItem: (item: OutboxItem) => saveItem(item, 'added'),

    /** Does nothing when the item has been removed. */
    updateItem(ref: MessageRef, itemChanges: Partial<OutboxItem>): void {
      const item = getItem(ref);
      if (item) {
        saveItem({ ...item, ...itemChanges }, 'updated');
      }
    },

    /** Also removes earlier values of the same setting that the item has overtaken, because their retry would undo it. */
    removeItem(ref: MessageRef): void {
      const item = getItem(ref);
      if (!item) {
        return;
      }
      const settingKey = getSettingKey(item.payload);
      const removedItems = settingKey
        ? listItems(item.conversationId).filter(
            ({ payload, counter }) =>
              counter <= item.counter && getSettingKey(payload) === settingKey,
          )
        : [item];
      store.runTransaction(() =>
        removedItems.forEach(removed => saveItem(removed, 'removed')),
      );
    },

    /** Call before `item` is sent. */
    markEarlierItemsOvertaken(item: OutboxItem): void {
      if (isRevisionPayload(item.payload)) {
        listItems(item.conversationId)
          .filter(other => other.counter < item.counter && !other.isOvertaken)
          .forEach(other =>
            saveItem({ ...other, isOvertaken: true }, 'updated'),
          );
      }
    },

    /** The item's payload, with `writtenAt` if it is late or overtaken. Call while connected. */
    getTimedPayload(item: OutboxItem): Payload {
      const { payload, creationClocks, createdAt, isOvertaken } = item;
      const { serverTimeMs } = stopwatch.readClocks();
      const delayMs = creationClocks
        ? stopwatch.getElapsedMs(creationClocks)
        : serverTimeMs - createdAt;
      return isRevisionPayload(payload) &&
        (isOvertaken || delayMs >= MIN_REPORTED_DELAY_MS)
        ? {
            ...payload,
            writtenAt: payload.writtenAt ?? Math.round(serverTimeMs - delayMs),
          }
        : payload;
    },

    getPendingOrigin({
      conversationId,
      messageId,
      createdAt,
      counter,
    }: OutboxItem): PayloadOrigin {
      return {
        conversationId,
        messageId,
        senderId: userId,
        sentAt: createdAt,
        position: null,
        order: PENDING_ORDER_OFFSET + counter,
      };
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
