import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme';
import { CountBadge, type IconComponent, Pressable } from '../../ui';

export const EDGE_BUTTON_HEIGHT = 56;

interface EdgeButtonProps {
  icon: IconComponent;
  label: string;
  count: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

/** Floats over the message list. It is no wider than a row's margin and a bubble's padding, so it covers no message text. */
export function EdgeButton({
  icon: Icon,
  label,
  count,
  onPress,
  style,
}: EdgeButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View style={[styles.tab, pressed && styles.pressed]}>
          <Icon size={20} strokeWidth={2.3} color={colors.textPrimary} />
          <CountBadge count={count} size="small" />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    target: {
      width: sizes.touchTarget,
      height: EDGE_BUTTON_HEIGHT,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
    tab: {
      width: spacing.xxl + spacing.sm,
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingVertical: 6,
      borderTopStartRadius: radii.notice,
      borderBottomStartRadius: radii.notice,
      borderWidth: StyleSheet.hairlineWidth,
      borderEndWidth: 0,
      borderColor: colors.translucentBorder,
      backgroundColor: colors.backgroundElevated,
      boxShadow: shadows.toast,
    },
    pressed: { backgroundColor: colors.backgroundGrouped },
  }),
);
