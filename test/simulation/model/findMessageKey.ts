import { createDecipheriv } from 'node:crypto';
import { encodeFields } from '@wardline/protocol';
import type { MessageRow } from './serverLog';

const NONCE_OFFSET = 1;
const BODY_OFFSET = 13;
const TAG_BYTES = 16;

/** Needs only the key, as an attacker would: it checks no signature, epoch or membership. */
function canDecrypt(
  key: string,
  { conversationId, epoch, messageId, senderId, ciphertext }: MessageRow,
): boolean {
  try {
    const decipher = createDecipheriv(
      'aes-256-gcm',
      Buffer.from(key, 'base64'),
      ciphertext.subarray(NONCE_OFFSET, BODY_OFFSET),
    )
      .setAAD(
        encodeFields(
          'message-header',
          conversationId,
          epoch,
          messageId,
          senderId,
          '',
        ),
      )
      .setAuthTag(ciphertext.subarray(-TAG_BYTES));
    decipher.update(ciphertext.subarray(BODY_OFFSET, -TAG_BYTES));
    decipher.final();
    return true;
  } catch {
    return false;
  }
}

/** Returns the function that tries each of `keys` on a message, starting with the key of the previous one. */
export function createMessageKeyFinder(keys: readonly string[]) {
  let previousKey: string | undefined;
  return (message: MessageRow): string | undefined => {
    if (!previousKey || !canDecrypt(previousKey, message)) {
      previousKey = keys.find(key => canDecrypt(key, message));
    }
    return previousKey;
  };
}
