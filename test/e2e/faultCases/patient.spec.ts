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
import { getChat } from '../support/conversationSteps';
import { openListedChat, test } from '../support/groupSteps';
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
  trio,
  openPhone,
}) => {
  await postCasePhotos(trio);
  const phone = await openPhone(trio.alice);
  await openListedChat(phone);
  await openThread(phone, 'Leg ulcer');
  await phone.getButton('Photo').first().click();
  const viewer = getVisibleElement(phone, 'photo-viewer-screen');
  await expect(viewer).toContainText('On admission');
  await phone.swipe(viewer, { x: -180, y: 0 });
  await expect(viewer).toContainText('After dressing');
  await expect(viewer).toContainText('Bed 2 · Case: Leg ulcer');
  await expect(phone.getButton('Next photo')).toBeDisabled();
  await phone.getButton('Send to a chat').click();
  await expect(
    getVisibleElement(phone, 'photo-recipient-screen'),
  ).toContainText('Bed 2 · Case: Leg ulcer');
  await phone.getButton(/^Carol Núñez/).click();
  await expect(getVisibleElement(phone, 'photo-flow-screen')).toContainText(
    'This photo is from Bed 2 · Case: Leg ulcer',
  );
});

test('fault cases: the vault and its picker name the case of each photo', async ({
  trio,
  openPhone,
}) => {
  await postCasePhotos(trio);
  const phone = await openPhone(trio.alice);
  const expectCaseLabels = tiles =>
    expect(tiles.locator('..')).toHaveText([/Bed 2/, /Bed 9/, /Bed 2/]);
  await openTab(phone, 'Vault');
  const tiles = getVisibleElement(phone, 'vault-section').getByRole('button');
  await expectCaseLabels(tiles);
  await expect(tiles.nth(1)).toHaveAccessibleName(/Bed 9 · Case: Rash/);
  await expectAccessible(phone.page);
  await tiles.first().click();
  await phone.getButton('Next photo').click();
  await expect(getVisibleElement(phone, 'photo-viewer-screen')).toContainText(
    'Bed 9 · Case: Rash',
  );
  await phone.getButton('Show in chat').click();
  await openSource(phone, 'Vault');
  await expectCaseLabels(phone.page.getByRole('checkbox'));
  await phone.page.getByRole('checkbox').first().click();
  await phone.getButton(/^Add 1/).click();
  await expect(getVisibleElement(phone, 'photo-flow-screen')).toContainText(
    /Bed 9 · Case: Rash.*This photo is from Bed 2/,
  );
});

test('fault cases: rows, results, pins, quotes and message info name the patient', async ({
  trio: { alice, bob, conversationId },
  openPhone,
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

  const phone = await openPhone(alice);
  const expectPatient = locator => expect.soft(locator).toContainText('Bed 2');
  await expectPatient(phone.getButton(/Give ceftriaxone/));
  const searchField = getSearchField(phone);
  await searchField.fill('ceftriaxone');
  await expectPatient(getVisibleElement(phone, 'message-result'));
  await searchField.clear();
  await openListedChat(phone);
  await expectPatient(getVisibleElement(phone, 'pinned-bar'));
  await expectPatient(
    phone.page.getByRole('group', { name: 'Cases with unread replies' }),
  );
  await expectPatient(
    getVisibleElement(phone, 'message-bubble').filter({
      hasText: 'Who can review?',
    }),
  );
  await openThread(phone, 'Fever');
  await getChat(phone).chooseAction('Cultures taken', 'Message info');
  await expectPatient(getVisibleElement(phone, 'message-info-screen'));
});

test('fault cases: an offline conclusion shows as a conflict and leaves the admin’s in place', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  const ref = await queueCase(bob, conversationId, { title: 'Chest pain' });
  await syncDevices(conversationId, [alice, bob]);
  const phone = await openPhone(bob);
  await openListedChat(phone);
  await openThread(phone, 'Chest pain');
  await phone.setOnline(false);
  await chooseCaseAction(phone, 'Resolve case');
  await fillFields(phone, { Conclusion: 'Discharge' });
  await phone.getButton('Resolve case').click();
  alice.session.composer.sendContent(ref, {
    kind: 'conclusion',
    text: 'Admit',
  });
  await syncDevices(conversationId, [alice]);
  await phone.setOnline(true);

  await expect(getVisibleElement(phone, 'case-intro')).toContainText(
    /Conclusion\W*Admit\W*Conflicting conclusion, not applied\W*Discharge/,
  );
  await expect(
    phone.getVisibleText(/^Your conclusion wasn’t applied/),
  ).toBeVisible();
  await expect(
    getVisibleElement(phone, 'message-bubble').filter({ hasText: 'Discharge' }),
  ).toContainText('Conclusion not applied');
  await expectAccessible(phone.page);
});
