import { MINUTE_MS } from '@wardline/protocol';
import {
  expect,
  expectAccessible,
  type HeadlessDevice,
  waitForStableScreen,
} from './support';
import {
  appendHistory,
  appendNumberedHistory,
  type Chat,
  listDeliveryStates,
  openChat,
  startChat,
  test,
} from './support/conversationSteps';

async function sendUpdates(
  device: HeadlessDevice,
  conversationId: string,
  messageCount: number,
) {
  for (let index = 0; index < messageCount; index++) {
    await device.sendText(conversationId, `Update ${index}`);
  }
}

/** The top coordinate of each mounted message, by its text. */
async function getMessageTops(chat: Chat) {
  return new Map(
    await chat.list
      .getByRole('article')
      .evaluateAll(elements =>
        elements.map(
          element =>
            [element.textContent, element.getBoundingClientRect().y] as const,
        ),
      ),
  );
}

/** Retries, because a list that has just opened repeats its initial scroll. */
function scrollUpFromEnd(chat: Chat) {
  return expect(async () => {
    await waitForStableScreen(chat.page);
    await chat.scrollBy(-400);
    await expect(chat.latestButton).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

test('list: a chat opens at the unread divider, and only displayed messages are read', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  appendNumberedHistory(alice, conversationId, 100);
  await sendUpdates(bob, conversationId, 90);
  await alice.syncConversation(conversationId);
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const getStates = () => listDeliveryStates(bob, conversationId);

  await expect.poll(() => getStates()[0]).toBe('read');
  await expect(chat.list.getByText('90 unread messages')).toBeInViewport();
  await expect(chat.getBody('Update 0')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const readCount = getStates().lastIndexOf('read') + 1;
    await expect(chat.getRow(`Update ${readCount - 1}`)).toBeInViewport({
      ratio: 0.6,
      timeout: 1000,
    });
    await expect(chat.latestButton).toHaveAccessibleName(
      `Scroll to latest, ${90 - readCount} unread messages`,
      { timeout: 1000 },
    );
  }).toPass({ timeout: 30_000 });

  await chat.latestButton.click();
  await expect(chat.getBody('Update 89')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getStates()[89]).toBe('read');
  expect(getStates()[45]).toBe('delivered');
  await expect(chat.latestButton).toBeHidden();
});

test('list: new messages scroll into view at the end, but do not move a list that is scrolled up', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  appendNumberedHistory(alice, conversationId, 100);
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await expect(chat.getBody('Note 99')).toBeInViewport({ ratio: 1 });
  await bob.sendText(conversationId, 'First result');
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read']);
  await chat.field.fill('A\ndraft\nof\nfive\nlines');
  await waitForStableScreen(chat.page);
  await expect(chat.getBody('First result')).toBeInViewport({ ratio: 1 });

  await scrollUpFromEnd(chat);
  const expectedTop = (await getMessageTops(chat)).get('Note 85')!;
  await bob.sendText(conversationId, 'Second result');
  await expect(chat.latestButton).toHaveAccessibleName(
    'Scroll to latest, 1 unread message',
  );
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read', 'delivered']);
  expect((await getMessageTops(chat)).get('Note 85')).toBeCloseTo(
    expectedTop,
    -1,
  );
  await chat.latestButton.click();
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read', 'read']);
});

test('list: the scroll position is kept under another screen', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  appendNumberedHistory(alice, conversationId, 100);
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  async function receiveUnderProfile(text: string) {
    await chat.page.getByTestId('conversation-heading').click();
    await bob.sendText(conversationId, text);
    await waitForStableScreen(chat.page);
    await chat.phone.getButton('Back').click();
    await waitForStableScreen(chat.page);
  }
  const getTop = async () => (await getMessageTops(chat)).get('Note 85');

  await scrollUpFromEnd(chat);
  const expectedTop = (await getTop())!;
  await receiveUnderProfile('First result');
  await expect.poll(getTop).toBeCloseTo(expectedTop, -1);

  await chat.latestButton.click();
  await receiveUnderProfile('Second result');
  await expect(chat.getBody('Second result')).toBeInViewport({ ratio: 1 });
});

test('list: pages load in both directions without moving the rows on screen', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const texts = Array.from(
    { length: 200 },
    (_value, index) =>
      `Note ${index}${'\nmore'.repeat(index % 9 === 4 ? 8 : 0)}`,
  );
  appendHistory(
    alice,
    conversationId,
    texts.map(text => ({
      senderId: bob.userId,
      content: { kind: 'text', text },
    })),
  );
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await expect(chat.getBody('Note 199')).toBeInViewport();
  await scrollUpFromEnd(chat);
  // Row heights repeat every 9 messages.
  const initialTops = await getMessageTops(chat);
  const periodHeight = texts
    .map(
      (text, index) =>
        initialTops.get(texts[index + 9]!)! - initialTops.get(text)!,
    )
    .find(height => height > 0)!;
  const timelineHeight = (periodHeight / 9) * texts.length;
  const listTop = (await chat.list.boundingBox())!.y;

  // A step stays within the rows that FlashList has already measured, as a frame of a real scroll does.
  for (const [distance, lastText] of [
    [-230, 'Note 10'],
    [230, 'Note 190'],
  ] as const) {
    for (let tops = await getMessageTops(chat); !tops.has(lastText);) {
      const [text, top] = [...tops].find(
        ([, y]) => y > listTop + 200 && y < listTop + 450,
      )!;
      await chat.scrollBy(distance);
      tops = await getMessageTops(chat);
      expect(
        tops.get(text),
        `top of ${text} after distance=${distance}`,
      ).toBeCloseTo(top - distance, -1);
    }
    await expect
      .poll(
        () => chat.list.evaluate(element => element.scrollHeight),
        'height of the loaded window',
      )
      .toBeLessThan(timelineHeight * 0.8);
  }
});

test('list: messages that arrive behind Lock, in the background or under another screen are read on return', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const chat = await startChat(phone, 'Bob Osei');
  const absences = [
    {
      leaveChat: () => phone.setLifecycleState('background'),
      returnToChat: () => phone.setLifecycleState('active'),
    },
    {
      leaveChat: () => phone.page.getByTestId('conversation-heading').click(),
      returnToChat: () => phone.getButton('Back').click(),
    },
    {
      leaveChat: () => phone.backgroundFor(3 * MINUTE_MS),
      returnToChat: () => phone.enterPin(),
    },
  ];
  for (const [index, { leaveChat, returnToChat }] of absences.entries()) {
    const getState = () => listDeliveryStates(bob, conversationId)[index];
    await leaveChat();
    await bob.sendText(conversationId, `Result ${index}`);
    await expect.poll(getState).toBe('delivered');
    // The page's own timer, which fires after the list's minimum view time.
    await phone.page.evaluate(
      () => new Promise(resolve => setTimeout(resolve, 600)),
    );
    await bob.syncConversation(conversationId);
    expect(getState()).toBe('delivered');
    await returnToChat();
    await expect.poll(getState).toBe('read');
  }

  await phone.backgroundFor(3 * MINUTE_MS);
  await sendUpdates(bob, conversationId, 30);
  await expect
    .poll(() => listDeliveryStates(bob, conversationId).at(-1))
    .toBe('delivered');
  await phone.enterPin();
  await expect(chat.list.getByText('30 unread messages')).toBeInViewport();
  await expect
    .poll(() => listDeliveryStates(bob, conversationId)[3])
    .toBe('read');
  expect(listDeliveryStates(bob, conversationId).at(-1)).toBe('delivered');
});

test('accessibility: the conversation with placeholders, a quote, the reply bar and the menu', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  appendHistory(alice, conversationId, [
    { senderId: bob.userId, content: { kind: 'undecryptable' } },
    {
      senderId: bob.userId,
      content: { kind: 'unsupported', json: '{"kind":"audio"}' },
    },
    { senderId: alice.userId, content: { kind: 'deleted', reason: 'author' } },
  ]);
  const question = await alice.sendText(conversationId, 'Any allergies?');
  await bob.waitForMessage(conversationId, question.messageId);
  await bob.sendText(conversationId, 'Penicillin', {
    quote: { messageId: question.messageId, revision: 0 },
  });
  const chat = await openChat(await openPhone(alice), 'Bob Osei');

  await expect(
    chat.getBody('This message couldn’t be decrypted'),
  ).toBeVisible();
  await expect(
    chat.getBody('Update Wardline to see this message'),
  ).toBeVisible();
  await expect(chat.getBody('Penicillin')).toHaveAccessibleName(
    /^Bob Osei: Penicillin, \d+:\d\d/,
  );
  await chat.chooseAction('Penicillin', 'Reply');
  await chat.sendText('Noted');
  await chat.openMenu('Penicillin');
  await expectAccessible(chat.page);
  await chat.phone.getButton('Reply').click();
  await chat.field.fill('Which reaction?');
  await expectAccessible(chat.page);
});
