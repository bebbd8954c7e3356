import { checkAlerts } from './checkAlerts';
import {
  type Checker,
  createChecker,
  type Violation,
  type ViolationKind,
} from './checker';
import { checkLog } from './checkLog';
import { createMessageKeyFinder } from './findMessageKey';
import type { ComposedMessage } from './history';
import type { DeviceObservation, Observation } from './observation';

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
  checkAlerts(checker);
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
