import {
  findMember,
  type LogEvent,
  type MessageLogEvent,
} from '@wardline/protocol';
import isEqual from 'fast-deep-equal';
import {
  decryptMessage,
  type EpochKey,
  type MessagePlaintext,
  prepareVerification,
} from '../../infrastructure/e2ee/messageCipher';
import type { MessageStores } from '../stores/messageStores';

/** For fewer signatures, the wait for the thread pool exceeds the time that it saves. */
const MIN_BATCH_SIZE = 4;

type DecryptionKeys = readonly [senderIdentityPublicKey: string, EpochKey];

type EventDecryptorDependencies = Pick<
  MessageStores,
  'conversations' | 'crypto' | 'epochKeys' | 'scheduler'
>;

/** Decrypts and verifies message events under the keys that their conversation has at the time of the call. */
export function createEventDecryptor({
  conversations,
  crypto,
  epochKeys,
  scheduler,
}: EventDecryptorDependencies) {
  const results = new WeakMap<
    LogEvent,
    { keys: DecryptionKeys | null; plaintext: MessagePlaintext | null }
  >();

  function findKeys(event: MessageLogEvent): DecryptionKeys | null {
    const { conversationId, senderId } = event;
    const chain = conversations.chains.get(conversationId);
    const sender =
      chain &&
      !conversations.listExcludedUserIds(conversationId).includes(senderId)
        ? findMember(chain, senderId)
        : undefined;
    const epochKey = epochKeys.get(conversationId);
    return sender && epochKey?.epoch === event.epoch
      ? [sender.identityPublicKey, epochKey]
      : null;
  }

  /** A result counts only under the keys that it was computed with. */
  function findResult(event: MessageLogEvent, keys = findKeys(event)) {
    const result = results.get(event);
    return isEqual(result?.keys, keys) ? result : undefined;
  }

  async function cacheResults(
    batch: readonly MessageLogEvent[],
  ): Promise<void> {
    const tasks: (() => Promise<void>)[] = [];
    await scheduler.forEachInTimeSlices(batch, event => {
      const keys = findKeys(event);
      const verifyMessage = keys && prepareVerification(crypto, ...keys, event);
      tasks.push(async () => {
        results.set(event, {
          keys,
          plaintext: verifyMessage && (await verifyMessage()),
        });
      });
    });
    // Submitted together, the tasks wake each thread of the pool once, and not once for each signature.
    const verifications: Promise<void>[] = [];
    await scheduler.forEachInTimeSlices(tasks, runTask =>
      verifications.push(runTask()),
    );
    await Promise.all(verifications);
  }

  return {
    /**
     * Verifies the consecutive messages from `firstIndex` in parallel, and caches the results for `decryptEvent`.
     * Returns null when there is nothing to wait for.
     */
    decryptAhead(
      events: readonly LogEvent[],
      firstIndex = 0,
    ): Promise<void> | null {
      const batch: MessageLogEvent[] = [];
      for (
        let event = events[firstIndex];
        event?.type === 'message' && !findResult(event);
        event = events[firstIndex + batch.length]
      ) {
        batch.push(event);
      }
      return batch.length < MIN_BATCH_SIZE ? null : cacheResults(batch);
    },

    /** Null when the event fails decryption or verification. */
    decryptEvent(event: MessageLogEvent): MessagePlaintext | null {
      const keys = findKeys(event);
      const result = findResult(event, keys);
      return result
        ? result.plaintext
        : keys && decryptMessage(crypto, ...keys, event);
    },
  };
}
