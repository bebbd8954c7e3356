import { showToast } from '../../ui';

/** A save can finish after the user has left its screen, and must then not close another one. */
export function closeSavedScreen(
  navigation: { isFocused(): boolean; goBack(): void },
  successText: string,
): void {
  showToast({ tone: 'success', text: successText });
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}
