import { expect } from '@playwright/test';
import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { createGroup } from '../../../dev/headless/scenarios';
import { confirmInSheet, getListRow } from './commonSteps';
import { test as baseTest } from './fixtures';
import type { Phone } from './phone';

export const GROUP_TITLE = 'Ward 7 nights';

/** Adds `trio`: a group on headless devices. Alice is its admin, and the only connection of Bob and of Carol. */
export const test = baseTest.extend<{
  trio: Record<'alice' | 'bob' | 'carol', HeadlessDevice> & {
    conversationId: string;
  };
}>({
  trio: async ({ createClinician }, provide) => {
    const [alice, bob, carol] = await Promise.all([
      createClinician('Alice Hart'),
      createClinician('Bob Osei', { specialisation: 'Cardiology' }),
      createClinician('Carol Núñez', { profession: 'nurse' }),
    ]);
    await provide({
      alice,
      bob,
      carol,
      conversationId: await createGroup(alice, GROUP_TITLE, [bob, carol]),
    });
  },
});

export function openListedChat(phone: Phone, title = GROUP_TITLE) {
  return getListRow(phone, title).click();
}

/** Goes from an open conversation to its Chat info, and returns that screen. */
export async function openChatInfo({ page }: Phone) {
  await page
    .getByTestId('conversation-heading')
    .filter({ visible: true })
    .click();
  const screen = page.getByTestId('chat-info-screen');
  await expect(screen).toBeVisible();
  return screen;
}

export function getMemberRow({ page }: Phone, name: string) {
  return page
    .getByTestId('member-row')
    .filter({ visible: true, hasText: name });
}

/** Goes from Chats to the profile of a member of the group. */
export async function openMemberProfile(phone: Phone, name: string) {
  await openListedChat(phone);
  await openChatInfo(phone);
  await getMemberRow(phone, name).click();
  await confirmInSheet(phone, 'View profile');
}

export async function togglePeople({ page }: Phone, ...names: string[]) {
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
}

export function searchList({ page }: Phone, label: string, query: string) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(query);
}
