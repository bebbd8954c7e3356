import { getErrorText } from '../i18n/errors';
import { showToast } from '../ui';

/** A save can fail after the user has left the screen that shows its error. */
export function showErrorIfClosed(
  navigation: { isFocused(): boolean },
  error: unknown,
): void {
  if (!navigation.isFocused()) {
    showToast({ tone: 'error', text: getErrorText(error) });
  }
}
