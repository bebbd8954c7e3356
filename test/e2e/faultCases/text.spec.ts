import type { Locator } from '@playwright/test';
import { queueCase } from '../../../dev/headless/clinical';
import { createGroup, expect, waitForStableScreen } from '../support';
import { openCaseLibrary } from '../support/clinicalSteps';
import { getVisibleElement } from '../support/commonSteps';
import { openConversation, test } from '../support/conversationSteps';
import { getChatRow, getSearchField } from '../support/messagingSteps';

const DOSE = '250 micrograms';
const ARABIC_NAME = 'ليلى حداد';

/** The characters that are painted, line by line from left to right. */
function getPaintedText(locator: Locator) {
  return locator.evaluate(root => {
    function isPainted(box: DOMRect, element: Element): boolean {
      const { opacity, overflow } = getComputedStyle(element);
      const bounds = element.getBoundingClientRect();
      const isClipped =
        overflow !== 'visible' &&
        (box.right > bounds.right + 1 ||
          box.y + box.height / 2 > bounds.bottom);
      return (
        element === root ||
        (opacity !== '0' &&
          !isClipped &&
          isPainted(box, element.parentElement!))
      );
    }

    const characters = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (let index = 0; index < node.nodeValue!.length; index++) {
        range.setStart(node, index);
        range.setEnd(node, index + 1);
        const box = range.getBoundingClientRect();
        if (isPainted(box, node.parentElement!)) {
          characters.push({ text: range.toString(), box });
        }
      }
    }
    return characters
      .sort(({ box: first }, { box: second }) =>
        Math.abs(first.y - second.y) > 10
          ? first.y - second.y
          : first.x - second.x,
      )
      .map(({ text }) => text)
      .join('')
      .replace(/\p{Cf}/gu, '');
  });
}

/** Each width moves the end of the last line to another character. */
async function expectWholeDoses(locator: Locator) {
  const page = locator.page();
  const textLengths = [];
  for (const width of [430, 410, 390, 370, 350, 330, 600]) {
    await page.setViewportSize({ width, height: 844 });
    await waitForStableScreen(page);
    const text = await getPaintedText(locator);
    expect.soft(text, `width=${width}`).toMatch(/(digoxin|250 micrograms)…/);
    textLengths.push(text.length);
  }
  expect(textLengths.at(-1)).toBeGreaterThan(textLengths.at(-2)!);
}

test('fault cases: shortened text ends with an ellipsis and never inside a dose', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const order = `Load with ${`digoxin ${DOSE} `.repeat(12)}today`;
  const { messageId } = await bob.sendText(conversationId, order);
  bob.session.composer.sendAction(conversationId, {
    kind: 'pin',
    messageId,
    isPinned: true,
  });
  await bob.sendText(conversationId, `${order}?`, {
    quote: { messageId, revision: 0 },
  });
  const device = await openDevice(alice);
  await expect(getChatRow(device, 'Bob Osei')).toContainText('Load with');
  await expectWholeDoses(getChatRow(device, 'Bob Osei'));

  await getSearchField(device).fill('load');
  await expectWholeDoses(getVisibleElement(device, 'message-result').first());
  await getSearchField(device).fill('');
  await expect(getChatRow(device, 'Bob Osei')).toBeVisible();

  const conversation = await openConversation(device, 'Bob Osei');
  await expectWholeDoses(conversation.getQuote(`${order}?`));
  await expectWholeDoses(getVisibleElement(device, 'pinned-bar'));
  await conversation.chooseAction(`${order}?`, 'Reply');
  await expectWholeDoses(conversation.replyBar);

  await device.getButton('Back').click();
  await queueCase(bob, conversationId, { title: 'Fast AF', question: order });
  await openCaseLibrary(device);
  await expectWholeDoses(getVisibleElement(device, 'case-library-row'));

  await bob.sendText(conversationId, order, { isUrgent: true });
  await expectWholeDoses(
    device.page.getByRole('alert').filter({ hasText: 'Acknowledge' }),
  );
});

test('fault cases: a right-to-left name does not separate a dose from its unit', async ({
  pair: { alice, bob },
  createClinician,
  openDevice,
}) => {
  const layla = await createClinician(ARABIC_NAME);
  const conversationId = await createGroup(bob, 'Night team', [alice, layla]);
  await bob.sendText(conversationId, `Hi @${ARABIC_NAME} 2.5 mg`, {
    mentionedUserIds: [layla.userId],
  });
  const expectedOrder = /Hi [@ \p{Script=Arabic}]+ 2\.5 mg/u;
  const device = await openDevice(alice);
  const row = getChatRow(device, 'Night team');
  await expect(row).toContainText('2.5 mg');
  expect.soft(await getPaintedText(row)).toMatch(expectedOrder);

  const conversation = await openConversation(device, 'Night team');
  const getBubbleText = (hasText: string) =>
    getPaintedText(conversation.list.getByRole('article').filter({ hasText }));
  expect.soft(await getBubbleText('2.5 mg')).toMatch(expectedOrder);

  await bob.sendText(conversationId, `@${ARABIC_NAME} 88%, please review`, {
    mentionedUserIds: [layla.userId],
  });
  expect(await getBubbleText('88%')).toMatch(/ 88%, please review$/);

  await bob.sendText(conversationId, `Give ${ARABIC_NAME} 10 units`);
  expect(await getBubbleText('10 units')).toMatch(/ 10 units$/);
});

test('fault cases: a pasted table arrives unchanged, and invisible text is not sent', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const table = '\tMon\tTue\nK\t4.1\t6.2';
  await bob.sendText(conversationId, 'Potassium?');
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );

  await conversation.field.fill('\u200b');
  await waitForStableScreen(conversation.page);
  expect
    .soft(
      await conversation.page
        .getByRole('button', { name: 'Send', exact: true, disabled: false })
        .count(),
    )
    .toBe(0);

  await conversation.sendText(table);
  await expect.poll(() => bob.listMessages(conversationId)).toHaveLength(2);
  expect(bob.listMessages(conversationId)[1]!.content).toEqual({
    kind: 'text',
    text: table,
  });
  expect(await conversation.listTexts()).toEqual(['Potassium?', table]);
});

test('fault cases: Cases finds a case by the name of its conversation', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const groupId = await createGroup(bob, 'Night team', [alice]);
  await queueCase(bob, groupId, { title: 'Fast AF' });
  await queueCase(bob, conversationId, { title: 'Rash' });
  const device = await openDevice(alice);
  await openCaseLibrary(device);
  const rows = getVisibleElement(device, 'case-library-row');
  await expect(rows).toHaveCount(2);

  await device.page.getByPlaceholder('Search cases').fill('night team');
  await expect(rows).toHaveText([/Fast AF/]);
});
