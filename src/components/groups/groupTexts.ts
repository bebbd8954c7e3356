import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';

export const groupTexts = {
  'droppedAction:set_description': () => t('groupSettings.descriptionDropped'),
  'droppedAction:restrict_posting': () =>
    t('groupSettings.announcementsDropped'),
} satisfies Partial<PayloadTexts>;
