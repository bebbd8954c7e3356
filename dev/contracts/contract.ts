import type {
  AlertRestriction,
  HapticKind,
  NotificationChannel,
  Platform,
  TimeSettings,
} from '../../src/platform';

/**
 * Performs and observes what happens outside the app: a tester on a physical device, the stand-ins' controls in Jest.
 */
export interface ContractDriver {
  confirmSharedText(text: string): Promise<boolean>;
  /** Arranges that the next share sheet for a file is completed or cancelled. */
  prepareShareSheet(isCompleted: boolean): Promise<void>;
  confirmSharedPdf(): Promise<boolean>;
  confirmCopiedText(text: string): Promise<boolean>;
  confirmOpenedUrl(url: string): Promise<boolean>;
  /** Opens `url` as another app would. */
  openAppLink(url: string): Promise<void>;
  confirmFeedback(kind: HapticKind): Promise<boolean>;
  confirmCaptureBlocked(): Promise<boolean>;
  confirmScreenAwake(): Promise<boolean>;
  /** Arranges that the next picker selects `photoCount` photos, or is cancelled when that is 0. */
  preparePhotoSelection(photoCount: number): Promise<void>;
  /** Arranges that the next file picker selects a PDF, or is cancelled. */
  preparePdfSelection(isSelected: boolean): Promise<void>;
  /** Arranges that the next biometric prompt is accepted or cancelled. */
  prepareBiometricPrompt(isAccepted: boolean): Promise<void>;
  /** Moves the app to the background and back. */
  cycleAppState(): Promise<void>;
  /** Disconnects the network and reconnects it. */
  cycleNetwork(): Promise<void>;
  /** Changes the system's settings while the app is in the background. */
  changeTimeSettings(settings: TimeSettings): Promise<void>;
  /** Accepts the prompt, or changes the setting, that `requestExemption` has opened. */
  grantExemption(restriction: AlertRestriction): Promise<void>;
  confirmSound(channel: NotificationChannel): Promise<boolean>;
  confirmBadgeCount(count: number): Promise<boolean>;
  confirmDueNotification(id: string): Promise<boolean>;
  tapNotification(id: string): Promise<void>;
  /** Waits for a repetition of the reminder and selects its silence action. */
  silenceReminder(): Promise<void>;
}

export interface ContractContext extends Platform {
  /** Origin of a running Wardline server. */
  readonly serverUrl: string;
  readonly driver: ContractDriver;
}

export interface ContractCase {
  readonly title: string;
  /** On a physical device, the case requires an action or a confirmation from the tester. */
  readonly isInteractive?: boolean;
  /** Throws when the implementation breaks the contract. */
  run(context: ContractContext): void | Promise<void>;
}

export type Contract = readonly ContractCase[];
