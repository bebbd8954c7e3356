import { encodeBase64 } from '@wardline/protocol';
import type { KeySealer } from '../../../src/platform';

/** Records which devices have ever had each epoch key, as if none of them deleted one. */
export function createKeyRecorder() {
  /** Maps a base64 key to device names. */
  const holdersByKey = new Map<string, Set<string>>();
  const keysByEpoch = new Map<string, Set<string>>();
  const ownersByPrekey = new Map<string, string>();

  function recordKey(deviceName: string, key: string): void {
    holdersByKey.set(
      key,
      (holdersByKey.get(key) ?? new Set<string>()).add(deviceName),
    );
  }

  return {
    holdersByKey,
    keysByEpoch,

    recordEpochKey(
      deviceName: string,
      conversationId: string,
      { epoch, key }: { epoch: number; key: string },
    ): void {
      const epochId = `${conversationId}/${epoch}`;
      recordKey(deviceName, key);
      keysByEpoch.set(
        epochId,
        (keysByEpoch.get(epochId) ?? new Set<string>()).add(key),
      );
    },

    /** A secret that is sealed to a device's prekey counts as held, whether or not the server delivers the copy. */
    observeKeySealer: (
      deviceName: string,
      keySealer: KeySealer,
    ): KeySealer => ({
      openSecret: keySealer.openSecret,
      async generateKeyPair() {
        const keyPair = await keySealer.generateKeyPair();
        ownersByPrekey.set(encodeBase64(keyPair.publicKey), deviceName);
        return keyPair;
      },
      sealSecret(publicKey, secret, info) {
        recordKey(
          ownersByPrekey.get(encodeBase64(publicKey)) ?? 'unknown prekey',
          encodeBase64(secret),
        );
        return keySealer.sealSecret(publicKey, secret, info);
      },
    }),
  };
}

export type KeyRecorder = ReturnType<typeof createKeyRecorder>;
