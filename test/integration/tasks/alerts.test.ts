import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { syncDevices } from '../../../dev/headless/scenarios';
import { MAX_SCHEDULED_COUNT } from '../../../src/services/features/notifications/scheduledAlerts';
import { MUTED_INDEFINITELY } from '../../../src/services/messaging/conversationList/chatList';
import { getSystemState, listTaskNotices, setUpTaskTests } from './support';

const { createWard } = setUpTaskTests();

const getLastAlertHint = ({ interceptor }) =>
  interceptor.clientFrames.filter(frame => frame.type === 'send').at(-1).alert;

const getDueTime = ({ session }) =>
  session.serverClock.getEstimateMs() + HOUR_MS;

test('an assignment and a reassignment pass mute and are in the alert hint', async () => {
  const { alice, bob, carol, conversationId, caseRef, addTask, syncMembers } =
    await createWard();
  for (const device of [alice, carol]) {
    device.readTimeline(conversationId);
    device.session.chatList.setMutedUntil(conversationId, MUTED_INDEFINITELY);
    device.platform.appLifecycle.setState('background');
  }
  const listBodies = async device =>
    (await getSystemState(device)).notifications
      .filter(({ id }) => id !== conversationId)
      .map(({ body }) => body);

  const ref = await addTask(bob, 'ECG', { assigneeId: carol.userId });
  expect(getLastAlertHint(bob)).toEqual({
    level: 'normal',
    userIds: [carol.userId],
  });
  expect(await listBodies(carol)).toEqual(['New message']);
  expect(await listBodies(alice)).toEqual([]);

  bob.session.tasks.assignTask(ref, alice.userId);
  await syncMembers();
  expect(getLastAlertHint(bob).userIds).toEqual([carol.userId, alice.userId]);
  expect(await listBodies(alice)).toEqual(['Your jobs or cases have changed']);
  expect([alice, carol].map(listTaskNotices)).toEqual([
    ['Bob gave you a job: ECG'],
    ['Bob reassigned your job: ECG'],
  ]);

  alice.platform.appLifecycle.setState('active');
  alice.readTimeline(conversationId, caseRef.caseId);
  expect(await listBodies(alice)).toEqual([]);
  alice.session.tasks.completeTask(ref);
  await syncMembers();
  expect(getLastAlertHint(alice)).toEqual({ level: 'silent' });
});

test('a due task reminds its owner with the app closed, without its text, whatever the device clock shows', async () => {
  const { bob, carol, addTask, syncMembers } = await createWard();
  const { clock, systemNotifications } = carol.platform;
  carol.setOnline(false);
  clock.shiftWallTime(-5 * HOUR_MS);
  carol.setOnline(true);
  await syncMembers();
  const fields = { assigneeId: carol.userId, dueAt: getDueTime(bob) };
  await addTask(bob, 'Potassium', fields);
  await addTask(bob, 'ECG', fields);
  await getSystemState(carol);
  expect((await getSystemState(bob)).scheduledNotifications).toEqual([]);

  carol.stopApp();
  clock.advanceTime(59 * MINUTE_MS);
  expect(systemNotifications.listDueNotifications()).toEqual([]);
  clock.advanceTime(2 * MINUTE_MS);
  expect(systemNotifications.listDueNotifications()).toMatchObject([
    { title: 'Wardline', body: 'A job is due' },
  ]);

  systemNotifications.tapNotification(
    systemNotifications.listDueNotifications()[0].id,
  );
  await carol.restartApp();
  expect(await new Promise(carol.session.notifications.onNotificationTap)).toBe(
    'tasks',
  );
});

test.each([
  ['completed', ({ tasks }, ref) => tasks.completeTask(ref)],
  ['cancelled', ({ tasks }, ref) => tasks.cancelTask(ref)],
  ['reassigned', ({ tasks, userId }, ref) => tasks.assignTask(ref, userId)],
  ['without a due time', ({ tasks }, ref) => tasks.rescheduleTask(ref, null)],
  ['deleted', (session, ref) => session.messageDeletion.deleteForEveryone(ref)],
])(
  'a reminder is removed, after a wake, once its task is %s',
  async (_name, queueChange) => {
    const { bob, carol, addTask, syncMembers } = await createWard();
    const ref = await addTask(bob, 'ECG', {
      assigneeId: carol.userId,
      dueAt: getDueTime(bob),
    });
    await getSystemState(carol);
    await carol.restartApp();
    expect((await getSystemState(carol)).scheduledNotifications).toHaveLength(
      1,
    );
    queueChange(bob.session, ref);
    await syncMembers();
    expect(
      bob.interceptor.clientFrames.filter(frame =>
        frame.alert?.userIds?.includes(carol.userId),
      ),
    ).toHaveLength(2);
    expect((await getSystemState(carol)).scheduledNotifications).toEqual([]);
  },
);

test('only the earliest reminders are scheduled, in whatever order their tasks arrive', async () => {
  const { bob, caseRef } = await createWard();
  const firstDueAt = getDueTime(bob);
  const dueTimes = Array.from(
    { length: MAX_SCHEDULED_COUNT + 20 },
    (_, index) => firstDueAt + index * MINUTE_MS,
  );
  bob.setOnline(false);
  for (const dueAt of dueTimes.toReversed()) {
    bob.session.tasks.sendTask(caseRef, { text: 'Observations', dueAt });
    await getSystemState(bob);
  }
  expect(
    (await getSystemState(bob)).scheduledNotifications
      .map(({ id }) => Number(id.split('/').at(-1)))
      .sort(),
  ).toEqual(dueTimes.slice(0, MAX_SCHEDULED_COUNT));
});

test('the admins are reminded of a task whose owner and author has left', async () => {
  const { alice, bob, carol, conversationId, addTask } = await createWard();
  await addTask(bob, 'ECG', { assigneeId: bob.userId, dueAt: getDueTime(bob) });
  const countReminders = async device =>
    (await getSystemState(device)).scheduledNotifications.length;
  expect(await countReminders(alice)).toBe(0);
  await bob.session.groups.leaveGroup(conversationId);
  await syncDevices(conversationId, [alice, carol]);
  expect(await Promise.all([alice, bob, carol].map(countReminders))).toEqual([
    1, 0, 0,
  ]);
});
