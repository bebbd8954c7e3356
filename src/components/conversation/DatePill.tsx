import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { createThemedStyles } from '../../theme';
import { AppText } from '../../ui';

export function DatePill({ timeMs }: { timeMs: number }) {
  const styles = useStyles();
  const startOfTodayMs = useStartOfToday();
  const label = useDateFormatter().formatDayLabel(timeMs, startOfTodayMs);
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <AppText role="heading" variant="badge" weight="600" tone="secondary">
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  row: {
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 11,
    backgroundColor: colors.backgroundGrouped,
  },
}));
