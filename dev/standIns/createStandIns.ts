import type { Platform, Transport } from '../../src/platform';
import { systemClock } from '../../src/platform/native/systemClock';
import { createMemoryAppLifecycle } from './appLifecycle';
import { createMemoryAudioRecorder, createSyntheticAudioPlayer } from './audio';
import { createMemoryBiometricStorage } from './biometricStorage';
import { createMemoryCamera } from './camera';
import { createAdjustableClock } from './clock';
import { createMemoryDeviceInfo } from './deviceInfo';
import { createMemoryDocumentPicker } from './documentPicker';
import { createMemoryFileStorage } from './fileStorage';
import { createMemoryIncomingLinks } from './incomingLinks';
import { createMemoryKeyValueStorage } from './keyValueStorage';
import type { MemoryDisk } from './memoryDisk';
import { createMemoryNetworkMonitor } from './networkMonitor';
import { createMemoryPhotoPicker } from './photoPicker';
import { createMemoryPlaintextCache } from './plaintextCache';
import { createSocketPushChannel } from './pushChannel';
import {
  createRecordingClipboard,
  createRecordingCrashReporter,
  createRecordingHaptics,
  createRecordingLinks,
  createRecordingShareSheet,
} from './recorders';
import { createMemoryScreenCaptureGuard } from './screenCaptureGuard';
import { createMemoryScreenWakeLock } from './screenWakeLock';
import { createMemorySecureStorage } from './secureStorage';
import { createSwitchableTransport } from './switchableTransport';
import { createMemorySystemNotifications } from './systemNotifications';

/** The stand-ins that Node and the browser share. */
export function createStandIns(disk: MemoryDisk, baseTransport: Transport) {
  const networkMonitor = createMemoryNetworkMonitor();
  const clock = createAdjustableClock(systemClock);
  const plaintextCache = createMemoryPlaintextCache(disk);
  const appLifecycle = createMemoryAppLifecycle();
  const transport = createSwitchableTransport(baseTransport, networkMonitor);
  return {
    secureStorage: createMemorySecureStorage(disk),
    biometricStorage: createMemoryBiometricStorage(disk),
    keyValueStorage: createMemoryKeyValueStorage(disk),
    fileStorage: createMemoryFileStorage(disk),
    plaintextCache,
    camera: createMemoryCamera(),
    audioRecorder: createMemoryAudioRecorder(plaintextCache),
    audioPlayer: createSyntheticAudioPlayer(plaintextCache),
    documentPicker: createMemoryDocumentPicker(),
    // Node draws nothing.
    pdfRenderer: { PdfView: () => null } as Platform['pdfRenderer'],
    photoPicker: createMemoryPhotoPicker(),
    transport,
    networkMonitor,
    pushChannel: createSocketPushChannel({
      transport,
      networkMonitor,
      appLifecycle,
      clock,
    }),
    systemNotifications: createMemorySystemNotifications(clock),
    clock,
    appLifecycle,
    screenCaptureGuard: createMemoryScreenCaptureGuard(),
    screenWakeLock: createMemoryScreenWakeLock(),
    shareSheet: createRecordingShareSheet(plaintextCache),
    clipboard: createRecordingClipboard(),
    haptics: createRecordingHaptics(),
    links: createRecordingLinks(),
    incomingLinks: createMemoryIncomingLinks(),
    deviceInfo: createMemoryDeviceInfo(),
    crashReporter: createRecordingCrashReporter(),
  } satisfies Omit<Platform, 'crypto' | 'imageCodec'>;
}
