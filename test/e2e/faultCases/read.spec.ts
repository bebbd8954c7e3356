import { randomUUID } from 'node:crypto';
import { queueCase } from '../../../dev/headless/clinical';
import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import { createMessageEntry } from '../../../src/services/messaging/model/messageContent';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { expect, expectAccessible, waitForStableScreen } from '../support';
import {
  appendNumberedHistory,
  getConversationPage,
  listDeliveryStates,
  openConversation,
  test,
} from '../support/conversationSteps';
import { getSearchField } from '../support/messagingSteps';

/** Stores the unread messages "Update 0", "Update 1" and so on, on Alice's device alone. */
function appendUnreadMessages({ alice, bob, conversationId }, messageCount) {
  const { store, timelines } = alice.session;
  store.runTransaction(() => {
    for (let index = 0; index < messageCount; index++) {
      const origin = {
        conversationId,
        messageId: randomUUID(),
        senderId: bob.userId,
        sentAt: Date.now(),
        position: null,
      };
      timelines.addMessage({
        ...createMessageEntry(origin, {
          kind: 'text',
          text: `Update ${index}`,
        }),
        isUnread: true,
      });
    }
  });
}

const getUnreadCount = ({ page }, conversationId) =>
  page.evaluate(
    id =>
      window
        .wardline!.services.sessionManager.getSession()!
        .chatList.getChatSummary(id).unreadCount,
    conversationId,
  );

/** Uses the page's own timer, which fires after the list's minimum view time. */
async function waitForViewTime({ page }) {
  await waitForStableScreen(page);
  await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 600)));
}

async function openSearchResult(device, query) {
  await getSearchField(device).fill(query);
  await device.page
    .getByTestId('message-result')
    .filter({ visible: true })
    .click();
}

async function expectMatchOnScreen(device, query) {
  const match =
    getConversationPage(device).list.getByTestId('search-highlight');
  await openSearchResult(device, query);
  await expect(match).toHaveText(query);
  await waitForViewTime(device);
  await expect(match).toBeInViewport({ ratio: 1 });
}

const OVERLAYS = {
  'the + sheet': conversation =>
    conversation.device.getButton('Attach').click(),
  'the Correct sheet': conversation =>
    conversation.chooseAction('Any results?', 'Correct'),
  'the message menu': conversation => conversation.openMenu('Any results?'),
};

for (const [overlayName, openOverlay] of Object.entries(OVERLAYS)) {
  test(`fault cases: a message and a correction behind ${overlayName} stay unread and show a banner`, async ({
    pair: { alice, bob, conversationId },
    openDevice,
  }) => {
    await alice.sendText(conversationId, 'Any results?');
    const { messageId } = await bob.sendText(conversationId, 'Give 50 mg');
    const conversation = await openConversation(
      await openDevice(alice),
      'Bob Osei',
    );
    const banner = conversation.page.getByTestId('message-banner');
    const getStates = () => listDeliveryStates(bob, conversationId);
    await expect.poll(getStates).toEqual(['read']);

    await openOverlay(conversation);
    await waitForStableScreen(conversation.page);
    bob.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: messageId,
      text: 'Give 5 mg',
    });
    await bob.sendText(conversationId, 'Potassium 6.8');
    await expect(conversation.list.getByText('Potassium 6.8')).toBeAttached();
    await waitForViewTime(conversation);
    expect(await getUnreadCount(conversation, conversationId)).toBe(2);
    await expect.poll(getStates).toEqual(['delivered', 'delivered']);

    await bob.sendText(conversationId, 'Please call');
    await banner.getByRole('button').click();
    await expect(conversation.page.getByRole('dialog')).toBeHidden();
    await expect.poll(getStates).toEqual(['read', 'read', 'read']);
  });
}

test('fault cases: a message that arrives during a search of its conversation shows a count', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  appendNumberedHistory(alice, conversationId, 150);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await conversation.device.getButton('Search this chat').click();
  await openSearchResult(conversation.device, 'note 77');
  await getSearchField(conversation.device).fill('note');
  await bob.sendText(conversationId, 'Potassium 6.8');
  await conversation.device.getButton('1 unread message').click();
  await expect(conversation.getBody('Potassium 6.8')).toBeInViewport();
});

test('fault cases: a search result among 400 unread messages leaves the unseen ones in the count', async ({
  pair,
  openDevice,
}) => {
  appendUnreadMessages(pair, 400);
  const device = await openDevice(pair.alice);
  const conversation = getConversationPage(device);
  await openSearchResult(device, 'update 300');
  await expect(conversation.getBody('Update 300')).toBeInViewport();
  await waitForViewTime(conversation);
  const unreadCount = await getUnreadCount(conversation, pair.conversationId);
  expect(unreadCount).toBeGreaterThan(370);
  expect(unreadCount).toBeLessThan(400);

  await device.getButton(/^\d+ unread above$/).click();
  await expect(conversation.getBody('Update 0')).toBeInViewport();
});

test('fault cases: a reply from the divider leaves unseen messages unread until they are skipped', async ({
  pair,
  openDevice,
}) => {
  appendUnreadMessages(pair, 400);
  const conversation = await openConversation(
    await openDevice(pair.alice),
    'Bob Osei',
  );
  const getCount = () => getUnreadCount(conversation, pair.conversationId);
  await waitForViewTime(conversation);
  await conversation.sendText('On my way');
  await expect(conversation.getBody('On my way')).toBeInViewport();
  await waitForViewTime(conversation);
  expect(await getCount()).toBeGreaterThan(350);

  await conversation.page.getByTestId('conversation-heading').click();
  await waitForStableScreen(conversation.page);
  await conversation.device.getButton('Back').click();
  await pair.bob.sendText(pair.conversationId, 'Thanks');
  await expect(conversation.getBody('Thanks')).toBeInViewport({ ratio: 1 });
  await conversation.device.getButton('Skip').click();
  await expect.poll(getCount).toBe(0);
});

test('fault cases: an unseen correction and mention keep a control that jumps to them', async ({
  pair,
  openDevice,
}) => {
  const { alice, bob, conversationId } = pair;
  async function appendRoutineMessages() {
    await bob.syncConversation(conversationId);
    await alice.syncConversation(conversationId);
    appendUnreadMessages(pair, 35);
  }
  await appendRoutineMessages();
  const { messageId } = await bob.sendText(conversationId, 'Give 50 mg');
  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: 'Give 5 mg',
  });
  await appendRoutineMessages();
  await bob.sendText(conversationId, '@Alice Hart please review', {
    mentionedUserIds: [alice.userId],
  });
  await appendRoutineMessages();
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  await conversation.latestButton.click();
  await waitForViewTime(conversation);
  await expect(conversation.device.getButton('1 correction')).toBeVisible();
  await expectAccessible(conversation.page);
  await conversation.device.getButton('Skip').click();
  await expect.poll(() => getUnreadCount(conversation, conversationId)).toBe(2);

  for (const [name, text] of [
    ['1 correction', 'Give 5 mg'],
    ['1 mention', 'please review'],
  ]) {
    await conversation.device.getButton(name).click();
    await expect(
      conversation.list.getByRole('article').filter({ hasText: text }),
    ).toBeInViewport({ ratio: 1 });
    await expect(conversation.device.getButton(name)).toBeHidden();
  }
  await expect.poll(() => getUnreadCount(conversation, conversationId)).toBe(0);
});

test('fault cases: a long message is read only once its last line has been on screen', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const { messageId } = await bob.sendText(
    conversationId,
    `${'Reviewed on the ward round.\n'.repeat(45)}Stop heparin`,
  );
  await alice.waitForMessage(conversationId, messageId);
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const getStates = () => listDeliveryStates(bob, conversationId);
  await waitForViewTime(conversation);
  expect(await getUnreadCount(conversation, conversationId)).toBe(1);
  await expect.poll(getStates).toEqual(['delivered']);

  for (let step = 0; step < 3; step++) {
    await conversation.scrollBy(300);
  }
  await expect.poll(getStates).toEqual(['read']);
});

test('fault cases: a photo that did not load is not read', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await waitForPhoto(alice, await sendPhotos(bob, conversationId));
  for (const fileName of alice.disk.listKeys('files')) {
    alice.disk.writeValue('files', fileName, Uint8Array.of(1, 2));
  }
  const conversation = await openConversation(
    await openDevice(alice),
    'Bob Osei',
  );
  const getStates = () => listDeliveryStates(bob, conversationId);
  const tile = conversation.device.getButton(/Didn’t load/);
  await expect(tile).toBeVisible();
  await waitForViewTime(conversation);
  await bob.syncConversation(conversationId);
  expect(getStates()).toEqual(['delivered']);
  await tile.click();
  await expect.poll(getStates).toEqual(['read']);
});

test('fault cases: search scrolls to a match in a poll’s option and in a section that the compact case view omits', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  const lines = 'Reviewed on the ward round.\n'.repeat(30);
  await queueCase(alice, conversationId, {
    title: 'Fast AF',
    background: `${lines}Takes warfarin`,
    assessment: lines.trim(),
  });
  alice.session.composer.sendContent(getMainTimeline(conversationId), {
    kind: 'poll',
    question: 'Which drug?',
    options: ['Bisoprolol', 'Load with digoxin'],
    isMultipleChoice: false,
  });
  await alice.syncConversation(conversationId);
  const device = await openDevice(alice);
  await expectMatchOnScreen(device, 'digoxin');
  await device.getButton('Search this chat').click();
  await expectMatchOnScreen(device, 'warfarin');
});

test('fault cases: search scrolls to a match in the last line of a long message', async ({
  pair: { alice, conversationId },
  openDevice,
}) => {
  const lines = 'Reviewed on the ward round today.\n'.repeat(50);
  appendNumberedHistory(alice, conversationId, 40);
  await alice.sendText(
    conversationId,
    `${lines}Hold ramipril.\n${lines}Start apixaban`,
  );
  appendNumberedHistory(alice, conversationId, 40);
  const device = await openDevice(alice);
  await expectMatchOnScreen(device, 'apixaban');
  await device.getButton('Search this chat').click();
  await expectMatchOnScreen(device, 'ramipril');
});
