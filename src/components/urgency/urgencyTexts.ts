import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';

export const urgencyTexts = {
  'droppedAction:mark_urgent': () => t('droppedActions.titles.mark_urgent'),
  'droppedAction:acknowledge': () => t('droppedActions.titles.acknowledge'),
  'droppedAction:withdraw_urgency': () =>
    t('droppedActions.titles.withdraw_urgency'),
  'droppedAction:restrict_urgency': () =>
    t('droppedActions.titles.restrict_urgency'),
  'dropReason:urgency_withdrawn': () =>
    t('droppedActions.reasons.urgency_withdrawn'),
} satisfies Partial<PayloadTexts>;
