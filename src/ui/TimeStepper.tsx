import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TimeStepperProps {
  label: string;
  earlierLabel: string;
  laterLabel: string;
  earlierMs: number;
  laterMs: number;
  /** Exclusive. */
  minTimeMs: number;
  onChange: (timeMs: number) => void;
}

export function TimeStepper({
  label,
  earlierLabel,
  laterLabel,
  earlierMs,
  laterMs,
  minTimeMs,
  onChange,
}: TimeStepperProps) {
  return (
    <View style={styles.stepper}>
      <AppText variant="rowTitle" style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon={Minus}
        variant="filled"
        label={earlierLabel}
        isRepeatable
        isDisabled={earlierMs <= minTimeMs}
        onPress={() => onChange(earlierMs)}
      />
      <IconButton
        icon={Plus}
        variant="filled"
        label={laterLabel}
        isRepeatable
        onPress={() => onChange(laterMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
