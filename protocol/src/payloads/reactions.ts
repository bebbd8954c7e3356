import { z } from 'zod';
import { countSchema } from '../primitives';
import { textHashSchema } from './envelope';
import { defineMessageAction } from './payloadKind';

export const REACTION_EMOJIS = ['👍', '✅', '❤️', '🙏', '😮', '❓'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

export const reactionKinds = [
  defineMessageAction(
    'reaction',
    {
      emoji: z.enum(REACTION_EMOJIS).nullable(),
      revision: countSchema.optional(),
    },
    { textHash: textHashSchema },
  ),
];
