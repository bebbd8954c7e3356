import { connectDevices, createGroup } from '../../dev/headless/scenarios';
import { getErrorText } from '../../src/i18n/getErrorText';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const { createDevice } = setUpTestDevices({
  limits: { messageQuotaBytes: 2000, groupCreationsPerDay: 0 },
});

test('a message and a group beyond their quotas fail with their cause', async () => {
  const alice = await createDevice('Alice');
  const bob = await createDevice('Bob');
  const conversationId = await connectDevices(alice, bob);
  const listItems = () => alice.session.outbox.listItems(conversationId);
  const failedItem = await waitUntil(() => {
    if (listItems().length === 0) {
      alice.queueText(conversationId, 'x'.repeat(2000));
    }
    return listItems().find(item => item.failure);
  });
  expect(failedItem.failure).toBe('message_quota_exceeded');
  expect(
    await createGroup(alice, 'Ward 7', [bob]).catch(getErrorText),
  ).toContain('limit for new groups');
});
