import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, radii, useTheme } from '../theme';
import { AppText } from './AppText';
import { useHaptics } from './HapticsProvider';
import type { IconComponent } from './iconComponent';
import { Pressable } from './Pressable';
import { useControlColor } from './surface';

export const PIN_KEY_WIDTH = 72;

export interface PinKeyProps {
  label: string;
  /** Shown instead of the label, on an unfilled key. */
  icon?: IconComponent;
  onPress: () => void;
  isDisabled?: boolean;
}

export function PinKey({
  label,
  icon: Icon,
  onPress,
  isDisabled,
}: PinKeyProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const haptics = useHaptics();
  const idleColor = Icon ? 'transparent' : controlColor;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable
      onPress={() => {
        haptics.triggerFeedback('selection');
        onPress();
      }}
      style={({ pressed }) => [
        styles.key,
        { backgroundColor: pressed ? colors.switchTrack : idleColor },
      ]}
    >
      {Icon ? (
        <Icon size={26} color={colors.textPrimary} />
      ) : (
        <AppText
          variant="keypadDigit"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    width: PIN_KEY_WIDTH,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
