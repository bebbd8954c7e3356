import type {
  Clipboard,
  CrashReporter,
  HapticKind,
  Haptics,
  Links,
  ShareSheet,
} from '../../src/platform';
import type { MemoryPlaintextCache } from './plaintextCache';

export function createRecordingShareSheet(
  plaintextCache: MemoryPlaintextCache,
): ShareSheet & {
  readonly sharedTexts: readonly string[];
  readonly sharedPdfs: readonly Uint8Array[];
  setCancelling(isCancelling: boolean): void;
} {
  const sharedTexts: string[] = [];
  const sharedPdfs: Uint8Array[] = [];
  let shouldCancel = false;
  return {
    sharedTexts,
    sharedPdfs,
    setCancelling(isCancelling) {
      shouldCancel = isCancelling;
    },
    async sharePdf(path) {
      if (shouldCancel) {
        return 'cancelled';
      }
      sharedPdfs.push(plaintextCache.readFile(path));
      return 'shared';
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

export function createRecordingClipboard(): Clipboard & {
  readonly copiedTexts: readonly string[];
} {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    copyText(text) {
      copiedTexts.push(text);
    },
  };
}

export function createRecordingHaptics(): Haptics & {
  readonly feedbackKinds: readonly HapticKind[];
} {
  const feedbackKinds: HapticKind[] = [];
  return {
    feedbackKinds,
    triggerFeedback(kind) {
      feedbackKinds.push(kind);
    },
  };
}

/** The entry that `openAppSettings` appends to `openedUrls`. */
const APP_SETTINGS_URL = 'app-settings:';

export function createRecordingLinks(): Links & {
  readonly openedUrls: readonly string[];
} {
  const openedUrls: string[] = [];
  async function openUrl(url: string) {
    openedUrls.push(url);
  }
  return {
    openedUrls,
    openUrl,
    openAppSettings: () => openUrl(APP_SETTINGS_URL),
  };
}

export function createRecordingCrashReporter(): CrashReporter & {
  /** Every error passed to `reportError`, so that a test can detect a failure that the app caught. */
  readonly caughtErrors: readonly unknown[];
  isEnabled(): boolean;
} {
  const caughtErrors: unknown[] = [];
  let isReportingEnabled = false;
  return {
    caughtErrors,
    isEnabled: () => isReportingEnabled,
    setEnabled(isEnabled) {
      isReportingEnabled = isEnabled;
    },
    reportError(error) {
      caughtErrors.push(error);
    },
  };
}
