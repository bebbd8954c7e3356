import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useEmphasisStyle } from './useEmphasisStyle';

const PULSE_STAGGER_MS = 70;
const PULSE_DURATION_MS = 360;

interface PinDotProps {
  index: number;
  color: string;
  isFilled: boolean;
  isPulsing: boolean;
}

export function PinDot({ index, color, isFilled, isPulsing }: PinDotProps) {
  const emphasisStyle = useEmphasisStyle(isFilled, isFilled ? 1.5 : 1);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      isPulsing
        ? withDelay(
            index * PULSE_STAGGER_MS,
            withRepeat(
              withTiming(0.3, { duration: PULSE_DURATION_MS }),
              -1,
              true,
            ),
          )
        : 1,
    );
  }, [index, isPulsing, opacity]);

  return (
    <Animated.View
      style={[
        styles.dot,
        {
          borderColor: color,
          backgroundColor: isFilled ? color : 'transparent',
        },
        emphasisStyle,
        pulseStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7, borderWidth: 2 },
});
