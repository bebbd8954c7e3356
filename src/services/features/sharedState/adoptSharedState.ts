import type { PayloadOf } from '@wardline/protocol';
import { sharedSettingsSchema } from '@wardline/protocol/payloads/sharedState';
import { limitExpiryDays } from '../../account/policy/limitExpiryDays';
import { storeCorrection } from '../../messaging/inbox/storeCorrection';
import { createMessageEntry } from '../../messaging/model/messageContent';
import { getMainTimeline } from '../../messaging/model/refs';
import type { PayloadOrigin } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';

type SharedState = PayloadOf<'shared_state'>;
type SharedPinnedMessage = SharedState['pinnedMessages'][number];

export type SharedStateServices = Pick<
  MessagingServices,
  | 'userId'
  | 'payloads'
  | 'contacts'
  | 'conversationSettings'
  | 'getPolicy'
  | 'timelines'
  | 'unread'
  | 'composer'
>;

/** Applies the settings and pinned messages that an admin shares with this device. */
export function adoptSharedState(
  services: SharedStateServices,
  origin: PayloadOrigin,
  state: SharedState,
): void {
  const { expiryDays, pinnedMessages } = state;
  const { payloads, timelines, conversationSettings } = services;
  const { conversationId, senderId, sentAt } = origin;
  timelines.appendNotice(getMainTimeline(conversationId), sentAt, {
    kind: 'state_shared',
    actorId: senderId,
    expiryDays: limitExpiryDays(services.getPolicy(), expiryDays),
  });
  deleteOmittedCopies(services, origin, pinnedMessages);
  pinnedMessages.forEach(pinnedMessage =>
    storeCopy(services, origin, pinnedMessage),
  );
  // A returning member may hold a revision that was corrected in its absence. That text must not be pinned.
  const pinnedMessageIds = pinnedMessages.flatMap(({ messageId, text }) => {
    const stored = timelines.findMessage(conversationId, messageId);
    const storedText = stored && payloads.getPrimaryText(stored.content);
    // A 1.0.0 manager shares the text without its indentation.
    return [storedText, storedText?.trim()].includes(text) ? messageId : [];
  });
  conversationSettings.updateSettings(conversationId, {
    ...sharedSettingsSchema.parse(state),
    pinnedMessageIds: [...new Set(pinnedMessageIds)],
  });
}

/** An admin can add a copy or correct its own copy, and never changes a message that came from its author. */
function storeCopy(
  services: SharedStateServices,
  origin: PayloadOrigin,
  pinnedMessage: SharedPinnedMessage,
): void {
  const { userId, payloads, timelines } = services;
  const { conversationId, senderId: sharedBy, sentAt } = origin;
  const { messageId, senderId, text } = pinnedMessage;
  const expiryDays = limitExpiryDays(
    services.getPolicy(),
    pinnedMessage.expiryDays,
  );
  const stored = timelines.findMessage(conversationId, messageId);
  if (!timelines.getAppliedMessage({ conversationId, messageId })) {
    timelines.addMessage({
      ...createMessageEntry(
        { ...pinnedMessage, conversationId, position: null },
        { kind: 'text', text },
      ),
      sentAt: Math.min(pinnedMessage.sentAt, sentAt),
      isUnread: senderId !== userId,
      sharedBy,
      ...(expiryDays > 0 && { expiryDays }),
    });
  } else if (
    stored?.sharedBy === sharedBy &&
    payloads.getPrimaryText(stored.content) !== text
  ) {
    // Order 0 is superseded by any correction from the author.
    const corrected = payloads.applyMessageAction(
      stored,
      { kind: 'edit', targetMessageId: messageId, text },
      { senderId, sentAt, order: 0, isGroupAdmin: false },
    );
    if (corrected !== stored) {
      storeCorrection(services, corrected, sentAt);
    }
  }
}

function deleteOmittedCopies(
  { payloads, timelines, conversationSettings }: SharedStateServices,
  { conversationId, senderId }: PayloadOrigin,
  pinnedMessages: readonly SharedPinnedMessage[],
): void {
  for (const messageId of conversationSettings.getSettings(conversationId)
    .pinnedMessageIds) {
    const stored = timelines.findMessage(conversationId, messageId);
    if (
      stored?.sharedBy === senderId &&
      !pinnedMessages.some(
        pinnedMessage => pinnedMessage.messageId === messageId,
      )
    ) {
      timelines.replaceMessage(payloads.createTombstone(stored, 'local'));
    }
  }
}
