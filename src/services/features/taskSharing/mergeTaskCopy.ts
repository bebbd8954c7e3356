import {
  MAX_SHARED_STEP_COUNT,
  type TaskCopy,
} from '@wardline/protocol/payloads/taskSharing';
import { applyTaskStep, isSameStep, type Task } from '../tasks/taskState';

/** Takes the state of `copy`, and applies the steps of `task` that followed it. The text never changes. */
export function mergeTaskCopy(
  task: Task,
  { status, assigneeId, dueAt, steps }: TaskCopy,
): Task {
  const firstSentAt = steps.at(-MAX_SHARED_STEP_COUNT)?.sentAt ?? 0;
  const lastSentAt = steps.at(-1)?.sentAt ?? 0;
  const ownSteps = task.steps.filter(
    step => !steps.some(other => isSameStep(other, step)),
  );
  // `copy` has every step after `firstSentAt` that took effect.
  const earlierSteps = ownSteps
    .filter(step => step.sentAt < lastSentAt)
    .map(step =>
      step.sentAt > firstSentAt ? { ...step, isStale: true } : step,
    );
  return ownSteps
    .filter(step => step.sentAt >= lastSentAt)
    .reduce(applyTaskStep, {
      ...task,
      status,
      assigneeId,
      dueAt,
      steps: [...earlierSteps, ...steps].sort(
        (left, right) => left.sentAt - right.sentAt,
      ),
    });
}
