import { z } from 'zod';
import { idSchema } from '../primitives';
import { defineConversationAction } from './payloadKind';

export const pinnedMessageKinds = [
  defineConversationAction('pin', {
    messageId: idSchema,
    isPinned: z.boolean(),
  }),
];
