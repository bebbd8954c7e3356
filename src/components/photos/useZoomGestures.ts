import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ImageSize } from '../../services/media/jpegSegments';
import { useContainedFrame } from './useContainedFrame';

const MAX_SCALE = 5;
const TOGGLE_SCALE = 2.5;
const PAGING_DISTANCE = 60;
const TIMING = { duration: 180 };

/** Pinch and double tap zoom. A drag pans a zoomed image; otherwise it calls `onPage`, with 1 for a swipe to the left. */
export function useZoomGestures(
  imageSize: ImageSize,
  onPage: (step: 1 | -1) => void,
) {
  const { frame, viewSize, handleLayout } = useContainedFrame(imageSize);
  const [isZoomed, setIsZoomed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isPaging = useSharedValue(false);

  /** Keeps the zoomed image's edges outside the view. */
  const clampOffset = (offset: number, axis: keyof ImageSize, zoom: number) => {
    'worklet';
    const limit = Math.max(0, (frame[axis] * zoom - viewSize[axis]) / 2);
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
    scheduleOnRN(setIsZoomed, zoom > 1);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      isPaging.set(false);
      const zoom = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      zoomAt(zoom, focalX, focalY, false);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      isPaging.set(scale.get() === 1);
    },
    onUpdate: ({ changeX, changeY, translationX }) => {
      'worklet';
      if (isPaging.get()) {
        offsetX.set(translationX);
      } else {
        const zoom = scale.get();
        offsetX.set(clampOffset(offsetX.get() + changeX, 'width', zoom));
        offsetY.set(clampOffset(offsetY.get() + changeY, 'height', zoom));
      }
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      if (isPaging.get()) {
        offsetX.set(withTiming(0, TIMING));
        if (!canceled && Math.abs(translationX) > PAGING_DISTANCE) {
          scheduleOnRN(onPage, translationX < 0 ? 1 : -1);
        }
      }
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
    isZoomed,
    handleLayout,
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    imageStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: offsetX.get() },
        { translateY: offsetY.get() },
        { scale: scale.get() },
      ],
    })),

    setZoomed: (shouldZoom: boolean, { isAnimated = true } = {}) =>
      zoomAt(
        shouldZoom ? TOGGLE_SCALE : 1,
        viewSize.width / 2,
        viewSize.height / 2,
        isAnimated,
      ),
  };
}
