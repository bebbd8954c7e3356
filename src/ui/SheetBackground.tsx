import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { SurfaceContext, useSurfaceColor } from './surface';

/** Replaces the library's background, which screen readers announce as a slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  const backgroundColor = useSurfaceColor(useContext(SurfaceContext));
  return <View style={[style, styles.background, { backgroundColor }]} />;
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0 -1px 0 ${colors.translucentBorder}`,
    pointerEvents: 'none',
  },
}));
