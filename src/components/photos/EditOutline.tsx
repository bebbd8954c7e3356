import { Polyline, Rect } from 'react-native-svg';
import type { ImageSize } from '../../services/features/photos/jpegSegments';
import {
  getMarkPolyline,
  getPixelBounds,
  type PhotoEdit,
} from '../../services/features/photos/photoEdits';
import { useTheme } from '../../theme';

interface EditOutlineProps {
  edit: PhotoEdit;
  /** The image's size on screen, before it is zoomed by `scale`. */
  size: ImageSize;
  scale: number;
}

/**
 * Previews an edit that has not been rendered yet. A region is translucent, so it is never mistaken for a finished
 * cover.
 */
export function EditOutline({ edit, size, scale }: EditOutlineProps) {
  const { colors } = useTheme();
  if (edit.kind === 'rotate') {
    return null;
  }
  if (edit.kind === 'arrow' || edit.kind === 'freehand') {
    const { points, strokeWidth } = getMarkPolyline(edit, size);
    return (
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={edit.color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  const { left, top, right, bottom } = getPixelBounds(edit, size);
  const frame = { x: left, y: top, width: right - left, height: bottom - top };
  return (
    <>
      <Rect
        {...frame}
        fill={edit.kind === 'crop' ? 'none' : colors.photoUploadOverlay}
        stroke={colors.photoRedaction}
        strokeWidth={2 / scale}
      />
      <Rect
        {...frame}
        fill="none"
        stroke={colors.viewerText}
        strokeWidth={2 / scale}
        strokeDasharray={[6 / scale, 6 / scale]}
      />
    </>
  );
}
