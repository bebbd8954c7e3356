import { connectDevices } from '../../../dev/headless/scenarios';
import {
  getTitle,
  GROUP_TITLE,
  listChatIds,
  reconnectDevice,
  setUpGroupTests,
} from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests({
  limits: { maxSyncPageEventCount: 3 },
});

test("a group whose inviter's key was never pinned opens once a connection has signed its chain", async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const dave = await createMember('Dave');
  await connectDevices(dave, bob);
  const { code } = await dave.session.contacts.createInvite();
  dave.setOnline(false);
  await alice.session.contacts.redeemInvite(code);
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  await alice.services.sessionManager.deleteAccount();

  // Carol, who rotates the key, is not Dave's connection.
  await carol.sendText(conversationId, 'first');
  await reconnectDevice(dave);
  expect(listChatIds(dave)).toEqual([]);

  await bob.session.groups.removeMembers(conversationId, [dave.userId]);
  await bob.session.groups.addMembers(conversationId, [dave.userId]);
  await bob.sendText(conversationId, 'second');
  await dave.syncConversation(conversationId);
  expect(dave.listTexts(conversationId)).toEqual(['first', 'second']);
  expect(getTitle(dave, conversationId)).toBe(GROUP_TITLE);
  expect(dave.session.composer.getSendRestriction(conversationId)).toBeNull();
});
