import { queueCase } from '../../../dev/headless/clinical';
import { createEcgJpeg } from '../../../dev/headless/photos';
import { createGroup } from '../../../dev/headless/scenarios';
import { vaultIndexTables } from '../../../src/services/features/photos/vaultIndex';
import { listAttachmentRefs } from '../../../src/services/messaging/attachments/attachmentRef';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { markTableUnbuilt } from '../../support/markTableUnbuilt';
import { setUpTestDevices } from '../../support/testDevices';

const { createDevice } = setUpTestDevices();

async function renderPhotos({ session }, photoCount) {
  const jpeg = await createEcgJpeg({ width: 32, height: 32 });
  return Array(photoCount).fill((await session.media.renderDraft(jpeg)).photo);
}

async function queueTimelinePhotos(device, timeline, photoCount = 1) {
  const photos = await renderPhotos(device, photoCount);
  const messageId = await device.session.media.sendContentWithPhotos(
    timeline,
    { kind: 'photo', text: '' },
    photos,
  );
  return listAttachmentRefs({ ...timeline, messageId }, photos);
}

function expectPagingOrder({ session }, refs) {
  const listAdjacentRefs = step =>
    refs.map(ref => session.media.vault.findAdjacentPhoto(ref, step, 'case'));
  expect(listAdjacentRefs(1)).toEqual([...refs.slice(1), null]);
  expect(listAdjacentRefs(-1)).toEqual([null, ...refs.slice(0, -1)]);
}

test('paging covers a case’s root message, replies and unsent photos, and no other photo', async () => {
  const [alice, bob] = await Promise.all([
    createDevice('Alice'),
    createDevice('Bob'),
  ]);
  const conversationId = await createGroup(alice, 'Ward 7', [bob]);
  const timeline = getMainTimeline(conversationId);
  const thread = await queueCase(
    alice,
    conversationId,
    { title: 'Leg ulcer' },
    await renderPhotos(alice, 1),
  );
  const otherThread = await queueCase(alice, conversationId, { title: 'Rash' });
  const refLists = [
    [{ conversationId, messageId: thread.caseId, attachmentIndex: 0 }],
    [],
    [],
  ];
  for (const isOnline of [true, false]) {
    await alice.waitUntil(
      ({ outbox }) => outbox.listItems(conversationId).length === 0,
    );
    alice.setOnline(isOnline);
    for (const [index, target] of [thread, otherThread, timeline].entries()) {
      refLists[index].push(...(await queueTimelinePhotos(alice, target)));
    }
  }
  refLists.forEach(refs => expectPagingOrder(alice, refs));
});

test('paging skips whole pages of other photos, also in a vault that was stored without a case index', async () => {
  const alice = await createDevice('Alice');
  const conversationId = NOTES_CONVERSATION_ID;
  const thread = await queueCase(alice, conversationId, { title: 'Leg ulcer' });
  const refs = await queueTimelinePhotos(alice, thread);
  for (let messageIndex = 0; messageIndex < 8; messageIndex++) {
    await queueTimelinePhotos(alice, getMainTimeline(conversationId), 10);
  }
  refs.push(...(await queueTimelinePhotos(alice, thread)));
  expectPagingOrder(alice, refs);

  const { store } = alice.session;
  store
    .openTable(vaultIndexTables.vaultCasePageIds)
    .remove(`${conversationId}/${thread.caseId}`);
  markTableUnbuilt(store, 'vaultCasePageIds');
  await alice.restartApp();
  expectPagingOrder(alice, refs);
});
