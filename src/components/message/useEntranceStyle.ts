import { useEffectEvent, useLayoutEffect } from 'react';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSession } from '../../hooks/useServices';
import type { MessageEntry } from '../../services/timeline/types';
import { durationsMs } from '../../theme';

const RISE_DISTANCE = 36;

/** Raises and fades in a message that the user has just sent. A recycled row shows any other message at once. */
export function useEntranceStyle({
  messageId,
  position,
  sentAt,
}: MessageEntry) {
  const { serverClock } = useSession();
  const progress = useSharedValue(1);
  const startEntrance = useEffectEvent(() => {
    const ageMs = Math.abs(serverClock.getEstimateMs() - sentAt);
    if (position === null && ageMs < durationsMs.transition) {
      progress.set(0);
      progress.set(withTiming(1, { duration: durationsMs.transition }));
    }
  });
  useLayoutEffect(() => startEntrance(), [messageId]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: RISE_DISTANCE * (1 - progress.get()) }],
  }));
}
