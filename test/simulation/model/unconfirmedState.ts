import {
  type ContentPayload,
  PAYLOAD_KINDS,
  type PayloadOf,
} from '@wardline/protocol';
import type { Checker } from './checker';
import type { DeviceObservation } from './observation';
import { findMember } from './replayChain';
import type { LoggedMessage } from './replayLog';

/** Within this time of a change of `expiryDays`, the sequence decides whether a message precedes it. */
const MAX_SERVER_CLOCK_SKEW_MS = 5000;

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
    .find(
      other =>
        isInterruption(other) ||
        isStateSharedWith(device, other) ||
        findAppliedState(device, other)?.replacesMessageId,
    );
  return (
    (previous ? isInterruption(previous) : admission?.control.index !== 0) ||
    (!!next && !isInterruption(next))
  );
}

/**
 * The `expiryDays` that a message without one can take after it was received on unconfirmed settings: the value that a
 * later `shared_state` gives for its time or, without a confirmation, the last one that the device knew.
 */
export function listBackfilledExpiryDays(
  checker: Checker,
  device: DeviceObservation,
  messageId: string,
): number[] {
  const { conversationId, commitIndex, plaintext, sentAt, sequence } =
    checker.listCommits(messageId)[0]!;
  if (
    (plaintext!.payload as ContentPayload).expiryDays ||
    !wasStateUnconfirmed(checker, device, messageId)
  ) {
    return [];
  }
  const { chain, messages } = checker.conversations.get(conversationId)!;
  const restatedValues = messages
    .slice(commitIndex)
    .flatMap(other => findAppliedState(device, other) ?? [])
    .map(
      state =>
        (
          state.earlierExpiries?.find(({ endedAt, endSequence }) =>
            Math.abs(sentAt.getTime() - endedAt) < MAX_SERVER_CLOCK_SKEW_MS
              ? sequence < endSequence
              : sentAt.getTime() < endedAt,
          ) ?? state
        ).expiryDays,
    );
  const appliedMessages = messages
    .slice(0, commitIndex)
    .filter(other => device.appliedMessageIds.has(other.messageId));
  const lastChangeIndex = appliedMessages.findLastIndex(
    other =>
      other.plaintext?.payload.kind === 'set_expiry' &&
      (chain.kind === 'direct' ||
        other.members.some(
          ({ userId, isAdmin }) => isAdmin && userId === other.senderId,
        )),
  );
  const knownValues = appliedMessages
    .slice(Math.max(lastChangeIndex, 0))
    .map(other => other.plaintext?.payload)
    .flatMap(payload =>
      payload?.kind === 'set_expiry' || payload?.kind === 'shared_state'
        ? payload.expiryDays || []
        : [],
    );
  const isStillUnconfirmed = device.conversations
    .get(conversationId)
    ?.states.some(state => state.subjectType === 'settings' && state.isMarked);
  return [
    ...restatedValues,
    ...knownValues,
    ...(isStillUnconfirmed ? [0] : []),
  ];
}
