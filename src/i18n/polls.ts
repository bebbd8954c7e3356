import {
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_QUESTION_LENGTH,
} from '@wardline/protocol/payloads/polls';
import type { OptionTally } from '../services/features/polls/polls';
import { caseFormText } from './cases';
import { formatCount } from './common';
import { professionLabels } from './names';

/** "2 doctors, 1 nurse" */
export function describeProfessionCounts({
  professionCounts,
}: OptionTally): string {
  return professionCounts
    .map(([profession, count]) =>
      formatCount(count, professionLabels[profession].toLowerCase()),
    )
    .join(', ');
}

/** "Bisoprolol: 3 votes (2 doctors, 1 nurse)" */
export function describeOptionTally(tally: OptionTally): string {
  const total = `${tally.text}: ${formatCount(tally.voteCount, 'vote')}`;
  return tally.voteCount > 0
    ? `${total} (${describeProfessionCounts(tally)})`
    : total;
}

export const pollText = {
  poll: 'Poll',
  closed: 'Closed',
  chooseOne: 'Choose one',
  chooseAny: 'Choose any',
  close: 'Close poll',
  voteQueued: 'Your vote hasn’t been sent yet',
  closeConfirmation: {
    title: 'Close this poll?',
    body: 'Nobody can vote or change their vote afterwards. The results stay visible.',
    confirmLabel: 'Close poll',
  },
  formatVoterCount: (count: number) =>
    count === 0
      ? 'No votes'
      : `${formatCount(count, 'person', 'people')} voted`,
};

export const pollFormText = {
  title: 'New poll',
  question: 'Question',
  addOption: 'Add option',
  multipleChoice: 'Allow several answers',
  explanation:
    'Everyone in the chat sees the results by profession. Votes aren’t anonymous.',
  submit: 'Post poll',
  questionErrors: {
    required: 'Write the question.',
    too_long: caseFormText.formatTooLong(MAX_POLL_QUESTION_LENGTH),
  },
  optionErrors: {
    required: 'A poll needs at least two options.',
    too_long: caseFormText.formatTooLong(MAX_POLL_OPTION_LENGTH),
    duplicate: 'This repeats an earlier option.',
  },
  discardConfirmation: {
    ...caseFormText.discardConfirmation,
    title: 'Discard this poll?',
  },
  formatOption: (index: number) => `Option ${index + 1}`,
  formatRemoveOption: (index: number) => `Remove option ${index + 1}`,
};
