import { fromByteArray, toByteArray } from 'base64-js';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();
const LENGTH_PREFIX_BYTES = 4;
const MAX_BUFFERED_TEXT_LENGTH = 4096;
/** A UTF-16 code unit takes at most three bytes. */
const encodingBuffer = new Uint8Array(3 * MAX_BUFFERED_TEXT_LENGTH);

export const encodeBase64: (bytes: Uint8Array) => string = fromByteArray;
export const decodeBase64: (text: string) => Uint8Array = toByteArray;

/** Allocates no buffer for a short `text`. The result stays in memory until the next encoding overwrites it. */
export function encodeTemporaryUtf8(text: string): Uint8Array {
  return text.length > MAX_BUFFERED_TEXT_LENGTH
    ? textEncoder.encode(text)
    : encodingBuffer.subarray(
        0,
        textEncoder.encodeInto(text, encodingBuffer).written,
      );
}

/** For a short `text`, the allocation in `TextEncoder.encode` costs several times as much as the encoding. */
export function encodeUtf8(text: string): Uint8Array {
  const bytes = encodeTemporaryUtf8(text);
  if (bytes.buffer !== encodingBuffer.buffer) {
    return bytes;
  }
  const copy = bytes.slice();
  // `text` can be a PIN or a message, and `encodingBuffer` outlives the lock.
  bytes.fill(0);
  return copy;
}

export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}

export function concatBytes(...parts: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

export type DomainLabel =
  | 'audit-copy'
  | 'control-event'
  | 'control-event-hash'
  | 'direct-key'
  | 'epoch-commitment'
  | 'group-code-lookup'
  | 'identity-agreement-key'
  | 'identity-signing-key'
  | 'join-request'
  | 'library-entry'
  | 'media'
  | 'message-header'
  | 'message-signature'
  | 'prekey'
  | 'safety-code'
  | 'sealed-epoch-secret'
  | 'sign-out'
  | 'store-key'
  | 'title'
  | 'title-commitment'
  | 'transfer-code-key'
  | 'transfer-commit'
  | 'transfer-key'
  | 'transfer-offer'
  | 'transfer-part'
  | 'transfer-receipt'
  | 'transfer-request'
  | 'transfer-secret';

/**
 * Encodes `wardline/v1/<label>` and then `fields`, each after a 32-bit big-endian byte length.
 * Strings are UTF-8 and numbers are decimal strings.
 */
export function encodeFields(
  label: DomainLabel,
  ...fields: readonly (string | number | Uint8Array)[]
): Uint8Array {
  const parts = [`wardline/v1/${label}`, ...fields].map(field =>
    typeof field === 'object' ? field : encodeUtf8(String(field)),
  );
  const result = new Uint8Array(
    parts.reduce((sum, part) => sum + LENGTH_PREFIX_BYTES + part.length, 0),
  );
  const view = new DataView(result.buffer);
  let offset = 0;
  for (const part of parts) {
    view.setUint32(offset, part.length);
    result.set(part, offset + LENGTH_PREFIX_BYTES);
    offset += LENGTH_PREFIX_BYTES + part.length;
  }
  return result;
}

/** Returns undefined when `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}
