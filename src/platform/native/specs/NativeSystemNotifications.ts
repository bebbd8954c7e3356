import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

/** `SystemNotifications` documents the methods. They run in order on one queue. */
export interface Spec extends TurboModule {
  configureChannels(
    normalName: string,
    urgentName: string,
    language: string,
  ): void;
  listRestrictions(): Promise<string[]>;
  requestExemption(restriction: string): Promise<void>;
  postNotification(
    notificationId: string,
    channel: string,
    title: string,
    body: string,
    messages: readonly CodegenTypes.UnsafeObject[],
    isSilent: boolean,
  ): void;
  removeNotification(notificationId: string): void;
  listNotificationIds(): Promise<string[]>;
  scheduleNotification(
    notificationId: string,
    title: string,
    body: string,
    delayMs: number,
  ): void;
  cancelScheduledNotification(notificationId: string): void;
  listScheduledIds(): Promise<string[]>;
  startReminder(
    notificationId: string,
    title: string,
    body: string,
    silenceLabel: string,
    intervalSeconds: number,
  ): void;
  stopReminder(): void;
  isReminderActive(): Promise<boolean>;
  playSound(channel: string): void;
  setBadgeCount(count: number): void;
  /** Returns the last tap once. The first call enables `onTap`. */
  takeTappedId(): Promise<string | null>;
  readonly onTap: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('SystemNotifications');
