import { defineUserOperation } from '../schedule/simulation';
import { listTimelineChoices } from './choices';
import type { Feature } from './feature';
import { defineMessageAction, requestContent } from './requests';

const OPTIONS = ['Operate', 'Observe', 'Refer'];

const createPoll = defineUserOperation(
  listTimelineChoices,
  (context, timeline) =>
    requestContent(context, timeline, question => ({
      kind: 'poll',
      question,
      options: OPTIONS,
      isMultipleChoice: true,
    })),
);

const castVote = defineMessageAction('vote', ['poll'], (_poll, { random }) => ({
  optionIndexes: [...OPTIONS.keys()].filter(() => random.getBoolean()),
  profession: 'doctor',
}));

export const polls: Feature = {
  generators: {
    poll: [5, createPoll],
    vote: [16, castVote],
    close_poll: [4, defineMessageAction('close_poll', ['poll']), [0.4, 1]],
  },
  readContentValues: ({ content, votes = {}, isPollClosed }) =>
    content.kind === 'poll' && {
      isPollClosed,
      votes: Object.fromEntries(
        Object.entries(votes).map(([userId, vote]) => [
          userId,
          vote.optionIndexes,
        ]),
      ),
    },
};
