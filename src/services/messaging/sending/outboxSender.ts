import { isContentPayload } from '@wardline/protocol';
import { getRetryDelayMs } from '../../infrastructure/runtime/scheduler';
import { createKeyedRetryingTask } from '../../infrastructure/socket/retryingTask';
import { createUploadVerifier } from '../attachments/uploadVerifier';
import { getSendRestriction } from '../conversations/sendRestriction';
import { settleItem } from '../inbox/actionOutcome';
import { isPostingRestricted } from '../inbox/postingRestriction';
import type { LogServices } from '../log/logServices';
import type { LogPosition } from '../model/types';
import { getSenderOrder } from '../model/senderOrder';
import { completePayload } from '../outbox/completePayload';
import type { OutboxItem } from '../outbox/outboxItem';
import { createPayloadSender } from './payloadSender';
import { createSendFailures } from './sendFailures';

type OutboxSenderDependencies = Pick<
  LogServices,
  | 'api'
  | 'conversationSettings'
  | 'contacts'
  | 'conversations'
  | 'crypto'
  | 'gaps'
  | 'getPolicy'
  | 'getSessionPhase'
  | 'identity'
  | 'keyRotation'
  | 'logSync'
  | 'outbox'
  | 'payloadApplier'
  | 'payloads'
  | 'pinnedKeys'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'store'
  | 'threads'
  | 'timelines'
  | 'unread'
  | 'userId'
>;

/**
 * Sends each conversation's outbox in order, one item at a time. An item is prepared (the uploader stores its
 * attachments), completed from the conversation's state, encrypted under the current epoch key, and sent.
 */
export function startOutboxSender(services: OutboxSenderDependencies): void {
  const { userId, socket, scheduler, store, contacts } = services;
  const { outbox, conversations, timelines, threads } = services;
  const { logSync, keyRotation, payloadApplier } = services;
  const { isAwaitingUpload } = outbox;
  const uploadVerifier = createUploadVerifier(services);
  const sendPayload = createPayloadSender(services);
  const { handleRejection, rejectItem, requeueFailedActions } =
    createSendFailures(services);

  const completeItem = (item: OutboxItem) =>
    completePayload(services, {
      ...item,
      payload: outbox.getTimedPayload(item),
    });

  /** A later `shared_state` has the effect of such an action, and of the changes that applying it now would undo. */
  const isRestatedAction = (
    { conversationId, payload }: OutboxItem,
    position: LogPosition,
  ) =>
    !isContentPayload(payload) &&
    !services.payloads.isOrderIndependent(payload) &&
    !services.gaps.isAfterLastGap(conversationId, position) &&
    !services.gaps.areSettingsOutOfDate(conversationId);

  /** For a message that was stored but whose event retention deleted before this device could fetch it. */
  function applyFromOutbox(
    item: OutboxItem,
    sequence: number,
    epoch: number,
  ): void {
    const { conversationId, counter } = item;
    const position = {
      generation: conversations.getGeneration(conversationId),
      sequence,
      epoch,
    };
    const order = getSenderOrder(
      conversations.chains.get(conversationId),
      userId,
      counter,
    );
    store.runTransaction(() => {
      const origin = { ...outbox.getPendingOrigin(item), position, order };
      if (isRestatedAction(item, position)) {
        timelines.markApplied(origin, null);
        outbox.removeItem(item);
      } else {
        payloadApplier.applyPayload(origin, completeItem(item));
        settleItem(services, item);
      }
    });
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const { conversationId } = item;
    if (uploadVerifier.needsVerification(item)) {
      return uploadVerifier.verifyUploads(item);
    }
    if (keyRotation.hasInheritedKey(conversationId)) {
      return keyRotation.replaceInheritedKey(conversationId);
    }
    const headHash = conversations.chains.get(conversationId)?.headHash;
    const epochKey = keyRotation.getSendingKey(conversationId);
    if (!epochKey) {
      await keyRotation.supplyEpochKey(conversationId);
      if (!keyRotation.getSendingKey(conversationId)) {
        await scheduler.waitForDelay(getRetryDelayMs(2));
      }
      return;
    }
    outbox.markEarlierItemsOvertaken(item);
    let sequence: number;
    try {
      sequence = await sendPayload(item, completeItem(item), epochKey);
    } catch (error) {
      return handleRejection(item, error, headHash);
    }
    const generation = conversations.getGeneration(conversationId);
    await logSync.waitForSequence(conversationId, sequence);
    const logState = conversations.logStates.get(conversationId);
    if (
      outbox.getItem(item) &&
      logState.generation === generation &&
      sequence <= (logState.cursor?.sequence ?? 0)
    ) {
      applyFromOutbox(item, sequence, epochKey.epoch);
    }
    scheduler.runInBackground(() =>
      keyRotation.rotateExpiredKey(conversationId),
    );
  }

  function isDeferred(item: OutboxItem): boolean {
    return (
      !!outbox.findPrerequisite(item) ||
      (isAwaitingUpload(item) &&
        (item.hasUploadFailed || outbox.isMultipartUpload(item)))
    );
  }

  /** The user deleted the thread's root before it was sent, so the reply would have no context. */
  function isOrphanedReply({ conversationId, payload }: OutboxItem): boolean {
    const caseId = isContentPayload(payload) && payload.thread?.caseId;
    return (
      !!caseId &&
      !threads.hasThread({ conversationId, caseId }) &&
      !outbox.getItem({ conversationId, messageId: caseId })
    );
  }

  /** Fails the items that can never be sent, and returns the next one that can be sent now. */
  function takeNextItem(conversationId: string): OutboxItem | undefined {
    const queuedItems = outbox
      .listItems(conversationId)
      .filter(item => !item.failure);
    const restriction =
      queuedItems.length > 0
        ? getSendRestriction(services, conversationId)
        : null;
    if (restriction === 'not_member' || restriction === 'conversation_closed') {
      queuedItems.forEach(item => rejectItem(item, restriction));
    }
    if (restriction) {
      return undefined;
    }
    const item = queuedItems.find(queued => !isDeferred(queued));
    if (
      item &&
      isContentPayload(item.payload) &&
      !services.payloads.isUnrestricted(item.payload) &&
      isPostingRestricted(services, conversationId, userId)
    ) {
      outbox.updateItem(item, { failure: 'announcements_only' });
      return takeNextItem(conversationId);
    }
    if (item && isOrphanedReply(item)) {
      outbox.updateItem(item, { failure: 'case_not_sent' });
      return takeNextItem(conversationId);
    }
    return item && !isAwaitingUpload(item) ? item : undefined;
  }

  const drainOutbox = createKeyedRetryingTask(
    services,
    async conversationId => {
      for (let failureCount = 0; logSync.isSynced(conversationId);) {
        const item = takeNextItem(conversationId);
        if (!item) {
          return;
        }
        try {
          await sendItem(item);
          failureCount = 0;
        } catch (error) {
          // Waiting here, rather than rejecting, keeps the syncs that a failed rotation causes from restarting it at once.
          scheduler.reportUnexpectedError(error);
          await scheduler.waitForDelay(
            socket.isConnected() ? getRetryDelayMs(++failureCount, error) : 0,
          );
        }
      }
    },
  );

  function startDraining(conversationId: string): void {
    if (outbox.listConversationIds().includes(conversationId)) {
      scheduler.runInBackground(() => drainOutbox(conversationId));
    }
  }

  outbox.onItemChange(({ item }) =>
    store.runAfterCommit(() => startDraining(item.conversationId)),
  );
  contacts.onContactsChange(() =>
    outbox.listConversationIds().forEach(startDraining),
  );
  logSync.onConversationSynced(startDraining);
  socket.onFrame(['ready'], () =>
    outbox.listConversationIds().forEach(requeueFailedActions),
  );
}
