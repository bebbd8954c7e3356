import { randomUUID } from 'node:crypto';
import { queueCase } from '../../../dev/headless/clinical';
import { sendPhotos, waitForPhoto } from '../../../dev/headless/photos';
import { createMessageEntry } from '../../../src/services/messaging/model/messageContent';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { expect, expectAccessible, waitForStableScreen } from '../support';
import {
  appendNumberedHistory,
  getChat,
  listDeliveryStates,
  openChat,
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

async function openSearchResult(phone, query) {
  await getSearchField(phone).fill(query);
  await phone.page
    .getByTestId('message-result')
    .filter({ visible: true })
    .click();
}

async function expectMatchOnScreen(phone, query) {
  const match = getChat(phone).list.getByTestId('search-highlight');
  await openSearchResult(phone, query);
  await expect(match).toHaveText(query);
  await waitForViewTime(phone);
  await expect(match).toBeInViewport({ ratio: 1 });
}

const OVERLAYS = {
  'the + sheet': chat => chat.phone.getButton('Attach').click(),
  'the Correct sheet': chat => chat.chooseAction('Any results?', 'Correct'),
  'the message menu': chat => chat.openMenu('Any results?'),
};

for (const [overlayName, openOverlay] of Object.entries(OVERLAYS)) {
  test(`fault cases: a message and a correction behind ${overlayName} stay unread and show a banner`, async ({
    pair: { alice, bob, conversationId },
    openPhone,
  }) => {
    await alice.sendText(conversationId, 'Any results?');
    const { messageId } = await bob.sendText(conversationId, 'Give 50 mg');
    const chat = await openChat(await openPhone(alice), 'Bob Osei');
    const banner = chat.page.getByTestId('message-banner');
    const getStates = () => listDeliveryStates(bob, conversationId);
    await expect.poll(getStates).toEqual(['read']);

    await openOverlay(chat);
    await waitForStableScreen(chat.page);
    bob.session.composer.sendAction(conversationId, {
      kind: 'edit',
      targetMessageId: messageId,
      text: 'Give 5 mg',
    });
    await bob.sendText(conversationId, 'Potassium 6.8');
    await expect(chat.list.getByText('Potassium 6.8')).toBeAttached();
    await waitForViewTime(chat);
    expect(await getUnreadCount(chat, conversationId)).toBe(2);
    await expect.poll(getStates).toEqual(['delivered', 'delivered']);

    await bob.sendText(conversationId, 'Please call');
    await banner.getByRole('button').click();
    await expect(chat.page.getByRole('dialog')).toBeHidden();
    await expect.poll(getStates).toEqual(['read', 'read', 'read']);
  });
}

test('fault cases: a message that arrives during a search of its chat shows a count', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  appendNumberedHistory(alice, conversationId, 150);
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await chat.phone.getButton('Search this chat').click();
  await openSearchResult(chat.phone, 'note 77');
  await getSearchField(chat.phone).fill('note');
  await bob.sendText(conversationId, 'Potassium 6.8');
  await chat.phone.getButton('1 unread message').click();
  await expect(chat.getBody('Potassium 6.8')).toBeInViewport();
});

test('fault cases: a search result among 400 unread messages leaves the unseen ones in the count', async ({
  pair,
  openPhone,
}) => {
  appendUnreadMessages(pair, 400);
  const phone = await openPhone(pair.alice);
  const chat = getChat(phone);
  await openSearchResult(phone, 'update 300');
  await expect(chat.getBody('Update 300')).toBeInViewport();
  await waitForViewTime(chat);
  const unreadCount = await getUnreadCount(chat, pair.conversationId);
  expect(unreadCount).toBeGreaterThan(370);
  expect(unreadCount).toBeLessThan(400);

  await phone.getButton(/^\d+ unread above$/).click();
  await expect(chat.getBody('Update 0')).toBeInViewport();
});

test('fault cases: a reply from the divider leaves unseen messages unread until they are skipped', async ({
  pair,
  openPhone,
}) => {
  appendUnreadMessages(pair, 400);
  const chat = await openChat(await openPhone(pair.alice), 'Bob Osei');
  const getCount = () => getUnreadCount(chat, pair.conversationId);
  await waitForViewTime(chat);
  await chat.sendText('On my way');
  await expect(chat.getBody('On my way')).toBeInViewport();
  await waitForViewTime(chat);
  expect(await getCount()).toBeGreaterThan(350);

  await chat.page.getByTestId('conversation-heading').click();
  await waitForStableScreen(chat.page);
  await chat.phone.getButton('Back').click();
  await pair.bob.sendText(pair.conversationId, 'Thanks');
  await expect(chat.getBody('Thanks')).toBeInViewport({ ratio: 1 });
  await chat.phone.getButton('Skip').click();
  await expect.poll(getCount).toBe(0);
});

test('fault cases: an unseen correction and mention keep a control that jumps to them', async ({
  pair,
  openPhone,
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
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  await chat.latestButton.click();
  await waitForViewTime(chat);
  await expect(chat.phone.getButton('1 correction')).toBeVisible();
  await expectAccessible(chat.page);
  await chat.phone.getButton('Skip').click();
  await expect.poll(() => getUnreadCount(chat, conversationId)).toBe(2);

  for (const [name, text] of [
    ['1 correction', 'Give 5 mg'],
    ['1 mention', 'please review'],
  ]) {
    await chat.phone.getButton(name).click();
    await expect(
      chat.list.getByRole('article').filter({ hasText: text }),
    ).toBeInViewport({ ratio: 1 });
    await expect(chat.phone.getButton(name)).toBeHidden();
  }
  await expect.poll(() => getUnreadCount(chat, conversationId)).toBe(0);
});

test('fault cases: a long message is read only once its last line has been on screen', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const { messageId } = await bob.sendText(
    conversationId,
    `${'Reviewed on the ward round.\n'.repeat(45)}Stop heparin`,
  );
  await alice.waitForMessage(conversationId, messageId);
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const getStates = () => listDeliveryStates(bob, conversationId);
  await waitForViewTime(chat);
  expect(await getUnreadCount(chat, conversationId)).toBe(1);
  await expect.poll(getStates).toEqual(['delivered']);

  for (let step = 0; step < 3; step++) {
    await chat.scrollBy(300);
  }
  await expect.poll(getStates).toEqual(['read']);
});

test('fault cases: a photo that did not load is not read', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await waitForPhoto(alice, await sendPhotos(bob, conversationId));
  for (const fileName of alice.disk.listKeys('files')) {
    alice.disk.writeValue('files', fileName, Uint8Array.of(1, 2));
  }
  const chat = await openChat(await openPhone(alice), 'Bob Osei');
  const getStates = () => listDeliveryStates(bob, conversationId);
  const tile = chat.phone.getButton(/Didn’t load/);
  await expect(tile).toBeVisible();
  await waitForViewTime(chat);
  await bob.syncConversation(conversationId);
  expect(getStates()).toEqual(['delivered']);
  await tile.click();
  await expect.poll(getStates).toEqual(['read']);
});

test('fault cases: search lands on a match in a poll’s option and in a section that a case’s card omits', async ({
  pair: { alice, conversationId },
  openPhone,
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
  const phone = await openPhone(alice);
  await expectMatchOnScreen(phone, 'digoxin');
  await phone.getButton('Search this chat').click();
  await expectMatchOnScreen(phone, 'warfarin');
});

test('fault cases: search lands on a match in the last line of a long message', async ({
  pair: { alice, conversationId },
  openPhone,
}) => {
  const lines = 'Reviewed on the ward round today.\n'.repeat(50);
  appendNumberedHistory(alice, conversationId, 40);
  await alice.sendText(
    conversationId,
    `${lines}Hold ramipril.\n${lines}Start apixaban`,
  );
  appendNumberedHistory(alice, conversationId, 40);
  const phone = await openPhone(alice);
  await expectMatchOnScreen(phone, 'apixaban');
  await phone.getButton('Search this chat').click();
  await expectMatchOnScreen(phone, 'ramipril');
});
