import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { COMPACT_MAX_FONT_SCALE, spacing, useTheme } from '../../theme';
import { AppText } from '../../ui';

export const GAP_ICON = ClockAlert;

export function OutOfDateMark({
  label = t('gaps.outOfDate'),
  style,
}: {
  label?: string;
  style?: StyleProp<ViewStyle>;
}) {
  const { tones } = useTheme();
  return (
    <View style={[styles.line, style]} testID="out-of-date-mark">
      <View>
        <ClockAlert size={12} color={tones.warning.text} />
      </View>
      <AppText
        variant="badge"
        weight="600"
        tone="warning"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: 3,
  },
  label: { flexShrink: 1 },
});
