import { expect, expectAccessible } from './support';
import { confirmInSheet } from './support/commonSteps';
import { getConversationPage } from './support/conversationSteps';
import {
  getMemberRow,
  openChatInfo,
  openListedConversation,
  test,
  togglePeople,
} from './support/groupSteps';

const SMALL_DEVICE = { width: 320, height: 640 };

test('accessibility: New group', async ({ group: { alice }, openDevice }) => {
  const device = await openDevice(alice, SMALL_DEVICE);
  await device.getButton('New group').click();
  await togglePeople(device, 'Bob Osei');
  await expectAccessible(device.page);
  await device.getButton('Next (1)').click();
  await device.getButton('Create group').click();
  await expectAccessible(device.page);
});

test('accessibility: Chat info, its sheets and Safety code', async ({
  group: { alice },
  openDevice,
}) => {
  const device = await openDevice(alice, SMALL_DEVICE);
  await openListedConversation(device);
  await openChatInfo(device);
  await device.getButton('Mute').click();
  await expectAccessible(device.page);
  await confirmInSheet(device, 'For 8 hours');
  await device.getButton(/^Rename/).click();
  await expectAccessible(device.page);
  await device.getButton('Cancel').click();
  await getMemberRow(device, 'Bob Osei').click();
  await expectAccessible(device.page);
  await confirmInSheet(device, 'Safety code');
  await device.page.getByRole('switch', { name: 'Code checked' }).click();
  await expectAccessible(device.page);
});

test('accessibility: Members, Add members and Remove members', async ({
  group: { alice, carol, conversationId },
  openDevice,
}) => {
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  const device = await openDevice(alice, SMALL_DEVICE);
  await openListedConversation(device);
  await openChatInfo(device);
  for (const label of ['Members', 'Add members', 'Remove members']) {
    await device.getButton(label).click();
    await expectAccessible(device.page);
    await device.getButton('Back').click();
  }
});

test('accessibility: Message info and a request to rejoin', async ({
  group: { alice, carol, conversationId },
  createClinician,
  openDevice,
}) => {
  carol.setOnline(false);
  await alice.sendText(conversationId, 'Bed 4 needs review');
  await createClinician('Carol Núñez', {
    phone: carol.session.profiles.getAccount()!.phone,
  });
  const device = await openDevice(alice, SMALL_DEVICE);
  await openListedConversation(device);
  await device.getButton('Review').click();
  await expectAccessible(device.page);
  await device.getButton('Back').click();
  await getConversationPage(device).chooseAction(
    'Bed 4 needs review',
    'Message info',
  );
  await expect(device.getVisibleText('Not delivered (1)')).toBeVisible();
  await expectAccessible(device.page);
});
