import { useEffect, useRef } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, springs } from '../theme';

/** An animated style that scales to `peakScale` and back whenever `value` changes, but not on mount. */
export function useEmphasisStyle(value: unknown, peakScale: number) {
  const scale = useSharedValue(1);
  const previousValue = useRef(value);
  useEffect(() => {
    if (previousValue.current !== value) {
      previousValue.current = value;
      scale.set(
        withSequence(
          withTiming(peakScale, { duration: durationsMs.emphasis }),
          withSpring(1, springs.emphasis),
        ),
      );
    }
  }, [value, peakScale, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}
