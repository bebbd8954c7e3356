import { expect, type Locator } from '@playwright/test';
import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { waitForPhoto } from '../../../dev/headless/photos';
import { inspectImage } from '../../support/photoFixtures';
import type { BrowserDevice } from './browserDevice';

export async function openSource(
  device: BrowserDevice,
  source: 'Camera' | 'Vault' | 'Gallery',
  buttonName = 'Attach',
) {
  await device.getButton(buttonName).click();
  await device.getButton(source).click();
}

export async function pickFiles(
  device: BrowserDevice,
  files: readonly Uint8Array[],
) {
  await device.setPickedFiles(files);
  await openSource(device, 'Gallery');
}

export async function capturePhoto(device: BrowserDevice) {
  await device.getButton('Take a photo').click();
  await device.getButton('Capture photo').click();
}

export async function submitPhotos({ page }: BrowserDevice, name = 'Send') {
  const flow = page.getByTestId('photo-flow-screen');
  await flow.getByRole('button', { name, exact: true }).click();
  await expect(flow).toHaveCount(0);
}

/** Waits until the one image in `container` has been decoded with the given width in pixels. */
export function expectImageWidth(container: Locator, expectedWidth: number) {
  return expect(container.locator('img')).toHaveJSProperty(
    'naturalWidth',
    expectedWidth,
  );
}

/** Selects a tool and drags between two points, given as fractions of the photo. */
export async function dragTool(
  device: BrowserDevice,
  tool: string,
  [startX, startY, endX, endY]: readonly [number, number, number, number],
) {
  await device.page.getByRole('radio', { name: tool }).click();
  await expect(device.getButton('Done')).toBeEnabled();
  const canvas = device.page.getByRole('img', { name: 'Photo being edited' });
  const { width, height } = (await canvas.boundingBox())!;
  await device.swipe(
    canvas,
    { x: (endX - startX) * width, y: (endY - startY) * height },
    { startPosition: { x: startX * width, y: startY * height } },
  );
}

/** Waits until the conversation has `photoCount` photos on `device`, and returns them decrypted, oldest first. */
export async function receivePhotos(
  device: HeadlessDevice,
  conversationId: string,
  photoCount = 1,
) {
  await device.waitUntil(
    ({ media }) => media.vault.getPhotoCount(conversationId) === photoCount,
  );
  return Promise.all(
    device.session.media.vault
      .listPhotos(conversationId, photoCount)
      .reverse()
      .map(async ref => ({
        ...(await inspectImage((await waitForPhoto(device, ref))!)),
        hasConsent: !!device.session.media.getPhoto(ref)?.hasConsent,
      })),
  );
}

export async function countFiles(device: BrowserDevice) {
  const entries = await device.dumpStorage();
  return entries.filter(({ area }) => area === 'files').length;
}

/** Moves two touches around the centre of `target`. The first one moves before the second lands, as real fingers do. */
export async function performTwoFingerDrag(
  target: Locator,
  { spread = 0, x = 0, y = 0 },
) {
  const box = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  const getTouches = (fraction: number) =>
    [-1, 1].map((sign, id) => ({
      id,
      x: box.x + box.width / 2 + sign * 10 + (sign * spread + x) * fraction,
      y: box.y + box.height / 2 + y * fraction,
    }));
  const dispatchTouches = (
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: ReturnType<typeof getTouches>,
  ) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const firstTouch = getTouches(0)[0]!;
  await dispatchTouches('touchStart', [
    { ...firstTouch, y: firstTouch.y - 20 },
  ]);
  await dispatchTouches('touchMove', [firstTouch]);
  await dispatchTouches('touchStart', getTouches(0));
  for (let step = 1; step <= 15; step++) {
    await dispatchTouches('touchMove', getTouches(step / 15));
  }
  await dispatchTouches('touchEnd', []);
  await session.detach();
}

export async function getDisplayedWidth(image: Locator) {
  return Math.round((await image.boundingBox())!.width);
}
