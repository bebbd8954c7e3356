import { View } from 'react-native';
import type { OptionTally } from '../../services/features/polls/polls';
import { createThemedStyles, pressScales } from '../../theme';
import { AppText, PressableScale, SelectionMark } from '../../ui';
import { SearchableText } from '../highlighting/SearchableText';
import { describeOptionTally, describeProfessionCounts } from './describeTally';

interface PollOptionProps {
  tally: OptionTally;
  voterCount: number;
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PollOption({
  tally,
  voterCount,
  role,
  isChecked,
  isDisabled,
  onPress,
}: PollOptionProps) {
  const styles = useStyles();
  const percentage = (100 * tally.voteCount) / Math.max(1, voterCount);
  return (
    <PressableScale
      role={role}
      aria-checked={isChecked}
      aria-label={describeOptionTally(tally)}
      disabled={isDisabled}
      pressedScale={pressScales.card}
      onPress={onPress}
      style={styles.option}
    >
      <View style={isDisabled && !isChecked && styles.hidden}>
        <SelectionMark kind={role} isChecked={isChecked} />
      </View>
      <View style={styles.result}>
        <View style={styles.line}>
          <SearchableText
            variant="rowTitle"
            text={tally.text}
            style={styles.text}
          />
          <AppText variant="rowTitle" weight="700" hasTabularNumerals>
            {tally.voteCount}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        </View>
        <AppText variant="caption" tone="secondary" style={styles.professions}>
          {describeProfessionCounts(tally)}
        </AppText>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.xs,
  },
  hidden: { opacity: 0 },
  result: { flex: 1, gap: spacing.xs, paddingTop: 2 },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
  // The line is reserved, so that a colleague's first vote does not move the options during a tap.
  professions: { minHeight: 16 },
}));
