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
import { startConversation } from './support/conversationSteps';
import { openListedConversation, test } from './support/groupSteps';

const SMALL_DEVICE = { width: 320, height: 640 };

test('accessibility: New case and New poll', async ({
  group: { alice },
  openDevice,
}) => {
  const device = await openDevice(alice, SMALL_DEVICE);
  await openListedConversation(device);
  for (const name of ['Case', 'Poll'] as const) {
    await chooseAttachment(device, name);
    await device.getButton(/^Post/).click();
    await expectAccessible(device.page);
    await device.getButton('Back').click();
  }
  await chooseAttachment(device, 'Case');
  await device.getButton('Add photos').click();
  await expectAccessible(device.page);
});

test('accessibility: the case library, a case message, its thread, Case actions, Resolve case and Second opinion', async ({
  group: { alice, conversationId },
  openDevice,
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
  const device = await openDevice(alice, SMALL_DEVICE);
  for (const openNextScreen of [
    () => openCaseLibrary(device),
    async () => {
      await device.page.getByRole('radio', { name: /^All/ }).click();
      await openListedConversation(device);
    },
    () => openThread(device, 'Syncope in bed 8'),
    () => getVisibleElement(device, 'conversation-heading').click(),
    async () => {
      await device.page
        .getByRole('dialog')
        .getByRole('button', { name: 'Dismiss' })
        .press('Enter');
      await device.getButton('Case actions').click();
    },
    () => confirmInSheet(device, 'Resolve case'),
    async () => {
      await device.getButton('Back').click();
      await chooseCaseAction(device, 'Ask for a second opinion');
    },
    async () => {
      await device.getButton(/Bob Osei/).click();
      await expect(getVisibleElement(device, 'case-form')).toBeVisible();
    },
  ]) {
    await openNextScreen();
    await expectAccessible(device.page);
  }
});

test('accessibility: urgent banners, mention suggestions and Acknowledgements', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  await bob.sendText(conversationId, 'Potassium 6.8 in bed 15', {
    isUrgent: true,
  });
  await syncDevices(conversationId, [alice, bob]);
  const device = await openDevice(alice, SMALL_DEVICE);
  await expect(getVisibleElement(device, 'urgent-banner')).toBeVisible();
  await expectAccessible(device.page);
  await openListedConversation(device);
  await getField(device, 'Message').fill('On my way @');
  await device.getButton('Mark as urgent').click();
  await expectAccessible(device.page);
  await device.getButton(/^Carol Núñez/).click();
  await device.setOnline(false);
  await device.getButton('Send').click();
  await expect(getVisibleElement(device, 'sender-alert')).toContainText(
    'Urgent message not sent',
  );
  await expectAccessible(device.page);
  await device.getButton('See who').click();
  await expect(getVisibleElement(device, 'recipient-not_alerted')).toHaveCount(
    2,
  );
  await expectAccessible(device.page);
});

test('accessibility: the away notice, Availability and its cover sheet', async ({
  group: { alice, bob, carol },
  openDevice,
}) => {
  await alice.session.profiles.setAvailability({
    status: 'off_duty',
    endsAt: Date.now() + HOUR_MS,
    coverUserId: carol.userId,
  });
  const device = await openDevice(bob, SMALL_DEVICE);
  await startConversation(device, 'Alice Hart');
  await expect(device.getButton('Connect with Carol Núñez')).toBeVisible();
  await expectAccessible(device.page);
  await device.getButton('Back').click();
  await openAvailability(device);
  await expectAccessible(device.page);
  await device.getButton(/^Covering colleague/).click();
  await expectAccessible(device.page);
});
