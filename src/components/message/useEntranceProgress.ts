import { useEffectEvent, useLayoutEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { useSession } from '../../hooks/useServices';
import type { MessageEntry } from '../../services/messaging/model/types';
import { durationsMs } from '../../theme';

/** Runs from 0 to 1 for a message that the user has just sent. A recycled row shows any other message at once. */
export function useEntranceProgress({
  messageId,
  position,
  sentAt,
}: MessageEntry) {
  const { serverClock } = useSession();
  const progress = useSharedValue(1);
  const startEntrance = useEffectEvent(() => {
    const ageMs = Math.abs(serverClock.getEstimateMs() - sentAt);
    if (position === null && ageMs < durationsMs.transition) {
      // The animation is timed from the send, so that rendering the row does not delay it.
      progress.set(ageMs / durationsMs.transition);
      progress.set(withTiming(1, { duration: durationsMs.transition - ageMs }));
    }
  });
  useLayoutEffect(() => startEntrance(), [messageId]);
  return progress;
}
