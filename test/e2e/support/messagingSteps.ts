import { expect } from '@playwright/test';
import type { BrowserDevice } from './browserDevice';
import { getSheet } from './commonSteps';
import type { ConversationPage } from './conversationSteps';

export const getChatRow = ({ page }: BrowserDevice, title: string) =>
  page.getByTestId('chat-row').filter({ hasText: title, visible: true });

export const getSearchField = ({ page }: BrowserDevice) =>
  page.getByRole('searchbox').filter({ visible: true });

export async function chooseChatAction(
  device: BrowserDevice,
  title: string,
  name: string | RegExp,
) {
  const sheet = getSheet(device, 'Chat actions');
  await device.longPress(getChatRow(device, title), sheet);
  await sheet.getByRole('button', { name, exact: true }).click();
  await expect(sheet).toBeHidden();
}

export async function chooseReaction(
  conversation: ConversationPage,
  text: string,
  name: string,
) {
  await conversation.openMenu(text);
  await conversation.menu.getByRole('checkbox', { name }).click();
}
