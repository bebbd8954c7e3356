import type { Locator } from '@playwright/test';
import { waitForPhoto } from '../../dev/headless/photos';
import { inspectImage } from '../support/photoFixtures';
import { openChat } from './conversationSteps';
import { expect, type HeadlessDevice, type Phone } from './support';

/** Goes through New chat, because the chat list omits a chat without messages. */
export async function startChat(phone: Phone, name: string) {
  await phone.getButton('New chat').click();
  return openChat(phone, name);
}

export function openTab({ page }: Phone, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openSource(
  phone: Phone,
  source: 'Camera' | 'Vault' | 'Gallery',
  buttonName = 'Attach',
) {
  await phone.getButton(buttonName).click();
  await phone.getButton(source).click();
}

export async function pickFiles(phone: Phone, files: readonly Uint8Array[]) {
  await phone.setPickedFiles(files);
  await openSource(phone, 'Gallery');
}

export async function capturePhoto(phone: Phone) {
  await phone.getButton('Take a photo').click();
  await phone.getButton('Capture photo').click();
}

export async function submitPhotos({ page }: Phone, name = 'Send') {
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
  phone: Phone,
  tool: string,
  [startX, startY, endX, endY]: readonly [number, number, number, number],
) {
  await phone.page.getByRole('radio', { name: tool }).click();
  await expect(phone.getButton('Done')).toBeEnabled();
  const canvas = phone.page.getByRole('img', { name: 'Photo being edited' });
  const { width, height } = (await canvas.boundingBox())!;
  await phone.swipe(
    canvas,
    { x: (endX - startX) * width, y: (endY - startY) * height },
    { startPosition: { x: startX * width, y: startY * height } },
  );
}

/** Waits until the chat has `photoCount` photos on `device`, and returns them decrypted, oldest first. */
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
      .map(async ref => inspectImage((await waitForPhoto(device, ref))!)),
  );
}

export async function countFiles(phone: Phone) {
  const entries = await phone.dumpStorage();
  return entries.filter(({ area }) => area === 'files').length;
}

export async function performPinchOut({ page }: Phone) {
  const { width, height } = page.viewportSize()!;
  const session = await page.context().newCDPSession(page);
  for (let step = 1; step <= 15; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 1 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((sign, id) => ({
        id,
        x: width / 2 + sign * step * 10,
        y: height / 2,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}
