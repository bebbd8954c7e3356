import { StyleSheet, View } from 'react-native';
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
  Row,
  TimeStepper,
  useAnnouncement,
} from '../../ui';

const PRESET_MONTH_COUNTS = [1, 3, 4, 6, 12];
const DEFAULT_MONTH_COUNT = 4;
const DAYS_PER_WEEK = 7;
const WEEKS_PER_MONTH = 52 / 12;

interface PlacementEndFieldProps {
  /** The start of a local day, or null for no end. */
  endsAt: number | null;
  onChange: (endsAt: number | null) => void;
}

export function PlacementEndField({
  endsAt,
  onChange,
}: PlacementEndFieldProps) {
  const nowMs = useSession().serverClock.getEstimateMs();
  const { calendar } = useLocalTime();
  const dateFormatter = useDateFormatter();
  const summary =
    endsAt === null
      ? undefined
      : t('groupCodes.placementEnd', {
          date: dateFormatter.formatDayLabel(endsAt, nowMs),
        });
  useAnnouncement(summary);

  /** Rounds to whole weeks, because rotations change over on the same weekday. */
  const getPresetMs = (monthCount: number) =>
    calendar.addDays(
      calendar.getStartOfDayMs(nowMs),
      Math.round(monthCount * WEEKS_PER_MONTH) * DAYS_PER_WEEK,
    );
  const getStepProps = (timeMs: number, dayCount: number) => ({
    earlierMs: calendar.addDays(timeMs, -dayCount),
    laterMs: calendar.addDays(timeMs, dayCount),
    minTimeMs: nowMs,
    onChange,
  });

  return (
    <Card hasMargin={false}>
      <Row
        title={t('groupCodes.placementSwitch')}
        subtitle={t('groupCodes.placementHint')}
        control="switch"
        isChecked={endsAt !== null}
        onPress={() =>
          onChange(endsAt === null ? getPresetMs(DEFAULT_MONTH_COUNT) : null)
        }
      />
      {endsAt !== null && (
        <View style={styles.controls}>
          <AppText variant="headline">{summary}</AppText>
          <ChipRow
            label={t('groupCodes.placementSwitch')}
            role="group"
            isWrapping
          >
            {PRESET_MONTH_COUNTS.map(count => (
              <Chip
                key={count}
                label={t('groupCodes.months', { count })}
                onPress={() => onChange(getPresetMs(count))}
              />
            ))}
          </ChipRow>
          <TimeStepper
            {...t('groupCodes.weekStepper', { returnObjects: true })}
            {...getStepProps(endsAt, DAYS_PER_WEEK)}
          />
          <TimeStepper
            {...t('availability.dayStepper', { returnObjects: true })}
            {...getStepProps(endsAt, 1)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, padding: spacing.cardMargin, paddingTop: 0 },
});
