import { t } from '../../i18n';
import type { SummaryTypes } from '../../services/messaging/model/types';
import type { PayloadTexts } from '../payloads/payloadText';

type Placeholder = SummaryTypes['placeholder'];

export function describePlaceholder(content: Placeholder): string {
  return content.kind === 'deleted' && content.reason === 'expired'
    ? t('message.placeholders.expired')
    : t(`message.placeholders.${content.kind}`);
}

const placeholderText = {
  getPreview: describePlaceholder,
  listSummaryLines: (content: Placeholder) => [
    `[${describePlaceholder(content)}]`,
  ],
};

export const messageTexts = {
  text: {
    getPreview: content => content.text,
    listSummaryLines: summary => [summary.text],
  },
  deleted: placeholderText,
  undecryptable: placeholderText,
  unsupported: placeholderText,
  'droppedAction:edit': () => t('droppedActions.titles.edit'),
  'droppedAction:delete': () => t('droppedActions.titles.delete'),
  'droppedAction:cancel_send': () => t('droppedActions.titles.cancel_send'),
  'droppedAction:reaction': () => t('droppedActions.titles.reaction'),
  'droppedAction:pin': () => t('droppedActions.titles.pin'),
  'droppedAction:unpin': () => t('droppedActions.titles.unpin'),
  'droppedAction:set_expiry': () => t('droppedActions.titles.set_expiry'),
  'dropReason:message_corrected': () =>
    t('droppedActions.reasons.message_corrected'),
  'dropReason:message_deleted': () =>
    t('droppedActions.reasons.message_deleted'),
  'dropReason:already_sent': () => t('droppedActions.reasons.already_sent'),
  'dropReason:not_delivered': () => t('droppedActions.reasons.not_delivered'),
  'dropReason:not_allowed': () => t('droppedActions.reasons.not_allowed'),
  'dropReason:not_member': () => t('droppedActions.reasons.not_member'),
  'dropReason:conversation_closed': () =>
    t('droppedActions.reasons.conversation_closed'),
  'dropReason:message_quota_exceeded': () =>
    t('delivery.failureReasons.message_quota_exceeded'),
} satisfies Partial<PayloadTexts>;
