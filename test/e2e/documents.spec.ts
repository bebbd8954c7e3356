import { queueCase } from '../../dev/headless/clinical';
import {
  createReportPdf,
  queueDocument,
  REPORT_TEXT,
} from '../../dev/headless/documents';
import { createQuadrantImage, readMediaFiles } from '../support/photoFixtures';
import { findEncodedText } from '../support/storageDumps';
import { expect, expectAccessible } from './support';
import { openThread } from './support/clinicalSteps';
import {
  openConversation,
  startConversation,
  test,
} from './support/conversationSteps';
import { receivePhotos, submitPhotos } from './support/photoSteps';

const FILE_NAME = 'Müller potassium results.pdf';

async function pickFile(device, buttonName, name, mimeType, bytes) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton(buttonName).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType, buffer: Buffer.from(bytes) });
}

const listPlaintextPaths = page =>
  page.evaluate(() => window.wardline!.platform.plaintextCache.listPaths());

const countDarkPixels = canvas =>
  canvas.evaluate(element => {
    const { data } = element
      .getContext('2d')
      .getImageData(0, 0, element.width, 500);
    return new Uint32Array(data.buffer).filter(pixel => pixel === 0xff000000)
      .length;
  });

test('attachments: a picked PDF is sent and opened, other files name their fault, and no dump holds its content or name', async ({
  pair: { alice, bob, conversationId },
  openDevice,
  server,
}) => {
  const { device, page } = await startConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const pdf = await createReportPdf({ pageCount: 3 });
  await device.getButton('Attach').click();
  await pickFile(device, 'Document', 'rota.csv', 'text/csv', 'Mon,Hart');
  const form = page.getByTestId('document-form-screen');
  await expect(form).toContainText('is not a PDF or an image');
  for (const [bytes, expectedText] of [
    ['', 'is empty'],
    [pdf.slice(0, 900), 'is damaged'],
    [
      await createReportPdf({ security: { userPassword: 'ward' } }),
      'protected by a password',
    ],
    [pdf, /PDF · \d KB/],
  ]) {
    await pickFile(
      device,
      'Choose another file',
      FILE_NAME,
      'application/pdf',
      bytes,
    );
    await expect(form).toContainText(expectedText);
  }
  await form.getByLabel('Caption (optional)').fill('Repeat sample');
  await expectAccessible(page);
  await form.getByRole('button', { name: 'Send', exact: true }).click();
  await bob.waitUntil(
    ({ documents }) => documents.vault.getCount(conversationId) === 1,
  );
  expect(bob.listMessages(conversationId)).toMatchObject([
    {
      content: {
        fileName: FILE_NAME,
        text: 'Repeat sample',
        files: [{ byteCount: pdf.length }],
      },
    },
  ]);
  await expectAccessible(page);

  await device.getButton(/results\.pdf.*PDF · /).click();
  const viewer = page.getByTestId('document-viewer-screen');
  await expect(viewer).toContainText('Page 1 of 3');
  await expect(viewer).toContainText('Repeat sample');
  await expect
    .poll(() => countDarkPixels(viewer.locator('canvas').first()))
    .toBeGreaterThan(1000);
  await viewer.locator('canvas').last().scrollIntoViewIfNeeded();
  await expect(viewer).toContainText('Page 3 of 3');
  const dumpDevice = async () =>
    Buffer.concat(
      (await device.dumpStorage()).flatMap(({ key, value }) => [
        Buffer.from(key),
        value,
      ]),
    );
  expect(findEncodedText(await dumpDevice(), REPORT_TEXT)).not.toEqual([]);

  await device.getButton('Close').click();
  await expect.poll(() => listPlaintextPaths(page)).toEqual([]);
  const dump = Buffer.concat([
    await dumpDevice(),
    ...(await readMediaFiles(server.mediaDirectory)),
    Buffer.from(await server.dumpDatabase()),
  ]);
  for (const text of [REPORT_TEXT, FILE_NAME, '%PDF-1.7', 'application/pdf']) {
    expect(findEncodedText(dump, text)).toEqual([]);
  }

  await device.getButton('Attach').click();
  await pickFile(device, 'Document', FILE_NAME, 'application/pdf', pdf);
  await form.getByLabel('Caption (optional)').fill('Peaked T waves');
  await form.getByRole('switch', { name: /Mark as urgent/ }).click();
  await pickFile(
    device,
    'Choose another file',
    'scan.png',
    'image/png',
    await createQuadrantImage({ format: 'png' }),
  );
  await submitPhotos(device);
  await expect(form).toHaveCount(0);
  expect(await receivePhotos(bob, conversationId)).toMatchObject([
    { format: 'jpeg', hasMetadata: false },
  ]);
  expect(bob.listMessages(conversationId).at(-1)).toMatchObject({
    urgency: expect.anything(),
    content: { text: 'Peaked T waves' },
  });

  await device.getButton('Photo').click();
  await page.setViewportSize({ width: 844, height: 390 });
  const image = page.getByTestId('photo-viewer-screen').locator('img').last();
  await expect
    .poll(async () => (await image.boundingBox())?.height)
    .toBeGreaterThan(220);
  await expect(device.getButton('Delete')).toBeInViewport({ ratio: 1 });
});

test('attachments: a large PDF downloads on request, is read once opened, names its case and is gone behind Lock', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const thread = await queueCase(bob, conversationId, {
    title: 'Hyperkalaemia',
    patientReference: 'Bed 12',
  });
  const ref = await queueDocument(
    bob,
    thread,
    await createReportPdf({ pageCount: 2, paddingByteCount: 10_100_000 }),
    { fileName: FILE_NAME },
  );
  const message = await bob.waitForMessage(conversationId, ref.messageId);
  const getDeliveryState = () =>
    bob.session.delivery.getDeliveryStatus(message)?.state;
  const { device, page } = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await openThread(device, 'Hyperkalaemia');
  await device.getButton(/10\.1 MB · Tap to download/).click();
  const storedButton = device.getButton(/PDF · 10\.1 MB/);
  await storedButton.waitFor();
  await expect.poll(getDeliveryState).toBe('delivered');

  await storedButton.click();
  const viewer = page.getByTestId('document-viewer-screen');
  await expect(viewer).toContainText('Page 1 of 2');
  await expect(viewer).toContainText(/Bed 12/);
  await expect.poll(getDeliveryState).toBe('read');
  expect(await device.isCaptureBlocked()).toBe(true);
  await expectAccessible(page);

  await device.simulateBackgroundInterval(180_000);
  await expect(page.getByTestId('lock-screen')).toBeVisible();
  await expect.poll(() => listPlaintextPaths(page)).toEqual([]);
  await expect(viewer.locator('canvas')).toHaveCount(0);
  await device.enterPinCode();
  await expect(viewer).toContainText('Page 1 of 2');

  bob.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: ref.messageId,
  });
  await expect(viewer).toContainText('no longer on this phone');
  await expect.poll(() => listPlaintextPaths(page)).toEqual([]);
});
