import { DAY_MS, MINUTE_MS } from '@wardline/protocol';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { runRetention } from '../../../server/src/retention/runRetention';
import { NetworkError } from '../../../src/services/infrastructure/runtime/errors';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { createActionSender } from '../messaging/support';
import {
  listNotices,
  reconnectDevices,
  setUpRestorableServer,
} from '../restore/support';

const {
  server,
  createDevices,
  createBackup,
  restoreBackup,
  advanceServerTime,
} = setUpRestorableServer();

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

describe('a restore that gives both devices of a direct conversation a gap', () => {
  async function restoreConversation({ hasMissedUnpinning }) {
    const members = await createDevices('Alice', 'Bob');
    const [alice, bob] = members;
    const conversationId = await connectDevices(alice, bob);
    const sendAction = createActionSender(conversationId, members);
    const { messageId } = await alice.sendText(conversationId, 'heparin');
    await sendAction(alice, { kind: 'pin', messageId, isPinned: true });
    await sendAction(alice, { kind: 'set_expiry', expiryDays: 7 });
    const backup = await createBackup();
    await bob.sendText(conversationId, 'Lost');
    await syncDevices(conversationId, members);
    if (hasMissedUnpinning) {
      bob.setOnline(false);
      await createActionSender(conversationId, [alice])(alice, {
        kind: 'pin',
        messageId,
        isPinned: false,
      });
    }
    await restoreBackup(backup);
    await reconnectDevices(conversationId, members);
    await syncDevices(conversationId, members);
    await syncDevices(conversationId, members);
    return members.map(({ session: { conversationSettings, gaps } }) => [
      conversationSettings.getSettings(conversationId).pinnedMessageIds.length,
      gaps.isStateOutOfDate(getMainTimeline(conversationId)),
    ]);
  }

  test('needs no review when their states are equal', async () => {
    expect(await restoreConversation({ hasMissedUnpinning: false })).toEqual([
      [1, false],
      [1, false],
    ]);
  });

  test('leaves both marked when their states differ', async () => {
    expect(await restoreConversation({ hasMissedUnpinning: true })).toEqual([
      [0, true],
      [1, true],
    ]);
  });
});

test.each([
  ['a second restore', backup => restoreBackup(backup)],
  [
    'the expiry of a later message',
    async (_backup, sendText) => {
      await sendText();
      advanceServerTime(91 * DAY_MS);
      await runRetention(server.context);
    },
  ],
])(
  '%s marks what an interrupted replay has received',
  async (_title, loseEvents) => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await createGroup(alice, 'Ward 7', [bob]);
    const backup = await createBackup();
    await alice.sendText(conversationId, 'Lost');
    await syncDevices(conversationId, [alice, bob]);
    await restoreBackup(backup);
    await reconnectDevices(conversationId, [alice]);
    const { messageId } = await alice.sendText(conversationId, '50 mg');
    const { session } = bob;
    const { sendRequest } = session.socket;
    let hasFirstPage = false;
    const requestSpy = jest
      .spyOn(session.socket, 'sendRequest')
      .mockImplementation(async frame => {
        if (frame.type !== 'sync' || frame.conversationId !== conversationId) {
          return sendRequest(frame);
        }
        if (hasFirstPage) {
          throw new NetworkError('connection lost after the first page');
        }
        const response = await sendRequest(frame);
        hasFirstPage = response.type === 'sync_page';
        return { ...response, hasMore: true };
      });
    bob.setOnline(true);
    await bob.waitForMessage(conversationId, messageId);
    const isMarked = () =>
      session.gaps.isEntryOutOfDate(
        session.timelines.findMessage(conversationId, messageId),
      );
    expect(isMarked()).toBe(false);

    await loseEvents(backup, () => alice.sendText(conversationId, '5 mg'));
    requestSpy.mockRestore();
    expect(
      session.conversations.logStates.get(conversationId).isReplaying,
    ).toBe(true);
    await reconnectDevices(conversationId, [bob]);
    expect(isMarked()).toBe(true);
    expect(listNotices(bob, conversationId, 'log_restored')).toHaveLength(2);
  },
);
