import { checkAlerts } from './checkAlerts';
import { checkDelivery } from './checkDelivery';
import { type Checker, createChecker, type ViolationKind } from './checker';
import { checkLog } from './checkLog';
import { checkState } from './checkState';
import type {
  DeviceObservation,
  DisplayedTimeline,
  Observation,
} from './observation';
import { findMember } from './replayChain';
import type { LoggedMessage } from './replayLog';

/** A removal stays in force when a restore loses it, unless the device had been admitted again before the restore. */
function mayReadMessage(
  { conversations }: Checker,
  device: DeviceObservation,
  message: LoggedMessage,
): boolean {
  const { conversationId, branchIndex, lostRemovals } = message;
  const { chains } = conversations.get(conversationId)!;
  return (
    !!findMember(message, device) &&
    (message.senderId === device.userId ||
      lostRemovals.every(({ member }) => member.userId !== device.userId) ||
      !!findMember(chains[branchIndex - 1]!, device))
  );
}

/** A timeline shows only messages of its device's membership, once each and in the order of their commits. */
function checkTimeline(
  checker: Checker,
  device: DeviceObservation,
  conversationId: string,
  { messages }: DisplayedTimeline,
): void {
  const seenMessageIds = new Set<string>();
  let previousIndex = -1;
  for (const { messageId, index, form, isCopy, isUnsent, text } of messages) {
    const addViolation = (kind: ViolationKind, reason: string) =>
      checker.addViolation(kind, messageId, `${device.name} ${reason}`);
    const commits = checker.listCommits(messageId);
    const revisions = [...commits, ...checker.listChanges(messageId)];
    const sources = (
      isCopy || form === 'tombstone' ? revisions : commits
    ).filter(commit => commit.conversationId === conversationId);
    const source =
      commits.find(commit => commit.commitIndex > previousIndex) ?? commits[0];
    if (seenMessageIds.has(messageId)) {
      addViolation('duplicate', 'shows the message more than once');
    } else if (form === 'placeholder') {
      if (!commits.some(commit => commit.mayLackKey)) {
        addViolation('undecryptable', 'shows a placeholder');
      }
    } else if (!checker.requestsById.has(messageId)) {
      addViolation('duplicate', 'shows a message that nobody composed');
    } else if (index === null) {
      // Only in the outbox, which `checkLog` covers.
    } else if (sources.length === 0) {
      addViolation(
        'lost',
        "shows a message that this conversation's log lacks",
      );
    } else if (
      !sources.some(commit => mayReadMessage(checker, device, commit))
    ) {
      addViolation(
        'leaked',
        `shows sequence=${sources[0]!.sequence}, at which it was not a member`,
      );
    } else if (
      text &&
      !isUnsent &&
      revisions.every(
        ({ plaintext }) => plaintext && !plaintext.json.includes(text),
      )
    ) {
      addViolation('lost', 'shows a text that the message never had');
    } else if (
      !isCopy &&
      form === 'content' &&
      !checker.isAppliedLate(device, source!)
    ) {
      if (source!.commitIndex < previousIndex) {
        addViolation(
          'reordered',
          `shows sequence=${source!.sequence} after a later message`,
        );
      }
      previousIndex = source!.commitIndex;
    }
    seenMessageIds.add(messageId);
  }
}

/** Only members have ever held the key that opens a message, and none whose removal its sender had applied. */
function checkKeys({
  loggedMessages,
  keys,
  devices,
  addViolation,
}: Checker): void {
  const devicesByName = new Map(devices.map(device => [device.name, device]));
  for (const message of loggedMessages) {
    const { messageId, senderId, plaintext, epoch, lostRemovals } = message;
    if (!plaintext) {
      addViolation(
        'undecryptable',
        messageId,
        `no recorded key opens the ciphertext of epoch=${epoch}`,
      );
      continue;
    }
    const sender = devices.find(
      device => findMember(message, device)?.userId === senderId,
    );
    for (const deviceName of keys.holdersByKey.get(plaintext.key)!) {
      const holder = devicesByName.get(deviceName);
      const isKnownAsRemoved = lostRemovals.some(
        ({ member, row }) =>
          member.identityPublicKey === holder?.identityPublicKey &&
          holder !== sender &&
          (sender?.appliedControlBodies.get(row.body) ?? Infinity) <
            (sender?.appliedControlCounts.get(messageId) ?? Infinity),
      );
      if (!holder || !findMember(message, holder) || isKnownAsRemoved) {
        addViolation(
          'leaked',
          messageId,
          `${deviceName} has held the key of epoch=${epoch} without being a member (isKnownAsRemoved=${isKnownAsRemoved})`,
        );
      }
    }
  }
}

export function findViolations(observation: Observation): Checker {
  const checker = createChecker(observation);
  checkLog(checker);
  checkDelivery(checker);
  checkKeys(checker);
  checkAlerts(checker);
  checkState(checker);
  for (const device of observation.devices) {
    for (const [conversationId, { timelines }] of device.conversations) {
      timelines.forEach(timeline =>
        checkTimeline(checker, device, conversationId, timeline),
      );
    }
  }
  return checker;
}
