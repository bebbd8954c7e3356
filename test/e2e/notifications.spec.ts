import { createGroup, expect } from './support';
import { getChat, openChat, test } from './support/conversationSteps';

test('by default a banner names nobody, and a tap opens the chat', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  const phone = await openPhone(alice);
  const banner = phone.page.getByTestId('message-banner');
  await bob.sendText(conversationId, 'Bed 4: potassium 6.8');
  await phone.fireWake(conversationId);
  await expect(banner).toHaveText('WardlineNew message');
  await banner.getByRole('button').click();
  await expect(getChat(phone).getBody('Bed 4: potassium 6.8')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('with previews on, only another chat shows a banner, with its sender and text', async ({
  pair: { alice, bob, conversationId },
  openPhone,
}) => {
  await alice.sendText(conversationId, 'Any results?');
  const groupId = await createGroup(bob, 'Ward 7', [alice]);
  alice.session.preferences.updatePreferences({ arePreviewsEnabled: true });
  const phone = await openPhone(alice);
  const banner = phone.page.getByTestId('message-banner');
  const chat = await openChat(phone, 'Bob Osei');
  await bob.sendText(conversationId, 'On screen already');
  await bob.sendText(groupId, 'Handover at eight');
  await expect(banner).toHaveText('Ward 7Bob Osei: Handover at eight');

  await banner.getByRole('button').click();
  await expect(chat.getBody('Handover at eight')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(chat.getBody('On screen already')).toBeVisible();
});
