import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { connectDevices } from '../../dev/headless/scenarios';
import { expect } from './support';
import { expectAccessible } from './support/appearance';
import { getField, getVisibleElement, openTab } from './support/commonSteps';
import { startConversation } from './support/conversationSteps';
import { openListedConversation, test } from './support/groupSteps';

test.use({ serverOptions: {} });

const TEXT = 'Potassium 6.8 in bed 15';

test('alerts: a closed iPhone is texted and then called, and the sender sees each step and reaches the cover', async ({
  group: { alice, bob, carol },
  server,
  openDevice,
}) => {
  const listChannels = (phone: string) =>
    server.pageGateway.deliveredPages
      .filter(page => page.phone === phone)
      .map(page => page.channel);
  const [alicePhone = '', bobPhone = ''] = [alice, bob].map(
    ({ session }) => session.profiles.getAccount()?.phone,
  );
  await connectDevices(bob, carol);
  await bob.session.api.callRoute('setAvailability', {
    status: 'busy',
    endsAt: Date.now() + HOUR_MS,
    coverUserId: carol.userId,
  });
  await carol.session.paging.setPagingEnabled(false);
  // A closed app on iOS has no socket of either kind.
  bob.stopApp();
  bob.setOnline(false);
  const device = await openDevice(alice, { width: 360, height: 640 });
  const urgentBar = getVisibleElement(device, 'urgent-draft-bar');
  const strip = getVisibleElement(device, 'urgency-strip');

  await startConversation(device, 'Bob Osei');
  await device.getButton('Call Bob Osei').click();
  expect(await device.getOpenedUrls()).toEqual([`tel:${bobPhone}`]);
  await getField(device, 'Message').fill(TEXT);
  await device.getButton('Mark as urgent').click();
  await expect(urgentBar).toContainText(
    /Bob Osei.*texted and called if unread/,
  );
  await device.getButton('Send').click();
  await expect(strip).toContainText(/Texted \d/);
  expect(listChannels(bobPhone)).toEqual(['sms']);

  server.clock.advanceTime(3 * MINUTE_MS);
  await device.advanceTime(3 * MINUTE_MS);
  await expect(strip).toContainText(/Texted \d.*Called \d/);
  expect(listChannels(bobPhone)).toEqual(['sms', 'voice']);
  expect(
    JSON.stringify(server.pageGateway.deliveredPages) + server.getLogText(),
  ).not.toMatch(/Potassium|Alice|Bob/);
  await expect(getVisibleElement(device, 'sender-alert')).toContainText(
    'They have been texted or called',
  );
  await expectAccessible(device.page);

  await device.getButton('Send to their cover').click();
  await expect(urgentBar).toContainText(/Carol Núñez.*will not be texted/);
  await expect(getField(device, 'Message')).toHaveValue(TEXT);
  await device.getButton('Send').click();
  await carol.waitUntil(({ urgency }) => urgency.listUnacknowledged()[0]);
  await device.getButton('Back').click();

  bob.setOnline(true);
  await bob.restartApp();
  const message = await bob.waitUntil(
    ({ urgency }) => urgency.listUnacknowledged()[0],
  );
  bob.readTimeline(message.conversationId);
  bob.session.urgency.acknowledgeMessage(message);
  await expect(strip).toContainText(
    /Texted \d.*Called \d.*Read \d.*Acknowledged \d/,
  );

  await device.getButton('Back').click();
  await openListedConversation(device);
  await getField(device, 'Message').pressSequentially('@Bo');
  await device.page
    .getByText('Bob Osei', { exact: true })
    .filter({ visible: true })
    .last()
    .click();
  await device.getButton('Mark as urgent').click();
  await expect(urgentBar).toContainText('Nobody else will be texted');

  await device.getButton('Back').click();
  await openTab(device, 'Settings');
  await device.getButton('Send me a test alert').click();
  await expect
    .poll(() => listChannels(alicePhone).sort())
    .toEqual(['sms', 'voice']);
  await device.page.getByRole('switch', { name: 'Text and call me' }).click();
  await expect(device.getButton('Send me a test alert')).toBeDisabled();
});
