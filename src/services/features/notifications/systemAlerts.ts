import { type Language, SECOND_MS } from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import pLimit from 'p-limit';
import type { CancelTimer, NotificationChannel } from '../../../platform';
import { getMessageKey } from '../../messaging/model/refs';
import type { MessageRef } from '../../messaging/model/types';
import type { AlertIndex, StoredAlert } from './alertIndex';
import {
  type AlertServices,
  countBadgedConversations,
  countPendingRequests,
} from './alertRules';
import {
  type ContentServices,
  getNotificationContent,
  isAlertCurrent,
  type NotificationFormatter,
} from './notificationContent';

export const REMINDER_ID = 'reminder';
const REMINDER_INTERVAL_SECONDS = 30;
/** Android drops the updates of an app that posts more than five a second. */
const MIN_SYNC_INTERVAL_MS = 250;
/** Both systems list a notification only some time after it was posted. */
const DISPLAY_DELAY_MS = SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;
/** A burst of non-urgent messages sounds once. */
export const MIN_SOUND_INTERVAL_MS = 2 * SECOND_MS;

type SystemAlertsDependencies = ContentServices &
  Pick<
    AlertServices,
    | 'appStore'
    | 'approvals'
    | 'changeTracker'
    | 'chatList'
    | 'getLanguage'
    | 'platform'
    | 'scheduler'
    | 'urgency'
  >;

const isPending = (alert: StoredAlert) => alert.state === 'pending';
const hasBanner = ({ source }: StoredAlert) =>
  source.kind === 'message' || source.kind === 'unfetched';

/** Keeps the system's notifications, reminder and badge equal to what `alertIndex` implies, and sounds each alert once. */
export function createSystemAlerts(
  services: SystemAlertsDependencies,
  alertIndex: AlertIndex,
  formatter: NotificationFormatter,
  getRouteTimelineId: () => string | null,
) {
  const { appStore, changeTracker, scheduler, urgency } = services;
  const { clock, systemNotifications } = services.platform;
  const appState = changeTracker.createSignal(appStore.getState());
  const runInOrder = pLimit(1);
  const lastPosts = new Map<string, { text: unknown; timeMs: number }>();
  let channelLanguage: Language | undefined;
  let reminderLanguage: Language | undefined;
  let cancelSyncTimer: CancelTimer | null = null;
  let lastSyncTimeMs = -Infinity;
  let lastSoundTimeMs = -Infinity;

  const expectedState = changeTracker.createLiveQuery(() => {
    const { lock, preferences } = appState.get();
    const visibleId =
      lock.isCovered || lock.isLocked ? null : getRouteTimelineId();
    const alerts = alertIndex.listAlerts();
    const unacknowledgedKeys = new Set(
      urgency.listUnacknowledged().map(getMessageKey),
    );
    const alertsById = new Map<string, StoredAlert[]>();
    for (const alert of alerts) {
      const id = alert.notificationId;
      if (id !== visibleId && isAlertCurrent(services, alert)) {
        alertsById.set(id, [...(alertsById.get(id) ?? []), alert]);
      }
    }
    return {
      language: services.getLanguage(),
      isForeground: !lock.isCovered,
      badgeCount:
        countBadgedConversations(services) + countPendingRequests(services),
      urgentAlerts: alerts.filter(
        ({ source }) =>
          source.kind === 'message' &&
          unacknowledgedKeys.has(getMessageKey(source)),
      ),
      notifications: Array.from(alertsById, ([id, ownAlerts]) => ({
        id,
        alerts: ownAlerts,
        text: formatter.describeContent(
          getNotificationContent(
            services,
            ownAlerts,
            preferences.areSystemPreviewsEnabled,
          ),
        ),
      })),
    };
  });

  /** Returns whether `channel` may sound now, and records the sound. */
  function reserveSound(channel: NotificationChannel): boolean {
    const timeMs = clock.getMonotonicTimeMs();
    const isAllowed =
      channel === 'urgent' || timeMs - lastSoundTimeMs >= MIN_SOUND_INTERVAL_MS;
    if (isAllowed) {
      lastSoundTimeMs = timeMs;
    }
    return isAllowed;
  }

  /** Makes every call before the first `await`, so that none can follow a wipe. */
  async function applyState(
    displayedIds: readonly string[],
    isReminderActive: boolean,
  ): Promise<void> {
    const { language, isForeground, badgeCount, urgentAlerts, notifications } =
      expectedState.getSnapshot();
    const nextStates = new Map<string, StoredAlert['state'] | null>(
      alertIndex.listAlerts().map(({ alertId }) => [alertId, null]),
    );
    const getChannel = (alerts: readonly StoredAlert[]) =>
      alerts.some(alert => urgentAlerts.includes(alert)) ? 'urgent' : 'normal';
    const timeMs = clock.getMonotonicTimeMs();
    const isDisplayed = (id: string) =>
      displayedIds.includes(id) ||
      timeMs - (lastPosts.get(id)?.timeMs ?? -Infinity) < DISPLAY_DELAY_MS;
    const calls: Promise<void>[] = [];

    // A notification that the user has dismissed returns only with a new alert.
    const retained = notifications.filter(
      ({ id, alerts }) =>
        isDisplayed(id) ||
        alerts.some(
          alert => isPending(alert) && !(isForeground && hasBanner(alert)),
        ),
    );
    for (const id of new Set([...displayedIds, ...lastPosts.keys()])) {
      if (!retained.some(notification => notification.id === id)) {
        lastPosts.delete(id);
        calls.push(systemNotifications.removeNotification(id));
      }
    }
    for (const { id, alerts, text } of retained) {
      const newAlerts = alerts.filter(isPending);
      const isNew = newAlerts.length > 0;
      alerts.forEach(({ alertId }) => nextStates.set(alertId, 'announced'));
      if (isNew || !isEqual(lastPosts.get(id)?.text, text)) {
        const channel = getChannel(isNew ? newAlerts : alerts);
        const isSilent = isForeground || !isNew || !reserveSound(channel);
        lastPosts.set(id, { text, timeMs });
        calls.push(
          systemNotifications.postNotification({
            ...text,
            id,
            channel,
            isSilent,
          }),
        );
      }
    }

    const newAlerts = [
      ...urgentAlerts,
      ...notifications.flatMap(({ alerts }) => alerts),
    ].filter(isPending);
    const channel = getChannel(newAlerts);
    if (
      isForeground &&
      newAlerts.length > 0 &&
      (channel === 'urgent' ||
        appState.get().preferences.areInAppSoundsEnabled) &&
      reserveSound(channel)
    ) {
      calls.push(systemNotifications.playSound(channel));
    }

    // An inactive reminder with `repeating` alerts was silenced by the user.
    const repeatingAlerts = urgentAlerts.filter(
      alert =>
        isPending(alert) || (alert.state === 'repeating' && isReminderActive),
    );
    repeatingAlerts.forEach(({ alertId }) =>
      nextStates.set(alertId, 'repeating'),
    );
    const hasLanguageChanged = (reminderLanguage ?? language) !== language;
    reminderLanguage = language;
    if (repeatingAlerts.some(alert => isPending(alert) || hasLanguageChanged)) {
      calls.push(
        systemNotifications.startReminder({
          ...formatter.describeReminder(),
          id: REMINDER_ID,
          intervalSeconds: REMINDER_INTERVAL_SECONDS,
        }),
      );
    } else if (isReminderActive && repeatingAlerts.length === 0) {
      calls.push(systemNotifications.stopReminder());
    }

    await Promise.all([
      ...calls,
      systemNotifications.setBadgeCount(badgeCount),
    ]);
    alertIndex.updateStates(nextStates);
  }

  /** Resolves when the system has every alert that was stored before the call. A failure is reported and retried. */
  const syncSystemAlerts = (): Promise<void> =>
    runInOrder(async () => {
      cancelSyncTimer?.();
      cancelSyncTimer = null;
      lastSyncTimeMs = clock.getMonotonicTimeMs();
      try {
        if (channelLanguage !== services.getLanguage()) {
          channelLanguage = services.getLanguage();
          await systemNotifications.configureChannels(
            formatter.getChannelNames(),
            channelLanguage,
          );
        }
        const [displayedIds, isReminderActive] = await Promise.all([
          systemNotifications.listNotificationIds(),
          systemNotifications.isReminderActive(),
        ]);
        if (!scheduler.isStopped()) {
          await applyState(displayedIds, isReminderActive);
        }
      } catch (error) {
        scheduler.reportUnexpectedError(error);
        channelLanguage = undefined;
        lastPosts.clear();
        scheduler.startTimer(scheduleSync, RETRY_DELAY_MS);
      }
    });

  /** The first change after an idle interval needs no timer, because Android suspends timers in the background. */
  function scheduleSync(): void {
    const delayMs =
      lastSyncTimeMs + MIN_SYNC_INTERVAL_MS - clock.getMonotonicTimeMs();
    if (delayMs > 0) {
      cancelSyncTimer ??= scheduler.startTimer(syncSystemAlerts, delayMs);
    } else {
      lastSyncTimeMs = clock.getMonotonicTimeMs();
      void syncSystemAlerts();
    }
  }

  scheduler.addCleanup(
    appStore.subscribe(() => appState.set(appStore.getState())),
  );
  scheduler.runAtStart(() => {
    scheduler.addCleanup(expectedState.subscribe(scheduleSync));
    scheduleSync();
  });

  return {
    syncSystemAlerts,

    isRepeating: (message: MessageRef): boolean =>
      alertIndex
        .listAlerts()
        .some(
          ({ source, state }) =>
            state === 'repeating' &&
            source.kind === 'message' &&
            getMessageKey(source) === getMessageKey(message),
        ),

    /** Stops the repetition for every urgent message so far, and acknowledges none. */
    async silenceReminder(): Promise<void> {
      await systemNotifications.stopReminder();
      await syncSystemAlerts();
    },
  };
}
