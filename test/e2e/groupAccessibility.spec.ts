import { expect, expectAccessible } from './support';
import { confirmInSheet } from './support/commonSteps';
import { getChat } from './support/conversationSteps';
import {
  getMemberRow,
  openChatInfo,
  openListedChat,
  test,
  togglePeople,
} from './support/groupSteps';

const SMALL_PHONE = { width: 320, height: 640 };

test('accessibility: New group', async ({ trio: { alice }, openPhone }) => {
  const phone = await openPhone(alice, SMALL_PHONE);
  await phone.getButton('New group').click();
  await togglePeople(phone, 'Bob Osei');
  await expectAccessible(phone.page);
  await phone.getButton('Next (1)').click();
  await phone.getButton('Create group').click();
  await expectAccessible(phone.page);
});

test('accessibility: Chat info, its sheets and Safety code', async ({
  trio: { alice },
  openPhone,
}) => {
  const phone = await openPhone(alice, SMALL_PHONE);
  await openListedChat(phone);
  await openChatInfo(phone);
  await phone.getButton('Mute').click();
  await expectAccessible(phone.page);
  await confirmInSheet(phone, 'For 8 hours');
  await phone.getButton(/^Rename/).click();
  await expectAccessible(phone.page);
  await phone.getButton('Cancel').click();
  await getMemberRow(phone, 'Bob Osei').click();
  await expectAccessible(phone.page);
  await confirmInSheet(phone, 'Safety code');
  await phone.page.getByRole('switch', { name: 'Code checked' }).click();
  await expectAccessible(phone.page);
});

test('accessibility: Members, Add members and Remove members', async ({
  trio: { alice, carol, conversationId },
  openPhone,
}) => {
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  const phone = await openPhone(alice, SMALL_PHONE);
  await openListedChat(phone);
  await openChatInfo(phone);
  for (const label of ['Members', 'Add members', 'Remove members']) {
    await phone.getButton(label).click();
    await expectAccessible(phone.page);
    await phone.getButton('Back').click();
  }
});

test('accessibility: Message info and a request to rejoin', async ({
  trio: { alice, carol, conversationId },
  createClinician,
  openPhone,
}) => {
  carol.setOnline(false);
  await alice.sendText(conversationId, 'Bed 4 needs review');
  await createClinician('Carol Núñez', {
    phone: carol.session.profiles.getAccount()!.phone,
  });
  const phone = await openPhone(alice, SMALL_PHONE);
  await openListedChat(phone);
  await phone.getButton('Review').click();
  await expectAccessible(phone.page);
  await phone.getButton('Back').click();
  await getChat(phone).chooseAction('Bed 4 needs review', 'Message info');
  await expect(phone.getVisibleText('Not delivered (1)')).toBeVisible();
  await expectAccessible(phone.page);
});
