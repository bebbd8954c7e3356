import { connectDevices } from '../../../dev/headless/scenarios';
import { listAddablePeople } from '../../../src/services/features/groups/groupMembers';
import {
  getChain,
  listNotices,
  setUpGroupTests,
  waitForRequest,
} from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests();

function signOut(device) {
  return device.services.sessionManager.signOut('signed_out');
}

async function enterWrongPinCodes(device) {
  for (let attempt = 0; attempt < 10; attempt++) {
    await device.services.appLock.unlockWithPinCode('000000');
  }
}

test.each([
  ['a sign-out', signOut],
  ['10 wrong PINs', enterWrongPinCodes],
])(
  'after %s the conversations show a notice, and messages stay queued for the next device',
  async (_name, wipeDevice) => {
    const { alice, bob, conversationId } = await createThreeMemberGroup();
    const { approvals, delivery, directConversations } = alice.session;
    const directId = directConversations.findDirectConversation(bob.userId);
    bob.interceptor.mapServerFrame = frame =>
      frame.type === 'message' ? null : frame;
    const lostMessage = await alice.sendText(directId, 'in transit');
    await wipeDevice(bob);

    for (const id of [directId, conversationId]) {
      await alice.syncConversation(id);
      expect(listNotices(alice, id).at(-1)).toEqual({
        kind: 'member_suspended',
        userId: bob.userId,
        reason: 'signed_out',
      });
    }
    expect(getChain(alice, conversationId).epoch).toBe(2);
    expect(delivery.getDeliveryStatus(lostMessage).state).toBe('not_delivered');
    expect(approvals.listRequests()).toEqual([]);

    const waitingId = alice.queueText(directId, 'waiting');
    const newBob = await createMember('Bob', bob.phone);
    await approvals.confirmColleague(await waitForRequest(alice, newBob));
    await newBob.waitForMessage(directId, waitingId);
    expect(newBob.listTexts(directId)).toEqual(['waiting']);
    expect(getChain(alice, conversationId).members).toHaveLength(3);
  },
);

test('a colleague who has signed out cannot be added to a group', async () => {
  const { alice, conversationId } = await createThreeMemberGroup();
  const dave = await createMember('Dave');
  await connectDevices(dave, alice);
  await signOut(dave);
  await expect(
    alice.session.groups.addMembers(conversationId, [dave.userId]),
  ).rejects.toMatchObject({ code: 'recipient_unavailable' });
  await alice.session.contacts.refreshContacts();
  expect(listAddablePeople(alice.session, conversationId)).toEqual([]);
});
