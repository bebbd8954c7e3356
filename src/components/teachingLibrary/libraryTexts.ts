import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';

export const libraryTexts = {
  'droppedAction:add_library_entry': () => t('teachingLibrary.droppedAction'),
  'dropReason:library_full': () => t('errors.limits.maxLibraryEntryCount'),
  'dropReason:too_many_proposals': () => t('errors.limits.maxProposalCount'),
} satisfies Partial<PayloadTexts>;
