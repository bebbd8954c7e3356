import type { PayloadViews } from '../payloads/payloadView';
import { HandoverBody } from './HandoverBody';
import { handoverTexts } from './handoverTexts';

export const handoverViews = {
  ...handoverTexts,
  handover: {
    ...handoverTexts.handover,
    Body: HandoverBody,
    isCard: true,
    // A handover can span conversations, so its form has its own route.
    form: null,
  },
} satisfies Partial<PayloadViews>;
