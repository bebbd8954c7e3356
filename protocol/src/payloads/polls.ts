import { z } from 'zod';
import { professionSchema } from '../accounts';
import { countSchema, createTextSchema } from '../primitives';
import { defineContent, defineMessageAction } from './payloadKind';

export const MAX_POLL_QUESTION_LENGTH = 300;
export const MAX_POLL_OPTION_LENGTH = 120;
export const MAX_POLL_OPTION_COUNT = 10;

export const pollSchema = z.object({
  question: createTextSchema(1, MAX_POLL_QUESTION_LENGTH),
  options: z
    .array(createTextSchema(1, MAX_POLL_OPTION_LENGTH))
    .min(2)
    .max(MAX_POLL_OPTION_COUNT)
    .readonly(),
  isMultipleChoice: z.boolean(),
});
export type Poll = z.infer<typeof pollSchema>;

export const pollKinds = [
  defineContent('poll', pollSchema.shape),
  defineMessageAction('vote', {
    optionIndexes: z.array(countSchema).max(MAX_POLL_OPTION_COUNT).readonly(),
    profession: professionSchema,
  }),
  defineMessageAction('close_poll', {}),
];
