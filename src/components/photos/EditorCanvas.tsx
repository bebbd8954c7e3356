import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import { editorText } from '../../i18n/photos';
import {
  clamp,
  type PhotoEdit,
  type Point,
  type Span,
} from '../../services/media/photoEdits';
import type { EncodedPhoto } from '../../services/media/photoRenderer';
import { EditOutline } from './EditOutline';
import { JpegImage } from './JpegImage';
import { useContainedFrame } from './useContainedFrame';

/** A drag can start in this margin, so that a cover reaches the very edge of the photo. */
const CANVAS_MARGIN = 20;

interface EditorCanvasProps {
  photo: EncodedPhoto;
  /** Drawn over the photo. */
  outlinedEdits: readonly PhotoEdit[];
  isEnabled: boolean;
  createDragEdit: (span: Span, points: readonly Point[]) => PhotoEdit;
  onDragEnd: (edit: PhotoEdit) => void;
}

export function EditorCanvas({
  photo,
  outlinedEdits,
  isEnabled,
  createDragEdit,
  onDragEnd,
}: EditorCanvasProps) {
  const { frame, handleLayout } = useContainedFrame(photo, CANVAS_MARGIN);
  const pointsRef = useRef<readonly Point[]>([]);
  const [dragEdit, setDragEdit] = useState<PhotoEdit | null>(null);

  function appendPoint(x: number, y: number): PhotoEdit {
    const end = {
      x: clamp((x - frame.left) / frame.width, 0, 1),
      y: clamp((y - frame.top) / frame.height, 0, 1),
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

  const drag = usePanGesture({
    enabled: isEnabled,
    minDistance: 4,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      scheduleOnRN(appendPoint, x, y);
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(extendDrag, x, y);
    },
    onDeactivate: ({ x, y, canceled }) => {
      'worklet';
      if (!canceled) {
        scheduleOnRN(finishDrag, x, y);
      }
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(resetDrag);
    },
  });

  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.canvas} onLayout={handleLayout}>
        <View style={[styles.image, frame]}>
          <JpegImage jpeg={photo.jpeg} label={editorText.canvas} />
          <View aria-hidden style={styles.outlines}>
            <Svg width={frame.width} height={frame.height}>
              {outlinedEdits.concat(dragEdit ?? []).map((edit, index) => (
                <EditOutline key={index} edit={edit} size={frame} />
              ))}
            </Svg>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  image: { position: 'absolute' },
  outlines: { pointerEvents: 'none' },
});
