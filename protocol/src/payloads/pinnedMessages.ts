import { z } from 'zod';
import { idSchema } from '../primitives';
import { defineChatAction } from './payloadKind';

export const pinnedMessageKinds = [
  defineChatAction('pin', { messageId: idSchema, isPinned: z.boolean() }),
];
