import { HOUR_MS } from '@wardline/protocol';
import { createQuadrantImage } from '../../support/photoFixtures';
import { expect, type HeadlessDevice, type Phone } from '../support';
import {
  chooseAttachment,
  chooseCaseAction,
  fillFields,
  openThread,
  sendUrgentText,
} from '../support/clinicalSteps';
import { getField, getVisibleElement } from '../support/commonSteps';
import { openListedChat, test } from '../support/groupSteps';
import { pickFiles, submitPhotos } from '../support/photoSteps';

/** The chat's messages, followed by those of its threads. */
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
  phone: Phone,
  text: string,
  { beforeOpen = async () => {}, beforeSubmit = async () => {} },
) {
  await beforeOpen();
  await chooseAttachment(phone, 'Poll');
  await fillFields(phone, {
    Question: text,
    'Option 1': 'Yes',
    'Option 2': 'No',
  });
  await beforeSubmit();
  await phone.getButton('Post poll').click();

  await beforeOpen();
  await pickFiles(phone, [await createQuadrantImage()]);
  await fillFields(phone, { Caption: text });
  await beforeSubmit();
  await submitPhotos(phone);

  await beforeOpen();
  await chooseAttachment(phone, 'Case');
  await fillFields(phone, { Title: 'Chest pain', Question: text });
  await beforeSubmit();
  await phone.getButton('Post case').click();

  await openThread(phone, 'Chest pain');
  await beforeOpen();
  await chooseCaseAction(phone, 'Resolve case');
  await fillFields(phone, { Conclusion: text });
  await beforeSubmit();
  await phone.getButton('Resolve case').click();
}

test('fault cases: an urgent message counts and names the member who had signed out', async ({
  trio: { alice, bob, carol },
  openPhone,
}) => {
  await carol.services.sessionManager.signOut('signed_out');
  const phone = await openPhone(alice);
  await openListedChat(phone);
  await sendUrgentText(phone, 'Potassium 6.8');
  bob.session.urgency.acknowledgeMessage(
    await bob.waitUntil(({ urgency }) => urgency.listUnacknowledged()[0]),
  );
  await expect(getVisibleElement(phone, 'sender-alert')).toContainText(
    /They have not been alerted.*To Carol Núñez:/,
  );
  await phone.getButton('Urgent · 1 of 2 acknowledged').click();
  await expect(getVisibleElement(phone, 'recipient-not_alerted')).toContainText(
    'Carol Núñez',
  );
});

test('fault cases: Urgent shows on every form, and goes with that message only', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const urgentBar = getVisibleElement(phone, 'urgent-draft-bar');
  await openListedChat(phone);
  await submitEveryForm(phone, 'Thrombolyse?', {
    async beforeOpen() {
      await expect(getField(phone, 'Message')).toBeVisible();
      await expect(urgentBar).toHaveCount(0);
      await chooseAttachment(phone, 'Urgent');
    },
    beforeSubmit: () => expect(urgentBar).toBeInViewport(),
  });

  await chooseAttachment(phone, 'Urgent');
  await pickFiles(phone, [await createQuadrantImage()]);
  await fillFields(phone, { Caption: 'For the notes' });
  await phone.getButton('Send as a normal message').click();
  await submitPhotos(phone);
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
  trio: { alice, bob, carol, conversationId },
  openPhone,
}) => {
  await carol.session.profiles.setAvailability({
    status: 'off_duty',
    endsAt: Date.now() + HOUR_MS,
  });
  const phone = await openPhone(bob);
  await openListedChat(phone);
  await submitEveryForm(phone, '@Carol Núñez or @Alice, thrombolyse?', {
    beforeSubmit: () =>
      expect(phone.getVisibleText('Carol Núñez is off duty')).toBeInViewport(),
  });
  await expect
    .poll(() =>
      listAllMessages(carol, conversationId).map(
        message => message.mentionedUserIds,
      ),
    )
    .toEqual(Array(4).fill([carol.userId, alice.userId]));
  await expect(
    getVisibleElement(phone, 'case-intro').getByTestId('mention'),
  ).toContainText(['@Carol Núñez', '@Alice']);
});

test('fault cases: the off-duty notice stays when a second member is mentioned', async ({
  trio: { alice, carol },
  openPhone,
}) => {
  await carol.session.profiles.setAvailability({
    status: 'off_duty',
    endsAt: Date.now() + HOUR_MS,
  });
  const phone = await openPhone(alice);
  const field = getField(phone, 'Message');
  const notice = getVisibleElement(phone, 'availability-card');
  await openListedChat(phone);
  await field.pressSequentially('@Carol Núñez');
  await expect(notice).toContainText('Carol Núñez is off duty');
  await field.pressSequentially(' and @Bob Osei please');
  await expect(notice).toContainText('Carol Núñez is off duty');
  await field.fill('@Bob Osei please');
  await expect(notice).toHaveCount(0);
});
