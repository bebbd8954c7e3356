import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing, useTheme } from '../../theme';
import {
  AppText,
  IconCircle,
  type IconComponent,
  memoizeControl,
  PressableScale,
} from '../../ui';

interface ToolbarButtonProps {
  icon: IconComponent;
  label: string;
  /** When defined, the button is a radio. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export const ToolbarButton = memoizeControl(function ToolbarButton({
  icon,
  label,
  isSelected,
  isDisabled = false,
  onPress,
}: ToolbarButtonProps) {
  const { colors } = useTheme();
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <IconCircle
        icon={icon}
        size={44}
        iconSize={21}
        color={isSelected ? colors.viewerBackground : colors.viewerText}
        backgroundColor={isSelected ? colors.viewerText : colors.viewerControl}
      />
      <AppText
        variant="timestamp"
        weight="600"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
});

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disabled: { opacity: 0.45 },
});
