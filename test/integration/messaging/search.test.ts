import { randomUUID } from 'node:crypto';
import type { HeadlessDevice } from '../../../dev/headless/headlessDevice';
import { sendPhotos } from '../../../dev/headless/photos';
import { syncDevices } from '../../../dev/headless/scenarios';
import {
  SEARCH_PAGE_SIZE,
  type SearchProgress,
  startMessageSearch,
} from '../../../src/services/features/search/messageSearch';
import { parseSearchTerms } from '../../../src/services/features/search/textMatching';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { createMessageEntry } from '../../../src/services/messaging/model/messageContent';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import { queueCase } from './support';

const { createPair, createDevice } = setUpTestDevices();

function startSearch(
  { session }: HeadlessDevice,
  query: string,
  conversationId?: string,
) {
  const updates: SearchProgress[] = [];
  const search = startMessageSearch(
    session,
    { terms: parseSearchTerms(query), conversationId },
    update => updates.push(update),
  );
  const waitForIds = async (status: SearchProgress['status']) =>
    (
      await waitUntil(() => updates.find(update => update.status === status))
    ).results.map(result => result.messageId);
  return { ...search, updates, waitForIds };
}

const searchIds = (...parameters: Parameters<typeof startSearch>) =>
  startSearch(...parameters).waitForIds('complete');

/** Spreads `texts`, oldest first, unevenly over five conversations. Returns their ids. */
function appendTexts({ session }: HeadlessDevice, texts: readonly string[]) {
  const conversationIds = Array.from({ length: 5 }, () => randomUUID());
  return session.store.runTransaction(() =>
    texts.map((text, index) => {
      const origin = {
        conversationId: conversationIds[(index ** 2 % 11) % 5]!,
        messageId: randomUUID(),
        senderId: session.userId,
        sentAt: index + 1,
        position: null,
      };
      session.timelines.addMessage(
        createMessageEntry(origin, { kind: 'text', text }),
      );
      return origin.messageId;
    }),
  );
}

test('search finds text, captions, cases, threads, polls and notes, and writes nothing', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { composer } = alice.session;
  const text = await alice.sendText(conversationId, 'Known SJÖGREN syndrome');
  await alice.sendText(conversationId, 'Unrelated');
  const photo = await sendPhotos(alice, conversationId, {
    caption: 'Parotid in Sjögren',
  });
  const caseId = queueCase(alice, conversationId, {
    background: 'Sjogren since 2019',
  });
  const replyId = composer.sendText({ conversationId, caseId }, 'Fits sjögren');
  const pollId = composer.sendContent(
    { conversationId, caseId: null },
    {
      kind: 'poll',
      question: 'Diagnosis?',
      options: ['Lupus', 'Sjögren'],
      isMultipleChoice: false,
    },
  );
  await syncDevices(conversationId, [alice, bob]);
  const note = await bob.sendText(NOTES_CONVERSATION_ID, 'Read up on Sjögren');
  const conversationIds = [
    pollId,
    replyId,
    caseId,
    photo.messageId,
    text.messageId,
  ];

  expect(await searchIds(bob, 'sjogren')).toEqual([
    note.messageId,
    ...conversationIds,
  ]);
  expect(await searchIds(bob, 'sjogren', conversationId)).toEqual(
    conversationIds,
  );
  expect(await searchIds(bob, '  ')).toEqual([]);

  alice.setOnline(false);
  const snapshot = alice.disk.exportSnapshot();
  expect(await searchIds(alice, 'syndrome known')).toEqual([text.messageId]);
  expect(alice.disk.exportSnapshot()).toEqual(snapshot);
});

test('search follows what the conversation shows: queued changes, deletions and blocking', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { composer, messageDeletion, contacts } = alice.session;
  const retainedMessage = await alice.sendText(conversationId, 'Warfarin kept');
  const corrected = await alice.sendText(conversationId, 'Warfarin corrected');
  const erased = await alice.sendText(conversationId, 'Warfarin erased');
  const deleted = await alice.sendText(conversationId, 'Warfarin deleted');
  await bob.sendText(conversationId, 'Warfarin blocked');
  await alice.syncConversation(conversationId);
  await contacts.setBlocked(bob.userId, true);
  alice.setOnline(false);
  composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: corrected.messageId,
    text: 'Apixaban',
  });
  messageDeletion.deleteForMe(erased);
  alice.session.messageDeletion.deleteForEveryone(deleted);
  const queuedId = composer.sendText(
    { conversationId, caseId: null },
    'Warfarin queued',
  );

  expect(await searchIds(alice, 'warfarin')).toEqual([
    queuedId,
    retainedMessage.messageId,
  ]);
  expect(await searchIds(alice, 'apixaban')).toEqual([corrected.messageId]);
});

test('results from all conversations arrive newest first, a page at a time', async () => {
  const device = await createDevice('Alice');
  const expectedIds = appendTexts(
    device,
    Array(SEARCH_PAGE_SIZE + 20).fill('Handover'),
  ).reverse();
  const search = startSearch(device, 'handover');
  expect(await search.waitForIds('paused')).toEqual(
    expectedIds.slice(0, SEARCH_PAGE_SIZE),
  );
  search.loadNextPage();
  expect(await search.waitForIds('complete')).toEqual(expectedIds);
});

test('a recent match is reported before older messages are read, and cancelling stops the scan', async () => {
  const device = await createDevice('Alice');
  const { scheduler, timelines } = device.session;
  appendTexts(device, [
    ...Array(500).fill('Stable'),
    'Sepsis',
    ...Array(10).fill('Stable'),
  ]);
  jest.spyOn(scheduler, 'startTimeSlice').mockReturnValue(() => false);
  const readEntry = jest.spyOn(timelines, 'getEntryUncached');
  const handleProgress = jest.fn(() => search.cancelSearch());
  const search = startMessageSearch(
    device.session,
    { terms: ['sepsis'] },
    handleProgress,
  );
  await waitUntil(() => handleProgress.mock.calls.length > 0);
  for (let sliceIndex = 0; sliceIndex < 30; sliceIndex++) {
    await scheduler.yieldToEventLoop();
  }
  expect(handleProgress.mock.calls).toEqual([
    [{ status: 'scanning', results: [expect.anything()] }],
  ]);
  expect(readEntry.mock.calls.length).toBeLessThan(20);
});

test('a match is found at every index of a long conversation, and a deletion leaves no copy of its text', async () => {
  const device = await createDevice('Alice');
  const { composer, messageDeletion, timelines } = device.session;
  const timeline = { conversationId: NOTES_CONVERSATION_ID, caseId: null };
  const messageIds = Array.from({ length: 70 }, (_value, index) =>
    composer.sendText(timeline, `Heparin <${index}>`),
  );
  for (const [index, messageId] of messageIds.entries()) {
    expect(await searchIds(device, `<${index}>`)).toEqual([messageId]);
  }

  const getMessage = (index: number) =>
    timelines.findMessage(NOTES_CONVERSATION_ID, messageIds[index]!)!;
  timelines.replaceMessage({
    ...getMessage(5),
    content: { kind: 'text', text: 'Apixaban' },
  });
  messageDeletion.deleteForMe(getMessage(40));
  expect(await searchIds(device, 'apixaban')).toEqual([messageIds[5]]);
  const records = await dumpDecryptedRecords(device.disk.exportSnapshot());
  expect(records).toContain('<41>');
  expect(records).not.toContain('<40>');
});
