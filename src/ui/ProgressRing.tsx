import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  size?: number;
  strokeWidth?: number;
  /** `viewer` goes over a photo. */
  variant?: 'accent' | 'viewer';
  children?: ReactNode;
}

export function ProgressRing({
  progress,
  label,
  size = 56,
  strokeWidth = 4,
  variant = 'accent',
  children,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const fraction = Math.min(1, Math.max(0, progress || 0));
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  const isOverPhoto = variant === 'viewer';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle
            {...circleProps}
            stroke={
              isOverPhoto ? colors.photoProgressTrack : colors.controlFill
            }
          />
          <Circle
            {...circleProps}
            stroke={isOverPhoto ? colors.viewerText : colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - fraction)}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
