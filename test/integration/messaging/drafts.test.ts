import { queueCase } from '../../../dev/headless/clinical';
import { syncDevices } from '../../../dev/headless/scenarios';
import {
  draftsTables,
  EMPTY_DRAFT,
} from '../../../src/services/messaging/drafts/drafts';
import {
  getMainTimeline,
  getTimelineId,
} from '../../../src/services/messaging/model/refs';
import { markTableUnbuilt } from '../../support/markTableUnbuilt';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';

const { createPair } = setUpTestDevices();

const listChatIds = ({ session }) =>
  session.chatList.listChatIds({ isArchived: false });
const dumpRecords = device =>
  dumpDecryptedRecords(device.disk.exportSnapshot());
const waitForNoFiles = ({ platform }) =>
  waitUntil(
    async () => (await platform.fileStorage.listFileNames()).length === 0,
  );

test('a conversation that its draft listed stays listed once it has a message', async () => {
  const { alice, bob, conversationId } = await createPair();
  const timeline = getMainTimeline(conversationId);
  for (const { session } of [alice, bob]) {
    session.drafts.updateDraft(timeline, { text: 'About bed 4' });
  }
  expect(listChatIds(alice)).toEqual([conversationId]);

  alice.session.drafts.submitDraft(timeline, () =>
    alice.queueText(conversationId, 'About bed 4'),
  );
  expect(listChatIds(alice)).toEqual([conversationId]);
  await syncDevices(conversationId, [alice, bob]);
  bob.session.drafts.updateDraft(timeline, { text: '' });
  expect(listChatIds(bob)).toEqual([conversationId]);
});

test.each(['a new conversation', 'a thread'])(
  'a draft of release 1.0.0 in %s is listed at the first start',
  async location => {
    const { alice, conversationId } = await createPair();
    const timeline =
      location === 'a thread'
        ? await queueCase(alice, conversationId, { title: 'Fall' })
        : getMainTimeline(conversationId);
    const { store } = alice.session;
    store
      .openTable(draftsTables.draft)
      .set(getTimelineId(timeline), { ...EMPTY_DRAFT, text: 'About bed 4' });
    markTableUnbuilt(store, 'draftRefs');
    await alice.restartApp();
    expect(alice.session.drafts.listDrafts(conversationId)).toEqual([timeline]);
    expect(listChatIds(alice)).toEqual([conversationId]);
  },
);

test('a draft is erased with its source message, also after a restart', async () => {
  const { alice, conversationId } = await createPair();
  const message = await alice.sendText(conversationId, 'Okafor: 10 units');
  const ref = {
    ...getMainTimeline(conversationId),
    formName: 'correction',
    sourceMessageId: message.messageId,
  };
  const draft = {
    previewText: 'Okafor: 6 units',
    values: { text: 'Okafor: 6 units' },
  };
  alice.session.formDrafts.setFormDraft(ref, draft);
  await alice.restartApp();
  expect(alice.session.formDrafts.getFormDraft(ref)).toEqual(draft);
  alice.session.messageDeletion.deleteForMe(message);
  expect(await dumpRecords(alice)).not.toContain('Okafor');
});

test('deleting a conversation erases its form drafts and their files', async () => {
  const { alice, conversationId } = await createPair();
  const { formDrafts } = alice.session;
  await formDrafts.writeDraftFiles([Uint8Array.of(1, 2, 3)], files =>
    formDrafts.setFormDraft(
      { ...getMainTimeline(conversationId), formName: 'case' },
      { previewText: 'Okafor', values: { files } },
    ),
  );
  await alice.restartApp();
  expect(listChatIds(alice)).toEqual([conversationId]);
  expect(await alice.platform.fileStorage.listFileNames()).toHaveLength(1);

  await alice.session.conversationDeletion.deleteConversation(conversationId);
  expect(listChatIds(alice)).toEqual([]);
  expect(await dumpRecords(alice)).not.toContain('Okafor');
  await waitForNoFiles(alice);
});

test('a file that termination left outside any draft is deleted at the next start', async () => {
  const { alice } = await createPair();
  await alice.session.formDrafts.writeDraftFiles([Uint8Array.of(1)], () =>
    alice.stopApp(),
  );
  expect(await alice.platform.fileStorage.listFileNames()).toHaveLength(1);
  await alice.restartApp();
  await waitForNoFiles(alice);
});
