import type { SystemNotification } from '../../src/platform';
import { assertEqual, assertTrue } from './assertions';
import type { Contract, ContractContext } from './contract';

const NOTIFICATION: SystemNotification = {
  id: 'self-test',
  channel: 'normal',
  title: 'Wardline self-test',
  body: 'New message',
  messages: [],
  isSilent: false,
};
/** Both systems update their list of notifications asynchronously. */
const DISPLAY_DELAY_MS = 300;

async function prepareNotifications({ systemNotifications }: ContractContext) {
  await systemNotifications.configureChannels(
    {
      normal: 'Messages',
      urgent: 'Urgent messages',
    },
    'en',
  );
  return systemNotifications;
}

export const systemNotificationsContract: Contract = [
  {
    title: 'lists no restriction once every exemption is granted',
    isInteractive: true,
    async run(context) {
      const notifications = await prepareNotifications(context);
      for (const restriction of await notifications.listRestrictions()) {
        await notifications.requestExemption(restriction);
        await context.driver.grantExemption(restriction);
      }
      assertEqual(await notifications.listRestrictions(), []);
    },
  },
  {
    title: 'plays the sound of each channel without a notification',
    isInteractive: true,
    async run(context) {
      const notifications = await prepareNotifications(context);
      const initialIds = await notifications.listNotificationIds();
      for (const channel of ['normal', 'urgent'] as const) {
        await notifications.playSound(channel);
        assertTrue(
          await context.driver.confirmSound(channel),
          `the sound of channel=${channel} was played`,
        );
      }
      assertEqual(await notifications.listNotificationIds(), initialIds);
    },
  },
  {
    title: 'sets and clears the badge',
    isInteractive: true,
    async run(context) {
      const notifications = await prepareNotifications(context);
      for (const count of [3, 0]) {
        await notifications.setBadgeCount(count);
        assertTrue(
          await context.driver.confirmBadgeCount(count),
          `the badge has count=${count}`,
        );
      }
    },
  },
  {
    title: 'replaces and removes a notification by its id',
    isInteractive: true,
    async run(context) {
      const notifications = await prepareNotifications(context);
      async function countDisplayed() {
        await new Promise<void>(resolve =>
          context.clock.startTimer(resolve, DISPLAY_DELAY_MS),
        );
        const ids = await notifications.listNotificationIds();
        return ids.filter(id => id === NOTIFICATION.id).length;
      }
      await notifications.postNotification(NOTIFICATION);
      await notifications.postNotification({
        ...NOTIFICATION,
        messages: [
          { senderName: 'Tester', text: 'Second', sentAt: Date.now() },
        ],
        isSilent: true,
      });
      assertEqual(await countDisplayed(), 1, 'count after replacement');
      await notifications.removeNotification(NOTIFICATION.id);
      await notifications.removeNotification(NOTIFICATION.id);
      assertEqual(await countDisplayed(), 0, 'count after removal');
    },
  },
  {
    title:
      'displays a scheduled notification when due, and lists it separately until it is cancelled',
    isInteractive: true,
    async run(context) {
      const notifications = await prepareNotifications(context);
      const notification = { ...NOTIFICATION, id: 'self-test-scheduled' };
      async function countListed() {
        await new Promise<void>(resolve =>
          context.clock.startTimer(resolve, DISPLAY_DELAY_MS),
        );
        const idLists = await Promise.all([
          notifications.listScheduledIds(),
          notifications.listNotificationIds(),
        ]);
        return idLists.map(
          ids => ids.filter(id => id === notification.id).length,
        );
      }
      await notifications.scheduleNotification(notification, 120_000);
      await notifications.scheduleNotification(notification, 60_000);
      assertEqual(await countListed(), [1, 0], 'counts after replacement');
      await notifications.scheduleNotification(notification, 0);
      assertTrue(
        await context.driver.confirmDueNotification(notification.id),
        'the due notification is displayed',
      );
      assertEqual(await countListed(), [1, 0], 'counts while displayed');
      await notifications.cancelScheduledNotification(notification.id);
      assertEqual(await countListed(), [0, 0], 'counts after cancellation');
    },
  },
  {
    title: 'retains a tap until a listener is added',
    isInteractive: true,
    async run(context) {
      const notifications = await prepareNotifications(context);
      await notifications.postNotification(NOTIFICATION);
      await context.driver.tapNotification(NOTIFICATION.id);
      const tappedIds: string[] = [];
      const unsubscribe = notifications.onTap(id => tappedIds.push(id));
      await new Promise<void>(resolve =>
        context.clock.startTimer(resolve, DISPLAY_DELAY_MS),
      );
      unsubscribe();
      assertEqual(tappedIds, [NOTIFICATION.id]);
    },
  },
  {
    title: 'keeps a reminder active until it is stopped or silenced',
    isInteractive: true,
    async run(context) {
      const notifications = await prepareNotifications(context);
      for (const endReminder of [
        () => notifications.stopReminder(),
        () => context.driver.silenceReminder(),
      ]) {
        await notifications.startReminder({
          id: 'self-test-reminder',
          title: NOTIFICATION.title,
          body: 'Reminder',
          silenceLabel: 'Silence',
          intervalSeconds: 30,
        });
        assertEqual(await notifications.isReminderActive(), true);
        await endReminder();
        assertEqual(await notifications.isReminderActive(), false);
      }
    },
  },
];
