import type { Rules } from './conversationState';

export const pollRules: Rules = {
  vote(state, { targetMessageId, optionIndexes }, origin) {
    const poll = state.findMessage(targetMessageId);
    if (
      poll &&
      (!poll.isPollClosed ||
        poll.voteCounters?.[origin.senderId] === origin.order % 2 ** 32) &&
      state.claimValue(poll, 'vote', origin)
    ) {
      poll.votes = { ...poll.votes, [origin.senderId]: optionIndexes };
    }
  },

  /** A repetition after a restore names the votes that preceded the original. */
  close_poll(state, { targetMessageId, voteCounters }, { senderId, isAdmin }) {
    const poll = state.findMessage(targetMessageId);
    if (poll && !poll.isPollClosed && (isAdmin || poll.senderId === senderId)) {
      poll.isPollClosed = true;
      poll.voteCounters = voteCounters;
    }
  },
};
