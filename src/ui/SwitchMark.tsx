import { memo } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { createThemedStyles, springs } from '../theme';

const THUMB_TRAVEL = 20;

/** Decorative: the whole Row is the switch, so that it is one target with one label. */
export const SwitchMark = memo(function SwitchMark({
  isChecked,
}: {
  isChecked: boolean;
}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    marginStart: withSpring(isChecked ? THUMB_TRAVEL : 0, springs.panel),
  }));
  return (
    <View aria-hidden style={[styles.track, isChecked && styles.checked]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  track: {
    width: 30 + THUMB_TRAVEL,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  checked: { backgroundColor: colors.success },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
    boxShadow: shadows.control,
  },
}));
