import { trimInput } from '@wardline/protocol';
import type { TaskChange, TaskFields } from '@wardline/protocol/payloads/tasks';
import { createEventChannel } from '../../infrastructure/runtime/eventChannel';
import { createDeadlineTracker } from '../../infrastructure/time/deadlineTracker';
import type { MessageRef, TimelineRef } from '../../messaging/model/types';
import type { SendOptions } from '../../messaging/sending/composer';
import type { CaseServices } from '../cases/caseServices';
import { startTaskAnnouncements } from './taskAnnouncements';
import { startTaskDeletion } from './taskDeletion';
import { createTaskIndex, getTaskOwnerId, type OpenTask } from './taskIndex';
import { createTaskNotices } from './taskNotices';
import { findClosingStep, type Task, type TaskMessage } from './taskState';

export type TaskFilter = 'mine' | 'unassigned' | 'all';

/** Every change is synchronous, works offline, and does nothing when the task already has its effect. */
export function createTasks(services: CaseServices) {
  const { userId, composer, store } = services;
  const changes = createEventChannel<MessageRef & { change: TaskChange }>();
  const { listOpenTasks, ...index } = createTaskIndex(services);
  const notices = createTaskNotices(services);
  const deadlines = createDeadlineTracker(services);

  const getOwnerId = (task: OpenTask) =>
    getTaskOwnerId(services, task.conversationId, task);
  const listOtherUserIds = (userIds: readonly (string | null)[]) =>
    [...new Set(userIds)].flatMap(id => (id && id !== userId ? id : []));

  function queueChange(task: TaskMessage, change: TaskChange): void {
    const { conversationId, messageId, senderId, content } = task;
    store.runTransaction(() => {
      changes.emitEvent({ conversationId, messageId, change });
      composer.sendAction(conversationId, {
        kind: 'update_task',
        targetMessageId: messageId,
        change,
        // The author has the reminder of an unassigned task, and a closed app removes it only after a wake.
        mentionedUserIds: listOtherUserIds([
          getTaskOwnerId(services, conversationId, content) ??
            (content.dueAt === null ? null : senderId),
          'assigneeId' in change ? (change.assigneeId ?? senderId) : null,
        ]),
      });
    });
  }

  function changeTask(
    ref: MessageRef,
    getChange: (task: Task) => TaskChange | false | undefined,
  ): void {
    const task = index.findTask(ref);
    const change = task && getChange(task.content);
    if (change) {
      queueChange(task, change);
    }
  }

  const closeTask = (type: 'complete' | 'cancel', ref: MessageRef, note = '') =>
    changeTask(
      ref,
      ({ status }) => status === 'open' && { type, note: trimInput(note) },
    );

  return {
    ...index,
    notices,
    announcementProjection: startTaskAnnouncements(services, notices),
    deletionProjection: startTaskDeletion(services, notices, task =>
      queueChange(task, { type: 'cancel', note: '' }),
    ),
    /** Fires inside the transaction, before the change is queued. */
    onWillChange: changes.addListener,
    getOwnerId,
    /** A live query that gets false runs again when the task is due. */
    isOverdue: ({ dueAt }: Pick<TaskFields, 'dueAt'>) =>
      dueAt !== null && deadlines.hasPassed(dueAt),

    /** By due time. */
    listOpenTasks: (filter: TaskFilter = 'all'): OpenTask[] =>
      listOpenTasks().filter(
        task =>
          filter === 'all' ||
          getOwnerId(task) === (filter === 'mine' ? userId : null),
      ),

    /** Returns the message id. The assignee is mentioned, which passes mute. */
    sendTask: (
      timeline: TimelineRef,
      {
        text,
        assigneeId = null,
        dueAt = null,
      }: Pick<TaskFields, 'text'> & Partial<TaskFields>,
      options: SendOptions = {},
    ): string =>
      composer.sendContent(
        timeline,
        { kind: 'task', text: trimInput(text), assigneeId, dueAt },
        {
          ...options,
          mentionedUserIds: listOtherUserIds([
            assigneeId,
            ...(options.mentionedUserIds ?? []),
          ]),
        },
      ),

    /** Null leaves the task unassigned. */
    assignTask: (ref: MessageRef, assigneeId: string | null) =>
      changeTask(
        ref,
        task =>
          task.status === 'open' &&
          task.assigneeId !== assigneeId && {
            type: 'assign',
            assigneeId,
            previousAssigneeId: task.assigneeId,
          },
      ),
    rescheduleTask: (ref: MessageRef, dueAt: number | null) =>
      changeTask(
        ref,
        task =>
          task.status === 'open' &&
          task.dueAt !== dueAt && { type: 'reschedule', dueAt },
      ),
    completeTask: (ref: MessageRef, note?: string) =>
      closeTask('complete', ref, note),
    cancelTask: (ref: MessageRef, note?: string) =>
      closeTask('cancel', ref, note),
    reopenTask: (ref: MessageRef) =>
      changeTask(ref, task => {
        const step = findClosingStep(task);
        return step && { type: 'reopen', closedBy: step.senderId };
      }),
  };
}

export type Tasks = ReturnType<typeof createTasks>;

/** A function picks the members that it needs. */
export interface TaskServices extends CaseServices {
  readonly tasks: Tasks;
}
