import { randomUUID } from 'node:crypto';
import { encodePayload } from '@wardline/protocol';
import { createGroup, syncEachDevice } from '../../../dev/headless/scenarios';
import { encryptMessage } from '../../../src/services/infrastructure/e2ee/messageCipher';
import {
  findMessageEvent,
  injectEvent,
  setUpGroupTests,
  waitForEpoch,
} from './support';

const { createThreeMemberGroup } = setUpGroupTests();

/** Encrypts with the current key of `author`, who signs it, and names `senderId` as the sender. */
function buildMessageEvent(author, conversationId, senderId = author.userId) {
  const { crypto, identity, epochKeys } = author.session;
  const epochKey = epochKeys.get(conversationId);
  const header = {
    conversationId,
    epoch: epochKey.epoch,
    messageId: randomUUID(),
    senderId,
    quotedMessageId: null,
  };
  const payloadJson = encodePayload({ kind: 'text', text: 'Give 10 units' });
  return {
    type: 'message',
    ...header,
    ciphertext: encryptMessage(crypto, identity, epochKey, header, {
      counter: 1,
      payloadJson,
    }),
  };
}

test('a member with the group key cannot impersonate another member', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  await injectEvent(
    bob,
    conversationId,
    buildMessageEvent(carol, conversationId, alice.userId),
  );
  await injectEvent(
    bob,
    conversationId,
    buildMessageEvent(carol, conversationId),
  );
  expect(bob.listTexts(conversationId)).toEqual([
    '[undecryptable]',
    'Give 10 units',
  ]);
});

test('the server cannot change the sender, the id or the quoted id', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  for (const change of [
    { senderId: alice.userId },
    { messageId: randomUUID() },
    { quotedMessageId: randomUUID() },
  ]) {
    await injectEvent(bob, conversationId, {
      ...buildMessageEvent(carol, conversationId),
      ...change,
    });
  }
  expect(bob.listTexts(conversationId)).toEqual(
    Array(3).fill('[undecryptable]'),
  );
});

test('a replayed message shows once, and does not return after its deletion', async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const event = buildMessageEvent(alice, conversationId);
  await injectEvent(bob, conversationId, event);
  await injectEvent(bob, conversationId, event);
  expect(bob.listTexts(conversationId)).toEqual(['Give 10 units']);
  bob.session.messageDeletion.deleteForMe(event);
  await injectEvent(bob, conversationId, event);
  expect(bob.listTexts(conversationId)).not.toContain('Give 10 units');
});

test('a message moved to another conversation of the same members fails decryption', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const otherId = await createGroup(alice, 'Another patient', [bob, carol]);
  const { messageId } = await alice.sendText(conversationId, 'Stop warfarin');
  await injectEvent(bob, otherId, findMessageEvent(alice, messageId));
  expect(bob.listTexts(otherId)).toEqual(['[undecryptable]']);
});

test('a message under an old epoch is rejected, from a removed member or a current one', async () => {
  const { alice, bob, carol, members, conversationId } =
    await createThreeMemberGroup();
  const oldEvents = [carol, alice, alice].map(author =>
    buildMessageEvent(author, conversationId),
  );
  oldEvents[2].epoch = 2;
  await alice.session.groups.removeMembers(conversationId, [carol.userId]);
  await waitForEpoch(bob, conversationId, 2);
  await syncEachDevice(conversationId, members);
  for (const event of oldEvents) {
    await injectEvent(bob, conversationId, event);
  }
  expect(bob.listTexts(conversationId)).toEqual(
    Array(3).fill('[undecryptable]'),
  );
});

test('a closed group accepts no message', async () => {
  const { alice, bob, carol, conversationId } = await createThreeMemberGroup();
  const event = buildMessageEvent(carol, conversationId);
  await alice.session.groups.closeGroup(conversationId);
  await bob.syncConversation(conversationId);
  await injectEvent(bob, conversationId, event);
  expect(bob.listTexts(conversationId)).toEqual(['[undecryptable]']);
});
