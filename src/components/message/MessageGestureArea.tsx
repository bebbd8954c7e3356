import {
  createContext,
  memo,
  type ReactNode,
  use,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureStateManager,
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  type SharedValue,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { springs } from '../../theme';
import { useHaptics } from '../../ui';
import { createTouchTargets, type TouchTargetRef } from './touchTargets';

export const REPLY_THRESHOLD = 40;
const SWIPE_FRICTION = 2;
const MAX_TRANSLATION = 64;
const ACTIVATION_DISTANCE = 10;
/** Left to the system's back gesture. */
const SCREEN_EDGE_WIDTH = 20;
const LONG_PRESS_DURATION_MS = 350;
const RETURN_SPRING = { ...springs.panel, overshootClamping: true };

export interface GestureArea {
  /** The row that `translation` moves. Each swipe resets it to null, and its row then sets it. */
  readonly swipedRowId: SharedValue<string | null>;
  readonly translation: SharedValue<number>;
  readonly reportRowTouch: (targetRef: TouchTargetRef) => void;
}

export const GestureAreaContext = createContext<GestureArea | null>(null);

const ContentContext = createContext<ReactNode>(null);

function Content() {
  return use(ContentContext);
}

/** `handlerTag` is null once the gesture's touch has ended. */
function failGesture(handlerTag: SharedValue<number | null>): void {
  'worklet';
  const tag = handlerTag.get();
  if (tag !== null) {
    GestureStateManager.fail(tag);
  }
}

const GestureContainer = memo(function GestureContainer() {
  const haptics = useHaptics();
  const swipedRowId = useSharedValue<string | null>(null);
  const translation = useSharedValue(0);
  const swipeTag = useSharedValue<number | null>(null);
  const longPressTag = useSharedValue<number | null>(null);
  const [
    {
      reportRowTouch,
      startTouch,
      startSwipe,
      resetSwipe,
      getSwipedTarget,
      dispatchReply,
      dispatchLongPress,
    },
  ] = useState(createTouchTargets);
  const area = useMemo(
    () => ({ swipedRowId, translation, reportRowTouch }),
    [reportRowTouch, swipedRowId, translation],
  );
  const signalThreshold = () =>
    getSwipedTarget() && haptics.triggerFeedback('light');

  const swipe = usePanGesture({
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    hitSlop: { left: -SCREEN_EDGE_WIDTH },
    onBegin: event => {
      'worklet';
      swipeTag.set(event.handlerTag);
    },
    onActivate: () => {
      'worklet';
      swipedRowId.set(null);
      translation.set(0);
      scheduleOnRN(startSwipe);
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
        scheduleOnRN(dispatchReply);
      }
      translation.set(withSpring(0, RETURN_SPRING));
    },
    onFinalize: () => {
      'worklet';
      swipeTag.set(null);
      scheduleOnRN(resetSwipe);
    },
  });
  const longPress = useLongPressGesture({
    minDuration: LONG_PRESS_DURATION_MS,
    onBegin: event => {
      'worklet';
      longPressTag.set(event.handlerTag);
    },
    onActivate: () => {
      'worklet';
      scheduleOnRN(dispatchLongPress);
    },
    onFinalize: () => {
      'worklet';
      longPressTag.set(null);
    },
  });
  const gesture = useCompetingGestures(swipe, longPress);

  /** A gesture without an effect must not activate, because that cancels the press of a button. */
  function handleTouchStart(): void {
    const target = startTouch();
    if (!target) {
      scheduleOnUI(failGesture, longPressTag);
    }
    if (!target?.canReply) {
      scheduleOnUI(failGesture, swipeTag);
    }
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        collapsable={false}
        onTouchStart={handleTouchStart}
        onPointerDown={handleTouchStart}
        style={styles.area}
      >
        <GestureAreaContext value={area}>
          <Content />
        </GestureAreaContext>
      </View>
    </GestureDetector>
  );
});

/**
 * Recognises a swipe right and a long press for every `MessageGestures` in `children`, so that mounting a row creates
 * no recogniser. `children` pass through a context, so that a render of the list does not configure the gestures again.
 */
export function MessageGestureArea({ children }: { children: ReactNode }) {
  return (
    <ContentContext value={children}>
      <GestureContainer />
    </ContentContext>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
