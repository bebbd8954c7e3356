import Animated from 'react-native-reanimated';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { useEmphasisStyle } from './useEmphasisStyle';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  isMuted?: boolean;
  size?: 'regular' | 'small';
  testID?: string;
}

export function CountBadge({
  count,
  isMuted = false,
  size = 'regular',
  testID,
}: CountBadgeProps) {
  const styles = useStyles();
  const emphasisStyle = useEmphasisStyle(count, 1.28);
  if (count <= 0) {
    return null;
  }
  return (
    <Animated.View
      style={[
        styles.badge,
        styles[size],
        isMuted && styles.muted,
        emphasisStyle,
      ]}
      testID={testID}
    >
      <AppText
        variant="badge"
        tone="onAccent"
        hasTabularNumerals
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={size === 'small' && styles.smallText}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentStrong,
  },
  regular: { minWidth: 22, minHeight: 22, paddingHorizontal: 6 },
  small: { minWidth: 17, minHeight: 17, paddingHorizontal: 4 },
  smallText: { fontSize: 10, fontWeight: '800' },
  muted: { backgroundColor: colors.badgeMuted },
}));
