import { MINUTE_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { createEcgJpeg } from '../../dev/headless/photos';
import { syncDevices } from '../../dev/headless/scenarios';
import { readMediaFiles } from '../support/photoFixtures';
import { readPdfPages } from '../support/readPdfPages';
import { findEncodedText } from '../support/storageDumps';
import { type BrowserDevice, expect, expectAccessible } from './support';
import { chooseCaseAction, openThread } from './support/clinicalSteps';
import { confirmInSheet, getField } from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import { openListedConversation, test } from './support/groupSteps';
import { dragTool, pickFiles, submitPhotos } from './support/photoSteps';

const DETAILS = {
  title: 'Swollen left calf',
  patientReference: 'MRN 4471-Ж',
  question: 'Anticoagulate tonight?',
};
const REPLIES = [
  'Fentanyl 50 µg if pain ≥ 7',
  'Παρακεταμόλη 1 g, аллергии нет',
];

async function readSharedPdfs({ page }: BrowserDevice) {
  const pdfs = await page.evaluate(() =>
    window.wardline!.platform.shareSheet.sharedPdfs.map(pdf => [...pdf]),
  );
  return pdfs.map(pdf =>
    readPdfPages(Uint8Array.from(pdf)).map(({ lines, imageCount }) => ({
      imageCount,
      text: lines
        .join('\n')
        .replace(/\d{4}-\d\d-\d\d \d\d:\d\d [+-]\d\d:\d\d/g, 'TIME'),
    })),
  );
}

test('attachments: an exported case matches its thread, needs the PIN code and leaves no plaintext', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
  server,
}) => {
  const ref = await queueCase(bob, conversationId, DETAILS);
  bob.session.composer.sendText(ref, REPLIES[0]);
  await syncDevices(conversationId, [alice, bob, carol]);
  carol.session.composer.sendText(ref, REPLIES[1]);
  await syncDevices(conversationId, [alice, bob, carol]);
  const device = await openDevice(alice);
  const { page } = device;
  await openListedConversation(device);
  await openThread(device, DETAILS.title);

  await test.step('consent stays with a photo through an edit, the viewer, a lock in landscape and forwarding', async () => {
    const consent = page.getByRole('checkbox', {
      name: 'Patient consented to this photo',
    });
    await pickFiles(device, [await createEcgJpeg()]);
    await consent.click();
    const title = (await page.getByRole('heading').boundingBox())!;
    expect(title.x + title.width).toBeLessThanOrEqual(
      page.viewportSize()!.width - 16,
    );
    await device.getButton('Cover or edit').click();
    await dragTool(device, 'Cover', [0.1, 0.1, 0.9, 0.9]);
    await device.getButton('Done').click();
    await expect(consent).toBeChecked();
    await expectAccessible(page);
    await submitPhotos(device);
    await getConversationPage(device)
      .list.getByRole('button', { name: /photo/i })
      .click();
    await expect(
      device.getVisibleText('Patient consent recorded'),
    ).toBeVisible();
    await expectAccessible(page);

    const portraitSize = page.viewportSize()!;
    await page.setViewportSize({ width: 640, height: 360 });
    const image = page.getByTestId('photo-viewer-screen').locator('img').last();
    await expect
      .poll(async () => (await image.boundingBox())?.height)
      .toBeGreaterThan(260);
    await device.simulateBackgroundInterval(10 * MINUTE_MS);
    await expect(device.getButton('0')).toBeInViewport({ ratio: 1 });
    await device.enterPinCode();
    await page.setViewportSize(portraitSize);

    await device.getButton('Send to a chat').click();
    await device.getButton(/^My notes/).click();
    await expect(consent).toBeChecked();
    await bob.waitUntil(({ cases }) => cases.getCase(ref)?.replyCount === 3);
    await device.restart();
    await device.enterPinCode();
  });

  await openListedConversation(device);
  await openThread(device, DETAILS.title);
  await chooseCaseAction(device, 'Export for the record');
  await page.getByRole('checkbox', { name: 'Include 1 photo' }).click();
  await expectAccessible(page);
  await device.getButton('Continue').click();
  await device.enterPinCode('902817');
  await expect(
    device.getVisibleText(/^Wrong PIN\. \d+ attempts left/),
  ).toBeVisible();
  expect(await readSharedPdfs(device)).toEqual([]);
  await device.enterPinCode();
  await expect(
    device.getVisibleText('You exported this case as a PDF, with photos'),
  ).toBeVisible();

  const expectedText = `Patient reference: ${DETAILS.patientReference}
Case: ${DETAILS.title}
Case: ${DETAILS.title}
Chat: Ward 7 nights
Status: Open
Last complete sync: TIME
Posted by Bob Osei (Doctor), TIME
Patient reference: ${DETAILS.patientReference}
Question: ${DETAILS.question}
TIME Bob Osei (Doctor):
▌ ${REPLIES[0]}
TIME Carol Núñez (Nurse):
▌ ${REPLIES[1]}
TIME Alice Hart (Doctor):
Photo 1 of 1 from Alice Hart (Doctor), TIME
▌ Patient consent recorded
Exported from Wardline by Alice Hart (Doctor), TIME
Page 1 of 1`;
  expect(await readSharedPdfs(device)).toEqual([
    [{ imageCount: 1, text: expectedText }],
  ]);

  const dump = Buffer.concat([
    ...(await device.dumpStorage()).map(entry => entry.value),
    Buffer.from(await server.dumpDatabase()),
    ...(await readMediaFiles(server.mediaDirectory)),
  ]);
  expect(dump.includes(conversationId)).toBe(true);
  expect(
    [
      ...Object.values(DETAILS),
      ...REPLIES,
      '/Type /Catalog',
      'announce_export',
    ].flatMap(text => findEncodedText(dump, text)),
  ).toEqual([]);
});

test('attachments: selected messages are exported under an entered reference, after a warning about characters', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  for (const text of ['Hold warfarin', 'Lunch?', 'Mr 王 agrees']) {
    await bob.sendText(conversationId, text);
  }
  const device = await openDevice(alice);
  const { page } = device;
  await openListedConversation(device);
  const conversation = getConversationPage(device);
  await conversation.chooseAction('Hold warfarin', 'Select to export');
  await page.getByRole('checkbox', { name: /Mr 王 agrees/ }).click();
  await expect(device.getVisibleText('2 selected')).toBeVisible();
  await expectAccessible(page);
  await device.getButton('Export').click();
  await device.getButton('Continue').click();
  await expect(
    device.getVisibleText(/^Enter the patient’s reference/),
  ).toBeVisible();
  await getField(device, 'Patient reference').fill('Bed 9');
  await device.getButton('Continue').click();
  await device.enterPinCode();
  await expect(
    device.getVisibleText('The PDF can’t show everything'),
  ).toBeVisible();

  await test.step('the lock cancels an export that has not reached the share sheet', async () => {
    await device.simulateBackgroundInterval(10 * MINUTE_MS);
    await device.enterPinCode();
    await confirmInSheet(device, 'Export anyway');
    await expect(device.getVisibleText('Nothing was exported.')).toBeVisible();
    expect(await readSharedPdfs(device)).toEqual([]);
  });

  await device.getButton('Continue').click();
  await device.enterPinCode();
  await confirmInSheet(device, 'Export anyway');

  await expect(
    device.getVisibleText('You exported 2 messages as a PDF'),
  ).toBeVisible();
  await expect(conversation.field).toBeVisible();
  const [[{ text }]] = await readSharedPdfs(device);
  expect(text).toMatch(/^Patient reference \(entered at export\): Bed 9\n/);
  expect(text).toContain(`TIME Bob Osei (Doctor):
▌ Hold warfarin
1 message left out here (not selected)
TIME Bob Osei (Doctor):
▌ Mr [U+738B] agrees`);
});
