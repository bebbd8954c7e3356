import { View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  pressScales,
  useTheme,
} from '../theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { useHaptics } from './HapticsProvider';
import type { IconComponent } from './iconComponent';
import { memoizeControl } from './memoizeControl';
import { PressableScale } from './PressableScale';

export interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `radio` when `isSelected` is defined, otherwise `button`. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconComponent;
  count?: number;
  testID?: string;
}

export const Chip = memoizeControl(function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon: Icon,
  count = 0,
  testID,
}: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const haptics = useHaptics();
  const color = isSelected ? colors.textInverted : colors.textPrimary;
  return (
    <PressableScale
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected === true}
      pressedScale={pressScales.chip}
      onPress={() => {
        haptics.triggerFeedback('selection');
        onPress();
      }}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {Icon && <Icon size={16} color={color} />}
        <AppText
          variant="secondary"
          weight="600"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.label, { color }]}
        >
          {label}
        </AppText>
        {count > 0 && <CountBadge count={count} size="small" />}
      </View>
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 34,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.controlFill,
  },
  selected: { backgroundColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
