import {
  isContentPayload,
  isMessageAction,
  MINUTE_MS,
  type Payload,
  type PhotoAttachment,
  SECOND_MS,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import {
  type ClockReading,
  createStopwatch,
} from '../../infrastructure/time/stopwatch';
import type { MessageRef, PayloadOrigin } from '../model/types';
import { getMessageKey } from '../timeline/timelineStore';

export type SendFailure =
  | 'no_response'
  | 'not_member'
  | 'session_replaced'
  | 'conversation_closed'
  | 'payload_too_large'
  | 'quota_exceeded'
  | 'photo_missing'
  | 'case_not_sent';

/** An item that keeps failing blocks later ones for this long, so that a short outage does not change their order. */
export const MIN_RETRY_DURATION_MS = 30 * SECOND_MS;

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
  /** The timeouts and delays of those attempts. Ignored while `attemptCount` is 0. */
  readonly retryDurationMs?: number;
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

/** The message that `item` acts on, or its own id. */
export function getSubjectMessageId({
  payload,
  messageId,
}: OutboxItem): string {
  if (isMessageAction(payload)) {
    return payload.targetMessageId;
  }
  if (payload.kind === 'pin') {
    return payload.messageId;
  }
  return payload.kind === 'reopen_case' ? payload.caseId : messageId;
}

const OVERWRITING_KINDS: readonly Payload['kind'][] = [
  'edit',
  'reaction',
  'vote',
  'acknowledge',
  'pin',
  'set_expiry',
  'restrict_urgency',
];

/** Names the value that `item` overwrites. */
function getValueKey(item: OutboxItem): string | null {
  const { kind } = item.payload;
  const subjectId = getSubjectMessageId(item);
  return OVERWRITING_KINDS.includes(kind)
    ? `${kind}/${subjectId === item.messageId ? '' : subjectId}`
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

  /** The message itself while it is unsent, and the unsent actions on it. */
  function listItemsOfMessage({
    conversationId,
    messageId,
  }: MessageRef): OutboxItem[] {
    return listItems(conversationId).filter(
      item =>
        (isMessageAction(item.payload)
          ? item.payload.targetMessageId
          : item.messageId) === messageId,
    );
  }

  /** `item` and the others that overwrite the same value. */
  function listItemsOfValue(item: OutboxItem): OutboxItem[] {
    const valueKey = getValueKey(item);
    return valueKey
      ? listItems(item.conversationId).filter(
          other => getValueKey(other) === valueKey,
        )
      : [item];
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
    listItemsOfMessage,
    isSuperseded: (item: OutboxItem) =>
      listItemsOfValue(item).some(other => other.counter > item.counter),
    hasEverSent: (conversationId: string) => counters.get(conversationId) > 0,
    /** Listeners run inside the transaction. */
    onItemChange: changes.addListener,

    /** The change to a sent message that this device shows and others do not have. */
    findUnsentChange(ref: MessageRef): 'edit' | 'delete' | null {
      const kinds = getItem(ref)
        ? []
        : listItemsOfMessage(ref).map(({ payload }) => payload.kind);
      return (
        (['delete', 'edit'] as const).find(kind => kinds.includes(kind)) ?? null
      );
    },

    /** The unsent message without which receivers would ignore or misread `item`: its target, case card or quote. */
    findPrerequisite(item: OutboxItem): OutboxItem | undefined {
      const { conversationId, payload } = item;
      const requiredIds = isContentPayload(payload)
        ? [payload.thread?.caseId, payload.quote?.messageId]
        : [getSubjectMessageId(item)];
      return requiredIds
        .flatMap(
          messageId =>
            (messageId && getItem({ conversationId, messageId })) || [],
        )
        .find(other => other.messageId !== item.messageId);
    },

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

    /** Also removes earlier writes of the same value that the item has overtaken, because their retry would undo it. */
    removeItem(ref: MessageRef): void {
      const item = getItem(ref);
      if (!item) {
        return;
      }
      const removedItems = listItemsOfValue(item).filter(
        ({ counter }) => counter <= item.counter,
      );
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
