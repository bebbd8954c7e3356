import { decodeBase64, encodeBase64, encodeUtf8 } from '@wardline/protocol';
import pLimit from 'p-limit';
import type {
  BiometricStorage,
  Platform,
  ScryptParameters,
} from '../../../platform';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type {
  DeviceSecrets,
  SecretItems,
} from '../../infrastructure/storage/deviceSecrets';

export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPT_COUNT = 10;
const SCRYPT_PARAMETERS: ScryptParameters = {
  N: 2 ** 15,
  r: 8,
  p: 1,
  keyLength: 32,
};

export type BiometricPrompt = Parameters<BiometricStorage['getSecret']>[0];

export interface PinResult {
  readonly isCorrect: boolean;
  readonly remainingAttemptCount: number;
}

function countRemainingAttempts(failedPinCount: number): number {
  return Math.max(0, MAX_PIN_ATTEMPT_COUNT - failedPinCount);
}

/** Owns the `pin` keychain item. Calls run one at a time, so that concurrent guesses are all counted. */
export function createPinVerifier(
  { crypto, biometricStorage }: Platform,
  secrets: DeviceSecrets,
) {
  const runExclusively = pLimit(1);

  const readPinItem = async () =>
    assertDefined(await secrets.readSecret('pin'), 'pin keychain item');
  const updatePinItem = async (changes: Partial<SecretItems['pin']>) =>
    secrets.writeSecret('pin', { ...(await readPinItem()), ...changes });
  const hashBiometricSecret = (secret: string) =>
    encodeBase64(crypto.computeSha256(encodeUtf8(secret)));

  async function hashPin(
    pin: string,
    pinSalt: string,
    parameters: ScryptParameters,
  ): Promise<string> {
    return encodeBase64(
      await crypto.deriveScrypt(
        encodeUtf8(pin),
        decodeBase64(pinSalt),
        parameters,
      ),
    );
  }

  return {
    getRemainingAttemptCount: async () =>
      countRemainingAttempts((await readPinItem()).failedPinCount),
    isBiometricUnlockEnabled: async () =>
      (await readPinItem()).biometricSecretHash !== null,

    setPin: (pin: string) =>
      runExclusively(async () => {
        if (pin.length !== PIN_LENGTH || /\D/.test(pin)) {
          throw new Error(`pin must have ${PIN_LENGTH} digits`);
        }
        const pinSalt = encodeBase64(crypto.getRandomBytes(16));
        await secrets.writeSecret('pin', {
          pinHash: await hashPin(pin, pinSalt, SCRYPT_PARAMETERS),
          pinSalt,
          scryptParameters: SCRYPT_PARAMETERS,
          failedPinCount: 0,
          biometricSecretHash:
            (await secrets.readSecret('pin'))?.biometricSecretHash ?? null,
        });
      }),

    /**
     * A right and a wrong PIN each make one write and are answered only after it, so terminating the app gains no
     * guess. Counting first and resetting in a second write would let a right last attempt wipe the phone.
     */
    verifyPin: (pin: string) =>
      runExclusively(async (): Promise<PinResult> => {
        const pinItem = await readPinItem();
        const { pinHash, pinSalt, scryptParameters } = pinItem;
        const isCorrect =
          (await hashPin(pin, pinSalt, scryptParameters)) === pinHash &&
          pinItem.failedPinCount < MAX_PIN_ATTEMPT_COUNT;
        const failedPinCount = isCorrect ? 0 : pinItem.failedPinCount + 1;
        await secrets.writeSecret('pin', { ...pinItem, failedPinCount });
        return {
          isCorrect,
          remainingAttemptCount: countRemainingAttempts(failedPinCount),
        };
      }),

    async verifyBiometrics(prompt: BiometricPrompt): Promise<boolean> {
      const secret = await biometricStorage.getSecret(prompt);
      return runExclusively(async () => {
        const isCorrect =
          secret !== null &&
          hashBiometricSecret(secret) ===
            (await readPinItem()).biometricSecretHash;
        if (isCorrect) {
          await updatePinItem({ failedPinCount: 0 });
        }
        return isCorrect;
      });
    },

    setBiometricUnlockEnabled: (isEnabled: boolean) =>
      runExclusively(async () => {
        const secret = isEnabled
          ? encodeBase64(crypto.getRandomBytes(32))
          : null;
        await (secret
          ? biometricStorage.setSecret(secret)
          : biometricStorage.removeSecret());
        await updatePinItem({
          biometricSecretHash: secret && hashBiometricSecret(secret),
        });
      }),
  };
}

export type PinVerifier = ReturnType<typeof createPinVerifier>;
