import { matchLanguage } from '@wardline/protocol';
import pLimit from 'p-limit';
import type { AppConfig } from '../config/appConfig';
import type { AppLifecycleState, Platform, Unsubscribe } from '../platform';
import { createWakeListeners } from '../platform/createWakeListeners';
import { setDeviceLanguage } from '../redux/features/deviceLanguageSlice';
import { createAppStore } from '../redux/store';
import { createRegistration } from '../services/account/auth/registration';
import { createSessionManager } from '../services/account/auth/sessionManager';
import { createSignOutQueue } from '../services/account/auth/signOutQueue';
import { createAppLock } from '../services/account/lock/appLock';
import { createPinCodeVerifier } from '../services/account/lock/pinCodeVerifier';
import { startPolicyFetching } from '../services/account/policy/startPolicyFetching';
import { createDeviceTransfer } from '../services/features/deviceTransfer/deviceTransfer';
import { createGroupLinks } from '../services/features/joinRequests/groupLinks';
import { createApiClient } from '../services/infrastructure/api/apiClient';
import { deleteStalePlaintextFiles } from '../services/infrastructure/plaintextFiles/plaintextFiles';
import { createDeviceSecrets } from '../services/infrastructure/storage/deviceSecrets';
import { createInstallation } from '../services/infrastructure/storage/installation';
import { bindTextSettings } from './bindTextSettings';
import { createServiceLifetime } from './createServiceLifetime';
import { openSession, TABLE_CATALOGUE } from './openSession';
import type { FormatterFactory } from './session';

/** The composition root, one for each process. Nothing touches storage or the network until `startServices` or a wake. */
export function createServices(
  devicePlatform: Platform,
  config: AppConfig,
  createFormatter: FormatterFactory,
) {
  const installation = createInstallation(devicePlatform);
  const platform = installation.guardedPlatform;
  const appStore = createAppStore();
  const readDeviceLanguage = () =>
    appStore.dispatch(
      setDeviceLanguage(matchLanguage(platform.deviceInfo.listLanguageTags())),
    );
  readDeviceLanguage();
  bindTextSettings(appStore);
  const secrets = createDeviceSecrets(platform.secureStorage);
  const sessionWakes = createWakeListeners();
  const appContext = {
    platform: {
      ...platform,
      // A wake reaches the session after its task has opened it.
      pushChannel: platform.pushChannel && {
        ...platform.pushChannel,
        onWake: sessionWakes.onWake,
      },
    },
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
  let opening: Promise<unknown> = Promise.resolve();
  const runInOrder = pLimit(1);

  /** Android can destroy the activity during a start, whose session is then closed before the next start. */
  function restoreSession(): Promise<void> {
    const ownSubscriptions = subscriptions;
    return runInOrder(async () => {
      await sessionManager.restoreSession();
      if (ownSubscriptions.length === 0) {
        sessionManager.closeSession();
      }
    });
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

  const { runWakeTask, ...lifetime } = createServiceLifetime(platform.clock, {
    lockApp: appLock.lockApp,

    async openServices() {
      readDeviceLanguage();
      if (subscriptions.length === 0) {
        subscriptions = [
          appLock.watchLifecycle(),
          signOutQueue.startRetrying(),
          startPolicyFetching(appContext, sessionManager.getSession),
          platform.appLifecycle.addListener(retryFailedStart),
          platform.appLifecycle.addListener(readDeviceLanguage),
        ];
        opening = Promise.all([
          deleteStalePlaintextFiles(platform),
          restoreSession(),
        ]);
      } else if (appStore.getState().session.phase === 'startFailed') {
        opening = restoreSession();
      }
      await opening;
    },

    closeServices() {
      subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
      sessionManager.closeSession();
    },
  });
  platform.pushChannel?.onWake(conversationId =>
    runWakeTask(() => sessionWakes.dispatchWake(conversationId)),
  );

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
    deviceTransfer: createDeviceTransfer(
      {
        ...appContext,
        catalogue: TABLE_CATALOGUE,
        sessionManager: { ...sessionManager, restoreSession },
      },
      pinCodeVerifier,
    ),
    groupLinks: createGroupLinks(devicePlatform, appStore),
    ...lifetime,
  };
}

export type Services = ReturnType<typeof createServices>;
