import { randomUUID } from 'node:crypto';
import { encodePayload } from '@wardline/protocol';
import { encryptMessage } from '../../../src/services/infrastructure/e2ee/messageCipher';
import { setUpTestDevices } from '../../support/testDevices';

const { createPair } = setUpTestDevices();
const TEXTS = ['0', '1', '2', '3', '4', '5'];

/** Returns an offline receiver and its next events, which name the peer as their sender. */
async function createBatch(forgedIndex?: number) {
  const { alice, bob, conversationId } = await createPair();
  await bob.syncConversation(conversationId);
  bob.setOnline(false);
  const { conversations, crypto, epochKeys } = bob.session;
  const epochKey = epochKeys.get(conversationId)!;
  const events = TEXTS.map((text, index) => {
    const header = {
      conversationId,
      epoch: epochKey.epoch,
      messageId: randomUUID(),
      senderId: alice.userId,
      quotedMessageId: null,
    };
    const { identity } = (index === forgedIndex ? bob : alice).session;
    return {
      ...header,
      type: 'message' as const,
      sequence: conversations.getCursorSequence(conversationId) + index + 1,
      eventId: randomUUID(),
      sentAt: Date.now(),
      ciphertext: encryptMessage(crypto, identity, epochKey, header, {
        counter: index,
        payloadJson: encodePayload({ kind: 'text', text }),
      }),
    };
  });
  return { bob, conversationId, epochKey, events };
}

test('a batch is verified outside the JavaScript thread, and only its forged message is rejected', async () => {
  const { bob, conversationId, events } = await createBatch(2);
  let synchronousCount = 0;
  bob.session.crypto.verifyEd25519 = () => ++synchronousCount > 0;
  await bob.session.logApplier.applyEvents(events);
  expect(bob.listTexts(conversationId)).toEqual(
    TEXTS.with(2, '[undecryptable]'),
  );
  expect(synchronousCount).toBe(0);
});

test('a result that was verified under other keys is discarded', async () => {
  const { bob, conversationId, epochKey, events } = await createBatch();
  const { epochKeys, logApplier } = bob.session;
  await logApplier.decryptAhead(events);
  epochKeys.set(conversationId, { ...epochKey, rotationHash: epochKey.key });
  await logApplier.applyEvents(events);
  expect(bob.listTexts(conversationId)).toEqual(
    TEXTS.map(() => '[undecryptable]'),
  );
});
