import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';

/** Positions banners above every screen, the lock screen included. */
export function BannerStack({ children }: { children: ReactNode }) {
  const top = useSafeAreaInsets().top + spacing.xs;
  return (
    <View style={[styles.stack, { top }]} testID="banner-stack">
      {children}
    </View>
  );
}

// The side margins keep a header's Back button and last action reachable.
const SIDE_MARGIN = sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    gap: spacing.xs,
  },
});
