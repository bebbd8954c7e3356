import Reply from 'lucide-react-native/icons/reply';
import { createContext, memo, type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '../../hooks/useStableCallback';
import { spacing, springs, useTheme } from '../../theme';
import { IconCircle, useHaptics } from '../../ui';

const SWIPE_FRICTION = 2;
const REPLY_THRESHOLD = 40;
const MAX_TRANSLATION = 64;
const ACTIVATION_DISTANCE = 10;
/** Left to the system's back gesture. */
const SCREEN_EDGE_WIDTH = 20;
const LONG_PRESS_DURATION_MS = 350;
const ENTRANCE_RISE_DISTANCE = 36;
const RETURN_SPRING = { ...springs.panel, overshootClamping: true };

interface MessageGesturesProps {
  canReply: boolean;
  onReply: () => void;
  onLongPress: () => void;
  /** The content rises and fades in as this goes from 0 to 1. */
  entranceProgress: SharedValue<number>;
}

const ContentContext = createContext<ReactNode>(null);

/**
 * Swipe right to reply, and long press, anywhere on a message's row.
 * `children` pass through a context, so that a change of the message does not configure its gestures and animated view again.
 */
export function MessageGestures({
  onReply,
  onLongPress,
  children,
  ...containerProps
}: MessageGesturesProps & { children: ReactNode }) {
  const handleReply = useStableCallback(onReply);
  const handleLongPress = useStableCallback(onLongPress);
  return (
    <ContentContext value={children}>
      <GestureContainer
        {...containerProps}
        onReply={handleReply}
        onLongPress={handleLongPress}
      />
    </ContentContext>
  );
}

function Content() {
  return use(ContentContext);
}

function ReplyIndicator({ translation }: { translation: SharedValue<number> }) {
  const { colors } = useTheme();
  const indicatorStyle = useAnimatedStyle(() => {
    const progress = Math.min(1, translation.get() / REPLY_THRESHOLD);
    return { opacity: progress, transform: [{ scale: 0.6 + 0.4 * progress }] };
  });
  return (
    <Animated.View style={[styles.indicator, indicatorStyle]}>
      <IconCircle
        icon={Reply}
        size={32}
        iconSize={16}
        color={colors.textOnAccent}
        backgroundColor={colors.accent}
      />
    </Animated.View>
  );
}

const GestureContainer = memo(function GestureContainer({
  canReply,
  onReply,
  onLongPress,
  entranceProgress,
}: MessageGesturesProps) {
  const haptics = useHaptics();
  const translation = useSharedValue(0);
  // Most rows are never swiped, and the indicator is a large share of the cost of mounting one.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const signalThreshold = () => haptics.triggerFeedback('light');

  const swipe = usePanGesture({
    enabled: canReply,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    hitSlop: { left: -SCREEN_EDGE_WIDTH },
    onActivate: () => {
      'worklet';
      scheduleOnRN(setHasBeenSwiped, true);
    },
    onUpdate: event => {
      'worklet';
      // `translationX` counts from the point of activation.
      const value = clamp(
        (event.translationX + ACTIVATION_DISTANCE) / SWIPE_FRICTION,
        0,
        MAX_TRANSLATION,
      );
      if (value >= REPLY_THRESHOLD && translation.get() < REPLY_THRESHOLD) {
        scheduleOnRN(signalThreshold);
      }
      translation.set(value);
    },
    onDeactivate: event => {
      'worklet';
      if (!event.canceled && translation.get() >= REPLY_THRESHOLD) {
        scheduleOnRN(onReply);
      }
      translation.set(withSpring(0, RETURN_SPRING));
    },
  });
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_DURATION_MS,
    onActivate: () => {
      'worklet';
      scheduleOnRN(onLongPress);
    },
  });
  const gesture = useCompetingGestures(swipe, longPress);

  const contentStyle = useAnimatedStyle(() => ({
    opacity: entranceProgress.get(),
    transform: [
      { translateX: translation.get() },
      { translateY: ENTRANCE_RISE_DISTANCE * (1 - entranceProgress.get()) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        {hasBeenSwiped && <ReplyIndicator translation={translation} />}
        <Animated.View style={contentStyle}>
          <Content />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.xl,
    justifyContent: 'center',
  },
});
