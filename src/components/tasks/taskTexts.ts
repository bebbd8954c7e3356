import { t } from '../../i18n';
import { getStepNote } from '../../services/features/tasks/taskState';
import type { SummaryTypes } from '../../services/messaging/model/types';
import type { PayloadTexts } from '../payloads/payloadText';
import { describeTaskStep } from './describeTaskStep';

function listSummaryNotes(
  task: SummaryTypes['task'],
  formatTime: (timeMs: number) => string,
): string[] {
  const { status, assigneeId, initialAssigneeId, dueAt, steps, names } = task;
  const getName = (userId: string) => names[userId] ?? '';
  return [
    [
      t('tasks.summary.status', { status: t(`tasks.statuses.${status}`) }),
      assigneeId
        ? t('tasks.summary.owner', { name: getName(assigneeId) })
        : t('tasks.unassigned'),
      dueAt !== null && t('tasks.summary.due', { time: formatTime(dueAt) }),
      initialAssigneeId &&
        initialAssigneeId !== assigneeId &&
        t('tasks.summary.firstOwner', { name: getName(initialAssigneeId) }),
    ]
      .filter(Boolean)
      .join(' · '),
    ...steps.map(step => {
      const note = getStepNote(step);
      return t(note ? 'tasks.summary.stepWithNote' : 'tasks.summary.step', {
        time: formatTime(step.writtenAt ?? step.sentAt),
        step: describeTaskStep(step, { getName, formatTime }),
        note,
      });
    }),
  ];
}

export const taskTexts = {
  task: {
    getPreview: ({ text, status }) =>
      status === 'open'
        ? t('tasks.preview', { text })
        : t(`tasks.closedPreviews.${status}`, { text }),
    listAccessibilityNotes: ({ status }) => [t(`tasks.statuses.${status}`)],
    listSummaryLines: ({ text }) => [t('tasks.summary.task', { text })],
    listSummaryNotes,
    getDraftLabel: () => t('tasks.draftLabel'),
  },
  'droppedAction:assign_task': () => t('tasks.droppedActions.assign_task'),
  'droppedAction:complete_task': () => t('tasks.droppedActions.complete_task'),
  'droppedAction:cancel_task': () => t('tasks.droppedActions.cancel_task'),
  'droppedAction:reopen_task': () => t('tasks.droppedActions.reopen_task'),
  'droppedAction:reschedule_task': () =>
    t('tasks.droppedActions.reschedule_task'),
  'dropReason:task_completed': () => t('tasks.dropReasons.task_completed'),
  'dropReason:task_cancelled': () => t('tasks.dropReasons.task_cancelled'),
  'dropReason:task_reassigned': () => t('tasks.dropReasons.task_reassigned'),
  'dropReason:task_changed': () => t('tasks.dropReasons.task_changed'),
} satisfies Partial<PayloadTexts>;
