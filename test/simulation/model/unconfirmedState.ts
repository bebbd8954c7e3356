import {
  type ContentPayload,
  PAYLOAD_KINDS,
  type PayloadOf,
} from '@wardline/protocol';
import type { Checker } from './checker';
import type { DeviceObservation } from './observation';
import { findMember } from './replayChain';
import type { LoggedMessage } from './replayLog';

function findAppliedState(
  device: DeviceObservation,
  { plaintext, messageId }: LoggedMessage,
): PayloadOf<'shared_state'> | undefined {
  return plaintext?.payload.kind === 'shared_state' &&
    device.appliedMessageIds.has(messageId)
    ? plaintext.payload
    : undefined;
}

export const isStateSharedWith = (
  device: DeviceObservation,
  message: LoggedMessage,
) => !!findAppliedState(device, message)?.recipientIds.includes(device.userId);

/** Whether the device may have applied `messageId` after an admission or a gap, and before the state was restated. */
export function wasStateUnconfirmed(
  checker: Checker,
  device: DeviceObservation,
  messageId: string,
): boolean {
  const commit = checker.listCommits(messageId)[0]!;
  const { messages } = checker.conversations.get(commit.conversationId)!;
  const admission = findMember(commit, device)?.admission;
  const isInterruption = (other: LoggedMessage) =>
    other.isLost ||
    other.mayLackKey ||
    checker.isAppliedLate(device, other) ||
    other.branchIndex !== commit.branchIndex ||
    !device.appliedMessageIds.has(other.messageId) ||
    findMember(other, device)?.admission.body !== admission?.body;
  const earlierMessages = messages.slice(0, commit.commitIndex + 1);
  const lostChange = earlierMessages.findLast(
    ({ isLost, messageId: id, plaintext }) =>
      isLost &&
      device.appliedMessageIds.has(id) &&
      PAYLOAD_KINDS.get(plaintext!.payload.kind)!.category ===
        'conversationAction',
  );
  // A device refuses an unreviewed state that is older than a change which a restore has lost.
  const isConfirmation = (other: LoggedMessage) => {
    const state = findAppliedState(device, other);
    return (
      state &&
      (state.isReviewed ||
        lostChange?.branchIndex !== commit.branchIndex - 1 ||
        (state.changedAt ?? 0) >= lostChange.sentAt.getTime())
    );
  };
  const previous = earlierMessages.findLast(
    other => isInterruption(other) || isConfirmation(other),
  );
  const next = messages
    .slice(commit.commitIndex)
    .find(other => isInterruption(other) || isStateSharedWith(device, other));
  return (
    (previous ? isInterruption(previous) : admission?.control.index !== 0) ||
    (!!next && !isInterruption(next))
  );
}

/** The `expiryDays` that a message without one takes when the device's state is restated after it. */
export function findRestatedExpiryDays(
  checker: Checker,
  device: DeviceObservation,
  messageId: string,
): number | undefined {
  const { conversationId, commitIndex, plaintext } =
    checker.listCommits(messageId)[0]!;
  return (plaintext!.payload as ContentPayload).expiryDays ||
    !wasStateUnconfirmed(checker, device, messageId)
    ? undefined
    : checker.conversations
        .get(conversationId)!
        .messages.values()
        .drop(commitIndex)
        .map(other => findAppliedState(device, other))
        .find(Boolean)?.expiryDays;
}
