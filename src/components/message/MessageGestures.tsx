import Reply from 'lucide-react-native/icons/reply';
import { use, useId, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { assertDefined } from '../../services/infrastructure/runtime/errors';
import { spacing, useTheme } from '../../theme';
import { IconCircle } from '../../ui';
import {
  type GestureArea,
  GestureAreaContext,
  REPLY_THRESHOLD,
} from './MessageGestureArea';
import type { TouchTarget } from './touchTargets';

interface ReplyIndicatorProps {
  area: GestureArea;
  rowId: string;
  /** Is set to the area's translation while this row is swiped, and to 0 otherwise. */
  rowTranslation: SharedValue<number>;
}

function ReplyIndicator({
  area: { swipedRowId, translation },
  rowId,
  rowTranslation,
}: ReplyIndicatorProps) {
  const { colors } = useTheme();
  useAnimatedReaction(
    () => (swipedRowId.get() === rowId ? translation.get() : 0),
    value => rowTranslation.set(value),
  );
  const indicatorStyle = useAnimatedStyle(() => {
    const progress = Math.min(1, rowTranslation.get() / REPLY_THRESHOLD);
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

interface MessageGesturesProps
  extends
    Omit<TouchTarget, 'onSwipeStart'>,
    Pick<ViewProps, 'children' | 'style' | 'testID'> {
  /** For the view that a swipe moves. */
  contentStyle: ViewProps['style'];
}

/** A row of a `MessageGestureArea`: swipe right to reply, and long press, anywhere on it. */
export function MessageGestures({
  canReply,
  onReply,
  onLongPress,
  style,
  contentStyle,
  testID,
  children,
}: MessageGesturesProps) {
  const area = assertDefined(use(GestureAreaContext), 'GestureAreaContext');
  const rowId = useId();
  const rowTranslation = useSharedValue(0);
  // Most rows are never swiped, so nothing is animated before the first swipe.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const targetRef = useRef<TouchTarget>(null);
  useImperativeHandle(targetRef, () => ({
    canReply,
    onReply,
    onLongPress,
    onSwipeStart() {
      setHasBeenSwiped(true);
      area.swipedRowId.set(rowId);
    },
  }));
  const reportTouch = () => area.reportRowTouch(targetRef);

  return (
    <View
      collapsable={false}
      onTouchStart={reportTouch}
      onPointerDown={reportTouch}
      style={style}
      testID={testID}
    >
      {hasBeenSwiped && (
        <ReplyIndicator
          area={area}
          rowId={rowId}
          rowTranslation={rowTranslation}
        />
      )}
      <Animated.View
        style={[
          contentStyle,
          hasBeenSwiped && { transform: [{ translateX: rowTranslation }] },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: spacing.xl,
    justifyContent: 'center',
  },
});
