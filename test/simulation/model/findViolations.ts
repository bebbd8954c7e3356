import { createMessageKeyFinder } from './findMessageKey';
import type { ComposedMessage } from './history';
import type {
  DeviceObservation,
  DisplayedMessage,
  Observation,
} from './observation';
import { type LoggedMessage, replayLog } from './replayLog';

export const VIOLATION_KINDS = [
  'lost',
  'duplicate',
  'reordered',
  'undecryptable',
  'leaked',
] as const;
export type ViolationKind = (typeof VIOLATION_KINDS)[number];

export interface Violation {
  readonly kind: ViolationKind;
  readonly messageId: string;
  readonly description: string;
}

function createChecker({ history, log, devices, holdersByKey }: Observation) {
  const conversations = replayLog(log, history);
  const loggedMessages = [...conversations.values()].flatMap(
    conversation => conversation.messages,
  );
  const indexById = <Message extends { messageId: string | null }>(
    messages: readonly Message[],
  ) =>
    new Map(messages.toReversed().map(message => [message.messageId, message]));
  const displayedByDevice = new Map(
    devices.map(device => [
      device,
      indexById([...device.timelines.values()].flat()),
    ]),
  );
  const composedByText = new Map(
    history.messages.map(message => [message.text, message]),
  );
  // A call that did not return gave no id, so its message is recognised by its text.
  const composedById = indexById(history.messages);
  for (const { messageId, text } of displayedByDevice
    .values()
    .flatMap(messages => messages.values())) {
    if (!composedById.has(messageId) && composedByText.has(text!)) {
      composedById.set(messageId, composedByText.get(text!)!);
    }
  }
  const violations: Violation[] = [];
  return {
    history,
    devices,
    holdersByKey,
    conversations,
    loggedMessages,
    loggedById: indexById(loggedMessages),
    composedById,
    violations,
    getSender: ({ senderName }: ComposedMessage) =>
      devices.find(device => device.name === senderName)!,
    findDisplayed: (device: DeviceObservation, messageId: string) =>
      displayedByDevice.get(device)!.get(messageId),
    addViolation(kind: ViolationKind, messageId: string, reason: string): void {
      const composed = composedById.get(messageId);
      const description = `${reason}: text="${composed?.text}" sender=${composed?.senderName} conversationId=${composed?.conversationId}`;
      violations.push({ kind, messageId, description });
    },
  };
}

type Checker = ReturnType<typeof createChecker>;

/** A replaced device cannot finish a download, but a photo that it has must be the right one. */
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
    (sender.isReplaced ||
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
function checkLog(checker: Checker): void {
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
    if (composed.outcome === 'refused') {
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

/** A timeline shows only messages of its device's membership, once each and in the log's order. */
function checkTimeline(
  checker: Checker,
  device: DeviceObservation,
  conversationId: string,
): void {
  const seenMessages = new Set<ComposedMessage | string>();
  let previousSequence = 0;
  for (const { messageId, text, isUnsent } of device.timelines.get(
    conversationId,
  )!) {
    const addViolation = (kind: ViolationKind, reason: string) =>
      checker.addViolation(kind, messageId, `${device.name} ${reason}`);
    const composed = checker.composedById.get(messageId);
    const message = checker.loggedById.get(messageId);
    if (seenMessages.has(composed ?? messageId)) {
      addViolation('duplicate', 'shows the message more than once');
    } else if (text === null) {
      addViolation('undecryptable', 'shows a placeholder');
    } else if (!composed) {
      addViolation('duplicate', 'shows a message that nobody composed');
    } else if (!isUnsent) {
      if (message?.conversationId !== conversationId) {
        addViolation(
          'lost',
          "shows a message that this conversation's log lacks",
        );
      } else if (!message.memberKeys.has(device.identityPublicKey)) {
        addViolation(
          'leaked',
          `shows sequence=${message.sequence}, at which it was not a member`,
        );
      } else if (message.sequence < previousSequence) {
        addViolation(
          'reordered',
          `shows sequence=${message.sequence} after sequence=${previousSequence}`,
        );
      }
      previousSequence = message?.sequence ?? previousSequence;
    }
    seenMessages.add(composed ?? messageId);
  }
}

/** Only members have ever held the key that opens a message. */
function checkKeys({
  loggedMessages,
  holdersByKey,
  devices,
  addViolation,
}: Checker): void {
  const findMessageKey = createMessageKeyFinder([...holdersByKey.keys()]);
  const identityKeys = new Map(
    devices.map(device => [device.name, device.identityPublicKey]),
  );
  for (const message of loggedMessages) {
    const { messageId, memberKeys, epoch } = message;
    const key = findMessageKey(message);
    if (!key) {
      addViolation(
        'undecryptable',
        messageId,
        `no recorded key opens the ciphertext of epoch=${epoch}`,
      );
      continue;
    }
    for (const deviceName of holdersByKey.get(key)!) {
      if (!memberKeys.has(identityKeys.get(deviceName)!)) {
        addViolation(
          'leaked',
          messageId,
          `${deviceName} has held the key of epoch=${epoch} without being a member`,
        );
      }
    }
  }
}

export function findViolations(observation: Observation): Violation[] {
  const checker = createChecker(observation);
  checkLog(checker);
  checkKeys(checker);
  for (const device of observation.devices) {
    device.timelines
      .keys()
      .forEach(conversationId =>
        checkTimeline(checker, device, conversationId),
      );
  }
  return checker.violations;
}

/** A message counts once for each kind, however many devices it affects. */
export function countMessages(
  violations: readonly Violation[],
  kind: ViolationKind,
): number {
  return new Set(
    violations
      .filter(violation => violation.kind === kind)
      .map(violation => violation.messageId),
  ).size;
}
