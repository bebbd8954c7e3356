import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.lg;
}
