import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@wardline/protocol';
import { runRetention } from '../../../server/src/retention/runRetention';
import { connectAccounts, registerApiAccount } from '../../support/apiAccount';
import {
  generateBase64,
  RawConversation,
  toIdentity,
} from '../../support/rawConversation';
import { RawSocket } from '../../support/rawSocket';
import { waitUntil } from '../../support/waitUntil';
import {
  expectRejection,
  registerConnectedPair,
  setUpFixedClockServer,
} from '../accounts/support';
import { uploadMedia } from './support';

const server = setUpFixedClockServer({
  limits: {
    messageQuotaBytes: 10_000,
    singleMemberMediaQuotaBytes: 50_000,
    maxCreatedGroupCount: 3,
    groupCreationsPerDay: 2,
    controlEventsPerDay: 6,
    reserveRotationsPerDay: 1,
    restoredEventsPerDay: 30,
  },
});

test('groups are limited per day and in total, and leaving one makes room', async () => {
  const alice = await registerApiAccount(server);
  const createGroup = () => RawConversation.create('group', alice, []);
  await createGroup();
  await createGroup();
  await expectRejection(createGroup(), 'rate_limited', {
    limitName: 'groupCreationsPerDay',
  });
  server.clock.advanceTime(DAY_MS);
  const group = await createGroup();
  await expectRejection(createGroup(), 'quota_exceeded', {
    limitName: 'maxCreatedGroupCount',
  });
  await group.submitAction(alice, { type: 'leave_group' });
  await createGroup();
});

test('an account without control events left can still rotate, remove, promote and leave', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  const [carol, dave] = await registerConnectedPair(server);
  await connectAccounts(alice, carol);
  await connectAccounts(alice, dave);
  const group = await RawConversation.create('group', alice, [
    bob,
    carol,
    dave,
  ]);
  const renameGroup = () =>
    group.submitAction(alice, {
      type: 'rename_group',
      titleCommitment: generateBase64(32),
      encryptedTitle: generateBase64(32),
    });
  for (let index = 0; index < 4; index++) {
    await renameGroup();
  }
  await expectRejection(renameGroup(), 'rate_limited', {
    limitName: 'controlEventsPerDay',
  });
  await group.submitAction(alice, null);
  await expectRejection(group.submitAction(alice, null), 'rate_limited');

  await group.submitAction(bob, { type: 'leave_group' });
  await group.submitAction(alice, null);
  await group.submitAction(alice, {
    type: 'remove_members',
    userIds: [carol.userId],
  });
  await group.submitAction(alice, {
    type: 'promote_member',
    userId: dave.userId,
  });
  await group.submitAction(alice, { type: 'leave_group' });
});

test('uploads of lost chains are limited', async () => {
  const alice = await registerApiAccount(server);
  const uploadGroup = () =>
    alice.callRoute(
      'restoreControlEvents',
      new RawConversation().prepareSubmission(alice, {
        type: 'create_conversation',
        kind: 'group',
        members: [toIdentity(alice)],
        titleCommitment: generateBase64(32),
      }).submission,
    );
  await uploadGroup();
  await expectRejection(uploadGroup(), 'rate_limited', {
    limitName: 'restoredEventsPerDay',
  });
});

test('stored messages are limited per sender until retention deletes them', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  const { target } = await RawConversation.create('group', alice, [bob]);
  const aliceSocket = await RawSocket.connect(server.url, alice.sessionToken);
  const bobSocket = await RawSocket.connect(server.url, bob.sessionToken);
  const { messageId } = await aliceSocket.sendMessage({
    ...target,
    ciphertext: generateBase64(10_000),
  });
  expect(
    await waitUntil(() =>
      aliceSocket.sendMessage(target).then(
        () => null,
        error => error.details,
      ),
    ),
  ).toMatchObject({ code: 'quota_exceeded', limitName: 'messageQuotaBytes' });
  expect((await aliceSocket.sendMessage({ ...target, messageId })).type).toBe(
    'already_sent',
  );
  await bobSocket.sendMessage(target);

  server.clock.advanceTime(91 * DAY_MS);
  await runRetention(server.context);
  expect((await aliceSocket.sendMessage(target)).type).toBe('message');
});

test('all groups of one share an upload quota that other conversations do not use', async () => {
  const [alice, bob] = await registerConnectedPair(server);
  const chat = await RawConversation.create('direct', alice, [bob]);
  const firstGroup = await RawConversation.create('group', alice, []);
  const secondGroup = await RawConversation.create('group', alice, []);
  const outcomes = [];
  for (const { conversationId } of [chat, firstGroup, secondGroup, chat]) {
    const response = await uploadMedia(
      server,
      alice,
      { conversationId, messageId: randomUUID() },
      Buffer.alloc(30_000),
    );
    outcomes.push((await response.json()).error?.limitName ?? response.ok);
  }
  expect(outcomes).toEqual([true, true, 'singleMemberMediaQuotaBytes', true]);
});
