import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../i18n';
import {
  clampValue,
  type PhotoEdit,
  type Point,
  type Span,
} from '../../services/features/photos/photoEdits';
import type { EncodedPhoto } from '../../services/features/photos/photoRenderer';
import { EditOutline } from './EditOutline';
import { JpegImage } from './JpegImage';
import type { PhotoZoom } from './usePhotoZoom';
import { ZoomLayer } from './ZoomLayer';

/** A drag can start in this margin, so that a cover reaches the very edge of the photo. */
export const CANVAS_MARGIN = 20;

interface EditorCanvasProps {
  photo: EncodedPhoto;
  zoom: PhotoZoom;
  /** Drawn over the photo. */
  outlinedEdits: readonly PhotoEdit[];
  isEnabled: boolean;
  createDragEdit: (span: Span, points: readonly Point[]) => PhotoEdit;
  onDragEnd: (edit: PhotoEdit) => void;
}

/** One finger draws. Two fingers zoom and pan. */
export function EditorCanvas({
  photo,
  zoom,
  outlinedEdits,
  isEnabled,
  createDragEdit,
  onDragEnd,
}: EditorCanvasProps) {
  const { frame, viewSize, scale, offsetX, offsetY, panImage } = zoom;
  const isMultiTouch = useSharedValue(false);
  const pointsRef = useRef<readonly Point[]>([]);
  const [dragEdit, setDragEdit] = useState<PhotoEdit | null>(null);

  function appendPoint(x: number, y: number): PhotoEdit {
    const end = {
      x: clampValue((x - frame.left) / frame.width, 0, 1),
      y: clampValue((y - frame.top) / frame.height, 0, 1),
    };
    const points = (pointsRef.current = [...pointsRef.current, end]);
    return createDragEdit({ start: points[0] ?? end, end }, points);
  }

  const extendDrag = (x: number, y: number) => setDragEdit(appendPoint(x, y));
  const finishDrag = (x: number, y: number) => onDragEnd(appendPoint(x, y));

  function resetDrag(): void {
    pointsRef.current = [];
    setDragEdit(null);
  }

  /** Calls `handlePoint` with the position that a touch has in the view without zoom. */
  const dispatchPoint = (
    handlePoint: (x: number, y: number) => unknown,
    { x, y }: Point,
  ) => {
    'worklet';
    const removeZoom = (position: number, offset: number, length: number) =>
      (position - length / 2 - offset) / scale.get() + length / 2;
    scheduleOnRN(
      handlePoint,
      removeZoom(x, offsetX.get(), viewSize.width),
      removeZoom(y, offsetY.get(), viewSize.height),
    );
  };

  // One recogniser handles both gestures, because `maxPointers` does not cancel an active drag on iOS.
  const drag = usePanGesture({
    enabled: isEnabled,
    minDistance: 6,
    averageTouches: true,
    onBegin: event => {
      'worklet';
      dispatchPoint(appendPoint, event);
    },
    onTouchesDown: ({ numberOfTouches }) => {
      'worklet';
      isMultiTouch.set(numberOfTouches > 1);
      if (numberOfTouches > 1) {
        scheduleOnRN(resetDrag);
      }
    },
    onUpdate: event => {
      'worklet';
      if (isMultiTouch.get()) {
        panImage(event.changeX, event.changeY);
      } else {
        dispatchPoint(extendDrag, event);
      }
    },
    onDeactivate: event => {
      'worklet';
      if (!event.canceled && !isMultiTouch.get()) {
        dispatchPoint(finishDrag, event);
      }
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(resetDrag);
    },
  });
  const gesture = useSimultaneousGestures(zoom.pinch, drag, zoom.doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.canvas}
        onLayout={zoom.handleLayout}
        testID="editor-canvas"
      >
        <ZoomLayer zoom={zoom}>
          <View style={[styles.image, frame]}>
            <JpegImage
              jpeg={photo.jpeg}
              label={t('photoEditor.canvas')}
              shouldRetainImage
            />
            <View aria-hidden style={styles.outlines}>
              <Svg width={frame.width} height={frame.height}>
                {outlinedEdits.concat(dragEdit ?? []).map((edit, index) => (
                  <EditOutline
                    key={index}
                    edit={edit}
                    size={frame}
                    scale={zoom.roundedScale}
                  />
                ))}
              </Svg>
            </View>
          </View>
        </ZoomLayer>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  image: { position: 'absolute' },
  outlines: { pointerEvents: 'none' },
});
