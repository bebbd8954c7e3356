import {
  connectDevices,
  syncEachDevice,
} from '../../../dev/headless/scenarios';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import {
  dropPushedControlEvents,
  getChain,
  getTitle,
  GROUP_TITLE,
  listChatIds,
  listRoles,
  reconnectDevice,
  setUpGroupTests,
  waitForNewKey,
  waitForRequest,
} from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests();

test('after a wipe, one confirmation restores the conversation and the group, and what went to the old key is never read', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const directId = alice.session.directConversations.findDirectConversation(
    bob.userId,
  );
  bob.setOnline(false);
  for (let attempt = 0; attempt < 10; attempt++) {
    await bob.services.appLock.unlockWithPinCode('000000');
  }
  const lostMessage = await alice.sendText(directId, 'to the old key');
  const newBob = await createMember('Robert', bob.phone);
  await waitForNewKey(alice, newBob);
  const request = await waitForRequest(alice, newBob);
  expect(request).toMatchObject({
    claimedFullName: 'Robert',
    conversationIds: [conversationId],
  });
  expect(alice.session.approvals.listGroupOnlyRequests()).toEqual([]);
  await alice.syncConversation(directId);
  const waitingId = alice.queueText(directId, 'waiting');
  expect(alice.session.composer.getSendRestriction(directId)).toBe(
    'recipient_unconfirmed',
  );

  await alice.session.approvals.confirmColleague(request);
  await newBob.waitForMessage(directId, waitingId);
  newBob.readTimeline(directId);
  const waitingMessage = await alice.waitForMessage(directId, waitingId);
  await alice.waitForDeliveryState(waitingMessage, 'read');
  await alice.sendText(conversationId, 'welcome back');
  await newBob.syncConversation(conversationId);

  expect(alice.session.delivery.getDeliveryStatus(lostMessage).state).toBe(
    'not_delivered',
  );
  expect(
    alice.session.contacts
      .listContacts()
      .filter(contact => contact.profile.userId === newBob.userId),
  ).toMatchObject([{ state: 'accepted' }]);
  expect(alice.session.contacts.listContacts()).toHaveLength(2);
  expect(alice.session.approvals.listRequests()).toEqual([]);
  expect(newBob.listTexts(directId)).toEqual(['waiting']);
  expect(newBob.listTexts(conversationId)).toEqual(['welcome back']);
  expect(getTitle(newBob, conversationId)).toBe(GROUP_TITLE);
});

test("when a group's only admin registers again, the oldest member is promoted and approves the return", async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const newAlice = await createMember('Alice', alice.phone);
  await bob.session.approvals.confirmColleague(
    await waitForRequest(bob, newAlice),
  );
  await syncEachDevice(conversationId, [newAlice, carol]);
  expect(listRoles(carol, conversationId)).toEqual([
    [bob.userId, 'admin'],
    [carol.userId, 'member'],
    [alice.userId, 'admin'],
  ]);
  await newAlice.sendText(conversationId, 'back');
  await carol.syncConversation(conversationId);
  expect(carol.listTexts(conversationId)).toEqual(['back']);
  expect(alice.session.composer.getSendRestriction(conversationId)).toBe(
    'session_replaced',
  );
});

test('an admin who is not a connection gets the request, and keeps the known name until approving', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  await alice.session.groups.leaveGroup(conversationId);
  await bob.waitUntil(({ profiles }) => profiles.getProfile(carol.userId));
  const newCarol = await createMember('Caroline', carol.phone);
  const request = await waitForRequest(bob, newCarol);
  expect(bob.session.approvals.listGroupOnlyRequests()).toMatchObject([
    { claimedFullName: 'Caroline' },
  ]);
  expect(bob.session.profiles.getProfile(carol.userId).fullName).toBe('Carol');

  await bob.session.approvals.confirmColleague(request);
  await bob.sendText(conversationId, 'hello');
  await newCarol.syncConversation(conversationId);
  expect(newCarol.listTexts(conversationId)).toEqual(['hello']);
  expect(newCarol.session.contacts.listContacts()).toEqual([]);
  await bob.waitUntil(
    ({ profiles }) => profiles.getProfile(carol.userId).fullName === 'Caroline',
  );
});

test('a new owner of the phone number sees only counts, and a rejection ends the connection and the membership', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const unconnectedUser = await createMember('Stranger', bob.phone);
  await carol.sendText(conversationId, 'confidential');
  await reconnectDevice(unconnectedUser);
  await unconnectedUser.session.contacts.refreshContacts();
  await unconnectedUser.session.profiles.refreshAccount();
  expect(
    unconnectedUser.session.profiles.getAccount().pendingConfirmations,
  ).toEqual({
    colleagueCount: 1,
    groupCount: 1,
  });

  await waitForNewKey(alice, unconnectedUser);
  await waitForRequest(alice, unconnectedUser);
  await alice.session.approvals.rejectColleague(bob.userId);
  expect(getChain(alice, conversationId).suspendedMembers).toEqual([]);
  expect(alice.session.approvals.listRequests()).toEqual([]);
  expect(alice.session.contacts.getContact(bob.userId)).toBeUndefined();

  await reconnectDevice(unconnectedUser);
  const received =
    JSON.stringify(unconnectedUser.interceptor.serverFrames) +
    (await dumpDecryptedRecords(unconnectedUser.disk.exportSnapshot()));
  expect(listChatIds(unconnectedUser)).toEqual([]);
  for (const secret of [
    conversationId,
    alice.userId,
    carol.userId,
    '"Bob"',
    GROUP_TITLE,
  ]) {
    expect(received).not.toContain(secret);
  }
});

test('a confirmation does not carry over to a device that registered after the request', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const request = await waitForRequest(
    alice,
    await createMember('Bob', bob.phone),
  );
  const unconnectedUser = await createMember('Bob', bob.phone);
  await expect(
    alice.session.approvals.confirmColleague(request),
  ).rejects.toMatchObject({ code: 'identity_mismatch' });
  await waitForRequest(alice, unconnectedUser);
  expect(getChain(alice, conversationId).members).toHaveLength(2);
});

test('a rejected colleague who connects again returns to the same conversation', async () => {
  const { alice, bob } = await createThreeMemberGroup();
  const directId = alice.session.directConversations.findDirectConversation(
    bob.userId,
  );
  const newBob = await createMember('Bob', bob.phone);
  await waitForNewKey(alice, newBob);
  await alice.session.approvals.rejectColleague(bob.userId);
  await newBob.session.contacts.redeemInvite(
    (await alice.session.contacts.createInvite()).code,
  );
  await waitForNewKey(alice, newBob);
  await alice.session.approvals.confirmColleague(newBob.session.identity);
  await alice.sendText(directId, 'sorry');
  await newBob.syncConversation(directId);
  expect(newBob.listTexts(directId)).toEqual(['sorry']);
});

test('two colleagues who both register again start a new conversation', async () => {
  const { alice, bob } = await createThreeMemberGroup();
  const newAlice = await createMember('Alice', alice.phone);
  const newBob = await createMember('Bob', bob.phone);
  const directId = await connectDevices(newAlice, newBob);
  await newAlice.sendText(directId, 'hello again');
  await newBob.syncConversation(directId);
  expect(newBob.listTexts(directId)).toEqual(['hello again']);
});

test('a confirmation made before the suspensions have arrived still restores the conversation and the group', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const directId = alice.session.directConversations.findDirectConversation(
    bob.userId,
  );
  dropPushedControlEvents(alice);
  const newBob = await createMember('Bob', bob.phone);
  await waitForNewKey(alice, newBob);
  await alice.session.approvals.confirmColleague(newBob.session.identity);
  await reconnectDevice(newBob);
  expect(listChatIds(newBob).sort()).toEqual([conversationId, directId].sort());
});

test('a message still queued on the old device shows as failed', async () => {
  const { bob, conversationId } = await createThreeMemberGroup();
  bob.setOnline(false);
  bob.queueText(conversationId, 'unsent');
  await createMember('Bob', bob.phone);
  bob.setOnline(true);
  await bob.waitUntil(
    ({ getSessionPhase }) => getSessionPhase() === 'replaced',
  );
  const [message] = bob.listMessages(conversationId);
  expect(bob.session.delivery.getDeliveryStatus(message)).toMatchObject({
    state: 'failed',
    failure: 'session_replaced',
  });
  expect(
    bob.session.chatList.getChatSummary(message.conversationId)
      .hasFailedMessage,
  ).toBe(true);
});

test.each([
  ['confirmConnection', /\/confirm$/],
  ['queryKeys', /\/keys/],
])(
  'a waiting message is sent without a reconnection when %s fails during the confirmation',
  async (_routeName, urlPattern) => {
    const [alice, bob] = await Promise.all([
      createMember('Alice'),
      createMember('Bob'),
    ]);
    const directId = await connectDevices(alice, bob);
    const newBob = await createMember('Bob', bob.phone);
    await waitForNewKey(alice, newBob);
    await alice.syncConversation(directId);
    const waitingId = alice.queueText(directId, 'waiting');

    let failureCount = 0;
    alice.interceptor.mapResponse = (request, response) => {
      if (urlPattern.test(request.url) && failureCount++ < 3) {
        throw new Error('response lost');
      }
      return response;
    };
    await expect(
      alice.session.approvals.confirmColleague(newBob.session.identity),
    ).rejects.toThrow('unreachable');

    await newBob.waitForMessage(directId, waitingId);
    expect(newBob.listTexts(directId)).toEqual(['waiting']);
  },
);

test('a returning admin is offered the demotion only of a member who was promoted during that absence', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  async function listOffersAfterReturn() {
    const newAlice = await createMember('Alice', alice.phone);
    await bob.session.approvals.confirmColleague(
      await waitForRequest(bob, newAlice),
    );
    await newAlice.syncConversation(conversationId);
    return newAlice.session.approvals.demotionOffers.listOffers();
  }
  expect(await listOffersAfterReturn()).toEqual([
    { conversationId, userId: bob.userId },
  ]);
  expect(await listOffersAfterReturn()).toEqual([]);
});
