import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { MINUTE_MS } from '@wardline/protocol';
import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { connectDevices } from '../../../dev/headless/scenarios';
import { createMessageEntry } from '../../../src/services/messaging/model/messageContent';
import type { MessageContent } from '../../../src/services/messaging/model/types';
import { waitForStableScreen } from './appearance';
import type { BrowserDevice } from './browserDevice';
import { getListRow } from './commonSteps';
import { test as baseTest } from './fixtures';

/** Adds `pair`: two connected clinicians on headless devices, and their direct conversation. */
export const test = baseTest.extend<{
  pair: { alice: HeadlessDevice; bob: HeadlessDevice; conversationId: string };
}>({
  pair: async ({ createClinician }, provide) => {
    const [alice, bob] = await Promise.all([
      createClinician('Alice Hart'),
      createClinician('Bob Osei', { specialisation: 'Cardiology' }),
    ]);
    await provide({
      alice,
      bob,
      conversationId: await connectDevices(alice, bob),
    });
  },
});

/** Locators and steps for the conversation that is open on `device`. */
export function getConversationPage(device: BrowserDevice) {
  const { page } = device;
  const list = page.getByTestId('message-list').filter({ visible: true });
  const field = page.getByRole('textbox', { name: 'Message', exact: true });
  const getBody = (text: string) =>
    page
      .getByRole('article')
      .filter({ has: page.getByText(text, { exact: true }) });
  const getRow = (text: string) =>
    list.getByTestId('message-row').filter({ has: getBody(text) });
  const menu = page.getByRole('dialog', { name: 'Message actions' });
  const openMenu = (text: string) => device.longPress(getBody(text), menu);

  return {
    device,
    page,
    list,
    field,
    menu,
    replyBar: page.getByTestId('reply-bar'),
    highlightedRow: list.getByTestId('highlighted-message'),
    latestButton: device.getButton(/^Scroll to latest/),
    /** The message whose whole text is `text`, and not a quote of it. */
    getBody,
    getRow,
    getMark: (text: string, name: string) =>
      getRow(text).getByRole('img', { name, exact: true }),
    getQuote: (replyText: string) =>
      getRow(replyText).getByRole('button', { name: /^Quote from/ }),
    openMenu,

    async sendText(text: string) {
      await field.fill(text);
      await device.getButton('Send').click();
      await expect(field).toHaveValue('');
    },

    async chooseAction(text: string, name: string) {
      await openMenu(text);
      await menu.getByRole('button', { name, exact: true }).click();
    },

    /** In the order in which a screen reader reads them. */
    listTexts: () => list.getByRole('article').allTextContents(),

    /** Upwards, it first waits until the rows for `distance` are mounted. */
    async scrollBy(distance: number) {
      await expect
        .poll(() => list.evaluate(element => element.scrollTop))
        .toBeGreaterThan(-distance);
      await list.evaluate(
        (element, top) => element.scrollBy({ top }),
        distance,
      );
      await waitForStableScreen(page);
    },
  };
}

export type ConversationPage = ReturnType<typeof getConversationPage>;

/** Opens a conversation from the Chats tab. */
export async function openConversation(device: BrowserDevice, title: string) {
  await getListRow(device, title).click();
  const conversation = getConversationPage(device);
  await expect(conversation.list).toBeVisible();
  return conversation;
}

/** Opens a conversation through New chat, because Chats does not list one without messages. */
export async function startConversation(
  device: BrowserDevice,
  fullName: string,
) {
  await device.getButton('New chat').first().click();
  return openConversation(device, fullName);
}

/** Stores read messages on `device` alone, a minute apart and ending now. Returns their ids. */
export function appendHistory(
  device: HeadlessDevice,
  conversationId: string,
  messages: readonly { senderId: string; content: MessageContent }[],
) {
  const { store, timelines } = device.session;
  return store.runTransaction(() =>
    messages.map(({ senderId, content }, index) => {
      const messageId = randomUUID();
      const sentAt = Date.now() - (messages.length - index) * MINUTE_MS;
      timelines.addMessage(
        createMessageEntry(
          { conversationId, messageId, senderId, sentAt, position: null },
          content,
        ),
      );
      return messageId;
    }),
  );
}

/** Appends "Note 0", "Note 1" and so on, in sequences of varying length from both people. */
export function appendNumberedHistory(
  device: HeadlessDevice,
  conversationId: string,
  messageCount: number,
) {
  const { peerId } =
    device.session.conversations.getConversation(conversationId);
  return appendHistory(
    device,
    conversationId,
    Array.from({ length: messageCount }, (_value, index) => ({
      senderId: index % 7 < 2 ? device.userId : peerId!,
      content: { kind: 'text', text: `Note ${index}` },
    })),
  );
}

export function listDeliveryStates(
  device: HeadlessDevice,
  conversationId: string,
) {
  return device
    .listMessages(conversationId)
    .flatMap(
      message =>
        device.session.delivery.getDeliveryStatus(message)?.state ?? [],
    );
}
