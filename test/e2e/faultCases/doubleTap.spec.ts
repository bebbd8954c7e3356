import type { Locator } from '@playwright/test';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createGroup, expect, waitForStableScreen } from '../support';
import { getField, getVisibleElement } from '../support/commonSteps';
import { openConversation } from '../support/conversationSteps';
import { GROUP_TITLE, openMemberProfile, test } from '../support/groupSteps';

const TAP_INTERVAL_MS = 300;

/**
 * Taps the centre of `target`, and then the element that is `offsetY` below that point. The page's own timer separates
 * the taps, so the machine's load cannot lengthen the interval relative to the app's timers.
 */
async function performDoubleTap(target: Locator, offsetY = 0) {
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
  group: { bob, carol },
  openDevice,
}) => {
  const device = await openDevice(bob);
  await openMemberProfile(device, 'Carol Núñez');
  await performDoubleTap(device.getButton('Connect with Carol Núñez'));
  await device
    .getButton('Withdraw request to Carol Núñez')
    .click({ trial: true });
  expect(
    await carol.waitUntil(({ contacts }) => contacts.getContact(bob.userId)),
  ).toMatchObject({ state: 'incoming' });
});

test('fault cases: a double tap on a poll option votes, and quick taps on two options select both', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  alice.session.composer.sendContent(getMainTimeline(conversationId), {
    kind: 'poll',
    question: 'Which tests?',
    options: ['Troponin', 'Lactate', 'Cultures'],
    isMultipleChoice: true,
  });
  const { page } = await openConversation(await openDevice(bob), GROUP_TITLE);
  const getOption = (name: string) => page.getByRole('checkbox', { name });
  await performDoubleTap(getOption('Troponin'));
  const { height } = (await getOption('Lactate').boundingBox())!;
  await performDoubleTap(getOption('Lactate'), height);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
});

test('fault cases: a double tap on Acknowledge does not open the conversation that moves to the touch position', async ({
  group: { alice, bob, conversationId },
  openDevice,
}) => {
  for (const title of ['Ward 1', 'Ward 2', 'Ward 3']) {
    await createGroup(alice, title, [bob]);
  }
  await alice.sendText(conversationId, 'Potassium 6.8\nRepeat it\nDo an ECG', {
    isUrgent: true,
  });
  const device = await openDevice(bob);
  await performDoubleTap(device.getButton('Acknowledge'));
  await expect(getVisibleElement(device, 'urgent-banner')).toHaveCount(0);
  await waitForStableScreen(device.page);
  await expect(device.page.getByTestId('conversation-screen')).toHaveCount(0);
  await expect(device.page.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('fault cases: a double tap on Send does not open the camera that takes its position', async ({
  group: { bob },
  openDevice,
}) => {
  const device = await openDevice(bob);
  const conversation = await openConversation(device, GROUP_TITLE);
  await getField(device, 'Message').fill('On my way');
  await performDoubleTap(device.getButton('Send'));
  await expect(conversation.getMark('On my way', 'Delivered')).toBeVisible();
  await expect(device.page.getByTestId('photo-flow-screen')).toHaveCount(0);
});

test('fault cases: two quick taps on a PIN key enter two digits', async ({
  createClinician,
  openDevice,
}) => {
  const device = await openDevice(await createClinician('Alice Hart'), {
    isLocked: true,
  });
  await performDoubleTap(device.getButton('5'));
  await expect(device.page.getByLabel('2 of 6 digits entered')).toBeVisible();
});
