import {
  type ContentPayload,
  DAY_MS,
  isContentPayload,
} from '@wardline/protocol';
import type { Checker } from './checker';
import type { DeviceObservation, DisplayedMessage } from './observation';
import { listBackfilledExpiryDays } from './unconfirmedState';
import { findMember, isAdmissionPending } from './replayChain';
import { hasRestrictedPosting, type LoggedMessage } from './replayLog';

const MIN_RETENTION_DAYS = 3;
const MAX_RETENTION_DAYS = 90;

const isOlderThan = (
  { serverTimeMs }: Checker,
  { sentAt }: LoggedMessage,
  dayCount: number,
) => serverTimeMs >= sentAt.getTime() + dayCount * DAY_MS;

function findSender({ devices }: Checker, message: LoggedMessage) {
  return devices.find(
    device => findMember(message, device)?.userId === message.senderId,
  );
}

/** Whether a gap line follows every entry that precedes `message` in the log. */
function hasGapLine(
  checker: Checker,
  device: DeviceObservation,
  { conversationId, commitIndex }: LoggedMessage,
): boolean {
  const [timeline] = device.conversations.get(conversationId)?.timelines ?? [];
  return (
    !!timeline &&
    timeline.gapIndex >= 0 &&
    !timeline.messages.some(
      ({ index, form, isCopy, messageId }) =>
        index! > timeline.gapIndex &&
        !isCopy &&
        form === 'content' &&
        !checker.isAppliedLate(device, checker.listCommits(messageId)[0]!) &&
        checker.listCommits(messageId).at(-1)!.commitIndex < commitIndex,
    )
  );
}

/**
 * Whether the server still waits for a group's lost events before it repeats the end of `device`'s membership. Any new
 * control event ends the wait.
 */
function isRemovalDeferred(
  { conversations }: Checker,
  device: DeviceObservation,
  { conversationId }: LoggedMessage,
): boolean {
  const { chain, chains } = conversations.get(conversationId)!;
  const lostChain = chains.at(-2);
  return (
    chain.kind !== 'direct' &&
    !!lostChain &&
    !!findMember(chain, device) &&
    !findMember(lostChain, device) &&
    chain.controlRows.every(
      ({ body }, index) => body === lostChain.controlRows[index]?.body,
    )
  );
}

/** Whether the sender's bubble wrongly lets its user believe that `recipient` has, or will get, the message. */
function isSenderMisled(
  checker: Checker,
  message: LoggedMessage,
  recipient: DeviceObservation,
): boolean {
  const { conversationId, messageId } = message;
  const sender = findSender(checker, message);
  const displayed = sender && checker.findDisplayed(sender, messageId);
  // After a correction, the receipts are those of the correction.
  if (
    displayed?.form !== 'content' ||
    displayed.isUnsent ||
    (displayed.text && !message.plaintext!.json.includes(displayed.text))
  ) {
    return false;
  }
  const state = displayed.recipientStates[recipient.userId] ?? 'sent';
  const getsReceipts =
    !sender!.isReplaced &&
    findMember(checker.conversations.get(conversationId)!.chain, sender!) &&
    !checker.history.deletedUserIds.has(recipient.userId) &&
    !isRemovalDeferred(checker, recipient, message);
  return state !== 'not_delivered' && (state !== 'sent' || !!getsReceipts);
}

/** Why `device` could not receive `message`, or null. */
function explainMissedMessage(
  checker: Checker,
  device: DeviceObservation,
  message: LoggedMessage,
): string | null {
  if (device.isReplaced) {
    return 'replaced_device';
  }
  if (message.isLost) {
    return 'lost_in_restore';
  }
  if (
    message.lostRemovals.some(({ member }) => member.userId === device.userId)
  ) {
    return 'withheld_after_restore';
  }
  const hasExpired =
    checker.log.undeliveredEventIds.has(message.eventId) &&
    isOlderThan(checker, message, MAX_RETENTION_DAYS);
  if (
    (hasExpired || message.mayLackKey) &&
    hasGapLine(checker, device, message)
  ) {
    return hasExpired ? 'expired_on_server' : 'key_lost_in_restore';
  }
  return null;
}

/** Whether `device` missed `message`, and a manager supplied it as a pinned message and later a state without it. */
function isUnpinnedCopy(
  checker: Checker,
  device: DeviceObservation,
  message: LoggedMessage,
): boolean {
  const states = checker.conversations
    .get(message.conversationId)!
    .messages.flatMap(({ messageId, senderId, plaintext }) =>
      plaintext?.payload.kind === 'shared_state' &&
      device.appliedMessageIds.has(messageId)
        ? {
            senderId,
            isPinned: plaintext.payload.pinnedMessageIds?.includes(
              message.messageId,
            ),
          }
        : [],
    );
  return (
    !!explainMissedMessage(checker, device, message) &&
    states.some(
      ({ senderId, isPinned }, index) =>
        isPinned &&
        states
          .slice(index)
          .some(later => later.senderId === senderId && !later.isPinned),
    )
  );
}

/** Why `device` no longer shows a message that it has received, or null. */
function explainErasure(
  checker: Checker,
  device: DeviceObservation,
  message: LoggedMessage,
): string | null {
  const { conversationId, messageId } = message;
  const expected = checker.states.get(conversationId)!.findMessage(messageId);
  const [firstCommit] = checker.listCommits(messageId);
  if (!expected) {
    return 'deleted_for_everyone';
  }
  if (
    checker.history.localDeletions.some(
      deletion =>
        deletion.messageId === messageId && deletion.deviceName === device.name,
    )
  ) {
    return 'deleted_locally';
  }
  // The model does not replay the settings of a lost branch.
  const expiryDays = firstCommit!.isLost
    ? (firstCommit!.plaintext!.payload as ContentPayload).expiryDays || 1
    : Math.min(
        ...[
          expected.expiryDays,
          ...listBackfilledExpiryDays(checker, device, messageId),
        ].filter(Boolean),
      );
  if (expiryDays && isOlderThan(checker, firstCommit!, expiryDays)) {
    return 'expired_on_device';
  }
  if (isUnpinnedCopy(checker, device, message)) {
    return 'unpinned_copy';
  }
  return expected.isVoid &&
    hasRestrictedPosting(checker.conversations.get(conversationId)!)
    ? 'announcements_only'
    : null;
}

/** Why `device` cannot download an attachment of `message`, or null. */
function explainMissingFile(
  checker: Checker,
  device: DeviceObservation,
  message: LoggedMessage,
  status: string,
): string | null {
  if (device.isReplaced) {
    return 'file_on_replaced_device';
  }
  if (status !== 'unavailable') {
    return null;
  }
  // A device that has a lost commit keeps its object keys, also when the message is sent again.
  if (checker.listCommits(message.messageId).some(commit => commit.isLost)) {
    return 'file_lost_in_restore';
  }
  return isOlderThan(checker, message, MAX_RETENTION_DAYS)
    ? 'file_expired_on_server'
    : null;
}

function checkBubble(
  checker: Checker,
  device: DeviceObservation,
  message: LoggedMessage,
  { form, senderId, index, files, isCopy }: DisplayedMessage,
): string | null {
  const expectedFiles = checker.requestsById.get(message.messageId)?.files;
  if (senderId !== message.senderId) {
    return 'shows another sender';
  }
  if (
    index === null &&
    !device.isReplaced &&
    !message.isLost &&
    !checker.isAppliedLate(device, message)
  ) {
    return 'shows a stored message as unsent';
  }
  if (
    form === 'placeholder' &&
    message.mayLackKey &&
    isSenderMisled(checker, message, device)
  ) {
    return 'shows a placeholder, and the sender is not told';
  }
  if (form !== 'content' || isCopy || !expectedFiles) {
    return null;
  }
  if (files.length !== expectedFiles.length) {
    return 'has another number of attachments';
  }
  for (const [fileIndex, file] of files.entries()) {
    if (typeof file === 'string') {
      const reason = explainMissingFile(checker, device, message, file);
      if (!reason) {
        return `lacks an attachment with status=${file}`;
      }
      checker.outcomes.incrementCount(`excused_${reason}`);
    } else if (Buffer.compare(file, expectedFiles[fileIndex]!) === 0) {
      checker.outcomes.incrementCount('checked_files');
    } else {
      return 'has other bytes in an attachment';
    }
  }
  const sender = findSender(checker, message);
  const ownBubble = sender && checker.findDisplayed(sender, message.messageId);
  // After a restore, a receipt reaches the sender only if the server still has the message.
  const isReceiptLost =
    message.branchIndex < checker.log.branches.length - 1 &&
    isOlderThan(checker, message, MIN_RETENTION_DAYS);
  return !device.isReplaced &&
    !sender?.isReplaced &&
    !isReceiptLost &&
    !checker.listCommits(message.messageId)[0]!.isLost &&
    ownBubble?.recipientStates[device.userId] === 'not_delivered' &&
    message.plaintext!.json.includes(ownBubble.text ?? '')
    ? 'has the message, but the sender is told that it was not delivered'
    : null;
}

/** Returns what is wrong with one member's copy of `message`, or null. */
function checkRecipient(
  checker: Checker,
  device: DeviceObservation,
  message: LoggedMessage,
): string | null {
  const { messageId, plaintext } = message;
  const displayed = checker.findDisplayed(device, messageId);
  const isApplied = device.appliedMessageIds.has(messageId);
  if (displayed || (isApplied && !isContentPayload(plaintext!.payload))) {
    checker.outcomes.incrementCount('checked_deliveries');
    return displayed ? checkBubble(checker, device, message, displayed) : null;
  }
  if (
    isAdmissionPending(
      checker.log,
      findMember(message, device)!,
      device.appliedControlBodies,
    )
  ) {
    checker.outcomes.incrementCount('excused_pending_admission');
    return null;
  }
  const reason = (isApplied ? explainErasure : explainMissedMessage)(
    checker,
    device,
    message,
  );
  if (!reason) {
    return isApplied ? 'has erased the message' : 'lacks the message';
  }
  checker.outcomes.incrementCount(`excused_${reason}`);
  return !isApplied && isSenderMisled(checker, message, device)
    ? `lacks the message (${reason}), and the sender is not told`
    : null;
}

/** Every member at a message's last commit has received it. */
export function checkDelivery(checker: Checker): void {
  for (const message of checker.loggedMessages) {
    const { messageId, sequence, branchIndex, plaintext } = message;
    if (!plaintext || checker.listCommits(messageId).at(-1) !== message) {
      continue;
    }
    for (const device of checker.devices) {
      const fault =
        findMember(message, device) && checkRecipient(checker, device, message);
      if (fault) {
        checker.addViolation(
          'lost',
          messageId,
          `${device.name} ${fault} at branchIndex=${branchIndex} sequence=${sequence}`,
        );
      }
    }
  }
}
