import Toast from 'react-native-toast-message';
import { durationsMs } from '../theme';
import type { IconComponent } from './iconComponent';

export const TOAST_TYPE = 'wardline';
const READING_TIME_PER_CHARACTER_MS = 55;

export type ToastTone = 'info' | 'success' | 'warning' | 'error';

export interface ToastOptions {
  tone: ToastTone;
  text: string;
  title?: string;
  /** Replaces the tone's icon. */
  icon?: IconComponent;
  onPress?: () => void;
}

/** A long or pressable toast stays up to twice the usual duration. */
export function getToastDurationMs({ text, onPress }: ToastOptions): number {
  const maxDurationMs = 2 * durationsMs.toast;
  const readingTimeMs = Math.max(
    durationsMs.toast,
    text.length * READING_TIME_PER_CHARACTER_MS,
  );
  return onPress ? maxDurationMs : Math.min(maxDurationMs, readingTimeMs);
}

/** Shows the toast in the most recently mounted OverlayProvider. */
export function showToast(options: ToastOptions): void {
  Toast.show({
    type: TOAST_TYPE,
    props: { ...options },
    visibilityTime: getToastDurationMs(options),
  });
}

export function hideToasts(): void {
  Toast.hide();
}
