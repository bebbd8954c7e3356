import { MINUTE_MS } from '@wardline/protocol';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createActionSender } from '../messaging/support';
import { reconnectDevices, setUpRestorableServer } from '../restore/support';

const { createDevices, createBackup, restoreBackup, advanceServerTime } =
  setUpRestorableServer();

test('an admin who never saw a lost unpinning does not revive the pinned message, and a review repairs every device', async () => {
  const members = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = members;
  const conversationId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const listStates = () =>
    members.map(({ session: { conversationSettings, gaps } }) => [
      conversationSettings.getSettings(conversationId).pinnedMessageIds.length,
      gaps.isStateOutOfDate(getMainTimeline(conversationId)),
    ]);
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  const { messageId } = await alice.sendText(conversationId, 'heparin');
  const pinAction = { kind: 'pin', messageId, isPinned: true };
  await createActionSender(conversationId, members)(alice, pinAction);
  bob.setOnline(false);
  const backup = await createBackup();
  await createActionSender(conversationId, [alice, carol])(alice, {
    ...pinAction,
    isPinned: false,
  });
  await restoreBackup(backup);
  await reconnectDevices(conversationId, members);
  await syncDevices(conversationId, members);
  await syncDevices(conversationId, members);
  expect(listStates()).toEqual([
    [0, true],
    [1, false],
    [0, true],
  ]);

  advanceServerTime(10 * MINUTE_MS);
  await reconnectDevices(conversationId, [alice]);
  await alice.waitUntil(({ sharedState }) =>
    sharedState.needsReview(conversationId),
  );
  alice.session.sharedState.publishState(conversationId);
  await syncDevices(conversationId, members);
  expect(listStates()).toEqual(members.map(() => [0, false]));
});
