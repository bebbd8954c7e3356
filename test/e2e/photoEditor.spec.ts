import { createQuadrantImage } from '../support/photoFixtures';
import { expect, expectAccessible, type Phone } from './support';
import { waitForStableScreen } from './support/appearance';
import { startChat, test as baseTest } from './support/conversationSteps';
import {
  dragTool,
  getDisplayedWidth,
  openSource,
  performTwoFingerDrag,
  pickFiles,
  receivePhotos,
  submitPhotos,
} from './support/photoSteps';

/** Adds `phone`, whose editor is open on a quadrant image of 1200 by 800, and `sendResult`, which returns what Bob receives. */
const test = baseTest.extend<{
  phone: Phone;
  sendResult(): ReturnType<typeof receivePhotos>;
}>({
  phone: async ({ pair, openPhone }, provide) => {
    const { phone } = await startChat(await openPhone(pair.alice), 'Bob Osei');
    await pickFiles(phone, [
      await createQuadrantImage({ width: 1200, height: 800 }),
    ]);
    await phone.getButton('Cover or edit').click();
    await provide(phone);
  },
  sendResult: ({ phone, pair }, provide) =>
    provide(async () => {
      await phone.getButton('Done').click();
      await submitPhotos(phone);
      return receivePhotos(pair.bob, pair.conversationId);
    }),
});

test('a cover drawn after a rotation is black in the decrypted photo', async ({
  phone,
  sendResult,
}) => {
  expect(await phone.isCaptureBlocked()).toBe(true);
  await phone.getButton('Rotate').click();
  await dragTool(phone, 'Cover', [0.9, 0.4, 0.6, 0.1]);
  const [photo] = await sendResult();
  expect(photo).toMatchObject({
    width: 800,
    height: 1200,
    quadrants: ['blue', 'black', 'white', 'green'],
  });
  expect(photo.getMaxValue(0.6, 0.1, 0.9, 0.4)).toBe(0);
  expect(photo.getColorName(0.75, 0.05)).toBe('red');
  expect(await phone.isCaptureBlocked()).toBe(false);
});

test('arrow, freehand and pixelate change the pixels, and undo removes the last edit', async ({
  phone,
  sendResult,
}) => {
  await dragTool(phone, 'Arrow', [0.1, 0.75, 0.4, 0.75]);
  await phone.page.getByRole('radio', { name: 'White' }).click();
  await dragTool(phone, 'Draw', [0.25, 0.1, 0.25, 0.4]);
  await dragTool(phone, 'Pixelate', [0.45, 0.05, 0.95, 0.95]);
  await dragTool(phone, 'Cover', [0.1, 0.1, 0.9, 0.9]);
  await phone.getButton('Undo').click();
  const [photo] = await sendResult();
  expect(photo.quadrants).toEqual(['white', 'green', 'yellow', 'white']);
  const [red, green] = photo.getColor(0.47, 0.1);
  expect(Math.min(red, green)).toBeGreaterThan(60);
});

test('a crop sends only the selected part', async ({ phone, sendResult }) => {
  await dragTool(phone, 'Crop', [0.55, 0.05, 0.95, 0.45]);
  await phone.getButton('Apply').click();
  const [photo] = await sendResult();
  expect(photo.quadrants).toEqual(Array(4).fill('green'));
  expect(photo.width / 1200).toBeCloseTo(0.4, 1);
  expect(photo.height / 800).toBeCloseTo(0.4, 1);
});

test('two fingers zoom and pan without drawing, and a cover drawn then lands under the finger', async ({
  phone,
  sendResult,
}) => {
  const canvas = phone.page.getByTestId('editor-canvas');
  const image = canvas.getByRole('img');
  const initialWidth = await getDisplayedWidth(image);
  await phone.getButton('Zoom in').click();
  await expect.poll(() => getDisplayedWidth(image)).toBe(2.5 * initialWidth);
  await performTwoFingerDrag(canvas, { spread: 140 });
  await expect.poll(() => getDisplayedWidth(image)).toBe(5 * initialWidth);
  await performTwoFingerDrag(canvas, { x: 150, y: 150 });
  await waitForStableScreen(phone.page);

  const canvasBox = (await canvas.boundingBox())!;
  const { x, y, width, height } = (await image.boundingBox())!;
  const left = (canvasBox.x + 40 - x) / width;
  const top = (canvasBox.y + 40 - y) / height;
  expect(left).toBeLessThan(0.38);
  await phone.swipe(
    canvas,
    { x: 0.05 * width, y: 0.05 * height },
    { startPosition: { x: 40, y: 40 } },
  );
  await phone.getButton('Rotate').click();
  await expect(phone.getButton('Zoom in')).toBeVisible();
  await phone.getButton('Undo').click();

  const [photo] = await sendResult();
  expect(photo.getMaxValue(left, top, left + 0.05, top + 0.05)).toBe(0);
  expect([
    photo.getColorName(left - 0.025, top),
    photo.getColorName(left + 0.075, top),
    photo.getColorName(0.49, 0.49),
  ]).toEqual(['red', 'red', 'red']);
});

test('a cover stays on its own photo through a crop, an undo, a second edit and a removal', async ({
  phone,
  pair,
}) => {
  await dragTool(phone, 'Crop', [0.55, 0.55, 0.95, 0.95]);
  await phone.getButton('Apply').click();
  await phone.getButton('Undo').click();
  await dragTool(phone, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await phone.getButton('Done').click();
  await phone.setPickedFiles(
    await Promise.all([400, 500].map(width => createQuadrantImage({ width }))),
  );
  await openSource(phone, 'Gallery', 'Add another photo');
  await phone.page.getByRole('radio', { name: 'Photo 3 of 3' }).click();
  await phone.getButton('Cover or edit').click();
  await dragTool(phone, 'Cover', [0.6, 0.6, 0.9, 0.9]);
  await phone.getButton('Done').click();
  await phone.getButton('Cover or edit').click();
  await phone.getButton('Rotate').click();
  await phone.getButton('Done').click();
  await phone.page.getByRole('radio', { name: 'Photo 2 of 3' }).click();
  await phone.getButton('Remove this photo').click();
  await submitPhotos(phone);
  expect(await receivePhotos(pair.bob, pair.conversationId, 2)).toMatchObject([
    { width: 1200, quadrants: ['black', 'green', 'blue', 'white'] },
    { height: 500, quadrants: ['blue', 'red', 'black', 'green'] },
  ]);
});

test("leaving a case's photo says that its new cover is discarded, not the photo", async ({
  phone,
}) => {
  await phone.getButton('Done').click();
  await submitPhotos(phone);
  await phone.getButton('Attach').click();
  await phone.getButton('Case').click();
  await phone.setPickedFiles([await createQuadrantImage()]);
  await openSource(phone, 'Gallery', 'Add photos');
  await submitPhotos(phone, 'Use photos');
  const thumbnail = phone.getButton('Review or redact photo 1');
  await thumbnail.click();
  await phone.getButton('Close').click();

  await thumbnail.click();
  await phone.getButton('Cover or edit').click();
  await dragTool(phone, 'Cover', [0.1, 0.1, 0.4, 0.4]);
  await phone.getButton('Done').click();
  await phone.getButton('Close').click();
  await expect(phone.page.getByText('covered will show again')).toBeVisible();
});

test('accessibility: the editor positions a cover with buttons alone, and asks before discarding it', async ({
  phone,
  sendResult,
}) => {
  const { page } = phone;
  await page.getByRole('radio', { name: 'Arrow' }).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Cover' }).click();
  await phone.getButton('Use buttons').click();
  await expectAccessible(page);
  await phone.getButton('Left').click({ clickCount: 2 });
  await page.getByRole('radio', { name: 'Resize' }).click();
  await phone.getButton('Down').click({ clickCount: 4 });
  await expect(phone.getButton('Done')).toBeDisabled();
  await phone.getButton('Apply').click();

  await phone.getButton('Close').click();
  await phone.getButton('Keep editing').click();
  const [photo] = await sendResult();
  expect(photo.getMaxValue(0.2, 0.4, 0.6, 0.8)).toBe(0);
  expect(photo.quadrants).toEqual(['red', 'green', 'black', 'white']);
});
