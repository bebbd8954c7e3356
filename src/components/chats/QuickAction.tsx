import { StyleSheet } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, pressScales, useTheme } from '../../theme';
import {
  AppText,
  IconCircle,
  type IconComponent,
  PressableScale,
  useControlColor,
} from '../../ui';

interface QuickActionProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

export function QuickAction({ label, icon, onPress }: QuickActionProps) {
  const { colors } = useTheme();
  const controlColor = useControlColor();
  return (
    <PressableScale
      pressedScale={pressScales.chip}
      onPress={() => onPress()}
      style={styles.action}
    >
      <IconCircle
        icon={icon}
        size={54}
        iconSize={22}
        color={colors.accent}
        backgroundColor={controlColor}
      />
      <AppText
        variant="caption"
        weight="500"
        align="center"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, maxWidth: 88, alignItems: 'center', gap: 6 },
});
