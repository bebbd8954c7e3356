import type { PollState } from '@wardline/protocol/payloads/polls';
import { getSenderCounter } from '../../messaging/model/senderOrder';
import type { MessageEntry } from '../../messaging/model/types';

export function getPollState({
  messageId,
  isPollClosed = false,
  votes = {},
  closureVoteCounters: voteCounters,
}: MessageEntry): PollState {
  return {
    messageId,
    isClosed: isPollClosed,
    votes,
    ...(voteCounters && { voteCounters }),
  };
}

/** An open poll keeps the votes that overtook `state`. A closed one drops those that followed a missed closure. */
export function applyPollState(
  poll: MessageEntry,
  { isClosed, votes, voteCounters }: PollState,
): MessageEntry {
  const newerVotes = Object.entries(poll.votes ?? {}).filter(
    ([userId, { order }]) =>
      order > (votes[userId]?.order ?? -1) &&
      (!isClosed || voteCounters?.[userId] === getSenderCounter(order)),
  );
  return {
    ...poll,
    votes: { ...votes, ...Object.fromEntries(newerVotes) },
    ...(isClosed && { isPollClosed: true, closureVoteCounters: voteCounters }),
  };
}
