import pLimit from 'p-limit';
import { isActiveMember } from '../../messaging/conversations/membership';
import { HANDOVER_TIMEOUT_MS } from '../handovers/handovers';
import type { OpenTask } from '../tasks/taskIndex';
import { TASKS_NOTIFICATION_ID } from './alertIndex';
import type { AlertServices } from './alertRules';
import type { Deadline, NotificationFormatter } from './notificationContent';

/** iOS keeps 64 pending requests for an app, which include those of the urgent reminder. */
export const MAX_SCHEDULED_COUNT = 50;

type ScheduledAlertsDependencies = Pick<
  AlertServices,
  | 'changeTracker'
  | 'conversations'
  | 'getLanguage'
  | 'getSessionPhase'
  | 'handovers'
  | 'platform'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'tasks'
  | 'userId'
>;

/** Every task has a recipient: its owner, or else its author, or else the managers. */
function isReminderRecipient(
  { userId, conversations, tasks }: ScheduledAlertsDependencies,
  task: OpenTask,
): boolean {
  const recipientId = tasks.getOwnerId(task) ?? task.senderId;
  return isActiveMember(conversations, task.conversationId, recipientId)
    ? recipientId === userId
    : conversations.canManageConversation(task.conversationId, userId);
}

/** By notification id, earliest first. Tasks with one due time share a notification. */
function getDeadlines(
  services: ScheduledAlertsDependencies,
): Record<string, Deadline> {
  const { userId, handovers, tasks } = services;
  const taskDeadlines = tasks
    .listOpenTasks()
    .flatMap((task): Deadline[] =>
      task.dueAt !== null && isReminderRecipient(services, task)
        ? [{ kind: 'task', timeMs: task.dueAt }]
        : [],
    );
  const handoverDeadlines = handovers
    .listPendingBatches()
    .flatMap(([{ senderId, sentAt, content }]): Deadline[] =>
      senderId === userId && !content.closure
        ? [{ kind: 'handover', timeMs: sentAt + HANDOVER_TIMEOUT_MS }]
        : [],
    );
  return Object.fromEntries(
    [...taskDeadlines, ...handoverDeadlines]
      .sort((left, right) => left.timeMs - right.timeMs)
      .map(deadline => [
        `${TASKS_NOTIFICATION_ID}/${deadline.kind}/${deadline.timeMs}`,
        deadline,
      ]),
  );
}

/** Keeps the system's scheduled notifications equal to the user's deadlines. The returned function awaits that. */
export function startScheduledAlerts(
  services: ScheduledAlertsDependencies,
  formatter: NotificationFormatter,
): () => Promise<void> {
  const { changeTracker, scheduler, serverClock, socket } = services;
  const { systemNotifications } = services.platform;
  const runInOrder = pLimit(1);
  const expectedDeadlines = changeTracker.createLiveQuery(() =>
    services.getSessionPhase() === 'replaced' ? {} : getDeadlines(services),
  );
  /** Scheduled in the current language, with the current estimate of the server's time. */
  const currentIds = new Set<string>();
  let appliedDeadlines: Record<string, Deadline> | null = null;

  /** Makes every change before the second `await`, so that none can follow a wipe. */
  async function applyDeadlines(): Promise<void> {
    if (
      scheduler.isStopped() ||
      expectedDeadlines.getSnapshot() === appliedDeadlines
    ) {
      return;
    }
    const scheduledIds = await systemNotifications.listScheduledIds();
    if (scheduler.isStopped()) {
      return;
    }
    const deadlines = expectedDeadlines.getSnapshot();
    const nowMs = serverClock.getEstimateMs();
    const futureDeadlines = Object.entries(deadlines).filter(
      ([, { timeMs }]) => timeMs > nowMs,
    );
    const excessIds = futureDeadlines
      .slice(MAX_SCHEDULED_COUNT)
      .map(([id]) => id);
    const cancellations = scheduledIds
      .filter(id => !(id in deadlines) || excessIds.includes(id))
      .map(id => systemNotifications.cancelScheduledNotification(id));
    const additions = futureDeadlines
      .slice(0, MAX_SCHEDULED_COUNT)
      .filter(([id]) => !currentIds.has(id) || !scheduledIds.includes(id))
      .map(([id, { kind, timeMs }]) => {
        currentIds.add(id);
        return systemNotifications.scheduleNotification(
          { ...formatter.describeDeadline(kind), id },
          timeMs - nowMs,
        );
      });
    await Promise.all([...cancellations, ...additions]);
    appliedDeadlines = deadlines;
  }

  const syncScheduledAlerts = () =>
    runInOrder(applyDeadlines).catch(scheduler.reportUnexpectedError);

  function scheduleSync(): void {
    if (runInOrder.pendingCount === 0) {
      void syncScheduledAlerts();
    }
  }

  /** Queued, because a running `applyDeadlines` would overwrite `appliedDeadlines`. */
  function rescheduleAll(): void {
    void runInOrder(() => {
      currentIds.clear();
      appliedDeadlines = null;
    });
    void syncScheduledAlerts();
  }

  socket.onFrame(['ready'], rescheduleAll);
  scheduler.runAtStart(() => {
    scheduler.addCleanup(expectedDeadlines.subscribe(scheduleSync));
    scheduler.addCleanup(
      changeTracker.watchValue(services.getLanguage, rescheduleAll),
    );
    scheduleSync();
  });

  return syncScheduledAlerts;
}
