import { expect } from '@playwright/test';
import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { createGroup } from '../../../dev/headless/scenarios';
import type { BrowserDevice } from './browserDevice';
import { confirmInSheet, getListRow } from './commonSteps';
import { test as baseTest } from './fixtures';

export const GROUP_TITLE = 'Ward 7 nights';

/** Adds `group`: a group on headless devices. Alice is its admin, and the only connection of Bob and of Carol. */
export const test = baseTest.extend<{
  group: Record<'alice' | 'bob' | 'carol', HeadlessDevice> & {
    conversationId: string;
  };
}>({
  group: async ({ createClinician }, provide) => {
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

export function openListedConversation(
  device: BrowserDevice,
  title = GROUP_TITLE,
) {
  return getListRow(device, title).click();
}

/** Goes from an open conversation to its Chat info, and returns that screen. */
export async function openChatInfo({ page }: BrowserDevice) {
  await page
    .getByTestId('conversation-heading')
    .filter({ visible: true })
    .click();
  const screen = page.getByTestId('chat-info-screen');
  await expect(screen).toBeVisible();
  return screen;
}

export function getMemberRow({ page }: BrowserDevice, name: string) {
  return page
    .getByTestId('member-row')
    .filter({ visible: true, hasText: name });
}

/** Goes from Chats to the profile of a member of the group. */
export async function openMemberProfile(device: BrowserDevice, name: string) {
  await openListedConversation(device);
  await openChatInfo(device);
  await getMemberRow(device, name).click();
  await confirmInSheet(device, 'View profile');
}

export async function togglePeople(
  { page }: BrowserDevice,
  ...names: string[]
) {
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
}

export function searchList(
  { page }: BrowserDevice,
  label: string,
  query: string,
) {
  return page
    .getByLabel(label, { exact: true })
    .filter({ visible: true })
    .fill(query);
}
