import type { PayloadDraft } from '@wardline/protocol';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';
import type { TaskNotices } from './taskNotices';
import { isOpenTask, type TaskMessage } from './taskState';

/** Tells the owner of an open task that it was deleted. */
export function startTaskDeletion(
  {
    userId,
    outbox,
    payloadApplier,
    store,
  }: Pick<MessagingServices, 'outbox' | 'payloadApplier' | 'store' | 'userId'>,
  notices: TaskNotices,
  queueCancellation: (task: TaskMessage) => void,
): Projection {
  /** The open task that the current transaction has erased last. Both listeners run when only its tombstone is stored. */
  let erasedTask: TaskMessage | null = null;

  function takeErasedTask(payload: PayloadDraft): TaskMessage | null {
    const task = erasedTask;
    if (
      payload.kind !== 'delete' ||
      payload.targetMessageId !== task?.messageId
    ) {
      return null;
    }
    erasedTask = null;
    return task;
  }

  // A `delete` wakes no device, so the owner's closed app would keep the task's reminder.
  outbox.onItemChange(({ item, change }) => {
    const task = change === 'added' && takeErasedTask(item.payload);
    if (task) {
      queueCancellation(task);
    }
  });

  payloadApplier.onMessageAction(({ origin: { senderId, sentAt }, action }) => {
    const task = takeErasedTask(action);
    if (task?.content.assigneeId === userId && senderId !== userId) {
      notices.appendNotice(task, sentAt, {
        kind: 'task_deleted',
        actorId: senderId,
      });
    }
  });

  return {
    applyMessageChange({ previous, message }) {
      if (isOpenTask(previous) && message.content.kind === 'deleted') {
        erasedTask = previous;
        store.runAfterCommit(() => (erasedTask = null));
      }
    },
  };
}
