import type { Language } from '@wardline/protocol';
import type { Unsubscribe } from './system';

/** `urgent` has its own sound, and the highest interruption level that the system grants. */
export type NotificationChannel = 'normal' | 'urgent';

/** A system setting that prevents alerts. `sound_disabled` includes a blocked or silent channel. */
export type AlertRestriction =
  'permission_missing' | 'sound_disabled' | 'battery_restricted';

interface NotificationMessage {
  readonly senderName: string;
  readonly text: string;
  readonly sentAt: number;
}

export interface SystemNotification {
  readonly id: string;
  readonly channel: NotificationChannel;
  readonly title: string;
  readonly body: string;
  /** Oldest first. Unless empty, Android shows them in conversation style instead of `body`. */
  readonly messages: readonly NotificationMessage[];
  /** No sound, vibration or heads-up display. */
  readonly isSilent: boolean;
}

/** A notification on the `urgent` channel that the system repeats, also after the app's process has ended. */
export interface Reminder {
  readonly id: string;
  readonly title: string;
  readonly body: string;
  /** The label of the action that has the effect of `stopReminder` without opening the app. */
  readonly silenceLabel: string;
  /** Also the delay of the first repetition. Divides a minute, because iOS repeats only calendar triggers this often. */
  readonly intervalSeconds: number;
}

/** Calls take effect in the order in which they are made. Without permission, posting does nothing and resolves. */
export interface SystemNotifications {
  /**
   * Creates or renames the channels in the system's settings. Precedes the first post or reminder of a process.
   * `language` selects the resources of Android's wake service, which can run without JavaScript.
   */
  configureChannels(
    names: Readonly<Record<NotificationChannel, string>>,
    language: Language,
  ): Promise<void>;
  /** In the order of `AlertRestriction`. Shows no prompt. */
  listRestrictions(): Promise<readonly AlertRestriction[]>;
  /** Shows the system's prompt or, when it has none left, its settings page. May resolve before the user has decided. */
  requestExemption(restriction: AlertRestriction): Promise<void>;
  /** Replaces the notification with the same `id`. A locked device hides its text, as far as the system allows. */
  postNotification(notification: SystemNotification): Promise<void>;
  /** Does nothing when `id` is not displayed. */
  removeNotification(id: string): Promise<void>;
  /** The displayed notifications, including those of earlier processes and excluding the reminder. */
  listNotificationIds(): Promise<readonly string[]>;
  /** The system posts it on the `normal` channel after `delayMs`, without the app's process. Replaces a pending one with the same `id`. */
  scheduleNotification(
    notification: Pick<SystemNotification, 'id' | 'title' | 'body'>,
    delayMs: number,
  ): Promise<void>;
  /** Also removes it once it is displayed. */
  cancelScheduledNotification(id: string): Promise<void>;
  /** The pending and displayed ones, which `listNotificationIds` excludes. */
  listScheduledIds(): Promise<readonly string[]>;
  /** Replaces the device's one reminder. A tap or a dismissal does not stop it. */
  startReminder(reminder: Reminder): Promise<void>;
  /** Also removes the reminder's notification. */
  stopReminder(): Promise<void>;
  isReminderActive(): Promise<boolean>;
  /** Plays the channel's sound without a notification, subject to the ringer switch. */
  playSound(channel: NotificationChannel): Promise<void>;
  /** Does nothing where the launcher derives the badge from the notifications. */
  setBadgeCount(count: number): Promise<void>;
  /** A tap opens the app and removes the notification. The last tap without a listener goes to the next listener. */
  onTap(listener: (id: string) => void): Unsubscribe;
}
