import type { AudioPlayer, AudioRecorder } from './audio';
import type { CryptoProvider } from './crypto';
import type { DocumentPicker, PdfRenderer } from './documents';
import type { Camera, ImageCodec, PhotoPicker } from './media';
import type { NetworkMonitor, PushChannel, Transport } from './network';
import type { SystemNotifications } from './notifications';
import type {
  BiometricStorage,
  FileStorage,
  KeyValueStorage,
  PlaintextCache,
  SecureStorage,
} from './storage';
import type {
  AppLifecycle,
  Clipboard,
  Clock,
  CrashReporter,
  DeviceInfo,
  Haptics,
  IncomingLinks,
  Links,
  ScreenCaptureGuard,
  ScreenWakeLock,
  ShareSheet,
} from './system';

export type * from './audio';
export type * from './crypto';
export type * from './documents';
export type * from './media';
export type * from './network';
export type * from './notifications';
export type * from './storage';
export type * from './system';

/** Everything that the app needs from a device. An entry point builds one and passes it to `<App>`. */
export interface Platform {
  readonly crypto: CryptoProvider;
  readonly secureStorage: SecureStorage;
  readonly biometricStorage: BiometricStorage;
  readonly keyValueStorage: KeyValueStorage;
  readonly fileStorage: FileStorage;
  readonly plaintextCache: PlaintextCache;
  readonly camera: Camera;
  readonly photoPicker: PhotoPicker;
  readonly documentPicker: DocumentPicker;
  readonly pdfRenderer: PdfRenderer;
  readonly imageCodec: ImageCodec;
  readonly audioRecorder: AudioRecorder;
  readonly audioPlayer: AudioPlayer;
  readonly transport: Transport;
  readonly networkMonitor: NetworkMonitor;
  readonly pushChannel: PushChannel | null;
  readonly systemNotifications: SystemNotifications;
  readonly clock: Clock;
  readonly appLifecycle: AppLifecycle;
  readonly screenCaptureGuard: ScreenCaptureGuard;
  readonly screenWakeLock: ScreenWakeLock;
  readonly shareSheet: ShareSheet;
  readonly clipboard: Clipboard;
  readonly haptics: Haptics;
  readonly links: Links;
  readonly incomingLinks: IncomingLinks;
  readonly deviceInfo: DeviceInfo;
  readonly crashReporter: CrashReporter;
}
