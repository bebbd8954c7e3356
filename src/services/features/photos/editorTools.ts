import type { ImageSize } from './jpegSegments';
import {
  clampValue,
  type PhotoEdit,
  type Point,
  type Span,
} from './photoEdits';

export const EDITOR_TOOLS = [
  'cover',
  'pixelate',
  'crop',
  'arrow',
  'freehand',
] as const;
export type EditorTool = (typeof EDITOR_TOOLS)[number];

/** Where a selection that is positioned with buttons starts. */
export const DEFAULT_SELECTION: Span = {
  start: { x: 0.3, y: 0.4 },
  end: { x: 0.7, y: 0.6 },
};
const SELECTION_STEP = 0.05;
/** In pixels. */
const MIN_CROP_EDGE = 64;
const ELLIPSE_SEGMENT_COUNT = 48;

/** `move` shifts both points and stops at the image's edges. `resize` shifts only the end point. */
export function adjustSelection(
  { start, end }: Span,
  adjustment: 'move' | 'resize',
  direction: Point,
): Span {
  const movedPoints = adjustment === 'move' ? [start, end] : [end];
  function getOffset(axis: keyof Point): number {
    const values = movedPoints.map(point => point[axis]);
    return clampValue(
      direction[axis] * SELECTION_STEP,
      -Math.min(...values),
      1 - Math.max(...values),
    );
  }
  const shiftPoint = ({ x, y }: Point) => ({
    x: x + getOffset('x'),
    y: y + getOffset('y'),
  });
  return {
    start: adjustment === 'move' ? shiftPoint(start) : start,
    end: shiftPoint(end),
  };
}

/** Enlarges `span` around its centre, within the photo, until both edges have `MIN_CROP_EDGE` pixels. */
export function enlargeToMinimumCrop(
  { start, end }: Span,
  { width, height }: ImageSize,
): Span {
  function getRange(first: number, second: number, pixelCount: number) {
    const length = clampValue(
      Math.abs(second - first),
      MIN_CROP_EDGE / pixelCount,
      1,
    );
    const min = clampValue((first + second - length) / 2, 0, 1 - length);
    return [min, min + length] as const;
  }
  const [left, right] = getRange(start.x, end.x, width);
  const [top, bottom] = getRange(start.y, end.y, height);
  return { start: { x: left, y: top }, end: { x: right, y: bottom } };
}

function getEllipsePoints({ start, end }: Span): Point[] {
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return {
      x: (start.x + end.x + (end.x - start.x) * Math.cos(angle)) / 2,
      y: (start.y + end.y + (end.y - start.y) * Math.sin(angle)) / 2,
    };
  });
}

/** Without `points`, the freehand tool draws the ellipse that fits `span`. */
export function createEdit(
  tool: EditorTool,
  color: string,
  span: Span,
  points?: readonly Point[],
): PhotoEdit {
  if (tool === 'freehand') {
    return { kind: tool, color, points: points ?? getEllipsePoints(span) };
  }
  return tool === 'arrow'
    ? { kind: tool, color, ...span }
    : { kind: tool, ...span };
}
