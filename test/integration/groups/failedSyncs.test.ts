import { waitUntil } from '../../support/waitUntil';
import { reconnectDevice, setUpGroupTests } from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests();

/** The socket stays open while the server responds to `failureCount` syncs with an error. */
function failSyncs(device, failureCount) {
  device.interceptor.mapServerFrame = frame =>
    frame.type === 'sync_page' && failureCount-- > 0
      ? {
          type: 'error',
          requestId: frame.requestId,
          code: 'unavailable',
          message: 'database unavailable',
        }
      : frame;
}

test('an admin learns of a new device although the first sync after a restart fails', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await createMember('Carol', carol.phone);
  await bob.waitUntil(({ approvals }) => approvals.listRequests().length > 0);
  bob.setOnline(false);
  const { identityPublicKey } = (await createMember('Carol', carol.phone))
    .session.identity;
  await alice.sendText(conversationId, 'while offline');

  failSyncs(bob, 1);
  await bob.restartApp({ shouldUnlock: false });
  bob.setOnline(true);

  const request = await bob.waitUntil(({ approvals }) =>
    approvals
      .listRequests()
      .find(candidate => candidate.identityPublicKey === identityPublicKey),
  );
  expect(request.conversationIds).toEqual([conversationId]);
  expect(bob.listTexts(conversationId)).toEqual(['while offline']);
});

test("a new key is not confirmed before the conversations that the colleague's old key created have arrived", async () => {
  const [alice, bob] = await Promise.all([
    createMember('Alice'),
    createMember('Bob'),
  ]);
  const { code } = await alice.session.contacts.createInvite();
  alice.setOnline(false);
  await bob.session.contacts.redeemInvite(code);
  const directId = await bob.session.directConversations.openDirectConversation(
    alice.userId,
  );
  await bob.sendText(directId, 'from the old phone');
  const { identity } = (await createMember('Bob', bob.phone)).session;

  failSyncs(alice, Infinity);
  alice.setOnline(true);
  await expect(
    alice.session.approvals.confirmColleague(identity),
  ).rejects.toMatchObject({ code: 'unavailable' });
  failSyncs(alice, 0);
  await alice.session.approvals.confirmColleague(identity);

  expect(alice.listTexts(directId)).toEqual(['from the old phone']);
  expect(alice.session.composer.getSendRestriction(directId)).toBeNull();
});

test('an event that is pushed without a ready frame waits for a sync', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const { interceptor } = bob;
  interceptor.mapServerFrame = frame => (frame.type === 'ready' ? null : frame);
  interceptor.serverFrames.length = 0;
  bob.setOnline(false);
  bob.setOnline(true);
  await waitUntil(() =>
    interceptor.serverFrames.some(frame => frame.type === 'ready'),
  );
  const { messageId } = await alice.sendText(conversationId, 'Bed 4');
  await waitUntil(() =>
    interceptor.serverFrames.some(frame => frame.messageId === messageId),
  );
  await alice.syncConversation(conversationId);
  expect(bob.listTexts(conversationId)).toEqual([]);

  interceptor.mapServerFrame = frame => frame;
  await reconnectDevice(bob);
  expect(bob.listTexts(conversationId)).toEqual(['Bed 4']);
});
