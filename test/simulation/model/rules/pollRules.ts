import type { Rules } from './conversationState';

export const pollRules: Rules = {
  vote(state, { targetMessageId, optionIndexes }, origin) {
    const poll = state.findMessage(targetMessageId);
    if (
      poll &&
      !poll.isPollClosed &&
      state.claimValue(`vote/${targetMessageId}`, origin)
    ) {
      poll.votes = { ...poll.votes, [origin.senderId]: optionIndexes };
    }
  },

  close_poll(state, { targetMessageId }, { senderId, isAdmin }) {
    const poll = state.findMessage(targetMessageId);
    if (poll && (isAdmin || poll.senderId === senderId)) {
      poll.isPollClosed = true;
    }
  },
};
