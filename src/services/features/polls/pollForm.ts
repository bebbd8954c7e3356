import { trimInput } from '@wardline/protocol';
import { type Poll, pollSchema } from '@wardline/protocol/payloads/polls';

export const MIN_POLL_OPTION_COUNT = 2;

export type PollFieldError = 'required' | 'too_long' | 'duplicate';

/** Blank options are dropped. `poll` is undefined when a field has an error. */
export function parsePollForm(values: Poll) {
  const { shape } = pollSchema;
  const question = trimInput(values.question);
  const texts = values.options.map(option => trimInput(option).trim());
  const options = texts.filter(Boolean);
  const comparableTexts = texts.map(text => text.toLowerCase());

  function getQuestionError(): Exclude<PollFieldError, 'duplicate'> | null {
    if (shape.question.safeParse(question).success) {
      return null;
    }
    return question ? 'too_long' : 'required';
  }

  const optionErrors = texts.map((text, index): PollFieldError | null => {
    if (!text) {
      return options.length < MIN_POLL_OPTION_COUNT &&
        index < MIN_POLL_OPTION_COUNT
        ? 'required'
        : null;
    }
    if (!shape.options.unwrap().element.safeParse(text).success) {
      return 'too_long';
    }
    return comparableTexts.indexOf(text.toLowerCase()) < index
      ? 'duplicate'
      : null;
  });

  return {
    poll: optionErrors.some(Boolean)
      ? undefined
      : pollSchema.safeParse({ ...values, question, options }).data,
    questionError: getQuestionError(),
    optionErrors,
  };
}
