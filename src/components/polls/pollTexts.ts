import { t } from '../../i18n';
import type { PayloadTexts } from '../payloads/payloadText';
import { describeOptionTally } from './describeTally';

export const pollTexts = {
  poll: {
    getPreview: ({ question }) => t('polls.preview', { question }),
    listSummaryLines: ({ question, isClosed, options }) => [
      t(isClosed ? 'polls.caseSummary.closed' : 'polls.caseSummary.open', {
        question,
      }),
      ...options.map(option => `- ${describeOptionTally(option)}`),
    ],
    getDraftLabel: () => t('polls.draftLabel'),
  },
  'droppedAction:vote': () => t('polls.droppedActions.vote'),
  'droppedAction:close_poll': () => t('polls.droppedActions.close_poll'),
  'dropReason:poll_closed': () => t('polls.dropReasons.poll_closed'),
} satisfies Partial<PayloadTexts>;
