import type { AppConfig } from '../config/appConfig';
import type { AppLifecycleState, Platform, Unsubscribe } from '../platform';
import { createAppStore } from '../redux/store';
import { createRegistration } from '../services/account/auth/registration';
import { createSessionManager } from '../services/account/auth/sessionManager';
import { createSignOutQueue } from '../services/account/auth/signOutQueue';
import { createAppLock } from '../services/account/lock/appLock';
import { createPinCodeVerifier } from '../services/account/lock/pinCodeVerifier';
import { startPolicyFetching } from '../services/account/policy/startPolicyFetching';
import { createApiClient } from '../services/infrastructure/api/apiClient';
import { deleteStalePlaintextFiles } from '../services/infrastructure/plaintextFiles/plaintextFiles';
import { createDeviceSecrets } from '../services/infrastructure/storage/deviceSecrets';
import { createInstallation } from '../services/infrastructure/storage/installation';
import { openSession } from './openSession';
import { createNotificationFormatter as createFormatter } from '../components/app/notificationFormatter';

/** The composition root. Nothing touches the device or the network until `startServices`. */
export function createServices(devicePlatform: Platform, config: AppConfig) {
  const installation = createInstallation(devicePlatform);
  const platform = installation.guardedPlatform;
  const appStore = createAppStore();
  const secrets = createDeviceSecrets(platform.secureStorage);
  const appContext = {
    platform,
    config,
    appStore,
    secrets,
    api: createApiClient(platform, config.serverUrl),
  };
  const pinCodeVerifier = createPinCodeVerifier(platform, secrets);
  const signOutQueue = createSignOutQueue(
    appContext,
    devicePlatform.secureStorage,
  );
  const sessionManager = createSessionManager(
    appContext,
    installation,
    pinCodeVerifier,
    signOutQueue,
    (...parameters) => openSession(createFormatter, ...parameters),
  );
  const appLock = createAppLock(
    platform,
    appStore,
    pinCodeVerifier,
    sessionManager,
  );
  let subscriptions: Unsubscribe[] = [];

  /** Android can destroy the activity during a start, and its successor must be the store's only user. */
  async function restoreSession(): Promise<void> {
    await sessionManager.restoreSession();
    if (subscriptions.length === 0) {
      sessionManager.closeSession();
    }
  }

  /** Storage that was unavailable in the background is usually available in the foreground. */
  function retryFailedStart(state: AppLifecycleState): void {
    if (
      state === 'active' &&
      appStore.getState().session.phase === 'startFailed'
    ) {
      void restoreSession();
    }
  }

  return {
    platform,
    config,
    appStore,
    sessionManager,
    appLock,
    registration: createRegistration(
      appContext,
      pinCodeVerifier,
      sessionManager,
    ),

    async startServices(): Promise<void> {
      subscriptions = [
        appLock.watchLifecycle(),
        signOutQueue.startRetrying(),
        startPolicyFetching(appContext, sessionManager.getSession),
        platform.appLifecycle.addListener(retryFailedStart),
      ];
      await Promise.all([
        deleteStalePlaintextFiles(platform),
        restoreSession(),
      ]);
    },

    stopServices(): void {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      sessionManager.closeSession();
    },
  };
}

export type Services = ReturnType<typeof createServices>;
