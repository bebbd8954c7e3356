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
  type ConversationPage,
  listDeliveryStates,
  openConversation,
  startConversation,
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
async function getMessageTops(conversation: ConversationPage) {
  return new Map(
    await conversation.list
      .getByRole('article')
      .evaluateAll(elements =>
        elements.map(
          element =>
            [element.textContent, element.getBoundingClientRect().y] as const,
        ),
      ),
  );
}

/** Retries, because a list that has just opened may not have scrolled to its end yet. */
function scrollUpFromEnd(conversation: ConversationPage) {
  return expect(async () => {
    await waitForStableScreen(conversation.page);
    await conversation.scrollBy(-400);
    await expect(conversation.latestButton).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
}

test('list: a conversation opens at the unread divider, and only displayed messages are read', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  appendNumberedHistory(alice, conversationId, 100);
  await sendUpdates(bob, conversationId, 90);
  await alice.syncConversation(conversationId);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const getStates = () => listDeliveryStates(bob, conversationId);

  await expect.poll(() => getStates()[0]).toBe('read');
  await expect(
    conversation.list.getByText('90 unread messages'),
  ).toBeInViewport();
  await expect(conversation.getBody('Update 0')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    const readCount = getStates().lastIndexOf('read') + 1;
    await expect(conversation.getRow(`Update ${readCount - 1}`)).toBeInViewport(
      {
        ratio: 0.6,
        timeout: 1000,
      },
    );
    await expect(conversation.latestButton).toHaveAccessibleName(
      `Scroll to latest, ${90 - readCount} unread messages`,
      { timeout: 1000 },
    );
  }).toPass({ timeout: 30_000 });

  await conversation.latestButton.click();
  await expect(conversation.getBody('Update 89')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => getStates()[89]).toBe('read');
  expect(getStates()[45]).toBe('delivered');
  await expect(conversation.latestButton).toBeHidden();
});

test('list: new messages scroll into view at the end, but do not move a list that is scrolled up', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  appendNumberedHistory(alice, conversationId, 100);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await expect(conversation.getBody('Note 99')).toBeInViewport({ ratio: 1 });
  await bob.sendText(conversationId, 'First result');
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read']);
  await conversation.field.fill('A\ndraft\nof\nfive\nlines');
  await waitForStableScreen(conversation.page);
  await expect(conversation.getBody('First result')).toBeInViewport({
    ratio: 1,
  });

  await scrollUpFromEnd(conversation);
  const expectedTop = (await getMessageTops(conversation)).get('Note 85')!;
  await bob.sendText(conversationId, 'Second result');
  await expect(conversation.latestButton).toHaveAccessibleName(
    'Scroll to latest, 1 unread message',
  );
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read', 'delivered']);
  expect((await getMessageTops(conversation)).get('Note 85')).toBeCloseTo(
    expectedTop,
    -1,
  );
  await conversation.latestButton.click();
  await expect
    .poll(() => listDeliveryStates(bob, conversationId))
    .toEqual(['read', 'read']);

  await waitForStableScreen(conversation.page);
  await expect
    .poll(async () => {
      await conversation.list.evaluate(async element => {
        for (let frameIndex = 0; frameIndex < 20; frameIndex++) {
          element.scrollBy({ top: -1 });
          await new Promise(requestAnimationFrame);
        }
      });
      return conversation.latestButton.isVisible();
    }, 'a slow drag leaves the end')
    .toBe(true);
});

test('list: a slow press of a button is not taken for a long press', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  appendNumberedHistory(alice, conversationId, 60);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await scrollUpFromEnd(conversation);
  await conversation.latestButton.click({ delay: 1000 });
  await expect(conversation.getBody('Note 59')).toBeInViewport();
});

test('list: the scroll position is kept under another screen', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  appendNumberedHistory(alice, conversationId, 100);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  async function receiveUnderProfile(text: string) {
    await conversation.page.getByTestId('conversation-heading').click();
    await bob.sendText(conversationId, text);
    await waitForStableScreen(conversation.page);
    await conversation.device.getButton('Back').click();
    await waitForStableScreen(conversation.page);
  }
  const getTop = async () =>
    (await getMessageTops(conversation)).get('Note 85');

  await scrollUpFromEnd(conversation);
  const expectedTop = (await getTop())!;
  await receiveUnderProfile('First result');
  await expect.poll(getTop).toBeCloseTo(expectedTop, -1);

  await conversation.latestButton.click();
  await receiveUnderProfile('Second result');
  await expect(conversation.getBody('Second result')).toBeInViewport({
    ratio: 1,
  });
});

test('list: pages load in both directions without moving the rows on screen', async ({
  pair: { alice, bob, conversationId },
  openDevice,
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
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await expect(conversation.getBody('Note 199')).toBeInViewport();
  await scrollUpFromEnd(conversation);
  // Row heights repeat every 9 messages.
  const initialTops = await getMessageTops(conversation);
  const periodHeight = texts
    .map(
      (text, index) =>
        initialTops.get(texts[index + 9]!)! - initialTops.get(text)!,
    )
    .find(height => height > 0)!;
  const timelineHeight = (periodHeight / 9) * texts.length;
  const listTop = (await conversation.list.boundingBox())!.y;

  // A step stays within the rows that are mounted already, as a frame of a real scroll does.
  for (const [distance, lastText] of [
    [-230, 'Note 10'],
    [230, 'Note 190'],
  ] as const) {
    for (let tops = await getMessageTops(conversation); !tops.has(lastText);) {
      const [text, top] = [...tops].find(
        ([, y]) => y > listTop + 200 && y < listTop + 450,
      )!;
      await expect
        .poll(() =>
          conversation.list.evaluate(
            ({ scrollHeight, scrollTop, clientHeight }) =>
              scrollHeight - scrollTop - clientHeight,
          ),
        )
        .toBeGreaterThan(distance);
      await conversation.scrollBy(distance);
      tops = await getMessageTops(conversation);
      expect(
        tops.get(text),
        `top of ${text} after distance=${distance}`,
      ).toBeCloseTo(top - distance, -1);
    }
    await expect
      .poll(
        () => conversation.list.evaluate(element => element.scrollHeight),
        'height of the loaded window',
      )
      .toBeLessThan(timelineHeight * 0.8);
  }
});

test('list: a scroll that reaches the first mounted row loads older ones in reading order, and skips none', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  appendNumberedHistory(alice, conversationId, 200);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const listNumbers = async () =>
    (await conversation.listTexts()).map(text => Number(text.split(' ')[1]));
  await scrollUpFromEnd(conversation);

  const topText = await conversation.list.evaluate(element => {
    // react-native-web replaces the element's `scrollTo` with one that animates.
    element.scrollTop = 0;
    return element.querySelector('[role=article]')!.textContent;
  });
  await expect
    .poll(async () => (await conversation.listTexts()).indexOf(topText))
    .toBeGreaterThan(10);
  await expect(conversation.getBody(topText)).toBeInViewport({ ratio: 1 });
  const numbers = await listNumbers();
  expect(numbers).toEqual(numbers.map((_value, index) => numbers[0]! + index));
});

test('list: messages that arrive behind Lock, in the background or under another screen are read on return', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const conversation = await startConversation(device, 'Bob Osei');
  const absences = [
    {
      leaveConversation: () => device.setLifecycleState('background'),
      returnToConversation: () => device.setLifecycleState('active'),
    },
    {
      leaveConversation: () =>
        device.page.getByTestId('conversation-heading').click(),
      returnToConversation: () => device.getButton('Back').click(),
    },
    {
      leaveConversation: () => device.simulateBackgroundInterval(3 * MINUTE_MS),
      returnToConversation: () => device.enterPinCode(),
    },
  ];
  for (const [
    index,
    { leaveConversation, returnToConversation },
  ] of absences.entries()) {
    const getState = () => listDeliveryStates(bob, conversationId)[index];
    await leaveConversation();
    await bob.sendText(conversationId, `Result ${index}`);
    await expect.poll(getState).toBe('delivered');
    // The page's own timer, which fires after the list's minimum view time.
    await device.page.evaluate(
      () => new Promise(resolve => setTimeout(resolve, 600)),
    );
    await bob.syncConversation(conversationId);
    expect(getState()).toBe('delivered');
    await returnToConversation();
    await expect.poll(getState).toBe('read');
  }

  await device.simulateBackgroundInterval(3 * MINUTE_MS);
  await sendUpdates(bob, conversationId, 30);
  await expect
    .poll(() => listDeliveryStates(bob, conversationId).at(-1))
    .toBe('delivered');
  await device.enterPinCode();
  await expect(
    conversation.list.getByText('30 unread messages'),
  ).toBeInViewport();
  await expect
    .poll(() => listDeliveryStates(bob, conversationId)[3])
    .toBe('read');
  expect(listDeliveryStates(bob, conversationId).at(-1)).toBe('delivered');
});

test('accessibility: the conversation with placeholders, a quote, the reply bar and the menu', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  appendHistory(alice, conversationId, [
    { senderId: bob.userId, content: { kind: 'undecryptable' } },
    {
      senderId: bob.userId,
      content: { kind: 'unsupported', json: '{"version":1,"kind":"audio"}' },
    },
    { senderId: alice.userId, content: { kind: 'deleted', reason: 'author' } },
  ]);
  const question = await alice.sendText(conversationId, 'Any allergies?');
  await bob.waitForMessage(conversationId, question.messageId);
  await bob.sendText(conversationId, 'Penicillin', {
    quote: { messageId: question.messageId, revision: 0 },
  });
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );

  await expect(
    conversation.getBody('This message couldn’t be decrypted'),
  ).toBeVisible();
  await expect(
    conversation.getBody('Update Wardline to see this message'),
  ).toBeVisible();
  await expect(conversation.getBody('Penicillin')).toHaveAccessibleName(
    /^Bob Osei: Penicillin, \d+:\d\d/,
  );
  await conversation.chooseAction('Penicillin', 'Reply');
  await conversation.sendText('Noted');
  await conversation.openMenu('Penicillin');
  await expectAccessible(conversation.page);
  await conversation.device.getButton('Reply').click();
  await conversation.field.fill('Which reaction?');
  await expectAccessible(conversation.page);
});
