import { createDemoDevices } from '../../dev/demo/createDemoDevices';
import { expect, expectAccessible, test } from './support';
import { openCaseLibrary } from './support/clinicalSteps';
import { getVisibleElement } from './support/commonSteps';
import { openListedConversation } from './support/groupSteps';

const LARGE_PHONE = { width: 430, height: 932 };

test.use({ serverOptions: {} });

test('clinical: the demo shows cases, a poll, an urgent message, a mention, a correction, a pinned message and cover', async ({
  server,
  openDevice,
}) => {
  test.slow();
  const devices = await createDemoDevices(server, 1500);
  const device = await openDevice(devices.get('amara')!, LARGE_PHONE);
  await expect(getVisibleElement(device, 'urgent-banner')).toContainText(
    'potassium 6.7',
  );
  await expectAccessible(device.page);
  await openListedConversation(device, 'Tomás Lindqvist');
  await expect(getVisibleElement(device, 'availability-card')).toContainText(
    'You are covering',
  );
  await device.getButton('Back').click();

  await openListedConversation(device, 'Acute Medical Unit');
  await expect(getVisibleElement(device, 'mention')).toHaveText(
    '@Amara Okafor',
  );
  await expect(device.getButton(/Pinned.*Board round/)).toBeVisible();
  const correction = getVisibleElement(device, 'message-row').filter({
    hasText: '20 mg daily',
  });
  await expect(correction).toContainText('Edited');
  await expect(correction).toContainText('✅');
  await expectAccessible(device.page);

  await test.step('messages keep half of a small screen, and the urgent text shows once', async () => {
    await device.page.setViewportSize({ width: 360, height: 640 });
    await expect(getVisibleElement(device, 'pinned-bar')).toBeHidden();
    await device.getButton('Urgent · Priya Raman').click();
    const screen = getVisibleElement(device, 'conversation-screen');
    await expect(screen.getByText('potassium 6.7')).toBeInViewport();
    const list = getVisibleElement(device, 'message-list');
    await expect
      .poll(async () => (await list.boundingBox())!.height)
      .toBeGreaterThanOrEqual(320);
    await expectAccessible(device.page);
    await device.getButton(/^Pinned, Cases with unread replies/).click();
    await expect(getVisibleElement(device, 'pinned-bar')).toBeVisible();
    await device.page.setViewportSize(LARGE_PHONE);
  });

  await device.page
    .getByRole('group', { name: 'Cases with unread replies' })
    .getByRole('button')
    .click();
  await expect(
    device.page.getByRole('radio', {
      name: '3 votes (1 doctor, 1 nurse, 1 pharmacist)',
    }),
  ).toBeVisible();
  await expect(getVisibleElement(device, 'urgent-bar')).toContainText(
    'Not from this case',
  );
  await expectAccessible(device.page);
  await device.getButton('Back').click();
  await device.getButton('Back').click();
  await openCaseLibrary(device);
  await expect(getVisibleElement(device, 'case-library-row')).toContainText([
    /Syncope.*Open/,
    /Cellulitis.*Resolved/,
  ]);
  await expectAccessible(device.page);
});
