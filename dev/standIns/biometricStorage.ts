import { decodeUtf8, encodeUtf8 } from '@wardline/protocol';
import type { BiometricStorage } from '../../src/platform';
import type { MemoryDisk } from './memoryDisk';

const SECRET_KEY = 'secret';

export interface MemoryBiometricStorage extends BiometricStorage {
  /** False simulates a user who cancels the prompt. */
  setPromptAccepted(isAccepted: boolean): void;
}

export function createMemoryBiometricStorage(
  disk: MemoryDisk,
): MemoryBiometricStorage {
  let isPromptAccepted = true;
  return {
    getBiometryKind: async () => 'face',
    setSecret: async secret =>
      disk.writeValue('biometric', SECRET_KEY, encodeUtf8(secret)),
    async getSecret() {
      const secret = disk.readValue('biometric', SECRET_KEY);
      return secret && isPromptAccepted ? decodeUtf8(secret) : null;
    },
    removeSecret: async () => disk.writeValue('biometric', SECRET_KEY, null),
    setPromptAccepted(isAccepted) {
      isPromptAccepted = isAccepted;
    },
  };
}
