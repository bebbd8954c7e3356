import type { MessagingServices } from '../../../bootstrap/createSession';
import { canWriteInChat } from '../../messaging/conversations/sendRestriction';
import { getLatestRevision } from '../../messaging/model/messageContent';
import type { MessageEntry, MessageRef } from '../../messaging/model/types';
import { getMessageKey } from '../../messaging/timeline/timelineStore';
import { createSenderAlerts } from './senderAlerts';

/** Indexes the urgent messages that this user has yet to acknowledge, and alerts the user about their own. */
export function createUrgency(services: MessagingServices) {
  const { store, timelines, timelineReader, composer, outbox, chatSettings } =
    services;
  const pendingRefs = store.openRecord<readonly MessageRef[]>(
    'unacknowledgedMessages',
    [],
  );

  const needsAcknowledgement = (message: MessageEntry) =>
    composer.canApplyAction(message, 'acknowledge');

  function setPending(
    { conversationId, messageId }: MessageRef,
    isPending: boolean,
  ): void {
    const ref = { conversationId, messageId };
    const otherRefs = pendingRefs
      .get()
      .filter(other => getMessageKey(other) !== getMessageKey(ref));
    pendingRefs.set(isPending ? [ref, ...otherRefs] : otherRefs);
  }

  timelines.onMessageChange(({ previous, message }) => {
    if (!message.urgency && !previous?.urgency) {
      return;
    }
    if (!needsAcknowledgement(message)) {
      setPending(message, false);
    } else if (
      !previous ||
      getLatestRevision(previous) !== getLatestRevision(message)
    ) {
      setPending(message, true);
    }
  });

  return {
    ...createSenderAlerts(services),

    /** Whether only admins may send urgent messages, with the user's queued change applied. */
    isRestricted: (conversationId: string): boolean =>
      outbox
        .listItems(conversationId)
        .reduce(
          (isRestricted, { payload }) =>
            payload.kind === 'restrict_urgency'
              ? payload.isUrgencyRestricted
              : isRestricted,
          chatSettings.getSettings(conversationId).isUrgencyRestricted,
        ),

    /** Newest first, without blocked senders' messages and those whose acknowledgement is queued. */
    listUnacknowledged: (): MessageEntry[] =>
      pendingRefs
        .get()
        .flatMap(ref => timelineReader.getMessage(ref) ?? [])
        .filter(needsAcknowledgement),

    /** Acknowledges the revision that `message` shows. In a read-only chat, only removes it from the index. */
    acknowledgeMessage(message: MessageEntry): void {
      if (canWriteInChat(services, message.conversationId)) {
        composer.sendAction(message.conversationId, {
          kind: 'acknowledge',
          targetMessageId: message.messageId,
          revision: getLatestRevision(message),
        });
      } else {
        setPending(message, false);
      }
    },
  };
}
