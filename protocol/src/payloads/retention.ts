import { expiryDaysSchema } from './envelope';
import { defineConversationAction } from './payloadKind';

export const retentionKinds = [
  defineConversationAction('set_expiry', { expiryDays: expiryDaysSchema }),
];
