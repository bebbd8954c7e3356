import BootSplash from 'react-native-bootsplash';

export function hideBootSplash(): void {
  void BootSplash.hide({ fade: true });
}
