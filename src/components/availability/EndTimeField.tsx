import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import { StyleSheet } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLocalTime } from '../../hooks/useLocalTime';
import { useSession } from '../../hooks/useServices';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  TimeStepper,
  useAnnouncement,
} from '../../ui';

const TIME_STEP_MS = 30 * MINUTE_MS;
const PRESET_HOUR_COUNTS = [1, 4, 12];
/** Usual handover times. */
const PRESET_LOCAL_HOURS = [8, 17, 20];

export function roundUpToTimeStep(timeMs: number): number {
  return Math.ceil(timeMs / TIME_STEP_MS) * TIME_STEP_MS;
}

interface EndTimeFieldProps {
  endsAt: number;
  onChange: (endsAt: number) => void;
}

export function EndTimeField({ endsAt, onChange }: EndTimeFieldProps) {
  const { getEstimateMs } = useSession().serverClock;
  const dateFormatter = useDateFormatter();
  const { calendar } = useLocalTime();
  const nowMs = getEstimateMs();
  const summary = t('availability.untilTime', {
    until: dateFormatter.formatUntil(endsAt, nowMs),
  });
  const steppers = [
    {
      ...t('availability.dayStepper', { returnObjects: true }),
      earlierMs: calendar.addDays(endsAt, -1),
      laterMs: calendar.addDays(endsAt, 1),
    },
    {
      ...t('availability.timeStepper', { returnObjects: true }),
      earlierMs: roundUpToTimeStep(endsAt) - TIME_STEP_MS,
      laterMs: roundUpToTimeStep(endsAt + 1),
    },
  ];
  useAnnouncement(summary);

  return (
    <Card isPadded hasMargin={false} style={styles.card}>
      <AppText variant="headline">{summary}</AppText>
      <ChipRow label={t('availability.until')} role="group" isWrapping>
        {PRESET_HOUR_COUNTS.map(hourCount => (
          <Chip
            key={hourCount}
            label={t('availability.hours', { count: hourCount })}
            onPress={() => onChange(getEstimateMs() + hourCount * HOUR_MS)}
          />
        ))}
        {PRESET_LOCAL_HOURS.map(hour => (
          <Chip
            key={hour}
            label={dateFormatter.formatTime(
              calendar.getNextHourMs(nowMs, hour),
            )}
            onPress={() =>
              onChange(calendar.getNextHourMs(getEstimateMs(), hour))
            }
          />
        ))}
      </ChipRow>
      {steppers.map(stepper => (
        <TimeStepper
          key={stepper.label}
          {...stepper}
          minTimeMs={nowMs}
          onChange={onChange}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
