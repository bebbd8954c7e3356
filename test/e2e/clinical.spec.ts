import { getCaseView } from '../../src/services/features/cases/caseView';
import {
  createQuadrantImage,
  findDecodableImages,
  readMediaFiles,
} from '../support/photoFixtures';
import { dumpDecryptedRecords, findEncodedText } from '../support/storageDumps';
import { connectDevices, expect, type BrowserDevice } from './support';
import {
  chooseAttachment,
  chooseCaseAction,
  fillFields,
  openCaseLibrary,
  openThread,
  sendUrgentText,
} from './support/clinicalSteps';
import {
  confirmInSheet,
  getField,
  getVisibleElement,
} from './support/commonSteps';
import { openListedConversation, test } from './support/groupSteps';
import { dragTool, receivePhotos, submitPhotos } from './support/photoSteps';

const CONTENT = {
  title: 'Spreading forearm erythema',
  reference: 'MRN 4471902',
  question: 'Could this be necrotising fasciitis?',
  situation: 'Pain out of proportion since this morning',
  tag: 'soft tissue infection',
  pollQuestion: 'What should happen next?',
  firstOption: 'Surgical exploration',
  secondOption: 'Contrast imaging first',
  urgentText: 'Lactate is 4.8. Who can review now?',
  conclusion: 'Debrided in theatre tonight',
};

async function coverArea(
  device: BrowserDevice,
  area: Parameters<typeof dragTool>[2],
) {
  await getVisibleElement(device, 'photo-flow-screen')
    .getByRole('button', { name: 'Cover or edit' })
    .click();
  await dragTool(device, 'Cover', area);
  await device.getButton('Done').click();
  await submitPhotos(device, 'Use photos');
}

test('clinical: a case goes from a redacted photo through poll, urgent question, conclusion and second opinion to the library', async ({
  group,
  server,
  createClinician,
  openDevice,
}) => {
  test.slow();
  const consultant = await createClinician('Dana Weiss');
  const referralConversationId = await connectDevices(group.alice, consultant);
  const alice = await openDevice(group.alice);
  const bob = await openDevice(group.bob);
  const carol = await openDevice(group.carol);
  const getOption = ({ page }: BrowserDevice, name: string) =>
    page.getByRole('radio', { name });
  await carol.setOnline(false);

  await test.step('Alice posts a case with a redacted photo', async () => {
    await openListedConversation(alice);
    await chooseAttachment(alice, 'Case');
    await alice.getButton('Add SBAR details').click();
    await fillFields(alice, {
      Title: CONTENT.title,
      'Patient reference': CONTENT.reference,
      Question: CONTENT.question,
      Situation: `mrn 447-1902: ${CONTENT.situation}`,
      Tags: CONTENT.tag,
    });
    await alice.setPickedFiles([await createQuadrantImage()]);
    await alice.getButton('Add photos').click();
    await confirmInSheet(alice, 'Gallery');
    await coverArea(alice, [0.1, 0.1, 0.4, 0.4]);
    await alice.getButton('Post case').click();
    await openThread(alice, CONTENT.title);
    await openListedConversation(bob);
    await openThread(bob, CONTENT.title);
    await expect(getVisibleElement(bob, 'case-intro')).toContainText(
      CONTENT.situation,
    );
    await expect(
      getVisibleElement(bob, 'case-intro').locator('img').last(),
    ).toHaveJSProperty('naturalWidth', 320);
  });

  await test.step('Bob votes in its poll and changes his vote', async () => {
    await chooseCaseAction(alice, 'Add a poll');
    await fillFields(alice, {
      Question: CONTENT.pollQuestion,
      'Option 1': CONTENT.firstOption,
      'Option 2': CONTENT.secondOption,
    });
    await alice.getButton('Post poll').click();
    await getOption(bob, CONTENT.secondOption).click();
    await getOption(bob, CONTENT.firstOption).click();
    await expect(
      getOption(alice, `${CONTENT.firstOption}: 1 vote (1 doctor)`),
    ).toBeVisible();
  });

  await test.step('an urgent question reaches Bob, and Alice is prompted to call Carol', async () => {
    await sendUrgentText(alice, CONTENT.urgentText);
    await bob.getButton('Acknowledge').click();
    await expect(alice.getButton('Urgent · 1 of 2 acknowledged')).toBeVisible();
    await expect(getVisibleElement(alice, 'sender-alert')).toContainText(
      'They have been texted or called. Phone them',
    );
    await alice.getButton('Call Carol Núñez').click();
    expect(await alice.getOpenedUrls()).toEqual([
      expect.stringMatching(/^tel:\+44/),
    ]);
  });

  await test.step('Carol reconnects, acknowledges and votes', async () => {
    await carol.setOnline(true);
    await getVisibleElement(carol, 'urgent-banner')
      .getByText(CONTENT.urgentText)
      .click();
    await expect(
      getVisibleElement(carol, 'conversation-heading'),
    ).toContainText(CONTENT.title);
    await getVisibleElement(carol, 'urgent-bar').getByText('Urgent').click();
    await carol.getButton('Acknowledge').click();
    await getOption(carol, CONTENT.firstOption).click();
    await expect(alice.getButton('Urgent · 2 of 2 acknowledged')).toBeVisible();
    await expect(getVisibleElement(alice, 'sender-alert')).toHaveCount(0);
    for (const device of [alice, bob, carol]) {
      await expect(
        getOption(
          device,
          `${CONTENT.firstOption}: 2 votes (1 doctor, 1 nurse)`,
        ),
      ).toBeVisible();
      await expect(getVisibleElement(device, 'urgent-banner')).toHaveCount(0);
    }
  });

  await test.step('Alice resolves the case, and Bob copies its summary', async () => {
    await chooseCaseAction(alice, 'Resolve case');
    await fillFields(alice, { Conclusion: CONTENT.conclusion });
    await alice.getButton('Resolve case').click();
    await expect(getVisibleElement(bob, 'conversation-heading')).toContainText(
      'Resolved',
    );
    await bob.getButton('Case actions').click();
    await expect(bob.getButton('Copy summary')).toBeVisible();
    await expect(bob.getButton('Reopen case')).toBeVisible();
    await confirmInSheet(bob, 'Copy summary');
    expect(await bob.getCopiedTexts()).toEqual([
      expect.stringContaining(
        `Alice Hart (Doctor), conclusion:\n  ${CONTENT.conclusion}`,
      ),
    ]);
  });

  await test.step('a second opinion leaves out the reference and the replies', async () => {
    await chooseCaseAction(alice, 'Ask for a second opinion');
    await alice.getButton(/Dana Weiss/).click();
    const warning = alice.getVisibleText(
      'This still contains the patient reference',
    );
    await expect(warning).toBeVisible();
    await expect(getField(alice, 'Patient reference')).toHaveCount(0);
    await alice.getButton('Send for second opinion').click();
    await confirmInSheet(alice, 'Keep editing');
    await expect(alice.page.getByRole('dialog')).toHaveCount(0);
    await fillFields(alice, { Situation: CONTENT.situation });
    await expect(warning).toHaveCount(0);
    await alice.getButton('Review or redact photo 1').click();
    await coverArea(alice, [0.6, 0.6, 0.9, 0.9]);
    await alice.getButton('Send for second opinion').click();
    await expect(getVisibleElement(alice, 'case-card')).toContainText(
      'Second opinion',
    );

    const [photo] = await receivePhotos(consultant, referralConversationId);
    expect(photo!.quadrants).toEqual(['black', 'green', 'blue', 'black']);
    const [caseRef] = consultant.session.cases.listCases(
      referralConversationId,
    );
    expect(getCaseView(consultant.session, caseRef!)).toMatchObject({
      title: CONTENT.title,
      status: 'open',
      replyCount: 0,
    });
    expect(
      await dumpDecryptedRecords(consultant.disk.exportSnapshot()),
    ).not.toMatch(/mrn 447|Lactate|Debrided/i);
  });

  await test.step('Carol finds the case in the library while offline', async () => {
    await expect(
      getVisibleElement(carol, 'conversation-heading'),
    ).toContainText('Resolved');
    await carol.setOnline(false);
    await carol.getButton('Back').click();
    await openCaseLibrary(carol);
    await carol.page.getByRole('checkbox', { name: 'Open' }).click();
    await expect(carol.getVisibleText('No matching cases')).toBeVisible();
    await carol.page.getByRole('checkbox', { name: 'Resolved' }).click();
    await carol.page.getByRole('checkbox', { name: CONTENT.tag }).click();
    const searchField = carol.page
      .getByRole('searchbox')
      .or(carol.page.getByRole('textbox'));
    await searchField.fill('pneumonia');
    await expect(carol.getVisibleText('No matching cases')).toBeVisible();
    await searchField.fill('FASCIITIS');
    await getVisibleElement(carol, 'case-library-row').click();
    await expect(
      getVisibleElement(carol, 'conversation-heading'),
    ).toContainText(CONTENT.title);
  });

  await test.step('the server stores no plaintext', async () => {
    const mediaFiles = await readMediaFiles(server.mediaDirectory);
    const dump = Buffer.concat([
      Buffer.from(await server.dumpDatabase()),
      ...mediaFiles,
    ]);
    expect(dump.includes(group.conversationId)).toBe(true);
    expect(mediaFiles.length).toBeGreaterThanOrEqual(2);
    const texts = [
      ...Object.values(CONTENT),
      '"isUrgent"',
      '"optionIndexes"',
      '"kind":"acknowledge"',
    ];
    expect(texts.flatMap(text => findEncodedText(dump, text))).toEqual([]);
    expect(await findDecodableImages(mediaFiles)).toEqual([]);
  });
});
