import { type ComponentProps, use } from 'react';
import {
  type GestureResponderEvent,
  // eslint-disable-next-line no-restricted-imports -- This module adds the guard.
  Pressable as UnguardedPressable,
} from 'react-native';
import { TapGuardContext } from './DoubleTapGuard';
import { useRecordActivity } from './userActivity';

export interface PressableProps extends ComponentProps<
  typeof UnguardedPressable
> {
  /** For a key or stepper, which stays in position and counts every tap. */
  isRepeatable?: boolean;
}

/** The base of every control. A double tap on it acts once; see `DoubleTapGuard`. */
export function Pressable({
  isRepeatable = false,
  onPress,
  ...pressableProps
}: PressableProps) {
  const tapGuard = use(TapGuardContext);
  const recordActivity = useRecordActivity();

  function handlePress(event: GestureResponderEvent): void {
    recordActivity();
    const { pageX, pageY } = event.nativeEvent;
    // A press by keyboard or screen reader has no coordinates.
    if (pageX || pageY) {
      if (tapGuard?.isPointGuarded({ pageX, pageY })) {
        return;
      }
      if (!isRepeatable) {
        tapGuard?.guardPoint({ pageX, pageY });
      }
    }
    onPress?.(event);
  }

  return (
    <UnguardedPressable {...pressableProps} onPress={onPress && handlePress} />
  );
}
