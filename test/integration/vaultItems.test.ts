import { queueCase } from '../../dev/headless/clinical';
import { queueDocument } from '../../dev/headless/documents';
import { queuePhotos } from '../../dev/headless/photos';
import { parseSearchTerms } from '../../src/services/features/search/textMatching';
import { measureStorageUsage } from '../../src/services/features/vault/storageUsage';
import {
  deleteVaultItems,
  listCaseItems,
  listVaultConversationIds,
  searchVault,
  VAULT_ITEM_KINDS,
} from '../../src/services/features/vault/vaultItems';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { setUpTestDevices } from '../support/testDevices';

const { createPair, createDevice } = setUpTestDevices();
const NOTES = getMainTimeline(NOTES_CONVERSATION_ID);

const searchItems = ({ session }, query, maxCount = Infinity) =>
  searchVault(
    session,
    { kinds: VAULT_ITEM_KINDS, terms: parseSearchTerms(query), maxCount },
    new AbortController().signal,
  );

test("a reply's document is found by its case, until its sender is blocked", async () => {
  const { alice, bob, conversationId } = await createPair();
  const caseRef = await queueCase(alice, conversationId, {
    title: 'Leg ulcer',
    patientReference: 'Bed 2',
  });
  const ref = await queueDocument(alice, caseRef, new Uint8Array(10), {
    fileName: 'swab.pdf',
  });
  await queuePhotos(alice, conversationId, { caption: 'Bed 20' });
  await alice.syncConversation(conversationId);
  await bob.syncConversation(conversationId);

  const expectedItems = [{ ...ref, kind: 'document' }];
  expect(listCaseItems(bob.session, caseRef)).toEqual(expectedItems);
  expect(await searchItems(bob, 'bed 2')).toEqual(expectedItems);
  expect(await searchItems(bob, 'SWAB alice')).toEqual(expectedItems);
  await bob.session.contacts.setBlocked(alice.userId, true);
  expect(await searchItems(bob, 'swab')).toEqual([]);
  expect(listVaultConversationIds(bob.session, VAULT_ITEM_KINDS, 5)).toEqual(
    [],
  );
});

test('a search covers every batch of the index, and stops at maxCount', async () => {
  const device = await createDevice('Alice');
  for (let index = 0; index < 70; index++) {
    await queueDocument(device, NOTES, new Uint8Array(10));
  }
  expect(await searchItems(device, 'report')).toHaveLength(70);
  expect(await searchItems(device, 'report', 5)).toHaveLength(5);
});

test('listVaultConversationIds reads maxCount conversations of each index, whatever their number', () => {
  const getCount = jest.fn(() => 1);
  const createIndex = firstId => ({
    getCount,
    getPhotoCount: getCount,
    getLastSentAt: id => -id,
    listConversationIds: () =>
      Array.from({ length: 1000 }, (_, index) => firstId + 2 * index),
  });
  const services = {
    media: { vault: createIndex(1) },
    documents: { vault: createIndex(2) },
  };
  expect(listVaultConversationIds(services, VAULT_ITEM_KINDS, 3)).toEqual([
    1, 2, 3,
  ]);
  expect(getCount).toHaveBeenCalledTimes(6);
});

test('storage usage omits documents that are not downloaded, and follows deletions', async () => {
  const { alice, bob, conversationId } = await createPair();
  const timeline = getMainTimeline(conversationId);
  await queueDocument(alice, timeline, new Uint8Array(10_000_001));
  const ref = await queueDocument(alice, timeline, new Uint8Array(3000));
  await queueDocument(bob, NOTES, new Uint8Array(5000));
  await alice.syncConversation(conversationId);
  await bob.syncConversation(conversationId);
  await bob.waitUntil(
    ({ attachments }) => attachments.getDownloadStatus(ref) === 'stored',
  );
  const listTotals = async ({ session }) =>
    (await measureStorageUsage(session)).map(usage => usage.byteCounts.total);

  expect(await listTotals(alice)).toEqual([10_003_001]);
  expect(await listTotals(bob)).toEqual([5000, 3000]);
  await deleteVaultItems(bob.session, [{ ...ref, kind: 'document' }]);
  expect(await listTotals(bob)).toEqual([5000]);
});
