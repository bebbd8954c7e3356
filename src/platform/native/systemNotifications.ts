import { PermissionsAndroid, Platform } from 'react-native';
import type { AlertRestriction, SystemNotifications } from '../notifications';
import NativeNotifications from './specs/NativeSystemNotifications';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

/** False where the system has no such prompt, or no longer shows it. */
async function showAndroidPermissionPrompt(): Promise<boolean> {
  return (
    Platform.OS === 'android' &&
    Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL &&
    (await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
    )) !== PermissionsAndroid.RESULTS.NEVER_ASK_AGAIN
  );
}

export const systemNotifications: SystemNotifications = {
  configureChannels: async ({ normal, urgent }, language) =>
    NativeNotifications.configureChannels(normal, urgent, language),
  listRestrictions: () =>
    NativeNotifications.listRestrictions() as Promise<AlertRestriction[]>,

  async requestExemption(restriction) {
    if (
      restriction !== 'permission_missing' ||
      !(await showAndroidPermissionPrompt())
    ) {
      await NativeNotifications.requestExemption(restriction);
    }
  },

  postNotification: async ({ id, channel, title, body, messages, isSilent }) =>
    NativeNotifications.postNotification(
      id,
      channel,
      title,
      body,
      messages,
      isSilent,
    ),
  removeNotification: async id => NativeNotifications.removeNotification(id),
  listNotificationIds: () => NativeNotifications.listNotificationIds(),
  scheduleNotification: async ({ id, title, body }, delayMs) =>
    NativeNotifications.scheduleNotification(id, title, body, delayMs),
  cancelScheduledNotification: async id =>
    NativeNotifications.cancelScheduledNotification(id),
  listScheduledIds: () => NativeNotifications.listScheduledIds(),
  startReminder: async ({ id, title, body, silenceLabel, intervalSeconds }) =>
    NativeNotifications.startReminder(
      id,
      title,
      body,
      silenceLabel,
      intervalSeconds,
    ),
  stopReminder: async () => NativeNotifications.stopReminder(),
  isReminderActive: () => NativeNotifications.isReminderActive(),
  playSound: async channel => NativeNotifications.playSound(channel),
  setBadgeCount: async count => NativeNotifications.setBadgeCount(count),

  onTap(listener) {
    async function deliverTap(): Promise<void> {
      const id = await NativeNotifications.takeTappedId();
      if (id) {
        listener(id);
      }
    }
    const subscription = NativeNotifications.onTap(deliverTap);
    void deliverTap();
    return () => subscription.remove();
  },
};
