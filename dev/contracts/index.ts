import type { Platform } from '../../src/platform';
import * as audio from './audioContracts';
import type { Contract } from './contract';
import { cryptoContract } from './cryptoContract';
import * as documents from './documentContracts';
import * as media from './mediaContracts';
import * as network from './networkContracts';
import { systemNotificationsContract } from './notificationsContract';
import { runtimeContract } from './runtimeContract';
import * as storage from './storageContracts';
import * as system from './systemContracts';

export type * from './contract';

/** The suites use no test framework, so that Jest and the native self-test screen run the same cases. */
export const CONTRACTS: Record<keyof Platform | 'runtime', Contract> = {
  runtime: runtimeContract,
  crypto: cryptoContract,
  secureStorage: storage.secureStorageContract,
  biometricStorage: storage.biometricStorageContract,
  keyValueStorage: storage.keyValueStorageContract,
  fileStorage: storage.fileStorageContract,
  plaintextCache: storage.plaintextCacheContract,
  camera: media.cameraContract,
  photoPicker: media.photoPickerContract,
  documentPicker: documents.documentPickerContract,
  pdfRenderer: documents.pdfRendererContract,
  imageCodec: media.imageCodecContract,
  audioRecorder: audio.audioRecorderContract,
  audioPlayer: audio.audioPlayerContract,
  transport: network.transportContract,
  networkMonitor: network.networkMonitorContract,
  pushChannel: network.pushChannelContract,
  systemNotifications: systemNotificationsContract,
  clock: system.clockContract,
  appLifecycle: system.appLifecycleContract,
  screenCaptureGuard: system.screenCaptureGuardContract,
  screenWakeLock: system.screenWakeLockContract,
  shareSheet: system.shareSheetContract,
  clipboard: system.clipboardContract,
  haptics: system.hapticsContract,
  links: system.linksContract,
  incomingLinks: system.incomingLinksContract,
  deviceInfo: system.deviceInfoContract,
  crashReporter: system.crashReporterContract,
};
