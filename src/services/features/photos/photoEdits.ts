import type { ImageRegion } from '../../../platform';
import type { ImageSize } from './jpegSegments';

/** In an edit, `x` and `y` are fractions, from 0 to 1, of the image that the preceding edits produce. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

/** Opposite corners of a rectangle, or the tail and tip of an arrow. */
export interface Span {
  readonly start: Point;
  readonly end: Point;
}

/** `color` is a six-digit hexadecimal colour with a leading `#`. */
export type MarkEdit =
  | ({ readonly kind: 'arrow'; readonly color: string } & Span)
  | {
      readonly kind: 'freehand';
      readonly color: string;
      readonly points: readonly Point[];
    };

export type PhotoEdit =
  // A quarter turn clockwise.
  | { readonly kind: 'rotate' }
  | ({ readonly kind: 'crop' | 'cover' | 'pixelate' } & Span)
  | MarkEdit;

/** In pixels. `right` and `bottom` are exclusive. */
export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** One pixel of the largest JPEG. */
const MIN_REGION_EDGE = 1 / 65_535;
const STROKE_WIDTH_RATIO = 0.009;
const ARROWHEAD_STROKE_WIDTHS = 5;
const ARROWHEAD_ANGLE = Math.PI / 6;

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function isGeometryEdit({ kind }: PhotoEdit): boolean {
  return kind === 'rotate' || kind === 'crop';
}

/** Maps a point of the image that `edit` produces to the image that it receives. */
function mapPointToInput(edit: PhotoEdit, { x, y }: Point): Point {
  if (edit.kind === 'crop') {
    const { start, end } = edit;
    return {
      x: Math.min(start.x, end.x) + x * Math.abs(end.x - start.x),
      y: Math.min(start.y, end.y) + y * Math.abs(end.y - start.y),
    };
  }
  return edit.kind === 'rotate' ? { x: y, y: 1 - x } : { x, y };
}

function mapSpanToInput({ start, end }: Span, edit: PhotoEdit): Span {
  return {
    start: mapPointToInput(edit, start),
    end: mapPointToInput(edit, end),
  };
}

/** The rectangle of every cover in `edits`, in the coordinates of the image that the first edit receives. */
export function listCoverSpans(edits: readonly PhotoEdit[]): Span[] {
  return edits.reduceRight<Span[]>(
    (laterSpans, edit) =>
      edit.kind === 'cover'
        ? [edit, ...laterSpans]
        : laterSpans.map(span => mapSpanToInput(span, edit)),
    [],
  );
}

/** What the crops in `edits` retain of the image that the first edit receives. The region is never empty. */
export function getRetainedRegion(edits: readonly PhotoEdit[]): ImageRegion {
  const { start, end } = edits.reduceRight(mapSpanToInput, {
    start: { x: 0, y: 0 },
    end: { x: 1, y: 1 },
  });
  return {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.max(MIN_REGION_EDGE, Math.abs(end.x - start.x)),
    height: Math.max(MIN_REGION_EDGE, Math.abs(end.y - start.y)),
  };
}

/** Rounds outward and adds `margin` pixels on each side. The result has at least one pixel, and is not clipped. */
export function getPixelBounds(
  { start, end }: Span,
  { width, height }: ImageSize,
  margin = 0,
): Bounds {
  function getRange(first: number, second: number, length: number) {
    const min = Math.floor(Math.min(first, second) * length - margin);
    const max = Math.ceil(Math.max(first, second) * length + margin);
    return [min, Math.max(max, min + 1)] as const;
  }
  const [left, right] = getRange(start.x, end.x, width);
  const [top, bottom] = getRange(start.y, end.y, height);
  return { left, top, right, bottom };
}

/** The polyline that draws `edit` on an image of the given size, in pixels. */
export function getMarkPolyline(
  edit: MarkEdit,
  { width, height }: ImageSize,
): { points: Point[]; strokeWidth: number } {
  const strokeWidth = Math.max(2, Math.max(width, height) * STROKE_WIDTH_RATIO);
  const scalePoint = ({ x, y }: Point) => ({ x: x * width, y: y * height });
  if (edit.kind === 'freehand') {
    return { points: edit.points.map(scalePoint), strokeWidth };
  }
  const tail = scalePoint(edit.start);
  const tip = scalePoint(edit.end);
  const shaftAngle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const headLength = strokeWidth * ARROWHEAD_STROKE_WIDTHS;
  const getHeadPoint = (angleOffset: number) => ({
    x: tip.x + headLength * Math.cos(shaftAngle + angleOffset),
    y: tip.y + headLength * Math.sin(shaftAngle + angleOffset),
  });
  return {
    points: [
      tail,
      tip,
      getHeadPoint(ARROWHEAD_ANGLE),
      tip,
      getHeadPoint(-ARROWHEAD_ANGLE),
    ],
    strokeWidth,
  };
}
