import { HOUR_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { createEcgJpeg } from '../../dev/headless/photos';
import { syncDevices } from '../../dev/headless/scenarios';
import { expect, expectAccessible } from './support';
import {
  chooseAttachment,
  chooseCaseAction,
  openAvailability,
  openCaseLibrary,
  openThread,
} from './support/clinicalSteps';
import {
  confirmInSheet,
  getField,
  getVisibleElement,
} from './support/commonSteps';
import { startChat } from './support/conversationSteps';
import { openListedChat, test } from './support/groupSteps';

const SMALL_PHONE = { width: 320, height: 640 };

test('accessibility: New case and New poll', async ({
  trio: { alice },
  openPhone,
}) => {
  const phone = await openPhone(alice, SMALL_PHONE);
  await openListedChat(phone);
  for (const name of ['Case', 'Poll'] as const) {
    await chooseAttachment(phone, name);
    await phone.getButton(/^Post/).click();
    await expectAccessible(phone.page);
    await phone.getButton('Back').click();
  }
});

test('accessibility: the case library, a card, its thread, Case actions, Resolve case and Second opinion', async ({
  trio: { alice, conversationId },
  openPhone,
}) => {
  test.slow();
  const { photo } = await alice.session.media.renderDraft(
    await createEcgJpeg(),
  );
  const caseRef = await queueCase(
    alice,
    conversationId,
    {
      title: 'Syncope in bed 8',
      patientReference: 'Bed 8',
      question: 'Can the echo wait?',
      tags: ['cardiology'],
    },
    [photo],
  );
  alice.session.composer.sendContent(caseRef, {
    kind: 'poll',
    question: 'Where?',
    options: ['Inpatient', 'Clinic'],
    isMultipleChoice: false,
  });
  await alice.syncConversation(conversationId);
  const phone = await openPhone(alice, SMALL_PHONE);
  for (const openNextScreen of [
    () => openCaseLibrary(phone),
    async () => {
      await phone.page.getByRole('radio', { name: /^All/ }).click();
      await openListedChat(phone);
    },
    () => openThread(phone, 'Syncope in bed 8'),
    () => getVisibleElement(phone, 'conversation-heading').click(),
    async () => {
      await phone.page
        .getByRole('dialog')
        .getByRole('button', { name: 'Dismiss' })
        .press('Enter');
      await phone.getButton('Case actions').click();
    },
    () => confirmInSheet(phone, 'Resolve case'),
    async () => {
      await phone.getButton('Back').click();
      await chooseCaseAction(phone, 'Ask for a second opinion');
    },
    async () => {
      await phone.getButton(/Bob Osei/).click();
      await expect(getVisibleElement(phone, 'case-form')).toBeVisible();
    },
  ]) {
    await openNextScreen();
    await expectAccessible(phone.page);
  }
});

test('accessibility: urgent banners, mention suggestions and Acknowledgements', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  await bob.sendText(conversationId, 'Potassium 6.8 in bed 15', {
    isUrgent: true,
  });
  await syncDevices(conversationId, [alice, bob]);
  const phone = await openPhone(alice, SMALL_PHONE);
  await expect(getVisibleElement(phone, 'urgent-banner')).toBeVisible();
  await expectAccessible(phone.page);
  await openListedChat(phone);
  await getField(phone, 'Message').fill('On my way @');
  await phone.getButton('Mark as urgent').click();
  await expectAccessible(phone.page);
  await phone.getButton(/^Carol Núñez/).click();
  await phone.setOnline(false);
  await phone.getButton('Send').click();
  await expect(getVisibleElement(phone, 'sender-alert')).toContainText(
    'Urgent message not sent',
  );
  await expectAccessible(phone.page);
  await phone.getButton('See who').click();
  await expect(getVisibleElement(phone, 'recipient-not_alerted')).toHaveCount(
    2,
  );
  await expectAccessible(phone.page);
});

test('accessibility: the away notice, Availability and its cover sheet', async ({
  trio: { alice, bob, carol },
  openPhone,
}) => {
  await alice.session.profiles.setAvailability({
    status: 'off_duty',
    endsAt: Date.now() + HOUR_MS,
    coverUserId: carol.userId,
  });
  const phone = await openPhone(bob, SMALL_PHONE);
  await startChat(phone, 'Alice Hart');
  await expect(phone.getButton('Connect with Carol Núñez')).toBeVisible();
  await expectAccessible(phone.page);
  await phone.getButton('Back').click();
  await openAvailability(phone);
  await expectAccessible(phone.page);
  await phone.getButton(/^Covering colleague/).click();
  await expectAccessible(phone.page);
});
