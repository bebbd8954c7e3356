import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  spacing,
  useTheme,
  type StatusTone,
} from '../theme';
import { AppText } from './AppText';
import type { IconComponent } from './iconComponent';

const MIN_HEIGHT = 22;

interface StatusPillProps {
  label: string;
  tone?: StatusTone;
  icon?: IconComponent;
  isMultiline?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const StatusPill = memo(function StatusPill({
  label,
  tone = 'neutral',
  icon: Icon,
  isMultiline = false,
  style,
}: StatusPillProps) {
  const { text: color, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }, style]}>
      {Icon && (
        <View>
          <Icon size={12} strokeWidth={2.6} color={color} />
        </View>
      )}
      <AppText
        variant="badge"
        numberOfLines={isMultiline ? undefined : 1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: MIN_HEIGHT / 2,
  },
  label: { flexShrink: 1 },
});
