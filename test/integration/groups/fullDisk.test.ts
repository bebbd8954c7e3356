import { syncDevices } from '../../../dev/headless/scenarios';
import { failWritesAfter } from '../../support/storageFaults';
import { waitUntil } from '../../support/waitUntil';
import { setUpGroupTests } from './support';

const { createThreeMemberGroup } = setUpGroupTests();

test('the tasks that follow a sync survive a disk that is full during the connection', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const { conversations, gaps, logSync, store } = bob.session;
  await syncDevices(conversationId, [alice, bob, carol]);
  await syncDevices(conversations.directConversationIds.get(alice.userId), [
    alice,
    bob,
  ]);
  bob.setOnline(false);
  store.runTransaction(() =>
    gaps.recordGap(conversationId, Date.now(), { kind: 'entries_lost' }),
  );
  const handleCompleteSync = jest.fn();
  logSync.onCompleteSync(handleCompleteSync);
  failWritesAfter(bob.disk, 0);
  bob.setOnline(true);
  await waitUntil(() => handleCompleteSync.mock.calls.length > 0);
  expect(gaps.areSettingsOutOfDate(conversationId)).toBe(true);

  failWritesAfter(bob.disk, Infinity);
  await bob.waitUntil(() => !gaps.areSettingsOutOfDate(conversationId));
  const errors = bob.platform.crashReporter.caughtErrors.splice(0);
  expect(new Set(errors.map(error => error.name))).toEqual(
    new Set(['StorageWriteError']),
  );
});
