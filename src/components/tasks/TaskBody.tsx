import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { saveOrShowError } from '../../hooks/errorToasts';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Button } from '../../ui';
import { SearchableText } from '../highlighting/SearchableText';
import { CardHeading } from '../message/CardHeading';
import { WarningNote } from '../message/WarningNote';
import type { BodyProps } from '../payloads/payloadView';
import { TaskFacts } from './TaskFacts';
import { TaskStatusPill } from './TaskStatusPill';
import { TaskSteps } from './TaskSteps';
import { useTaskView } from './useTaskView';

const MAX_STEP_COUNT = 2;

export function TaskBody({ message, accessibilityProps }: BodyProps<'task'>) {
  const { conversationId, messageId, content } = message;
  const { tasks, userId } = useSession();
  const navigation = useMainNavigation();
  const view = useTaskView(message);
  return (
    view && (
      <View style={styles.card} testID="task-card">
        <CardHeading icon={ListChecks} label={t('tasks.task')}>
          <TaskStatusPill view={view} />
        </CardHeading>
        <View {...accessibilityProps}>
          <SearchableText variant="headline" text={content.text} />
        </View>
        <TaskFacts view={view} />
        <TaskSteps task={message} maxStepCount={MAX_STEP_COUNT} />
        {view.unsentText !== null && content.steps.length > 0 && (
          <WarningNote text={view.unsentText} />
        )}
        <View style={styles.buttons}>
          {view.canTake && (
            <Button
              variant="inverted"
              size="small"
              label={t('tasks.take')}
              onPress={() =>
                saveOrShowError(() => tasks.assignTask(message, userId))
              }
            />
          )}
          {view.canWrite && view.isOpen && !view.canTake && (
            <Button
              variant="inverted"
              size="small"
              label={t('tasks.complete')}
              onPress={() => saveOrShowError(() => tasks.completeTask(message))}
            />
          )}
          <Button
            variant="text"
            size="small"
            label={t('tasks.details')}
            onPress={() =>
              navigation.push('Task', { conversationId, messageId })
            }
            style={styles.detailsButton}
          />
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  detailsButton: { marginStart: 'auto', marginEnd: -spacing.md },
});
