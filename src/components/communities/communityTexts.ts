import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';

export const communityTexts = {
  'droppedAction:mark_helpful': () => t('communities.droppedMark'),
} satisfies Partial<PayloadTexts>;
