/* A second client, written from docs/protocol.md. It shares only the HPKE library call with the app. */
import {
  createDecipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  verify,
} from 'node:crypto';
import { computeSafetyCode } from '../../../src/services/infrastructure/e2ee/safetyCode';
import { findMessageEvent, GROUP_TITLE, setUpGroupTests } from './support';

const { createThreeMemberGroup } = setUpGroupTests();
const getTimeSeconds = () => Math.floor(Date.now() / 1000);
const startTimeSeconds = getTimeSeconds();

const decodeBase64 = text => Buffer.from(text, 'base64');
const computeHash = bytes => createHash('sha256').update(bytes).digest();
const deriveKey = (key, info, byteCount = 32) =>
  Buffer.from(hkdfSync('sha256', key, '', info, byteCount));
const removePadding = bytes => bytes.subarray(0, bytes.lastIndexOf(0x80));

function encodeFields(label, ...fields) {
  return Buffer.concat(
    [`wardline/v1/${label}`, ...fields].flatMap(field => {
      const bytes = Buffer.from(
        typeof field === 'number' ? String(field) : field,
      );
      const lengthPrefix = Buffer.alloc(4);
      lengthPrefix.writeUInt32BE(bytes.length);
      return [lengthPrefix, bytes];
    }),
  );
}

function decryptBase64(key, text, associatedData) {
  const bytes = decodeBase64(text);
  expect(bytes[0]).toBe(1);
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(1, 13))
    .setAAD(associatedData)
    .setAuthTag(bytes.subarray(-16));
  return Buffer.concat([
    decipher.update(bytes.subarray(13, -16)),
    decipher.final(),
  ]);
}

function importPublicKey({ session }, curve) {
  const offset = curve === 'X25519' ? 1 : 33;
  const x = decodeBase64(session.identity.identityPublicKey).toString(
    'base64url',
    offset,
    offset + 32,
  );
  return createPublicKey({ format: 'jwk', key: { kty: 'OKP', crv: curve, x } });
}

function expectSignature(author, message, signature) {
  expect(
    verify(null, message, importPublicKey(author, 'Ed25519'), signature),
  ).toBe(true);
}

async function openRotation(author, receiver, conversationId) {
  const { control, sealedKey } = receiver.interceptor.serverFrames
    .flatMap(frame => frame.events ?? frame)
    .find(
      frame =>
        frame.type === 'group_key' && frame.conversationId === conversationId,
    );
  expectSignature(
    author,
    encodeFields('control-event', control.body),
    decodeBase64(control.signature),
  );

  const [{ prekey, privateKey }] =
    await receiver.session.secrets.readSecret('prekeys');
  expectSignature(
    receiver,
    encodeFields(
      'prekey',
      receiver.userId,
      prekey.prekeyId,
      decodeBase64(prekey.publicKey),
      prekey.createdAt,
    ),
    decodeBase64(prekey.signature),
  );
  const secret = await receiver.session.crypto.keySealer.openSecret(
    ...[
      decodeBase64(privateKey),
      decodeBase64(sealedKey.ciphertext),
      encodeFields('sealed-epoch-secret', conversationId, 1, receiver.userId),
    ].map(bytes => new Uint8Array(bytes)),
  );
  const { action } = JSON.parse(control.body);
  expect(decodeBase64(action.commitment)).toEqual(
    computeHash(encodeFields('epoch-commitment', conversationId, 1, secret)),
  );
  const rotationHash = computeHash(
    encodeFields('control-event-hash', control.body),
  );
  return { secret, action, rotationHash };
}

/** Returns the sender counter of the message that it sends. */
async function expectReadableMessage(
  sender,
  conversationId,
  key,
  rotationHash,
) {
  const { messageId } = await sender.sendText(conversationId, 'K is 6.1');
  const header = encodeFields(
    'message-header',
    conversationId,
    1,
    messageId,
    sender.userId,
    '',
  );
  const padded = decryptBase64(
    key,
    findMessageEvent(sender, messageId).ciphertext,
    header,
  );
  expect(padded).toHaveLength(256);
  const body = removePadding(padded).subarray(64);
  expectSignature(
    sender,
    encodeFields('message-signature', header, rotationHash, body),
    padded.subarray(0, 64),
  );
  expect(JSON.parse(body.subarray(4))).toMatchObject({
    version: 1,
    kind: 'text',
    text: 'K is 6.1',
  });
  return body.readUInt32BE();
}

async function expectReadableMessages(...parameters) {
  const firstCounter = await expectReadableMessage(...parameters);
  expect(firstCounter).toBeGreaterThan(startTimeSeconds);
  expect(firstCounter).toBeLessThanOrEqual(getTimeSeconds() + 1);
  expect(await expectReadableMessage(...parameters)).toBe(firstCounter + 1);
}

test("a group's key, title and message have the documented bytes", async () => {
  const { alice, bob, conversationId } = await createThreeMemberGroup();
  const { secret, action, rotationHash } = await openRotation(
    alice,
    bob,
    conversationId,
  );
  const plaintext = decryptBase64(
    secret,
    action.encryptedTitle,
    encodeFields('title', conversationId),
  );
  expect(removePadding(plaintext.subarray(32)).toString()).toBe(GROUP_TITLE);
  expect(
    decodeBase64(
      bob.session.conversations.chains.get(conversationId).titleCommitment,
    ),
  ).toEqual(
    computeHash(
      encodeFields(
        'title-commitment',
        conversationId,
        plaintext.subarray(0, 32),
        GROUP_TITLE,
      ),
    ),
  );
  await expectReadableMessages(bob, conversationId, secret, rotationHash);
});

test("a direct conversation's key, message and fingerprint have the documented bytes", async () => {
  const { alice, bob } = await createThreeMemberGroup();
  const { crypto, identity, directConversations, secrets } = bob.session;
  const conversationId = directConversations.findDirectConversation(
    alice.userId,
  );
  const { secret, rotationHash } = await openRotation(
    alice,
    bob,
    conversationId,
  );
  const seed = decodeBase64(
    (await secrets.readSecret('keys')).identityPrivateKey,
  );
  const privateKey = createPrivateKey({
    format: 'jwk',
    key: {
      ...importPublicKey(bob, 'X25519').export({ format: 'jwk' }),
      d: deriveKey(seed, encodeFields('identity-agreement-key')).toString(
        'base64url',
      ),
    },
  });
  const agreement = diffieHellman({
    privateKey,
    publicKey: importPublicKey(alice, 'X25519'),
  });
  const key = deriveKey(
    Buffer.concat([agreement, secret]),
    encodeFields('direct-key', conversationId, 1),
  );
  await expectReadableMessages(bob, conversationId, key, rotationHash);

  const fingerprint = deriveKey(
    encodeFields(
      'safety-code',
      bob.userId,
      decodeBase64(identity.identityPublicKey),
    ),
    encodeFields('safety-code'),
    30,
  );
  expect(computeSafetyCode(crypto, identity)[0].digitGroups).toEqual(
    [0, 5, 10, 15, 20, 25].map(offset =>
      String(fingerprint.readUIntBE(offset, 5) % 100_000).padStart(5, '0'),
    ),
  );
});
