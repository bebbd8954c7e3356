import { type ReactNode, useEffect, useState } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSession } from '../../hooks/useServices';
import type { MessageEntry } from '../../services/messaging/model/types';
import { durationsMs } from '../../theme';

/** From a row's render to its first frame. */
const FRAME_DURATION_MS = 16;
const RISE_DISTANCE = 36;

function EntranceAnimation({
  remainingRatio,
  children,
}: {
  remainingRatio: number;
  children: ReactNode;
}) {
  const progress = useSharedValue(1 - Easing.cubic(remainingRatio));
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: remainingRatio * durationsMs.transition,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress, remainingRatio]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE_DISTANCE * (1 - progress.get()) }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}

/** A message that the user has just sent rises and fades in. Any other gets no animated view. */
export function MessageEntrance({
  message: { position, sentAt },
  children,
}: {
  message: MessageEntry;
  children: ReactNode;
}) {
  const { serverClock } = useSession();
  // The animation is timed from the send, so that rendering the row does not delay it.
  const [remainingRatio] = useState(() => {
    const ageMs = Math.abs(serverClock.getEstimateMs() - sentAt);
    return position === null
      ? 1 - (ageMs + FRAME_DURATION_MS) / durationsMs.transition
      : 0;
  });
  return remainingRatio > 0 ? (
    <EntranceAnimation remainingRatio={remainingRatio}>
      {children}
    </EntranceAnimation>
  ) : (
    children
  );
}
