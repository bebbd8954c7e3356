import { queueCase } from '../../dev/headless/clinical';
import { expect, waitForStableScreen } from './support';
import {
  appendNumberedHistory,
  openConversation,
  test,
} from './support/conversationSteps';

const QUESTION = 'Shall I start amiodarone 300 mg?';

test('acceptance 7: swiping right quotes a message, and tapping the quote scrolls to it', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId } = await bob.sendText(conversationId, QUESTION);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const original = conversation.getBody(QUESTION);
  const getLeft = async () => (await original.boundingBox())!.x;
  const initialLeft = await getLeft();

  await conversation.device.swipe(original, { x: 40 });
  await expect.poll(getLeft).toBe(initialLeft);
  await expect(conversation.replyBar).toBeHidden();

  await conversation.device.swipe(
    original,
    { x: 120 },
    {
      beforeRelease: () =>
        expect.poll(getLeft).toBeGreaterThanOrEqual(initialLeft + 40),
    },
  );
  await expect(conversation.replyBar).toHaveText(
    `Replying to Bob Osei${QUESTION}`,
  );
  await expect(conversation.field).toBeFocused();
  await expect.poll(getLeft).toBe(initialLeft);

  for (let index = 0; index < 20; index++) {
    await bob.sendText(conversationId, `Observation ${index}`);
  }
  await conversation.sendText('Yes, over an hour');
  await expect(conversation.replyBar).toBeHidden();
  const quote = conversation.getQuote('Yes, over an hour');
  await expect(quote).toBeInViewport();
  await expect(quote).toContainText(QUESTION);
  await waitForStableScreen(conversation.page);
  expect((await quote.boundingBox())!.y).toBeLessThan(
    (await conversation.getBody('Yes, over an hour').boundingBox())!.y,
  );
  await expect
    .poll(() => bob.listMessages(conversationId).at(-1)?.quote)
    .toEqual({ messageId, revision: 0 });

  await expect(original).not.toBeInViewport();
  await quote.click();
  await expect(conversation.highlightedRow).toContainText(QUESTION);
  await expect(conversation.highlightedRow).toHaveCount(0);
  await expect(original).toBeInViewport({ ratio: 1 });
});

test('quotes: a gesture applies only to the message on which it starts', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const otherQuestion = 'And digoxin?';
  await bob.sendText(conversationId, QUESTION);
  await bob.sendText(conversationId, otherQuestion);
  const { device, list, menu, replyBar, getBody } = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const getLeft = async (text: string) =>
    (await getBody(text).boundingBox())!.x;
  const initialLeft = await getLeft(otherQuestion);

  for (const [text, otherText] of [
    [QUESTION, otherQuestion],
    [otherQuestion, QUESTION],
  ] as const) {
    await device.swipe(
      getBody(text),
      { x: 120 },
      {
        async beforeRelease() {
          await expect
            .poll(() => getLeft(text))
            .toBeGreaterThanOrEqual(initialLeft + 40);
          expect(await getLeft(otherText)).toBe(initialLeft);
        },
      },
    );
    await expect(replyBar).toHaveText(`Replying to Bob Osei${text}`);
    await expect.poll(() => getLeft(text)).toBe(initialLeft);
  }
  await replyBar.getByRole('button').click();
  await expect(replyBar).toBeHidden();

  const datePill = list.getByText('Today');
  await device.swipe(datePill, { x: 120 });
  await device.longPress(datePill);
  await expect(replyBar).toBeHidden();
  await expect(menu).toBeHidden();
});

test('acceptance 7: a quote scrolls to an original that is thousands of messages back', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  appendNumberedHistory(alice, conversationId, 200);
  const { messageId } = await bob.sendText(conversationId, QUESTION);
  await alice.waitForMessage(conversationId, messageId);
  alice.readTimeline(conversationId);
  appendNumberedHistory(alice, conversationId, 3000);
  await alice.sendText(conversationId, 'That worked', {
    quote: { messageId, revision: 0 },
  });
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );

  await conversation.getQuote('That worked').click();
  await expect(conversation.highlightedRow).toContainText(QUESTION);
  await expect(conversation.highlightedRow).toHaveCount(0);
  const listBox = (await conversation.list.boundingBox())!;
  const originalBox = (await conversation.getBody(QUESTION).boundingBox())!;
  expect(Math.abs(originalBox.y - listBox.y - listBox.height / 2)).toBeLessThan(
    100,
  );

  await conversation.latestButton.click();
  await expect(conversation.getBody('That worked')).toBeInViewport({
    ratio: 1,
  });
  await expect(conversation.latestButton).toBeHidden();

  await conversation.getQuote('That worked').click();
  await expect(conversation.getBody(QUESTION)).toBeInViewport();
  await conversation.sendText('Sent from far back');
  await expect(conversation.getBody('Sent from far back')).toBeInViewport({
    ratio: 1,
  });
});

test('quotes: the long-press menu copies and replies, and a quote keeps its revision', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId: targetMessageId } = await bob.sendText(
    conversationId,
    QUESTION,
  );
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );

  await conversation.chooseAction(QUESTION, 'Copy');
  expect(await conversation.device.getCopiedTexts()).toEqual([QUESTION]);
  await conversation.chooseAction(QUESTION, 'Reply');
  await expect(conversation.field).toBeFocused();
  await conversation.device.getButton('Cancel reply').click();
  await expect(conversation.replyBar).toBeHidden();
  await conversation.chooseAction(QUESTION, 'Reply');
  await conversation.sendText('Agreed');
  await expect(conversation.getMark('Agreed', 'Delivered')).toBeVisible();

  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId,
    text: 'Shall I start amiodarone 900 mg?',
  });
  await expect(conversation.getQuote('Agreed')).toContainText('Edited since');
  await expect(conversation.getQuote('Agreed')).toContainText(QUESTION);

  bob.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId,
  });
  await expect(conversation.getRow('Agreed')).toContainText(
    'Original message unavailable',
  );
  await expect(conversation.getBody('Message deleted')).toBeVisible();
  await expect(conversation.page.getByText('amiodarone')).toHaveCount(0);
});

test('quotes: an original in another timeline opens that timeline at the message', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  const { composer } = alice.session;
  const thread = await queueCase(alice, conversationId, {
    title: 'Chest pain',
  });
  const messageIds = Array.from({ length: 45 }, (_value, index) =>
    composer.sendText(thread, `Reply ${index}`),
  );
  await alice.sendText(conversationId, 'See the thread', {
    quote: { messageId: messageIds[15]!, revision: 0 },
  });
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );

  await conversation.getQuote('See the thread').click();
  await expect(conversation.highlightedRow).toContainText('Reply 15');
  await expect(conversation.highlightedRow).toHaveCount(0);
  await expect(conversation.getBody('Reply 15')).toBeInViewport({ ratio: 1 });
  await conversation.device.getButton('Back').click();
  await expect(conversation.getBody('See the thread')).toBeInViewport();
});
