import { DAY_MS, MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { createEcgJpeg } from '../../dev/headless/photos';
import { setAccountSuspended } from '../../server/src/accounts/operatorService';
import { expect, expectAccessible } from './support';
import { openThread } from './support/clinicalSteps';
import { getListRow, getSheet, openTab } from './support/commonSteps';
import { getConversationPage, test } from './support/conversationSteps';
import { openChatInfo } from './support/groupSteps';
import { dragTool, pickFiles, submitPhotos } from './support/photoSteps';

const POLICY = {
  operatorName: 'St Brigid’s Hospital',
  supportContact: 'IT service desk, 020 7946 0100',
  privacyNoticeUrl: 'https://example.org/privacy',
  maxExpiryDays: 7,
  isExportAllowed: false,
  isCaptureAlwaysBlocked: true,
  idleLockMinutes: 5,
} as const;

test('policy: 15 idle minutes lock the app and keep the draft; touches and typing postpone the lock, and messages do not', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await bob.sendText(conversationId, 'Which dose?');
  const device = await openDevice(alice);
  const { field, list, getBody } = getConversationPage(device);
  const content = device.page.getByTestId('protected-content');
  await getListRow(device, 'Bob Osei').click();
  await expect(field).toBeVisible();
  expect(await device.isCaptureBlocked()).toBe(false);

  await device.advanceClock(14 * MINUTE_MS);
  await list.tap({ position: { x: 5, y: 5 } });
  await device.advanceClock(14 * MINUTE_MS);
  await field.fill('Gentamicin 5 mg/kg');
  await device.advanceClock(14 * MINUTE_MS);
  await bob.sendText(conversationId, 'Still there?');
  await expect(getBody('Still there?')).toBeVisible();
  await expect(content).toHaveCSS('opacity', '1');

  await device.advanceClock(MINUTE_MS);
  await expect(content).toHaveCSS('opacity', '0');
  await device.enterPinCode();
  await expect(content).toHaveCSS('opacity', '1');
  await expect(field).toHaveValue('Gentamicin 5 mg/kg');
});

test('policy: the idle lock keeps a photo edit, and waits for a recording', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await bob.sendText(conversationId, 'Any update?');
  const device = await openDevice(alice);
  const content = device.page.getByTestId('protected-content');
  await getListRow(device, 'Bob Osei').click();

  await pickFiles(device, [await createEcgJpeg()]);
  await device.getButton('Cover or edit').click();
  await dragTool(device, 'Cover', [0.1, 0.1, 0.9, 0.9]);
  await device.advanceClock(15 * MINUTE_MS);
  await expect(content).toHaveCSS('opacity', '0');
  await device.enterPinCode();
  await expect(device.getButton('Undo')).toBeEnabled();
  await device.getButton('Done').click();
  await submitPhotos(device);

  const timer = device.page.getByRole('timer');
  await device.getButton('Record a voice note').click();
  await expect(timer).toHaveText(/0:\d\d/);
  for (let index = 0; index < 2; index++) {
    await device.advanceClock(8 * MINUTE_MS);
    await expect(timer).not.toHaveText(await timer.innerText());
  }
  await expect(content).toHaveCSS('opacity', '1');
  await device.getButton('Stop recording').click();
  await expect(device.getButton('Send voice note')).toBeVisible();
  await device.advanceClock(15 * MINUTE_MS);
  await expect(content).toHaveCSS('opacity', '0');
  await device.enterPinCode();
  await expect(device.getButton('Send voice note')).toBeVisible();
});

test.describe('with every value set', () => {
  test.use({ serverOptions: { policy: POLICY } });

  test('policy: Welcome names the operator before registration, also after an offline start', async ({
    createDevice,
  }) => {
    const device = await createDevice('new', { width: 360, height: 640 });
    const operatorLine = device.getVisibleText(
      'Provided by St Brigid’s Hospital',
    );
    await expect(operatorLine).toBeVisible();
    await device.setOnline(false);
    await device.restart();
    await device.setOnline(true);
    await expect(operatorLine).toBeVisible();
    await expect(device.getVisibleText(POLICY.supportContact)).toBeVisible();
    await expect(device.getButton('Get started')).toBeInViewport({ ratio: 1 });
    await expectAccessible(device.page);
    await device.getButton('Privacy notice').click();
    expect(await device.getOpenedUrls()).toEqual([POLICY.privacyNoticeUrl]);
    expect(await device.isCaptureBlocked()).toBe(true);
  });

  test('policy: Settings shows it offline and follows a change, and a rejection names the support contact', async ({
    pair: { alice, conversationId },
    openDevice,
    server,
  }) => {
    await alice.syncConversation(conversationId);
    const device = await openDevice(alice, { width: 360, height: 640 });
    await device.setOnline(false);
    await device.restart();
    await device.enterPinCode();
    await openTab(device, 'Settings');
    for (const text of [
      POLICY.operatorName,
      POLICY.supportContact,
      'Deletion limit',
      'Exporting',
      '5 minutes without use',
    ]) {
      await expect(device.getVisibleText(text)).toBeVisible();
    }
    expect(await device.isCaptureBlocked()).toBe(true);
    await expectAccessible(device.page);

    Object.assign(server.context.config.policy, {
      supportContact: 'Switchboard, ext. 0',
      isCaptureAlwaysBlocked: false,
    });
    await device.setOnline(true);
    await expect(device.getVisibleText('Switchboard, ext. 0')).toBeVisible();
    expect(await device.isCaptureBlocked()).toBe(false);

    await openTab(device, 'Chats');
    await setAccountSuspended(server.context, alice.userId, true);
    await expect(
      device.getVisibleText(
        'Contact your administrator (Switchboard, ext. 0).',
      ),
    ).toBeVisible();
  });

  test('policy: a case offers no PDF and no summary copy', async ({
    pair: { alice, bob, conversationId },
    openDevice,
  }) => {
    await queueCase(bob, conversationId, {
      title: 'Swollen calf',
      patientReference: 'Bed 4',
      question: 'Anticoagulate?',
    });
    const device = await openDevice(alice);
    await getListRow(device, 'Bob Osei').click();
    await openThread(device, 'Swollen calf');
    await device.getButton('Case actions').click();
    await expect(device.getButton(/second opinion/i)).toBeVisible();
    await expect(
      device.getButton(/Copy summary|Export for the record/),
    ).toHaveCount(0);
  });

  test('policy: a chat shows the deletion limit, offers nothing longer and deletes on time', async ({
    pair: { alice, bob, conversationId },
    openDevice,
  }) => {
    const message = await bob.sendText(conversationId, 'Bed 4: K 6.1');
    const device = await openDevice(alice, { width: 360, height: 640 });
    const { page, getBody } = getConversationPage(device);
    await getListRow(device, 'Bob Osei').click();
    await expect(
      page.getByLabel('Deleted 7 days after it’s read'),
    ).toBeVisible();
    await bob.waitForDeliveryState(message, 'read');
    await device.setOnline(false);
    await device.advanceTime(7 * DAY_MS + MINUTE_MS);
    await expect(getBody('Bed 4: K 6.1')).toHaveCount(0);

    await openChatInfo(device);
    const expiryRow = getListRow(device, 'Automatic deletion');
    await expect(expiryRow).toContainText(
      'Your organisation’s limit is 7 days',
    );
    await expiryRow.click();
    await expect(
      getSheet(device, 'Automatic deletion').getByText(/^(Off|\d+ days?)$/),
    ).toHaveText(['1 day', '7 days']);
  });
});
