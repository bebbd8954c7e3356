import { createGroup, expect } from './support';
import {
  appendNumberedHistory,
  getConversationPage,
  openConversation,
  test,
} from './support/conversationSteps';
import { getSearchField } from './support/messagingSteps';

test('messaging: search works offline across conversations, highlights the original characters and jumps to the message', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const groupId = await createGroup(bob, 'Ménière clinic', [alice]);
  await bob.sendText(conversationId, 'Likely MÉNIÈRE disease');
  await alice.syncConversation(conversationId);
  alice.readTimeline(conversationId);
  appendNumberedHistory(alice, conversationId, 2000);
  await bob.sendText(groupId, 'Meniere referrals: 眩晕患者');
  await alice.syncConversation(groupId);
  const device = await openDevice(alice);
  await device.setOnline(false);
  const { page } = device;
  const results = page.getByTestId('message-result');

  await getSearchField(device).fill('眩晕');
  await expect(page.getByTestId('search-highlight')).toHaveText('眩晕');
  await getSearchField(device).fill('note');
  await expect(page.getByText('50+ messages')).toBeVisible();
  await expect(async () => {
    await page
      .getByTestId('search-results')
      .evaluate(element => element.scrollBy(0, 600));
    await expect(results.filter({ hasText: 'Note 1940' })).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });

  await getSearchField(device).fill('meniere');
  await expect(page.getByTestId('chat-result')).toBeInViewport();
  await expect(page.getByText('2 messages')).toBeVisible();
  const result = results.filter({ hasText: 'Likely' });
  await expect(result.getByTestId('search-highlight')).toHaveText('MÉNIÈRE');
  await result.click();
  await expect(
    getConversationPage(device).getBody('Likely MÉNIÈRE disease'),
  ).toBeInViewport();
  await device.getButton('Back').click();
  await page.getByTestId('chat-result').click();
  await expect(
    getConversationPage(device).getBody('Meniere referrals: 眩晕患者'),
  ).toBeVisible();
});

test('messaging: search within one conversation steps through its results and keeps the draft', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await bob.sendText(
    await createGroup(bob, 'Ward 7', [alice]),
    'Potassium protocol',
  );
  await alice.sendText(conversationId, 'Potassium 6.1');
  appendNumberedHistory(alice, conversationId, 300);
  await bob.sendText(conversationId, 'Potassium now 4.8');
  await alice.syncConversation(conversationId);
  const conversation = await openConversation(
    await openDevice(alice, { width: 320, height: 568 }),
    'Bob Osei',
  );
  const { device, page } = conversation;
  await device.setOnline(false);
  await conversation.field.fill('Half a sentence');

  await device.getButton('Search this chat').click();
  await expect(getSearchField(device)).toBeFocused();
  await page.keyboard.type('potassium');
  await expect(page.getByTestId('message-result')).toHaveCount(2);
  await page.getByTestId('message-result').filter({ hasText: '4.8' }).click();
  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(conversation.getBody('Potassium now 4.8')).toBeInViewport();
  await device.getButton('Older result').click();
  await expect(conversation.getBody('Potassium 6.1')).toBeInViewport();
  const listBox = (await conversation.list.boundingBox())!;
  await expect
    .poll(
      async () => (await conversation.getRow('Potassium 6.1').boundingBox())!.y,
    )
    .toBeLessThan(listBox.y + listBox.height / 2);
  await expect(device.getButton('Older result')).toBeDisabled();
  await device.getButton('Done').click();
  await expect(conversation.getBody('Potassium 6.1')).toBeInViewport();
  await expect(conversation.field).toHaveValue('Half a sentence');
});

test('messaging: the search field collapses into the header as Chats scrolls', async ({
  pair: { alice, bob },
  openDevice,
}) => {
  for (let index = 0; index < 8; index++) {
    await createGroup(bob, `Ward ${index}`, [alice]);
  }
  const device = await openDevice(alice, { width: 320, height: 568 });
  await expect(getSearchField(device)).toBeInViewport();
  await expect(device.getButton('Search')).toBeHidden();
  await device.page
    .getByTestId('chat-list')
    .evaluate(element => element.scrollBy(0, 120));
  await expect(device.page.getByPlaceholder('Search chats')).not.toBeInViewport(
    {
      ratio: 0.1,
    },
  );
  await expect(
    device.page.getByRole('radio', { name: 'All' }),
  ).toBeInViewport();
  await device.getButton('Search').click();
  // A list that is still decelerating scrolls once more.
  await device.page.getByTestId('chat-list').evaluate(element => {
    element.scrollBy(0, -1);
    return new Promise(resolve => element.addEventListener('scroll', resolve));
  });
  await expect(getSearchField(device)).toBeFocused();
  await expect(getSearchField(device)).toBeInViewport({ ratio: 1 });
});
