import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { PhotoZoom } from './usePhotoZoom';

interface ZoomLayerProps {
  zoom: PhotoZoom;
  isEnabled?: boolean;
  children: ReactNode;
}

/** Fills the view that `zoom` measures, and applies its transform. */
export function ZoomLayer({
  zoom: { scale, offsetX, offsetY },
  isEnabled = true,
  children,
}: ZoomLayerProps) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isEnabled ? offsetX.get() : 0 },
      { translateY: isEnabled ? offsetY.get() : 0 },
      { scale: isEnabled ? scale.get() : 1 },
    ],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
