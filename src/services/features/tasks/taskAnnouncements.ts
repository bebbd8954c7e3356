import type { AppliedMessageAction } from '../../messaging/inbox/messageActionApplier';
import type { DroppedAction, MessageRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';
import type { TaskNotices } from './taskNotices';
import {
  getStepNote,
  isSameStep,
  isTaskMessage,
  type TaskMessage,
  type TaskStep,
} from './taskState';

type TaskEvent =
  | 'assign'
  | 'unassign'
  | 'release'
  | 'complete'
  | 'cancel'
  | 'reopen'
  | 'reschedule';

declare module '../../messaging/model/types' {
  interface NoticeTypes {
    /** Only on the device of the user whom the change concerns. */
    tasks: Readonly<
      | {
          kind: 'task_changed';
          event: TaskEvent;
          actorId: string;
          target: MessageRef;
        }
      | { kind: 'task_deleted'; actorId: string }
    >;
  }
}

const ALERTING_DROPPED_ACTIONS: readonly DroppedAction[] = [
  'assign_task',
  'complete_task',
  'cancel_task',
  'reopen_task',
  'reschedule_task',
];

/** Null unless `step` changes a task of `userId`, or leaves a task that `userId` wrote without an owner. */
function findTaskEvent(
  userId: string,
  { senderId: authorId, content }: TaskMessage,
  { senderId, change, isStale }: TaskStep,
): TaskEvent | null {
  // A handover has one notice for all of its items.
  if (isStale || senderId === userId || change.type === 'hand_over') {
    return null;
  }
  if (!('assigneeId' in change)) {
    return content.assigneeId === userId ? change.type : null;
  }
  if (change.assigneeId === userId) {
    return 'assign';
  }
  if (change.previousAssigneeId === userId) {
    return 'unassign';
  }
  return authorId === userId && !change.assigneeId ? 'release' : null;
}

/** Tells the user when another member changes their task, and when their own change has no effect. */
export function startTaskAnnouncements(
  {
    userId,
    contacts,
    payloadApplier,
    timelines,
  }: Pick<
    MessagingServices,
    'contacts' | 'payloadApplier' | 'timelines' | 'userId'
  >,
  notices: TaskNotices,
): Projection {
  function announceStep(task: TaskMessage, step: TaskStep): void {
    const { conversationId, messageId } = task;
    const event = findTaskEvent(userId, task, step);
    if (event) {
      notices.appendNotice(task, step.sentAt, {
        kind: 'task_changed',
        event,
        actorId: step.senderId,
        target: { conversationId, messageId },
      });
    }
  }

  /** A blocked member's step applies, but its text must reach neither the screens nor search. */
  function eraseBlockedNote({ origin, action }: AppliedMessageAction): void {
    const task = timelines.findMessage(
      origin.conversationId,
      action.targetMessageId,
    );
    if (isTaskMessage(task) && task.content.steps.some(getStepNote)) {
      const steps = task.content.steps.map(step =>
        isSameStep(step, origin) && 'note' in step.change
          ? { ...step, change: { ...step.change, note: '' } }
          : step,
      );
      timelines.replaceMessage({
        ...task,
        content: { ...task.content, steps },
      });
    }
  }

  payloadApplier.onMessageAction(({ origin, action }) => {
    if (action.kind === 'update_task' && contacts.isBlocked(origin.senderId)) {
      eraseBlockedNote({ origin, action });
    }
  });

  return {
    applyNewEntry: (entry, index) =>
      notices.trackDroppedAction(entry, index, ALERTING_DROPPED_ACTIONS),

    applyMessageChange({ previous, message }) {
      if (isTaskMessage(previous) && isTaskMessage(message)) {
        const { steps } = previous.content;
        message.content.steps
          .filter(step => !steps.some(other => isSameStep(other, step)))
          .forEach(step =>
            timelines.runAfterProjections(() => announceStep(message, step)),
          );
      }
    },
  };
}
