import { useEffect, useState } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSession } from '../../hooks/useServices';
import type { MessageEntry } from '../../services/messaging/model/types';
import { durationsMs } from '../../theme';

/** From a row's render to its first frame. */
const FRAME_DURATION_MS = 16;

/** Runs from 0 to 1 for a message that the user has just sent, and is 1 for any other. */
export function useEntranceProgress({ position, sentAt }: MessageEntry) {
  const { serverClock } = useSession();
  // The animation is timed from the send, so that rendering the row does not delay it.
  const [remainingRatio] = useState(() => {
    const ageMs = Math.abs(serverClock.getEstimateMs() - sentAt);
    return position === null
      ? Math.max(0, 1 - (ageMs + FRAME_DURATION_MS) / durationsMs.transition)
      : 0;
  });
  const progress = useSharedValue(1 - Easing.cubic(remainingRatio));
  useEffect(() => {
    if (remainingRatio > 0) {
      progress.set(
        withTiming(1, {
          duration: remainingRatio * durationsMs.transition,
          easing: Easing.out(Easing.cubic),
        }),
      );
    }
  }, [progress, remainingRatio]);
  return progress;
}
