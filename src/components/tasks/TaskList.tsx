import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useMemo, useState } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { t } from '../../i18n';
import {
  compareByDueTime,
  type OpenTask,
} from '../../services/features/tasks/taskIndex';
import type { TaskFilter } from '../../services/features/tasks/tasks';
import { getMessageKey } from '../../services/messaging/model/refs';
import type { MessageRef } from '../../services/messaging/model/types';
import { EmptyState, useStableCallback, VirtualList } from '../../ui';
import { TaskRow } from './TaskRow';

interface TaskListProps {
  filter: TaskFilter | 'closed';
  header: ReactElement;
}

/** A task that the user changes here keeps its row, so that the next tap cannot land on another patient's task. */
export function TaskList({ filter, header }: TaskListProps) {
  const [changedTasks, setChangedTasks] = useState<Record<string, OpenTask>>(
    {},
  );
  const openTasks = useLiveQuery(
    ({ tasks }) => (filter === 'closed' ? [] : tasks.listOpenTasks(filter)),
    [filter],
  );
  const closedRefs = useLiveQuery(
    ({ tasks }) => (filter === 'closed' ? tasks.listRecentlyClosedTasks() : []),
    [filter],
  );
  const refs = useMemo(
    () => [
      ...Object.values({
        ...changedTasks,
        ...Object.fromEntries(
          openTasks.map(task => [getMessageKey(task), task]),
        ),
      }).sort(compareByDueTime),
      ...closedRefs,
    ],
    [changedTasks, closedRefs, openTasks],
  );
  const retainTask = useStableCallback((ref: MessageRef) => {
    const key = getMessageKey(ref);
    const task = openTasks.find(other => getMessageKey(other) === key);
    if (task) {
      setChangedTasks(previous => ({ ...previous, [key]: task }));
    }
  });

  return (
    <VirtualList
      data={refs}
      keyExtractor={getMessageKey}
      renderItem={({ item }) => (
        <TaskRow
          conversationId={item.conversationId}
          messageId={item.messageId}
          canUndo={getMessageKey(item) in changedTasks}
          onWillChange={retainTask}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          {...t(`tasks.emptyStates.${filter}`, { returnObjects: true })}
        />
      }
    />
  );
}
