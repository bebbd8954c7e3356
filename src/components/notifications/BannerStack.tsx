import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../hooks/useAppSelector';
import { sizes, spacing } from '../../theme';

/** Positions banners over every screen, below the header, which names the conversation and its patient. Lock has no header. */
export function BannerStack({ children }: { children: ReactNode }) {
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const top =
    useSafeAreaInsets().top +
    (isLocked ? 0 : sizes.conversationHeader) +
    spacing.xs;
  return (
    <View style={[styles.stack, { top }]} testID="banner-stack">
      {children}
    </View>
  );
}

// The side margins keep the controls at both ends of a covered bar reachable.
const SIDE_MARGIN = sizes.touchTarget + spacing.sm;

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    gap: spacing.xs,
  },
});
