import type { TaskFields } from '@wardline/protocol/payloads/tasks';
import { defineTable } from '../../infrastructure/storage/tableDefinition';
import {
  isActiveMember,
  isConversationActive,
} from '../../messaging/conversations/membership';
import { getMessageKey } from '../../messaging/model/refs';
import type { MessageRef, TimelineRef } from '../../messaging/model/types';
import type { MessagingServices } from '../../messaging/services/messagingServices';
import type { Projection } from '../../messaging/timeline/projections';
import type { ThreadRef } from '../../messaging/timeline/threadDirectory';
import { isTaskMessage, type TaskMessage } from './taskState';

const RECENTLY_CLOSED_TASK_COUNT = 50;

/** Holds no text, so that counts and reminders open no content store. */
export interface OpenTask
  extends TimelineRef, MessageRef, Readonly<Omit<TaskFields, 'text'>> {
  readonly senderId: string;
  readonly sentAt: number;
}

export const taskIndexTables = {
  /** An array, because a handover changes it once for each task and an object of this size is slow to copy. */
  openTasks: defineTable<readonly OpenTask[]>({
    name: 'openTasks',
    version: 2,
    scope: 'derived',
    isIncremental: true,
    defaultValue: [],
  }),
  recentlyClosedTasks: defineTable<readonly MessageRef[]>({
    name: 'recentlyClosedTasks',
    version: 1,
    scope: 'derived',
    isIncremental: true,
    defaultValue: [],
  }),
};

function toOpenTask(message: TaskMessage): OpenTask {
  const { conversationId, caseId, messageId, senderId, sentAt } = message;
  const { assigneeId, dueAt } = message.content;
  return {
    conversationId,
    caseId,
    messageId,
    senderId,
    sentAt,
    assigneeId,
    dueAt,
  };
}

/** The assignee, unless that user has left, was removed or has signed out. */
export function getTaskOwnerId(
  { conversations }: Pick<MessagingServices, 'conversations'>,
  conversationId: string,
  { assigneeId }: Pick<TaskFields, 'assigneeId'>,
): string | null {
  return assigneeId && isActiveMember(conversations, conversationId, assigneeId)
    ? assigneeId
    : null;
}

export const compareByDueTime = (left: OpenTask, right: OpenTask) =>
  (left.dueAt ?? Number.MAX_VALUE) - (right.dueAt ?? Number.MAX_VALUE) ||
  left.sentAt - right.sentAt ||
  (left.messageId < right.messageId ? -1 : 1);

/** The open tasks of all conversations. No query depends on the number of closed ones. */
export function createTaskIndex({
  store,
  userId,
  contacts,
  conversations,
  outbox,
  timelineReader,
}: Pick<
  MessagingServices,
  | 'contacts'
  | 'conversations'
  | 'outbox'
  | 'store'
  | 'timelineReader'
  | 'userId'
>) {
  const openTasks = store.openRecord(taskIndexTables.openTasks);
  const closedTasks = store.openRecord(taskIndexTables.recentlyClosedTasks);

  const isTaskConversation = (conversationId: string) =>
    !conversations.isCommunity(conversationId) &&
    isConversationActive(conversations, conversationId);

  /** A stored or queued task with the queued changes applied, unless it is hidden. */
  function findTask(ref: MessageRef): TaskMessage | undefined {
    const message = timelineReader.getMessage(ref);
    return isTaskMessage(message) ? message : undefined;
  }

  /** The tasks that are in the outbox or have a change there, by message key. */
  function getQueuedTasks(): Map<string, TaskMessage | undefined> {
    const refs = outbox
      .listAllItems()
      .filter(({ payload }) => ['task', 'update_task'].includes(payload.kind))
      .map(item => ({
        conversationId: item.conversationId,
        messageId: outbox.getSubjectMessageId(item),
      }));
    return new Map(refs.map(ref => [getMessageKey(ref), findTask(ref)]));
  }

  /** With queued changes applied, and without the tasks of blocked users, communities and inactive conversations. Unsorted. */
  function collectOpenTasks(
    isIncluded: (task: OpenTask) => boolean = () => true,
  ): OpenTask[] {
    const queuedTasks = getQueuedTasks();
    return [
      ...openTasks
        .get()
        .filter(
          task => isIncluded(task) && !queuedTasks.has(getMessageKey(task)),
        ),
      ...[...queuedTasks.values()]
        .flatMap(task =>
          task?.content.status === 'open' ? toOpenTask(task) : [],
        )
        .filter(isIncluded),
    ].filter(
      ({ conversationId, senderId }) =>
        !contacts.isBlocked(senderId) && isTaskConversation(conversationId),
    );
  }

  const projection: Projection = {
    rebuiltTables: Object.values(taskIndexTables),

    applyMessageChange({ previous, message }) {
      if (
        previous?.content === message.content ||
        (!isTaskMessage(previous) && !isTaskMessage(message))
      ) {
        return;
      }
      const { conversationId, messageId } = message;
      const task = isTaskMessage(message) ? message : null;
      const isOpen = task?.content.status === 'open';
      const isOtherTask = (ref: MessageRef) =>
        ref.messageId !== messageId || ref.conversationId !== conversationId;
      openTasks.set(
        openTasks
          .get()
          .filter(isOtherTask)
          .concat(isOpen ? toOpenTask(task) : []),
      );
      closedTasks.set(
        closedTasks
          .get()
          .filter(isOtherTask)
          .concat(task && !isOpen ? { conversationId, messageId } : [])
          .slice(-RECENTLY_CLOSED_TASK_COUNT),
      );
    },
  };

  return {
    projection,
    findTask,
    /** Includes hidden, queued and recently closed tasks. */
    hasTasks: (): boolean =>
      closedTasks.get().length > 0 ||
      openTasks.get().length > 0 ||
      getQueuedTasks().size > 0,
    /** Without queued changes, and with hidden tasks. */
    listLoggedOpenTasks: openTasks.get,
    /** Earliest due time first. Tasks without one are last, oldest first. */
    listOpenTasks: () => collectOpenTasks().sort(compareByDueTime),
    countOpenTasks: ({ conversationId, caseId }: ThreadRef): number =>
      collectOpenTasks(
        task =>
          task.caseId === caseId && task.conversationId === conversationId,
      ).length,

    /** The user's open tasks in groups that a block of their author hides. Other members still see the user as their owner. */
    countHiddenOwnTasks: (): number =>
      openTasks
        .get()
        .filter(
          ({ conversationId, senderId, assigneeId }) =>
            assigneeId === userId &&
            contacts.isBlocked(senderId) &&
            isTaskConversation(conversationId) &&
            conversations.getConversation(conversationId).kind === 'group',
        ).length,

    /** Latest first. */
    listRecentlyClosedTasks(): MessageRef[] {
      const queuedTasks = getQueuedTasks();
      return closedTasks
        .get()
        .filter(ref => !queuedTasks.has(getMessageKey(ref)))
        .map(findTask)
        .concat([...queuedTasks.values()])
        .flatMap(task =>
          task && task.content.status !== 'open'
            ? { conversationId: task.conversationId, messageId: task.messageId }
            : [],
        )
        .reverse();
    },
  };
}
