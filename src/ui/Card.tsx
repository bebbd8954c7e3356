import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '../theme';
import {
  SurfaceContext,
  useContrastingSurface,
  useSurfaceColor,
} from './surface';

export interface CardProps extends Pick<
  ViewProps,
  'style' | 'role' | 'aria-label' | 'testID'
> {
  children: ReactNode;
  /** For content other than rows. */
  isPadded?: boolean;
  /** Set to false inside a container that has its own side padding. */
  hasMargin?: boolean;
}

export function Card({
  children,
  isPadded = false,
  hasMargin = true,
  style,
  ...viewProps
}: CardProps) {
  const surface = useContrastingSurface();
  const backgroundColor = useSurfaceColor(surface);
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor },
        hasMargin && styles.margin,
        isPadded && styles.padding,
        style,
      ]}
    >
      <SurfaceContext value={surface}>{children}</SurfaceContext>
      <View style={[styles.firstSeparatorMask, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  margin: { marginHorizontal: spacing.cardMargin },
  padding: { padding: 14 },
  // Every Row draws a separator at its top, so rows can be wrapped or conditional without knowing their index.
  firstSeparatorMask: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
});
