import { MAX_PHOTO_EDGE } from '@wardline/protocol';
import type { ChannelOrder, ImageRegion, PixelBuffer } from '../../../platform';
import type { ImageSize } from './jpegSegments';
import {
  type Bounds,
  clampValue,
  getMarkPolyline,
  getPixelBounds,
  getRetainedRegion,
  listCoverSpans,
  type MarkEdit,
  type PhotoEdit,
  type Point,
  type Span,
} from './photoEdits';

/**
 * JPEG mixes the pixels of each block of up to 16 by 16, and resampling mixes in 2 more. A cover extends this far
 * past its rectangle, so no pixel that remains was computed from a covered one, wherever the block grid lies.
 */
const COVER_MARGIN = 16 + 2;
const MAX_CELLS_PER_IMAGE_EDGE = 48;
const MAX_CELLS_PER_SHORT_EDGE = 6;
const COPY_STEP_BYTES = 1024 * 1024;

/** Yields after each small unit of work, so that the caller can return to the event loop. */
export type PixelTask<Result = void> = Generator<void, Result, void>;

/** One element per pixel. */
interface Raster extends ImageSize {
  readonly pixels: Uint32Array;
  readonly channelOrder: ChannelOrder;
}

/** The image that an edit was drawn on, in the raster's pixels. It extends past the raster when a crop follows. */
interface Frame extends ImageSize {
  readonly left: number;
  readonly top: number;
}

/** `region` is the part of the frame that `raster` holds. */
function getFrame(raster: Raster, region: ImageRegion): Frame {
  const width = raster.width / region.width;
  const height = raster.height / region.height;
  return { width, height, left: -region.x * width, top: -region.y * height };
}

/** The byte offsets of red, green and blue within a pixel. */
const getColorOffsets = (order: ChannelOrder) =>
  [order.indexOf('R'), order.indexOf('G'), order.indexOf('B')] as const;

function packColor(
  { channelOrder }: Raster,
  red: number,
  green: number,
  blue: number,
): number {
  const [redOffset, greenOffset, blueOffset] = getColorOffsets(channelOrder);
  const bytes = new Uint8Array(4).fill(255);
  bytes[redOffset] = red;
  bytes[greenOffset] = green;
  bytes[blueOffset] = blue;
  return new Uint32Array(bytes.buffer)[0] ?? 0;
}

function createRaster(
  width: number,
  height: number,
  channelOrder: ChannelOrder,
): Raster {
  const pixels = new Uint32Array(width * height);
  return { width, height, pixels, channelOrder };
}

function clipBounds({ width, height }: Raster, bounds: Bounds): Bounds {
  return {
    left: clampValue(bounds.left, 0, width),
    top: clampValue(bounds.top, 0, height),
    right: clampValue(bounds.right, 0, width),
    bottom: clampValue(bounds.bottom, 0, height),
  };
}

/** In the raster's coordinates, and not clipped. */
function getRasterBounds(span: Span, frame: Frame, margin = 0): Bounds {
  const shiftPoint = ({ x, y }: Point) => ({
    x: x + frame.left / frame.width,
    y: y + frame.top / frame.height,
  });
  return getPixelBounds(
    { start: shiftPoint(span.start), end: shiftPoint(span.end) },
    frame,
    margin,
  );
}

function* fillBounds(raster: Raster, bounds: Bounds, color: number): PixelTask {
  const { width, pixels } = raster;
  const { left, top, right, bottom } = clipBounds(raster, bounds);
  for (let y = top; y < bottom; y++) {
    pixels.fill(color, y * width + left, y * width + right);
    yield;
  }
}

function* rotateRaster(raster: Raster): PixelTask<Raster> {
  const { width, height, pixels } = raster;
  const result = createRaster(height, width, raster.channelOrder);
  const resultPixels = result.pixels;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      resultPixels[x * height + height - 1 - y] = pixels[y * width + x] ?? 0;
    }
    yield;
  }
  return result;
}

function* computeMeanColor(raster: Raster, bounds: Bounds): PixelTask<number> {
  const { width, pixels, channelOrder } = raster;
  const [redOffset, greenOffset, blueOffset] = getColorOffsets(channelOrder);
  const { left, top, right, bottom } = clipBounds(raster, bounds);
  const bytes = new Uint8Array(pixels.buffer);
  let [red, green, blue] = [0, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const offset = (y * width + x) * 4;
      red += bytes[offset + redOffset] ?? 0;
      green += bytes[offset + greenOffset] ?? 0;
      blue += bytes[offset + blueOffset] ?? 0;
    }
    yield;
  }
  const pixelCount = (right - left) * (bottom - top);
  return packColor(
    raster,
    red / pixelCount,
    green / pixelCount,
    blue / pixelCount,
  );
}

/** Cells grow with the region, so that a face that fills the photo is as coarse as a small one. */
function* pixelateSpan(raster: Raster, frame: Frame, span: Span): PixelTask {
  const bounds = getRasterBounds(span, frame);
  const cellSize = Math.ceil(
    Math.max(
      Math.max(frame.width, frame.height) / MAX_CELLS_PER_IMAGE_EDGE,
      Math.min(bounds.right - bounds.left, bounds.bottom - bounds.top) /
        MAX_CELLS_PER_SHORT_EDGE,
    ),
  );
  for (let top = bounds.top; top < bounds.bottom; top += cellSize) {
    for (let left = bounds.left; left < bounds.right; left += cellSize) {
      const right = Math.min(left + cellSize, bounds.right);
      const bottom = Math.min(top + cellSize, bounds.bottom);
      const cell = { left, top, right, bottom };
      yield* fillBounds(raster, cell, yield* computeMeanColor(raster, cell));
    }
  }
}

function fillCircle(
  { width, height, pixels }: Raster,
  center: Point,
  radius: number,
  color: number,
): void {
  const lastY = Math.min(height - 1, center.y + radius);
  for (let y = Math.max(0, Math.ceil(center.y - radius)); y <= lastY; y++) {
    const halfChord = Math.sqrt(Math.max(0, radius ** 2 - (y - center.y) ** 2));
    pixels.fill(
      color,
      y * width + clampValue(Math.round(center.x - halfChord), 0, width),
      y * width + clampValue(Math.round(center.x + halfChord), 0, width),
    );
  }
}

function* drawMark(raster: Raster, frame: Frame, edit: MarkEdit): PixelTask {
  const { points, strokeWidth } = getMarkPolyline(edit, frame);
  const rgb = parseInt(edit.color.slice(1), 16);
  const color = packColor(raster, rgb >> 16, (rgb >> 8) & 0xff, rgb & 0xff);
  for (const [index, start] of points.entries()) {
    const end = points[index + 1] ?? start;
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const stepCount = Math.max(1, Math.ceil(Math.hypot(deltaX, deltaY)));
    for (let step = 0; step < stepCount; step++) {
      const x = frame.left + start.x + (deltaX * step) / stepCount;
      const y = frame.top + start.y + (deltaY * step) / stepCount;
      fillCircle(raster, { x, y }, strokeWidth / 2, color);
      yield;
    }
  }
}

function coverSpan(
  raster: Raster,
  frame: Frame,
  span: Span,
  marginScale = 1,
): PixelTask {
  const bounds = getRasterBounds(span, frame, COVER_MARGIN * marginScale);
  return fillBounds(raster, bounds, packColor(raster, 0, 0, 0));
}

/** May modify `raster`. */
function* applyEdit(
  raster: Raster,
  frame: Frame,
  edit: PhotoEdit,
): PixelTask<Raster> {
  switch (edit.kind) {
    case 'rotate':
      return yield* rotateRaster(raster);
    case 'crop':
      return raster;
    case 'cover': {
      // A later crop raises the resolution. The margin grows with it, so that everything that was black stays black.
      const scale = Math.max(frame.width, frame.height) / MAX_PHOTO_EDGE;
      yield* coverSpan(raster, frame, edit, Math.max(1, scale));
      return raster;
    }
    case 'pixelate':
      yield* pixelateSpan(raster, frame, edit);
      return raster;
    case 'arrow':
    case 'freehand':
      yield* drawMark(raster, frame, edit);
      return raster;
  }
}

/** Applies `edits` in order to a copy of the pixels, which are already cropped to `getRetainedRegion(edits)`. */
export function* applyEdits(
  { width, height, data, channelOrder = 'RGBA' }: PixelBuffer,
  edits: readonly PhotoEdit[],
): PixelTask<PixelBuffer> {
  let raster = createRaster(width, height, channelOrder);
  const bytes = new Uint8Array(raster.pixels.buffer);
  for (let offset = 0; offset < data.length; offset += COPY_STEP_BYTES) {
    bytes.set(data.subarray(offset, offset + COPY_STEP_BYTES), offset);
    yield;
  }
  for (const [index, edit] of edits.entries()) {
    const remainingEdits = edits.slice(index);
    const frame = getFrame(raster, getRetainedRegion(remainingEdits));
    if (edit.kind === 'pixelate') {
      // A cell's mean would include pixels that a later cover hides, so those covers apply first too.
      for (const span of listCoverSpans(remainingEdits)) {
        yield* coverSpan(raster, frame, span);
      }
    }
    raster = yield* applyEdit(raster, frame, edit);
  }
  return {
    width: raster.width,
    height: raster.height,
    data: new Uint8Array(raster.pixels.buffer),
    channelOrder,
  };
}

/** Composites onto white, in place. JPEG has no alpha, and an encoder would make transparent areas black. */
export function* flattenAlpha({
  width,
  height,
  data,
  channelOrder = 'RGBA',
}: PixelBuffer): PixelTask {
  const alphaOffset = channelOrder.indexOf('A');
  if (alphaOffset === -1) {
    return;
  }
  const colorOffset = Math.min(...getColorOffsets(channelOrder));
  for (let y = 0; y < height; y++) {
    const rowEnd = (y + 1) * width * 4;
    for (let offset = y * width * 4; offset < rowEnd; offset += 4) {
      const alpha = data[offset + alphaOffset] ?? 255;
      if (alpha < 255) {
        const firstIndex = offset + colorOffset;
        for (let index = firstIndex; index < firstIndex + 3; index++) {
          data[index] = ((data[index] ?? 0) * alpha) / 255 + 255 - alpha;
        }
        data[offset + alphaOffset] = 255;
      }
    }
    yield;
  }
}
