import { connectDevices, createGroup } from '../../dev/headless/scenarios';
import { getErrorText } from '../../src/i18n/getErrorText';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const { createDevice } = setUpTestDevices({
  limits: { messageQuotaBytes: 2000, groupCreationsPerDay: 0 },
});

test('a message, a reaction and a group beyond their quotas fail with their cause', async () => {
  const alice = await createDevice('Alice');
  const bob = await createDevice('Bob');
  const conversationId = await connectDevices(alice, bob);
  const { messageId } = await bob.sendText(conversationId, 'Bed 4');
  await alice.waitForMessage(conversationId, messageId);
  const listItems = () => alice.session.outbox.listItems(conversationId);
  const failedItem = await waitUntil(() => {
    if (listItems().length === 0) {
      alice.queueText(conversationId, 'x'.repeat(2000));
    }
    return listItems().find(item => item.failure);
  });
  expect(failedItem.failure).toBe('message_quota_exceeded');

  alice.session.composer.sendAction(conversationId, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji: '✅',
  });
  expect(
    await alice.waitUntil(({ timelineReader }) =>
      timelineReader
        .listItems({ conversationId, caseId: null }, 0)
        .map(({ entry }) => entry.notice)
        .find(notice => notice?.kind === 'action_dropped'),
    ),
  ).toMatchObject({ action: 'reaction', reason: 'message_quota_exceeded' });
  expect(listItems()).toEqual([failedItem]);

  expect(
    await createGroup(alice, 'Ward 7', [bob]).catch(getErrorText),
  ).toContain('limit for new groups');
});
