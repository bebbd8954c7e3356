import { createDecipheriv } from 'node:crypto';
import { encodeFields, type Payload } from '@wardline/protocol';
import { listReferencedIds } from './history';
import type { RecordedKeys } from './observation';
import type { MessageRow } from './serverLog';

const NONCE_OFFSET = 1;
const BODY_OFFSET = 13;
const TAG_BYTES = 16;
const COUNTER_OFFSET = 64;
const PAYLOAD_OFFSET = 68;
const PADDING_MARKER = 0x80;

export interface Plaintext {
  /** The base64 key that opens the message. */
  readonly key: string;
  readonly counter: number;
  readonly json: string;
  readonly payload: Payload;
  readonly referencedIds: readonly string[];
}

const plaintexts = new WeakMap<Buffer, Plaintext>();

/** Needs only the key: it checks no signature, epoch or membership. */
function decryptWithKey(key: string, row: MessageRow): Buffer | null {
  const { ciphertext } = row;
  try {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      ciphertext.subarray(NONCE_OFFSET, BODY_OFFSET),
    )
      .setAAD(
        encodeFields(
          'message-header',
          row.conversationId,
          row.epoch,
          row.messageId,
          row.senderId,
          row.quotedMessageId ?? '',
        ),
      )
      .setAuthTag(ciphertext.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(ciphertext.subarray(BODY_OFFSET, -TAG_BYTES)),
      decipher.final(),
    ]);
  } catch {
    return null;
  }
}

function findPlaintext(
  row: MessageRow,
  keys: Iterable<string> = [],
): Plaintext | undefined {
  for (const key of keys) {
    const bytes = decryptWithKey(key, row);
    if (bytes) {
      const json = bytes.toString(
        'utf8',
        PAYLOAD_OFFSET,
        bytes.lastIndexOf(PADDING_MARKER),
      );
      plaintexts.set(row.ciphertext, {
        key,
        counter: bytes.readUInt32BE(COUNTER_OFFSET),
        json,
        payload: JSON.parse(json),
        referencedIds: listReferencedIds(json),
      });
      break;
    }
  }
  return plaintexts.get(row.ciphertext);
}

/** Tries the keys that devices stored for the row's epoch, and then every recorded key. */
export function decryptMessage(
  row: MessageRow,
  { keysByEpoch, holdersByKey }: RecordedKeys,
): Plaintext | undefined {
  return (
    plaintexts.get(row.ciphertext) ??
    findPlaintext(row, keysByEpoch.get(`${row.conversationId}/${row.epoch}`)) ??
    findPlaintext(row, holdersByKey.keys())
  );
}
