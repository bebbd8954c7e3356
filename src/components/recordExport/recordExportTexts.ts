import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';

export const recordExportTexts = {
  'droppedAction:announce_export': () => t('recordExport.droppedAnnouncement'),
} satisfies Partial<PayloadTexts>;
