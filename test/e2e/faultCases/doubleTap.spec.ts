import type { Locator } from '@playwright/test';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createGroup, expect, waitForStableScreen } from '../support';
import { getField, getVisibleElement } from '../support/commonSteps';
import { openChat } from '../support/conversationSteps';
import { GROUP_TITLE, openMemberProfile, test } from '../support/groupSteps';

const TAP_INTERVAL_MS = 300;

/**
 * Taps the centre of `target`, and then whatever is `offsetY` below that point. The page's own timer separates
 * the taps, so the machine's load cannot lengthen the interval relative to the app's timers.
 */
async function tapTwice(target: Locator, offsetY = 0) {
  await target.hover();
  await target.evaluate(
    async (element, options) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const tapAt = (clientX: number, clientY: number) =>
        document
          .elementFromPoint(clientX, clientY)!
          .dispatchEvent(
            new MouseEvent('click', { bubbles: true, clientX, clientY }),
          );
      const interval = new Promise(resolve =>
        setTimeout(resolve, options.intervalMs),
      );
      tapAt(x + width / 2, y + height / 2);
      await interval;
      tapAt(x + width / 2, y + height / 2 + options.offsetY);
    },
    { offsetY, intervalMs: TAP_INTERVAL_MS },
  );
}

test('fault cases: a double tap on Connect leaves the request open', async ({
  trio: { bob, carol },
  openPhone,
}) => {
  const phone = await openPhone(bob);
  await openMemberProfile(phone, 'Carol Núñez');
  await tapTwice(phone.getButton('Connect with Carol Núñez'));
  await phone
    .getButton('Withdraw request to Carol Núñez')
    .click({ trial: true });
  expect(
    await carol.waitUntil(({ contacts }) => contacts.getContact(bob.userId)),
  ).toMatchObject({ state: 'incoming' });
});

test('fault cases: a double tap on a poll option votes, and quick taps on two options tick both', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  alice.session.composer.sendContent(getMainTimeline(conversationId), {
    kind: 'poll',
    question: 'Which tests?',
    options: ['Troponin', 'Lactate', 'Cultures'],
    isMultipleChoice: true,
  });
  const { page } = await openChat(await openPhone(bob), GROUP_TITLE);
  const getOption = (name: string) => page.getByRole('checkbox', { name });
  await tapTwice(getOption('Troponin'));
  const { height } = (await getOption('Lactate').boundingBox())!;
  await tapTwice(getOption('Lactate'), height);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('fault cases: a double tap on Acknowledge does not open the chat that moves under the finger', async ({
  trio: { alice, bob, conversationId },
  openPhone,
}) => {
  for (const title of ['Ward 1', 'Ward 2', 'Ward 3']) {
    await createGroup(alice, title, [bob]);
  }
  await alice.sendText(conversationId, 'Potassium 6.8\nRepeat it\nDo an ECG', {
    isUrgent: true,
  });
  const phone = await openPhone(bob);
  await tapTwice(phone.getButton('Acknowledge'));
  await expect(getVisibleElement(phone, 'urgent-banner')).toHaveCount(0);
  await waitForStableScreen(phone.page);
  await expect(phone.page.getByTestId('conversation-screen')).toHaveCount(0);
  await expect(phone.page.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('fault cases: a double tap on Send does not open the camera that takes its position', async ({
  trio: { bob },
  openPhone,
}) => {
  const phone = await openPhone(bob);
  const chat = await openChat(phone, GROUP_TITLE);
  await getField(phone, 'Message').fill('On my way');
  await tapTwice(phone.getButton('Send'));
  await expect(chat.getMark('On my way', 'Delivered')).toBeVisible();
  await expect(phone.page.getByTestId('photo-flow-screen')).toHaveCount(0);
});

test('fault cases: two quick taps on a PIN key enter two digits', async ({
  createClinician,
  openPhone,
}) => {
  const phone = await openPhone(await createClinician('Alice Hart'), {
    isLocked: true,
  });
  await tapTwice(phone.getButton('5'));
  await expect(phone.page.getByLabel('2 of 6 digits entered')).toBeVisible();
});
