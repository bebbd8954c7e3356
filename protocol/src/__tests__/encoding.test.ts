import { encodeTemporaryUtf8, encodeUtf8 } from '../encoding';

test('encodeUtf8 equals TextEncoder on both sides of its buffer size, and its results share no memory', () => {
  const texts = ['a', 'é', '患', '👍', '\ud83d'].flatMap(character =>
    [0, 1, 2048, 2049, 4096, 4097].map(count => character.repeat(count)),
  );
  const toHex = (bytes: Uint8Array) =>
    Buffer.from(bytes.buffer).toString('hex');
  expect(texts.map(encodeUtf8).map(toHex)).toEqual(
    texts.map(text => toHex(new TextEncoder().encode(text))),
  );
});

test('encodeUtf8 leaves no copy of its text in the shared buffer', () => {
  encodeUtf8('482916');
  const sharedBuffer = Buffer.from(encodeTemporaryUtf8('').buffer);
  expect(sharedBuffer.includes('482916')).toBe(false);
});
