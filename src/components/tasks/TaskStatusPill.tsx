import { t } from '../../i18n';
import { StatusPill } from '../../ui';
import type { TaskView } from './useTaskView';

const TONES = {
  open: 'accent',
  completed: 'success',
  cancelled: 'neutral',
} as const;

export function TaskStatusPill({ view }: { view: TaskView }) {
  const { status } = view.task.content;
  return view.isOverdue ? (
    <StatusPill tone="danger" label={t('tasks.overdue')} />
  ) : (
    <StatusPill tone={TONES[status]} label={t(`tasks.statuses.${status}`)} />
  );
}
