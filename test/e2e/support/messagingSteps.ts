import { expect } from '@playwright/test';
import type { Chat } from './conversationSteps';
import { getSheet } from './commonSteps';
import type { Phone } from './phone';

export const getChatRow = ({ page }: Phone, title: string) =>
  page.getByTestId('chat-row').filter({ hasText: title, visible: true });

export const getSearchField = ({ page }: Phone) =>
  page.getByRole('searchbox').filter({ visible: true });

export async function chooseChatAction(
  phone: Phone,
  title: string,
  name: string | RegExp,
) {
  const sheet = getSheet(phone, 'Chat actions');
  await phone.longPress(getChatRow(phone, title), sheet);
  await sheet.getByRole('button', { name, exact: true }).click();
  await expect(sheet).toBeHidden();
}

export async function chooseReaction(chat: Chat, text: string, name: string) {
  await chat.openMenu(text);
  await chat.menu.getByRole('checkbox', { name }).click();
}
