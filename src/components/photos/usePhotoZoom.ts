import { useState } from 'react';
import { usePinchGesture, useTapGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ImageSize } from '../../services/features/photos/jpegSegments';
import { useContainedFrame } from './useContainedFrame';

const MAX_SCALE = 5;
const TOGGLE_SCALE = 2.5;
const TIMING = { duration: 180 };

/** Pinch and double-tap zoom for a photo that is centred in its view, at least `margin` from the edges. */
export function usePhotoZoom(imageSize: ImageSize, margin = 0) {
  const { frame, viewSize, handleLayout } = useContainedFrame(
    imageSize,
    margin,
  );
  const [roundedScale, setRoundedScale] = useState(1);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Keeps the zoomed image's edges within `margin` of the view's, or outside it. */
  const clampOffset = (offset: number, axis: keyof ImageSize, zoom: number) => {
    'worklet';
    const limit = Math.max(
      0,
      (frame[axis] * zoom - viewSize[axis]) / 2 + margin,
    );
    return clamp(offset, -limit, limit);
  };

  /** The point (`x`, `y`) of the view stays over the same part of the image. */
  const zoomAt = (zoom: number, x: number, y: number, isAnimated: boolean) => {
    'worklet';
    const getOffset = (
      offset: number,
      focus: number,
      axis: keyof ImageSize,
    ) => {
      const distance = focus - viewSize[axis] / 2;
      const result = distance - ((distance - offset) * zoom) / scale.get();
      return clampOffset(result, axis, zoom);
    };
    const targetX = getOffset(offsetX.get(), x, 'width');
    const targetY = getOffset(offsetY.get(), y, 'height');
    offsetX.set(isAnimated ? withTiming(targetX, TIMING) : targetX);
    offsetY.set(isAnimated ? withTiming(targetY, TIMING) : targetY);
    scale.set(isAnimated ? withTiming(zoom, TIMING) : zoom);
    scheduleOnRN(setRoundedScale, Math.ceil(zoom));
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoom = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      zoomAt(zoom, focalX, focalY, false);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({ x, y }) => {
      'worklet';
      zoomAt(scale.get() > 1 ? 1 : TOGGLE_SCALE, x, y, true);
    },
  });

  return {
    frame,
    viewSize,
    handleLayout,
    scale,
    offsetX,
    offsetY,
    /** Rounded up, so that a pinch causes few renders. */
    roundedScale,
    isZoomed: roundedScale > 1,
    pinch,
    doubleTap,

    panImage: (changeX: number, changeY: number) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, 'width', scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, 'height', scale.get()));
    },

    setZoomed: (shouldZoom: boolean, { isAnimated = true } = {}) =>
      zoomAt(
        shouldZoom ? TOGGLE_SCALE : 1,
        viewSize.width / 2,
        viewSize.height / 2,
        isAnimated,
      ),
  };
}

export type PhotoZoom = ReturnType<typeof usePhotoZoom>;
