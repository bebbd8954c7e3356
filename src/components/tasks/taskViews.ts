import ListChecks from 'lucide-react-native/icons/list-checks';
import { t } from '../../i18n';
import type { PayloadViews } from '../payloads/payloadView';
import { TaskBody } from './TaskBody';
import { TaskForm } from './TaskForm';
import { taskTexts } from './taskTexts';

export const taskViews = {
  ...taskTexts,
  task: {
    ...taskTexts.task,
    Body: TaskBody,
    isCard: true,
    form: {
      Page: TaskForm,
      tile: {
        order: 15,
        icon: ListChecks,
        color: 'amber',
        getLabel: () => t('tasks.task'),
        // Anyone may ask to join a community.
        isAvailable: ({ conversationId }, { conversations }) =>
          !conversations.isCommunity(conversationId),
        getCaseActionLabel: () => t('tasks.addToCase'),
      },
    },
  },
} satisfies Partial<PayloadViews>;
