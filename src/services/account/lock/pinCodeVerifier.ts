import { decodeBase64, encodeBase64, encodeUtf8 } from '@wardline/protocol';
import pLimit from 'p-limit';
import type {
  BiometricStorage,
  Platform,
  ScryptParameters,
} from '../../../platform';
import { generateKey } from '../../infrastructure/e2ee/aead';
import { hashText } from '../../infrastructure/e2ee/hashText';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type {
  DeviceSecrets,
  SecretItems,
} from '../../infrastructure/storage/deviceSecrets';

export const PIN_CODE_LENGTH = 6;
export const MAX_PIN_CODE_ATTEMPT_COUNT = 10;
const SCRYPT_PARAMETERS: ScryptParameters = {
  N: 2 ** 15,
  r: 8,
  p: 1,
  keyLength: 32,
};

export type BiometricPrompt = Parameters<BiometricStorage['getSecret']>[0];

export interface PinCodeResult {
  readonly isCorrect: boolean;
  readonly remainingAttemptCount: number;
}

function countRemainingAttempts(failedPinCount: number): number {
  return Math.max(0, MAX_PIN_CODE_ATTEMPT_COUNT - failedPinCount);
}

/** Owns the `pin` keychain item. Calls run one at a time, so that concurrent attempts are all counted. */
export function createPinCodeVerifier(
  { crypto, biometricStorage }: Platform,
  secrets: DeviceSecrets,
) {
  const runExclusively = pLimit(1);

  const readPinCodeItem = async () =>
    assertDefined(await secrets.readSecret('pin'), 'pin keychain item');
  const updatePinCodeItem = async (changes: Partial<SecretItems['pin']>) =>
    secrets.writeSecret('pin', { ...(await readPinCodeItem()), ...changes });

  async function hashPinCode(
    pinCode: string,
    pinSalt: string,
    parameters: ScryptParameters,
  ): Promise<string> {
    return encodeBase64(
      await crypto.deriveScrypt(
        encodeUtf8(pinCode),
        decodeBase64(pinSalt),
        parameters,
      ),
    );
  }

  return {
    getRemainingAttemptCount: async () =>
      countRemainingAttempts((await readPinCodeItem()).failedPinCount),
    isBiometricUnlockEnabled: async () =>
      (await readPinCodeItem()).biometricSecretHash !== null,

    setPinCode: (pinCode: string) =>
      runExclusively(async () => {
        if (pinCode.length !== PIN_CODE_LENGTH || /\D/.test(pinCode)) {
          throw new Error(
            `pinCode must have ${PIN_CODE_LENGTH} digits: length=${pinCode.length}`,
          );
        }
        const pinSalt = encodeBase64(crypto.getRandomBytes(16));
        await secrets.writeSecret('pin', {
          pinHash: await hashPinCode(pinCode, pinSalt, SCRYPT_PARAMETERS),
          pinSalt,
          scryptParameters: SCRYPT_PARAMETERS,
          failedPinCount: 0,
          biometricSecretHash:
            (await secrets.readSecret('pin'))?.biometricSecretHash ?? null,
        });
      }),

    /**
     * A correct and an incorrect PIN code each make one write and resolve only after it, so terminating the app gains
     * no attempt. Counting first and resetting in a second write would let a correct last attempt wipe the device.
     */
    verifyPinCode: (pinCode: string) =>
      runExclusively(async (): Promise<PinCodeResult> => {
        const pinCodeItem = await readPinCodeItem();
        const { pinHash, pinSalt, scryptParameters } = pinCodeItem;
        const isCorrect =
          (await hashPinCode(pinCode, pinSalt, scryptParameters)) === pinHash &&
          pinCodeItem.failedPinCount < MAX_PIN_CODE_ATTEMPT_COUNT;
        const failedPinCount = isCorrect ? 0 : pinCodeItem.failedPinCount + 1;
        await secrets.writeSecret('pin', { ...pinCodeItem, failedPinCount });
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
          hashText(crypto, secret) ===
            (await readPinCodeItem()).biometricSecretHash;
        if (isCorrect) {
          await updatePinCodeItem({ failedPinCount: 0 });
        }
        return isCorrect;
      });
    },

    setBiometricUnlockEnabled: (isEnabled: boolean) =>
      runExclusively(async () => {
        const secret = isEnabled ? generateKey(crypto) : null;
        await (secret
          ? biometricStorage.setSecret(secret)
          : biometricStorage.removeSecret());
        await updatePinCodeItem({
          biometricSecretHash: secret && hashText(crypto, secret),
        });
      }),
  };
}

export type PinCodeVerifier = ReturnType<typeof createPinCodeVerifier>;
