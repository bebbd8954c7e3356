import type { PollState } from '@wardline/protocol/payloads/polls';
import type { MessageEntry } from '../../messaging/model/types';
import { isNewerAction } from '../../messaging/payloads/actionRules';

export function getPollState({
  messageId,
  isPollClosed = false,
  votes = {},
}: MessageEntry): PollState {
  return { messageId, isClosed: isPollClosed, votes };
}

/** An open poll keeps the votes that overtook `state`. A closed one drops those that followed a missed closure. */
export function applyPollState(
  poll: MessageEntry,
  { isClosed, votes }: PollState,
): MessageEntry {
  const newerVotes = Object.entries(poll.votes ?? {}).filter(
    ([userId, vote]) => !isClosed && isNewerAction(vote, votes[userId]),
  );
  return {
    ...poll,
    votes: { ...votes, ...Object.fromEntries(newerVotes) },
    ...(isClosed && { isPollClosed: true }),
  };
}
