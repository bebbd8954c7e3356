import ChartBar from 'lucide-react-native/icons/chart-bar';
import { t } from '../../i18n';
import { NOTES_CONVERSATION_ID } from '../../services/messaging/conversations/conversationStore';
import type { PayloadViews } from '../payloads/payloadView';
import { PollBody } from './PollBody';
import { PollForm } from './PollForm';
import { pollTexts } from './pollTexts';

export const pollViews = {
  ...pollTexts,
  poll: {
    ...pollTexts.poll,
    Body: PollBody,
    isCard: true,
    form: {
      Page: PollForm,
      tile: {
        order: 20,
        icon: ChartBar,
        color: 'teal',
        getLabel: () => t('polls.poll'),
        // `NOTES_CONVERSATION_ID` has no recipients.
        isAvailable: ({ conversationId }) =>
          conversationId !== NOTES_CONVERSATION_ID,
        getCaseActionLabel: () => t('polls.addToCase'),
      },
    },
  },
} satisfies Partial<PayloadViews>;
