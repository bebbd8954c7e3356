import { z } from 'zod';
import { countSchema } from '../primitives';
import { textHashSchema } from './envelope';
import { defineMessageAction } from './payloadKind';

export const helpfulMarkKinds = [
  defineMessageAction(
    'mark_helpful',
    { isHelpful: z.boolean(), revision: countSchema },
    { textHash: textHashSchema },
  ),
];
