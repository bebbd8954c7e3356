import { t } from '../../i18n';

type Items = Readonly<Record<'cases' | 'tasks', readonly unknown[]>>;

/** "12 cases and 20 jobs" */
export function describeItems(...parts: readonly Items[]): string {
  const countItems = (kind: keyof Items) =>
    parts.reduce((sum, part) => sum + part[kind].length, 0);
  const cases = t('handovers.caseCount', { count: countItems('cases') });
  const tasks = t('handovers.taskCount', { count: countItems('tasks') });
  if (countItems('cases') === 0) {
    return tasks;
  }
  return countItems('tasks') === 0
    ? cases
    : t('handovers.casesAndTasks', { cases, tasks });
}
