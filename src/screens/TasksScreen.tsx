import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { PendingHandovers } from '../components/handovers/PendingHandovers';
import { NoticeCard } from '../components/tasks/NoticeCard';
import { TaskList } from '../components/tasks/TaskList';
import { TaskNotices } from '../components/tasks/TaskNotices';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { t } from '../i18n';
import type { MainScreenProps } from '../navigation/routes/types';
import { spacing } from '../theme';
import {
  Button,
  Chip,
  ChipRow,
  Screen,
  ScreenFooter,
  StackHeader,
} from '../ui';

const FILTERS = ['mine', 'unassigned', 'all', 'closed'] as const;

export function TasksScreen({ navigation, route }: MainScreenProps<'Tasks'>) {
  const counts = useLiveQuery(
    ({ tasks }) => ({
      mine: tasks.listOpenTasks('mine').length,
      unassigned: tasks.listOpenTasks('unassigned').length,
      all: tasks.listOpenTasks().length,
      closed: 0,
      hidden: tasks.countHiddenOwnTasks(),
    }),
    [],
  );
  const [hadOwnTasks] = useState(counts.mine > 0);
  const filter = route.params?.filter ?? (hadOwnTasks ? 'mine' : 'all');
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
            onPress={() => navigation.setParams({ filter: option })}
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
            {counts.hidden > 0 && (
              <NoticeCard
                tone="warning"
                icon={TriangleAlert}
                title={t('tasks.hidden.title', { count: counts.hidden })}
                text={t('tasks.hidden.text', { count: counts.hidden })}
                onPress={() => navigation.navigate('BlockedPeople')}
              />
            )}
          </>
        }
      />
      <ScreenFooter style={styles.footer}>
        <Button
          variant="secondary"
          icon={Plus}
          label={t('tasks.form.title')}
          onPress={() => navigation.navigate('NewTaskTimeline')}
          style={styles.button}
        />
        <Button
          icon={ArrowRightLeft}
          label={t('handovers.handOver')}
          onPress={() => navigation.navigate('NewHandover')}
          style={styles.button}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.listMargin,
  },
});
