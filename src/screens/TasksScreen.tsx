import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PendingHandovers } from '../components/handovers/PendingHandovers';
import { TaskList, type TaskListFilter } from '../components/tasks/TaskList';
import { TaskNotices } from '../components/tasks/TaskNotices';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import { Button, Chip, ChipRow, Screen, StackHeader } from '../ui';

const FILTERS = ['mine', 'unassigned', 'all', 'closed'] as const;

export function TasksScreen({ navigation }: MainScreenProps<'Tasks'>) {
  const counts = useLiveQuery(
    ({ tasks }) => ({
      mine: tasks.listOpenTasks('mine').length,
      unassigned: tasks.listOpenTasks('unassigned').length,
      all: tasks.listOpenTasks().length,
      closed: 0,
    }),
    [],
  );
  const [filter, setFilter] = useState<TaskListFilter>(
    counts.mine > 0 ? 'mine' : 'all',
  );
  return (
    <Screen testID="tasks-screen">
      <StackHeader title={t('tasks.title')} onBack={navigation.goBack} />
      <ChipRow label={t('tasks.filterLabel')}>
        {FILTERS.map(option => (
          <Chip
            key={option}
            label={t(`tasks.filters.${option}`)}
            count={option === 'all' ? 0 : counts[option]}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipRow>
      <TaskList
        key={filter}
        filter={filter}
        header={
          <>
            <PendingHandovers />
            <TaskNotices />
          </>
        }
      />
      <View style={styles.footer}>
        <Button
          icon={ArrowRightLeft}
          label={t('handovers.handOver')}
          onPress={() => navigation.navigate('NewHandover')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: spacing.listMargin,
    paddingVertical: spacing.md,
  },
});
