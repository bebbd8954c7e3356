import { decodeBase64, type RouteRequest } from '@wardline/protocol';
import { selectLanguage } from '../../../redux/store';
import type { AppContext } from '../../infrastructure/context/sessionContext';
import { generateKey } from '../../infrastructure/e2ee/aead';
import { deriveIdentity } from '../../infrastructure/e2ee/identity';
import { createId } from '../../infrastructure/runtime/createId';
import { assertDefined } from '../../infrastructure/runtime/errors';
import type { PinCodeVerifier } from '../lock/pinCodeVerifier';
import { generatePrekey } from '../prekeys/prekeys';
import { getDeviceName } from './getDeviceName';
import type { SessionManager } from './sessionManager';

/** The steps from Phone entry to Chats. Each is safe to repeat, and a restart resumes after the last completed one. */
export function createRegistration(
  {
    platform,
    api,
    appStore,
    secrets,
  }: Pick<AppContext, 'api' | 'appStore' | 'platform' | 'secrets'>,
  pinCodeVerifier: PinCodeVerifier,
  sessionManager: SessionManager,
) {
  const { crypto, clock, deviceInfo } = platform;
  const readStoredSession = async () =>
    assertDefined(await secrets.readSecret('session'), 'session keychain item');
  /** Kept until the session is stored, so that a retry after a lost response can use the same code. */
  let idempotencyKey: string | undefined;

  async function enterProfileSetup(): Promise<void> {
    await sessionManager.advanceRegistration({
      ...(await readStoredSession()),
      phase: 'profileSetup',
    });
  }

  return {
    requestCode: (input: RouteRequest<'requestCode'>) =>
      api.callRoute('requestCode', {
        ...input,
        language: selectLanguage(appStore.getState()),
      }),

    getCodeRequest: (input: RouteRequest<'getCodeRequest'>) =>
      api.callRoute('getCodeRequest', input),

    async verifyCode(input: RouteRequest<'verifyCode'>): Promise<void> {
      idempotencyKey ??= createId(crypto);
      const { sessionToken, account } = await api.callRoute('verifyCode', {
        ...input,
        idempotencyKey,
      });
      await sessionManager.beginRegistration(account, sessionToken);
      idempotencyKey = undefined;
    },

    getAccount: () => api.callRoute('getAccount', {}),

    /** The other device keeps working until `completeRegistration`. */
    skipTransfer: enterProfileSetup,

    /** Call from the PIN step, but not while `completeRegistration` runs. */
    returnToProfile: enterProfileSetup,

    async submitProfile(input: RouteRequest<'updateProfile'>): Promise<void> {
      const storedSession = await readStoredSession();
      await api.callRoute('updateProfile', input);
      await sessionManager.advanceRegistration({
        ...storedSession,
        phase: 'pinSetup',
      });
    },

    /** Keys are stored before they are published, and a repeated call publishes the same ones. */
    async completeRegistration(pinCode: string): Promise<void> {
      const storedSession = await readStoredSession();
      const keys = (await secrets.readSecret('keys')) ?? {
        identityPrivateKey: generateKey(crypto),
        dbKey: generateKey(crypto),
      };
      const identity = deriveIdentity(
        crypto,
        storedSession.userId,
        decodeBase64(
          assertDefined(keys.identityPrivateKey, 'identityPrivateKey'),
        ),
      );
      const storedPrekey =
        (await secrets.readSecret('prekeys'))?.[0] ??
        (await generatePrekey(crypto, identity, clock.getWallTimeMs()));
      await secrets.writeSecret('keys', keys);
      await secrets.writeSecret('prekeys', [storedPrekey]);
      await pinCodeVerifier.setPinCode(pinCode);
      const account = await api.callRoute('publishIdentity', {
        identityPublicKey: identity.identityPublicKey,
        prekey: storedPrekey.prekey,
        deviceName: await getDeviceName(deviceInfo),
      });
      await sessionManager.advanceRegistration(
        { ...storedSession, phase: 'active' },
        account,
      );
    },
  };
}
