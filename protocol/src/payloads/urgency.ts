import { z } from 'zod';
import { countSchema } from '../primitives';
import { defineChatAction, defineMessageAction } from './payloadKind';

export const urgencyKinds = [
  defineMessageAction('acknowledge', { revision: countSchema }),
  defineMessageAction('withdraw_urgency', {}),
  defineChatAction('restrict_urgency', { isUrgencyRestricted: z.boolean() }),
];
