import { syncDevices } from '../../../dev/headless/scenarios';
import { captureStores } from '../../support/storageFaults';
import { setUpTestDevices } from '../../support/testDevices';
import { listNotices } from '../groups/support';
import { getUnreadCount } from './support';

const { createPair } = setUpTestDevices();

/** Bob receives what `sendMessages` sends. Then the stores whose id matches `storeIdPattern` lose it. */
async function failPowerAfter(storeIdPattern, sendMessages) {
  const { alice, bob, conversationId } = await createPair();
  const first = await alice.sendText(conversationId, 'Heparin 5000 units');
  await bob.syncConversation(conversationId);
  bob.readTimeline(conversationId);
  const dropLaterWrites = captureStores(bob.disk, storeId =>
    storeIdPattern.test(storeId),
  );
  await sendMessages(alice, first);
  await syncDevices(conversationId, [alice, bob]);
  bob.stopApp();
  dropLaterWrites();
  await alice.sendText(conversationId, 'Stop insulin');
  await bob.restartApp();
  // The first sync detects the loss.
  await bob.syncConversation(conversationId);
  bob.listMessages(conversationId);
  await bob.syncConversation(conversationId);
  return { bob, conversationId };
}

test.each([
  /^main/,
  /^content/,
  /^index/,
  /^(content|index)/,
  /^(main|content)/,
  /^(main|index)/,
])(
  'history is restored in order when the stores that match %s lose their last transactions',
  async storeIdPattern => {
    const { bob, conversationId } = await failPowerAfter(
      storeIdPattern,
      async (alice, first) => {
        await alice.sendText(first.conversationId, 'Start insulin');
        alice.session.composer.sendAction(first.conversationId, {
          kind: 'edit',
          targetMessageId: first.messageId,
          text: 'Heparin stopped',
        });
      },
    );
    expect(bob.listTexts(conversationId)).toEqual([
      'Heparin stopped',
      'Start insulin',
      'Stop insulin',
    ]);
    expect(getUnreadCount(bob, conversationId)).toBe(3);
    expect(listNotices(bob, conversationId).map(notice => notice.kind)).toEqual(
      ['message_corrected'],
    );
    bob.readTimeline(conversationId);
    expect(getUnreadCount(bob, conversationId)).toBe(0);
  },
);

test('a lost message whose key is gone is reported', async () => {
  const { bob, conversationId } = await failPowerAfter(
    /^content/,
    async (alice, first) => {
      await alice.sendText(first.conversationId, 'Start insulin');
      await alice.session.submitControlChange(first.conversationId, () => ({}));
    },
  );
  expect(bob.listTexts(conversationId)).toEqual([
    'Heparin 5000 units',
    'Stop insulin',
  ]);
  expect(listNotices(bob, conversationId)).toEqual([{ kind: 'entries_lost' }]);
});
