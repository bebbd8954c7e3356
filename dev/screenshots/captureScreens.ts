import path from 'node:path';
import sharp from 'sharp';
import { waitForStableScreen } from '../../test/e2e/support/appearance';
import { getVisibleElement } from '../../test/e2e/support/commonSteps';
import { openListedChat } from '../../test/e2e/support/groupSteps';
import type { Phone } from '../../test/e2e/support/phone';
import { dragTool, pickFiles } from '../../test/e2e/support/photoSteps';
import { createEcgPhoto, ECG_LABEL_COVERS } from '../demo/ecgPhoto';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/images');
const IMAGE_WIDTH_PIXELS = 645;

async function saveScreenshot({ page }: Phone, name: string) {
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

/** `phone` shows Amara's chat list. */
export async function captureScreens(phone: Phone) {
  const { page } = phone;
  await phone.getButton(/^Acute Medical Unit/).waitFor();
  await saveScreenshot(phone, 'chats');

  await openListedChat(phone, 'Acute Medical Unit');
  await phone
    .getButton(/^Acknowledge/)
    .first()
    .click();
  await phone.getVisibleText('You acknowledged').waitFor();
  await saveScreenshot(phone, 'group');

  await page
    .getByRole('group', { name: 'Cases with unread replies' })
    .getByRole('button')
    .click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await getVisibleElement(phone, 'case-intro').waitFor();
  await waitForStableScreen(page);
  await getVisibleElement(phone, 'case-intro')
    .getByRole('button', { name: /^Photo/ })
    .evaluate(photo => photo.scrollIntoView({ block: 'start' }));
  await saveScreenshot(phone, 'case');

  await pickFiles(phone, [await createEcgPhoto()]);
  await phone.getButton('Cover or edit').click();
  for (const edit of ECG_LABEL_COVERS) {
    if (edit.kind === 'cover') {
      await dragTool(phone, 'Cover', [
        edit.start.x,
        edit.start.y,
        edit.end.x,
        edit.end.y,
      ]);
    }
  }
  await dragTool(phone, 'Arrow', [0.8, 0.62, 0.69, 0.535]);
  // The button is disabled while an edit is being rendered.
  await phone.getButton('Done').click({ trial: true });
  await saveScreenshot(phone, 'photo-editor');
}
