import {
  createEcgJpeg,
  sendPhotos,
  waitForPhoto,
} from '../../dev/headless/photos';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { expect, expectAccessible } from './support';
import { openTab } from './support/commonSteps';
import { getChat, openChat, test } from './support/conversationSteps';
import {
  capturePhoto,
  countFiles,
  expectImageWidth,
  getDisplayedWidth,
  performTwoFingerDrag,
  receivePhotos,
  submitPhotos,
} from './support/photoSteps';

test('the viewer pages, zooms, deletes and shows a photo in its chat', async ({
  pair: { alice, bob, conversationId },
  openPhone,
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
  const phone = await openPhone(alice);
  const viewer = phone.page.getByTestId('photo-viewer-screen');
  const photo = viewer.getByRole('img', { name: /^Photo,/ });
  const getPhotoWidth = () => getDisplayedWidth(photo);
  await openTab(phone, 'Vault');
  await expect.poll(() => phone.isCaptureBlocked()).toBe(true);
  await phone.getButton(/Strip 800$/).click();
  await expectImageWidth(photo, 800);
  expect(await phone.isCaptureBlocked()).toBe(true);
  await expect(phone.getButton('Previous photo')).toBeDisabled();

  const nextPhoto = viewer.getByLabel(/Strip 700$/);
  await expect(nextPhoto).not.toBeInViewport();
  await phone.swipe(
    viewer,
    { x: -150 },
    { beforeRelease: () => expect(nextPhoto).toBeInViewport() },
  );
  await expectImageWidth(photo, 700);
  await expect(photo).toBeInViewport({ ratio: 1 });
  await viewer.dblclick();
  await expect.poll(getPhotoWidth).toBe(975);
  await phone.swipe(viewer, { x: -150 });
  await phone.getButton('Zoom out').click();
  await expect.poll(getPhotoWidth).toBe(390);
  await expectImageWidth(photo, 700);
  await phone.getButton('Zoom in').click();
  await expect.poll(getPhotoWidth).toBe(975);
  await performTwoFingerDrag(viewer, { spread: 140 });
  await expect.poll(getPhotoWidth).toBe(5 * 390);
  await phone.getButton('Next photo').click();
  await expectImageWidth(photo, 600);
  await expect.poll(getPhotoWidth).toBe(390);

  await phone.getButton('Delete').click();
  await phone.getButton('Delete photo').click();
  await expectImageWidth(photo, 700);
  await expect(photo).toBeInViewport({ ratio: 1 });
  await expect.poll(() => countFiles(phone)).toBe(4);

  await phone.getButton('Show in chat').click();
  const chat = getChat(phone);
  await expect(chat.highlightedRow).toContainText('Strip 700');
  await expect(chat.getRow('Strip 600')).toContainText(
    'Deleted from this phone',
  );
  await expect.poll(() => phone.isCaptureBlocked()).toBe(false);
});

test('accessibility: a photo taken in the empty Vault goes to My notes, and from the viewer to a chat', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const { page } = phone;
  await openTab(phone, 'Vault');
  await expectAccessible(page);
  await capturePhoto(phone);
  await submitPhotos(phone, 'Save to vault');
  await expect(page.getByRole('heading', { name: 'My notes' })).toBeVisible();
  await phone.getButton(/^Photo, You/).click();
  await expectAccessible(page);

  await phone.getButton('Send to a chat').click();
  await expectAccessible(page);
  await page.getByRole('searchbox').fill(' OSÉI');
  await expect(phone.getButton(/^My notes/)).toBeHidden();
  await phone.getButton(/^Bob Osei/).click();
  await expect(
    page.getByRole('heading', { name: 'To Bob Osei' }),
  ).toBeVisible();
  await submitPhotos(phone);
  await expectImageWidth(getChat(phone).list, 384);
  expect(await receivePhotos(bob, conversationId)).toMatchObject([
    { height: 2048 },
  ]);
  await phone.getButton('Back').click();
  await expect(page.getByTestId('vault-section')).toHaveCount(2);
});

test("accessibility: the Vault opens a chat's photos, which load while scrolling", async ({
  pair: { alice },
  openPhone,
}) => {
  const sources = Array(10).fill(
    await createEcgJpeg({ width: 16, height: 16 }),
  );
  await sendPhotos(alice, NOTES_CONVERSATION_ID, { caption: 'Oldest' });
  for (let messageIndex = 0; messageIndex < 13; messageIndex++) {
    await sendPhotos(alice, NOTES_CONVERSATION_ID, { sources });
  }
  const phone = await openPhone(alice);
  await openTab(phone, 'Vault');
  await expect(phone.getButton(/^Photo, You/)).toHaveCount(6);
  await expectAccessible(phone.page);
  await phone.getButton('See all 131 photos in My notes').click();
  await expectAccessible(phone.page);
  expect(await phone.isCaptureBlocked()).toBe(true);

  const grid = phone.page.getByTestId('chat-photo-grid');
  await expect
    .poll(async () => {
      await grid.evaluate(element => element.scrollBy({ top: 2000 }));
      return phone.getButton(/Oldest$/).count();
    })
    .toBe(1);
  await expectImageWidth(phone.getButton(/Oldest$/), 320);
  expect(await grid.locator('img').count()).toBeLessThan(60);
});

test('an open photo leaves the page on lock, and when its sender deletes it', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const { messageId } = await sendPhotos(bob, conversationId, {
    sources: [await createEcgJpeg({ width: 600 })],
  });
  const { phone, page } = await openChat(await openPhone(alice), 'Bob Osei');
  const viewer = page.getByTestId('photo-viewer-screen');
  await phone.getButton('Photo').click();
  await expectImageWidth(viewer, 600);

  await phone.backgroundFor(180_000);
  await expect(page.locator('img')).toHaveCount(0);
  await phone.enterPin();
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

test('Chat info shows the photos of that chat only, with screen capture blocked', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await sendPhotos(alice, NOTES_CONVERSATION_ID);
  await sendPhotos(bob, conversationId, {
    sources: [await createEcgJpeg({ width: 400 })],
  });
  const { phone, page } = await openChat(await openPhone(alice), 'Bob Osei');
  await phone.getButton(/^Bob Osei/).click();
  await expectImageWidth(page.getByTestId('chat-photos-card'), 400);
  expect(await phone.isCaptureBlocked()).toBe(true);
  await phone.getButton(/^Photos/).click();
  await expectImageWidth(page.getByTestId('chat-photo-grid'), 400);
});
