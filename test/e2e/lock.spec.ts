import { MINUTE_MS } from '@wardline/protocol';
import { createEcgJpeg, sendPhotos } from '../../dev/headless/photos';
import {
  expect,
  expectAccessible,
  type Phone,
  waitForStableScreen,
} from './support';
import { openTab } from './support/commonSteps';
import {
  appendNumberedHistory,
  getChat,
  listDeliveryStates,
  openChat,
  test,
} from './support/conversationSteps';
import { recordExposedContent } from './support/frameRecorder';
import { expectImageWidth } from './support/photoSteps';

const WRONG_PIN = '000000';
const PHOTO_WIDTH = 600;
const CONTENT_PATTERN = /potassium|Osei|Hart|Sign out|Profile saved|Reply/;

const getLockScreen = ({ page }: Phone) => page.getByTestId('lock-screen');

test('acceptance 3: after 3 min in the background, the PIN restores the screen, scroll position and draft', async ({
  pair,
  openPhone,
}) => {
  appendNumberedHistory(pair.alice, pair.conversationId, 60);
  const phone = await openPhone(pair.alice);
  const chat = await openChat(phone, 'Bob Osei');
  await chat.field.fill('Half-written plan');
  await expect(chat.getBody('Note 59')).toBeInViewport();
  await waitForStableScreen(phone.page);
  await chat.scrollBy(-700);
  await expect(chat.getBody('Note 40')).toBeInViewport();
  const expectedBox = await chat.getBody('Note 40').boundingBox();

  await phone.backgroundFor(MINUTE_MS);
  await expect(getLockScreen(phone)).toBeHidden();
  await phone.backgroundFor(3 * MINUTE_MS);
  await expect(getLockScreen(phone)).toBeVisible();
  expect(await phone.isCaptureBlocked()).toBe(true);

  await phone.enterPin();
  await expect(chat.field).toHaveValue('Half-written plan');
  await expect
    .poll(() => chat.getBody('Note 40').boundingBox())
    .toEqual(expectedBox);
  expect(await phone.isCaptureBlocked()).toBe(false);
});

test('acceptance 4: the tenth wrong PIN wipes the phone, offline and across a restart', async ({
  pair,
  openPhone,
}) => {
  await pair.alice.sendText(pair.conversationId, 'Bed 4: potassium 6.8');
  const phone = await openPhone(pair.alice, { isLocked: true });
  const alert = phone.page.getByRole('alert');
  await phone.setOnline(false);
  for (let remainingCount = 9; remainingCount >= 1; remainingCount--) {
    await phone.enterPin(WRONG_PIN);
    await expect(alert).toContainText(`Wrong PIN. ${remainingCount} attempt`);
  }
  await phone.restart();
  await expect(alert).toContainText('1 attempt left');

  await phone.enterPin(WRONG_PIN);
  await expect(
    phone.getVisibleText('wrong PIN was entered 10 times'),
  ).toBeVisible();
  await expect(phone.getButton('Get started')).toBeVisible();
  expect(await phone.dumpStorage()).toMatchObject([{ key: 'pendingSignOuts' }]);
  expect(await phone.page.content()).not.toMatch(CONTENT_PATTERN);
});

test('a message that arrives behind the lock stays delivered until the PIN is entered', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await alice.sendText(conversationId, 'Any results?');
  const phone = await openPhone(alice);
  await openChat(phone, 'Bob Osei');
  await phone.backgroundFor(3 * MINUTE_MS);
  await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
  await expect(phone.page.getByTestId('message-banner')).toBeVisible();
  // The receipt for a later message shows that no read receipt preceded it.
  await bob.sendText(conversationId, 'Repeating the sample');
  const getStates = () => listDeliveryStates(bob, conversationId);
  await expect.poll(getStates).toEqual(['delivered', 'delivered']);

  await phone.enterPin();
  await expect.poll(getStates).toEqual(['read', 'read']);
});

const OVERLAY_STEPS: Record<string, (phone: Phone) => Promise<unknown>> = {
  async 'a confirmation sheet'(phone) {
    await phone.getButton('Sign out').click();
    await expect(phone.page.getByRole('dialog')).toBeVisible();
  },
  async 'a message menu'(phone) {
    await openTab(phone, 'Chats');
    await (await openChat(phone, 'Bob Osei')).openMenu('Check the potassium');
  },
  async 'a photo'(phone) {
    await openTab(phone, 'Chats');
    await openChat(phone, 'Bob Osei');
    await phone.getButton('Photo').click();
    await expectImageWidth(
      phone.page.getByTestId('photo-viewer-screen'),
      PHOTO_WIDTH,
    );
    const stopRecording = await recordExposedContent(
      phone.page,
      CONTENT_PATTERN,
    );
    expect(await stopRecording()).toContainEqual(
      expect.stringMatching(/^blob:/),
    );
  },
  async 'a toast'(phone) {
    await phone.getButton('Edit profile').click();
    await phone.getButton('Save').click();
    await expect(phone.getVisibleText('Profile saved')).toBeVisible();
  },
};

for (const [overlayName, openOverlay] of Object.entries(OVERLAY_STEPS)) {
  test(`locking over ${overlayName} and tapping a wake shows no content in any frame`, async ({
    pair: { alice, bob, conversationId },
    openPhone,
  }) => {
    await sendPhotos(alice, conversationId, {
      sources: [await createEcgJpeg({ width: PHOTO_WIDTH })],
    });
    await alice.sendText(conversationId, 'Check the potassium');
    alice.session.preferences.updatePreferences({ arePreviewsEnabled: true });
    const phone = await openPhone(alice);
    const { page } = phone;
    const stopControlRecording = await recordExposedContent(
      page,
      CONTENT_PATTERN,
    );
    await page.getByRole('tab', { name: 'Settings' }).click();
    await openOverlay(phone);
    expect(await stopControlRecording()).not.toEqual([]);

    await phone.setLifecycleState('inactive');
    const stopRecording = await recordExposedContent(page, CONTENT_PATTERN);
    expect(await page.getByTestId('privacy-cover').boundingBox()).toEqual({
      x: 0,
      y: 0,
      ...page.viewportSize(),
    });
    await phone.backgroundFor(3 * MINUTE_MS);
    await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
    await phone.fireWake(conversationId);
    await page.getByTestId('message-banner').getByText('New message').click();
    await expect(getLockScreen(phone)).toBeVisible();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(
      CONTENT_PATTERN,
    );
    expect(await stopRecording()).toEqual([]);

    await phone.enterPin();
    await expect(
      getChat(phone).list.getByText('Bed 4: potassium 6.8'),
    ).toBeVisible();
  });
}

test('a screen reader speaks nothing from beneath the lock', async ({
  createClinician,
  openPhone,
}) => {
  const alice = await createClinician('Alice Hart');
  const bob = await createClinician('Bob Osei');
  await bob.session.contacts.requestConnection(alice.userId);
  const phone = await openPhone(alice);
  const { page } = phone;
  await page.route(/\/accept$/, async route => {
    await page.evaluate(() => window.wardline!.services.appLock.lockApp());
    await route.continue();
  });
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await phone.getButton('Accept Bob Osei').click();
  await expect(
    page
      .getByRole('status', { includeHidden: true })
      .filter({ hasText: 'Bob Osei' }),
  ).toBeAttached();

  await phone.enterPin(WRONG_PIN);
  await expect
    .poll(() => page.evaluate(() => window.wardline!.announcements))
    .toEqual([expect.stringContaining('Wrong PIN')]);
});

test('"Forgot PIN?" explains the consequence and starts again', async ({
  createClinician,
  openPhone,
}) => {
  const phone = await openPhone(await createClinician('Alice Hart'), {
    isLocked: true,
  });
  await phone.getButton('Forgot PIN?').click();
  await expect(phone.getVisibleText('can’t be restored')).toBeVisible();
  await expect(phone.getButton('Erase and start again')).toBeDisabled();
  await phone.page.getByRole('checkbox').click();
  await phone.getButton('Erase and start again').click();
  await expect(phone.getVisibleText('choose a new PIN')).toBeVisible();
  await expect.poll(() => phone.dumpStorage()).toEqual([]);
});

test('accessibility: Lock, its banner and Forgot PIN', async ({
  pair,
  openPhone,
}) => {
  const phone = await openPhone(pair.alice, {
    isLocked: true,
    width: 320,
    height: 640,
  });
  await phone.enterPin(WRONG_PIN);
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await pair.bob.sendText(pair.conversationId, 'Any results?');
  await expect(phone.page.getByTestId('message-banner')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.getButton('Forgot PIN?').click();
  await expectAccessible(phone.page);
});
