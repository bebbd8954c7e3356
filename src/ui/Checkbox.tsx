import { StyleSheet, View } from 'react-native';
import { pressScales, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { useHaptics } from './HapticsProvider';
import { PressableScale } from './PressableScale';
import { SelectionMark } from './SelectionMark';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  const haptics = useHaptics();
  return (
    <PressableScale
      role="checkbox"
      aria-checked={isChecked}
      pressedScale={pressScales.card}
      onPress={() => {
        haptics.triggerFeedback('selection');
        onChange(!isChecked);
      }}
      style={styles.target}
    >
      <SelectionMark isChecked={isChecked} />
      <View style={styles.text}>
        <AppText variant="rowTitle">{label}</AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1, paddingTop: 2 },
});
