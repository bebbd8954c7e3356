import type { Checker, ViolationKind } from './checker';
import type { ComposedMessage } from './history';
import type { DeviceObservation, DisplayedMessage } from './observation';
import type { LoggedMessage } from './replayLog';

/** A replaced device cannot finish a download, but a photo that it has must match the sent one. */
function hasSamePhotos(
  { photos }: DisplayedMessage,
  composed: ComposedMessage,
  { isReplaced }: DeviceObservation,
): boolean {
  return (
    photos.length === composed.photos.length &&
    photos.every((photo, index) =>
      photo ? Buffer.compare(photo, composed.photos[index]!) === 0 : isReplaced,
    )
  );
}

/** A sender that has been replaced or has left gets no more receipts, so its mark stays at "sent". */
function isShownAsNotDelivered(
  checker: Checker,
  message: LoggedMessage,
  sender: DeviceObservation,
  recipientId: string,
): boolean {
  const displayed = checker.findDisplayed(sender, message.messageId);
  const state = displayed?.isUnsent
    ? 'sent'
    : displayed?.recipientStates[recipientId];
  const { memberKeys } = checker.conversations.get(message.conversationId)!;
  return (
    state === 'not_delivered' ||
    (state === 'sent' && !memberKeys.has(sender.identityPublicKey))
  );
}

/** Every member at a message's sequence shows what was composed. */
function checkDelivery(
  checker: Checker,
  message: LoggedMessage,
  composed: ComposedMessage,
): void {
  const { messageId, memberKeys, sequence } = message;
  const sender = checker.getSender(composed);
  const recipientStates = checker.findDisplayed(
    sender,
    messageId,
  )?.recipientStates;
  for (const device of checker.devices.filter(({ identityPublicKey }) =>
    memberKeys.has(identityPublicKey),
  )) {
    const displayed = checker.findDisplayed(device, messageId);
    const addViolation = (kind: ViolationKind, reason: string) =>
      checker.addViolation(
        kind,
        messageId,
        `${device.name} ${reason} at sequence=${sequence}`,
      );
    if (!displayed) {
      if (
        !device.isReplaced ||
        !isShownAsNotDelivered(checker, message, sender, device.userId)
      ) {
        addViolation(
          'lost',
          device.isReplaced
            ? 'was replaced, and the sender is not told that it lacks the message'
            : 'lacks the message',
        );
      }
    } else if (displayed.text === null) {
      addViolation('undecryptable', 'shows a placeholder');
    } else if (
      displayed.text !== composed.text ||
      displayed.senderId !== sender.userId
    ) {
      addViolation('lost', 'shows another text or sender');
    } else if (!hasSamePhotos(displayed, composed, device)) {
      addViolation('lost', 'lacks the bytes of a photo');
    } else if (displayed.isUnsent && !device.isReplaced) {
      addViolation('lost', 'shows a stored message as unsent');
    } else if (
      recipientStates?.[device.userId] === 'not_delivered' &&
      !device.isReplaced
    ) {
      addViolation(
        'lost',
        'has the message, but the sender is told that it was not delivered',
      );
    }
  }
}

/** A message that never reached the log stays on its sender's screen, with a reason that the log confirms. */
function checkUnloggedMessage(
  checker: Checker,
  composed: ComposedMessage,
  messageId: string,
): void {
  const sender = checker.getSender(composed);
  const displayed = checker.findDisplayed(sender, messageId);
  const conversation = checker.conversations.get(composed.conversationId);
  const wasRemoved =
    (conversation?.removalSequences.get(sender.identityPublicKey) ?? 0) >
    composed.knownSequence;
  const isExplained =
    displayed?.isUnsent &&
    ((sender.isReplaced && (displayed.failure || !sender.isReadOnly)) ||
      (displayed.failure === 'not_member' && wasRemoved) ||
      (displayed.failure === 'conversation_closed' && conversation?.isClosed));
  if (!isExplained) {
    checker.addViolation(
      'lost',
      messageId,
      `the log lacks the message (isUnsent=${displayed?.isUnsent} failure=${displayed?.failure})`,
    );
  }
}

/** The log has each composed message once, in its sender's order unless a failure released it. */
export function checkLog(checker: Checker): void {
  const loggedByComposed = Map.groupBy(
    checker.loggedMessages,
    ({ messageId }) => checker.composedById.get(messageId),
  );
  /** The lowest sequence among the later messages of each sender and conversation. */
  const laterSequences = new Map<string, number>();
  for (const composed of checker.history.messages.toReversed()) {
    const [message, ...copies] = loggedByComposed.get(composed) ?? [];
    if (!message) {
      if (composed.messageId) {
        checkUnloggedMessage(checker, composed, composed.messageId);
      }
      continue;
    }
    const { messageId, sequence } = message;
    checkDelivery(checker, message, composed);
    if (copies.length > 0) {
      checker.addViolation(
        'duplicate',
        messageId,
        'the log has the message more than once',
      );
    }
    if (composed.outcome === 'rejected') {
      checker.addViolation(
        'duplicate',
        messageId,
        'the message was sent although its user was told to send it again',
      );
    }
    if (message.conversationId !== composed.conversationId) {
      checker.addViolation(
        'leaked',
        messageId,
        'the message is in the log of another conversation',
      );
    }
    const queueId = `${composed.senderName}/${composed.conversationId}`;
    const laterSequence = laterSequences.get(queueId) ?? Infinity;
    if (
      laterSequence < sequence &&
      !checker.getSender(composed).releasedMessageIds.has(messageId)
    ) {
      checker.addViolation(
        'reordered',
        messageId,
        `a later message has sequence=${laterSequence}, before sequence=${sequence}`,
      );
    }
    laterSequences.set(queueId, Math.min(laterSequence, sequence));
  }
}
