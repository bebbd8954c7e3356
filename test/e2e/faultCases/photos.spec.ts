import { createQuadrantImage } from '../../support/photoFixtures';
import { expect, expectAccessible, type Phone } from '../support';
import { startChat, test as baseTest } from '../support/conversationSteps';
import {
  dragTool,
  pickFiles,
  receivePhotos,
  submitPhotos,
} from '../support/photoSteps';

/** Adds `reviewImage`, which opens Alice's review step on a quadrant image of the given size. */
const test = baseTest.extend<{
  reviewImage(width: number, height: number): Promise<Phone>;
}>({
  reviewImage: ({ pair, openPhone }, provide) =>
    provide(async (width, height) => {
      const phone = await openPhone(pair.alice);
      await startChat(phone, 'Bob Osei');
      await pickFiles(phone, [await createQuadrantImage({ width, height })]);
      return phone;
    }),
});

async function sendCrop(phone: Phone) {
  await phone.getButton('Apply').click();
  await phone.getButton('Done').click();
  await submitPhotos(phone);
}

test('fault cases: a crop keeps the resolution of the source', async ({
  pair,
  reviewImage,
}) => {
  const phone = await reviewImage(4032, 3024);
  await phone.getButton('Cover or edit').click();
  await phone.page.getByRole('radio', { name: 'Crop' }).click();
  await phone.getButton('Use buttons').click();
  await phone.page.getByRole('radio', { name: 'Resize' }).click();
  await phone.getButton('Left').click({ clickCount: 4 });
  await sendCrop(phone);
  expect(await receivePhotos(pair.bob, pair.conversationId)).toMatchObject([
    { width: 806, height: 605, quadrants: ['red', 'red', 'blue', 'blue'] },
  ]);
});

test('fault cases: a crop dragged as a straight line has a minimum size', async ({
  pair,
  reviewImage,
}) => {
  const phone = await reviewImage(1200, 800);
  await phone.getButton('Cover or edit').click();
  await dragTool(phone, 'Crop', [0.2, 0.5, 0.8, 0.5]);
  await sendCrop(phone);
  expect(await receivePhotos(pair.bob, pair.conversationId)).toMatchObject([
    { height: 64, quadrants: ['red', 'green', 'blue', 'white'] },
  ]);
});

test('fault cases: a very long image is offered as parts at full width, which keep its covers', async ({
  pair,
  reviewImage,
}) => {
  const phone = await reviewImage(1080, 12_000);
  const splitButton = phone.getButton('Split into 7 photos');
  await expect(splitButton).toBeVisible();
  await expectAccessible(phone.page);
  await phone.getButton('Cover or edit').click();
  await phone.getButton('Use buttons').click();
  await phone.getButton('Apply').click();
  await phone.getButton('Done').click();
  await splitButton.click();
  await expect(
    phone.page.getByRole('radio', { name: /^Photo \d/ }),
  ).toHaveCount(7);
  await expect(phone.getButton(/^Split/)).toHaveCount(0);
  await submitPhotos(phone);

  const parts = await receivePhotos(pair.bob, pair.conversationId, 7);
  expect(parts.map(part => part.width)).toEqual(Array(7).fill(1080));
  expect(parts.map(part => part.getColorName(0.4, 0.5)).join(' ')).toBe(
    'red red red black blue blue blue',
  );
});
