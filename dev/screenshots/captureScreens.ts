import path from 'node:path';
import sharp from 'sharp';
import { waitForStableScreen } from '../../test/e2e/support/appearance';
import type { BrowserDevice } from '../../test/e2e/support/browserDevice';
import { getVisibleElement } from '../../test/e2e/support/commonSteps';
import { openListedConversation } from '../../test/e2e/support/groupSteps';
import { dragTool, pickFiles } from '../../test/e2e/support/photoSteps';
import { createEcgPhoto, ECG_LABEL_COVERS } from '../demo/ecgPhoto';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const IMAGE_WIDTH_PIXELS = 645;

async function saveScreenshot({ page }: BrowserDevice, name: string) {
  await page.waitForFunction(
    () =>
      window.wardline?.services.sessionManager
        .getSession()
        ?.socket.isConnected() &&
      [...document.images].every(image => image.complete),
  );
  await waitForStableScreen(page);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await sharp(await page.screenshot())
    .resize(IMAGE_WIDTH_PIXELS)
    .png({ palette: true, dither: 0.3 })
    .toFile(outputPath);
  console.log(path.relative('.', outputPath));
}

/** `device` shows Amara's conversation list. */
export async function captureScreens(device: BrowserDevice) {
  const { page } = device;
  await device.getButton(/^Acute Medical Unit/).waitFor();
  await saveScreenshot(device, 'chats');

  await openListedConversation(device, 'Acute Medical Unit');
  await device
    .getButton(/^Acknowledge/)
    .first()
    .click();
  await device.getVisibleText('You acknowledged').waitFor();
  await saveScreenshot(device, 'group');

  await page
    .getByRole('group', { name: 'Cases with unread replies' })
    .getByRole('button')
    .click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await getVisibleElement(device, 'case-intro').waitFor();
  await waitForStableScreen(page);
  await getVisibleElement(device, 'case-intro')
    .getByRole('button', { name: /^Photo/ })
    .evaluate(photo => photo.scrollIntoView({ block: 'start' }));
  await saveScreenshot(device, 'case');

  await pickFiles(device, [await createEcgPhoto()]);
  await device.getButton('Cover or edit').click();
  for (const edit of ECG_LABEL_COVERS) {
    if (edit.kind === 'cover') {
      await dragTool(device, 'Cover', [
        edit.start.x,
        edit.start.y,
        edit.end.x,
        edit.end.y,
      ]);
    }
  }
  await dragTool(device, 'Arrow', [0.8, 0.62, 0.69, 0.535]);
  // The button is disabled while an edit is being rendered.
  await device.getButton('Done').click({ trial: true });
  await saveScreenshot(device, 'photo-editor');
}
