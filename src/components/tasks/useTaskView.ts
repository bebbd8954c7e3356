import type { ScreenSession } from '../../bootstrap/screenServices';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import type { DateFormatter } from '../../i18n/dateFormat';
import { findCaseName } from '../../services/features/cases/caseName';
import { getTaskOwnerId } from '../../services/features/tasks/taskIndex';
import type { TaskMessage } from '../../services/features/tasks/taskState';
import { canWriteInConversation } from '../../services/messaging/conversations/sendRestriction';
import type { MessageRef } from '../../services/messaging/model/types';
import { formatShortCaseLabel } from '../caseLabels/caseLabel';

/** In this device's time zone: "14:05", "tomorrow at 08:00" or "Yesterday at 22:00". */
export function formatDueTime(
  dateFormatter: DateFormatter,
  dueAt: number,
  startOfTodayMs: number,
): string {
  return dueAt < startOfTodayMs
    ? dateFormatter.formatDateTime(dueAt, startOfTodayMs)
    : dateFormatter.formatDeadline(dueAt, startOfTodayMs);
}

function describeOwner(
  { userId, names }: ScreenSession,
  assigneeId: string | null,
  ownerId: string | null,
): string {
  if (!assigneeId) {
    return t('tasks.unassigned');
  }
  const name = names.getPersonName(assigneeId);
  if (!ownerId) {
    return t('tasks.ownerLeft', { name });
  }
  return ownerId === userId ? t('tasks.you') : name;
}

function describeUnsentState(
  { composer, connection, outbox }: ScreenSession,
  task: TaskMessage,
): string | null {
  const items = outbox.listItemsOfMessage(task);
  if (outbox.findDisplayedFailure(items)) {
    return t('tasks.failed');
  }
  // A first attempt takes milliseconds, and a line for it would move the rows below.
  const isDelayed = items.some(
    ({ attemptCount, conversationId }) =>
      attemptCount > 0 ||
      !connection.isConnected() ||
      composer.getSendRestriction(conversationId),
  );
  return isDelayed ? t('tasks.unsent') : null;
}

/** Null when the task is deleted or hidden. */
export function useTaskView({ conversationId, messageId }: MessageRef) {
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  return useLiveQuery(
    session => {
      const { userId, tasks, names, gaps } = session;
      const task = tasks.findTask({ conversationId, messageId });
      if (!task) {
        return null;
      }
      const { assigneeId, dueAt, status } = task.content;
      const isOpen = status === 'open';
      const ownerId = getTaskOwnerId(session, conversationId, task.content);
      const caseName = findCaseName(session, task);
      const canWrite = canWriteInConversation(session, conversationId);
      return {
        task,
        isOpen,
        ownerId,
        canWrite,
        canTake: canWrite && isOpen && ownerId !== userId,
        ownerText: describeOwner(
          session,
          assigneeId,
          isOpen ? ownerId : assigneeId,
        ),
        dueText:
          dueAt === null
            ? null
            : formatDueTime(dateFormatter, dueAt, startOfTodayMs),
        isOverdue: isOpen && tasks.isOverdue(task.content),
        isOutOfDate: gaps.isEntryOutOfDate(task),
        sharerName: task.sharedBy && names.getPersonName(task.sharedBy),
        caseLabel: caseName && formatShortCaseLabel(caseName),
        chatTitle: names.getConversationTitle(conversationId),
        unsentText: describeUnsentState(session, task),
        isCaseDeleted: isOpen && caseName?.title === null,
      };
    },
    [conversationId, dateFormatter, messageId, startOfTodayMs],
  );
}

export type TaskView = NonNullable<ReturnType<typeof useTaskView>>;
