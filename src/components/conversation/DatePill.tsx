import { useEffect, useReducer } from 'react';
import { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useSession } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme';
import { AppText } from '../../ui';

export function DatePill({ timeMs }: { timeMs: number }) {
  const styles = useStyles();
  const { serverClock, platform } = useSession();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const nowMs = serverClock.getEstimateMs();

  // "Today" becomes "Yesterday" at midnight. Timers pause while the device sleeps.
  useEffect(
    () =>
      platform.clock.startTimer(
        requestRender,
        new Date(nowMs).setHours(24, 0, 0, 0) - nowMs,
      ),
    [nowMs, platform],
  );
  useEffect(() => platform.appLifecycle.addListener(requestRender), [platform]);

  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <AppText role="heading" variant="badge" weight="600" tone="secondary">
          {useDateFormatter().formatDayLabel(timeMs, nowMs)}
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
