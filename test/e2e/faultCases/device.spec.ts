import { describeAccount } from '../../../server/src/operator/describeAccount';
import { expect, type BrowserDevice } from '../support';
import { getListRow, openTab } from '../support/commonSteps';
import { startConversation, test } from '../support/conversationSteps';

/** UTC+05:45 all year, so no time equals that of the browser's Europe/London. */
const TIME_ZONE = 'Asia/Kathmandu';

async function changeTimeSettings(
  device: BrowserDevice,
  is24HourClock: boolean,
) {
  await device.setLifecycleState('background');
  await device.page.evaluate(
    settings => window.wardline!.platform.deviceInfo.setTimeSettings(settings),
    { timeZone: TIME_ZONE, is24HourClock },
  );
  await device.setLifecycleState('active');
}

function formatTime(timeMs: number, timeZone: string, hourCycle = 'h23') {
  return new Date(timeMs).toLocaleTimeString(`en-GB-u-hc-${hourCycle}`, {
    timeZone,
    hour: hourCycle === 'h23' ? '2-digit' : 'numeric',
    minute: '2-digit',
  });
}

test('fault cases: times follow a time zone and a 24-hour setting that change in the background', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { device, getRow } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const { sentAt } = await bob.sendText(conversationId, 'Given now');
  const row = getRow('Given now');
  await expect(row).toContainText(formatTime(sentAt, 'Europe/London'));

  await changeTimeSettings(device, true);
  await expect(row).toContainText(formatTime(sentAt, TIME_ZONE));

  await changeTimeSettings(device, false);
  const expectedTime = formatTime(sentAt, TIME_ZONE, 'h12');
  await expect(row).toContainText(expectedTime);
  await device.getButton(/^Back/).click();
  await openTab(device, 'Chats');
  await expect(getListRow(device, 'Bob Osei')).toContainText(expectedTime);
});

test('fault cases: "On call until 08:00" ends at 08:00 in the changed time zone', async ({
  pair: { alice, bob },
  openDevice,
}) => {
  const device = await openDevice(alice);
  await openTab(device, 'Settings');
  await changeTimeSettings(device, true);
  await device.getButton(/^Availability/).click();
  await device.page.getByRole('radio', { name: 'On call' }).click();
  await device.getButton('08:00').click();
  await device.getButton('Save').click();
  const { endsAt } = await bob.waitUntil(
    ({ profiles }) => profiles.getProfile(alice.userId)?.availability,
  );
  expect(formatTime(endsAt, TIME_ZONE)).toBe('08:00');
});

test('fault cases: Settings shows the device code that the operator sees', async ({
  server,
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  const user = await server.context.database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', alice.userId)
    .executeTakeFirstOrThrow();
  const { deviceCode } = JSON.parse(
    await describeAccount(server.context, user),
  );
  const device = await openDevice(alice);
  await openTab(device, 'Settings');
  await expect(
    device.getVisibleText(`This phone: ${deviceCode}`),
  ).toBeVisible();
});
