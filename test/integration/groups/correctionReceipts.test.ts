import { connectDevices } from '../../../dev/headless/scenarios';
import { setUpGroupTests } from './support';

const { createMember, createThreeMemberGroup } = setUpGroupTests();

test('a correction is not delivered or read where the original is missing', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const dave = await createMember('Dave');
  await connectDevices(dave, alice);
  const { messageId } = await alice.sendText(conversationId, 'Give 50 mg');
  await alice.session.groups.addMembers(conversationId, [dave.userId]);
  alice.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: 'Give 5 mg',
  });
  const laterMessage = await alice.sendText(conversationId, 'Thanks');
  for (const device of [bob, carol, dave]) {
    await device.waitForMessage(conversationId, laterMessage.messageId);
    device.readTimeline(conversationId);
  }
  await alice.waitUntil(
    ({ delivery }) => delivery.getDeliveryStatus(laterMessage).readCount === 3,
  );

  const [corrected] = alice.listMessages(conversationId);
  expect(alice.session.delivery.listRecipients(corrected)).toEqual([
    { userId: bob.userId, state: 'read' },
    { userId: carol.userId, state: 'read' },
    { userId: dave.userId, state: 'not_delivered' },
  ]);
});
