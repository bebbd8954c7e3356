import { syncDevices } from '../../../dev/headless/scenarios';
import { getStoreId } from '../../../src/services/infrastructure/storage/storeLayout';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { sendAsLaterRelease } from '../../support/sendAsLaterRelease';
import { captureStores } from '../../support/storageFaults';
import { setUpTestDevices } from '../../support/testDevices';
import { listNotices } from '../groups/support';
import { dumpRecords, getUnreadCount } from './support';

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
  await sendMessages(alice, first, bob);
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

test('a lost message whose key is deleted is reported', async () => {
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

test('a lost message of an unknown kind is restored', async () => {
  const { bob, conversationId } = await failPowerAfter(
    /^content/,
    (alice, first) =>
      sendAsLaterRelease(alice, first.conversationId, { kind: 'future_kind' }),
  );
  expect(bob.listTexts(conversationId)).toEqual([
    'Heparin 5000 units',
    '[unsupported]',
    'Stop insulin',
  ]);
  expect(
    bob.session.deferredPayloads.listPayloads(conversationId),
  ).toHaveLength(1);
});

test.each([/^content/, /^index/])(
  'a deleted conversation stays deleted when the stores that match %s lose the deletion',
  async storeIdPattern => {
    const { bob } = await failPowerAfter(
      storeIdPattern,
      (_alice, first, { session }) =>
        session.conversationDeletion.deleteConversation(first.conversationId),
    );
    expect(await dumpRecords(bob)).not.toContain('Heparin');
  },
);

test('a message that is applied again at another index leaves no duplicate', async () => {
  const { bob, conversationId } = await failPowerAfter(
    /^main/,
    async (alice, first, { session }) => {
      for (const kind of ['log_restored', 'entries_lost']) {
        session.timelines.appendNotice(first, first.sentAt, { kind });
      }
      await alice.sendText(first.conversationId, 'Start insulin');
    },
  );
  expect(bob.listTexts(conversationId)).toEqual([
    'Heparin 5000 units',
    'Start insulin',
    'Stop insulin',
  ]);
});

test('a note that only the main store lost is not overwritten by the next one', async () => {
  const { bob } = await createPair();
  const dropLaterWrites = captureStores(
    bob.disk,
    storeId => storeId === 'main',
  );
  bob.queueText(NOTES_CONVERSATION_ID, 'Chase potassium');
  bob.stopApp();
  dropLaterWrites();
  await bob.restartApp();
  bob.listMessages(NOTES_CONVERSATION_ID);
  await bob.waitUntil(
    ({ timelines }) =>
      timelines.getLength(getMainTimeline(NOTES_CONVERSATION_ID)) > 0,
  );
  bob.queueText(NOTES_CONVERSATION_ID, 'Call pharmacy');
  expect(bob.listTexts(NOTES_CONVERSATION_ID)).toEqual([
    'Chase potassium',
    'Call pharmacy',
  ]);
});

test('a correction that an earlier store lost, and whose key is deleted, is reported', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { messageId, sentAt } = await alice.sendText(conversationId, '50 mg');
  await bob.syncConversation(conversationId);
  bob.session.store.runTransaction(() => {
    for (let index = 0; index < 256; index++) {
      bob.session.timelines.appendNotice(
        getMainTimeline(conversationId),
        sentAt,
        { kind: 'log_restored' },
      );
    }
  });
  const dropLaterWrites = captureStores(
    bob.disk,
    storeId => storeId === getStoreId('content', conversationId),
  );
  alice.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: '5 mg',
  });
  await alice.syncConversation(conversationId);
  await alice.session.submitControlChange(conversationId, () => ({}));
  await bob.syncConversation(conversationId);
  bob.stopApp();
  dropLaterWrites();
  await bob.restartApp();
  bob.listMessages(conversationId);
  await bob.syncConversation(conversationId);
  expect(listNotices(bob, conversationId).at(-1)).toEqual({
    kind: 'entries_lost',
  });
});
