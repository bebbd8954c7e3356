import { expiryDaysSchema } from './envelope';
import { defineChatAction } from './payloadKind';

export const retentionKinds = [
  defineChatAction('set_expiry', { expiryDays: expiryDaysSchema }),
];
