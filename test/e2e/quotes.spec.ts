import { queueCase } from '../../dev/headless/clinical';
import { expect, waitForStableScreen } from './support';
import {
  appendNumberedHistory,
  openChat,
  test,
} from './support/conversationSteps';

const QUESTION = 'Shall I start amiodarone 300 mg?';

test('acceptance 7: swiping right quotes a message, and tapping the quote scrolls to it', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const { messageId } = await bob.sendText(conversationId, QUESTION);
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const original = chat.getBody(QUESTION);
  const getLeft = async () => (await original.boundingBox())!.x;
  const initialLeft = await getLeft();

  await chat.phone.swipe(original, { x: 40 });
  await expect.poll(getLeft).toBe(initialLeft);
  await expect(chat.replyBar).toBeHidden();

  await chat.phone.swipe(
    original,
    { x: 120 },
    {
      beforeRelease: () =>
        expect.poll(getLeft).toBeGreaterThanOrEqual(initialLeft + 40),
    },
  );
  await expect(chat.replyBar).toHaveText(`Replying to Bob Osei${QUESTION}`);
  await expect(chat.field).toBeFocused();
  await expect.poll(getLeft).toBe(initialLeft);

  for (let index = 0; index < 20; index++) {
    await bob.sendText(conversationId, `Observation ${index}`);
  }
  await chat.sendText('Yes, over an hour');
  await expect(chat.replyBar).toBeHidden();
  const quote = chat.getQuote('Yes, over an hour');
  await expect(quote).toBeInViewport();
  await expect(quote).toContainText(QUESTION);
  await waitForStableScreen(chat.page);
  expect((await quote.boundingBox())!.y).toBeLessThan(
    (await chat.getBody('Yes, over an hour').boundingBox())!.y,
  );
  await expect
    .poll(() => bob.listMessages(conversationId).at(-1)?.quote)
    .toEqual({ messageId, revision: 0 });

  await expect(original).not.toBeInViewport();
  await quote.click();
  await expect(chat.highlightedRow).toContainText(QUESTION);
  await expect(chat.highlightedRow).toHaveCount(0);
  await expect(original).toBeInViewport({ ratio: 1 });
});

test('acceptance 7: a quote scrolls to an original that is thousands of messages back', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  appendNumberedHistory(alice, conversationId, 200);
  const { messageId } = await bob.sendText(conversationId, QUESTION);
  await alice.waitForMessage(conversationId, messageId);
  alice.readTimeline(conversationId);
  appendNumberedHistory(alice, conversationId, 3000);
  await alice.sendText(conversationId, 'That worked', {
    quote: { messageId, revision: 0 },
  });
  const chat = await openChat(await openPhone(alice), 'Bob Osei');

  await chat.getQuote('That worked').click();
  await expect(chat.highlightedRow).toContainText(QUESTION);
  await expect(chat.highlightedRow).toHaveCount(0);
  const listBox = (await chat.list.boundingBox())!;
  const originalBox = (await chat.getBody(QUESTION).boundingBox())!;
  expect(Math.abs(originalBox.y - listBox.y - listBox.height / 2)).toBeLessThan(
    100,
  );

  await chat.latestButton.click();
  await expect(chat.getBody('That worked')).toBeInViewport({ ratio: 1 });
  await expect(chat.latestButton).toBeHidden();

  await chat.getQuote('That worked').click();
  await expect(chat.getBody(QUESTION)).toBeInViewport();
  await chat.sendText('Sent from far back');
  await expect(chat.getBody('Sent from far back')).toBeInViewport({ ratio: 1 });
});

test('quotes: the long-press menu copies and replies, and a quote keeps its revision', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const { messageId: targetMessageId } = await bob.sendText(
    conversationId,
    QUESTION,
  );
  const chat = await openChat(await openPhone(alice), 'Bob Osei');

  await chat.chooseAction(QUESTION, 'Copy');
  expect(await chat.phone.getCopiedTexts()).toEqual([QUESTION]);
  await chat.chooseAction(QUESTION, 'Reply');
  await expect(chat.field).toBeFocused();
  await chat.phone.getButton('Cancel reply').click();
  await expect(chat.replyBar).toBeHidden();
  await chat.chooseAction(QUESTION, 'Reply');
  await chat.sendText('Agreed');
  await expect(chat.getMark('Agreed', 'Delivered')).toBeVisible();

  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId,
    text: 'Shall I start amiodarone 900 mg?',
  });
  await expect(chat.getQuote('Agreed')).toContainText('Edited since');
  await expect(chat.getQuote('Agreed')).toContainText(QUESTION);

  bob.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId,
  });
  await expect(chat.getRow('Agreed')).toContainText(
    'Original message unavailable',
  );
  await expect(chat.getBody('Message deleted')).toBeVisible();
  await expect(chat.page.getByText('amiodarone')).toHaveCount(0);
});

test('quotes: an original in another timeline opens that timeline at the message', async ({
  pair: { alice, conversationId },
  openPhone,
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
  const chat = await openChat(await openPhone(alice), 'Bob Osei');

  await chat.getQuote('See the thread').click();
  await expect(chat.highlightedRow).toContainText('Reply 15');
  await expect(chat.highlightedRow).toHaveCount(0);
  await expect(chat.getBody('Reply 15')).toBeInViewport({ ratio: 1 });
  await chat.phone.getButton('Back').click();
  await expect(chat.getBody('See the thread')).toBeInViewport();
});
