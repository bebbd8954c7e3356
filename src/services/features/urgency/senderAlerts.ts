import { isContentPayload, MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import { createDeadlineTracker } from '../../infrastructure/time/deadlineTracker';
import {
  getLatestRevision,
  getLatestRevisionTime,
  isUrgent,
} from '../../messaging/model/messageContent';
import { getMessageKey } from '../../messaging/model/refs';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import { isShownOnBubble } from '../../messaging/outbox/outboxItem';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { MessageChange } from '../../messaging/timeline/projections';
import { hasPageState, listAcknowledgements } from './acknowledgements';
import { removeMessagePages, startPageTracking } from './messagePages';
import { updateMissedUserIds } from './missedMembers';

export const DELIVERY_TIMEOUT_MS = 5 * SECOND_MS;
export const ACKNOWLEDGEMENT_TIMEOUT_MS = 5 * MINUTE_MS;

/** `downgraded`: an admin limited urgent messages before this one reached the log, so it arrived as a normal one. */
export type SenderAlertKind =
  | 'not_sent'
  | 'downgraded'
  | 'not_delivered'
  | 'page_failed'
  | 'unacknowledged'
  | 'paged';

export interface SenderAlert {
  readonly kind: SenderAlertKind;
  readonly message: MessageEntry;
  /** The recipients that the alert is about. Empty for `downgraded`, which has no acknowledgements. */
  readonly userIds: readonly string[];
}

interface TrackedMessage extends MessageRef {
  readonly dismissedKinds: readonly SenderAlertKind[];
}

export const senderAlertsTables = {
  sentUrgentMessages: defineTable<readonly TrackedMessage[]>({
    name: 'sentUrgentMessages',
    version: 1,
    scope: 'history',
    isIncremental: true,
    defaultValue: [],
  }),
};

type SenderAlertsDependencies = Pick<
  MessagingServices,
  | 'api'
  | 'changeTracker'
  | 'conversations'
  | 'delivery'
  | 'logSync'
  | 'outbox'
  | 'platform'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'timelineReader'
  | 'timelines'
  | 'userId'
>;

/** Stores only which urgent messages are unsettled. Alerts are derived from their state, so they survive a restart. */
export function createSenderAlerts(services: SenderAlertsDependencies) {
  const { store, socket, outbox, timelines, timelineReader, userId } = services;
  const deadlines = createDeadlineTracker(services);
  const trackedMessages = store.openRecord(
    senderAlertsTables.sentUrgentMessages,
  );

  const findTracked = (ref: MessageRef) =>
    trackedMessages
      .get()
      .find(tracked => getMessageKey(tracked) === getMessageKey(ref));

  function stopTracking(ref: MessageRef): void {
    const tracked = findTracked(ref);
    trackedMessages.set(
      trackedMessages.get().filter(other => other !== tracked),
    );
  }

  function startTracking(
    { conversationId, messageId }: MessageRef,
    dismissedKinds: readonly SenderAlertKind[] = [],
  ): void {
    stopTracking({ conversationId, messageId });
    trackedMessages.set([
      { conversationId, messageId, dismissedKinds },
      ...trackedMessages.get(),
    ]);
  }

  const listPendingRecipients = (message: MessageEntry) =>
    listAcknowledgements(services, message).filter(
      ({ state }) => state !== 'acknowledged',
    );

  const isCancelled = ({ content, urgency }: MessageEntry) =>
    content.kind === 'deleted' || !!urgency?.isWithdrawn;

  /** Every alert that applies to `message`, the most informative first. */
  function listCandidates(message: MessageEntry): SenderAlert[] {
    const pending = listPendingRecipients(message);
    const unsentItem = outbox.listItemsOfMessage(message).find(isShownOnBubble);
    if (unsentItem) {
      const isStalled =
        unsentItem.failure ||
        !socket.isConnected() ||
        deadlines.hasPassed(unsentItem.createdAt + DELIVERY_TIMEOUT_MS);
      return isStalled
        ? [
            {
              kind: 'not_sent',
              message,
              userIds: pending.map(recipient => recipient.userId),
            },
          ]
        : [];
    }
    if (!message.urgency) {
      return [{ kind: 'downgraded', message, userIds: [] }];
    }
    const sentAt = getLatestRevisionTime(message);
    const notAlerted = pending.filter(({ state }) => state === 'not_alerted');
    const conditions = [
      {
        kind: 'not_delivered',
        recipients: notAlerted,
        timeoutMs: DELIVERY_TIMEOUT_MS,
      },
      {
        kind: 'page_failed',
        recipients: pending.filter(
          ({ isRead, page }) =>
            !isRead && hasPageState(page, 'retrying', 'failed'),
        ),
        timeoutMs: 0,
      },
      {
        kind: 'unacknowledged',
        recipients: pending,
        timeoutMs: ACKNOWLEDGEMENT_TIMEOUT_MS,
      },
      {
        kind: 'paged',
        recipients: pending.filter(({ state }) => state === 'paged'),
        timeoutMs: DELIVERY_TIMEOUT_MS,
      },
    ] as const;
    return conditions
      .filter(
        ({ recipients, timeoutMs }) =>
          recipients.length > 0 && deadlines.hasPassed(sentAt + timeoutMs),
      )
      .map(({ kind, recipients }) => ({
        kind,
        message,
        userIds: recipients.map(recipient => recipient.userId),
      }))
      .sort((left, right) => right.userIds.length - left.userIds.length);
  }

  startPageTracking(services, () => trackedMessages.get());
  outbox.onItemChange(({ item, change }) => {
    const { conversationId, messageId, payload } = item;
    if (isContentPayload(payload) && payload.isUrgent) {
      if (change === 'added') {
        startTracking(item);
      } else if (change === 'removed') {
        // A sent item is removed in the transaction that stores its message. A discarded one has no message.
        store.runAfterCommit(
          () =>
            timelines.findMessage(conversationId, messageId) ??
            stopTracking(item),
        );
      }
    } else if (payload.kind === 'edit' && change === 'added') {
      const target = timelines.findMessage(
        conversationId,
        payload.targetMessageId,
      );
      if (target?.senderId === userId && isUrgent(target)) {
        startTracking(target);
      }
    }
  });

  function applyMessageChange({ previous, message }: MessageChange): void {
    if (message.senderId !== userId) {
      return;
    }
    updateMissedUserIds(services, previous, message);
    if (!previous) {
      return;
    }
    if (previous.urgency && !message.urgency) {
      removeMessagePages(services, message);
    }
    if (
      isUrgent(message) &&
      getLatestRevision(previous) !== getLatestRevision(message)
    ) {
      startTracking(message);
    } else if (
      findTracked(message) &&
      (isCancelled(message) ||
        (listPendingRecipients(message).length === 0 &&
          outbox.listItemsOfMessage(message).length === 0))
    ) {
      stopTracking(message);
    }
  }

  return {
    applyMessageChange,

    /** At most one alert for each message, newest first. */
    listSenderAlerts: (): SenderAlert[] =>
      trackedMessages.get().flatMap(tracked => {
        const message = timelineReader.getMessage(tracked);
        const candidates =
          message && !isCancelled(message) ? listCandidates(message) : [];
        return (
          candidates.find(
            ({ kind }) => !tracked.dismissedKinds.includes(kind),
          ) ?? []
        );
      }),

    /** Alerts of a later stage are still raised for the message. */
    dismissSenderAlert({ kind, message }: SenderAlert): void {
      const tracked = findTracked(message);
      store.runTransaction(() =>
        tracked && kind !== 'downgraded' && kind !== 'unacknowledged'
          ? startTracking(message, [...tracked.dismissedKinds, kind])
          : stopTracking(message),
      );
    },
  };
}
