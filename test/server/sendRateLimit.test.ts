import { setUpTestDevices } from '../support/testDevices';

const { getServer, createPair } = setUpTestDevices({
  limits: { sendsPerSecond: 1 },
});

test('a rate-limited outbox waits, keeps its order and fails no message', async () => {
  const { alice, bob, conversationId } = await createPair();
  const texts = ['1', '2', '3', '4', '5', '6'];
  await Promise.all(texts.map(text => alice.sendText(conversationId, text)));
  await bob.syncConversation(conversationId);

  expect(bob.listTexts(conversationId)).toEqual(texts);
  expect(
    getServer().relay.counters.rejectionCounts.get('rate_limited'),
  ).toBeGreaterThan(0);
});
