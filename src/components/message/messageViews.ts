import type { PayloadViews } from '../payloads/payloadView';
import { messageTexts } from './messageTexts';
import { PlaceholderBody } from './PlaceholderBody';
import { PlainTextBody } from './TextBody';

const placeholderView = { Body: PlaceholderBody, isCard: false, form: null };

export const messageViews = {
  ...messageTexts,
  text: {
    ...messageTexts.text,
    Body: PlainTextBody,
    isCard: false,
    form: null,
  },
  deleted: { ...messageTexts.deleted, ...placeholderView },
  undecryptable: { ...messageTexts.undecryptable, ...placeholderView },
  unsupported: { ...messageTexts.unsupported, ...placeholderView },
} satisfies Partial<PayloadViews>;
