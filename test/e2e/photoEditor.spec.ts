import { createQuadrantImage } from '../support/photoFixtures';
import { test as baseTest } from './conversationSteps';
import {
  dragTool,
  pickFiles,
  receivePhotos,
  startChat,
  submitPhotos,
} from './photoSteps';
import { expect, expectAccessible, type Phone } from './support';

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
