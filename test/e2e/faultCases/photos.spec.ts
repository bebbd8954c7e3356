import { createQuadrantImage } from '../../support/photoFixtures';
import { expect, expectAccessible, type BrowserDevice } from '../support';
import {
  startConversation,
  test as baseTest,
} from '../support/conversationSteps';
import {
  dragTool,
  pickFiles,
  receivePhotos,
  submitPhotos,
} from '../support/photoSteps';

/** Adds `reviewImage`, which opens Alice's review step on a quadrant image of the given size. */
const test = baseTest.extend<{
  reviewImage(width: number, height: number): Promise<BrowserDevice>;
}>({
  reviewImage: ({ pair, openDevice }, provide) =>
    provide(async (width, height) => {
      const device = await openDevice(pair.alice);
      await startConversation(device, 'Bob Osei');
      await pickFiles(device, [await createQuadrantImage({ width, height })]);
      return device;
    }),
});

async function sendCrop(device: BrowserDevice) {
  await device.getButton('Apply').click();
  await device.getButton('Done').click();
  await submitPhotos(device);
}

test('fault cases: a crop keeps the resolution of the source', async ({
  pair,
  reviewImage,
}) => {
  const device = await reviewImage(4032, 3024);
  await device.getButton('Cover or edit').click();
  await device.page.getByRole('radio', { name: 'Crop' }).click();
  await device.getButton('Use buttons').click();
  await device.page.getByRole('radio', { name: 'Resize' }).click();
  await device.getButton('Left').click({ clickCount: 4 });
  await sendCrop(device);
  expect(await receivePhotos(pair.bob, pair.conversationId)).toMatchObject([
    { width: 806, height: 605, quadrants: ['red', 'red', 'blue', 'blue'] },
  ]);
});

test('fault cases: a crop dragged as a straight line has a minimum size', async ({
  pair,
  reviewImage,
}) => {
  const device = await reviewImage(1200, 800);
  await device.getButton('Cover or edit').click();
  await dragTool(device, 'Crop', [0.2, 0.5, 0.8, 0.5]);
  await sendCrop(device);
  expect(await receivePhotos(pair.bob, pair.conversationId)).toMatchObject([
    {
      height: 64,
      hasConsent: false,
      quadrants: ['red', 'green', 'blue', 'white'],
    },
  ]);
});

test('fault cases: a very long image is offered as parts at full width, which keep its covers and consent', async ({
  pair,
  reviewImage,
}) => {
  const device = await reviewImage(1080, 12_000);
  const splitButton = device.getButton('Split into 7 photos');
  await expect(splitButton).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton('Cover or edit').click();
  await device.getButton('Use buttons').click();
  await device.getButton('Apply').click();
  await device.getButton('Done').click();
  await device.page
    .getByRole('checkbox', { name: /^Patient consented/ })
    .click();
  await splitButton.click();
  await expect(
    device.page.getByRole('radio', { name: /^Photo \d/ }),
  ).toHaveCount(7);
  await expect(device.getButton(/^Split/)).toHaveCount(0);
  await submitPhotos(device);

  const parts = await receivePhotos(pair.bob, pair.conversationId, 7);
  expect(parts).toMatchObject(Array(7).fill({ width: 1080, hasConsent: true }));
  expect(parts.map(part => part.getColorName(0.4, 0.5)).join(' ')).toBe(
    'red red red black blue blue blue',
  );
});
