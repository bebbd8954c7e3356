import { HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLocalTime } from '../../hooks/useLocalTime';
import { useSession } from '../../hooks/useServices';
import { useStartOfToday } from '../../hooks/useStartOfToday';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import {
  AppText,
  Card,
  Chip,
  ChipRow,
  IconButton,
  useAnnouncement,
} from '../../ui';
import { formatDueTime } from './useTaskView';

const TIME_STEP_MS = 5 * MINUTE_MS;
const PRESET_MINUTE_COUNTS = [15, 60, 240];
/** Usual times of a drug round. */
const PRESET_LOCAL_HOURS = [6, 12, 18, 22];

const roundUpToTimeStep = (timeMs: number) =>
  Math.ceil(timeMs / TIME_STEP_MS) * TIME_STEP_MS;

interface DueTimeFieldProps {
  dueAt: number | null;
  onChange: (dueAt: number | null) => void;
}

export function DueTimeField({ dueAt, onChange }: DueTimeFieldProps) {
  const { getEstimateMs } = useSession().serverClock;
  const dateFormatter = useDateFormatter();
  const startOfTodayMs = useStartOfToday();
  const { calendar } = useLocalTime();
  const nowMs = getEstimateMs();
  const summary =
    dueAt === null
      ? t('tasks.form.noDueTime')
      : t('tasks.due', {
          time: formatDueTime(dateFormatter, dueAt, startOfTodayMs),
        });
  const steppers =
    dueAt === null
      ? []
      : ([
          ['day', calendar.addDays(dueAt, -1), calendar.addDays(dueAt, 1)],
          ['hour', dueAt - HOUR_MS, dueAt + HOUR_MS],
          [
            'minute',
            roundUpToTimeStep(dueAt) - TIME_STEP_MS,
            roundUpToTimeStep(dueAt + 1),
          ],
        ] as const);
  useAnnouncement(dueAt === null ? undefined : summary);

  return (
    <Card isPadded hasMargin={false} style={styles.card}>
      <AppText variant="headline">{summary}</AppText>
      <ChipRow label={t('tasks.dueTime')} role="group" isWrapping>
        {PRESET_MINUTE_COUNTS.map(minuteCount => (
          <Chip
            key={minuteCount}
            label={
              minuteCount < 60
                ? t('tasks.form.inMinutes', { count: minuteCount })
                : t('tasks.form.inHours', { count: minuteCount / 60 })
            }
            onPress={() => onChange(getEstimateMs() + minuteCount * MINUTE_MS)}
          />
        ))}
        {PRESET_LOCAL_HOURS.map(hour => calendar.getNextHourMs(nowMs, hour))
          .sort((left, right) => left - right)
          .map(timeMs => (
            <Chip
              key={timeMs}
              label={dateFormatter.formatTime(timeMs)}
              onPress={() => onChange(timeMs)}
            />
          ))}
        {dueAt !== null && (
          <Chip label={t('tasks.noDueTime')} onPress={() => onChange(null)} />
        )}
      </ChipRow>
      {steppers.map(([unit, earlierMs, laterMs]) => (
        <View key={unit} style={styles.stepper}>
          <AppText variant="rowTitle" style={styles.label}>
            {t(`tasks.form.steppers.${unit}.label`)}
          </AppText>
          <IconButton
            icon={Minus}
            variant="filled"
            label={t(`tasks.form.steppers.${unit}.earlierLabel`)}
            isRepeatable
            isDisabled={earlierMs <= nowMs}
            onPress={() => onChange(earlierMs)}
          />
          <IconButton
            icon={Plus}
            variant="filled"
            label={t(`tasks.form.steppers.${unit}.laterLabel`)}
            isRepeatable
            onPress={() => onChange(laterMs)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
