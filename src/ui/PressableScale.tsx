import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs, pressScales, springs } from '../theme';
import { Pressable, type PressableProps } from './Pressable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'children'
> {
  /** One of `pressScales`. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shrinks while pressed. With Reduce Motion it dims instead. */
export function PressableScale({
  pressedScale = pressScales.button,
  role = 'button',
  style,
  ...pressableProps
}: PressableScaleProps) {
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  if (isMotionReduced) {
    return (
      <Pressable
        {...pressableProps}
        role={role}
        style={({ pressed }) => [style, pressed && { opacity: 0.7 }]}
      />
    );
  }
  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      style={[style, animatedStyle]}
      onPressIn={event => {
        scale.set(withTiming(pressedScale, { duration: durationsMs.pressIn }));
        pressableProps.onPressIn?.(event);
      }}
      onPressOut={event => {
        scale.set(withSpring(1, springs.pressRelease));
        pressableProps.onPressOut?.(event);
      }}
    />
  );
}
