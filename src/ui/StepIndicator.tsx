import { View } from 'react-native';
import { t } from '../i18n';
import { COMPACT_MAX_FONT_SCALE, createThemedStyles } from '../theme';
import { AppText } from './AppText';

interface StepIndicatorProps {
  /** Starts at 1. */
  step: number;
  stepCount: number;
  /** Defaults to "Step 1 of 2". */
  caption?: string;
}

export function StepIndicator({
  step,
  stepCount,
  caption = t('common.step', { step, stepCount }),
}: StepIndicatorProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.bars}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.bar, index < step && styles.reached]}
          />
        ))}
      </View>
      <AppText
        variant="subtitle"
        tone="secondary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  container: { gap: spacing.sm },
  bars: { flexDirection: 'row', gap: 6 },
  bar: {
    flex: 1,
    height: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.controlFill,
  },
  reached: { backgroundColor: colors.accent },
}));
