import {
  decodeBase64,
  encodeBase64,
  encodeSignOutForSigning,
} from '@wardline/protocol';
import pLimit from 'p-limit';
import type {
  CancelTimer,
  SecureStorage,
  Unsubscribe,
} from '../../../platform';
import { setSignOutPending } from '../../../redux/features/signOutSlice';
import type { AppContext } from '../../infrastructure/context/sessionContext';
import { hashText } from '../../infrastructure/e2ee/hashText';
import { deriveIdentity } from '../../infrastructure/e2ee/identity';
import {
  createScheduler,
  getRetryDelayMs,
  type Scheduler,
} from '../../infrastructure/runtime/scheduler';
import { createDeviceSecrets } from '../../infrastructure/storage/deviceSecrets';

/**
 * Sign-outs that the server has not confirmed: the only data that outlives a wipe, so `secureStorage` must accept
 * writes after one. Each is a session token's hash and its signature, which authorise only the end of that session.
 */
export function createSignOutQueue(
  {
    platform,
    appStore,
    api,
  }: Pick<AppContext, 'api' | 'appStore' | 'platform'>,
  secureStorage: SecureStorage,
) {
  const { crypto, crashReporter, networkMonitor, appLifecycle } = platform;
  const secrets = createDeviceSecrets(secureStorage);
  const runInOrder = pLimit(1);
  /** By token hash. Also holds a signature that a full disk could not store. */
  const signatures = new Map<string, string>();
  let scheduler: Scheduler | undefined;
  let cancelRetry: CancelTimer | undefined;

  const reportError = (error: unknown) => crashReporter.reportError(error);

  /** Never rejects, because a storage error must prevent neither the wipe nor the request. */
  async function saveQueue(): Promise<void> {
    await runInOrder(() =>
      signatures.size > 0
        ? secrets.writeSecret('pendingSignOuts', [...signatures])
        : secureStorage.removeItem('pendingSignOuts'),
    ).catch(reportError);
    appStore.dispatch(setSignOutPending(signatures.size > 0));
  }

  async function sendSignOuts(): Promise<void> {
    for (const [tokenHash, signature] of signatures) {
      await api.callRoute('submitSignedSignOut', { tokenHash, signature });
      signatures.delete(tokenHash);
      await saveQueue();
    }
  }

  /** Resolves after one attempt. A failed one is repeated with backoff. */
  function sendQueue(failureCount = 0): Promise<void> {
    return sendSignOuts().catch((error: unknown) => {
      scheduler?.reportUnexpectedError(error);
      cancelRetry?.();
      cancelRetry = scheduler?.startTimer(
        () => sendQueue(failureCount + 1),
        getRetryDelayMs(failureCount + 1, error),
      );
    });
  }

  async function enqueueActiveSession(): Promise<void> {
    const storedSession = await secrets.readSecret('session');
    const keys = await secrets.readSecret('keys');
    if (storedSession?.phase === 'active' && keys?.identityPrivateKey) {
      const tokenHash = hashText(crypto, storedSession.sessionToken);
      const signature = deriveIdentity(
        crypto,
        storedSession.userId,
        decodeBase64(keys.identityPrivateKey),
      ).signMessage(encodeSignOutForSigning(tokenHash));
      signatures.set(tokenHash, encodeBase64(signature));
      await saveQueue();
    }
  }

  return {
    hasSignedOut: (sessionToken: string) =>
      signatures.has(hashText(crypto, sessionToken)),
    sendQueue,

    async loadQueue(): Promise<void> {
      (await secrets.readSecret('pendingSignOuts'))?.forEach(entry =>
        signatures.set(...entry),
      );
      appStore.dispatch(setSignOutPending(signatures.size > 0));
    },

    /** Signs and stores the sign-out while the keys exist. `deleteData` runs even if that fails. */
    async enqueueAndWipe(deleteData: () => Promise<void>): Promise<void> {
      await enqueueActiveSession().catch(reportError);
      await deleteData();
      // A disk that was full has space after the wipe.
      await saveQueue();
    },

    startRetrying(): Unsubscribe {
      scheduler = createScheduler(platform);
      scheduler.addCleanup(networkMonitor.addListener(() => void sendQueue()));
      scheduler.addCleanup(appLifecycle.addListener(() => void sendQueue()));
      return scheduler.stopScheduler;
    },
  };
}

export type SignOutQueue = ReturnType<typeof createSignOutQueue>;
