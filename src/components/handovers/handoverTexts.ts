import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';
import { describeItems } from './describeItems';

export const handoverTexts = {
  handover: {
    getPreview: content =>
      t('handovers.preview', { items: describeItems(content) }),
    listSummaryLines: summary => [
      t('handovers.summary.handover', {
        recipient: summary.recipientName,
        items: describeItems(summary),
      }),
      summary.note,
    ],
    listSummaryNotes: ({ closure }, formatTime) => [
      closure
        ? t(
            closure.note
              ? 'handovers.summary.closureWithNote'
              : 'handovers.summary.closure',
            {
              time: formatTime(closure.sentAt),
              status: t(`handovers.statuses.${closure.outcome}`),
              note: closure.note,
            },
          )
        : t('handovers.summary.pending'),
    ],
  },
  'droppedAction:handover_accepted': () =>
    t('handovers.droppedActions.handover_accepted'),
  'droppedAction:handover_declined': () =>
    t('handovers.droppedActions.handover_declined'),
  'droppedAction:handover_withdrawn': () =>
    t('handovers.droppedActions.handover_withdrawn'),
  'droppedAction:take_case': () => t('handovers.droppedActions.take_case'),
  'dropReason:handover_accepted': () =>
    t('handovers.dropReasons.handover_accepted'),
  'dropReason:handover_declined': () =>
    t('handovers.dropReasons.handover_declined'),
  'dropReason:handover_withdrawn': () =>
    t('handovers.dropReasons.handover_withdrawn'),
  'dropReason:case_owner_changed': () =>
    t('handovers.dropReasons.case_owner_changed'),
} satisfies Partial<PayloadTexts>;
