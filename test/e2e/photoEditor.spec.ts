import { createQuadrantImage } from '../support/photoFixtures';
import { expect, expectAccessible, type BrowserDevice } from './support';
import { waitForStableScreen } from './support/appearance';
import {
  startConversation,
  test as baseTest,
} from './support/conversationSteps';
import {
  dragTool,
  getDisplayedWidth,
  openSource,
  performTwoFingerDrag,
  pickFiles,
  receivePhotos,
  submitPhotos,
} from './support/photoSteps';

/**
 * Adds `device`, whose editor is open on a quadrant image of 1200 by 800, and `sendResult`, which returns what Bob
 * receives.
 */
const test = baseTest.extend<{
  device: BrowserDevice;
  sendResult(): ReturnType<typeof receivePhotos>;
}>({
  device: async ({ pair, openDevice }, provide) => {
    const { device } = await startConversation(
      await openDevice(pair.alice),
      'Bob Osei',
    );
    await pickFiles(device, [
      await createQuadrantImage({ width: 1200, height: 800 }),
    ]);
    await device.getButton('Cover or edit').click();
    await provide(device);
  },
  sendResult: ({ device, pair }, provide) =>
    provide(async () => {
      await device.getButton('Done').click();
      await submitPhotos(device);
      return receivePhotos(pair.bob, pair.conversationId);
    }),
});

test('a cover drawn after a rotation is black in the decrypted photo', async ({
  device,
  sendResult,
}) => {
  expect(await device.isCaptureBlocked()).toBe(true);
  await device.getButton('Rotate').click();
  await dragTool(device, 'Cover', [0.9, 0.4, 0.6, 0.1]);
  const [photo] = await sendResult();
  expect(photo).toMatchObject({
    width: 800,
    height: 1200,
    quadrants: ['blue', 'black', 'white', 'green'],
  });
  expect(photo.getMaxValue(0.6, 0.1, 0.9, 0.4)).toBe(0);
  expect(photo.getColorName(0.75, 0.05)).toBe('red');
  expect(await device.isCaptureBlocked()).toBe(false);
});

test('arrow, freehand and pixelate change the pixels, and undo removes the last edit', async ({
  device,
  sendResult,
}) => {
  await dragTool(device, 'Arrow', [0.1, 0.75, 0.4, 0.75]);
  await device.page.getByRole('radio', { name: 'White' }).click();
  await dragTool(device, 'Draw', [0.25, 0.1, 0.25, 0.4]);
  await dragTool(device, 'Pixelate', [0.45, 0.05, 0.95, 0.95]);
  await dragTool(device, 'Cover', [0.1, 0.1, 0.9, 0.9]);
  await device.getButton('Undo').click();
  const [photo] = await sendResult();
  expect(photo.quadrants).toEqual(['white', 'green', 'yellow', 'white']);
  const [red, green] = photo.getColor(0.47, 0.1);
  expect(Math.min(red, green)).toBeGreaterThan(60);
});

test('a crop sends only the selected part', async ({ device, sendResult }) => {
  await dragTool(device, 'Crop', [0.55, 0.05, 0.95, 0.45]);
  await device.getButton('Apply').click();
  const [photo] = await sendResult();
  expect(photo.quadrants).toEqual(Array(4).fill('green'));
  expect(photo.width / 1200).toBeCloseTo(0.4, 1);
  expect(photo.height / 800).toBeCloseTo(0.4, 1);
});

test('two fingers zoom and pan without drawing, and a cover drawn then is at the touch position', async ({
  device,
  sendResult,
}) => {
  const canvas = device.page.getByTestId('editor-canvas');
  const image = canvas.getByRole('img');
  const initialWidth = await getDisplayedWidth(image);
  await device.getButton('Zoom in').click();
  await expect.poll(() => getDisplayedWidth(image)).toBe(2.5 * initialWidth);
  await performTwoFingerDrag(canvas, { spread: 140 });
  await expect.poll(() => getDisplayedWidth(image)).toBe(5 * initialWidth);
  await performTwoFingerDrag(canvas, { x: 150, y: 150 });
  await waitForStableScreen(device.page);

  const canvasBox = (await canvas.boundingBox())!;
  const { x, y, width, height } = (await image.boundingBox())!;
  const left = (canvasBox.x + 40 - x) / width;
  const top = (canvasBox.y + 40 - y) / height;
  expect(left).toBeLessThan(0.38);
  await device.swipe(
    canvas,
    { x: 0.05 * width, y: 0.05 * height },
    { startPosition: { x: 40, y: 40 } },
  );
  await device.getButton('Rotate').click();
  await expect(device.getButton('Zoom in')).toBeVisible();
  await device.getButton('Undo').click();

  const [photo] = await sendResult();
  expect(photo.getMaxValue(left, top, left + 0.05, top + 0.05)).toBe(0);
  expect([
    photo.getColorName(left - 0.025, top),
    photo.getColorName(left + 0.075, top),
    photo.getColorName(0.49, 0.49),
  ]).toEqual(['red', 'red', 'red']);
});

test('a cover stays on its own photo through a crop, an undo, a second edit and a removal', async ({
  device,
  pair,
}) => {
  await dragTool(device, 'Crop', [0.55, 0.55, 0.95, 0.95]);
  await device.getButton('Apply').click();
  await device.getButton('Undo').click();
  await dragTool(device, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await device.getButton('Done').click();
  await device.setPickedFiles(
    await Promise.all([400, 500].map(width => createQuadrantImage({ width }))),
  );
  await openSource(device, 'Gallery', 'Add another photo');
  await device.page.getByRole('radio', { name: 'Photo 3 of 3' }).click();
  await device.getButton('Cover or edit').click();
  await dragTool(device, 'Cover', [0.6, 0.6, 0.9, 0.9]);
  await device.getButton('Done').click();
  await device.getButton('Cover or edit').click();
  await device.getButton('Rotate').click();
  await device.getButton('Done').click();
  await device.page.getByRole('radio', { name: 'Photo 2 of 3' }).click();
  await device.getButton('Remove this photo').click();
  await submitPhotos(device);
  expect(await receivePhotos(pair.bob, pair.conversationId, 2)).toMatchObject([
    { width: 1200, quadrants: ['black', 'green', 'blue', 'white'] },
    { height: 500, quadrants: ['blue', 'red', 'black', 'green'] },
  ]);
});

test("leaving a case's photo says that its new cover is discarded, not the photo", async ({
  device,
}) => {
  await device.getButton('Done').click();
  await submitPhotos(device);
  await device.getButton('Attach').click();
  await device.getButton('Case').click();
  await device.setPickedFiles([await createQuadrantImage()]);
  await openSource(device, 'Gallery', 'Add photos');
  await submitPhotos(device, 'Use photos');
  const thumbnail = device.getButton('Review or redact photo 1');
  await thumbnail.click();
  await device.getButton('Close').click();

  await thumbnail.click();
  await device.getButton('Cover or edit').click();
  await dragTool(device, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await device.getButton('Done').click();
  await device.getButton('Close').click();
  await expect(device.page.getByText('covered will show again')).toBeVisible();
});

test('accessibility: the editor positions a cover with buttons alone, and asks before discarding it', async ({
  device,
  sendResult,
}) => {
  const { page } = device;
  await page.getByRole('radio', { name: 'Arrow' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Cover' }).click();
  await device.getButton('Use buttons').click();
  await expectAccessible(page);
  await device.getButton('Left').click({ clickCount: 2 });
  await page.getByRole('radio', { name: 'Resize' }).click();
  await device.getButton('Down').click({ clickCount: 4 });
  await expect(device.getButton('Done')).toBeDisabled();
  await device.getButton('Apply').click();

  await device.getButton('Close').click();
  await device.getButton('Keep editing').click();
  const [photo] = await sendResult();
  expect(photo.getMaxValue(0.2, 0.4, 0.6, 0.8)).toBe(0);
  expect(photo.quadrants).toEqual(['red', 'green', 'black', 'white']);
});
