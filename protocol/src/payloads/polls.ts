import { z } from 'zod';
import { professionSchema } from '../accounts';
import { countSchema, createTextSchema, idSchema } from '../primitives';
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

const voteSchema = z.object({
  optionIndexes: z.array(countSchema).max(MAX_POLL_OPTION_COUNT).readonly(),
  profession: professionSchema,
});

/** Set by a repeated `close_poll`: by voter, the counter of the vote that preceded the original closure. */
const voteCountersSchema = z.record(idSchema, countSchema).optional();

/** Another member's statement of a poll's votes, by user id. */
export const pollStateSchema = z.object({
  messageId: idSchema,
  isClosed: z.boolean(),
  votes: z.record(idSchema, voteSchema.extend({ order: z.int().min(0) })),
  voteCounters: voteCountersSchema,
});
export type PollState = z.infer<typeof pollStateSchema>;

export const pollKinds = [
  defineContent('poll', pollSchema.shape),
  defineMessageAction('vote', voteSchema.shape),
  defineMessageAction('close_poll', { voteCounters: voteCountersSchema }),
];
