import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import {
  getStepNote,
  type TaskMessage,
} from '../../services/features/tasks/taskState';
import { createThemedStyles } from '../../theme';
import { AppText } from '../../ui';
import { SearchableText } from '../highlighting/SearchableText';
import { describeTaskStep } from './describeTaskStep';
import { formatDueTime } from './useTaskView';

function describeCreation(
  { senderId, content: { initialAssigneeId } }: TaskMessage,
  getName: (userId: string) => string,
): string {
  const actor = getName(senderId);
  if (!initialAssigneeId) {
    return t('tasks.steps.create', { actor });
  }
  return initialAssigneeId === senderId
    ? t('tasks.steps.createTaken', { actor })
    : t('tasks.steps.createAssigned', {
        actor,
        assignee: getName(initialAssigneeId),
      });
}

interface TaskStepsProps {
  task: TaskMessage;
  /** Shows only this many latest steps, and not the creation. */
  maxStepCount?: number;
}

/** Who did what, and when, oldest first. */
export function TaskSteps({ task, maxStepCount }: TaskStepsProps) {
  const styles = useStyles();
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const lines = useLiveQuery(
    ({ contacts, names: { getPersonName: getName } }) => [
      {
        text: describeCreation(task, getName),
        timeMs: task.writtenAt ?? task.sentAt,
        note: '',
      },
      ...task.content.steps.map(step => ({
        text: describeTaskStep(step, {
          getName,
          formatTime: dueAt =>
            formatDueTime(dateFormatter, dueAt, startOfTodayMs),
        }),
        timeMs: step.writtenAt ?? step.sentAt,
        note: contacts.isBlocked(step.senderId) ? '' : getStepNote(step),
      })),
    ],
    [dateFormatter, startOfTodayMs, task],
  );
  return (maxStepCount ? lines.slice(1).slice(-maxStepCount) : lines).map(
    ({ text, timeMs, note }, index) => (
      <View key={index} style={styles.step} testID="task-step">
        <AppText variant="subtitle" weight="600">
          {text}
        </AppText>
        {note ? <SearchableText variant="secondary" text={note} /> : null}
        <AppText variant="caption" tone="secondary">
          {dateFormatter.formatDateTime(timeMs, startOfTodayMs)}
        </AppText>
      </View>
    ),
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  step: {
    gap: 1,
    paddingStart: spacing.sm,
    borderStartWidth: 2,
    borderStartColor: colors.switchTrack,
  },
}));
