import {
  type DraftOf,
  isContentPayload,
  isMessageAction,
  MINUTE_MS,
  type PayloadDraft,
} from '@wardline/protocol';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { setListMembership } from '../../infrastructure/runtime/lists';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { createStopwatch } from '../../infrastructure/time/stopwatch';
import { countParts, hasSeveralParts } from '../model/attachmentParts';
import { getMessageKey } from '../model/refs';
import { getInitialCounter } from '../model/senderOrder';
import type { MessageRef, PayloadOrigin } from '../model/types';
import type { PayloadRegistry } from '../payloads/payloadRegistry';
import {
  isRevisionPayload,
  isShownOnBubble,
  migrateOutboxItem,
  type OutboxItem,
  type SendFailure,
} from './outboxItem';

/** Above the order of any applied payload, so that a queued action overrides them on screen. */
const PENDING_ORDER_OFFSET = 2 ** 52;
const MIN_REPORTED_DELAY_MS = MINUTE_MS;

export const outboxTables = {
  outboxItem: defineTable<OutboxItem>({
    name: 'outboxItem',
    version: 2,
    scope: 'device',
    migrateValue: migrateOutboxItem,
  }),
  outboxMessageIds: defineTable<readonly string[]>({
    name: 'outboxMessageIds',
    version: 1,
    scope: 'device',
    isIncremental: true,
    defaultValue: [],
  }),
  outboxConversationIds: defineTable<readonly string[]>({
    name: 'outboxConversationIds',
    version: 1,
    scope: 'device',
    defaultValue: [],
  }),
  senderCounter: defineTable<number>({
    name: 'senderCounter',
    version: 1,
    scope: 'device',
    defaultValue: 0,
  }),
};

type OutboxDependencies = Pick<
  SessionContext,
  | 'crypto'
  | 'getSessionPhase'
  | 'platform'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'userId'
>;

/** Payloads that are not in the log yet. An item is removed in the transaction that applies its event. */
export function createOutbox(
  context: OutboxDependencies,
  payloads: PayloadRegistry,
) {
  const { store, userId, serverClock, getSessionPhase } = context;
  const stopwatch = createStopwatch(context);
  const items = store.openTable(outboxTables.outboxItem);
  const messageIds = store.openTable(outboxTables.outboxMessageIds);
  const conversationIds = store.openRecord(outboxTables.outboxConversationIds);
  const counters = store.openTable(outboxTables.senderCounter);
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

  /** The message that `item` acts on, or its own id. */
  const getSubjectMessageId = ({ payload, messageId }: OutboxItem) =>
    payloads.getSubjectMessageId(payload) ?? messageId;

  /** `item` and the others that overwrite the same value. */
  function listItemsOfValue(item: OutboxItem): OutboxItem[] {
    const valueKey = payloads.getValueKey(item.payload);
    return valueKey
      ? listItems(item.conversationId).filter(
          other => payloads.getValueKey(other.payload) === valueKey,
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
    listAllItems: () => conversationIds.get().flatMap(listItems),
    listItemsOfMessage,
    getSubjectMessageId,
    isAwaitingUpload: (item: OutboxItem) =>
      payloads
        .listAttachments(item.payload)
        .reduce(
          (sum, attachment) => sum + (attachment ? countParts(attachment) : 0),
          0,
        ) > (item.uploads?.objectKeys.length ?? 0),
    /** Such an upload can take minutes, so it never blocks later items. */
    isMultipartUpload: ({ payload }: OutboxItem) =>
      payloads.listAttachments(payload).some(hasSeveralParts),
    /** The queued and failed actions of `kind`, oldest first. */
    listPayloads: <Kind extends PayloadDraft['kind']>(
      conversationId: string,
      kind: Kind,
    ) =>
      listItems(conversationId)
        .map(item => item.payload)
        .filter((payload): payload is DraftOf<Kind> => payload.kind === kind),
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

    /** The unsent message without which receivers would ignore or misread `item`: its target, its thread's root or its quote. */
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

    /**
     * Takes the conversation's next sender counter. It starts at the time in seconds, because after a fork a user's new
     * device can be admitted at the same epoch as its predecessor.
     */
    createItem(ref: MessageRef, payload: PayloadDraft): OutboxItem {
      const counter =
        (counters.get(ref.conversationId) ||
          getInitialCounter(serverClock.getLowerBoundMs())) + 1;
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

    /** Call inside a transaction. */
    prependItem(item: OutboxItem): void {
      const { conversationId, messageId } = item;
      messageIds.set(conversationId, [
        ...new Set([messageId, ...messageIds.get(conversationId)]),
      ]);
      saveItem(item, 'added');
    },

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
    getTimedPayload(item: OutboxItem): PayloadDraft {
      const { payload, creationClocks, createdAt, isOvertaken } = item;
      const { serverTimeMs } = stopwatch.readClocks();
      const delayMs = creationClocks
        ? stopwatch.getElapsedMs(creationClocks)
        : serverTimeMs - createdAt;
      const writeTime = { writtenAt: Math.round(serverTimeMs - delayMs) };
      return payloads.hasWriteTime(payload) &&
        (isOvertaken || delayMs >= MIN_REPORTED_DELAY_MS)
        ? { ...writeTime, ...payload }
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
