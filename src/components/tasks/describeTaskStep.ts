import { t } from '../../i18n';
import type { TaskStep } from '../../services/features/tasks/taskState';

interface StepFormat {
  getName(userId: string): string;
  formatTime(timeMs: number): string;
}

function describeChange(
  { senderId, change }: TaskStep,
  { getName, formatTime }: StepFormat,
): string {
  const actor = getName(senderId);
  if (change.type === 'reschedule') {
    return change.dueAt === null
      ? t('tasks.steps.clearDueTime', { actor })
      : t('tasks.steps.reschedule', { actor, time: formatTime(change.dueAt) });
  }
  if (change.type !== 'assign') {
    return t(`tasks.steps.${change.type}`, { actor });
  }
  if (!change.assigneeId) {
    return t('tasks.steps.release', { actor });
  }
  return change.assigneeId === senderId
    ? t('tasks.steps.take', { actor })
    : t('tasks.steps.assign', { actor, assignee: getName(change.assigneeId) });
}

/** "Bob Osei gave it to Carol Diaz" */
export function describeTaskStep(step: TaskStep, format: StepFormat): string {
  const text = describeChange(step, format);
  return step.isStale ? t('tasks.steps.stale', { step: text }) : text;
}
