import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { listPinnedMessages } from '../../../src/services/features/pinnedMessages/pinnedMessages';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import { createActionSender, dumpRecords } from './support';

const { createPair, createDevice } = setUpTestDevices();

/** Alice administers a group with `expiryDays=7` and two of Bob's messages pinned. Carol has not been added. */
async function createPinnedGroup() {
  const { alice, bob } = await createPair();
  const carol = await createDevice('Carol');
  await connectDevices(alice, carol);
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const sendAction = createActionSender(groupId, [alice, bob]);
  await sendAction(alice, { kind: 'set_expiry', expiryDays: 7 });
  await bob.sendText(groupId, 'Not pinned');
  const messageIds = [];
  for (const text of ['Gentamicin 7 mg/kg', 'Door code 4471']) {
    const { messageId } = await bob.sendText(groupId, text);
    await sendAction(alice, { kind: 'pin', messageId, isPinned: true });
    messageIds.push(messageId);
  }
  return {
    alice,
    bob,
    carol,
    groupId,
    doseId: messageIds[0]!,
    codeId: messageIds[1]!,
  };
}

test('a new member gets the settings and pinned messages from the admin, and later corrections and deletions from their author', async () => {
  const { alice, bob, carol, groupId, doseId, codeId } =
    await createPinnedGroup();
  await alice.session.groups.addMembers(groupId, [carol.userId]);
  await syncDevices(groupId, [alice, bob, carol]);
  expect(carol.listTexts(groupId)).toEqual([
    'Gentamicin 7 mg/kg',
    'Door code 4471',
  ]);
  const sharedFields = {
    senderId: bob.userId,
    sharedBy: alice.userId,
    expiryDays: 7,
    isUnread: true,
  };
  expect(listPinnedMessages(carol.session, groupId)).toMatchObject([
    sharedFields,
    sharedFields,
  ]);
  expect(bob.listMessages(groupId).filter(message => message.sharedBy)).toEqual(
    [],
  );
  expect((await carol.sendText(groupId, 'Hello')).expiryDays).toBe(7);

  const sendAction = createActionSender(groupId, [bob, carol]);
  await sendAction(bob, {
    kind: 'edit',
    targetMessageId: doseId,
    text: 'Gentamicin 5 mg/kg',
  });
  await sendAction(bob, { kind: 'delete', targetMessageId: codeId });
  expect(carol.listTexts(groupId)).toEqual([
    'Gentamicin 5 mg/kg',
    '[deleted]',
    'Hello',
  ]);
});

test('a correction and a deletion that overtake the shared state still reach the new member', async () => {
  const { alice, bob, carol, groupId, doseId, codeId } =
    await createPinnedGroup();
  const { socket } = alice.session;
  const { sendRequest } = socket;
  const release = Promise.withResolvers();
  let isSendDelayed = false;
  jest.spyOn(socket, 'sendRequest').mockImplementation(async frame => {
    if (frame.type === 'send') {
      isSendDelayed = true;
      await release.promise;
    }
    return sendRequest(frame);
  });
  await alice.session.groups.addMembers(groupId, [carol.userId]);
  await waitUntil(() => isSendDelayed);
  const sendAction = createActionSender(groupId, [bob]);
  await sendAction(bob, {
    kind: 'edit',
    targetMessageId: doseId,
    text: 'Gentamicin 5 mg/kg',
  });
  await sendAction(bob, { kind: 'delete', targetMessageId: codeId });
  release.resolve(null);
  await syncDevices(groupId, [alice, bob, carol]);

  expect(listPinnedMessages(carol.session, groupId)).toMatchObject([
    { content: { text: 'Gentamicin 5 mg/kg' } },
  ]);
  expect(await dumpRecords(carol)).not.toContain('Door code');
});
