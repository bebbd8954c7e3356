import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { t } from '../i18n';
import { spacing, useTheme } from '../theme';
import { useHaptics } from './HapticsProvider';
import { PinDot } from './PinDot';

const SHAKE_OFFSETS = [-10, 10, -6, 0];
const SHAKE_STEP_MS = 62;

export type PinStatus = 'idle' | 'verifying' | 'error';

interface PinDotsProps {
  filledCount: number;
  length?: number;
  /** `verifying` pulses and `error` shakes with haptic feedback. */
  status?: PinStatus;
}

export function PinDots({
  filledCount,
  length = 6,
  status = 'idle',
}: PinDotsProps) {
  const { colors } = useTheme();
  const haptics = useHaptics();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
  const filledColor = status === 'error' ? colors.danger : colors.textPrimary;
  const emptyColor = status === 'error' ? colors.danger : colors.iconMuted;

  useEffect(() => {
    if (status === 'error') {
      haptics.triggerFeedback('error');
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(target =>
            withTiming(target, { duration: SHAKE_STEP_MS }),
          ),
        ),
      );
    }
  }, [status, haptics, offset]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('common.digitProgress', { count: filledCount, length })}
      style={[styles.dots, shakeStyle]}
    >
      {Array.from({ length }, (_, index) => (
        <PinDot
          key={index}
          index={index}
          color={index < filledCount ? filledColor : emptyColor}
          isFilled={index < filledCount}
          isPulsing={status === 'verifying'}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
