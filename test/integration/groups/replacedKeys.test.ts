import {
  getChain,
  reconnectDevice,
  setUpGroupTests,
  waitForRequest,
} from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests();

test('an admin whom the member has blocked can approve the return, and does not learn of the block', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  await bob.session.contacts.setBlocked(alice.userId, true);
  const newBob = await createMember('Bob', bob.phone);
  await alice.session.approvals.confirmColleague(
    await waitForRequest(alice, newBob),
  );
  await newBob.syncConversation(conversationId);
  expect(newBob.session.conversations.isMember(conversationId)).toBe(true);
});

test('waiting messages need a confirmation also when the old device was replaced before its key was pinned', async () => {
  const [alice, bob] = await Promise.all([
    createMember('Alice'),
    createMember('Bob'),
  ]);
  const { contacts, approvals, directConversations } = alice.session;
  const { code } = await contacts.createInvite();
  alice.setOnline(false);
  await bob.session.contacts.redeemInvite(code);
  const directId = await bob.session.directConversations.openDirectConversation(
    alice.userId,
  );
  const unconnectedUser = await createMember('Stranger', bob.phone);
  await reconnectDevice(alice);
  alice.queueText(directId, 'for Bob');
  await approvals.rejectColleague(bob.userId);

  const request = await unconnectedUser.session.contacts.requestConnection(
    alice.userId,
  );
  await contacts.acceptRequest(request.connectionId);
  await directConversations.restorePeer(directId);
  expect(getChain(alice, directId).members).toHaveLength(1);
  expect(contacts.getContact(bob.userId).state).toBe('unconfirmed');
});

test('a new owner of the phone number cannot rename the author of earlier messages', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const { profiles } = carol.session;
  await carol.waitUntil(() => profiles.getProfile(bob.userId));
  const unconnectedUser = await createMember('Professor Stranger', bob.phone);
  await waitForRequest(alice, unconnectedUser);
  await alice.session.approvals.rejectColleague(bob.userId);
  await carol.syncConversation(conversationId);
  await profiles.refreshProfiles([bob.userId]);
  expect(profiles.getProfile(bob.userId).fullName).toBe('Bob');
});
