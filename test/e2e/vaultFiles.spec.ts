import { queueCase } from '../../dev/headless/clinical';
import { createReportPdf, queueDocument } from '../../dev/headless/documents';
import { createEcgJpeg, sendPhotos } from '../../dev/headless/photos';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { expect, expectAccessible } from './support';
import { confirmInSheet, openTab } from './support/commonSteps';
import { test } from './support/conversationSteps';
import { countFiles } from './support/photoSteps';

test('attachments: the Vault filters, searches and deletes photos and documents, and shows their storage', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  const { photo } = await alice.session.media.renderDraft(
    await createEcgJpeg(),
  );
  const caseRef = await queueCase(
    alice,
    conversationId,
    { title: 'Chest pain', patientReference: 'Bed 2' },
    [photo],
  );
  await queueDocument(alice, caseRef, await createReportPdf(), {
    fileName: 'Troponin.pdf',
  });
  await sendPhotos(alice, conversationId, { caption: 'Teaching strip' });
  await queueDocument(
    alice,
    getMainTimeline(NOTES_CONVERSATION_ID),
    await createReportPdf({ paddingByteCount: 1_200_000 }),
    { fileName: 'Sepsis guideline.pdf' },
  );
  await alice.syncConversation(conversationId);
  const device = await openDevice(alice);
  const { page } = device;
  const vault = page.getByTestId('vault-screen');
  const searchField = vault.getByRole('searchbox');
  const chooseFilter = (name: string) =>
    vault.getByRole('radio', { name }).click();
  const selectItem = (name: RegExp) =>
    page.getByRole('checkbox', { name }).click();
  async function expectItems(photoCount: number, fileNames: string[]) {
    await expect(vault.getByTestId('vault-document')).toHaveText(
      fileNames.map(name => new RegExp(name)),
    );
    await expect(vault.getByLabel(/^Photo,/)).toHaveCount(photoCount);
  }

  await openTab(device, 'Vault');
  await expectItems(2, ['Sepsis', 'Troponin.*Bed 2']);
  await expectAccessible(page);
  await chooseFilter('Documents');
  await expectItems(0, ['Sepsis', 'Troponin']);
  await chooseFilter('By case');
  await expectAccessible(page);
  await device.getButton(/Chest pain.*2 files/).click();
  await expectItems(1, ['Troponin']);
  await expectAccessible(page);
  await chooseFilter('All');
  await searchField.fill('chest bed 2');
  await expectItems(1, ['Troponin']);
  await expectAccessible(page);
  await searchField.fill('absent');
  await expect(vault.getByText('No files found')).toBeVisible();
  await searchField.clear();

  await device.getButton('Select').click();
  await selectItem(/Teaching strip/);
  await selectItem(/^Photo.*Chest pain/);
  await device.getButton('Send to a chat').click();
  await expect(
    page.getByText(/aren’t all from the same case/).first(),
  ).toBeVisible();
  await selectItem(/^Photo.*Chest pain/);
  await selectItem(/Troponin/);
  await expectAccessible(page);
  await device.getButton('Delete selected').click();
  await confirmInSheet(device, 'Delete 2 files');
  await expectItems(1, ['Sepsis']);
  await expect.poll(() => countFiles(device)).toBe(3);

  await device.getButton('Storage').click();
  // The guideline and the remaining photo of 55 KB.
  await expect(page.getByTestId('storage-total')).toContainText(/1\.3\sMB/);
  await expectAccessible(page);
  await device.getButton(/My notes.*MB/).click();
  await device.getButton('Select').click();
  await selectItem(/Sepsis/);
  await device.getButton('Delete selected').click();
  await confirmInSheet(device, 'Delete file');
  await device.getButton('Back').click();
  await expect(page.getByTestId('storage-total')).toContainText(/\d\skB/i);
});
