import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ImageSize } from '../../services/features/photos/jpegSegments';

/** The largest centred frame with the proportions of `image` in the view that receives `handleLayout`. */
export function useContainedFrame(image: ImageSize, margin = 0) {
  const [viewSize, setViewSize] = useState<ImageSize>({ width: 0, height: 0 });
  const getScale = (axis: keyof ImageSize) =>
    Math.max(0, viewSize[axis] - 2 * margin) / image[axis];
  const scale = Math.min(getScale('width'), getScale('height'));
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    viewSize,
    frame: {
      left: (viewSize.width - width) / 2,
      top: (viewSize.height - height) / 2,
      width,
      height,
    },
    handleLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      setViewSize({ width: layout.width, height: layout.height }),
  };
}
