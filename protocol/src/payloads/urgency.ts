import { z } from 'zod';
import { countSchema } from '../primitives';
import { defineConversationAction, defineMessageAction } from './payloadKind';

export const urgencyKinds = [
  defineMessageAction('acknowledge', { revision: countSchema }),
  defineMessageAction('withdraw_urgency', {}),
  defineConversationAction('restrict_urgency', {
    isUrgencyRestricted: z.boolean(),
  }),
];
