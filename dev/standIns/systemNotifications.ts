import { SECOND_MS } from '@wardline/protocol';
import type {
  AlertRestriction,
  Clock,
  NotificationChannel,
  Reminder,
  SystemNotification,
  SystemNotifications,
} from '../../src/platform';
import { createListenerSet } from './listenerSet';

type ScheduledNotification = Pick<
  SystemNotification,
  'id' | 'title' | 'body'
> & { readonly wallTimeMs: number };

/** The state that the operating system holds, and that therefore outlives a process. Serialisable as JSON. */
interface NotificationCenterState {
  readonly channelNames?: Readonly<Record<NotificationChannel, string>>;
  readonly notifications: readonly SystemNotification[];
  /** Displayed from their `wallTimeMs` on. */
  readonly scheduledNotifications: readonly ScheduledNotification[];
  readonly reminder: (Reminder & { readonly startedAt: number }) | null;
  /** Oldest first, without the reminder's repetitions. */
  readonly playedSounds: readonly NotificationChannel[];
  readonly badgeCount: number;
  readonly restrictions: readonly AlertRestriction[];
  /** Whether the user grants what `requestExemption` asks for. */
  readonly isPromptAccepted: boolean;
  readonly pendingTapId: string | null;
}

export interface MemorySystemNotifications extends SystemNotifications {
  getState(): NotificationCenterState;
  updateState(changes: Partial<NotificationCenterState>): void;
  onStateChange(listener: (state: NotificationCenterState) => void): void;
  /** How often the current reminder has sounded. */
  getRepetitionCount(): number;
  /** The scheduled notifications that are displayed. */
  listDueNotifications(): ScheduledNotification[];
  tapNotification(id: string): void;
}

export function createMemorySystemNotifications(
  clock: Pick<Clock, 'getWallTimeMs'>,
): MemorySystemNotifications {
  const stateListeners = createListenerSet<NotificationCenterState>();
  const tapListeners = new Set<(id: string) => void>();
  let state: NotificationCenterState = {
    notifications: [],
    scheduledNotifications: [],
    reminder: null,
    playedSounds: [],
    badgeCount: 0,
    restrictions: [],
    isPromptAccepted: true,
    pendingTapId: null,
  };

  function updateState(changes: Partial<NotificationCenterState>) {
    state = { ...state, ...changes };
    stateListeners.emitEvent(state);
  }

  const isPermitted = () => !state.restrictions.includes('permission_missing');
  const listOtherNotifications = (id: string) =>
    state.notifications.filter(notification => notification.id !== id);
  const listOtherScheduled = (id: string) =>
    state.scheduledNotifications.filter(notification => notification.id !== id);

  function recordSound(channel: NotificationChannel) {
    if (isPermitted() && !state.restrictions.includes('sound_disabled')) {
      updateState({ playedSounds: [...state.playedSounds, channel] });
    }
  }

  function deliverPendingTap() {
    const { pendingTapId } = state;
    if (pendingTapId !== null && tapListeners.size > 0) {
      updateState({ pendingTapId: null });
      tapListeners.forEach(listener => listener(pendingTapId));
    }
  }

  return {
    configureChannels: async channelNames => updateState({ channelNames }),
    listRestrictions: async () => state.restrictions,
    async requestExemption(restriction) {
      if (state.isPromptAccepted) {
        updateState({
          restrictions: state.restrictions.filter(
            other => other !== restriction,
          ),
        });
      }
    },
    async postNotification(notification) {
      if (isPermitted()) {
        updateState({
          notifications: [
            notification,
            ...listOtherNotifications(notification.id),
          ],
        });
      }
      if (!notification.isSilent) {
        recordSound(notification.channel);
      }
    },
    removeNotification: async id =>
      updateState({ notifications: listOtherNotifications(id) }),
    listNotificationIds: async () => state.notifications.map(({ id }) => id),
    scheduleNotification: async (notification, delayMs) =>
      updateState({
        scheduledNotifications: [
          ...listOtherScheduled(notification.id),
          { ...notification, wallTimeMs: clock.getWallTimeMs() + delayMs },
        ],
      }),
    cancelScheduledNotification: async id =>
      updateState({ scheduledNotifications: listOtherScheduled(id) }),
    listScheduledIds: async () =>
      state.scheduledNotifications.map(({ id }) => id),
    startReminder: async reminder =>
      updateState({
        reminder: { ...reminder, startedAt: clock.getWallTimeMs() },
      }),
    stopReminder: async () => updateState({ reminder: null }),
    isReminderActive: async () => state.reminder !== null,
    playSound: async channel => recordSound(channel),
    setBadgeCount: async badgeCount => updateState({ badgeCount }),
    onTap(listener) {
      tapListeners.add(listener);
      deliverPendingTap();
      return () => void tapListeners.delete(listener);
    },

    getState: () => state,
    updateState,
    onStateChange: stateListeners.addListener,
    getRepetitionCount() {
      const { reminder } = state;
      return reminder && isPermitted()
        ? Math.floor(
            Math.max(0, clock.getWallTimeMs() - reminder.startedAt) /
              (reminder.intervalSeconds * SECOND_MS),
          )
        : 0;
    },
    listDueNotifications: () =>
      state.scheduledNotifications.filter(
        ({ wallTimeMs }) =>
          isPermitted() && wallTimeMs <= clock.getWallTimeMs(),
      ),
    tapNotification(id) {
      updateState({
        notifications: listOtherNotifications(id),
        scheduledNotifications: listOtherScheduled(id),
        pendingTapId: id,
      });
      deliverPendingTap();
    },
  };
}
