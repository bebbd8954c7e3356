export type Unsubscribe = () => void;
export type CancelTimer = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getWallTimeMs(): number;
  /**
   * Milliseconds from an arbitrary origin. Never decreases. On iOS and Android it includes device sleep; elsewhere it
   * may pause.
   */
  getMonotonicTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Resolves in a later task, so that input and rendering can run during a long computation. */
  yieldToEventLoop(): Promise<void>;
}

export type AppLifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): AppLifecycleState;
  addListener(listener: (state: AppLifecycleState) => void): Unsubscribe;
}

export interface ScreenCaptureGuard {
  /** Blocks screenshots and recording until every caller has called the returned function. */
  blockCapture(): Unsubscribe;
}

export interface ScreenWakeLock {
  /** Keeps the screen on while the app is in the foreground, until every caller has called the returned function. */
  keepAwake(): Unsubscribe;
}

export interface ShareSheet {
  /** Also resolves when the user cancels. */
  shareText(text: string): Promise<void>;
  /**
   * Offers the PDF at `path` in the `PlaintextCache`. `shared` means that the user chose a destination, which on
   * Android reads the file afterwards.
   */
  sharePdf(path: string): Promise<'shared' | 'cancelled'>;
}

export interface Clipboard {
  /** Marks the text as sensitive: local to this device, expiring or hidden, as far as the system allows. */
  copyText(text: string): void;
}

export type HapticKind =
  'selection' | 'light' | 'longPress' | 'success' | 'error';

export interface Haptics {
  triggerFeedback(kind: HapticKind): void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** URLs with the app's own scheme that the user opens in another app. */
export interface IncomingLinks {
  /** The URL that started the UI, which no listener receives. */
  getLaunchUrl(): Promise<string | null>;
  addListener(listener: (url: string) => void): Unsubscribe;
}

export interface TimeSettings {
  /** An IANA name, such as `Europe/London`. */
  readonly timeZone: string;
  readonly is24HourClock: boolean;
}

export interface DeviceInfo {
  /** The name that its user gave the device, or its model where the system hides that name. */
  getDeviceName(): Promise<string>;
  getAppVersion(): string;
  /** A BCP 47 tag, such as `en-GB`. */
  getLocale(): string;
  /** The user's languages as BCP 47 tags, most preferred first. They can change while the app runs. */
  listLanguageTags(): readonly string[];
  /** The system's current values, which can change while the app runs. */
  getTimeSettings(): TimeSettings;
}

export interface CrashReporter {
  /** Nothing is recorded or sent while reporting is disabled, which is the initial state. */
  setEnabled(isEnabled: boolean): void;
  reportError(error: unknown): void;
}
