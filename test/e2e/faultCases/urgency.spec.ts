import { HOUR_MS } from '@wardline/protocol';
import { createQuadrantImage } from '../../support/photoFixtures';
import {
  expect,
  expectAccessible,
  type HeadlessDevice,
  type BrowserDevice,
} from '../support';
import {
  chooseAttachment,
  chooseCaseAction,
  fillFields,
  openThread,
  sendUrgentText,
} from '../support/clinicalSteps';
import { getField, getVisibleElement } from '../support/commonSteps';
import { openListedConversation, test } from '../support/groupSteps';
import { pickFiles, submitPhotos } from '../support/photoSteps';

/** The conversation's messages, followed by those of its threads. */
function listAllMessages({ session }: HeadlessDevice, conversationId: string) {
  return [
    { conversationId, caseId: null },
    ...session.cases.listCases(conversationId),
  ]
    .flatMap(timeline => session.timelineReader.listItems(timeline, 0))
    .flatMap(({ entry }) => (entry.type === 'message' ? entry : []));
}

/** Sends a poll, a photo, a case and its conclusion, each of which contains `text`. */
async function submitEveryForm(
  device: BrowserDevice,
  text: string,
  { beforeOpen = async () => {}, beforeSubmit = async () => {} },
) {
  await beforeOpen();
  await chooseAttachment(device, 'Poll');
  await fillFields(device, {
    Question: text,
    'Option 1': 'Yes',
    'Option 2': 'No',
  });
  await beforeSubmit();
  await device.getButton('Post poll').click();

  await beforeOpen();
  await pickFiles(device, [await createQuadrantImage()]);
  await fillFields(device, { Caption: text });
  await beforeSubmit();
  await submitPhotos(device);

  await beforeOpen();
  await chooseAttachment(device, 'Case');
  await fillFields(device, { Title: 'Chest pain', Question: text });
  await beforeSubmit();
  await device.getButton('Post case').click();

  await openThread(device, 'Chest pain');
  await beforeOpen();
  await chooseCaseAction(device, 'Resolve case');
  await fillFields(device, { Conclusion: text });
  await beforeSubmit();
  await device.getButton('Resolve case').click();
}

test('fault cases: an urgent message counts and names the member who had signed out', async ({
  group: { alice, bob, carol },
  openDevice,
}) => {
  await carol.services.sessionManager.signOut('signed_out');
  const device = await openDevice(alice);
  await openListedConversation(device);
  await sendUrgentText(device, 'Potassium 6.8');
  bob.session.urgency.acknowledgeMessage(
    await bob.waitUntil(({ urgency }) => urgency.listUnacknowledged()[0]),
  );
  await expect(getVisibleElement(device, 'sender-alert')).toContainText(
    /They have not been alerted.*To Carol Núñez:/,
  );
  await device.getButton('Urgent · 1 of 2 acknowledged').click();
  await expect(
    getVisibleElement(device, 'recipient-not_alerted'),
  ).toContainText('Carol Núñez');
});

test('fault cases: Urgent shows on every form, and applies to that message only', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const urgentBar = getVisibleElement(device, 'urgent-draft-bar');
  await openListedConversation(device);
  await submitEveryForm(device, 'Thrombolyse?', {
    async beforeOpen() {
      await expect(getField(device, 'Message')).toBeVisible();
      await expect(urgentBar).toHaveCount(0);
      await chooseAttachment(device, 'Urgent');
    },
    beforeSubmit: () => expect(urgentBar).toBeInViewport(),
  });

  await chooseAttachment(device, 'Urgent');
  await pickFiles(device, [await createQuadrantImage()]);
  await fillFields(device, { Caption: 'For the notes' });
  await device.getButton('Send as a normal message').click();
  await submitPhotos(device);
  await expect
    .poll(() =>
      listAllMessages(bob, conversationId).map(({ content, urgency }) => [
        content.kind,
        !!urgency,
      ]),
    )
    .toEqual([
      ['poll', true],
      ['photo', true],
      ['case', true],
      ['conclusion', true],
      ['photo', false],
    ]);
});

test('fault cases: a name after @ is a mention on every form', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
}) => {
  await carol.session.profiles.setAvailability({
    status: 'off_duty',
    endsAt: Date.now() + HOUR_MS,
  });
  const device = await openDevice(bob);
  await openListedConversation(device);
  await submitEveryForm(device, '@Carol Núñez or @Alice, thrombolyse?', {
    beforeSubmit: () =>
      expect(device.getVisibleText('Carol Núñez is off duty')).toBeInViewport(),
  });
  await expect
    .poll(() =>
      listAllMessages(carol, conversationId).map(
        message => message.mentionedUserIds,
      ),
    )
    .toEqual(Array(4).fill([carol.userId, alice.userId]));
  await expect(
    getVisibleElement(device, 'case-intro').getByTestId('mention'),
  ).toContainText(['@Carol Núñez', '@Alice']);
});

test('fault cases: the off-duty notice stays when a second member is mentioned', async ({
  group: { alice, carol },
  openDevice,
}) => {
  await carol.session.profiles.setAvailability({
    status: 'off_duty',
    endsAt: Date.now() + HOUR_MS,
  });
  const device = await openDevice(alice);
  const field = getField(device, 'Message');
  const notice = getVisibleElement(device, 'availability-card');
  await openListedConversation(device);
  await field.pressSequentially('@Carol Núñez');
  await expect(notice).toContainText('Carol Núñez is off duty');
  await field.pressSequentially(' and @Bob Osei please');
  await expect(notice).toContainText('Carol Núñez is off duty');
  await field.fill('@Bob Osei please');
  await expect(notice).toHaveCount(0);
});

test('fault cases: messages keep half of a small screen beside a sender alert and in a read-only conversation', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
}) => {
  async function openSmallDevice(owner: HeadlessDevice) {
    const device = await openDevice(owner, { width: 360, height: 640 });
    await openListedConversation(device);
    return device;
  }
  async function expectHalfScreen(device: BrowserDevice, testId: string) {
    await expect(getVisibleElement(device, testId)).toBeVisible();
    const list = getVisibleElement(device, 'message-list');
    await expect
      .poll(async () => (await list.boundingBox())!.height)
      .toBeGreaterThanOrEqual(320);
    await expectAccessible(device.page);
  }

  await bob.sendText(conversationId, 'Potassium 6.8', { isUrgent: true });
  await carol.syncConversation(conversationId);
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  const recipient = await openSmallDevice(carol);
  await expect(recipient.getButton('Dismiss')).toBeVisible();
  await expectHalfScreen(recipient, 'urgent-bar');
  await recipient.getButton('Dismiss').click();
  await expect(getVisibleElement(recipient, 'urgent-bar')).toBeHidden();
  await expect(recipient.getButton('Dismiss')).toBeHidden();

  alice.session.urgency.acknowledgeMessage(
    await alice.waitUntil(({ urgency }) => urgency.listUnacknowledged()[0]),
  );
  await bob.services.sessionManager.signOut('signed_out');
  const sender = await openSmallDevice(alice);
  await sendUrgentText(sender, 'Bed 4 is unresponsive');
  await expectHalfScreen(sender, 'sender-alert');
});
