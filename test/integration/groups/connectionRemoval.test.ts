import { connectDevices } from '../../../dev/headless/scenarios';
import { setUpTestDevices } from '../../support/testDevices';

const { createDevice } = setUpTestDevices();

/** Alice has removed Bob, who is not in the directory. */
async function createRemovedPair() {
  const alice = await createDevice('Alice');
  const bob = await createDevice('Bob', { isListed: false });
  const conversationId = await connectDevices(bob, alice);
  const { contacts } = alice.session;
  await contacts.removeConnection(contacts.getContact(bob.userId).connectionId);
  return { alice, bob, conversationId };
}

test('the direct conversation outlives the connection, and a block still ends it', async () => {
  const { alice, bob, conversationId } = await createRemovedPair();
  await alice.waitForMessage(
    conversationId,
    bob.queueText(conversationId, 'A'),
  );
  expect(alice.listTexts(conversationId)).toEqual(['A']);
  await alice.session.contacts.setBlocked(bob.userId, true);
  await bob.sendText(conversationId, 'B');
  await alice.syncConversation(conversationId);
  expect(alice.listTexts(conversationId)).not.toContain('B');
});

test("a removed connection's new key needs confirmation after they connect again", async () => {
  const { alice, bob, conversationId } = await createRemovedPair();
  const replacement = await createDevice('Bob', {
    phone: bob.session.profiles.getAccount().phone,
  });
  const { connectionId } = await replacement.session.contacts.requestConnection(
    alice.userId,
  );
  await alice.session.contacts.acceptRequest(connectionId);
  await alice.syncConversation(conversationId);

  expect(alice.session.contacts.getContact(bob.userId).state).toBe(
    'unconfirmed',
  );
  expect(alice.session.composer.getSendRestriction(conversationId)).toBe(
    'recipient_unconfirmed',
  );
});
