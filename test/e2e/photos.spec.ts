import sharp from 'sharp';
import { sendPhotos } from '../../dev/headless/photos';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import {
  createQuadrantImage,
  findDecodableImages,
  readMediaFiles,
} from '../support/photoFixtures';
import { expect, expectAccessible } from './support';
import { openTab } from './support/commonSteps';
import { startConversation, test } from './support/conversationSteps';
import {
  capturePhoto,
  countFiles,
  expectImageWidth,
  openSource,
  pickFiles,
  receivePhotos,
  submitPhotos,
} from './support/photoSteps';

test('acceptance 8: a captured photo is in the conversation and the Vault, and the gallery is unchanged', async ({
  pair: { alice, bob, conversationId },
  openDevice,
  server,
}) => {
  const device = await openDevice(alice);
  const galleryCount = await device.getGalleryCount();
  const conversation = await startConversation(device, 'Bob Osei');
  await capturePhoto(device);
  await submitPhotos(device);
  await expectImageWidth(conversation.list, 384);
  expect(await receivePhotos(bob, conversationId)).toMatchObject([
    { width: 1536, height: 2048, hasMetadata: false },
  ]);

  await device.getButton('Back').click();
  await openTab(device, 'Vault');
  const section = device.page.getByTestId('vault-section');
  await expect(section.getByRole('heading')).toHaveText('Bob Osei');
  await expectImageWidth(section, 384);
  expect(await device.getGalleryCount()).toBe(galleryCount);

  expect(await countFiles(device)).toBe(2);
  expect(
    await findDecodableImages([
      ...(await device.dumpStorage()).map(entry => entry.value),
      ...(await readMediaFiles(server.mediaDirectory)),
    ]),
  ).toEqual([]);
});

test('picked photos of any size, format and orientation arrive upright and without metadata', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { device, list } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const files = await Promise.all([
    createQuadrantImage({ width: 800, height: 600 }),
    createQuadrantImage({ width: 4000, height: 3000 }),
    createQuadrantImage({ orientation: 6 }),
    createQuadrantImage({ format: 'png' }),
    createQuadrantImage({ format: 'webp' }),
    sharp({
      create: { width: 40, height: 30, channels: 4, background: '#0000' },
    })
      .png()
      .toBuffer(),
  ]);
  await pickFiles(device, files);
  await submitPhotos(device);
  await expect(list.getByText('+2')).toBeVisible();

  const quadrants = ['red', 'green', 'blue', 'white'];
  expect(await receivePhotos(bob, conversationId, files.length)).toMatchObject(
    [
      { width: 800, height: 600, quadrants },
      { width: 2048, height: 1536, quadrants },
      { width: 240, height: 320, quadrants: ['blue', 'red', 'white', 'green'] },
      { width: 320, height: 240, quadrants },
      { width: 320, height: 240, quadrants },
      { width: 40, height: 30, quadrants: Array(4).fill('white') },
    ].map(expected => ({ ...expected, format: 'jpeg', hasMetadata: false })),
  );
});

test('camera JPEGs with GPS and orientation tags arrive upright and without metadata', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { device, page } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  for (const width of [800, 4000]) {
    const file = await createQuadrantImage({
      width,
      height: width / 2,
      orientation: 6,
    });
    await page.evaluate(bytes => {
      Object.assign(window.wardline!.platform.camera, {
        Preview({ ref }) {
          ref.current = { capturePhoto: async () => bytes };
          return null;
        },
      });
    }, new Uint8Array(file));
    await capturePhoto(device);
    await submitPhotos(device);
  }
  const expected = {
    hasMetadata: false,
    quadrants: ['blue', 'red', 'white', 'green'],
  };
  expect(await receivePhotos(bob, conversationId, 2)).toMatchObject([
    { ...expected, width: 400, height: 800 },
    { ...expected, width: 1024, height: 2048 },
  ]);
});

test('a file that is not an image shows an error, and the other photos are kept', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { device, page } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const pdfFile = Buffer.from('%PDF-1.7');
  await pickFiles(device, [pdfFile]);
  await expect(page.getByText('One file isn’t a photo')).toBeVisible();
  await expectAccessible(page);

  await device.setPickedFiles([pdfFile, await createQuadrantImage(), pdfFile]);
  await device.getButton('Choose another').click();
  await expect(page.getByText('2 files aren’t photos')).toBeVisible();
  await submitPhotos(device);
  expect(await receivePhotos(bob, conversationId)).toMatchObject([
    { width: 320 },
  ]);
});

test('cancelling or terminating stores no photo and keeps the typed text', async ({
  pair: { alice },
  openDevice,
}) => {
  const { device, field } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const file = await createQuadrantImage();
  await field.fill('Rash since Monday');
  await pickFiles(device, []);
  await pickFiles(device, [file]);
  await expect(device.getButton('Cover or edit')).toBeVisible();
  await device.getButton('Close').click();
  await device.getButton('Discard').click();
  await expect(field).toHaveValue('Rash since Monday');

  await pickFiles(device, [file]);
  await expect(device.getButton('Cover or edit')).toBeVisible();
  await device.restart();
  expect(await countFiles(device)).toBe(0);
  expect(
    await findDecodableImages(
      (await device.dumpStorage()).map(entry => entry.value),
    ),
  ).toEqual([]);
  await device.enterPinCode();
  await startConversation(device, 'Bob Osei');
  await expect(field).toHaveValue('Rash since Monday');
});

test('a photo can be quoted, and the draft becomes the caption and quote of a photo reply', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId } = await sendPhotos(bob, conversationId);
  const conversation = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const { device, page } = conversation;
  await device.swipe(device.getButton('Photo'), { x: 120 });
  await expectImageWidth(conversation.replyBar, 320);
  await conversation.field.fill('Compare with this');
  await pickFiles(device, [await createQuadrantImage({ width: 100 })]);
  await openSource(device, 'Vault', 'Add another photo');
  await page.getByRole('checkbox', { name: /^Photo, Bob Osei/ }).click();
  await device.getButton('Add 1 photo').click();
  await page.getByRole('radio', { name: 'Photo 1 of 2' }).click();
  await device.getButton('Remove this photo').click();
  await submitPhotos(device);

  await expect(conversation.field).toHaveValue('');
  await expect(conversation.replyBar).toBeHidden();
  await expectImageWidth(conversation.getQuote('Compare with this'), 320);
  expect((await receivePhotos(bob, conversationId, 2))[1].width).toBe(320);
  expect(bob.listMessages(conversationId)[1]).toMatchObject({
    content: { text: 'Compare with this' },
    quote: { messageId },
  });
});

test('a double tap that opens the review does not send, and a double tap on Send sends once', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await sendPhotos(alice, NOTES_CONVERSATION_ID);
  const conversation = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const { device, page } = conversation;
  await openSource(device, 'Vault');
  await page.getByRole('checkbox').click();
  // The second tap comes from the page, in the first frame that has Send at the touch position, whatever the machine's
  // load.
  await device
    .getButton('Add 1 photo')
    .evaluate(async (button: HTMLElement) => {
      const { x, y, width, height } = button.getBoundingClientRect();
      const findButton = () =>
        document
          .elementFromPoint(x + width / 2, y + height / 2)
          ?.closest('button');
      button.click();
      while (findButton()?.textContent !== 'Send') {
        await new Promise(requestAnimationFrame);
      }
      findButton()!.click();
    });
  await page.getByRole('textbox', { name: 'Caption' }).fill('Reviewed');
  await device.getButton('Send').dblclick();
  await expect(page.getByTestId('photo-flow-screen')).toHaveCount(0);
  await conversation.sendText('Next');
  await expect
    .poll(() => bob.listTexts(conversationId))
    .toEqual(['Reviewed', 'Next']);
});

test('a failed save and a lock both keep the photo and its caption', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { device, page } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await pickFiles(device, [await createQuadrantImage()]);
  const caption = page.getByRole('textbox', { name: 'Caption' });
  await caption.fill('x'.repeat(4001));
  await expect(device.getButton('Send')).toBeDisabled();
  await caption.fill('Day 3');
  await device.simulateBackgroundInterval(180_000);
  await device.enterPinCode();

  await page.evaluate(() => {
    const { disk } = window.wardline!.platform;
    disk.setWriteHook(({ area }) => {
      if (area === 'files') {
        disk.setWriteHook(null);
        throw new Error('ENOSPC');
      }
    });
  });
  await device.getButton('Send').click();
  await expect(page.getByText('Check that it has free storage')).toBeVisible();
  await submitPhotos(device);
  await receivePhotos(bob, conversationId);
  expect(bob.listTexts(conversationId)).toEqual(['Day 3']);
});

test('a corrupted download shows an error and no image until it is retried', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { device, page, list } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  let responseCount = 0;
  await page.route('**/media/*', async route => {
    const response = await route.fetch();
    const body = await response.body();
    await route.fulfill({
      response,
      body: ++responseCount > 3 ? body : body.fill(0, body.length >> 1),
    });
  });
  await sendPhotos(bob, conversationId);
  await expect.poll(() => responseCount).toBe(3);
  const tile = device.getButton('Photo. Didn’t load. Tap to try again.');
  await expect(tile).toBeVisible();
  await expect(list.locator('img')).toHaveCount(0);
  await expectAccessible(page);
  await tile.click();
  await expectImageWidth(list, 320);
});

test.describe('with a full quota', () => {
  test.use({ serverOptions: { limits: { mediaQuotaBytes: 100 } } });

  test('a photo waits offline, then fails with its reason and can be deleted', async ({
    pair: { alice },
    openDevice,
  }) => {
    const { device, page, list } = await startConversation(
      await openDevice(alice),
      'Bob Osei',
    );
    await device.setOnline(false);
    await pickFiles(device, [await createQuadrantImage()]);
    await submitPhotos(device);
    await expect(list.getByText('Waiting to upload')).toBeVisible();
    await device.setOnline(true);
    await list.getByRole('button', { name: /file storage is full/ }).click();
    await expect(
      page.getByText('file storage on the server is full'),
    ).toBeVisible();
    await device.getButton('Delete message').click();
    await expect.poll(() => countFiles(device)).toBe(0);
  });
});

for (const [source, member, title] of [
  ['Camera', 'camera', 'Camera access is off'],
  ['Gallery', 'photoPicker', 'Photo access is off'],
] as const) {
  test(`accessibility: denied ${source} access shows an explanation and links to Settings, and text still sends`, async ({
    pair: { alice, bob, conversationId },
    openDevice,
  }) => {
    const conversation = await startConversation(
      await openDevice(alice),
      'Bob Osei',
    );
    const { device, page } = conversation;
    await device.setPermission(member, 'denied');
    await openSource(device, source);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expectAccessible(page);
    await device.getButton('Open Settings').click();
    expect(await device.getOpenedUrls()).toEqual(['app-settings:']);
    await conversation.sendText('No photo today');
    await expect
      .poll(() => bob.listTexts(conversationId))
      .toEqual(['No photo today']);
  });
}

test('accessibility: attachment sheet, camera, vault picker, review and photo bubbles', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await sendPhotos(bob, conversationId, { caption: 'Lead II' });
  const { device, page } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await device.getButton('Attach').click();
  await expectAccessible(page);
  await device.getButton('Camera').click();
  await expectAccessible(page);
  await device.getButton('Capture photo').click();
  await device.getButton('Add another photo').click();
  await expectAccessible(page);
  await device.getButton('Vault').click();
  await page.getByRole('checkbox').click();
  await expectAccessible(page);
  await device.getButton('Add 1 photo').click();
  await expect(page.getByRole('radio')).toHaveCount(2);
  await expectAccessible(page);
  await submitPhotos(device);
  await expectAccessible(page);
});
