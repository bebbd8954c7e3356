import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import { AppText, TEXT_TONE_COLORS, type TextTone } from './AppText';
import { useIsTextLarge } from './CompactTextScope';
import type { IconComponent } from './iconComponent';
import { memoizeControl } from './memoizeControl';
import { PressableScale } from './PressableScale';
import { useControlColor } from './surface';

/** A large button's label then has the size of a small one's at 200%. */
const LARGE_LABEL_MAX_FONT_SCALE = 1.75;

type ButtonVariant =
  'primary' | 'secondary' | 'text' | 'danger' | 'dangerSecondary' | 'inverted';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'medium' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export const Button = memoizeControl(function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  const isLabelLimited = useIsTextLarge() && size === 'large';
  const variants: Record<ButtonVariant, [background: string, tone: TextTone]> =
    {
      primary: [colors.accentStrong, 'onAccent'],
      secondary: [controlColor, 'primary'],
      text: ['transparent', 'accent'],
      danger: [colors.dangerStrong, 'onAccent'],
      dangerSecondary: [controlColor, 'danger'],
      inverted: [colors.textPrimary, 'inverted'],
    };
  const [backgroundColor, tone] = variants[variant];
  const contentColor = colors[TEXT_TONE_COLORS[tone]];

  return (
    <PressableScale
      {...pressableProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View
        style={[
          styles.pill,
          styles[size],
          { backgroundColor },
          isDisabled && styles.disabled,
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={contentColor} />}
        {Icon && !isLoading && (
          <Icon
            size={size === 'small' ? 16 : 19}
            color={contentColor}
            strokeWidth={2.3}
          />
        )}
        <AppText
          variant={size === 'large' ? 'button' : 'buttonSmall'}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={
            isLabelLimited ? LARGE_LABEL_MAX_FONT_SCALE : undefined
          }
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  large: { minHeight: 50, paddingHorizontal: spacing.xl },
  medium: { minHeight: 42, paddingHorizontal: 14 },
  small: { minHeight: 34, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
