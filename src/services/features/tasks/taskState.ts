import type { TaskChange, TaskFields } from '@wardline/protocol/payloads/tasks';
import type {
  MessageEntry,
  MessageOf,
  RevisionTimes,
} from '../../messaging/model/types';
import { isNewerAction } from '../../messaging/payloads/actionRules';

declare module '../../messaging/model/types' {
  interface ContentTypes {
    task: Task;
  }
}

type TaskStatus = 'open' | 'completed' | 'cancelled';

/** `senderId` and `order` identify a step. */
export interface TaskStep extends RevisionTimes {
  readonly senderId: string;
  readonly order: number;
  readonly change: TaskChange;
  /** The step crossed another and had no effect. It is kept, because a second completion can be a second dose. */
  readonly isStale?: boolean;
}

export interface Task extends Readonly<TaskFields> {
  readonly kind: 'task';
  readonly status: TaskStatus;
  readonly initialAssigneeId: string | null;
  /** In log order. */
  readonly steps: readonly TaskStep[];
}

export type TaskMessage = MessageOf<'task'>;

export const isTaskMessage = (
  message: MessageEntry | null | undefined,
): message is TaskMessage => message?.content.kind === 'task';

export const isOpenTask = (
  message: MessageEntry | null | undefined,
): message is TaskMessage & { readonly content: { readonly status: 'open' } } =>
  isTaskMessage(message) && message.content.status === 'open';

export const isSameStep = (
  left: Pick<TaskStep, 'senderId' | 'order'>,
  right: Pick<TaskStep, 'senderId' | 'order'>,
) => left.senderId === right.senderId && left.order === right.order;

export const getStepNote = ({ change }: TaskStep): string =>
  'note' in change ? change.note : '';

/** Undefined while the task is open. */
export function findClosingStep({ status, steps }: Task): TaskStep | undefined {
  return status === 'open'
    ? undefined
    : steps.filter(step => !step.isStale).at(-1);
}

/** Null when `change` is stale. */
function getChangedFields(
  task: Task,
  change: TaskChange,
): Partial<Task> | null {
  if (change.type === 'reopen') {
    return findClosingStep(task)?.senderId === change.closedBy
      ? { status: 'open' }
      : null;
  }
  if (task.status !== 'open') {
    return null;
  }
  switch (change.type) {
    case 'assign':
    case 'hand_over':
      return task.assigneeId === change.previousAssigneeId
        ? { assigneeId: change.assigneeId }
        : null;
    case 'complete':
      return { status: 'completed' };
    case 'cancel':
      return { status: 'cancelled' };
    case 'reschedule':
      return { dueAt: change.dueAt };
  }
}

/** Pure and idempotent. Of two conflicting steps the first in the log applies, and a sender's retry never undoes its later step. */
export function applyTaskStep(
  task: Task,
  { isStale: _isStale, ...step }: TaskStep,
): Task {
  if (task.steps.some(other => isSameStep(other, step))) {
    return task;
  }
  const isOvertaken = task.steps.some(
    other => other.senderId === step.senderId && !isNewerAction(step, other),
  );
  const fields = isOvertaken ? null : getChangedFields(task, step.change);
  return {
    ...task,
    ...fields,
    steps: [...task.steps, fields ? step : { ...step, isStale: true }],
  };
}
