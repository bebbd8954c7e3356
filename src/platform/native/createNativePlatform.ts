import { Platform as ReactNativePlatform } from 'react-native';
import {
  getBuildNumber,
  getBundleId,
  getVersion,
} from 'react-native-device-info';
import QuickCrypto from 'react-native-quick-crypto';
import type { Platform } from '..';
import { createAudioPlayer, createAudioRecorder } from './audio';
import { camera } from './camera';
import { createCrashReporter } from './createCrashReporter';
import { createCryptoProvider } from './createCryptoProvider';
import { createFileStorage } from './createFileStorage';
import { createKeySealer, createWebCryptoSuite } from './createKeySealer';
import { createNetworkMonitor } from './createNetworkMonitor';
import { createPushChannel } from './createPushChannel';
import { createXhrTransport } from './createXhrTransport';
import { documentPicker } from './documentPicker';
import { imageCodec } from './imageCodec';
import { createBiometricStorage, createSecureStorage } from './keychain';
import { mmkvStorage } from './mmkvStorage';
import { PdfView } from './PdfView';
import { photoPicker } from './photoPicker';
import { plaintextCache } from './plaintextCache';
import { createScreenCaptureGuard } from './screenCaptureGuard';
import { screenWakeLock } from './screenWakeLock';
import BootClock from './specs/NativeBootClock';
import { systemClock } from './systemClock';
import { systemNotifications } from './systemNotifications';
import {
  appLifecycle,
  clipboard,
  deviceInfo,
  haptics,
  incomingLinks,
  links,
  shareSheet,
} from './systemServices';

// Changing either name makes the data of installed apps unreachable.
const KEYCHAIN_NAMESPACE = 'org.wardline';
const VAULT_DIRECTORY_NAME = 'vault';

/** Requires the globals of `installGlobals`. */
export function createNativePlatform({
  sentryDsn,
}: {
  readonly sentryDsn?: string;
}): Platform {
  const crashReporter = createCrashReporter({
    dsn: sentryDsn,
    release: `${getBundleId()}@${getVersion()}`,
    dist: getBuildNumber(),
  });

  return {
    crypto: createCryptoProvider(
      QuickCrypto,
      createKeySealer(createWebCryptoSuite()),
    ),
    secureStorage: createSecureStorage(KEYCHAIN_NAMESPACE),
    biometricStorage: createBiometricStorage(KEYCHAIN_NAMESPACE),
    keyValueStorage: mmkvStorage,
    fileStorage: createFileStorage(VAULT_DIRECTORY_NAME),
    plaintextCache,
    camera,
    photoPicker,
    documentPicker,
    pdfRenderer: { PdfView },
    imageCodec,
    audioRecorder: createAudioRecorder(),
    audioPlayer: createAudioPlayer(),
    transport: createXhrTransport({
      // React Native's ProgressRequestBody.kt counts each byte twice.
      uploadCountsPerByte: ReactNativePlatform.OS === 'android' ? 2 : 1,
    }),
    networkMonitor: createNetworkMonitor(appLifecycle),
    pushChannel: createPushChannel(),
    systemNotifications,
    clock: {
      ...systemClock,
      getMonotonicTimeMs: () => BootClock.getElapsedTimeMs(),
    },
    appLifecycle,
    screenCaptureGuard: createScreenCaptureGuard(
      appLifecycle,
      crashReporter.reportError,
    ),
    screenWakeLock,
    shareSheet,
    clipboard,
    haptics,
    links,
    incomingLinks,
    deviceInfo,
    crashReporter,
  };
}
