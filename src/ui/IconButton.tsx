import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { pressScales, sizes, useTheme } from '../theme';
import { IconCircle } from './IconCircle';
import type { IconComponent } from './iconComponent';
import { memoizeControl } from './memoizeControl';
import { PressableScale } from './PressableScale';
import { useControlColor } from './surface';

export interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** Called instead of `onPress` when the button is held. */
  onLongPress?: () => void;
  onPressOut?: () => void;
  /** `viewer` goes over a photo or the camera preview. */
  variant?: 'plain' | 'filled' | 'accent' | 'viewer';
  /** Diameter of the visible circle. The touch target is never smaller than 44. */
  size?: number;
  iconSize?: number;
  /** Overrides the variant's icon colour. */
  color?: string;
  isDisabled?: boolean;
  /** For a stepper, which counts every tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  onPressOut,
  variant = 'plain',
  size = variant === 'viewer' ? 44 : 40,
  iconSize = 22,
  color,
  isDisabled = false,
  isRepeatable,
  style,
  testID,
}: IconButtonProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const { background, foreground } = {
    plain: { background: 'transparent', foreground: colors.textPrimary },
    filled: { background: controlColor, foreground: colors.textPrimary },
    accent: {
      background: colors.accentStrong,
      foreground: colors.textOnAccent,
    },
    viewer: { background: colors.viewerControl, foreground: colors.viewerText },
  }[variant];

  return (
    <PressableScale
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      onPressOut={onPressOut}
      pressedScale={pressScales.headerIcon}
      style={[styles.target, isDisabled && styles.disabled, style]}
      testID={testID}
    >
      <IconCircle
        icon={icon}
        size={size}
        iconSize={iconSize}
        color={color ?? foreground}
        backgroundColor={background}
      />
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.45 },
});
