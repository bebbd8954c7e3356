import type { ChatAction } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import type { SessionContext } from '../../infrastructure/context/sessionContext';
import { createId } from '../../infrastructure/runtime/createId';
import { storeCorrection } from '../../messaging/inbox/storeCorrection';
import {
  createMessageEntry,
  getPrimaryText,
} from '../../messaging/model/messageContent';
import type { PayloadOrigin } from '../../messaging/model/types';
import { completePayload } from '../../messaging/outbox/completePayload';
import {
  applyMessageAction,
  createTombstone,
} from '../../messaging/payloads/coreDefinitions';
import type { LocalStores } from '../../messaging/stores/messageStores';
import { getMainTimeline } from '../../messaging/timeline/timelineStore';

type SharedState = Extract<ChatAction, { kind: 'shared_state' }>;
type SharedPin = SharedState['pinnedMessages'][number];

/** Returns the function that applies the settings and pins that an admin passes on to new members. */
export function createSharedStateApplier(
  context: SessionContext,
  stores: LocalStores,
) {
  const { userId, crypto } = context;
  const { timelines, chatSettings, outbox } = stores;

  /** An admin can add a copy or correct its own copy, and never changes a message that came from its author. */
  function storeCopy(origin: PayloadOrigin, pin: SharedPin): void {
    const { conversationId, senderId: sharedBy, sentAt } = origin;
    const { messageId, senderId, text, expiryDays } = pin;
    const stored = timelines.findMessage(conversationId, messageId);
    if (!timelines.getAppliedMessage({ conversationId, messageId })) {
      timelines.appendMessage({
        ...createMessageEntry(
          { ...pin, conversationId, position: null },
          { kind: 'text', text },
        ),
        sentAt: Math.min(pin.sentAt, sentAt),
        isUnread: senderId !== userId,
        sharedBy,
        ...(expiryDays > 0 && { expiryDays }),
      });
    } else if (
      stored?.sharedBy === sharedBy &&
      getPrimaryText(stored.content) !== text
    ) {
      // Order 0 loses to any correction from the author.
      const corrected = applyMessageAction(
        stored,
        { kind: 'edit', targetMessageId: messageId, text },
        { senderId, sentAt, order: 0, isGroupAdmin: false },
      );
      if (corrected !== stored) {
        storeCorrection(context, stores, corrected, sentAt);
      }
    }
  }

  function deleteOmittedCopies(
    { conversationId, senderId }: PayloadOrigin,
    pins: readonly SharedPin[],
  ): void {
    for (const messageId of chatSettings.getSettings(conversationId)
      .pinnedMessageIds) {
      const stored = timelines.findMessage(conversationId, messageId);
      if (
        stored?.sharedBy === senderId &&
        !pins.some(pin => pin.messageId === messageId)
      ) {
        timelines.replaceMessage(createTombstone(stored, 'local'));
      }
    }
  }

  function adoptState(
    origin: PayloadOrigin,
    { expiryDays, isUrgencyRestricted, pinnedMessages }: SharedState,
  ): void {
    const { conversationId, senderId, sentAt } = origin;
    timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
      kind: 'state_shared',
      actorId: senderId,
      expiryDays,
    });
    deleteOmittedCopies(origin, pinnedMessages);
    pinnedMessages.forEach(pin => storeCopy(origin, pin));
    // A returning member may hold a revision that was corrected in its absence. That text must not be pinned.
    const pinnedMessageIds = pinnedMessages.flatMap(({ messageId, text }) => {
      const stored = timelines.findMessage(conversationId, messageId);
      const storedText = stored && getPrimaryText(stored.content);
      // A 1.0.0 manager shares the text without its indentation.
      return [storedText, storedText?.trim()].includes(text) ? messageId : [];
    });
    chatSettings.updateSettings(conversationId, {
      expiryDays,
      isUrgencyRestricted,
      pinnedMessageIds: [...new Set(pinnedMessageIds)],
    });
  }

  /** A correction, deletion or setting can enter the log between the encryption of `state` and its commit. */
  function resendIfStale(conversationId: string, state: SharedState): void {
    if (!isEqual(state, completePayload(stores, conversationId, state))) {
      outbox.addItem(
        outbox.createItem(
          { conversationId, messageId: createId(crypto) },
          { ...state, pinnedMessages: [] },
        ),
      );
    }
  }

  return (origin: PayloadOrigin, state: SharedState): void => {
    if (origin.senderId === userId) {
      resendIfStale(origin.conversationId, state);
    } else if (state.recipientIds.includes(userId)) {
      adoptState(origin, state);
    }
  };
}
