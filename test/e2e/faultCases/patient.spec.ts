import { queueCase } from '../../../dev/headless/clinical';
import { createEcgJpeg } from '../../../dev/headless/photos';
import { syncDevices } from '../../../dev/headless/scenarios';
import { expect } from '../support';
import { expectAccessible } from '../support/appearance';
import {
  chooseCaseAction,
  fillFields,
  openThread,
} from '../support/clinicalSteps';
import { getVisibleElement, openTab } from '../support/commonSteps';
import { getConversationPage } from '../support/conversationSteps';
import { openListedConversation, test } from '../support/groupSteps';
import { getSearchField } from '../support/messagingSteps';
import { openSource } from '../support/photoSteps';

/** Bed 9's photo lies between the two of bed 2. */
async function postCasePhotos({ alice, bob, conversationId }) {
  const { media } = bob.session;
  const { photo } = await media.renderDraft(await createEcgJpeg());
  const firstRef = await queueCase(bob, conversationId, {
    title: 'Leg ulcer',
    patientReference: 'Bed 2',
  });
  const secondRef = await queueCase(bob, conversationId, {
    title: 'Rash',
    patientReference: 'Bed 9',
  });
  for (const [ref, text] of [
    [firstRef, 'On admission'],
    [secondRef, 'Spreading'],
    [firstRef, 'After dressing'],
  ]) {
    await media.sendContentWithPhotos(ref, { kind: 'photo', text }, [photo]);
  }
  await syncDevices(conversationId, [alice, bob]);
}

test('fault cases: the viewer names the case of a thread’s photo, and stays in that case', async ({
  group,
  openDevice,
}) => {
  await postCasePhotos(group);
  const device = await openDevice(group.alice);
  await openListedConversation(device);
  await openThread(device, 'Leg ulcer');
  await device.getButton('Photo').first().click();
  const viewer = getVisibleElement(device, 'photo-viewer-screen');
  await expect(viewer).toContainText('On admission');
  await device.swipe(viewer, { x: -180, y: 0 });
  await expect(viewer).toContainText('After dressing');
  await expect(viewer).toContainText('Bed 2 · Case: Leg ulcer');
  await expect(device.getButton('Next photo')).toBeDisabled();
  await device.getButton('Send to a chat').click();
  await expect(
    getVisibleElement(device, 'photo-recipient-screen'),
  ).toContainText('Bed 2 · Case: Leg ulcer');
  await device.getButton(/^Carol Núñez/).click();
  await expect(getVisibleElement(device, 'photo-flow-screen')).toContainText(
    'This photo is from Bed 2 · Case: Leg ulcer',
  );
  await device.getButton('Send').click();
  await expect(getVisibleElement(device, 'forward-label')).toHaveText(
    /^Forwarded from Bob OseiWard 7 nights · [^·]+Case: Leg ulcer$/,
  );
  await expectAccessible(device.page);
});

test('fault cases: the vault and its picker name the case of each photo', async ({
  group,
  openDevice,
}) => {
  await postCasePhotos(group);
  const device = await openDevice(group.alice);
  const expectCaseLabels = tiles =>
    expect(tiles.locator('..')).toHaveText([/Bed 2/, /Bed 9/, /Bed 2/]);
  await openTab(device, 'Vault');
  const tiles = getVisibleElement(device, 'vault-section').getByRole('button');
  await expectCaseLabels(tiles);
  await expect(tiles.nth(1)).toHaveAccessibleName(/Bed 9 · Case: Rash/);
  await expectAccessible(device.page);
  await tiles.first().click();
  await device.getButton('Next photo').click();
  await expect(getVisibleElement(device, 'photo-viewer-screen')).toContainText(
    'Bed 9 · Case: Rash',
  );
  await device.getButton('Show in chat').click();
  await openSource(device, 'Vault');
  await expectCaseLabels(device.page.getByRole('checkbox'));
  await device.page.getByRole('checkbox').first().click();
  await device.getButton(/^Add 1/).click();
  await expect(getVisibleElement(device, 'photo-flow-screen')).toContainText(
    /Bed 9 · Case: Rash.*This photo is from Bed 2/,
  );
});

test('fault cases: rows, results, pins, quotes and message info name the patient', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const { composer } = alice.session;
  const ref = await queueCase(alice, conversationId, {
    title: 'Fever',
    patientReference: 'Bed 2',
  });
  const messageId = ref.caseId;
  composer.sendAction(conversationId, {
    kind: 'pin',
    messageId,
    isPinned: true,
  });
  composer.sendText({ conversationId, caseId: null }, 'Who can review?', {
    quote: { messageId, revision: 0 },
  });
  composer.sendText(ref, 'Cultures taken');
  await syncDevices(conversationId, [alice, bob]);
  bob.session.composer.sendText(ref, 'Give ceftriaxone 2 g');
  await syncDevices(conversationId, [alice, bob]);

  const device = await openDevice(alice);
  const expectPatient = locator => expect.soft(locator).toContainText('Bed 2');
  await expectPatient(device.getButton(/Give ceftriaxone/));
  const searchField = getSearchField(device);
  await searchField.fill('ceftriaxone');
  await expectPatient(getVisibleElement(device, 'message-result'));
  await searchField.clear();
  await openListedConversation(device);
  await expectPatient(getVisibleElement(device, 'pinned-bar'));
  await expectPatient(
    device.page.getByRole('group', { name: 'Cases with unread replies' }),
  );
  await expectPatient(
    getVisibleElement(device, 'message-bubble').filter({
      hasText: 'Who can review?',
    }),
  );
  await openThread(device, 'Fever');
  await getConversationPage(device).chooseAction(
    'Cultures taken',
    'Message info',
  );
  await expectPatient(getVisibleElement(device, 'message-info-screen'));
});

test('fault cases: an offline conclusion shows as a conflict and does not replace the admin’s', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const ref = await queueCase(bob, conversationId, { title: 'Chest pain' });
  await syncDevices(conversationId, [alice, bob]);
  const device = await openDevice(bob);
  await openListedConversation(device);
  await openThread(device, 'Chest pain');
  await device.setOnline(false);
  await chooseCaseAction(device, 'Resolve case');
  await fillFields(device, { Conclusion: 'Discharge' });
  await device.getButton('Resolve case').click();
  alice.session.composer.sendContent(ref, {
    kind: 'conclusion',
    text: 'Admit',
  });
  await syncDevices(conversationId, [alice]);
  await device.setOnline(true);

  await expect(getVisibleElement(device, 'case-intro')).toContainText(
    /Conclusion\W*Admit\W*Resolved by Alice Hart\W*Conflicting conclusion, not applied\W*Discharge/,
  );
  await expect(
    device.getVisibleText(/^Your conclusion wasn’t applied/),
  ).toBeVisible();
  await expect(
    getVisibleElement(device, 'message-bubble').filter({
      hasText: 'Discharge',
    }),
  ).toContainText('Conclusion not applied');
  await expectAccessible(device.page);
});
