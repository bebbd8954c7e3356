import { Platform } from 'react-native';
import { CaptureProtection } from 'react-native-capture-protection';
import type { AppLifecycle, ScreenCaptureGuard } from '../system';

const ANDROID_13_API_LEVEL = 33;

// On iOS this option's secure layer also blanks recordings. Android ignores the options and sets FLAG_SECURE.
const PROTECTION_OPTIONS = { screenshot: true };

export function createScreenCaptureGuard(
  appLifecycle: AppLifecycle,
  reportError: (error: unknown) => void,
): ScreenCaptureGuard {
  // Before Android 13 only FLAG_SECURE keeps content out of the app switcher, so it is never cleared.
  const isAlwaysBlocked =
    Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL;
  const blocks = new Set<symbol>();

  function applyProtection() {
    const result =
      isAlwaysBlocked || blocks.size > 0
        ? CaptureProtection.prevent(PROTECTION_OPTIONS)
        : CaptureProtection.allow(PROTECTION_OPTIONS);
    result.catch(reportError);
  }

  // The flag belongs to the activity's window, which Android can recreate in the background.
  appLifecycle.addListener(state => {
    if (state === 'active') {
      applyProtection();
    }
  });

  return {
    blockCapture() {
      const block = Symbol();
      blocks.add(block);
      applyProtection();
      return () => {
        blocks.delete(block);
        applyProtection();
      };
    },
  };
}
