import type { AppConfig } from '../config/appConfig';
import type { Platform, Unsubscribe } from '../platform';
import { createAppStore } from '../redux/store';
import { createApiClient } from '../services/api/apiClient';
import { createRegistration } from '../services/auth/registration';
import { createSessionManager } from '../services/auth/sessionManager';
import { createAppLock } from '../services/lock/appLock';
import { createPinVerifier } from '../services/lock/pinVerifier';
import { createDeviceSecrets } from '../services/storage/deviceSecrets';
import { createInstallation } from '../services/storage/installation';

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
  const pinVerifier = createPinVerifier(platform, secrets);
  const sessionManager = createSessionManager(
    appContext,
    installation,
    pinVerifier,
  );
  const appLock = createAppLock(
    platform,
    appStore,
    pinVerifier,
    sessionManager,
  );
  let stopWatchingLifecycle: Unsubscribe | null = null;

  return {
    platform,
    config,
    appStore,
    sessionManager,
    appLock,
    registration: createRegistration(appContext, pinVerifier, sessionManager),

    startServices(): Promise<void> {
      stopWatchingLifecycle = appLock.watchLifecycle();
      return sessionManager.restoreSession();
    },

    stopServices(): void {
      stopWatchingLifecycle?.();
      sessionManager.closeSession();
    },
  };
}

export type Services = ReturnType<typeof createServices>;
