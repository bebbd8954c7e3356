import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { springs } from '../theme';

interface ScaleInViewProps extends Pick<
  ViewProps,
  'children' | 'style' | 'testID'
> {
  initialScale: number;
}

/** Springs from `initialScale` to full size on mount. */
export function ScaleInView({
  initialScale,
  style,
  ...viewProps
}: ScaleInViewProps) {
  const scale = useSharedValue(initialScale);
  useEffect(() => scale.set(withSpring(1, springs.dialog)), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View {...viewProps} style={[style, animatedStyle]} />;
}
