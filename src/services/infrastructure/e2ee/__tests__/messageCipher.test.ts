import { randomBytes, randomUUID } from 'node:crypto';
import { createNobleCryptoProvider } from '../../../../../dev/standIns/createNobleCryptoProvider';
import { createNodeCryptoProvider } from '../../../../../dev/standIns/createNodeCryptoProvider';
import { deriveIdentity } from '../identity';
import {
  decryptMessage,
  encryptMessage,
  prepareVerification,
} from '../messageCipher';
import { computeSafetyCode } from '../safetyCode';

const crypto = createNodeCryptoProvider();
const createIdentity = (userId = randomUUID()) =>
  deriveIdentity(crypto, userId, randomBytes(32));
const createBase64Key = () => randomBytes(32).toString('base64');
const sender = createIdentity();
const epochKey = {
  epoch: 3,
  key: createBase64Key(),
  rotationHash: createBase64Key(),
  expiresAt: 0,
};
const header = {
  conversationId: randomUUID(),
  epoch: 3,
  messageId: randomUUID(),
  senderId: sender.userId,
  quotedMessageId: null,
};
const plaintext = {
  counter: 70_000,
  payloadJson: '"Ā dose ends in byte 0x80: Ā"',
};
const ciphertext = encryptMessage(crypto, sender, epochKey, header, plaintext);

describe.each([
  ['decryptMessage', decryptMessage],
  [
    'prepareVerification',
    (...parameters) => prepareVerification(...parameters)(),
  ],
])('%s', (_name, runDecryption) => {
  test('the other crypto provider decrypts a message', async () => {
    expect(
      await runDecryption(
        createNobleCryptoProvider(),
        sender.identityPublicKey,
        epochKey,
        { ...header, ciphertext },
      ),
    ).toEqual(plaintext);
  });

  test.each(Object.keys(header))('a changed %s is rejected', async field => {
    const message = {
      ...header,
      ciphertext,
      [field]: field === 'epoch' ? 4 : randomUUID(),
    };
    expect(
      await runDecryption(crypto, sender.identityPublicKey, epochKey, message),
    ).toBeNull();
  });

  test('a member who holds the epoch key cannot impersonate another member', async () => {
    const forgedCiphertext = encryptMessage(
      crypto,
      createIdentity(sender.userId),
      epochKey,
      header,
      plaintext,
    );
    expect(
      await runDecryption(crypto, sender.identityPublicKey, epochKey, {
        ...header,
        ciphertext: forgedCiphertext,
      }),
    ).toBeNull();
  });

  test('a message from another fork of the chain is rejected', async () => {
    const forkedKey = { ...epochKey, rotationHash: createBase64Key() };
    expect(
      await runDecryption(crypto, sender.identityPublicKey, forkedKey, {
        ...header,
        ciphertext,
      }),
    ).toBeNull();
  });
});

test('short messages have one ciphertext length', () => {
  const lengths = ['no', 'yes, start the infusion now'].map(
    payloadJson =>
      encryptMessage(crypto, sender, epochKey, header, {
        counter: 1,
        payloadJson,
      }).length,
  );
  expect(lengths[0]).toBe(lengths[1]);
});

test('a safety code has 60 digits, is symmetric and changes with either key', () => {
  const peer = createIdentity();
  const safetyCode = computeSafetyCode(crypto, sender, peer);
  expect(safetyCode.flatMap(part => part.digitGroups).join('')).toMatch(
    /^\d{60}$/,
  );
  expect(safetyCode).toContainEqual(computeSafetyCode(crypto, peer)[0]);
  expect(computeSafetyCode(crypto, peer, sender)).toEqual(safetyCode);
  expect(
    computeSafetyCode(crypto, sender, createIdentity(peer.userId)),
  ).not.toEqual(safetyCode);
  expect(
    computeSafetyCode(crypto, createIdentity(sender.userId), peer),
  ).not.toEqual(safetyCode);
});
