import { decodeUtf8, encodeUtf8 } from '@wardline/protocol';
import type { BiometricStorage, BiometryKind } from '../../src/platform';
import type { MemoryDisk } from './memoryDisk';

const SECRET_KEY = 'secret';

export interface MemoryBiometricStorage extends BiometricStorage {
  /** Null simulates a device with no enrolled biometrics. The initial kind is `face`. */
  setBiometryKind(kind: BiometryKind | null): void;
  /** False simulates a user who cancels the prompt. */
  setPromptAccepted(isAccepted: boolean): void;
}

export function createMemoryBiometricStorage(
  disk: MemoryDisk,
): MemoryBiometricStorage {
  let biometryKind: BiometryKind | null = 'face';
  let isPromptAccepted = true;
  return {
    getBiometryKind: async () => biometryKind,
    setSecret: async secret =>
      disk.writeValue('biometric', SECRET_KEY, encodeUtf8(secret)),
    async getSecret() {
      const secret = disk.readValue('biometric', SECRET_KEY);
      return secret && biometryKind && isPromptAccepted
        ? decodeUtf8(secret)
        : null;
    },
    removeSecret: async () => disk.writeValue('biometric', SECRET_KEY, null),
    setBiometryKind(kind) {
      biometryKind = kind;
    },
    setPromptAccepted(isAccepted) {
      isPromptAccepted = isAccepted;
    },
  };
}
