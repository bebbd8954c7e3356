import { MINUTE_MS } from '@wardline/protocol';
import { createEcgJpeg, sendPhotos } from '../../dev/headless/photos';
import {
  expect,
  expectAccessible,
  type BrowserDevice,
  waitForStableScreen,
} from './support';
import { openTab } from './support/commonSteps';
import {
  appendNumberedHistory,
  getConversationPage,
  listDeliveryStates,
  openConversation,
  test,
} from './support/conversationSteps';
import { recordExposedContent } from './support/frameRecorder';
import { expectImageWidth } from './support/photoSteps';

const WRONG_PIN_CODE = '000000';
const PHOTO_WIDTH = 600;
const CONTENT_PATTERN = /potassium|Osei|Hart|Sign out|Profile saved|Reply/;

const getLockScreen = ({ page }: BrowserDevice) =>
  page.getByTestId('lock-screen');

test('acceptance 3: after 3 min in the background, the PIN restores the screen, scroll position and draft', async ({
  pair,
  openDevice,
}) => {
  appendNumberedHistory(pair.alice, pair.conversationId, 60);
  const device = await openDevice(pair.alice);
  const conversation = await openConversation(device, 'Bob Osei');
  await conversation.field.fill('Half-written plan');
  await expect(conversation.getBody('Note 59')).toBeInViewport();
  await waitForStableScreen(device.page);
  await conversation.scrollBy(-700);
  await expect(conversation.getBody('Note 40')).toBeInViewport();
  const expectedBox = await conversation.getBody('Note 40').boundingBox();

  await device.simulateBackgroundInterval(MINUTE_MS);
  await expect(getLockScreen(device)).toBeHidden();
  await device.simulateBackgroundInterval(3 * MINUTE_MS);
  await expect(getLockScreen(device)).toBeVisible();
  expect(await device.isCaptureBlocked()).toBe(true);

  await device.enterPinCode();
  await expect(conversation.field).toHaveValue('Half-written plan');
  await expect
    .poll(() => conversation.getBody('Note 40').boundingBox())
    .toEqual(expectedBox);
  expect(await device.isCaptureBlocked()).toBe(false);
});

test('acceptance 4: the tenth incorrect PIN code wipes the device, offline and across a restart', async ({
  pair,
  openDevice,
}) => {
  await pair.alice.sendText(pair.conversationId, 'Bed 4: potassium 6.8');
  const device = await openDevice(pair.alice, { isLocked: true });
  const alert = device.page.getByRole('alert');
  await device.setOnline(false);
  for (let remainingCount = 9; remainingCount >= 1; remainingCount--) {
    await device.enterPinCode(WRONG_PIN_CODE);
    await expect(alert).toContainText(`Wrong PIN. ${remainingCount} attempt`);
  }
  await device.restart();
  await expect(alert).toContainText('1 attempt left');

  await device.enterPinCode(WRONG_PIN_CODE);
  await expect(
    device.getVisibleText('wrong PIN was entered 10 times'),
  ).toBeVisible();
  await expect(device.getButton('Get started')).toBeVisible();
  expect(await device.dumpStorage()).toMatchObject([
    { key: 'pendingSignOuts' },
  ]);
  expect(await device.page.content()).not.toMatch(CONTENT_PATTERN);
});

test('a message that arrives behind the lock stays delivered until the PIN is entered', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'Any results?');
  const device = await openDevice(alice);
  await openConversation(device, 'Bob Osei');
  await device.simulateBackgroundInterval(3 * MINUTE_MS);
  await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
  await expect(device.page.getByTestId('message-banner')).toBeVisible();
  // The receipt for a later message shows that no read receipt preceded it.
  await bob.sendText(conversationId, 'Repeating the sample');
  const getStates = () => listDeliveryStates(bob, conversationId);
  await expect.poll(getStates).toEqual(['delivered', 'delivered']);

  await device.enterPinCode();
  await expect.poll(getStates).toEqual(['read', 'read']);
});

const OVERLAY_STEPS: Record<
  string,
  (device: BrowserDevice) => Promise<unknown>
> = {
  async 'a confirmation sheet'(device) {
    await device.getButton('Sign out').click();
    await expect(device.page.getByRole('dialog')).toBeVisible();
  },
  async 'a message menu'(device) {
    await openTab(device, 'Chats');
    await (
      await openConversation(device, 'Bob Osei')
    ).openMenu('Check the potassium');
  },
  async 'a photo'(device) {
    await openTab(device, 'Chats');
    await openConversation(device, 'Bob Osei');
    await device.getButton('Photo').click();
    await expectImageWidth(
      device.page.getByTestId('photo-viewer-screen'),
      PHOTO_WIDTH,
    );
    const stopRecording = await recordExposedContent(
      device.page,
      CONTENT_PATTERN,
    );
    expect(await stopRecording()).toContainEqual(
      expect.stringMatching(/^blob:/),
    );
  },
  async 'a toast'(device) {
    await device.getButton('Edit profile').click();
    await device.getButton('Save').click();
    await expect(device.getVisibleText('Profile saved')).toBeVisible();
  },
};

for (const [overlayName, openOverlay] of Object.entries(OVERLAY_STEPS)) {
  test(`locking over ${overlayName} and tapping a wake shows no content in any frame`, async ({
    pair: { alice, bob, conversationId },
    openDevice,
  }) => {
    await sendPhotos(alice, conversationId, {
      sources: [await createEcgJpeg({ width: PHOTO_WIDTH })],
    });
    await alice.sendText(conversationId, 'Check the potassium');
    alice.session.preferences.updatePreferences({ arePreviewsEnabled: true });
    const device = await openDevice(alice);
    const { page } = device;
    const stopControlRecording = await recordExposedContent(
      page,
      CONTENT_PATTERN,
    );
    await page.getByRole('tab', { name: 'Settings' }).click();
    await openOverlay(device);
    expect(await stopControlRecording()).not.toEqual([]);

    await device.setLifecycleState('inactive');
    const stopRecording = await recordExposedContent(page, CONTENT_PATTERN);
    expect(await page.getByTestId('privacy-cover').boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...page.viewportSize(),
    });
    await device.simulateBackgroundInterval(3 * MINUTE_MS);
    await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
    await device.fireWake(conversationId);
    await page.getByTestId('message-banner').getByText('New message').click();
    await expect(getLockScreen(device)).toBeVisible();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(
      CONTENT_PATTERN,
    );
    expect(await stopRecording()).toEqual([]);

    await device.enterPinCode();
    await expect(
      getConversationPage(device).list.getByText('Bed 4: potassium 6.8'),
    ).toBeVisible();
  });
}

test('a screen reader speaks nothing from beneath the lock', async ({
  createClinician,
  openDevice,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  await bob.session.contacts.requestConnection(alice.userId);
  const device = await openDevice(alice);
  const { page } = device;
  await page.route(/\/accept$/, async route => {
    await page.evaluate(() => window.wardline!.services.appLock.lockApp());
    await route.continue();
  });
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await device.getButton('Accept Bob Osei').click();
  await expect(
    page
      .getByRole('status', { includeHidden: true })
      .filter({ hasText: 'Bob Osei' }),
  ).toBeAttached();

  await device.enterPinCode(WRONG_PIN_CODE);
  await expect
    .poll(() => page.evaluate(() => window.wardline!.announcements))
    .toEqual([expect.stringContaining('Wrong PIN')]);
});

test('"Forgot PIN?" explains the consequence and starts again', async ({
  createClinician,
  openDevice,
}) => {
  const device = await openDevice(await createClinician('Alice Hart'), {
    isLocked: true,
  });
  await device.getButton('Forgot PIN?').click();
  await expect(device.getVisibleText('can’t be restored')).toBeVisible();
  await expect(device.getButton('Erase and start again')).toBeDisabled();
  await device.page.getByRole('checkbox').click();
  await device.getButton('Erase and start again').click();
  await expect(device.getVisibleText('choose a new PIN')).toBeVisible();
  await expect.poll(() => device.dumpStorage()).toEqual([]);
});

test('accessibility: Lock, its banner and Forgot PIN', async ({
  pair,
  openDevice,
}) => {
  const device = await openDevice(pair.alice, {
    isLocked: true,
    width: 320,
    height: 640,
  });
  await device.enterPinCode(WRONG_PIN_CODE);
  await expect(device.page.getByRole('alert')).toBeVisible();
  await pair.bob.sendText(pair.conversationId, 'Any results?');
  await expect(device.page.getByTestId('message-banner')).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton('Forgot PIN?').click();
  await expectAccessible(device.page);
});
