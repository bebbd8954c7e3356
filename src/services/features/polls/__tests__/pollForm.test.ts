import { parsePollForm } from '../pollForm';

const parseOptions = options =>
  parsePollForm({ question: 'Next test?', options, isMultipleChoice: false });

test('trims options and drops blank ones', () => {
  expect(parseOptions(['', ' CT ', 'MRI', ' ']).poll.options).toEqual([
    'CT',
    'MRI',
  ]);
});

test.each([
  ['', 'required'],
  [' ct', 'duplicate'],
  ['x'.repeat(121), 'too_long'],
])('reports an invalid second option (%#)', (option, expectedError) => {
  expect(parseOptions(['CT', option])).toEqual({
    poll: undefined,
    questionError: null,
    optionErrors: [null, expectedError],
  });
});
