import pLimit from 'p-limit';
import { HANDOVER_TIMEOUT_MS } from '../handovers/handovers';
import { TASKS_NOTIFICATION_ID } from './alertIndex';
import type { AlertServices } from './alertRules';
import type { Deadline, NotificationFormatter } from './notificationContent';

/** iOS keeps 64 pending requests for an app. */
const MAX_SCHEDULED_COUNT = 50;

type ScheduledAlertsDependencies = Pick<
  AlertServices,
  | 'changeTracker'
  | 'getSessionPhase'
  | 'handovers'
  | 'platform'
  | 'scheduler'
  | 'serverClock'
  | 'socket'
  | 'tasks'
  | 'userId'
>;

/** By notification id, earliest first. Tasks with one due time share a notification. */
function getDeadlines({
  userId,
  handovers,
  tasks,
}: ScheduledAlertsDependencies): Record<string, Deadline> {
  // The author is reminded of a task without an owner, so that every due task reminds someone.
  const taskDeadlines = tasks
    .listOpenTasks()
    .flatMap((task): Deadline[] =>
      task.dueAt !== null &&
      (tasks.getOwnerId(task) ?? task.senderId) === userId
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
  /** Scheduled with the current estimate of the server's time. */
  const currentIds = new Set<string>();
  let appliedDeadlines: Record<string, Deadline> | null = null;
  let isStopped = false;

  /** Makes every change before the second `await`, so that none can follow a wipe. */
  async function applyDeadlines(): Promise<void> {
    if (isStopped || expectedDeadlines.getSnapshot() === appliedDeadlines) {
      return;
    }
    const scheduledIds = await systemNotifications.listScheduledIds();
    if (isStopped) {
      return;
    }
    const deadlines = expectedDeadlines.getSnapshot();
    const nowMs = serverClock.getEstimateMs();
    const cancellations = scheduledIds
      .filter(id => !(id in deadlines))
      .map(id => systemNotifications.cancelScheduledNotification(id));
    const additions = Object.entries(deadlines)
      .filter(([, { timeMs }]) => timeMs > nowMs)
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

  socket.onFrame(['ready'], () => {
    currentIds.clear();
    appliedDeadlines = null;
    scheduleSync();
  });
  scheduler.addCleanup(() => (isStopped = true));
  scheduler.runAtStart(() => {
    scheduler.addCleanup(expectedDeadlines.subscribe(scheduleSync));
    scheduleSync();
  });

  return syncScheduledAlerts;
}
