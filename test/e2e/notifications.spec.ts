import { createGroup, expect } from './support';
import { getVisibleElement, openTab } from './support/commonSteps';
import {
  getConversationPage,
  openConversation,
  test,
} from './support/conversationSteps';

test('by default a banner names no sender, and a tap opens the conversation', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const device = await openDevice(alice);
  const banner = device.page.getByTestId('message-banner');
  await openTab(device, 'Vault');
  await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
  await device.fireWake(conversationId);
  await expect(banner).toHaveText('WardlineNew message');
  await banner.getByRole('button').click();
  await expect(
    getConversationPage(device).getBody('Bed 4: potassium 6.8'),
  ).toBeVisible();
  await expect(banner).toBeHidden();
});

test('with previews on, only another conversation shows a banner, with its sender and text', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  await alice.sendText(conversationId, 'Any results?');
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  alice.session.preferences.updatePreferences({ arePreviewsEnabled: true });
  const device = await openDevice(alice);
  const banner = device.page.getByTestId('message-banner');
  const conversation = await openConversation(device, 'Bob Osei');
  const heading = await getVisibleElement(
    device,
    'conversation-heading',
  ).boundingBox();
  await bob.sendText(conversationId, 'On screen already');
  await bob.sendText(groupId, 'Handover at eight');
  await expect(banner).toHaveText('Ward 7Bob Osei: Handover at eight');
  expect((await banner.boundingBox())!.y).toBeGreaterThan(
    heading!.y + heading!.height,
  );

  await banner.getByRole('button').click();
  await expect(conversation.getBody('Handover at eight')).toBeVisible();
  await device.getButton('Back').click();
  await expect(conversation.getBody('On screen already')).toBeVisible();
});

test('Chats shows a banner only for a conversation whose row is hidden', async ({
  pair: { alice, bob, conversationId },
  openDevice,
}) => {
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  alice.session.preferences.updatePreferences({ arePreviewsEnabled: true });
  const device = await openDevice(alice);
  const banner = device.page.getByTestId('message-banner');
  await device.page.getByRole('radio', { name: 'Groups' }).click();
  await expect(getVisibleElement(device, 'chat-row')).toHaveCount(1);
  await bob.sendText(groupId, 'Handover at eight');
  await bob.sendText(conversationId, 'Filtered out');
  await expect(banner).toHaveText('Bob OseiFiltered out');
});
