import { getErrorText } from '../i18n/getErrorText';
import { showToast } from '../ui';

export function showErrorToast(error: unknown): void {
  showToast({ tone: 'error', text: getErrorText(error) });
}

/** A write to the record store throws when the disk is full. */
export function saveOrShowError(saveChange: () => void): void {
  try {
    saveChange();
  } catch (error) {
    showErrorToast(error);
  }
}

/** A save can fail after the user has left the screen that shows its error. */
export function showErrorIfClosed(
  navigation: { isFocused(): boolean },
  error: unknown,
): void {
  if (!navigation.isFocused()) {
    showErrorToast(error);
  }
}
