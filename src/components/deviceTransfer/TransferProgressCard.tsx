import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme';
import { AppText, Card } from '../../ui';

interface TransferProgressCardProps {
  fraction: number;
  remainingMs: number | null;
  /** No time left is shown for a transfer that is not advancing. */
  isPaused: boolean;
}

function formatTimeLeft(remainingMs: number | null): string {
  if (remainingMs === null) {
    return t('transfer.estimating');
  }
  if (remainingMs < MINUTE_MS) {
    return t('transfer.underOneMinute');
  }
  return remainingMs < 1.5 * HOUR_MS
    ? t('transfer.minutesLeft', { count: Math.round(remainingMs / MINUTE_MS) })
    : t('transfer.hoursLeft', { count: Math.round(remainingMs / HOUR_MS) });
}

export function TransferProgressCard({
  fraction,
  remainingMs,
  isPaused,
}: TransferProgressCardProps) {
  const styles = useStyles();
  const percentage = Math.floor(fraction * 100);
  return (
    <Card hasMargin={false} style={styles.card}>
      <AppText variant="heroTitle" hasTabularNumerals aria-hidden>
        {t('transfer.percentage', { percentage })}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={t('transfer.progressLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <AppText variant="secondary" tone="secondary">
        {isPaused ? t('transfer.paused') : formatTimeLeft(remainingMs)}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md, padding: spacing.xl },
  track: {
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.switchTrack,
  },
  fill: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
