import type { MessageLogEvent } from '@wardline/protocol';
import type { HeadlessDevice } from '../../dev/headless/headlessDevice';
import {
  decryptMessage,
  type EpochKey,
} from '../../src/services/infrastructure/e2ee/messageCipher';

/** Collects every epoch key that `device` holds from now on, as a member who never deletes one would. */
export function recordEpochKeys(
  { session }: HeadlessDevice,
  conversationId: string,
): EpochKey[] {
  const epochKeys: EpochKey[] = [];
  function recordCurrentKey() {
    const epochKey = session.epochKeys.get(conversationId);
    if (epochKey) {
      epochKeys.push(epochKey);
    }
  }
  recordCurrentKey();
  session.logApplier.onControlEventApplied(recordCurrentKey);
  return epochKeys;
}

export function canDecryptMessage(
  epochKeys: readonly EpochKey[],
  sender: Pick<HeadlessDevice['session'], 'crypto' | 'identity'>,
  event: MessageLogEvent,
): boolean {
  return epochKeys.some(epochKey =>
    decryptMessage(
      sender.crypto,
      sender.identity.identityPublicKey,
      epochKey,
      event,
    ),
  );
}
