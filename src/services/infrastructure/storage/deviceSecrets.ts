import type { Prekey } from '@wardline/protocol';
import type { ScryptParameters, SecureStorage } from '../../../platform';
import type { StoredTransfer } from './storedTransfer';

const SECRET_FORMAT_VERSION = 1;

export interface StoredPrekey {
  readonly prekey: Prekey;
  readonly privateKey: string;
  /** Server time at which a newer prekey was known to be published. */
  readonly replacedAt: number | null;
}

/** Every keychain item. Binary values are base64. */
export interface SecretItems {
  readonly session: {
    readonly userId: string;
    readonly sessionToken: string;
    readonly phase:
      'deviceChoice' | 'profileSetup' | 'pinSetup' | 'active' | 'replaced';
  };
  readonly keys: { readonly dbKey: string } & (
    | { readonly identityPrivateKey: string }
    // A read-only device whose identity has moved to another one.
    | { readonly identityPrivateKey: null; readonly identityPublicKey: string }
  );
  readonly transfer: StoredTransfer;
  readonly pin: {
    readonly pinHash: string;
    readonly pinSalt: string;
    readonly scryptParameters: ScryptParameters;
    readonly failedPinCount: number;
    /** SHA-256 of the secret in `BiometricStorage`. Null while biometric unlock is off. */
    readonly biometricSecretHash: string | null;
  };
  /** Oldest first. The last one is current. */
  readonly prekeys: readonly StoredPrekey[];
  /** A wipe keeps it, because one precedes every registration. */
  readonly pendingGroupLink: string;
  /** A wipe keeps it. */
  readonly pendingSignOuts: readonly [tokenHash: string, signature: string][];
}

export function createDeviceSecrets(secureStorage: SecureStorage) {
  return {
    async readSecret<Name extends keyof SecretItems>(
      name: Name,
    ): Promise<SecretItems[Name] | null> {
      const json = await secureStorage.getItem(name);
      if (json === null) {
        return null;
      }
      const { version, value } = JSON.parse(json) as {
        version: number;
        value: SecretItems[Name];
      };
      if (version !== SECRET_FORMAT_VERSION) {
        throw new Error(
          `unsupported keychain item: name=${name} version=${version}`,
        );
      }
      return value;
    },

    writeSecret<Name extends keyof SecretItems>(
      name: Name,
      value: SecretItems[Name],
    ): Promise<void> {
      return secureStorage.setItem(
        name,
        JSON.stringify({ version: SECRET_FORMAT_VERSION, value }),
      );
    },
  };
}

export type DeviceSecrets = ReturnType<typeof createDeviceSecrets>;
