import {
  createEcgJpeg,
  sendPhotos,
  waitForPhoto,
} from '../../dev/headless/photos';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { expect, expectAccessible } from './support';
import { openTab } from './support/commonSteps';
import {
  getConversationPage,
  openConversation,
  test,
} from './support/conversationSteps';
import {
  capturePhoto,
  countFiles,
  expectImageWidth,
  getDisplayedWidth,
  performTwoFingerDrag,
  receivePhotos,
  submitPhotos,
} from './support/photoSteps';

test('the viewer pages, zooms, deletes and shows a photo in its conversation', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  for (const width of [600, 700, 800]) {
    const sources = [await createEcgJpeg({ width })];
    await waitForPhoto(
      alice,
      await sendPhotos(bob, conversationId, {
        sources,
        caption: `Strip ${width}`,
      }),
    );
  }
  const device = await openDevice(alice);
  const viewer = device.page.getByTestId('photo-viewer-screen');
  const photo = viewer.getByRole('img', { name: /^Photo,/ });
  const getPhotoWidth = () => getDisplayedWidth(photo);
  await openTab(device, 'Vault');
  await expect.poll(() => device.isCaptureBlocked()).toBe(true);
  await device.getButton(/Strip 800$/).click();
  await expectImageWidth(photo, 800);
  expect(await device.isCaptureBlocked()).toBe(true);
  await expect(device.getButton('Previous photo')).toBeDisabled();

  const nextPhoto = viewer.getByLabel(/Strip 700$/);
  await expect(nextPhoto).not.toBeInViewport();
  await device.swipe(
    viewer,
    { x: -150 },
    { beforeRelease: () => expect(nextPhoto).toBeInViewport() },
  );
  await expectImageWidth(photo, 700);
  await expect(photo).toBeInViewport({ ratio: 1 });
  await viewer.dblclick();
  await expect.poll(getPhotoWidth).toBe(975);
  await device.swipe(viewer, { x: -150 });
  await device.getButton('Zoom out').click();
  await expect.poll(getPhotoWidth).toBe(390);
  await expectImageWidth(photo, 700);
  await device.getButton('Zoom in').click();
  await expect.poll(getPhotoWidth).toBe(975);
  await performTwoFingerDrag(viewer, { spread: 140 });
  await expect.poll(getPhotoWidth).toBe(5 * 390);
  await device.getButton('Next photo').click();
  await expectImageWidth(photo, 600);
  await expect.poll(getPhotoWidth).toBe(390);

  await device.getButton('Delete').click();
  await device.getButton('Delete photo').click();
  await expectImageWidth(photo, 700);
  await expect(photo).toBeInViewport({ ratio: 1 });
  await expect.poll(() => countFiles(device)).toBe(4);

  await device.getButton('Show in chat').click();
  const conversation = getConversationPage(device);
  await expect(conversation.highlightedRow).toContainText('Strip 700');
  await expect(conversation.getRow('Strip 600')).toContainText(
    'Deleted from this phone',
  );
  await expect.poll(() => device.isCaptureBlocked()).toBe(false);
});

test('accessibility: a photo taken in the empty Vault goes to My notes, and from the viewer to a conversation', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const { page } = device;
  await openTab(device, 'Vault');
  await expectAccessible(page);
  await capturePhoto(device);
  await submitPhotos(device, 'Save to vault');
  await expect(page.getByRole('heading', { name: 'My notes' })).toBeVisible();
  await device.getButton(/^Photo, You/).click();
  await expectAccessible(page);

  await device.getButton('Send to a chat').click();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill(' OSÉI');
  await expect(device.getButton(/^My notes/)).toBeHidden();
  await device.getButton(/^Bob Osei/).click();
  await expect(
    page.getByRole('heading', { name: 'To Bob Osei' }),
  ).toBeVisible();
  await submitPhotos(device);
  await expectImageWidth(getConversationPage(device).list, 384);
  expect(await receivePhotos(bob, conversationId)).toMatchObject([
    { height: 2048 },
  ]);
  await device.getButton('Back').click();
  await expect(page.getByTestId('vault-section')).toHaveCount(2);
});

test("accessibility: the Vault opens a conversation's photos, which load while scrolling", async ({
  pair: { alice },
  openDevice,
}) => {
  const sources = Array(10).fill(
    await createEcgJpeg({ width: 16, height: 16 }),
  );
  await sendPhotos(alice, NOTES_CONVERSATION_ID, { caption: 'Oldest' });
  for (let messageIndex = 0; messageIndex < 13; messageIndex++) {
    await sendPhotos(alice, NOTES_CONVERSATION_ID, { sources });
  }
  const device = await openDevice(alice);
  await openTab(device, 'Vault');
  await expect(device.getButton(/^Photo, You/)).toHaveCount(6);
  await expectAccessible(device.page);
  await device.getButton('See all 131 photos in My notes').click();
  await expectAccessible(device.page);
  expect(await device.isCaptureBlocked()).toBe(true);

  const grid = device.page.getByTestId('chat-photo-grid');
  await expect
    .poll(async () => {
      await grid.evaluate(element => element.scrollBy({ top: 2000 }));
      return device.getButton(/Oldest$/).count();
    })
    .toBe(1);
  await expectImageWidth(device.getButton(/Oldest$/), 320);
  expect(await grid.locator('img').count()).toBeLessThan(60);
});

test('an open photo leaves the page on lock, and when its sender deletes it', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId } = await sendPhotos(bob, conversationId, {
    sources: [await createEcgJpeg({ width: 600 })],
  });
  const { device, page } = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const viewer = page.getByTestId('photo-viewer-screen');
  await device.getButton('Photo').click();
  await expectImageWidth(viewer, 600);

  await device.simulateBackgroundInterval(180_000);
  await expect(page.locator('img')).toHaveCount(0);
  await device.enterPinCode();
  await expectImageWidth(viewer, 600);

  bob.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: messageId,
  });
  await expect(
    viewer.getByText('This photo is no longer available'),
  ).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('Chat info shows the photos of that conversation only, with screen capture blocked', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await sendPhotos(alice, NOTES_CONVERSATION_ID);
  await sendPhotos(bob, conversationId, {
    sources: [await createEcgJpeg({ width: 400 })],
  });
  const { device, page } = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await device.getButton(/^Bob Osei/).click();
  await expectImageWidth(page.getByTestId('chat-photos-card'), 400);
  expect(await device.isCaptureBlocked()).toBe(true);
  await device.getButton(/^Photos/).click();
  await expectImageWidth(page.getByTestId('chat-photo-grid'), 400);
});
