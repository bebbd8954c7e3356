import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, Card } from '../../ui';

interface FingerprintCardProps {
  label: string;
  digitGroups: readonly string[];
}

/** One device's half of a safety code. */
export function FingerprintCard({ label, digitGroups }: FingerprintCardProps) {
  return (
    <Card isPadded hasMargin={false}>
      <AppText variant="subtitle" tone="secondary" align="center">
        {label}
      </AppText>
      <View style={styles.code} testID="safety-code">
        {digitGroups.map((digits, index) => (
          <AppText
            key={index}
            // Spaces make a screen reader speak digits rather than one number.
            role="img"
            aria-label={[...digits].join(' ')}
            variant="title"
            weight="600"
            align="center"
            hasTabularNumerals
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.digits}
          >
            {digits}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  // Three groups per line, or two when large text would split a group.
  digits: {
    flexGrow: 1,
    minWidth: '33.3%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    letterSpacing: 0.5,
  },
});
