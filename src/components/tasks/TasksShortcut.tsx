import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet } from 'react-native';
import type { ScreenSession } from '../../bootstrap/screenServices';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Card, Row, StatusPill } from '../../ui';

/** Null until the user has a task, or a case to hand over. */
function summarizeTasks({ tasks, handovers }: ScreenSession) {
  if (!tasks.hasTasks() && handovers.listOpenCases().length === 0) {
    return null;
  }
  const ownTasks = tasks.listOpenTasks('mine');
  const overdueCount = ownTasks.filter(tasks.isOverdue).length;
  const unassignedCount = tasks.listOpenTasks('unassigned').length;
  if (overdueCount > 0) {
    const text = t('tasks.shortcuts.overdueCount', { count: overdueCount });
    return { text, isOverdue: true };
  }
  const text =
    ownTasks.length === 0 && unassignedCount > 0
      ? t('tasks.shortcuts.unassignedCount', { count: unassignedCount })
      : t('tasks.shortcuts.ownCount', { count: ownTasks.length });
  return { text, isOverdue: false };
}

/** The entry to Jobs on the Chats screen. */
export function TasksShortcut() {
  const navigation = useMainNavigation();
  const summary = useLiveQuery(session => summarizeTasks(session), []);
  return (
    summary && (
      <Card style={styles.card}>
        <Row
          icon={ListChecks}
          iconColor="amber"
          title={t('tasks.title')}
          value={summary.isOverdue ? undefined : summary.text}
          trailing={
            summary.isOverdue && (
              <StatusPill tone="danger" label={summary.text} />
            )
          }
          onPress={() => navigation.navigate('Tasks')}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({ card: { marginVertical: spacing.xs } });
